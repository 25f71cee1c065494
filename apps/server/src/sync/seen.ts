/**
 * A command made by the first release does not say what its person saw. The push's cursor does: they saw the record
 * before the changes that their copy lacks, and history can take those back.
 */
import {
  definitionOf,
  narrowReview,
  project,
  type TableName,
  type UncheckedCommand,
  withSeen,
} from '@grain/ledger';
import { targetOf } from '@grain/sync';
import type { FarmWrite } from '../farms/write-farm';

type Fields = Record<string, unknown>;

export interface CopyPlace {
  /** The version of the sender's copy, if the push names one. */
  version: number | undefined;
  /** Later versions that the sender made, and whose answers were lost. */
  ownVersions: readonly number[];
}

interface Event {
  version: number;
  userId: string;
  command: string;
  before: string;
}

/** The latest first. */
function eventsOf({ tx, farmId }: FarmWrite, table: TableName, id: string, since: number): Promise<Event[]> {
  return tx
    .selectFrom('history')
    .select(['version', 'userId', 'command', 'before'])
    .where('farmId', '=', farmId)
    .where('recordId', '=', id)
    .where('version', '>', since)
    .where('table', '=', table)
    .where('action', '=', 'changed')
    .orderBy('version', 'desc')
    .orderBy('position', 'desc')
    .execute();
}

function takeBack(record: Fields, events: Event[]): Fields {
  return Object.assign({ ...record }, ...events.map(({ before }) => JSON.parse(before) as Fields)) as Fields;
}

function changesOf({ input }: UncheckedCommand): Fields {
  return Object((Object(input) as Fields).changes) as Fields;
}

export async function withSeenFromHistory(
  write: FarmWrite,
  command: UncheckedCommand,
  { version, ownVersions }: CopyPlace,
): Promise<UncheckedCommand> {
  const isReview = command.name === 'ticket.save' && changesOf(command).status === 'reviewed';
  if (command.seen || (version === undefined && !isReview)) return command;
  const { seen: current } = await withSeen(write.farm, command);
  const table = definitionOf(command.name)?.table;
  if (!current || !table) return command;

  const events = await eventsOf(write, table, targetOf(command) ?? '', isReview ? 0 : (version ?? 0));
  const asSeen = (unseen: Event[]): UncheckedCommand => ({
    ...command,
    seen: project(table, takeBack(current, unseen), write.member),
  });
  const byCursor = asSeen(
    events.filter((event) => event.version > (version ?? Infinity) && !ownVersions.includes(event.version)),
  );
  if (!isReview) return byCursor;
  if (byCursor.seen?.status === 'draft') return narrowReview(byCursor);

  // Only a Draft is reviewed, so the cursor is missing or has moved on since. Other people's saves are then taken
  // as unseen, and as that is a guess, every value that it sets aside is flagged.
  const guess = asSeen(
    events.filter((event) => event.userId !== write.member.id && event.command.startsWith('ticket.')),
  );
  if (guess.seen?.status !== 'draft') return byCursor;
  const narrowed = narrowReview(guess);
  const setAside = Object.entries(changesOf(command)).filter(
    ([key, value]) => value && !(key in changesOf(narrowed)),
  );
  return { ...narrowed, yielding: Object.fromEntries(setAside) };
}

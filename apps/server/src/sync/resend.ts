/** What becomes of commands that reach a restored server, where the devices return in no particular order. */
import { input as inputs, TABLE_NAMES, TABLES, type Refusal, type UncheckedCommand } from '@grain/ledger';
import { targetOf, type PushedCommand } from '@grain/sync';
import { millisecondsInDay } from 'date-fns/constants';
import type { FarmWrite } from '../farms/write-farm';
import { DELETED, editOf, fieldOf, fieldsWrittenAfter } from './field-writes';

/** How long after a restore a command waits for another device to bring back what it needs. Then it is pushed as any other. */
export const RESEND_WINDOW_MS = 3 * millisecondsInDay;

const MOST_NAMED_IDS = 500;

/** A confirmation belongs to the restore that asked for it, and nobody who joined since answers for the old team. */
async function isAboutOldTeam(write: FarmWrite, name: string, id: string, epoch: number): Promise<boolean> {
  const member = await write.farm.get('members', id);
  if (name === 'member.confirm' || !member || member.status === 'removed') return true;
  return epoch > 0 && Date.parse(member.joinedAt) >= epoch;
}

/** A resent command never overwrites a later write. Answers what is left of it, if anything. */
export async function withoutLaterWrites(
  write: FarmWrite,
  command: PushedCommand,
  epoch: number,
): Promise<UncheckedCommand | undefined> {
  const { name, input, firstVersion } = command;
  const id = targetOf(command) ?? '';
  if (firstVersion === undefined || !inputs.anyId.safeParse(id).success) return command;
  // Leaving it out is no way around a permission: nothing is changed, and the answer tells nothing.
  if (name.startsWith('member.') && (await isAboutOldTeam(write, name, id, epoch))) return undefined;

  const later = await fieldsWrittenAfter(write, id, firstVersion);
  if (later.length === 0) return command;
  if (later.includes(DELETED) || /\.(delete|dismissFlags)$/.test(name)) return undefined;
  const edit = editOf(command);
  if (!edit) return command;
  const left = Object.entries(edit).filter(([key]) => !later.includes(fieldOf(key)));
  return left.length > 0
    ? { ...command, input: { ...(input as object), changes: Object.fromEntries(left) } }
    : undefined;
}

/** Whether another device's resend could still put right this refusal. A record that was deleted is not coming back. */
export async function mayYetFit(
  { tx, farmId }: FarmWrite,
  { input }: UncheckedCommand,
  refusal: Refusal,
): Promise<boolean> {
  if (refusal.kind !== 'not_found') return refusal.code === 'not_enough_grain';
  const named = [...new Set(JSON.stringify(input).match(/[\w-]+/g))].slice(0, MOST_NAMED_IDS);
  const deleted = await tx
    .selectFrom('tombstones')
    .select('id')
    .where('farmId', '=', farmId)
    .where(
      'table',
      'in',
      TABLE_NAMES.filter((table) => !TABLES[table].derived),
    )
    .where('id', 'in', named)
    .executeTakeFirst();
  return deleted === undefined;
}

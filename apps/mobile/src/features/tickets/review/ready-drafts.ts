/** Which Drafts can be saved as they were read, found by saving each in turn on a copy of the farm. */
import {
  type Command,
  describeShort,
  doubtsOf,
  duplicateWarning,
  expectedBushels,
  type FarmReader,
  type Member,
  Posting,
  READ_FIELDS,
  readingOn,
  type Ticket,
  wasRead,
  withFarmNames,
} from '@grain/ledger';

import { whatToCheck } from './read-labels';
import { suggest } from './suggestions';
import { reviewOf, valuesOf } from './ticket-values';

/** Later than anything that the farm holds. */
const FIRST_ENTRY = 2 ** 52;

export type Source = Record<'binId' | 'fieldId', string>;

export interface Stack {
  /** `load` is the ticket as it would be saved. */
  ready: { load: Ticket; command: Command }[];
  leftOut: Ticket[];
  doubtful: { draft: Ticket; why: string }[];
}

interface Choices {
  actor: Member;
  today: string;
  /** Where the loads of each crop came from. */
  sources: Record<string, Source>;
  leftOutIds: string[];
}

async function doubtAbout(farm: FarmReader, draft: Ticket, today: string): Promise<string | undefined> {
  if (!wasRead(draft)) return 'It was not read from a photo';
  // There is no use in checking a ticket that is saved already.
  const [duplicate] = await duplicateWarning(farm, draft);
  if (duplicate) return duplicate.message;
  const doubts = doubtsOf(readingOn(draft), today);
  const fields = READ_FIELDS.filter((field) => doubts[field]);
  if (fields.length > 0) return whatToCheck(fields);
  if (draft.flagged) return draft.flags[0]?.message;
  if (!draft.buyerId) return 'Its buyer is new to the farm';
  const expected = await expectedBushels(farm, draft);
  return expected?.shortBu ? describeShort(expected) : undefined;
}

export async function sortDrafts(
  farm: FarmReader,
  { actor, today, sources, leftOutIds }: Choices,
): Promise<Stack> {
  const drafts = await farm.range('tickets', { index: 'byStatus', key: ['draft'] });
  const stack: Stack = { ready: [], leftOut: [], doubtful: [] };
  const posting = new Posting(farm);
  for (const [at, stored] of drafts.entries()) {
    const named = await withFarmNames(posting.farm, stored);
    const why = await doubtAbout(posting.farm, named, today);
    if (why) stack.doubtful.push({ draft: named, why });
    else if (leftOutIds.includes(stored.id)) stack.leftOut.push(named);
    if (why || leftOutIds.includes(stored.id)) continue;

    const source = sources[named.crop ?? ''];
    const draft = {
      ...named,
      binId: named.binId ?? (source?.binId || null),
      fieldId: named.fieldId ?? (source?.fieldId || null),
    };
    const { values } = await suggest(posting.farm, { draft, load: draft, userId: actor.id, today });
    const input = { id: stored.id, isNew: false, ...reviewOf({ ...valuesOf(draft), ...values }, [], stored) };
    const command: Command = { name: 'ticket.save', input, seen: stored };
    const context = {
      actor,
      today,
      arrival: 'asked',
      now: stored.updatedAt,
      entry: FIRST_ENTRY + at,
    } as const;
    const outcome = await posting.run(command, context);
    // The next Draft is offered a contract by what this one left of it.
    await posting.finish();
    const load = await posting.farm.get('tickets', stored.id);
    if (!outcome.ok) stack.doubtful.push({ draft: named, why: outcome.refusal.message });
    else if (load) stack.ready.push({ load, command });
  }
  return stack;
}

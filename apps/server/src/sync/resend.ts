/** What becomes of commands that reach a restored server, where the devices return in no particular order. */
import {
  definitionOf,
  editedBy,
  input as inputs,
  referencesOf,
  type Refusal,
  type UncheckedCommand,
} from '@grain/ledger';
import { targetOf, type PushedCommand } from '@grain/sync';
import { millisecondsInDay } from 'date-fns/constants';
import { isAmong } from '../db/among';
import type { FarmWrite } from '../farms/write-farm';
import { DELETED, fieldsWrittenAfter } from './field-writes';

/** How long after a restore a command waits for another device to bring back what it needs. Then it is pushed as any other. */
export const RESEND_WINDOW_MS = 3 * millisecondsInDay;

/** A confirmation belongs to the restore that asked for it, and nobody who joined since answers for the old team. */
async function isAboutOldTeam(write: FarmWrite, name: string, id: string, epoch: number): Promise<boolean> {
  const member = await write.farm.get('members', id);
  if (name === 'member.confirm' || !member || member.status === 'removed') return true;
  return epoch > 0 && Date.parse(member.joinedAt) >= epoch;
}

/** A resent command never overwrites a later write. What gives way is flagged. Answers what is left of it, if anything. */
export async function withoutLaterWrites(
  write: FarmWrite,
  command: PushedCommand,
  epoch: number,
): Promise<UncheckedCommand | undefined> {
  const { name, input, firstVersion } = command;
  const { kind, table } = definitionOf(name) ?? {};
  const id = targetOf(command) ?? '';
  if (firstVersion === undefined || !inputs.anyId.safeParse(id).success) return command;
  // Leaving it out is no way around a permission: nothing is changed, and the answer tells nothing.
  if (table === 'members' && (await isAboutOldTeam(write, name, id, epoch))) return undefined;

  const later = await fieldsWrittenAfter(write, id, firstVersion);
  if (later.length === 0) return command;
  if (later.includes(DELETED) || kind === 'delete' || kind === 'dismissal') return undefined;
  const edited = editedBy(command);
  if (!edited) return command;
  const { changes, ...rest } = input as { changes: Record<string, unknown> };
  const [left, yielding] = [{} as typeof changes, { ...command.yielding }];
  for (const [key, field] of edited) (field && later.includes(field) ? yielding : left)[key] = changes[key];
  return { ...command, input: { ...rest, changes: left }, yielding };
}

/** Whether another device's resend could still put right this refusal. A record that was deleted is not coming back. */
export async function mayYetFit(
  { tx, farmId }: FarmWrite,
  command: UncheckedCommand,
  refusal: Refusal,
): Promise<boolean> {
  if (refusal.kind !== 'not_found') return refusal.code === 'not_enough_grain';
  const needed = referencesOf(command);
  const deleted = await tx
    .selectFrom('tombstones')
    .select(['table', 'id'])
    .where('farmId', '=', farmId)
    .where('table', 'in', [...new Set(needed.map(({ table }) => table))])
    .where(isAmong(tx, 'id', JSON.stringify(needed.map(({ id }) => id))))
    .execute();
  return !deleted.some((gone) => needed.some(({ table, id }) => table === gone.table && id === gone.id));
}

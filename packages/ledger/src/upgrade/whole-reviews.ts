/** A format 1 review sends every field of its form. Beside what its person saw, it becomes the fields that they changed. */
import { dequal } from 'dequal/lite';
import type { UncheckedCommand } from '../catalog/commands';
import type { Fields } from '../kernel/command';
import { type TicketChanges, ticketFields, WEIGHT_FIELDS } from '../tickets/changes';
import type { Ticket } from '../tickets/records';

/** That form filled these in by itself, and did not say whether a person then chose them. */
const DEFAULTED = ['buyerId', 'crop', 'binId', 'fieldId'];

function placesOf(parts: TicketChanges['allocations'] = []): unknown[] {
  return parts.map(({ kind, contractId, bushels, unitPrice }) => [kind, contractId, bushels, unitPrice]);
}

function isUntouched(field: keyof TicketChanges, given: TicketChanges, seen: Partial<Ticket>): boolean {
  if (field === 'status' || field === 'hasPhoto') return false;
  if (field === 'allocations') return dequal(placesOf(given.allocations), placesOf(seen.allocations));
  if (field === 'netLbs' && given.grossLbs && given.tareLbs) return true;
  if (field !== 'netBushels') return given[field] === (seen[field] ?? null);
  // A printed figure that was sent beside a new weight was kept on purpose.
  const isReweighed = WEIGHT_FIELDS.some((weight) => !isUntouched(weight, given, seen));
  return seen.overriddenBy ? given.netBushels === seen.netBushels && !isReweighed : given.netBushels === null;
}

function mayBeDefault(field: string, given: TicketChanges, seen: Partial<Ticket>): boolean {
  if (field !== 'allocations') return DEFAULTED.includes(field) && !seen[field as keyof Ticket];
  const isOne = (parts: TicketChanges['allocations'], kind: string): boolean =>
    parts?.length === 1 && parts[0]?.kind === kind;
  return isOne(seen.allocations, 'storage') && isOne(given.allocations, 'contract');
}

export function narrowReview(command: UncheckedCommand): UncheckedCommand {
  const input = Object(command.input) as { changes?: Fields; suggested?: Fields };
  const given = ticketFields.partial().safeParse(input.changes).data as TicketChanges | undefined;
  const seen = command.seen as Partial<Ticket> | undefined;
  if (given?.status !== 'reviewed' || !seen || input.suggested) return command;

  const [changes, suggested]: [Fields, Fields] = [{}, {}];
  for (const field of Object.keys(given) as (keyof TicketChanges)[]) {
    if (isUntouched(field, given, seen)) continue;
    (mayBeDefault(field, given, seen) ? suggested : changes)[field] = input.changes?.[field];
  }
  return { ...command, input: { ...input, changes, suggested }, yielding: suggested };
}

import { z } from 'zod';
import { PART_KINDS } from '../deliveries/records';
import { fieldsOf } from '../kernel/command';
import { pluck } from '../values/field';
import * as input from '../values/input';
import { TICKET_FIELDS } from './fields';

export const MAX_PARTS = 100;

const partInput = z.object({
  /** Its position, counted from 1, if none is given. Keep a part's id when editing: its sale is named after it. */
  id: z
    .string()
    .regex(/^[\w-]{1,80}$/, "A part's id is 1 to 80 letters, digits, - or _")
    .optional(),
  /** Follows from `contractId` or `unitPrice`, if none is given. */
  kind: input.choice('Where it goes', PART_KINDS).optional(),
  bushels: input.bushels('Bushels').default(null),
  contractId: input.reference('contract').default(null),
  /** The farm's own, if none is given. A part on a contract is in its seller's name. */
  ownerId: input.reference('owner').default(null),
  /** Left out or null, the part keeps the price that it has. */
  unitPrice: input.price('Price').default(null),
  /** Left out or null, the part keeps the day that it has. Stored grain that goes to spot takes today. */
  soldOn: input.day.default(null),
});

export type PartChange = z.output<typeof partInput>;

export const ticketFields = z.object({
  ...pluck(TICKET_FIELDS, 'input'),
  allocations: z.array(partInput).min(1).max(MAX_PARTS),
  hasPhoto: z.literal(true),
});

export const TICKET_WRITES = fieldsOf(ticketFields, {
  contractId: 'allocations',
  unitPrice: 'allocations',
  hasPhoto: null,
});

/** What the reader looks for on a ticket. */
export const printedFields = ticketFields.pick({
  ticketNo: true,
  date: true,
  crop: true,
  grossLbs: true,
  tareLbs: true,
  netLbs: true,
  moisturePct: true,
  testWeight: true,
  dockagePct: true,
  foreignMaterialPct: true,
  netBushels: true,
});

export type TicketChanges = Partial<z.output<typeof ticketFields>>;
/** The same, as a form or a script gives them. */
export type TicketInput = Partial<z.input<typeof ticketFields>>;

export const WEIGHT_FIELDS = ['grossLbs', 'tareLbs', 'netLbs'] as const;

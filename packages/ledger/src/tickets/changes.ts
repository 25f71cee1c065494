import { z } from 'zod';
import { PART_KINDS } from '../deliveries/records';
import * as input from '../values/input';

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
  /** Left out or null, the part keeps the price that it has. */
  unitPrice: input.price('Price').default(null),
  /** Left out or null, the part keeps the day that it has. Stored grain that goes to spot takes today. */
  soldOn: input.day.default(null),
});

export type PartChange = z.output<typeof partInput>;

/** What is printed on a ticket. */
export const printedFields = z.object({
  ticketNo: input.text('Ticket number', 40),
  date: input.day,
  crop: input.text('Crop'),
  grossLbs: input.pounds('Gross'),
  tareLbs: input.pounds('Tare', 0),
  /** Used only when gross or tare is missing. */
  netLbs: input.pounds('Net weight'),
  moisturePct: input.percent('Moisture', 40),
  testWeight: input.poundsPerBushel('Test weight'),
  dockagePct: input.percent('Dockage', 20),
  foreignMaterialPct: input.percent('Foreign material', 100),
  /** Giving it overrides the scale bushels. Null goes back to them. */
  netBushels: input.bushels('Net bushels'),
});

export const ticketFields = printedFields.extend({
  status: input.choice('Status', ['draft', 'reviewed']),
  buyerId: input.reference('buyer'),
  cropYear: input.cropYear,
  binId: input.reference('bin'),
  fieldId: input.reference('field'),
  allocations: z.array(partInput).min(1).max(MAX_PARTS),
  /** Short for one part on a contract. */
  contractId: input.reference('contract'),
  /** Short for one part sold spot. */
  unitPrice: input.price('Price'),
  isOpeningBalance: z.boolean(),
  hasPhoto: z.literal(true),
  note: input.note('Note'),
});

export type TicketChanges = Partial<z.output<typeof ticketFields>>;
/** The same, as a form or a script gives them. */
export type TicketInput = Partial<z.input<typeof ticketFields>>;

export const WEIGHT_FIELDS = ['grossLbs', 'tareLbs', 'netLbs'] as const;

import { z } from 'zod';
import type { Contract } from '../contracts/records';
import { byId, defineCommand } from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import { done, notFound } from '../kernel/outcome';
import { findCrop } from '../lists/crops';
import { matchBuyer } from '../lists/match-buyer';
import { subtract } from '../values/exact';
import * as input from '../values/input';
import { printedFields, type TicketChanges } from './changes';
import { figureTicket } from './figure';
import { plainNumber } from './number';
import { AT_ELEVATOR } from './parts';
import { type AiField, boxSchema, type Ticket } from './records';
import { writeTicket } from './write-ticket';

/** A field read with less confidence than this is highlighted. */
export const HIGHLIGHT_BELOW = 0.8;
const GUESSED = 0.6;
/** Elevators round bushels in their own ways, and a difference this small is not shrink. */
const ROUNDING_BU = 0.015;

const readFields = printedFields.extend({
  buyer: input.text('Buyer'),
  contractNo: input.text('Contract number'),
});
type ReadField = keyof typeof readFields.shape;
type Values = { [F in ReadField]?: NonNullable<z.output<typeof readFields>[F]> };

const loose = z.union([z.string().max(500), z.number(), z.null()]).optional();
const readingSchema = z.object({
  ...(Object.fromEntries(readFields.keyof().options.map((field) => [field, loose])) as Record<
    ReadField,
    typeof loose
  >),
  confidence: z.record(z.string().max(40), z.number().min(0).max(1).optional()).default({}),
  boxes: z.record(z.string().max(40), boxSchema.optional()).default({}),
  warnings: z
    .array(z.object({ printedNetLbs: z.number().optional(), unit: z.enum(['kg', 't']).optional() }))
    .max(10)
    .default([]),
});
type Reading = z.output<typeof readingSchema>;

/** A misread value, such as 155% moisture, is left blank and costs the other fields nothing. */
function soundValues(reading: Reading): Values {
  const entries = Object.entries(readFields.shape).map(([field, schema]) => {
    return [field, schema.safeParse(reading[field as ReadField]).data];
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined && value !== null));
}

/** The reader's note on a field, for as long as the field holds what the reader put there: the "AI" marker. */
export function aiMarkOf(
  ticket: Pick<Ticket, 'aiFields'>,
  field: string,
  value: unknown,
): AiField | undefined {
  const mark = ticket.aiFields[field];
  return mark?.value === value ? mark : undefined;
}

/** Nobody has typed in this field, nor cleared what an earlier reading put there. */
function isUntyped(ticket: Ticket, field: keyof Ticket): boolean {
  if (field === 'netBushels') return ticket.overriddenBy !== 'person';
  if (field === 'netLbs' && ticket.grossLbs !== null && ticket.tareLbs !== null) return true;
  return ticket[field] === (ticket.aiFields[field]?.value ?? null);
}

async function printedContract(
  farm: FarmReader,
  ticket: Ticket,
  printed: string,
): Promise<Contract | undefined> {
  const open = await farm.range('contracts', { index: 'byStatus', key: ['open'] });
  return open.find(
    ({ contractNo, crop, buyerId }) =>
      plainNumber(contractNo) === plainNumber(printed) &&
      crop === (ticket.crop ?? crop) &&
      buyerId === (ticket.buyerId ?? buyerId),
  );
}

/** Elevators pay on the bushels printed after shrink, so a lower printed figure stands in for the scale's. */
function withPrintedBushels(ticket: Ticket, printed: number): Ticket {
  const isShrunk = ticket.scaleBushels === null || subtract(ticket.scaleBushels, printed) > ROUNDING_BU;
  return isShrunk ? { ...ticket, netBushels: printed, overriddenBy: 'reader' } : ticket;
}

async function fill(farm: FarmReader, draft: Ticket, reading: Reading): Promise<Ticket> {
  const aiFields = { ...draft.aiFields };
  const mark = (field: string, value: string | number, read: ReadField, atMost: number = 1): void => {
    const box = reading.boxes[read];
    aiFields[field] = {
      value,
      confidence: Math.min(reading.confidence[read] ?? 1, atMost),
      ...(box && { box }),
    };
  };
  const { buyer, crop: cropName, contractNo, netBushels, ...plain } = soundValues(reading);
  const changes: TicketChanges = {};
  const offer = (
    field: keyof Ticket,
    value: string | number | undefined,
    read: ReadField,
    atMost?: number,
  ): void => {
    if (value === undefined || !isUntyped(draft, field)) return;
    Object.assign(changes, { [field]: value });
    mark(field, value, read, atMost);
  };

  const gross = isUntyped(draft, 'grossLbs') ? (plain.grossLbs ?? draft.grossLbs) : draft.grossLbs;
  const tare = isUntyped(draft, 'tareLbs') ? (plain.tareLbs ?? draft.tareLbs) : draft.tareLbs;
  if (gross !== null && tare !== null && gross <= tare) plain.grossLbs = plain.tareLbs = undefined;
  for (const field of Object.keys(plain) as (keyof typeof plain)[]) offer(field, plain[field], field);

  // Names are kept as printed too, so that Review can offer to add a buyer or a crop that the farm lacks.
  const match = buyer ? await matchBuyer(farm, buyer) : undefined;
  const crop = cropName ? await findCrop(farm, cropName) : undefined;
  if (buyer) mark('buyer', buyer, 'buyer');
  if (cropName && !crop) mark('cropName', cropName, 'crop');
  if (contractNo) mark('contractNo', contractNo, 'contractNo');
  // The reader's warnings stay with the Draft, so that Review can say them later or on another phone.
  delete aiFields.printedNetLbs;
  delete aiFields.weightUnit;
  for (const { printedNetLbs, unit } of reading.warnings) {
    if (printedNetLbs) mark('printedNetLbs', printedNetLbs, 'netLbs');
    if (unit) mark('weightUnit', unit, 'netLbs');
  }
  offer('buyerId', match?.buyer.id, 'buyer', match?.sure ? 1 : GUESSED);
  offer('crop', crop?.id, 'crop');

  let ticket = figureTicket(draft, changes, crop?.standardLbsPerBu ?? null);
  const isAsPrinted = (['grossLbs', 'tareLbs', 'crop'] as const).every((field) => isUntyped(draft, field));
  if (netBushels && isAsPrinted && isUntyped(draft, 'netBushels')) {
    ticket = withPrintedBushels(ticket, netBushels);
    mark('netBushels', netBushels, 'netBushels');
  }

  const isUnallocated =
    draft.allocations.every((part) => part.kind === 'storage') && !draft.aiFields.contractId;
  const contract = contractNo && isUnallocated ? await printedContract(farm, ticket, contractNo) : undefined;
  if (!contract) return { ...ticket, aiFields };
  mark('contractId', contract.id, 'contractNo');
  return {
    ...ticket,
    aiFields,
    allocations: [{ ...AT_ELEVATOR, kind: 'contract', contractId: contract.id }],
  };
}

/** Fills a Draft from the reader. A late or repeated reading fills only the fields that nobody typed. */
export const readTicket = defineCommand({
  table: 'tickets',
  permission: 'member',
  defersTotals: true,
  input: byId.extend({ reading: readingSchema }),
  async run(work, { id, reading }) {
    const draft = await work.farm.get('tickets', id);
    if (!draft && work.arrival !== 'pushed') return notFound('ticket');
    if (draft?.status === 'draft') await writeTicket(work, await fill(work.farm, draft, reading));
    return done(id);
  },
});

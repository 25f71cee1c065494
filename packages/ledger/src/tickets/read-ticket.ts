import { byId, defineCommand, nothingElse } from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import { done, notFound } from '../kernel/outcome';
import { matchCrop } from '../lists/crop-names';
import { matchBuyer } from '../lists/match-buyer';
import { GAINSAID, isSameBushels, isUntyped, ticketFieldOf, withoutReading } from './ai-fields';
import type { TicketChanges } from './changes';
import { HIGHLIGHT_BELOW } from './doubts';
import { blankTicket, figureTicket } from './figure';
import { plainNumber } from './number';
import { AT_ELEVATOR } from './parts';
import { type FieldReading, READ_FIELDS, type ReadField, type Reading, valueIn } from './reading';
import { DOUBTED, type GivenResult, readingOf, resultSchema } from './reading-result';
import type { AiField, Ticket } from './records';
import { writeTicket } from './write-ticket';

/** These do not go into the ticket as they are printed. */
const INDIRECT: ReadField[] = ['buyer', 'crop', 'contractNo', 'netBushels'];

function markFor(field: FieldReading<string | number>): AiField | undefined {
  if (field.state !== 'read' && field.state !== 'unread') return undefined;
  const confidence = field.state === 'read' ? field.confidence : 0;
  return { value: valueIn(field), confidence, ...(field.box && { box: field.box }) };
}

/** A weight that was typed outranks a read one that cannot go with it. */
function besideTypedWeights(draft: Ticket, { fields }: Reading): Reading['fields'] {
  const gross = draft.grossLbs ?? valueIn(fields.grossLbs);
  const tare = draft.tareLbs ?? valueIn(fields.tareLbs);
  const isUpsideDown = gross !== null && tare !== null && gross <= tare;
  return isUpsideDown ? { ...fields, grossLbs: { state: 'unread' }, tareLbs: { state: 'unread' } } : fields;
}

function withFields(draft: Ticket, reading: Reading): Ticket {
  const fields = besideTypedWeights(draft, reading);
  const aiFields = { ...draft.aiFields };
  const changes: TicketChanges = {};
  for (const name of READ_FIELDS) {
    const mark = markFor(fields[name]);
    if (!mark || !(isUntyped(draft, name) || name === 'netBushels')) continue;
    aiFields[name === 'crop' && mark.value ? 'cropName' : name] = mark;
    if (!INDIRECT.includes(name)) Object.assign(changes, { [name]: mark.value });
  }
  return { ...figureTicket(draft, changes, null), aiFields };
}

/**
 * Matches the printed buyer and crop to the farm's lists. Review does so again, since the Draft before this one
 * may have added them.
 */
export async function withFarmNames(farm: FarmReader, draft: Ticket): Promise<Ticket> {
  const aiFields = { ...draft.aiFields };
  const { buyer, cropName } = aiFields;
  const changes: TicketChanges = {};

  const lacksBuyer = draft.buyerId === null && !aiFields.buyerId;
  const match = lacksBuyer && buyer?.value && (await matchBuyer(farm, String(buyer.value)));
  if (match) {
    changes.buyerId = match.buyer.id;
    const confidence = Math.min(buyer.confidence, match.sure ? 1 : DOUBTED);
    aiFields.buyerId = { ...buyer, value: match.buyer.id, confidence };
  }
  const crop =
    draft.crop === null && cropName?.value ? await matchCrop(farm, String(cropName.value)) : undefined;
  if (crop && cropName) {
    changes.crop = crop.id;
    aiFields.crop = { ...cropName, value: crop.id };
    delete aiFields.cropName;
  }
  return { ...figureTicket(draft, changes, crop?.standardLbsPerBu ?? null), aiFields };
}

/** Elevators pay on the bushels printed after shrink, so they stand in for the scale's, if the net is the printed one. */
function withPrintedBushels(draft: Ticket, { fields }: Reading): Ticket {
  const printed = valueIn(fields.netBushels);
  const isReweighed =
    (!isUntyped(draft, 'grossLbs') || !isUntyped(draft, 'tareLbs') || !isUntyped(draft, 'netLbs')) &&
    draft.netLbs !== (valueIn(fields.netLbs) ?? draft.netLbs);
  if (printed === null || isReweighed || !isUntyped(draft, 'netBushels')) return draft;
  const isScale = isSameBushels(printed, draft.scaleBushels);
  return isScale ? draft : { ...draft, netBushels: printed, overriddenBy: 'reader' };
}

async function withPrintedContract(farm: FarmReader, draft: Ticket): Promise<Ticket> {
  const { contractNo: printed, contractId: earlier } = draft.aiFields;
  if (!printed?.value || earlier || draft.allocations.some((part) => part.kind !== 'storage')) return draft;
  const open = await farm.range('contracts', { index: 'byStatus', key: ['open'] });
  const contract = open.find(
    ({ contractNo, crop, buyerId }) =>
      plainNumber(contractNo) === plainNumber(String(printed.value)) &&
      crop === (draft.crop ?? crop) &&
      buyerId === (draft.buyerId ?? buyerId),
  );
  if (!contract) return draft;
  return {
    ...draft,
    aiFields: { ...draft.aiFields, contractId: { ...printed, value: contract.id } },
    allocations: [{ ...AT_ELEVATOR, kind: 'contract', contractId: contract.id }],
  };
}

/** The reader's warnings stay with the Draft, so that Review can say them later or on another phone. */
function withWarnings(draft: Ticket, { warnings }: GivenResult): Ticket {
  const aiFields = { ...draft.aiFields };
  for (const { printedNetLbs, unit } of warnings) {
    if (printedNetLbs) aiFields.printedNetLbs = { value: printedNetLbs, confidence: 1 };
    if (unit) aiFields.weightUnit = { value: unit, confidence: 1 };
  }
  return { ...draft, aiFields };
}

async function withFigures(farm: FarmReader, draft: Ticket, reading: Reading): Promise<Ticket> {
  return withPrintedBushels(await withFarmNames(farm, withFields(draft, reading)), reading);
}

/** What was typed stays, but a retake may be of another ticket. So where the paper clearly differs, it is in doubt. */
async function gainsaidMarks(farm: FarmReader, typed: Ticket, reading: Reading): Promise<Ticket['aiFields']> {
  const names = READ_FIELDS.filter((name) => name !== 'contractNo' && !isUntyped(typed, name));
  if (names.length === 0) return {};
  const { id, createdBy, entry, updatedAt } = typed;
  const printed = await withFigures(farm, blankTicket(id, { createdBy, entry, updatedAt }), reading);
  const marks: Ticket['aiFields'] = {};
  for (const name of names) {
    const [field, value] = [reading.fields[name], typed[ticketFieldOf(name)]];
    if (field.state !== 'read' || field.confidence < HIGHLIGHT_BELOW || value === null) continue;
    const asPrinted = printed[ticketFieldOf(name)];
    const isSame =
      name === 'ticketNo' ? plainNumber(`${value}`) === plainNumber(`${asPrinted}`) : value === asPrinted;
    if (!isSame) marks[GAINSAID + name] = { ...markFor(field)!, value };
  }
  return marks;
}

async function fill(farm: FarmReader, draft: Ticket, result: GivenResult): Promise<Ticket> {
  const reading = readingOf(result);
  const typed = withoutReading(draft);
  const filled = await withPrintedContract(farm, await withFigures(farm, typed, reading));
  const aiFields = { ...filled.aiFields, ...(await gainsaidMarks(farm, typed, reading)) };
  return withWarnings({ ...filled, aiFields }, result);
}

/** Fills a Draft from the reader, in place of any earlier reading. What people typed stays. */
export const readTicket = defineCommand({
  kind: 'action',
  table: 'tickets',
  permission: 'member',
  defersTotals: true,
  input: byId.extend({ reading: resultSchema }),
  refersTo: nothingElse,
  async run(work, { id, reading }) {
    const draft = await work.farm.get('tickets', id);
    if (!draft && work.arrival !== 'pushed') return notFound('ticket');
    if (draft?.status === 'draft') await writeTicket(work, await fill(work.farm, draft, reading));
    return done(id);
  },
});

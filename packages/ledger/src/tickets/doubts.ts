/** The one place that decides what is highlighted: in Review, in `grain-tickets read` and in the benchmark. */
import { formatNumber } from '../values/format';
import { unlikelyFigures } from './plausible';
import { type FieldReading, READ_FIELDS, type ReadField, type Reading, valueIn } from './reading';

/** A field read with less confidence than this is highlighted. */
export const HIGHLIGHT_BELOW = 0.8;

/** Weights turned from kilograms are rounded one by one. */
const ROUNDING_LBS = 2;

/** Any buyer takes 2% or more off a load wetter than this, and most print what is left. */
const WET_PCT = 17;

export interface Doubt {
  reason: 'unsure' | 'unread' | 'unlikely' | 'outdated' | 'follows';
  /** Where the highlight alone would not say what is wrong. */
  message?: string;
}

export type Doubts = Partial<Record<ReadField, Doubt>>;

function netLbsOf({ fields }: Reading): number | null {
  const [gross, tare] = [valueIn(fields.grossLbs), valueIn(fields.tareLbs)];
  return gross !== null && tare !== null ? gross - tare : valueIn(fields.netLbs);
}

/** The fields that a load cannot be saved without. */
function neededFields(reading: Reading): ReadField[] {
  const hasSize = netLbsOf(reading) !== null || valueIn(reading.fields.netBushels) !== null;
  return ['ticketNo', 'date', 'buyer', 'crop', ...(hasSize ? [] : (['grossLbs', 'tareLbs'] as const))];
}

function ownDoubt(name: ReadField, field: FieldReading<unknown>): Doubt | undefined {
  switch (field.state) {
    case 'read':
      return field.confidence < HIGHLIGHT_BELOW ? { reason: 'unsure' } : undefined;
    case 'unread':
      return { reason: 'unread' };
    case 'absent':
      // Nearly every ticket prints its moisture, so a blank one was more likely missed.
      return name === 'moisturePct' ? { reason: 'unread' } : undefined;
    case 'outdated':
      return { reason: 'outdated' };
    case 'gainsaid':
      return {
        reason: 'outdated',
        message: 'This was entered before the photo was read, and the two differ.',
      };
    case 'checked':
      return undefined;
  }
}

/** What is wrong with figures that may each have been read clearly. */
function clashes(reading: Reading, today: string | undefined): { field: ReadField; message?: string }[] {
  const { fields, scaleBushels } = reading;
  const netLbs = netLbsOf(reading);
  const found: ReturnType<typeof clashes> = unlikelyFigures({
    grossLbs: valueIn(fields.grossLbs),
    tareLbs: valueIn(fields.tareLbs),
    netLbs,
    scaleBushels,
    netBushels: fields.netBushels.state === 'read' ? fields.netBushels.value : null,
  });

  const printedNet = fields.netLbs.state === 'read' ? fields.netLbs.value : null;
  if (netLbs !== null && printedNet !== null && Math.abs(netLbs - printedNet) > ROUNDING_LBS) {
    const message = `The ticket’s net was read as ${formatNumber(printedNet)} lbs.`;
    found.push({ field: 'grossLbs' }, { field: 'tareLbs' }, { field: 'netLbs', message });
  }
  const date = valueIn(fields.date);
  if (date && today && date > today) found.push({ field: 'date', message: 'That day has not come yet.' });
  return found;
}

/** The fields that a person should hold against the paper before saving. */
export function doubtsOf(reading: Reading, today?: string): Doubts {
  const { fields } = reading;
  const doubts: Doubts = {};
  for (const name of READ_FIELDS) {
    const doubt = ownDoubt(name, fields[name]);
    if (doubt) doubts[name] = doubt;
  }
  // Gross less tare stands in for a net that was not read.
  if (fields.netLbs.state === 'unread' && netLbsOf(reading) !== null) delete doubts.netLbs;

  for (const name of neededFields(reading)) {
    if (valueIn<unknown>(fields[name]) === null) doubts[name] = { reason: 'unread' };
  }
  for (const { field, message } of clashes(reading, today)) {
    if (fields[field].state === 'read') doubts[field] = { reason: 'unlikely', message };
  }
  const isWorkedOut = fields.netBushels.state === 'absent' && reading.scaleBushels !== null;
  if (isWorkedOut && (doubts.netLbs ?? doubts.crop)) doubts.netBushels = { reason: 'follows' };
  if (isWorkedOut && (valueIn(fields.moisturePct) ?? 0) > WET_PCT) doubts.netBushels = { reason: 'unread' };
  return doubts;
}

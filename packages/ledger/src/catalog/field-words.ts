import { describePricing } from '../contracts/describe-pricing';
import { standingPricings } from '../contracts/pricing';
import type { Pricing } from '../contracts/records';
import type { Fields } from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import type { CheckLine, Deduction } from '../money/records';
import { TERMS_WORDS } from '../terms/words';
import { TICKET_FIELDS, ticketFieldsWith } from '../tickets/fields';
import { showValue } from '../tickets/show-value';
import { sumOf } from '../values/exact';
import { formatBushels, formatDollars } from '../values/format';
import type { FieldWords } from '../values/field';

/** The fields of records and commands that are worth telling of, in the order told. A name means the same on every record. */
export const FIELD_WORDS: Record<string, FieldWords> = {
  name: { label: 'Name', kind: 'text' },
  role: { label: 'Role', kind: 'choice' },
  canFinance: { label: 'Finance', kind: 'yesNo' },
  contractNo: { label: 'Contract number', kind: 'code' },
  type: { label: 'Type', kind: 'choice' },
  ...Object.fromEntries(ticketFieldsWith('label').map((name) => [name, TICKET_FIELDS[name]])),
  location: { label: 'Location', kind: 'text' },
  bushels: { label: 'Bushels', kind: 'bushels' },
  measuredBu: { label: 'Measured', kind: 'bushels' },
  capacityBu: { label: 'Capacity', kind: 'bushels' },
  acres: { label: 'Acres', kind: 'number' },
  insuranceUnit: { label: 'Insurance unit', kind: 'text' },
  landlord: { label: 'Landlord', kind: 'text' },
  landlordSharePct: { label: 'Landlord’s share', kind: 'percent' },
  ...TERMS_WORDS,
  driesIntoId: { label: 'Dries into', kind: 'bin' },
  wetBinId: { label: 'Through', kind: 'bin' },
  ownerId: { label: 'Owner', kind: 'owner' },
  isOurs: { label: 'Ours', kind: 'yesNo' },
  expectedYield: { label: 'Expected yield', kind: 'number' },
  shares: { label: 'Shares', kind: 'shares' },
  harvested: { label: 'Harvested', kind: 'yesNo' },
  toBinId: { label: 'To bin', kind: 'bin' },
  pricePerBu: { label: 'Price', kind: 'price' },
  futuresPrice: { label: 'Futures', kind: 'price' },
  basis: { label: 'Basis', kind: 'price' },
  feePerBu: { label: 'Fee', kind: 'price' },
  futuresMonth: { label: 'Futures month', kind: 'month' },
  startDate: { label: 'Delivery from', kind: 'day' },
  endDate: { label: 'Delivery by', kind: 'day' },
  signedOn: { label: 'Signed', kind: 'day' },
  pricedOn: { label: 'Priced', kind: 'day' },
  priceBy: { label: 'Price by', kind: 'day' },
  payOn: { label: 'Pay on', kind: 'day' },
  toMonth: { label: 'Rolled to', kind: 'month' },
  spread: { label: 'Spread', kind: 'price' },
  closedOn: { label: 'Closed', kind: 'day' },
  closedThrough: { label: 'Closed through', kind: 'day' },
  checkTotal: { label: 'Check total', kind: 'dollars' },
  amount: { label: 'Amount', kind: 'dollars' },
  deductions: { label: 'Deductions', kind: 'dollars' },
  method: { label: 'Method', kind: 'choice' },
  reference: { label: 'Reference', kind: 'text' },
  archived: { label: 'Archived', kind: 'yesNo' },
  notes: { label: 'Notes', kind: 'text' },
  reason: { label: 'Reason', kind: 'text' },
};

/** A blank is the empty string. */
export interface ChangeLine {
  label: string;
  from: string;
  to: string;
}

/** A ticket's allocations already say these. */
const IN_ALLOCATIONS = ['contractId', 'unitPrice'];

/** A command may give deductions line by line, where the record has their sum. */
function valueIn(fields: Fields, name: string): unknown {
  const value = fields[name];
  return name === 'deductions' && Array.isArray(value)
    ? sumOf(value, ({ amount }: Deduction) => amount)
    : value;
}

async function describeLine(
  farm: FarmReader,
  { saleId, ticketId, bushels, dollars }: CheckLine,
): Promise<string> {
  if (!ticketId) return `${formatDollars(dollars)} ${saleId ? 'on account' : 'that matches no load'}`;
  return `${formatDollars(dollars)} on ticket ${(await farm.get('tickets', ticketId))?.ticketNo ?? ''}, ${formatBushels(bushels)} bu`;
}

/** A contract's pricings and a check's lines, each told as the items that went and those that came. */
async function listChanges(farm: FarmReader, before: Fields, after: Fields): Promise<ChangeLine[]> {
  const pricings = (fields: Fields): string[] =>
    standingPricings({ pricings: (fields.pricings ?? null) as Pricing[] | null }).map(describePricing);
  // A command's lines are as they were typed, and have no `origin` yet.
  const paid = ({ lines }: Fields): Promise<string[]> =>
    Promise.all(
      ((lines ?? []) as CheckLine[])
        .filter(({ origin, dollars }) => origin && dollars)
        .map((line) => describeLine(farm, line)),
    );
  const without = (items: string[], others: string[]): string => {
    const same = new Set(others);
    return items.filter((item) => !same.has(item)).join('; ');
  };
  const lists = [
    ['Pricing', pricings(before), pricings(after)],
    ['Paid', await paid(before), await paid(after)],
  ] as const;
  return lists
    .map(([label, was, is]) => ({ label, from: without(was, is), to: without(is, was) }))
    .filter(({ from, to }) => from !== to);
}

/** What changed, in the farmer's words, with names in place of ids. */
export async function describeChanges(
  farm: FarmReader,
  before: Fields,
  after: Fields,
): Promise<ChangeLine[]> {
  const lines: ChangeLine[] = [];
  for (const [name, { label, kind }] of Object.entries(FIELD_WORDS)) {
    if ('allocations' in after && IN_ALLOCATIONS.includes(name)) continue;
    const from = await showValue(farm, kind, valueIn(before, name));
    const to = await showValue(farm, kind, valueIn(after, name));
    if (from !== to) lines.push({ label, from, to });
  }
  return [...lines, ...(await listChanges(farm, before, after))];
}

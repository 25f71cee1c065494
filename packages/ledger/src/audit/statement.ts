/** A buyer's settlement as it is printed, whether it came as a spreadsheet, a PDF, a photo or pasted text. */
import { byKind } from '../money/deductions';
import type { Deduction } from '../money/records';
import { sumOf } from '../values/exact';

/** Dollars taken off, under the buyer's own wording. A premium is below zero. */
export interface PrintedCharge {
  label: string;
  amount: number;
}

/** Null means not printed. */
export interface StatementRow {
  ticketNo: string | null;
  /** The load's other numbers, such as a receipt's, any of which may be the one on the farm's ticket. */
  otherNos: string[];
  date: string | null;
  contractNo: string | null;
  /** What the payee is paid on, after shrink and any landlord's share. */
  quantity: number | null;
  /** Before discounts. */
  price: number | null;
  /** Dollars before the row's charges and after them, as printed. */
  value: number | null;
  net: number | null;
  charges: PrintedCharge[];
  netLbs: number | null;
  /** The ticket that a person says it pays. */
  ticketId?: string;
}

/** A line that prices grain apart from the loads, as in a summary by contract. */
export interface PricedLot {
  contractNo: string | null;
  quantity: number;
  price: number;
  value: number;
}

export interface Statement {
  buyer: string | null;
  date: string | null;
  /** The check's number, or else the settlement's. */
  reference: string | null;
  /** The net payment. */
  amount: number | null;
  unit: 'bu' | 't';
  rows: StatementRow[];
  /** Only when the rows have no price. */
  lots: PricedLot[];
  /** Taken from the whole check. A line that only repeats the rows' own charges is left out. */
  charges: PrintedCharge[];
  /** What may be misread and nobody has checked, such as `amount`, `rows.3.quantity`, or `rows` when some may be missing. */
  doubts: { path: string }[];
}

/** Whether it bears on the money. The buyer, the day and the check's number are chosen apart. */
export function isMoneyDoubt({ path }: { path: string }): boolean {
  return /^(amount|rows|rows\.\d+\.(quantity|price|value|net))$/.test(path);
}

const PAID_BEFORE = /advance(?!d? ?fee)|previous|prior|paid before/i;
/** The first that fits. */
const KINDS: [Deduction['kind'], RegExp][] = [
  ['drying', /dry/i],
  ['checkoff', /check ?-?off|ckoff|assess|asmt|promot|levy|commission|research/i],
  ['storage', /stor|stg/i],
  ['freight', /freight|frt|truck|haul/i],
  ['discount', /disc|dsc|prem|quality|grade|moist|test w|\btw\b|\bfm\b|damage|dock|protein|foreign/i],
  ['applied_to_account', /account|\ba\/r\b/i],
  ['fee', /fee|service|inspect|handling|indemn|interest/i],
];

export function kindOfCharge(label: string): Deduction['kind'] {
  return KINDS.find(([, wording]) => wording.test(label))?.[0] ?? 'other';
}

/** An advance that is taken back is no deduction: the farm had that money. */
export function advanceIn(charges: PrintedCharge[]): number {
  return sumOf(charges, ({ label, amount }) => (PAID_BEFORE.test(label) ? amount : 0));
}

export function deductionsIn(charges: PrintedCharge[]): Deduction[] {
  const taken = charges.filter(({ label }) => !PAID_BEFORE.test(label));
  return byKind(taken.map(({ label, amount }) => ({ kind: kindOfCharge(label), amount })));
}

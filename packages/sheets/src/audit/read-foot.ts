/** The lines under a sheet's rows, such as "Drying … 412.50". */
import { type Deduction, exact } from '@grain/ledger';
import type { SheetRow } from '../files/sheet';
import { isNothing } from '../reading/field';
import { type MarkClues, readFigure } from '../reading/figures';

const KINDS: [Deduction['kind'], RegExp][] = [
  ['drying', /drying/i],
  ['checkoff', /check[ -]?off|assessment|promotion/i],
  ['storage', /storage/i],
  ['freight', /freight|trucking|hauling/i],
  ['discount', /discount|premium/i],
  ['applied_to_account', /account|\ba\/r\b/i],
  ['fee', /\bfees?\b|service charge|inspection/i],
];
const CHECK_TOTAL =
  /check (total|amount)|(amount|total) of (this )?check|net (check|due|pay|proceeds)|amount (due|paid)/i;
const ADVANCE = /\badvance|previous(ly)? pa|prior pa/i;
/** "Account no. … 4021", "Drying rate … 0.04" and "Storage bushels remaining … 500". */
const NOT_MONEY = /(^account|\b(no|number|rate|remaining|bushels)|#)\W*$/i;

export interface Foot {
  deductions: Deduction[];
  advance: number;
  checkTotal: number | null;
}

export function totalOf(deductions: Deduction[]): number {
  return exact.sumOf(deductions, ({ amount }) => amount);
}

/** Adds the row to the foot, and answers whether it belongs there. */
export function takeFootLine(foot: Foot, { cells }: SheetRow, marks: MarkClues): boolean {
  const written = cells.filter((cell) => !isNothing(cell));
  const figure = readFigure(written.at(-1) ?? '', 'dollars', marks);
  const label = written.slice(0, -1).join(' ').slice(0, 200);
  if (typeof figure !== 'number') return false;
  const amount = Math.abs(figure);
  if (CHECK_TOTAL.test(label)) {
    foot.checkTotal = amount;
    return true;
  }
  const isAdvance = ADVANCE.test(label);
  const named = KINDS.find(([, spelled]) => spelled.test(label))?.[0];
  // "Advance on account" is an advance, where "Advance fee" is a fee.
  const kind = isAdvance && named === 'applied_to_account' ? undefined : named;
  if (!kind && !isAdvance) return false;
  if (NOT_MONEY.test(label) && !/@|\d/.test(label)) return true;

  const above = kind
    ? [foot.deductions, foot.deductions.filter((taken) => taken.kind === kind)].map(totalOf)
    : [foot.advance];
  if (/total/i.test(label) && above.some((sum) => Math.abs(sum) === amount)) return true;
  if (!kind) foot.advance = exact.add(foot.advance, amount);
  else foot.deductions.push({ kind, amount: /premium/i.test(label) ? -amount : amount });
  return true;
}

import { type Deduction, exact, valueOf } from '@grain/ledger';
import { SheetError, type SheetRow } from '../files/sheet';
import { pauses } from '../pause';
import { requireColumns, tableNotes } from '../reading/check-columns';
import { isNothing, type Values } from '../reading/field';
import { type MarkClues, readFigure } from '../reading/figures';
import type { Table } from '../reading/find-table';
import { type CellProblem, rowReader, type Spelling } from '../reading/read-rows';
import type { SETTLEMENT_FIELDS } from './settlement-fields';

type Fields = typeof SETTLEMENT_FIELDS;

const MOST_LINES = 2000;
const COLUMN_KINDS = ['drying', 'discount', 'checkoff', 'storage', 'freight', 'fee'] as const;
const FOOTER_KINDS: [Deduction['kind'], RegExp][] = [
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

/** One row of a buyer's sheet. */
export interface SheetLine extends Pick<
  Values<Fields>,
  'ticketNo' | 'date' | 'contractNo' | 'bushels' | 'netLbs' | 'price'
> {
  row: number;
  /** Dollars before deductions, and after them. Null on a sheet that shows no money. */
  value: number | null;
  cash: number | null;
  deductions: Deduction[];
}

export interface SettlementSheet {
  lines: SheetLine[];
  /** Taken from the whole check, at the foot of the sheet. */
  deductions: Deduction[];
  /** As the sheet states it, or else what its rows come to. */
  checkTotal: number | null;
  reference: string | null;
  paidOn: string | null;
  problems: (CellProblem & { row: number })[];
  notes: string[];
}

export function totalOf(deductions: Deduction[]): number {
  return exact.sumOf(deductions, ({ amount }) => amount);
}

/** Sheets write a charge with a minus sign or without one. A premium is a deduction below zero. */
function lineOf(row: number, values: Values<Fields>): SheetLine {
  const { ticketNo, date, contractNo, bushels, netLbs, price, grossAmount, netAmount, premium } = values;
  const deductions: Deduction[] = COLUMN_KINDS.map((kind) => ({ kind, amount: Math.abs(values[kind] ?? 0) }));
  deductions.push({ kind: 'discount', amount: -Math.abs(premium ?? 0) });
  const stated = grossAmount ?? (bushels === null ? null : valueOf(bushels, price));
  const taken =
    stated !== null && netAmount !== null
      ? exact.subtract(stated, netAmount)
      : Math.abs(values.deductions ?? 0) || totalOf(deductions);
  deductions.push({ kind: 'other', amount: exact.subtract(taken, totalOf(deductions)) });
  const value = stated ?? (netAmount === null ? null : exact.add(netAmount, taken));
  const cash = value === null ? null : exact.subtract(value, taken);
  return {
    row,
    ticketNo,
    date,
    contractNo,
    bushels,
    netLbs,
    price,
    value,
    cash,
    deductions: deductions.filter(({ amount }) => amount !== 0),
  };
}

/** A line such as "Drying … 412.50": its words, and its last figure. */
function footerOf({ cells }: SheetRow, marks: MarkClues): { label: string; amount: number } | undefined {
  const written = cells.filter((cell) => !isNothing(cell));
  const amount = readFigure(written.at(-1) ?? '', 'dollars', marks);
  const label = written.slice(0, -1).join(' ').slice(0, 200);
  return typeof amount === 'number' && label ? { label, amount: Math.abs(amount) } : undefined;
}

export async function readSettlement(
  table: Table<Fields>,
  spelling: Spelling = {},
): Promise<SettlementSheet> {
  const reader = await rowReader(table, spelling, pauses());
  requireColumns(table, [['ticketNo'], ['bushels', 'netLbs', 'grossAmount', 'netAmount']]);
  if (reader.records.length > MOST_LINES)
    throw new SheetError(`One check can pay at most ${MOST_LINES} tickets.`, 'too_large');
  const sheet: SettlementSheet = {
    lines: [],
    deductions: [],
    checkTotal: null,
    reference: null,
    paidOn: null,
    problems: [],
    notes: tableNotes(table),
  };

  function takeFooter(row: SheetRow): boolean {
    const { label = '', amount = 0 } = footerOf(row, reader.marks) ?? {};
    const kind = FOOTER_KINDS.find(([, spelled]) => spelled.test(label))?.[0];
    if (CHECK_TOTAL.test(label)) sheet.checkTotal = amount;
    else if (kind) sheet.deductions.push({ kind, amount: /premium/i.test(label) ? -amount : amount });
    return CHECK_TOTAL.test(label) || kind !== undefined;
  }

  reader.summaries.forEach(takeFooter);
  const references = new Set<string>();
  for (const row of reader.records) {
    const { values, problems } = reader.read(row);
    const isLoad = /\d/.test(values.ticketNo ?? '') && !/\p{L}{4}.* /u.test(values.ticketNo ?? '');
    if (!isLoad && takeFooter(row)) continue;
    for (const problem of problems) sheet.problems.push({ row: row.number, ...problem });
    if (problems.length === 0) sheet.lines.push(lineOf(row.number, values));
    if (values.reference) references.add(values.reference);
    sheet.paidOn ??= values.paidOn;
  }
  if (references.size > 1)
    sheet.notes.push(`This sheet names ${references.size} checks. Recording it makes them one payment.`);
  sheet.reference = [...references][0] ?? null;

  // A foot that only adds up what the rows already took is not taken twice.
  const onRows = sheet.lines.flatMap((line) => line.deductions);
  const isRecap = ({ kind, amount }: Deduction): boolean =>
    amount === totalOf(onRows.filter((taken) => taken.kind === kind));
  sheet.deductions =
    totalOf(sheet.deductions) === totalOf(onRows) ? [] : sheet.deductions.filter((taken) => !isRecap(taken));
  if (sheet.lines.length > 0 && sheet.lines.every(({ cash }) => cash !== null)) {
    sheet.checkTotal ??= exact.subtract(
      exact.sumOf(sheet.lines, ({ cash }) => cash),
      totalOf(sheet.deductions),
    );
  }
  return sheet;
}

import { type Deduction, exact, formatDollars, valueOf } from '@grain/ledger';
import { SheetError } from '../files/sheet';
import { pauses } from '../pause';
import { requireColumns, tableNotes } from '../reading/check-columns';
import type { Values } from '../reading/field';
import type { Table } from '../reading/find-table';
import { type CellProblem, rowReader, type Spelling } from '../reading/read-rows';
import { type Foot, takeFootLine, totalOf } from './read-foot';
import { isSameMoney } from './same-money';
import type { SETTLEMENT_FIELDS } from './settlement-fields';

type Fields = typeof SETTLEMENT_FIELDS;

const MOST_LINES = 2000;
const COLUMN_KINDS = ['drying', 'discount', 'checkoff', 'storage', 'freight', 'fee'] as const;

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
  /** Likewise, for money that was paid before. One in a column is already off its row's value. */
  advance: number;
  showsAdvance: boolean;
  /** As the sheet states it, or else what its rows come to. */
  checkTotal: number | null;
  reference: string | null;
  paidOn: string | null;
  problems: (CellProblem & { row: number })[];
  notes: string[];
}

/** Sheets write a charge with a minus sign or without one. A column's commoner sign is a charge, and the other a premium. */
function chargeSign(rows: Values<Fields>[], kind: (typeof COLUMN_KINDS)[number]): number {
  return rows.reduce((sum, values) => sum + Math.sign(values[kind] ?? 0), 0) > 0 ? 1 : -1;
}

/** An advance is no deduction: it comes off what the row is worth. */
function lineOf(row: number, values: Values<Fields>, signs: number[]): SheetLine {
  const { ticketNo, date, contractNo, bushels, netLbs, price, grossAmount, premium } = values;
  const deductions: Deduction[] = COLUMN_KINDS.map((kind, at) => ({
    kind,
    amount: (values[kind] ?? 0) * (signs[at] ?? 1),
  }));
  deductions.push({ kind: 'discount', amount: -Math.abs(premium ?? 0) });
  const figured = bushels === null ? null : valueOf(bushels, price);
  // A plain "Amount" that is just bushels times price is the amount before the row's charges.
  const isGross = grossAmount === null && isSameMoney(figured ?? NaN, values.netAmount ?? NaN);
  const [whole, netAmount] = isGross ? [values.netAmount, null] : [grossAmount ?? figured, values.netAmount];
  const stated = whole === null ? null : exact.subtract(whole, Math.abs(values.advance ?? 0));
  const taken =
    stated !== null && netAmount !== null
      ? exact.subtract(stated, netAmount)
      : Math.abs(values.deductions ?? 0) || totalOf(deductions);
  deductions.push({ kind: 'other', amount: exact.subtract(taken, totalOf(deductions)) });
  const value = stated ?? (netAmount === null ? null : exact.add(netAmount, taken));
  const cash = value === null ? null : exact.subtract(value, taken);
  const charged = deductions.filter(({ amount }) => amount !== 0);
  return { row, ticketNo, date, contractNo, bushels, netLbs, price, value, cash, deductions: charged };
}

export async function readSettlement(
  table: Table<Fields>,
  spelling: Spelling = {},
): Promise<SettlementSheet> {
  const reader = await rowReader(table, spelling, pauses());
  requireColumns(table, [['ticketNo'], ['bushels', 'netLbs', 'grossAmount', 'netAmount']]);
  if (reader.records.length > MOST_LINES)
    throw new SheetError(`One check can pay at most ${MOST_LINES} tickets.`, 'too_large');

  const foot: Foot = { deductions: [], advance: 0, checkTotal: null };
  const summaries = new Set(reader.summaries);
  const rows = table.rows.flatMap((record) => {
    const row = reader.read(record);
    const ticketNo = row.values.ticketNo ?? '';
    const isLoad = /\d/.test(ticketNo) && !/\p{L}{4}.* /u.test(ticketNo);
    const isSummary = summaries.has(record);
    const isFoot = (isSummary || !isLoad) && takeFootLine(foot, record, reader.marks);
    return isFoot || isSummary ? [] : row;
  });
  const written = rows.map(({ values }) => values);
  const signs = COLUMN_KINDS.map((kind) => chargeSign(written, kind));
  const lines = rows
    .filter(({ problems }) => problems.length === 0)
    .map(({ number, values }) => lineOf(number, values, signs));

  // A foot that only adds up what the rows already took is not taken twice.
  const onRows = lines.flatMap((line) => line.deductions);
  const isRecap = ({ kind, amount }: Deduction): boolean =>
    amount === totalOf(onRows.filter((taken) => taken.kind === kind));
  const deductions =
    totalOf(foot.deductions) === totalOf(onRows) ? [] : foot.deductions.filter((taken) => !isRecap(taken));
  const advancedOnRows = exact.sumOf(written, ({ advance }) => Math.abs(advance ?? 0));
  const advance = foot.advance === advancedOnRows ? 0 : foot.advance;
  const cash =
    lines.length > 0 && lines.every(({ cash }) => cash !== null)
      ? exact.sumOf(lines, ({ cash }) => cash)
      : null;

  const references = [...new Set(written.flatMap(({ reference }) => reference ?? []))];
  const notes = tableNotes(table);
  if (references.length > 1)
    notes.push(`This sheet names ${references.length} checks. Recording it makes them one payment.`);
  const advanced = exact.add(advance, advancedOnRows);
  if (advanced > 0)
    notes.push(
      `This sheet takes off ${formatDollars(advanced)} that was paid before. If that is not recorded yet, record it first.`,
    );
  return {
    lines,
    deductions,
    advance,
    showsAdvance: advanced > 0,
    checkTotal:
      foot.checkTotal ?? (cash === null ? null : exact.subtract(cash, totalOf(deductions), advance)),
    reference: references[0] ?? null,
    paidOn: written.find(({ paidOn }) => paidOn)?.paidOn ?? null,
    problems: rows.flatMap(({ number, problems }) =>
      problems.map((problem) => ({ row: number, ...problem })),
    ),
    notes,
  };
}

import {
  asEntered,
  BLANK_LINE,
  type Check,
  type CommandInput,
  type Deduction,
  DECIMALS,
  type EnteredLine,
  exact,
  formatTwoDecimals,
  parseNumber,
} from '@grain/ledger';

import { typed } from '@/features/lists';

import { BLANK_DEDUCTION, figureTyped, linesToSave, type TypedDeduction } from '../deduction-lines';
import type { FieldPaths } from '../field-paths';

export interface TypedLine extends Pick<EnteredLine, 'saleId' | 'ticketId' | 'isAdvance'> {
  bushels: string;
  price: string;
  dollars: string;
  overcharged: string;
  note: string;
  deductions: TypedDeduction[];
  /** It pays bushels at a price. Its `dollars` stand only while both are as they were here. */
  opened?: { bushels: string; price: string };
}

export interface CheckValues {
  buyerId: string;
  ownerId: string;
  amount: string;
  date: string;
  method: string;
  reference: string;
  deductionLines: TypedDeduction[];
  lines: TypedLine[];
  photo: Uint8Array | null;
  /** Why it is being corrected. */
  reason: string;
}

export function blankCheck(buyerId: string, date: string): CheckValues {
  const blanks = { ownerId: '', amount: '', reference: '', reason: '', lines: [], photo: null };
  return { ...blanks, buyerId, date, method: 'Check', deductionLines: [BLANK_DEDUCTION] };
}

const twoDecimals = (figure: number | null): string => (figure === null ? '' : formatTwoDecimals(figure));

function typedDeductions(deductions: Deduction[]): TypedDeduction[] {
  return deductions.map(({ kind, amount }) => ({ kind, amount: formatTwoDecimals(amount) }));
}

export function typedLine(given: Partial<EnteredLine>): TypedLine {
  const { saleId, ticketId, isAdvance, bushels, dollars, deductions, overcharged, note } = {
    ...BLANK_LINE,
    ...given,
  };
  const price = bushels && dollars !== null ? exact.divide(dollars, bushels, DECIMALS.price - 1) : null;
  const sized = { bushels: twoDecimals(bushels), price: typed(price || null) };
  return {
    saleId,
    ticketId,
    isAdvance,
    ...sized,
    dollars: twoDecimals(dollars),
    overcharged: twoDecimals(overcharged || null),
    note: note ?? '',
    deductions: typedDeductions(deductions),
    ...((bushels ?? 0) > 0 && { opened: sized }),
  };
}

export function valuesOfCheck(check: Check): CheckValues {
  return {
    ...blankCheck(check.buyerId ?? '', check.date),
    ownerId: check.ownerId ?? '',
    amount: formatTwoDecimals(check.amount),
    method: check.method,
    reference: check.reference ?? '',
    ...(check.deductionLines.length > 0 && { deductionLines: typedDeductions(check.deductionLines) }),
    lines: asEntered(check).map(typedLine),
  };
}

function dollarsOf({ opened, bushels, price, dollars }: TypedLine): string {
  return !opened || (opened.bushels === bushels && opened.price === price) ? dollars : '';
}

type Fields = Required<CommandInput<'check.correct'>['changes']>;

export function fieldsToSave(values: CheckValues, paths: FieldPaths): Fields {
  const { buyerId, ownerId, amount, date, method, reference, photo } = values;
  const kept = (lines: TypedDeduction[], path: string): TypedDeduction[] =>
    linesToSave(lines, { paths, inCommand: path, inForm: path });
  return {
    buyerId,
    ownerId,
    amount,
    date,
    method,
    reference,
    hasPhoto: photo !== null,
    deductionLines: kept(values.deductionLines, 'deductionLines'),
    lines: values.lines.map((line, at) => {
      const { opened: _opened, ...given } = line;
      return {
        ...given,
        dollars: dollarsOf(line),
        deductions: kept(line.deductions, `lines.${at}.deductions`),
      };
    }),
  };
}

/** Only what changed, so that a correction undoes nobody else's. */
export function changesToSave(values: CheckValues, before: CheckValues, paths: FieldPaths): Partial<Fields> {
  const was: Record<string, unknown> = fieldsToSave(before, new Map());
  return Object.fromEntries(
    Object.entries(fieldsToSave(values, paths)).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(was[name]),
    ),
  );
}

/** The check as far as it can be read, for the running difference. */
export function checkSoFar({
  amount,
  deductionLines,
  lines,
}: CheckValues): Pick<Check, 'amount' | 'deductionLines'> & { lines: EnteredLine[] } {
  const figure = (text: string): number | null => (parseNumber(text) === null ? null : figureTyped(text));
  const taken = (deductions: TypedDeduction[]): Deduction[] =>
    deductions.map(({ kind, amount }) => ({ kind, amount: figureTyped(amount) }));
  return {
    amount: figureTyped(amount),
    deductionLines: taken(deductionLines),
    lines: lines.map((line) => ({
      ...line,
      bushels: figure(line.bushels),
      price: figure(line.price),
      dollars: figure(dollarsOf(line)),
      overcharged: figure(line.overcharged),
      deductions: taken(line.deductions),
    })),
  };
}

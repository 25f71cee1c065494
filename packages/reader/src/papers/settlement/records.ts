/** Which rows of a settlement are loads. They are known by their likeness to each other, not by a layout. */
import { median } from '../../text/geometry';
import type { Row } from '../rows';
import { figureIn, kindOf } from '../values';
import { CHARGE, fitOf, HEADING_WORD, TOTAL } from '../vocabulary';
import { commonest, compact, overlap, phrasesOf, textOf, type Word } from '../words';

/** A load set out as a block of labelled lines has up to this many. */
const MOST_LINES = 12;
const MOST_BEFORE = 12;
/** How much a row must be like the usual first line, to be a load. Without a ticket number it must be more so. */
const ALIKE = 0.5;
const VERY_ALIKE = 0.7;

/** The rows of one load, by their place among the paper's rows. */
export interface LoadRecord {
  first: number;
  lines: Row[];
}

interface Serial {
  row: number;
  word: Word;
}

export function valuesIn(row: Row): Word[] {
  return row.filter((word) => kindOf(word) !== 'text');
}

export function isTotal(row: Row): boolean {
  return TOTAL.test(compact(textOf(row.slice(0, 4))));
}

export function isHeadingRow(row: Row): boolean {
  const known = row.filter(({ text }) => HEADING_WORD.test(compact(text)) || CHARGE.test(compact(text)));
  return known.length >= Math.max(2, row.length / 4) && valuesIn(row).length <= row.length / 8;
}

function hasAmount(row: Row): boolean {
  return valuesIn(row).some((word) => kindOf(word) === 'figure');
}

/** Serial numbers that stand one under another, each with figures beside it or just below. */
function stacksOfSerials(rows: readonly Row[]): Serial[][] {
  const stacks: Serial[][] = [];
  for (const [at, row] of rows.entries()) {
    const reach = fitOf(compact(row[0]!.text), 'ticketNo') > 0 ? MOST_LINES : 3;
    const hasFigures = valuesIn(row).length > 2 || rows.slice(at, at + reach).some(hasAmount);
    if (isTotal(row) || !hasFigures) continue;
    for (const word of row.filter((each) => kindOf(each) === 'serial')) {
      const stack = stacks.find((each) => {
        const last = each.at(-1)!;
        const isLevel =
          overlap(last.word, word) > 0.5 * Math.min(last.word.right - last.word.left, word.right - word.left);
        return last.row < at && isLevel && Math.abs(last.word.text.length - word.text.length) <= 3;
      });
      if (stack) stack.push({ row: at, word });
      else stacks.push([{ row: at, word }]);
    }
  }
  return stacks;
}

/** The label before a serial number, or else the heading over it. */
function isNamedTicket(rows: readonly Row[], { row, word }: Serial): boolean {
  const before = rows[row]!.slice(0, rows[row]!.indexOf(word)).slice(-2);
  const over = rows
    .slice(Math.max(0, row - 6), row)
    .filter(isHeadingRow)
    .flatMap((heading) =>
      phrasesOf(heading).filter((phrase) => phrase.some((each) => overlap(each, word) > 0)),
    );
  return [before, ...over].some((words) => fitOf(compact(textOf(words)), 'ticketNo') > 0);
}

/** Every load has its own number, in a column that is headed so or else comes first. */
function ticketNumbers(rows: readonly Row[]): Serial[] {
  const scored = stacksOfSerials(rows).map((all) => {
    // A summary by contract may stand above the loads, with its numbers in the same place.
    const firstNamed = all.slice(0, MOST_BEFORE).findIndex((serial) => isNamedTicket(rows, serial));
    const [isNamed, stack] = [firstNamed >= 0, all.slice(Math.max(0, firstNamed))];
    const distinct = new Set(stack.map(({ word }) => word.text)).size;
    const richness = Math.min(4, median(stack.map(({ row }) => valuesIn(rows[row]!).length)));
    return { stack, score: isNamed ? 3 * distinct + richness : distinct > 1 && richness > 1 ? distinct : 0 };
  });
  const best = Math.max(1, ...scored.map(({ score }) => score));
  const leading = scored.filter(({ score }) => score >= 0.8 * best).map(({ stack }) => stack);
  return leading.sort((a, b) => a[0]!.word.left - b[0]!.word.left)[0] ?? [];
}

function isSameSort(a: Word, b: Word): boolean {
  const decimals = ({ text }: Word): number => (figureIn(text)?.decimals ?? 0) % 3;
  return (kindOf(a) === 'day') === (kindOf(b) === 'day') && decimals(a) === decimals(b);
}

/** From 0 to 1: how many of two rows' values are of one sort and in one place, or in one order. */
export function likeness(row: Row, usual: Row): number {
  const [these, those] = [valuesIn(row), valuesIn(usual)];
  if (these.length === those.length && these.every((word, at) => isSameSort(word, those[at]!))) return 1;
  const shared = these.filter((word) =>
    those.some((other) => overlap(word, other) > 0 && isSameSort(word, other)),
  );
  return (2 * shared.length) / (these.length + those.length);
}

/** The row that is most like the others, judged on a sample of them. */
function usualOf(rows: Row[]): Row | undefined {
  const sample = rows.filter((_, at) => at % Math.ceil(rows.length / 12) === 0);
  const support = (row: Row): number =>
    sample.reduce((sum, other) => sum + likeness(row, other), valuesIn(row).length / 100);
  return sample.map((row) => ({ row, support: support(row) })).sort((a, b) => b.support - a.support)[0]?.row;
}

/** It is worded as a charge, or its last figure is taken off. */
export function isCharge(row: Row): boolean {
  return (
    CHARGE.test(compact(textOf(row))) ||
    (kindOf(row[0]!) === 'text' && (figureIn(row.at(-1)!.text)?.value ?? 0) < 0)
  );
}

/** A charge may have a row of its own, under its load's number and day. */
function isChargeRow(row: Row, usual: Row): boolean {
  return (
    CHARGE.test(compact(textOf(row))) &&
    !CHARGE.test(compact(textOf(usual))) &&
    valuesIn(row).length < valuesIn(usual).length
  );
}

/** Lines between loads that belong to none: a total, a heading, or the start of another contract's loads. */
function endsRecord(row: Row, first: Row): boolean {
  const startsGroup = /^(contract|spot|cash)/.test(compact(textOf(row))) && row[0]!.left <= first[0]!.left;
  return row[0]!.page !== first[0]!.page || isTotal(row) || valuesIn(row).length === 0 || startsGroup;
}

export function findRecords(rows: readonly Row[]): LoadRecord[] {
  const numbers = ticketNumbers(rows);
  const usual = usualOf(numbers.map(({ row }) => rows[row]!));
  if (!usual) return [];
  const isLoad = (row: Row): boolean => likeness(row, usual) >= ALIKE && !isChargeRow(row, usual);
  const numbered = new Set(numbers.map(({ row }) => row).filter((row) => isLoad(rows[row]!)));
  const places = [...numbered];
  const gaps = places.slice(1).map((row, at) => row - places[at]!);
  const length = Math.min(MOST_LINES, commonest(gaps.sort((a, b) => a - b)) ?? 1);
  const usualLater = Array.from({ length: length - 1 }, (_, line) =>
    usualOf(places.flatMap((row) => (numbered.has(row + line + 1) ? [] : [rows[row + line + 1] ?? []]))),
  ).filter((row) => row !== undefined);

  // A row whose number is blank or smudged is still a load, if it is within the table and like the rest.
  const starts = [...rows.keys()].filter((at) => {
    if (numbered.has(at)) return true;
    const row = rows[at]!;
    const isWithin = at >= places[0]! - 1 && at <= places.at(-1)! + length;
    if (!isWithin || isTotal(row) || isChargeRow(row, usual) || valuesIn(usual).length < 3) return false;
    const like = likeness(row, usual);
    return like >= VERY_ALIKE && usualLater.every((later) => likeness(row, later) < like);
  });

  // Under the last load, a charge is the whole check's unless other loads have their own.
  const hasCharges = rows
    .slice(starts[0], starts.at(-1))
    .some((row, at) => !numbered.has(starts[0]! + at) && isCharge(row) && !isHeadingRow(row));
  return starts.map((first, at) => {
    const next = starts[at + 1];
    const lines = [rows[first]!];
    for (const row of rows.slice(first + 1, Math.min(next ?? Infinity, first + MOST_LINES))) {
      const isUsual = usualLater.some((later) => likeness(row, later) >= ALIKE) && lines.length < length;
      const isSameGroup = row[0]!.page === lines[0]![0]!.page && !isTotal(row);
      const isCloseBelow = row[0]!.y - lines.at(-1)![0]!.y < 2 * row[0]!.height;
      const isAdjustment = isCharge(row) && isCloseBelow && (next !== undefined || hasCharges);
      if (next === undefined && !isCloseBelow && lines.length > 1) break;
      if (!(isUsual && isSameGroup) && (!isAdjustment || endsRecord(row, lines[0]!))) break;
      lines.push(row);
    }
    return { first, lines };
  });
}

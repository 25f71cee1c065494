/** Loads' lines become columns: a value belongs to the label before it, or to the values that it stands under. */
import { median } from '../../text/geometry';
import type { Row } from '../rows';
import { figureIn, kindOf, type ValueKind } from '../values';
import { CHARGE, CREDIT, HEADING_WORD } from '../vocabulary';
import { commonest, compact, joined, middleOf, overlap, phrasesOf, textOf, type Word } from '../words';
import { isCharge, isHeadingRow, type LoadRecord, valuesIn } from './records';

export interface Column {
  /** As it is printed. */
  label: string;
  /** In compact text. */
  heading: string;
  kind: ValueKind;
  decimals: number;
  /** One for each load. */
  cells: (Word | undefined)[];
  figures: (number | undefined)[];
}

interface Stack {
  left: number;
  right: number;
  label: string;
  cells: (Word | undefined)[];
}

const HEADING_ROWS = 8;
/** Words of a heading that lead on to the next, and words that finish the one before. */
const LEADS = /^(net|gross|grs|test|dry|wet|pay|unit|total|other|scale|dlvy|delivery|ship|your|grade)$/;
const FINISHES = /^(#|%|no|number|nbr|bu|lbs?|wt|amt|amount|charge|chg|fee|in)$/;

function isLabel({ text }: Word): boolean {
  const word = compact(text);
  return kindOf({ text }) === 'text' && (HEADING_WORD.test(word) || CHARGE.test(word) || CREDIT.test(word));
}

/** "Drying 2.3 pts @ 0.045 … 103.62" is a charge, whose dollars come last. Any other label takes what follows it. */
function labelledValues(line: Row): [string, Word][] {
  const parts: { label: Word[]; values: Word[] }[] = [];
  for (const word of line) {
    const last = parts.at(-1);
    if (kindOf(word) !== 'text') last?.values.push(word);
    else if (last?.values.length === 0) last.label.push(word);
    else if (!last || isLabel(word)) parts.push({ label: [word], values: [] });
  }
  return parts.flatMap(({ label, values }): [string, Word][] => {
    const text = textOf(label);
    const dollars = values.filter((word) => figureIn(word.text)?.decimals === 2).at(-1);
    const isDollars =
      CHARGE.test(compact(text)) || CREDIT.test(compact(text)) || (parts.length === 1 && isCharge(line));
    const value = isDollars ? dollars : values[0];
    return value ? [[text, value]] : [];
  });
}

function isLabelled(line: Row): boolean {
  const first = line.findIndex((word) => kindOf(word) !== 'text');
  return line.slice(0, first).some(isLabel) || isCharge(line);
}

function stackedByLabel(lines: Row[][]): Stack[] {
  const stacks = new Map<string, Stack>();
  for (const [load, own] of lines.entries()) {
    for (const [label, word] of own.flatMap(labelledValues)) {
      const stack = stacks.get(compact(label)) ?? { ...word, label, cells: [] };
      stack.cells[load] ??= word;
      stacks.set(compact(label), stack);
    }
  }
  return [...stacks.values()];
}

/** Each stack follows its latest cell, since a photographed column drifts sideways down the page. */
function stackedByPlace(lines: (Row | undefined)[]): Stack[] {
  const stacks: Stack[] = [];
  for (const [load, line] of lines.entries()) {
    const values = valuesIn(line ?? []);
    const pairs = values
      .flatMap((word) => stacks.map((stack) => ({ word, stack, shared: overlap(word, stack) })))
      .filter(({ shared, word }) => shared > -0.2 * word.height)
      .sort((a, b) => b.shared - a.shared);
    const left = new Set(values);
    for (const { word, stack } of pairs) {
      if (stack.cells[load] || !left.delete(word)) continue;
      stack.cells[load] = word;
      const width = Math.max(word.right - word.left, 0.9 * (stack.right - stack.left));
      const isRightAligned = Math.abs(word.right - stack.right) <= Math.abs(word.left - stack.left);
      stack.left = isRightAligned ? word.right - width : word.left;
      stack.right = stack.left + width;
    }
    for (const word of left) {
      stacks.push({
        left: word.left,
        right: word.right,
        label: '',
        cells: Object.assign([], { [load]: word }),
      });
    }
  }
  return stacks.sort((a, b) => a.left - b.left);
}

/** Text copied from a PDF, or set as sentences, keeps its values' order and loses their places. */
function stackedByOrder(lines: (Row | undefined)[]): Stack[] | undefined {
  const values = lines.map((line) => valuesIn(line ?? []));
  const isRunOn = lines.every((line) => !line || phrasesOf(line).length <= valuesIn(line).length / 2);
  if (!isRunOn || new Set(values.map(({ length }) => length)).size > 1) return undefined;
  return values[0]!.map((word, at) => ({ ...word, label: '', cells: values.map((each) => each[at]) }));
}

/** "Ticket Date Net Lbs Gross Amt" is four headings. */
function splitHeadings(row: Row): string[] {
  const headings: string[] = [];
  for (const [at, { text }] of row.entries()) {
    const joins = at > 0 && (LEADS.test(compact(row[at - 1]!.text)) || FINISHES.test(compact(text)));
    headings.push(joins ? `${headings.pop()} ${text}` : text);
  }
  return headings;
}

/** Each heading goes to the column under it, as that column stands on the heading's own page. */
function labelStacks(stacks: Stack[], headingRows: Row[]): void {
  const spans = stacks.map(({ cells }) => {
    const top = cells.filter((cell) => cell !== undefined).slice(0, 5);
    return { left: median(top.map(({ left }) => left)), right: median(top.map(({ right }) => right)) };
  });
  for (const row of headingRows) {
    const split = splitHeadings(row);
    if (phrasesOf(row).length === 1 && split.length === stacks.length) {
      for (const [at, stack] of stacks.entries()) stack.label += ` ${split[at]}`;
      continue;
    }
    for (const phrase of phrasesOf(row)) {
      const under = spans.filter((span) => overlap(span, joined(phrase)) > 0);
      for (const part of under.length > 1 ? phrase : [joined(phrase)]) {
        const distance = (span: Stack | (typeof spans)[number]): number =>
          Math.abs(middleOf(span) - middleOf(part)) / 100 - overlap(span, part);
        const nearest = [...spans].sort((a, b) => distance(a) - distance(b))[0]!;
        const isOver = under.length > 1 || overlap(nearest, part) > -0.3 * part.height;
        if (isOver) stacks[spans.indexOf(nearest)]!.label += ` ${part.text}`;
      }
    }
  }
}

/** The rows of headings nearest above the first load. One that holds a single word, such as "Net", counts too. */
function headingRowsAbove(rows: readonly Row[], first: number): Row[] {
  const above = rows.slice(Math.max(0, first - HEADING_ROWS), first).reverse();
  const start = above.findIndex(isHeadingRow);
  if (start < 0) return [];
  const isPart = (row: Row, at: number): boolean =>
    valuesIn(row).length <= row.length / 8 &&
    Math.abs(row[0]!.y - above[at - 1]![0]!.y) < 1.8 * row[0]!.height &&
    (isHeadingRow(row) || row.every((word) => isLabel(word) || LEADS.test(compact(word.text))));
  const end = above.findIndex((row, at) => at > start && !isPart(row, at));
  return above.slice(start, end < 0 ? undefined : end).reverse();
}

/** A word that every load prints beside a value names it, as in "Ticket 20501" or "958.00 bu". */
function inlineLabel({ cells }: Stack, lines: (Row | undefined)[]): string {
  const beside = (step: number): string => {
    const texts = lines.map((line, load) => {
      const at = line && cells[load] ? line.indexOf(cells[load]) + step : -1;
      const words = step < 0 ? line?.slice(Math.max(0, at - 1), at + 1) : line?.slice(at, at + 1);
      return at < 0 || !words?.length || kindOf(words.at(-1)!) !== 'text'
        ? ''
        : textOf(words.filter((word) => kindOf(word) === 'text'));
    });
    const usual = commonest(texts) ?? '';
    return texts.filter((text) => text === usual).length > lines.length / 2 ? usual : '';
  };
  return /^(bu|bushels|lbs?|tonnes)\.?$/i.test(beside(1)) ? beside(1) : beside(-1);
}

/** The column says where the point is. In a picture, a cell that lost its point or took a comma for one follows it. */
export function columnOf({ label, cells: sparse }: Pick<Stack, 'label' | 'cells'>, count: number): Column {
  const cells = Array.from({ length: count }, (_, load) => sparse[load]);
  const present = cells.filter((cell) => cell !== undefined);
  const printed = present.flatMap(({ text }) => figureIn(text) ?? []);
  const isGrouped = printed.filter((figure) => figure.isGrouped).length > printed.length / 5;
  const decimals = isGrouped ? 0 : (commonest(printed.map((figure) => figure.decimals)) ?? 0);
  const figures = cells.map((cell) => {
    const figure = cell && figureIn(cell.text);
    if (!figure || cell.sure === 1) return figure?.value;
    const isMisread = figure.decimals === 0 || (decimals === 0 && figure.decimals === 3);
    return isMisread ? (Math.sign(figure.value) * Number(figure.digits)) / 10 ** decimals : figure.value;
  });
  const kind = commonest(present.map(kindOf))!;
  return {
    label: label.trim(),
    heading: compact(label.replaceAll('$', 'amount')),
    kind,
    decimals,
    cells,
    figures,
  };
}

/** A location's letters stand one space before a number, as in "BI 110366", with no heading of their own. */
function withPrefixes(line: Row, headings: Word[]): Row {
  const isPrefix = (word: Word | undefined, next: Word | undefined): boolean =>
    !!word &&
    !!next &&
    /^(?!TKT|NO|BOL|REF|CTR)[A-Z]{2,3}$/.test(word.text) &&
    kindOf(next) === 'serial' &&
    next.left - word.right < 0.7 * word.height &&
    !headings.some((heading) => overlap(heading, word) > 0 && overlap(heading, next) <= 0);
  return line.flatMap((word, at) => {
    if (isPrefix(word, line[at + 1])) return [];
    return isPrefix(line[at - 1], word) ? joined([line[at - 1]!, word]) : word;
  });
}

export function findColumns(rows: readonly Row[], records: LoadRecord[]): Column[] {
  const labelled = records.map(({ lines }) => lines.slice(1).filter(isLabelled));
  const plain = records.map(({ lines }, load) => lines.filter((line) => !labelled[load]!.includes(line)));
  const depth = commonest(plain.map(({ length }) => length))!;
  const headingRows = headingRowsAbove(rows, records[0]!.first);
  const stacks = Array.from({ length: depth }, (_, line) => {
    const headings = headingRows.flatMap(phrasesOf).map((phrase) => joined(phrase));
    const lines = plain.map((own) => own[line] && withPrefixes(own[line], headings));
    const found = stackedByOrder(lines) ?? stackedByPlace(lines);
    // Loads of several lines have a row of headings for each.
    const own = depth > 1 && headingRows.length >= depth ? [headingRows.at(line - depth)!] : headingRows;
    if (found.length > 0) labelStacks(found, own);
    return found.map((stack) => ({ ...stack, label: stack.label || inlineLabel(stack, lines) }));
  });
  return [...stacks.flat(), ...stackedByLabel(labelled)].map((stack) => columnOf(stack, records.length));
}

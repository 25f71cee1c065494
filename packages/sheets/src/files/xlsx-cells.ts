/** Listeners for the parts of a workbook that hold its cells: styles, shared text and tabs. */
import { DECIMALS, exact } from '@grain/ledger';
import { dayOfSerial } from './excel-days';
import type { MergedDown } from './merged-cells';
import { type Attributes, unescaped, type XmlListener } from './read-xml';
import { type Cell, checkColumnCount } from './sheet';

/** Excel's 32,767 characters, each escaped. */
const LONGEST_TEXT = 32_767 * '_x0000_'.length;
const DAYS_FROM_1900_TO_1904 = 1462;
/** Those of Excel's own formats, which a workbook does not spell out, that show a percentage or a date. */
const BUILT_IN = { 9: '%', 10: '%', 14: 'd', 15: 'd', 16: 'd', 17: 'y', 22: 'd' };

export interface Book {
  /** By style: what a number in it stands for. */
  shows: ('day' | 'percent' | 'number')[];
  sharedText: string[];
  countsFrom1904: boolean;
}

export function stylesListener({ shows }: Book): XmlListener {
  const codes = new Map<string | undefined, string>(Object.entries(BUILT_IN));
  let isCellStyles = false;
  return {
    open(name, attributes) {
      if (name === 'cellXfs') isCellStyles = true;
      if (name === 'numFmt') {
        const { numFmtId, formatCode } = attributes();
        const code = unescaped(formatCode).slice(0, 255);
        codes.set(numFmtId, code.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, ''));
      }
      if (name !== 'xf' || !isCellStyles) return;
      const code = codes.get(attributes().numFmtId) ?? '';
      shows.push(/[dy]|mmm/i.test(code) ? 'day' : code.includes('%') ? 'percent' : 'number');
    },
    close: (name) => (isCellStyles &&= name !== 'cellXfs'),
  };
}

/** Hands over the text of each `holder`, whose runs are joined and whose phonetic guide is left out. */
function textListener(holder: string, take: (text: string) => void): Required<XmlListener> {
  let [text, isText, isPhonetic] = ['', false, false];
  return {
    open(name) {
      if (name === 'rPh') isPhonetic = true;
      isText = (name === 't' || name === 'v') && !isPhonetic;
    },
    text(more) {
      if (isText) text += more;
      if (text.length > LONGEST_TEXT) throw new Error('A cell is longer than Excel allows');
    },
    close(name) {
      isText = false;
      if (name === 'rPh') isPhonetic = false;
      if (name !== holder) return;
      take(text);
      text = '';
    },
  };
}

function plainText(stored: string): string {
  const text = stored.replace(/_x([\da-fA-F]{4})_/g, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
  // Joining copies it. A slice of the file would keep the XML around it in memory.
  return ` ${text}`.trim();
}

export function sharedTextListener({ sharedText }: Book): XmlListener {
  return textListener('si', (text) => sharedText.push(plainText(text)));
}

export function percentCell(fraction: number): string {
  return `${exact.fromUnits(exact.toUnits(fraction * 100, DECIMALS.percent), DECIMALS.percent)}%`;
}

function cellOf(stored: string, { t: type = 'n', s: style = '0' }: Attributes, book: Book): Cell {
  if (type === 's') {
    const text = book.sharedText[Number(stored)];
    if (text === undefined) throw new Error('A cell names text that the workbook lacks');
    return text;
  }
  if (type === 'b') return String(stored === '1');
  if (type === 'd') return stored.slice(0, 10);
  const figure = type === 'n' ? Number(stored) : NaN;
  if (!Number.isFinite(figure)) return plainText(stored);
  const shows = book.shows[Number(style)];
  if (shows === 'day')
    return dayOfSerial(figure + (book.countsFrom1904 ? DAYS_FROM_1900_TO_1904 : 0)) ?? '#NUM!';
  return shows === 'percent' ? percentCell(figure) : figure;
}

/** "C7" is in column 3. */
function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) > 64; at++)
    column = column * 26 + (reference.charCodeAt(at) % 32);
  return column;
}

export function tabListener(
  book: Book,
  addRow: (number: number, cells: Cell[]) => void,
  countText: (length: number) => void,
  merged: MergedDown[],
): XmlListener {
  let [row, column] = [0, 0];
  let cells: Cell[] = [];
  let cell: Attributes = {};
  function takeCell(stored: string): void {
    const value = stored && cellOf(stored, cell, book);
    if (value === '') return;
    if (typeof value === 'string' && cell.t !== 's') countText(value.length);
    checkColumnCount(column);
    while (cells.length < column) cells.push('');
    cells[column - 1] = value;
  }
  const text = textListener('c', takeCell);
  return {
    open(name, attributes) {
      if (name === 'c') {
        cell = attributes();
        column = columnOf(cell.r ?? '') || column + 1;
      } else if (name === 'row') {
        [row, column, cells] = [Number(attributes().r) || row + 1, 0, []];
      } else if (name === 'mergeCell') {
        const { ref = '' } = attributes();
        const [firstRow = 0, lastRow = 0] = ref.match(/\d+/g)?.map(Number) ?? [];
        countText(ref.length);
        if (lastRow > firstRow) merged.push({ column: columnOf(ref) - 1, firstRow, lastRow });
      } else text.open(name, attributes);
    },
    text: text.text,
    close: (name) => (name === 'row' ? addRow(row, cells) : text.close(name)),
  };
}

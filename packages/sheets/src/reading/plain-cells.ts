import { decodeText } from '../files/read-csv';
import { readFile } from '../files/read-file';
import { type Cell, type Sheet, SheetError } from '../files/sheet';
import { type MarkClues, markIn, readFigure } from './figures';

/** Digits with a mark or a space among them. A number with neither, such as a ticket's 007001, is left as it is. */
const MARKED_FIGURE = /^[-+(]?\$?\d+([\s.,]\d{3})*([.,]\d+)?[-)]?$/;

const SCIENTIFIC = /^\d[.,]\d+e[-+]?0?\d$/i;

export interface PlainCells {
  /** Each tab's cells as text, with a point for the decimal mark. */
  tabs: string[][][];
  /** The file as it is, if it is text: its cells may be only an accident of its commas. */
  text?: string;
}

function plainTab({ rows }: Sheet): string[][] {
  const isFigure = (cell: Cell): boolean =>
    typeof cell === 'string' && MARKED_FIGURE.test(cell) && /[\s.,]/.test(cell);
  const marks = rows.flatMap(({ cells }) =>
    cells.filter(isFigure).flatMap((cell) => markIn(cell, 'price') ?? []),
  );
  const isCommaFile = marks.filter((mark) => mark === 'comma').length > marks.length / 2;
  const clues: MarkClues = { chosen: 'comma', seen: new Set() };
  const plain = (cell: Cell): string => {
    // A formula leaves 4311.000000001 where the cell shows 4,311.00.
    if (typeof cell === 'number') return String(Number(cell.toFixed(5)));
    const figure =
      (isCommaFile && isFigure(cell)) || SCIENTIFIC.test(cell) ? readFigure(cell, 'price', clues) : undefined;
    return typeof figure === 'number' ? String(figure) : cell.normalize('NFKC');
  };
  return rows.map(({ cells }) => cells.map(plain));
}

/** A file for a reader that finds its own way about, as a buyer's settlement needs. */
export async function plainCells(bytes: Uint8Array): Promise<PlainCells> {
  const sheets = await readFile(bytes);
  if (sheets.every(({ rows }) => rows.length === 0)) throw new SheetError('This file is empty.');
  const isText = sheets.length === 1 && sheets[0]?.name === '';
  return { tabs: sheets.map(plainTab), text: isText ? decodeText(bytes) : undefined };
}

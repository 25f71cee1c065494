/** Figures as files hold them. The ledger reads a typed number; what is added here is what the rest of the file tells. */
import { DECIMALS, exact, parseNumber } from '@grain/ledger';
import type { Cell } from '../files/sheet';
import type { FigureKind, Reading } from './field';

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

const LONGEST_FIGURE = 40;
const LARGEST_FIGURE = 1e12;
const OWN_UNIT: Record<FigureKind, RegExp> = {
  pounds: /(lbs?|pounds?|#)\.?$/i,
  bushels: /(bu|bushels?)\.?$/i,
  acres: /(ac|acres?)\.?$/i,
  percent: /(%|lbs?(\/bu)?|#)$/i,
  price: /^us(d|(?=\$))|(usd|\$)?((\/|per)bu(shel)?\.?)?$/gi,
  dollars: /^us(d|(?=\$))|(usd|\$)$/gi,
};
const PLACES: Record<FigureKind, number> = { ...DECIMALS, pounds: DECIMALS.price, acres: 2 };
const PLAIN = /^\d+(\.\d\d?)?$/;
/** One mark with three digits after it: 1.234 or 1,234. */
const EITHER_WAY = /^([-+$]*[1-9]\d{0,2})([.,])(\d{3})$/;
const DOTTED_THOUSANDS = /^[-+$]*[1-9]\d{0,2}(\.\d{3}){2,}$/;
const SCIENTIFIC = /^-?\d([.,]\d+)?e[-+]?\d\d?$/i;

/** Without spaces or its unit, and with an accountant's (0.35) or 0.35- as -0.35. */
function bare(text: string, kind: FigureKind): string {
  return text
    .normalize('NFKC')
    .replace(/\s|['’](?=\d{3})/g, '')
    .replace(OWN_UNIT[kind], '')
    .replace(/^\$?\((.+)\)$|^(.+)-$/, '-$1$2');
}

/** The decimal mark that this cell proves the file to use, if it proves one. */
export function markIn(cell: Cell, kind: FigureKind): DecimalMark | undefined {
  if (typeof cell === 'number' || cell.length > LONGEST_FIGURE) return undefined;
  if (PLAIN.test(cell)) return cell.includes('.') ? 'point' : undefined;
  const text = bare(cell, kind);
  const mark =
    EITHER_WAY.test(text) || /([.,])\d{3}\1/.test(text) ? undefined : /^[-+$\d.,]*([.,])\d+$/.exec(text)?.[1];
  return mark ? (mark === ',' ? 'comma' : 'point') : undefined;
}

export interface MarkClues {
  /** What a person said. */
  chosen?: DecimalMark;
  /** The marks that the file's figures prove. */
  seen: Set<DecimalMark>;
}

function isDecimal(
  mark: DecimalMark,
  digits: string,
  kind: FigureKind,
  { chosen, seen }: MarkClues,
): boolean | undefined {
  if (chosen) return mark === chosen;
  if (kind === 'price' || kind === 'percent') return true;
  const isCommaFile = seen.has('comma') && !seen.has('point');
  // A comma marks thousands, as it does in a form, except where it may well be 555,893 bu.
  if (mark === 'comma') return isCommaFile && kind !== 'pounds' && !digits.endsWith('00') ? undefined : false;
  if (isCommaFile) return false;
  return kind !== 'pounds' && seen.has('point') ? true : undefined;
}

function readWritten(cell: string, kind: FigureKind, clues: MarkClues): Reading<number> {
  if (cell.length > LONGEST_FIGURE) return NaN;
  if (PLAIN.test(cell)) return Number(cell);
  const text = bare(cell, kind);
  if (SCIENTIFIC.test(text)) return Number(text.replace(',', '.'));
  // Any letters left are another kind's unit, such as pounds in the bushels column.
  if (/[a-z%]/i.test(text))
    return {
      cause: /\d/.test(text) && kind === 'bushels' ? 'is not a number of bushels' : 'is not a number',
    };
  if (DOTTED_THOUSANDS.test(text)) return parseNumber(text.replaceAll('.', ''));
  const [, whole, mark, digits = ''] = EITHER_WAY.exec(text) ?? [];
  if (!whole) return parseNumber(text);
  const decimal = isDecimal(mark === ',' ? 'comma' : 'point', digits, kind, clues);
  if (decimal !== undefined) return parseNumber(decimal ? `${whole}.${digits}` : whole + digits);
  return {
    cause: `could be ${whole}${digits} or about ${whole}. Say which decimal mark the file uses`,
    settledBy: 'decimals',
  };
}

export function readFigure(
  cell: Cell,
  kind: FigureKind,
  clues: MarkClues,
  scale: number = 1,
): Reading<number> {
  const figure = typeof cell === 'number' ? cell : readWritten(cell, kind, clues);
  if (typeof figure !== 'number') return figure;
  if (Number.isNaN(figure)) return { cause: 'is not a number' };
  if (Math.abs(figure) > LARGEST_FIGURE) return { cause: 'is too large' };
  // A formula leaves 555.892857 where the cell shows 555.89. Part of a pound is left for the ledger to question.
  const decimals = PLACES[kind];
  const isRound = scale === 1 && exact.fromUnits(exact.toUnits(figure, decimals), decimals) === figure;
  return isRound ? figure + 0 : exact.multiply(figure * scale, 1, decimals);
}

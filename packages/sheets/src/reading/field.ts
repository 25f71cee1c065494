import type { Cell } from '../files/sheet';

export const FIGURE_KINDS = ['pounds', 'bushels', 'percent', 'price', 'dollars', 'acres'] as const;
export type FigureKind = (typeof FIGURE_KINDS)[number];

/** One thing that a column can hold. */
export interface Field {
  label: string;
  /** A `code` is a ticket or contract number: text that spreadsheets like to mistake for a figure. */
  kind: 'text' | 'code' | 'day' | 'month' | 'period' | FigureKind;
  /** Headings that mean it, the surest first. Case, punctuation, abbreviations and units need no spelling out. */
  names: readonly string[];
  /** Headings that mean it only if the column's middle figure lies in `range`, as "Net" may be pounds or bushels. */
  vague?: { names: readonly string[]; range: readonly [number, number] };
  /** Labels under which a line above the rows gives it for all of them: "Commodity: Corn". */
  groupNames?: readonly string[];
  /** A column of bare numbers, such as a location's code, is not it. */
  isName?: true;
  /** Written by our own exports, and not offered for matching by hand. */
  isOurs?: true;
}

export type Fields = Record<string, Field>;

/** Each field's column, counted from 0. */
export type Matches<F extends Fields = Fields> = Partial<Record<keyof F & string, number>>;

export type Values<F extends Fields> = {
  -readonly [Name in keyof F]: (F[Name]['kind'] extends FigureKind ? number : string) | null;
};

export function isFigure(kind: Field['kind']): kind is FigureKind {
  return (FIGURE_KINDS as readonly string[]).includes(kind);
}

/** What a person may have to say about a file. */
export const DOUBTS = ['dates', 'decimals', 'weights'] as const;

/** A cell's value, or why it has none. The reason follows the quoted cell: `“abc” is not a number`. */
export type Reading<T> = T | null | { cause: string; settledBy?: (typeof DOUBTS)[number] };

const NOTHING = /^(\$?\s?[-–—]*|n\/?a|null|none|nan)$/i;

/** Blank, or one of the ways that people write "nothing here". */
export function isNothing(cell: Cell): boolean {
  return typeof cell === 'string' && NOTHING.test(cell);
}

export function quoted(cell: Cell): string {
  const text = String(cell);
  return `“${text.length > 60 ? `${text.slice(0, 60)}…` : text}”`;
}

import type { PagePlace, PaperDoubt } from './paper';
import type { Word } from './words';

/** Print that nothing else on the paper bears out must be read at least this surely. */
const CLEAR = 0.85;

export const UNCLEAR = 'The print is unclear here';
export const NOT_FOUND = 'This was not found on the paper';

/** A value, where it was read, and why it may be wrong. */
export interface Found<T> {
  value: T | null;
  word?: Word;
  doubt?: string;
}

export const NOTHING: Found<never> = { value: null };
export const MISSING: Found<never> = { value: null, doubt: NOT_FOUND };

/** A value that rests on its print alone. */
export function asRead<T>(value: T | null, word: Word): Found<T> {
  return { value, word, doubt: word.sure < CLEAR ? UNCLEAR : undefined };
}

export function doubted<T>(found: Found<T>, doubt: string): Found<T> {
  return { ...found, doubt };
}

/** The paper's own arithmetic bears it out, however it is printed. */
export function proved<T>({ value, word }: Found<T>): Found<T> {
  return { value, word };
}

export function placeOf({ page, box }: Word): PagePlace {
  return { page, box };
}

type Values<Fields> = { [Name in keyof Fields]: Fields[Name] extends Found<infer T> ? T | null : never };

export function valuesOf<Fields extends Record<string, Found<unknown>>>(fields: Fields): Values<Fields> {
  return Object.fromEntries(
    Object.entries(fields).map(([name, { value }]) => [name, value]),
  ) as Values<Fields>;
}

export function doubtsOf(fields: Record<string, Found<unknown>>, prefix: string = ''): PaperDoubt[] {
  return Object.entries(fields).flatMap(([name, { doubt, word }]) =>
    doubt ? [{ path: prefix + name, reason: doubt, place: word ? placeOf(word) : null }] : [],
  );
}

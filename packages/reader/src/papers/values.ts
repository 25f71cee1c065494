/** What one word on a paper is: a day, a figure, a serial number or text. */
import { dayOf, monthNumber, parseDay, splitDay, swapped } from '@grain/ledger';
import { joined, type Word } from './words';

export type ValueKind = 'day' | 'figure' | 'serial' | 'text';

export const MONTH_NAME = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\\.?';

const FIGURE =
  /^[-+(]?[$S]?[-+(]?\**(?<digits>\d[\d.,]*|\.\d+)(?:%|[-)]|cr|dr|\/?(?:bu|lbs?|kg|m?t)\.?)?\)?[,;:*]?$/i;
const SERIAL = /^#?(?:[a-z]{1,4}\d{0,2}[-/ ]?)?\d[\da-z/-]*$/i;
const YEARLESS = new RegExp(
  `^(?:(?<month>\\d\\d?)[/-](?<day>\\d\\d?)|(?<name>${MONTH_NAME})[ -]?(?<dayAfter>\\d\\d?)|(?<dayBefore>\\d\\d?)[ -]?(?<nameAfter>${MONTH_NAME}))$`,
  'i',
);
const DAY_IN_WORDS = new RegExp(
  `^(?:${MONTH_NAME} \\d\\d?(?:,? ?\\d{4})?|\\d\\d? ${MONTH_NAME}(?: \\d{4})?)[,:]?$`,
  'i',
);
const SIGN_BEFORE = /^([$(]|[-(]\$|\$\()$/;
const SIGN_AFTER = /^(cr|dr|%|\))$/i;

export interface Figure {
  value: number;
  /** With no marks: 4,155.04 is 415504. */
  digits: string;
  /** How many digits follow its last mark. */
  decimals: number;
  /** Its last mark is a comma before three digits. */
  isGrouped: boolean;
}

/** The recogniser takes a point for a comma and a 0 for an O, so the last mark is the point unless it groups thousands. */
export function figureIn(text: string): Figure | undefined {
  const pointed = text.replace(/^(\d{3,}):(?=\d\d$)/, '$1.');
  const mended = /\d[.,]|[.,]\d/.test(pointed)
    ? pointed.replace(/(?<=[\d.,])[Oo]|[Oo](?=[\d.,])/g, '0')
    : pointed;
  const plain = mended.replace(/[−–—]/g, '-').replace(/^[[\]']|[[\]']$/g, '');
  const written = FIGURE.exec(plain)?.groups?.digits?.replace(/[.,]$/, '');
  if (written === undefined || /^S\d+$/i.test(plain)) return undefined;
  const isGrouped = /,\d{3}$|\.\d{3}\.\d{3}$/.test(written);
  const decimals = isGrouped ? 0 : (/[.,](\d+)$/.exec(written)?.[1]?.length ?? 0);
  const digits = written.replace(/\D/g, '');
  const sign = /[-()]|cr$/i.test(plain) ? -1 : 1;
  return { value: (sign * Number(digits)) / 10 ** decimals + 0, digits, decimals, isGrouped };
}

function bare(text: string): string {
  return text.replace(/^[(["]+|[)\]",;:.]+$/g, '');
}

export function serialIn(text: string): string | undefined {
  const written = bare(text);
  return SERIAL.test(written) && /\d.*\d.*\d/.test(written) ? written.replace('#', '') : undefined;
}

/** A day with no year is the latest such day up to `latest`. */
export function dayIn(text: string, latest?: string | null, isDayFirst: boolean = false): string | undefined {
  const whole = splitDay(bare(text));
  if (whole) return dayOf(isDayFirst && whole.mark ? swapped(whole) : whole);
  const parts = YEARLESS.exec(bare(text))?.groups;
  if (!parts || !latest) return undefined;
  const name = (parts.name ?? parts.nameAfter)?.toLowerCase().replace('.', '');
  const month = name ? monthNumber(name) : Number(parts.month);
  const day = Number(parts.day ?? parts.dayAfter ?? parts.dayBefore);
  const year = Number(latest.slice(0, 4));
  return [year, year - 1]
    .map((each) => dayOf({ year: String(each), month, day }))
    .find((each) => each && each <= latest);
}

/** 13/10/2026 is a day only if the day comes first. */
export function isPlainlyDayFirst(text: string): boolean {
  return !dayIn(text) && dayIn(text, null, true) !== undefined;
}

const kinds = new WeakMap<object, ValueKind>();

/** Rows are compared with each other many times, so a word's kind is worked out once. */
export function kindOf(word: Pick<Word, 'text'>): ValueKind {
  if (!kinds.has(word)) kinds.set(word, kindOfText(word.text));
  return kinds.get(word)!;
}

function kindOfText(text: string): ValueKind {
  const isDay = !/^\d+$/.test(text) && (dayIn(text, '2096-12-31') || isPlainlyDayFirst(text));
  if (isDay) return 'day';
  if (serialIn(text) && !/[.,]\d|[-%]$/.test(text)) return 'serial';
  return figureIn(text) ? 'figure' : 'text';
}

/** The recogniser may break a number in two. Whole figures that stand close together are two. */
function isBroken(first: Word, second: Word): boolean {
  const isWhole = ({ text }: Word): boolean => /\d[.,]\d|^\.\d\d/.test(text) || kindOf({ text }) === 'day';
  const isTight = second.left - first.right < 0.45 * first.height;
  const areDigits = /^[^a-z]*[\d.,/]$/i.test(first.text) && /^[\d.,/][^a-z]*$/i.test(second.text);
  const isShort = Math.min(first.text.length, second.text.length) <= 3;
  return first.sure < 1 && isTight && areDigits && isShort && !(isWhole(first) && isWhole(second));
}

/** "Oct 12, 2026", "$ 4.50" and "12.00 CR" are each one value. */
export function withWholeValues(row: Word[]): Word[] {
  const whole: Word[] = [];
  for (let at = 0; at < row.length;) {
    const isClose = (length: number): boolean =>
      row
        .slice(at + 1, at + length)
        .every((word, before) => word.left - row[at + before]!.right < word.height);
    const dayLength = [3, 2].find((length) => {
      const text =
        at + length <= row.length && isClose(length) ? joined(row.slice(at, at + length)).text : '';
      return DAY_IN_WORDS.test(text) && (length === 2 || parseDay(bare(text)));
    });
    const [word, next] = [row[at]!, row[at + 1]];
    const isOne =
      next &&
      ((SIGN_BEFORE.test(word.text) && figureIn(next.text)) ||
        isBroken(word, next) ||
        (SIGN_AFTER.test(next.text) && figureIn(word.text) && isClose(2)));
    const length = dayLength ?? (isOne ? 2 : 1);
    whole.push(joined(row.slice(at, at + length), dayLength ? ' ' : ''));
    at += length;
  }
  return whole;
}

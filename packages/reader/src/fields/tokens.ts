import { middleAt } from '../text/strips';
import { DATE_PATTERN } from './dates';
import { findLabels } from './find-labels';
import { ONLY_ALONE, type LabelKind } from './labels';
import { sureOf, textOf, type Line } from './line';
import { settleLookAlikes } from './look-alikes';
import { CLARITY } from './tuning';

export interface Place {
  line: Line;
  left: number;
  right: number;
  y: number;
  height: number;
}

interface Printed extends Place {
  /** Upper case. */
  text: string;
  /** Its glyphs in the line, from `start` up to `end`. */
  start: number;
  end: number;
  sure: number;
}

export interface Label extends Printed {
  type: 'label';
  kind: LabelKind;
  likeness: number;
  ambiguous: boolean;
  colon: boolean;
}

export type Unit = 'lb' | 'kg' | 't' | 'bu' | 'lb/bu' | 'tons' | '%' | '$';

export interface Figure extends Printed {
  type: 'figure';
  form: 'date' | 'time' | 'phone' | 'number';
  /** Letters that may belong to it, as in A1423. */
  prefix: string;
  unit: Unit | null;
  /** A scale indicator's mark after the unit, as in 61240 LB G. */
  stamp: 'gross' | 'tare' | 'net' | null;
}

export interface Words extends Printed {
  type: 'words';
}

export type Token = Label | Figure | Words;

const FIGURE = new RegExp(
  [
    `(${DATE_PATTERN})`,
    String.raw`((?:[01]?\d|2[0-3]):[0-5]\d(?::[0-5]\d)?(?:(?![\d%])|(?=\d\d?[-/]\d\d?[-/]))(?: ?[AP]M)?)`,
    String.raw`(\(?\d{3}[) .-]+\d{3}[.-]\d{4}(?!\d))`,
    // Thousands set off by a space; a point that was lost; two decimals run together; any other number.
    String.raw`\d{1,3}(?:[,.] | ,| )\d{3}(?![\d.,:/])|\d{1,3}(?: ?[.,] ?| )\d{1,2}(?![\d.,:/-])|\d+\.\d\d(?=\d+\.\d\d?(?![\d.]))`,
    String.raw`(?:(?<![A-Z\d.])\.(?=\d\d?(?!\d)))?\d+(?:[.,]\d+|-\d+|:\d(?!\d))*`,
  ].join('|'),
  'g',
);
const UNIT =
  /^ ?(?:(%)|(LBS? ?\/ ?BU)|(L[BE8D]S?|POUNDS|#(?! ?\d))|(KGS?)|(TONNES?|MT(?! ?[:\d]))|(BU(?:SHELS|S)?(?![A-Z]))|((?:TONS?|TN|CWT)(?![A-Z])))\.?/;
const UNITS: Unit[] = ['%', 'lb/bu', 'lb', 'kg', 't', 'bu', 'tons'];
const STAMP = /^ ?\(?(?:(GROSS\W*$|GR?|GS)|(TARE\W*$|TA?|TR|PT)|(NET\W*$|NT?))\)?(?![A-Z.]| (?!MAN)[A-Z]{3})/;
const STAMPS = ['gross', 'tare', 'net'] as const;

/** Labels that keep their sense after a word that is not known, as in ORIG. CONTRACT. */
const HEADS: LabelKind[] = ['contractNo', 'date', 'moisture', 'dockage', 'testWeight'];

function printed(line: Line, text: string, start: number, end: number): Printed {
  const { strip, glyphs } = line;
  const reach = 0.3 * strip.height;
  const [left, right] = [glyphs[start]!.x - reach, glyphs[end - 1]!.x + reach];
  const place = { line, left, right, y: middleAt(strip, (left + right) / 2), height: strip.height };
  const read = glyphs.slice(start, end);
  const isSupposed = read.some(({ char }, at) => /[+/bq]/.test(char) && /\d/.test(text[start + at]!));
  return {
    ...place,
    text: text.slice(start, end),
    start,
    end,
    sure: sureOf(read) * (isSupposed ? CLARITY.mended : 1),
  };
}

/** The labels, and the words that are left, in a stretch with no figure. */
function wordsBetween(line: Line, text: string, from: number, to: number): Token[] {
  const places: number[] = [];
  const breaks = new Set([0]);
  for (const word of text.slice(from, to).matchAll(/[A-Z]+/g)) {
    for (let at = 0; at < word[0].length; at++) places.push(from + word.index + at);
    breaks.add(places.length);
  }
  const span = (start: number, end: number): Printed =>
    printed(line, text, places[start]!, places[end - 1]! + 1);
  const tokens: Token[] = [];
  let done = 0;
  for (const { kind, start, end, likeness, ambiguous } of findLabels(
    places.map((at) => text[at]).join(''),
    breaks,
  )) {
    const label = span(start, end);
    const colon = /^[ .%]*[:#]/.test(text.slice(label.end));
    const figureNext = end === places.length && to < text.length;
    // In a name or a sentence, "grain" and "ticket" are only words.
    const amongWords =
      start - done > 2 ||
      (tokens.at(-1)?.type === 'label' && /person|buyer|crop/.test((tokens.at(-1) as Label).kind));
    const endsHeading =
      start - done <= 8 &&
      tokens.length === 0 &&
      end === places.length &&
      HEADS.includes(kind) &&
      end - start >= 4 &&
      likeness === 1;
    if (ONLY_ALONE.has(label.text) && !colon && (end < places.length || start > done)) continue;
    if (amongWords && !colon && !figureNext && !endsHeading && kind !== 'title') continue;
    if (start > done) tokens.push({ ...span(done, start), type: 'words' });
    tokens.push({ ...label, type: 'label', kind, likeness, ambiguous, colon });
    done = end;
  }
  if (done < places.length) tokens.push({ ...span(done, places.length), type: 'words' });
  const hash = text.lastIndexOf('#', to);
  if (hash >= from && /^ ?[A-Z]{0,3}[ -]?\d{3}/.test(text.slice(hash + 1)) && !(places[0]! < hash)) {
    tokens.unshift({
      ...printed(line, text, hash, hash + 1),
      type: 'label',
      kind: 'number',
      likeness: 1,
      ambiguous: false,
      colon: true,
    });
  }
  return tokens;
}

/** Splits a line into labels, figures and other words, from left to right. */
export function tokensOf(line: Line): Token[] {
  const text = settleLookAlikes(textOf(line.glyphs));
  const tokens: Token[] = [];
  let done = 0;
  for (const match of text.matchAll(FIGURE)) {
    if (match.index < done) continue;
    tokens.push(...wordsBetween(line, text, done, match.index));
    const form = match[1] ? 'date' : match[2] ? 'time' : match[3] ? 'phone' : 'number';
    const figure: Figure = {
      ...printed(line, text, match.index, match.index + match[0].length),
      type: 'figure',
      form,
      prefix: '',
      unit: null,
      stamp: null,
    };
    done = figure.end;

    const before = tokens.at(-1);
    if (form === 'number' && before && isPrefix(before, text.slice(before.end, figure.start), figure)) {
      tokens.pop();
      Object.assign(figure, {
        prefix: text.slice(before.start, figure.start),
        left: before.left,
        sure: Math.min(figure.sure, before.sure),
      });
    }
    const unit = form === 'number' ? UNIT.exec(text.slice(done)) : null;
    if (unit) {
      figure.unit = UNITS[unit.slice(1).findIndex(Boolean)] ?? null;
      done += unit[0].length;
    }
    // After 30.110, a capital T is more likely a scale's stamp for the tare.
    const tonnes =
      /^\d\d?\.\d{2,3}$/.test(figure.text) && !unit
        ? /^ ?[tT](?![a-zA-Z.])/.exec(textOf(line.glyphs.slice(done)))
        : null;
    if (tonnes && (tonnes[0].endsWith('t') || /\.\d\d$/.test(figure.text))) {
      figure.unit = 't';
      done += tonnes[0].length;
    }
    // "Less dockage" heads a deduction in bushels or pounds, but a percentage after it is the grade itself.
    if (
      before?.type === 'label' &&
      /^LESS ?DOCK/.test(before.text) &&
      text.slice(before.end, done).includes('%')
    )
      before.kind = 'dockage';
    if (/\$ ?$/.test(text.slice(0, figure.start))) figure.unit = '$';
    const stampable = figure.text.length >= 4 && figure.unit !== '%' && form === 'number';
    // In "TARE 20640 NET", with its figure on the next line, NET is a label.
    const stamp =
      stampable && (before?.type !== 'label' || figure.unit) ? STAMP.exec(text.slice(done)) : null;
    if (stamp) {
      figure.stamp = STAMPS[stamp.slice(1).findIndex(Boolean)]!;
      done += stamp[0].length;
    }
    if (done > figure.end) figure.right = line.glyphs[done - 1]!.x + 0.3 * figure.height;
    tokens.push(figure);
  }
  return [...tokens, ...wordsBetween(line, text, done, text.length)];
}

function isPrefix(before: Token, gap: string, figure: Figure): boolean {
  if (!/^[A-Z]{1,4}$/.test(before.text) || !/^\d[\d-]{2,}$/.test(figure.text)) return false;
  if (before.type === 'words') return before.text.length < 4 ? /^[- ]?$/.test(gap) : gap === '-';
  // M40213 and TR-5521 are numbers, whatever M and TR mean elsewhere.
  return (
    before.type === 'label' &&
    before.text.length < 3 &&
    before.kind !== 'number' &&
    before.text !== 'ID' &&
    /^-?$/.test(gap) &&
    figure.text.length > 3
  );
}

import { middleAt } from '../text/strips';
import { isAllKnownWords, isTradeName, tidyName } from './buyer-name';
import { band, facts, type Clues } from './chooser';
import type { Evidence } from './clues';
import { cropNamed } from './crop-names';
import { total, type Candidate } from './finding';
import { sureOf, textOf, type Line } from './line';
import { lettersOf } from './spelling';
import type { Place } from './tokens';
import { CLARITY } from './tuning';

const ADDRESS =
  /\d{3}|\d.*\b(HWY|HIGHWAY|ROAD|RD|STREET|ST|AVE)\b|\bBOX\b|WWW|\.COM|@|[ ,](IA|IL|KS|KY|MI|MN|MO|MT|ND|NE|OH|OK|SD|TX|WI|AB|MB|SK)$/i;
const NOT_A_NAME =
  /^(ORIGINAL|DUPLICATE|REPRINT|.*COPY|.*NEGOTIABLE.*|THANKYOU.*|.*TICKET|.*CERTIFICATE.*|.*RECEIPT|.*RECORD|.*REPORT|.*SLIP|INBOUND|OUTBOUND)$/;
const SLOGAN = /[-*.,].*[-*.,].*[-*.,]| - .* - |, ?[A-Z]{2}$|SINCE|DIVISION|DEALERS|SERVING|HOUSES/i;
const STARTS_WITH_TRADE =
  /^(grain|co-?op|bean|feed|farmers? elev|renewable|river term|elevator|ag |inc|llc|ethanol|company)/i;

function placeOf(line: Line): Place {
  const { left, right, height } = line.strip;
  return { line, left, right, height, y: middleAt(line.strip, (left + right) / 2) };
}

function isCropName(text: string): boolean {
  const named = text.length < 24 && !isTradeName(text) ? cropNamed(text.toUpperCase()) : undefined;
  return !!named?.alone && named.likeness === 1;
}

function couldBeName({ glyphs }: Line): boolean {
  const text = textOf(glyphs);
  return (
    lettersOf(text).length >= 2 &&
    text.length < 60 &&
    !ADDRESS.test(text) &&
    !NOT_A_NAME.test(lettersOf(text)) &&
    !isCropName(text)
  );
}

/** A firm's name at the start of a line that runs on into its address or the ticket's number. */
function leadingName(place: Place): Place[] {
  const { strip, glyphs } = place.line;
  const end = textOf(glyphs).search(/ ?[-|*,] ?(?=\d|P\.? ?O\b)|\d|P\.? ?O\.? ?BOX|(SCALE ?)?TICKET/i);
  const line = { strip, glyphs: glyphs.slice(0, Math.max(0, end)) };
  return end > 7 && couldBeName(line) && isTradeName(textOf(line.glyphs))
    ? [{ ...place, line, right: glyphs[end]!.x }]
    : [];
}

/** The piece that may carry a name on: the next in its row, or else the line under it. */
function continuation(part: Place, others: Place[]): Place | undefined {
  const rows = (other: Place): number => (other.y - part.y) / part.height;
  const alike = others.filter(
    (other) =>
      other !== part && Math.min(part.height, other.height) > 0.6 * Math.max(part.height, other.height),
  );
  return (
    alike.find(
      (other) =>
        Math.abs(rows(other)) < 0.5 &&
        other.right > part.right &&
        other.left > part.left &&
        other.left - part.right < part.height,
    ) ??
    alike.find(
      (other) =>
        rows(other) >= 0.5 && rows(other) < 2.1 && other.left < part.right && part.left < other.right,
    )
  );
}

/** Whether two pieces touch in one row, so that the second is no name by itself. A logo's initials are in capitals. */
function isBrokenOff(before: Place, rest: Place): boolean {
  const touches =
    Math.abs(before.y - rest.y) < 0.5 * rest.height && rest.left - before.right < 0.4 * rest.height;
  return touches && /^[A-Z][a-z]{2}/.test(textOf(before.line.glyphs));
}

function joined(parts: Place[]): string {
  // Pieces of one line overlap, and both then read the letter that they share.
  return parts
    .map((part, index) => {
      const before = parts[index - 1];
      const shared =
        before && Math.abs(before.y - part.y) < 0.5 * part.height
          ? before.line.glyphs.at(-1)!.x + 0.2 * part.height
          : -Infinity;
      const text = textOf(part.line.glyphs.filter((glyph) => glyph.x > shared));
      const isMidWord = before && isBrokenOff(before, part) && /^(?!of|and)[a-z]/.test(text);
      return before && !isMidWord ? ` ${text}` : text;
    })
    .join('');
}

function cluesOf(evidence: Evidence, parts: Place[], name: string, all: Place[]): Clues {
  const { page } = evidence;
  const [first, last] = [parts[0]!, parts.at(-1)!];
  const tokens = parts.flatMap(({ line }) => page.tokensIn(line));
  const labels = tokens.filter((token) => token.type === 'label');
  const others = all.filter((other) => !parts.some(({ line }) => line.strip === other.line.strip));
  const rowsBelow = (other: Place): number => (other.y - last.y) / last.height;
  const isUnder = (other: Place): boolean =>
    rowsBelow(other) > 0.4 && other.left < last.right && last.left < other.right;
  const address = others.find((other) => isUnder(other) && ADDRESS.test(textOf(other.line.glyphs)));
  const named = (kind: 'person' | 'buyer' | 'crop'): number =>
    Math.max(0, ...tokens.map((token) => page.chance(token, kind)));
  const heights = parts.map(({ height }) => height);
  return {
    ...evidence.position(first),
    'label person': named('person'),
    'label buyer': named('buyer'),
    'label crop': named('crop'),
    ...facts(
      band('parts', parts.length, [2, 3]),
      parts.length > 1 && band('size of parts', Math.min(...heights) / Math.max(...heights), [0.75, 0.88]),
      band('lines above', others.filter(({ y }) => y < first.y - 0.7 * first.height).length, [1, 2, 4, 8]),
      band('taller lines', others.filter(({ height }) => height > 1.05 * first.height).length, [1, 2, 5]),
      band('letters', lettersOf(name).length, [4, 8, 13, 32]),
      band('of labels', total(labels, ({ text }) => text.length) / name.length, [0.01, 0.4, 0.8]),
      band('sure', sureOf(parts.flatMap(({ line }) => line.glyphs)), [0.5, 0.8]),
      address ? band('rows to address', rowsBelow(address), [1.5, 2.6, 4]) : 'no address',
      tokens[0]?.type === 'label' && `starts with ${tokens[0].kind}`,
      labels.some(({ colon }) => colon) && 'colon',
      !page.lines.includes(first.line) && 'start of its line',
      tokens.some(({ type }) => type === 'figure') && 'figure',
      isTradeName(name) && 'trade word',
      isTradeName(name.split(' ').at(-1)!) && 'ends with trade word',
      parts.slice(0, -1).some(({ line }) => isTradeName(textOf(line.glyphs))) && 'trade word in first part',
      STARTS_WITH_TRADE.test(name) && 'starts with trade word',
      /\bFARMS?\b|TRUST|TRUCKING/i.test(name) && 'like a farm',
      /[,&-]\s*$/.test(joined(parts)) && 'unfinished',
      SLOGAN.test(joined(parts)) && 'like a slogan',
      // Something else in the name's row, and close, may be a part of it that was misread.
      others.some(
        (other) =>
          Math.abs(other.y - first.y) < 0.5 * first.height &&
          Math.max(other.left - last.right, first.left - other.right) < first.height,
      ) && 'crowded',
    ),
  };
}

/** How two pieces stand to each other, and what one of them says. */
function likeness(name: string, first: Place, second: Place, told: Place): Clues {
  const rows = (second.y - first.y) / first.height;
  const text = textOf(told.line.glyphs);
  return facts(
    band(`${name} rows`, rows, [0.5, 1.3, 1.7]),
    band(`${name} size`, second.height / first.height, [0.75, 0.88, 1.14, 1.33]),
    isTradeName(text) && `${name} trade word`,
    lettersOf(text).length < 4 && `${name} initials`,
    SLOGAN.test(text) && `${name} slogan`,
  );
}

/** A known word was read right, however faintly. Only the others' letters are in doubt. */
function clarityOf(name: string, parts: Place[]): number {
  const letters = parts.flatMap(({ line }) => line.glyphs).filter(({ char }) => /\w/.test(char));
  let done = 0;
  const doubtful = name.split(' ').flatMap((word) => {
    const glyphs = letters.slice(done, (done += word.replace(/\W/g, '').length));
    return isAllKnownWords(word) ? [] : glyphs;
  });
  if (doubtful.length === 0) return 1;
  // A name that starts small and goes on in capitals has lost its first letters, under a thumb or a logo.
  const isCutShort = doubtful[0] === letters[0] && /^[a-z]{3}.*[A-Z]/.test(textOf(letters));
  return (isCutShort ? CLARITY.odd : CLARITY.unknownName) * sureOf(doubtful);
}

/** Each line that could be a firm's name: by itself, and with the lines that may continue it. */
export function names(evidence: Evidence): Candidate<string>[] {
  const all = evidence.page.lines.map(placeOf);
  const places = all.flatMap((place) => (couldBeName(place.line) ? [place] : leadingName(place)));
  const isPromising = (place: Place, at: number): boolean =>
    at < 8 || place.height > 1.15 * evidence.usualHeight || isTradeName(textOf(place.line.glyphs));
  const nextOf = new Map(places.filter(isPromising).map((place) => [place, continuation(place, places)]));
  return [...nextOf].flatMap(([first, second]) => {
    const third = second && continuation(second, places);
    const chain = [first, second, third].filter((part) => part !== undefined);
    const before = [...nextOf].find(([, next]) => next === first)?.[0];
    if (before && isBrokenOff(before, first)) return [];
    return chain.map((_, at) => {
      const parts = chain.slice(0, at + 1);
      const value = tidyName(joined(parts));
      const clues = {
        ...cluesOf(evidence, parts, value, all),
        ...(at > 0 && likeness('joins', parts[at - 1]!, parts[at]!, parts[at]!)),
        ...(chain[at + 1] && likeness('leaves after', parts[at]!, chain[at + 1]!, chain[at + 1]!)),
        ...(before && likeness('leaves before', before, first, before)),
      };
      return { value, clues, sure: clarityOf(value, parts), places: parts };
    });
  });
}

import { median } from '../text/geometry';
import { middleAt } from '../text/strips';
import { isAllKnownWords, isTradeName, tidyName } from './buyer-name';
import { isCropName } from './crop';
import { bestOf, type Finding } from './finding';
import { sureOf, textOf, type Line } from './line';
import type { Page } from './page';
import { lettersOf } from './spelling';
import type { Place } from './tokens';

const ADDRESS = /\d{3}|\d.*\b(HWY|HIGHWAY|ROAD|RD|STREET|ST|AVE)\b|\bBOX\b|WWW|\.COM|@/i;
const NOT_A_NAME =
  /^(ORIGINAL|DUPLICATE|REPRINT|.*COPY|.*NEGOTIABLE.*|THANKYOU.*|.*TICKET|.*CERTIFICATE|.*RECEIPT|INBOUND|OUTBOUND)$/;

function placeOf(line: Line): Place {
  const { left, right, height } = line.strip;
  return { line, left, right, height, y: middleAt(line.strip, (left + right) / 2) };
}

/** Whether a line is a label, or starts with one. "Grain Growers Co-op" is made of labels and is none. */
function isLabelLine(page: Page, line: Line): boolean {
  const text = textOf(line.glyphs);
  const labels = page.tokensIn(line).filter((token) => token.type === 'label');
  const leading = labels.find((label) => label === page.tokensIn(line)[0]);
  const isMostlyLabels = labels.reduce((sum, label) => sum + label.text.length, 0) >= 0.7 * text.length;
  if (leading?.colon) return true;
  if (isTradeName(text)) return isMostlyLabels && labels.some(({ kind }) => kind === 'title');
  return isMostlyLabels || leading?.kind === 'person' || leading?.kind === 'title';
}

/** Whether a line names the crop, the farmer or the driver. */
function isValueLine(page: Page, line: Line): boolean {
  const isTrade = (each: Line): boolean => isTradeName(textOf(each.glyphs));
  if (!isTrade(line) && page.tokensIn(line).some((token) => token.type === 'words' && isCropName(token)))
    return true;
  const labels = page.pairs
    .filter(({ value, chance }) => value.line === line && chance > 0.6)
    .map(({ label }) => label);
  return labels.some(
    (label) =>
      label.kind === 'person' || (label.kind === 'crop' && label.line !== line && !isTrade(label.line)),
  );
}

function couldBeName(page: Page, line: Line): boolean {
  const text = textOf(line.glyphs);
  const isWords = lettersOf(text).length >= 2 && !ADDRESS.test(text) && !NOT_A_NAME.test(lettersOf(text));
  return isWords && !isLabelLine(page, line) && !isValueLine(page, line);
}

/** The line with the rest of its name: pieces beside it, and a second line in the same large type. */
function wholeName(first: Place, others: Place[], usualHeight: number): Place[] {
  const parts = [first];
  const continues = (part: Place, other: Place): boolean => {
    const [rows, gap] = [
      Math.abs(other.y - part.y) / part.height,
      Math.max(other.left - part.right, part.left - other.right) / part.height,
    ];
    const ratio = Math.min(part.height, other.height) / Math.max(part.height, other.height);
    if (rows < 0.5) return gap < 0.9 && ratio > 0.65;
    const [upper, lower] = other.y < part.y ? [other, part] : [part, other];
    const [upperText, lowerText] = [textOf(upper.line.glyphs), textOf(lower.line.glyphs).trim()];
    const isTown = /, ?[A-Z]{2}$/.test(lowerText);
    // "Kettle Creek" wants a second line; "Kettle Creek Grain" takes one only in the same large type.
    const inLargeType = upper.height > 1.2 * usualHeight ? 0.88 : 1;
    const leastRatio = isTradeName(upperText) ? inLargeType : isTradeName(lowerText) ? 0.68 : 0.88;
    return rows < 1.6 && gap < 0 && !isTown && ratio > leastRatio;
  };
  for (const part of parts)
    parts.push(...others.filter((other) => !parts.includes(other) && continues(part, other)));
  return parts.sort((a, b) => (Math.abs(a.y - b.y) < 0.5 * a.height ? a.left - b.left : a.y - b.y));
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
      return textOf(part.line.glyphs.filter((glyph) => glyph.x > shared));
    })
    .join(' ');
}

/** The name at the head of the ticket: large, high, and with a word of the trade in it. */
export function letterhead(page: Page): Finding<string> | null {
  const places = page.lines.filter((line) => couldBeName(page, line)).map(placeOf);
  const usualHeight = median(page.lines.map((line) => line.strip.height));
  const worth = (place: Place): number => {
    const text = textOf(place.line.glyphs);
    const above = page.lines.filter((line) => placeOf(line).y < place.y - 0.7 * place.height).length;
    return (
      Math.min(2, place.height / usualHeight) +
      Number(isTradeName(text)) +
      1.5 / (1 + above / 2) -
      (lettersOf(text).length < 4 ? 0.6 : 0) -
      (text.length > 45 ? 1 : 0)
    );
  };
  const best = bestOf(places, worth);
  if (!best || worth(best) < 1.9) return null;
  const parts = wholeName(best, places, usualHeight);
  const lead = worth(best) - Math.max(0, ...places.filter((place) => !parts.includes(place)).map(worth));
  const name = tidyName(joined(parts));
  const last = parts.at(-1)!;
  const beside = page.lines.map(placeOf).filter((other) => !parts.some((part) => part.line === other.line));
  const isAddressed = beside.some(
    ({ line, y }) => y > last.y && y < last.y + 2.5 * last.height && ADDRESS.test(textOf(line.glyphs)),
  );
  // Something else in the name's row, and close, may be a part of it that was misread.
  const isCrowded = beside.some(
    (other) =>
      Math.abs(other.y - best.y) < 0.5 * best.height &&
      Math.max(other.left - best.right, best.left - other.right) < best.height,
  );
  const startsWithTrade =
    /^(grain|co-?op|bean|feed|farmers? elev|renewable|river term|elevator|ag |inc|llc)/i.test(name) &&
    name.split(' ').length <= 3;
  const isPlain =
    worth(best) + 0.5 * Number(isAddressed) >= 2.7 &&
    lead >= 0.4 &&
    !isCrowded &&
    !startsWithTrade &&
    !/[,&-]\s*$/.test(joined(parts));
  const chance = !isPlain ? 0.6 : parts.length > 1 || !isTradeName(name) ? 0.88 : 0.99;
  const sure = sureOf(parts.flatMap((part) => part.line.glyphs));
  return {
    value: name,
    confidence: chance * (isAllKnownWords(name) ? Math.max(0.95, sure) : 0.93 * sure ** 1.5),
    places: parts,
  };
}

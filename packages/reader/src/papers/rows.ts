/** Placed words become rows of text, although a photographed page is bent and its rows are not straight. */
import { median } from '../text/geometry';
import type { PlacedWords } from '../text/placed-words';
import { withWholeValues } from './values';
import { isPictured, middleOf, type Word, wordsOf } from './words';

/** Words on one level, from the left. */
export type Row = Word[];

/** The page is cut into this many upright bands, and the slope of its rows is measured in each. */
const BANDS = 16;
const NEAREST_SLOPES = 9;
/** Parts of a word's height. */
const SAME_ROW = 0.45;

interface Slope {
  left: number;
  right: number;
  y: number;
  rise: number;
}

/** From each word to its neighbour on the right, where the two are plainly in one row. */
function slopesOf(words: Word[]): Slope[] {
  return words.flatMap((word, at) => {
    const next = words.find(
      (other, place) =>
        place > at &&
        middleOf(other) - middleOf(word) > 1.5 * word.height &&
        Math.abs(other.y - word.y) < SAME_ROW * word.height,
    );
    if (!next || next.left - word.right > 8 * word.height) return [];
    const [left, right] = [middleOf(word), middleOf(next)];
    return [{ left, right, y: word.y, rise: (next.y - word.y) / (right - left) }];
  });
}

/** Moves each word to the level that its row has in the middle of the page, by following the slopes there. */
function levelled(words: Word[], width: number): Word[] {
  const slopes = slopesOf(words);
  const step = width / BANDS;
  const bands = Array.from({ length: BANDS }, (_, band) =>
    slopes.filter(({ left, right }) => left < (band + 1) * step && right > band * step),
  );
  const riseAt = (band: number, y: number): number => {
    const near = [...bands[band]!].sort((a, b) => Math.abs(a.y - y) - Math.abs(b.y - y));
    return near.length < 3 ? 0 : median(near.slice(0, NEAREST_SLOPES).map(({ rise }) => rise));
  };
  return words.map((word) => {
    const [from, to] = [middleOf(word), width / 2];
    const span = { left: Math.min(from, to), right: Math.max(from, to) };
    let drop = 0;
    for (let band = 0; band < BANDS; band++) {
      const within = Math.min(span.right, (band + 1) * step) - Math.max(span.left, band * step);
      if (within > 0) drop += within * riseAt(band, word.y);
    }
    return { ...word, y: word.y + Math.sign(to - from) * drop };
  });
}

function rowsOfPage(page: PlacedWords, number: number): Row[] {
  const isPicture = isPictured(page);
  const words = page.lines.flatMap((line) => wordsOf(line, number, page, isPicture));
  words.sort((a, b) => a.left - b.left);
  const rows: Row[] = [];
  for (const word of (isPicture ? levelled(words, page.width) : words).sort((a, b) => a.y - b.y)) {
    const row = rows.at(-1);
    const middle = row?.[row.length >> 1];
    if (row && middle && word.y - middle.y < SAME_ROW * Math.min(word.height, middle.height)) row.push(word);
    else rows.push([word]);
  }
  return rows.map((row) => withWholeValues(row.sort((a, b) => a.left - b.left)));
}

function placesOfUniqueWords(rows: Row[]): Map<string, number> {
  const places = new Map<string, number>();
  for (const word of rows.flat()) places.set(word.text, places.has(word.text) ? NaN : middleOf(word));
  return new Map([...places].filter(([text, x]) => /[a-z]{3}/i.test(text) && !Number.isNaN(x)));
}

/** Each photo has its own scale and margin. The words that two pages share, such as headings, say what they are. */
function linedUp(rows: Row[], width: number, above: Row[], widthAbove: number): Row[] {
  const there = placesOfUniqueWords(above);
  const pairs = [...placesOfUniqueWords(rows)].flatMap(([text, x]) => {
    const to = there.get(text);
    return to !== undefined && Math.abs(x / width - to / widthAbove) < 0.15 ? [{ x, to }] : [];
  });
  const scales = pairs.flatMap((a) =>
    pairs.filter((b) => b.x - a.x > width / 5).map((b) => (b.to - a.to) / (b.x - a.x)),
  );
  const isShown = scales.length >= 5;
  const scale = isShown ? median(scales) : widthAbove / width;
  const shift = isShown ? median(pairs.map(({ x, to }) => to - scale * x)) : 0;
  return rows.map((row) =>
    row.map((word) => ({
      ...word,
      left: scale * word.left + shift,
      right: scale * word.right + shift,
      y: scale * word.y,
      height: scale * word.height,
    })),
  );
}

/** The rows of every page, in order, with their columns lined up from page to page. */
export function rowsOf(pages: readonly PlacedWords[]): Row[] {
  const all: Row[][] = [];
  for (const [number, page] of pages.entries()) {
    const rows = rowsOfPage(page, number);
    const isAskew = number > 0 && isPictured(page);
    all.push(isAskew ? linedUp(rows, page.width, all.at(-1)!, pages[0]!.width) : rows);
  }
  return all.flat();
}

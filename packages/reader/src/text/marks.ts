import { clamp, median } from './geometry';
import { cut, type Picture, type View } from './picture';

/** A word in a view. */
interface Spot {
  left: number;
  right: number;
  y: number;
  height: number;
}

/** `clearFrom` is where the print before it ends. */
type Word = Spot & { clearFrom: number };

/** How far a box, or a pen's stroke, lies from its word, in heights of print. */
const REACH = 1.7;
/** A mark is at least this much more ink than the other words have by them, with this much of plain dirt allowed for. */
const LEAST_EXCESS = 0.15;
const DIRT = 0.02;
/** A shadow, a fold or a blur changes the amount of ink too, so a mark that shows in only one way is only this sure. */
const BY_ONE_SIGN = 0.75;
/** A ticked box has this much more of its edges on the slant than any other. */
const PLAIN_SLANT = 0.08;
/** No other word may have this share of the marked one's excess. */
const RUNNER_UP = 0.6;

/** Where a mark may be, the likeliest first: in a box before the word, in a ring round it, or in a box after it. */
const ZONES: ((word: Word) => Spot[])[] = [
  ({ left, y, height, clearFrom }) => [
    { left: Math.max(clearFrom, left - REACH * height), right: left, y, height: 1.2 * height },
  ],
  (spot) =>
    [-1, 1].map((side) => ({ ...spot, y: spot.y + side * 0.7 * spot.height, height: 0.5 * spot.height })),
  ({ right, y, height }) => [{ left: right, right: right + REACH * height, y, height: 1.2 * height }],
];

/** The ink in a spot, as a share of a solid black one that is `REACH` wide. */
async function inkIn(picture: Picture, view: View, { left, right, y, height }: Spot): Promise<number> {
  const { data } = await cut(
    picture,
    view,
    { left, right, height, middleAt: () => y },
    { width: 32, height: 24 },
  );
  const paper = data.slice().sort()[Math.floor(0.8 * data.length)]!;
  const cover = data.reduce((ink, grey) => ink + Math.max(0, 0.92 - grey / paper), 0) / data.length;
  return cover * clamp((right - left) / (REACH * height), 0, 1);
}

/** The share of the edges before a word that run on the slant. A box has next to none, in any light, and a tick or a cross has many. */
async function slantBefore(picture: Picture, view: View, word: Word, size: number): Promise<number> {
  const [left, right] = [Math.max(word.clearFrom, word.left - REACH * size), word.left - 0.2 * size];
  const [width, height] = [Math.round((20 * (right - left)) / size), 26];
  if (width < 10) return 0;
  const band = { left, right, height: 1.3 * size, middleAt: () => word.y };
  const { data } = await cut(picture, view, band, { width, height });
  let [slanting, all] = [0, 1];
  for (let row = 1; row < height - 1; row++) {
    for (let at = row * width + 1; at < (row + 1) * width - 1; at++) {
      const [across, down] = [data[at + 1]! - data[at - 1]!, data[at + width]! - data[at - width]!];
      const strength = across ** 2 + down ** 2;
      if (strength > 0) slanting += (2 * across * down) ** 2 / strength;
      all += strength;
    }
  }
  return slanting / all;
}

/** Which word of a printed list was ticked, crossed or ringed, if one clearly was. */
export async function markedWord<Listed extends Word>(
  picture: Picture,
  view: View,
  words: readonly Listed[],
): Promise<{ word: Listed; sure: number } | undefined> {
  const size = median(words.map(({ height }) => height));
  const slants: number[] = [];
  for (const word of words) slants.push(await slantBefore(picture, view, word, size));
  const [most, next] = [...slants].sort((a, b) => b - a) as [number, number];
  const slanted = next > 0 && most - next > PLAIN_SLANT ? words[slants.indexOf(most)] : undefined;
  const inked = await mostInked(picture, view, words);
  // Slant alone may be a stamp's letter, or the start of a W.
  if (slanted)
    return { word: slanted, sure: slanted === inked || most - next > 2 * PLAIN_SLANT ? 1 : BY_ONE_SIGN };
  return inked && { word: inked, sure: BY_ONE_SIGN };
}

async function mostInked<Listed extends Word>(
  picture: Picture,
  view: View,
  words: readonly Listed[],
): Promise<Listed | undefined> {
  for (const zoneOf of ZONES) {
    const inks: number[] = [];
    for (const word of words) {
      const parts: number[] = [];
      for (const part of zoneOf(word)) parts.push(await inkIn(picture, view, part));
      inks.push(Math.min(...parts));
    }
    const [most, next, ...rest] = [...inks].sort((a, b) => b - a) as [number, number, ...number[]];
    const usual = rest.length > 0 ? median(rest) : next;
    const excess = (most - next) / (usual + DIRT);
    if (excess < LEAST_EXCESS || next - usual > RUNNER_UP * (most - usual)) continue;
    return words[inks.indexOf(most)];
  }
  return undefined;
}

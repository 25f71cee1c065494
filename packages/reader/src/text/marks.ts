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
/** A mark with less than this, or one that is not in a box before its word, is only this sure. */
const PLAIN_EXCESS = 0.33;
const FAINT = 0.75;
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

/** Which word of a printed list was ticked, crossed or ringed, if one clearly was. */
export async function markedWord<Listed extends Word>(
  picture: Picture,
  view: View,
  words: readonly Listed[],
): Promise<{ word: Listed; sure: number } | undefined> {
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
    return {
      word: words[inks.indexOf(most)]!,
      sure: excess > PLAIN_EXCESS && zoneOf === ZONES[0] ? 1 : FAINT,
    };
  }
  return undefined;
}

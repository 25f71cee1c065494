import { bestOf } from './finding';
import type { Figure } from './tokens';

/** What each digit, as read, most often really is. A slashed or dotted zero is the great offender. */
const REALLY = ['869', '74', '73', '859', '19', '63', '058', '12', '0369', '083'];
const PATHS_KEPT = 30;
/** Times the odds, for a net that the printed bushels agree with. */
const BORNE_OUT = 200;
/** The odds of what digit-by-digit mending cannot see: a digit lost, a wrong figure, a true misprint. */
const UNEXPLAINED = 2e-5;

/** The first `length` digits of a figure. */
interface Digits {
  figure: Figure;
  length: number;
}

export function digitsRead({ line, start, text }: Figure): { digit: number; sure: number }[] {
  return [...text].flatMap((char, at) =>
    /\d/.test(char) ? [{ digit: Number(char), sure: line.glyphs[start + at]!.sure }] : [],
  );
}

/** For each place, from the units up, the odds of each digit. */
function digitOdds({ figure, length }: Digits): number[][] {
  return digitsRead(figure)
    .slice(0, length)
    .reverse()
    .map(({ digit, sure }) => {
      const doubt = Math.min(0.7, 1.01 - sure);
      return Array.from({ length: 10 }, (_, other) => {
        const rank = REALLY[digit]!.indexOf(String(other));
        return other === digit ? 1 - doubt : doubt * (rank === 0 ? 0.5 : rank > 0 ? 0.12 : 0.025);
      });
    });
}

/** Scales step by 20 lb or by 10, so a weight nearly always ends in 0, and most often after an even digit. */
function stepOdds(place: number, digit: number): number {
  if (place === 0) return digit === 0 ? 1 : 0.008;
  return place === 1 && digit % 2 === 1 ? 0.5 : 1;
}

/**
 * The likeliest gross, tare and net that add up, given how clearly each digit was read. Works along
 * the sum as on paper, from the units up, keeping the best paths.
 */
export function mendDigits(
  figures: Digits[],
  checksNet: (net: number) => boolean,
): { tare: number; net: number } | null {
  const [gross, tare, net] = figures.map(digitOdds) as [number[][], number[][], number[][]];
  if (gross.length > 6 || gross.length < Math.max(tare.length, net.length)) return null;
  let paths = [{ tare: 0, net: 0, odds: 1 }];
  for (let place = 0; place < gross.length; place++) {
    const unit = 10 ** place;
    const choices = (odds: number[][]): { add: number; odds: number }[] =>
      (odds[place] ?? [1]).map((each, digit) => ({ add: digit * unit, odds: each * stepOdds(place, digit) }));
    const [tares, nets] = [choices(tare), choices(net)];
    const floor = paths[0]!.odds * 1e-6;
    const next: typeof paths = [];
    for (const path of paths)
      for (const t of tares)
        for (const n of nets) {
          const sum = path.tare + t.add + path.net + n.add;
          const odds = path.odds * t.odds * n.odds * gross[place]![Math.floor(sum / unit) % 10]!;
          if (odds > floor) next.push({ tare: path.tare + t.add, net: path.net + n.add, odds });
        }
    paths = next.sort((a, b) => b.odds - a.odds).slice(0, PATHS_KEPT);
    if (paths.length === 0) return null;
  }
  const sums = paths.filter(
    (path) => path.tare > 0 && path.net > 0 && path.tare + path.net < 10 ** gross.length,
  );
  return bestOf(sums, (path) => path.odds * (checksNet(path.net) ? BORNE_OUT : 1) - UNEXPLAINED);
}

import type { Figure } from './tokens';

/** What each digit, as read, most often really is. A slashed or dotted zero is the great offender. */
const REALLY = ['869', '74', '73', '859', '19', '63', '058', '12', '0369', '083'];
const PATHS_KEPT = 200;
/** The odds of what digit-by-digit mending cannot see: a digit lost, a wrong figure, a true misprint. */
const UNEXPLAINED = 2e-5;

/** For each place, from the units up, the odds of each digit. */
function digitOdds(figure: Figure): number[][] {
  const glyphs = figure.line.glyphs.slice(figure.start, figure.end);
  const read = [...figure.text].flatMap((char, at) =>
    /\d/.test(char) ? [{ digit: Number(char), sure: glyphs[at]!.sure }] : [],
  );
  return read.reverse().map(({ digit, sure }) => {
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
  figures: Figure[],
  checksNet: (net: number) => boolean,
): { value: number; confidence: number }[] | null {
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
  const sums = paths
    .filter((path) => path.tare > 0 && path.net > 0 && path.tare + path.net < 10 ** gross.length)
    .map((path) => ({
      values: [path.tare + path.net, path.tare, path.net],
      odds: path.odds * (checksNet(path.net) ? 200 : 1),
    }))
    .sort((a, b) => b.odds - a.odds);
  const [best] = sums;
  if (!best || best.odds < UNEXPLAINED) return null;
  const total = (some: typeof sums): number => some.reduce((sum, { odds }) => sum + odds, 0);
  return best.values.map((value, role) => ({
    value,
    confidence:
      (0.98 * total(sums.filter(({ values }) => values[role] === value))) / (total(sums) + 10 * UNEXPLAINED),
  }));
}

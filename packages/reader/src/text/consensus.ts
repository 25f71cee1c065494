import type { Glyph } from './recognise';

/** One look's reading of a line, and how much that kind of look is trusted. */
export interface Opinion {
  glyphs: Glyph[];
  trust: number;
}

function keyOf({ char }: Glyph): string {
  return char.toUpperCase().replace('O', '0').replace(/[IL|]/, '1').replace(',', '.');
}

function isInk({ char }: Glyph): boolean {
  return /[\w%]/.test(char);
}

/** For each of `base`, the glyph of `other` that lines up with it, and any that `other` has besides just before it. */
function align(base: Glyph[], other: Glyph[]): { twin?: Glyph; extra?: Glyph }[] {
  const [ours, theirs] = [base.map(keyOf), other.map(keyOf)];
  const costs = Array.from({ length: base.length + 1 }, () => new Float32Array(other.length + 1));
  const swap = (i: number, j: number): number =>
    costs[i - 1]![j - 1]! + (ours[i - 1] === theirs[j - 1] ? 0 : 1.2);
  costs.forEach((row, i) => {
    for (let j = 0; j <= other.length; j++)
      row[j] = i && j ? Math.min(swap(i, j), costs[i - 1]![j]! + 1, row[j - 1]! + 1) : i + j;
  });
  const pairs: { twin?: Glyph; extra?: Glyph }[] = base.map(() => ({}));
  for (let [i, j] = [base.length, other.length]; i > 0 || j > 0;) {
    if (i && j && Math.abs(costs[i]![j]! - swap(i, j)) < 1e-3) pairs[--i]!.twin = other[--j];
    else if (i && (!j || Math.abs(costs[i]![j]! - costs[i - 1]![j]! - 1) < 1e-3)) i--;
    else pairs[Math.min(i, base.length - 1)]!.extra = other[--j];
  }
  return pairs;
}

/** How strongly a glyph speaks for itself: its log odds against being wrong, capped, since the model overstates them. */
function weightOf(glyph: Glyph, trust: number): number {
  return trust * -Math.log(1.004 - glyph.sure);
}

/** Judges `opinion` by all the looks: each character gains from those that agree and loses to those that do not. */
function judged(opinion: Opinion, all: readonly Opinion[]): Glyph[] {
  const ink = opinion.glyphs.filter(isInk);
  if (ink.length === 0) return opinion.glyphs;
  const votes = ink.map((glyph) => ({ glyph, pro: weightOf(glyph, opinion.trust), con: 0 }));
  for (const other of all.filter((each) => each !== opinion)) {
    align(ink, other.glyphs.filter(isInk)).forEach(({ twin, extra }, index) => {
      const vote = votes[index]!;
      if (twin && keyOf(twin) === keyOf(vote.glyph)) vote.pro += weightOf(twin, other.trust);
      else vote.con += twin ? weightOf(twin, other.trust) : 0.7 * other.trust;
      if (extra) vote.con += weightOf(extra, other.trust);
    });
  }
  // Looks at one photo share its flaws, so two that agree are less than twice the proof.
  const shared = all.length ** 0.6;
  const sure = new Map(
    votes.map(({ glyph, pro, con }) => [glyph, (1 - Math.exp(-pro / shared)) * (pro / (pro + con)) ** 0.8]),
  );
  return opinion.glyphs.map((glyph) => ({ ...glyph, sure: sure.get(glyph) ?? glyph.sure }));
}

/** The reading that the looks back best. */
export function consensus(opinions: readonly Opinion[]): Glyph[] {
  if (opinions.length === 1) return opinions[0]!.glyphs;
  const worth = (glyphs: Glyph[]): number =>
    glyphs.reduce(
      (sum, glyph) =>
        sum + (isInk(glyph) ? glyph.sure - 0.35 : (glyph.char === '.' ? 0.3 : 0.05) * glyph.sure),
      0,
    );
  return opinions
    .map((opinion) => judged(opinion, opinions))
    .reduce((best, glyphs) => (worth(glyphs) >= worth(best) ? glyphs : best));
}

import type { Side } from './placement';
import type { Figure, Label, Token, Words } from './tokens';
import { FASHION } from './tuning';

interface Link {
  label: Label;
  value: Figure | Words;
  side: Side;
  odds: number;
}

/** That a value belongs to a label, and how likely that is given every other pair. */
export interface Pair extends Link {
  chance: number;
}

const ROUNDS = 15;

/**
 * A label has one value and a value one label. Belief propagation over that rule (Williams and Lau, 2014)
 * turns each pair's odds into its chance, so a row that could be read two ways comes out doubtful.
 */
function weigh(candidates: Link[]): Pair[] {
  const totals = new Map<Token, { sum: number }>();
  const totalOf = (token: Token): { sum: number } =>
    totals.get(token) ?? totals.set(token, { sum: 1 }).get(token)!;
  const links = candidates.map(({ label, value, odds }) => ({
    odds,
    choices: totalOf(label),
    claims: totalOf(value),
    wanted: 0,
    free: 1,
  }));
  for (let round = 0; round < ROUNDS; round++) {
    for (const total of totals.values()) total.sum = 1;
    for (const link of links) link.choices.sum += link.odds * link.free;
    for (const link of links) {
      link.wanted = link.odds / (link.choices.sum - link.odds * link.free);
      link.claims.sum += link.wanted;
    }
    for (const link of links) link.free = 1 / (link.claims.sum - link.wanted);
  }
  return links.map(({ wanted, claims }, index) => ({ ...candidates[index]!, chance: wanted / claims.sum }));
}

function areNeighbours(label: Label, other: Label): boolean {
  const rows = Math.abs(label.y - other.y) / label.height;
  return (
    label !== other && (rows < 0.7 || (rows < 1.8 && label.left < other.right && other.left < label.right))
  );
}

/** Labels in a row or a column keep their values on the same side, so each pair is weighed again by its neighbours'. */
export function matchUp(candidates: Link[]): Pair[] {
  const first = weigh(candidates).filter((pair) => pair.chance > 0.05);
  const fashion = ({ label, side }: Link): number => {
    const near = first.filter((pair) => areNeighbours(label, pair.label));
    const total = (pairs: Pair[]): number => pairs.reduce((sum, pair) => sum + pair.chance, 0);
    const [same, all] = [total(near.filter((pair) => pair.side === side)), total(near)];
    const { prior, perNeighbour } = FASHION[side === 'right' || side === 'under' ? 'usual' : 'unusual'];
    return (prior + perNeighbour * same) / (1 + all);
  };
  return weigh(
    candidates.map((candidate) => ({ ...candidate, odds: candidate.odds * fashion(candidate) })),
  ).filter((pair) => pair.chance > 0.002);
}

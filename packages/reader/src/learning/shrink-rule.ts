/** How one buyer turns scale bushels into net bushels, narrowed from the trade's rules by its saved tickets. */
import { USUAL_BASES } from '@grain/ledger';
import { SHRINK_RULES, type ShrinkRule } from '../fields/shrink';

interface Grades {
  crop: string;
  moisturePct: number;
  dockagePct: number;
  foreignMaterialPct: number;
}

export interface Load extends Grades {
  scaleBushels: number;
  netBushels: number;
}

interface Rule {
  water: ShrinkRule;
  /** The share that is kept, of a load that loses `water`. */
  kept: (water: number, grades: Grades) => number;
}

/** Elevators round in their own ways, and some round the pounds first. */
export const ROUNDING_BU = 0.021;
/** The odds of a saved ticket that a buyer's rule does not explain: it was saved wrong, or its crop has another rule. */
const EXCEPTION = 0.02;

/** For a crop whose base the trade does not agree on. */
const ANY_BASE = [14, 13.5, 13, 10];

const over = (pct: number, allowed: number): number => Math.max(0, pct - allowed);
const WATER: ShrinkRule[] = [() => 0, ...SHRINK_RULES];
const KEPT: Rule['kept'][] = [
  (water) => 1 - water,
  (water, { dockagePct }) => 1 - water - dockagePct / 100,
  (water, { dockagePct }) => (1 - water) * (1 - dockagePct / 100),
  (water, { foreignMaterialPct }) => (1 - water) * (1 - over(foreignMaterialPct, 1) / 100),
];
const RULES = WATER.flatMap((water) => KEPT.map((kept) => ({ water, kept })));

function basesOf(crop: string): readonly number[] {
  return USUAL_BASES[crop] ?? ANY_BASE;
}

function keptBy({ water, kept }: Rule, base: number, grades: Grades): number {
  return kept(water(over(grades.moisturePct, base), base), grades);
}

/** The rules that may be this buyer's for a crop. Their chances, with `ofNoRule`, sum to 1. */
export function shrinkRules(
  crop: string,
  loads: readonly Load[],
): { rules: { kept: (grades: Grades) => number; chance: number }[]; ofNoRule: number } {
  const explains = (rule: Rule, base: number, load: Load): boolean =>
    Math.abs(load.scaleBushels * keptBy(rule, base, load) - load.netBushels) < ROUNDING_BU;
  const weighed = RULES.flatMap((rule) =>
    basesOf(crop).map((base, rank) => {
      const unexplained = loads.filter(
        (load) =>
          !(load.crop === crop ? [base] : basesOf(load.crop)).some((each) => explains(rule, each, load)),
      );
      const weight = EXCEPTION ** unexplained.length / (rank < 2 ? 1 : 4) / RULES.length;
      return { kept: (grades: Grades) => keptBy(rule, base, grades), weight };
    }),
  );
  const ruled = weighed.reduce((sum, { weight }) => sum + weight, 0);
  const total = 1.03 * ruled + 0.2 * EXCEPTION ** (loads.length * 0.9);
  const rules = weighed
    .map(({ kept, weight }) => ({ kept, chance: weight / total }))
    .filter(({ chance }) => chance > 1e-4);
  return { rules, ofNoRule: 1 - ruled / total };
}

export function followsRule(load: Load, earlier: readonly Load[]): boolean {
  return shrinkRules(load.crop, earlier).rules.some(
    ({ kept }) => Math.abs(load.scaleBushels * kept(load) - load.netBushels) < ROUNDING_BU,
  );
}

export function isShrunk({ scaleBushels, netBushels }: Load): boolean {
  return scaleBushels - netBushels > ROUNDING_BU;
}

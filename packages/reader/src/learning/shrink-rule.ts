/** How one buyer turns scale bushels into net bushels, narrowed from the trade's rules by its saved tickets. */

export interface Grades {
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
  /** The share of weight that is taken for moisture. */
  water: (moisturePct: number, basePct: number) => number;
  /** The share that is kept, of a load that loses `water`. */
  kept: (water: number, grades: Grades) => number;
}

/** Elevators round in their own ways, and some round the pounds first. */
export const ROUNDING_BU = 0.021;
/** The odds of a saved ticket that a buyer's rule does not explain: it was saved wrong, or its crop has another rule. */
const EXCEPTION = 0.02;

const BASES: Record<string, number[]> = {
  corn: [15, 15.5, 14, 14.5],
  soybeans: [13],
  wheat: [13.5, 13, 14, 14.5],
};
const OTHER_BASES = [14, 13.5, 13, 14.5, 10];
const PCT_A_POINT = [1, 1.18, 1.2, 1.25, 1.3, 1.35, 1.4, 1.5, 2, 2.5, 3];

const over = (moisture: number, base: number): number => Math.max(0, moisture - base);
const WATER: Rule['water'][] = [
  () => 0,
  (moisture, base) => over(moisture, base) / (100 - base),
  ...PCT_A_POINT.flatMap((pct): Rule['water'][] => [
    (moisture, base) => (over(moisture, base) * pct) / 100,
    // By the half point, or any part of one.
    (moisture, base) => (Math.ceil(2 * over(moisture, base) - 1e-6) * pct) / 200,
  ]),
];
const KEPT: Rule['kept'][] = [
  (water) => 1 - water,
  (water, { dockagePct }) => 1 - water - dockagePct / 100,
  (water, { dockagePct }) => (1 - water) * (1 - dockagePct / 100),
  (water, { foreignMaterialPct }) => (1 - water) * (1 - over(foreignMaterialPct, 1) / 100),
];
const RULES = WATER.flatMap((water) => KEPT.map((kept) => ({ water, kept })));

function basesOf(crop: string): number[] {
  return BASES[crop] ?? OTHER_BASES;
}

function keptBy({ water, kept }: Rule, base: number, grades: Grades): number {
  return kept(water(grades.moisturePct, base), grades);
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

export function isWet({ crop, moisturePct }: Grades): boolean {
  return moisturePct > basesOf(crop)[0]!;
}

export function isShrunk({ scaleBushels, netBushels }: Load): boolean {
  return scaleBushels - netBushels > ROUNDING_BU;
}

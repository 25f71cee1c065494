import { distance } from 'fastest-levenshtein';
import { asWeight } from './figures';
import { bestOf, type Finding } from './finding';
import type { Page } from './page';
import type { Figure } from './tokens';

export const ROLES = ['gross', 'tare', 'net'] as const;
export type Role = (typeof ROLES)[number];
export type Each<Value> = Record<Role, Value>;

/** In the ticket's own unit. */
export interface Weights extends Each<Finding<number> | null> {
  /** Each was read clearly, and gross − tare is not net. */
  atOdds: boolean;
}

export interface Weight {
  figure: Figure;
  value: number | null;
  /** The chance of each role, by labels and stamps alone. */
  chances: Each<number>;
  /** The chance that it is a truck's number, or the like. */
  foreign: number;
}

/** Whether bushels printed on the ticket agree with this net weight. */
export type NetCheck = (net: number) => boolean;

const MOST_CANDIDATES = 24;

export function each<Value>(make: (role: Role) => Value): Each<Value> {
  return { gross: make('gross'), tare: make('tare'), net: make('net') };
}

export function candidates(page: Page): Weight[] {
  const inTonnes = page.tokens.some(({ text }) => /TONNE/.test(text));
  const weights = page.figures.flatMap((figure): Weight[] => {
    const weighing = page.chance(figure, 'weighing');
    const chances = each((role) =>
      figure.stamp === role ? 0.99 : page.chance(figure, role) + (role === 'net' ? 0 : 0.9 * weighing),
    );
    const isNamed = ROLES.some((role) => chances[role] > 0.3);
    const value =
      asWeight(inTonnes && isNamed && !figure.unit ? { ...figure, unit: 't' } : figure)?.value ?? null;
    const garbled = figure.unit !== 'bu' && !/\d{3}\.\d\d?$/.test(figure.text) && isNamed;
    const foreign = figure.unit ? 0 : page.chanceOfOther(figure, ...ROLES, 'weighing');
    return value === null && !garbled ? [] : [{ figure, value, chances, foreign }];
  });
  const promise = ({ chances, foreign, figure }: Weight): number =>
    chances.gross + chances.tare + chances.net - foreign + Number(!!figure.unit);
  return weights.sort((a, b) => promise(b) - promise(a)).slice(0, MOST_CANDIDATES);
}

/** Scales step by 20 lb, or by 10. It is a hint only. */
export function onStep(value: number): number {
  return value % 20 === 0 ? 1 : value % 10 === 0 ? 0.6 : 0;
}

export function labelled(weights: Weight[]): Each<Weight | null> {
  const pick = (role: Role, taken: (Weight | null)[]): Weight | null =>
    bestOf(weights, (weight) =>
      taken.includes(weight) || weight.chances[role] < 0.4 ? 0 : weight.chances[role],
    );
  const net = pick('net', []);
  const gross = pick('gross', [net]);
  const tare = pick('tare', [net, gross]);
  // Of "weigh in" and "weigh out", the heavier is the gross. Beside an unread one, the net says which this is.
  const isEither = [gross, tare].every(
    (weight) => !weight || (weight.chances.gross > 0.3 && weight.chances.tare > 0.3),
  );
  const isHeavy = (weight: Weight | null): boolean => (weight?.value ?? 0) > (net?.value ?? 0);
  const swap =
    gross?.value && tare?.value ? tare.value > gross.value : gross?.value ? !isHeavy(gross) : isHeavy(tare);
  return isEither && swap ? { gross: tare, tare: gross, net } : { gross, tare, net };
}

/** With no labels at all, three figures in a column that look like a scale's stamps: gross, tare and net, in that order. */
export function stacked(weights: Weight[]): Each<Weight> | null {
  const column = weights
    .filter(({ value, foreign }) => (value ?? 0) >= 3000 && foreign < 0.5)
    .sort((a, b) => a.figure.y - b.figure.y);
  const isUnder = ({ figure: upper }: Weight, { figure: lower }: Weight): boolean =>
    lower.y - upper.y < 2.5 * upper.height && Math.abs(lower.left - upper.left) < 1.5 * upper.height;
  for (const [at, gross] of column.entries()) {
    const [tare, net] = [column[at + 1], column[at + 2]];
    if (!tare || !net || !isUnder(gross, tare) || !isUnder(tare, net)) continue;
    if (distance(String(tare.value! + net.value!), String(gross.value)) <= 2) return { gross, tare, net };
  }
  return null;
}

import { distance } from 'fastest-levenshtein';
import { asWeight, digitsOf } from './figures';
import { bestOf, type Finding } from './finding';
import type { Page } from './page';
import type { Figure } from './tokens';

const ROLES = ['gross', 'tare', 'net'] as const;
type Role = (typeof ROLES)[number];
type Each<Value> = Record<Role, Value>;

/** In the ticket's own unit. */
export interface Weights extends Each<Finding<number> | null> {
  /** Each was read clearly, and gross − tare is not net. */
  atOdds: boolean;
}

interface Weight {
  figure: Figure;
  value: number | null;
  /** The chance of each role, by labels and stamps alone. */
  chances: Each<number>;
  /** The chance that it is a truck's number, or the like. */
  foreign: number;
}

/** Whether bushels printed on the ticket agree with this net weight. */
export type NetCheck = (net: number) => boolean;

const CLEAR = 0.97;
const MOST_CANDIDATES = 24;

function each<Value>(make: (role: Role) => Value): Each<Value> {
  return { gross: make('gross'), tare: make('tare'), net: make('net') };
}

function candidates(page: Page): Weight[] {
  const weights = page.figures.flatMap((figure): Weight[] => {
    const weighing = page.chance(figure, 'weighing');
    const chances = each((role) =>
      figure.stamp === role ? 0.99 : page.chance(figure, role) + (role === 'net' ? 0 : 0.9 * weighing),
    );
    const value = asWeight(figure)?.value ?? null;
    const garbled =
      figure.unit !== 'bu' && !/\.\d\d?$/.test(figure.text) && ROLES.some((role) => chances[role] > 0.3);
    const foreign = figure.unit ? 0 : page.chanceOfOther(figure, ...ROLES, 'weighing');
    return value === null && !garbled ? [] : [{ figure, value, chances, foreign }];
  });
  const promise = ({ chances, foreign, figure }: Weight): number =>
    chances.gross + chances.tare + chances.net - foreign + Number(!!figure.unit);
  return weights.sort((a, b) => promise(b) - promise(a)).slice(0, MOST_CANDIDATES);
}

/** Scales step by 20 lb, or by 10. It is a hint only. */
function onStep(value: number): number {
  return value % 20 === 0 ? 1 : value % 10 === 0 ? 0.6 : 0;
}

function precedes(first: Figure, second: Figure): boolean {
  const rows = (second.y - first.y) / first.height;
  return Math.abs(rows) < 0.6 || (Math.abs(rows) < 2 && Math.abs(second.left - first.left) > 5 * first.height)
    ? first.left < second.left
    : rows > 0;
}

/** Three figures that subtract exactly need no labels, though labels say which of the smaller two is the tare. */
function addingUp(weights: Weight[], checksNet: NetCheck): Weights | null {
  const trios: Each<Weight>[] = [];
  for (const gross of weights) {
    for (const tare of weights) {
      const nets = weights.filter(
        (net) => net !== tare && net.value && tare.value && net.value + tare.value === gross.value,
      );
      trios.push(...nets.map((net) => ({ gross, tare, net })));
    }
  }
  const named = ({ tare, net }: Each<Weight>): number =>
    tare.chances.tare + net.chances.net + Number(checksNet(net.value!));
  const worth = (trio: Each<Weight>): number =>
    named(trio) +
    trio.gross.chances.gross +
    0.3 * Number(precedes(trio.tare.figure, trio.net.figure)) +
    ROLES.reduce(
      (sum, role) =>
        sum +
        0.3 * onStep(trio[role].value!) +
        0.3 * Number(trio[role].figure.unit === 'lb') -
        0.5 * trio[role].foreign,
      0,
    ) -
    (trio.gross.value! < 5000 ? 2 : 0.5);
  const best = bestOf(trios, worth);
  if (!best) return null;
  const lead = named(best) - named({ ...best, tare: best.net, net: best.tare });
  // One misread digit breaks the sum. It takes two to fool it.
  const [, second] = ROLES.map((role) => best[role].figure.sure).sort((a, b) => a - b) as [
    number,
    number,
    number,
  ];
  const confidence = checksNet(best.net.value!) && second > 0.6 ? 0.99 : 0.6 + 0.39 * second;
  const finding = (role: Role): Finding<number> => ({
    value: best[role].value!,
    confidence: role === 'gross' || lead > 0.5 ? confidence : Math.min(confidence, 0.7),
    places: [best[role].figure],
  });
  return { ...each(finding), atOdds: false };
}

function labelled(weights: Weight[]): Each<Weight | null> {
  const pick = (role: Role, taken: (Weight | null)[], lean: (value: number) => number): Weight | null =>
    bestOf(weights, (weight) =>
      taken.includes(weight) || weight.chances[role] < 0.4
        ? 0
        : weight.chances[role] + lean(weight.value ?? 0) / 1e6,
    );
  const net = pick('net', [], () => 0);
  // Of "weigh in" and "weigh out", the heavier is the gross. One alone could be either, so it is judged by the net.
  const gross = pick('gross', [net], (value) => value);
  const tare = pick('tare', [net, gross], (value) => -value);
  const isLight = gross && !tare && gross.chances.tare > 0.4 && (gross.value ?? 0) < (net?.value ?? 0);
  return isLight ? { gross: null, tare: gross, net } : { gross, tare, net };
}

/** Supposes that one weight was misread or missed, and works it out from the other two. */
function repair(
  read: Each<Weight | null>,
  wrong: Role,
  page: Page,
  checksNet: NetCheck,
): { weights: Weights; worth: number } | null {
  const { gross, tare, net } = each((role) => read[role]?.value ?? NaN);
  const values = {
    gross,
    tare,
    net,
    [wrong]: { gross: tare + net, tare: gross - net, net: gross - tare }[wrong],
  };
  if (!(values.tare > 0 && values.net > 0 && values.gross > 0)) return null;
  const slipsFrom = (figure: Figure): number => distance(digitsOf(figure), String(values[wrong]));
  const figure =
    read[wrong]?.figure ??
    page.figures.find(
      (stray) => slipsFrom(stray) <= 1 && ROLES.every((role) => read[role]?.figure !== stray),
    );
  const slips = figure ? slipsFrom(figure) : 2;
  const weakest = Math.min(...ROLES.filter((role) => role !== wrong).map((role) => read[role]!.figure.sure));
  const borneOut = checksNet(values.net);
  const steps = ROLES.reduce((sum, role) => sum + onStep(values[role]), 0);
  const worth = 10 - slips + 3 * Number(borneOut) + steps + 2 * weakest;
  const confidence = (role: Role): number => {
    if (role === 'net' && borneOut) return 0.98;
    if (wrong === 'net' && borneOut) return 0.6 + 0.38 * weakest;
    if (slips <= 1) return 0.95 * weakest;
    return role === wrong
      ? 0.7 * weakest
      : 0.88 * read[role]!.figure.sure ** 2 * read[role]!.chances[role] ** 0.3;
  };
  const places = (role: Role): Figure[] =>
    [role === wrong ? figure : read[role]!.figure].filter((place) => place !== undefined);
  return {
    worth,
    weights: {
      ...each((role) => ({ value: values[role], confidence: confidence(role), places: places(role) })),
      atOdds: false,
    },
  };
}

export function findWeights(page: Page, checksNet: NetCheck): Weights {
  const weights = candidates(page);
  const exact = addingUp(weights, checksNet);
  if (exact) return exact;

  const read = labelled(weights);
  const asRead = (most: number): Each<Finding<number> | null> =>
    each((role) => {
      const { value, figure, chances } = read[role] ?? {};
      if (!value || !figure || !chances) return null;
      const confidence = role === 'net' && checksNet(value) ? 0.98 : chances[role] * figure.sure ** 2;
      return { value, confidence: Math.min(most, confidence), places: [figure] };
    });
  const isClear = (weight: Weight | null): boolean =>
    !!weight?.value && weight.figure.sure >= CLEAR && onStep(weight.value) > 0;
  if (ROLES.every((role) => isClear(read[role]))) return { ...asRead(0.5), atOdds: true };

  const [best, next] = ROLES.flatMap((role) => repair(read, role, page, checksNet) ?? []).sort(
    (a, b) => b.worth - a.worth,
  );
  if (!best) return { ...asRead(page.has('gross', 'tare', 'weighing') ? 0.7 : 0.98), atOdds: false };
  if (!next || best.worth - next.worth > 0.7) return best.weights;
  const hedge = (role: Role): Finding<number> => {
    const finding = best.weights[role]!;
    return finding.value === next.weights[role]!.value
      ? finding
      : { ...finding, confidence: Math.min(0.6, finding.confidence) };
  };
  return { ...each(hedge), atOdds: false };
}

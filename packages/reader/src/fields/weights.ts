import { distance } from 'fastest-levenshtein';
import { asWeight, digitsOf } from './figures';
import { bestOf, type Finding } from './finding';
import { mendDigits } from './mend-digits';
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
  const inBoth = trios.some(({ gross }) => gross.figure.unit === 'lb');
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
        1.2 * Number(inBoth && trio[role].figure.unit === 'kg') -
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

interface Repair {
  weights: Weights;
  worth: number;
  /** The figure as read has one digit too few or too many, and is otherwise right. */
  restoresDigit: boolean;
}

/** Supposes that one weight was misread or missed, and works it out from the other two. */
function repair(read: Each<Weight | null>, wrong: Role, page: Page, checksNet: NetCheck): Repair | null {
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
  const overruled = figure && digitsOf(figure).length === String(values[wrong]).length ? figure.sure : 0;
  const worth =
    10 - slips - 1.5 * overruled - Number(values.tare < 3000) + 3 * Number(borneOut) + steps + 2 * weakest;
  const confidence = (role: Role): number => {
    if (role === 'net' && borneOut && onStep(values.net) > 0) return 0.98;
    if (wrong === 'net' && borneOut) return 0.6 + 0.38 * weakest;
    if (slips <= 1) return (steps > 1.7 ? 0.95 : 0.7) * weakest;
    return role === wrong
      ? 0.7 * weakest
      : 0.88 * read[role]!.figure.sure ** 2 * read[role]!.chances[role] ** 0.3;
  };
  const places = (role: Role): Figure[] =>
    [role === wrong ? figure : read[role]!.figure].filter((place) => place !== undefined);
  const restoresDigit = !!figure && slips === 1 && digitsOf(figure).length !== String(values[wrong]).length;
  return {
    worth,
    restoresDigit,
    weights: {
      ...each((role) => ({ value: values[role], confidence: confidence(role), places: places(role) })),
      atOdds: false,
    },
  };
}

export function findWeights(page: Page, checksNet: NetCheck): Weights {
  const weights = candidates(page);
  const exact = addingUp(weights, checksNet);
  if (exact && ROLES.every((role) => onStep(exact[role]!.value) > 0 || exact[role]!.confidence > 0.97))
    return exact;

  const read = labelled(weights);
  const asRead = (most: number): Each<Finding<number> | null> =>
    each((role) => {
      const { value, figure, chances } = read[role] ?? {};
      if (!value || !figure || !chances) return null;
      const confidence =
        role === 'net' && checksNet(value)
          ? 0.98
          : chances[role] * figure.sure ** 2 * (onStep(value) > 0 ? 1 : 0.7);
      return { value, confidence: Math.min(most, confidence), places: [figure] };
    });
  const isClear = (weight: Weight | null): boolean =>
    !!weight?.value && weight.figure.sure >= CLEAR && onStep(weight.value) > 0;
  if (ROLES.every((role) => isClear(read[role]))) return { ...asRead(0.5), atOdds: true };

  const [best, next] = ROLES.flatMap((role) => repair(read, role, page, checksNet) ?? []).sort(
    (a, b) => b.worth - a.worth,
  );
  const trio = ROLES.map((role) => read[role]?.figure);
  const mended =
    trio.every((figure) => figure !== undefined) && best && !best.restoresDigit
      ? mendDigits(trio, checksNet)
      : null;
  if (mended) {
    const finding = (role: Role): Finding<number> => ({
      ...mended[ROLES.indexOf(role)]!,
      places: [read[role]!.figure],
    });
    return { ...each(finding), atOdds: false };
  }
  if (exact) return exact;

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

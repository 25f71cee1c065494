import { band, facts, type Choose, type Clues } from './chooser';
import type { Evidence } from './clues';
import { bestOf, doubted, total, type Finding } from './finding';
import { mendDigits } from './mend-digits';
import { atOdds, overprinted } from './odd-weights';
import type { Place } from './tokens';
import { DOUBT_LEFT, LEAST_CHANCE } from './tuning';
import { overruled, slipsBetween, valuesOf, weightDigits } from './weight-digits';
import {
  each,
  ROLES,
  stepOf,
  weightFigures,
  type Each,
  type Echoes,
  type Role,
  type Weight,
} from './weight-figures';

/** In the ticket's own unit. */
export interface Weights extends Each<Finding<number> | null> {
  /** Each was read clearly, and gross − tare is not net. */
  atOdds: boolean;
  /** Where they may be printed. */
  suspects: Place[];
}

/** A whole reading of the weights. Either they add up, or all but one are null. */
export type Trio = Each<number | null>;

const RIVALS = 3;
/** With more digits wrong than this, a figure is no sighting of a value. */
const MOST_SLIPS = 2;

function likeliest(weights: Weight[], role: Role): Weight[] {
  return weights
    .filter(({ chances }) => chances[role] > 0.01)
    .sort((a, b) => b.chances[role] - a.chances[role]);
}

/** Every reading worth weighing: any two weights give the third. */
function triosOf(weights: Weight[], echoes: Echoes): Trio[] {
  const ranked = each((role) => likeliest(weights, role));
  const { gross, tare, net } = each((role) => [...new Set(ranked[role].slice(0, RIVALS).flatMap(valuesOf))]);
  const isSighted = (value: number): boolean =>
    ranked.net.some((weight) => slipsBetween(weightDigits(weight), value) <= MOST_SLIPS);
  net.push(...echoes.weights().filter((value) => !net.includes(value) && isSighted(value)));
  const top = ROLES.flatMap((role) => ranked[role][0] ?? []);
  const read = top.map((weight) => ({ figure: weight.figure, length: weightDigits(weight).length }));
  const mended = new Set(top).size === 3 ? mendDigits(read, (value) => echoes.inBushels(value)) : null;
  const parts = [
    ...gross.flatMap((whole) => [
      ...tare.map((part) => [part, whole - part]),
      ...net.map((part) => [whole - part, part]),
    ]),
    ...tare.flatMap((first) => net.map((second) => [first, second])),
    ...(mended ? [[mended.tare, mended.net]] : []),
  ] as [number, number][];
  const distinct = new Map(
    parts.filter((pair) => Math.min(...pair) >= 300).map((pair) => [pair.join(), pair]),
  );
  const nothing = each(() => null);
  return [
    nothing,
    ...ROLES.flatMap((role) =>
      ({ gross, tare, net })[role].slice(0, 2).map((value) => ({ ...nothing, [role]: value })),
    ),
    ...[...distinct.values()].map(([first, second]) => ({ gross: first + second, tare: first, net: second })),
  ];
}

/** The figure that best shows a value in a role, and how many of its digits would have to be wrong. */
interface Sighting {
  weight: Weight;
  slips: number;
}

function sightingOf(weights: Weight[], role: Role, value: number): Sighting | null {
  const sightings = weights.map((weight) => ({
    weight,
    slips: slipsBetween(weightDigits(weight), value),
  }));
  return bestOf(sightings, ({ weight, slips }) =>
    slips > MOST_SLIPS ? 0 : (weight.chances[role] + 1e-4) * 0.02 ** slips,
  );
}

function roleClues(
  weights: Weight[],
  role: Role,
  value: number | null,
  seen: Sighting | null,
  echoes: Echoes,
): Clues {
  const top = likeliest(weights, role)[0];
  const passedOver = top && top !== seen?.weight && top.value !== value ? top : undefined;
  const clues: Clues = {
    ...(passedOver && {
      [`${role} passes over ${passedOver.figure.sure > 0.9 && passedOver.value ? 'clear' : 'unclear'}`]:
        passedOver.chances[role],
    }),
    ...facts(value === null ? `${role} blank` : `${role} slips ${seen?.slips ?? 'unseen'}`),
  };
  if (value === null) return clues;
  if (seen) {
    const chance = total(weights, (weight) =>
      weightDigits(weight) === weightDigits(seen.weight) ? weight.chances[role] : 0,
    );
    clues[`${role} doubt`] = -Math.log(chance + 1e-4) / 4;
    clues[
      band(`${role} ${seen.slips > 0 ? 'mended' : 'kept'} sure`, seen.weight.figure.sure, [0.6, 0.85, 0.96])
    ] = 1;
    clues[`${role} overruled`] = overruled(seen.weight, value);
    if (weightDigits(seen.weight).length !== String(value).length) clues[`${role} other length`] = 1;
  }
  return {
    ...clues,
    ...facts(
      `${role} step ${stepOf(value)}`,
      band(role, value, [2500, 6000, 21_000, 34_000, 62_000, 110_000]),
      echoes.inTons(value) && `${role} in tons too`,
      role !== 'gross' && echoes.inBushels(value) && `${role} in bushels too`,
      role === 'net' && echoes.isNearBushels(value) && 'net near bushels',
    ),
  };
}

/** Weighs whole readings against each other, so that the sum, the labels and the bushels all have their say at once. */
export function findWeights(evidence: Evidence, echoes: Echoes, choose: Choose): Weights {
  const weights = weightFigures(evidence, echoes, choose);
  const suspects = weights
    .filter(({ chances }) => ROLES.some((role) => chances[role] > 0.08))
    .map(({ figure }) => figure);
  const misprinted = atOdds(evidence.page, weights);
  if (misprinted) return { ...misprinted, atOdds: true, suspects };

  const readings = triosOf(weights, echoes).map((value) => {
    const seen = each((role) => (value[role] === null ? null : sightingOf(weights, role, value[role])));
    const exact = ROLES.filter((role) => seen[role]?.slips === 0).length;
    const given = ROLES.filter((role) => value[role] !== null).length;
    const parts = ROLES.map((role) => roleClues(weights, role, value[role], seen[role], echoes));
    const clues: Clues = Object.assign(facts(`${exact} of ${given} seen`), ...parts);
    return { value, seen, clues };
  });
  const chances = choose('weights', [...readings, { value: null, clues: facts('none') }]);
  const best = readings[chances.indexOf(Math.max(...chances.slice(0, -1)))]!;

  // Two parts of a sum that nothing names, and that are much of a size, could be the other way round.
  const isNamed = (role: Role): boolean => {
    const figure = best.seen[role]?.weight.figure;
    return (
      !!figure &&
      (figure.stamp === role ||
        figure.prefix === role[0]!.toUpperCase() ||
        evidence.page.chance(figure, role, 'weighing') > 0.3)
    );
  };
  const isSpeltOut = (role: Role): boolean => {
    const figure = best.seen[role]?.weight.figure;
    const hasWord = evidence.page.pairs.some(
      ({ value, label, chance }) => value === figure && label.text.length > 2 && chance > 0.3,
    );
    return !!figure?.unit || (isNamed(role) && hasWord);
  };
  const { tare, net } = best.value;
  const couldSwap =
    !!tare && !!net && net < 1.5 * tare && !isNamed('tare') && !isNamed('net') && !echoes.inBushels(net);

  const finding = (role: Role): Finding<number> | null => {
    const [value, seen] = [best.value[role], best.seen[role]];
    const chance = readings.reduce(
      (sum, reading, at) => sum + (reading.value[role] === value ? chances[at]! : 0),
      0,
    );
    if (value === null || chance < LEAST_CHANCE.usual) return null;
    const isInBushels = role === 'net' && echoes.inBushels(value);
    const isEchoed = isInBushels || echoes.inTons(value);
    // One misread digit breaks the sum. Where there is no sum to break, the digits must be clear in themselves.
    const isSummed = ROLES.every((other) => (best.seen[other]?.slips ?? Infinity) <= 1);
    // A postal code is a round figure of five digits too, and some price may be a hundredth of it.
    if (!isInBushels && !isSummed && !ROLES.some(isSpeltOut)) return null;
    const sure =
      isEchoed || isSummed ? 1 - DOUBT_LEFT.proved : seen?.slips === 0 ? seen.weight.figure.sure : 0;
    const found = { value, confidence: chance * sure, places: seen ? [seen.weight.figure] : [] };
    if (sure === 0) return doubted({ ...found, confidence: chance });
    return role !== 'gross' && couldSwap ? doubted(found) : found;
  };
  const found = each(finding);
  return {
    ...found,
    ...(found.gross && !found.net && overprinted(evidence.page, weights, found.gross)),
    atOdds: false,
    suspects,
  };
}

import { distance } from 'fastest-levenshtein';
import { digitsOf } from './figures';
import type { Page } from './page';
import type { Figure } from './tokens';
import {
  each,
  onStep,
  ROLES,
  type Each,
  type NetCheck,
  type Role,
  type Weight,
  type Weights,
} from './weight-candidates';

export interface Repair {
  weights: Weights;
  worth: number;
  /** The figure as read has one digit too few or too many, and is otherwise right. */
  restoresDigit: boolean;
}

/** Supposes that one weight was misread or missed, and works it out from the other two. */
export function repair(
  read: Each<Weight | null>,
  wrong: Role,
  page: Page,
  checksNet: NetCheck,
): Repair | null {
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

import { band, facts, type Choose, type Clues } from './chooser';
import type { Evidence } from './clues';
import { asBushels, asWeight, digitsOf } from './figures';
import type { Page } from './page';
import { agree } from './shrink';
import type { Figure } from './tokens';

export const ROLES = ['gross', 'tare', 'net'] as const;
export type Role = (typeof ROLES)[number];
export type Each<Value> = Record<Role, Value>;

/** A figure that could be a weight. `value` is null if it is too garbled to have one. */
export interface Weight {
  figure: Figure;
  value: number | null;
  chances: Each<number>;
}

const LBS_PER_BU = [56, 60, 32, 48, 50];
export const LBS_PER_KG = 2.20462262;
/** A weight whose "lb" or "lbs" was read as digits. */
export const ENDS_IN_LB = /^(\d{5})1[0568]?5?$/;
const MOST_FIGURES = 40;

export function each<Value>(make: (role: Role) => Value): Each<Value> {
  return { gross: make('gross'), tare: make('tare'), net: make('net') };
}

/** Scales step by 20 lb, or by 10. It is a hint only. */
export function stepOf(value: number): 20 | 10 | 1 {
  return value % 20 === 0 ? 20 : value % 10 === 0 ? 10 : 1;
}

/** Other figures on the paper that say the same as a weight: its bushels, tons or hundredweights. */
export class Echoes {
  private readonly amounts: number[];

  constructor(page: Page) {
    this.amounts = page.figures.flatMap((figure) =>
      /\d\d[.,]\d\d$/.test(figure.text) ? (asBushels(figure)?.value ?? []) : [],
    );
  }

  inBushels(pounds: number, lbsPerBu = LBS_PER_BU): boolean {
    return lbsPerBu.some((lbs) => this.amounts.some((amount) => agree(amount, pounds / lbs)));
  }

  /** The round weights that some figure is the bushels of. */
  weights(): number[] {
    const weights = this.amounts.flatMap((amount) =>
      LBS_PER_BU.map((lbs) => 10 * Math.round((amount * lbs) / 10)),
    );
    return weights.filter((pounds) => this.inBushels(pounds));
  }

  inTons(pounds: number): boolean {
    return [2000, 100].some((lbs) => this.amounts.some((amount) => Math.abs(amount - pounds / lbs) < 0.006));
  }

  /** Some figure could be its bushels after shrink. */
  isNearBushels(pounds: number): boolean {
    return this.amounts.some((amount) => amount < pounds / 55.9 && amount > (0.88 * pounds) / 60);
  }
}

function precedes(first: Figure, second: Figure): boolean {
  const rows = (second.y - first.y) / first.height;
  const sideBySide =
    Math.abs(rows) < 0.5 || (Math.abs(rows) < 2 && Math.abs(second.left - first.left) > 5 * first.height);
  return sideBySide ? first.left < second.left : rows > 0;
}

type Read = Omit<Weight, 'chances'>;

/** Its part in any sum that the figures make. */
function sums({ figure, value }: Read, all: Read[]): Clues {
  if (!value) return {};
  const find = (wanted: number): Read | undefined =>
    all.find((other) => other.value === wanted && other.figure !== figure);
  const clues = all.flatMap(({ figure: other, value: part }) => {
    if (!part || other === figure) return [];
    const round = stepOf(part) > 1 && stepOf(value) > 1 && Math.min(part, value) > 2500 ? 'round ' : '';
    return [
      find(value - part) && `sum of ${round}parts`,
      find(value + part) && `${round}part ${precedes(figure, other) ? 'first' : 'second'}`,
      find(value + part) && `${round}part ${value < part ? 'smaller' : 'larger'}`,
      Math.abs(value * LBS_PER_KG - part) < 25 && 'in pounds too',
      Math.abs(value - part * LBS_PER_KG) < 25 && 'in kilos too',
    ];
  });
  return facts(...clues);
}

/** The figures that could be weights, each with its chance of being the gross, the tare and the net. */
export function weightFigures(evidence: Evidence, echoes: Echoes, choose: Choose): Weight[] {
  const { page } = evidence;
  const inTonnes = page.tokens.some(({ text }) => /TONNE/.test(text));
  const read = page.figures
    .flatMap((figure): Read[] => {
      const isNamed = page.chance(figure, ...ROLES, 'weighing') > 0.3;
      const value =
        asWeight(inTonnes && isNamed && !figure.unit ? { ...figure, unit: 't' } : figure)?.value ?? null;
      const isBushels = figure.unit === 'bu' || /\d{3}\.\d\d?$/.test(figure.text);
      const isGarbled =
        figure.form === 'number' &&
        !isBushels &&
        (isNamed || figure.unit === 'lb' || ENDS_IN_LB.test(digitsOf(figure)));
      return value !== null || isGarbled ? [{ figure, value }] : [];
    })
    .slice(0, MOST_FIGURES);
  const options = read.map((weight) => {
    const { figure, value } = weight;
    const own = value
      ? facts(
          band('weight', value, [2500, 6000, 12_000, 21_000, 34_000, 45_000, 62_000, 75_000, 110_000]),
          `step ${stepOf(value)}`,
          echoes.inBushels(value) && 'in bushels too',
          echoes.isNearBushels(value) && 'near bushels',
          echoes.inTons(value) && 'in tons too',
        )
      : facts('garbled');
    return {
      value: value ?? digitsOf(figure),
      clues: { ...evidence.about(figure), ...own, ...sums(weight, read) },
    };
  });
  const chances = each((role) => {
    const none = {
      value: null,
      clues: { ...facts('none'), ...evidence.labelsPresent(...ROLES, 'weighing') },
    };
    return choose(`${role}Figure`, [...options, none]);
  });
  return read.map((weight, at) => ({ ...weight, chances: each((role) => chances[role][at]!) }));
}

import FITTED from './fitted.json';

/** What is so of a candidate, by name: 1 for a plain fact, and less for a chance. */
export type Clues = Record<string, number>;

export const QUESTIONS = [
  'grossFigure',
  'tareFigure',
  'netFigure',
  'weights',
  'buyer',
  'crop',
  'dockagePct',
  'moisturePct',
  'testWeight',
  'foreignMaterialPct',
  'netBushels',
  'contractNo',
  'ticketNo',
  'date',
] as const;
export type Question = (typeof QUESTIONS)[number];

export interface Option<Value = unknown> {
  /** Null for "none of these". */
  value: Value | null;
  clues: Clues;
}

/** The chance that each option is the right one. They add up to 1. */
export type Choose = (question: Question, options: readonly Option[]) => number[];

/**
 * A network with one hidden layer. Each clue has a weight in the score itself, and then one for each hidden
 * unit; `hidden` holds the units' own weights in the score.
 */
export interface Scorer {
  hidden: number[];
  clues: Record<string, number[] | undefined>;
}

function scoreOf({ hidden, clues: known }: Scorer, clues: Clues): number {
  const sums = new Float32Array(1 + hidden.length);
  for (const name in clues) {
    const weights = known[name];
    if (weights) for (let at = 0; at < sums.length; at++) sums[at]! += clues[name]! * weights[at]!;
  }
  return hidden.reduce((score, weight, at) => score + weight * Math.max(0, sums[at + 1]!), sums[0]!);
}

export function softmax(scores: readonly number[]): number[] {
  const most = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - most));
  const total = odds.reduce((sum, each) => sum + each, 0);
  return odds.map((each) => each / total);
}

function chooserOf(scorers: Record<Question, Scorer>): Choose {
  return (question, options) => softmax(options.map(({ clues }) => scoreOf(scorers[question], clues)));
}

/** Fitted to thousands of invented forms by `bench/reader/fit`. Fit again after changing any clue. */
export const chooseAsFitted = chooserOf(FITTED);

/** The clues that hold, of those listed. */
export function facts(...listed: (string | false | null | undefined)[]): Clues {
  const clues: Clues = {};
  for (const name of listed) if (name) clues[name] = 1;
  return clues;
}

/** Names the range that a measure falls in: `size<1.3`. */
export function band(name: string, measure: number, bounds: readonly number[]): string {
  const bound = bounds.find((each) => measure < each);
  return bound === undefined ? `${name}>=${bounds.at(-1)}` : `${name}<${bound}`;
}

import { parseDay } from './dates';
import { asBushels, asGrade, asWeight, fitAsSerial } from './figures';
import type { LabelKind } from './labels';
import type { Line } from './line';
import { placementOdds, rowDrop } from './placement';
import { tokensOf, type Figure, type Label, type Token, type Words } from './tokens';

/** That a value belongs to a label, and how likely that is given every other pair. */
export interface Pair {
  label: Label;
  value: Figure | Words;
  chance: number;
}

/** A ticket's print, with its values matched to their labels. */
export class Page {
  readonly tokens: Token[];
  readonly labels: Label[];
  readonly figures: Figure[];
  readonly words: Words[];
  readonly pairs: Pair[];

  constructor(readonly lines: readonly Line[]) {
    this.tokens = lines.flatMap(tokensOf);
    this.labels = this.tokens.filter((token) => token.type === 'label');
    this.figures = this.tokens.filter((token) => token.type === 'figure');
    this.words = this.tokens.filter((token) => token.type === 'words');
    const drop = rowDrop(lines);
    const candidates = this.labels.flatMap((label) =>
      [...this.figures, ...this.words].flatMap((value) => {
        const fit = fitOf(label.kind, value);
        const odds = fit && fit * label.likeness ** 4 * placementOdds(label, value, this.tokens, drop);
        return odds > 0.01 ? [{ label, value, odds }] : [];
      }),
    );
    this.pairs = match(candidates);
  }

  /** The chance that a value has a label of one of these kinds. */
  chance(value: Token, ...kinds: LabelKind[]): number {
    return this.pairs.reduce(
      (sum, pair) => (pair.value === value && kinds.includes(pair.label.kind) ? sum + pair.chance : sum),
      0,
    );
  }

  /** The chance that it has a label of any other kind. */
  chanceOfOther(value: Token, ...kinds: LabelKind[]): number {
    return this.pairs.reduce(
      (sum, pair) => (pair.value === value && !kinds.includes(pair.label.kind) ? sum + pair.chance : sum),
      0,
    );
  }

  has(...kinds: LabelKind[]): boolean {
    return this.labels.some((label) => kinds.includes(label.kind));
  }
}

/** How well a value suits a kind of label, from 0 to 1. */
function fitOf(kind: LabelKind, value: Figure | Words): number {
  if (kind === 'crop' || kind === 'person' || kind === 'buyer')
    return value.type === 'words' ? 1 : kind === 'person' ? 0.1 * fitAsSerial(value) : 0;
  if (value.type === 'words') return kind === 'otherNumber' || kind === 'contractNo' ? 0.1 : 0;
  const stray = value.form === 'number' && value.text.length > 1 ? 0.02 : 0;
  switch (kind) {
    case 'ticketNo':
    case 'contractNo':
    case 'number':
      return fitAsSerial(value);
    case 'title':
      return 0.1 * fitAsSerial(value);
    case 'date':
    case 'otherDate':
      return value.form === 'date' ? (parseDay(value.text) ? 2 : 0.5) : stray;
    case 'gross':
    case 'net':
      return Math.max(
        asWeight(value)?.fit ?? stray,
        0.5 * (asBushels(value)?.fit ?? 0) * Number(value.text.length > 4),
      );
    case 'tare':
    case 'weighing':
      return asWeight(value)?.fit ?? stray;
    case 'grossBushels':
    case 'shrink':
    case 'netBushels':
      return asBushels(value)?.fit ?? stray;
    case 'bushels':
      return 0.3 * (asBushels(value)?.fit ?? 0);
    case 'moisture':
    case 'testWeight':
    case 'dockage':
    case 'foreignMaterial':
      return asGrade(value, kind)?.fit ?? stray;
    case 'otherGrade':
      return value.form === 'number' && value.text.length <= 5
        ? (asGrade(value, 'foreignMaterial')?.fit ?? 0.3)
        : 0;
    case 'otherNumber':
      return value.form === 'date' || value.unit === '%' || value.unit === 'lb'
        ? 0
        : /^\d+\.\d\d?$/.test(value.text)
          ? 0.2
          : 1;
    case 'filler':
      return 0;
  }
}

const ROUNDS = 20;

/**
 * A label has one value and a value one label. Belief propagation over that rule (Williams and Lau, 2014)
 * turns each pair's odds into its chance, so a row that could be read two ways comes out doubtful.
 */
function match(candidates: (Omit<Pair, 'chance'> & { odds: number })[]): Pair[] {
  const links = candidates.map((candidate) => ({ ...candidate, wanted: 0, free: 1 }));
  const totals = (
    key: 'label' | 'value',
    of: (link: (typeof links)[number]) => number,
  ): Map<Token, number> => {
    const sums = new Map<Token, number>();
    for (const link of links) sums.set(link[key], (sums.get(link[key]) ?? 1) + of(link));
    return sums;
  };
  for (let round = 0; round < ROUNDS; round++) {
    const choices = totals('label', (link) => link.odds * link.free);
    for (const link of links) link.wanted = link.odds / (choices.get(link.label)! - link.odds * link.free);
    const claims = totals('value', (link) => link.wanted);
    for (const link of links) link.free = 1 / (claims.get(link.value)! - link.wanted);
  }
  const claims = totals('value', (link) => link.wanted);
  return links.map(({ label, value, wanted }) => ({ label, value, chance: wanted / claims.get(value)! }));
}

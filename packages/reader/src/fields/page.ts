import { parseDay } from './dates';
import { asBushels, asGrade, asWeight, fitAsSerial } from './figures';
import type { LabelKind } from './labels';
import type { Line } from './line';
import { matchUp, type Pair } from './match-up';
import { placement, rowDrop } from './placement';
import { tokensOf, type Figure, type Label, type Token, type Words } from './tokens';

/** A ticket's print, with its values matched to their labels. */
export class Page {
  readonly tokens: Token[];
  readonly labels: Label[];
  readonly figures: Figure[];
  readonly words: Words[];
  readonly pairs: Pair[];

  private readonly tokensByLine = new Map<Line, Token[]>();

  /** Lines that an `earlier` page had are not split again. */
  constructor(
    readonly lines: readonly Line[],
    earlier?: Page,
  ) {
    this.tokens = lines.flatMap((line) => earlier?.tokensByLine.get(line) ?? tokensOf(line));
    for (const token of this.tokens) this.tokensByLine.set(token.line, [...this.tokensIn(token.line), token]);
    this.labels = this.tokens.filter((token) => token.type === 'label');
    this.figures = this.tokens.filter((token) => token.type === 'figure');
    this.words = this.tokens.filter((token) => token.type === 'words');
    const drop = rowDrop(lines);
    const candidates = this.labels.flatMap((label) =>
      [...this.figures, ...this.words].flatMap((value) => {
        const fit = fitOf(label.kind, value);
        if (fit === 0) return [];
        const { side, odds } = placement(label, value, this.tokens, drop);
        const likeness = fit * label.likeness ** 3;
        return odds * likeness > 0.01 ? [{ label, value, side, odds: odds * likeness }] : [];
      }),
    );
    this.pairs = matchUp(candidates).map((pair) =>
      pair.label.ambiguous ? { ...pair, chance: 0.65 * pair.chance } : pair,
    );
  }

  tokensIn(line: Line): Token[] {
    return this.tokensByLine.get(line) ?? [];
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
      return 0.05 * fitAsSerial(value);
    case 'date':
    case 'otherDate':
      return value.form === 'date'
        ? parseDay(value.text)
          ? 2
          : 0.5
        : value.text.length > 3
          ? 3 * stray
          : stray;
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

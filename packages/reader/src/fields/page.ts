import { readDay } from './dates';
import { asBushels, asGrade, asWeight, fitAsSerial } from './figures';
import { total } from './finding';
import { joinHeadings } from './join-headings';
import type { LabelKind } from './labels';
import type { Line } from './line';
import { matchUp, type Pair } from './match-up';
import { placement } from './placement';
import { Rows } from './rows';
import { tokensOf, type Figure, type Label, type Token, type Words } from './tokens';
import { FIT } from './tuning';

/** Lines are read many times over as more of a page comes in, and split only once. */
const TOKENS = new WeakMap<Line, Token[]>();

/** A ticket's print, with its values matched to their labels. */
export class Page {
  readonly tokens: Token[];
  readonly labels: Label[];
  readonly figures: Figure[];
  readonly words: Words[];
  readonly rows: Rows;
  readonly pairs: Pair[];

  constructor(readonly lines: readonly Line[]) {
    this.tokens = joinHeadings(lines.flatMap((line) => this.tokensIn(line)));
    this.labels = this.tokens.filter((token) => token.type === 'label');
    this.figures = this.tokens.filter((token) => token.type === 'figure');
    this.words = this.tokens.filter((token) => token.type === 'words');
    this.rows = new Rows(lines, this.labels, this.figures);
    const values = [...this.figures, ...this.words];
    const links = this.labels.flatMap((label) =>
      values.flatMap((value) => {
        const isNear = Math.abs(value.y - label.y) < 7 * Math.max(label.height, value.height);
        const fit = isNear ? fitOf(label.kind, value) * label.likeness ** 3 : 0;
        if (fit === 0) return [];
        const { side, odds } = placement(label, value, this.tokens, this.rows);
        return odds * fit > 0.01 ? [{ label, value, side, odds: odds * fit }] : [];
      }),
    );
    this.pairs = matchUp(links);
  }

  tokensIn(line: Line): Token[] {
    return TOKENS.get(line) ?? TOKENS.set(line, tokensOf(line)).get(line)!;
  }

  /** The chance that a value has a label of one of these kinds. */
  chance(value: Token, ...kinds: LabelKind[]): number {
    return total(this.pairs, (pair) =>
      pair.value === value && kinds.includes(pair.label.kind) ? pair.chance : 0,
    );
  }

  has(...kinds: LabelKind[]): boolean {
    return this.labels.some((label) => kinds.includes(label.kind));
  }
}

/** How well a value suits a kind of label, from 0 to 1. */
function fitOf(kind: LabelKind, value: Figure | Words): number {
  if (kind === 'crop' || kind === 'person' || kind === 'buyer')
    return value.type === 'words' ? 1 : kind === 'person' ? FIT.unlikely * fitAsSerial(value) : 0;
  if (value.type === 'words') return kind === 'otherNumber' || kind === 'contractNo' ? FIT.unlikely : 0;
  const isNumber = value.form === 'number';
  const stray = isNumber && value.text.length > 1 ? FIT.stray : 0;
  switch (kind) {
    case 'ticketNo':
    case 'contractNo':
    case 'number':
      return fitAsSerial(value);
    case 'title':
      return FIT.serialByTitle * fitAsSerial(value);
    case 'date':
    case 'otherDate':
      if (value.form === 'date') return readDay(value.text) ? FIT.date : FIT.impossibleDate;
      return value.text.length > 3 ? 3 * stray : stray;
    case 'time':
      return value.form === 'time' ? 1 : value.form === 'date' ? FIT.loose : stray;
    case 'gross':
    case 'net':
      return Math.max(
        asWeight(value)?.fit ?? stray,
        FIT.bushelsForWeight * (asBushels(value)?.fit ?? 0) * Number(value.text.length > 4),
      );
    case 'tare':
    case 'weighing':
    case 'payWeight':
      return asWeight(value)?.fit ?? stray;
    case 'axle':
    case 'lostWeight':
      return asWeight(value)?.fit ?? (isNumber ? FIT.loose : 0);
    case 'grossBushels':
    case 'shrink':
    case 'netBushels':
      return asBushels(value)?.fit ?? stray;
    case 'bushels':
      return FIT.loose * (asBushels(value)?.fit ?? 0);
    case 'moisture':
    case 'testWeight':
    case 'dockage':
    case 'foreignMaterial':
      return asGrade(value, kind)?.fit ?? stray;
    case 'otherGrade':
      return isNumber && value.text.length <= 5 ? (asGrade(value, 'foreignMaterial')?.fit ?? FIT.loose) : 0;
    case 'otherNumber':
      if (value.form === 'date' || value.unit) return 0;
      return /^\d+\.\d\d?$/.test(value.text) || value.form === 'time' ? FIT.unlikely : 1;
    case 'tons':
    case 'share':
      return isNumber && /\.|^\d\d$/.test(value.text) ? FIT.loose : 0;
    case 'money':
      return value.unit === '$' ? 1 : isNumber && /\.\d\d/.test(value.text) ? FIT.loose : 0;
    case 'running':
    case 'earlier':
      return isNumber ? 2 * FIT.loose : 0;
    // These head whole columns, whose figures have labels of their own.
    case 'limit':
    case 'found':
    case 'pounds':
    case 'kilos':
    case 'filler':
      return 0;
  }
}

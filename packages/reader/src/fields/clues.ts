import { median } from '../text/geometry';
import { band, facts, type Clues } from './chooser';
import { digitsOf } from './figures';
import { total } from './finding';
import { isUnitLabel, type LabelKind } from './labels';
import { Neighbours, type Direction } from './neighbours';
import type { Page } from './page';
import { middle } from './rows';
import type { Figure, Label, Place, Token } from './tokens';

/** Headings that change the sense of whatever is printed a few rows under them. */
const SECTIONS: LabelKind[] = ['earlier', 'share', 'bushels', 'running'];
const GRADES: LabelKind[] = ['moisture', 'testWeight', 'dockage', 'foreignMaterial', 'otherGrade'];

function sortOf(token: Token | undefined): string {
  if (token?.type !== 'figure') return token?.type === 'label' ? token.kind : (token?.type ?? 'nothing');
  return token.form === 'number' ? 'figure' : token.form;
}

function decimalsOf({ text }: Token): number {
  return /[.,](\d+)$/.exec(text)?.[1]?.length ?? 0;
}

/** What a page says about each thing printed on it, in the terms that the chooser was fitted on. */
export class Evidence {
  readonly neighbours: Neighbours;
  readonly usualHeight: number;
  private readonly edges: Record<'top' | 'bottom' | 'left' | 'right', number>;
  private readonly known = new Map<Token, Clues>();

  constructor(readonly page: Page) {
    const { tokens } = page;
    this.neighbours = new Neighbours(page);
    this.usualHeight = median(tokens.map(({ height }) => height));
    this.edges = {
      top: Math.min(...tokens.map(({ y }) => y)),
      bottom: Math.max(...tokens.map(({ y }) => y)),
      left: Math.min(...tokens.map(({ left }) => left)),
      right: Math.max(...tokens.map(({ right }) => right)),
    };
  }

  about(token: Token): Clues {
    let clues = this.known.get(token);
    if (!clues) {
      clues = {
        ...this.labelling(token),
        ...this.surroundings(token),
        ...this.position(token),
        ...(token.type === 'figure' && this.shape(token)),
      };
      this.known.set(token, clues);
    }
    return clues;
  }

  /** For the chance that a field is not printed at all. */
  labelsPresent(...kinds: LabelKind[]): Clues {
    const present = kinds.filter((kind) => this.page.has(kind)).map((kind) => `page has ${kind}`);
    return facts(...present);
  }

  position(place: Place): Clues {
    const { top, bottom, left, right } = this.edges;
    return facts(
      band('down', (place.y - top) / Math.max(1, bottom - top), [0.06, 0.15, 0.3, 0.55, 0.85]),
      band('across', (middle(place) - left) / Math.max(1, right - left), [0.35, 0.65]),
      band('size', place.height / this.usualHeight, [0.85, 1.12, 1.3, 1.6]),
    );
  }

  private labelling(token: Token): Clues {
    const clues: Clues = {};
    const add = (name: string, chance: number): number => (clues[name] = (clues[name] ?? 0) + chance);
    for (const { label, side, chance, odds } of this.page.pairs.filter((pair) => pair.value === token)) {
      if (odds > 5) clues[`could be ${label.kind}`] = 1;
      if (chance < 0.02) continue;
      add(`label ${label.kind}`, chance);
      add(label.line === token.line ? `label in line ${side}` : `label apart ${side}`, chance);
      add(band('label odds', odds, [3, 25]), chance);
      if (label.likeness < 1) add(label.ambiguous ? 'label ambiguous' : 'label misspelt', chance);
      if (label.text.length < 3) add('label short', chance);
      if (
        this.page
          .tokensIn(label.line)
          .some((other) => other.type === 'words' && other.end <= label.start && label.start - other.end < 2)
      )
        add('label after words', chance);
    }
    return clues;
  }

  /** The label at the head of a row or column, however many figures stand between. */
  private heading(token: Token, direction: Direction, name: string): string[] {
    const met = this.neighbours.along(token, direction, 8);
    const labels = met.filter((other) => other.type === 'label');
    const first = labels.find(({ kind }) => !isUnitLabel(kind) && kind !== 'number');
    const between = met.slice(0, first ? met.indexOf(first) : met.length);
    const figures = between.filter((other) => other.type === 'figure' && other.form === 'number').length;
    const words = between.filter((other) => other.type === 'words').length;
    const units = between.flatMap((other) => (other.type === 'label' ? [`${name} ${other.kind}`] : []));
    if (!first) return [`${name} unheaded`, ...units];
    const after = labels[labels.indexOf(first) + 1];
    const rivals =
      after && (after.kind === 'limit' || after.kind === 'found') ? [`${name} then ${after.kind}`] : [];
    return [
      `${name} ${first.kind}`,
      band(`${name} figures`, figures, [1, 2, 3]),
      band(`${name} words`, words, [1]),
      ...units,
      ...rivals,
    ];
  }

  private surroundings(token: Token): Clues {
    const [left, right, above, below] = (['left', 'right', 'above', 'below'] as const).map((direction) =>
      this.neighbours.next(token, direction),
    );
    const inLine = this.page.tokensIn(token.line).filter((other) => other !== token);
    const isTwin = (other: Token | undefined): boolean =>
      other?.type === 'figure' &&
      decimalsOf(other) === decimalsOf(token) &&
      Math.abs(other.text.length - token.text.length) < 2;
    const isOver = ({ kind, y, height }: Label): boolean =>
      SECTIONS.includes(kind) && token.y - y > 0.6 * height && token.y - y < 7 * height;
    const headedBy = (other: Token | undefined, direction: Direction): string | undefined =>
      other?.type === 'figure'
        ? this.neighbours
            .along(other, direction, 8)
            .find(
              (each): each is Label =>
                each.type === 'label' && (each.kind === 'limit' || each.kind === 'found'),
            )?.kind
        : undefined;
    const rivalHeading =
      headedBy(left, 'above') ??
      headedBy(right, 'above') ??
      headedBy(above, 'left') ??
      headedBy(below, 'left');
    return facts(
      ...this.heading(token, 'left', 'row'),
      ...this.heading(token, 'above', 'column'),
      `left ${sortOf(left)}`,
      `right ${sortOf(right)}`,
      `above ${sortOf(above)}`,
      `below ${sortOf(below)}`,
      left && band('left gap', (token.left - left.right) / token.height, [1, 4, 12]),
      right && band('right gap', (right.left - token.right) / token.height, [1, 4]),
      (isTwin(above) || isTwin(below)) && 'like figure in column',
      (isTwin(left) || isTwin(right)) && 'like figure in row',
      rivalHeading && `neighbour headed ${rivalHeading}`,
      this.page.rows.slip !== 0 && 'form out of register',
      inLine.length === 0 && 'alone in line',
      band(
        'words in line',
        total(inLine, (other) => (other.type === 'words' ? other.text.length : 0)),
        [1, 6, 20],
      ),
      ...this.page.labels.filter(isOver).map(({ kind }) => `under ${kind}`),
      this.page.labels.some(
        ({ kind, y }) => GRADES.includes(kind) && Math.abs(y - token.y) < 3 * token.height,
      ) && 'near grades',
    );
  }

  private shape(figure: Figure): Clues {
    const digits = digitsOf(figure);
    const twins = this.page.figures.filter((other) => other !== figure && digitsOf(other) === digits).length;
    return facts(
      `form ${figure.form}`,
      `digits ${Math.min(digits.length, 10)}`,
      `decimals ${Math.min(decimalsOf(figure), 4)}`,
      figure.unit && `unit ${figure.unit}`,
      figure.stamp && `stamp ${figure.stamp}`,
      figure.prefix && (/^[GTN]$/.test(figure.prefix) ? `prefix ${figure.prefix}` : 'prefix'),
      figure.text.includes('-') && 'hyphen',
      /^0\d/.test(figure.text) && 'leading zero',
      digits.length > 2 && twins > 0 && 'printed again',
      band('sure', figure.sure, [0.6, 0.85, 0.96]),
    );
  }
}

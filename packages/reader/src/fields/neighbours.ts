import type { Page } from './page';
import { middle } from './rows';
import type { Token } from './tokens';

export type Direction = 'left' | 'right' | 'above' | 'below';

/** How far off `other` is in that direction, in heights of print. Infinity if it is not in that row or column. */
function distanceTo(page: Page, token: Token, other: Token, direction: Direction): number {
  const height = (token.height + other.height) / 2;
  if (direction === 'left' || direction === 'right') {
    const [first, second] = direction === 'left' ? [other, token] : [token, other];
    if (first.line === second.line)
      return first.start < second.start ? (second.start - first.end) / 1e3 - 1 : Infinity;
    const gap = (second.left - first.right) / height;
    if (gap < -0.6 || Math.abs(second.y - first.y) > (1.6 + 0.1 * gap) * height) return Infinity;
    const slip = first.type === 'label' && second.type !== 'label' ? page.rows.slip : 0;
    const miss = Math.abs(page.rows.below(first, second) - slip);
    return miss < 0.5 + 0.01 * gap ? gap + 4 * miss : Infinity;
  }
  const rows = ((direction === 'above' ? 1 : -1) * (token.y - other.y)) / height;
  const apart = Math.max(token.left - other.right, other.left - token.right) / height;
  if (rows < 0.55 || rows > 4.5 || apart > 0.2 || token.line === other.line) return Infinity;
  return rows + (0.1 * Math.abs(middle(token) - middle(other))) / height;
}

/** Who stands next to whom, along rows and down columns. */
export class Neighbours {
  private readonly found: Record<Direction, Map<Token, Token | undefined>> = {
    left: new Map(),
    right: new Map(),
    above: new Map(),
    below: new Map(),
  };

  constructor(private readonly page: Page) {}

  next(token: Token, direction: Direction): Token | undefined {
    const known = this.found[direction];
    if (known.has(token)) return known.get(token);
    let [nearest, least]: [Token | undefined, number] = [undefined, Infinity];
    for (const other of this.page.tokens) {
      const distance = other === token ? Infinity : distanceTo(this.page, token, other, direction);
      if (distance < least) [nearest, least] = [other, distance];
    }
    known.set(token, nearest);
    return nearest;
  }

  /** Those met on a walk from a token, up to `most` of them. */
  along(token: Token, direction: Direction, most: number): Token[] {
    const met: Token[] = [];
    for (let next = this.next(token, direction); next && met.length < most; next = this.next(next, direction))
      met.push(next);
    return met;
  }
}

import { kindSpelt } from './find-labels';
import { lettersOf } from './spelling';
import type { Label, Token } from './tokens';

/** Whether a figure follows in its row, as one does a label in a list. */
function leadsFigure(token: Token, tokens: readonly Token[]): boolean {
  const after = tokens.filter(
    (other) => other.left > token.left && Math.abs(other.y - token.y) < 0.35 * token.height,
  );
  return after.sort((a, b) => a.left - b.left)[0]?.type === 'figure';
}

/** A narrow column's heading takes two lines. NET over UNITS is one label, and it is not the net weight's. */
export function joinHeadings(tokens: readonly Token[]): Token[] {
  const lone = tokens.filter((token) => token.type !== 'figure' && token.text.length <= 12);
  const replaced = new Map<Token, Label[]>();
  for (const upper of lone) {
    for (const lower of lone) {
      const rows = (lower.y - upper.y) / upper.height;
      if (rows < 0.5 || rows > 1.5 || lower.left > upper.right || upper.left > lower.right) continue;
      const kind = kindSpelt(lettersOf(upper.text + lower.text));
      if (!kind || replaced.has(upper) || replaced.has(lower)) continue;
      if (leadsFigure(upper, tokens) || leadsFigure(lower, tokens)) continue;
      const [left, right] = [Math.min(upper.left, lower.left), Math.max(upper.right, lower.right)];
      const text = `${upper.text} ${lower.text}`;
      replaced.set(upper, []);
      replaced.set(lower, [
        { ...lower, type: 'label', kind, text, left, right, likeness: 1, ambiguous: false, colon: false },
      ]);
    }
  }
  return tokens.flatMap((token): Token[] => replaced.get(token) ?? [token]);
}

/** Holds the words beside a value against those that were learned, in case the buyer has changed its form. */
import { spell } from '../fields/spelling';
import type { Glyph } from '../text/recognise';
import type { Clue } from './clue';
import { shifted } from './locate';
import type { Span } from './memory';
import type { Paper } from './paper';
import { likeness, runsOf, wordsOf } from './words';

const CLEAR = 0.85;

function wordsWithin(
  glyphs: readonly Glyph[],
  { left, right, height }: Span,
): { words: string; isClear: boolean } {
  const runs = runsOf(glyphs).filter(
    (run) => !run.isFigure && run.glyphs.some(({ x }) => x > left - 0.3 * height && x < right),
  );
  const letters = runs.flatMap((run) => run.glyphs).filter(({ char }) => char !== ' ');
  const sure = letters.reduce((sum, glyph) => sum + glyph.sure, 0) / letters.length;
  const words = wordsOf(runs);
  return { words, isClear: words.length > 1 && sure > CLEAR };
}

/** Either may be cut short, or run on into other words. */
function areAlike(a: string, b: string): boolean {
  const [short, long] = [a, b].map((words) => spell(words).shape).sort((x, y) => x.length - y.length) as [
    string,
    string,
  ];
  const parts = [long, long.slice(0, short.length), long.slice(-short.length)];
  return short.length > 1 && parts.some((part) => likeness(short, part) > 0.55);
}

/** Only words that are read clearly, and are others, count against a place. */
export async function hasOtherLabel(paper: Paper, clue: Clue): Promise<boolean> {
  const labels = clue.spot.lessons.flatMap(({ overlay, place: { label }, shift }) =>
    label ? [{ span: overlay.alignment.place(label), shift, words: label.words }] : [],
  );
  if (labels.length === 0) return false;
  const isKnown = (words: string): boolean => labels.some((label) => areAlike(label.words, words));
  let isOther = false;
  for (const { span, shift } of labels) {
    const withValue = shifted(span, shift);
    const isInRow = Math.abs(withValue.y - clue.spot.span.y) < 0.5 * span.height;
    if (isInRow && isKnown(wordsWithin(clue.seen[0]!.glyphs, withValue).words)) return false;
    // A label moves with its value if one printer made both, and stays if it is part of the form.
    for (const each of Math.abs(shift.down) > 0.3 ? [span, withValue] : [span]) {
      const { words, isClear } = wordsWithin((await paper.see(each, 0)).glyphs, each);
      if (isKnown(words) || (!isClear && !isOther)) return false;
      isOther = true;
    }
  }
  return isOther;
}

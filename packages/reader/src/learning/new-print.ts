import type { Overlay } from './know-form';
import { overlap, type Span } from './memory';
import { spanOf, type Paper } from './paper';
import { runsOf } from './words';

const MOST_READ = 5;

/** The digits of figures that lie where no saved ticket had any print, as a contract's number does on the first load that has one. */
export async function newFiguresOn(
  paper: Paper,
  overlays: readonly Overlay[],
  printHeight: number,
): Promise<string[]> {
  const marks = overlays.flatMap(({ taught, alignment }) =>
    taught.form.marks.map((mark) => alignment.place(mark)),
  );
  const beyondMarks = (span: Span): number => {
    const covering = marks.filter(
      (mark) => Math.abs(mark.y - span.y) < 0.6 * mark.height && overlap(mark, span) > 0,
    );
    const before = Math.min(span.right, ...covering.map(({ left }) => left)) - span.left;
    const after = span.right - Math.max(span.left, ...covering.map(({ right }) => right));
    return Math.min(span.right - span.left, Math.max(0, before) + Math.max(0, after));
  };
  const spans = paper.sheet.strips
    .map(spanOf)
    .filter((span) => span.height > 0.7 * printHeight && span.right - span.left < 14 * span.height)
    .filter((span) => beyondMarks(span) > 1.3 * printHeight)
    .sort((a, b) => beyondMarks(b) - beyondMarks(a));
  const figures: string[] = [];
  for (const span of spans.slice(0, MOST_READ)) {
    const runs = runsOf((await paper.see(span, 0)).glyphs);
    const serials = runs.filter(
      ({ isFigure, glyphs }) => isFigure && glyphs.every(({ char }) => !/[.,:/]/.test(char)),
    );
    figures.push(...serials.map(({ text }) => text).filter((digits) => digits.length >= 4));
  }
  return figures;
}

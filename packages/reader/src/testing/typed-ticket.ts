import { HIGHLIGHT_BELOW } from '@grain/ledger';
import { findFields, isScaleTicket } from '../fields/find-fields';
import { Page } from '../fields/page';
import type { FarmHints } from '../reading';
import type { Line } from '../text/placed-words';

const [PITCH, HEIGHT, LEADING] = [10, 20, 26];

/**
 * A typed page as the recogniser would give it. Two spaces part lines, `{8}` is a character read with doubt,
 * and `slope` drops each row as it runs right.
 */
function linesOf(typed: string, slope: number): Line[] {
  return typed.split('\n').flatMap((row, rowIndex) => {
    const glyphs = [...row.matchAll(/\{(.)\}|./g)].map(([char, doubtful], column) => ({
      char: doubtful ?? char,
      x: (column + 0.5) * PITCH,
      sure: doubtful ? 0.6 : 0.995,
    }));
    const text = glyphs.map(({ char }) => char).join('');
    return [...text.matchAll(/\S+(?: \S+)*/g)].map(({ 0: { length }, index }) => {
      const [left, right] = [index * PITCH - 3, (index + length) * PITCH + 3];
      const spine = [left, right].map((x) => rowIndex * LEADING + x * slope);
      return { strip: { left, right, height: HEIGHT, spine }, glyphs: glyphs.slice(index, index + length) };
    });
  });
}

export function readTyped(typed: string, { slope = 0, ...hints }: FarmHints & { slope?: number } = {}) {
  const ticket = findFields(new Page(linesOf(typed, slope)), hints);
  const found = Object.entries(ticket.findings);
  return {
    ...ticket,
    isTicket: isScaleTicket(ticket),
    fields: Object.fromEntries(found.map(([field, finding]) => [field, finding?.value ?? null])),
    highlighted: found
      .filter(
        ([field, finding]) => finding && (finding.confidence < HIGHLIGHT_BELOW || field in ticket.unread!),
      )
      .map(([field]) => field),
  };
}

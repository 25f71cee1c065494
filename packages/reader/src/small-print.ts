import type { Ticket } from './fields/find-fields';
import { median } from './text/geometry';
import type { Strip } from './text/strips';

/**
 * The lines that can wait: long ones with a row to themselves, in type no larger than the rest.
 * Addresses and terms look like this, and take a third of the time.
 */
export function smallPrint(strips: readonly Strip[]): Strip[] {
  const usualHeight = median(strips.map((strip) => strip.height));
  const yOf = (strip: Strip): number => strip.spine[strip.spine.length >> 1]!;
  return strips.filter((strip, index) => {
    const isAlone = strips.every(
      (other) => other === strip || Math.abs(yOf(other) - yOf(strip)) > 0.6 * strip.height,
    );
    return (
      index > 0 && isAlone && strip.right - strip.left > 6 * strip.height && strip.height < 1.1 * usualHeight
    );
  });
}

/** Those of them that lie among the ticket's fields, and so may be fields themselves. */
export function amongFields(
  waiting: readonly Strip[],
  { findings }: Ticket,
  leftMargins: readonly number[],
): Strip[] {
  const rows = Object.entries(findings)
    .flatMap(([field, finding]) => (field === 'buyer' ? [] : (finding?.places ?? [])))
    .map(({ y }) => y);
  const [top, bottom] = [Math.min(...rows), Math.max(...rows)];
  return waiting.filter((strip) => {
    const y = strip.spine[0]!;
    const inColumn = leftMargins.some((left) => Math.abs(left - strip.left) < 0.5 * strip.height);
    const reach = inColumn && strip.right - strip.left < 16 * strip.height ? 5 * strip.height : 0;
    return y > top - reach && y < bottom + reach;
  });
}

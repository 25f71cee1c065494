import { distance } from 'fastest-levenshtein';
import { isTradeName, tidyName } from './buyer-name';
import type { Finding } from './finding';
import { letterhead } from './letterhead';
import { textOf } from './line';
import type { Page } from './page';
import { lettersOf } from './spelling';

function named(page: Page): Finding<string> | null {
  const pair = page.pairs.find(({ label, chance }) => label.kind === 'buyer' && chance > 0.6);
  if (!pair) return null;
  const { line, start, end, sure } = pair.value;
  return {
    value: tidyName(textOf(line.glyphs.slice(start, end))),
    confidence: 0.85 * sure,
    places: [pair.value],
  };
}

/** The buyer is the letterhead; "Customer", "Vendor" and "Producer" are the farmer. */
export function findBuyer(page: Page, knownBuyers: readonly string[]): Finding<string> | null {
  const [head, stated] = [letterhead(page), named(page)];
  const printed = head && stated && !isTradeName(head.value) ? stated : (head ?? stated);
  if (!printed) return null;
  const letters = lettersOf(printed.value);
  const apart = (buyer: string): number => distance(lettersOf(buyer), letters);
  const [nearest, next] = [...knownBuyers].sort((a, b) => apart(a) - apart(b));
  if (nearest === undefined || apart(nearest) > letters.length / 6) return printed;
  const isOnly =
    apart(nearest) === 0 || ((next === undefined || apart(next) > apart(nearest) + 2) && apart(nearest) <= 2);
  return { ...printed, value: nearest, confidence: isOnly ? 0.98 : 0.7 };
}

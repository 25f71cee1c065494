import { nearestBuyer } from '@grain/ledger';
import { isTradeName, tidyName } from './buyer-name';
import { facts, type Choose } from './chooser';
import type { Evidence } from './clues';
import { confirmed, decide, doubted, type Decision, type Finding } from './finding';
import { names } from './letterhead';
import { textOf } from './line';
import type { Page } from './page';

/** A public scale's ticket is headed by the scale's name, and states the buyer's. */
function stated(page: Page): Finding<string> | null {
  const pair = page.pairs.find(({ label, chance }) => label.kind === 'buyer' && chance > 0.6);
  if (!pair) return null;
  const { line, start, end, sure } = pair.value;
  return doubted({
    value: tidyName(textOf(line.glyphs.slice(start, end))),
    confidence: sure,
    places: [pair.value],
  });
}

/** The buyer is the letterhead; "Customer", "Vendor" and "Producer" are the farmer. */
export function findBuyer(
  evidence: Evidence,
  choose: Choose,
  knownBuyers: readonly string[],
): Decision<string> {
  const decision = decide(choose, 'buyer', names(evidence), facts());
  const head = decision.finding;
  const printed = head && isTradeName(head.value) ? head : (stated(evidence.page) ?? head);
  const known = printed && nearestBuyer(printed.value, knownBuyers);
  if (!known) return { ...decision, finding: printed };
  const finding = { ...printed, value: known.name };
  return { ...decision, finding: known.match === 'like' ? doubted(finding) : confirmed(finding) };
}

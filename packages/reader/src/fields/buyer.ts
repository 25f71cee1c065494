import { nearestBuyer } from '@grain/ledger';
import { isTradeName, tidyName } from './buyer-name';
import type { Choose } from './chooser';
import type { Evidence } from './clues';
import { confirmed, decide, doubted, type Candidate, type Decision, type Finding } from './finding';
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

/** Some forms have their firm's name at the foot, or down the side. */
function anyFirm(candidates: Candidate<string>[]): Finding<string> | null {
  const firm = candidates.find(
    ({ clues }) =>
      clues['ends with trade word'] &&
      !clues['starts with trade word'] &&
      !clues['like a farm'] &&
      !clues.colon &&
      clues['label person']! < 0.3,
  );
  return firm ? doubted({ value: firm.value, confidence: firm.sure, places: firm.places }) : null;
}

/** The buyer is the letterhead; "Customer", "Vendor" and "Producer" are the farmer. */
export function findBuyer(
  evidence: Evidence,
  choose: Choose,
  knownBuyers: readonly string[],
): Decision<string> {
  const candidates = names(evidence);
  const decision = decide(choose, 'buyer', candidates, {});
  const [head, named] = [decision.finding, stated(evidence.page)];
  const isFirm = head && isTradeName(head.value) && head.places[0]!.line !== named?.places[0]!.line;
  const printed = isFirm ? head : (named ?? head ?? anyFirm(candidates));
  const known = printed && nearestBuyer(printed.value, knownBuyers);
  if (!known) return { ...decision, finding: printed };
  const finding = { ...printed, value: known.name };
  return { ...decision, finding: known.match === 'like' ? doubted(finding) : confirmed(finding) };
}

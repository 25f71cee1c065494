import { facts, type Choose, type Clues, type Question } from './chooser';
import { hasGrounds } from './grounds';
import type { LabelKind } from './labels';
import type { Place } from './tokens';
import { DOUBT_LEFT, DOUBTED, LEAST_CHANCE, UNGROUNDED } from './tuning';

/** A field's value, how far to trust it, and where it is printed. */
export interface Finding<Value> {
  value: Value;
  confidence: number;
  places: Place[];
}

/** A value that a field could have. `clues` say whether it is the field; `sure`, whether it was read right. */
export interface Candidate<Value> {
  value: Value;
  clues: Clues;
  sure: number;
  places: Place[];
}

export interface Decision<Value> {
  finding: Finding<Value> | null;
  /** Where the field may be, whether or not it was given. */
  suspects: Place[];
  /** It was not given, though it is probably printed. */
  isUnread: boolean;
}

export function bestOf<Item>(items: Iterable<Item>, worth: (item: Item) => number): Item | null {
  let [best, most]: [Item | null, number] = [null, 0];
  for (const item of items) {
    const value = worth(item);
    if (value > most) [best, most] = [item, value];
  }
  return best;
}

export function total<Item>(items: readonly Item[], amount: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + amount(item), 0);
}

const USUAL: Question[] = ['ticketNo', 'date', 'buyer', 'crop', 'moisturePct'];

/** Fields that a ticket often lacks, and that any small figure or long number could pass for, with the label that they need. */
const LABEL_OF: Partial<Record<Question, LabelKind>> = {
  dockagePct: 'dockage',
  foreignMaterialPct: 'foreignMaterial',
  contractNo: 'contractNo',
};
/** What it counts for that a figure is only in the label's row or column. */
const HEADED = 0.3;

/** The likeliest value. One that is printed twice has both chances, and two readings of its characters. */
export function decide<Value>(
  choose: Choose,
  question: Question,
  candidates: readonly Candidate<Value>[],
  ofNone: Clues,
): Decision<Value> {
  const [none, ...chances] = choose(question, [
    { value: null, clues: { ...ofNone, ...facts('none') } },
    ...candidates,
  ]);
  const weighed = candidates
    .map((candidate, at) => ({ ...candidate, chance: chances[at]! }))
    .filter(({ chance }) => chance > 1e-3);
  const chanceOf = (value: Value): number =>
    total(weighed, (other) => (other.value === value ? other.chance : 0));
  const best = bestOf(weighed, ({ value, chance }) => chanceOf(value) + chance / 100);
  const suspects = weighed.filter(({ chance }) => chance > 0.08).flatMap(({ places }) => places);
  const label = best && LABEL_OF[question];
  const named = label
    ? Math.max(
        best.clues[`label ${label}`] ?? 0,
        HEADED * (best.clues[`row ${label}`] ?? best.clues[`column ${label}`] ?? 0),
      )
    : HEADED;
  const least =
    USUAL.includes(question) || named > 0.5
      ? LEAST_CHANCE.usual
      : named > 0.05
        ? LEAST_CHANCE.optional
        : LEAST_CHANCE.unnamed;
  if (!best || chanceOf(best.value) < least)
    return { finding: null, suspects, isUnread: 1 - none! > LEAST_CHANCE.unread };
  const readings = candidates.filter(
    ({ value, places }) => value === best.value && places[0] !== best.places[0],
  );
  const doubt = (1 - best.sure) * Math.min(1, ...readings.map(({ sure }) => 1.3 - sure));
  const finding = { value: best.value, confidence: chanceOf(best.value) * (1 - doubt), places: best.places };
  const isGrounded = candidates.some(
    ({ value, clues }) => value === best.value && hasGrounds(question, clues),
  );
  if (!isGrounded) finding.confidence = Math.min(finding.confidence, UNGROUNDED);
  return { finding, suspects, isUnread: false };
}

/** The same finding, when other figures on the ticket bear it out. */
export function confirmed<Value>(finding: Finding<Value>, doubtLeft = DOUBT_LEFT.proved): Finding<Value> {
  return { ...finding, confidence: 1 - (1 - finding.confidence) * doubtLeft };
}

export function doubted<Value>(finding: Finding<Value>): Finding<Value> {
  return { ...finding, confidence: Math.min(finding.confidence, DOUBTED) };
}

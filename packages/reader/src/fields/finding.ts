import type { Place } from './tokens';

/** A field's value, how far to trust it, and where it is printed. */
export interface Finding<Value> {
  value: Value;
  confidence: number;
  places: Place[];
}

export function bestOf<Item>(items: Iterable<Item>, worth: (item: Item) => number): Item | null {
  let [best, most]: [Item | null, number] = [null, 0];
  for (const item of items) {
    const value = worth(item);
    if (value > most) [best, most] = [item, value];
  }
  return best;
}

/**
 * The likeliest of several findings. One printed twice gains from it, and one with a rival loses.
 * `chance` says whether this is the field; `sure` whether its characters were read right.
 */
export function settle<Value>(
  candidates: { value: Value; chance: number; sure: number; place: Place }[],
): Finding<Value> | null {
  const backing = (value: Value): typeof candidates => candidates.filter((other) => other.value === value);
  const either = (chances: number[]): number => 1 - chances.reduce((none, chance) => none * (1 - chance), 1);
  const chanceOf = (value: Value): number => either(backing(value).map(({ chance }) => chance));
  const best = bestOf(candidates, ({ value, chance, sure }) => (chanceOf(value) + chance / 100) * (3 + sure));
  if (!best || chanceOf(best.value) < 0.1) return null;
  const rival = Math.max(
    0,
    ...candidates.filter(({ value }) => value !== best.value).map(({ chance }) => chance),
  );
  const sure = either(backing(best.value).map((each) => each.sure));
  return {
    value: best.value,
    confidence: chanceOf(best.value) * (1 - rival ** 2 / 2) * sure,
    places: [best.place],
  };
}

/** The same finding, when other figures on the ticket bear it out. */
export function confirmed<Value>(finding: Finding<Value>, confidence = 0.98): Finding<Value> {
  return { ...finding, confidence: Math.max(finding.confidence, confidence) };
}

export function doubted<Value>(finding: Finding<Value>, confidence = 0.6): Finding<Value> {
  return { ...finding, confidence: Math.min(finding.confidence, confidence) };
}

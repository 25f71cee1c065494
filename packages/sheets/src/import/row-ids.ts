import { parse, v5 } from 'uuid';

const NAMESPACE = parse('b7f0c3de-6a41-4d5b-9c52-3e8a1f7d2b60');

/** The same facts give the same id on any device, so a file that is imported on two of them adds its rows once. */
export function idFor(...facts: (string | number | null)[]): string {
  return v5(JSON.stringify(facts), NAMESPACE);
}

/** Like `idFor`, but two rows of one file that say the same are two records. */
export function occurrenceIds(): typeof idFor {
  const repeats = new Map<string, number>();
  return (...facts) => {
    const first = idFor(...facts, 1);
    const occurrence = (repeats.get(first) ?? 0) + 1;
    repeats.set(first, occurrence);
    return occurrence === 1 ? first : idFor(...facts, occurrence);
  };
}

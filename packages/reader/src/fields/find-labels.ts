import { LABELS, type LabelKind } from './labels';
import { slips, spell, type Spelling } from './spelling';

/** A label found among letters, from `start` up to `end`. */
export interface LabelMatch {
  kind: LabelKind;
  start: number;
  end: number;
  /** From 0 to 1. */
  likeness: number;
  /** Misspelt, and about as like a label of another kind. */
  ambiguous: boolean;
}

const KNOWN = new Map<string, LabelKind>();
const BY_LENGTH: (Spelling & { kind: LabelKind })[][] = [];
for (const [kind, spellings] of Object.entries(LABELS) as [LabelKind, readonly string[]][]) {
  for (const letters of spellings) {
    if (KNOWN.has(letters)) continue;
    KNOWN.set(letters, kind);
    (BY_LENGTH[letters.length] ??= []).push({ ...spell(letters), kind });
  }
}

export function kindSpelt(letters: string): LabelKind | undefined {
  return KNOWN.get(letters);
}

/** Real words that are one slip from a label. */
const NOT_LABELS =
  /^(FARMS|FARMERS|WHEAT|CROSSING|GRAINS|DURUM|PRODUCE|PRODUCTS|PRODUCERS|GROWERS|RIVER|MILLST|NOT|WET|CORN|FARMSINC|STORAGE|COUNTY|PRAIRIE)$/;

interface Closest {
  kind: LabelKind;
  slips: number;
  ambiguous?: boolean;
}

/** A farm's tickets repeat the same few hundred words, and seeking each among the labels is a third of the rules' work. */
const SOUGHT = new Map<string, Closest | null>();
const MOST_REMEMBERED = 20_000;

function closest(letters: string): Closest | null {
  if (SOUGHT.size > MOST_REMEMBERED) SOUGHT.clear();
  if (!SOUGHT.has(letters)) SOUGHT.set(letters, seek(letters));
  return SOUGHT.get(letters)!;
}

function seek(letters: string): Closest | null {
  const exact = KNOWN.get(letters);
  if (exact) return { kind: exact, slips: 0 };
  if (NOT_LABELS.test(letters)) return null;
  const read = spell(letters);
  const near: { kind: LabelKind; slips: number }[] = [];
  for (let length = letters.length - 2; length <= letters.length + 3; length++) {
    for (const known of BY_LENGTH[length] ?? []) {
      const count = slips(read, known);
      if (count < Infinity) near.push({ kind: known.kind, slips: count });
    }
  }
  const [best] = near.sort((a, b) => a.slips - b.slips);
  return best
    ? { ...best, ambiguous: near.some((other) => other.kind !== best.kind && other.slips === best.slips) }
    : null;
}

/**
 * Splits letters into the labels that explain most of them. `breaks` holds where words start and end; the
 * recogniser drops spaces, so a long label spelt exactly may also end inside a word.
 */
export function findLabels(letters: string, breaks: ReadonlySet<number>): LabelMatch[] {
  const from = new Map<number, { worth: number; matches: LabelMatch[] }>();
  function bestFrom(start: number): { worth: number; matches: LabelMatch[] } {
    if (start >= letters.length) return { worth: 0, matches: [] };
    let best = from.get(start);
    if (best) return best;
    let nextWord = start + 1;
    while (!breaks.has(nextWord)) nextWord++;
    best = bestFrom(nextWord);
    for (let end = start + 1; end <= Math.min(letters.length, start + BY_LENGTH.length); end++) {
      const part = letters.slice(start, end);
      const whole = breaks.has(start) && breaks.has(end);
      // CUSTOMER NO is not in CUSTOMER NORTHFIELD.
      const exact =
        part.length >= 5 && (end <= nextWord || breaks.has(end) || !part.endsWith('NO'))
          ? KNOWN.get(part)
          : undefined;
      const match: Closest | null | undefined = whole ? closest(part) : exact && { kind: exact, slips: 0 };
      if (!match || (!whole && NOT_LABELS.test(letters.slice(start, nextWord)))) continue;
      const rest = bestFrom(end);
      const worth = rest.worth + part.length - 2.2 * match.slips - (whole ? 0.6 : 1);
      const found = {
        kind: match.kind,
        start,
        end,
        likeness: 1 - match.slips / part.length,
        ambiguous: !!match.ambiguous,
      };
      if (worth > best.worth) best = { worth, matches: [found, ...rest.matches] };
    }
    from.set(start, best);
    return best;
  }
  return bestFrom(0).matches;
}

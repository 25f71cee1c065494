import { distance } from 'fastest-levenshtein';
import type { FarmReader } from '../kernel/farm-reader';
import { itemByName, itemsOf, nameKeyOf } from './names';
import type { Buyer } from './records';

const LEGAL_FORM = /[\s,]+(llc|l\.l\.c|inc|co|corp|company|ltd|lp)\.?$/i;
const SHORTEST_SHARED_NAME = 3;
const LETTERS_A_SLIP = 6;
const FEW_SLIPS = 2;

function words(name: string): string[] {
  return name.replace(LEGAL_FORM, '').split(/\s+/).map(nameKeyOf);
}

function startsWith(long: string[], short: string[]): boolean {
  return short.join('').length >= SHORTEST_SHARED_NAME && short.every((word, at) => long[at] === word);
}

export interface NearestBuyer {
  name: string;
  /**
   * `same` but for case, punctuation and "LLC". `misspelt` by a letter or two, with no other buyer near.
   * `like`: a looser likeness, or the only name that begins the other ("ADM" and "ADM Decatur").
   */
  match: 'same' | 'misspelt' | 'like';
}

/** Which of these buyers' names is meant by one on a letterhead or in a file. */
export function nearestBuyer(printed: string, names: readonly string[]): NearestBuyer | undefined {
  const given = words(printed);
  const letters = given.join('');
  const [nearest, next] = names
    .map((name) => ({ name, slips: distance(words(name).join(''), letters) }))
    .sort((a, b) => a.slips - b.slips);
  if (nearest?.slips === 0) return { name: nearest.name, match: 'same' };
  if (nearest && nearest.slips <= letters.length / LETTERS_A_SLIP) {
    const isClear = nearest.slips <= FEW_SLIPS && (!next || next.slips > nearest.slips + FEW_SLIPS);
    return { name: nearest.name, match: isClear ? 'misspelt' : 'like' };
  }
  const [name, another] = names.filter(
    (name) => startsWith(given, words(name)) || startsWith(words(name), given),
  );
  return name && !another ? { name, match: 'like' } : undefined;
}

/** The farm's buyer for a name, by its aliases too. It is `sure` only when the names are the same. */
export async function matchBuyer(
  farm: FarmReader,
  name: string,
): Promise<{ buyer: Buyer; sure: boolean } | undefined> {
  const named = await itemByName(farm, 'buyers', name);
  if (named) return { buyer: named, sure: true };
  const buyers = await itemsOf(farm, 'buyers');
  const nearest = nearestBuyer(
    name,
    buyers.map((buyer) => buyer.name),
  );
  const buyer = buyers.find((each) => each.name === nearest?.name);
  return buyer && { buyer, sure: nearest?.match === 'same' };
}

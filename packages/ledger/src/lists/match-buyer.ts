import type { FarmReader } from '../kernel/farm-reader';
import { itemByName, itemsOf, nameKeyOf } from './names';
import type { Buyer } from './records';

const LEGAL_FORM = /[\s,]+(llc|l\.l\.c|inc|co|corp|company|ltd|lp)\.?$/i;
const SHORTEST_SHARED_NAME = 3;

function words(name: string): string[] {
  return name.replace(LEGAL_FORM, '').split(/\s+/).map(nameKeyOf);
}

function startsWith(long: string[], short: string[]): boolean {
  return short.join('').length >= SHORTEST_SHARED_NAME && short.every((word, at) => long[at] === word);
}

/**
 * The farm's buyer for a name on a letterhead or in a file. It is `sure` when the names are the same but for
 * "LLC" and the like, and a guess when exactly one buyer's name begins the other ("ADM" and "ADM Decatur").
 */
export async function matchBuyer(
  farm: FarmReader,
  name: string,
): Promise<{ buyer: Buyer; sure: boolean } | undefined> {
  const named = await itemByName(farm, 'buyers', name);
  if (named) return { buyer: named, sure: true };
  const printed = words(name);
  const buyers = await itemsOf(farm, 'buyers');
  const same = buyers.find((buyer) => words(buyer.name).join('') === printed.join(''));
  if (same) return { buyer: same, sure: true };
  const [near, another] = buyers.filter(
    (buyer) => startsWith(printed, words(buyer.name)) || startsWith(words(buyer.name), printed),
  );
  return near && !another ? { buyer: near, sure: false } : undefined;
}

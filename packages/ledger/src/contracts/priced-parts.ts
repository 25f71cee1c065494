/** An edit made in format 1 meant only the rest of a contract, and left its priced parts as they were. */
import { add, sumOf } from '../values/exact';
import { standingPricings } from './pricing';
import type { Contract, Pricing } from './records';

const HALVES = ['futuresPrice', 'basis', 'feePerBu'] as const;

type Edit = Partial<Record<(typeof HALVES)[number] | 'bushels', number | null>>;

/** A pricing that took all that was left is the rest, and no part. */
function partsOf(contract: Contract): Pricing[] {
  const priced = standingPricings(contract).filter(({ kind }) => kind === 'price');
  return sumOf(priced, (part) => part.bushels) < contract.bushels ? priced : priced.slice(0, -1);
}

export function withPartsAdded<Given extends Edit>(contract: Contract, edit: Given): Given {
  const sizes = partsOf(contract).map((part) => part.bushels);
  return edit.bushels ? { ...edit, bushels: add(edit.bushels, ...sizes) } : edit;
}

/** Each part takes as its own the halves that it had from the contract. One that came after a roll had others. */
export function withPartsKept(contract: Contract, edit: Edit): Contract {
  const firstRoll = standingPricings(contract).find(({ kind }) => kind === 'roll');
  const parts = partsOf(contract).filter(
    ({ pricePerBu, date }) => pricePerBu === null && (!firstRoll || date < firstRoll.date),
  );
  const edited = HALVES.filter((half) => edit[half] !== undefined && edit[half] !== contract[half]);
  const kept = (part: Pricing): Pricing => ({
    ...part,
    ...Object.fromEntries(edited.map((half) => [half, part[half] ?? contract[half] ?? 0])),
  });
  const pricings = contract.pricings?.map((each) => (parts.includes(each) ? kept(each) : each)) ?? null;
  return { ...contract, pricings };
}

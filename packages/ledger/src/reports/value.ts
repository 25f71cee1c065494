import { pricedToDeliver } from '../contracts/progress';
import type { Contract } from '../contracts/records';
import { harvestKey } from '../plantings/balances';
import { add, DECIMALS, multiply, subtract } from '../values/exact';
import type { GrainPosition } from './stakes';

export interface Valued {
  /** On hand and promised at a price. */
  pricedBu: number;
  pricedValue: number;
  otherBu: number;
  /** Null while there is other grain, and no price for it. */
  value: number | null;
}

/** Grain on hand fills its harvest's priced contracts, at their own prices. The rest is worth the typed price. */
export function valueOnHand(position: GrainPosition, contracts: Contract[], price: number | null): Valued {
  let otherBu = position.onHandBu;
  let pricedValue = 0;
  for (const contract of contracts) {
    if (harvestKey(contract) !== harvestKey(position)) continue;
    for (const { bushels, pricePerBu } of pricedToDeliver(contract, Math.max(0, otherBu))) {
      pricedValue = add(pricedValue, multiply(bushels, pricePerBu, DECIMALS.dollars));
      otherBu = subtract(otherBu, bushels);
    }
  }
  const isKnown = price !== null || otherBu === 0;
  return {
    pricedBu: subtract(position.onHandBu, otherBu),
    pricedValue,
    otherBu,
    value: isKnown ? add(pricedValue, multiply(otherBu, price ?? 0, DECIMALS.dollars)) : null,
  };
}

import type { FarmReader } from '../kernel/farm-reader';
import { subtract } from '../values/exact';
import { shrinkOf } from './expect';
import { type FiguredLoad, figureLoad, type GradedLoad, shrunkBushels } from './figure-load';
import { NO_RATES, NO_SHRINK, termsOn } from './records';

export interface Bid {
  buyerId: string;
  pricePerBu: number;
  /** Dollars for the load. */
  haul: number;
}

export interface NetBid extends Bid, FiguredLoad {
  /** Without them, its charges are unknown and its net is too high. */
  hasTerms: boolean;
}

/**
 * What one load nets at each bid, the best first. A buyer with no terms comes last, since it would only seem to win.
 * Checkoff is left out: it is the state's, and would count against whichever buyer's was typed.
 */
export async function compareBids(
  farm: FarmReader,
  load: GradedLoad & { crop: string; date: string },
  bids: Bid[],
): Promise<NetBid[]> {
  const { crop, date } = load;
  const netted: NetBid[] = [];
  for (const bid of bids) {
    const { buyerId, pricePerBu, haul } = bid;
    const terms = await termsOn(farm, buyerId, crop, date);
    const shrink = await shrinkOf(farm, { buyerId, crop, date });
    const figured = figureLoad(
      { ...NO_SHRINK, ...NO_RATES, ...terms, checkoffPerBu: null, checkoffPct: null },
      load,
      {
        pricePerBu,
        bushels: shrink && shrunkBushels(shrink.rules[0], load),
      },
    );
    netted.push({ ...bid, ...figured, net: subtract(figured.net, haul), hasTerms: terms !== undefined });
  }
  return netted.sort((a, b) => Number(b.hasTerms) - Number(a.hasTerms) || b.net - a.net);
}

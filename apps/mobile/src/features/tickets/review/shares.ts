import { cropYearOfLoad, exact, type FarmReader, type Part, sharePartsOf, type Ticket } from '@grain/ledger';

import { type PartValues, sized } from './part-values';

export interface Sharing {
  cropYear: number | null;
  /** What the field's shares take off the load, or would if they were not turned off. */
  shares: Part[];
  /** What is left for the parts on the form. */
  keptBu: number | null;
}

/** `load` is the ticket as the form has it, and `saved` as the farm does. */
export async function sharingOf(
  farm: FarmReader,
  parts: PartValues[],
  load: Ticket,
  saved: Ticket,
): Promise<Sharing> {
  const { netBushels, ignoresShares } = load;
  const allocations = sized(parts, netBushels);
  const cropYear = await cropYearOfLoad(farm, saved, { ...load, allocations });
  const shares = await sharePartsOf(farm, { ...load, cropYear, allocations, ignoresShares: false });
  const sharedBu = ignoresShares ? 0 : exact.sumOf(shares, ({ bushels }) => bushels);
  return { cropYear, shares, keptBu: netBushels && exact.subtract(netBushels, sharedBu) };
}

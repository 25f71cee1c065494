/** The last load of a contract. The rest is offered a home, and never moved unasked. */
import { type FarmReader, formatBushels, overfillOf, suggestContract, type Ticket } from '@grain/ledger';

import { ELSEWHERE, type PartValues, sized, splitLast } from './part-values';
import { sharingOf } from './shares';

export interface OverfillOffer {
  contractNo: string;
  message: string;
  choices: { label: string; allocations: PartValues[] }[];
}

/** `load` is the ticket as the form has it, and `saved` as the farm does. */
export async function overfillOffer(
  farm: FarmReader,
  parts: PartValues[],
  load: Ticket,
  saved: Ticket,
): Promise<OverfillOffer | undefined> {
  const { keptBu } = await sharingOf(farm, parts, load, saved);
  const last = sized(parts, keptBu).at(-1);
  const contract = last?.contractId ? await farm.get('contracts', last.contractId) : undefined;
  const overfill = last && contract && (await overfillOf(farm, contract, last.bushels, saved));
  if (!overfill) return undefined;

  const { contractNo } = contract;
  const [fills, rest] = [formatBushels(overfill.fillsBu), formatBushels(overfill.restBu)];
  const used = parts.map((part) => part.contractId);
  const next = await suggestContract(farm, load, used);
  const homes = [
    ...(next ? [{ label: `Contract ${next.contractNo}`, to: next.id }] : []),
    { label: 'Spot sale', to: ELSEWHERE.spot },
    { label: 'Storage at the elevator', to: ELSEWHERE.storage },
  ];
  return {
    contractNo,
    message:
      overfill.fillsBu > 0
        ? `${fills} fills ${contractNo}; put the other ${rest} on…`
        : `${contractNo} is already full; put these ${rest} bu on…`,
    choices: homes.map(({ label, to }) => ({ label, allocations: splitLast(parts, overfill.fillsBu, to) })),
  };
}

import type { Delivery } from '../deliveries/records';
import type { Work } from '../kernel/command';
import { subtract } from '../values/exact';
import type { Part } from './records';
import { writeTicket } from './write-ticket';

function unusedId(parts: Part[], wanted: string): string {
  let id = wanted;
  for (let count = 2; parts.some((part) => part.id === id); count++) id = `${wanted}-${count}`;
  return id;
}

/**
 * Gives up to `bushels` of these deliveries a new home, oldest first, as parts named `newPartId`.
 * The last load may be cut in two. Answers the tickets that it changed.
 */
export async function reassignOldest(
  work: Work,
  deliveries: Delivery[],
  bushels: number,
  newPartId: string,
  home: Partial<Omit<Part, 'id' | 'bushels'>>,
): Promise<string[]> {
  const ticketIds = new Set<string>();
  const contract = home.contractId ? await work.farm.get('contracts', home.contractId) : undefined;
  const seller = contract && { ownerId: contract.ownerId };
  let left = bushels;
  for (const delivery of deliveries) {
    const ticket = await work.farm.get('tickets', delivery.ticketId);
    if (left === 0 || !ticket) break;
    ticketIds.add(ticket.id);
    const taken = Math.min(left, delivery.bushels);
    const allocations = ticket.allocations.flatMap((part): Part[] => {
      if (part.id !== delivery.partId) return [part];
      const moved = { ...part, ...home, ...seller, id: unusedId(ticket.allocations, newPartId) };
      if (taken === delivery.bushels) return [moved];
      const rest = { ...part, bushels: part.bushels === null ? null : subtract(part.bushels, taken) };
      return [{ ...moved, bushels: taken }, rest];
    });
    await writeTicket(work, { ...ticket, allocations });
    left = subtract(left, taken);
  }
  return [...ticketIds];
}

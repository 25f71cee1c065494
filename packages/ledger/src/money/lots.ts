import type { FarmReader } from '../kernel/farm-reader';
import { sizedParts } from '../tickets/parts';
import type { Ticket } from '../tickets/records';
import { sumOf } from '../values/exact';
import type { Lot } from './records';

/** Void tickets too, so that one which is brought back is on the lot's terms. */
export async function ticketsOfLot(farm: FarmReader, lot: Lot): Promise<Ticket[]> {
  const tickets = await Promise.all(lot.ticketIds.map((id) => farm.get('tickets', id)));
  return tickets.flatMap((ticket) =>
    ticket?.allocations.some((part) => part.lotId === lot.id) ? ticket : [],
  );
}

/** With the bushels that its loads have now. Its own are those of the day that it was sold. */
export async function lotAsItStands(farm: FarmReader, lot: Lot): Promise<Lot> {
  const parts = (await ticketsOfLot(farm, lot)).flatMap((ticket) =>
    ticket.status === 'reviewed' ? sizedParts(ticket) : [],
  );
  return { ...lot, bushels: sumOf(parts, (part) => (part.lotId === lot.id ? part.bushels : 0)) };
}

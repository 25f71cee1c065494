import { type Delivery, holdingId } from '../deliveries/records';
import { contractSaleId, lotSaleId, spotSaleId } from '../deliveries/sale-id';
import { sizedParts } from './parts';
import type { Part, Ticket } from './records';

function destinationOf(ticketId: string, part: Part, holding: string): string | null {
  if (part.contractId) return contractSaleId(part.contractId);
  if (part.kind === 'spot') return part.lotId ? lotSaleId(part.lotId) : spotSaleId(ticketId, part.id);
  return part.kind === 'storage' ? holding : null;
}

/** Only a reviewed ticket counts toward anything. */
export function deliveriesOf(ticket: Ticket | undefined): Delivery[] {
  if (ticket?.status !== 'reviewed') return [];
  const { id: ticketId, buyerId, crop, cropYear, date, entry } = ticket;
  if (!buyerId || !crop || !date) return [];
  return sizedParts(ticket)
    .filter((part) => part.bushels > 0)
    .map((part) => ({
      id: `${ticketId}:${part.id}`,
      ticketId,
      partId: part.id,
      kind: part.kind,
      destination: destinationOf(ticketId, part, holdingId({ buyerId, crop })),
      buyerId,
      crop,
      cropYear,
      ownerId: part.ownerId,
      bushels: part.bushels,
      date,
      soldOn: part.soldOn,
      entry,
    }));
}

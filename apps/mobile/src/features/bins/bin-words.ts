import { type Bin, fillPct, formatNumber, type Movement, type Ticket } from '@grain/ledger';

import type { Names } from '@/features/lists';

/** Whole percent, but never 0% with grain in the bin, nor 100% with room left. */
export function formatFill(bin: Pick<Bin, 'currentBu' | 'capacityBu'>): string {
  const percent = Math.round(fillPct(bin));
  if (percent === 0 && bin.currentBu > 0) return '<1%';
  return `${formatNumber(percent === 100 && bin.currentBu < bin.capacityBu ? 99 : percent)}%`;
}

export function cropOf(bin: Bin, names: Names): string {
  return bin.crop ? names.crop(bin.crop) : 'Empty';
}

export function movementTitle(movement: Movement, names: Names, ticket?: Ticket): string {
  const { type, ticketId, toBinId, fromBinId, fieldId, measuredBu } = movement;
  if (ticketId && type === 'in') return 'Put back';
  if (ticket?.buyerId) return `To ${names.buyer(ticket.buyerId)}`;
  if (toBinId) return `Transfer to ${names.bin(toBinId)}`;
  if (fromBinId) return `Transfer from ${names.bin(fromBinId)}`;
  if (measuredBu !== null) return measuredBu === 0 ? 'Counted empty' : 'Counted';
  if (type === 'in') return fieldId ? `In from ${names.field(fieldId)}` : 'In';
  return type === 'out' ? 'Out' : 'Adjust';
}

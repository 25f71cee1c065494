/** A sale's id names its source, so the device and the server arrive at the same one. */

export type SaleSource = { contractId: string } | { lotId: string } | { ticketId: string; partId: string };

export function contractSaleId(contractId: string): string {
  return `contract:${contractId}`;
}

export function lotSaleId(lotId: string): string {
  return `lot:${lotId}`;
}

export function spotSaleId(ticketId: string, partId: string): string {
  return `spot:${ticketId}:${partId}`;
}

export function sourceOfSale(saleId: string): SaleSource | undefined {
  const [kind, id, partId, more] = saleId.split(':');
  if (!id || more !== undefined) return undefined;
  if (partId !== undefined) return kind === 'spot' && partId ? { ticketId: id, partId } : undefined;
  return kind === 'contract' ? { contractId: id } : kind === 'lot' ? { lotId: id } : undefined;
}

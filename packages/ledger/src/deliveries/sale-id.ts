/** A sale's id names its source, so the device and the server arrive at the same one. */

export type SaleSource = { contractId: string } | { ticketId: string; partId: string };

export function contractSaleId(contractId: string): string {
  return `contract:${contractId}`;
}

export function spotSaleId(ticketId: string, partId: string): string {
  return `spot:${ticketId}:${partId}`;
}

export function sourceOfSale(saleId: string): SaleSource | undefined {
  const [kind, id, partId, more] = saleId.split(':');
  if (kind === 'contract' && id && partId === undefined) return { contractId: id };
  return kind === 'spot' && id && partId && more === undefined ? { ticketId: id, partId } : undefined;
}

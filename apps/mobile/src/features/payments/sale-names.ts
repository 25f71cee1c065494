import { type FarmReader, formatDay, sourceOfSale } from '@grain/ledger';
import { router } from 'expo-router';

export type Titled<Item> = Item & { title: string };

export function saleHref(saleId: string): string {
  return `/payments/sales/${encodeURIComponent(saleId)}`;
}

export function openCheck(checkId: string): void {
  router.push(`/payments/${encodeURIComponent(checkId)}`);
}

export function recordPaymentOn(saleId: string): void {
  router.push({ pathname: '/payments/record', params: { saleId } });
}

/** "Contract F-101", or "Spot ticket 1001". */
export async function saleTitle(farm: FarmReader, saleId: string | null): Promise<string> {
  const source = sourceOfSale(saleId ?? '');
  if (!source) return 'No load';
  if ('lotId' in source) {
    const lot = await farm.get('lots', source.lotId);
    return lot ? `Stored grain sold ${formatDay(lot.date)}` : 'Stored grain';
  }
  const title =
    'contractId' in source
      ? ['Contract', (await farm.get('contracts', source.contractId))?.contractNo]
      : ['Spot ticket', (await farm.get('tickets', source.ticketId))?.ticketNo];
  return title.filter(Boolean).join(' ');
}

/** Gives each sale its title, and each payment its sale's. */
export function titled<Item extends { id: string; saleId?: string | null }>(
  farm: FarmReader,
  items: readonly Item[],
): Promise<Titled<Item>[]> {
  return Promise.all(
    items.map(async (item) => ({
      ...item,
      title: await saleTitle(farm, item.saleId === undefined ? item.id : item.saleId),
    })),
  );
}

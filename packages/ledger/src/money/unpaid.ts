import type { FarmReader } from '../kernel/farm-reader';
import { compareRows } from '../kernel/position';
import { type Ticket, tickets } from '../tickets/records';
import { subtract } from '../values/exact';
import { bushelsByTicket, paidBushels } from './coverage';
import type { Sale } from './records';
import { saleFacts, valueOf } from './sale';

/** One ticket's bushels on one sale, and how many of them were paid for. */
export interface SaleLoad {
  ticket: Ticket;
  sale: Sale;
  bushels: number;
  paidBu: number;
  unpaidBu: number;
  /** Null while the sale is unpriced. */
  unpaidDollars: number | null;
}

export async function loadsOfSale(farm: FarmReader, sale: Sale): Promise<SaleLoad[]> {
  const { deliveries = [], payments = [] } = (await saleFacts(farm, sale.id)) ?? {};
  const paid = paidBushels(deliveries, payments, sale.pricePerBu);
  const loads: SaleLoad[] = [];
  for (const [ticketId, bushels] of bushelsByTicket(deliveries)) {
    const ticket = await farm.get('tickets', ticketId);
    const paidBu = paid.get(ticketId) ?? 0;
    const unpaidBu = Math.max(0, subtract(bushels, paidBu));
    if (ticket)
      loads.push({
        ticket,
        sale,
        bushels,
        paidBu,
        unpaidBu,
        unpaidDollars: valueOf(unpaidBu, sale.pricePerBu),
      });
  }
  return loads;
}

/** "Delivered, not paid": tickets never paid or paid short, oldest first, for one buyer or for all. */
export async function unpaidLoads(farm: FarmReader, buyerId?: string): Promise<SaleLoad[]> {
  const unpaid: SaleLoad[] = [];
  for (const status of ['owed', 'unpriced']) {
    for (const sale of await farm.range('sales', { index: 'byStatus', key: [status] })) {
      if (buyerId && sale.buyerId !== buyerId) continue;
      for (const load of await loadsOfSale(farm, sale)) if (load.unpaidBu > 0) unpaid.push(load);
    }
  }
  const byDate = tickets.indexes.byDate;
  return unpaid.sort((a, b) => compareRows(byDate, a.ticket, b.ticket));
}

/** Each of a sale's loads, with what it earns and what the checks say that they paid on it. */
import { averageOf, type PricedBushels, pricedRuns, valueOf } from '../contracts/pricing';
import type { FarmReader } from '../kernel/farm-reader';
import { compareRows } from '../kernel/position';
import { ownersMeant } from '../lists/owners';
import { type Ticket, tickets } from '../tickets/records';
import { add, subtract, sumOf } from '../values/exact';
import type { CheckLine, Sale } from './records';
import { linesOf, ROUNDING_PER_LOAD, saleFacts, type SaleFacts } from './sale';

export interface Load {
  ticketId: string;
  /** Zero for a load that was paid, and has since been voided or moved. */
  bushels: number;
  /** Its bushels that have a price. A load can finish one pricing and begin the next. */
  prices: PricedBushels[];
  pricedBu: number;
  /** Null while none of it is priced, and so is `unpaidDollars`. */
  pricePerBu: number | null;
  due: number;
  paidBu: number;
  /** Before deductions. */
  paidDollars: number;
  overcharged: number;
  /** How many lines of checks paid for bushels of it. */
  timesPaid: number;
  unpaidBu: number;
  /** What the unpaid bushels are worth. */
  unpaidDollars: number | null;
  /** Due − paid + overcharged. */
  owed: number;
}

export interface SaleLoad extends Load {
  ticket: Ticket;
  sale: Sale;
}

/** What `bushels` of a load are worth, after its first `skippedBu`. Any that have no price count as nothing. */
export function worthOf({ prices }: Pick<Load, 'prices'>, skippedBu: number, bushels: number): number {
  return sumOf(pricedRuns(prices, skippedBu, bushels), (run) => valueOf(run.bushels, run.pricePerBu));
}

/** In the order that they take their prices, and then those that are gone. */
export function loadsOf(facts: SaleFacts, lines: CheckLine[] = linesOf(facts)): Load[] {
  const found = new Map<string, { bushels: number; prices: PricedBushels[]; paid: CheckLine[] }>();
  const entryOf = (ticketId: string): NonNullable<ReturnType<typeof found.get>> => {
    const entry = found.get(ticketId) ?? { bushels: 0, prices: [], paid: [] };
    found.set(ticketId, entry);
    return entry;
  };
  let earlierBu = 0;
  for (const { ticketId, bushels } of facts.deliveries) {
    const entry = entryOf(ticketId);
    entry.bushels = add(entry.bushels, bushels);
    entry.prices.push(...pricedRuns(facts.terms.prices, earlierBu, bushels));
    earlierBu = add(earlierBu, bushels);
  }
  for (const line of lines) if (line.ticketId) entryOf(line.ticketId).paid.push(line);

  return [...found].map(([ticketId, { bushels, prices, paid }]) => {
    const pricePerBu = averageOf(prices);
    const due = worthOf({ prices }, 0, bushels);
    const paidBu = sumOf(paid, (line) => line.bushels);
    const paidDollars = sumOf(paid, (line) => line.dollars);
    const overcharged = sumOf(paid, (line) => line.overcharged);
    const unpaidBu = Math.max(0, subtract(bushels, paidBu));
    return {
      ticketId,
      bushels,
      prices,
      pricedBu: sumOf(prices, (run) => run.bushels),
      pricePerBu,
      due,
      paidBu,
      paidDollars,
      overcharged,
      timesPaid: paid.filter((line) => line.bushels > 0).length,
      unpaidBu,
      unpaidDollars: pricePerBu === null ? null : worthOf({ prices }, Math.max(0, paidBu), unpaidBu),
      owed: subtract(add(due, overcharged), paidDollars),
    };
  });
}

export function isOwedOn({ owed, bushels, pricedBu, unpaidBu }: Load): boolean {
  return owed > ROUNDING_PER_LOAD || (pricedBu < bushels && unpaidBu > 0);
}

/** The loads that count toward the sale now. */
export async function loadsOfSale(farm: FarmReader, sale: Sale): Promise<SaleLoad[]> {
  const facts = await saleFacts(farm, sale.id);
  const loads: SaleLoad[] = [];
  for (const load of facts ? loadsOf(facts) : []) {
    const ticket = load.bushels > 0 && (await farm.get('tickets', load.ticketId));
    if (ticket) loads.push({ ...load, ticket, sale });
  }
  return loads;
}

export interface SaleFilter {
  buyerId?: string;
  /** With none, the sales of all our owners. */
  ownerId?: string;
}

/** The sales in these states, oldest first within each. */
export async function salesThatAre(
  farm: FarmReader,
  statuses: Sale['status'][],
  { buyerId, ownerId }: SaleFilter = {},
): Promise<Sale[]> {
  const owners = await ownersMeant(farm, ownerId);
  const found = await Promise.all(
    statuses.map((status) => farm.range('sales', { index: 'byStatus', key: [status] })),
  );
  return found
    .flat()
    .filter((sale) => owners.includes(sale.ownerId) && (!buyerId || sale.buyerId === buyerId));
}

/** Loads never paid or paid short, oldest first, for one buyer or for all. */
export async function unpaidLoads(farm: FarmReader, buyerId?: string, ownerId?: string): Promise<SaleLoad[]> {
  const unpaid: SaleLoad[] = [];
  for (const sale of await salesThatAre(farm, ['owed', 'unpriced'], { buyerId, ownerId }))
    for (const load of await loadsOfSale(farm, sale)) if (isOwedOn(load)) unpaid.push(load);
  return unpaid.sort((a, b) => compareRows(tickets.indexes.byDate, a.ticket, b.ticket));
}

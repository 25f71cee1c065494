/**
 * A last payment lists loads that an advance, or a check that fell short, already paid on. Such a load is audited as
 * if it were unpaid, with the earlier money added to the sheet's, and that is taken off again before it is recorded.
 */
import {
  apportion,
  creditOf,
  exact,
  type FarmReader,
  loadsOfSale,
  type Payment,
  type Sale,
  saleFacts,
  shortfalls,
  ticketsPaidBy,
  valueOf,
} from '@grain/ledger';
import type { Load } from './match-lines';
import type { SettlementSheet } from './read-settlement';
import { isSameMoney } from './same-money';
import { type Share, worthOf } from './shares';

/** A sheet that shows loads at their whole value and no advance is an old one, unless it adds more than this share. */
const LEAST_ADDED = 0.05;

export interface PartlyPaidSale {
  id: string;
  payments: Payment[];
  /** Owed on the bushels that count as paid. */
  shortfall: number;
  loads: Load[];
}

async function reopened(farm: FarmReader, sale: Sale, shortfall: number): Promise<PartlyPaidSale> {
  const { payments = [] } = (await saleFacts(farm, sale.id)) ?? {};
  const named = new Map<string, number>();
  for (const payment of payments) {
    const tickets = ticketsPaidBy({ lines: payment.lines.filter(({ origin }) => origin === 'given') });
    const parts = apportion(
      creditOf(payment),
      tickets.map(({ bushels }) => bushels),
    );
    tickets.forEach(({ ticketId }, at) =>
      named.set(ticketId, exact.add(named.get(ticketId) ?? 0, parts[at] ?? 0)),
    );
  }
  const worth = (bushels: number): number => valueOf(bushels, sale.pricePerBu) ?? 0;
  let left = shortfall;
  // Later money made up the oldest loads first, so what is still owed lies on the newest.
  const newestFirst = (await loadsOfSale(farm, sale)).filter(({ paidBu }) => paidBu > 0).reverse();
  const loads = newestFirst.map((load): Load => {
    const bushels = Math.min(load.paidBu, load.bushels);
    const gap = exact.subtract(worth(bushels), named.get(load.ticket.id) ?? worth(bushels));
    const owed = Math.max(0, Math.min(left, gap));
    left = exact.subtract(left, owed);
    const before = { bushels, dollars: exact.subtract(worth(bushels), owed) };
    return { ...load, paidBu: 0, unpaidBu: load.bushels, unpaidDollars: worth(load.bushels), before };
  });
  // Money that names no ticket is counted in hundredths of a bushel, which can be cents from what it was.
  const odd = exact.subtract(
    exact.sumOf(payments, creditOf),
    exact.sumOf(loads, ({ before }) => before?.dollars ?? 0),
  );
  const newest = loads[0]?.before;
  if (newest && Math.abs(odd) <= worth(0.01)) newest.dollars = exact.add(newest.dollars, odd);
  return { id: sale.id, payments, shortfall, loads: loads.reverse() };
}

/** The buyer's sales on which this sheet could be a last payment. */
export async function partlyPaidSales(
  farm: FarmReader,
  buyerId: string,
  sheet: SettlementSheet,
): Promise<PartlyPaidSale[]> {
  const short = new Map((await shortfalls(farm, buyerId)).map(({ id, shortfall }) => [id, shortfall]));
  const sales: PartlyPaidSale[] = [];
  for (const sale of await farm.range('sales', { index: 'byStatus', key: ['owed'] })) {
    // An advance that named no tickets leaves no shortfall: it passes for the oldest loads' whole payment.
    if (short.has(sale.id) || (sheet.showsAdvance && sale.buyerId === buyerId))
      sales.push(await reopened(farm, sale, short.get(sale.id) ?? 0));
  }
  return sales;
}

/** What a sheet's rows give for loads that were paid on: their whole value, or the rest of it. */
export type Shown = 'whole' | 'rest' | 'exactly the rest' | 'the whole shortfall';

/** Undefined when the sheet lists no such load, or is one that was recorded before. */
export function shownOn(
  sale: PartlyPaidSale,
  allShares: Share[],
  sheet: SettlementSheet,
  checkDate: string,
): Shown | undefined {
  const shares = allShares.filter(({ load }) => load.sale.id === sale.id);
  const again = shares.filter(({ load }) => load.before);
  if (again.length === 0 || sale.payments.some(({ reference }) => reference && reference === sheet.reference))
    return undefined;
  const loads = new Set(again.map(({ load }) => load));
  const shown = exact.sumOf(again, worthOf);
  const whole = exact.sumOf(loads, (load) => load.unpaidDollars);
  const earlier = exact.sumOf(loads, (load) => load.before?.dollars ?? 0);
  const rest = exact.subtract(whole, earlier);
  const isSame = (a: number, b: number): boolean => isSameMoney(a, b, shares.length);

  const credit = exact.subtract(exact.sumOf(shares, worthOf), sheet.advance);
  const twins = sale.payments.filter((payment) => isSame(creditOf(payment), credit));
  // An advance of one half is the same sum as its rest, so there only the date tells them apart.
  if (twins.some(({ date }) => date === checkDate)) return undefined;
  if (rest > 0 && isSame(shown, rest)) return 'exactly the rest';
  if (sale.shortfall > 0 && isSame(shown, sale.shortfall)) return 'the whole shortfall';
  if (twins.length > 0 && !isSame(exact.subtract(shown, sheet.advance), rest)) return undefined;

  const gapTo = (figure: number): number => Math.abs(shown - figure);
  if (gapTo(earlier) <= Math.min(gapTo(whole), gapTo(rest))) return undefined;
  if (gapTo(rest) < gapTo(whole)) return 'rest';
  return sheet.showsAdvance || shown - earlier > shown * LEAST_ADDED ? 'whole' : undefined;
}

/** Brings the sale's shares to all that their loads will have been paid. Answers what passed for a deduction. */
export function addEarlierMoney(sale: PartlyPaidSale, shown: Shown, shares: Share[]): number {
  let notDeducted = 0;
  for (const load of sale.loads) {
    const { before, unpaidDollars } = load;
    const rows = shares.filter((share) => share.load === load);
    const [share] = rows;
    if (!before) continue;
    if (!share) {
      if (shown === 'the whole shortfall') before.dollars = valueOf(before.bushels, load.pricePerBu) ?? 0;
      continue;
    }
    // When the sum is right, the buyer's account of which load had what is better than one made in proportion.
    if (shown === 'exactly the rest' || shown === 'the whole shortfall')
      before.dollars = exact.subtract(unpaidDollars ?? 0, exact.sumOf(rows, worthOf));
    if (shown !== 'whole') share.value = exact.add(worthOf(share) ?? 0, before.dollars);
    const listedBu = exact.sumOf(rows, ({ bushels }) => bushels);
    if (listedBu < load.bushels - before.bushels / 2)
      share.bushels = exact.add(share.bushels, before.bushels);

    const other = share.deductions.find(({ kind }) => kind === 'other');
    if (
      shown === 'whole' &&
      other &&
      (other.amount > before.dollars || isSameMoney(other.amount, before.dollars))
    ) {
      const advance = Math.min(other.amount, before.dollars);
      other.amount = exact.subtract(other.amount, advance);
      notDeducted = exact.add(notDeducted, advance);
    }
  }
  return notDeducted;
}

/** What this check itself pays. */
export function withoutEarlierMoney(shares: Share[]): Share[] {
  const seen = new Set<Load>();
  return shares.map((share) => {
    const { load } = share;
    if (!load.before || seen.has(load)) return share;
    seen.add(load);
    const bushels = Math.max(0, exact.subtract(share.bushels, load.before.bushels));
    return { ...share, bushels, value: exact.subtract(worthOf(share) ?? 0, load.before.dollars) };
  });
}

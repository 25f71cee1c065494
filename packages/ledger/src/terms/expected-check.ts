/** What the buyer's terms will take from money that is still to come. */
import type { Holding } from '../deliveries/records';
import type { FarmReader } from '../kernel/farm-reader';
import { totalOf } from '../money/deductions';
import { loadsOf } from '../money/loads';
import { onAccount } from '../money/owed';
import type { Deduction, Sale } from '../money/records';
import { linesOf, saleFacts, type SaleFacts } from '../money/sale';
import type { Ticket } from '../tickets/records';
import { daysBetween } from '../values/day';
import { add, DECIMALS, multiply, ratio, subtract, sumOf } from '../values/exact';
import { expectedBushels, expectedPay, type SoldShare } from './expect';
import { CHARGE_KINDS, type Charges, type FiguredLoad, storageCharge } from './figure-load';
import { termsOn } from './records';

export interface ExpectedCheck {
  /** The worth of the bushels that will be shrunk off tickets which still have the scale's. */
  shrink: number;
  charges: Charges;
  /** The sale's balance, less those. */
  net: number;
  /** A load has no terms or lacks a grade, so more may be taken. */
  mayBeLess: boolean;
}

/** For the share's bushels, of which checks have paid `paidBu`. A buyer pays shrunk bushels, so those come off last. */
async function payAfterShrink(
  farm: FarmReader,
  ticket: Ticket,
  share: SoldShare,
  paidBu: number,
): Promise<(FiguredLoad & { shrink: number }) | undefined> {
  const unpaidBu = subtract(share.bushels, paidBu);
  const asTicketed = await expectedPay(farm, ticket, { ...share, bushels: unpaidBu });
  const shrunk = asTicketed && !ticket.overriddenBy && (await expectedBushels(farm, ticket));
  if (!shrunk || !ticket.netBushels) return asTicketed && { ...asTicketed, shrink: 0 };

  const shrunkBu = ratio([share.bushels, shrunk.bushels], [ticket.netBushels], DECIMALS.bushels);
  const bushels = Math.max(0, subtract(shrunkBu, paidBu));
  const pay = await expectedPay(farm, { ...ticket, netBushels: shrunk.bushels }, { ...share, bushels });
  return pay && { ...pay, shrink: multiply(subtract(unpaidBu, bushels), share.pricePerBu, DECIMALS.dollars) };
}

/** What was deducted by checks that came before their loads or their price, and still stand as an advance. */
function deductedAhead(facts: SaleFacts): Deduction[] {
  if (onAccount(linesOf(facts)) <= 0) return [];
  return facts.payments.flatMap(({ lines, deductionLines }) =>
    lines.some(({ ticketId }) => ticketId) ? [] : deductionLines,
  );
}

/** Nothing unless some priced load that has terms is still to be paid. */
export async function expectedCheck(farm: FarmReader, sale: Sale): Promise<ExpectedCheck | undefined> {
  const facts = sale.status === 'owed' && (await saleFacts(farm, sale.id));
  if (!facts) return undefined;
  const loads = new Map(loadsOf(facts).map((load) => [load.ticketId, load]));
  const pays: Awaited<ReturnType<typeof payAfterShrink>>[] = [];
  for (const { ticketId, bushels, soldOn } of facts.deliveries) {
    const load = loads.get(ticketId);
    const ticket = load && load.pricedBu > load.paidBu && (await farm.get('tickets', ticketId));
    if (!ticket || load.pricePerBu === null) continue;
    const partOf = (loadBu: number): number => ratio([bushels, loadBu], [load.bushels], DECIMALS.bushels);
    const share = { bushels: partOf(load.pricedBu), pricePerBu: load.pricePerBu, soldOn };
    pays.push(await payAfterShrink(farm, ticket, share, partOf(load.paidBu)));
  }
  const known = pays.flatMap((pay) => pay ?? []);
  if (known.length === 0) return undefined;

  const shrink = sumOf(known, (pay) => pay.shrink);
  const ahead = deductedAhead(facts);
  const sums = CHARGE_KINDS.map((kind) => {
    const charge = sumOf(known, (pay) => pay.charges[kind]);
    const taken = totalOf(ahead.filter((each) => each.kind === kind));
    return [kind, subtract(charge, Math.max(0, Math.min(charge, taken)))];
  });
  const charges: Charges = Object.fromEntries(sums);
  return {
    shrink,
    charges,
    net: subtract(sale.balance ?? 0, shrink, ...Object.values(charges)),
    mayBeLess: pays.some((pay) => !pay || pay.ungraded.length > 0),
  };
}

export interface StorageAccrued {
  dollars: number;
  /** What tomorrow adds. */
  perDay: number;
  /** Bushels that were delivered when no storage rate was in force. */
  unratedBu: number;
}

/** Storage on the grain that is still unsold at an elevator. Nothing where no load has a rate. */
export async function storageAccrued(
  farm: FarmReader,
  { id, buyerId, crop }: Holding,
  today: string,
): Promise<StorageAccrued | undefined> {
  const loads = await farm.range('deliveries', { index: 'byDestination', key: [id] });
  const accrued = { dollars: 0, perDay: 0, unratedBu: 0 };
  for (const { date, bushels } of loads) {
    const terms = await termsOn(farm, buyerId, crop, date);
    if (!terms?.storagePerBuPerDay) {
      accrued.unratedBu = add(accrued.unratedBu, bushels);
      continue;
    }
    const days = daysBetween(date, today);
    const soFar = storageCharge(terms, bushels, days);
    accrued.dollars = add(accrued.dollars, soFar);
    accrued.perDay = add(accrued.perDay, subtract(storageCharge(terms, bushels, days + 1), soFar));
  }
  return accrued.unratedBu < sumOf(loads, (load) => load.bushels) ? accrued : undefined;
}

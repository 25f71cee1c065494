/** What the audit says of one ticket or row, and why. */
import { valueOf } from '../contracts/pricing';
import type { FarmReader } from '../kernel/farm-reader';
import type { SaleLoad } from '../money/loads';
import { describeShort, expectedBushels } from '../terms/expect';
import type { Ticket } from '../tickets/records';
import { add, DECIMALS, divide, subtract, sumOf } from '../values/exact';
import { formatDollars, formatPrice, formatTwoDecimals } from '../values/format';
import { type Excess, excessOf } from './against-terms';
import { dollarsOn, isSameMoney, type Share } from './shares';
import type { StatementRow } from './statement';

export const FINDINGS = ['agrees', 'differs', 'missing', 'unmatched'] as const;

export interface Finding {
  finding: (typeof FINDINGS)[number];
  ticketNo: string | null;
  ticket: Ticket | null;
  /** Its places among the statement's rows. */
  rows: number[];
  bushels: number | null;
  /** What the buyer still owes on it, or below zero has overpaid. For a row that matches no load, what it pays. */
  dollars: number;
  reasons: string[];
}

const bu = (bushels: number): string => `${formatTwoDecimals(bushels)} bu`;

export function describeExcess({ kind, charged, allowed }: Excess): string {
  return `Charged ${formatDollars(charged)} for ${kind === 'discount' ? 'discounts' : kind}, where the terms give ${formatDollars(allowed)}`;
}

/** The load was paid on before, and this share pays the rest of it. */
function isTopUp({ load, dollars, takenBack }: Share): boolean {
  return load.paidDollars > 0 && (takenBack > 0 || dollars <= add(load.owed, 0.01));
}

/** The bushels that this check adds to those paid on. */
export function newBushels(share: Share): number {
  return isTopUp(share)
    ? Math.max(0, subtract(share.bushels, share.load.paidBu)) || Math.min(share.bushels, share.load.unpaidBu)
    : share.bushels;
}

function priceReasons(share: Share): string[] {
  const { bushels, worth, dollars, unexplained, load } = share;
  const figured = add(dollars, unexplained);
  const reasons =
    unexplained === 0
      ? []
      : [
          `The row is ${formatDollars(Math.abs(unexplained))} ${unexplained > 0 ? 'short of' : 'over'} its own figures, with no charge named`,
        ];
  if (worth === null)
    return [...reasons, 'This load has no price in your records, so its price was not checked'];
  if (bushels === 0 || isSameMoney(figured, worth) || (isTopUp(share) && share.takenBack === 0))
    return reasons;
  const price = divide(figured, bushels, DECIMALS.price - 1);
  return [...reasons, `Paid at ${formatPrice(price)}, not ${formatPrice(load.pricePerBu ?? 0)}`];
}

/** A ticket that is on the statement, against all of its `loads` that are due. */
export async function compare(
  farm: FarmReader,
  loads: SaleLoad[],
  shares: Share[],
  excesses: Excess[],
): Promise<Finding> {
  const { ticket } = loads[0]!;
  const due = loads.filter((load) => load.pricePerBu !== null || shares.some((share) => share.load === load));
  const [dueBu, paidBu] = [sumOf(due, (load) => load.unpaidBu), sumOf(shares, newBushels)];
  const priced = shares.filter(({ worth }) => worth !== null);
  const owed = sumOf(due, (load) => (load.pricePerBu === null ? 0 : load.owed));
  const gap = subtract(
    owed,
    sumOf(priced, ({ dollars, takenBack }) => subtract(dollars, takenBack)),
  );
  const short = isSameMoney(gap, 0, shares.length) ? 0 : gap;
  const earlier = sumOf(due, (load) => load.paidDollars);

  const reasons = [...shares.flatMap(priceReasons), ...excesses.map(describeExcess)];
  if (dueBu === 0 && paidBu > 0)
    reasons.unshift(`An earlier check paid ${formatDollars(earlier)} on this ticket`);
  else if (paidBu !== dueBu) {
    reasons.unshift(
      `Paid on ${bu(paidBu)}: ${bu(Math.abs(subtract(dueBu, paidBu)))} ${paidBu < dueBu ? 'short' : 'over'}`,
    );
  }
  if (short !== 0 && reasons.length === 0)
    reasons.push(`Counting the ${formatDollars(earlier)} paid on it before`);

  const expected = earlier === 0 ? await expectedBushels(farm, ticket) : undefined;
  const ourPart = (expected?.shortBu ?? 0) * (sumOf(due, (load) => load.bushels) / (ticket.netBushels ?? 1));
  const overShrunk = valueOf(divide(ourPart, 1, DECIMALS.bushels), due[0]?.pricePerBu ?? null) ?? 0;
  if (expected && overShrunk > 0) {
    reasons.push(
      `${describeShort(expected)}, worth ${formatDollars(overShrunk)}. If the buyer agrees, correct the ticket`,
    );
  }
  return {
    finding: reasons.length > 0 ? 'differs' : 'agrees',
    ticketNo: ticket.ticketNo,
    ticket,
    rows: [...new Set(shares.map(({ row }) => row))],
    bushels: sumOf(due, (load) => load.bushels),
    dollars: add(short, excessOf(excesses), overShrunk),
    reasons,
  };
}

export function leftOff(loads: SaleLoad[], reasons: string[] = []): Finding {
  const { ticket } = loads[0]!;
  const [bushels, dollars] = [sumOf(loads, (load) => load.unpaidBu), sumOf(loads, (load) => load.owed)];
  return { finding: 'missing', ticketNo: ticket.ticketNo, ticket, rows: [], bushels, dollars, reasons };
}

function whyUnmatched(ticket: Ticket | undefined): string {
  if (!ticket)
    return 'You have no ticket with this number from this buyer. Match it, enter it, or ask whose load it is';
  if (ticket.status === 'draft') return 'Your ticket is still a Draft. Review it, then come back';
  if (ticket.status === 'void') return 'You voided this ticket';
  return 'This load is not sold to this buyer in your records. Put it on a contract or give it a price, then come back';
}

export function unmatched(row: StatementRow, at: number, ticket: Ticket | undefined): Finding {
  return {
    finding: 'unmatched',
    ticketNo: row.ticketNo,
    ticket: ticket ?? null,
    rows: [at],
    bushels: row.quantity,
    dollars: dollarsOn(row).paid ?? 0,
    reasons: [whyUnmatched(ticket)],
  };
}

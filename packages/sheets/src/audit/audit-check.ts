import {
  byKind,
  DECIMALS,
  type Deduction,
  exact,
  type FarmReader,
  type SettlementLine,
  type Ticket,
  unpaidLoads,
  valueOf,
} from '@grain/ledger';
import { isNumberedAlike, matchLines, type Load, type OpenTicket } from './match-lines';
import {
  addEarlierMoney,
  type PartlyPaidSale,
  partlyPaidSales,
  shownOn,
  withoutEarlierMoney,
} from './paid-before';
import type { SettlementSheet, SheetLine } from './read-settlement';
import { isSameMoney } from './same-money';
import { settlementLines } from './settlement-lines';
import { type Share, sharesOf, worthOf } from './shares';

export interface Figures {
  bushels: number;
  /** Null when unpriced, or when the sheet shows no money. */
  price: number | null;
}

/** A ticket that is on the sheet. */
export interface Comparison {
  ticket: Ticket;
  ours: Figures;
  theirs: Figures;
  bushelsDiffer: boolean;
  priceDiffers: boolean;
  /** What the farm's figures come to less the sheet's, before deductions: above zero when paid short. */
  shortDollars: number;
  /** What earlier checks paid on it. It is counted in `theirs`. */
  paidBefore: number;
  /** The sheet's number, when the ticket was matched by its day and size. */
  listedAs: string | null;
}

/** A ticket that is not on the sheet. */
export interface Unpaid {
  ticket: Ticket;
  bushels: number;
  dollars: number;
  /** Hauled after the sheet's last load, so it may be on the next check. */
  isLater: boolean;
}

/** A row that pays nothing that the farm is owed. */
export interface Stray {
  line: SheetLine;
  ticket?: Ticket;
  why: 'no_ticket' | 'draft' | 'void' | 'unsold' | 'paid';
}

export interface Audit {
  agreed: Comparison[];
  differing: Comparison[];
  missing: Unpaid[];
  strays: Stray[];
  /** Owed by this buyer, but from outside the days and sales that the sheet covers. */
  alsoUnpaid: Unpaid[];
  /** Missing tickets and short payments together. */
  shortDollars: number;
  deductions: Deduction[];
  lines: SettlementLine[];
}

function priceOf(dollars: number, bushels: number): number | null {
  return bushels === 0 ? null : exact.divide(dollars, bushels, DECIMALS.price - 1);
}

function compare(open: OpenTicket, shares: Share[]): Comparison {
  // The unpriced part of a split load is not due yet.
  const due = open.loads.filter(
    (load) => load.unpaidDollars !== null || shares.some((share) => share.load === load),
  );
  const [dueBu, dueDollars] = [
    exact.sumOf(due, (load) => load.unpaidBu),
    exact.sumOf(due, (load) => load.unpaidDollars),
  ];
  const paidBu = exact.sumOf(shares, (share) => share.bushels);
  const priced = shares.filter(({ load }) => load.pricePerBu !== null);
  const atOurPrice = ({ bushels, load }: Share): number | null => valueOf(bushels, load.pricePerBu);
  const paidDollars = exact.sumOf(priced, worthOf);
  const priceDiffers = !isSameMoney(paidDollars, exact.sumOf(priced, atOurPrice));
  const bushelsDiffer = paidBu !== dueBu;

  const ourPrice = due.length === 1 ? (due[0]?.pricePerBu ?? null) : priceOf(dueDollars, dueBu);
  const theirPrice = priceDiffers
    ? priceOf(
        paidDollars,
        exact.sumOf(priced, (share) => share.bushels),
      )
    : ourPrice;
  return {
    ticket: open.ticket,
    ours: { bushels: dueBu, price: ourPrice },
    theirs: { bushels: paidBu, price: theirPrice },
    bushelsDiffer,
    priceDiffers,
    shortDollars: bushelsDiffer || priceDiffers ? exact.subtract(dueDollars, paidDollars) : 0,
    paidBefore: exact.sumOf(due, (load) => load.before?.dollars ?? 0),
    listedAs: isNumberedAlike(open) ? null : (open.lines[0]?.ticketNo ?? null),
  };
}

function owedOn({ unpaidDollars, before }: Load): number {
  return exact.subtract(unpaidDollars ?? 0, before?.dollars ?? 0);
}

function whyStray(ticket: Ticket | undefined): Stray['why'] {
  if (!ticket) return 'no_ticket';
  if (ticket.status !== 'reviewed') return ticket.status;
  return ticket.locked ? 'paid' : 'unsold';
}

/** Lays the sheet's rows on the unpaid loads, and on those of these sales that were paid on before. */
async function layOut(
  farm: FarmReader,
  buyerId: string,
  sheet: SettlementSheet,
  partlyPaid: PartlyPaidSale[],
): Promise<
  Awaited<ReturnType<typeof matchLines>> & { listed: Map<OpenTicket, Share[]>; allShares: Share[] }
> {
  const loads = new Map<string, Load>();
  for (const load of [
    ...(await unpaidLoads(farm, buyerId)).filter(({ unpaidBu }) => unpaidBu > 0),
    ...partlyPaid.flatMap((sale) => sale.loads),
  ])
    loads.set(`${load.sale.id} ${load.ticket.id}`, load);
  const { open, strays } = await matchLines(farm, buyerId, [...loads.values()], sheet.lines);
  const listed = new Map<OpenTicket, Share[]>();
  for (const entry of open) if (entry.lines.length > 0) listed.set(entry, await sharesOf(farm, entry));
  return { open, strays, listed, allShares: [...listed.values()].flat() };
}

/** Holds a buyer's sheet against what the farm is owed, on the day that the check was written. */
export async function auditCheck(
  farm: FarmReader,
  buyerId: string,
  sheet: SettlementSheet,
  checkDate: string,
): Promise<Audit> {
  const partlyPaid = await partlyPaidSales(farm, buyerId, sheet);
  const trial = await layOut(farm, buyerId, sheet, partlyPaid);
  const lastPayments = partlyPaid.flatMap((sale) => {
    const shown = shownOn(sale, trial.allShares, sheet, checkDate);
    return shown ? { sale, shown } : [];
  });
  const { open, strays, listed, allShares } =
    lastPayments.length === partlyPaid.length
      ? trial
      : await layOut(
          farm,
          buyerId,
          sheet,
          lastPayments.map(({ sale }) => sale),
        );
  const notDeducted = exact.sumOf(lastPayments, ({ sale, shown }) => addEarlierMoney(sale, shown, allShares));

  const shares: Share[] = [];
  const comparisons: Comparison[] = [];
  for (const [entry, paid] of listed) {
    // A ticket that was paid short is still open when the same sheet is loaded again.
    if (
      paid.length > 0 &&
      paid.every(({ bushels, load }) => bushels === load.paidBu && bushels !== load.unpaidBu)
    ) {
      strays.push(...entry.lines.map((line) => ({ line, ticket: entry.ticket })));
    } else {
      shares.push(...paid);
      comparisons.push(compare(entry, paid));
    }
  }

  const covered = [...comparisons, ...strays].flatMap(({ ticket }) => ticket ?? []);
  // The farm's own date is the surer, where it has one: a sheet may put the day first.
  const unknown = strays.filter(({ ticket }) => !ticket?.date).map(({ line }) => line);
  const days = [...unknown, ...covered].flatMap(({ date }) => date ?? []).sort();
  const [firstDay = checkDate, lastDay = ''] = [days[0], days.at(-1)];
  const crops = new Set(covered.map(({ crop }) => crop));
  const sales = new Set(shares.map(({ load }) => load.sale.id));
  const [missing, alsoUnpaid]: [Unpaid[], Unpaid[]] = [[], []];
  for (const { ticket, loads, lines } of open) {
    const priced = loads.filter(
      (load) => load.unpaidDollars !== null && !(load.before && isSameMoney(owedOn(load), 0)),
    );
    if (lines.length > 0 || priced.length === 0) continue;
    const date = ticket.date ?? '';
    const isInItsDays = date >= firstDay && date <= lastDay && crops.has(ticket.crop);
    const isOnItsSale = date <= checkDate && priced.some(({ sale }) => sales.has(sale.id));
    const isExpected =
      !ticket.isOpeningBalance && priced.some(({ paidBu }) => paidBu === 0) && (isInItsDays || isOnItsSale);
    const [bushels, dollars] = [exact.sumOf(priced, (load) => load.unpaidBu), exact.sumOf(priced, owedOn)];
    (isExpected ? missing : alsoUnpaid).push({ ticket, bushels, dollars, isLater: date > lastDay });
  }

  const differs = ({ bushelsDiffer, priceDiffers }: Comparison): boolean => bushelsDiffer || priceDiffers;
  return {
    agreed: comparisons.filter((comparison) => !differs(comparison)),
    differing: comparisons.filter(differs),
    missing,
    strays: strays.map((stray) => ({ ...stray, why: whyStray(stray.ticket) })),
    alsoUnpaid,
    shortDollars: exact.add(
      exact.sumOf(missing, ({ dollars }) => dollars),
      exact.sumOf(comparisons, ({ shortDollars }) => Math.max(0, shortDollars)),
    ),
    deductions: byKind([
      ...sheet.lines.flatMap((line) => line.deductions),
      ...sheet.deductions,
      { kind: 'other', amount: -notDeducted },
    ]),
    lines: settlementLines(withoutEarlierMoney(shares), sheet.deductions),
  };
}

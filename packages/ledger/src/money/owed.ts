/**
 * The one amount owed, line by line. A sale's lines always sum to its balance.
 *
 * Three loads of 1,000 bu at $4.50, and two are paid. One of those is cut to 900 bu and the other voided, and two
 * more are hauled. Three are left off, $13,500, less $450 and $4,500 paid on bushels since removed: $8,550.
 */
import type { FarmReader } from '../kernel/farm-reader';
import { ownersMeant } from '../lists/owners';
import type { Ticket } from '../tickets/records';
import { DECIMALS, ratio, subtract, sumOf } from '../values/exact';
import { type Load, loadsOf, type SaleFilter, salesThatAre } from './loads';
import type { CheckLine, Payment, Sale } from './records';
import { linesOf, ROUNDING_PER_LOAD, saleFacts, type SaleFacts } from './sale';

export const OWED_WORDS = {
  left_off: 'Not on any check',
  short_bushels: 'Short in bushels',
  short_price: 'Short in price',
  overcharged: 'Charged too much',
  short_check: 'Check short of its own lines',
  removed: 'Paid on bushels since removed',
  paid_twice: 'Paid twice',
  over_price: 'Paid above the price',
  advance: 'Advance',
  rounding: 'Rounding',
} as const;

export type OwedKind = keyof typeof OWED_WORDS;

interface Difference {
  kind: OwedKind;
  /** Below zero when it lessens what is owed. */
  dollars: number;
  /** The bushels in question, where it is about bushels. */
  bushels: number | null;
  load: Load | null;
}

export interface OwedLine extends Difference {
  sale: Sale;
  ticket: Ticket | null;
  /** For an advance or a short check, the checks that it came from. */
  checks: Payment[];
}

export function differencesOn(load: Load): Difference[] {
  const { bushels, pricedBu, paidBu, paidDollars, overcharged, owed } = load;
  const [shortBu, extraBu] = [subtract(pricedBu, paidBu), subtract(paidBu, bushels)];
  const short = shortBu > 0 ? (load.unpaidDollars ?? 0) : 0;
  const extra = extraBu > 0 ? ratio([-paidDollars, extraBu], [paidBu], DECIMALS.dollars) : 0;
  const rest = subtract(owed, short, extra);
  // Later money on the load makes up for a charge before it counts as a higher price.
  const charged = Math.max(0, Math.min(overcharged, rest));
  const price = subtract(rest, charged);
  const isAdvance = pricedBu < bushels || paidBu === 0;
  const lines: [OwedKind, number, number | null][] = [
    [paidBu === 0 ? 'left_off' : 'short_bushels', short, shortBu],
    [bushels > 0 && load.timesPaid > 1 ? 'paid_twice' : 'removed', extra, extraBu],
    ['overcharged', charged, null],
    [
      price > 0 ? 'short_price' : isAdvance ? 'advance' : 'over_price',
      Math.abs(price) > ROUNDING_PER_LOAD ? price : 0,
      null,
    ],
  ];
  return lines.flatMap(([kind, dollars, size]) =>
    dollars === 0 ? [] : { kind, dollars, bushels: size, load },
  );
}

/** Money on a sale that is on none of its loads. Below zero when a check came to less than its lines. */
export function onAccount(lines: CheckLine[]): number {
  return sumOf(lines, ({ ticketId, dollars, overcharged }) =>
    ticketId ? 0 : subtract(dollars, overcharged),
  );
}

function differencesOf(sale: Sale, facts: SaleFacts): Difference[] {
  const lines = loadsOf(facts).flatMap(differencesOn);
  const onSale = (kind: OwedKind, dollars: number): void => {
    if (dollars !== 0) lines.push({ kind, dollars, bushels: null, load: null });
  };
  const account = onAccount(linesOf(facts));
  const isOvercharged = linesOf(facts).some((line) => !line.ticketId && line.overcharged > 0);
  onSale(account > 0 ? 'advance' : isOvercharged ? 'overcharged' : 'short_check', subtract(0, account));
  onSale(
    'rounding',
    subtract(
      sale.balance ?? 0,
      sumOf(lines, (line) => line.dollars),
    ),
  );
  return lines;
}

/** The latest that come to its dollars: older ones have been taken back, or made up. */
function checksBehind({ kind, load, dollars }: Difference, payments: Payment[]): Payment[] {
  if (load || (kind !== 'advance' && kind !== 'short_check')) return [];
  const found: Payment[] = [];
  let left = Math.abs(dollars);
  for (const payment of [...payments].reverse()) {
    const share =
      kind === 'advance'
        ? onAccount(payment.lines)
        : -onAccount(payment.lines.filter(({ origin }) => origin === 'difference'));
    if (left <= 0 || share <= 0) continue;
    found.unshift(payment);
    left = subtract(left, share);
  }
  return found;
}

/** Why a sale that is owed or overpaid has the balance that it has. */
export async function explainSale(farm: FarmReader, sale: Sale): Promise<OwedLine[]> {
  const facts = sale.balance ? await saleFacts(farm, sale.id) : undefined;
  if (!facts) return [];
  const lines: OwedLine[] = [];
  for (const line of differencesOf(sale, facts)) {
    const ticket = line.load && (await farm.get('tickets', line.load.ticketId));
    lines.push({ ...line, sale, ticket: ticket ?? null, checks: checksBehind(line, facts.payments) });
  }
  return lines;
}

/** The lines that sum to Outstanding, or to what is overpaid, sale by sale. */
export async function owedLines(
  farm: FarmReader,
  filter: SaleFilter = {},
  status: 'owed' | 'overpaid' = 'owed',
): Promise<OwedLine[]> {
  const lines: OwedLine[][] = [];
  for (const sale of await salesThatAre(farm, [status], filter)) lines.push(await explainSale(farm, sale));
  return lines.flat();
}

export interface UnmatchedMoney {
  payment: Payment;
  /** Before deductions. */
  dollars: number;
  /** What the buyer's sheet calls it. */
  note: string | null;
}

/** Money that matches no load. It is never taken off what is owed, where it would hide a load that was left off. */
export async function unmatchedMoney(
  farm: FarmReader,
  { buyerId, ownerId }: SaleFilter = {},
): Promise<UnmatchedMoney[]> {
  const owners = await ownersMeant(farm, ownerId);
  return (await farm.range('payments', { index: 'bySale', key: [null] }))
    .filter((payment) => payment.status === 'recorded' && owners.includes(payment.ownerId))
    .filter((payment) => !buyerId || payment.buyerId === buyerId)
    .flatMap((payment) => payment.lines.map(({ dollars, note }) => ({ payment, dollars, note })))
    .filter(({ dollars }) => dollars !== 0);
}

/** Turns a check as it was entered into the lines that are stored. They always sum to what was deposited. */
import { type PricedBushels, pricedRuns, valueOf } from '../contracts/pricing';
import type { FarmReader } from '../kernel/farm-reader';
import { groupsOf } from '../values/groups';
import { add, subtract, sumOf } from '../values/exact';
import { BLANK_LINE, type EnteredLine } from './check-fields';
import { coverLoads } from './cover';
import { totalOf } from './deductions';
import { type Load, loadsOf, worthOf } from './loads';
import type { Check, CheckLine, Deduction } from './records';
import { linesOf, ROUNDING_PER_LOAD, saleFacts, type SaleFacts } from './sale';

export interface EnteredCheck {
  id: string;
  amount: number;
  deductionLines: Deduction[];
  lines: EnteredLine[];
}

export interface FiguredCheck {
  lines: CheckLine[];
  /** The cash that the lines come to. */
  expected: number;
  /** The check less that: below zero when it is short, and zero when it is only rounding. */
  difference: number;
}

/** Sales by id, as they would be without the check. */
export type Accounts = ReadonlyMap<string | null, SaleFacts>;

export async function accountsOf(
  farm: FarmReader,
  checkId: string,
  lines: { saleId: string | null }[],
): Promise<Accounts> {
  const accounts = new Map<string | null, SaleFacts>();
  for (const saleId of new Set(lines.map((line) => line.saleId))) {
    const facts = saleId && (await saleFacts(farm, saleId));
    if (facts)
      accounts.set(saleId, { ...facts, payments: facts.payments.filter((each) => each.checkId !== checkId) });
  }
  return accounts;
}

/** At the farm's price. Bushels beyond the load's own are worth its average. */
export function worthPaid(load: Load | undefined, skippedBu: number, bushels: number): number | null {
  if (!load?.pricePerBu) return null;
  const fits = bushels > 0 && add(skippedBu, bushels) <= load.bushels;
  return fits ? worthOf(load, skippedBu, bushels) : valueOf(bushels, load.pricePerBu);
}

/** It has `runs` when its dollars were worked out at the farm's price. */
type Sized = EnteredLine & { bushels: number; runs: PricedBushels[] };

function sized(accounts: Accounts, lines: EnteredLine[]): Sized[] {
  const loads = new Map<string, Load>();
  for (const [saleId, facts] of accounts)
    for (const load of loadsOf(facts)) loads.set(`${saleId} ${load.ticketId}`, load);
  const paidBu = new Map<Load | undefined, number>();
  return lines.map((line) => {
    const load = loads.get(`${line.saleId} ${line.ticketId}`);
    const earlierBu = paidBu.get(load) ?? load?.paidBu ?? 0;
    const bushels = line.bushels ?? Math.max(0, subtract(load?.bushels ?? 0, earlierBu));
    if (load) paidBu.set(load, add(earlierBu, bushels));
    const worth =
      bushels !== 0 && line.price ? valueOf(bushels, line.price) : worthPaid(load, earlierBu, bushels);
    const isOwnPrice =
      load && line.dollars === null && !line.price && add(earlierBu, bushels) <= load.pricedBu;
    const runs = isOwnPrice ? pricedRuns(load.prices, earlierBu, bushels) : [];
    return { ...line, bushels, dollars: line.dollars ?? worth, runs };
  });
}

/** Moves each line by a cent toward `dollars` in all, and answers what is left of them. */
function spreadCents(lines: Sized[], dollars: number): number {
  let left = dollars;
  for (const line of lines) {
    const cent = Math.sign(left) * ROUNDING_PER_LOAD;
    line.dollars = add(line.dollars ?? 0, cent);
    left = subtract(left, cent);
  }
  return left;
}

/** The cents by which one sale's lines, rounded once for each price as its balance is, differ from their sum. */
function roundingOf(lines: Sized[]): number {
  const prices = groupsOf(
    lines.flatMap((line) => line.runs),
    (run) => `${run.pricingId} ${run.pricePerBu}`,
  );
  const worth = sumOf(prices, (runs) =>
    valueOf(
      sumOf(runs, (run) => run.bushels),
      runs[0].pricePerBu,
    ),
  );
  return subtract(
    worth,
    sumOf(lines, (line) => line.dollars),
  );
}

/** Each sale's lines share one payment. New ones are numbered on from those that the check has. */
function paymentIds({ id, lines }: EnteredCheck): (saleId: string | null) => string {
  const ids = new Map(lines.flatMap(({ saleId, paymentId }) => (paymentId ? [[saleId, paymentId]] : [])));
  const used = new Set(lines.map(({ paymentId }) => paymentId));
  let count = 0;
  return (saleId) => {
    while (!ids.has(saleId)) if (!used.has(`${id}:${++count}`)) ids.set(saleId, `${id}:${count}`);
    return ids.get(saleId) ?? id;
  };
}

/** What a check lacks comes off its largest sales first, and so stays owed. What it has over matches no load. */
function differenceLines(lines: CheckLine[], difference: number): Pick<CheckLine, 'saleId' | 'dollars'>[] {
  if (difference >= 0) return difference > 0 ? [{ saleId: null, dollars: difference }] : [];
  const sales = groupsOf(lines, (line) => line.saleId)
    .map((group) => ({
      saleId: group[0].saleId,
      dollars: Math.max(
        0,
        sumOf(group, (line) => line.dollars),
      ),
    }))
    .sort((a, b) => b.dollars - a.dollars);
  let left = -difference;
  return sales.flatMap(({ saleId, dollars }, at) => {
    const taken = at === sales.length - 1 ? left : Math.min(left, dollars);
    left = subtract(left, taken);
    return taken > 0 ? { saleId, dollars: -taken } : [];
  });
}

export function placeLines(accounts: Accounts, check: EnteredCheck): FiguredCheck {
  const entered = sized(accounts, check.lines);
  const cashOf = (): number =>
    subtract(
      sumOf(entered, (line) => subtract(line.dollars ?? 0, totalOf(line.deductions))),
      totalOf(check.deductionLines),
    );
  const takesRest = entered.find(({ dollars }) => dollars === null);
  if (takesRest) takesRest.dollars = Math.max(0, subtract(check.amount, cashOf()));
  const atOwnPrices = groupsOf(
    entered.filter(({ runs }) => !takesRest && runs.length > 0),
    (line) => line.saleId,
  );
  const expected = add(cashOf(), sumOf(atOwnPrices, roundingOf));

  const loads = entered.filter(({ ticketId }) => ticketId);
  const off = subtract(check.amount, cashOf());
  if (Math.abs(off) <= add(ROUNDING_PER_LOAD * loads.length)) spreadCents(loads, off);
  else for (const lines of atOwnPrices) spreadCents(lines, roundingOf(lines));
  const difference = subtract(check.amount, cashOf());

  const paymentIdOf = paymentIds(check);
  const stored = (line: Sized, origin: CheckLine['origin']): CheckLine => ({
    paymentId: line.paymentId ?? paymentIdOf(line.saleId),
    saleId: line.saleId,
    ticketId: line.ticketId,
    bushels: line.bushels,
    dollars: line.dollars ?? 0,
    deductions: line.deductions,
    overcharged: line.overcharged ?? 0,
    note: line.note,
    origin,
  });
  const covers = (line: Sized): boolean => accounts.has(line.saleId) && !line.ticketId && !line.isAdvance;
  const lines = entered.map((line) => stored(line, covers(line) ? 'covered' : 'given'));
  const waiting = new Set(lines.filter(({ origin }) => origin === 'covered'));
  for (const sum of [...waiting]) {
    const facts = accounts.get(sum.saleId) as SaleFacts;
    const placed = lines.filter((line) => line.saleId === sum.saleId && !waiting.has(line));
    for (const load of coverLoads(
      facts,
      [...linesOf(facts), ...placed],
      subtract(sum.dollars, sum.overcharged),
    )) {
      lines.push({ ...sum, deductions: [], overcharged: 0, note: null, ...load });
      sum.dollars = subtract(sum.dollars, load.dollars);
    }
    waiting.delete(sum);
  }
  for (const line of differenceLines(lines, difference))
    lines.push(stored({ ...BLANK_LINE, bushels: 0, runs: [], ...line }, 'difference'));
  return { lines, expected, difference: difference === 0 ? 0 : subtract(check.amount, expected) };
}

export async function figureCheck(farm: FarmReader, check: EnteredCheck): Promise<FiguredCheck> {
  return placeLines(await accountsOf(farm, check.id, check.lines), check);
}

/** Stored lines as they were entered, to be changed and placed again. A lone sum follows the check's amount. */
export function asEntered({ lines }: Pick<Check, 'lines'>): EnteredLine[] {
  const covered = groupsOf(
    lines.filter(({ origin }) => origin === 'covered'),
    (line) => line.paymentId,
  );
  const given = lines.filter(({ origin }) => origin === 'given');
  const entered = [
    ...given.map(({ origin: _origin, ...line }): EnteredLine => ({
      ...line,
      price: null,
      isAdvance: !line.ticketId,
    })),
    ...covered.map((group): EnteredLine => ({
      ...BLANK_LINE,
      paymentId: group[0].paymentId,
      saleId: group[0].saleId,
      note: group[0].note,
      dollars: sumOf(group, (line) => line.dollars),
      overcharged: sumOf(group, (line) => line.overcharged),
      deductions: group.flatMap((line) => line.deductions),
    })),
  ];
  return entered.map((line) => (entered.length === 1 && !line.ticketId ? { ...line, dollars: null } : line));
}

/** What each row pays on each load. A row may pay a ticket that is split over two sales, and two rows may pay one. */
import { valueOf } from '../contracts/pricing';
import { apportion, apportionDeductions, totalOf } from '../money/deductions';
import { worthPaid } from '../money/figure-check';
import type { SaleLoad } from '../money/loads';
import type { Deduction } from '../money/records';
import { ROUNDING_PER_LOAD } from '../money/sale';
import { plainNumber } from '../tickets/number';
import type { Ticket } from '../tickets/records';
import { add, DECIMALS, divide, ratio, subtract, sumOf } from '../values/exact';
import { LBS_PER_TONNE } from '../values/metric';
import { advanceIn, deductionsIn, type Statement, type StatementRow } from './statement';

export interface NumberedLoad extends SaleLoad {
  contractNo: string | null;
}

export interface Share {
  load: NumberedLoad;
  /** Its place among the statement's rows. */
  row: number;
  bushels: number;
  /** At the farm's price, or null if it has none. */
  worth: number | null;
  /** What the statement gives for them, before deductions. */
  dollars: number;
  /** Of what the row's own figures come to, how much it leaves out with no charge named. */
  unexplained: number;
  deductions: Deduction[];
  /** Of `dollars`, what an earlier check paid and this one takes off. */
  takenBack: number;
}

export function isSameMoney(a: number, b: number, loads: number = 1): boolean {
  return Math.abs(subtract(a, b)) <= add(ROUNDING_PER_LOAD * Math.max(1, loads));
}

function chargedOn({ charges }: StatementRow): number {
  return sumOf(charges, ({ amount }) => amount);
}

/** What a row is worth by its own figures, and what it really pays, both before its charges. */
export function dollarsOn(row: StatementRow): { figured: number | null; paid: number | null } {
  const { quantity, price, value, net } = row;
  const multiplied = quantity === null ? null : valueOf(quantity, price);
  const fromNet = net === null ? null : add(net, chargedOn(row));
  return { figured: multiplied ?? value ?? fromNet, paid: fromNet ?? value ?? multiplied };
}

/** Null where the row gives nothing to work them out from. */
function bushelsOn(row: StatementRow, unit: Statement['unit'], ticket: Ticket): number | null {
  const { standardLbsPerBu: lbsPerBu, netBushels, netLbs } = ticket;
  const quantity = row.quantity ?? (row.value && row.price ? divide(row.value, row.price, 3) : null);
  if (quantity === null) {
    return row.netLbs && netLbs && netBushels
      ? ratio([netBushels, row.netLbs], [netLbs], DECIMALS.bushels)
      : null;
  }
  if (unit === 'bu') return divide(quantity, 1, DECIMALS.bushels);
  return lbsPerBu && ratio([quantity, LBS_PER_TONNE], [lbsPerBu], DECIMALS.bushels);
}

function isSameContract(a: string | null, b: string | null): boolean {
  return a !== null && b !== null && plainNumber(a) === plainNumber(b);
}

/** A summary prices a load by its contract's line, and any other at the average of the lines that are left. */
function priceFromLots(
  { lots, unit }: Statement,
  load: NumberedLoad,
  contractNos: (string | null)[],
): number | null {
  const own = lots.filter(({ contractNo }) => isSameContract(contractNo, load.contractNo));
  const others = lots.filter((lot) => !contractNos.some((number) => isSameContract(lot.contractNo, number)));
  const pricing = own.length > 0 ? own : others;
  const fits = pricing.find(({ price }) => price === load.pricePerBu);
  if (unit !== 'bu' || pricing.length === 0) return null;
  const [value, quantity] = [sumOf(pricing, (lot) => lot.value), sumOf(pricing, (lot) => lot.quantity)];
  return fits?.price ?? divide(value, quantity, DECIMALS.price);
}

/** The ticket's rows, laid on its loads: by contract number, then by size, and else in order. */
export function sharesOf(
  statement: Statement,
  rows: number[],
  loads: NumberedLoad[],
  contractNos: (string | null)[],
): Share[] {
  const placedBu = new Map(loads.map((load) => [load, 0]));
  const roomIn = (load: NumberedLoad): number => subtract(load.unpaidBu || load.bushels, placedBu.get(load)!);
  return rows.flatMap((at) => {
    const row = statement.rows[at]!;
    const printedBu = bushelsOn(row, statement.unit, loads[0]!.ticket);
    const fit = (load: NumberedLoad): number =>
      8 * Number(isSameContract(load.contractNo, row.contractNo)) +
      4 * Number(roomIn(load) === printedBu) +
      2 * Number(load.owed > 0) +
      Number(load.pricePerBu !== null && roomIn(load) > 0);
    const ranked = [...loads].sort((a, b) => fit(b) - fit(a));
    // A ticket's only row may pay all of its parts. One of several keeps to its own.
    const paid = rows.length > 1 ? ranked.slice(0, 1) : ranked;
    let left = printedBu ?? sumOf(paid, (load) => (load.pricePerBu === null ? 0 : roomIn(load)));
    // Tonnes and dollars give bushels only to a few hundredths.
    const isConverted = statement.unit === 't' || row.quantity === null;
    if (isConverted && Math.abs(left - roomIn(paid[0]!)) < 0.05) left = roomIn(paid[0]!);

    const sized = paid.flatMap((load, place) => {
      const bushels = place === paid.length - 1 ? left : Math.min(left, Math.max(0, roomIn(load)));
      left = subtract(left, bushels);
      const skippedBu = add(load.unpaidBu > 0 ? load.paidBu : 0, placedBu.get(load)!);
      placedBu.set(load, add(placedBu.get(load)!, bushels));
      return bushels !== 0 || place === 0
        ? [{ load, bushels, worth: worthPaid(load, skippedBu, bushels) }]
        : [];
    });
    const weights = sized.map(({ worth, bushels }) => (sized.every((each) => each.worth) ? worth! : bushels));
    const { figured, paid: dollars } = dollarsOn(row);
    const [amounts, gaps, advances] = [
      dollars ?? 0,
      subtract(figured ?? 0, dollars ?? 0),
      advanceIn(row.charges),
    ].map((amount) => apportion(amount, weights));
    const deductions = apportionDeductions(deductionsIn(row.charges), weights);
    return sized.map((share, place) => {
      const priced = valueOf(share.bushels, priceFromLots(statement, share.load, contractNos));
      return {
        ...share,
        row: at,
        dollars: dollars === null ? (priced ?? share.worth ?? 0) : amounts![place]!,
        unexplained: isSameMoney(gaps![place]!, 0) ? 0 : gaps![place]!,
        deductions: deductions[place]!,
        takenBack: advances![place]!,
      };
    });
  });
}

export function cashOf({ dollars, deductions, takenBack }: Share): number {
  return subtract(dollars, totalOf(deductions), takenBack);
}

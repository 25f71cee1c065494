/** Lays a sheet's rows onto sales, since one load can be split over several. */
import {
  apportion,
  apportionDeductions,
  DECIMALS,
  exact,
  type FarmReader,
  plainNumber,
  valueOf,
} from '@grain/ledger';
import type { Load, OpenTicket } from './match-lines';
import type { SheetLine } from './read-settlement';
import { isSameMoney } from './same-money';

/** What a sheet pays on one ticket's part of one sale. */
export interface Share extends Pick<SheetLine, 'value' | 'deductions'> {
  load: Load;
  bushels: number;
}

/** On a sheet that shows no money, it is worth the farm's price. */
export function worthOf({ value, bushels, load }: Share): number | null {
  return value ?? valueOf(bushels, load.pricePerBu);
}

/** Many sheets show pounds and dollars but no bushels. */
function bushelsOf({ bushels, netLbs, price, value }: SheetLine, loads: Load[]): number {
  if (bushels !== null) return bushels;
  const unpaidBu = exact.sumOf(loads, (load) => load.unpaidBu);
  const { ticket, pricePerBu } = loads[0] as Load;
  if (
    value !== null &&
    isSameMoney(
      value,
      exact.sumOf(loads, (load) => load.unpaidDollars),
    )
  )
    return unpaidBu;
  if (value !== null && price && isSameMoney(value, valueOf(unpaidBu, price) ?? 0)) return unpaidBu;
  const weighed =
    netLbs && ticket.standardLbsPerBu
      ? exact.divide(netLbs, ticket.standardLbsPerBu, DECIMALS.bushels)
      : null;
  if (weighed !== null && value !== null && isSameMoney(value, valueOf(weighed, price ?? pricePerBu) ?? 0))
    return weighed;
  if (value !== null && price) return exact.divide(value, price, DECIMALS.bushels);
  return weighed === null || netLbs === ticket.netLbs ? unpaidBu : weighed;
}

async function loadsPaidBy(farm: FarmReader, line: SheetLine, loads: Load[]): Promise<Load[]> {
  for (const load of line.contractNo && loads.length > 1 && line.bushels !== loads[0]?.ticket.netBushels
    ? loads
    : []) {
    const contract = await farm.get('contracts', load.sale.contractId ?? '');
    if (contract && plainNumber(contract.contractNo) === plainNumber(line.contractNo ?? '')) return [load];
  }
  const sameSize = loads.find((load) => load.unpaidBu === line.bushels);
  const samePrice = loads.filter(
    (load) => load.pricePerBu === line.price && (line.bushels ?? Infinity) <= load.unpaidBu,
  );
  return sameSize ? [sameSize] : samePrice.length === 1 ? samePrice : loads;
}

export async function sharesOf(farm: FarmReader, { loads, lines }: OpenTicket): Promise<Share[]> {
  const shares: Share[] = [];
  for (const line of lines) {
    const paid = await loadsPaidBy(farm, line, loads);
    let left = bushelsOf(line, paid);
    const sizes = paid.map((load, at) => {
      const taken = exact.sumOf(shares, (share) => (share.load === load ? share.bushels : 0));
      const size =
        at === paid.length - 1 ? left : Math.max(0, Math.min(left, exact.subtract(load.unpaidBu, taken)));
      left = exact.subtract(left, size);
      return size;
    });
    const weights = paid.map(
      ({ pricePerBu }, at) => valueOf(sizes[at] ?? 0, pricePerBu ?? line.price ?? 1) ?? 0,
    );
    const value = line.value ?? valueOf(exact.add(...sizes), line.price);
    const values = value === null ? [] : apportion(value, weights);
    const deductions = apportionDeductions(line.deductions, weights);
    paid.forEach((load, at) => {
      const share = {
        load,
        bushels: sizes[at] ?? 0,
        value: values[at] ?? null,
        deductions: deductions[at] ?? [],
      };
      if (share.bushels !== 0 || share.value) shares.push(share);
    });
  }
  return shares;
}

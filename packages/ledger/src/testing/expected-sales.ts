/** What each sale should come to, in whole cents, from the records that people enter. It uses none of the ledger's code. */
import type { Contract } from '../contracts/records';
import type { Check } from '../money/records';
import type { Ticket } from '../tickets/records';

const cents = (value: number | null) => Math.round((value ?? 0) * 100);
const fine = (value: number | null) => (value === null ? null : Math.round(value * 1e5));
const total = <T>(rows: T[], of: (row: T) => number) => rows.reduce((sum, row) => sum + of(row), 0);

/** Hundredths of a bushel at each price, in the order that loads take them. */
function pricesOn(contract: Contract): { size: number; price: number }[] {
  const priceOf = (cash: number | null, futures: number | null, basis: number | null, fees: number) =>
    cash ?? (futures === null || basis === null ? null : futures + basis - fees);
  const [futures, basis, fee] = [
    fine(contract.futuresPrice),
    fine(contract.basis),
    fine(contract.feePerBu) ?? 0,
  ];
  const piles = [{ size: cents(contract.bushels), month: contract.futuresMonth, futures, basis, fees: 0 }];
  const prices: { size: number; price: number }[] = [];
  const steps = (contract.pricings ?? []).filter((step) => !step.undone);
  for (const step of steps.sort((a, b) => a.date.localeCompare(b.date))) {
    let wanted = cents(step.bushels);
    const onMonth = piles.filter(({ month }) => month === step.futuresMonth);
    for (const pile of [...onMonth, ...piles.filter((other) => !onMonth.includes(other))]) {
      const size = Math.min(wanted, pile.size);
      [wanted, pile.size] = [wanted - size, pile.size - size];
      if (size === 0) continue;
      const spread = fine(step.spread) ?? 0;
      if (step.kind === 'roll') {
        const moved = { ...pile, size, month: step.toMonth, fees: pile.fees + (fine(step.feePerBu) ?? 0) };
        if (contract.type === 'basis' && moved.basis !== null) moved.basis -= spread;
        if (contract.type !== 'basis' && moved.futures !== null) moved.futures += spread;
        piles.push(moved);
        continue;
      }
      const fees = pile.fees + (fine(step.feePerBu) ?? fee);
      const price = priceOf(
        fine(step.pricePerBu),
        fine(step.futuresPrice) ?? pile.futures,
        fine(step.basis) ?? pile.basis,
        fees,
      );
      if (price !== null) prices.push({ size, price });
    }
  }
  for (const pile of piles) {
    const price = priceOf(fine(contract.pricePerBu), pile.futures, pile.basis, pile.fees + fee);
    if (pile.size > 0 && price !== null) prices.push({ size: pile.size, price });
  }
  const last = prices.at(-1);
  if (last && total(prices, ({ size }) => size) === cents(contract.bushels)) last.size = Infinity;
  return prices;
}

export interface ExpectedSale {
  buyerId: string | undefined;
  /** Null while nothing on it is priced. */
  balance: number | null;
}

export function expectedSales(records: {
  tickets: Ticket[];
  contracts: Contract[];
  checks: Check[];
}): Map<string, ExpectedSale> {
  const parts = records.tickets
    .filter(({ status }) => status === 'reviewed')
    .flatMap((ticket) => {
      const rest = cents(ticket.netBushels) - total(ticket.allocations, (part) => cents(part.bushels));
      return ticket.allocations.map((part) => {
        const spot = part.lotId ? `lot:${part.lotId}` : `spot:${ticket.id}:${part.id}`;
        const saleId = part.contractId ? `contract:${part.contractId}` : part.kind === 'spot' ? spot : null;
        return {
          ticket,
          saleId,
          size: part.bushels === null ? rest : cents(part.bushels),
          price: fine(part.unitPrice),
        };
      });
    })
    .filter(({ size }) => size > 0);
  const lines = records.checks.flatMap((check) => (check.status === 'recorded' ? check.lines : []));

  const expected = new Map<string, ExpectedSale>();
  for (const saleId of new Set([...parts, ...lines].flatMap(({ saleId }) => saleId ?? []))) {
    const loads = parts.filter((part) => part.saleId === saleId);
    const paid = lines.filter((line) => line.saleId === saleId);
    const contract = records.contracts.find(({ id }) => saleId === `contract:${id}`);
    const spotPrice = loads[0] ? loads[0].price : 0;
    const prices = contract
      ? pricesOn(contract)
      : spotPrice === null
        ? []
        : [{ size: Infinity, price: spotPrice }];
    let [unpriced, due] = [total(loads, ({ size }) => size), 0];
    for (const { size, price } of prices) {
      due += Math.floor((Math.min(size, unpriced) * price + 50_000) / 1e5);
      unpriced -= Math.min(size, unpriced);
    }
    let balance = due - total(paid, (line) => cents(line.dollars) - cents(line.overcharged));
    if (unpriced > 0 || prices.length === 0) balance = Math.max(0, balance);
    if (paid.length > 0 && Math.abs(balance) <= new Set(loads.map(({ ticket }) => ticket)).size) balance = 0;
    const buyerId = contract?.buyerId ?? loads[0]?.ticket.buyerId ?? undefined;
    expected.set(saleId, { buyerId, balance: prices.length === 0 && balance === 0 ? null : balance });
  }
  return expected;
}

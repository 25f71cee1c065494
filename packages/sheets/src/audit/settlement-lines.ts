import { apportionDeductions, byKind, type Deduction, exact, type SettlementLine } from '@grain/ledger';
import { totalOf } from './read-foot';
import { type Share, worthOf } from './shares';

function grouped(shares: Share[], keyOf: (share: Share) => string): [string, Share[]][] {
  const groups = new Map<string, Share[]>();
  for (const share of shares) if (!groups.get(keyOf(share))?.push(share)) groups.set(keyOf(share), [share]);
  return [...groups];
}

/** The check as the buyer wrote it, for `settlement.record`. What it leaves unpaid stays owed. */
export function settlementLines(shares: Share[], onWholeCheck: Deduction[]): SettlementLine[] {
  const sales = grouped(shares, ({ load }) => load.sale.id);
  const spread = apportionDeductions(
    onWholeCheck,
    sales.map(([, paid]) => exact.sumOf(paid, worthOf)),
  );
  return sales.map(([saleId, paid], at) => {
    const deductionLines = byKind([...paid.flatMap((share) => share.deductions), ...(spread[at] ?? [])]);
    const tickets = grouped(paid, ({ load }) => load.ticket.id)
      .map(([ticketId, parts]) => ({ ticketId, bushels: exact.sumOf(parts, (part) => part.bushels) }))
      .filter(({ bushels }) => bushels > 0);
    const isStated = paid.every(({ value }) => value !== null);
    const amount = isStated
      ? Math.max(0, exact.subtract(exact.sumOf(paid, worthOf), totalOf(deductionLines)))
      : null;
    return { saleId, tickets, deductionLines, amount };
  });
}

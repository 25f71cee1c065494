import type { Delivery } from '../../deliveries/records';
import { setFlags } from '../../kernel/flag';
import { placeLines } from '../../money/figure-check';
import type { Check, CheckLine, Payment, Sale } from '../../money/records';
import { atOnePrice, type SaleFacts } from '../../money/sale';
import { linesOfShare, type Share } from '../../money/shares';
import { paymentsOf, withSums } from '../../money/write-check';
import { sumOf } from '../../values/exact';
import { groupsOf } from '../../values/groups';
import type { StoredTables } from '../step';

type OldPayment = Payment & Pick<Check, 'flags'> & Pick<Share, 'tickets'> & { settlementId: string | null };

function oldestFirst(a: Pick<Payment, 'id' | 'date' | 'entry'>, b: typeof a): number {
  return a.date.localeCompare(b.date) || a.entry - b.entry || (a.id < b.id ? -1 : 1);
}

/** Each payment with the loads that it was taken to have paid: those that it named, or else the oldest left. */
export function placePayments(tables: StoredTables): OldPayment[] {
  const sales = new Map(tables.get<Sale>('sales').map((sale) => [sale.id, sale]));
  const hauled = groupsOf(tables.get<Delivery>('deliveries'), (delivery) => delivery.destination);
  const loads = new Map(hauled.map((group) => [group[0].destination, group]));
  const namesNone = (payment: OldPayment): number => Number(payment.tickets.length === 0);

  return groupsOf(tables.get<OldPayment>('payments'), (payment) => payment.saleId).flatMap((payments) => {
    const { saleId } = payments[0];
    const sale = sales.get(saleId ?? '');
    const facts: SaleFacts | undefined = sale && {
      terms: { ...sale, prices: atOnePrice(sale.pricePerBu) },
      deliveries: loads.get(saleId)?.sort(oldestFirst) ?? [],
      payments: [],
    };
    const accounts = new Map(facts ? [[saleId, facts]] : []);
    payments.sort((a, b) => namesNone(a) - namesNone(b) || oldestFirst(a, b));
    return payments.map((old) => {
      const entered = linesOfShare(facts, { ...old, paymentId: old.id, tickets: saleId ? old.tickets : [] });
      const { lines } = placeLines(accounts, { ...old, deductionLines: [], lines: entered });
      if (old.status === 'recorded') facts?.payments.push({ ...old, lines });
      return { ...old, lines };
    });
  });
}

/** A settlement's payments make one check, but for any that was voided or given another day or number by itself. */
export function gatherChecks(
  tables: StoredTables,
  payments: OldPayment[],
  renamed: Map<string, string>,
): void {
  const isVoid = (payment: OldPayment): number => Number(payment.status === 'void');
  payments.sort((a, b) => isVoid(a) - isVoid(b) || a.id.length - b.id.length || (a.id < b.id ? -1 : 1));
  const taken = new Set(payments.map(({ id }) => id));
  const checks = groupsOf(payments, ({ id, settlementId, status, date, method, reference }) =>
    JSON.stringify([settlementId ?? [id], status, date, method, reference]),
  ).map((group) => {
    const { checkId: _checkId, saleId: _saleId, tickets: _tickets, settlementId, ...first } = group[0];
    const id = settlementId && !taken.has(settlementId) ? settlementId : first.id;
    taken.add(id);
    const lines = group
      .flatMap((payment) => payment.lines)
      .map((line): CheckLine => ({ ...line, saleId: renamed.get(line.saleId ?? '') ?? line.saleId }));
    const amount = sumOf(group, (payment) => payment.amount);
    const reason = group.find((payment) => payment.reason)?.reason ?? null;
    const check = {
      ...first,
      id,
      ownerId: null,
      amount,
      lines,
      reason,
      deductionLines: [],
      referenceKey: null,
      flagged: false,
    };
    return withSums(
      setFlags(
        check,
        group.flatMap((payment) => payment.flags),
      ),
    );
  });
  tables.set('checks', checks);
  tables.set('payments', checks.flatMap(paymentsOf));
}

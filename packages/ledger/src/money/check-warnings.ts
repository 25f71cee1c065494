import type { FarmReader } from '../kernel/farm-reader';
import type { Warning } from '../kernel/outcome';
import { subtract, sumOf } from '../values/exact';
import { formatDay, formatDollars } from '../values/format';
import { groupsOf } from '../values/groups';
import type { Accounts, FiguredCheck } from './figure-check';
import { loadsOf } from './loads';
import type { Check, CheckLine } from './records';
import { figureSale, type SaleFacts } from './sale';
import { paymentsOf } from './write-check';

/** "Check 88107". */
export function checkName({ method, reference }: Pick<Check, 'method' | 'reference'>): string {
  return [method, reference].filter(Boolean).join(' ');
}

/** By number where both have one. Otherwise by the day and a sale on which `a` names no load. */
function isSameCheck(a: Check, b: Check): boolean {
  if (a.amount !== b.amount || a.buyerId !== b.buyerId) return false;
  if (a.referenceKey && b.referenceKey) return a.referenceKey === b.referenceKey;
  const saleIds = new Set(
    a.lines.flatMap(({ saleId, ticketId, origin }) => (origin === 'covered' || !ticketId ? [saleId] : [])),
  );
  return a.amount > 0 && a.date === b.date && b.lines.some(({ saleId }) => saleIds.has(saleId));
}

export async function duplicateCheck(
  farm: FarmReader,
  check: Check,
  before: Check | undefined,
): Promise<Warning[]> {
  const { id, buyerId, date, referenceKey } = check;
  if (before?.referenceKey === referenceKey && isSameCheck(check, before)) return [];
  const others = [
    ...(referenceKey ? await farm.range('checks', { index: 'byReference', key: [referenceKey] }) : []),
    ...(await farm.range('checks', { index: 'byBuyer', key: [buyerId], from: date, to: date })),
  ];
  const twin = others.find(
    (other) => other.id !== id && other.status === 'recorded' && isSameCheck(check, other),
  );
  if (!twin) return [];
  const message = `${checkName(twin)} for ${formatDollars(twin.amount)} is already recorded, dated ${formatDay(twin.date)}.`;
  return [{ code: 'duplicate_check', message, recordId: twin.id }];
}

/** A January check that is given last year's number would put its money in the wrong tax year. */
export async function earlyCheck(farm: FarmReader, check: Check, before: Check): Promise<Warning[]> {
  const known = new Set(before.date === check.date ? before.lines.map(({ ticketId }) => ticketId) : []);
  for (const { ticketId, dollars } of check.lines) {
    const ticket = ticketId && dollars > 0 && !known.has(ticketId) && (await farm.get('tickets', ticketId));
    if (!ticket || ticket.sortDate <= check.date) continue;
    const message = `It is dated ${formatDay(check.date)}, and pays a load that was only delivered on ${formatDay(ticket.sortDate)}.`;
    return [{ code: 'early_check', message, recordId: ticket.id }];
  }
  return [];
}

export function differenceWarning({ expected, difference }: FiguredCheck): Warning[] {
  if (difference === 0) return [];
  const by = `${formatDollars(Math.abs(difference))} ${difference < 0 ? 'less' : 'more'}`;
  const follows =
    difference < 0 ? 'That much stays owed.' : 'That much is kept as money that matches no load.';
  const message = `The check is ${by} than the ${formatDollars(expected)} that these tickets come to. ${follows}`;
  return [{ code: 'settlement_difference', message }];
}

async function paidAgain(farm: FarmReader, facts: SaleFacts, lines: CheckLine[]): Promise<Warning[]> {
  const paid = new Set(
    loadsOf(facts).flatMap((load) => (load.paidBu > 0 && load.unpaidBu === 0 ? load.ticketId : [])),
  );
  const again = lines.find(({ ticketId, bushels }) => bushels > 0 && ticketId && paid.has(ticketId));
  const ticket = again?.ticketId && (await farm.get('tickets', again.ticketId));
  if (!ticket) return [];
  return [
    {
      code: 'over_balance',
      message: `Ticket ${ticket.ticketNo ?? ''} was paid by an earlier check.`,
      recordId: facts.terms.id,
    },
  ];
}

/** Only the sales that the check now pays more on than it did. */
export async function saleWarnings(
  farm: FarmReader,
  accounts: Accounts,
  check: Check,
  before: Check | undefined,
): Promise<Warning[]> {
  const paidOn = (lines: CheckLine[]): number => sumOf(lines, (line) => line.dollars);
  const earlier = new Map(
    groupsOf(before?.lines ?? [], (line) => line.saleId).map((lines) => [lines[0].saleId, paidOn(lines)]),
  );
  const warnings: Warning[] = [];
  for (const payments of groupsOf(paymentsOf(check), (payment) => payment.saleId)) {
    const facts = accounts.get(payments[0].saleId);
    const lines = payments.flatMap((payment) => payment.lines);
    if (!facts || paidOn(lines) <= (earlier.get(facts.terms.id) ?? 0)) continue;
    const recordId = facts.terms.id;
    const after = figureSale({ ...facts, payments: [...facts.payments, ...payments] });
    const over = subtract(0, after?.balance ?? 0);
    if (after?.advance) {
      const message =
        after.amountDue === null
          ? 'This sale has no price yet, so the payment is an advance.'
          : `${formatDollars(after.advance)} is more than the priced bushels come to, so it is an advance on the rest.`;
      warnings.push({ code: 'advance_on_unpriced', message, recordId });
    } else if (over > 0) {
      const left = formatDollars(Math.max(0, figureSale(facts)?.balance ?? 0));
      const message = `This is more than the balance of ${left}: the sale will be overpaid by ${formatDollars(over)}.`;
      warnings.push({ code: 'over_balance', message, recordId });
    } else if (!before) warnings.push(...(await paidAgain(farm, facts, lines)));
  }
  return warnings;
}

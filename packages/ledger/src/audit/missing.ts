import type { SaleLoad } from '../money/loads';
import { groupsOf } from '../values/groups';
import { type Finding, leftOff } from './findings';

const MAY_BE_NEXT = 'Hauled after the sheet’s last load, so ask if it is on the next check';

/**
 * Of the unpaid loads that a statement does not list, it should have had those within its days, and those of the
 * sales that it pays that were hauled by the day of the check. The rest are only `alsoUnpaid`.
 */
export function findMissing(
  unlisted: SaleLoad[],
  listed: SaleLoad[],
  days: string[],
  checkDate: string,
): { missing: Finding[]; alsoUnpaid: Finding[] } {
  const [firstDay = checkDate, lastDay = ''] = [days[0], days.at(-1)];
  const crops = new Set(listed.map(({ sale }) => sale.crop));
  const sales = new Set(listed.map(({ sale }) => sale.id));
  const lastPayments = new Set(listed.flatMap(({ sale, paidBu }) => (paidBu > 0 ? sale.id : [])));
  const isExpected = ({ ticket, sale, paidBu }: SaleLoad): boolean => {
    const date = ticket.date ?? '';
    const isInItsDays = date >= firstDay && date <= lastDay && crops.has(sale.crop);
    const isDue = sale.date <= checkDate && (sale.payOn ?? '') <= checkDate;
    const isOnItsSale = date <= checkDate && sales.has(sale.id);
    const isOpen = paidBu === 0 || lastPayments.has(sale.id);
    return !ticket.isOpeningBalance && isOpen && ((isInItsDays && isDue) || isOnItsSale);
  };
  const tickets = groupsOf(
    unlisted.filter(({ pricePerBu }) => pricePerBu !== null),
    (load) => load.ticketId,
  );
  return {
    missing: tickets
      .filter((loads) => loads.some(isExpected))
      .map((loads) => leftOff(loads, (loads[0].ticket.date ?? '') > lastDay ? [MAY_BE_NEXT] : [])),
    alsoUnpaid: tickets.filter((loads) => !loads.some(isExpected)).map((loads) => leftOff(loads)),
  };
}

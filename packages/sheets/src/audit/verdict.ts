import { countOf, exact, formatDollars, formatNumber, type Ticket } from '@grain/ledger';
import type { Audit } from './audit-check';

function clause(found: { ticket: Ticket }[], what: string, dollars: number): string[] {
  const [only, another] = found;
  if (!only) return [];
  const who = another
    ? `${countOf(found.length, 'ticket')} are`
    : `ticket ${only.ticket.ticketNo ?? 'with no number'} is`;
  return [`${who} ${what}${dollars ? `, ${formatDollars(Math.abs(dollars))}` : ''}`];
}

/** "30 of 31 agree; ticket 20533 is missing, $4,459.38". */
export function verdictOf({ agreed, differing, missing, strays }: Audit): string {
  const all = agreed.length + differing.length + missing.length + strays.length;
  if (all === 0) return 'This sheet lists no tickets';
  if (strays.length === all && strays.every(({ why }) => why === 'paid'))
    return 'Every ticket on this sheet is already recorded as paid';
  const isShort = ({ shortDollars, ours, theirs }: Audit['differing'][number]): boolean =>
    shortDollars === 0 ? theirs.bushels < ours.bushels : shortDollars > 0;
  const [short, over] = [differing.filter(isShort), differing.filter((found) => !isShort(found))];
  return [
    `${formatNumber(agreed.length)} of ${formatNumber(all)} ${all === 1 ? 'agrees' : 'agree'}`,
    ...clause(
      missing,
      'missing',
      exact.sumOf(missing, ({ dollars }) => dollars),
    ),
    ...clause(
      short,
      'paid short',
      exact.sumOf(short, ({ shortDollars }) => shortDollars),
    ),
    ...clause(
      over,
      'overpaid',
      exact.sumOf(over, ({ shortDollars }) => shortDollars),
    ),
    ...(strays.length > 0
      ? [`${countOf(strays.length, 'row')} ${strays.length === 1 ? 'matches' : 'match'} no unpaid ticket`]
      : []),
  ].join('; ');
}

import { sumOf } from '../values/exact';
import { countOf, formatDollars, formatNumber } from '../values/format';
import type { Audit } from './audit-check';
import type { Finding } from './findings';

function clause(found: Finding[], what: string): string[] {
  const [only, another] = found;
  if (!only) return [];
  const who = another
    ? `${countOf(found.length, 'ticket')} are`
    : `ticket ${only.ticketNo ?? 'with no number'} is`;
  const dollars = Math.abs(sumOf(found, (each) => each.dollars));
  return [`${who} ${what}${dollars ? `, ${formatDollars(dollars)}` : ''}`];
}

/** "30 of 31 agree; ticket 20533 is missing, $4,459.38". */
export function verdictOf({ rows, onCheck }: Audit): string {
  const having = (kind: Finding['finding']): Finding[] => rows.filter(({ finding }) => finding === kind);
  const [differing, strays] = [having('differs'), having('unmatched')];
  if (rows.length === 0) return 'This sheet lists no tickets';
  const owed = sumOf(onCheck, ({ dollars }) => Math.max(0, dollars));
  return [
    ...(onCheck.length > 0
      ? [owed > 0 ? `The check is ${formatDollars(owed)} short` : 'The check needs a look']
      : []),
    `${formatNumber(having('agrees').length)} of ${formatNumber(rows.length)} ${onCheck.length > 0 ? 'loads ' : ''}${rows.length === 1 ? 'agrees' : 'agree'}`,
    ...clause(having('missing'), 'missing'),
    ...clause(
      differing.filter(({ dollars }) => dollars > 0),
      'paid short',
    ),
    ...clause(
      differing.filter(({ dollars }) => dollars < 0),
      'overpaid',
    ),
    ...clause(
      differing.filter(({ dollars }) => dollars === 0),
      'paid differently',
    ),
    ...(strays.length > 0
      ? [`${countOf(strays.length, 'row')} ${strays.length === 1 ? 'matches' : 'match'} no load`]
      : []),
  ].join('; ');
}

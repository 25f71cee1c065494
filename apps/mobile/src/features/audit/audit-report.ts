import { type Audit, formatDay, formatDollars, verdictOf } from '@grain/ledger';

import { bushelsColumn, dollarsColumn, type Report, section } from '@/features/report-page';

/** The findings as a page to hand to the buyer, before anything is recorded. */
export function auditReport(audit: Audit, { reference, date }: { reference: string; date: string }): Report {
  const found = audit.rows
    .filter(({ finding }) => finding !== 'agrees')
    .map((finding) => ({ ...finding, ticketIds: finding.ticket ? [finding.ticket.id] : [] }));
  const tickets = (title: string, kind: string, dollars: string): Report['sections'][number] =>
    section(
      title,
      found.filter(({ finding }) => finding === kind),
      [
        { title: 'Ticket', value: ({ ticketNo }) => ticketNo },
        { title: 'Why', under: true, value: ({ reasons }) => reasons.join('. ') },
        { title: 'Date', kind: 'day', value: ({ ticket }) => ticket?.date ?? null },
        bushelsColumn('Bushels', ({ bushels }) => bushels),
        dollarsColumn(dollars, (finding) => finding.dollars, { lead: true }),
      ],
    );
  return {
    title: `Audit of check ${reference}`.trim(),
    period: date && formatDay(date),
    figures: [{ label: 'Still owed after this check', value: formatDollars(audit.shortBy), ticketIds: [] }],
    cautions: audit.onCheck.map(({ message }) => `${message}.`),
    sections: [
      tickets('Missing from the check', 'missing', 'Owed'),
      tickets('Paid differently', 'differs', 'Short'),
      tickets('Not matched', 'unmatched', 'Paid'),
    ],
    empty: 'Every load agrees.',
    notes: [`${verdictOf(audit)}.`, ...audit.notes],
  };
}

/** The page that goes to a buyer whose check left something out. It asks; it does not accuse. */
import {
  checkName,
  exact,
  type FarmReader,
  formatDay,
  formatDollars,
  formatNumber,
  formatPrice,
  formatTwoDecimals,
  groupsOf,
  OWED_WORDS,
  type OwedLine,
  type SaleFilter,
  ticketsBehind,
  type Traced,
} from '@grain/ledger';

import { readNames } from '@/features/lists';
import { type ColumnOf, dollarsColumn, type Exhibit, type Report, section } from '@/features/report-page';
import { ticketTitle } from '@/features/tickets';

import { describeOwed } from '../owed-listing';
import type { Titled } from '../sale-names';
import { statementOf } from './statement';

type Claimed = Titled<OwedLine> & Traced;

/** A page holds its photos whole, and a phone has only so much memory. */
const MOST_EXHIBITS = 40;

const bu = (bushels: number): string => `${formatTwoDecimals(bushels)} bu`;
const lbs = (pounds: number | null): string | null =>
  pounds === null ? null : `${formatNumber(pounds)} lbs`;

/** One load's lines, with the arithmetic that leads to them. */
function exhibitOf(lines: [Claimed, ...Claimed[]]): Exhibit[] {
  const [{ ticket, load, sale, title }] = lines;
  if (!ticket || !load) return [];
  const { bushels, pricePerBu, due, paidBu, paidDollars } = load;
  const { scaleBushels, netBushels, standardLbsPerBu } = ticket;
  const steps: [string, string | null | false][] = [
    ['Gross', lbs(ticket.grossLbs)],
    ['Less tare', lbs(ticket.tareLbs)],
    ['Net weight', lbs(ticket.netLbs)],
    [`Divided by ${standardLbsPerBu} lbs a bushel`, scaleBushels !== null && bu(scaleBushels)],
    ['Net bushels on the ticket', netBushels !== null && netBushels !== scaleBushels && bu(netBushels)],
    [
      sale.contractId ? `The part on ${title}` : 'The part on this sale',
      bushels !== netBushels && bu(bushels),
    ],
    [`Due at ${formatPrice(pricePerBu ?? 0)} a bushel`, pricePerBu !== null && formatDollars(due)],
    [`Less paid on ${bu(paidBu)}`, paidDollars !== 0 && formatDollars(paidDollars)],
    ...lines.map(({ kind, dollars }): [string, string] => [OWED_WORDS[kind], formatDollars(dollars)]),
  ];
  return [
    {
      title: `${ticketTitle(ticket)}, ${formatDay(ticket.sortDate)}`,
      steps: steps.flatMap(([label, figure]): Exhibit['steps'] => (figure ? [[label, figure]] : [])),
      photoOf: ticket.photoKey && ticket.id,
    },
  ];
}

const traced = (line: Titled<OwedLine>): Claimed => ({
  ...line,
  ticketIds: line.ticket ? [line.ticket.id] : [],
});

/** Every line of what the buyer owes. Loads hauled after `through` are one line, so the total is always Outstanding. */
export async function claimReport(farm: FarmReader, filter: SaleFilter, through: string): Promise<Report> {
  const names = await readNames(farm);
  const statement = filter.buyerId
    ? await statementOf(farm, filter)
    : { owed: [], overpaid: [], unmatched: [] };
  const all = statement.owed.map(traced);
  const isLater = ({ kind, ticket }: Claimed): boolean =>
    kind === 'left_off' && (ticket?.sortDate ?? '') > through;
  const [lines, later] = [all.filter((line) => !isLater(line)), all.filter(isLater)];
  const figure = (label: string, some: Claimed[]): Report['figures'][number] => ({
    label,
    value: formatDollars(exact.sumOf(some, (line) => line.dollars)),
    ticketIds: ticketsBehind(some),
  });
  const columns: ColumnOf<Claimed>[] = [
    { title: 'Ticket', value: ({ ticket, title }) => (ticket ? ticketTitle(ticket) : title) },
    {
      title: 'Sale',
      under: true,
      value: ({ sale, ticket, title }) => ticket && (sale.id.startsWith('spot:') ? 'Spot' : title),
    },
    { title: 'Date', kind: 'day', value: ({ ticket }) => ticket?.date ?? null },
    { title: 'Why', value: describeOwed },
    { title: 'Price', kind: 'price', value: ({ load }) => load?.pricePerBu ?? null },
    dollarsColumn('Owed', (line) => line.dollars, { lead: true }),
  ];
  const loads = groupsOf(
    lines.filter(({ ticket }) => ticket),
    ({ load }) => load,
  );
  return {
    title: `Unpaid loads: ${names.buyer(filter.buyerId ?? null)}`,
    period: `Delivered through ${formatDay(through)}`,
    figures: [
      figure('Owed, before deductions', all),
      ...(later.length > 0
        ? [figure('On the lines below', lines), figure('On loads hauled since', later)]
        : []),
    ],
    sections: [
      section('Not paid in full', lines, columns),
      section(
        'Apart: paid to us, and matching no load',
        statement.unmatched.map((money) => ({ ...money, ticketIds: [] })),
        [
          { title: 'Check', value: ({ payment }) => checkName(payment) },
          { title: 'Listed as', under: true, value: ({ note }) => note },
          { title: 'Date', kind: 'day', value: ({ payment }) => payment.date },
          dollarsColumn('Paid', (money) => money.dollars, { lead: true }),
        ],
      ),
      section('Apart: overpaid', statement.overpaid.map(traced), columns),
    ],
    empty: 'No priced load that was delivered by this date is unpaid.',
    exhibits: loads.slice(0, MOST_EXHIBITS).flatMap(exhibitOf),
    notes: [
      'By our records these loads have not been paid in full. Please check them against yours.',
      loads.length > MOST_EXHIBITS
        ? `In print, the photo and arithmetic of the oldest ${MOST_EXHIBITS} tickets follow.`
        : 'In print, each ticket’s photo and arithmetic follow.',
    ],
  };
}

/** The page that goes to a buyer whose check left something out. It asks; it does not accuse. */
import {
  exact,
  type FarmReader,
  formatDay,
  formatDollars,
  formatNumber,
  formatPrice,
  formatTwoDecimals,
  type SaleLoad,
  ticketsBehind,
  type Traced,
  unpaidLoads,
} from '@grain/ledger';

import { readNames } from '@/features/lists';
import {
  bushelsColumn,
  bushelsFigure,
  dollarsColumn,
  type Exhibit,
  type Report,
  section,
} from '@/features/report-page';
import { ticketTitle } from '@/features/tickets';

import { saleTitle, type Titled } from '../sale-names';

type Claimed = Titled<SaleLoad> & Traced;

/** A page holds its photos whole, and a phone has only so much memory. */
const MOST_EXHIBITS = 40;

const bu = (bushels: number): string => `${formatTwoDecimals(bushels)} bu`;
const lbs = (pounds: number | null): string | null =>
  pounds === null ? null : `${formatNumber(pounds)} lbs`;

function exhibitOf({ ticket, sale, title, bushels, paidBu, unpaidBu, unpaidDollars }: Claimed): Exhibit {
  const { scaleBushels, netBushels, standardLbsPerBu } = ticket;
  const steps: [string, string | null | false][] = [
    ['Gross', lbs(ticket.grossLbs)],
    ['Less tare', lbs(ticket.tareLbs)],
    ['Net weight', lbs(ticket.netLbs)],
    [`Divided by ${standardLbsPerBu} lbs a bushel`, scaleBushels !== null && bu(scaleBushels)],
    ['Net bushels on the ticket', netBushels !== null && netBushels !== scaleBushels && bu(netBushels)],
    [sale.contractId ? `The part on ${title}` : 'The part sold spot', bushels !== netBushels && bu(bushels)],
    ['Less bushels paid', bu(paidBu)],
    ['Not paid', bu(unpaidBu)],
    [`Owed at ${formatPrice(sale.pricePerBu ?? 0)} a bushel`, formatDollars(unpaidDollars ?? 0)],
  ];
  return {
    title: `${ticketTitle(ticket)}, ${formatDay(ticket.sortDate)}`,
    steps: steps.flatMap(([label, figure]): Exhibit['steps'] => (figure ? [[label, figure]] : [])),
    photoOf: ticket.photoKey && ticket.id,
  };
}

export async function claimReport(farm: FarmReader, buyerId: string, through: string): Promise<Report> {
  const names = await readNames(farm);
  const loads: Claimed[] = [];
  for (const load of buyerId ? await unpaidLoads(farm, buyerId) : []) {
    if (load.unpaidDollars === null || load.ticket.sortDate > through) continue;
    loads.push({ ...load, title: await saleTitle(farm, load.sale.id), ticketIds: [load.ticket.id] });
  }
  const owed = formatDollars(exact.sumOf(loads, (load) => load.unpaidDollars));
  return {
    title: `Unpaid loads: ${names.buyer(buyerId)}`,
    period: `Delivered through ${formatDay(through)}`,
    figures: [
      { label: 'Owed, before deductions', value: owed, ticketIds: ticketsBehind(loads) },
      bushelsFigure('Not paid', loads, (load) => load.unpaidBu),
    ],
    sections: [
      section('Not paid in full', loads, [
        { title: 'Ticket', value: ({ ticket }) => ticketTitle(ticket) },
        { title: 'Crop', under: true, value: ({ sale }) => names.crop(sale.crop) },
        { title: 'Sale', under: true, value: ({ sale, title }) => (sale.contractId ? title : 'Spot') },
        { title: 'Date', kind: 'day', value: ({ ticket }) => ticket.date },
        bushelsColumn('Delivered bu', (load) => load.bushels),
        bushelsColumn('Paid bu', (load) => load.paidBu),
        bushelsColumn('Unpaid bu', (load) => load.unpaidBu),
        { title: 'Price', kind: 'price', value: ({ sale }) => sale.pricePerBu },
        dollarsColumn('Owed', (load) => load.unpaidDollars, { lead: true }),
      ]),
    ],
    empty: 'No priced load that was delivered by this date is unpaid.',
    exhibits: loads.slice(0, MOST_EXHIBITS).map(exhibitOf),
    notes: [
      'By our records these loads have not been paid in full. Please check them against yours.',
      loads.length > MOST_EXHIBITS
        ? `In print, the photo and arithmetic of the oldest ${MOST_EXHIBITS} tickets follow.`
        : 'In print, each ticket’s photo and arithmetic follow.',
    ],
  };
}

/** Which of the farm's tickets each row of a statement pays. */
import type { FarmReader } from '../kernel/farm-reader';
import { matchBuyer } from '../lists/match-buyer';
import { numberKeyOf, plainNumber } from '../tickets/number';
import type { Ticket } from '../tickets/records';
import type { Statement, StatementRow } from './statement';

const ROWS_THAT_VOTE = 50;

/** As printed, and then each long part: a buyer's "010-7001" and "7001-01" are the 7001 on the ticket. */
function numbersOf({ ticketNo, otherNos }: StatementRow): string[] {
  const printed = [...(ticketNo ? [ticketNo] : []), ...otherNos];
  const parts = printed.flatMap((number) => number.split(/[-/. ]/)).filter((part) => /[1-9]\d{2}/.test(part));
  return [...new Set([...printed, ...parts.sort((a, b) => b.length - a.length)])];
}

/** From any buyer and in any state. Letters are not compared: "BI 110366" is the 110366 that the driver typed. */
function ticketsNumbered(farm: FarmReader, ticketNo: string): Promise<Ticket[]> {
  const key = numberKeyOf(ticketNo);
  const digits = key.slice(0, key.indexOf('!'));
  const span = digits ? { from: `${digits}!`, to: `${digits}!\uffff` } : { from: key, to: key };
  return farm.range('tickets', { index: 'byNumber', ...span });
}

/** The buyer who has the most of the statement's tickets, or else the one on its letterhead. */
export async function likelyBuyer(farm: FarmReader, { rows, buyer }: Statement): Promise<string | undefined> {
  const named = buyer ? (await matchBuyer(farm, buyer))?.buyer.id : undefined;
  const votes = new Map<string, number>(named ? [[named, 1.5]] : []);
  for (const row of rows.slice(0, ROWS_THAT_VOTE)) {
    for (const number of numbersOf(row)) {
      for (const { buyerId, date } of await ticketsNumbered(farm, number)) {
        if (buyerId) votes.set(buyerId, (votes.get(buyerId) ?? 0) + (date === row.date ? 2 : 1));
      }
    }
  }
  return [...votes].sort((a, b) => b[1] - a[1])[0]?.[0];
}

export interface Match {
  ticket?: Ticket;
  /** It was found by its day and size, under another number. */
  isRenumbered?: boolean;
}

/** `unpaid` are the buyer's tickets that are still owed. They are preferred, since numbers come round again. */
export async function matchRows(
  farm: FarmReader,
  buyerId: string,
  rows: StatementRow[],
  unpaid: Map<string, Ticket>,
): Promise<Match[]> {
  const taken = new Set<string>();
  async function numbered(row: StatementRow): Promise<Ticket | undefined> {
    if (row.ticketId) return farm.get('tickets', row.ticketId);
    const fit = ({ id, ticketNo, date, status }: Ticket): number =>
      8 * Number(plainNumber(ticketNo ?? '') === plainNumber(row.ticketNo ?? '')) +
      4 * Number(date === row.date && status !== 'void') +
      2 * Number(unpaid.has(id)) +
      Number(!taken.has(id));
    for (const number of numbersOf(row)) {
      const theirs = (await ticketsNumbered(farm, number)).filter(
        (ticket) => ticket.buyerId === buyerId || unpaid.has(ticket.id),
      );
      if (theirs.length > 0) return theirs.sort((a, b) => fit(b) - fit(a))[0];
    }
    return undefined;
  }

  const matches: Match[] = [];
  for (const row of rows) {
    const ticket = await numbered(row);
    if (ticket) taken.add(ticket.id);
    matches.push({ ticket });
  }
  // A number can be misread or mistyped. The same day and the same size, to the pound, is the same load.
  return matches.map((match, at) => {
    if (match.ticket) return match;
    const row = rows[at]!;
    const ticket = [...unpaid.values()].find(
      ({ id, date, netBushels, netLbs }) =>
        !taken.has(id) &&
        date === row.date &&
        (netBushels === row.quantity || (!!netLbs && netLbs === row.netLbs)),
    );
    if (ticket) taken.add(ticket.id);
    return { ticket, isRenumbered: !!ticket };
  });
}

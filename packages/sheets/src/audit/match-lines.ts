/** Which of the farm's tickets each row of a sheet pays. */
import { type FarmReader, numberKeyOf, plainNumber, type SaleLoad, type Ticket } from '@grain/ledger';
import type { SheetLine } from './read-settlement';

export interface Load extends SaleLoad {
  /** What earlier checks paid on a load that this one pays the rest of. */
  before?: { bushels: number; dollars: number };
}

/** A ticket that is not fully paid, with its part on each sale, and the rows that pay it. */
export interface OpenTicket {
  ticket: Ticket;
  loads: Load[];
  lines: SheetLine[];
}

/** A buyer's "BI 110366" is the 110366 that the driver typed. */
function digitsOf(ticketNo: string | null): string {
  return numberKeyOf(ticketNo).split('!')[0] || plainNumber(ticketNo ?? '');
}

/** The farm's tickets with this number, from any buyer and in any state. */
export function ticketsNumbered(farm: FarmReader, ticketNo: string | null): Promise<Ticket[]> {
  if (ticketNo === null) return Promise.resolve([]);
  const key = numberKeyOf(ticketNo);
  const digits = key.slice(0, key.indexOf('!'));
  const span = digits ? { from: `${digits}!`, to: `${digits}!\uffff` } : { from: key, to: key };
  return farm.range('tickets', { index: 'byNumber', ...span });
}

/** The buyer who has the most of the sheet's tickets. */
export async function likelyBuyer(farm: FarmReader, lines: SheetLine[]): Promise<string | undefined> {
  const votes = new Map<string, number>();
  for (const line of lines.slice(0, 50)) {
    for (const { buyerId, date } of await ticketsNumbered(farm, line.ticketNo)) {
      if (buyerId) votes.set(buyerId, (votes.get(buyerId) ?? 0) + (date === line.date ? 2 : 1));
    }
  }
  return [...votes].sort((a, b) => b[1] - a[1])[0]?.[0];
}

export async function matchLines(
  farm: FarmReader,
  buyerId: string,
  loads: Load[],
  lines: SheetLine[],
): Promise<{ open: OpenTicket[]; strays: { line: SheetLine; ticket?: Ticket }[] }> {
  const open = new Map<string, OpenTicket>();
  for (const load of loads) {
    const entry = open.get(load.ticket.id) ?? { ticket: load.ticket, loads: [], lines: [] };
    open.set(load.ticket.id, entry);
    entry.loads.push(load);
  }

  const unplaced: { line: SheetLine; ticket?: Ticket }[] = [];
  for (const line of lines) {
    const fit = ({ id, ticketNo, date, status }: Ticket): number =>
      8 * Number(plainNumber(ticketNo ?? '') === plainNumber(line.ticketNo ?? '')) +
      4 * Number(date === line.date && status !== 'void') +
      2 * Number(open.has(id)) +
      Number(open.get(id)?.lines.length === 0);
    const theirs = (await ticketsNumbered(farm, line.ticketNo)).filter(
      (ticket) => ticket.buyerId === buyerId || open.has(ticket.id),
    );
    const [ticket] = theirs.sort((a, b) => fit(b) - fit(a));
    const entry = ticket && open.get(ticket.id);
    if (entry) entry.lines.push(line);
    else unplaced.push({ line, ticket });
  }

  // A number can be misread or mistyped. The same day and the same size, to the pound, is the same load.
  const strays = unplaced.filter(({ line, ticket }) => {
    const isSameLoad = ({ ticket: { date, netBushels, netLbs }, lines }: OpenTicket): boolean =>
      lines.length === 0 &&
      date === line.date &&
      (netBushels === line.bushels || (netLbs !== null && netLbs === line.netLbs));
    const entry = ticket ? undefined : [...open.values()].find(isSameLoad);
    entry?.lines.push(line);
    return !entry;
  });
  return { open: [...open.values()], strays };
}

export function isNumberedAlike({ ticket, lines }: OpenTicket): boolean {
  return lines.every((line) => digitsOf(line.ticketNo) === digitsOf(ticket.ticketNo));
}

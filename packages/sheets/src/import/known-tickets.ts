/** Finds the ticket that a row repeats or corrects, among those that were scanned, typed or imported before. */
import { numberKeyOf, type Ticket } from '@grain/ledger';
import type { ImportWork } from './import-kind';

export interface Load extends Pick<Ticket, 'ticketNo' | 'date' | 'crop' | 'netBushels' | 'netLbs'> {
  /** The buyers that the row's name may mean. None, if it is blank. */
  buyerIds: string[];
}

/** A scanned ticket may hold the bushels after shrink, where the file has them before it, or only the weights. */
function isSameSize(load: Load, { netBushels, scaleBushels, netLbs }: Ticket): boolean {
  if (load.netLbs !== null && load.netLbs === netLbs) return true;
  if (load.netBushels !== null) return load.netBushels === netBushels || load.netBushels === scaleBushels;
  return load.netLbs === null && netLbs === null && netBushels === null;
}

/** Each ticket answers for one row, so the second of two like rows is new if the farm has only one. */
export function ticketClaimer({
  farm,
  claimed,
  earlier,
}: ImportWork): (load: Load) => Promise<Ticket | undefined> {
  let unnumbered: Map<string | null, Ticket[]> | undefined;
  let leftOver: Ticket[] | undefined;
  const numbered = (key: string): Promise<Ticket[]> =>
    farm.range('tickets', { index: 'byNumber', from: key, to: key });

  async function unnumberedOn(date: string | null): Promise<Ticket[]> {
    if (!unnumbered) {
      unnumbered = new Map();
      for (const ticket of await numbered(numberKeyOf(null))) {
        if (!claimed.has(ticket.id) && !unnumbered.get(ticket.date)?.push(ticket))
          unnumbered.set(ticket.date, [ticket]);
      }
    }
    return unnumbered.get(date) ?? [];
  }

  return async (load) => {
    const { ticketNo, date, crop, buyerIds } = load;
    const isFree = ({ id, buyerId }: Ticket): boolean =>
      !claimed.has(id) && (!buyerId || buyerIds.length === 0 || buyerIds.includes(buyerId));
    const isSame = (ticket: Ticket): boolean =>
      ticket.date === date && isSameSize(load, ticket) && isFree(ticket);
    // Numbers are used again, so a row corrects its namesake only if the day or the size still agrees.
    const isCorrected = (ticket: Ticket): boolean =>
      ticket.status !== 'void' &&
      (ticket.crop ?? crop) === (crop ?? ticket.crop) &&
      (ticket.date === date || isSameSize(load, ticket));

    const namesakes = ticketNo === null ? [] : (await numbered(numberKeyOf(ticketNo))).filter(isFree);
    const known =
      namesakes.find(isSame) ??
      namesakes.find(isCorrected) ??
      (await unnumberedOn(date)).find(
        (ticket) => isSame(ticket) && (ticketNo === null || ticket.status === 'draft'),
      ) ??
      (leftOver ??= await earlier.leftOver('tickets', claimed)).find(
        (ticket) =>
          isSame(ticket) || (!ticketNo && !ticket.ticketNo && isFree(ticket) && isCorrected(ticket)),
      );
    if (known) claimed.add(known.id);
    return known;
  };
}

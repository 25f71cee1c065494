import type { FarmReader, Selection } from '../kernel/farm-reader';
import { positionIn } from '../kernel/position';
import { scan } from '../kernel/scan';
import { allCrops } from '../lists/crops';
import { itemsOf, nameKeyOf } from '../lists/names';
import { divide, sumOf } from '../values/exact';
import { numberKeysStarting, plainNumber } from './number';
import { type Ticket, tickets as ticketTable } from './records';

export interface TicketFilter {
  status?: Ticket['status'];
  crop?: string;
  buyerId?: string;
  from?: string;
  to?: string;
  flagged?: boolean;
  /** Words that must all match: the start of a ticket's number, or part of its buyer's or crop's name. */
  search?: string;
}

interface SearchWord {
  typed: string;
  buyerIds: string[];
  crops: string[];
}

async function searchWords(farm: FarmReader, search: string): Promise<SearchWord[]> {
  const words = search.split(/[\s#]+/).filter(Boolean);
  if (words.length === 0) return [];
  const [buyers, crops] = [await itemsOf(farm, 'buyers'), await allCrops(farm)];
  return words.map((typed) => {
    const named = (items: { id: string; name: string }[]): string[] =>
      items.filter(({ name }) => nameKeyOf(name).includes(nameKeyOf(typed))).map(({ id }) => id);
    return { typed: plainNumber(typed), buyerIds: named(buyers), crops: named(crops) };
  });
}

/** The index that leaves the fewest tickets to look through. */
function narrowest(filter: TicketFilter, words: SearchWord[]): Selection<'tickets'> {
  if (filter.flagged) return { index: 'byFlag', key: [true] };
  const numbers = words.filter(({ buyerIds, crops }) => buyerIds.length + crops.length === 0);
  const number = numbers.find(({ typed }) => /\d/.test(typed)) ?? numbers[0];
  if (number) return { index: 'byNumber', ...numberKeysStarting(number.typed) };

  const newestFirst = { from: filter.from, to: filter.to, reverse: true };
  const buyerId =
    filter.buyerId ?? words.find((word) => word.buyerIds.length === 1 && !word.crops[0])?.buyerIds[0];
  const crop = filter.crop ?? words.find((word) => word.crops.length === 1 && !word.buyerIds[0])?.crops[0];
  if (filter.status && filter.status !== 'reviewed')
    return { index: 'byStatus', key: [filter.status], ...newestFirst };
  if (buyerId && crop) return { index: 'byBuyerAndCrop', key: [buyerId, crop], ...newestFirst };
  if (buyerId) return { index: 'byBuyer', key: [buyerId], ...newestFirst };
  return crop ? { index: 'byCrop', key: [crop], ...newestFirst } : { index: 'byDate', ...newestFirst };
}

function matches(
  ticket: Ticket,
  { status, crop, buyerId, from, to }: TicketFilter,
  words: SearchWord[],
): boolean {
  if ((status && ticket.status !== status) || (crop && ticket.crop !== crop)) return false;
  if (buyerId && ticket.buyerId !== buyerId) return false;
  if ((from || to) && (!ticket.date || ticket.date < (from ?? '') || ticket.date > (to ?? ticket.date)))
    return false;
  return words.every(
    ({ typed, buyerIds, crops }) =>
      buyerIds.includes(ticket.buyerId ?? '') ||
      crops.includes(ticket.crop ?? '') ||
      ticket.numberKey.includes(typed),
  );
}

/** Newest first, or in order of number when searching for one. `after` is the last ticket of the page before. */
export async function findTickets(
  farm: FarmReader,
  filter: TicketFilter,
  { limit, after, oldestFirst }: { limit?: number; after?: Ticket; oldestFirst?: boolean } = {},
): Promise<Ticket[]> {
  const words = await searchWords(farm, filter.search ?? '');
  const selection = { ...narrowest(filter, words), ...(oldestFirst && { reverse: false }) };
  const query = {
    ...selection,
    limit,
    after: after && positionIn(ticketTable.indexes[selection.index], after),
  };
  return scan(farm, 'tickets', query, (ticket) => matches(ticket, filter, words));
}

export interface TicketTotals {
  loads: number;
  netLbs: number;
  netBushels: number;
  /** Weighted by bushels, over the loads that give one. */
  moisturePct: number | null;
}

/** Drafts and Void tickets count toward nothing. */
export function totalTickets(tickets: Ticket[]): TicketTotals {
  const reviewed = tickets.filter((ticket) => ticket.status === 'reviewed');
  const graded = reviewed.filter((ticket) => ticket.moisturePct !== null);
  const gradedBu = sumOf(graded, (ticket) => ticket.netBushels);
  // Two figures of two decimals multiply exactly within the five that a sum keeps.
  const water = sumOf(graded, (ticket) => (ticket.netBushels ?? 0) * (ticket.moisturePct ?? 0));
  return {
    loads: reviewed.length,
    netLbs: sumOf(reviewed, (ticket) => ticket.netLbs),
    netBushels: sumOf(reviewed, (ticket) => ticket.netBushels),
    moisturePct: gradedBu > 0 ? divide(water, gradedBu, 1) : null,
  };
}

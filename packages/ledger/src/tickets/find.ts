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
  /** Words that must all match: part of a ticket's number or of its buyer's or crop's name, or its contract's number. */
  search?: string;
}

interface SearchWord {
  typed: string;
  buyerIds: string[];
  crops: string[];
  contractIds: string[];
}

/** So many digits that match a ticket exactly are its whole number, and not the end of a longer one. */
const WHOLE_NUMBER = 5;

function bare(number: string): string {
  return number.replace(/[^\p{L}\p{N}]/gu, '');
}

async function searchWords(farm: FarmReader, search: string): Promise<SearchWord[]> {
  const words = search.split(/[\s#]+/).filter((word) => bare(word) !== '' && word.toLowerCase() !== 'and');
  if (words.length === 0) return [];
  const [buyers, crops] = [await itemsOf(farm, 'buyers'), await allCrops(farm)];
  const isLikeContract = (word: string): boolean => /\d/.test(word) && /\p{L}/u.test(word);
  const contracts = words.some(isLikeContract) ? await farm.range('contracts', { index: 'byEndDate' }) : [];
  return words.map((word) => {
    const typed = plainNumber(bare(word));
    const contractIds = contracts
      .filter(({ contractNo }) => plainNumber(bare(contractNo)) === typed)
      .map(({ id }) => id);
    const named = (items: { id: string; name: string }[]): string[] =>
      items.filter(({ name }) => nameKeyOf(name).includes(nameKeyOf(word))).map(({ id }) => id);
    return { typed, contractIds, buyerIds: named(buyers), crops: named(crops) };
  });
}

/** The word that can only be a ticket's number. */
function numberAmong(words: SearchWord[]): string | undefined {
  const numbers = words.filter(
    ({ buyerIds, crops, contractIds }) => !buyerIds[0] && !crops[0] && !contractIds[0],
  );
  return (numbers.find(({ typed }) => /\d/.test(typed)) ?? numbers[0])?.typed;
}

/** The index that leaves the fewest tickets to look through. */
function narrowest(filter: TicketFilter, words: SearchWord[]): Selection<'tickets'> {
  if (filter.flagged) return { index: 'byFlag', key: [true] };
  const named = words.filter((word) => !word.contractIds[0]);
  const newestFirst = { from: filter.from, to: filter.to, reverse: true };
  const buyerId =
    filter.buyerId ?? named.find((word) => word.buyerIds.length === 1 && !word.crops[0])?.buyerIds[0];
  const crop = filter.crop ?? named.find((word) => word.crops.length === 1 && !word.buyerIds[0])?.crops[0];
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
  // A scale ticket that became a load into a bin is stored as void, and nobody voided it.
  if (status === 'void' && ticket.loadId) return false;
  if (buyerId && ticket.buyerId !== buyerId) return false;
  if ((from || to) && (!ticket.date || ticket.date < (from ?? '') || ticket.date > (to ?? ticket.date)))
    return false;
  return words.every(
    ({ typed, buyerIds, crops, contractIds }) =>
      buyerIds.includes(ticket.buyerId ?? '') ||
      crops.includes(ticket.crop ?? '') ||
      ticket.numberKey.split('!').some((part) => bare(part).includes(typed)) ||
      ticket.allocations.some(({ contractId }) => contractIds.includes(contractId ?? '')),
  );
}

/**
 * Newest first. In a search for a number, those that begin with it come ahead of the rest, in order of number.
 * `after` is the last ticket of the page before.
 */
export async function findTickets(
  farm: FarmReader,
  filter: TicketFilter,
  { limit = Infinity, after, oldestFirst }: { limit?: number; after?: Ticket; oldestFirst?: boolean } = {},
): Promise<Ticket[]> {
  const words = await searchWords(farm, filter.search ?? '');
  const walk = (
    selection: Selection<'tickets'>,
    most: number,
    from: Ticket | undefined,
    passes: (ticket: Ticket) => boolean,
  ): Promise<Ticket[]> => {
    const position = from && positionIn(ticketTable.indexes[selection.index], from);
    const query = { ...selection, limit: most, after: position };
    return scan(farm, 'tickets', query, (ticket) => passes(ticket) && matches(ticket, filter, words));
  };
  const selection = { ...narrowest(filter, words), ...(oldestFirst && { reverse: false }) };
  const number = filter.flagged ? undefined : numberAmong(words);
  if (!number) return walk(selection, limit, after, () => true);

  const span = numberKeysStarting(number);
  const begins = ({ numberKey }: Ticket): boolean => span.from <= numberKey && numberKey <= span.to;
  const isPastThose = after !== undefined && !begins(after);
  const found = isPastThose ? [] : await walk({ index: 'byNumber', ...span }, limit, after, () => true);
  const isWhole = span.from.length >= WHOLE_NUMBER && found[0]?.numberKey.startsWith(`${span.from}!`);
  if (isWhole || found.length === limit) return found;
  return [
    ...found,
    ...(await walk(
      selection,
      limit - found.length,
      isPastThose ? after : undefined,
      (ticket) => !begins(ticket),
    )),
  ];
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

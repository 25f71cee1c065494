/** What a landlord's fields made, the landlord's share of it, and how much of that has been handed over. */
import type { FarmReader } from '../kernel/farm-reader';
import { itemsOf, nameKeyOf } from '../lists/names';
import type { Field } from '../lists/records';
import { sizedParts } from '../tickets/parts';
import type { Ticket } from '../tickets/records';
import { landlordShareBu } from '../tickets/suggest';
import { subtract, sumOf } from '../values/exact';
import { cropGrouping, type Group, groupsOf, ticketIdsOf, type Traced } from './grouping';
import { type HarvestLoad, harvestOf, ticketsOfCropYear } from './harvest';

export interface SharedLoad extends Pick<HarvestLoad, 'date' | 'crop' | 'ticket' | 'binId'> {
  ticketId: string | null;
  field: Field;
  /** Zero for a load out of a bin, which was counted on its way in. */
  harvestedBu: number;
  shareBu: number;
  /** Put in the landlord's name on the ticket. */
  deliveredBu: number;
}

export interface LandlordShare extends Traced, Pick<SharedLoad, 'field' | 'crop'> {
  harvestedBu: number;
  shareBu: number;
  deliveredBu: number;
  /** Below zero when the landlord has had more than the share. */
  dueBu: number;
}

export interface LandlordStatement {
  shares: LandlordShare[];
  loads: SharedLoad[];
  /** Tickets with a landlord's part but no landlord's field, which are on nobody's statement. */
  unplacedTicketIds: string[];
}

/** One spelling of each landlord's name, in order. */
export async function landlordsOf(farm: FarmReader): Promise<string[]> {
  const names = (await itemsOf(farm, 'fields')).flatMap(({ landlord }) => landlord ?? []);
  return groupsOf(names, nameKeyOf)
    .map(([name]) => name)
    .sort();
}

function landlordsPart(ticket: Ticket | null): number {
  return sumOf(ticket ? sizedParts(ticket) : [], (part) => (part.kind === 'landlord' ? part.bushels : 0));
}

function shareOf(loads: Group<SharedLoad>): LandlordShare {
  const shareBu = sumOf(loads, (load) => load.shareBu);
  const deliveredBu = sumOf(loads, (load) => load.deliveredBu);
  return {
    field: loads[0].field,
    crop: loads[0].crop,
    harvestedBu: sumOf(loads, (load) => load.harvestedBu),
    shareBu,
    deliveredBu,
    dueBu: subtract(shareBu, deliveredBu),
    ticketIds: ticketIdsOf(loads),
  };
}

export async function landlordStatement(
  farm: FarmReader,
  landlord: string,
  cropYear: number,
): Promise<LandlordStatement> {
  const rented = (await itemsOf(farm, 'fields')).filter((field) => field.landlord !== null);
  const byId = new Map(rented.map((field) => [field.id, field]));
  const shared = (await ticketsOfCropYear(farm, cropYear)).filter((ticket) => landlordsPart(ticket) > 0);
  const harvest = await harvestOf(farm, cropYear);
  const harvested = new Set(harvest.map(({ ticket }) => ticket));
  const hauledLater = shared
    .filter((ticket) => !harvested.has(ticket))
    .map((ticket) => ({ ...ticket, date: ticket.sortDate, crop: ticket.crop ?? '', ticket, bushels: 0 }));

  const loads = [...harvest, ...hauledLater].flatMap(({ date, crop, ticket, binId, fieldId, bushels }) => {
    const field = byId.get(fieldId ?? '');
    if (!field || nameKeyOf(field.landlord ?? '') !== nameKeyOf(landlord)) return [];
    // Rounded load by load, as the ticket's own part is, so that a fully split harvest leaves nothing due.
    const shareBu = landlordShareBu(field, bushels);
    const figures = { harvestedBu: bushels, shareBu, deliveredBu: landlordsPart(ticket) };
    return [{ date, crop, ticket, ticketId: ticket?.id ?? null, binId, field, ...figures }];
  });
  loads.sort((a, b) => a.date.localeCompare(b.date));
  const byCrop = await cropGrouping(farm);
  return {
    shares: byCrop(loads).flatMap((ofCrop) => groupsOf(ofCrop, ({ field }) => field.id).map(shareOf)),
    loads,
    unplacedTicketIds: shared.filter(({ fieldId }) => !byId.has(fieldId ?? '')).map(({ id }) => id),
  };
}

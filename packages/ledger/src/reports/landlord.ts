/** What an owner's shared fields made, their share of it, and how much of that has been handed over. */
import type { FarmReader } from '../kernel/farm-reader';
import { itemsOf } from '../lists/names';
import type { Field, Owner } from '../lists/records';
import { type Planting, plantingId } from '../plantings/records';
import { shareOut } from '../plantings/shares';
import { sizedParts } from '../tickets/parts';
import type { Ticket } from '../tickets/records';
import { subtract, sumOf } from '../values/exact';
import { cropGrouping, type Group, groupsOf, ticketIdsOf, type Traced } from './grouping';
import { type HarvestLoad, harvestOf, ticketsOfCropYear } from './harvest';

export interface SharedLoad extends Pick<HarvestLoad, 'date' | 'crop' | 'ticket' | 'binId' | 'moisturePct'> {
  ticketId: string | null;
  /** Null for a load in the owner's name that names none of their fields. */
  field: Field | null;
  planting: Planting | null;
  /** Zero for a load out of a bin, which was counted on its way in. */
  harvestedBu: number;
  shareBu: number;
  /** Put in the owner's name on the ticket. */
  deliveredBu: number;
}

export interface LandlordShare extends Traced, Pick<SharedLoad, 'field' | 'crop'> {
  acres: number | null;
  pct: number | null;
  harvestedBu: number;
  shareBu: number;
  deliveredBu: number;
  /** Below zero when the owner has had more than the share. */
  dueBu: number;
}

export interface LandlordStatement {
  shares: LandlordShare[];
  buyers: (Traced & { crop: string; buyerId: string | null; deliveredBu: number })[];
  loads: SharedLoad[];
  /** Tickets with a landlord's part that names nobody, which are on nobody's statement. */
  unnamedTicketIds: string[];
}

/** Everyone but the farm's own, with those who are not ours first. */
export async function landlordsOf(farm: FarmReader): Promise<Owner[]> {
  return [...(await itemsOf(farm, 'owners'))].sort((a, b) => Number(a.isOurs) - Number(b.isOurs));
}

function bushelsFor(ownerId: string, parts: { ownerId: string | null; bushels: number }[]): number {
  return sumOf(parts, (part) => (part.ownerId === ownerId ? part.bushels : 0));
}

function shareOf(ownerId: string, loads: Group<SharedLoad>): LandlordShare {
  const { field, crop, planting } = loads[0];
  const shareBu = sumOf(loads, (load) => load.shareBu);
  const deliveredBu = sumOf(loads, (load) => load.deliveredBu);
  return {
    field,
    crop,
    acres: planting?.acres ?? null,
    pct: planting?.shares.find((share) => share.ownerId === ownerId)?.pct ?? null,
    harvestedBu: sumOf(loads, (load) => load.harvestedBu),
    shareBu,
    deliveredBu,
    dueBu: subtract(shareBu, deliveredBu),
    ticketIds: ticketIdsOf(loads),
  };
}

export async function landlordStatement(
  farm: FarmReader,
  ownerId: string,
  cropYear: number,
): Promise<LandlordStatement> {
  const fields = new Map((await itemsOf(farm, 'fields')).map((field) => [field.id, field]));
  const ofYear = await farm.range('plantings', { index: 'byYear', from: cropYear, to: cropYear });
  const theirs = ofYear.filter(({ shares }) => shares.some((share) => share.ownerId === ownerId));
  const plantings = new Map(theirs.map((planting) => [planting.id, planting]));
  const tickets = await ticketsOfCropYear(farm, cropYear);
  const deliveredOn = (ticket: Ticket | null): number =>
    bushelsFor(ownerId, ticket ? sizedParts(ticket) : []);

  const harvest = await harvestOf(farm, cropYear);
  const harvested = new Set(harvest.map(({ ticket }) => ticket));
  const hauledLater = tickets
    .filter((ticket) => !harvested.has(ticket) && deliveredOn(ticket) > 0)
    .map((ticket) => ({ ...ticket, date: ticket.sortDate, crop: ticket.crop ?? '', ticket, bushels: 0 }));

  const loads = [...harvest, ...hauledLater].flatMap((load): SharedLoad[] => {
    const { date, crop, ticket, binId, fieldId, moisturePct, bushels } = load;
    const planting = plantings.get(plantingId({ fieldId: fieldId ?? '', cropYear, crop })) ?? null;
    const deliveredBu = deliveredOn(ticket);
    if (!planting && deliveredBu === 0) return [];
    const field = fields.get(planting?.fieldId ?? '') ?? null;
    // Rounded load by load, as the ticket's own part is, so that a fully split harvest leaves nothing due.
    const shareBu = bushelsFor(ownerId, shareOut(bushels, planting?.shares ?? []));
    const figures = { harvestedBu: planting ? bushels : 0, shareBu, deliveredBu };
    return [
      { date, crop, ticket, ticketId: ticket?.id ?? null, binId, moisturePct, field, planting, ...figures },
    ];
  });
  loads.sort((a, b) => a.date.localeCompare(b.date));

  const crops = (await cropGrouping(farm))(loads);
  const delivered = crops.map((ofCrop) => ofCrop.filter(({ deliveredBu }) => deliveredBu > 0));
  const isUnnamed = ({ allocations }: Ticket): boolean =>
    allocations.some((part) => part.kind === 'landlord' && !part.ownerId);
  return {
    shares: crops
      .flatMap((ofCrop) => groupsOf(ofCrop, ({ field }) => field))
      .map((group) => shareOf(ownerId, group)),
    buyers: delivered
      .flatMap((ofCrop) => groupsOf(ofCrop, ({ ticket }) => ticket?.buyerId))
      .map((group) => ({
        crop: group[0].crop,
        buyerId: group[0].ticket?.buyerId ?? null,
        deliveredBu: sumOf(group, (load) => load.deliveredBu),
        ticketIds: ticketIdsOf(group),
      })),
    loads,
    unnamedTicketIds: tickets.filter(isUnnamed).map(({ id }) => id),
  };
}

/** A bushel is counted once, where it left the field: into a bin, or straight across a buyer's scale. */
import type { Movement } from '../bins/records';
import type { FarmReader } from '../kernel/farm-reader';
import type { Ticket } from '../tickets/records';

export interface HarvestLoad {
  id: string;
  date: string;
  entry: number;
  crop: string;
  fieldId: string | null;
  bushels: number;
  /** Set for a load that went straight to a buyer. */
  ticket: Ticket | null;
  /** Set for a load that went into a bin. */
  binId: string | null;
}

/** A held In was harvested all the same. A transfer's second leg and a ticket's return were not. */
function harvestIn(movement: Movement): HarvestLoad[] {
  const { id, type, status, ticketId, fromBinId, date, entry, crop, fieldId, bushels, binId } = movement;
  if (type !== 'in' || status === 'void' || ticketId || fromBinId || !crop) return [];
  return [{ id, date, entry, crop, fieldId, bushels, binId, ticket: null }];
}

function harvestHauled(ticket: Ticket): HarvestLoad[] {
  const { id, date, entry, crop, fieldId, netBushels: bushels, binId, isOpeningBalance } = ticket;
  if (binId || isOpeningBalance || !date || !crop || !bushels) return [];
  return [{ id, date, entry, crop, fieldId, bushels, binId, ticket }];
}

export async function ticketsOfCropYear(farm: FarmReader, cropYear: number): Promise<Ticket[]> {
  const reviewed = await farm.range('tickets', { index: 'byStatus', key: ['reviewed'] });
  return reviewed.filter((ticket) => ticket.cropYear === cropYear);
}

/** Oldest first. */
export async function harvestOf(farm: FarmReader, cropYear: number): Promise<HarvestLoad[]> {
  const movements = await farm.range('movements', { index: 'byDate' });
  const loads = [
    ...movements.filter((movement) => movement.cropYear === cropYear).flatMap(harvestIn),
    ...(await ticketsOfCropYear(farm, cropYear)).flatMap(harvestHauled),
  ];
  return loads.sort((a, b) => (a.date === b.date ? a.entry - b.entry : a.date < b.date ? -1 : 1));
}

export function ticketsOfHarvest(loads: HarvestLoad[]): string[] {
  return loads.flatMap(({ ticket }) => ticket?.id ?? []);
}

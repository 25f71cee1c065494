/** A bushel is counted once, where it left the field: into a bin, or straight across a buyer's scale. */
import type { Movement } from '../bins/records';
import type { FarmReader } from '../kernel/farm-reader';
import { isHarvestHauled, isHarvestIn } from '../plantings/loads';
import type { Ticket } from '../tickets/records';
import { isUnplaced } from '../tickets/source';

type Weights = Pick<Ticket, 'grossLbs' | 'tareLbs' | 'netLbs' | 'standardLbsPerBu' | 'moisturePct'>;

export interface HarvestLoad extends Weights, Pick<Ticket, 'id' | 'entry' | 'fieldId' | 'truck'> {
  date: string;
  crop: string;
  bushels: number;
  /** Set for a load that went straight to a buyer. */
  ticket: Ticket | null;
  /** Set for a load that went into a bin. */
  binId: string | null;
}

function loadOf(record: Movement | Ticket, bushels: number | null, ticket: Ticket | null): HarvestLoad[] {
  const { id, date, entry, crop, fieldId, binId, truck } = record;
  const { grossLbs, tareLbs, netLbs, standardLbsPerBu, moisturePct } = record;
  const weights = { grossLbs, tareLbs, netLbs, standardLbsPerBu, moisturePct };
  return date && crop && bushels
    ? [{ id, date, entry, crop, fieldId, binId, truck, bushels, ticket, ...weights }]
    : [];
}

/** The loads among these that came from the field, oldest first. */
function harvestAmong(movements: Movement[], tickets: Ticket[]): HarvestLoad[] {
  const loads = [
    ...movements.filter(isHarvestIn).flatMap((movement) => loadOf(movement, movement.bushels, null)),
    ...tickets.filter(isHarvestHauled).flatMap((ticket) => loadOf(ticket, ticket.netBushels, ticket)),
  ];
  return loads.sort((a, b) => (a.date === b.date ? a.entry - b.entry : a.date < b.date ? -1 : 1));
}

export async function ticketsOfCropYear(farm: FarmReader, cropYear: number): Promise<Ticket[]> {
  const reviewed = await farm.range('tickets', { index: 'byStatus', key: ['reviewed'] });
  return reviewed.filter((ticket) => ticket.cropYear === cropYear);
}

export async function harvestOf(farm: FarmReader, cropYear: number): Promise<HarvestLoad[]> {
  const movements = await farm.range('movements', { index: 'byDate' });
  return harvestAmong(
    movements.filter((movement) => movement.cropYear === cropYear),
    await ticketsOfCropYear(farm, cropYear),
  );
}

export async function harvestOn(farm: FarmReader, day: string): Promise<HarvestLoad[]> {
  const thatDay = { index: 'byDate', from: day, to: day } as const;
  return harvestAmong(await farm.range('movements', thatDay), await farm.range('tickets', thatDay));
}

/** The loads of which nobody has said whether they came from a field or a bin, oldest first. */
export async function unplacedLoads(farm: FarmReader, day?: string): Promise<Ticket[]> {
  return (await farm.range('tickets', { index: 'bySource', key: [null, 'reviewed'], to: day })).filter(
    isUnplaced,
  );
}

export function ticketsOfHarvest(loads: HarvestLoad[]): string[] {
  return loads.flatMap(({ ticket }) => ticket?.id ?? []);
}

import type { FarmReader } from '../kernel/farm-reader';
import type { Row } from '../kernel/tables';
import type { PlantingKey } from './records';

/** A held In was harvested all the same. A transfer's second leg and a ticket's return were not. */
export function isHarvestIn({ type, status, ticketId, fromBinId }: Row<'movements'>): boolean {
  return type === 'in' && status !== 'void' && !ticketId && !fromBinId;
}

/** An opening balance stands for loads that were never entered, and is no harvest. */
export function isHarvestHauled({ status, source, isOpeningBalance }: Row<'tickets'>): boolean {
  return status === 'reviewed' && source === 'field' && !isOpeningBalance;
}

/** A planting, or with no field, the loads of a harvest that name none. */
export type Origin = Omit<PlantingKey, 'fieldId'> & { fieldId: string | null };

/** The bushels of each load that came from there, by the end of a day. */
export async function loadSizesOf(
  farm: FarmReader,
  { fieldId, cropYear, crop }: Origin,
  day?: string,
): Promise<number[]> {
  const query = { index: 'byPlanting', key: [fieldId, cropYear, crop], to: day } as const;
  const binned = (await farm.range('movements', query)).filter(isHarvestIn);
  const hauled = (await farm.range('tickets', query)).filter(isHarvestHauled);
  return [...binned.map(({ bushels }) => bushels), ...hauled.map(({ netBushels }) => netBushels ?? 0)];
}

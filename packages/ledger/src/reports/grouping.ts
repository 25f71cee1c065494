import type { FarmReader } from '../kernel/farm-reader';
import { allCrops } from '../lists/crops';
import { type Group, groupsOf } from '../values/groups';

export { type Group, groupsOf };

/** Both days are included. */
export interface Period {
  from: string;
  to: string;
}

/** A total, with the tickets that a person would want to see behind it. */
export interface Traced {
  ticketIds: string[];
}

export function ticketIdsOf(rows: readonly { ticketId: string | null }[]): string[] {
  return [...new Set(rows.map((row) => row.ticketId))].filter((id) => id !== null);
}

export function ticketsBehind(totals: readonly Traced[]): string[] {
  const ids = new Set<string>();
  for (const { ticketIds } of totals) for (const id of ticketIds) ids.add(id);
  return [...ids];
}

/** Answers the function that groups by crop, in the order of the farm's list, as every report does. */
export async function cropGrouping(
  farm: FarmReader,
): Promise<<T extends { crop: string | null }>(items: T[]) => Group<T>[]> {
  const places = new Map<string | null, number>((await allCrops(farm)).map(({ id }, at) => [id, at]));
  const placeOf = ([{ crop }]: Group<{ crop: string | null }>): number => places.get(crop) ?? places.size;
  return (items) => groupsOf(items, ({ crop }) => crop).sort((a, b) => placeOf(a) - placeOf(b));
}

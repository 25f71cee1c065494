/** Percent of moisture that buyers allow before they shrink a load. */
const BASE_MOISTURE: Record<string, number[]> = {
  corn: [15, 15.5, 14],
  soybeans: [13],
  wheat: [13.5, 13],
  milo: [14],
  sorghum: [14],
};
/** Percent of weight taken for each point above it. */
const RATES = [1.4, 1.5, 1.35, 1.3, 1.25, 1.2];

/**
 * The net bushels that the trade's usual rules give. A ticket whose figures fit one of them has confirmed
 * its moisture, dockage and bushels at once. One that fits none proves nothing: each buyer has its own schedule.
 */
export function usualNetBushels(
  crop: string,
  scaleBushels: number,
  moisturePct: number,
  dockagePct: number,
): number[] {
  return (BASE_MOISTURE[crop] ?? []).flatMap((base) => {
    const points = Math.max(0, moisturePct - base);
    return [...RATES, 100 / (100 - base)].flatMap((rate) => {
      const [water, dirt] = [(points * rate) / 100, dockagePct / 100];
      return [scaleBushels * (1 - water - dirt), scaleBushels * (1 - water) * (1 - dirt)];
    });
  });
}

/** Drier grain is not shrunk, so its bushels say nothing of its moisture. */
export function isShrunk(crop: string, moisturePct: number): boolean {
  return moisturePct > Math.max(...(BASE_MOISTURE[crop] ?? [Infinity]));
}

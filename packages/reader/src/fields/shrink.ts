import { agree } from './bushels';
import type { Findings } from './find-fields';
import { confirmed, type Finding } from './finding';

/** Percent of moisture that buyers allow before they shrink a load. */
const BASE_MOISTURE: Record<string, number[]> = {
  corn: [15, 15.5],
  soybeans: [13],
  wheat: [13.5],
  milo: [14],
  sorghum: [14],
};
/** Percent of weight that most take for each point above it. */
const SHRINK_PER_POINT = 1.4;

/** The net bushels that the trade's usual rule gives, with dockage taken off alongside or afterwards. */
export function usualNetBushels(
  crop: string,
  scaleBushels: number,
  moisturePct: number,
  dockagePct: number,
): number[] {
  return (BASE_MOISTURE[crop] ?? []).flatMap((base) => {
    const [water, dirt] = [(Math.max(0, moisturePct - base) * SHRINK_PER_POINT) / 100, dockagePct / 100];
    return [scaleBushels * (1 - water - dirt), scaleBushels * (1 - water) * (1 - dirt)];
  });
}

/** What a doubtful grade could have been: a digit changed, a % sign read as a digit, or a point lost. */
function nearReadings(grade: Finding<number> | null): number[] {
  if (!grade || grade.confidence >= 0.97) return [];
  const tenths = String(Math.floor(grade.value * 10 + 1e-6)).padStart(2, '0');
  const changed = [...tenths].flatMap((_, at) =>
    [...'0123456789'].map((digit) => tenths.slice(0, at) + digit + tenths.slice(at + 1)),
  );
  return [Number(tenths) / 10, grade.value / 10, ...changed.map((digits) => Number(digits) / 10)];
}

/**
 * A ticket that fits the usual rule has confirmed its moisture, dockage and bushels at once. One that does not
 * proves nothing, since each buyer has its own schedule, unless one doubtful digit would make it fit.
 */
export function crossCheck(
  { crop, moisturePct, dockagePct, netBushels }: Findings,
  scale: number,
): Partial<Findings> {
  if (!crop || !moisturePct || !netBushels || agree(netBushels.value, scale)) return {};
  const fits = (moisture: number, dockage: number): boolean =>
    usualNetBushels(crop.value, scale, moisture, dockage).some((each) => agree(each, netBushels.value));
  const [moisture, dockage] = [moisturePct.value, dockagePct?.value ?? 0];
  const taken = [dockage, 0].find((each) => fits(moisture, each));
  if (taken !== undefined) {
    // Drier grain is not shrunk, so its bushels say nothing of its moisture.
    const isShrunk = !fits(0, taken);
    return {
      netBushels: confirmed(netBushels),
      moisturePct: isShrunk ? confirmed(moisturePct) : moisturePct,
      dockagePct: dockagePct && taken > 0 ? confirmed(dockagePct) : dockagePct,
    };
  }
  const mend = (grade: Finding<number>, value: number): Finding<number> => ({
    ...grade,
    value,
    confidence: 0.7,
  });
  const otherDockage = nearReadings(dockagePct).find((each) => fits(moisture, each));
  const otherMoisture = nearReadings(moisturePct).find((each) => fits(each, dockage));
  if (
    otherMoisture !== undefined &&
    (otherDockage === undefined || moisturePct.confidence < dockagePct!.confidence)
  ) {
    return { moisturePct: mend(moisturePct, otherMoisture) };
  }
  return otherDockage === undefined ? {} : { dockagePct: mend(dockagePct!, otherDockage) };
}

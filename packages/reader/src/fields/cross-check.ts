import { HIGHLIGHT_BELOW } from '@grain/ledger';
import type { Findings } from './find-fields';
import { confirmed, type Finding } from './finding';
import { agree, ruleThatLeaves } from './shrink';
import { DOUBT_LEFT } from './tuning';

/** What a doubtful grade could have been: a digit changed, a % sign read as a digit, or a point lost. */
function nearReadings(grade: Finding<number> | null): number[] {
  if (!grade || grade.confidence >= HIGHLIGHT_BELOW) return [];
  const tenths = String(Math.floor(grade.value * 10 + 1e-6)).padStart(2, '0');
  const changed = [...tenths].flatMap((_, at) =>
    [...'0123456789'].map((digit) => tenths.slice(0, at) + digit + tenths.slice(at + 1)),
  );
  return [Number(tenths) / 10, grade.value / 10, ...changed.map((digits) => Number(digits) / 10)];
}

/**
 * A ticket that fits a rule of shrink has confirmed its moisture, dockage and bushels at once. One that does not
 * proves nothing, since each buyer has its own schedule, unless one doubtful digit would make it fit the usual rule.
 */
export function crossCheck(
  { crop, moisturePct, dockagePct, netBushels }: Findings,
  scaleBushels: number,
): Partial<Findings> {
  if (!crop || !moisturePct || !netBushels?.places.length || agree(netBushels.value, scaleBushels)) return {};
  const ruleFor = (moisture: number, dockage: number): ReturnType<typeof ruleThatLeaves> =>
    ruleThatLeaves({ crop: crop.value, scaleBushels, moisturePct: moisture, dockagePct: dockage }, [
      netBushels.value,
    ]);
  const [moisture, dockage] = [moisturePct.value, dockagePct?.value ?? 0];
  const taken = [dockage, 0].find((each) => ruleFor(moisture, each));
  if (taken !== undefined) {
    const doubtLeft = ruleFor(moisture, taken) === 'usual' ? DOUBT_LEFT.proved : DOUBT_LEFT.likely;
    // Drier grain is not shrunk, so its bushels say nothing of its moisture.
    const isShrunk = !ruleFor(0, taken);
    return {
      moisturePct: isShrunk ? confirmed(moisturePct, doubtLeft) : moisturePct,
      dockagePct: dockagePct && taken > 0 ? confirmed(dockagePct, doubtLeft) : dockagePct,
    };
  }
  const otherDockage = nearReadings(dockagePct).find((each) => ruleFor(moisture, each) === 'usual');
  const otherMoisture = nearReadings(moisturePct).find((each) => ruleFor(each, dockage) === 'usual');
  if (
    otherMoisture !== undefined &&
    (otherDockage === undefined || moisturePct.confidence < dockagePct!.confidence)
  ) {
    return { moisturePct: { ...moisturePct, value: otherMoisture } };
  }
  return otherDockage === undefined ? {} : { dockagePct: { ...dockagePct!, value: otherDockage } };
}

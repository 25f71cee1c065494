import { asGrade } from './figures';
import type { Findings } from './find-fields';
import { confirmed, doubted, type Finding } from './finding';
import type { Page } from './page';
import { agree, ruleThatLeaves, type Graded } from './shrink';
import type { Figure, Place } from './tokens';
import { DOUBT_LEFT } from './tuning';

/** A grade that was read this surely is not changed to suit a rule. */
const BEYOND_DOUBT = 0.93;

/** What a doubtful grade could have been: a digit changed, a % sign read as a digit, or a point lost. */
function nearReadings(grade: Finding<number> | null): number[] {
  if (!grade || grade.confidence >= BEYOND_DOUBT) return [];
  const tenths = String(Math.floor(grade.value * 10 + 1e-6)).padStart(2, '0');
  const changed = [...tenths].flatMap((_, at) =>
    [...'0123456789'].map((digit) => tenths.slice(0, at) + digit + tenths.slice(at + 1)),
  );
  return [Number(tenths) / 10, grade.value / 10, ...changed.map((digits) => Number(digits) / 10)];
}

/** Of figures that could be a dockage whose label is garbled, the one that explains the bushels by the usual rule. */
export function dockageThatExplains(
  page: Page,
  suspects: readonly Place[],
  graded: Graded,
  netBushels: number,
): Finding<number> | null {
  if (ruleThatLeaves(graded, [netBushels])) return null;
  for (const figure of page.figures.filter((each) => suspects.includes(each))) {
    const isNamed = page.pairs.some(({ value, chance }) => value === figure && chance > 0.5);
    const value = isNamed ? undefined : asGrade(figure, 'dockage')?.value;
    if (value && ruleThatLeaves({ ...graded, dockagePct: value }, [netBushels]) === 'usual')
      return doubted({ value, confidence: figure.sure, places: [figure] });
  }
  return null;
}

/**
 * A ticket that fits a rule of shrink has confirmed its moisture, dockage and bushels at once. One that does not
 * proves nothing, since each buyer has its own schedule, unless one doubtful digit would make it fit the usual rule.
 */
export function crossCheck(
  page: Page,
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
    // The rule shows that a share was taken off. Only a label says that it was dockage.
    const isDocked = taken > 0 && page.chance(dockagePct!.places[0] as Figure, 'dockage') > 0.5;
    return {
      moisturePct: isShrunk ? confirmed(moisturePct, doubtLeft) : moisturePct,
      dockagePct: isDocked ? confirmed(dockagePct!, doubtLeft) : dockagePct,
    };
  }
  const otherDockage = nearReadings(dockagePct).find((each) => ruleFor(moisture, each) === 'usual');
  const otherMoisture = nearReadings(moisturePct).find((each) => ruleFor(each, dockage) === 'usual');
  if (
    otherMoisture !== undefined &&
    (otherDockage === undefined || moisturePct.confidence < dockagePct!.confidence)
  ) {
    return { moisturePct: doubted({ ...moisturePct, value: otherMoisture }) };
  }
  return otherDockage === undefined ? {} : { dockagePct: doubted({ ...dockagePct!, value: otherDockage }) };
}

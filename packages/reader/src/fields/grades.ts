import { asGrade, type Grade } from './figures';
import { doubted, settle, type Finding } from './finding';
import type { Page } from './page';

/** Where nearly every load falls. A figure outside is possible, but a misreading is likelier. */
const USUAL: Record<Grade, [number, number]> = {
  moisture: [7, 33],
  testWeight: [28, 66],
  dockage: [0, 10],
  foreignMaterial: [0, 12],
};
/** Ranges that no other grade shares, for a figure whose label was lost. */
const TELLING: Partial<Record<Grade, [number, number]>> = { moisture: [9, 30], testWeight: [48, 65] };

function isIn(range: [number, number] | undefined, value: number): boolean {
  return !!range && value >= range[0] && value <= range[1];
}

export function findGrade(page: Page, grade: Grade): Finding<number> | null {
  const hasPercents = page.figures.some((figure) => figure.unit === '%');
  const candidates = page.figures.flatMap((figure) => {
    const amount = asGrade(figure, grade);
    if (!amount) return [];
    const hasPoint = figure.form === 'number' && /^\d\d\.\d+$/.test(figure.text);
    const stray =
      hasPoint && isIn(TELLING[grade], amount.value) ? 0.55 * (1 - page.chanceOfOther(figure, grade)) : 0;
    const named = page.chance(figure, grade);
    // Meters read to a tenth, and a worn % sign passes for a digit.
    const endsOddly =
      !figure.unit &&
      /\.\d[1-9]$/.test(figure.text) &&
      (grade === 'moisture' || (hasPercents && grade === 'dockage'));
    const sure =
      figure.sure * amount.fit * (isIn(USUAL[grade], amount.value) ? 1 : 0.7) * (endsOddly ? 0.75 : 1);
    return [
      {
        value: amount.value,
        chance:
          named +
          (1 - named) *
            stray *
            Number(named > 0.3 || !page.pairs.some((pair) => pair.label.kind === grade && pair.chance > 0.5)),
        sure,
        place: figure,
      },
    ];
  });
  const found = settle(candidates);
  if (
    !found ||
    (grade !== 'moisture' &&
      grade !== 'testWeight' &&
      found.confidence < 0.3 &&
      page.chance(candidates.find(({ place }) => place === found.places[0])!.place, grade) < 0.35)
  )
    return null;
  return found.value === 0 && grade === 'moisture' ? doubted(found) : found;
}

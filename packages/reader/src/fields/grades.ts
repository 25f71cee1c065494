import { asGrade, type Grade } from './figures';
import { settle, type Finding } from './finding';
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
  const isNamed = page.pairs.some((pair) => pair.label.kind === grade && pair.chance > 0.5);
  const hasPercents = page.figures.some((figure) => figure.unit === '%');
  const grades = page.figures.filter(
    (figure) =>
      page.chance(figure, 'moisture', 'testWeight', 'dockage', 'foreignMaterial', 'otherGrade') > 0.5,
  );
  const inTenths = grades.some(({ text }) => /\.\d$/.test(text));
  return settle(
    page.figures.flatMap((figure) => {
      const amount = asGrade(figure, grade);
      if (!amount) return [];
      const named = page.chance(figure, grade);
      const isTelling = /^\d\d?\.\d+$/.test(figure.text) && isIn(TELLING[grade], amount.value);
      const unclaimed = 1 - page.chanceOfOther(figure, grade);
      const byRange =
        isTelling && (named > 0.3 || !isNamed) ? (grade === 'testWeight' ? 0.75 : 0.55) * unclaimed : 0;
      const chance = named + (1 - named) * byRange;
      // Meters read to a tenth, and a worn % sign passes for a digit.
      const endsOddly =
        !figure.unit &&
        /\.\d[1-9]$/.test(figure.text) &&
        (grade === 'moisture' || grade === 'testWeight' || hasPercents || (inTenths && grade === 'dockage'));
      const sure =
        figure.sure * amount.fit * (isIn(USUAL[grade], amount.value) ? 1 : 0.7) * (endsOddly ? 0.75 : 1);
      const isPercentSign =
        endsOddly &&
        (hasPercents || figure.sure < 0.9) &&
        (grade === 'moisture' || (inTenths && grade !== 'testWeight'));
      const value = isPercentSign ? Number(amount.value.toFixed(2).slice(0, -1)) : amount.value;
      return chance > 0.3 ? [{ value, chance, sure, place: figure }] : [];
    }),
  );
}

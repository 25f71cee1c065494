import { band, facts, type Choose, type Clues } from './chooser';
import type { Evidence } from './clues';
import { asBushels, asGrade, asWeight, type Grade } from './figures';
import { decide, doubted, type Decision } from './finding';
import type { Page } from './page';
import { agree, ruleThatLeaves } from './shrink';
import type { Figure } from './tokens';
import { CLARITY } from './tuning';

/** What is known of a load by the time that its grades are sought. */
export interface Weighed {
  crop: string;
  lbsPerBu: number;
  netLbs: number;
  scaleBushels: number;
}

const QUESTION = {
  moisture: 'moisturePct',
  testWeight: 'testWeight',
  dockage: 'dockagePct',
  foreignMaterial: 'foreignMaterialPct',
} as const;
const BANDS: Record<Grade, number[]> = {
  moisture: [7, 9, 12, 20, 26],
  testWeight: [30, 44, 50, 65],
  dockage: [0.05, 1, 4.5, 8],
  foreignMaterial: [0.05, 1, 4.5, 8],
};

function amountsOn(page: Page): number[] {
  return page.figures.flatMap((figure) =>
    /\.\d\d$/.test(figure.text) ? (asBushels(figure)?.value ?? []) : [],
  );
}

/** What the rest of the paper says of a value for a grade. */
function arithmetic(page: Page, grade: Grade, value: number, load: Weighed, dockagePct: number): Clues {
  const { crop, scaleBushels, netLbs, lbsPerBu } = load;
  if (grade === 'testWeight') return facts(band('over standard', value - lbsPerBu, [-8, -5, 5, 9]));
  const amounts = amountsOn(page);
  if (grade === 'moisture') {
    const unshrunk = scaleBushels * (1 - dockagePct / 100);
    const lower = amounts.filter((amount) => amount < unshrunk - 0.1 && amount > 0.6 * unshrunk);
    const rule =
      lower.length > 0 && ruleThatLeaves({ crop, scaleBushels, moisturePct: value, dockagePct }, lower);
    return facts(rule && `explains bushels by ${rule} rule`);
  }
  const lost = (scaleBushels * value) / 100;
  const inBushels = amounts.some((amount) => agree(amount, lost) || agree(amount, scaleBushels - lost));
  const inPounds = page.figures.some(
    (figure) => Math.abs((asWeight(figure)?.value ?? NaN) - (netLbs * value) / 100) <= 1,
  );
  return facts(value > 0 && (inBushels || inPounds) && 'explains a deduction');
}

/** Meters read to a tenth, and a worn % sign passes for a digit. */
function withoutPercentSign(
  page: Page,
  figure: Figure,
  grade: Grade,
  value: number,
): { value: number; sure: number } {
  if (figure.unit || !/\.\d[1-9]$/.test(figure.text)) return { value, sure: 1 };
  const others = page.figures.filter(
    (other) =>
      other !== figure &&
      page.chance(other, 'moisture', 'testWeight', 'dockage', 'foreignMaterial', 'otherGrade') > 0.5,
  );
  const inTenths = others.some(({ text }) => /\.\d$/.test(text));
  if (!inTenths && others.length > 0) return { value, sure: 1 };
  const isSign =
    grade !== 'testWeight' && (figure.sure < 0.9 || page.figures.some(({ unit }) => unit === '%'));
  return { value: isSign ? Number(value.toFixed(2).slice(0, -1)) : value, sure: CLARITY.oddEnding };
}

export function findGrade(
  evidence: Evidence,
  choose: Choose,
  grade: Grade,
  load: Weighed | null,
  dockagePct = 0,
): Decision<number> {
  const { page } = evidence;
  const present = evidence.labelsPresent(grade, 'limit', 'moisture');
  const candidates = page.figures.flatMap((figure) => {
    const amount = asGrade(figure, grade);
    if (!amount) return [];
    const { value, sure } = withoutPercentSign(page, figure, grade, amount.value);
    const clues = {
      ...evidence.about(figure),
      ...present,
      ...facts(
        band('value', value, BANDS[grade]),
        band('fit', amount.fit, [0.5, 0.8, 1]),
        (2 * value) % 1 === 0 && 'round',
      ),
      ...(load ? arithmetic(page, grade, value, load, dockagePct) : facts('not weighed')),
    };
    return [
      { value, clues, sure: figure.sure * sure * Math.max(amount.fit, CLARITY.mended), places: [figure] },
    ];
  });
  const decision = decide(choose, QUESTION[grade], candidates, present);
  // These two are seldom left blank, so a figure by their label is worth showing however odd its place.
  const labelled =
    grade === 'moisture' || grade === 'testWeight'
      ? candidates.find(({ clues }) => clues[`label ${grade}`]! > 0.5 && !clues['column limit'])
      : undefined;
  if (decision.finding || !labelled) return decision;
  return {
    ...decision,
    finding: doubted({ value: labelled.value, confidence: labelled.sure, places: labelled.places }),
  };
}

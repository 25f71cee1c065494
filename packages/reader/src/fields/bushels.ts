import { distance } from 'fastest-levenshtein';
import { band, facts, type Choose } from './chooser';
import type { Evidence } from './clues';
import { asBushels, asWeight, digitsOf } from './figures';
import { decide, doubted, type Candidate, type Decision } from './finding';
import type { Weighed } from './grades';
import type { Page } from './page';
import { agree, isWet, ruleThatLeaves, SHRINK_RULES, shrunk, type Graded } from './shrink';
import type { Figure, Place } from './tokens';
import { CLARITY, DOUBT_LEFT } from './tuning';

/** Wet, dirty grain keeps more than this share of its scale bushels. */
const LEAST_KEPT = 0.55;

interface Printed {
  figure: Figure;
  value: number;
  fit: number;
}

/** What is left of the scale bushels after the deductions that the ticket prints, under whatever rule they were taken. */
function lessDeductions(
  page: Page,
  printed: Printed[],
  { scaleBushels, lbsPerBu }: Weighed,
): { named: number[]; any: number[] } {
  const small = printed.filter(
    ({ figure, value }) =>
      value > 0 && value < scaleBushels * (1 - LEAST_KEPT) && /\.\d\d$/.test(figure.text),
  );
  const left = (some: Printed[]): number[] =>
    some.flatMap((first, at) => [
      scaleBushels - first.value,
      ...some.slice(0, at).map((second) => scaleBushels - first.value - second.value),
    ]);
  const inPounds = page.figures.flatMap((figure) =>
    page.chance(figure, 'payWeight') > 0.4 ? (asWeight(figure)?.value ?? []) : [],
  );
  const named = left(small.filter(({ figure }) => page.chance(figure, 'shrink') > 0.4));
  return { named: [...named, ...inPounds.map((pounds) => pounds / lbsPerBu)], any: left(small) };
}

/** The net bushels that the ticket prints. */
export function findNetBushels(
  evidence: Evidence,
  choose: Choose,
  load: Weighed | null,
  graded: Graded | null,
): Decision<number> {
  const { page } = evidence;
  const printed = page.figures.flatMap((figure): Printed[] => {
    const amount = asBushels(figure);
    return amount ? [{ figure, ...amount }] : [];
  });
  const scale = load?.scaleBushels;
  const isPlausible = (value: number): boolean =>
    scale ? value < 1.1 * scale && value > LEAST_KEPT * scale : value > 20;
  const left = load ? lessDeductions(page, printed, load) : { named: [], any: [] };
  const among = (values: number[], value: number): boolean => values.some((each) => agree(each, value));
  const isScale = (value: number): boolean => !!scale && agree(value, scale);
  const context = {
    ...evidence.labelsPresent('netBushels', 'grossBushels', 'shrink', 'bushels'),
    ...facts(
      !load && 'not weighed',
      graded &&
        (isWet(graded.crop, graded.moisturePct) || graded.dockagePct > 0
          ? 'should shrink'
          : 'need not shrink'),
      printed.some(({ value }) => isScale(value)) && 'scale bushels printed',
    ),
  };

  const candidate = (
    { figure, value: asRead, fit }: Printed,
    value: number,
    how: string,
  ): Candidate<number> => {
    const rule =
      graded &&
      !isScale(value) &&
      (ruleThatLeaves(graded, [value]) ?? ruleThatLeaves({ ...graded, dockagePct: 0 }, [value]));
    const others = printed
      .filter((other) => other.figure !== figure && other.value > 20 && /\.\d\d$/.test(other.figure.text))
      .map((other) => other.value);
    const own = facts(
      how,
      scale
        ? isScale(value)
          ? 'is scale'
          : band('of scale', value / scale, [LEAST_KEPT, 0.8, 0.92, 1, 1.1])
        : band('bushels', value, [100, 1300]),
      among(left.named, value) ? 'less named deductions' : among(left.any, value) && 'less some figures',
      rule && `by ${rule} rule`,
      others.some(
        (part) =>
          among(others, value - part) && isPlausible(value) && part > 0.2 * value && part < 0.8 * value,
      ) && 'sum of shares',
      others.some((part) => part > 0.2 * value && among(others, value + part)) && 'a share',
      others.some((other) => other < value - 0.02 && isPlausible(other)) && 'lower one printed',
    );
    const isProved = isScale(value) || among(left.named, value) || rule === 'usual';
    const clarity =
      figure.sure * Math.max(fit, CLARITY.mended) * (/\.\d$/.test(figure.text) ? CLARITY.oddEnding : 1);
    const doubtLeft = isProved ? DOUBT_LEFT.proved : rule ? DOUBT_LEFT.likely : 1;
    const isAsRead = value === asRead || digitsOf(figure) === value.toFixed(2).replace('.', '');
    const sure =
      isAsRead || (among(left.named, value) && rule)
        ? 1 - (1 - clarity * (value === asRead ? 1 : CLARITY.mended)) * doubtLeft
        : CLARITY.mended;
    return { value, clues: { ...evidence.about(figure), ...context, ...own }, sure, places: [figure] };
  };

  const expected = [
    ...left.named,
    ...(scale ? [scale] : []),
    ...(graded ? shrunk(graded, SHRINK_RULES.slice(0, 1)) : []),
  ];
  const mendable = [...new Set(expected.filter(isPlausible).map((value) => value.toFixed(2)))];
  const candidates = page.figures.flatMap((figure) => {
    const read = printed.find((each) => each.figure === figure) ?? { figure, value: 0, fit: 0 };
    const digits = digitsOf(figure);
    if (figure.form !== 'number' || digits.length < 3) return [];
    const isNamed = page.chance(figure, 'netBushels', 'bushels') > 0.3;
    // 6,013 for 601.3, or 46775 for 467.75: the point may be anywhere or nowhere.
    const shifted =
      isPlausible(read.value) || !scale
        ? undefined
        : [100, 10].map((by) => Number(digits) / by).find(isPlausible);
    const slipsTo = (value: string): number => distance(value.replace('.', ''), digits);
    const near = among(expected, read.value)
      ? []
      : mendable.filter((value) => slipsTo(value) > 0 && slipsTo(value) <= (isNamed ? 2 : 1));
    return [
      ...(read.value > 0 && (isPlausible(read.value) || isNamed)
        ? [candidate(read, read.value, 'as read')]
        : []),
      ...(shifted ? [candidate(read, shifted, 'point moved')] : []),
      ...near.map((value) => candidate(read, Number(value), `mended ${slipsTo(value)}`)),
    ];
  });
  const decision = decide(choose, 'netBushels', candidates, context);
  const { finding } = decision;
  // With no weight or crop, nothing can show a misread digit, and these are what is paid for.
  if (finding && !load) return { ...decision, finding: doubted(finding) };
  if (!context['should shrink']) return decision;
  if (finding) {
    // Unshrunk bushels of wet grain are the net only if the paper says so. Otherwise the net may have been missed.
    const isNamed = page.chance(finding.places[0] as Figure, 'netBushels', 'net') > 0.5;
    return isScale(finding.value) && !isNamed ? { ...decision, finding: doubted(finding) } : decision;
  }
  // Wet grain with no bushels in sight: a figure that nothing else claims may be them, with its point and label lost.
  const isUnclaimed = (place: Place): boolean =>
    !page.pairs.some(({ value, chance }) => value === place && chance > 0.5);
  const strays = candidates
    .filter(({ value, clues }) => clues['as read'] && value < scale! && value > 0.8 * scale!)
    .flatMap(({ places }) => places.filter(isUnclaimed));
  return {
    ...decision,
    suspects: [...decision.suspects, ...strays],
    isUnread: decision.isUnread || strays.length > 0,
  };
}

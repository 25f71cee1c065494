/** The weights, grades and bushels of one ticket, read together, since each says something of the others. */
import { distance } from 'fastest-levenshtein';
import { decide, likeliest, SOMETHING_ELSE, weightOf, type Option } from './choice';
import type { Clue } from './clue';
import { type Experience, TARE_DRIFT } from './experience';
import { ROUNDING_BU, shrinkRules } from './shrink-rule';
import { type FigureField, type Figures, type Measure, WEIGHTS } from './units';

type Clues = Partial<Record<FigureField, Clue>>;

type Range = readonly [least: number, most: number];

/** Where nearly every load falls, and where any can. */
const RANGES: Record<FigureField, [usual: Range, possible: Range]> = {
  grossLbs: [
    [10_000, 140_000],
    [300, 200_000],
  ],
  tareLbs: [
    [5000, 50_000],
    [300, 100_000],
  ],
  netLbs: [
    [5000, 100_000],
    [100, 200_000],
  ],
  moisturePct: [
    [7, 30],
    [3, 45],
  ],
  testWeight: [
    [30, 66],
    [20, 75],
  ],
  dockagePct: [
    [0, 6],
    [0, 25],
  ],
  foreignMaterialPct: [
    [0, 6],
    [0, 30],
  ],
  netBushels: [
    [100, 60_000],
    [1, 100_000],
  ],
};
/** How much likelier it is that a figure is the one worked out from others than any one other figure. */
const WORKED_OUT = 1000;
/** A sum may choose between readings. Where it overrules every look, the person must see to it. */
const OVERRULED = 0.45;

function digitsOf(clue: Clue, value: number): string {
  const { decimals } = clue;
  return String(Math.round(value * 10 ** decimals)).padStart(Math.max(0, decimals) + 1, '0');
}

function priorOf(field: FigureField, value: number, { tares, step }: Experience): number {
  const [usual, possible] = RANGES[field].map(([least, most]) => value >= least && value <= most);
  const inRange = usual ? 1 : possible ? 0.03 : 0;
  if (!field.endsWith('Lbs')) return inRange;
  const isKnownTare = field === 'tareLbs' && tares.some((tare) => Math.abs(tare - value) <= TARE_DRIFT);
  return inRange * (value % step === 0 ? 1 : value % 10 === 0 ? 0.1 : 5e-4) * (isKnownTare ? 8 : 1);
}

function optionsOf(field: FigureField, clue: Clue | undefined, experience: Experience): Option<number>[] {
  if (!clue) return [];
  const valueOf = (digits: string): number => Number(`${digits}e${-clue.decimals}`);
  const prior = (digits: string): number => {
    const value = valueOf(digits);
    // Moisture and the rest are read to a tenth, however many decimals are printed.
    const isOdd = !field.endsWith('Lbs') && field !== 'netBushels' && /\.\d\d/.test(String(value));
    return (
      priorOf(field, value, experience) * (digits === digitsOf(clue, value) ? 1 : 0.02) * (isOdd ? 0.02 : 1)
    );
  };
  return clue.options(prior).map((option) => ({ ...option, value: valueOf(option.value) }));
}

export function isUsualValue(field: FigureField, value: number): boolean {
  const [least, most] = RANGES[field][0];
  return value >= least && value <= most;
}

/** Whether a figure was read that is a usual one for its field. */
export function isUsual(field: FigureField, clue: Clue): boolean {
  return clue.readings.some((digits) => isUsualValue(field, Number(digits) / 10 ** clue.decimals));
}

type Trio = Record<(typeof WEIGHTS)[number], number>;

/** The odds given to a weight of which nothing could be read. It is then never sure. */
const UNSEEN = 1e-5;

/** Every gross, tare and net that add up and that two of the three clues suggest. */
function triosOf(clues: Clues, experience: Experience): Option<Trio>[] {
  const [grosses, tares, nets] = WEIGHTS.map((field) =>
    optionsOf(field, clues[field], experience)
      .slice(0, 8)
      .map(({ value }) => value),
  ) as [number[], number[], number[]];
  const pairs = [
    ...grosses.flatMap((gross) =>
      [...tares, ...nets.map((net) => gross - net)].map((tare) => [gross, tare] as const),
    ),
    ...tares.flatMap((tare) => nets.map((net) => [tare + net, tare] as const)),
  ];
  const distinct = new Map(
    pairs.filter(([gross, tare]) => gross > tare && tare > 0).map((pair) => [pair.join(), pair]),
  );
  const trios = [...distinct.values()].map(([grossLbs, tareLbs]) => {
    const value = { grossLbs, tareLbs, netLbs: grossLbs - tareLbs };
    let [seen, prior] = [1, WORKED_OUT];
    for (const field of WEIGHTS) {
      const clue = clues[field];
      seen *= Math.max(UNSEEN, clue?.oddsOf(digitsOf(clue, value[field])) ?? 0);
      prior *= priorOf(field, value[field], experience);
    }
    return { value, seen, prior };
  });
  return likeliest(trios, 4);
}

const SHRINKING = ['moisturePct', 'dockagePct', 'foreignMaterialPct'] as const;
type Whole = Option<Partial<Record<FigureField, number>>>;

function combined(wholes: Whole[], field: FigureField, options: Option<number>[]): Whole[] {
  if (options.length === 0) return wholes;
  return wholes.flatMap((whole) =>
    options.map(({ value, seen, prior }) => ({
      value: { ...whole.value, [field]: value },
      seen: whole.seen * seen,
      prior: whole.prior * prior,
    })),
  );
}

/** Each reading of the other figures, with the net bushels that it leads to by the buyer's rule or with those as read. */
function withBushels(wholes: Whole[], clue: Clue, measure: Measure, experience: Experience): Whole[] {
  const { rules, ofNoRule } = shrinkRules(measure.crop, experience.loads);
  const asRead = optionsOf('netBushels', clue, experience).slice(0, 3);
  const unit = 10 ** -clue.decimals;
  const slack = Math.max(0.6 * unit, ROUNDING_BU / measure.bushelsEach);
  return wholes.flatMap((whole) => {
    const { netLbs = 0, moisturePct = 0, dockagePct = 0, foreignMaterialPct = 0 } = whole.value;
    const scale = netLbs / measure.weightEach;
    const chances = new Map<number, number>();
    for (const { kept, chance } of rules) {
      const exact = scale * kept({ crop: measure.crop, moisturePct, dockagePct, foreignMaterialPct });
      for (let steps = Math.ceil((exact - slack) / unit); steps * unit < exact + slack; steps++) {
        const share = Math.abs(steps * unit - exact) <= 0.6 * unit ? 1 : 0.3;
        chances.set(steps, (chances.get(steps) ?? 0) + share * chance);
      }
    }
    const ruled = [...chances]
      .filter(([steps]) => clue.readings.some((digits) => distance(digits, String(steps)) <= 2))
      .map(([steps, chance]) => {
        const value = Number(`${steps}e${-clue.decimals}`);
        return { value, seen: clue.oddsOf(digitsOf(clue, value)), prior: WORKED_OUT * chance };
      });
    const isPossible = (value: number): boolean => value <= scale + slack && value > 0.6 * scale;
    const unruled = asRead.map((option) => ({
      ...option,
      prior: option.prior * ofNoRule * (isPossible(option.value) ? 1 : 0.003),
    }));
    const unread = { ...whole, seen: whole.seen * SOMETHING_ELSE * ofNoRule };
    return [...combined([whole], 'netBushels', [...likeliest(ruled, 3), ...unruled]), unread];
  });
}

/** Figures in the paper's own units. */
export function readFigures(clues: Clues, measure: Measure | undefined, experience: Experience): Figures {
  const options = (field: FigureField): Option<number>[] => optionsOf(field, clues[field], experience);
  const hasSum = WEIGHTS.filter((field) => clues[field]?.readings.length).length >= 2;
  const trios = hasSum ? triosOf(clues, experience) : [];
  let wholes: Whole[] =
    trios.length > 0
      ? trios
      : combined([{ value: {}, seen: 1, prior: 1 }], 'netLbs', options('netLbs').slice(0, 3));
  const gradeOptions = SHRINKING.map((field) => [field, options(field).slice(0, 5)] as const);
  for (const [field, some] of gradeOptions) wholes = likeliest(combined(wholes, field, some), 16);
  const isChecked = clues.netBushels && measure && wholes[0]?.value.netLbs;
  if (isChecked) wholes = withBushels(wholes, clues.netBushels!, measure, experience);

  const figures: Figures = {};
  for (const field of Object.keys(RANGES) as FigureField[]) {
    const withValue = wholes.filter(({ value }) => value[field] !== undefined);
    const choice = decide(
      withValue.map((whole) => ({ ...whole, value: whole.value[field]! })),
      wholes.filter((whole) => !withValue.includes(whole)).reduce((sum, whole) => sum + weightOf(whole), 0),
    );
    figures[field] = choice
      ? { ...choice, confidence: choice.confidence * shownBy(clues, field, choice.value, trios[0]) }
      : decide(options(field));
  }
  const isOverruled = (field: FigureField): boolean => {
    const [clue, figure] = [clues[field], figures[field]];
    if (!clue?.readings.length || !figure || clue.wasRead(digitsOf(clue, figure.value))) return false;
    // Two weights may mend a third that is smudged, or that no scale would print.
    return !field.endsWith('Lbs') || options(field).some(({ seen, prior }) => seen > 0.6 && prior >= 1);
  };
  const overruled = (Object.keys(figures) as FigureField[]).filter(isOverruled);
  for (const field of overruled.some((each) => each.endsWith('Lbs'))
    ? [...WEIGHTS, ...overruled]
    : overruled) {
    const figure = figures[field];
    if (figure)
      figures[field] = { ...figure, confidence: Math.min(figure.confidence, OVERRULED), isOverruled: true };
  }
  return figures;
}

/** How far the print itself shows a figure that the sums lead to, from 0 to 1. */
function shownBy(clues: Clues, field: FigureField, value: number, trio: Option<Trio> | undefined): number {
  const seenOf = (each: FigureField, figure: number): number =>
    clues[each]?.oddsOf(digitsOf(clues[each], figure)) ?? 0;
  const share = (backing: number): number => backing / (backing + SOMETHING_ELSE);
  const seen = seenOf(field, value);
  if (!field.endsWith('Lbs') || !trio) return share(field === 'netBushels' ? 30 * seen : seen);
  const isSummed = WEIGHTS.every((each) => clues[each]);
  if (clues[field]?.readings.length) return share(isSummed ? Math.max(weightOf(trio) / 10, seen / 50) : seen);
  // A weight that was not read is worked out from the other two. Only a net may go unprinted.
  const others = WEIGHTS.filter((each) => each !== field).map((each) =>
    share(seenOf(each, trio.value[each]) / 10),
  );
  return Math.min(...others) * (field === 'netLbs' && !clues.netLbs ? 1 : OVERRULED);
}

/**
 * Files head a load's figures in many ways, and the same word in one file is another thing in the next. But the
 * figures of a load are tied together: gross less tare is its weight, and the bushels paid on are a little under that.
 */
import type { Matches } from '../reading/field';
import { columnUnit } from '../reading/column-units';
import type { Table } from '../reading/find-table';
import { namesMoney, namesRate, wordsOf } from '../reading/headings';
import { OTHER_MATTER } from '../reading/name-columns';
import { median, type Samples, samplesOf } from '../reading/samples';
import { unitInHeading, UNITS } from '../reading/units';

/** Pounds of a load for each bushel that is paid on, from dry oats to very wet beans. A dollar buys far fewer. */
const LBS_A_BUSHEL = [24, 110] as const;
/** More tons than any load, and fewer pounds. */
const BUSHELS_A_LOAD = [100, 3000] as const;
const LEAST_AFTER_SHRINK = 0.55;
const PAID = /\b(net|pay|paid|payable|dry|settled?|settlement|adj|adjusted|final|clean|shrunk|standard)\b/;
const WET = /\b(gross|wet|scale)\b/;
const SOMEONES_PART = /\b(share|split|landlord|tenant|our|my|applied|contract|running|cumulative|balance)\b/;

interface Sheet extends Pick<Table, 'headings'> {
  matches: Matches;
  samples: Samples;
  /** A column's figures as pounds, were it a column of weights. */
  poundsIn(column: number | undefined): number[];
  wordsAt(column: number | undefined): string;
}

function isWithin(figure: number, [least, most]: readonly [number, number]): boolean {
  return figure >= least && figure <= most;
}

function ratio(above: number[], below: number[]): number {
  return median(above.map((figure, row) => (figure || NaN) / (below[row] || NaN)));
}

function give(matches: Matches, field: string, column: number): void {
  for (const [name, at] of Object.entries(matches)) if (at === column) delete matches[name];
  matches[field] = column;
}

/** Columns of plain figures that are free, or that hold one of these fields. */
function figureColumns({ headings, matches, samples, wordsAt }: Sheet, ...fields: string[]): number[] {
  const taken = Object.entries(matches).flatMap(([name, at]) => (fields.includes(name) ? [] : at));
  return headings.flatMap((heading, at) =>
    taken.includes(at) ||
    namesMoney(heading) ||
    namesRate(heading) ||
    SOMEONES_PART.test(wordsAt(at)) ||
    samples(at).holds !== 'figures'
      ? []
      : at,
  );
}

/** "Net Weight" over figures like 958.00 is bushels, and so is "Gross" where there is no tare to take from it. */
function findBushelsAmongWeights(sheet: Sheet): void {
  const { matches, headings, poundsIn } = sheet;
  for (const field of matches.tareLbs === undefined ? ['netLbs', 'grossLbs'] : ['netLbs']) {
    const at = matches[field];
    if (
      at === undefined ||
      unitInHeading(headings[at] ?? '') ||
      !isWithin(median(poundsIn(at)), BUSHELS_A_LOAD)
    )
      continue;
    if (field === 'netLbs' && ratio(poundsIn(at), grossLessTare(sheet)) > LEAST_AFTER_SHRINK) continue;
    delete matches[field];
    matches.netBushels ??= at;
  }
}

function grossLessTare({ matches, poundsIn }: Sheet): number[] {
  const tares = poundsIn(matches.tareLbs);
  return poundsIn(matches.grossLbs).map((gross, row) => gross - (tares[row] ?? NaN));
}

/** A Canadian "net" is after dockage, and so is a "Net" that stands beside a "Scale". One slip of the pen is not. */
function findPaidWeight(sheet: Sheet, scale: number[]): void {
  const { matches, samples, poundsIn, wordsAt } = sheet;
  const columns = figureColumns(sheet, 'netLbs', 'netBushels');
  const isWhole = (at: number): boolean => Math.abs(ratio(poundsIn(at), scale) - 1) < 0.0002;
  const whole = columns.find(isWhole);
  const paid = columns.find((at) => {
    const share = ratio(poundsIn(at), scale);
    if (!PAID.test(wordsAt(at)) || isWhole(at) || !isWithin(share, [LEAST_AFTER_SHRINK, 1])) return false;
    const dockage = matches.dockagePct === undefined ? NaN : samples(matches.dockagePct).middle;
    const rows = poundsIn(at).filter(Boolean).length;
    return whole !== undefined || rows >= 3 || Math.abs((1 - share) * 100 - dockage) < 0.1;
  });
  if (paid === undefined) return;
  give(matches, 'paidLbs', paid);
  if (whole !== undefined) give(matches, 'netLbs', whole);
}

/** Of the columns that could be the load's bushels, the fewest whose heading says that they are paid on. */
function findPaidBushels(sheet: Sheet, scale: number[]): void {
  const { matches, headings, samples, wordsAt } = sheet;
  const lbsEach = (at: number): number => ratio(scale, samples(at).figures);
  const [paid] = figureColumns(sheet, 'netBushels')
    .filter(
      (at) => (unitInHeading(headings[at] ?? '') ?? 'bu') === 'bu' && isWithin(lbsEach(at), LBS_A_BUSHEL),
    )
    .filter((at) => at === matches.netBushels || PAID.test(wordsAt(at)))
    .sort(
      (a, b) =>
        lbsEach(b) - lbsEach(a) || Number(b === matches.netBushels) - Number(a === matches.netBushels),
    );
  if (paid !== undefined) give(matches, 'netBushels', paid);
}

/** With no weights to go by, a "Net" a little under the "Gross Bu" is still the one that is paid on. */
function findNetBesideWet(sheet: Sheet, wet: number): void {
  const { matches, samples, wordsAt } = sheet;
  const paid = figureColumns(sheet).find(
    (at) =>
      PAID.test(wordsAt(at)) &&
      isWithin(ratio(samples(at).figures, samples(wet).figures), [LEAST_AFTER_SHRINK, 1]),
  );
  if (paid !== undefined) give(matches, 'netBushels', paid);
}

function findDate({ headings, matches, samples }: Sheet): void {
  const at = headings.findIndex(
    (heading, at) =>
      !Object.values(matches).includes(at) &&
      !wordsOf(heading).some((word) => OTHER_MATTER.test(word) && word !== 'gross' && word !== 'tare') &&
      samples(at).holds === 'days',
  );
  if (at >= 0) matches.date = at;
}

/** The matches that the headings gave, put right by the figures under them. */
export function judgeLoadColumns(table: Table): Matches {
  if (table.matches.id !== undefined) return table.matches;
  const [matches, samples] = [{ ...table.matches }, samplesOf(table.rows)];
  const firstRow = table.rows.find(({ cells }) => cells.length > 1)?.cells ?? [];
  const sheet: Sheet = {
    headings: table.headings,
    matches,
    samples,
    wordsAt: (at) => wordsOf(table.headings[at ?? -1] ?? '').join(' '),
    poundsIn(at) {
      if (at === undefined) return [];
      const unit = columnUnit(table, at, 'pounds', samples(at))(firstRow);
      const lbs = unit === 'bu' ? NaN : UNITS[unit === 'unsure' ? 'lb' : unit].lbs;
      return samples(at).figures.map((figure) => figure * lbs);
    },
  };
  if (matches.date === undefined) findDate(sheet);
  findBushelsAmongWeights(sheet);
  const weighed = grossLessTare(sheet);
  const scale = weighed.some(Boolean) ? weighed : sheet.poundsIn(matches.netLbs);
  if (matches.paidLbs === undefined) findPaidWeight(sheet, scale);
  if (scale.some(Boolean)) findPaidBushels(sheet, scale);
  else if (matches.netBushels !== undefined) findNetBesideWet(sheet, matches.netBushels);

  // Shrink comes off bushels that still have it in them, and those give way to a weight that does not.
  const bushels = sheet.wordsAt(matches.netBushels);
  if (WET.test(bushels) && matches.paidLbs !== undefined) delete matches.netBushels;
  if (!WET.test(bushels) || matches.netBushels === undefined) delete matches.shrinkBu;
  return matches;
}

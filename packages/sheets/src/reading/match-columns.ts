import type { Cell } from '../files/sheet';
import { type Field, type Fields, isFigure, type Matches } from './field';
import { LOOSE, type Naming, VAGUE } from './name-columns';
import type { Samples } from './samples';
import { unitInHeading, UNITS } from './units';

interface Offer extends Naming {
  column: number;
}

/** Whether a column's cells bear out what its heading suggests. */
function fits(field: Field, { rank, column }: Offer, heading: Cell, samples: Samples): boolean {
  const { holds, middle, hasLetters } = samples(column);
  const { kind, vague } = field;
  if (kind === 'day') return holds !== 'times';
  if (field.isName) return hasLetters || holds === 'nothing' || rank === 0;
  if (!isFigure(kind)) return true;
  if (holds === 'days' || holds === 'times') return false;
  if (holds === 'money' && kind !== 'price' && kind !== 'dollars') return false;
  if (!vague || rank < VAGUE || rank >= LOOSE) return true;
  const unit = unitInHeading(heading);
  // "Net (kg)" is a weight, however few there are.
  if (unit && unit in UNITS && (kind === 'pounds' || kind === 'bushels')) return kind === 'pounds';
  return middle >= vague.range[0] && middle <= vague.range[1];
}

/** Gives each field its likeliest column, and each column at most one field. With no samples, headings alone decide. */
export function matchColumns<F extends Fields>(
  fields: F,
  headings: Cell[],
  namingsOf: (heading: Cell) => Naming[],
  samples?: Samples,
): Matches<F> {
  const named: Offer[] = [];
  const seen = new Set<Cell>();
  for (const [column, heading] of headings.entries()) {
    // Only the cells under them can tell two like headings apart.
    if (!samples && seen.has(heading)) continue;
    seen.add(heading);
    for (const { name, rank } of namingsOf(heading)) named.push({ name, rank, column });
  }
  // Other programs have a "Record ID" and a "Lbs/Bu" too. Only our own exports have both.
  const has = (field: string): boolean => named.some(({ name }) => name === field);
  const isExport = has('id') && has('lbsPerBu');
  const offers = named.filter(
    (offer) =>
      (isExport || (offer.name !== 'id' && offer.name !== 'lbsPerBu')) &&
      (!samples || fits(fields[offer.name] as Field, offer, headings[offer.column] ?? '', samples)),
  );
  const matches: Matches = {};
  const taken = new Set<number>();
  const known = new Set(offers.filter(({ rank }) => rank < LOOSE).map(({ column }) => column));
  for (const { name, column, rank } of offers.sort((a, b) => a.rank - b.rank)) {
    if (name in matches || taken.has(column) || (rank >= LOOSE && known.has(column))) continue;
    matches[name] = column;
    taken.add(column);
  }
  return matches as Matches<F>;
}

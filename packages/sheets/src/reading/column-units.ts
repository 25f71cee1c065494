/** Finds the unit of each column of weights, bushels or prices, wherever the file says it. */
import type { Cell } from '../files/sheet';
import type { Field } from './field';
import type { Table } from './find-table';
import { wordsOf } from './headings';
import type { Sample } from './samples';
import { isMetric, type Unit, unitInCell, unitInHeading, type WeightUnit } from './units';

const TITLE_UNIT =
  /\b(?:weights?|units?|quantit(?:y|ies)|in)\b\W*(?:in\W+)?(kgs?|kilo(?:gram)?s?|(?:metric )?ton(?:ne)?s)\b|\((kgs?|tonnes)\)/i;
const UNIT_WORD = /^(units?|uom|um|u|m|measure)$/;
const SUBJECTS = { pounds: /weight|gross|tare/, bushels: /quantity|amount|bushels/, price: /price/ };
/** A load weighs fewer tons than this, and more pounds. */
const TONS_OR_POUNDS = 100;

type Measured = keyof typeof SUBJECTS;
type Headed = Pick<Table, 'headings' | 'titles' | 'rows'>;

/** A row's unit. `unsure` when there is cause to doubt that a weight is in pounds, and nothing says what it is in. */
export type UnitOf = (cells: Cell[]) => Unit | 'unsure';

export function isMeasured(kind: Field['kind']): kind is Measured {
  return kind in SUBJECTS;
}

/** A column such as "Weight UOM" gives the unit of the figures that it names, and a plain "Unit" that of the amounts. */
function unitColumn({ headings, rows }: Headed, kind: Measured): number {
  const subjects = headings.map((heading, at) => {
    const words = wordsOf(heading);
    const givesUnits =
      UNIT_WORD.test(words.at(-1) ?? '') &&
      rows.slice(0, 20).some(({ cells }) => unitInCell(cells[at] ?? ''));
    return givesUnits
      ? (Object.entries(SUBJECTS).find(([, test]) => test.test(words.join(' ')))?.[0] ?? 'any')
      : 'none';
  });
  const own = subjects.indexOf(kind);
  return own >= 0 || kind === 'price' ? own : subjects.indexOf('any');
}

function titleUnit({ titles }: Headed): Unit | undefined {
  const said = titles.map(({ cells }) => TITLE_UNIT.exec(cells.join(' ').slice(0, 500))).find(Boolean);
  return said ? unitInCell(said[1] ?? said[2] ?? '') : undefined;
}

function unsaidWeightUnit(table: Headed, { middle }: Sample): Unit | 'unsure' {
  const others = table.headings.map(unitInHeading);
  const hasMetric = others.some(isMetric) && !others.includes('lb');
  if (middle > 0 && middle < TONS_OR_POUNDS) return hasMetric ? 'tonnes' : 'unsure';
  if (!hasMetric) return 'lb';
  return others.includes('kg') ? 'kg' : 'unsure';
}

export function columnUnit(
  table: Headed,
  at: number,
  kind: Measured,
  sample: Sample,
  chosen?: WeightUnit,
): UnitOf {
  const headed = unitInHeading(table.headings[at] ?? '');
  if (headed) return () => headed;
  const beside = unitColumn(table, kind);
  if (kind === 'pounds') {
    const usual = chosen ?? titleUnit(table) ?? unsaidWeightUnit(table, sample);
    return (cells) => {
      const unit = beside < 0 ? undefined : unitInCell(cells[beside] ?? '');
      return unit && unit !== 'bu' ? unit : usual;
    };
  }
  // A plain "Unit" may be that of the weights beside the bushels, so it counts only where there are none.
  const hasWeights = table.headings.some((heading) =>
    SUBJECTS.pounds.test(wordsOf(heading).join(' ').replace('test weight', '')),
  );
  const isOwn = kind === 'price' || !hasWeights || beside !== unitColumn(table, 'pounds');
  const titled = kind === 'bushels' && !hasWeights ? titleUnit(table) : undefined;
  return (cells) => (beside >= 0 && isOwn ? unitInCell(cells[beside] ?? '') : undefined) ?? titled ?? 'bu';
}

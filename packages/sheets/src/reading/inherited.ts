/** What a row leaves unsaid because it stands above it: in a cell merged downward, or in a line like "Commodity: Corn". */
import { plainCropName } from '@grain/ledger';
import type { Cell, SheetRow } from '../files/sheet';
import type { Field, Fields } from './field';
import { wordsOf } from './headings';

/** By field. */
export type Group = Readonly<Record<string, string>>;

const LABELLED = /^([^:]{1,30}):\s*(.{0,120})$/;
/** Where a report prints them with no colon. */
const NUMBERED = /^(\p{L}{1,20}(?: no\.?| ?#)?) ?(\S{0,10}\d\S{0,20})$/iu;
const MOST_CELLS = 6;

/** The group that a row opens, on top of the one before it. Undefined if it is no such row. */
export function groupAfter(fields: Fields, before: Group, { cells }: SheetRow): Group | undefined {
  const first = cells.find((cell) => cell !== '');
  if (typeof first !== 'string' || !/^\p{L}|^#/u.test(first)) return undefined;
  const written = cells.filter((cell) => cell !== '').map(String);
  if (written.length > MOST_CELLS) return undefined;
  const said: Record<string, string> = {};
  for (const [at, text] of written.entries()) {
    const [, label, value] = LABELLED.exec(text) ?? (written.length === 1 ? NUMBERED.exec(text) : null) ?? [];
    if (!label && at === 0 && written.length > 1) return undefined;
    if (!label) continue;
    const key = wordsOf(label).join(' ');
    const name = Object.keys(fields).find((name) => fields[name]?.groupNames?.includes(key));
    const given = value || written[at + 1];
    if (name && given) said[name] = given;
  }
  if (written.length === 1 && fields.crop && plainCropName(first)) said.crop = first;
  if (Object.keys(said).length === 0) return undefined;
  // A contract is for one buyer and one crop, so it ends where either changes.
  const { contractNo: _ended, ...lasting } = before;
  const endsContract = ['crop', 'buyer'].some(
    (name) => before[name] && said[name] && said[name] !== before[name],
  );
  return { ...(endsContract ? lasting : before), ...said };
}

/** An amount that is merged over several rows is theirs together, so only the first has it. */
export function withMerged(row: SheetRow, columns: { at: number; field: Field }[]): Cell[] {
  if (!row.fromAbove) return row.cells;
  const cells = [...row.cells];
  for (const { at, field } of columns) {
    const value = row.fromAbove[at];
    if (value === undefined || ['pounds', 'bushels', 'dollars'].includes(field.kind)) continue;
    while (cells.length < at) cells.push('');
    cells[at] = value;
  }
  return cells;
}

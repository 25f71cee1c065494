/** What becomes of a row whose record the farm already has. */
import { type ChangeLine, type Command, describeChanges, project, type Row } from '@grain/ledger';
import { type ImportWork, problemsIn, remarksOf, type RowResult, skipped } from './import-kind';
import type { Fields } from '../reading/field';
import type { ReadRow } from '../reading/read-rows';
import { IMPORTABLE, isBlank } from './steps';

export type Changes = Record<string, unknown>;
type Editable = 'tickets' | 'contracts' | 'bins' | 'fields' | 'plantings';

export interface Known<T extends Editable> {
  table: T;
  stored: Row<T>;
  name: string | null;
  /** What the row says. A blank cell erases nothing. */
  wanted: Changes;
  /** The record as an edit would give it, for the fields where that is not what it stores. */
  asGiven?: Changes;
  /** Wanted too, if the ledger takes it and the file has the last word. */
  ifPossible?: Changes;
  /** Fields that the farm has not filled in, though they hold something. */
  unsaid?: string[];
  uses?: (string | null)[];
  /** Runs just before the record is changed, with what it will become. Answers why it may not be. */
  prepare?(after: Row<T>): Promise<string | undefined>;
}

function said({ label, from, to }: ChangeLine): string {
  return `${label} is ${to || 'blank'} here, and ${from || 'blank'} in the farm`;
}

/**
 * Blanks are filled in. Other values are replaced where an earlier import put them there, but what a person typed,
 * scanned or was paid for stays, unless they ask.
 */
export async function reconcile<T extends Editable>(
  { dryRun, earlier, overwrite }: ImportWork,
  row: Pick<ReadRow<Fields>, 'about'>,
  { table, stored, name, wanted, asGiven, ifPossible = {}, unsaid = [], uses, prepare }: Known<T>,
): Promise<RowResult> {
  const held: Changes = { ...stored };
  const given = { ...held, ...asGiven };
  const differing = (values: Changes): Changes =>
    Object.fromEntries(
      Object.entries(values).filter(([key, value]) => !isBlank(value) && value !== held[key]),
    );
  const [needed, optional] = [differing(wanted), differing(ifPossible)];
  if (Object.keys({ ...needed, ...optional }).length === 0) return { outcome: 'there' };

  const hasLastWord = overwrite || (!held.locked && (await earlier.isAsImported(table, stored)));
  const save = (changes: Changes): Command =>
    ({ name: IMPORTABLE[table].save, input: { id: stored.id, isNew: false, changes } }) as Command;
  let changes = hasLastWord ? { ...needed, ...optional } : needed;
  let trial = await dryRun.trial(table, save(changes));
  if (!trial.ok && Object.keys(optional).length > 0)
    trial = await dryRun.trial(table, save((changes = needed)));
  const keys = Object.keys(changes);
  const mayChange =
    hasLastWord || (!held.locked && keys.every((key) => isBlank(held[key]) || unsaid.includes(key)));
  if (!trial.ok) {
    const problems = problemsIn(row, trial.refusal);
    return mayChange ? skipped(...problems) : { outcome: 'there', problems };
  }

  const shown = (record: Row<T>): Changes => project(table, record, dryRun.importer.actor) ?? {};
  const lines = await describeChanges(dryRun.farm, shown(stored), shown(trial.row));
  if (lines.length === 0) return { outcome: 'there' };
  if (!mayChange)
    return { outcome: 'there', problems: [{ message: lines.map(said).join('. '), settledBy: 'overwrite' }] };

  const obstacle = await prepare?.(trial.row);
  if (obstacle) return skipped({ message: obstacle });
  const was = Object.fromEntries(keys.map((key) => [key, given[key] ?? null]));
  const attempt = await dryRun.add(save(changes), { uses, was });
  if (!attempt.ok) return skipped(...problemsIn(row, attempt.refusal));
  return { outcome: 'updated', problems: remarksOf(attempt.remarks), name, lines };
}

/** One row's result, where it stands for two records. */
export function together(first: RowResult, second: RowResult): RowResult {
  const problems = [...(first.problems ?? []), ...(second.problems ?? [])];
  if (first.outcome === 'updated' && second.outcome === 'updated')
    return { ...first, problems, lines: [...first.lines, ...second.lines] };
  return { ...(first.outcome === 'there' ? second : first), problems };
}

import type { ChangeLine, FarmReader, Permission, Refusal } from '@grain/ledger';
import type { Fields, Matches, Values } from '../reading/field';
import type { Table } from '../reading/find-table';
import type { CellProblem, ReadRow } from '../reading/read-rows';
import type { DryRun } from './dry-run';
import type { Found, Lists } from './lists';
import type { EarlierImports, ImportableTable } from './steps';

/** A record that a row becomes, as the preview shows it. */
export interface Added {
  id: string;
  name: string | null;
  date: string | null;
  buyer: string | null;
  crop: string | null;
  bushels: number | null;
  dollars?: number;
  status: string;
}

export type RowResult =
  | { outcome: 'there'; problems?: CellProblem[] }
  /** It is part of the record that an earlier row began. */
  | { outcome: 'joined'; problems?: CellProblem[] }
  | { outcome: 'updated'; problems: CellProblem[]; name: string | null; lines: ChangeLine[] }
  | { outcome: 'skipped'; problems: CellProblem[] }
  | { outcome: 'saved' | 'draft'; problems: CellProblem[]; added: Added };

export interface ImportWork {
  /** The farm without the rows that are in the dry run. Those already saved are in it, and in `claimed`. */
  farm: FarmReader;
  dryRun: DryRun;
  lists: Lists;
  /** The ids that the file's rows stand for, and of the records that they were found to be. */
  claimed: Set<string>;
  earlier: EarlierImports;
  /** The file has the last word even over what a person typed. */
  overwrite: boolean;
  /** Reads the whole file, for a kind whose rows belong together. */
  rows(): ReadRow<Fields>[];
  /** Things to say about the file as a whole, each once. */
  notes: Set<string>;
}

/** What differs between one kind of file and another. */
export interface ImportKind<F extends Fields = Fields> {
  table: ImportableTable;
  permission: Permission;
  fields: F;
  /** The file needs a column from each of these groups. */
  needs: readonly (readonly (keyof F & string)[])[];
  /** Puts right, by the figures, the matches that the headings gave. */
  judge?(table: Table): Matches;
  /** Fills in the values that follow from a row's others. */
  complete?(values: Values<F>): void;
  /** What makes two rows the same record. */
  facts(values: Values<F>): (string | number | null)[];
  begin(work: ImportWork): Promise<(row: ReadRow<F>, id: string) => Promise<RowResult>>;
}

type About = Pick<ReadRow<Fields>, 'about'>;

export function skipped(...problems: CellProblem[]): RowResult {
  return { outcome: 'skipped', problems };
}

export function problemsIn(row: About, refusal: Refusal): CellProblem[] {
  const problems = refusal.problems ?? [{ field: '', message: refusal.message }];
  // The ledger names a link `buyerId`, where a file has the buyer.
  return problems.map(({ field, message }) =>
    row.about(field === 'contractId' ? 'contractNo' : field.replace(/Id$/, ''), message),
  );
}

export function unfound(row: About, found: Record<string, Found>): CellProblem[] {
  return Object.entries(found).flatMap(([field, { problem }]) => (problem ? row.about(field, problem) : []));
}

export function remarksOf(remarks: string[]): CellProblem[] {
  return remarks.map((message) => ({ message }));
}

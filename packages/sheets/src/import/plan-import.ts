import {
  type Change,
  type ChangeLine,
  type Command,
  countOf,
  exact,
  type FarmReader,
  findCrop,
  input,
  MAX_COMMANDS_PER_VERSION,
  plainNumber,
  sourceOfSale,
  type UncheckedCommand,
} from '@grain/ledger';
import type { Sheet } from '../files/sheet';
import { pauses } from '../pause';
import { listed, requireColumns, tableNotes } from '../reading/check-columns';
import { type Fields, quoted } from '../reading/field';
import { findTable, type Table } from '../reading/find-table';
import { type CellProblem, type ReadRow, rowReader, type Spelling } from '../reading/read-rows';
import { binImport } from './bins';
import { checkImport } from './checks';
import { contractImport } from './contracts';
import { DryRun, type Importer, type Saving } from './dry-run';
import { fieldImport } from './fields';
import { type Added, type ImportKind, type ImportWork, type RowResult, skipped } from './import-kind';
import { Lists } from './lists';
import { loadImport } from './loads';
import { EarlierImports } from './steps';
import { survey } from './survey';
import { ticketImport } from './tickets';
import type { Total } from './totals';

const KINDS = {
  tickets: ticketImport,
  contracts: contractImport,
  bins: binImport,
  fields: fieldImport,
  loads: loadImport,
  checks: checkImport,
};
export type ImportName = keyof typeof KINDS;
export const IMPORTS = KINDS as unknown as Record<ImportName, ImportKind>;

export function findImportTable(sheets: Sheet[], name: ImportName, tab?: string): Table {
  return findTable(sheets, IMPORTS[name].fields, tab, IMPORTS[name].judge);
}

const SAMPLE_ROWS = 8;
const MOST_UPDATES_SHOWN = 200;
const MOST_NOTES = 30;

export interface ImportOptions extends Importer, Saving, Spelling {
  /** The import is kept under this id, and can be undone. */
  importId?: string;
  fileName?: string;
  /** Replaces even what a person typed, scanned or was paid for. */
  overwrite?: boolean;
  /** For rows that name none: an elevator's own list seldom names the elevator. */
  buyer?: string;
  crop?: string;
  /** Told roughly what each batch will run, so that a database can look its tickets up all at once. */
  expect?(commands: UncheckedCommand[]): Promise<void>;
}

export interface RowProblem extends CellProblem {
  row: number;
  /** What becomes of the row. */
  outcome: 'skipped' | 'draft' | 'saved' | 'kept';
}

export interface RowUpdate {
  row: number;
  name: string | null;
  lines: ChangeLine[];
}

export interface ImportPlan {
  /** Rows that hold a record: `added` + `updated` + `alreadyThere` + `skipped`. */
  rows: number;
  added: number;
  /** Those of `added` that are Drafts. */
  drafts: number;
  updated: number;
  alreadyThere: number;
  skipped: number;
  /** In the added rows that count toward something. */
  bushels: number;
  problems: RowProblem[];
  notes: string[];
  /** The first few rows, as they will be saved. */
  sample: Added[];
  /** The first of the rows that change a record. */
  updates: RowUpdate[];
  /** The farm's figures that it moves. */
  totals: Total[];
  /** Some row names no buyer, or no crop, and none was given for it. */
  unnamed: ('buyer' | 'crop')[];
  /** Run in this order, they are the import. It may stop between any two. */
  batches: Command[][];
}

function listNotes(commands: Command[], lists: Lists): string[] {
  const notes = (['buyer', 'crop', 'field'] as const).flatMap((noun) => {
    const names = commands.flatMap((command) =>
      command.name === `${noun}.save` ? [String((command as Command<'buyer.save'>).input.changes.name)] : [],
    );
    return names.length > 0 ? [`New ${noun}${names.length > 1 ? 's' : ''}: ${listed(names)}.`] : [];
  });
  const merges = lists
    .lookAlikes()
    .map(([name, like]) => `If ${quoted(name)} is ${like}, merge the two under Settings, Buyers.`);
  return [...notes, ...merges];
}

/** Whether a later ticket's outcome can hang on this: a duplicate, an opening balance, or what a contract has had. */
function mattersLater({ table, id, before, after }: Change, repeatedNumbers: Set<string>): boolean {
  if (table === 'tickets')
    return after?.isOpeningBalance || repeatedNumbers.has(plainNumber(after?.ticketNo ?? ''));
  if (table === 'deliveries') return before?.kind === 'contract' || after?.kind === 'contract';
  if (table === 'sales') return 'contractId' in (sourceOfSale(id) ?? {});
  return table !== 'holdings';
}

async function tally(plan: ImportPlan, row: number, result: RowResult, farm: FarmReader): Promise<void> {
  if (result.outcome === 'joined') return void plan.rows--;
  const outcome =
    result.outcome === 'there' ? 'kept' : result.outcome === 'updated' ? 'saved' : result.outcome;
  for (const problem of result.problems ?? []) plan.problems.push({ row, outcome, ...problem });
  if (result.outcome === 'there') return void plan.alreadyThere++;
  if (result.outcome === 'updated') {
    if (plan.updated++ < MOST_UPDATES_SHOWN)
      plan.updates.push({ row, name: result.name, lines: result.lines });
    return;
  }
  if (result.outcome === 'skipped') return void plan.skipped++;
  const { added } = result;
  if (plan.added++ < SAMPLE_ROWS)
    plan.sample.push({ ...added, crop: (await findCrop(farm, added.crop ?? ''))?.name ?? null });
  if (outcome === 'draft') plan.drafts++;
  else if (added.status !== 'void') plan.bushels = exact.add(plan.bushels, added.bushels ?? 0);
}

/** Works out what importing the table does, by running it through the ledger. Only `options.save` saves anything. */
export async function planImport(
  farm: FarmReader,
  name: ImportName,
  table: Table,
  options: ImportOptions,
): Promise<ImportPlan> {
  const kind = IMPORTS[name];
  const pause = pauses(options.signal);
  const reader = await rowReader(table, options, pause);
  requireColumns(table, kind.needs);
  const { records, summaries } = reader;
  const unnamed = new Set<'buyer' | 'crop'>();

  function read(at: number, lbsPerBu?: number): ReadRow<Fields> {
    const row = reader.read(records[at] as (typeof records)[number], lbsPerBu);
    for (const field of ['buyer', 'crop'] as const) {
      row.values[field] ??= options[field] || null;
      if (row.values[field] === null && field in kind.fields) unnamed.add(field);
    }
    kind.complete?.(row.values);
    return row;
  }

  async function readWithCrop(at: number): Promise<ReadRow<Fields>> {
    const row = read(at);
    if (!row.needsCrop) return row;
    const { id } = await work.lists.crop(row.values.crop as string | null, null, false);
    return read(at, (await findCrop(dryRun.farm, id ?? ''))?.standardLbsPerBu);
  }

  const { ids, repeatedNumbers } = await survey(kind, records.length, (at) => read(at).values, pause);
  const { importId, fileName = null, overwrite = false } = options;
  const dryRun = await DryRun.on(farm, options, importId ? { importId, fileName, kind: name } : undefined);
  const work: ImportWork = {
    farm,
    dryRun,
    lists: new Lists(dryRun),
    claimed: new Set(ids),
    earlier: new EarlierImports(farm, importId),
    overwrite,
    rows: () => records.map((_, at) => read(at)),
    notes: new Set(),
  };
  const importRow = await kind.begin(work);
  const plan: ImportPlan = {
    rows: records.length,
    added: 0,
    drafts: 0,
    updated: 0,
    alreadyThere: 0,
    skipped: 0,
    bushels: 0,
    problems: [],
    notes: [],
    sample: [],
    updates: [],
    totals: [],
    unnamed: [...unnamed],
    batches: dryRun.batches,
  };
  const addedIds = new Set<string>();

  async function resultOf(row: ReadRow<Fields>, id: string): Promise<RowResult> {
    if (!row.values.id) return importRow(row, id);
    if (!input.id.safeParse(id).success) return skipped(row.about('id', 'That is not an id from an export'));
    const result: RowResult = addedIds.has(id) ? { outcome: 'there' } : await importRow(row, id);
    if (result.outcome !== 'skipped') addedIds.add(id);
    return result;
  }

  for (let first = 0; first < ids.length; first += MAX_COMMANDS_PER_VERSION) {
    const batch: { id: string; row: ReadRow<Fields> }[] = [];
    for (const [at, id] of ids.slice(first, first + MAX_COMMANDS_PER_VERSION).entries())
      batch.push({ id, row: await readWithCrop(first + at) });
    if (name === 'tickets')
      await options.expect?.(
        batch.map(({ id, row }) => ({ name: 'ticket.save', input: { id, changes: row.values } })),
      );
    for (const { id, row } of batch) {
      const result = await resultOf(row, id);
      await tally(plan, row.number, result, dryRun.farm);
      await dryRun.endRow('added' in result ? 'added' : 'updated');
      await pause();
    }
    await dryRun.endBatch((change) => name !== 'tickets' || mattersLater(change, repeatedNumbers));
    options.onProgress?.((first + batch.length) / ids.length);
  }

  const leftOut = `${countOf(summaries.length, 'row')} of totals or remarks left out: row ${listed(summaries.map((row) => String(row.number)))}.`;
  plan.totals = dryRun.totals.changed();
  plan.notes = [
    ...reader.conversions,
    ...tableNotes(table),
    ...(summaries.length > 0 ? [leftOut] : []),
    ...listNotes(dryRun.newItems, work.lists),
    ...work.notes,
  ].slice(0, MOST_NOTES);
  return plan;
}

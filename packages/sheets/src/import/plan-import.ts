import {
  type Change,
  type Command,
  countOf,
  exact,
  type FarmReader,
  findCrop,
  input,
  MAX_COMMANDS_PER_VERSION,
  plainNumber,
  type UncheckedCommand,
} from '@grain/ledger';
import type { Sheet } from '../files/sheet';
import { pauses } from '../pause';
import { listed, requireColumns, tableNotes } from '../reading/check-columns';
import { type Fields, quoted } from '../reading/field';
import { findTable, type Table } from '../reading/find-table';
import { type CellProblem, type ReadRow, rowReader, type Spelling } from '../reading/read-rows';
import { binImport } from './bins';
import { contractImport } from './contracts';
import { DryRun, type Importer } from './dry-run';
import { type Added, type ImportKind, type ImportWork, type RowResult, skipped } from './import-kind';
import { Lists } from './lists';
import { survey } from './survey';
import { ticketImport } from './tickets';

export const IMPORTS = {
  tickets: ticketImport,
  contracts: contractImport,
  bins: binImport,
} as unknown as Record<ImportKind['table'], ImportKind>;
export type ImportName = keyof typeof IMPORTS;

export function findImportTable(sheets: Sheet[], name: ImportName, tab?: string): Table {
  return findTable(sheets, IMPORTS[name].fields, tab, IMPORTS[name].judge);
}

const SAMPLE_ROWS = 8;
const MOST_NOTES = 30;

export interface ImportOptions extends Importer, Spelling {
  /** For rows that name none: an elevator's own list seldom names the elevator. */
  buyer?: string;
  crop?: string;
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
  /** Told roughly what each batch will run, so that a database can look its tickets up all at once. */
  expect?(commands: UncheckedCommand[]): Promise<void>;
  /** Saves whole rows as they are worked out, one version's worth a call, to the farm that is being read. The plan then holds no commands. */
  save?(commands: Command[]): Promise<void>;
  /** For a preview that will not be saved: the plan holds no commands. */
  countsOnly?: boolean;
}

export interface RowProblem extends CellProblem {
  row: number;
  /** What becomes of the row. */
  outcome: 'skipped' | 'draft' | 'saved';
}

export interface ImportPlan {
  /** Rows that hold a record: `added` + `alreadyThere` + `skipped`. */
  rows: number;
  added: number;
  /** Those of `added` that are Drafts. */
  drafts: number;
  alreadyThere: number;
  skipped: number;
  /** In the added rows that count toward something. */
  bushels: number;
  problems: RowProblem[];
  notes: string[];
  /** The first few rows, as they will be saved. */
  sample: Added[];
  /** Run in this order, they are the import. */
  commands: Command[];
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

/** Whether a later row's outcome can hang on this. A ticket does only as a duplicate, and a delivery on a contract. */
function mattersLater({ table, after }: Change, repeatedNumbers: Set<string>): boolean {
  if (table === 'tickets') return repeatedNumbers.has(plainNumber(after?.ticketNo ?? ''));
  if (table === 'deliveries') return after?.kind === 'contract';
  return table !== 'sales' && table !== 'holdings';
}

async function tally(plan: ImportPlan, row: number, result: RowResult, farm: FarmReader): Promise<void> {
  if (result.outcome === 'there') return void plan.alreadyThere++;
  const { outcome, problems } = result;
  for (const problem of problems) plan.problems.push({ row, outcome, ...problem });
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

  function read(at: number, lbsPerBu?: number): ReadRow<Fields> {
    const row = reader.read(records[at] as (typeof records)[number], lbsPerBu);
    for (const field of ['buyer', 'crop'] as const) row.values[field] ??= options[field] || null;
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
  const dryRun = new DryRun(farm, options);
  const work: ImportWork = {
    farm,
    dryRun,
    lists: new Lists(dryRun),
    claimed: new Set(ids),
    notes: new Set(),
  };
  const importRow = await kind.begin(work);
  const plan: ImportPlan = {
    rows: records.length,
    added: 0,
    drafts: 0,
    alreadyThere: 0,
    skipped: 0,
    bushels: 0,
    problems: [],
    notes: [],
    sample: [],
    commands: [],
  };
  const addedIds = new Set<string>();

  async function resultOf(row: ReadRow<Fields>, id: string): Promise<RowResult> {
    if (!row.values.id) return importRow(row, id);
    if (!input.id.safeParse(id).success) return skipped(row.about('id', 'That is not an id from an export'));
    const result: RowResult = addedIds.has(id) ? { outcome: 'there' } : await importRow(row, id);
    if ('added' in result) addedIds.add(id);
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
      await tally(plan, row.number, await resultOf(row, id), dryRun.farm);
      dryRun.endRow();
      await pause();
    }
    if (options.save) await dryRun.saveBatch(options.save);
    else {
      const commands = await dryRun.rememberBatch((change) => mattersLater(change, repeatedNumbers));
      if (!options.countsOnly) plan.commands.push(...commands);
    }
    options.onProgress?.((first + batch.length) / ids.length);
  }

  const leftOut = `${countOf(summaries.length, 'row')} of totals or remarks left out: row ${listed(summaries.map((row) => String(row.number)))}.`;
  plan.notes = [
    ...reader.conversions,
    ...tableNotes(table),
    ...(summaries.length > 0 ? [leftOut] : []),
    ...listNotes(dryRun.newItems, work.lists),
    ...work.notes,
  ].slice(0, MOST_NOTES);
  return plan;
}

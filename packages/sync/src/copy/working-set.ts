import {
  compareRows,
  indexOf,
  MemoryFarm,
  TABLE_NAMES,
  TABLES,
  type FarmReader,
  type FigureField,
  type KeyValue,
  type Query,
  type Row,
  type Selection,
  type TableName,
} from '@grain/ledger';
import { applyChanges, type Changes } from './changes';
import { packRows } from './columns';

const RECENT_ROWS = 300;

/**
 * The tables that grow with the years, and the values that mark one of their rows as still open.
 * Every other table is small, and is kept whole.
 */
const OPEN_ROWS: Partial<Record<TableName, Record<string, KeyValue[]>>> = {
  tickets: { status: ['draft'], flagged: [true] },
  movements: { status: ['held'] },
  deliveries: {},
  contracts: { status: ['open'], flagged: [true] },
  sales: { status: ['owed', 'overpaid', 'unpriced'] },
  lots: { flagged: [true] },
  checks: { flagged: [true] },
  payments: { saleId: [null] },
};

function byAge(table: TableName): string {
  return table === 'contracts' ? 'byEndDate' : 'byDate';
}

/** What start-up loads first: small tables whole, and the open and the recent rows of the others. */
export interface WorkingSet {
  changes: Changes;
  /** For each table that was cut short, the newest row that counts as old. Every row after it is in the set. */
  edges: Partial<Record<TableName, Row>>;
  /** No ticket that was left out has an id between these. Ids start with the time, so a new ticket's falls here. */
  freeIds?: [above: string, below: string];
}

function freeAround(newId: string, farm: MemoryFarm, kept: Set<Row>): WorkingSet['freeIds'] {
  let [above, below] = ['', '\uffff'];
  for (const row of farm.rows('tickets').values()) {
    if (kept.has(row)) continue;
    if (row.id <= newId && row.id > above) above = row.id;
    if (row.id > newId && row.id < below) below = row.id;
  }
  return [above, below];
}

export async function workingSetOf(farm: MemoryFarm, newId: string): Promise<WorkingSet> {
  const set: WorkingSet = { changes: {}, edges: {} };
  for (const table of TABLE_NAMES) {
    const open = OPEN_ROWS[table] && Object.entries(OPEN_ROWS[table]);
    const recent = open
      ? farm.index(table, byAge(table)).range({ reverse: true, limit: RECENT_ROWS + 1 })
      : [];
    const edge = recent[RECENT_ROWS];
    const kept = new Set(edge ? recent : farm.rows(table).values());
    for (const [field, values] of (edge && open) || []) {
      for (const row of farm.rows(table).values()) {
        if (values.includes(row[field as keyof Row] as KeyValue)) kept.add(row);
      }
    }
    if (edge) set.edges[table] = edge;
    if (table === 'tickets') set.freeIds = freeAround(newId, farm, kept);
    set.changes[table] = { rows: packRows(table, [...kept]) };
  }
  return set;
}

export class NotLoaded extends Error {}

/** Answers from the working set whatever it can answer in full, and waits for the whole farm for the rest. */
export class WorkingSetFarm implements FarmReader {
  readonly tables = TABLES;
  private constructor(
    /** Later changes are applied here. */
    readonly rows: MemoryFarm,
    private readonly extent: Omit<WorkingSet, 'changes'>,
    private readonly whole: () => Promise<FarmReader>,
  ) {}

  static of({ changes, ...extent }: WorkingSet, whole: () => Promise<FarmReader>): WorkingSetFarm {
    const rows = new MemoryFarm();
    applyChanges(rows, changes);
    return new WorkingSetFarm(rows, extent, whole);
  }

  /** The same rows, but it throws `NotLoaded` where it would wait. */
  withoutWaiting(): FarmReader {
    return new WorkingSetFarm(this.rows, this.extent, () => Promise.reject(new NotLoaded()));
  }

  async get<T extends TableName>(table: T, id: string): Promise<Row<T> | undefined> {
    const row = this.rows.rows(table).get(id);
    const { edges, freeIds } = this.extent;
    const isFree = table === 'tickets' && freeIds && freeIds[0] < id && id < freeIds[1];
    return row || isFree || !edges[table] ? row : (await this.whole()).get(table, id);
  }

  async range<T extends TableName>(table: T, query: Query<T>): Promise<Row<T>[]> {
    const rows = await this.rows.range(table, query);
    const last = rows.length === query.limit && query.reverse ? rows[rows.length - 1] : undefined;
    return this.holdsAll(table, query, last) ? rows : (await this.whole()).range(table, query);
  }

  async sum<T extends TableName>(table: T, selection: Selection<T>, field: FigureField<T>): Promise<number> {
    return (this.holdsAll(table, selection) ? this.rows : await this.whole()).sum(table, selection, field);
  }

  /** `last` is the oldest row of a newest-first page that is full, so that nothing older could join it. */
  private holdsAll(table: TableName, { index: name, key = [], from }: Selection, last?: Row): boolean {
    const edge = this.extent.edges[table];
    if (!edge) return true;
    const index = indexOf(table, name);
    if (index.by.some((field, at) => OPEN_ROWS[table]?.[field]?.includes(key[at] ?? null))) return true;
    const { order } = indexOf(table, byAge(table));
    if (index.order.join() !== order.join()) return false;
    if (from !== undefined && from > edge[order[0] as keyof Row]) return true;
    return last !== undefined && compareRows(index, last, edge) >= 0;
  }
}

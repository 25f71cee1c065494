import {
  compareRows,
  indexOf,
  MemoryFarm,
  TABLE_NAMES,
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
  contracts: { status: ['open'] },
  sales: { status: ['owed', 'overpaid', 'unpriced'] },
  payments: { flagged: [true] },
};

function byAge(table: TableName): string {
  return table === 'contracts' ? 'byEndDate' : 'byDate';
}

/** What start-up loads first: small tables whole, and the open and the recent rows of the others. */
export interface WorkingSet {
  changes: Changes;
  /** For each table that was cut short, the newest row that counts as old. Every row after it is in the set. */
  edges: Partial<Record<TableName, Row>>;
}

export async function workingSetOf(farm: MemoryFarm): Promise<WorkingSet> {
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
    set.changes[table] = { rows: packRows([...kept]) };
  }
  return set;
}

/** Answers from the working set whatever it can answer in full, and waits for the whole farm for the rest. */
export class WorkingSetFarm implements FarmReader {
  /** Later changes are applied here. */
  readonly rows = new MemoryFarm();
  private readonly edges: WorkingSet['edges'];

  constructor(
    { changes, edges }: WorkingSet,
    private readonly whole: () => Promise<FarmReader>,
  ) {
    applyChanges(this.rows, changes);
    this.edges = edges;
  }

  async get<T extends TableName>(table: T, id: string): Promise<Row<T> | undefined> {
    const row = this.rows.rows(table).get(id);
    return row || !this.edges[table] ? row : (await this.whole()).get(table, id);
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
    const edge = this.edges[table];
    if (!edge) return true;
    const index = indexOf(table, name);
    if (index.by.some((field, at) => OPEN_ROWS[table]?.[field]?.includes(key[at] ?? null))) return true;
    const { order } = indexOf(table, byAge(table));
    if (index.order.join() !== order.join()) return false;
    if (from !== undefined && from > edge[order[0] as keyof Row]) return true;
    return last !== undefined && compareRows(index, last, edge) >= 0;
  }
}

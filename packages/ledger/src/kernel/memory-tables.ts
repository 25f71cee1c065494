import type { Change, FarmReader, FigureField, Query, Selection } from './farm-reader';
import { MemoryIndex } from './memory-index';
import { indexIn, type Row, type TableName, type Tables } from './tables';

/** Past this many rows, building a table's indexes again beats keeping them in order. */
const MANY_ROWS = 2_000;

interface MemoryTable<T extends TableName> {
  rows: Map<string, Row<T>>;
  /** Each is built when it is first used. */
  indexes: Map<string, MemoryIndex<Row<T>>>;
}

/** Rows in memory, with their indexes. */
export class MemoryTables implements FarmReader {
  private readonly held = new Map<TableName, MemoryTable<TableName>>();

  constructor(readonly tables: Tables) {}

  async get<T extends TableName>(table: T, id: string): Promise<Row<T> | undefined> {
    return this.rows(table).get(id);
  }

  async range<T extends TableName>(table: T, query: Query<T>): Promise<Row<T>[]> {
    return this.index(table, query.index).range(query);
  }

  async sum<T extends TableName>(table: T, selection: Selection<T>, field: FigureField<T>): Promise<number> {
    return this.index(table, selection.index).sum(selection, field);
  }

  rows<T extends TableName>(table: T): ReadonlyMap<string, Row<T>> {
    return this.table(table).rows;
  }

  index<T extends TableName>(table: T, name: string): MemoryIndex<Row<T>> {
    const { rows, indexes } = this.table(table);
    let index = indexes.get(name);
    if (!index)
      indexes.set(name, (index = new MemoryIndex(indexIn(this.tables, table, name), rows.values())));
    return index;
  }

  put<T extends TableName>(table: T, row: Row<T>): void {
    const { rows, indexes } = this.table(table);
    const old = rows.get(row.id);
    rows.set(row.id, row);
    for (const index of indexes.values()) {
      if (old) index.remove(old);
      index.add(row);
    }
  }

  /** As `put` for each of them. */
  load<T extends TableName>(table: T, loaded: readonly Row<T>[]): void {
    const { rows, indexes } = this.table(table);
    if (loaded.length > MANY_ROWS) indexes.clear();
    if (indexes.size > 0) for (const row of loaded) this.put(table, row);
    else for (const row of loaded) rows.set(row.id, row);
  }

  delete(table: TableName, id: string): void {
    const { rows, indexes } = this.table(table);
    const old = rows.get(id);
    if (!old) return;
    rows.delete(id);
    for (const index of indexes.values()) index.remove(old);
  }

  apply(changes: Iterable<Change>): void {
    for (const { table, id, after } of changes) {
      if (after) this.put(table, after);
      else this.delete(table, id);
    }
  }

  private table<T extends TableName>(name: T): MemoryTable<T> {
    let table = this.held.get(name);
    if (!table) this.held.set(name, (table = { rows: new Map(), indexes: new Map() }));
    return table as MemoryTable<T>;
  }
}

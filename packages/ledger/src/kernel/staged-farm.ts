import { dequal } from 'dequal/lite';
import { add } from '../values/exact';
import type { Change, FarmReader, FigureField, Query, Selection } from './farm-reader';
import { MemoryTables } from './memory-tables';
import { compareRows } from './position';
import { indexIn, type Row, type TableName, type Tables } from './tables';

export class TooManyChanges extends Error {}

/**
 * Writes laid over a farm that does not change meanwhile. It makes a command all-or-nothing, lets a batch reach
 * SQL in one go, and shows a device's unsent work on top of the server's copy.
 */
export class StagedFarm implements FarmReader {
  readonly tables: Tables;
  private readonly written: MemoryTables;
  /** The rows underneath that were replaced or deleted. */
  private readonly covered: MemoryTables;
  private readonly touched = new Map<TableName, Set<string>>();
  /** Each row written since `begin`, as it was then and as it is now. */
  private journal: Map<string, Change> | undefined;
  private room = Infinity;

  constructor(private readonly base: FarmReader) {
    this.tables = base.tables;
    this.written = new MemoryTables(base.tables);
    this.covered = new MemoryTables(base.tables);
  }

  isTouched(table: TableName, id: string): boolean {
    return this.touched.get(table)?.has(id) ?? false;
  }

  get<T extends TableName>(table: T, id: string): Promise<Row<T> | undefined> {
    return (this.isTouched(table, id) ? this.written : this.base).get(table, id);
  }

  range<T extends TableName>(table: T, query: Query<T>): Promise<Row<T>[]> {
    return this.touched.has(table) ? this.mergedRange(table, query) : this.base.range(table, query);
  }

  private async mergedRange<T extends TableName>(table: T, query: Query<T>): Promise<Row<T>[]> {
    const { limit } = query;
    const hidden = this.covered.rows(table).size && this.covered.index(table, query.index).count(query);
    const below = await this.base.range(
      table,
      limit === undefined || hidden === 0 ? query : { ...query, limit: limit + hidden },
    );
    const kept = hidden > 0 ? below.filter((row) => !this.isTouched(table, row.id)) : below;
    const above = this.written.index(table, query.index).range(query);
    if (above.length === 0 || kept.length === 0) return kept.concat(above).slice(0, limit);
    const index = indexIn(this.tables, table, query.index);
    const direction = query.reverse ? -1 : 1;
    return kept
      .concat(above)
      .sort((a, b) => direction * compareRows(index, a, b))
      .slice(0, limit);
  }

  async sum<T extends TableName>(table: T, selection: Selection<T>, field: FigureField<T>): Promise<number> {
    const below = await this.base.sum(table, selection, field);
    if (!this.touched.has(table)) return below;
    const sumIn = (farm: MemoryTables): number => farm.index(table, selection.index).sum(selection, field);
    return add(below, -sumIn(this.covered), sumIn(this.written));
  }

  async put<T extends TableName>(table: T, row: Row<T>): Promise<void> {
    this.stage(table, row.id, await this.get(table, row.id), row);
  }

  /** As `put`, for a row that the caller knows is not there. It saves asking the farm underneath. */
  add<T extends TableName>(table: T, row: Row<T>): void {
    this.stage(table, row.id, undefined, row);
  }

  async delete(table: TableName, id: string): Promise<void> {
    this.stage(table, id, await this.get(table, id), undefined);
  }

  /** Takes on changes that were worked out on top of this farm. */
  apply(changes: Iterable<Change>): void {
    for (const { table, id, before, after } of changes) this.stage(table, id, before, after);
  }

  /** Starts a step that can be taken back. Changing more than `room` rows in it throws `TooManyChanges`. */
  begin(room: number = Infinity): void {
    this.room = room;
    this.journal = new Map();
  }

  /** The rows that the step has changed so far. */
  stepChanges(): Change[] {
    return [...(this.journal?.values() ?? [])].filter(({ before, after }) => !dequal(before, after));
  }

  /** Ends the step, and answers the rows that it changed. */
  commit(): Change[] {
    const changes = this.stepChanges();
    this.journal = undefined;
    return changes;
  }

  /** Takes back a step that was not committed. */
  rollBack(): void {
    for (const { table, id, before, after } of this.commit()) this.stage(table, id, after, before);
  }

  /** The rows that now differ from the farm underneath. */
  changes(): Change[] {
    const changes: Change[] = [];
    for (const [table, ids] of this.touched) {
      for (const id of ids) {
        const before = this.covered.rows(table).get(id);
        const after = this.written.rows(table).get(id);
        if (!dequal(before, after)) changes.push({ table, id, before, after } as Change);
      }
    }
    return changes;
  }

  private stage(table: TableName, id: string, before: Row | undefined, after: Row | undefined): void {
    if (this.journal) {
      const key = `${table} ${id}`;
      const earlier = this.journal.get(key);
      if (!earlier && this.journal.size >= this.room) throw new TooManyChanges();
      this.journal.set(key, { table, id, before: earlier ? earlier.before : before, after } as Change);
    }
    if (!this.isTouched(table, id)) {
      this.touched.set(table, (this.touched.get(table) ?? new Set<string>()).add(id));
      if (before) this.covered.put(table, before);
    }
    if (after) this.written.put(table, after);
    else this.written.delete(table, id);
  }
}

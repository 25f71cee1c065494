import {
  indexOf,
  LARGEST_PAGE,
  scan,
  TABLES,
  type FarmReader,
  type FigureField,
  type NewKeys,
  type Query,
  type Row,
  type Selection,
  type TableName,
} from '@grain/ledger';
import { sql, type RawBuilder } from 'kysely';
import { isAmong } from './among';
import { columnOf, fromSql, fromSqlValue, toSqlValue } from './columns';
import { runCompiled } from './compiled';
import type { Sql } from './database';
import type { RecordRow, SqlValue } from './schema';

/** Columns compared, as one row value, with as many parameters. `is null` takes none. */
interface Condition {
  columns: readonly string[];
  operator: '=' | 'is null' | '<' | '<=' | '>' | '>=';
  values: SqlValue[];
}

function conditionsOf(
  table: TableName,
  { index, key = [], from, to, after, reverse }: Selection,
): Condition[] {
  const { by, order } = indexOf(table, index);
  const position = [...order, 'id'];
  const compare = (
    names: readonly string[],
    operator: Condition['operator'],
    given: readonly unknown[],
  ): Condition => {
    const columns = names.slice(0, given.length);
    const values = columns.map((name, at) => toSqlValue(columnOf(table, name), given[at]));
    return { columns, operator, values };
  };

  const conditions = by.map((name, at): Condition => {
    const value = key[at] ?? null;
    return value === null
      ? { columns: [name], operator: 'is null', values: [] }
      : compare([name], '=', [value]);
  });
  // Only the tighter of two bounds on one side: given both, SQLite may start from the looser and skip forward.
  const start = reverse ? to : from;
  const first = after?.[0];
  const isAfterTighter =
    first !== undefined && (start === undefined || (reverse ? first <= start : first >= start));
  if (after && isAfterTighter) conditions.push(compare(position, reverse ? '<' : '>', after));
  else if (start !== undefined) conditions.push(compare(position, reverse ? '<=' : '>=', [start]));
  const end = reverse ? from : to;
  if (end !== undefined) conditions.push(compare(position, reverse ? '>=' : '<=', [end]));
  return conditions;
}

function toWhere({ columns, operator, values }: Condition): RawBuilder<boolean> {
  const left = sql`(${sql.join(columns.map((name) => sql.ref(name)))}) ${sql.raw(operator)}`;
  return values.length > 0 ? sql`${left} (${sql.join(values)})` : sql`${left}`;
}

function shapeOf(conditions: Condition[]): string {
  return conditions.map(({ columns, operator }) => columns.join() + operator).join();
}

/** One farm's records in SQL. */
export class SqlFarm implements FarmReader {
  readonly tables = TABLES;
  /** Values that no row holds, by table and field. */
  private readonly absent = new Map<TableName, Record<string, Set<unknown>>>();

  constructor(
    private readonly tx: Sql,
    private readonly farmId: string,
  ) {}

  /** Finds out in one query which of many values are absent. The farm must not change while this reader is in use. */
  async expect({ table, field, values }: NewKeys): Promise<void> {
    if (values.length < 2) return;
    const { tx, farmId } = this;
    const list = JSON.stringify(values);
    const found = await runCompiled(tx, `among ${table} ${field}`, [farmId, list], () =>
      tx
        .selectFrom(table)
        .select(field)
        .where('farmId', '=', farmId)
        .where(isAmong(tx, field, list)),
    );
    const absent = new Set<unknown>(values);
    for (const row of found) absent.delete(row[field]);
    this.absent.set(table, { ...this.absent.get(table), [field]: absent });
  }

  async get<T extends TableName>(table: T, id: string): Promise<Row<T> | undefined> {
    if (this.isAbsent(table, 'id', id)) return undefined;
    const [row] = await this.select<RecordRow>(table, '*', [
      { columns: ['id'], operator: '=', values: [id] },
    ]);
    return row && fromSql(table, row);
  }

  async range<T extends TableName>(table: T, query: Query<T>): Promise<Row<T>[]> {
    const { limit = Infinity } = query;
    // In pages, between which other farms are served.
    if (limit > LARGEST_PAGE) return scan(this, table, query, () => true);
    const index = indexOf(table, query.index);
    const only = index.by[0] ? query.key?.[0] : query.from === query.to ? query.from : undefined;
    if (this.isAbsent(table, index.by[0] ?? index.order[0], only)) return [];
    const direction = query.reverse ? 'desc' : 'asc';
    const order = [...index.order, 'id'].map((name) => `"${name}" ${direction}`);
    const conditions = conditionsOf(table, query as Selection);
    const rows = await this.select<RecordRow>(table, '*', conditions, { order: order.join(), limit });
    return rows.map((row) => fromSql(table, row));
  }

  async sum<T extends TableName>(table: T, selection: Selection<T>, field: FigureField<T>): Promise<number> {
    const column = columnOf(table, field);
    const total = `cast(coalesce(sum("${column.name}"), 0) as bigint) as total`;
    const [row] = await this.select<{ total: number }>(
      table,
      total,
      conditionsOf(table, selection as Selection),
    );
    return fromSqlValue(column, row?.total) as number;
  }

  private isAbsent(table: TableName, field: string = '', value: unknown): boolean {
    return this.absent.get(table)?.[field]?.has(value) ?? false;
  }

  /** `what` and `order` are SQL, made only of the ledger's own column names. */
  private select<Result>(
    table: TableName,
    what: string,
    conditions: Condition[],
    page?: { order: string; limit: number },
  ): Promise<Result[]> {
    const shape = `${what} ${table} ${shapeOf(conditions)} ${page?.order}`;
    const parameters = [this.farmId, ...conditions.flatMap(({ values }) => values)];
    if (page) parameters.push(page.limit);
    return runCompiled(this.tx, shape, parameters, () => {
      const where = sql.join([sql`"farmId" = ${this.farmId}`, ...conditions.map(toWhere)], sql` and `);
      // Without the cast, SQLite plans the statement again whenever the limit is bound.
      const rest = page ? sql`order by ${sql.raw(page.order)} limit cast(${page.limit} as bigint)` : sql``;
      return sql<Result>`select ${sql.raw(what)} from ${sql.table(table)} where ${where} ${rest}`;
    });
  }
}

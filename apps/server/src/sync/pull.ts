import { maySee, project, TABLE_NAMES, type Member, type Row, type TableName } from '@grain/ledger';
import { packColumn, type Answer, type Changes, type Columns, type PulledPage } from '@grain/sync';
import { COLUMNS, fromSqlValue } from '../db/columns';
import { runCompiled } from '../db/compiled';
import type { Sql } from '../db/database';
import type { SqlValue } from '../db/schema';
import type { Caller } from '../farms/membership';
import { readFarm } from '../farms/read-farm';
import type { Services } from '../services';
import { type Claim, formatCursor, scopeOf, startOf } from './cursor';

/** A page ends with the version that takes it past this many rows. */
const PAGE_ROWS = 8_000;
const PAGE_VERSIONS = 4_000;

type StoredRow = Record<string, SqlValue>;

/** The versions after `from`, up to and including `to`. */
interface Span {
  tx: Sql;
  farmId: string;
  from: number;
  to: number;
}

/** Each distinct value of a column is converted and projected once, not once a row. */
function columnsFor(member: Member, table: TableName, rows: StoredRow[]): Columns {
  const columns: Columns['columns'] = {};
  for (const column of COLUMNS[table]) {
    const name = column.name as keyof Row;
    const shown = (value: unknown): unknown =>
      project(table, { [name]: fromSqlValue(column, value) } as Partial<Row>, member)?.[name];
    const stored = rows.map((row) => row[name]);
    // Packed again after projecting: otherwise the picks would tell which hidden prices are alike.
    const seen = new Map<unknown, unknown>();
    columns[name] = packColumn(
      stored.map((value) => {
        if (!seen.has(value)) seen.set(value, shown(value));
        return seen.get(value);
      }),
    );
  }
  return { count: rows.length, columns };
}

async function changesIn(span: Span, tables: TableName[], member: Member): Promise<Changes> {
  const { tx, farmId, from, to } = span;
  const inSpan = (table: TableName | 'tombstones'): Promise<StoredRow[]> =>
    runCompiled(tx, `pull ${table}`, [farmId, from, to], () =>
      tx
        .selectFrom(table as TableName)
        .selectAll()
        .where('farmId', '=', farmId)
        .where('version', '>', from)
        .where('version', '<=', to),
    );

  const changes: Changes = {};
  const tombstones = from > 0 && tables.length > 0 ? await inSpan('tombstones') : [];
  for (const table of tables) {
    const rows = await inSpan(table);
    const deleted = tombstones.filter((tombstone) => tombstone.table === table).map(({ id }) => id as string);
    if (rows.length > 0) changes[table] = { rows: columnsFor(member, table, rows) };
    if (deleted.length > 0) changes[table] = { ...changes[table], deleted };
  }
  return changes;
}

async function pageAfter(
  tx: Sql,
  farmId: string,
  member: Member,
  from: number,
): Promise<Pick<PulledPage, 'cursor' | 'version' | 'changes'>> {
  const commits = await runCompiled(tx, 'commits since', [farmId, from, PAGE_VERSIONS], () =>
    tx
      .selectFrom('commits')
      .select(['version', 'token', 'rowCount', 'tables'])
      .where('farmId', '=', farmId)
      .where('version', '>=', from)
      .orderBy('version')
      .limit(PAGE_VERSIONS),
  );
  const touched = new Set<string>();
  let last = { version: from, token: '' };
  let rowCount = 0;
  for (const commit of commits) {
    if (rowCount >= PAGE_ROWS) break;
    last = commit;
    if (commit.version === from) continue;
    rowCount += commit.rowCount;
    for (const table of commit.tables.split(',')) touched.add(table);
  }
  const { version, token } = last;
  const tables = TABLE_NAMES.filter((table) => touched.has(table) && maySee(member, table));
  const changes = await changesIn({ tx, farmId, from, to: version }, tables, member);
  return { cursor: formatCursor({ version, token, scope: scopeOf(member) }), version, changes };
}

/** The next page of changes past a device's cursor, from one snapshot. */
export function pull(services: Services, caller: Caller, claim: Claim): Promise<Answer> {
  return readFarm(services, caller, async ({ tx, member, version: newest }) => {
    const { version: from, epoch, restored } = await startOf(tx, caller.farmId, member, claim);
    const page = await pageAfter(tx, caller.farmId, member, from);
    const scope = `${epoch}.${scopeOf(member)}`;
    return {
      now: services.now(),
      epoch,
      restored,
      member,
      receipts: [],
      page: { fresh: from === 0, scope, more: page.version < newest, ...page },
    };
  });
}

import { FORMAT, indexesOf, TABLE_NAMES } from '@grain/ledger';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../settings';
import { createTestStorage, POSTGRES_URL } from '../testing/test-database';
import { COLUMNS } from './columns';
import type { Database, Sql } from './database';
import { openDatabase } from './open-database';

async function freshStorage() {
  const storage = await createTestStorage();
  const opened: Database[] = [];
  onTestFinished(async () => {
    for (const database of opened) await database.close();
    await storage.remove();
  });
  return async () => {
    const database = await openDatabase(readSettings(storage.env));
    opened.push(database);
    return database;
  };
}

const freshDatabase = async () => (await freshStorage())();

async function storedColumns({ read, dialect }: Database, table: string) {
  const query =
    dialect === 'sqlite'
      ? sql`select name, type, not "notnull" as nullable from pragma_table_info(${table})`
      : sql`select column_name as name, data_type as type, is_nullable = 'YES' as nullable
            from information_schema.columns where table_schema = current_schema() and table_name = ${table}`;
  const { rows } = await query.execute(read);
  return rows.map(
    ({ name, type, nullable }) => `${name} ${/text/i.test(type) ? 'text' : 'integer'} ${Boolean(nullable)}`,
  );
}

async function storedIndex({ read, dialect }: Database, name: string) {
  const query =
    dialect === 'sqlite'
      ? sql`select name from pragma_index_info(${name}) order by seqno`
      : sql`select attname as name from pg_attribute where attrelid = to_regclass(quote_ident(${name})) order by attnum`;
  return (await query.execute(read)).rows.map((row) => row.name);
}

describe('migrations', () => {
  test("give every table the ledger's columns and indexes", async () => {
    const database = await freshDatabase();
    for (const table of TABLE_NAMES) {
      const wanted = COLUMNS[table].map(({ name, kind, nullable }) => {
        return `${name} ${kind === 'text' || kind === 'json' ? 'text' : 'integer'} ${nullable}`;
      });
      expect((await storedColumns(database, table)).sort(), table).toEqual(
        [...wanted, 'farmId text false', 'version integer false'].sort(),
      );
      for (const [name, { by, order }] of Object.entries(indexesOf(table))) {
        const columns = ['farmId', ...by, ...order, 'id'];
        // The primary key already serves an index of nothing but the id. A summed column may follow the id.
        if (columns.length === 2) continue;
        const stored = await storedIndex(database, `${table}_${name}`);
        expect(stored.slice(0, columns.length), `${table}.${name}`).toEqual(columns);
      }
    }
  });

  // Two SQLite writers in one thread would block it. The command line's tests race two processes instead.
  test.runIf(POSTGRES_URL)('run once when several servers start together', async () => {
    const open = await freshStorage();
    const [database] = await Promise.all([open(), open(), open()]);
    expect(await database.read.selectFrom('migrations').selectAll().execute()).toHaveLength(FORMAT);
  });

  test('refuse a database that is newer than this server', async () => {
    const open = await freshStorage();
    await (
      await open()
    ).write((tx) =>
      tx
        .insertInto('migrations')
        .values({ version: FORMAT + 1 })
        .execute(),
    );
    await expect(open()).rejects.toThrow(/newer than this server/);
  });
});

describe('transactions', () => {
  const add = (tx: Sql, key: string) =>
    tx.insertInto('throttles').values({ key, count: 0, expiresAt: 0 }).execute();
  const keys = async (tx: Sql) =>
    (await tx.selectFrom('throttles').select('key').orderBy('key').execute()).map(({ key }) => key);

  test('a snapshot neither holds up a write nor sees it', async () => {
    const database = await freshDatabase();
    await database.write((tx) => add(tx, 'before'));
    await database.snapshot(async (snapshot) => {
      expect(await keys(snapshot)).toEqual(['before']);
      await database.write((tx) => add(tx, 'during'));
      expect(await keys(snapshot)).toEqual(['before']);
      expect(await keys(database.read)).toEqual(['before', 'during']);
    });
  });

  test('a write is unseen until it commits, and leaves nothing if it throws', async () => {
    const database = await freshDatabase();
    const failing = database.write(async (tx) => {
      await add(tx, 'doomed');
      throw new Error(
        `others saw ${[...(await keys(database.read)), ...(await database.snapshot(keys))].length}`,
      );
    });
    await expect(failing).rejects.toThrow('others saw 0');
    await database.write((tx) => add(tx, 'next'));
    expect(await keys(database.read)).toEqual(['next']);
  });

  test.skipIf(POSTGRES_URL)('SQLite syncs every commit to its log', async () => {
    const { rows } = await (
      await freshDatabase()
    ).write((tx) =>
      sql`select * from pragma_journal_mode, pragma_synchronous, pragma_foreign_keys`.execute(tx),
    );
    expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2, foreign_keys: 1 }]);
  });
});

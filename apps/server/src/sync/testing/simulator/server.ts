import { tmpdir } from 'node:os';
import BetterSqlite from 'better-sqlite3';
import { migrate } from '../../../db/migrate';
import { openSqlite } from '../../../db/sqlite';
import { diskStore } from '../../../files/disk-store';
import { createLog } from '../../../log';
import { TEST_PASSWORD_COST } from '../../../testing/test-server';
import type { Release } from '../../../upgrades/testing/stored-formats';
import type { Fetch } from '../phone';

export const URL = 'http://farm.test';

export interface ServerState {
  now: number;
  photos: Map<string, Buffer>;
  errors: string[];
}

/** Every table's rows, by its name. */
export type Rows = Map<string, unknown[]>;

function tablesOf(file: BetterSqlite.Database) {
  const names = file.prepare("select name from sqlite_schema where type = 'table'").pluck().all() as string[];
  return names.map((name) => {
    const read = file.prepare(`select * from "${name}"`).raw();
    const places = read.columns().map(() => '?');
    return {
      name,
      read,
      empty: file.prepare(`delete from "${name}"`),
      add: file.prepare(`insert into "${name}" values (${places})`),
    };
  });
}

const rowsIn = (tables: ReturnType<typeof tablesOf>): Rows =>
  new Map(tables.map(({ name, read }) => [name, read.all()]));

/** One release's real server, called in process, with its database in memory. */
export async function createServer(
  release: Release,
  state: ServerState,
  { receipts }: { receipts: boolean },
) {
  const file = new BetterSqlite(':memory:');
  const database = openSqlite(file);
  await release.migrate(database);
  if (!receipts)
    file.exec('create trigger no_receipts before insert on receipts begin select raise(ignore); end');

  const settings = release.readSettings({
    REQUESTS_PER_MINUTE: '1000000000',
    WEB_DIR: `${tmpdir()}/no-web-build`,
  });
  const services = await release.createServices(settings, {
    database,
    log: createLog('error', { write: (line) => void state.errors.push(line) }),
    passwordCost: TEST_PASSWORD_COST,
    now: () => state.now,
    // It is never backed up, so no note need be kept for a restore.
    backupStore: { ...diskStore(tmpdir()), write: async () => {} },
    photos: {
      read: async (key) => state.photos.get(key),
      write: async (key, jpeg) => void state.photos.set(key, jpeg),
    },
  });
  const app = await release.buildApp(services);

  const serve: Fetch = async (url, { method, headers, body }) => {
    const answer = await app.inject({
      method: method as 'GET',
      url: url.slice(URL.length),
      headers: headers as Record<string, string>,
      payload: body instanceof Uint8Array ? Buffer.from(body) : (body as string | undefined),
    });
    const isEmpty = answer.statusCode === 204 || answer.statusCode === 304;
    return new Response(isEmpty ? null : (answer.rawPayload as BodyInit), {
      status: answer.statusCode,
      headers: answer.headers as Record<string, string>,
    });
  };

  const tables = tablesOf(file);
  return {
    release,
    database,
    serve,
    version: () => file.prepare('select version from farms').pluck().get() as number,
    rows: () => rowsIn(tables),
    putBack: file.transaction((rows: Rows) => {
      for (const { empty } of tables) empty.run();
      for (const { name, add } of tables) for (const row of rows.get(name)!) add.run(row);
    }),
    /** Its rows, as today's migration leaves a copy of its database. */
    async upgradedRows() {
      const copy = new BetterSqlite(file.serialize());
      const upgraded = openSqlite(copy);
      await migrate(upgraded);
      const rows = rowsIn(tablesOf(copy));
      await upgraded.close();
      return rows;
    },
    close: () => app.close().then(() => database.close()),
  };
}

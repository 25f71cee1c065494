import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { onTestFinished } from 'vitest';
import { openDatabase } from '../../db/open-database';
import { openSqlite } from '../../db/sqlite';
import { migrate } from '../../db/migrate';
import { readSettings, type Storage } from '../../settings';
import { Client, PASSWORD } from '../../testing/client';
import { createTestStorage } from '../../testing/test-database';
import { startTestServer } from '../../testing/test-server';
import { tablesOf } from '../copy-rows';
import { closing } from '../database-copy';

/** Empty storage that lasts as long as the test, with a way to serve it. */
export async function newStorage(options?: { sqlite: boolean }) {
  const { env, remove } = await createTestStorage(options);
  onTestFinished(remove);
  return {
    ...readSettings(env),
    env,
    async serve(more: Record<string, string> = {}) {
      const server = await startTestServer({ ...env, ...more });
      let closed: Promise<void> | undefined;
      const close = () => (closed ??= server.close());
      onTestFinished(close);
      return { ...server, close };
    },
  };
}

export async function newFile() {
  return join((await newStorage({ sqlite: true })).dataDir, 'farm.tar');
}

export async function signInTo(url: string, farmId: string, email: string, password = PASSWORD) {
  const { token } = await new Client(url).post('/auth/sign-in', { email, password });
  return new Client(`${url}/farms/${farmId}`, token);
}

export function filesUnder(folder: string) {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true }).filter((file) => file.isFile());
  const paths = files.map((file) => join(file.parentPath, file.name));
  return Object.fromEntries(paths.map((path) => [relative(folder, path), readFileSync(path, 'base64')]));
}

/** Every row of every table, in a form that is equal on both databases. */
export async function rowsIn(storage: Storage) {
  const tables = await closing(openSqlite(':memory:'), (blank) =>
    migrate(blank).then(() => tablesOf(blank.read)),
  );
  return closing(await openDatabase(storage), async ({ read }) => {
    const rows: Record<string, string[]> = {};
    for (const { table } of tables) {
      rows[table] = (await read.selectFrom(table).selectAll().execute())
        .map((row) => JSON.stringify(row))
        .sort();
    }
    return rows;
  });
}

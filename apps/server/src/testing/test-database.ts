import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export interface TestStorage {
  /** DATA_DIR, and on PostgreSQL DATABASE_URL: settings for a server in this process or another. */
  env: { DATA_DIR: string; DATABASE_URL: string };
  remove(): Promise<void>;
}

async function onPostgres(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty folder, with a schema of its own on PostgreSQL when TEST_DATABASE_URL is set. */
export async function createTestStorage({ sqlite = !POSTGRES_URL } = {}): Promise<TestStorage> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'grain-test-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (sqlite) return { env: { DATA_DIR, DATABASE_URL: '' }, remove: removeFolder };

  const schema = `test_${randomBytes(8).toString('hex')}`;
  await onPostgres(`create schema ${schema}`);
  const url = new URL(POSTGRES_URL!);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      await Promise.all([removeFolder(), onPostgres(`drop schema ${schema} cascade`)]);
    },
  };
}

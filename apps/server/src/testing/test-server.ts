import { createLog } from '../log';
import { startServer, type RunningServer } from '../server';
import type { Services } from '../services';
import { readSettings } from '../settings';
import { Client, createFarm, signUp, type TestFarm } from './client';
import { createTestStorage } from './test-database';

/** Strong enough for nothing, and quick. */
export const TEST_PASSWORD_COST = { N: 16, r: 1, p: 1 };

export interface TestServer extends RunningServer {
  stranger: Client;
  /** Every line that it has logged. */
  logged: string[];
  /** Moves the server's clock on. */
  advance(ms: number): void;
  signUp(email?: string): Promise<Client>;
  createFarm(name?: string): Promise<TestFarm>;
}

/**
 * The real server on a free port: on a new SQLite file, or on PostgreSQL when TEST_DATABASE_URL is set.
 * Give DATA_DIR (and DATABASE_URL) to use storage of your own, which `close` then leaves alone.
 */
export async function startTestServer(
  env: Record<string, string> = {},
  given: Partial<Services> = {},
): Promise<TestServer> {
  const storage = env.DATA_DIR ? undefined : await createTestStorage();
  const logged: string[] = [];
  const log = createLog('info', {
    write(line) {
      logged.push(line);
      if (line.includes('"request failed"') && !given.log) console.error(line);
    },
  });
  let ahead = 0;
  const server = await startServer(readSettings({ PORT: '0', ...storage?.env, ...env }), {
    log,
    passwordCost: TEST_PASSWORD_COST,
    now: () => Date.now() + ahead,
    ...given,
  });
  return {
    ...server,
    logged,
    stranger: new Client(server.url),
    advance: (ms) => void (ahead += ms),
    signUp: (email) => signUp(server.url, email),
    createFarm: (name) => createFarm(server.url, name),
    async close() {
      await server.close();
      await storage?.remove();
    },
  };
}

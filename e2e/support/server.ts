import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { spawnServer } from '../../apps/server/src/testing/server-process';
import { WEB_DIR } from './browser';

export interface Server {
  url: string;
  dataDir: string;
  stop(): Promise<void>;
}

/** `grain-tickets serve` in its own process, on a free port and a new database. */
export async function startServer(settings: Record<string, string> = {}): Promise<Server> {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'grain-e2e-'));
  const { url, child, exited } = await spawnServer({
    DATA_DIR: dataDir,
    WEB_DIR,
    LOG_LEVEL: 'warn',
    ...settings,
  });
  return {
    url,
    dataDir,
    async stop() {
      child.kill('SIGKILL');
      await exited;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

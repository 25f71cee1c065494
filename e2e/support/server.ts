import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { spawnCli, spawnServer } from '../../apps/server/src/testing/server-process';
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

/** `grain-tickets demo` in its own process, once its season is in. */
export async function startDemo(): Promise<Omit<Server, 'dataDir'>> {
  const { child, output, exited } = spawnCli(['demo'], { PORT: '0', WEB_DIR });
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout!.on('data', () => {
      const found = /running at (\S+)\n/.exec(output.stdout)?.[1];
      if (found) resolve(found);
    });
    void exited.then(({ stderr }) => reject(new Error(`The demo did not start: ${stderr}`)));
  });
  return {
    url,
    async stop() {
      child.kill('SIGINT');
      await exited;
    },
  };
}

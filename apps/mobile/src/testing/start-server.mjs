// One real server for the whole run, on a free port of loopback.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { tsImport } from 'tsx/esm/api';

export default async function startServer() {
  const { spawnServer } = await tsImport('../../../server/src/testing/server-process.ts', import.meta.url);
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'grain-screens-'));
  const { url, child } = await spawnServer({
    DATA_DIR,
    SIGN_UP: 'open',
    SNAPSHOT_DAYS: '0',
    LOG_LEVEL: 'warn',
  });
  Object.assign(process.env, { TEST_SERVER_URL: url, TEST_SERVER_DATA: DATA_DIR });
  for (const handle of [child, child.stdin, child.stdout, child.stderr]) handle.unref();
  process.once('exit', () => {
    child.kill('SIGKILL');
    rmSync(DATA_DIR, { recursive: true, force: true, maxRetries: 3 });
  });
}

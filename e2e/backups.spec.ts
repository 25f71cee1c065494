import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createFarm } from '../apps/server/src/testing/client';
import { spawnServer } from '../apps/server/src/testing/server-process';
import { createTestStorage } from '../apps/server/src/testing/test-database';
import { expect, expectAccessible, seen, tab, test } from './support';
import { WEB_DIR } from './support/browser';

test('an Owner is told on Home that backups fail, and sees in Settings when they work again', async ({
  openDevice,
}) => {
  const { env, remove } = await createTestStorage({ sqlite: true });
  let server = await spawnServer({ ...env, WEB_DIR });
  const { url } = server;
  async function stop() {
    server.child.kill('SIGKILL');
    await server.exited;
  }
  /** A server looks at its backups as it starts. */
  async function restart(logged: string) {
    await stop();
    server = await spawnServer({ ...env, WEB_DIR, PORT: new URL(url).port });
    await expect.poll(() => server.output.stdout).toContain(logged);
  }

  try {
    const { owner } = await createFarm(url);
    const backups = path.join(env.DATA_DIR, 'snapshots');
    await writeFile(backups, 'in the way');
    await restart('could not take a snapshot');

    const page = await openDevice(owner, { baseURL: url });
    await expect(seen(page, 'Backups are failing')).toBeInViewport();
    await tab(page, 'Settings').click();
    const panel = page.getByTestId('backups');
    await expect(panel).toContainText('The place where backups go cannot be reached');
    await expectAccessible(page);

    await rm(backups);
    await restart('snapshot taken');
    await page.reload();
    await expect(panel).toContainText(/Last good backup: \w+ \d+, 20\d\d/);
    await expect(panel).toContainText('on the server’s own disk');
  } finally {
    await stop();
    await remove();
  }
});

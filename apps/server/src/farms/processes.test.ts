import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../db/open-database';
import { SqlFarm } from '../db/sql-farm';
import { readSettings } from '../settings';
import { Client, createFarm } from '../testing/client';
import { expectTotalsRight, loadNumber, setUpHauling } from '../testing/hauling';
import { spawnServer } from '../testing/server-process';
import { createTestStorage, POSTGRES_URL } from '../testing/test-database';

const WRITERS = 9;
const LOADS_EACH = 20;

test.runIf(POSTGRES_URL)(
  'with three processes writing to one bin and one contract, every snapshot adds up',
  async () => {
    const { env, remove } = await createTestStorage();
    const servers = await Promise.all([1, 2, 3].map(() => spawnServer(env)));
    const database = await openDatabase(readSettings(env));
    onTestFinished(async () => {
      for (const { child } of servers) child.kill();
      await Promise.all([database.close(), ...servers.map(({ exited }) => exited)]);
      await remove();
    });
    const { owner, farmId } = await createFarm(servers[0].url);
    await setUpHauling(owner);
    const via = (n: number) => new Client(`${servers[n % servers.length].url}/farms/${farmId}`, owner.token);

    let isWriting = true;
    const writers = Array.from({ length: WRITERS }, async (_, writer) => {
      for (let n = writer * LOADS_EACH; n < (writer + 1) * LOADS_EACH; n++) {
        const { id } = await via(n).post('/tickets', loadNumber(n));
        if (n % 4 === 0) await via(n + 1).patch(`/tickets/${id}`, { netBushels: 999 });
        if (n % 5 === 0) await via(n + 2).post(`/tickets/${id}/void`, { reason: 'Entered twice' });
      }
    });
    const writing = Promise.all(writers).finally(() => (isWriting = false));

    const checkSnapshot = () =>
      database.snapshot(async (tx) => {
        const farm = new SqlFarm(tx, farmId);
        const tickets = await farm.range('tickets', { index: 'byDate' });
        const bins = await farm.range('bins', { index: 'all' });
        const contracts = await farm.range('contracts', { index: 'byEndDate' });
        expectTotalsRight({
          tickets,
          bins,
          contracts,
          sales: await farm.range('sales', { index: 'byDate' }),
        });
        return tickets.length;
      });
    const stagesSeen = new Set<number>();
    while (isWriting) stagesSeen.add(await checkSnapshot());
    await writing;

    expect(stagesSeen.size).toBeGreaterThan(10);
    expect(await checkSnapshot()).toBe(WRITERS * LOADS_EACH);
  },
  120_000,
);

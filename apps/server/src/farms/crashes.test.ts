/** Each round starts a process, so only a few run unless KILLS asks for more. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { Client, createFarm } from '../testing/client';
import { expectTotalsRight, loadNumber, setUpHauling } from '../testing/hauling';
import { AS_JPEG, JPEG } from '../testing/planted-farm';
import { spawnServer } from '../testing/server-process';
import { createTestStorage } from '../testing/test-database';

const KILLS = Number(process.env.KILLS ?? 3);
const WRITERS = 4;

/** Large enough to take several writes to the disk. */
const photoOf = (id: string) => Buffer.concat([JPEG, Buffer.alloc(600_000, id)]);

test(
  `kill -9 in the middle of writes and uploads, ${KILLS} times, loses nothing that was acknowledged`,
  async () => {
    const { env, remove } = await createTestStorage();
    let server = await spawnServer(env);
    onTestFinished(async () => {
      server.child.kill('SIGKILL');
      await server.exited;
      await remove();
    });
    const { owner, farmId } = await createFarm(server.url);
    await setUpHauling(owner);
    const client = () => new Client(`${server.url}/farms/${farmId}`, owner.token);
    const folder = join(env.DATA_DIR, 'farms', farmId, 'tickets');
    const acknowledged = { tickets: [] as string[], photos: [] as string[] };
    let loads = 0;

    async function haul(driver: Client, onPhoto: () => void) {
      for (;;) {
        const { id } = await driver.post('/tickets', loadNumber(++loads));
        acknowledged.tickets.push(id);
        await driver.ok('PUT', `/tickets/${id}/photo`, photoOf(id), AS_JPEG);
        acknowledged.photos.push(id);
        onPhoto();
      }
    }

    for (let round = 0; round < KILLS; round++) {
      const drivers: Promise<Error>[] = [];
      await new Promise<void>((underWay, failed) => {
        for (let n = 0; n < WRITERS; n++)
          drivers.push(haul(client(), underWay).catch((error) => (failed(error), error)));
      });
      await sleep((round * 17) % 60);
      server.child.kill('SIGKILL');
      await server.exited;
      // Only the broken connection stopped them, never an error from the server.
      for (const error of await Promise.all(drivers)) expect(error).toBeInstanceOf(TypeError);

      server = await spawnServer(env);
      const lists = ['tickets', 'bins', 'contracts', 'sales'].map(async (name) => [
        name,
        await client().list(`/${name}`),
      ]);
      const farm = Object.fromEntries(await Promise.all(lists));
      expectTotalsRight(farm);
      expect(farm.tickets.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged.tickets));
      const withPhoto = farm.tickets.filter(({ photoKey }) => photoKey).map(({ id }) => id);
      expect(withPhoto).toEqual(expect.arrayContaining(acknowledged.photos));

      const stored = readdirSync(folder)
        .filter((name) => name.endsWith('.jpg'))
        .map((name) => name.slice(0, -4));
      expect(stored).toEqual(expect.arrayContaining(withPhoto));
      for (const id of stored)
        expect(readFileSync(join(folder, `${id}.jpg`)).equals(photoOf(id)), id).toBe(true);
    }
  },
  (KILLS + 1) * 30_000,
);

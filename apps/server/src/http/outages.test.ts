import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../db/open-database';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { createTestStorage, POSTGRES_URL } from '../testing/test-database';
import { startTestServer } from '../testing/test-server';

const log = createLog('silent');

test.skipIf(POSTGRES_URL)(
  'a full disk is a 507 that saves nothing; reading goes on, and so does writing once there is room',
  async () => {
    const server = await startTestServer({}, { log });
    onTestFinished(() => server.close());
    const { owner } = await server.createFarm();
    const allowPages = (pages: number) =>
      server.services.database.write((tx) => sql`pragma max_page_count = ${sql.lit(pages)}`.execute(tx));
    const save = () => owner.send('POST', '/tickets', { status: 'draft', note: 'x'.repeat(2000) });

    await allowPages(1);
    let saved = 0;
    let answer;
    while ((answer = await save()).status === 201 && saved < 50) saved++;
    expect([answer.status, answer.body.error.code]).toEqual([507, 'disk_full']);
    expect(await owner.list('/tickets')).toHaveLength(saved);
    await allowPages(1e6);
    expect((await save()).status).toBe(201);
  },
);

/** Stands between the server and PostgreSQL, so that a test can pull the plug. */
async function startRelay(target: URL) {
  const sockets = new Set<Socket>();
  let isSilent = false;
  const relay = createServer((near) => {
    const far = connect(Number(target.port || 5432), target.hostname);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => socket.destroy()));
    if (!isSilent) near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const { port } = relay.address() as AddressInfo;
  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${port}` }).href,
    stop() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
    /** Passes nothing on and closes nothing, as a cut cable does. */
    silence() {
      isSilent = true;
      for (const socket of sockets) socket.unpipe().pause();
    },
    start: () => once(relay.listen(port, '127.0.0.1'), 'listening'),
  };
}

test.runIf(POSTGRES_URL)(
  'a stopped database is a 503, never a sign-out, and the server comes back by itself',
  async () => {
    const storage = await createTestStorage();
    const relay = await startRelay(new URL(storage.env.DATABASE_URL));
    const server = await startTestServer({ ...storage.env, DATABASE_URL: relay.url }, { log });
    onTestFinished(async () => {
      await server.close();
      relay.stop();
      await storage.remove();
    });
    const { owner } = await server.createFarm();
    const save = (id: string) => owner.send('POST', '/tickets', { id, status: 'draft' });

    const ids = Array.from({ length: 20 }, (_, n) => `t${n}`);
    const underWay = ids.map(save);
    await Promise.race(underWay);
    relay.stop();
    expect(new Set((await Promise.all(underWay)).map(({ status }) => status))).toEqual(new Set([201, 503]));
    for (const { status, body } of [
      await owner.send('GET', '/tickets'),
      await server.stranger.send('GET', '/health'),
    ]) {
      expect([status, body.error.code]).toEqual([503, 'unavailable']);
    }

    await relay.start();
    for (const id of ids) expect((await save(id)).status).toBe(201);
    expect(await owner.list('/tickets')).toHaveLength(20);
  },
);

test.runIf(POSTGRES_URL)(
  'a link that goes silent is a 503 within its limit, and the server still stops',
  async () => {
    const storage = await createTestStorage();
    const relay = await startRelay(new URL(storage.env.DATABASE_URL));
    onTestFinished(async () => {
      relay.stop();
      await storage.remove();
    });
    const env = { ...storage.env, DATABASE_URL: relay.url };
    const database = await openDatabase(readSettings(env), { lockMs: 2000, silenceMs: 2000 });
    const server = await startTestServer(env, { log, database });
    const { owner } = await server.createFarm();
    await Promise.all([owner.list('/tickets'), owner.list('/bins'), owner.list('/buyers')]);

    relay.silence();
    expect((await owner.send('POST', '/tickets', { status: 'draft' })).status).toBe(503);
    await server.close();
  },
);

import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { sharedServer } from '../testing/shared-server';
import { createTestStorage, POSTGRES_URL } from '../testing/test-database';
import { startTestServer, type TestServer } from '../testing/test-server';
import { appOf, newTicket, stock } from './testing/crew';
import { jpegOf } from './testing/jpeg';

const server = await sharedServer();

/** Far below the 25 s after which a pull would end by itself. */
const soon = (check: () => unknown) => vi.waitFor(check, { timeout: 10_000, interval: 10 });
const isHeld = ({ services }: TestServer, farmId: string, count = 1) =>
  soon(() => expect(services.commits.listenerCount(`farm:${farmId}`)).toBe(count));

describe('a device that is left open', () => {
  it("sends a ticket and its photo, and shows another person's, by itself", async () => {
    const { farmId, owner, hire } = await server.createFarm();
    const links = await stock(owner);
    const office = await appOf(server.url, farmId, owner, { live: true });
    const cab = await appOf(server.url, farmId, await hire(), { live: true });
    await isHeld(server, farmId, 2);
    const onChange = vi.fn();
    office.records.subscribe(onChange);

    const id = await cab.do(newTicket(links));
    await cab.photos.save({ kind: 'ticket', id }, jpegOf('live'));

    await soon(async () => expect(await office.photos.load({ kind: 'ticket', id })).toEqual(jpegOf('live')));
    await soon(async () =>
      expect(await office.records.farm.get('bins', links.binId)).toMatchObject({ currentBu: 7500 }),
    );
    expect(onChange).toHaveBeenCalled();
    expect(cab.records.isPending('tickets', id)).toBe(false);
  });

  it('sends save after save without hanging up, and is left with one pull waiting', async () => {
    const { farmId, owner } = await server.createFarm();
    const links = await stock(owner);
    const app = await appOf(server.url, farmId, owner, { live: true });
    const hangUps = vi.fn();
    app.phone.network = (url, init) => (init.signal?.addEventListener('abort', hangUps), fetch(url, init));

    for (let load = 0; load < 3; load++) {
      await isHeld(server, farmId);
      await app.do(newTicket(links));
      await soon(() => expect(app.records.status.waiting).toBe(0));
    }

    await isHeld(server, farmId);
    expect(hangUps).not.toHaveBeenCalled();
  });

  it('tries again by itself when the signal comes back', async () => {
    const { farmId, owner } = await server.createFarm();
    const links = await stock(owner);
    const app = await appOf(server.url, farmId, owner, { live: true });
    app.phone.online = false;
    await app.do(newTicket(links));
    await soon(() => expect(app.records.status).toMatchObject({ online: false, waiting: 1 }));

    app.phone.online = true;

    await soon(() => expect(app.records.status).toMatchObject({ online: true, waiting: 0 }));
  });

  it('loses its open connection and its copy the moment that its member is removed', async () => {
    const { farmId, owner, hire } = await server.createFarm();
    const { binId } = await stock(owner);
    const driver = await hire();
    const app = await appOf(server.url, farmId, driver, { live: true });
    await isHeld(server, farmId);

    await owner.delete(`/members/${driver.userId}`);

    await soon(() => expect(app.records.status.access).toBe('removed'));
    await isHeld(server, farmId, 0);
    expect(await app.records.farm.get('bins', binId)).toBeUndefined();
  });

  it('leaves nothing waiting at the server when it is closed', async () => {
    const { farmId, owner } = await server.createFarm();
    const app = await appOf(server.url, farmId, owner, { live: true });
    await isHeld(server, farmId);
    app.close();
    await isHeld(server, farmId, 0);
  });
});

describe('a held pull', () => {
  async function hold(on: TestServer, wait = 25) {
    const farm = await on.createFarm();
    const driver = await farm.hire();
    const { cursor } = (await driver.get('/pull')).page;
    const held = driver.send('GET', `/pull?cursor=${cursor}&wait=${wait}`);
    if (wait === 25) await isHeld(on, farm.farmId);
    return { ...farm, driver, cursor, held };
  }

  it('ends empty when its time is up', async () => {
    const { held, cursor } = await hold(server, 0.05);
    expect((await held).body.page).toMatchObject({ cursor, changes: {} });
  });

  it('brings nothing to a session that has ended meanwhile', async () => {
    const { held, owner, driver } = await hold(server);
    await fetch(`${server.url}/auth/sign-out`, {
      method: 'POST',
      headers: { authorization: `Bearer ${driver.token}` },
    });
    await owner.post('/buyers', { name: 'Hilltop' });
    expect((await held).status).toBe(401);
  });

  it('is answered when the server shuts down', async () => {
    const own = await startTestServer();
    const { held } = await hold(own);
    await own.close();
    expect((await held).status).toBe(200);
  });

  it.runIf(POSTGRES_URL)('is woken by another process, also after its listener was cut off', async () => {
    const storage = await createTestStorage();
    const name = `listener_${Date.now()}`;
    const here = await startTestServer({
      ...storage.env,
      DATABASE_URL: `${storage.env.DATABASE_URL}&application_name=${name}`,
    });
    const there = await startTestServer(storage.env);
    onTestFinished(() => Promise.all([here.close(), there.close()]).then(storage.remove));
    const { farmId, owner } = await there.createFarm();
    const app = await appOf(here.url, farmId, owner, { live: true });

    for (const buyer of ['Hilltop', 'Valley']) {
      await isHeld(here, farmId);
      const { id } = await owner.post('/buyers', { name: buyer });
      await soon(async () => expect(await app.records.farm.get('buyers', id)).toBeDefined());
      const cut = await sql`select pg_terminate_backend(pid) from pg_stat_activity
        where application_name = ${name} and query like 'listen%'`.execute(there.services.database.read);
      expect(cut.rows).toHaveLength(1);
    }
  });
});

import { describe, expect, it } from 'vitest';
import { sharedServer } from '../testing/shared-server';
import { appOf, editTicket, newId, newTicket, stock } from './testing/crew';
import { jpegOf } from './testing/jpeg';
import { Phone } from './testing/phone';

const server = await sharedServer();
const HOUR = 3_600_000;
const DAY = 24 * HOUR;

async function setUp() {
  const farm = await server.createFarm();
  const links = await stock(farm.owner);
  const driver = await farm.hire();
  return { ...farm, links, driver, app: await appOf(server.url, farm.farmId, driver) };
}

describe('faults that other products have had', () => {
  it('saves one ticket and one Out when the reply is lost and the device retries', async () => {
    const { app, owner, links } = await setUp();
    const id = await app.do(newTicket(links));
    app.phone.network = async (url, init) => {
      await fetch(url, init);
      throw new TypeError('Network request failed');
    };
    await app.sync();
    expect(await owner.list('/tickets')).toHaveLength(1);
    expect(app.records.isPending('tickets', id)).toBe(true);

    app.phone.network = fetch;
    await app.sync();

    expect(await owner.list('/tickets')).toHaveLength(1);
    expect((await owner.list('/movements')).filter(({ type }) => type === 'out')).toHaveLength(1);
    expect(await app.records.farm.get('bins', links.binId)).toMatchObject({ currentBu: 7500 });
    expect(app.records.isPending('tickets', id)).toBe(false);
    expect(app.records.status).toMatchObject({ waiting: 0, error: null, online: true });
    expect(app.records.refused).toEqual([]);
  });

  it('does not let a repeated edit undo a later one', async () => {
    const { app, owner, links } = await setUp();
    const id = await app.do(newTicket(links));
    await app.do(editTicket(id, { moisturePct: 15 }));
    app.phone.network = (url, init) => fetch(url, init).then(() => new Response('', { status: 502 }));
    await app.sync();
    await owner.patch(`/tickets/${id}`, { moisturePct: 17 });

    app.phone.network = fetch;
    await app.sync();

    expect(await app.ticket(id)).toMatchObject({ moisturePct: 17 });
  });

  it('keeps an edit made while the first save is in flight', async () => {
    const { app, owner, links } = await setUp();
    const id = await app.do(newTicket({ ...links, moisturePct: 15 }));
    const shown: unknown[] = [];
    app.phone.network = async (url, init) => {
      const response = await fetch(url, init);
      app.phone.network = fetch;
      await app.do(editTicket(id, { moisturePct: 16.2 }));
      app.records.subscribe(() => void app.ticket(id).then((ticket) => shown.push(ticket?.moisturePct)));
      return response;
    };
    await app.sync();

    expect(await owner.list('/tickets')).toMatchObject([{ id, moisturePct: 16.2 }]);
    expect(new Set(shown)).toEqual(new Set([16.2]));
  });

  it('lands the writes behind a refused one, which waits whole until a person deals with it', async () => {
    const { farmId, owner, links, hire } = await setUp();
    const clerk = await hire({ canFinance: true });
    const app = await appOf(server.url, farmId, clerk);
    const rename = {
      name: 'buyer.save',
      input: { id: links.buyerId, isNew: false, changes: { name: 'Riverside' } },
    } as const;
    await app.do(rename);
    const ids = [await app.do(newTicket(links)), await app.do(newTicket(links))];
    await owner.patch(`/members/${clerk.userId}`, { canFinance: false });
    await app.sync();

    expect((await owner.list('/tickets')).map(({ id }) => id).sort()).toEqual(ids.sort());
    app.phone.kill();
    const again = await appOf(server.url, farmId, clerk, { phone: app.phone });
    expect(again.records.refused).toMatchObject([{ command: rename, message: "You don't have permission" }]);
    expect(await again.records.farm.get('buyers', links.buyerId)).toMatchObject({ name: 'Riverside Co-op' });

    const { id } = again.records.refused[0]!;
    expect(await again.records.retry(id)).toMatchObject({ ok: false });
    expect(again.records.refused).toHaveLength(1);
    await owner.patch(`/members/${clerk.userId}`, { canFinance: true });
    await again.sync();
    expect(await again.records.retry(id)).toMatchObject({ ok: true });
    await again.sync();
    expect(again.records.refused).toEqual([]);
    expect(await owner.get(`/buyers/${links.buyerId}`)).toMatchObject({ name: 'Riverside' });
  });

  it.each([0, HOUR, -HOUR, 5 * 365 * DAY, -5 * 365 * DAY])(
    'lets the later arrival win with a clock that is %i ms off',
    async (offMs) => {
      const { app, farmId, owner, links } = await setUp();
      const office = await appOf(server.url, farmId, owner);
      app.phone.clockOffMs = offMs;
      const id = await app.do({ ...newTicket(links), confirm: ['future_day'] });
      await app.sync();
      await office.sync();

      await app.do(editTicket(id, { moisturePct: 14, testWeight: 55 }));
      await app.sync();
      await office.do(editTicket(id, { moisturePct: 15, dockagePct: 1 }));
      await office.sync();
      await app.do(editTicket(id, { dockagePct: 2 }));
      await app.sync();
      await office.sync();

      const expected = { date: '2026-10-12', moisturePct: 15, testWeight: 55, dockagePct: 2 };
      expect(await office.ticket(id)).toMatchObject(expected);
      expect(await app.ticket(id)).toEqual(await office.ticket(id));
      expect(app.phone.dump(/\/sent\//)).toContain(id);
    },
  );

  it('uploads a queued photo after an update has moved the documents folder', async () => {
    const { app, farmId, driver, owner } = await setUp();
    const id = await app.do({
      name: 'ticket.save',
      input: { id: newId(), isNew: true, changes: { status: 'draft' } },
    });
    await app.photos.save({ kind: 'ticket', id }, jpegOf('queued'));
    app.phone.kill();

    // The port is handed only paths below the folder, so the same files under a new root are all that it takes.
    const updated = new Phone(server.url);
    for (const [key, value] of app.phone.values) updated.values.set(key, value);
    for (const [path, bytes] of app.phone.files) {
      expect(path).toMatch(/^[\w-]+(\/[\w-]+)+\.jpg$/);
      updated.files.set(path, bytes);
    }
    await appOf(server.url, farmId, driver, { phone: updated });

    expect((await owner.send('GET', `/tickets/${id}/photo`)).text).toContain('queued');
  });

  it('sends three writes and a photo after the session expired and the person signed in again', async () => {
    const { app, farmId, links, owner } = await setUp();
    const changes: unknown[] = [];
    app.client.auth.onSessionChange((session, expired) => changes.push([session, expired]));
    const ids = [
      await app.do(newTicket(links)),
      await app.do(newTicket(links)),
      await app.do(newTicket(links)),
    ];
    await app.photos.save({ kind: 'ticket', id: ids[0]! }, jpegOf('kept'));
    server.advance(91 * DAY);
    await app.sync();
    expect(changes).toEqual([[null, true]]);
    expect(app.records.status).toMatchObject({ access: 'signed-out', waiting: 3 });

    await app.signIn();
    await app.sync();

    const office = await appOf(server.url, farmId, owner);
    for (const id of ids) expect(await office.ticket(id)).toMatchObject({ status: 'reviewed' });
    expect(await office.photos.load({ kind: 'ticket', id: ids[0]! })).toEqual(jpegOf('kept'));
    expect([app.records.status.waiting, app.photos.status.waiting]).toEqual([0, 0]);
  });
});

import { TABLE_NAMES } from '@grain/ledger';
import { describe, expect, it, vi } from 'vitest';
import { photosIn } from '../photos/photos';
import { Client, PASSWORD } from '../testing/client';
import { sharedServer } from '../testing/shared-server';
import { afterRestore } from './after-restore';
import { RESEND_WINDOW_MS } from './resend';
import { appOf, CONTRACT, editTicket, newId, newTicket, stock, type App } from './testing/crew';
import { jpegOf } from './testing/jpeg';

let photos = new Map<string, Buffer>();
const server = await sharedServer(
  {},
  {
    photos: photosIn({
      read: async (key) => photos.get(key),
      write: async (key, jpeg) => void photos.set(key, jpeg),
    }),
  },
);
const { database, now } = server.services;
const FARM_TABLES = [...TABLE_NAMES, 'commits', 'tombstones', 'receipts', 'fieldWrites', 'history'] as const;

/** Answers a function that puts the farm back as it is now. */
async function backUp(farmId: string) {
  const read = (table: 'commits') =>
    database.read.selectFrom(table).selectAll().where('farmId', '=', farmId).execute();
  const rows = await Promise.all(FARM_TABLES.map((table) => read(table as 'commits')));
  const farm = await database.read
    .selectFrom('farms')
    .selectAll()
    .where('id', '=', farmId)
    .executeTakeFirstOrThrow();
  const savedPhotos = new Map(photos);
  return ({ declared = true } = {}) =>
    database.write(async (tx) => {
      server.advance(60_000);
      photos = new Map(savedPhotos);
      await tx
        .updateTable('farms')
        .set({ version: farm.version, epoch: farm.epoch })
        .where('id', '=', farmId)
        .execute();
      for (const [at, table] of (FARM_TABLES as readonly 'commits'[]).entries()) {
        await tx.deleteFrom(table).where('farmId', '=', farmId).execute();
        if (rows[at]!.length > 0) await tx.insertInto(table).values(rows[at]!).execute();
      }
      if (declared) await afterRestore(tx, now());
    });
}

async function setUp() {
  const { farmId, owner, hire } = await server.createFarm();
  const links = await stock(owner);
  const driver = await hire();
  const old = (await owner.post('/tickets', { ...newTicket(links).input.changes, moisturePct: 14 }))
    .id as string;
  const [office, cab] = [await appOf(server.url, farmId, owner), await appOf(server.url, farmId, driver)];
  const restore = await backUp(farmId);

  async function comeBack(...apps: App[]) {
    for (const app of apps) await app.signIn().then(app.sync);
  }
  async function rest() {
    const { token } = await server.stranger.post('/auth/sign-in', { email: owner.email, password: PASSWORD });
    return new Client(`${server.url}/farms/${farmId}`, token);
  }
  const confirm = async () => (await rest()).post(`/members/${driver.userId}/confirm`);
  return { farmId, owner, hire, driver, links, old, office, cab, restore, comeBack, rest, confirm };
}

async function send(app: App, ...commands: Parameters<App['do']>[0][]) {
  for (const command of commands) await app.do(command);
  await app.sync();
  return commands[0]!.input.id;
}

const newContract = (buyerId: string) =>
  ({
    name: 'contract.save',
    input: { id: newId(), isNew: true, changes: { ...CONTRACT, contractNo: 'F-102', buyerId } },
  }) as const;

describe('after a restore', () => {
  it('a retake comes back, and the photo that it replaced does not', async () => {
    const { farmId, old, office, cab, comeBack, rest, confirm } = await setUp();
    const photo = { kind: 'ticket', id: old } as const;
    await cab.photos.save(photo, jpegOf('blurred'));
    await cab.sync();
    const restore = await backUp(farmId);
    await office.photos.save(photo, jpegOf('retaken'));
    await office.sync();

    await restore();
    await confirm();
    await comeBack(office, cab);
    expect((await (await rest()).send('GET', `/tickets/${old}/photo`)).text).toContain('retaken');
  });

  it("a driver's tickets and photos come back once an Owner confirms him", async () => {
    const { links, cab, restore, comeBack, rest, confirm } = await setUp();
    const id = await cab.do(newTicket(links));
    await cab.photos.save({ kind: 'ticket', id }, jpegOf('today'));
    await cab.sync();
    await restore();

    await cab.sync();
    expect(cab.records.status.access).toBe('signed-out');
    await comeBack(cab);
    expect(cab.records.status.access).toBe('suspended');
    expect(await cab.ticket(id)).toBeDefined();
    expect((await (await rest()).send('GET', `/tickets/${id}`)).status).toBe(404);

    await confirm();
    await cab.sync();

    expect(await (await rest()).get(`/bins/${links.binId}`)).toMatchObject({ currentBu: 7000 });
    expect((await (await rest()).send('GET', `/tickets/${id}/photo`)).text).toContain('today');
    expect(cab.records.status).toMatchObject({ access: 'member', waiting: 0 });
  });

  it.each(['office', 'cab'] as const)(
    'lost edits end as they were, with the %s back first',
    async (first) => {
      const { old, office, cab, restore, comeBack, confirm } = await setUp();
      await send(cab, editTicket(old, { moisturePct: 15, testWeight: 55 }));
      // The later edit is to the very value that the backup holds, so it leaves no history.
      await office.sync();
      await send(office, editTicket(old, { moisturePct: 14 }));
      await restore();
      await confirm();

      await (first === 'office' ? comeBack(office, cab, office) : comeBack(cab, office));

      expect(await office.ticket(old)).toMatchObject({ moisturePct: 14, testWeight: 55 });
    },
  );

  it('a resent edit or delete never undoes what was written since, even across a second restore', async () => {
    const { old, office, restore, comeBack, rest } = await setUp();
    await send(office, editTicket(old, { moisturePct: 15, note: 'Lost' }), {
      name: 'ticket.delete',
      input: { id: old },
    });

    for (const moisturePct of [17, 18]) {
      await restore();
      await (await rest()).patch(`/tickets/${old}`, { moisturePct });
      await comeBack(office);
      expect(await office.ticket(old)).toMatchObject({ moisturePct, note: 'Lost' });
    }
  });

  it('a resent review does not bring back a ticket that was deleted after it', async () => {
    const { old, office, cab, restore, comeBack, confirm } = await setUp();
    await send(cab, editTicket(old, newTicket({}).input.changes));
    await send(office, { name: 'ticket.delete', input: { id: old } });
    await restore();
    await confirm();

    await comeBack(office, cab);

    expect(await cab.ticket(old)).toBeUndefined();
    expect(cab.records.refused).toEqual([]);
  });

  it('someone whose very account was lost signs up again, and their tickets follow', async () => {
    const { farmId, links, hire, restore, rest } = await setUp();
    const newcomer = await hire();
    const app = await appOf(server.url, farmId, newcomer);
    const id = await send(app, newTicket(links));
    await restore();
    await database.write((tx) => tx.deleteFrom('users').where('id', '=', newcomer.userId).execute());
    app.close();

    await app.client.auth.signUp({ email: newcomer.email, password: PASSWORD });
    await app.client.api.joinFarm((await (await rest()).post('/invites')).code);
    await appOf(server.url, farmId, newcomer, { phone: app.phone });

    expect(await (await rest()).get(`/tickets/${id}`)).toMatchObject({ status: 'reviewed' });
  });

  it('work that was queued before it waits for what it names, and keeps its order', async () => {
    const { links, office, cab, restore, comeBack, rest, confirm } = await setUp();
    const contractId = await send(office, newContract(links.buyerId));
    await cab.sync();
    const id = await cab.do(newTicket({ ...links, contractId }));
    await cab.do(editTicket(id, { moisturePct: 16 }));
    const unrelated = await cab.do(newTicket(links));
    await restore();
    await confirm();

    await comeBack(cab);
    expect(cab.records.status.waiting).toBe(2);
    expect(await cab.ticket(id)).toMatchObject({ moisturePct: 16 });
    expect(cab.records.isPending('tickets', unrelated)).toBe(false);

    await comeBack(office, cab);
    expect(await (await rest()).get(`/tickets/${id}`)).toMatchObject({
      contractId,
      moisturePct: 16,
      flags: [],
    });
  });

  it('a ticket on a contract that only REST ever knew is saved unlinked and flagged, after a bounded wait', async () => {
    const { owner, links, office, restore, comeBack } = await setUp();
    const { id: contractId } = await owner.post('/contracts', newContract(links.buyerId).input.changes);
    await office.sync();
    const id = await send(office, newTicket({ ...links, contractId }));
    await restore();
    await comeBack(office);
    expect(office.records.status.waiting).toBe(1);

    server.advance(RESEND_WINDOW_MS);
    await office.sync();

    expect(office.records.status.waiting).toBe(0);
    expect(await office.ticket(id)).toMatchObject({ contractId: null, flags: [{ code: 'contract_gone' }] });
  });

  it('a ticket does not wait for a contract that was deleted', async () => {
    const { links, office, restore, comeBack, rest } = await setUp();
    await restore();
    await comeBack(office);
    const contractId = await send(office, newContract(links.buyerId));
    await (await rest()).delete(`/contracts/${contractId}`);

    await send(office, newTicket({ ...links, contractId }));

    expect(office.records.status.waiting).toBe(0);
  });

  it("a resent load stays before that day's count", async () => {
    const { links, office, cab, restore, comeBack, confirm } = await setUp();
    const { binId } = links;
    await send(cab, newTicket(links));
    await send(office, {
      name: 'bin.move',
      input: { id: newId(), binId, type: 'adjust', measuredBu: 6000, date: '2026-10-12' },
    });
    await restore();
    await confirm();

    await comeBack(office, cab);

    expect(await cab.records.farm.get('bins', binId)).toMatchObject({ currentBu: 6000 });
  });

  it('a removal is resent, and an old confirmation is not', async () => {
    const { driver, office, restore, comeBack } = await setUp();
    const statusOfDriver = async () => (await office.records.farm.get('members', driver.userId))?.status;
    await restore();
    await comeBack(office);
    await send(office, { name: 'member.confirm', input: { id: driver.userId } });
    await restore();
    await comeBack(office);
    expect(await statusOfDriver()).toBe('suspended');

    await send(office, { name: 'member.remove', input: { id: driver.userId } });
    await restore();
    await comeBack(office);
    expect(await statusOfDriver()).toBe('removed');
  });

  it('a second tab that slept through it does not undo the resending', async () => {
    const { farmId, owner, links, office, restore, comeBack } = await setUp();
    const sleeper = await appOf(server.url, farmId, owner, { phone: office.phone });
    const { id: contractId } = await owner.post('/contracts', newContract(links.buyerId).input.changes);
    await office.sync();
    const id = await office.do(newTicket({ ...links, contractId }));
    // Both tabs get the receipt, and the sleeper's disk fails before it can file the command away.
    await expect.poll(() => sleeper.records.status.waiting).toBe(1);
    await office.sync();
    const stop = sleeper.records.subscribe(() => (office.phone.diskFull = true));
    await sleeper.sync();
    stop();
    office.phone.diskFull = false;
    await restore();
    await comeBack(office);

    await sleeper.sync();

    expect(office.phone.dump(/\/outbox\//)).toContain(id);
  });

  it('a second tab resends in its old place a command that it last saw unsent', async () => {
    const { farmId, owner, old, office, restore, comeBack, rest } = await setUp();
    const tab = await appOf(server.url, farmId, owner, { phone: office.phone });
    await office.do(editTicket(old, { note: 'Earlier' }));
    await expect.poll(() => tab.records.status.waiting).toBe(1);
    await office.records.sync();
    office.close();
    await restore();
    await (await rest()).patch(`/tickets/${old}`, { note: 'Later' });

    await comeBack(tab);

    expect(await (await rest()).get(`/tickets/${old}`)).toMatchObject({ note: 'Later' });
  });

  it('saves that must wait do not each leave a pull open', async () => {
    const { farmId, owner, links, office, restore } = await setUp();
    const { id: binId } = await owner.post('/bins', { name: 'Lost', capacityBu: 9000 });
    await office.sync();
    const id = await send(office, newTicket({ buyerId: links.buyerId, binId }));
    await restore();
    await office.signIn();
    office.phone.kill();
    const app = await appOf(server.url, farmId, owner, { phone: office.phone, live: true });
    const pulls = () => server.services.commits.listenerCount(`farm:${farmId}`);
    const network = (app.phone.network = vi.fn(fetch));

    for (let edit = 0; edit < 4; edit++) {
      network.mockClear();
      await app.do(editTicket(id, { note: `Edit ${edit}` }));
      await expect.poll(() => network.mock.calls.at(-1)?.[0], { timeout: 10_000 }).toContain('wait=25');
    }

    await expect.poll(pulls, { timeout: 10_000 }).toBe(1);
  });

  it('devices resend even if the database was only copied back by hand', async () => {
    const { owner, links, cab, restore } = await setUp();
    const id = await send(cab, newTicket(links));
    await restore({ declared: false });
    await owner.post('/buyers', { name: 'Takes the same version number' });

    await cab.sync();

    expect(await owner.get(`/tickets/${id}`)).toMatchObject({ status: 'reviewed' });
  });
});

import { averageLoadBu, findTickets, homeSummary } from '@grain/ledger';
import type { RecordStore } from '@grain/sync';
import { describe, expect, it, vi } from 'vitest';
import { sharedServer } from '../testing/shared-server';
import { appOf, editTicket, newTicket, stock } from './testing/crew';
import { Phone } from './testing/phone';

const server = await sharedServer({ REQUESTS_PER_MINUTE: '1000000' });
const TICKETS = 5000;
const { farmId, owner } = await server.createFarm();
const { buyerId, binId } = await stock(owner);
const commands = Array.from({ length: TICKETS }, (_, at) =>
  newTicket({ buyerId, date: `${2000 + Math.floor(at / 200)}-10-12`, ...(at === 7 && { status: 'draft' }) }),
);
const oldest = commands[0]!.input.id;

const everyTicket = ({ farm }: RecordStore) => farm.range('tickets', { index: 'byDate' });
const firstScreens = async ({ farm, member }: RecordStore) => ({
  home: await homeSummary(farm, member!),
  load: await averageLoadBu(farm),
  tickets: await findTickets(farm, {}, { limit: 50 }),
});

async function restart(phone: Phone) {
  phone.kill();
  return phone.openFarm(await phone.start(), farmId);
}

// These share one farm, and the first fills it.
describe.sequential('a farm of many years', () => {
  it('is imported with no signal, with progress, and sent in full batches', async () => {
    const app = await appOf(server.url, farmId, owner);
    const progress: number[] = [];
    const outcomes = await app.records.submitAll([...commands, editTicket('no-such-ticket', {})], {
      onProgress: (done) => progress.push(done),
    });
    expect(outcomes.map(({ ok }) => ok)).toEqual([...commands.map(() => true), false]);
    expect(progress.length).toBeGreaterThan(10);
    expect(progress.at(-1)).toBe(TICKETS + 1);

    const network = (app.phone.network = vi.fn(fetch));
    const redraws = vi.fn();
    app.records.subscribe(redraws);
    await app.sync();

    expect(network).toHaveBeenCalledTimes(TICKETS / 500);
    expect(redraws.mock.calls.length).toBeLessThanOrEqual(2);
    expect(await everyTicket(app.records)).toHaveLength(TICKETS);
    expect(app.phone.dump(/\/outbox\//)).toBe('');
  });

  it('resumes a first sync where the signal left it', async () => {
    const phone = new Phone(server.url, (url, init) =>
      url.includes('cursor=') ? Promise.reject(new TypeError()) : fetch(url, init),
    );
    const app = await appOf(server.url, farmId, owner, { phone });
    expect(app.records.status).toMatchObject({ downloading: true, online: false });

    const network = (phone.network = vi.fn(fetch));
    const again = await restart(phone);
    await again.sync();

    expect(network.mock.calls.every(([url]) => String(url).includes('cursor='))).toBe(true);
    expect(again.records.status.downloading).toBe(false);
    const ticket = await again.records.farm.get('tickets', oldest);
    expect({ ...ticket, farmId }).toEqual(await owner.get(`/tickets/${oldest}`));
    expect(await everyTicket(again.records)).toHaveLength(TICKETS);
  });

  it('starts from a small part of its storage, unsent work included, and loads the rest when asked', async () => {
    const app = await appOf(server.url, farmId, owner);
    const { phone } = app;
    await owner.patch(`/tickets/${oldest}`, { note: 'Changed after the working set was made' });
    await app.sync();
    phone.online = false;
    const unsent = await app.do(newTicket({ buyerId, binId }));
    const expected = await firstScreens(app.records);
    const reads = vi.spyOn(phone.values, 'get');
    const charactersRead = () => reads.mock.results.reduce((sum, { value }) => sum + (value?.length ?? 0), 0);

    const { records } = await restart(phone);

    expect(await firstScreens(records)).toEqual(expected);
    expect(expected.home.drafts).toHaveLength(1);
    expect(records.isPending('tickets', unsent)).toBe(true);
    expect(charactersRead()).toBeLessThan(phone.dump().length / 5);
    expect(await everyTicket(records)).toHaveLength(TICKETS + 1);
  });

  it('saves a new Draft before the rest has loaded, and waits for it to find a duplicate', async () => {
    const app = await appOf(server.url, farmId, owner);
    const { phone } = app;
    const reads = vi.spyOn(phone.values, 'get');
    const { records } = await restart(phone);
    const draft = newTicket({ status: 'draft', ticketNo: null });
    const { id } = draft.input;
    reads.mockClear();

    await records.submit(draft);

    expect(await records.farm.get('tickets', id)).toMatchObject({ status: 'draft' });
    expect(records.isPending('tickets', id)).toBe(true);
    expect(reads).not.toHaveBeenCalled();

    const { ticketNo } = await owner.get(`/tickets/${oldest}`);
    const [reviewed, noted] = await Promise.all([
      records.submit(editTicket(id, { status: 'reviewed', buyerId, ticketNo })),
      records.submit(editTicket(id, { note: 'After the review' })),
    ]);
    expect(reviewed).toMatchObject({ refusal: { code: 'duplicate' } });
    expect(noted.ok).toBe(true);
    expect(await records.farm.get('tickets', id)).toMatchObject({ note: 'After the review' });
    expect(records.status.waiting).toBe(2);
  });

  it("puts a save in a tab that is still loading behind another tab's earlier ones", async () => {
    const app = await appOf(server.url, farmId, owner);
    const id = await app.do(newTicket({ status: 'draft', ticketNo: null }));
    await app.sync();
    const tab = await app.phone.openFarm(await app.phone.start(), farmId);
    await app.do(editTicket(id, { moisturePct: 14 }));
    await app.do(editTicket(id, { note: 'Earlier' }));

    await tab.records.submit(editTicket(id, { note: 'Later' }));
    await tab.sync();

    expect(await owner.get(`/tickets/${id}`)).toMatchObject({ note: 'Later' });
  });

  it('writes only a little for a save', async () => {
    const app = await appOf(server.url, farmId, owner);
    const writes = vi.spyOn(app.phone.values, 'set');
    await app.do(editTicket(oldest, { moisturePct: 15 }));
    await app.sync();
    expect(writes.mock.calls.reduce((sum, [, value]) => sum + value.length, 0)).toBeLessThan(6000);
  });

  it('joins small segments, and is whole after a power cut at any write while it does', async () => {
    const app = await appOf(server.url, farmId, owner);
    const segments = (phone: Phone) =>
      [...phone.values.keys()].filter((key) => key.includes('/copy-')).length;
    await owner.delete(`/tickets/${commands[1]!.input.id}`);
    for (let edit = 0; edit < 70; edit++) {
      await app.do(editTicket(commands[2 + edit]!.input.id, { note: 'Checked' }));
      await app.records.sync();
    }
    const expected = await everyTicket(app.records);
    expect(segments(app.phone)).toBeGreaterThan(70);

    for (const writesLeft of [1, 2, 3, 4, 30, Infinity]) {
      const phone = new Phone(server.url);
      app.phone.values.forEach((value, key) => phone.values.set(key, value));
      app.phone.secrets.forEach((value, key) => phone.secrets.set(key, value));
      const tidying = await restart(phone);
      phone.writesLeft = writesLeft;
      await tidying.sync();
      expect(JSON.stringify(await everyTicket((await restart(phone)).records))).toBe(
        JSON.stringify(expected),
      );
      if (writesLeft === Infinity) expect(segments(phone)).toBeLessThan(10);
    }
  });

  it('takes a fresh copy in place of a damaged one, and keeps the outbox', async () => {
    const app = await appOf(server.url, farmId, owner);
    const count = (await everyTicket(app.records)).length;
    await app.do(newTicket({ buyerId }));
    const segment = [...app.phone.values.keys()].find((key) => /\/copy-\d+\/(?!manifest)/.test(key))!;
    app.phone.values.set(segment, '{"tick');

    const again = await restart(app.phone);
    await again.sync();

    expect(await everyTicket(again.records)).toHaveLength(count + 1);
    expect(again.records.status).toMatchObject({ waiting: 0, error: null });
  });
});

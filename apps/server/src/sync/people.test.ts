import { describe, expect, it } from 'vitest';
import { sharedServer } from '../testing/shared-server';
import { appOf, newId, newTicket, stock } from './testing/crew';
import { jpegOf } from './testing/jpeg';

const server = await sharedServer();
const PRICE = 4.73219;

async function setUp(canFinance = false) {
  const farm = await server.createFarm();
  const links = await stock(farm.owner, PRICE);
  const person = await farm.hire({ canFinance });
  return { ...farm, links, person, app: await appOf(server.url, farm.farmId, person) };
}

describe('finance', () => {
  it('takes every price off the device when it is lost, and brings the whole history when it is given', async () => {
    const { app, owner, person, links } = await setUp(true);
    const { buyerId, contractId } = links;
    const spot = await app.do(newTicket({ buyerId, unitPrice: PRICE }));
    await app.do(newTicket({ buyerId, allocations: [{ contractId, bushels: 100 }, { unitPrice: PRICE }] }));
    const sheet = { kind: 'settlement', id: newId() } as const;
    const lines = [{ saleId: `spot:${spot}:1`, amount: 1234.56 }];
    await app.do({
      name: 'settlement.record',
      input: {
        id: sheet.id,
        date: '2026-10-20',
        method: 'Check',
        checkTotal: 1234.56,
        lines,
        hasPhoto: true,
      },
    });
    await app.photos.save(sheet, jpegOf('the sheet'));
    await app.sync();
    expect((await owner.send('GET', `/settlements/${sheet.id}/photo`)).text).toContain('the sheet');
    await owner.patch(`/members/${person.userId}`, { canFinance: false });
    const unsent = await app.do(newTicket(links));
    const MONEY = /4\.73219|1234\.56|the sheet/g;
    expect(new Set(app.phone.dump().match(MONEY)).size).toBe(3);

    await app.sync();

    expect(app.phone.dump()).not.toMatch(MONEY);
    expect(app.phone.dump(/\/sent\//)).toContain(spot);
    expect(await app.records.farm.range('sales', { index: 'byDate' })).toEqual([]);
    expect(await app.ticket(unsent)).toMatchObject({ status: 'reviewed' });

    await owner.patch(`/members/${person.userId}`, { canFinance: true });
    await app.sync();

    expect(await app.ticket(spot)).toMatchObject({ unitPrice: PRICE });
    expect(await app.records.farm.range('payments', { index: 'byDate' })).toMatchObject([
      { amount: 1234.56 },
    ]);
  });

  it('takes a price back off when a tab that has not heard yet stores one', async () => {
    const { app, owner, person, links, farmId } = await setUp(true);
    const stale = await appOf(server.url, farmId, person, { phone: app.phone });
    await owner.patch(`/members/${person.userId}`, { canFinance: false });
    await app.sync();

    await stale.do(newTicket(links));

    await expect.poll(() => app.records.status.waiting).toBe(1);
    expect(app.phone.dump(/\/outbox\//)).not.toContain(PRICE);
  });

  it.each(['filed', 'not yet filed'])(
    'takes a price that another tab has sent, and %s, off the device of someone who is removed',
    async (state) => {
      const { app, owner, person, links, farmId } = await setUp(true);
      const tab = await appOf(server.url, farmId, person, { phone: app.phone });
      await app.do(newTicket({ buyerId: links.buyerId, unitPrice: PRICE }));
      await expect.poll(() => tab.records.status.waiting).toBe(1);
      await (state === 'filed' ? app : app.records).sync();
      app.close();
      await owner.delete(`/members/${person.userId}`);

      await tab.sync();

      expect(app.phone.dump()).not.toContain(String(PRICE));
    },
  );

  it('leaves a check that was typed but never accepted in Needs attention, until it is discarded', async () => {
    const { app, owner, person, links } = await setUp(true);
    await app.do(newTicket(links));
    await app.do({
      name: 'payment.record',
      input: { id: newId(), saleId: `contract:${links.contractId}`, amount: 1234.56 },
    });
    await owner.patch(`/members/${person.userId}`, { canFinance: false });
    await app.sync();
    expect(app.records.refused).toMatchObject([
      { code: 'forbidden', command: { input: { amount: 1234.56 } } },
    ]);
    expect(app.phone.dump()).not.toContain(PRICE);

    await app.records.discard(app.records.refused[0]!.id);

    expect(app.phone.dump()).not.toContain('1234.56');
  });
});

describe('unsent work', () => {
  it('outlives removal, which takes the copy, and goes out after a new invite', async () => {
    const { app, owner, person, links, farmId } = await setUp();
    const id = await app.do(newTicket(links));
    await app.photos.save({ kind: 'ticket', id }, jpegOf('kept'));
    await owner.delete(`/members/${person.userId}`);
    await app.sync();
    app.phone.kill();

    const again = await appOf(server.url, farmId, person, { phone: app.phone });
    expect(again.records).toMatchObject({ member: null, status: { access: 'removed', waiting: 1 } });
    expect(again.phone.dump()).not.toMatch(/Riverside|Bin 1|F-101/);
    expect(await again.records.submit(newTicket(links))).toMatchObject({ refusal: { kind: 'forbidden' } });

    await again.client.api.joinFarm((await owner.post('/invites')).code);
    await again.sync();

    expect(await owner.list('/tickets')).toMatchObject([{ id, createdBy: person.userId }]);
    expect((await owner.send('GET', `/tickets/${id}/photo`)).text).toContain('kept');
  });

  it('is neither seen nor sent by the next person on the phone', async () => {
    const { app, owner, person, links, farmId, hire } = await setUp();
    const id = await app.do(newTicket(links));
    await app.photos.save({ kind: 'ticket', id }, jpegOf('mine'));
    const next = await hire();
    await app.client.auth.signOut();
    await app.client.auth.signIn({ email: next.email, password: 'a long enough password' });

    // Even a store that the app forgot to close.
    await app.sync();
    const theirs = await appOf(server.url, farmId, next, { phone: app.phone });

    expect(await owner.list('/tickets')).toEqual([]);
    expect(await theirs.ticket(id)).toBeUndefined();
    expect(await theirs.photos.load({ kind: 'ticket', id })).toBeNull();
    expect(theirs.records.status.waiting).toBe(0);

    await appOf(server.url, farmId, person, { phone: app.phone });
    expect(await owner.list('/tickets')).toMatchObject([{ id, createdBy: person.userId }]);
  });

  it('is on the screen after a restart with no signal', async () => {
    const { app, person, links, farmId } = await setUp();
    await app.client.fetchFarms();
    app.phone.online = false;
    const id = await app.do(newTicket(links));
    app.phone.kill();

    const again = await appOf(server.url, farmId, person, { phone: app.phone });

    expect(await again.client.knownFarms()).toMatchObject([{ id: farmId, name: 'North Field' }]);
    expect(await again.records.farm.get('contracts', links.contractId)).toMatchObject({ deliveredBu: 500 });
    expect(again.records.isPending('tickets', id)).toBe(true);
    expect(again.records.status).toMatchObject({ online: false, waiting: 1, downloading: false });
  });

  it("is never shown as saved when the device's disk is full", async () => {
    const { app, owner, links } = await setUp();
    const command = newTicket(links);
    app.phone.diskFull = true;
    await expect(app.records.submit(command)).rejects.toThrow('disk is full');
    expect(await app.ticket(command.input.id)).toBeUndefined();
    await app.sync();
    expect(app.records.status.error).toContain('Free some space');

    app.phone.diskFull = false;
    await app.do(command);
    await app.sync();
    expect(await owner.list('/tickets')).toHaveLength(1);
    expect(app.records.status.error).toBeNull();
  });

  it('shows in a second tab, which sends it once if the first is closed', async () => {
    const { app, owner, person, links, farmId } = await setUp();
    const tab = await appOf(server.url, farmId, person, { phone: app.phone });
    const ids = await Promise.all([app.do(newTicket(links)), tab.do(newTicket(links))]);
    await expect.poll(() => tab.records.status.waiting).toBe(2);
    app.close();

    await tab.sync();

    expect((await owner.list('/tickets')).map(({ id }) => id).sort()).toEqual(ids.sort());
    expect(await tab.records.farm.get('bins', links.binId)).toMatchObject({ currentBu: 7000 });
  });
});

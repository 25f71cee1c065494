import type { TicketInput } from '@grain/ledger';
import { describe, expect, it } from 'vitest';
import { sharedServer } from '../testing/shared-server';
import { appOf, editTicket, newId, newTicket, stock } from './testing/crew';

const server = await sharedServer();

const READ = {
  ticketNo: '1001',
  date: '2026-10-12',
  crop: 'corn',
  grossLbs: 60_000,
  tareLbs: 32_000,
  moisturePct: 15,
};

async function setUp() {
  const { farmId, owner, hire } = await server.createFarm();
  const links = await stock(owner);
  const { id: otherBinId } = await owner.post('/bins', { name: 'Bin 2', capacityBu: 5000 });
  const { id } = await owner.post('/tickets', { ...READ, status: 'draft', buyerId: links.buyerId });
  const driver = await hire();
  const officeReviews = () =>
    owner.patch(`/tickets/${id}`, { ...links, status: 'reviewed', grossLbs: 65_600, note: 'Reweighed' });
  const ticket = () => owner.get(`/tickets/${id}`);
  const told = async () => (await ticket()).flags.map(({ message }: { message: string }) => message);
  const office = { ...links, netBushels: 600, note: 'Reweighed' };
  return { farmId, owner, driver, links, otherBinId, id, officeReviews, office, ticket, told };
}

describe('a command of the first release, which does not say what its person saw', () => {
  async function setUpOldApp() {
    const farm = await setUp();
    const { cursor } = (await farm.driver.get('/pull')).page;
    const push = (changes: TicketInput, place: object = { cursor }) =>
      farm.driver.post('/push', { ...place, commands: [{ id: newId(), ...editTicket(farm.id, changes) }] });
    const wholeReview: TicketInput = {
      ...{ ...READ, grossLbs: '60,000', buyerId: farm.links.buyerId, status: 'reviewed', cropYear: '2026' },
      ...{ netLbs: '', netBushels: null, binId: '', fieldId: '', note: '' },
      allocations: [{ id: '1', kind: 'storage', bushels: null, contractId: null, unitPrice: null }],
    };
    return { ...farm, push, wholeReview };
  }

  it('a review that sends every field lands only what the driver changed', async () => {
    const { push, wholeReview, officeReviews, office, ticket } = await setUpOldApp();
    await officeReviews();
    await push({ ...wholeReview, moisturePct: '16' });
    expect(await ticket()).toMatchObject({ ...office, moisturePct: 16, flags: [] });
  });

  it('its bin may have been a default or a choice, so it gives way and is flagged', async () => {
    const { push, wholeReview, otherBinId, officeReviews, office, ticket, told } = await setUpOldApp();
    await officeReviews();
    await push({ ...wholeReview, binId: otherBinId });
    expect(await ticket()).toMatchObject(office);
    expect(await told()).toEqual(['Two people changed “Bin”: Bin 1 stands, in place of Bin 2.']);
  });

  it('with nobody else at work it lands whole', async () => {
    const { push, wholeReview, links, ticket } = await setUpOldApp();
    await push({
      ...wholeReview,
      binId: links.binId,
      allocations: [{ id: '1', kind: 'contract', contractId: links.contractId }],
    });
    expect(await ticket()).toMatchObject({ ...links, status: 'reviewed', netBushels: 500, flags: [] });
  });

  it('with no cursor the office’s values still stand, and the guess is flagged', async () => {
    const { push, wholeReview, officeReviews, office, ticket, told } = await setUpOldApp();
    await officeReviews();
    await push(wholeReview, {});
    expect(await ticket()).toMatchObject(office);
    expect(await told()).toContain('Two people changed “Gross”: 65,600 lbs stands, in place of 60,000 lbs.');
  });

  it('a plain edit that replaces someone else’s is flagged', async () => {
    const { push, officeReviews, told } = await setUpOldApp();
    await officeReviews();
    await push({ note: 'Wet' });
    expect(await told()).toEqual(['Two people changed “Note”: Wet stands, in place of Reweighed.']);
  });
});

describe('two devices', () => {
  it('both show a conflict, and a person’s own edits in a row are none', async () => {
    const { farmId, owner, driver, id } = await setUp();
    const [office, cab] = [await appOf(server.url, farmId, owner), await appOf(server.url, farmId, driver)];
    await office.do(editTicket(id, { moisturePct: 13 }));
    await office.do(editTicket(id, { moisturePct: 14 }));
    await cab.do(editTicket(id, { moisturePct: 16 }));
    for (const app of [office, cab, office]) await app.sync();

    const flags = [{ message: 'Two people changed “Moisture”: 16% stands, in place of 14%.' }];
    for (const app of [office, cab]) expect(await app.ticket(id)).toMatchObject({ moisturePct: 16, flags });
  });

  it('a load that was priced offline lands without its price once finance is taken away', async () => {
    const { farmId, owner, driver, links } = await setUp();
    await owner.patch(`/members/${driver.userId}`, { canFinance: true });
    const cab = await appOf(server.url, farmId, driver);
    const id = await cab.do(newTicket({ buyerId: links.buyerId, binId: links.binId, unitPrice: 4.3173 }));
    await owner.patch(`/members/${driver.userId}`, { canFinance: false });
    await cab.sync();

    expect(cab.records.refused).toEqual([]);
    expect(await owner.get(`/tickets/${id}`)).toMatchObject({
      unitPrice: null,
      flags: [{ code: 'price_left_off' }],
    });
    expect((await owner.get(`/bins/${links.binId}`)).currentBu).toBe(7500);
    expect(cab.phone.dump(/./)).not.toContain('4.3173');
  });
});

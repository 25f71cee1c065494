import { beforeEach, expect, test } from 'vitest';
import { addContract, addTicket, editTicket, farmWithCorn, move, type TestFarm } from './testing';

const TOMORROW = '2026-10-13';
const ASKING = { asksAboutSlips: true };

let farm: TestFarm;
beforeEach(async () => {
  farm = await farmWithCorn();
  await farm.must(addContract('c'));
  await farm.must(addTicket('sold', { contractId: 'c' }));
  await farm.must(addTicket('stored'));
});

const check = { amount: 100, date: TOMORROW };
const saleId = () => [...farm.rows('sales').keys()][0];

test.each([
  ['a ticket', () => addTicket('1', { date: TOMORROW })],
  ['an edited ticket', () => editTicket('sold', { date: TOMORROW })],
  ['a spot sale', () => editTicket('stored', { allocations: [{ unitPrice: 4.5, soldOn: TOMORROW }] })],
  ['a movement', () => move('m', { binId: 'bin', type: 'out', bushels: 10, date: TOMORROW })],
  ['a count', () => move('m', { binId: 'bin', type: 'adjust', measuredBu: 7000, date: TOMORROW })],
  [
    'a sale of stored grain',
    () => ({
      name: 'stored.sell',
      input: { id: 's', buyerId: 'coop', crop: 'corn', bushels: 100, unitPrice: 4.5, date: TOMORROW },
    }),
  ],
  ['a payment', () => ({ name: 'payment.record', input: { id: 'p', saleId: saleId(), ...check } })],
  [
    'a check',
    () => ({
      name: 'settlement.record',
      input: {
        id: 'p',
        date: TOMORROW,
        method: 'Check',
        checkTotal: 100,
        lines: [{ saleId: saleId(), amount: 100 }],
      },
    }),
  ],
])('%s dated tomorrow is asked about, and saved on a yes', async (_name, command) => {
  expect(await farm.run(command(), ASKING)).toMatchObject({
    refusal: { warnings: [{ code: 'future_day', message: 'Oct 13, 2026 has not come yet.' }] },
  });
  await farm.must(command(), { ...ASKING, confirm: ['future_day'] });
});

test.each([
  [{ grossLbs: 612_400, tareLbs: 130_110 }, 'A gross of 612,400 lbs is more than any truck weighs.'],
  [{ grossLbs: 61_240, tareLbs: 3011 }, 'A tare of 3,011 lbs is too light to carry 58,229 lbs.'],
  [{ grossLbs: null, tareLbs: null, netLbs: 311_300 }, 'A net of 311,300 lbs is more than any truck weighs.'],
  [{ netBushels: 54_589 }, '54,589 bu is far from the 500 bu that the load weighs.'],
  [{ netBushels: 49.5 }, '49.50 bu is far from the 500 bu that the load weighs.'],
  [{ grossLbs: null, tareLbs: null, netBushels: 54_589 }, '54,589 bu is more than any truck holds.'],
])('a load of %o is asked about once', async (figures, message) => {
  expect(await farm.run(addTicket('1', figures), ASKING)).toMatchObject({
    refusal: { code: 'unlikely_figure', message },
  });
  await farm.must(addTicket('1', figures), { ...ASKING, confirm: ['unlikely_figure'] });
  await farm.must(editTicket('1', { moisturePct: 15 }), ASKING);
});

test('a Draft’s slip waits for its review, and one pushed unasked is flagged', async () => {
  await farm.must(addTicket('1', { status: 'draft', date: TOMORROW, netBushels: 54_589 }), ASKING);
  expect((await farm.run(editTicket('1', { status: 'reviewed' }), ASKING)).ok).toBe(false);
  await farm.must(editTicket('1', { status: 'reviewed' }), { ...ASKING, arrival: 'pushed' });
  expect(farm.row('tickets', '1').flags.map(({ code }) => code)).toEqual(['future_day', 'unlikely_figure']);
});

test('heavy shrink, a Michigan train and a gravity wagon raise no question', async () => {
  await farm.must(addTicket('1', { netBushels: 340 }), ASKING);
  await farm.must(addTicket('2', { grossLbs: 164_000, tareLbs: 44_000 }), ASKING);
  await farm.must(addTicket('3', { grossLbs: 47_000, tareLbs: 5200 }), ASKING);
});

test('the first of two Drafts of one ticket is saved unasked, and the second is asked about', async () => {
  for (const id of ['a', 'b']) await farm.must(addTicket(id, { status: 'draft', ticketNo: '7' }));
  await farm.must(editTicket('a', { status: 'reviewed' }));
  expect(await farm.run(editTicket('b', { status: 'reviewed' }))).toMatchObject({
    refusal: { warnings: [{ code: 'duplicate', recordId: 'a' }] },
  });
});

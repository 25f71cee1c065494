import { expect, test } from 'vitest';
import { addContract, addTicket, DRIVER, farmWithCorn, OWNER, type TestFarm } from '../testing';
import { deadlinesOf } from './deadlines';

async function alerts(farm: TestFarm, today: string, viewer = OWNER) {
  const deadlines = await deadlinesOf(farm, viewer, today);
  return deadlines.flatMap(({ alert, detail }) => (alert ? `${alert}: ${detail}` : []));
}

const HTA = { type: 'hta', pricePerBu: null, futuresPrice: 4.8, priceBy: '2026-11-30' };

test('a contract speaks once its loads outrun its days, and not months before its window', async () => {
  const farm = await farmWithCorn();
  await farm.must(addContract('c'));
  await farm.must(addContract('march', { bushels: 50_000, startDate: '2027-03-01', endDate: '2027-03-31' }));
  await farm.must(addTicket('1', { contractId: 'c' }));
  expect(await alerts(farm, '2026-10-23', DRIVER)).toEqual([]);
  expect(await alerts(farm, '2026-10-24', DRIVER)).toEqual([
    'c has more loads left than days: 4,500 bu: about 9 loads left, 7 days',
  ]);
  expect(await alerts(farm, '2027-02-22', DRIVER)).toEqual([expect.stringContaining('march has more')]);
});

test('a price-by day speaks two weeks ahead, also once the contract is filled, and only to finance', async () => {
  const farm = await farmWithCorn();
  await farm.must(addContract('h', { ...HTA, bushels: 500 }));
  await farm.must(addTicket('1', { contractId: 'h' }));
  expect(await alerts(farm, '2026-11-15')).toEqual([]);
  expect(await alerts(farm, '2026-11-16')).toEqual([
    'Price or roll h by Nov 30, 2026: 500 bu have no price. The day is in 14 days',
  ]);
  expect(await alerts(farm, '2026-12-01')).toEqual([expect.stringContaining('h is past its price-by day')]);
  expect(await deadlinesOf(farm, DRIVER, '2026-12-01')).toEqual([]);

  const pricing = { id: 'h', pricingId: 'p', date: '2026-11-20', changes: { basis: -0.3 } };
  await farm.must({ name: 'contract.price', input: pricing }, { today: '2026-11-20' });
  expect(await alerts(farm, '2026-12-04')).toEqual([]);
  expect(await alerts(farm, '2026-12-05')).toEqual([expect.stringContaining('is late: $2,250.00')]);
});

test('a check is late two weeks after its load, and never before its pay-on day', async () => {
  const farm = await farmWithCorn();
  await farm.must(addContract('deferred', { bushels: 500, payOn: '2027-01-04' }));
  await farm.must(addTicket('1', { contractId: 'deferred' }));
  await farm.must(addContract('c', { bushels: 1000 }));
  await farm.must(addTicket('2', { contractId: 'c' }));
  await farm.must(addTicket('3', { contractId: 'c', date: '2026-10-20' }));
  const late = (dollars: string, day: string) => [
    `A check from Riverside Co-op is late: ${dollars} before charges, due since ${day}`,
  ];
  expect(await alerts(farm, '2026-10-26')).toEqual([]);
  expect(await alerts(farm, '2026-10-27')).toEqual(late('$2,250.00', 'Oct 26, 2026'));
  await farm.must({ name: 'payment.record', input: { id: 'p', saleId: 'contract:c', amount: 2250 } });
  expect(await alerts(farm, '2026-10-27')).toEqual([]);
  expect(await alerts(farm, '2027-01-04')).toEqual(late('$2,250.00', 'Nov 3, 2026'));
  expect(await alerts(farm, '2027-01-05')).toEqual(late('$4,500.00', 'Nov 3, 2026'));
});

test('a week of spot loads is one check to come', async () => {
  const farm = await farmWithCorn();
  for (const day of [12, 13, 16, 19])
    await farm.must(addTicket(`${day}`, { date: `2026-10-${day}`, unitPrice: 4 }));
  expect(await deadlinesOf(farm, OWNER, '2026-10-20')).toMatchObject([
    { day: '2026-10-26', detail: '$6,000.00 before charges, due that week' },
    { day: '2026-11-02' },
  ]);
});

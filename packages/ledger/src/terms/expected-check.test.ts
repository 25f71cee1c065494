import { expect, test } from 'vitest';
import { addBuyer, addContract, addTerms, addTicket, farmWithCorn } from '../testing';
import { compareBids } from './bids';
import { expectedCheck, storageAccrued } from './expected-check';

const WET = { grossLbs: 84_000, tareLbs: 28_000, moisturePct: 20 };

test.each([
  [930, 0],
  [null, 323.4],
])(
  'with %s bu printed, the check to expect is $4,087.30 for each load not yet paid',
  async (netBushels, shrink) => {
    const farm = await farmWithCorn();
    await farm.must(addContract('c', { pricePerBu: 4.62 }));
    await farm.must(addTicket('1', { ...WET, netBushels: 930, contractId: 'c' }));
    await farm.must(addTicket('2', { ...WET, netBushels, contractId: 'c' }));
    const expected = () => expectedCheck(farm, farm.row('sales', 'contract:c'));
    expect(await expected()).toBeUndefined();
    await farm.must(addTerms('t'));
    expect(await expected()).toMatchObject({ net: 8174.6 });

    const paid = { id: 'p', saleId: 'contract:c', amount: 4087.3, deductions: 209.3 };
    await farm.must({ name: 'payment.record', input: paid });
    const charges = { drying: 200, discount: 0, checkoff: 9.3, storage: 0 };
    expect(await expected()).toEqual({ shrink, charges, net: 4087.3, mayBeLess: false });
  },
);

test('nothing more is expected for the shrink on a load that was paid by the terms', async () => {
  const farm = await farmWithCorn();
  await farm.must(addTerms('t'));
  await farm.must(addContract('c', { pricePerBu: 4.62 }));
  for (const id of '12') await farm.must(addTicket(id, { ...WET, contractId: 'c' }));
  const lines = [{ saleId: 'contract:c', ticketId: '1', bushels: 930 }];
  await farm.must({ name: 'check.record', input: { id: 'k', buyerId: 'coop', amount: 4296.6, lines } });
  expect(await expectedCheck(farm, farm.row('sales', 'contract:c'))).toMatchObject({
    shrink: 646.8,
    net: 4087.3,
  });
});

test('drying that a check took before its load came is not expected again', async () => {
  const farm = await farmWithCorn();
  await farm.must(addTerms('t'));
  await farm.must(addContract('c', { pricePerBu: 4.62 }));
  const paid = {
    id: 'p',
    saleId: 'contract:c',
    amount: 4096.6,
    deductions: [{ kind: 'drying', amount: 200 }],
  };
  await farm.must({ name: 'payment.record', input: paid }, { confirm: ['over_balance'] });
  for (const id of '12') await farm.must(addTicket(id, { ...WET, netBushels: 930, contractId: 'c' }));
  expect(await expectedCheck(farm, farm.row('sales', 'contract:c'))).toMatchObject({
    charges: { drying: 200, checkoff: 18.6 },
    net: 4078,
  });
});

test('6,000 bu stored for 56 days have accrued $504, and sold at $4.40 should bring $25,836', async () => {
  const farm = await farmWithCorn();
  await farm.must(addTerms('t', { storagePerBuPerDay: 0.0015, freeStorageDays: 4 }));
  for (const id of '123456') await farm.must(addTicket(id, { ...WET, moisturePct: 15 }));
  const accruedOn = (day: string) => storageAccrued(farm, farm.row('holdings', 'stored:coop:corn'), day);
  expect(await accruedOn('2026-10-14')).toEqual({ dollars: 0, perDay: 0, unratedBu: 0 });
  expect(await accruedOn('2026-12-11')).toEqual({ dollars: 504, perDay: 9, unratedBu: 0 });

  const sold = { buyerId: 'coop', crop: 'corn', bushels: 6000, unitPrice: 4.4, payOn: '2027-01-04' };
  await farm.must({ name: 'stored.sell', input: { id: 'lot', date: '2026-12-11', ...sold } });
  expect(await expectedCheck(farm, farm.row('sales', 'lot:lot'))).toMatchObject({
    charges: { storage: 504, checkoff: 60 },
    net: 25_836,
  });
});

test('a bid of $4.40 close by nets more than $4.55 with harder terms', async () => {
  const farm = await farmWithCorn();
  await farm.must(addBuyer('far'));
  await farm.must(addTerms('a'));
  await farm.must(addTerms('b', { buyerId: 'far', shrinkPctPerPoint: 1.5, dryingPerPoint: 0.06 }));
  const load = { crop: 'corn', date: '2026-10-12', scaleBushels: 1000, moisturePct: 20 };
  const bids = [
    { buyerId: 'far', pricePerBu: 4.55, haul: 150 },
    { buyerId: 'coop', pricePerBu: 4.4, haul: 60 },
  ];
  expect(await compareBids(farm, load, bids)).toMatchObject([{ net: 3832 }, { net: 3758.75 }]);
});

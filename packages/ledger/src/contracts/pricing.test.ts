import { beforeEach, expect, test } from 'vitest';
import type { Command } from '../catalog/commands';
import { describeChanges } from '../catalog/field-words';
import { loadsOfSale } from '../money/loads';
import { saleOn } from '../reports/as-of';
import { addBuyer, addContract, addTicket, farmWithCorn, type TestFarm } from '../testing';
import { priceByDay, priceOf, pricingOf } from './pricing';
import { valueToDeliver } from './progress';

let farm: TestFarm;
beforeEach(async () => {
  farm = await farmWithCorn();
});

const BASIS = { type: 'basis', pricePerBu: null, basis: -0.35, futuresMonth: '2026-11' };
const HTA = { type: 'hta', pricePerBu: null, futuresPrice: 4.85, feePerBu: 0.03, futuresMonth: '2026-12' };
const contract = () => farm.row('contracts', 'c');
const sale = () => farm.row('sales', 'contract:c');
const price = (pricingId: string, bushels: number | null, changes: object) =>
  ({ name: 'contract.price', input: { id: 'c', pricingId, bushels, changes } }) as Command;
const undo = (pricingId: string): Command => ({
  name: 'contract.undoPricing',
  input: { id: 'c', pricingId },
});
const edit = (changes: object) =>
  ({ name: 'contract.save', input: { id: 'c', isNew: false, changes } }) as Command;
const haul = (id: string, netBushels: number, date = '2026-10-08') =>
  farm.must(addTicket(id, { contractId: 'c', netBushels, date }));

test("1,500 bu at 1025'2 and 3,500 at 11.00 average $10.42575, and are worth $52,128.75", async () => {
  await farm.must(addContract('c', BASIS));
  for (const repeated of ['a', 'a']) await farm.must(price(repeated, 1500, { futuresPrice: "1025'2" }));
  expect([priceOf(contract()), pricingOf(contract()).unpricedBu, valueToDeliver(contract())]).toEqual([
    null,
    3500,
    14_853.75,
  ]);
  await farm.must(price('b', null, { futuresPrice: 11 }));
  expect(pricingOf(contract())).toMatchObject({ averagePrice: 10.42575, value: 52_128.75 });
  expect(farm.rows('contracts').size).toBe(1);
  const { before, after } = farm.history.at(-1)!;
  expect(await describeChanges(farm, before, after)).toEqual([
    { label: 'Pricing', from: '', to: '3,500 bu priced at futures $11.00' },
  ]);
});

test('30,000 bu of an HTA are rolled and priced at $4.64, and the rest stays on its month', async () => {
  await farm.must(addContract('c', { ...HTA, bushels: 50_000 }));
  const roll = {
    id: 'c',
    pricingId: 'roll',
    bushels: 30_000,
    toMonth: '2027-03',
    spread: 0.14,
    feePerBu: 0.02,
  };
  await farm.must({ name: 'contract.roll', input: roll });
  expect(
    await farm.run(price('a', 1000, { basis: -0.3, futuresMonth: '2027-03', pricedOn: '2026-10-01' })),
  ).toMatchObject({
    refusal: { message: 'Those bushels were only rolled on Oct 12, 2026' },
  });
  await farm.must(price('a', null, { basis: -0.3, futuresMonth: '2027-03' }));
  expect(pricingOf(contract())).toMatchObject({
    priced: [{ bushels: 30_000, pricePerBu: 4.64 }],
    unpriced: [{ bushels: 20_000, futuresMonth: '2026-12', futuresPrice: 4.85 }],
  });
  expect(priceByDay(contract())).toBe('2026-11-30');
  await farm.must(undo('roll'));
  expect(pricingOf(contract()).priced).toMatchObject([{ bushels: 30_000, pricePerBu: 4.52 }]);
});

test('a rolled basis widens by the spread, and takes the price-by day of its new month', async () => {
  await farm.must(addContract('c', { ...BASIS, priceBy: '2026-10-20' }));
  expect(priceByDay(contract())).toBe('2026-10-20');
  await farm.must({
    name: 'contract.roll',
    input: { id: 'c', pricingId: 'roll', toMonth: '2027-01', spread: 0.12, feePerBu: 0.02 },
  });
  expect(priceByDay(contract())).toBe('2026-12-31');
  await farm.must(price('a', null, { futuresPrice: 10 }));
  expect([priceOf(contract()), priceByDay(contract())]).toEqual([9.51, null]);
});

test('an advance follows its loads when they are priced', async () => {
  await farm.must(addContract('c', { ...HTA, futuresPrice: 6, feePerBu: 0.05 }));
  for (const id of '123') await haul(id, 1000);
  await farm.must(
    { name: 'payment.record', input: { id: 'p', saleId: 'contract:c', amount: 12_000 } },
    { confirm: ['advance_on_unpriced'] },
  );
  await farm.must(price('a', 1000, { basis: -0.45 }));
  expect(sale()).toMatchObject({
    status: 'unpriced',
    amountDue: 5500,
    balance: 0,
    advance: 6500,
    unpricedBu: 2000,
  });
  await farm.must(price('b', 2000, { basis: -0.45 }));
  expect(sale()).toMatchObject({ status: 'owed', amountDue: 16_500, balance: 4500, advance: 0 });
});

test('the first pricing fills first, a load can take two prices, and an undone pricing gives its bushels back', async () => {
  await farm.must(addContract('c', BASIS));
  await farm.must(price('b', 1000, { futuresPrice: 5.35, pricedOn: '2026-10-10' }));
  await farm.must(price('a', 800, { futuresPrice: 4.35, pricedOn: '2026-10-02' }));
  await haul('late', 500, '2026-10-09');
  await haul('early', 500);
  expect((await loadsOfSale(farm, sale())).map(({ ticketId, due }) => [ticketId, due])).toEqual([
    ['early', 2000],
    ['late', 2200],
  ]);
  expect(await saleOn(farm, 'contract:c', '2026-10-09')).toMatchObject({ amountDue: 3200, unpricedBu: 200 });
  await farm.must(undo('a'));
  expect([sale().amountDue, pricingOf(contract()).unpricedBu, contract().bushels]).toEqual([
    5000, 4000, 5000,
  ]);
});

test('one price for all of it is one of its terms, and can be undone too', async () => {
  await farm.must(addContract('c', BASIS));
  await farm.must(price('a', null, { futuresPrice: 4.35 }));
  expect(contract()).toMatchObject({ futuresPrice: 4.35, pricedOn: '2026-10-12', pricings: null });
  await farm.must(undo('c'));
  expect(contract()).toMatchObject({ futuresPrice: null, basis: -0.35, pricedOn: null });
});

test('two people price the same bushels offline: the first stands, and the other is flagged with its price', async () => {
  await farm.must(addContract('c', BASIS));
  await farm.must(price('a', 4000, { futuresPrice: 4.35 }));
  expect(await farm.run(price('b', 1500, { futuresPrice: 5 }))).toMatchObject({
    refusal: { message: 'Only 1,000 bu are left to price' },
  });
  await farm.must(price('b', 1500, { futuresPrice: 5 }), { arrival: 'pushed' });
  expect(pricingOf(contract()).value).toBe(16_000 + 4650);
  expect(contract().flags?.[0]?.message).toContain('500 bu priced at futures $5.00');
  expect(await farm.run(edit({ bushels: 4500 }))).toMatchObject({ refusal: { code: 'invalid' } });
  expect(await farm.run(edit({ futuresPrice: 6 }))).toMatchObject({ refusal: { code: 'already_priced' } });
});

test('an undone pricing that is entered again out of its turn is asked about', async () => {
  await farm.must(addContract('c', BASIS));
  await farm.must(price('typo', 1200, { futuresPrice: 4.61, pricedOn: '2026-10-02' }));
  await farm.must(price('b', 1800, { futuresPrice: 4.85, pricedOn: '2026-10-05' }));
  await farm.must(undo('typo'));
  expect(await farm.run(price('a', 1200, { futuresPrice: 4.62 }))).toMatchObject({
    refusal: {
      code: 'changes_price',
      message: expect.stringContaining('1,200 bu on Oct 2, 2026 was undone'),
    },
  });
  await farm.must(price('a', 1200, { futuresPrice: 4.62, pricedOn: '2026-10-02' }));
  await farm.must(price('more', 1200, { futuresPrice: 5 }));
});

const rollToMarch = (pricingId: string, bushels: number): Command => ({
  name: 'contract.roll',
  input: { id: 'c', pricingId, bushels, futuresMonth: '2026-12', toMonth: '2027-03', spread: 0.14 },
});

test('two people roll the same bushels offline: the spread is taken once, and the other is flagged', async () => {
  await farm.must(addContract('c', HTA));
  await farm.must(rollToMarch('a', 5000));
  expect(await farm.run(rollToMarch('b', 5000))).toMatchObject({ refusal: { code: 'already_rolled' } });
  await farm.must(rollToMarch('b', 5000), { arrival: 'pushed' });
  expect(pricingOf(contract()).unpriced).toMatchObject([{ bushels: 5000, futuresPrice: 4.99 }]);
  expect(contract().flags?.[0]?.message).toMatch(/^Not recorded.*5,000 bu rolled to Mar 2027/);
});

test('a pricing or a roll of a part that is entered twice is asked about, or flagged', async () => {
  await farm.must(addContract('c', HTA));
  await farm.must(rollToMarch('roll', 1000));
  expect(await farm.run(rollToMarch('again', 1000))).toMatchObject({ refusal: { code: 'duplicate_sale' } });
  await farm.must(price('a', 1500, { basis: -0.3 }));
  await farm.must(price('b', 1500, { basis: -0.3 }), { arrival: 'pushed' });
  expect(contract().flags).toEqual([
    { code: 'duplicate_sale', message: 'It already has 1,500 bu priced at basis -$0.30 on Oct 12, 2026.' },
  ]);
});

test('a pricing that was made offline on a month since rolled is flagged', async () => {
  await farm.must(addContract('c', HTA));
  await farm.must(rollToMarch('roll', 5000));
  await farm.must(price('a', 5000, { basis: -0.3, futuresMonth: '2026-12' }), { arrival: 'pushed' });
  expect(contract().flags).toMatchObject([{ code: 'changes_price' }]);
});

test('changing the buyer of a contract with loads, or the type of a priced one, asks first', async () => {
  await farm.must(addContract('c'));
  await farm.must(addBuyer('mill', 'The Mill'));
  await haul('1', 500);
  expect(await farm.run(edit({ buyerId: 'mill' }))).toMatchObject({
    refusal: {
      code: 'moves_money',
      message: expect.stringContaining('The Mill will owe for them in place of Riverside Co-op'),
    },
  });
  expect(await farm.run(edit(BASIS))).toMatchObject({
    refusal: { message: 'It has 5,000 bu at $4.50. As this type it will have no price.' },
  });
  await farm.must(edit({ type: 'cash' }));
});

test('work that names a pricing as a contract of its own lands on the whole', async () => {
  await farm.must(addContract('c', BASIS));
  await farm.must(price('part', 1000, { futuresPrice: 4.35 }));
  await farm.must(addTicket('1', { contractId: 'part' }), { arrival: 'pushed' });
  await farm.must({
    name: 'contract.save',
    input: { id: 'part', isNew: false, changes: { futuresPrice: 5.35 } },
  });
  await farm.must({ name: 'payment.record', input: { id: 'p', saleId: 'contract:part', amount: 2000 } });
  expect(sale()).toMatchObject({ amountDue: 2500, balance: 500 });
  await farm.must({ name: 'contract.delete', input: { id: 'part' } });
  expect(sale()).toMatchObject({ amountDue: null, advance: 2000 });
});

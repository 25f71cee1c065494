import { beforeEach, describe, expect, test } from 'vitest';
import { homeSummary } from '../reports/home';
import {
  addContract,
  addTicket,
  BOOKKEEPER,
  DRIVER,
  editTicket,
  farmWithCorn,
  OWNER,
  type TestFarm,
  voidTicket,
} from '../testing';
import { unpaidLoads } from './loads';

let farm: TestFarm;
beforeEach(async () => {
  farm = await farmWithCorn();
  await farm.must(addContract('c'));
  await farm.must(addTicket('1', { contractId: 'c' }));
});

const saleId = 'contract:c';
const sale = () => farm.row('sales', saleId);
const refused = (code: string) => ({ refusal: { code } });
const pay = (amount: number, more = {}) =>
  ({ name: 'payment.record', input: { id: 'p', saleId, amount, ...more } }) as const;
const sell = (id: string, bushels: number, terms: object) =>
  ({
    name: 'stored.sell',
    input: { id, buyerId: 'coop', crop: 'corn', date: '2026-10-20', bushels, ...terms },
  }) as const;

describe('payments', () => {
  test('$2,000 with $50 of deductions leaves $200 of $2,250, however often it is repeated', async () => {
    await farm.must(pay(2000, { deductions: '$50', method: 'ach' }));
    await farm.must(pay(2000, { deductions: 50 }));
    expect(sale()).toMatchObject({
      amountDue: 2250,
      paid: 2000,
      deductions: 50,
      balance: 200,
      status: 'owed',
    });
    expect(farm.row('payments', 'p').method).toBe('ACH');
  });

  test('more than the balance asks, and a pushed one is saved and flagged', async () => {
    expect(await farm.run(pay(2250.02))).toMatchObject(refused('over_balance'));
    await farm.must(pay(2300), { arrival: 'pushed' });
    expect([sale().status, farm.row('checks', 'p').flagged]).toEqual(['overpaid', true]);
  });

  test('one whose sale is gone is kept unlinked, and a correction links it again', async () => {
    await farm.must(pay(100, { saleId: 'contract:gone' }), { arrival: 'pushed' });
    expect(farm.row('payments', 'p')).toMatchObject({ saleId: null, amount: 100 });
    expect(farm.row('checks', 'p').flagged).toBe(true);
    await farm.must({
      name: 'payment.correct',
      input: { id: 'p', reason: 'Right sale', changes: { saleId } },
    });
    expect([sale().balance, farm.row('checks', 'p').flagged]).toEqual([2150, false]);
  });

  test('one that names no tickets covers the oldest first and locks them, until it is voided', async () => {
    await farm.must(addTicket('2', { contractId: 'c', date: '2026-10-13' }));
    await farm.must(pay(2160));
    expect((await unpaidLoads(farm)).map((load) => [load.ticket.id, load.unpaidBu])).toEqual([
      ['1', 20],
      ['2', 500],
    ]);
    for (const command of [editTicket('1', { moisturePct: 15 }), voidTicket('1')]) {
      expect(await farm.run(command, { actor: DRIVER })).toMatchObject(refused('forbidden'));
    }
    await farm.must(editTicket('1', { hasPhoto: true }), { actor: DRIVER });
    await farm.must(editTicket('1', { moisturePct: 15 }), { actor: BOOKKEEPER });
    await farm.must(editTicket('2', { moisturePct: 15 }), { actor: DRIVER });
    expect(await farm.run({ name: 'ticket.delete', input: { id: '1' } })).toMatchObject(refused('locked'));
    await farm.must({ name: 'payment.void', input: { id: 'p', reason: 'Bounced' } });
    expect([sale().balance, farm.row('tickets', '1').locked]).toEqual([4500, false]);
  });

  test('a paid ticket that is voided still cannot be deleted', async () => {
    await farm.must(pay(2250));
    await farm.must(voidTicket('1'));
    expect(await farm.run({ name: 'ticket.delete', input: { id: '1' } })).toMatchObject(refused('locked'));
  });

  test.each([
    ['covered', () => ({})],
    ['named', (ticketId: string) => ({ tickets: [{ ticketId, bushels: 500 }] })],
  ])('a void ticket that a payment %s is locked only until that payment is voided', async (_, naming) => {
    await farm.must(addTicket('2', { contractId: 'c', date: '2026-10-13' }));
    for (const id of '12') await farm.must(pay(2250, { id, reference: id, ...naming(id) }));
    for (const id of '21') {
      await farm.must(voidTicket(id));
      expect(farm.row('tickets', id).locked).toBe(true);
      await farm.must({ name: 'payment.void', input: { id, reason: 'Bounced' } });
      expect(farm.row('tickets', id).locked).toBe(false);
    }
  });

  test('the rest of an advance pays for the loads that the advance named, and not for the next', async () => {
    await farm.must(addTicket('2', { contractId: 'c', date: '2026-10-13' }));
    await farm.must(pay(1500, { id: 'advance', tickets: [{ ticketId: '1', bushels: 500 }] }));
    await farm.must(pay(750));
    expect(await unpaidLoads(farm)).toMatchObject([
      { ticket: { id: '2', locked: false }, unpaidDollars: 2250 },
    ]);
  });

  test('an advance on a spot load with no price yet locks it', async () => {
    await farm.must(addTicket('2', { allocations: [{ kind: 'spot' }] }));
    await farm.must(pay(1000, { saleId: 'spot:2:1' }), { confirm: ['advance_on_unpriced'] });
    expect(await farm.run(voidTicket('2'), { actor: DRIVER })).toMatchObject(refused('forbidden'));
  });
});

test('a check that differs from its tickets asks, and then its shares still sum to it', async () => {
  await farm.must(addTicket('2', { unitPrice: 4 }));
  const lines = [
    {
      saleId,
      tickets: [{ ticketId: '1', bushels: 500 }],
      deductionLines: [{ kind: 'discount', amount: -25 }],
    },
    { saleId: 'spot:2:1', tickets: [{ ticketId: '2', bushels: 500 }] },
  ];
  const input = { id: 's', date: '2026-10-20', method: 'Check', checkTotal: '4,200', lines };
  expect(await farm.run({ name: 'settlement.record', input })).toMatchObject({
    refusal: {
      message:
        'The check is $75.00 less than the $4,275.00 that these tickets come to. That much stays owed.',
    },
  });
  await farm.must({ name: 'settlement.record', input, confirm: ['settlement_difference'] });
  expect([...farm.rows('payments').values()].map((payment) => payment.amount)).toEqual([2200, 2000]);
  expect(sale().balance).toBe(75);
});

test('selling grain at the elevator takes the oldest loads first, and Home says what is left to sell', async () => {
  await farm.must(addTicket('new', { date: '2026-10-11' }));
  await farm.must(addTicket('old', { date: '2026-10-10' }));
  expect(await farm.run(sell('s', 1001, { unitPrice: 4 }))).toMatchObject(refused('not_enough_grain'));
  await farm.must(sell('s', 700, { unitPrice: 4 }));
  await farm.must(sell('t', 100, { contractId: 'c' }));
  expect([...farm.rows('sales').values()].filter(({ contractId }) => !contractId)).toMatchObject([
    { ticketIds: ['old', 'new'], amountDue: 2800 },
  ]);
  expect((await homeSummary(farm, OWNER)).crops).toMatchObject([
    { inBinsBu: 8000, atElevatorBu: 200, toDeliverBu: 4400 },
  ]);
  expect((await homeSummary(farm, DRIVER)).money).toBeNull();
});

test.each([
  ['a whole load', 500, { unitPrice: 4 }],
  ['part of a load', 200, { unitPrice: 4 }],
  ['a load and a half, on a contract', 750, { contractId: 'c' }],
])(
  'repeating the sale of %s sells it once, even with the id that parts begin with',
  async (_, bushels, terms) => {
    for (const id of 'abcd') await farm.must(addTicket(id));
    await farm.must(sell('1', bushels, terms));
    await farm.must(sell('1', bushels, terms), { arrival: 'pushed' });
    expect(farm.row('holdings', 'stored:coop:corn').bushels).toBe(2000 - bushels);
  },
);

test('one sale can take two stored parts of one ticket', async () => {
  await farm.must(addTicket('a', { allocations: [{ bushels: 100 }, {}] }));
  await farm.must(sell('s', 450, { unitPrice: 4 }));
  expect((await homeSummary(farm, OWNER)).money?.outstanding).toBe(2250 + 1800);
});

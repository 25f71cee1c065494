import { beforeEach, describe, expect, test } from 'vitest';
import type { Command, CommandInput } from '../catalog/commands';
import { cashByYear } from '../reports/cash';
import { moneySummary } from '../reports/home';
import {
  addBuyer,
  addContract,
  addTicket,
  editTicket,
  farmWithCorn,
  type TestFarm,
  voidTicket,
} from '../testing';
import { lotAsItStands } from './lots';
import { owedLines, unmatchedMoney } from './owed';

let farm: TestFarm;
beforeEach(async () => {
  farm = await farmWithCorn();
  await farm.must(addContract('c', { bushels: 20_000 }));
});

type Lines = CommandInput<'check.record'>['lines'];

const saleId = 'contract:c';
const TEN = [...'0123456789'];
const sale = () => farm.row('sales', saleId);
const haul = async (ids: Iterable<string>, terms: object = { contractId: 'c' }) => {
  for (const id of ids) await farm.must(addTicket(id, { netBushels: 1000, ...terms }));
};
const on = (ids: Iterable<string>, more = {}): Lines =>
  [...ids].map((ticketId) => ({ saleId, ticketId, ...more }));
const check = (amount: number, lines: Lines, more = {}) =>
  ({ name: 'check.record', input: { id: 'k', buyerId: 'coop', amount, lines, ...more } }) as const;
const correct = (changes: object) =>
  ({ name: 'check.correct', input: { id: 'k', reason: 'Misread', changes } }) as Command;
const owed = async () =>
  (await owedLines(farm)).map(({ kind, ticket, dollars }) => [kind, ticket?.id, dollars]);
const outstanding = async () => (await moneySummary(farm)).outstanding;

describe('the amount owed', () => {
  test('names what was paid on bushels since removed, and so do the edit and the void', async () => {
    await haul('123');
    await farm.must(check(9000, on('12')));
    expect((await farm.must(editTicket('1', { netBushels: 900 }))).notices[0]?.message).toContain(
      '$450.00 was paid on the 100 bu removed',
    );
    expect((await farm.must(voidTicket('2'))).notices[0]?.message).toContain(
      '$4,500.00 was paid on the 1,000 bu removed',
    );
    await haul('45');
    expect(await outstanding()).toBe(8550);
    expect(await owed()).toEqual([
      ['removed', '1', -450],
      ['left_off', '3', 4500],
      ['left_off', '4', 4500],
      ['left_off', '5', 4500],
      ['removed', '2', -4500],
    ]);

    await farm.must({ name: 'payment.record', input: { id: 'rest', saleId, amount: 8550 } });
    await haul('6');
    expect(await owed()).toEqual([['left_off', '6', 4500]]);
  });

  test('names a low price, short bushels and a charge that is too high', async () => {
    await haul('123');
    const charged = { deductions: [{ kind: 'drying', amount: 300 }], overcharged: 100 };
    await farm.must(
      check(4000 + 4410 + 4200, [
        ...on('1', { price: 4 }),
        ...on('2', { bushels: 980 }),
        ...on('3', charged),
      ]),
    );
    expect(await owed()).toEqual([
      ['short_price', '1', 500],
      ['short_bushels', '2', 90],
      ['overcharged', '3', 100],
    ]);
    expect(await outstanding()).toBe(690);
    await farm.must(check(100, on('3', { dollars: 100 }), { id: 'refund' }));
    expect((await owed()).map(([kind]) => kind)).toEqual(['short_price', 'short_bushels']);
  });

  test('is not hidden by money that matches no load', async () => {
    await haul('12');
    await farm.must(check(9000, [...on('1'), { dollars: 4500, note: 'Ticket 77' }]));
    expect(await owed()).toEqual([['left_off', '2', 4500]]);
    expect(await unmatchedMoney(farm)).toMatchObject([{ dollars: 4500, note: 'Ticket 77' }]);
    expect((await cashByYear(farm, 2026, 2026))[0]).toMatchObject({
      cash: 9000,
      deposits: [{ check: { id: 'k' } }],
    });
  });

  test('is nothing when the buyer rounds each of ten loads, and nothing more is let go', async () => {
    await farm.must(addContract('r', { bushels: 20_000, pricePerBu: 4.5725 }));
    await haul(TEN, { contractId: 'r', netBushels: 937.41 });
    // Each is $4,286.307225, and the sale $42,863.07.
    await farm.must(check(42_863, on(TEN, { saleId: 'contract:r', dollars: 4286.3 })));
    expect(farm.row('sales', 'contract:r')).toMatchObject({ status: 'paid', balance: 0, rounding: 0.07 });
    await farm.must(correct({ amount: 42_862.8 }), { confirm: ['settlement_difference'] });
    expect(await outstanding()).toBe(0.27);
  });

  test('is written off only when a person says so, and voiding that brings it back', async () => {
    await haul('12');
    await farm.must(
      check(4200, on('1', { deductions: [{ kind: 'drying', amount: 200 }], overcharged: 50, price: 4.4 })),
    );
    const writeOff = (dollars: number) =>
      ({
        name: 'sale.writeOff',
        input: { id: 'w', saleId, ticketId: '1', dollars, reason: 'Agreed' },
      }) as const;
    expect(await farm.run(writeOff(100))).toMatchObject({ refusal: { code: 'balance_changed' } });
    await farm.must(writeOff(150));
    expect(await owed()).toEqual([['left_off', '2', 4500]]);
    expect((await cashByYear(farm, 2026, 2026))[0]).toMatchObject({
      gross: 4400,
      cash: 4200,
      deductions: 200,
      deposits: [{ check: { id: 'k' } }],
    });
    await farm.must({ name: 'check.void', input: { id: 'w', reason: 'Asking again' } });
    expect(await outstanding()).toBe(4650);
  });
});

describe('a check', () => {
  test('shares one deduction among ten spot loads, and is voided by one command', async () => {
    await haul(TEN, { unitPrice: 4.5 });
    const lines = TEN.map((ticketId) => ({ saleId: `spot:${ticketId}:1`, ticketId }));
    await farm.must(check(39_800, lines, { deductionLines: [{ kind: 'applied_to_account', amount: 5200 }] }));
    expect(await moneySummary(farm)).toMatchObject({ outstanding: 0, overpaid: 0 });
    await farm.must({ name: 'payment.void', input: { id: 'k:1', reason: 'Not ours' } });
    expect([await outstanding(), farm.row('checks', 'k').amount]).toEqual([4500, 39_800 - 3980]);
    await farm.must({ name: 'check.void', input: { id: 'k', reason: 'Bounced' } });
    expect([await outstanding(), farm.row('tickets', '9').locked]).toEqual([45_000, false]);
  });

  test('is expected to come to its sale’s balance, to the cent', async () => {
    await haul(TEN, { contractId: 'c', netBushels: 937.41 });
    expect([sale().balance, await farm.run(check(40_000, on(TEN)))]).toMatchObject([
      42_183.45,
      { refusal: { message: expect.stringContaining('$2,183.45 less than the $42,183.45') } },
    ]);
  });

  test('that is $500 short on loads at two prices is named, with no stray cent', async () => {
    await farm.must(addContract('b', { type: 'basis', pricePerBu: null, basis: -0.28, bushels: 3000 }));
    for (const [bushels, futuresPrice] of [
      [1200, 4.6125],
      [1800, 4.85],
    ] as const)
      await farm.must({
        name: 'contract.price',
        input: { id: 'b', pricingId: `p${bushels}`, bushels, changes: { futuresPrice } },
      });
    for (const [at, netBushels] of [946, 924.35, 1050].entries())
      await haul([`${at}`], { contractId: 'b', netBushels });
    const onB = { saleId: 'contract:b', isAdvance: true };
    await farm.must(check(6000, [onB], { id: 'advance' }));
    expect((await owedLines(farm)).find(({ kind }) => kind === 'advance')?.checks).toMatchObject([
      { checkId: 'advance' },
    ]);

    // $5,199.00 + $7,862.00 − $6,000, where the loads by themselves come to a cent more.
    const short = check(6561, [...on('012', { saleId: 'contract:b' }), { ...onB, dollars: -6000 }]);
    expect(await farm.run(short)).toMatchObject({
      refusal: { message: expect.stringContaining('$500.00 less than the $7,061.00') },
    });
    await farm.must(short, { confirm: ['settlement_difference'] });
    expect(await owedLines(farm)).toMatchObject([
      { kind: 'short_check', dollars: 500, checks: [{ checkId: 'k' }] },
    ]);
  });

  test('keeps the loads that it paid when an older one turns up, also through a correction of its day', async () => {
    await haul('2');
    await farm.must(check(4500, [{ saleId }]));
    await haul('1', { contractId: 'c', date: '2026-10-02' });
    await farm.must(correct({ date: '2026-10-11' }));
    expect(await owed()).toEqual([['left_off', '1', 4500]]);
  });

  test('for one sale follows a correction of its amount', async () => {
    await haul('12');
    await farm.must(check(900, [{ saleId }]));
    await farm.must(correct({ amount: 9000 }));
    expect([sale().status, await unmatchedMoney(farm)]).toEqual(['paid', []]);
  });

  test('with the same number and amount is asked about, or flagged', async () => {
    await haul('123');
    await farm.must(check(4500, [{ saleId }], { reference: '5501' }));
    const again = check(4500, [{ saleId }], { id: 'again', reference: '#05501' });
    expect(await farm.run(again)).toMatchObject({
      refusal: { code: 'duplicate_check', warnings: [{ recordId: 'k' }] },
    });
    await farm.must(again, { arrival: 'pushed' });
    expect(farm.row('checks', 'again').flags).toMatchObject([{ code: 'duplicate_check' }]);
  });

  test('with no number is asked about when its day, amount and sale are those of another', async () => {
    await haul('123');
    await haul('4', { unitPrice: 4.5 });
    await farm.must(check(4500, [{ saleId }], { reference: '5501' }));
    expect(await farm.run(check(4500, [{ saleId }], { id: 'again' }))).toMatchObject({
      refusal: { code: 'duplicate_check', warnings: [{ recordId: 'k' }] },
    });
    await farm.must(check(4500, [{ saleId: 'spot:4:1' }], { id: 'spot' }));
    await farm.must(check(4500, [{ saleId }], { id: 'next', reference: '5502' }));
  });

  test('that is dated before a load that it pays is asked about, once', async () => {
    await haul('12');
    const asking = { asksAboutSlips: true };
    const message = 'It is dated Jan 4, 2026, and pays a load that was only delivered on Oct 12, 2026.';
    const early = { refusal: { code: 'early_check', message } };
    expect(await farm.run(check(4500, on('1'), { date: '2026-01-04' }), asking)).toMatchObject(early);
    await farm.must(check(4500, on('1')), asking);
    expect(await farm.run(correct({ date: '2026-01-04' }), asking)).toMatchObject(early);
    await farm.must(correct({ date: '2026-01-04' }), { ...asking, confirm: ['early_check'] });
    await farm.must(correct({ reference: '5501' }), asking);
  });

  test('that pays a load again is asked about, and named', async () => {
    await haul('123');
    await farm.must(check(4500, on('1')));
    const again = check(4500, on('1', { bushels: 1000 }), { id: 'again' });
    expect(await farm.run(again)).toMatchObject({
      refusal: { message: 'Ticket 1 was paid by an earlier check.' },
    });
    await farm.must(again, { arrival: 'pushed' });
    expect((await owed())[0]).toEqual(['paid_twice', '1', -4500]);
  });

  test('for nothing, or for too many loads, gets a plain message', async () => {
    await haul('1');
    for (const lines of [on('1'), [{ saleId }]])
      expect(await farm.run(check(0, lines))).toMatchObject({
        refusal: { message: 'Amount must be more than 0' },
      });
    expect(await farm.run(check(1, on('1'.repeat(5000))))).toMatchObject({
      refusal: { message: 'One check can pay 2,000 loads at most. Enter it as two checks' },
    });
  });

  test('stays with the buyer who wrote it when a paid ticket’s buyer is changed, which asks first', async () => {
    await haul('1', { unitPrice: 4 });
    await farm.must(addBuyer('mill', 'The Mill'));
    await farm.must(check(4000, [{ saleId: 'spot:1:1' }]));
    expect(await farm.run(editTicket('1', { buyerId: 'mill' }))).toMatchObject({
      refusal: { code: 'moves_money' },
    });
    await farm.must(editTicket('1', { buyerId: 'mill' }), { confirm: ['moves_money'] });
    expect([farm.row('checks', 'k').buyerId, await outstanding()]).toEqual(['coop', 0]);
  });

  test('to a landlord is in none of our figures', async () => {
    await farm.must({
      name: 'owner.save',
      input: { id: 'trust', isNew: true, changes: { name: 'Creek Trust' } },
    });
    await farm.must(addContract('t', { ownerId: 'trust' }));
    await haul('12', { contractId: 't' });
    await farm.must({ name: 'payment.record', input: { id: 'p', saleId: 'contract:t', amount: 4500 } });
    expect([await outstanding(), await owed(), await cashByYear(farm, 2026, 2026)]).toEqual([0, [], []]);
    expect((await moneySummary(farm, 'trust')).outstanding).toBe(4500);
  });
});

describe('a sale of stored grain', () => {
  const sell = (bushels: number, terms: object) =>
    ({
      name: 'stored.sell',
      input: { id: 's', buyerId: 'coop', crop: 'corn', date: '2026-12-07', bushels, ...terms },
    }) as const;

  test('is one sale and one check, in the cash report of the year that it is paid', async () => {
    await haul('123456', {});
    await farm.must(sell(6000, { unitPrice: 4.4, payOn: '2027-01-04' }));
    expect([...farm.rows('sales').values()]).toMatchObject([{ amountDue: 26_400, payOn: '2027-01-04' }]);
    const deductionLines = [
      { kind: 'storage', amount: 504 },
      { kind: 'checkoff', amount: 60 },
    ];
    await farm.must(check(25_836, [{ saleId: 'lot:s' }], { date: '2027-01-04', deductionLines }));
    expect(await cashByYear(farm, 2026, 2027)).toMatchObject([{ year: 2027, cash: 25_836, deposits: [{}] }]);
    expect(await outstanding()).toBe(0);
  });

  test('is asked about when it is entered twice, or flagged', async () => {
    await haul('123', {});
    const first = sell(1000, { unitPrice: 4.4 });
    await farm.must(first);
    const again = { ...first, input: { ...first.input, id: 'again' } };
    expect(await farm.run(again)).toMatchObject({ refusal: { code: 'duplicate_sale' } });
    await farm.must(again, { arrival: 'pushed' });
    expect(farm.row('lots', 'again').flags).toMatchObject([{ code: 'duplicate_sale' }]);
  });

  test('is listed with the bushels that its loads have now', async () => {
    await haul('123', {});
    await farm.must(sell(2500, { unitPrice: 4.4 }));
    await farm.must(voidTicket('1'));
    await farm.must(editTicket('2', { netBushels: 950 }));
    const { bushels } = await lotAsItStands(farm, farm.row('lots', 's'));
    expect([bushels, farm.row('sales', 'lot:s').bushels]).toEqual([1450, 1450]);
  });

  test('is repriced and undone as one, and a void load that comes back is on its terms', async () => {
    await haul('123', { netBushels: 900 });
    await farm.must(sell(2500, { unitPrice: 44 }));
    await farm.must(voidTicket('2'));
    await farm.must({ name: 'lot.correct', input: { id: 's', changes: { unitPrice: 4.4 } } });
    await farm.must({ name: 'ticket.unvoid', input: { id: '2' } });
    expect([await outstanding(), farm.row('tickets', '2').unitPrice]).toEqual([11_000, 4.4]);
    expect(await farm.run(editTicket('1', { unitPrice: 4.5 }))).toMatchObject({
      refusal: { code: 'changes_price' },
    });
    await farm.must({ name: 'lot.undo', input: { id: 's' } });
    expect([farm.rows('sales').size, farm.row('holdings', 'stored:coop:corn').bushels]).toEqual([0, 2700]);
  });
});

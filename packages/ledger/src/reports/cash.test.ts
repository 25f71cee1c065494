import { describe, expect, it } from 'vitest';
import type { Command, CommandInput } from '../catalog/commands';
import { addBuyer, addContract, addTicket, farmWithCorn, season, seasonFarm, voidTicket } from '../testing';
import { buyerReturns } from './buyer-returns';
import { cashByYear } from './cash';

const pay = (id: string, payment: Omit<CommandInput<'payment.record'>, 'id'>): Command => ({
  name: 'payment.record',
  input: { id, ...payment },
  confirm: ['advance_on_unpriced'],
});

async function twoLoadsOnContract() {
  const farm = await farmWithCorn();
  await farm.must(addContract('c'));
  await farm.must(addTicket('1', { contractId: 'c' }));
  await farm.must(addTicket('2', { contractId: 'c' }));
  return farm;
}

describe('cash by calendar year', () => {
  it("is the season's, to the cent", async () => {
    const years = await cashByYear(await seasonFarm(), 2020, 2030);
    const figures = years.map(({ year, cash, byKind }) => [
      year,
      {
        cash: cash.toFixed(2),
        deductions: Object.fromEntries(byKind.map(({ kind, amount }) => [kind, amount.toFixed(2)])),
      },
    ]);
    expect(Object.fromEntries(figures)).toEqual(season.cashByCalendarYear);
    expect(years[1]).toMatchObject({ gross: 8902.02, ticketIds: ['T11', 'T12'], byCrop: [{ crop: 'corn' }] });
  });

  it('gives each year the tickets that its checks covered, and a void check nothing', async () => {
    const farm = await twoLoadsOnContract();
    await farm.must(pay('bounced', { saleId: 'contract:c', amount: 100, date: '2026-11-01' }));
    await farm.must({ name: 'payment.void', input: { id: 'bounced', reason: 'Bounced' } });
    await farm.must(pay('a', { saleId: 'contract:c', amount: 2250, date: '2026-12-31' }));
    const deductions = [{ kind: 'other', amount: -50 }];
    await farm.must(pay('b', { saleId: 'contract:c', amount: 2300, deductions, date: '2027-01-01' }));
    expect(await cashByYear(farm, 2026, 2027)).toMatchObject([
      { year: 2026, cash: 2250, ticketIds: ['1'] },
      { year: 2027, cash: 2300, gross: 2250, byKind: [{ kind: 'other', amount: -50 }], ticketIds: ['2'] },
    ]);
  });

  it('counts a check whose sale is gone', async () => {
    const farm = await farmWithCorn();
    await farm.must(pay('a', { saleId: 'contract:gone', amount: 100 }), { arrival: 'pushed' });
    expect(await cashByYear(farm, 2026, 2026)).toMatchObject([{ cash: 100, byCrop: [{ crop: null }] }]);
  });
});

describe('what buyers really paid', () => {
  const always = { from: '2000-01-01', to: '2099-12-31' };

  it('ranks a lower bid first when shrink and deductions eat the higher one', async () => {
    const farm = await farmWithCorn();
    await farm.must(addBuyer('mill'));
    await farm.must(addTicket('1', { unitPrice: 5, netBushels: 450 }));
    await farm.must(addTicket('2', { unitPrice: 4.5, buyerId: 'mill' }));
    await farm.must(pay('a', { saleId: 'spot:1:1', amount: 2150, deductions: 100, date: '2026-11-11' }));
    await farm.must(pay('b', { saleId: 'spot:2:1', amount: 2250, date: '2026-10-15' }));
    expect(await buyerReturns(farm, always)).toMatchObject([
      { buyerId: 'mill', pricePerBu: 4.5, cashPerScaleBu: 4.5, daysToPay: 3, ticketIds: ['2'] },
      {
        buyerId: 'coop',
        pricePerBu: 5,
        shrinkPerBu: 0.5,
        deductionsPerBu: 0.2,
        cashPerScaleBu: 4.3,
        daysToPay: 30,
      },
    ]);
  });

  it('counts only the bushels paid for, and weights the days by them', async () => {
    const farm = await twoLoadsOnContract();
    await farm.must(pay('a', { saleId: 'contract:c', amount: 2250, date: '2026-10-22' }));
    await farm.must(pay('b', { saleId: 'contract:c', amount: 1125, date: '2026-11-21' }));
    expect(await buyerReturns(farm, always)).toMatchObject([
      { scaleBu: 750, cashPerScaleBu: 4.5, daysToPay: 20 },
    ]);
    expect(await buyerReturns(farm, { from: '2026-10-13', to: '2026-12-31' })).toEqual([]);
  });

  it("is not dragged down by the season's advance or its missed ticket", async () => {
    const corn = (await buyerReturns(await seasonFarm(), always)).filter(({ crop }) => crop === 'corn');
    expect(corn).toMatchObject([
      { buyerId: 'ETH', scaleBu: 1902.14, pricePerBu: 4.68, cashPerScaleBu: 4.67, daysToPay: 11 },
      { buyerId: 'COOP', netBu: 3950.01, pricePerBu: 4.4536 },
    ]);
  });

  it('leaves out a sale that is overpaid because its ticket was voided', async () => {
    const farm = await twoLoadsOnContract();
    await farm.must(pay('a', { saleId: 'contract:c', amount: 4500 }));
    await farm.must(voidTicket('2'));
    expect(await buyerReturns(farm, always)).toEqual([]);
  });
});

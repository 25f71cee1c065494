import { describe, expect, it } from 'vitest';
import { fillPct } from '../bins/balance';
import type { Command } from '../catalog/commands';
import {
  addContract,
  addTicket,
  DRIVER,
  editTicket,
  farmWithCorn,
  move,
  OWNER,
  season,
  seasonContractsOf,
  seasonFarm,
  seasonSaleId,
  voidTicket,
} from '../testing';
import { homeSummary } from './home';
import { positionOn } from './position';

const fixed = (value: number | null, decimals = 2) => value?.toFixed(decimals) ?? null;
const pay = (id: string, saleId: string, amount: number, date: string): Command => ({
  name: 'payment.record',
  input: { id, saleId, amount, date },
  confirm: ['advance_on_unpriced', 'over_balance'],
});

describe("the season's statement at 31 December, printed in March", async () => {
  const { bins, contracts, money, crops } = await positionOn(await seasonFarm(), '2025-12-31', OWNER);
  const expected = season.yearEnd;

  it('has the bins', () => {
    const figures = bins.map((bin) => [
      bin.name,
      { currentBu: fixed(bin.currentBu), crop: bin.crop, fillPct: fixed(fillPct(bin)) },
    ]);
    expect(Object.fromEntries(figures)).toEqual(expected.bins);
    expect(bins.map((bin) => bin.ticketIds)).toEqual([['T08', 'T10'], [], []]);
  });

  it('has the contracts, with B-202 still unpriced', () => {
    expect(seasonContractsOf(contracts)).toEqual(expected.contracts);
  });

  it('has the sales and their tickets', () => {
    const figures = money!.sales.map((sale) => [
      sale.id,
      {
        tickets: sale.ticketIds,
        bushels: fixed(sale.bushels),
        pricePerBu: fixed(sale.pricePerBu, 4),
        amountDue: fixed(sale.amountDue),
        paid: fixed(sale.paid),
        deductions: fixed(sale.deductions),
        balance: fixed(sale.balance),
      },
    ]);
    const sales = Object.entries(expected.sales).map(([name, sale]) => [seasonSaleId(name), sale]);
    expect(Object.fromEntries(figures)).toEqual(Object.fromEntries(sales));
  });

  it('has the totals', () => {
    expect(money).toMatchObject({
      outstanding: 18_582.83,
      unpricedDeliveredBu: 2472.1,
      advancesOnUnpriced: 7416.3,
    });
    expect(crops).toMatchObject([{ inBinsBu: 6112.3, toDeliverBu: 5027.9, leftToSellBu: 1084.4 }]);
  });
});

describe('a position', () => {
  it('agrees with Home once every record is behind it', async () => {
    const farm = await seasonFarm();
    const [position, home] = [await positionOn(farm, '2026-03-01', OWNER), await homeSummary(farm, OWNER)];
    expect(position).toMatchObject({
      crops: home.crops.map((held) => ({ ...held, crop: held.crop.id })),
      bins: home.bins,
      money: home.money,
    });
    expect(position.money!.sales.map((sale) => sale.id)).toEqual(
      ['B-202', 'H-303', 'F-404'].map(seasonSaleId),
    );
  });

  it('shows a contract open before it was closed, and a sale owed before it was paid', async () => {
    const { contracts, money } = await positionOn(await seasonFarm(), '2025-07-17', OWNER);
    expect(contracts.find(({ id }) => id === 'C-100')).toMatchObject({ status: 'open', deliveredBu: 945.84 });
    expect(money!.outstanding).toBe(5552.08);
  });

  it('holds no money for a member without finance', async () => {
    expect((await positionOn(await seasonFarm(), '2025-12-31', DRIVER)).money).toBeNull();
  });

  it('counts a contract from its signing, or failing that from its crop year or window', async () => {
    const farm = await farmWithCorn();
    await farm.must(addContract('signed', { signedOn: '2026-06-15' }));
    await farm.must(addContract('unknown'));
    await farm.must(addContract('early', { cropYear: 2027 }));
    const on = async (day: string) => (await positionOn(farm, day, OWNER)).contracts.map(({ id }) => id);
    expect(await on('2025-12-31')).toEqual([]);
    expect(await on('2026-06-14')).toEqual(['unknown']);
    expect(await on('2026-06-15')).toEqual(['signed', 'unknown']);
    expect(await on('2026-10-01')).toEqual(['signed', 'unknown', 'early']);
  });

  it('keeps grain at the elevator until the day it is sold', async () => {
    const farm = await farmWithCorn();
    await farm.must(addTicket('1'));
    const input = { id: 's', buyerId: 'coop', crop: 'corn', bushels: 200, date: '2027-01-05', unitPrice: 4 };
    await farm.must({ name: 'stored.sell', input });
    expect(await positionOn(farm, '2026-12-31', OWNER)).toMatchObject({
      holdings: [{ bushels: 500, ticketIds: ['1'] }],
      money: { outstanding: 0, sales: [] },
    });
    expect(await positionOn(farm, '2027-01-05', OWNER)).toMatchObject({
      holdings: [{ bushels: 300 }],
      money: { outstanding: 800 },
    });
  });

  it('stays as it was when a stored load is priced later on its ticket, unless the sale is backdated', async () => {
    const farm = await farmWithCorn();
    await farm.must(addTicket('1'));
    const yearEnd = () => positionOn(farm, '2026-12-31', OWNER);
    const signed = await yearEnd();
    await farm.must(editTicket('1', { unitPrice: 4 }), { today: '2027-02-01' });
    await farm.must(editTicket('1', { unitPrice: 4.1 }), { today: '2027-03-01' });
    expect(await yearEnd()).toEqual(signed);
    expect((await positionOn(farm, '2027-02-01', OWNER)).money?.outstanding).toBe(2050);
    await farm.must(editTicket('1', { allocations: [{ kind: 'spot', soldOn: '2026-12-30' }] }));
    expect((await yearEnd()).money?.outstanding).toBe(2050);
  });

  it('owes a deferred check at year end, and drops the sale once a later year has begun', async () => {
    const farm = await farmWithCorn();
    await farm.must(addTicket('1', { unitPrice: 4 }));
    await farm.must(pay('check', 'spot:1:1', 2000, '2027-01-02'));
    const sales = async (day: string) => (await positionOn(farm, day, OWNER)).money!.sales;
    expect(await sales('2026-12-31')).toMatchObject([{ status: 'owed', balance: 2000 }]);
    expect(await sales('2027-12-31')).toMatchObject([{ status: 'paid' }]);
    expect(await sales('2028-01-01')).toEqual([]);
  });

  it('never nets an overpaid sale against one that is owed', async () => {
    const farm = await farmWithCorn();
    await farm.must(addTicket('1', { unitPrice: 4 }));
    await farm.must(addTicket('2', { unitPrice: 5 }));
    await farm.must(pay('check', 'spot:1:1', 2000, '2026-10-20'));
    await farm.must(voidTicket('1'));
    expect((await positionOn(farm, '2026-12-31', OWNER)).money).toMatchObject({
      outstanding: 2500,
      overpaid: 2000,
    });
  });

  it('gives a bin the crop that it held then, and says when it needed a count', async () => {
    const farm = await farmWithCorn();
    await farm.must(addTicket('1', { binId: 'bin', netBushels: 9000 }));
    const bin = async (day: string) => (await positionOn(farm, day, OWNER)).bins[0];
    expect(await bin('2026-10-31')).toMatchObject({ crop: 'corn', currentBu: 8000, needsCount: true });
    await farm.must(move('swept', { binId: 'bin', type: 'adjust', measuredBu: 0, date: '2026-11-01' }));
    await farm.must(
      move('beans', { binId: 'bin', type: 'in', crop: 'soybeans', bushels: 100, date: '2026-11-02' }),
    );
    expect(await bin('2026-10-11')).toMatchObject({ crop: 'corn', currentBu: 8000, needsCount: false });
    expect(await bin('2026-10-31')).toMatchObject({ currentBu: 0, needsCount: true });
    expect(await bin('2026-11-01')).toMatchObject({ crop: null, currentBu: 0, needsCount: false });
    expect(await bin('2026-11-02')).toMatchObject({ crop: 'soybeans', currentBu: 100 });
  });
});

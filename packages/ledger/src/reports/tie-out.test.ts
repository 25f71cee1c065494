import { expect, it } from 'vitest';
import { addTicket, farmWithCorn, move, seasonFarm } from '../testing';
import { add } from '../values/exact';
import { tieOut } from './tie-out';

it("ties out the season's bins, with a voided load in neither direction", async () => {
  const { bins, crops } = await tieOut(await seasonFarm(), { from: '2025-11-01', to: '2025-12-31' });
  expect(bins).toMatchObject([
    {
      openingBu: 8000,
      inBu: 0,
      outBu: 1887.7,
      transferredBu: -3500,
      onHandBu: 2612.3,
      ticketIds: ['T08', 'T10'],
    },
    { openingBu: 0, inBu: 0, transferredBu: 3500, onHandBu: 3500 },
    { openingBu: 1850, outBu: 1787.67, adjustedBu: -62.33, onHandBu: 0 },
  ]);
  expect(crops).toMatchObject([
    { crop: 'corn', transferredBu: 0, onHandBu: 6112.3 },
    { crop: 'soybeans', onHandBu: 0 },
  ]);
});

it('ties out between any two days of the season', async () => {
  const farm = await seasonFarm();
  const days = [...new Set([...farm.rows('movements').values()].map(({ date }) => date))].sort();
  for (const [at, from] of days.entries()) {
    for (const to of days.slice(at)) {
      const { bins, crops } = await tieOut(farm, { from, to });
      expect(bins).not.toEqual([]);
      for (const flow of [...bins, ...crops]) {
        expect(add(flow.openingBu, flow.inBu, -flow.outBu, flow.transferredBu, flow.adjustedBu)).toBe(
          flow.onHandBu,
        );
      }
    }
  }
});

it('follows grain into and out of storage at the elevator, and leaves a held draw apart', async () => {
  const farm = await farmWithCorn();
  await farm.must(addTicket('1'));
  await farm.must(addTicket('2', { date: '2026-11-10', binId: 'bin', netBushels: 9000 }));
  await farm.must(addTicket('spot', { date: '2026-11-10', unitPrice: 4 }));
  const input = { id: 's', buyerId: 'coop', crop: 'corn', bushels: 200, date: '2026-11-20', unitPrice: 4 };
  await farm.must({ name: 'stored.sell', input });
  expect(await tieOut(farm, { from: '2026-11-01', to: '2026-11-30' })).toMatchObject({
    elevators: [{ openingBu: 500, inBu: 9000, outBu: 200, onHandBu: 9300, ticketIds: ['1', '2'] }],
    bins: [{ outBu: 0, onHandBu: 8000 }],
    held: [{ ticketId: '2' }],
  });
  const december = await tieOut(farm, { from: '2026-12-01', to: '2026-12-31' });
  expect(december.elevators).toMatchObject([{ openingBu: 9300, inBu: 0, outBu: 0, onHandBu: 9300 }]);
});

it('counts grain hauled beyond the book as adjusted on the day that it left, so no bin is below zero', async () => {
  const farm = await farmWithCorn();
  await farm.must(addTicket('1', { binId: 'bin', netBushels: 8100 }));
  await farm.must(move('count', { binId: 'bin', type: 'adjust', measuredBu: 30, date: '2026-11-05' }));
  const october = { inBu: 8000, outBu: 8100, adjustedBu: 100, onHandBu: 0 };
  const november = { openingBu: 0, adjustedBu: 30, onHandBu: 30 };
  expect([
    await tieOut(farm, { from: '2026-10-01', to: '2026-10-31' }),
    await tieOut(farm, { from: '2026-11-01', to: '2026-11-30' }),
  ]).toMatchObject([october, november].map((flow) => ({ bins: [flow], crops: [flow] })));
});

it('leaves each crop as counted when a count takes in a load of another crop', async () => {
  const farm = await farmWithCorn();
  await farm.must(addTicket('1', { binId: 'bin', crop: 'wheat', netBushels: 900 }));
  await farm.must(move('count', { binId: 'bin', type: 'adjust', measuredBu: 8000, date: '2026-10-20' }));
  expect((await tieOut(farm, { from: '2026-10-01', to: '2026-10-31' })).crops).toMatchObject([
    { crop: 'corn', inBu: 8000, adjustedBu: 0, onHandBu: 8000 },
    { crop: 'wheat', outBu: 900, adjustedBu: 900, onHandBu: 0 },
  ]);
});

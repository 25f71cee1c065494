import { addDays } from 'date-fns';
import { expect, test } from 'vitest';
import { addTicket, farmWithCorn, move } from '../testing';
import { localDay } from '../values/day';
import { balanceOf } from './balance';
import { binHistory, binLevels } from './history';

test('the running balance goes by date, and passes over void and held movements', async () => {
  const farm = await farmWithCorn();
  await farm.must(move('feed', { binId: 'bin', type: 'out', bushels: 7000.25, date: '2026-10-10' }));
  await farm.must(move('twice', { binId: 'bin', type: 'out', bushels: 10, date: '2026-10-11' }));
  await farm.must({ name: 'movement.void', input: { id: 'twice', reason: 'Logged twice' } });
  await farm.must(move('late', { binId: 'bin', type: 'out', bushels: 600, date: '2026-10-05' }));
  await farm.must(addTicket('load', { binId: 'bin' }));
  const lines = async (limit?: number) =>
    (await binHistory(farm, farm.row('bins', 'bin'), limit)).map(({ movement, balanceBu }) => [
      movement.status,
      balanceBu,
    ]);

  expect(await lines()).toEqual([
    ['held', null],
    ['void', null],
    ['applied', 399.75],
    ['applied', 7400],
    ['applied', 8000],
  ]);

  await farm.must(move('count', { binId: 'bin', type: 'adjust', measuredBu: 0, date: '2026-10-13' }));
  const bin = farm.row('bins', 'bin');
  expect(await binHistory(farm, bin, 2)).toMatchObject([
    { balanceBu: 0, overdrawnBu: 0 },
    { balanceBu: 0, overdrawnBu: 100.25 },
  ]);
  expect(await binLevels(farm, bin, '2026-10-12')).toMatchObject({
    levels: [{ bushels: 0 }, { bushels: 0 }],
  });
  expect((await binLevels(farm, bin, '2026-10-13')).openingBu).toBe(0);
});

test('levels are those at the end of each day, from an opening level', async () => {
  const farm = await farmWithCorn();
  await farm.must(addTicket('one', { binId: 'bin' }));
  await farm.must(addTicket('two', { binId: 'bin' }));
  const bin = farm.row('bins', 'bin');
  const twelfth = { day: '2026-10-12', bushels: 7000 };
  expect(await binLevels(farm, bin)).toEqual({
    openingBu: 0,
    levels: [{ day: '2026-10-01', bushels: 8000 }, twelfth],
  });
  expect(await binLevels(farm, bin, '2026-10-02')).toEqual({ openingBu: 8000, levels: [twelfth] });
  expect(await binLevels(farm, bin, '2026-10-13')).toEqual({ openingBu: 7000, levels: [] });
});

test('years of movements are thinned to true levels that end at the present one', async () => {
  const farm = await farmWithCorn();
  for (let day = 0; day < 1000; day++) {
    const date = localDay(addDays(new Date(2026, 9, 2), day));
    await farm.must(move(`day-${day}`, { binId: 'bin', type: 'out', bushels: 1.01, date }));
  }
  const { levels } = await binLevels(farm, farm.row('bins', 'bin'));
  expect(levels.length).toBeLessThanOrEqual(800);
  expect(levels.at(-1)?.bushels).toBe(6990);
  for (const { day, bushels } of levels) expect(bushels).toBe(await balanceOf(farm, 'bin', day));
});

import { beforeEach, describe, expect, test } from 'vitest';
import { addBin, addTicket, farmWithCorn, move, type TestFarm } from '../testing';
import { balanceOf } from './balance';

let farm: TestFarm;
beforeEach(async () => void (farm = await farmWithCorn()));

describe('a movement dated before a count', () => {
  const yesterday = (movement: object) =>
    move('late', { binId: 'small', type: 'in', date: '2026-10-11', ...movement });
  beforeEach(async () => {
    await farm.must(addBin('small', 10_000));
    await farm.must(addBin('empty', 10_000));
    await farm.must(
      move('in', { binId: 'small', type: 'in', crop: 'corn', bushels: 1000, date: '2026-10-01' }),
    );
    await farm.must(move('count', { binId: 'small', type: 'adjust', measuredBu: 1000 }));
  });
  const transfer = { type: 'transfer', toBinId: 'empty', bushels: 9000 };

  test.each([
    [transfer, 'small had only 1,000 bu on Oct 11, 2026'],
    [{ bushels: 50_000 }, 'small had room for 9,000 bu on Oct 11, 2026; its capacity is 10,000 bu'],
    [{ bushels: 5, crop: 'wheat' }, "small held corn on Oct 11, 2026, not wheat, and crops can't be mixed"],
  ])('is judged against the bin as it was then: %o', async (movement, message) => {
    expect(await farm.run(yesterday(movement))).toMatchObject({ refusal: { message } });
  });

  test('goes through if it fitted then, and leaves the count standing', async () => {
    await farm.must(yesterday({ ...transfer, bushels: 400 }));
    expect([farm.row('bins', 'small').currentBu, farm.row('bins', 'empty').currentBu]).toEqual([1000, 400]);
  });

  test('is held if it was made offline, and that count does not settle it', async () => {
    await farm.must(yesterday(transfer), { arrival: 'pushed' });
    await farm.must(move('more', { binId: 'small', type: 'in', bushels: 1 }));
    expect([farm.row('bins', 'small').needsCount, farm.row('bins', 'empty').currentBu]).toEqual([true, 0]);
  });
});

test.each([7000, 8000, 9000])(
  'a count of %d bu, dated before the bin changed crop, is of corn and leaves the wheat',
  async (measuredBu) => {
    await farm.must(addTicket('1', { binId: 'bin', netBushels: 8000, date: '2027-03-01' }));
    await farm.must(
      move('wheat', { binId: 'bin', type: 'in', crop: 'wheat', bushels: 3000, date: '2027-07-10' }),
    );
    await farm.must(move('count', { binId: 'bin', type: 'adjust', measuredBu, date: '2026-12-31' }));
    expect(farm.row('movements', 'count').crop).toBe('corn');
    expect(await balanceOf(farm, 'bin', '2026-12-31')).toBe(measuredBu);
    expect(farm.row('bins', 'bin')).toMatchObject({ crop: 'wheat', currentBu: 3000 });
  },
);

test('a capacity below what the bin holds is asked about', async () => {
  const changes = { capacityBu: 1000 };
  expect(await farm.run({ name: 'bin.save', input: { id: 'bin', isNew: false, changes } })).toMatchObject({
    refusal: { kind: 'question', code: 'below_contents' },
  });
});

test('freeing held movements reads rows in proportion to their number', async () => {
  async function rowsRead(held: number) {
    const farm = await farmWithCorn();
    await farm.must(addBin('dry', 100_000));
    for (let n = 0; n < held; n++) await farm.must(addTicket(`${n}`, { binId: 'dry', netBushels: 10 }));
    let rows = 0;
    const [range, sum] = [farm.range.bind(farm), farm.sum.bind(farm)];
    farm.range = (table, query) => range(table, query).then((found) => ((rows += found.length), found));
    farm.sum = (table, query, field) => farm.range(table, query).then(() => sum(table, query, field));
    await farm.must(move('in', { binId: 'dry', type: 'in', crop: 'corn', bushels: 10 * held + 1 }));
    expect(farm.row('bins', 'dry')).toMatchObject({ currentBu: 1, needsCount: false });
    return rows;
  }
  expect(await rowsRead(400)).toBeLessThan(4.5 * (await rowsRead(100)));
});

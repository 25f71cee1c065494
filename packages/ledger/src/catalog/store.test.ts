import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Delivery } from '../deliveries/records';
import type { Query } from '../kernel/farm-reader';
import { StagedFarm } from '../kernel/staged-farm';
import { sumOf } from '../values/exact';
import { MemoryFarm } from './tables';

const day = fc.constantFrom('2026-01-01', '2026-01-02', '2026-01-03');
const id = fc.constantFrom(...'abcdefgh');
const entry = fc.integer({ min: 1, max: 3 });
const destination = fc.constantFrom('x', 'y', null);
const row = fc.record({ id, date: day, entry, destination, bushels: fc.nat(9999).map((n) => n / 100) });
const write = fc.oneof(row, row, id);
const query = fc.record(
  {
    key: fc.tuple(destination),
    from: day,
    to: day,
    reverse: fc.boolean(),
    limit: fc.integer({ min: 1, max: 4 }),
    after: fc.tuple(day, entry, id),
  },
  { requiredKeys: ['key'] },
);

function byHand(rows: Delivery[], { key, from, to, reverse, after }: Query<'deliveries'>) {
  const place = (r: Delivery) => [r.date, r.entry, r.id].join();
  const found = rows
    .filter((r) => r.destination === key?.[0] && r.date >= (from ?? '') && r.date <= (to ?? '9'))
    .filter((r) => !after || (reverse ? place(r) < after.join() : place(r) > after.join()))
    .sort((a, b) => (place(a) < place(b) ? -1 : 1));
  return reverse ? found.reverse() : found;
}

test('a step answers only its own changes, and one that is rolled back leaves none', async () => {
  const load = (id: string, bushels: number) => ({ id, bushels, date: '2026-01-01', entry: 1 }) as Delivery;
  const memory = new MemoryFarm();
  memory.load('deliveries', [load('old', 1), load('other', 2)]);
  const farm = new StagedFarm(memory);
  await farm.put('deliveries', load('old', 10));

  farm.begin();
  await farm.put('deliveries', load('old', 20));
  await farm.put('deliveries', load('old', 30));
  const kept = { table: 'deliveries', id: 'old', after: load('old', 30) };
  expect(farm.commit()).toEqual([{ ...kept, before: load('old', 10) }]);

  farm.begin();
  farm.add('deliveries', load('new', 400));
  await farm.delete('deliveries', 'other');
  await farm.put('deliveries', load('old', 50));
  farm.rollBack();
  expect(farm.changes()).toEqual([{ ...kept, before: load('old', 1) }]);
  expect(await farm.sum('deliveries', { index: 'byDate' }, 'bushels')).toBe(32);
});

test('memory, and writes staged over it, answer as a plain filter and sort would', async () => {
  const steps = fc.array(fc.tuple(write, query), { minLength: 10, maxLength: 30 });
  const property = fc.asyncProperty(steps, steps, async (stored, staged) => {
    const truth = new Map<string, Delivery>();
    const memory = new MemoryFarm();
    for (const [farm, list] of [
      [memory, stored],
      [new StagedFarm(memory), staged],
    ] as const) {
      for (const [written, bounds] of list) {
        if (typeof written === 'string') {
          truth.delete(written);
          await farm.delete('deliveries', written);
        } else {
          truth.set(written.id, written as Delivery);
          await farm.put('deliveries', written as Delivery);
        }
        const { limit, ...selection } = { index: 'byDestination', ...bounds } as const;
        const expected = byHand([...truth.values()], selection);
        expect(await farm.range('deliveries', { ...selection, limit })).toEqual(expected.slice(0, limit));
        expect(await farm.sum('deliveries', selection, 'bushels')).toBe(sumOf(expected, (r) => r.bushels));
      }
    }
  });
  await fc.assert(property, { seed: 2, numRuns: 300 });
});

import { blankTicket, MemoryFarm, positionOf, type Query, type Ticket } from '@grain/ledger';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { WorkingSetFarm, workingSetOf } from './working-set';

const day = (at: number) => `${2000 + at}-10-12`;
const tickets = Array.from({ length: 1000 }, (_, at): Ticket => ({
  ...blankTicket(`t${at}`, { createdBy: 'owner', entry: (at * 7) % 13, updatedAt: '' }),
  ...{ sortDate: day(at % 9), numberKey: `${at}`, buyerId: `b${at % 3}`, netBushels: at },
  ...{ status: at % 101 === 0 ? 'draft' : 'reviewed', flagged: at % 211 === 0 },
}));

it('answers every query as the whole farm does, and the usual ones without it', async () => {
  const whole = new MemoryFarm();
  whole.load('tickets', tickets);
  let waits = 0;
  const early = WorkingSetFarm.of(await workingSetOf(whole, 't9999'), async () => (waits++, whole));
  // Changes that came after the working set was made: one ticket leaves it, one joins it, one goes.
  for (const farm of [whole, early.rows]) {
    farm.put('tickets', { ...tickets[8]!, sortDate: day(0) });
    farm.put('tickets', { ...tickets[9]!, sortDate: day(8), status: 'draft' });
    farm.delete('tickets', 't17');
  }

  await early.range('tickets', { index: 'byDate', reverse: true, limit: 64 });
  await early.range('tickets', { index: 'byStatus', key: ['draft'] });
  await early.range('tickets', { index: 'byFlag', key: [true] });
  await early.range('tickets', { index: 'byDate', from: day(8) });
  expect(await early.get('tickets', 'u1')).toBeUndefined();
  expect(waits).toBe(0);

  const bound = fc.nat(9).map(day);
  const query = fc.tuple(
    fc.constantFrom<Query<'tickets'>>(
      ...([{ index: 'byDate' }, { index: 'byNumber' }, { index: 'byBuyer', key: ['b1'] }] as const),
      ...([
        { index: 'byStatus', key: ['reviewed'] },
        { index: 'byStatus', key: ['draft'] },
      ] as const),
    ),
    fc.record({ from: bound, to: bound, reverse: fc.boolean(), limit: fc.nat(400) }, { requiredKeys: [] }),
    fc.option(fc.constantFrom(...tickets)),
  );
  for (const { id } of tickets)
    expect(await early.get('tickets', id)).toEqual(await whole.get('tickets', id));
  await fc.assert(
    fc.asyncProperty(query, async ([group, bounds, row]) => {
      const asked = { ...group, ...bounds, after: row ? positionOf('tickets', group.index, row) : undefined };
      const ids = async (farm: MemoryFarm | WorkingSetFarm) =>
        (await farm.range('tickets', asked)).map(({ id }) => id);
      expect(await ids(early)).toEqual(await ids(whole));
      expect(await early.sum('tickets', asked, 'netBushels')).toBe(
        await whole.sum('tickets', asked, 'netBushels'),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

import type { FarmReader } from '../kernel/farm-reader';
import { scan } from '../kernel/scan';
import { daysAfter } from '../values/day';
import { balanceOf, placeOf, workedOut } from './balance';
import type { Movement } from './records';

/**
 * December's count of corn, entered in July, must not change the wheat that is in the bin by then. The bin was empty
 * between the two, so this answers a count of nothing for that day, which takes up the difference.
 */
export async function emptyingAfter(farm: FarmReader, count: Movement): Promise<Movement | undefined> {
  const later = {
    index: 'byStatus',
    key: [count.binId, 'applied'],
    after: placeOf(count),
    limit: 1,
  } as const;
  const [next] = await scan(farm, 'movements', later, ({ isCount, crop }) => isCount || crop !== count.crop);
  if (!next || next.isCount || (await workedOut(farm, count)).changeBu === 0) return undefined;
  const date = daysAfter(next.date, -1);
  if ((await balanceOf(farm, count.binId, date)) !== 0) return undefined;
  const id = `${count.id}:empty`;
  return { ...count, id, sourceId: id, date, measuredBu: 0, note: 'Empty before the next crop went in' };
}

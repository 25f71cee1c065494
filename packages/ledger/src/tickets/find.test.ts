import { beforeAll, expect, test } from 'vitest';
import { addBuyer, addContract, addTicket, farmWithCorn, type TestFarm } from '../testing';
import { findTickets } from './find';

let farm: TestFarm;
beforeAll(async () => {
  farm = await farmWithCorn();
  await farm.must(addBuyer('feed', 'Riverside Feed & Grain'));
  await farm.must(addContract('c', { contractNo: 'F-200' }));
  for (const number of ['481150', '11502', '1150', '91150', 'H-100']) await farm.must(addTicket(number));
  await farm.must(addTicket('7', { buyerId: 'feed' }));
  await farm.must(addTicket('8', { contractId: 'c' }));
});

test.each([
  ['Riverside Feed & Grain', ['7']],
  ['feed and grain', ['7']],
  ['1150', ['1150', '11502', '91150', '481150']],
  ['8115 corn', ['481150']],
  ['481150', ['481150']],
  ['h100', ['H-100']],
  ['H-100', ['H-100']],
  ['f200', ['8']],
  ['555', []],
])('a search for %s finds %j, whole or a ticket at a time', async (search, ids) => {
  expect((await findTickets(farm, { search })).map(({ id }) => id)).toEqual(ids);
  const paged = [];
  for (let page; (page = await findTickets(farm, { search }, { limit: 1, after: paged.at(-1) })).length;)
    paged.push(...page);
  expect(paged.map(({ id }) => id)).toEqual(ids);
});

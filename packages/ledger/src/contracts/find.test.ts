import { expect, test } from 'vitest';
import { addBuyer, addContract, addTicket, farmWithCorn } from '../testing';
import { type ContractFilter, findContracts } from './find';

test('open contracts come first by due date, finished ones follow newest first, and archived ones stand apart', async () => {
  const farm = await farmWithCorn();
  await farm.must(addBuyer('plant'));
  await farm.must(addContract('later', { endDate: '2026-12-31', crop: 'soybeans' }));
  await farm.must(addContract('sooner', { buyerId: 'plant' }));
  await farm.must(addContract('filled', { bushels: 500, endDate: '2026-10-15' }));
  await farm.must(addTicket('load', { contractId: 'filled' }));
  await farm.must(addContract('closed', { status: 'closed', endDate: '2027-03-31' }));
  await farm.must(addContract('archived', { status: 'closed', archived: true }));
  const found = async (filter: ContractFilter, limit?: number) =>
    (await findContracts(farm, filter, limit)).map(({ id }) => id);

  expect(await found({})).toEqual(['sooner', 'later', 'closed', 'filled']);
  expect(await found({}, 2)).toEqual(['sooner', 'later']);
  expect(await found({}, 3)).toEqual(['sooner', 'later', 'closed']);
  expect(await found({ show: 'open' })).toEqual(['sooner', 'later']);
  expect(await found({ show: 'closed' })).toEqual(['closed']);
  expect(await found({ show: 'archived' })).toEqual(['archived']);
  expect(await found({ crop: 'corn', buyerId: 'coop' })).toEqual(['closed', 'filled']);
});

import { expect, test } from 'vitest';
import { addBuyer, addContract, addTicket, DRIVER, farmWithCorn } from '../testing';
import { itemsOf } from './names';

test('a second spelling of a buyer becomes an alias, and tickets follow it', async () => {
  const farm = await farmWithCorn();
  expect((await farm.must(addBuyer('again', 'riverside  COOP'), { actor: DRIVER })).id).toBe('coop');
  await farm.must(addTicket('1', { buyerId: 'again' }));
  expect([farm.row('tickets', '1').buyerId, (await itemsOf(farm, 'buyers')).length]).toEqual(['coop', 1]);
});

test('merging moves tickets, contracts, stored grain and money, and later tickets follow', async () => {
  const farm = await farmWithCorn();
  await farm.must(addBuyer('again', 'Riverside Coop'));
  await farm.must(addBuyer('kept', 'Riverside Cooperative'));
  await farm.must(addContract('c'));
  await farm.must(addTicket('1', { contractId: 'c' }));
  await farm.must(addTicket('2'));
  await farm.must({ name: 'payment.record', input: { id: 'p', saleId: 'contract:c', amount: 5 } });
  expect(await farm.run({ name: 'buyer.delete', input: { id: 'coop' } })).toMatchObject({
    refusal: { code: 'has_history' },
  });
  await farm.must({ name: 'buyer.merge', input: { id: 'coop', intoId: 'kept' } });
  await farm.must(addTicket('3', { buyerId: 'again' }));
  const tables = ['tickets', 'deliveries', 'contracts', 'holdings', 'sales', 'payments'] as const;
  const buyerIds = tables.flatMap((table) => [...farm.rows(table).values()].map((row) => row.buyerId));
  expect(new Set(buyerIds)).toEqual(new Set(['kept']));
  expect([...farm.rows('holdings').values()]).toMatchObject([{ bushels: 1000 }]);
});

test('a rename cannot take another’s name, and an “other” crop named Corn is corn', async () => {
  const farm = await farmWithCorn();
  await farm.must(addBuyer('mill'));
  const rename = {
    name: 'buyer.save',
    input: { id: 'mill', isNew: false, changes: { name: 'Riverside Coop' } },
  } as const;
  expect(await farm.run(rename)).toMatchObject({ refusal: { code: 'name_taken' } });
  await farm.must({
    name: 'crop.save',
    input: { id: 'x', isNew: true, changes: { name: 'CORN', standardLbsPerBu: 70 } },
    confirm: ['same_name'],
  });
  await farm.must(addTicket('1', { crop: 'x' }));
  expect(farm.row('tickets', '1')).toMatchObject({ crop: 'corn', netBushels: 500 });
});

import { beforeEach, expect, test } from 'vitest';
import { findCrop } from '../lists/crops';
import { itemByName, itemsOf } from '../lists/names';
import {
  addBin,
  addBuyer,
  addContract,
  addTicket,
  BOOKKEEPER,
  farmWithCorn,
  move,
  type TestFarm,
} from '../testing';
import type { Command } from './commands';

let farm: TestFarm;
beforeEach(async () => void (farm = await farmWithCorn()));

const add = (noun: string, id: string, changes: object) =>
  ({ name: `${noun}.save`, input: { id, isNew: true, changes } }) as Command;
const merge = (noun: string, id: string, intoId: string) =>
  ({ name: `${noun}.merge`, input: { id, intoId } }) as Command;
const asks = (code: string) => ({ refusal: { kind: 'question', code } });
const namesOf = async (list: 'buyers' | 'fields') => (await itemsOf(farm, list)).map(({ name }) => name);

test('"Smith 1-2" and "Smith 12" are two fields, and "smith 1 - 2" is the first', async () => {
  for (const [id, name] of Object.entries({ a: 'Smith 1-2', b: 'Smith 12', c: 'smith 1 - 2' }))
    await farm.must(add('field', id, { name }));
  expect(await namesOf('fields')).toEqual(['Smith 1-2', 'Smith 12']);
});

test('a second ADM at another place is a buyer of its own, however often it is added', async () => {
  await farm.must(add('buyer', 'a', { name: 'ADM', location: 'Decatur' }));
  for (const id of 'bc')
    expect((await farm.must(add('buyer', id, { name: 'ADM', location: 'Quincy' }))).id).toBe('b');
  expect(await namesOf('buyers')).toEqual(['ADM', 'ADM, Quincy', 'Riverside Co-op']);
});

test('a name that is taken, given with other details, is asked about or flagged', async () => {
  await farm.must(add('field', 'a', { name: 'North', acres: 80 }));
  const second = add('field', 'b', { name: 'north', acres: 160 });
  expect(await farm.run(second)).toMatchObject(asks('same_name'));
  await farm.must(second, { arrival: 'pushed' });
  expect(farm.row('fields', 'a')).toMatchObject({ acres: 80, flagged: true });
});

test('a second contract F-100 with one buyer, or a second bin "East", is asked about or flagged', async () => {
  await farm.must(addBuyer('adm'));
  await farm.must(addContract('a', { contractNo: 'F-100' }));
  await farm.must(addContract('b', { contractNo: 'F-100', buyerId: 'adm' }));
  expect(await farm.run(addContract('c', { contractNo: 'f100' }))).toMatchObject(asks('same_name'));
  await farm.must(addBin('e', 100, 'East'));
  expect(await farm.run(addBin('f', 100, 'east'))).toMatchObject(asks('same_name'));
  await farm.must(addBin('f', 100, 'east'), { arrival: 'pushed' });
  expect(farm.row('bins', 'f').flagged).toBe(true);
});

test('merging two buyers flags the ticket and contract numbers that both had', async () => {
  await farm.must(addBuyer('twin'));
  for (const [id, ticketNo, buyerId] of [
    ['a', '1001', 'coop'],
    ['b', '1001', 'twin'],
    ['c', '1002', 'twin'],
  ])
    await farm.must(addTicket(id, { ticketNo, buyerId }));
  await farm.must(addContract('f', { contractNo: 'F-100' }));
  await farm.must(addContract('g', { contractNo: 'F-100', buyerId: 'twin' }));
  await farm.must(merge('buyer', 'twin', 'coop'));
  expect([...'abc'].map((id) => farm.row('tickets', id).flagged)).toEqual([true, true, false]);
  expect(farm.row('contracts', 'g').flagged).toBe(true);
});

test('a misspelt field is merged with its loads, after a question if its shares differ', async () => {
  await farm.must(add('field', 'creek', { name: 'Creek', landlord: 'Trust', landlordSharePct: 40 }));
  await farm.must(add('field', 'creak', { name: 'Creak', acres: 240 }));
  for (const fieldId of ['creek', 'creak'])
    await farm.must(move(fieldId, { binId: 'bin', type: 'in', bushels: 100, fieldId }));
  await farm.must(addTicket('1', { fieldId: 'creak' }));

  expect((await farm.run(merge('field', 'creak', 'creek'), { actor: BOOKKEEPER })).ok).toBe(false);
  expect(await farm.run(merge('field', 'creak', 'creek'))).toMatchObject(asks('unlike_items'));
  await farm.must(merge('field', 'creak', 'creek'), { confirm: ['unlike_items'] });
  expect([farm.row('tickets', '1').fieldId, farm.row('movements', 'creak').fieldId]).toEqual([
    'creek',
    'creek',
  ]);
  expect([...farm.rows('plantings').values()]).toMatchObject([
    { fieldId: 'creek', acres: 240, shares: [{ pct: 40 }] },
  ]);
  expect((await itemByName(farm, 'fields', 'Creak'))?.id).toBe('creek');
});

test('a misspelt crop is merged into corn, with its bin, contract, stored grain and held draw', async () => {
  await farm.must(add('crop', 'x', { name: 'Corrn', standardLbsPerBu: 56 }));
  await farm.must(addBin('other', 1000));
  await farm.must(move('in', { binId: 'other', type: 'in', crop: 'x', bushels: 900 }));
  await farm.must(addContract('c', { crop: 'x' }));
  await farm.must(addTicket('1', { crop: 'x', binId: 'other', contractId: 'c' }));
  await farm.must(addTicket('2', { crop: 'x', binId: 'bin' }));
  await farm.must(addTicket('3', { binId: 'other', netBushels: 100 }));

  await farm.must(merge('crop', 'x', 'corn'));
  expect([farm.row('bins', 'bin'), farm.row('bins', 'other')]).toMatchObject([
    { currentBu: 7500, needsCount: false },
    { currentBu: 300, needsCount: false, crop: 'corn' },
  ]);
  expect(farm.row('contracts', 'c')).toMatchObject({ crop: 'corn', deliveredBu: 500 });
  expect([...farm.rows('holdings').values()]).toMatchObject([{ crop: 'corn', bushels: 600 }]);
  expect((await findCrop(farm, 'Corrn'))?.id).toBe('corn');
  await farm.must(merge('crop', 'x', 'corn'));
});

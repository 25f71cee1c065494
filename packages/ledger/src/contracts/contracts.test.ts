import { beforeEach, expect, test } from 'vitest';
import {
  addContract,
  addTicket,
  BOOKKEEPER,
  DRIVER,
  farmWithCorn,
  type TestFarm,
  voidTicket,
} from '../testing';
import { averageLoadBu } from '../tickets/average-load';
import { describePace } from './pace';

let farm: TestFarm;
beforeEach(async () => void (farm = await farmWithCorn()));

const contract = (id = 'c') => farm.row('contracts', id);
const edit = (changes: object) =>
  ({ name: 'contract.save', input: { id: 'c', isNew: false, changes } }) as const;
const refused = (code: string) => ({ refusal: { code } });
const BASIS = { type: 'basis', pricePerBu: null, basis: '-.35', futuresMonth: '2026-12' };

test('a new contract names each missing field', async () => {
  const outcome = await farm.run({
    name: 'contract.save',
    input: { id: 'c', isNew: true, changes: { crop: 'corn' } },
  });
  const fields = outcome.ok ? [] : outcome.refusal.problems?.map((problem) => problem.field);
  expect(fields).toEqual(['contractNo', 'buyerId', 'type', 'bushels', 'startDate', 'endDate']);
});

test('figures that look like cents ask what was meant', async () => {
  expect(await farm.run(addContract('c', { ...BASIS, basis: -35 }))).toMatchObject({
    refusal: { code: 'unusual_basis', message: expect.stringContaining('Did you mean -$0.35?') },
  });
  expect(await farm.run(addContract('c', { pricePerBu: 452 }))).toMatchObject(refused('unusual_price'));
  expect(await farm.run(addContract('c', { endDate: '2026-09-01' }))).toMatchObject(refused('invalid'));
});

test('Filled reopens after a void, and Closed is the Owner’s and sticks', async () => {
  await farm.must(addContract('c', { bushels: 500 }), { actor: BOOKKEEPER });
  expect(await farm.run(edit({ notes: 'x' }), { actor: DRIVER })).toMatchObject(refused('forbidden'));
  expect(await farm.run(edit({ archived: true }))).toMatchObject(refused('still_open'));
  await farm.must(addTicket('1', { contractId: 'c' }));
  await farm.must(edit({ archived: true }));
  expect(await farm.run(edit({ crop: 'wheat' }))).toMatchObject(refused('has_deliveries'));
  expect(await farm.run({ name: 'contract.delete', input: { id: 'c' } })).toMatchObject(
    refused('has_history'),
  );
  await farm.must(voidTicket('1'));
  expect(contract()).toMatchObject({ status: 'open', archived: false });
  expect(await farm.run(edit({ status: 'closed' }), { actor: BOOKKEEPER })).toMatchObject(
    refused('forbidden'),
  );
  await farm.must(edit({ status: 'closed' }));
  await farm.must(edit({ bushels: 600 }));
  expect(contract()).toMatchObject({ status: 'closed', closedOn: '2026-10-12' });
});

test('the pace comes from the farm’s own average load', async () => {
  await farm.must(addContract('c'));
  expect(describePace(contract(), await averageLoadBu(farm), '2026-10-25')).toBe('6 days left');
  await farm.must(addTicket('1', { contractId: 'c', netBushels: 1100 }));
  const pace = async (today: string) => describePace(contract(), await averageLoadBu(farm), today);
  expect(await pace('2026-10-25')).toBe('about 4 loads left, 6 days');
  expect(await pace('2026-11-01')).toBe('about 4 loads left, 1 day overdue');
});

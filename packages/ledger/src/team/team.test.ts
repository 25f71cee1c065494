import { expect, test } from 'vitest';
import { projectHistory } from '../catalog/history';
import { project } from '../catalog/project';
import { TABLE_NAMES } from '../catalog/tables';
import {
  addContract,
  addTicket,
  BOOKKEEPER,
  DRIVER,
  editTicket,
  farmWithCorn,
  OWNER,
  TestFarm,
} from '../testing';
import type { Member } from './records';

test('a farm never loses its last Owner, and one who steps down loses finance', async () => {
  const farm = new TestFarm();
  const setRole = (id: string, role: string) =>
    ({ name: 'member.update', input: { id, changes: { role } } }) as const;
  for (const command of [
    setRole('owner', 'employee'),
    { name: 'member.remove', input: { id: 'owner' } } as const,
  ]) {
    expect(await farm.run(command)).toMatchObject({ refusal: { code: 'last_owner' } });
  }
  await farm.must(setRole('driver', 'owner'));
  await farm.must(setRole('owner', 'employee'));
  expect(farm.row('members', 'owner').canFinance).toBe(false);
});

test('a planted price is in no row and no history that a driver sees', async () => {
  const farm = await farmWithCorn();
  await farm.must(addContract('c', { pricePerBu: 7.7731, notes: 'at 7.7731' }));
  await farm.must(addTicket('1', { unitPrice: 4 }));
  await farm.must(editTicket('1', { unitPrice: 7.7731 }));
  await farm.must({ name: 'payment.record', input: { id: 'p', saleId: 'spot:1:1', amount: 777.31 } });
  const seenBy = (viewer: Member) =>
    JSON.stringify([
      TABLE_NAMES.map((table) => [...farm.rows(table).values()].map((row) => project(table, row, viewer))),
      farm.history.map((entry) => projectHistory(entry, viewer)),
    ]);
  expect(seenBy(BOOKKEEPER)).toMatch(/7\.?77\.?31/);
  expect(seenBy(DRIVER)).not.toMatch(/7\.?77\.?31/);
  expect(project('tickets', farm.row('tickets', '1'), DRIVER)).toMatchObject({
    locked: true,
    netBushels: 500,
  });
  expect(project('tickets', farm.row('tickets', '1'), { ...OWNER, status: 'removed' })).toBeUndefined();
});

test('history tells who changed what, with the old and the new value', async () => {
  const farm = await farmWithCorn();
  await farm.must(addTicket('1', { moisturePct: 15 }));
  await farm.must(editTicket('1', { moisturePct: 16, ticketNo: '1' }), { actor: DRIVER });
  const { userId, action, before, after } = farm.history.at(-1)!;
  expect([userId, action, before, after]).toEqual([
    'driver',
    'changed',
    { moisturePct: 15 },
    { moisturePct: 16 },
  ]);
});

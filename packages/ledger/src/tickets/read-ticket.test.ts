import { beforeEach, expect, test } from 'vitest';
import { addContract, editTicket, farmWithCorn, type TestFarm } from '../testing';
import { aiMarkOf } from './ai-fields';

const PRINTED = {
  ...{
    ticketNo: '1188',
    date: '2026-10-14',
    buyer: 'RIVERSIDE COOP, INC.',
    crop: 'corn',
    contractNo: '0077',
  },
  ...{ grossLbs: 82_140, tareLbs: 27_060, netLbs: 55_080, moisturePct: 18.5, netBushels: 935.38 },
};

let farm: TestFarm;
beforeEach(async () => {
  farm = await farmWithCorn();
  await farm.must(addContract('c', { contractNo: '77' }));
  await farm.must({
    name: 'ticket.save',
    input: { id: '1', isNew: true, changes: { status: 'draft', hasPhoto: true } },
  });
});

const draft = () => farm.row('tickets', '1');
const read = (different = {}) =>
  farm.must({
    name: 'ticket.read',
    input: { id: '1', reading: { ...PRINTED, confidence: { moisturePct: 0.5 }, ...different } },
  });

test('a reading fills the Draft, finds the buyer and contract, and keeps the shrunk bushels as the override', async () => {
  await read();
  expect(draft()).toMatchObject({
    status: 'draft',
    buyerId: 'coop',
    contractId: 'c',
    photoKey: 'tickets/1.jpg',
  });
  expect(draft()).toMatchObject({ scaleBushels: 983.57, netBushels: 935.38, overriddenBy: 'reader' });
  expect(aiMarkOf(draft(), 'moisturePct', 18.5)?.confidence).toBe(0.5);
  expect(aiMarkOf(draft(), 'moisturePct', 18)).toBeUndefined();
});

test('typing a weight clears the reader’s override', async () => {
  await read();
  await farm.must(editTicket('1', { grossLbs: '60,000', tareLbs: '32,000' }));
  expect(draft()).toMatchObject({ netLbs: 28_000, netBushels: 500, overriddenBy: null });
});

test('a repeated reading leaves what was typed or cleared, and a late one leaves a reviewed ticket', async () => {
  await read();
  await farm.must(editTicket('1', { ticketNo: '1189', moisturePct: null, contractId: null }));
  await read({ date: '2026-10-15' });
  expect(draft()).toMatchObject({
    ticketNo: '1189',
    moisturePct: null,
    contractId: null,
    date: '2026-10-15',
  });
  await farm.must(editTicket('1', { status: 'reviewed' }));
  await read({ date: '2026-10-16' });
  expect(draft().date).toBe('2026-10-15');
});

test('a misread value stays blank, an unread date is never today, and an unknown buyer is not created', async () => {
  await read({ moisturePct: 185, date: null, buyer: 'Otter Bend Soy', tareLbs: 90_000 });
  expect(draft()).toMatchObject({ moisturePct: null, date: null, grossLbs: null, netLbs: 55_080 });
  expect([draft().buyerId, draft().aiFields.buyer?.value, farm.rows('buyers').size]).toEqual([
    null,
    'Otter Bend Soy',
    1,
  ]);
});

test('a buyer matched on part of its name is highlighted', async () => {
  await read({ buyer: 'Riverside Co-op East Elevator' });
  expect(aiMarkOf(draft(), 'buyerId', 'coop')?.confidence).toBeLessThan(0.8);
});

test('the reader’s warnings stay with the Draft until a new reading clears them', async () => {
  await read({
    warnings: [
      { code: 'weights_do_not_add_up', printedNetLbs: 55_000 },
      { code: 'metric', unit: 'kg' },
    ],
  });
  expect(draft().aiFields).toMatchObject({ printedNetLbs: { value: 55_000 }, weightUnit: { value: 'kg' } });
  await read();
  expect(draft().aiFields).not.toHaveProperty('printedNetLbs');
});

test('a reviewed ticket keeps what was read, and no longer where it is printed', async () => {
  const box = { x: 0.1, y: 0.2, width: 0.3, height: 0.05 };
  await read({ boxes: { moisturePct: box } });
  await farm.must(editTicket('1', { note: 'Still a Draft' }));
  expect(draft().aiFields.moisturePct?.box).toEqual(box);
  await farm.must(editTicket('1', { status: 'reviewed' }));
  expect(draft().aiFields.moisturePct).toEqual({ value: 18.5, confidence: 0.5 });
});

test('another photo takes away what was read, even if it cannot be read itself, and a crop does not', async () => {
  const change = (originalId, how) =>
    farm.must({ name: 'ticket.changePhoto', input: { id: '1', changeId: how, originalId, how } });
  await read();
  await farm.must(editTicket('1', { testWeight: 57 }));
  await change('first', 'cropped');
  expect(draft().ticketNo).toBe('1188');

  await change('second', 'retaken');
  await change('second', 'retaken');
  expect(draft()).toMatchObject({ ticketNo: null, netBushels: null, contractId: null, testWeight: 57 });
  expect(farm.history.at(-1).after.photoChanges.map(({ how }) => how)).toEqual(['cropped', 'retaken']);
});

import { beforeEach, expect, test } from 'vitest';
import { addTicket, editTicket, farmWithCorn, type TestFarm } from '../testing';
import type { Form } from './records';
import { figuresOf, savedTickets } from './saved-tickets';

const MARK = { left: 10, right: 200, y: 40, height: 20, words: 'MOISTURE' };
const FORM: Form = { marks: [MARK], places: [], missed: [], isMetric: false, listsCrops: false };

let farm: TestFarm;
beforeEach(async () => {
  farm = await farmWithCorn();
});

const lesson = (id: string, form: unknown = FORM) => ({
  name: 'lesson.save' as const,
  input: { id, form: form as Form, taughtBy: figuresOf(farm.row('tickets', id)) },
});
async function teach(id: string, different = {}) {
  await farm.must(addTicket(id, { grossLbs: 80_000, tareLbs: 28_000, moisturePct: 17.5, ...different }));
  await farm.must(lesson(id));
}
const taught = async () =>
  (await savedTickets(farm)).filter(({ form }) => form).map(({ ticketNo }) => ticketNo);

test('a lesson reaches the reader with its ticket as it was saved, and leaves no history', async () => {
  await teach('1');
  expect(await savedTickets(farm)).toMatchObject([
    { ticketNo: '1', buyer: 'Riverside Co-op', crop: 'corn', netLbs: 52_000, moisturePct: 17.5, form: FORM },
  ]);
  expect(farm.history.filter(({ table }) => table === 'lessons')).toEqual([]);
});

test('a lesson stops counting when its ticket is corrected or voided, but not for a note', async () => {
  for (const id of ['1', '2', '3']) await teach(id);
  await farm.must(editTicket('1', { moisturePct: 15.5 }));
  await farm.must({ name: 'ticket.void', input: { id: '2', reason: 'Not ours' } });
  await farm.must(editTicket('3', { note: 'Long line' }));
  expect(await taught()).toEqual(['3']);
  expect((await savedTickets(farm)).map(({ ticketNo }) => ticketNo)).toEqual(['3', '1']);

  await teach('4');
  expect([...farm.rows('lessons').keys()].sort()).toEqual(['3', '4']);
});

test('a lesson that arrives after its ticket was corrected or deleted is passed over', async () => {
  await teach('1');
  const late = lesson('1', { ...FORM, isMetric: true });
  await farm.must(editTicket('1', { tareLbs: 28_020 }));
  await farm.must(late);
  expect(await taught()).toEqual([]);
  await farm.must({ name: 'ticket.delete', input: { id: '1' } });
  await farm.must(late);
  expect(await savedTickets(farm)).toEqual([]);
});

test('however many tickets teach, a buyer keeps its newest six and the farm 48', async () => {
  for (let count = 1; count <= 9; count++) await teach(String(count));
  expect(await taught()).toEqual(['9', '8', '7', '6', '5', '4']);
  for (let count = 10; count < 80; count++) {
    await farm.must({
      name: 'buyer.save',
      input: { id: `b${count}`, isNew: true, changes: { name: `Buyer ${count}` } },
      confirm: ['similar_buyer'],
    });
    await teach(String(count), { buyerId: `b${count}` });
  }
  expect([farm.rows('lessons').size, (await savedTickets(farm)).length]).toEqual([48, 60]);
});

test.each([
  ['a figure among its words', { ...FORM, marks: [{ ...MARK, words: 'PRICE 4.52' }] }],
  ['text in a key of its own', { ...FORM, marks: [{ ...MARK, text: '4.52' }] }],
  ['more marks than a page needs', { ...FORM, marks: new Array(200).fill(MARK) }],
])('a form with %s is refused', async (_, form) => {
  await teach('1');
  expect(await farm.run(lesson('1', form))).toMatchObject({ ok: false, refusal: { kind: 'invalid' } });
});

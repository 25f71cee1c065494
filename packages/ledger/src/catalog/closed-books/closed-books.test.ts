import { beforeEach, describe, expect, test } from 'vitest';
import {
  addContract,
  addTicket,
  BOOKKEEPER,
  DRIVER,
  editTicket,
  farmWithCorn,
  type How,
  move,
  type TestFarm,
  voidTicket,
} from '../../testing';
import type { Command } from '../commands';

let farm: TestFarm;
const JANUARY = '2027-01-15';
const run = (command: Command, how: How = {}) => farm.run(command, { today: JANUARY, ...how });
const close = (closedThrough: string | null): Command => ({
  name: 'books.save',
  input: { id: 'books', isNew: false, changes: { closedThrough } },
});
const flagged = () =>
  [...farm.rows('lateChanges').values()].flatMap(({ title, flags }) =>
    flags.map(({ message }) => `${title}: ${message}`),
  );
const pay = (id: string, date: string): Command => ({
  name: 'payment.record',
  input: { id, saleId: 'contract:c', amount: 100, date },
});

beforeEach(async () => {
  farm = await farmWithCorn();
  await farm.must(addContract('c'));
  await farm.must(addTicket('1', { binId: 'bin' }));
  await farm.must(addTicket('2', { contractId: 'c' }));
  await farm.must(addTicket('3', { contractId: 'c' }));
  await farm.must(pay('p', '2026-10-12'));
});

describe('closed books', () => {
  beforeEach(async () => void (await farm.must(close('2026-12-31'), { today: JANUARY })));

  const CHANGES: [string, Command][] = [
    ['a late ticket', addTicket('9', { date: '2026-12-31' })],
    ['a correction', editTicket('1', { netBushels: 400 })],
    ['a date moved out', editTicket('1', { date: '2027-01-02' })],
    ['a void', voidTicket('1')],
    ['a movement', move('m', { binId: 'bin', type: 'out', bushels: 5 })],
    ['a payment', pay('q', '2026-12-30')],
    ['a void of a payment', { name: 'payment.void', input: { id: 'p', reason: 'Bounced' } }],
    ['a price', { name: 'contract.save', input: { id: 'c', isNew: false, changes: { pricePerBu: 5 } } }],
  ];

  test.each(CHANGES)('refuse %s, ask an Owner, and take their yes', async (_name, command) => {
    expect(await run(command, { actor: BOOKKEEPER, confirm: ['closed_books'] })).toMatchObject({
      refusal: { kind: 'rule', code: 'closed_books' },
    });
    expect(await run(command)).toMatchObject({ refusal: { kind: 'question', code: 'closed_books' } });
    expect(await run(command, { confirm: ['closed_books'] })).toMatchObject({ ok: true });
    expect(flagged()).toEqual([]);
  });

  test.each(CHANGES)('save and flag %s that was made offline', async (_name, command) => {
    expect(
      await run(command, { actor: BOOKKEEPER, arrival: 'pushed', confirm: ['closed_books'] }),
    ).toMatchObject({
      ok: true,
      notices: [{ code: 'closed_books' }],
    });
    expect(flagged()).toEqual([
      expect.stringContaining('bookkeeper changed the books closed through Dec 31, 2026'),
    ]);
  });

  test.each<[string, Command]>([
    ['a new load on an old contract', addTicket('9', { date: JANUARY, binId: 'bin', contractId: 'c' })],
    ['a note', editTicket('1', { note: 'Sprouted' })],
    ['a Draft', addTicket('9', { status: 'draft' })],
    ['a payment for an old load', pay('q', JANUARY)],
    ['a new contract', addContract('d', { cropYear: 2027, startDate: '2027-10-01', endDate: '2027-10-31' })],
    [
      'a sale of part of a stored load',
      {
        name: 'stored.sell',
        input: { id: 's', buyerId: 'coop', crop: 'corn', bushels: 200, unitPrice: 4, date: JANUARY },
      },
    ],
  ])('let the new year go on with %s', async (_name, command) => {
    expect(await run(command, { actor: BOOKKEEPER, confirm: ['outside_window'] })).toMatchObject({
      ok: true,
    });
    expect(flagged()).toEqual([]);
  });

  test('keep a load that was held in them as it is, until a count', async () => {
    await run(addTicket('9', { binId: 'bin', netBushels: 7600 }), { confirm: ['closed_books'] });
    await run(move('m', { binId: 'bin', type: 'in', bushels: 500, date: JANUARY }), { actor: DRIVER });
    expect(farm.row('bins', 'bin')).toMatchObject({ currentBu: 8000, needsCount: true });
    await run(move('c', { binId: 'bin', type: 'adjust', measuredBu: 400, date: JANUARY }));
    expect(farm.row('bins', 'bin')).toMatchObject({ currentBu: 400, needsCount: false });
  });

  test('are opened again by an Owner alone', async () => {
    expect((await run(close(null), { actor: BOOKKEEPER })).ok).toBe(false);
    await run(close(null));
    expect((await run(addTicket('9'), { actor: DRIVER })).ok).toBe(true);
  });
});

test('until the books are closed, a correction to a past year is shown to an Owner, and a late entry is not', async () => {
  await farm.must(editTicket('1', { netBushels: 450 }));
  await run(addTicket('9', { date: '2026-12-30', binId: 'bin' }), { actor: DRIVER });
  expect(flagged()).toEqual([]);
  await run(voidTicket('1'), { actor: DRIVER });
  expect(flagged()).toEqual(['Ticket 1: driver changed a past year’s figures on Jan 15, 2027.']);
  await run({ name: 'lateChange.dismissFlags', input: { id: 'tickets:1' } });
  expect(flagged()).toEqual([]);
});

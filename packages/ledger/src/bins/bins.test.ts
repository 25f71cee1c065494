import { beforeEach, describe, expect, test } from 'vitest';
import {
  addBin,
  addContract,
  addTicket,
  DRIVER,
  editTicket,
  farmWithCorn,
  move,
  type TestFarm,
  voidTicket,
} from '../testing';
import { balanceOf, fillPct } from './balance';
import { estimateBushels } from './measure';

let farm: TestFarm;
beforeEach(async () => void (farm = await farmWithCorn()));

const bin = (id = 'bin') => farm.row('bins', id);
const draw = (id: string, netBushels: number, date = '2026-10-12') =>
  addTicket(id, { binId: 'bin', netBushels, date });
const count = (id: string, measuredBu: number, date = '2026-10-20') =>
  move(id, { binId: 'bin', type: 'adjust', measuredBu, date });
const undo = (id: string) => ({ name: 'movement.void', input: { id, reason: 'Wrong bin' } }) as const;
const refused = (code: string, message?: string) => ({ refusal: { code, ...(message && { message }) } });

describe('manual movements', () => {
  test('what does not fit is blocked, and exactly full and exactly empty fit', async () => {
    expect(await farm.run(move('a', { binId: 'bin', type: 'in', bushels: 3000 }))).toMatchObject(
      refused('capacity', 'Bin 1 has room for 2,000 bu; its capacity is 10,000 bu'),
    );
    expect(await farm.run(move('a', { binId: 'bin', type: 'out', bushels: 8000.01 }))).toMatchObject(
      refused('not_enough_grain'),
    );
    expect(await farm.run(move('a', { binId: 'bin', type: 'in', crop: 'wheat', bushels: 1 }))).toMatchObject(
      refused('mixed_crops'),
    );
    expect(farm.rows('movements').size).toBe(1);
    await farm.must(move('a', { binId: 'bin', type: 'in', bushels: '2,000' }));
    await farm.must(move('b', { binId: 'bin', type: 'out', bushels: 10_000 }));
    expect(bin()).toMatchObject({ currentBu: 0, crop: null });
    await farm.must(move('c', { binId: 'bin', type: 'in', crop: 'wheat', bushels: 1 }));
    expect(bin().crop).toBe('wheat');
  });

  test('an Adjust is the Owner’s, may overfill, and never goes below zero', async () => {
    const adjust = (bushels: number) => move('a', { binId: 'bin', type: 'adjust', bushels });
    expect(await farm.run(adjust(1), { actor: DRIVER })).toMatchObject(refused('forbidden'));
    expect(await farm.run(adjust(-8001))).toMatchObject(refused('not_enough_grain'));
    await farm.must(adjust(2400));
    expect(fillPct(bin())).toBe(104);
    await farm.must(move('b', { binId: 'bin', type: 'out', bushels: 100 }));
    expect(await farm.run(undo('a'), { actor: DRIVER })).toMatchObject(refused('forbidden'));
  });

  test('a transfer that no longer fits at the server is held whole, then applies whole', async () => {
    await farm.must(addBin('small', 1000));
    await farm.must(move('t', { binId: 'bin', type: 'transfer', toBinId: 'small', bushels: 1500 }), {
      arrival: 'pushed',
    });
    expect([bin().currentBu, bin('small').currentBu, bin('small').needsCount]).toEqual([8000, 0, true]);
    await farm.must({
      name: 'bin.save',
      input: { id: 'small', isNew: false, changes: { capacityBu: 2000 } },
    });
    expect([bin(), bin('small')]).toMatchObject([
      { currentBu: 6500, needsCount: false },
      { currentBu: 1500, crop: 'corn', needsCount: false },
    ]);
    await farm.must(undo('t:in'));
    expect([bin().currentBu, bin('small').currentBu]).toEqual([8000, 0]);
  });

  test('an Out that names no crop is held, not refused, when the bin was emptied meanwhile', async () => {
    await farm.must(draw('1', 8000));
    const feed = move('feed', { binId: 'bin', type: 'out', bushels: 100 });
    expect(await farm.run(feed)).toMatchObject(refused('not_enough_grain', 'Bin 1 is empty'));
    await farm.must(feed, { arrival: 'pushed' });
    expect(farm.row('movements', 'feed')).toMatchObject({ status: 'held', crop: 'corn' });
  });

  test('a void that would overdraw is blocked, and a ticket’s movement is voided through its ticket', async () => {
    await farm.must(draw('1', 500));
    expect(await farm.run(undo('harvest'))).toMatchObject(refused('not_enough_grain'));
    expect(await farm.run(undo('ticket:1:1'))).toMatchObject(refused('from_ticket'));
  });

  test('a backdated movement is judged on the present balance and listed by its date', async () => {
    await farm.must(move('a', { binId: 'bin', type: 'out', bushels: 100, date: '2026-10-05' }));
    await farm.must(move('b', { binId: 'bin', type: 'out', bushels: 10, date: '2026-10-02' }));
    expect(await balanceOf(farm, 'bin', '2026-10-03')).toBe(7990);
  });
});

describe('a ticket that outruns the book', () => {
  test('saves and credits its contract, and its draw applies by itself once it fits', async () => {
    await farm.must(addContract('c', { bushels: 20_000 }));
    const { notices } = await farm.must(addTicket('1', { binId: 'bin', netBushels: 8100, contractId: 'c' }));
    expect(notices[0]?.message).toBe('Bin 1 has only 8,000 bu. The ticket is saved; the bin needs a count.');
    expect([bin(), farm.row('contracts', 'c')]).toMatchObject([
      { currentBu: 8000, needsCount: true },
      { deliveredBu: 8100 },
    ]);
    await farm.must(move('a', { binId: 'bin', type: 'in', bushels: 300 }));
    expect(bin()).toMatchObject({ currentBu: 200, needsCount: false });
  });

  test('held draws apply oldest first', async () => {
    await farm.must(draw('late', 9000, '2026-10-13'));
    await farm.must(draw('early', 8500, '2026-10-11'));
    await farm.must(move('a', { binId: 'bin', type: 'in', bushels: 2000 }));
    expect(bin()).toMatchObject({ currentBu: 1500, needsCount: true });
  });

  test('voiding it cancels the held draw', async () => {
    await farm.must(draw('1', 8100));
    await farm.must(voidTicket('1'));
    await farm.must(move('a', { binId: 'bin', type: 'in', bushels: 300 }));
    expect(bin()).toMatchObject({ currentBu: 8300, needsCount: false });
  });

  test('a return into another crop is held, but a mere change of date is not', async () => {
    await farm.must(draw('1', 8000));
    await farm.must(move('a', { binId: 'bin', type: 'in', crop: 'wheat', bushels: 700 }));
    await farm.must(editTicket('1', { date: '2026-10-11' }));
    expect(bin()).toMatchObject({ currentBu: 700, crop: 'wheat', needsCount: false });
    expect((await farm.must(voidTicket('1'))).notices).toMatchObject([{ code: 'mixed_crops' }]);
    expect(bin()).toMatchObject({ currentBu: 700, crop: 'wheat', needsCount: true });
  });

  test('changing its bin returns the grain to one and draws it from the other', async () => {
    await farm.must(addBin('other', 1000));
    await farm.must(move('a', { binId: 'other', type: 'in', crop: 'corn', bushels: 600 }));
    await farm.must(draw('1', 500));
    await farm.must(editTicket('1', { binId: 'other' }));
    expect([bin().currentBu, bin('other').currentBu]).toEqual([8000, 100]);
  });
});

describe('counts', () => {
  test('settle what was held, so that the load does not come out twice', async () => {
    await farm.must(draw('1', 8100));
    await farm.must(count('c', 0));
    expect([bin(), farm.row('movements', 'c')]).toMatchObject([
      { currentBu: 0, crop: null, needsCount: false },
      { bushels: 100 },
    ]);
    await farm.must(move('a', { binId: 'bin', type: 'in', crop: 'corn', bushels: 9000, date: '2026-10-21' }));
    expect(bin().currentBu).toBe(9000);
  });

  test('stand when an earlier load is entered, edited or voided, and a later one still draws', async () => {
    await farm.must(count('c', 7000));
    for (const late of [draw('1', 500), editTicket('1', { netBushels: 900 }), voidTicket('1')]) {
      await farm.must(late);
      expect(bin().currentBu).toBe(7000);
    }
    await farm.must(draw('2', 500, '2026-10-20'));
    expect(bin().currentBu).toBe(6500);
  });

  test('stand when a load from earlier the same day is corrected afterwards', async () => {
    await farm.must(draw('1', 500, '2026-10-20'));
    await farm.must(count('c', 7400));
    await farm.must(editTicket('1', { netBushels: 600 }));
    expect([bin().currentBu, farm.row('movements', 'c').bushels]).toEqual([7400, 0]);
  });

  test('can be backdated under later loads, and voided', async () => {
    await farm.must(draw('1', 500, '2026-10-25'));
    expect(await farm.run(count('c', 400))).toMatchObject(refused('not_enough_grain'));
    await farm.must(count('c', 7000));
    expect(bin().currentBu).toBe(6500);
    await farm.must(undo('c'));
    expect(bin().currentBu).toBe(7500);
  });
});

test('a bin that holds grain keeps its crop, and one with history is archived, not deleted', async () => {
  const edit = (changes: object) =>
    ({ name: 'bin.save', input: { id: 'bin', isNew: false, changes } }) as const;
  expect(await farm.run(edit({ crop: 'wheat' }))).toMatchObject(refused('holds_grain'));
  expect(await farm.run(edit({ archived: true }))).toMatchObject(refused('holds_grain'));
  await farm.must(count('c', 0));
  expect(await farm.run({ name: 'bin.delete', input: { id: 'bin' } })).toMatchObject(refused('has_history'));
  await farm.must(edit({ archived: true }));
  await farm.must(move('a', { binId: 'bin', type: 'in', crop: 'corn', bushels: 5, date: '2026-10-22' }));
  expect(bin().archived).toBe(false);
});

test('a 40 ft bin with 30 ft of level grain holds the published 30,295 bu, and a peak adds a third of its height', () => {
  expect(estimateBushels({ diameterFt: 40, depthFt: 30, peakFt: 0 })).toBe(30_295);
  expect(estimateBushels({ diameterFt: 40, depthFt: 28, peakFt: 6 })).toBe(30_295);
});

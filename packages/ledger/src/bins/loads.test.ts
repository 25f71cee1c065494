import { beforeEach, describe, expect, test } from 'vitest';
import {
  addBin,
  addTicket,
  DRIVER,
  editTicket,
  farmWithCorn,
  move,
  type TestFarm,
  voidTicket,
} from '../testing';
import { findTickets } from '../tickets/find';
import { cropYearsIn } from './crop-years';

let farm: TestFarm;
beforeEach(async () => {
  farm = await farmWithCorn();
  await farm.must(addBin('dry', 50_000));
});

const load = (id: string, changes: object = {}) =>
  move(id, { binId: 'dry', type: 'in', crop: 'corn', netLbs: 56_000, moisturePct: 21, ...changes });
const editBin = (id: string, changes: object) =>
  ({ name: 'bin.save', input: { id, isNew: false, changes } }) as const;
const problemAt = (field: string) => ({ refusal: { problems: [{ field }] } });

describe('a weighed load', () => {
  test.each([
    [{}, 929.41],
    [{ netLbs: null, grossLbs: '84,000', tareLbs: 28_000 }, 929.41],
    [{ moisturePct: 12 }, 1000],
    [{ moisturePct: null }, 1000],
    [{ crop: 'soybeans', netLbs: 60_000, moisturePct: 15 }, 977.01],
    [{ crop: 'wheat', netLbs: 60_000, moisturePct: 16 }, 971.1],
  ])('%o is %d dry bushels', async (changes, bushels) => {
    await farm.must(load('a', changes), { actor: DRIVER });
    expect(farm.row('bins', 'dry').currentBu).toBe(bushels);
  });

  test.each([
    [{ netLbs: null, grossLbs: 84_000 }, 'tareLbs'],
    [{ netLbs: null, grossLbs: 28_000, tareLbs: 84_000 }, 'tareLbs'],
    [{ grossLbs: 84_000, tareLbs: 29_000 }, 'netLbs'],
    [{ bushels: 900 }, 'bushels'],
    [{ moisturePct: 210 }, 'moisturePct'],
    [{ type: 'out' }, 'netLbs'],
  ])('%o is refused at %s', async (changes, field) => {
    expect(await farm.run(load('a', changes))).toMatchObject(problemAt(field));
  });

  test('keeps its base when the farm changes it', async () => {
    await farm.must(load('a'));
    await farm.must({
      name: 'crop.setBase',
      input: { id: 'corn', isNew: false, changes: { baseMoisturePct: 15.5 } },
    });
    await farm.must(load('b'));
    expect([farm.row('movements', 'a').bushels, farm.row('movements', 'b').bushels]).toEqual([
      929.41, 934.91,
    ]);
  });

  test('is held when it does not fit, and applies once it does', async () => {
    const { notices } = await farm.must(load('a', { binId: 'bin', netLbs: 140_000, moisturePct: 15 }));
    expect(notices[0]?.message).toMatch(/room for 2,000 bu.*is held until it fits/);
    expect(farm.row('bins', 'bin')).toMatchObject({ currentBu: 8000, needsCount: true });
    await farm.must(addTicket('1', { binId: 'bin' }));
    expect(farm.row('bins', 'bin')).toMatchObject({ currentBu: 10_000, needsCount: false });
  });
});

describe('a wet bin', () => {
  beforeEach(async () => {
    await farm.must(addBin('wet', 3000));
    await farm.must(editBin('wet', { driesIntoId: 'dry' }));
  });

  test('passes on more loads than it holds, and then has history', async () => {
    for (let n = 0; n < 48; n++) await farm.must(load(`l${n}`, { binId: 'wet' }));
    expect([farm.row('bins', 'wet').currentBu, farm.row('bins', 'dry').currentBu]).toEqual([0, 44_611.68]);
    expect(farm.row('movements', 'l0')).toMatchObject({ binId: 'dry', wetBinId: 'wet' });
    expect((await farm.run({ name: 'bin.delete', input: { id: 'wet' } })).ok).toBe(false);
  });

  test('leaves a load where its driver saw it go, though the dryer has been turned since', async () => {
    await farm.must(editBin('wet', { driesIntoId: 'bin' }));
    await farm.must(load('a', { wetBinId: 'wet' }), { arrival: 'pushed' });
    expect(farm.row('bins', 'dry').currentBu).toBe(929.41);
  });

  test('cannot dry in a circle, and forgets a bin that is deleted', async () => {
    expect(await farm.run(editBin('dry', { driesIntoId: 'wet' }))).toMatchObject(problemAt('driesIntoId'));
    expect(await farm.run(editBin('wet', { driesIntoId: 'wet' }))).toMatchObject(problemAt('driesIntoId'));
    await farm.must({ name: 'bin.delete', input: { id: 'dry' } });
    expect(farm.row('bins', 'wet').driesIntoId).toBeNull();
  });
});

describe('the crop years in a bin', () => {
  const years = async (binId: string, day?: string) =>
    (await cropYearsIn(farm, binId, day)).map(({ cropYear, bushels }) => `${cropYear}: ${bushels}`);
  beforeEach(async () => {
    await farm.must(
      move('old', { binId: 'dry', type: 'in', crop: 'corn', bushels: 3000, date: '2025-10-01' }),
    );
    await farm.must(move('new', { binId: 'dry', type: 'in', bushels: 4000, date: '2026-10-02' }));
  });

  test('leave oldest first', async () => {
    await farm.must(move('a', { binId: 'dry', type: 'out', bushels: 5000 }));
    expect(await years('dry')).toEqual(['2026: 2000']);
    expect(await years('dry', '2026-10-11')).toEqual(['2025: 3000', '2026: 4000']);
  });

  test('are right in a bin that has not been empty for years', async () => {
    await farm.must(addBin('deep', 50_000));
    for (let year = 2015; year <= 2022; year++) {
      await farm.must(
        move(`in${year}`, { binId: 'deep', type: 'in', crop: 'corn', bushels: 5000, date: `${year}-10-01` }),
      );
      await farm.must(
        move(`out${year}`, { binId: 'deep', type: 'out', bushels: 2100, date: `${year}-12-01` }),
      );
    }
    // Of 40,000 bu, the oldest 16,800 have left.
    expect(await years('deep')).toEqual([
      '2018: 3200',
      '2019: 5000',
      '2020: 5000',
      '2021: 5000',
      '2022: 5000',
    ]);
  });

  test('go with a transfer, and old grain on top of new still leaves first', async () => {
    await farm.must(editBin('bin', { capacityBu: 20_000 }));
    await farm.must(move('t', { binId: 'dry', type: 'transfer', toBinId: 'bin', bushels: 3500 }));
    await farm.must(move('a', { binId: 'bin', type: 'out', bushels: 1000 }));
    expect([await years('dry'), await years('bin')]).toEqual([['2026: 3500'], ['2025: 2000', '2026: 8500']]);
  });

  test('go with held transfers that are freed together, the oldest with the first', async () => {
    await farm.must(addBin('small', 100));
    for (const id of 'ab')
      await farm.must(move(id, { binId: 'dry', type: 'transfer', toBinId: 'small', bushels: 2000 }), {
        arrival: 'pushed',
      });
    await farm.must(editBin('small', { capacityBu: 4000 }));
    expect([await years('dry'), await years('small')]).toEqual([
      ['2026: 3000'],
      ['2025: 3000', '2026: 1000'],
    ]);
  });

  test('follow the year on a ticket, and come back whole when it is voided', async () => {
    await farm.must(addTicket('1', { binId: 'dry', netBushels: 3500, cropYear: 2026 }));
    expect(await years('dry')).toEqual(['2025: 3000', '2026: 500']);
    await farm.must(editTicket('1', { cropYear: 2025 }));
    expect(await years('dry')).toEqual(['2026: 3500']);
    await farm.must(voidTicket('1'));
    expect(await years('dry')).toEqual(['2025: 3000', '2026: 4000']);
  });

  test('lose a count’s shortfall from the oldest, and gain its surplus in the newest', async () => {
    await farm.must(move('c', { binId: 'dry', type: 'adjust', measuredBu: 6800 }));
    await farm.must(move('d', { binId: 'dry', type: 'adjust', measuredBu: 6900 }));
    expect(await years('dry')).toEqual(['2025: 2800', '2026: 4100']);
  });
});

describe('a ticket from the farm’s own scale', () => {
  const intoBin = (id: string, loadId: string) =>
    ({
      name: 'ticket.intoBin',
      input: { id, loadId, binId: 'dry', crop: 'corn', netLbs: 56_000, moisturePct: 21 },
    }) as const;
  const bringBack = { name: 'ticket.unvoid', input: { id: '1' } } as const;
  beforeEach(async () => void (await farm.must(addTicket('1', { status: 'draft', buyerId: null }))));

  test('becomes one load however many people log it, and no delivery', async () => {
    await farm.must(intoBin('1', 'a'), { actor: DRIVER });
    await farm.must(intoBin('1', 'b'), { arrival: 'pushed' });
    expect([farm.row('bins', 'dry').currentBu, farm.rows('deliveries').size]).toEqual([929.41, 0]);
    expect(farm.row('movements', 'a').scaleTicketId).toBe('1');
  });

  test('is listed among the void only once its load is void', async () => {
    await farm.must(intoBin('1', 'a'));
    expect(await findTickets(farm, { status: 'void' })).toEqual([]);
    await farm.must({ name: 'movement.void', input: { id: 'a', reason: 'Twice' } });
    expect(await findTickets(farm, { status: 'void' })).toMatchObject([{ id: '1' }]);
  });

  test('is a Draft again only once its load is void', async () => {
    await farm.must(intoBin('1', 'a'));
    expect(await farm.run(bringBack)).toMatchObject({ refusal: { code: 'in_a_bin' } });
    await farm.must({ name: 'movement.void', input: { id: 'a', reason: 'It went to town' } });
    await farm.must(bringBack);
    expect(farm.row('tickets', '1')).toMatchObject({ status: 'draft', loadId: null });
  });

  test('is asked about when scanned twice, and flagged when someone else saved it as sold', async () => {
    await farm.must(intoBin('1', 'a'));
    await farm.must(addTicket('2', { status: 'draft', ticketNo: '1' }));
    expect(await farm.run(intoBin('2', 'b'))).toMatchObject({ refusal: { code: 'duplicate' } });
    await farm.must(addTicket('3'));
    expect((await farm.run(intoBin('3', 'c'))).ok).toBe(false);
    await farm.must(intoBin('3', 'c'), { arrival: 'pushed' });
    expect(farm.row('tickets', '3')).toMatchObject({ status: 'reviewed', flagged: true });
  });
});

test('a load heavier than any truck is asked about', async () => {
  expect(await farm.run(load('a', { netLbs: 560_000 }), { asksAboutSlips: true })).toMatchObject({
    refusal: { code: 'unlikely_figure' },
  });
});

import { beforeEach, describe, expect, test } from 'vitest';
import {
  addBuyer,
  addContract,
  addTicket,
  DRIVER,
  editTicket,
  farmWithCorn,
  type TestFarm,
  voidTicket,
} from '../testing';
import { findTickets, totalTickets } from './find';
import { sizedParts } from './parts';
import { overfillOf, suggestContract, suggestSource } from './suggest';

let farm: TestFarm;
beforeEach(async () => {
  farm = await farmWithCorn();
  await farm.must(addContract('c'));
});

const PUSHED = { arrival: 'pushed' } as const;
const ticket = (id = '1') => farm.row('tickets', id);
const flags = (id = '1') => ticket(id).flags.map((flag) => flag.code);
const refused = (code: string) => ({ refusal: { code } });
const totals = () => [farm.row('contracts', 'c').deliveredBu, farm.row('bins', 'bin').currentBu];

describe('saving', () => {
  test('a reviewed ticket moves its contract and bin, and so do its edit, its void and its deletion', async () => {
    await farm.must(addTicket('1', { contractId: 'c', binId: 'bin' }));
    expect(totals()).toEqual([500, 7500]);
    await farm.must(editTicket('1', { grossLbs: '65,600' }));
    expect(totals()).toEqual([600, 7400]);
    await farm.must(voidTicket('1'));
    expect(totals()).toEqual([0, 8000]);
    await farm.must(addTicket('2', { contractId: 'c', binId: 'bin' }));
    await farm.must({ name: 'ticket.delete', input: { id: '2' } });
    expect([...totals(), farm.rows('tickets').has('2')]).toEqual([0, 8000, false]);
  });

  test('a Draft may be empty and counts toward nothing; reviewing it names every gap', async () => {
    const changes = { status: 'draft', contractId: 'c', binId: 'bin' };
    await farm.must({ name: 'ticket.save', input: { id: '1', isNew: true, changes } });
    expect(totals()).toEqual([0, 8000]);
    const outcome = await farm.run(editTicket('1', { status: 'reviewed' }));
    const fields = outcome.ok ? [] : outcome.refusal.problems?.map((problem) => problem.field);
    expect(fields).toEqual(['ticketNo', 'date', 'buyerId', 'crop', 'grossLbs', 'tareLbs']);
  });

  test.each([
    [{ moisturePct: 41 }, 'moisturePct'],
    [{ dockagePct: '20.5%' }, 'dockagePct'],
    [{ tareLbs: 60_000 }, 'tareLbs'],
    [{ crop: 'hemp' }, 'crop'],
    [{ binId: 'nowhere' }, 'binId'],
    [{ crop: 'wheat', contractId: 'c' }, 'contractId'],
    [{ allocations: [{ contractId: 'c', bushels: 100 }, { bushels: 100 }] }, 'allocations'],
  ])('%j is refused at its field', async (changes, field) => {
    expect(await farm.run(addTicket('1', changes))).toMatchObject({ refusal: { problems: [{ field }] } });
    expect(farm.rows('tickets').size).toBe(0);
  });

  test('repeating a create leaves one ticket, and undoes no later edit', async () => {
    await farm.must(addTicket('1'));
    await farm.must(editTicket('1', { moisturePct: 16 }));
    await farm.must(addTicket('1'));
    expect(ticket()).toMatchObject({ moisturePct: 16, netBushels: 500 });
  });

  test('a typed override outlives new weights, and bushels alone are a ticket', async () => {
    await farm.must(addTicket('1', { netBushels: 480 }));
    await farm.must(editTicket('1', { grossLbs: 65_600 }));
    expect(ticket()).toMatchObject({ scaleBushels: 600, netBushels: 480, overriddenBy: 'person' });
    await farm.must(editTicket('1', { netBushels: null }));
    expect(ticket()).toMatchObject({ netBushels: 600, overriddenBy: null });
    await farm.must(addTicket('2', { grossLbs: null, tareLbs: null, netBushels: 870.6 }));
    expect(ticket('2')).toMatchObject({ netLbs: null, netBushels: 870.6 });
  });

  test('a ticket keeps the pounds a bushel that it was figured with', async () => {
    const oats = (isNew: boolean, standardLbsPerBu: number) =>
      ({
        name: 'crop.save',
        input: { id: 'o', isNew, changes: { name: 'Oats', standardLbsPerBu } },
      }) as const;
    await farm.must(oats(true, 32));
    await farm.must(addTicket('1', { crop: 'OATS' }));
    await farm.must(oats(false, 34));
    await farm.must(editTicket('1', { crop: 'o', grossLbs: 64_000 }));
    expect(ticket()).toMatchObject({ crop: 'o', netBushels: 1000 });
  });

  test('the crop year follows the date until somebody chooses one', async () => {
    await farm.must(addTicket('1'));
    await farm.must(editTicket('1', { date: '2026-03-01' }));
    expect(ticket().cropYear).toBe(2025);
    await farm.must(editTicket('1', { cropYear: 2023 }));
    await farm.must(editTicket('1', { date: '2026-11-01' }));
    expect(ticket().cropYear).toBe(2023);
  });
});

describe('warnings', () => {
  test('a duplicate ignores case, spaces and leading zeros, and a Void ticket is none', async () => {
    await farm.must(addTicket('1', { ticketNo: '1001a' }));
    const twin = addTicket('2', { ticketNo: '00 1001A' });
    expect(await farm.run(twin)).toMatchObject({
      refusal: { warnings: [{ code: 'duplicate', recordId: '1' }] },
    });
    await farm.must(voidTicket('1'));
    await farm.must(twin);
  });

  test('another buyer, the window, a closed contract and an overage are each asked once', async () => {
    await farm.must(addBuyer('mill'));
    await farm.must({
      name: 'contract.save',
      input: { id: 'c', isNew: false, changes: { status: 'closed' } },
    });
    const odd = addTicket('1', { contractId: 'c', buyerId: 'mill', date: '2026-11-01', netBushels: 5001 });
    const confirm = ['over_delivery', 'other_buyer', 'outside_window', 'contract_closed'];
    expect(await farm.run(odd)).toMatchObject({ refusal: { warnings: confirm.map((code) => ({ code })) } });
    await farm.must(odd, { confirm });
    await farm.must(editTicket('1', { moisturePct: 15 }));
    expect(flags()).toEqual([]);
  });
});

describe('a pushed ticket is never lost', () => {
  test('twins that meet at the server are both flagged, until one is voided', async () => {
    await farm.must(addTicket('1'), PUSHED);
    await farm.must(addTicket('2', { ticketNo: '1' }), PUSHED);
    expect([flags('1'), flags('2')]).toEqual([['duplicate'], ['duplicate']]);
    await farm.must(voidTicket('2'));
    expect(ticket().flagged).toBe(false);
  });

  test('it saves unlinked and flagged when its contract or bin is gone, but a resent one waits', async () => {
    const orphan = addTicket('1', { contractId: 'gone', binId: 'gone' });
    expect(await farm.run(orphan, { arrival: 'resent' })).toMatchObject(refused('not_found'));
    await farm.must(orphan, PUSHED);
    expect(ticket()).toMatchObject({ status: 'reviewed', contractId: null, binId: null, netBushels: 500 });
    expect(flags()).toEqual(['bin_gone', 'contract_gone']);
  });

  test('it stays a Draft with its weights when its buyer is gone', async () => {
    await farm.must(addTicket('1', { buyerId: 'gone' }), PUSHED);
    expect(ticket()).toMatchObject({ status: 'draft', netBushels: 500, flagged: true });
  });

  test('weights that clash keep the earlier ones, and the rest of the edit lands', async () => {
    await farm.must(addTicket('1'));
    await farm.must(editTicket('1', { grossLbs: 40_000 }), PUSHED);
    await farm.must(editTicket('1', { tareLbs: 45_000, moisturePct: 17 }), PUSHED);
    expect(ticket()).toMatchObject({ grossLbs: 40_000, tareLbs: 32_000, moisturePct: 17 });
    expect(ticket().flags[0]?.message).toContain('45,000');
  });

  test('a late edit never undoes a void', async () => {
    await farm.must(addTicket('1', { contractId: 'c', binId: 'bin' }));
    await farm.must(voidTicket('1'));
    await farm.must(editTicket('1', { status: 'reviewed', grossLbs: 70_000 }), PUSHED);
    expect([ticket().status, ...totals()]).toEqual(['void', 0, 8000]);
  });

  test('a review survives the deletion of its Draft', async () => {
    const load = { ticketNo: '7', date: '2026-10-12', buyerId: 'coop', crop: 'corn', netBushels: 900 };
    await farm.must(editTicket('1', { status: 'reviewed', ...load }), PUSHED);
    expect([ticket().netBushels, flags()]).toEqual([900, ['was_deleted']]);
  });
});

describe('parts', () => {
  const split = [{ contractId: 'c', bushels: 300 }, { unitPrice: 4, bushels: 150 }, { kind: 'landlord' }];
  const sizes = () => sizedParts(ticket()).map((part) => part.bushels);

  test('the last is the remainder, and a smaller load trims from the last and flags the ticket', async () => {
    await farm.must(addTicket('1', { allocations: split }));
    expect(sizes()).toEqual([300, 150, 50]);
    await farm.must(editTicket('1', { netBushels: 400 }));
    expect([sizes(), flags()]).toEqual([[300, 100], ['parts_trimmed']]);
  });

  test('a driver cannot set a price, and never blanks one', async () => {
    expect(await farm.run(addTicket('1', { unitPrice: 4 }), { actor: DRIVER })).toMatchObject(
      refused('forbidden'),
    );
    await farm.must(addTicket('1', { unitPrice: '4,50' }));
    await farm.must(editTicket('1', { unitPrice: null, contractId: null }), { actor: DRIVER });
    const resplit = [
      { id: '2', contractId: 'c', bushels: 100 },
      { id: '1', kind: 'spot', unitPrice: null },
    ];
    await farm.must(editTicket('1', { allocations: resplit }), { actor: DRIVER });
    expect(farm.row('sales', 'spot:1:1')).toMatchObject({ bushels: 400, amountDue: 1800 });
  });

  test('a driver who saw no price cannot undo a priced sale, but the rest of a pushed edit lands', async () => {
    await farm.must(addTicket('1', { unitPrice: 4 }));
    expect(await farm.run(editTicket('1', { contractId: 'c' }), { actor: DRIVER })).toMatchObject(
      refused('forbidden'),
    );
    const staleReview = { status: 'reviewed', moisturePct: 16, allocations: [{ id: '1', kind: 'storage' }] };
    await farm.must(editTicket('1', staleReview), { ...PUSHED, actor: DRIVER });
    expect([ticket().unitPrice, ticket().moisturePct, flags()]).toEqual([4, 16, ['already_sold']]);
  });

  test('the last load of a contract offers what fills it, and the next contract for the rest', async () => {
    await farm.must(addContract('next', { endDate: '2026-12-31' }));
    await farm.must(addTicket('1', { contractId: 'c', netBushels: 4626.19 }));
    expect(await overfillOf(farm, farm.row('contracts', 'c'), 958.21)).toEqual({
      fillsBu: 373.81,
      restBu: 584.4,
    });
    expect((await suggestContract(farm, ticket()))?.id).toBe('c');
    expect((await suggestContract(farm, ticket(), ['c']))?.id).toBe('next');
    expect(await suggestContract(farm, { ...ticket(), buyerId: 'mill' })).toBeUndefined();
  });
});

test('a bin is suggested only from this person’s previous load of the crop, also overnight', async () => {
  await farm.must(addTicket('1', { binId: 'bin' }), { actor: DRIVER });
  const usual = { userId: DRIVER.id, crop: 'corn', today: '2026-10-12' };
  expect((await suggestSource(farm, usual)).binId).toBe('bin');
  expect((await suggestSource(farm, { ...usual, today: '2026-10-13' })).binId).toBe('bin');
  for (const other of [{ userId: 'owner' }, { crop: 'wheat' }, { today: '2026-10-14' }]) {
    expect((await suggestSource(farm, { ...usual, ...other })).binId).toBeNull();
  }
});

test('tickets are found by number, buyer, crop and day, a page at a time', async () => {
  await farm.must(addBuyer('mill', 'Flint Mill'));
  await farm.must(
    addTicket('a', { ticketNo: 'A633971', date: '2026-10-01', moisturePct: 20, netBushels: 100 }),
  );
  await farm.must(
    addTicket('b', { ticketNo: '00633', date: '2026-10-02', moisturePct: 15, netBushels: 400 }),
  );
  await farm.must(addTicket('c', { ticketNo: '6339', date: '2026-10-03', buyerId: 'mill', crop: 'wheat' }));
  const found = async (filter: object, page = {}) =>
    (await findTickets(farm, filter, page)).map(({ id }) => id).join('');
  expect(await found({})).toBe('cba');
  expect(await found({}, { limit: 1, after: ticket('c') })).toBe('b');
  expect(await found({ search: '633' })).toBe('bca');
  expect(await found({ search: 'river #6339' })).toBe('a');
  expect(await found({ search: 'wheat' })).toBe('c');
  expect(await found({ search: 'nothing' })).toBe('');
  expect(await found({ buyerId: 'coop', crop: 'corn', from: '2026-10-02', to: '2026-10-02' })).toBe('b');
  expect(totalTickets([ticket('a'), ticket('b')])).toMatchObject({
    loads: 2,
    netBushels: 500,
    moisturePct: 16,
  });
});

import { beforeEach, describe, expect, test } from 'vitest';
import {
  addContract,
  addTicket,
  BOOKKEEPER,
  DRIVER,
  editTicket,
  farmWithCorn,
  type How,
  type TestFarm,
  voidTicket,
} from '../testing';
import type { TicketInput } from '../tickets/changes';
import type { Command } from './commands';
import { withSeen } from './conflicts';
import { project, projectCommand } from './project';

let farm: TestFarm;
beforeEach(async () => {
  farm = await farmWithCorn();
  await farm.must(addContract('c'));
  await farm.must(addContract('other'));
});

const ticket = () => farm.row('tickets', '1');
const told = (row: { flags: { message: string }[] | null } = ticket()) =>
  row.flags?.map((flag) => flag.message);
const codes = () => ticket().flags.map((flag) => flag.code);
const totals = () => [farm.row('contracts', 'c').deliveredBu, farm.row('bins', 'bin').currentBu];
const DELETE: Command = { name: 'ticket.delete', input: { id: '1' } };
const UNVOID: Command = { name: 'ticket.unvoid', input: { id: '1' } };

/** Made now, with no signal. Answers the function that pushes it. */
async function offline(command: Command, how: How = {}) {
  const made = await withSeen(farm, command);
  return () => farm.must(made, { arrival: 'pushed', ...how });
}

function review(changes: TicketInput, suggested: TicketInput = {}): Command {
  return {
    name: 'ticket.save',
    input: { id: '1', isNew: false, changes: { ...changes, status: 'reviewed' }, suggested },
  };
}

describe('two people and one Draft', () => {
  const DEFAULTS = { binId: 'bin', contractId: 'other' };
  beforeEach(() => farm.must(addTicket('1', { status: 'draft', moisturePct: 15 })));

  test('only what the driver changed lands on the office’s review', async () => {
    const driver = await offline(review({ moisturePct: 16 }, DEFAULTS), { actor: DRIVER });
    await farm.must(review({ grossLbs: 65_600, contractId: 'c', note: 'Reweighed' }));
    await driver();
    expect(ticket()).toMatchObject({
      netBushels: 600,
      moisturePct: 16,
      note: 'Reweighed',
      binId: null,
      flags: [],
    });
    expect(totals()).toEqual([600, 8000]);
  });

  test('a default fills only what nobody has chosen in the Draft', async () => {
    const driver = await offline(review({}, DEFAULTS), { actor: DRIVER });
    await farm.must(editTicket('1', { contractId: 'c' }));
    await driver();
    expect([ticket().status, ticket().flags, ...totals()]).toEqual(['reviewed', [], 500, 7500]);
  });

  test('typing over a reading that came late is no conflict', async () => {
    const typed = await offline(review({ testWeight: 56 }));
    await farm.must({ name: 'ticket.read', input: { id: '1', reading: { testWeight: 58 } } });
    await typed();
    expect(ticket()).toMatchObject({ testWeight: 56, flags: [] });
  });

  test('a review brings back the whole of a Draft that was deleted meanwhile', async () => {
    const driver = await offline(review({ moisturePct: 16 }, { binId: 'bin', contractId: 'c' }));
    await farm.must(DELETE);
    await driver();
    expect(ticket()).toMatchObject({ status: 'reviewed', ticketNo: '1', moisturePct: 16 });
    expect([codes(), ...totals()]).toEqual([['was_deleted'], 500, 7500]);
  });

  test.each([
    ['a void', voidTicket('1')],
    ['a deletion', DELETE],
  ])(
    '%s and a review, in either order, leave a load that is flagged and can count',
    async (_what, discard) => {
      const [discarding, reviewing] = [
        await offline(discard),
        await offline(review({}, { contractId: 'c' })),
      ];
      await reviewing();
      await discarding();
      expect([ticket().status, codes(), ...totals()]).toEqual(['void', ['voided_unseen'], 0, 8000]);
      await reviewing();
      expect(codes()).toContain('edited_when_void');

      await farm.must(UNVOID, { actor: DRIVER });
      expect([ticket().status, ticket().voidReason, codes(), ...totals()]).toEqual([
        'reviewed',
        null,
        [],
        500,
        8000,
      ]);
    },
  );
});

describe('two people and one ticket', () => {
  beforeEach(() => farm.must(addTicket('1', { moisturePct: 15, binId: 'bin' })));

  test('the last edit of a field wins, and each value that it replaced unseen is flagged', async () => {
    const edits = await Promise.all(
      [14, 16, 17].map((moisturePct) => offline(editTicket('1', { moisturePct }))),
    );
    for (const push of edits) await push();
    expect(ticket().moisturePct).toBe(17);
    expect(told()).toEqual([
      'Two people changed “Moisture”: 16% stands, in place of 14%.',
      'Two people changed “Moisture”: 17% stands, in place of 16%.',
    ]);
  });

  test('different fields, the same value, and a correction of what was seen are no conflict', async () => {
    const late = await offline(editTicket('1', { tareLbs: 31_000, moisturePct: '14' }));
    await farm.must(editTicket('1', { grossLbs: 64_600, moisturePct: 14 }));
    await late();
    await (
      await offline(editTicket('1', { moisturePct: 13 }))
    )();
    expect(ticket()).toMatchObject({ netBushels: 600, moisturePct: 13, flags: [] });
  });

  test('correcting a field that two people changed settles that flag, and no other', async () => {
    const driver = await offline(editTicket('1', { moisturePct: 16, note: 'B' }));
    await farm.must(editTicket('1', { moisturePct: 14, note: 'A' }));
    await driver();
    const correction = await offline(editTicket('1', { moisturePct: 14 }));
    await correction();
    expect(told()).toEqual(['Two people changed “Note”: B stands, in place of A.']);
  });

  test('a flag names places, and never a price', async () => {
    const [priced, contracted] = await Promise.all(
      [{ unitPrice: 4.25 }, { contractId: 'c' }].map((where) => offline(editTicket('1', where))),
    );
    await farm.must(editTicket('1', { unitPrice: 4.75 }));
    await priced!();
    await contracted!();
    expect(told()).toEqual([
      'Two people changed “Goes to”. The history has both values.',
      'Two people changed “Goes to”: contract c stands, in place of spot.',
    ]);
  });

  test('what a person without finance keeps of a command has no price that they once saw', async () => {
    await farm.must(editTicket('1', { unitPrice: 4.75 }));
    expect(JSON.stringify(projectCommand(await withSeen(farm, voidTicket('1'))))).not.toContain('4.75');
  });

  test('clearing flags leaves one that the person had not seen', async () => {
    const [second, third] = [
      await offline(editTicket('1', { note: 'B' })),
      await offline(editTicket('1', { note: 'C' })),
    ];
    await farm.must(editTicket('1', { note: 'A' }));
    await second();
    const dismiss = await offline({ name: 'ticket.dismissFlags', input: { id: '1' } });
    await third();
    await dismiss();
    expect(told()).toEqual(['Two people changed “Note”: C stands, in place of B.']);
  });

  test('a typed net weight that gives way to gross and tare is flagged', async () => {
    await farm.must(editTicket('1', { grossLbs: null, tareLbs: null, netLbs: 28_000 }));
    const net = await offline(editTicket('1', { netLbs: 29_000 }));
    await farm.must(editTicket('1', { grossLbs: 60_000, tareLbs: 30_000 }));
    await net();
    expect([ticket().netLbs, told()]).toEqual([30_000, [expect.stringContaining('29,000 lbs')]]);
  });

  test('a void ticket that is brought back draws on its bin again, or is a Draft if it lacks something', async () => {
    await farm.must(voidTicket('1'));
    await farm.must(UNVOID);
    expect(totals()).toEqual([0, 7500]);
    await farm.must(addTicket('2', { status: 'draft', buyerId: null }));
    await farm.must(voidTicket('2'));
    await farm.must({ name: 'ticket.unvoid', input: { id: '2' } });
    expect(farm.row('tickets', '2')).toMatchObject({ status: 'draft', flags: [] });
  });
});

test.each([[{ unitPrice: 4.25 }], [{ allocations: [{ unitPrice: 4.25 }] }]])(
  'a load that was priced before finance was taken away lands without its price: %j',
  async (where) => {
    await farm.must(addTicket('1', { binId: 'bin', ...where }), { arrival: 'pushed', actor: DRIVER });
    expect(ticket()).toMatchObject({ status: 'reviewed', allocations: [{ kind: 'spot', unitPrice: null }] });
    expect([codes(), ...totals()]).toEqual([['price_left_off'], 0, 7500]);
  },
);

describe('other records', () => {
  const edit = (name: string, id: string, changes: object) =>
    ({ name, input: { id, isNew: false, changes } }) as Command;

  test.each([
    ['contracts', 'c', 'pricePerBu', 4.6, 4.7, '“Price”: $4.70 stands, in place of $4.60.'],
    ['bins', 'bin', 'capacityBu', 9000, 12_000, '“Capacity”: 12,000 bu stands, in place of 9,000 bu.'],
    ['buyers', 'coop', 'location', 'East', 'West', '“Location”: West stands, in place of East.'],
  ] as const)('%s follow the same rule', async (table, id, field, first, last, words) => {
    const noun = table.slice(0, -1);
    const late = await offline(edit(`${noun}.save`, id, { [field]: last }));
    await farm.must(edit(`${noun}.save`, id, { [field]: first }));
    await late();
    expect(told(farm.row(table, id))).toEqual([`Two people changed ${words}`]);
    await farm.must({ name: `${noun}.dismissFlags`, input: { id } } as Command);
    expect(farm.row(table, id).flagged).toBe(false);
  });

  test('a pushed sale of stored grain sells what is left, and flags the rest', async () => {
    await farm.must(addTicket('1'));
    const sell = (id: string, bushels: number): Command => ({
      name: 'stored.sell',
      input: { id, buyerId: 'coop', crop: 'corn', date: '2026-10-12', bushels, unitPrice: 4.25 },
    });
    await farm.must(sell('a', 300));
    expect(await farm.run(sell('b', 400))).toMatchObject({ refusal: { code: 'not_enough_grain' } });
    await farm.must(sell('b', 400), { arrival: 'pushed' });
    expect(farm.row('sales', 'lot:b').bushels).toBe(200);
    await farm.must(sell('c', 50), { arrival: 'pushed' });
    expect(['b', 'c'].flatMap((id) => told(farm.row('lots', id)))).toEqual([
      expect.stringContaining('so 200 bu of a 400 bu sale are not recorded'),
      expect.stringContaining('so 50 bu of a 50 bu sale are not recorded'),
    ]);
  });

  test('a pushed contract keeps its warning, which no driver is shown', async () => {
    await farm.must(addContract('dear', { pricePerBu: 450 }), { arrival: 'pushed', actor: BOOKKEEPER });
    const contract = farm.row('contracts', 'dear');
    expect(contract.flags).toMatchObject([{ code: 'unusual_price' }]);
    expect(project('contracts', contract, DRIVER)).toMatchObject({ flags: null, flagged: null });
  });
});

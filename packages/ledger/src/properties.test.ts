import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Command } from './catalog/commands';
import { TABLE_NAMES, TABLES } from './catalog/tables';
import { positionOn, tieOut } from './reports';
import {
  addBin,
  addContract,
  addTicket,
  editTicket,
  farmWithCorn,
  move,
  OWNER,
  type TestFarm,
  voidTicket,
} from './testing';
import { sizedParts } from './tickets/parts';

const PUSHED = { arrival: 'pushed' } as const;
const bushels = fc.integer({ min: 1, max: 300_000 }).map((n) => n / 100);
const date = fc.constantFrom('2026-10-05', '2026-10-12', '2026-10-20');
const binId = fc.constantFrom('bin', 'small');
const crop = fc.constantFrom('corn', 'corn', 'corn', 'wheat');
const ticketId = fc.constantFrom(...'123456');
const id = fc.uuid();
const home = fc.constantFrom(
  { contractId: 'c' },
  { contractId: 'd' },
  { unitPrice: 4.1275 },
  { kind: 'storage' },
  { kind: 'landlord' },
);
const allocations = fc.array(
  fc.tuple(home, bushels).map(([part, bu]) => ({ ...part, bushels: bu })),
  { minLength: 1, maxLength: 3 },
);
const load = { netBushels: bushels, date, binId, crop, allocations };
const transfer = fc
  .tuple(id, bushels, fc.boolean())
  .map(([id, bushels, back]) =>
    move(id, { type: 'transfer', binId: back ? 'small' : 'bin', toBinId: back ? 'bin' : 'small', bushels }),
  );

const command: fc.Arbitrary<Command> = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.tuple(ticketId, fc.record(load)).map(([id, changes]) => addTicket(id, changes)),
  },
  fc.tuple(ticketId, fc.record(load, { requiredKeys: [] })).map(([id, changes]) => editTicket(id, changes)),
  ticketId.map(voidTicket),
  transfer,
  fc
    .tuple(id, fc.record({ binId, crop, date, bushels, type: fc.constantFrom('in', 'out') }))
    .map(([id, m]) => move(id, m)),
  fc
    .tuple(id, fc.record({ binId, date, measuredBu: bushels }))
    .map(([id, m]) => move(id, { ...m, type: 'adjust' })),
  fc.record({ id, bushels }).map((sale): Command => ({
    name: 'stored.sell',
    input: { ...sale, buyerId: 'coop', crop: 'corn', date: '2026-10-25', unitPrice: 3.9 },
  })),
  fc
    .record({ id, amount: bushels, saleId: fc.constantFrom('contract:c', 'spot:1:1') })
    .map((input): Command => ({ name: 'payment.record', input })),
);
const commands = fc.array(command, { minLength: 10, maxLength: 40 });

async function farmAfter(list: Command[], check: (farm: TestFarm) => void = () => {}) {
  const farm = await farmWithCorn();
  for (const step of [
    addBin('small', 3000),
    addContract('c'),
    addContract('d', { pricePerBu: 4.5225 }),
    ...list,
  ]) {
    await farm.run(step, PUSHED);
    check(farm);
  }
  return farm;
}

const hundredths = (value: number | null) => Math.round((value ?? 0) * 100);
const total = (values: (number | null)[]) =>
  values.reduce<number>((sum, value) => sum + hundredths(value), 0);
const all = <T extends (typeof TABLE_NAMES)[number]>(farm: TestFarm, table: T) => [
  ...farm.rows(table).values(),
];

function expectSound(farm: TestFarm) {
  const reviewed = all(farm, 'tickets').filter((ticket) => ticket.status === 'reviewed');
  const parts = reviewed.flatMap(sizedParts);
  expect(parts.every((part) => part.bushels >= 0)).toBe(true);
  expect(total(all(farm, 'deliveries').map((d) => d.bushels))).toBe(total(reviewed.map((t) => t.netBushels)));
  expect(total(all(farm, 'holdings').map((h) => h.bushels))).toBe(
    total(parts.map((p) => (p.kind === 'storage' ? p.bushels : 0))),
  );
  for (const { id, deliveredBu } of all(farm, 'contracts')) {
    expect(hundredths(deliveredBu)).toBe(
      total(parts.map((part) => (part.contractId === id ? part.bushels : 0))),
    );
  }
  for (const sale of all(farm, 'sales')) {
    const due =
      (BigInt(hundredths(sale.bushels)) * BigInt(Math.round((sale.pricePerBu ?? 0) * 1e5)) + 50_000n) /
      100_000n;
    const paid = total(
      all(farm, 'payments').map((payment) => (payment.saleId === sale.id ? payment.amount : 0)),
    );
    expect(hundredths(sale.balance)).toBe(Number(due) - paid);
  }
  for (const bin of all(farm, 'bins')) {
    const applied = all(farm, 'movements')
      .filter((m) => m.binId === bin.id && m.status === 'applied')
      .sort((a, b) => a.date.localeCompare(b.date) || a.entry - b.entry);
    const folded = applied.reduce(
      (level, m) => (m.isCount ? hundredths(m.measuredBu) : level + hundredths(m.changeBu)),
      0,
    );
    expect([hundredths(bin.currentBu), bin.currentBu >= 0, bin.crop === null]).toEqual([
      folded,
      true,
      folded === 0,
    ]);
  }
  for (const ticket of all(farm, 'tickets')) {
    const drawn = all(farm, 'movements').filter((m) => m.ticketId === ticket.id && m.status !== 'void');
    expect(
      total(drawn.map((m) => m.changeBu)) + hundredths(ticket.status === 'reviewed' ? ticket.netBushels : 0),
    ).toBe(0);
  }
}

test('after any commands, parts sum to their tickets and every total equals whole-number arithmetic', async () => {
  const property = fc.asyncProperty(commands, async (list) => {
    const farm = await farmAfter(list, expectSound);
    for (const table of TABLE_NAMES)
      for (const row of all(farm, table)) expect(TABLES[table].schema.parse(row)).toEqual(row);
  });
  await fc.assert(property, { seed: 3, numRuns: 150 });
});

test('transfers conserve grain', async () => {
  const property = fc.asyncProperty(fc.array(transfer, { minLength: 5 }), async (list) => {
    await farmAfter(list, (farm) =>
      expect(total(all(farm, 'bins').map((bin) => bin.currentBu))).toBe(800_000),
    );
  });
  await fc.assert(property, { seed: 4, numRuns: 50 });
});

test('a void restores every total', async () => {
  const totals = (farm: TestFarm) =>
    (['bins', 'contracts', 'holdings', 'sales'] as const).map((table) => new Map(farm.rows(table)));
  const property = fc.asyncProperty(commands, fc.record(load), async (list, changes) => {
    const farm = await farmAfter(list);
    // A draw can make room for a held movement, which then rightly stays applied.
    fc.pre(all(farm, 'movements').every((movement) => movement.status !== 'held'));
    const before = totals(farm);
    await farm.must(addTicket('new', changes), PUSHED);
    await farm.must(voidTicket('new'));
    expect(totals(farm)).toEqual(before);
  });
  await fc.assert(property, { seed: 5, numRuns: 60 });
});

test('on any day, the tie-out has on hand what the position has in bins, and nothing is below zero', async () => {
  const property = fc.asyncProperty(commands, date, async (list, day) => {
    const farm = await farmAfter(list);
    const { crops } = await tieOut(farm, { from: '2026-10-05', to: day });
    const { bins } = await positionOn(farm, day, OWNER);
    for (const { crop, openingBu, inBu, outBu, transferredBu, adjustedBu, onHandBu } of crops) {
      expect(onHandBu).toBeGreaterThanOrEqual(0);
      expect(total([openingBu, inBu, -outBu, transferredBu, adjustedBu])).toBe(hundredths(onHandBu));
      expect(total(bins.map((bin) => (bin.crop === crop ? bin.currentBu : 0)))).toBe(hundredths(onHandBu));
    }
    expect((await positionOn(farm, '2026-12-31', OWNER)).bins).toMatchObject(
      all(farm, 'bins').map(({ crop, currentBu }) => ({ crop, currentBu })),
    );
  });
  await fc.assert(property, { seed: 6, numRuns: 100 });
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Command } from './catalog/commands';
import type { Row, TableName } from './kernel/tables';
import { marketPosition, ownerBalances, positionOn, productionOf } from './reports';
import {
  addBin,
  addBuyer,
  addContract,
  addField,
  addOwner,
  addPlanting,
  addTicket,
  editPlanting,
  editTicket,
  move,
  OWNER,
  TestFarm,
  voidTicket,
} from './testing';

const YEARS = [2025, 2026, 2027];
const bushels = fc.integer({ min: 1, max: 200_000 }).map((n) => n / 100);
const date = fc.constantFrom(
  '2025-10-20',
  '2026-03-01',
  '2026-07-20',
  '2026-10-05',
  '2026-10-12',
  '2027-02-01',
);
const binId = fc.constantFrom('bin', 'small');
const fieldId = fc.constantFrom('creek', 'home');
const cropYear = fc.constantFrom(...YEARS);
const ticketId = fc.constantFrom(...'12345678');
const moveId = fc.constantFrom(...'abcdefghijklmnop');
const shares = fc.subarray([
  { ownerId: 'trust', pct: 33.33 },
  { ownerId: 'son', pct: 16.67 },
  { ownerId: 'llc', pct: 50 },
]);
const place = fc.constantFrom(
  ...[
    { contractId: 'ours' },
    { contractId: 'sons' },
    { unitPrice: 4.1 },
    { kind: 'storage' },
    { kind: 'storage' },
  ],
  ...[{ ownerId: 'trust' }, { ownerId: 'llc' }, { kind: 'landlord' }],
);
const load = fc.record(
  {
    netBushels: bushels,
    date,
    binId: fc.option(binId, { freq: 2 }),
    fieldId: fc.option(fieldId),
    source: fc.constantFrom('field', null),
    ignoresShares: fc.boolean(),
    allocations: fc.array(
      fc.tuple(place, bushels).map(([part, bu]) => ({ ...part, bushels: bu })),
      { minLength: 1, maxLength: 2 },
    ),
  },
  { requiredKeys: [] },
);
const moving = (fields: Record<string, fc.Arbitrary<unknown>>, type: string) =>
  fc
    .tuple(moveId, fc.record({ date, ...fields }))
    .map(([id, given]) => move(id, { crop: 'corn', type, ...given }));

const command: fc.Arbitrary<Command> = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(ticketId, load).map(([id, changes]) => addTicket(id, changes)) },
  { weight: 3, arbitrary: fc.tuple(ticketId, load).map(([id, changes]) => editTicket(id, changes)) },
  { weight: 3, arbitrary: moving({ binId, fieldId: fc.option(fieldId), bushels }, 'in') },
  moving({ binId, fieldId, netLbs: fc.integer({ min: 9000, max: 60_000 }), moisturePct: fc.nat(30) }, 'in'),
  moving({ binId, bushels }, 'out'),
  moving({ binId, toBinId: binId, bushels }, 'transfer'),
  moving({ binId, measuredBu: bushels }, 'adjust'),
  moveId.map((id): Command => ({ name: 'movement.void', input: { id, reason: 'Twice' } })),
  ticketId.map(voidTicket),
  ticketId.map((id): Command => ({ name: 'ticket.unvoid', input: { id } })),
  fc.tuple(fieldId, fc.record({ cropYear, shares })).map(([id, changes]) => addPlanting(id, changes)),
  fc
    .tuple(fieldId, cropYear, fc.record({ shares, harvested: fc.boolean() }))
    .map(([id, year, changes]) => editPlanting(`${id}:${year}:corn`, changes)),
  cropYear.map((year): Command => ({ name: 'planting.copyForward', input: { id: 'copy', cropYear: year } })),
  fc.tuple(fieldId, fc.nat(60), fc.option(cropYear)).map(([id, landlordSharePct, fromCropYear]): Command => ({
    name: 'field.save',
    input: { id, isNew: false, changes: { landlord: 'trust', landlordSharePct, fromCropYear } },
  })),
  fc.record({ id: fc.uuid(), bushels, contractId: fc.constantFrom('ours', 'sons') }).map((sale): Command => ({
    name: 'stored.sell',
    input: { ...sale, buyerId: 'coop', crop: 'corn', date: '2027-03-01' },
  })),
);

const SETUP = [
  ...[addBuyer('coop'), addBin('bin', 20_000), addBin('small', 2500)],
  ...[addOwner('trust'), addOwner('son'), addOwner('llc', 'llc', true)],
  ...[
    addField('creek', { acres: 20, landlord: 'trust', landlordSharePct: 40 }),
    addField('home', { acres: 30 }),
  ],
  ...[addContract('ours'), addContract('sons', { ownerId: 'son' })],
];

// Sums in whole hundredths, with none of the ledger's code.
const hundredths = (value: number | null) => Math.round((value ?? 0) * 100);
const total = <T>(rows: T[], of: (row: T) => number) => rows.reduce((sum, row) => sum + of(row), 0);
const all = <T extends TableName>(farm: TestFarm, table: T): Row<T>[] => [...farm.rows(table).values()];

function factsOf(farm: TestFarm) {
  const tickets = all(farm, 'tickets').filter(({ status }) => status === 'reviewed');
  const manual = all(farm, 'movements').filter(({ ticketId, status }) => !ticketId && status !== 'void');
  const cut = [
    ...manual.filter(({ type, fromBinId }) => type === 'in' && !fromBinId),
    ...tickets
      .filter(({ source }) => source === 'field')
      .map((ticket) => ({ ...ticket, bushels: ticket.netBushels })),
  ];
  const parts = tickets.flatMap(({ allocations, netBushels }) => {
    const rest = hundredths(netBushels) - total(allocations, (part) => hundredths(part.bushels));
    return allocations.map((part) => ({
      ...part,
      size: part.bushels === null ? rest : hundredths(part.bushels),
    }));
  });
  return { tickets, manual, cut, parts };
}

function shareOf(farm: TestFarm, ownerId: string, load: ReturnType<typeof factsOf>['cut'][number]) {
  let left = hundredths(load.bushels);
  for (const share of farm.rows('plantings').get(`${load.fieldId}:${load.cropYear}:corn`)?.shares ?? []) {
    const size = Math.min(
      left,
      Math.floor((hundredths(load.bushels) * hundredths(share.pct) + 5000) / 10_000),
    );
    if (share.ownerId === ownerId) return size;
    left -= size;
  }
  return 0;
}

async function expectSound(farm: TestFarm) {
  const { tickets, manual, cut, parts } = factsOf(farm);
  const inBins = total(all(farm, 'bins'), (bin) => hundredths(bin.currentBu));
  const stored = parts.filter(({ kind }) => kind === 'storage');
  const atElevator = total(stored, ({ size }) => size);
  expect(parts.every(({ size }) => size >= 0)).toBe(true);

  const produced = (await Promise.all(YEARS.map((year) => productionOf(farm, year)))).flatMap(
    ({ loads }) => loads,
  );
  expect(produced.map(({ id }) => id).sort()).toEqual(cut.map(({ id }) => id).sort());

  const held = all(farm, 'movements').filter(({ status }) => status === 'held');
  const lost = manual.filter(({ type }) => type === 'out' || type === 'adjust');
  const unplaced = tickets.filter(({ source }) => source === null);
  expect(
    total(produced, (each) => hundredths(each.bushels)) +
      total(unplaced, (ticket) => hundredths(ticket.netBushels)) +
      total(lost, (movement) => hundredths(movement.changeBu)) -
      total(held, (movement) => hundredths(movement.changeBu)),
    'grain is conserved',
  ).toBe(inBins + total(parts, ({ size }) => size));

  const balances = await ownerBalances(farm);
  for (const id of ['trust', 'son', 'llc']) {
    const gone = parts.filter(({ ownerId, kind }) => ownerId === id && kind !== 'storage');
    const theirs = balances.filter(({ ownerId }) => ownerId === id);
    expect(
      total(theirs, (balance) => hundredths(balance.bushels)),
      id,
    ).toBe(total(cut, (each) => shareOf(farm, id, each)) - total(gone, ({ size }) => size));
  }

  const positions = await marketPosition(farm, OWNER);
  const sum = (figure: 'onHandBu' | 'othersBu' | 'heldBu' | 'unplacedBu') =>
    total(positions, (each) => hundredths(each[figure]));
  const waiting = held.filter((each) => each.ticketId || cut.some(({ id }) => id === each.id));
  const isExact = !manual.some(({ isCount }) => isCount) && waiting.every(({ changeBu }) => changeBu > 0);
  if (isExact) expect(sum('heldBu')).toBe(total(waiting, ({ changeBu }) => hundredths(changeBu)));
  expect(sum('heldBu')).toBeGreaterThanOrEqual(0 - inBins);
  const onHand = inBins + sum('heldBu') + atElevator - sum('unplacedBu');
  expect(sum('onHandBu') + sum('othersBu'), 'ours and the others’').toBe(onHand);
  expect(total(balances, (balance) => hundredths(balance.bushels))).toBe(onHand);
  const { crops } = await positionOn(farm, '2027-12-31', OWNER);
  expect(total(crops, (each) => hundredths(each.onHandBu))).toBe(sum('onHandBu'));
}

test('after any commands, each bushel is produced once, none is lost, and the owners’ add up to what is on hand', async () => {
  const property = fc.asyncProperty(fc.array(command, { minLength: 15, maxLength: 45 }), async (commands) => {
    const farm = new TestFarm();
    for (const step of SETUP) await farm.must(step);
    for (const step of commands) await farm.run(step, { arrival: 'pushed' });
    await expectSound(farm);
  });
  await fc.assert(property, { seed: 7, numRuns: 120 });
});

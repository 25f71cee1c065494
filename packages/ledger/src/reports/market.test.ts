import { describe, expect, it } from 'vitest';
import type { Command } from '../catalog/commands';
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
} from '../testing';
import { marketPosition, ownerBalances, positionOn } from '.';

const RUTHS = [{ ownerId: 'ruth', pct: 25 }];

/** Our 2026 crop is expected at 4,800 bu: three quarters of Marsh's 4,000, and Hill's 1,800. */
async function farmWith(capacityBu: number, ...commands: Command[]) {
  const farm = new TestFarm();
  const wet = { name: 'Wet bin', capacityBu: 1500, driesIntoId: 'bin' };
  for (const command of [
    ...[addBuyer('coop'), addBin('bin', capacityBu), addOwner('ruth'), addField('marsh'), addField('hill')],
    { name: 'bin.save', input: { id: 'wet', isNew: true, changes: wet } } as const,
    addPlanting('marsh', { cropYear: 2025, shares: RUTHS }),
    addPlanting('marsh', { acres: 20, expectedYield: 200, shares: RUTHS }),
    addPlanting('hill', { acres: 10, expectedYield: 180 }),
    ...commands,
  ])
    await farm.must(command);
  return farm;
}

/** 1,000 bu from Marsh, through the wet bin. */
const cut = (id: string, date = '2026-10-10') =>
  move(id, { binId: 'wet', type: 'in', crop: 'corn', fieldId: 'marsh', netLbs: 56_000, date });
const leftToSell = async (farm: TestFarm) =>
  (await marketPosition(farm, OWNER)).map(({ leftToSellBu }) => leftToSellBu);

describe('hauling leaves what is left to sell alone', () => {
  it('when a load does not fit its bin, until the bin is counted', async () => {
    const farm = await farmWith(1500, cut('1'), cut('2'));
    expect(await marketPosition(farm, OWNER)).toMatchObject([{ heldBu: 1000, leftToSellBu: 4800 }]);
    await farm.must(addTicket('out', { binId: 'bin', netBushels: 1200 }));
    expect(await marketPosition(farm, OWNER)).toMatchObject([{ heldBu: -200, leftToSellBu: 4800 }]);
    expect((await positionOn(farm, '2026-10-11', OWNER)).crops).toMatchObject([{ onHandBu: 1500 }]);
    await farm.must(move('count', { binId: 'bin', type: 'adjust', measuredBu: 800, date: '2026-10-13' }));
    expect(await marketPosition(farm, OWNER)).toMatchObject([{ heldBu: 0, leftToSellBu: 4800 }]);
  });

  it('when more is hauled out than the book has, but for what the book missed', async () => {
    const farm = await farmWith(1500, cut('1'), addTicket('out', { binId: 'bin', netBushels: 1100 }));
    expect(await leftToSell(farm)).toEqual([4900]);
  });

  it('when a load is hauled out of the wet bin', async () => {
    const farm = await farmWith(5000, cut('1'), addTicket('out', { binId: 'wet' }));
    expect([farm.row('bins', 'bin').currentBu, await leftToSell(farm)]).toEqual([500, [4800]]);
  });

  it('when loads name no field', async () => {
    const farm = await farmWith(5000, addTicket('1', { source: 'field', netBushels: 2000 }));
    expect(await marketPosition(farm, OWNER)).toMatchObject([{ inFieldBu: 2800, leftToSellBu: 4800 }]);
    await farm.must(editPlanting('hill:2026:corn', { harvested: true }));
    expect(await leftToSell(farm)).toEqual([4800]);
    await farm.must(editPlanting('marsh:2026:corn', { harvested: true }));
    expect(await leftToSell(farm)).toEqual([2000]);
  });
});

describe('a load out of a bin with two harvests', () => {
  const twoHarvests = (...commands: Command[]) =>
    farmWith(5000, cut('1', '2025-10-10'), cut('2', '2025-10-10'), cut('3'), cut('4'), ...commands);
  const ruths = (id: string, netBushels = 500) =>
    addTicket(id, { binId: 'bin', netBushels, allocations: [{ ownerId: 'ruth' }] });
  const balances = async (farm: TestFarm) =>
    (await ownerBalances(farm)).flatMap(({ ownerId, cropYear, bushels }) =>
      ownerId ? [[cropYear, bushels]] : [],
    );

  it('is of the new one once its landlord has had the old, to within a few bushels', async () => {
    const farm = await twoHarvests(ruths('old', 495), ruths('new', 400));
    expect(await balances(farm)).toEqual([
      [2025, 5],
      [2026, 100],
    ]);
  });

  it('goes by the seller of its contract', async () => {
    const farm = await twoHarvests(ruths('old'), addContract('hers', { ownerId: 'ruth' }));
    await farm.must(addTicket('new', { binId: 'bin', contractId: 'hers' }));
    expect(await balances(farm)).toEqual([]);
  });

  it('is of the new one for us once the rest of the old is the landlord’s', async () => {
    const sold = (id: string, netBushels: number) =>
      addTicket(id, { binId: 'bin', netBushels, unitPrice: 4 });
    expect(await leftToSell(await twoHarvests(sold('old', 1500), sold('new', 500)))).toEqual([0, 4300]);
  });

  it('follows a change of its owner', async () => {
    const farm = await twoHarvests(ruths('old'), addTicket('1', { binId: 'bin' }));
    await farm.must(editTicket('1', { allocations: [{ ownerId: 'ruth' }] }));
    expect([await balances(farm), await leftToSell(farm)]).toEqual([[], [1500, 4800]]);
    await farm.must(editTicket('1', { allocations: [{ kind: 'storage' }] }));
    expect(farm.row('tickets', '1').cropYear).toBe(2025);
  });
});

it('gives a load that was hauled out before its grain was entered that grain’s crop year', async () => {
  const hauled = (id: string, given = {}) =>
    addTicket(id, { binId: 'bin', date: '2026-09-01', allocations: [{ ownerId: 'ruth' }], ...given });
  const farm = await farmWith(5000, hauled('1'), cut('a', '2025-10-10'), cut('b', '2025-10-10'));
  expect(await ownerBalances(farm)).toEqual([{ ownerId: null, crop: 'corn', cropYear: 2025, bushels: 1500 }]);

  const typed = await farmWith(5000, hauled('1', { cropYear: 2026 }), cut('a', '2025-10-10'));
  const carried = await farmWith(5000, hauled('1', { date: '2026-07-01' }), cut('a'));
  expect([typed, carried].map((each) => each.row('tickets', '1').cropYear)).toEqual([2026, 2025]);
});

it('takes nothing off our grain for a share of a harvest that is all gone', async () => {
  const sold = addTicket('all', { binId: 'bin', date: '2026-03-01', netBushels: 1000, unitPrice: 4 });
  const farm = await farmWith(5000, cut('old', '2025-10-10'), sold, cut('new'));
  expect(await positionOn(farm, '2026-10-12', OWNER)).toMatchObject({
    crops: [{ cropYear: 2026, inBinsBu: 750 }],
    others: [{ cropYear: 2026, bushels: 250 }],
  });
  expect(await leftToSell(farm)).toEqual([4800]);
  expect(await ownerBalances(farm)).toContainEqual({
    ownerId: 'ruth',
    crop: 'corn',
    cropYear: 2025,
    bushels: 250,
  });
});

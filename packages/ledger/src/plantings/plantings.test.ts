import { describe, expect, it } from 'vitest';
import type { Command, CommandInput } from '../catalog/commands';
import { harvestDay, landlordStatement, marketPosition, ownerBalances, productionOf } from '../reports';
import { insuranceBushels } from '../reports/insurance';
import {
  addContract,
  addField,
  addOwner,
  addPlanting,
  addTicket,
  DRIVER,
  editPlanting,
  editTicket,
  farmWithCorn,
  move,
  OWNER,
  type TestFarm,
} from '../testing';
import { sizedParts } from '../tickets/parts';

const CREEK = 'creek:2026:corn';
const editField = (changes: CommandInput<'field.save'>['changes']): Command => ({
  name: 'field.save',
  input: { id: 'creek', isNew: false, changes },
});
const partsOf = (farm: TestFarm, id: string) =>
  sizedParts(farm.row('tickets', id)).map(({ kind, ownerId, bushels }) => `${bushels} ${kind} ${ownerId}`);

async function farmWith(...commands: Command[]) {
  const farm = await farmWithCorn();
  for (const command of commands) await farm.must(command);
  return farm;
}

const sharedFarm = (...more: Command[]) =>
  farmWith(
    addOwner('trust'),
    addOwner('llc', 'llc', true),
    addField('creek', { acres: 100 }),
    addPlanting('creek', { expectedYield: 200, shares: [{ ownerId: 'trust', pct: 40 }] }),
    addContract('c'),
    ...more,
  );

describe('a load from a shared field', () => {
  it('is split, and again when its weight, field or contract changes', async () => {
    const farm = await sharedFarm();
    await farm.must(addTicket('1', { fieldId: 'creek', contractId: 'c' }), { actor: DRIVER });
    expect(partsOf(farm, '1')).toEqual(['200 landlord trust', '300 contract null']);
    await farm.must(editTicket('1', { netBushels: 450.01 }));
    expect(partsOf(farm, '1')).toEqual(['180 landlord trust', '270.01 contract null']);
    await farm.must(editTicket('1', { contractId: null }));
    expect(partsOf(farm, '1')).toEqual(['180 landlord trust', '270.01 storage null']);
    await farm.must(editTicket('1', { binId: 'bin' }));
    expect(partsOf(farm, '1')).toEqual(['450.01 storage null']);
  });

  it('stays whole when told to, and the share goes on the balance', async () => {
    const farm = await sharedFarm(
      addTicket('1', { fieldId: 'creek' }),
      editTicket('1', { ignoresShares: true }),
    );
    await farm.must(editTicket('1', { netBushels: 400 }));
    expect(partsOf(farm, '1')).toEqual(['400 storage null']);
    expect(await ownerBalances(farm)).toMatchObject([{ bushels: 8240 }, { ownerId: 'trust', bushels: 160 }]);
    await farm.must(editTicket('1', { ignoresShares: false }));
    expect(partsOf(farm, '1')).toEqual(['160 landlord trust', '240 storage null']);
  });

  it('keeps a split that was typed', async () => {
    const allocations = [{ ownerId: 'trust', bushels: 50 }, { contractId: 'c' }];
    const farm = await sharedFarm(addTicket('1', { fieldId: 'creek', allocations }));
    await farm.must(editTicket('1', { netBushels: 400 }));
    expect(partsOf(farm, '1')).toEqual(['50 landlord trust', '350 contract null']);
  });

  it('keeps the names that it was delivered in when the shares change', async () => {
    const farm = await sharedFarm(addTicket('1', { fieldId: 'creek' }));
    await farm.must(editPlanting(CREEK, { shares: [{ ownerId: 'trust', pct: 50 }] }));
    await farm.must(editTicket('1', { note: 'Wet', allocations: farm.row('tickets', '1').allocations }));
    expect((await landlordStatement(farm, 'trust', 2026)).shares).toMatchObject([
      { deliveredBu: 200, dueBu: 50 },
    ]);
  });

  it('gives the rest to its contract’s seller', async () => {
    const shares = [
      { ownerId: 'trust', pct: 40 },
      { ownerId: 'llc', pct: 50 },
    ];
    const farm = await sharedFarm(editPlanting(CREEK, { shares }), addContract('theirs', { ownerId: 'llc' }));
    await farm.must(addTicket('1', { fieldId: 'creek', contractId: 'theirs' }));
    expect(partsOf(farm, '1')).toEqual(['200 landlord trust', '50 storage null', '250 contract llc']);
    const other = addTicket('2', { allocations: [{ contractId: 'theirs', ownerId: 'trust' }] });
    expect(await farm.run(other)).toMatchObject({ refusal: { code: 'owner_mismatch' } });
  });

  it('refuses parts that need more than is left after the shares', async () => {
    const allocations = [{ contractId: 'c', bushels: 400 }, { kind: 'storage' }];
    const outcome = await (await sharedFarm()).run(addTicket('1', { fieldId: 'creek', allocations }));
    expect(outcome).toMatchObject({ refusal: { problems: [{ field: 'allocations' }] } });
  });
});

it('keeps a load in its owner’s name when it is priced', async () => {
  const farm = await sharedFarm(addTicket('1', { binId: 'bin', allocations: [{ ownerId: 'llc' }] }));
  await farm.must(editTicket('1', { unitPrice: 4.4 }));
  expect(partsOf(farm, '1')).toEqual(['500 spot llc']);
});

describe('a planting', () => {
  it.each([
    [{ shares: [60, 50].map((pct, at) => ({ ownerId: at ? 'llc' : 'trust', pct })) }, 'shares'],
    [{ shares: [10, 10].map((pct) => ({ ownerId: 'trust', pct })) }, 'shares.1.ownerId'],
    [{ shares: [{ ownerId: 'nobody', pct: 10 }] }, 'shares.0.ownerId'],
    [{ acres: null }, 'acres'],
    [{ expectedYield: 'lots' }, 'expectedYield'],
  ])('refuses %j at its field', async (changes, field) => {
    const outcome = await (await sharedFarm()).run(editPlanting(CREEK, changes));
    expect(outcome).toMatchObject({ refusal: { problems: [{ field }] } });
  });

  it('is added once, and flagged when two people add it', async () => {
    const farm = await sharedFarm();
    const again = addPlanting('creek', { expectedYield: 180 });
    expect(await farm.run(again)).toMatchObject({ refusal: { code: 'planting_exists' } });
    await farm.must(again, { arrival: 'pushed' });
    expect([...farm.rows('plantings').values()]).toMatchObject([{ expectedYield: 180, flagged: true }]);
  });

  it('changes its crop, or is deleted, only until it has loads', async () => {
    const farm = await sharedFarm(editPlanting(CREEK, { crop: 'soybeans' }));
    await farm.must(addTicket('1', { fieldId: 'creek', crop: 'soybeans' }));
    const id = 'creek:2026:soybeans';
    for (const command of [
      editPlanting(id, { crop: 'corn' }),
      { name: 'planting.delete', input: { id } } as const,
    ])
      expect(await farm.run(command)).toMatchObject({ refusal: { code: 'has_loads' } });
  });
});

describe('changing a field’s landlord, share or acres', () => {
  const rented = () =>
    farmWith(
      addField('creek', { acres: 10, landlord: 'Ash Trust', landlordSharePct: 40 }),
      move('in', { binId: 'bin', type: 'in', fieldId: 'creek', bushels: 2000 }),
    );
  const NEW_TERMS = { acres: 20, landlord: 'Birch Farms', landlordSharePct: 50 };

  it('leaves past statements and yields, and reaches the next harvest', async () => {
    const farm = await rented();
    await farm.must(editField(NEW_TERMS), { today: '2027-01-06' });
    await farm.must(addTicket('1', { fieldId: 'creek', date: '2027-10-01' }));
    expect((await productionOf(farm, 2026)).fields[0]).toMatchObject({ buPerAcre: 200, shareBu: 1200 });
    expect((await landlordStatement(farm, 'landlord-ashtrust', 2026)).shares).toMatchObject([
      { shareBu: 800 },
    ]);
    expect(partsOf(farm, '1')).toEqual(['250 landlord landlord-birchfarms', '250 storage null']);
    expect(farm.row('plantings', 'creek:2027:corn').acres).toBe(20);
  });

  it('puts a crop year right when that is asked for', async () => {
    const farm = await rented();
    await farm.must(editField({ ...NEW_TERMS, fromCropYear: 2026 }));
    expect((await productionOf(farm, 2026)).fields[0]).toMatchObject({ buPerAcre: 100, shareBu: 1000 });
  });

  it('follows the newest planting, so that a year of cash rent is carried on', async () => {
    const farm = await rented();
    await farm.must(addPlanting('creek', { cropYear: 2027, shares: [] }));
    await farm.must(addTicket('1', { fieldId: 'creek', date: '2028-10-01' }));
    expect(partsOf(farm, '1')).toEqual(['500 storage null']);
  });
});

describe('a load’s source and crop year', () => {
  it('counts a March load with no bin once, before and after it is placed', async () => {
    const farm = await farmWith(addTicket('1', { date: '2027-03-10' }));
    for (const unplaced of [1, 0]) {
      const production = await productionOf(farm, 2026);
      expect([production.crops[0].bushels, production.unplaced.length]).toEqual([8000, unplaced]);
      expect(await marketPosition(farm, OWNER)).toMatchObject([
        { leftToSellBu: 8000, unplacedBu: 500 * unplaced },
      ]);
      await farm.must(editTicket('1', { binId: 'bin' }));
    }
  });

  it('stops taking an unplaced load off a bin that was counted since', async () => {
    const count = move('count', { binId: 'bin', type: 'adjust', measuredBu: 7500, date: '2027-04-01' });
    const farm = await farmWith(addTicket('1', { date: '2027-03-10' }), count);
    expect(await marketPosition(farm, OWNER)).toMatchObject([{ leftToSellBu: 8000, unplacedBu: 0 }]);
  });

  it('takes a crop that no bin holds to be from the field', async () => {
    const farm = await farmWith(addTicket('1', { crop: 'wheat' }), addTicket('2', { source: 'field' }));
    expect((await productionOf(farm, 2026)).crops).toMatchObject([{ bushels: 8500 }, { bushels: 466.67 }]);
  });

  it.each([
    ['Oats', '2026-07-20', 2026],
    ['Winter rye', '2026-06-01', 2026],
    ['Canola', '2026-06-30', 2025],
    ['Peas', '2026-07-01', 2026],
    ['Milo', '2026-07-31', 2025],
  ])('%s cut on %s is of %i', async (name, date, cropYear) => {
    const crop: Command = {
      name: 'crop.save',
      input: { id: 'x', isNew: true, changes: { name, standardLbsPerBu: 50 } },
    };
    const farm = await farmWith(crop, addTicket('1', { crop: 'x', date }));
    expect(farm.row('tickets', '1').cropYear).toBe(cropYear);
  });

  it('gives an early load its planting’s year, and a load from a bin the oldest there', async () => {
    const farm = await sharedFarm(
      addTicket('early', { fieldId: 'creek', date: '2026-07-20' }),
      move('old', { binId: 'bin', type: 'in', bushels: 500, cropYear: 2025 }),
      addTicket('theirs', { binId: 'bin', allocations: [{ ownerId: 'trust' }] }),
      addTicket('first', { binId: 'bin' }),
      addTicket('second', { binId: 'bin' }),
      editTicket('first', { date: '2026-10-13' }),
    );
    const years = ['early', 'theirs', 'first', 'second'].map((id) => farm.row('tickets', id).cropYear);
    expect(years).toEqual([2026, 2026, 2025, 2026]);
  });
});

it.each([
  ['corn', 14, 1000],
  ['corn', 21, 928],
  ['corn', 32.5, 770],
  ['milo', 32.5, 790],
])('insurance counts 56,000 lb of %s at %f%% as %i bu', (crop, moisturePct, bushels) => {
  const load = { netLbs: 56_000, standardLbsPerBu: 56, baseMoisturePct: 15, moisturePct };
  expect(insuranceBushels(crop, load)).toBe(bushels);
});

it('tallies a day of harvest by field and by truck', async () => {
  const farm = await sharedFarm(
    move('in', { binId: 'bin', type: 'in', fieldId: 'creek', netLbs: 56_000, moisturePct: 15, truck: 'Red' }),
    addTicket('1', { fieldId: 'creek', moisturePct: 18, truck: 'red' }),
    addTicket('2', { source: 'field' }),
    addTicket('3', { binId: 'bin', truck: 'Red' }),
  );
  expect(await harvestDay(farm, '2026-10-12')).toMatchObject({
    crops: [{ loads: 3, bushels: 2000, moisturePct: 16 }],
    fields: [
      { fieldId: 'creek', bushels: 1500 },
      { fieldId: null, moisturePct: null },
    ],
    trucks: [
      { truck: 'Red', loads: 2 },
      { truck: null, loads: 1 },
    ],
  });
});

import { describe, expect, it } from 'vitest';
import type { CommandInput } from '../catalog/commands';
import { addBin, addBuyer, addTicket, editTicket, move, seasonFarm, TestFarm, voidTicket } from '../testing';
import { landlordsOf, landlordStatement } from './landlord';
import { productionOf } from './production';

async function farmWith(fields: Record<string, CommandInput<'field.save'>['changes']>) {
  const farm = new TestFarm();
  for (const command of [addBuyer('coop'), addBin('bin', 10_000), addBin('other', 10_000)])
    await farm.must(command);
  for (const [id, changes] of Object.entries(fields)) {
    await farm.must({ name: 'field.save', input: { id, isNew: true, changes: { name: id, ...changes } } });
  }
  return farm;
}

const harvest = (id: string, bushels: number, fieldId?: string) =>
  move(id, { binId: 'bin', type: 'in', crop: 'corn', bushels, fieldId });

describe('production', () => {
  it("counts each of the season's bushels once", async () => {
    const { crops, unplaced } = await productionOf(await seasonFarm(), 2025);
    expect(unplaced).toMatchObject([{ crop: 'soybeans', netBushels: 885 }]);
    expect(crops).toMatchObject([
      {
        crop: 'corn',
        toBinsBu: 8000,
        toBuyersBu: 2834.4,
        bushels: 10_834.4,
        ticketIds: ['T03', 'T04', 'T05'],
      },
      { crop: 'soybeans', toBinsBu: 1850, toBuyersBu: 0, bushels: 1850 },
      { crop: 'wheat', bushels: 945.84, buPerAcre: null },
    ]);
  });

  it('leaves out transfers, returns, loads from a bin, opening balances, drafts, voids and other years', async () => {
    const farm = await farmWith({ home: { acres: 40 } });
    const fieldId = 'home';
    for (const command of [
      harvest('counted', 7000, fieldId),
      move('transfer', { binId: 'bin', type: 'transfer', toBinId: 'other', bushels: 1000 }),
      move('found', { binId: 'bin', type: 'adjust', bushels: 50 }),
      harvest('mistake', 100, fieldId),
      { name: 'movement.void', input: { id: 'mistake', reason: 'Twice' } } as const,
      addTicket('from-bin', { fieldId, binId: 'bin' }),
      editTicket('from-bin', { netBushels: 400 }),
      addTicket('opening', { fieldId, isOpeningBalance: true }),
      addTicket('draft', { fieldId, status: 'draft' }),
      addTicket('void', { fieldId }),
      voidTicket('void'),
      addTicket('old-crop', { fieldId, cropYear: 2025 }),
      addTicket('hauled', { fieldId }),
    ])
      await farm.must(command);
    const { fields, loads } = await productionOf(farm, 2026);
    expect(loads.map(({ id }) => id)).toEqual(['counted', 'hauled']);
    expect(fields).toMatchObject([{ bushels: 7500, acres: 40, buPerAcre: 187.5 }]);
  });

  it('counts an In that was held for want of room', async () => {
    const farm = await farmWith({});
    await farm.must(harvest('too-much', 12_000), { arrival: 'pushed' });
    expect(farm.row('movements', 'too-much').status).toBe('held');
    expect((await productionOf(farm, 2026)).crops).toMatchObject([{ bushels: 12_000 }]);
  });

  it("adds up a unit's fields once each, and gives no yield where acres are missing", async () => {
    const farm = await farmWith({
      east: { acres: 10, insuranceUnit: '0001' },
      west: { acres: 20, insuranceUnit: '0001' },
      creek: { insuranceUnit: '0002' },
    });
    for (const [at, fieldId] of ['east', 'east', 'west', 'creek', undefined].entries())
      await farm.must(harvest(`${at}`, 2000, fieldId));
    const { units, crops } = await productionOf(farm, 2026);
    expect(units).toMatchObject([
      { insuranceUnit: '0001', acres: 30, loads: 3, buPerAcre: 200 },
      { insuranceUnit: '0002', acres: null, buPerAcre: null },
      { insuranceUnit: null, bushels: 2000, buPerAcre: null },
    ]);
    expect(crops).toMatchObject([{ bushels: 10_000, buPerAcre: null }]);
  });
});

describe("a landlord's statement", () => {
  const fields = {
    north: { landlord: 'Ash Trust', landlordSharePct: 33.33 },
    south: { landlord: 'ash trust', landlordSharePct: 50 },
    river: { landlord: 'Birch Farms', landlordSharePct: 50 },
  };
  const split = (bushels: number) => [{ kind: 'landlord', bushels }, { kind: 'storage' }];

  it('shows the share, what was delivered from field or bin, and what is still due', async () => {
    const farm = await farmWith(fields);
    await farm.must(addTicket('1', { fieldId: 'north', netBushels: 500.01, allocations: split(166.65) }));
    await farm.must(addTicket('2', { fieldId: 'north', netBushels: 500.01, allocations: split(166.65) }));
    await farm.must(harvest('stored', 4000, 'south'));
    await farm.must(addTicket('3', { fieldId: 'south', binId: 'bin', allocations: [{ kind: 'landlord' }] }));
    await farm.must(addTicket('4', { fieldId: 'river', allocations: split(250) }));
    const [ash, birch] = await landlordsOf(farm);
    expect([ash.name, birch.name]).toEqual(['Ash Trust', 'Birch Farms']);
    expect((await landlordStatement(farm, ash.id, 2026)).shares).toMatchObject([
      { harvestedBu: 1000.02, shareBu: 333.3, deliveredBu: 333.3, dueBu: 0, ticketIds: ['1', '2'] },
      { harvestedBu: 4000, shareBu: 2000, deliveredBu: 500, dueBu: 1500, ticketIds: ['3'] },
    ]);
  });

  it("points out a landlord's part that names no field", async () => {
    const farm = await farmWith(fields);
    await farm.must(addTicket('1', { allocations: split(100) }));
    expect(await landlordStatement(farm, (await landlordsOf(farm))[0].id, 2026)).toEqual({
      shares: [],
      buyers: [],
      loads: [],
      unnamedTicketIds: ['1'],
    });
  });
});

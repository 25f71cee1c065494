import { expect, test } from 'vitest';
import type { Command } from '../../catalog/commands';
import { describeChanges } from '../../catalog/field-words';
import { pricingOf } from '../../contracts/pricing';
import { addBuyer, addContract, TestFarm } from '../../testing/test-farm';
import { stepsFrom } from '../formats';
import { upgradeCommand } from '../upgrade';

/** An HTA of 5,000 bu with 1,500 priced, which format 1 showed as contracts of 3,500 and 1,500. */
async function partPriced() {
  const farm = new TestFarm();
  const send = (name: string, input: object) =>
    farm.must(upgradeCommand({ name, input }, '2025-10-20', stepsFrom(1)) as Command, { arrival: 'pushed' });
  await farm.must(addBuyer('coop'));
  await farm.must(addContract('H-7', { type: 'hta', bushels: 5000, pricePerBu: null, futuresPrice: 4.9 }));
  await send('contract.price', { id: 'H-7', childId: 'part', bushels: 1500, changes: { basis: -0.35 } });
  return { farm, send };
}

test.each([
  ['unpriced', false],
  ['priced too', true],
])(
  'an unsent edit of the bushels beside a priced part keeps that part, with the rest %s',
  async (_, isPriced) => {
    const { farm, send } = await partPriced();
    if (isPriced) await send('contract.price', { id: 'H-7', childId: 'rest', changes: { basis: -0.3 } });
    await send('contract.save', { id: 'H-7', isNew: false, changes: { bushels: '4,000' } });
    const contract = await farm.get('contracts', 'H-7');
    expect(contract).toMatchObject({ bushels: 5500 });
    expect(contract).not.toHaveProperty('excludesPricedParts');
  },
);

test('an unsent edit of the futures or the fee leaves a priced part at its price', async () => {
  const { farm, send } = await partPriced();
  const changes = { futuresPrice: 5, feePerBu: 0.05, basis: -0.2 };
  await send('contract.save', { id: 'H-7', isNew: false, changes });
  expect(pricingOf(farm.row('contracts', 'H-7')).priced).toMatchObject([
    { bushels: 1500, pricePerBu: 4.55 },
    { bushels: 3500, pricePerBu: 4.75 },
  ]);
});

test('old history names a priced part by its contract, and not as deleted', async () => {
  const { farm } = await partPriced();
  const allocations = [{ id: '1', kind: 'contract', contractId: 'part', bushels: null }];
  expect(await describeChanges(farm, {}, { allocations })).toMatchObject([{ to: 'contract H-7' }]);
});

/** What is still in the field: each planting's expected crop, less what has been hauled, until it is marked harvested. */
import type { FarmReader } from '../kernel/farm-reader';
import { type OwnerTest, oursTest } from '../lists/owners';
import { harvestKey } from '../plantings/balances';
import { loadSizesOf, type Origin } from '../plantings/loads';
import type { Planting } from '../plantings/records';
import { type SharedBushels, shareOut } from '../plantings/shares';
import { DECIMALS, multiply, subtract, sumOf } from '../values/exact';
import { type Group, groupsOf } from './grouping';
import type { Stake } from './stakes';

async function harvestedBu(farm: FarmReader, from: Origin): Promise<number> {
  return sumOf(await loadSizesOf(farm, from), (bushels) => bushels);
}

async function shortOfExpected(farm: FarmReader, planting: Planting): Promise<number> {
  const { acres, expectedYield } = planting;
  if (!acres || !expectedYield) return 0;
  const expectedBu = multiply(acres, expectedYield, DECIMALS.bushels);
  return Math.max(0, subtract(expectedBu, await harvestedBu(farm, planting)));
}

/**
 * Loads that name no field were cut from these plantings too. They first explain what the finished ones fell short by.
 * The rest come off our share of the others, since such a load is all ours.
 */
async function standingOf(
  farm: FarmReader,
  plantings: Group<Planting>,
  isOurs: OwnerTest,
): Promise<SharedBushels[]> {
  const standing: SharedBushels[] = [];
  for (const planting of plantings.filter(({ harvested }) => !harvested))
    standing.push(...shareOut(await shortOfExpected(farm, planting), planting.shares));
  if (!standing.some(({ bushels }) => bushels > 0)) return [];

  let unnamedBu = await harvestedBu(farm, { ...plantings[0], fieldId: null });
  for (const planting of plantings)
    if (planting.harvested && unnamedBu > 0)
      unnamedBu = subtract(unnamedBu, await shortOfExpected(farm, planting));

  const ownFirst = standing.sort((a, b) => Number(a.ownerId !== null) - Number(b.ownerId !== null));
  return ownFirst.map(({ ownerId, bushels }) => {
    const cutBu = isOurs(ownerId) && unnamedBu > 0 ? Math.min(bushels, unnamedBu) : 0;
    unnamedBu = subtract(unnamedBu, cutBu);
    return { ownerId, bushels: subtract(bushels, cutBu) };
  });
}

export async function growing(farm: FarmReader): Promise<Stake[]> {
  const isOurs = await oursTest(farm);
  const stakes: Stake[] = [];
  for (const plantings of groupsOf(await farm.range('plantings', { index: 'byYear' }), harvestKey)) {
    const { crop, cropYear } = plantings[0];
    for (const { ownerId, bushels } of await standingOf(farm, plantings, isOurs))
      stakes.push({ crop, cropYear, ownerId, inFieldBu: bushels });
  }
  return stakes;
}

import { expect, test } from 'vitest';
import { landlordStatement, marketPosition, positionOn, productionOf, valueOnHand } from './reports';
import { DRIVER, OWNER, TestFarm, YEAR_STEPS } from './testing';

async function farmAfter(steps: number) {
  const farm = new TestFarm();
  for (const { commands, position, note } of YEAR_STEPS.slice(0, steps)) {
    for (const command of commands) await farm.must(command);
    expect((await marketPosition(farm, OWNER))[0], note).toMatchObject({ cropYear: 2026, ...position });
  }
  return farm;
}

async function statementsOf(farm: TestFarm) {
  const { crops, others } = await positionOn(farm, '2026-12-31', OWNER);
  const production = await productionOf(farm, 2026);
  return {
    banker: { crops, others },
    yields: production.fields.map(({ field: _field, ...figures }) => figures),
    landlord: (await landlordStatement(farm, 'trust', 2026)).shares.map(
      ({ field: _field, ...share }) => share,
    ),
  };
}

test('the harvest gives its bins, yields, insurance bushels and shares', async () => {
  const farm = await farmAfter(3);
  expect([farm.row('movements', 'C1').bushels, farm.row('bins', 'bin').currentBu]).toEqual([
    929.41, 44_611.68,
  ]);
  expect((await productionOf(farm, 2026)).fields).toMatchObject([
    { bushels: 44_611.68, buPerAcre: 185.9, insuranceBu: 44_544, shareBu: 26_767.2 },
    { bushels: 27_900, buPerAcre: 174.4, insuranceBu: 28_200, shareBu: 27_900 },
  ]);
  expect((await landlordStatement(farm, 'trust', 2026)).loads[0]).toMatchObject({ shareBu: 371.76 });
});

test('the 31 December statement values our grain, and shows the landlord’s apart', async () => {
  const farm = await farmAfter(5);
  const { crops, others, bins, contracts } = await positionOn(farm, '2026-12-31', OWNER);
  expect(bins[0].currentBu).toBe(35_111.68);
  expect(crops).toMatchObject([
    { cropYear: 2026, onHandBu: 34_667.2, leftToSellBu: 24_667.2 },
    { cropYear: 2027, onHandBu: 0, leftToSellBu: -15_000 },
  ]);
  expect(valueOnHand(crops[0], contracts, 4.35).value).toBe(150_802.32);
  expect(others).toEqual([{ ownerId: 'trust', crop: 'corn', cropYear: 2026, bushels: 8344.48 }]);
  expect((await productionOf(farm, 2026)).crops).toMatchObject([{ bushels: 72_511.68 }]);
  expect(await landlordStatement(farm, 'trust', 2026)).toMatchObject({
    shares: [{ dueBu: 17_844.48 }, { field: null, dueBu: -9500 }],
    buyers: [{ buyerId: 'coop', deliveredBu: 9500 }],
  });
});

test('grain that is promised at a price is valued at that price', async () => {
  const { crops, contracts } = await positionOn(await farmAfter(2), '2026-10-15', OWNER);
  // 20,000 at $4.80, and 6,767.20 at $4.35.
  expect(valueOnHand(crops[0], contracts, 4.35)).toMatchObject({ pricedBu: 20_000, value: 125_437.32 });
  expect(valueOnHand(crops[0], contracts, null).value).toBeNull();
});

test('next year’s terms change none of this year’s statements', async () => {
  const [before, after] = [await farmAfter(5), await farmAfter(6)];
  expect(await statementsOf(after)).toEqual(await statementsOf(before));
  // 200 acres at 200, and 160 at 210.
  expect((await marketPosition(after, DRIVER))[1]).toMatchObject({
    ...{ cropYear: 2027, expectedBu: 73_600, leftToSellBu: 58_600 },
    averagePrice: null,
  });
});

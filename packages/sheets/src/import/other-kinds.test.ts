import { homeSummary } from '@grain/ledger';
import { addContract, addTicket, farmWithCorn, OWNER, TestFarm } from '@grain/ledger/testing';
import { describe, expect, test } from 'vitest';
import { importInto, preview, undo } from '../testing/import-into';

const file = (...lines: string[]) => lines.join('\n');

test('fields come with their plantings and their landlord’s share', async () => {
  const farm = new TestFarm();
  const book = (yieldGoal: number) =>
    file(
      "Field,Acres,Crop,Year,Yield Goal (bu/ac),Landlord,Landlord's Share %",
      `North 80,78.5,Corn,2026,${yieldGoal},Miller,0.3333`,
      'North 80,78.5,Beans,2027,60,,',
      'Creek,"1,200",,,,,',
    );
  const plan = await importInto(farm, 'fields', book(200));
  expect(plan).toMatchObject({ added: 3, problems: [] });
  expect([...farm.rows('fields').values()]).toMatchObject([
    { acres: 78.5, landlord: 'Miller' },
    { acres: 1200 },
  ]);
  expect([...farm.rows('plantings').values()]).toMatchObject([
    { cropYear: 2026, crop: 'corn', acres: 78.5, expectedYield: 200, shares: [{ pct: 33.33 }] },
    { cropYear: 2027, crop: 'soybeans', expectedYield: 60 },
  ]);
  const corrected = await importInto(farm, 'fields', book(210));
  expect(corrected).toMatchObject({ added: 0, updated: 1, alreadyThere: 2 });
  await undo(farm, corrected);
  await undo(farm, plan);
  expect(farm.rows('plantings').size).toBe(0);
});

describe('loads to bins', () => {
  const cart = (wetLbs: number) =>
    file(
      'Date,Time,Field,Crop,Truck,Destination,Wet Weight (lb),Dry Weight (lb),Moisture (%)',
      `10/12/2026,2:05 PM,North 80,Corn,Semi 1,Bin 1,${wetLbs},54023,18.0`,
      '10/12/2026,3:05 PM,North 80,Corn,Semi 1,bin #1,28000,28000,15.0',
      '10/12/2026,4:05 PM,North 80,Corn,Semi 1,Riverside Co-op,56000,53648,18.0',
    );
  const inBin = (farm: TestFarm) => farm.row('bins', 'bin').currentBu;

  test('go in as dry bushels, once, and leave a buyer’s loads to the tickets', async () => {
    const farm = await farmWithCorn();
    const plan = await importInto(farm, 'loads', cart(56_000));
    // 56,000 × 82 ÷ 85 ÷ 56 is 964.71.
    expect([plan.added, plan.problems, inBin(farm)]).toMatchObject([
      2,
      [{ row: 4, outcome: 'skipped' }],
      9464.71,
    ]);
    expect((await preview(farm, 'loads', cart(56_000))).batches).toEqual([]);
  });

  test('a corrected one never counts twice, and goes in after an undo', async () => {
    const farm = await farmWithCorn();
    const first = await importInto(farm, 'loads', cart(56_000));
    expect(await preview(farm, 'loads', cart(42_000))).toMatchObject({ added: 0, skipped: 2 });
    await undo(farm, first);
    await importInto(farm, 'loads', cart(42_000));
    expect(inBin(farm)).toBe(9223.53);
  });
});

describe('checks', () => {
  /** $2,250 on each of two contracts, and $2,000 on a spot load. */
  async function owedFarm() {
    const farm = await farmWithCorn();
    for (const id of ['F1', 'F2']) {
      await farm.must(addContract(id, { pricePerBu: 4.5 }));
      await farm.must(addTicket(`7${id.slice(1)}`, { contractId: id }));
    }
    await farm.must(addTicket('73', { unitPrice: 4, date: '2026-10-20' }));
    return farm;
  }
  const owed = async (farm: TestFarm) => (await homeSummary(farm, OWNER)).money?.outstanding;
  const register = (...rows: string[]) =>
    file(
      'Check #,Date,Buyer,Amount,Deductions,Contract,Ticket',
      ...rows.map((row) => row.replace(',', ',11/2/26,Riverside Co-op,')),
    );

  test('rows of one check pay what each names, once, until the import is undone', async () => {
    const farm = await owedFarm();
    const book = register('5041,2200,50,F2', '5041,2000,,,73');
    const plan = await importInto(farm, 'checks', book);
    expect(plan).toMatchObject({ rows: 1, added: 1, problems: [], totals: [{ before: 6500, after: 2250 }] });
    expect([...farm.rows('checks').values()]).toMatchObject([
      { reference: '5041', amount: 4200, deductions: 50 },
    ]);
    expect((await preview(farm, 'checks', book)).batches).toEqual([]);
    expect(await preview(farm, 'checks', register('5041,4300'))).toMatchObject({ added: 0, skipped: 1 });
    await undo(farm, plan);
    expect([await owed(farm), (await preview(farm, 'checks', book)).added]).toEqual([6500, 1]);
  });

  test('one that names nothing pays the oldest sales, and what is over is listed', async () => {
    const farm = await owedFarm();
    const { problems } = await importInto(farm, 'checks', register('1,3000', '2,3600'));
    expect([await owed(farm), problems]).toMatchObject([
      0,
      [{ row: 3, message: expect.stringContaining('$100.00') }],
    ]);
  });

  test('an amount that is repeated down a check’s rows is not added up', async () => {
    const plan = await preview(await owedFarm(), 'checks', register('1,4500,,F1', '1,4500,,F2'));
    expect(plan).toMatchObject({ added: 0, skipped: 1 });
  });
});

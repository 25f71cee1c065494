import { homeSummary, MAX_COMMANDS_PER_VERSION, pastImports } from '@grain/ledger';
import {
  addContract,
  addTicket,
  DRIVER,
  editTicket,
  farmWithCorn,
  OWNER,
  TestFarm,
} from '@grain/ledger/testing';
import { describe, expect, test, vi } from 'vitest';
import { importInto, preview, resultOf, undo } from '../testing/import-into';

const HEAD = 'Ticket,Date,Buyer,Crop,Bushels';
const file = (...lines: string[]) => lines.join('\n');
const CONTRACT = 'Contract,Buyer,Crop,Bushels,Price,Start,End';
const F1 = 'F1,ADM,Corn,5000,4.50,10/1/26,10/31/26';
const tickets = (farm: TestFarm) => [...farm.rows('tickets').values()];
const owed = async (farm: TestFarm) => (await homeSummary(farm, OWNER)).money?.outstanding;
const stored = async (farm: TestFarm) => (await homeSummary(farm, OWNER)).crops[0]?.atElevatorBu ?? 0;

describe('tickets take the place of an opening balance', () => {
  const loads = (...rows: string[]) => file(`${HEAD},Contract`, ...rows.map((row) => `${row},F1`));

  test('so $4,500 owed stays $4,500, and an undo brings the balance back', async () => {
    const farm = new TestFarm();
    await importInto(farm, 'contracts', file(`${CONTRACT},Delivered`, `${F1},1000`));
    const first = await importInto(farm, 'tickets', loads('1,10/2/26,ADM,Corn,600'));
    expect([first.totals, first.problems, await owed(farm)]).toEqual([[], [], 4500]);
    const second = await importInto(
      farm,
      'tickets',
      loads('2,10/3/26,ADM,Corn,400', '3,10/4/26,ADM,Corn,100'),
    );
    expect(await owed(farm)).toBe(4950);
    expect(await importInto(farm, 'contracts', file(`${CONTRACT},Delivered`, `${F1},1000`))).toMatchObject({
      batches: [],
    });

    expect([(await undo(farm, second)).kept, (await undo(farm, first)).kept]).toEqual([[], []]);
    expect(tickets(farm)).toMatchObject([{ isOpeningBalance: true, status: 'reviewed', netBushels: 1000 }]);
  });

  test('but not a load that was hauled after it', async () => {
    const farm = new TestFarm();
    await importInto(farm, 'contracts', file(`${CONTRACT},Delivered`, `${F1},1000`), { today: '2026-10-10' });
    await importInto(farm, 'tickets', loads('1,10/12/26,ADM,Corn,600'));
    expect(await owed(farm)).toBe(7200);
  });

  test('when the tickets came first, and are imported again', async () => {
    const farm = new TestFarm();
    const book = loads('1,10/2/26,ADM,Corn,1000');
    await importInto(farm, 'tickets', book);
    await importInto(farm, 'contracts', file(`${CONTRACT},Status`, `${F1},Filled`));
    expect(await importInto(farm, 'tickets', book)).toMatchObject({ added: 0, updated: 1, problems: [] });
    expect([await owed(farm), await stored(farm)]).toEqual([22_500, 0]);
  });
});

describe('a corrected file', () => {
  const other = '2,10/3/26,ADM,Corn,400';

  test.each([
    ['1,10/2/26,ADM,Corn,510', { label: 'Net bushels' }, 910],
    ['1,10/5/26,ADM,Corn,500', { label: 'Date' }, 900],
    ['7,10/2/26,ADM,Corn,500', { label: 'Ticket number' }, 900],
    ['1,10/2/26,ADM,Corn,500,Rejected', { to: 'Void' }, 400],
  ])('updates its row to %s, once, and that can be undone', async (row, line, bushels) => {
    const farm = new TestFarm();
    await importInto(farm, 'tickets', file(HEAD, '1,10/2/26,ADM,Corn,500', other));
    const corrected = file(`${HEAD},Status`, row, other);
    const plan = await importInto(farm, 'tickets', corrected);
    expect(plan).toMatchObject({
      added: 0,
      updated: 1,
      alreadyThere: 1,
      updates: [{ row: 2, lines: [line] }],
    });
    expect([await stored(farm), (await preview(farm, 'tickets', corrected)).batches]).toEqual([bushels, []]);
    await undo(farm, plan);
    expect(tickets(farm)[0]).toMatchObject({
      ticketNo: '1',
      date: '2026-10-02',
      netBushels: 500,
      status: 'reviewed',
    });
  });

  test('leaves what a person typed, and says so, until it is told to replace it', async () => {
    const farm = await farmWithCorn();
    await farm.must(addTicket('77', { netBushels: 480 }));
    const book = file(HEAD, '77,10/12/26,Riverside Co-op,Corn,490');
    expect(await preview(farm, 'tickets', book)).toMatchObject({
      batches: [],
      problems: [{ outcome: 'kept', settledBy: 'overwrite', message: expect.stringMatching(/490.*480/) }],
    });
    await importInto(farm, 'tickets', book, { overwrite: true });
    expect(tickets(farm)).toMatchObject([{ netBushels: 490 }]);
  });

  test('tells a driver no price', async () => {
    const farm = await farmWithCorn();
    await farm.must(addContract('F1'));
    await farm.must(addTicket('77', { unitPrice: 4.37 }));
    const plan = await preview(
      farm,
      'tickets',
      file(`${HEAD},Contract`, '77,10/12/26,Riverside Co-op,Corn,490,F1'),
      { actor: DRIVER },
    );
    expect([plan.problems.length, JSON.stringify(plan).includes('4.37')]).toEqual([1, false]);
  });

  test.each(['Ticket', 'Date', 'Buyer', 'Crop', 'Moisture'])(
    'completes rows whose %s column was not matched',
    async (heading) => {
      const farm = new TestFarm();
      const book = file(`${HEAD},Moisture`, '1,10/2/26,ADM,Corn,500,15');
      await importInto(farm, 'tickets', book.replace(heading, 'Due'));
      expect(await importInto(farm, 'tickets', book)).toMatchObject({ added: 0, updated: 1 });
      expect(tickets(farm)).toMatchObject([
        { status: 'reviewed', ticketNo: '1', date: '2026-10-02', moisturePct: 15 },
      ]);
    },
  );

  test('is not one whose loads are numbered from 1 again', async () => {
    const farm = new TestFarm();
    await importInto(farm, 'tickets', file(HEAD, '1,10/2/26,ADM,Corn,500'));
    expect(await preview(farm, 'tickets', file(HEAD, '1,10/9/26,ADM,Corn,640'))).toMatchObject({
      added: 1,
      updated: 0,
    });
  });

  test('updates a contract and what was delivered on it', async () => {
    const farm = new TestFarm();
    await importInto(farm, 'contracts', file(`${CONTRACT},Delivered`, `${F1},1000`));
    const plan = await importInto(
      farm,
      'contracts',
      file(`${CONTRACT},Delivered`, 'F1,ADM,Corn,6000,4.60,10/1/26,10/31/26,100'),
    );
    expect([plan.updated, farm.rows('contracts').size, await owed(farm)]).toEqual([1, 1, 460]);
    expect([(await undo(farm, plan)).kept, await owed(farm)]).toEqual([[], 4500]);
  });
});

test('the preview’s totals are what Home then shows, over several batches', async () => {
  const farm = await farmWithCorn();
  await farm.must(addContract('F1', { bushels: 5000, pricePerBu: 4.5 }));
  const ends = ['F1,,Bin 1', ',4.00', ''];
  const rows = Array.from(
    { length: 600 },
    (_, at) => `${at + 1},10/12/26,Riverside Co-op,Corn,10,${ends[at % 3]}`,
  );
  const { totals, batches } = await importInto(farm, 'tickets', file(`${HEAD},Contract,Price,Bin`, ...rows));
  expect(totals.map(({ label, before, after }) => [label, before, after])).toEqual([
    ['Corn in bins', 8000, 6000],
    ['Corn left to deliver', 5000, 3000],
    ['Corn unsold at the elevator', 0, 2000],
    ['Owed to the farm', 0, 17_000],
  ]);
  expect([await owed(farm), await stored(farm)]).toEqual([17_000, 2000]);
  expect(batches.every(({ length }) => length <= MAX_COMMANDS_PER_VERSION)).toBe(true);
  expect(await pastImports(farm)).toMatchObject([{ kind: 'tickets', added: 600 }]);
});

test('a preview does not read the other tickets of its days', async () => {
  const farm = await farmWithCorn();
  await farm.must(addTicket('77'));
  const range = vi.spyOn(farm, 'range');
  await preview(farm, 'tickets', file(HEAD, '78,10/12/26,Riverside Co-op,Corn,490'));
  expect((await Promise.all(range.mock.results.map(({ value }) => value))).flat()).not.toContainEqual(
    farm.row('tickets', '77'),
  );
});

describe('an undo', () => {
  test('takes out loads, draws and new buyers, and the file can be imported again', async () => {
    const farm = await farmWithCorn();
    const book = file(`${HEAD},Bin #`, '1,10/12/26,ADM,Corn,500,1');
    const { totals } = await undo(farm, await importInto(farm, 'tickets', book));
    expect(totals[0]).toMatchObject({ label: 'Corn in bins', before: 7500, after: 8000 });
    expect([tickets(farm), farm.rows('buyers').size, await pastImports(farm)]).toEqual([[], 1, []]);
    await importInto(farm, 'tickets', book);
    expect(farm.row('bins', 'bin').currentBu).toBe(7500);
  });

  test('keeps a ticket that was edited since, and waits for a contract’s loads to go first', async () => {
    const farm = new TestFarm();
    const contracts = await importInto(farm, 'contracts', file(CONTRACT, F1));
    const loads = await importInto(
      farm,
      'tickets',
      file(`${HEAD},Contract`, '1,10/2/26,ADM,Corn,500,F1', '2,10/2/26,ADM,Corn,400'),
    );
    await farm.must(editTicket(loads.sample[1]!.id, { moisturePct: 15 }));
    expect((await undo(farm, contracts)).kept).toEqual([expect.stringMatching(/^Contract F1: /)]);
    expect(await undo(farm, loads)).toMatchObject({
      undone: 1,
      kept: ['Ticket 2: It was changed after the import'],
    });
    expect([(await undo(farm, contracts)).undone, farm.rows('contracts').size]).toEqual([1, 0]);
  });

  test('empties a bin, which the right file then opens', async () => {
    const farm = new TestFarm();
    await undo(farm, await importInto(farm, 'bins', 'Bin #,Capacity,Crop,Bushels\n1,9000,Corn,5000'));
    await importInto(farm, 'bins', 'Bin,Capacity,Crop,Bushels\nBin 1,9000,Corn,500');
    expect([...farm.rows('bins').values()]).toMatchObject([{ name: 'Bin 1', currentBu: 500 }]);
  });
});

describe('a status means what it says', () => {
  test.each([
    ['Status', 'Cash', 'reviewed', 'spot'],
    ['Status', 'Sold', 'reviewed', 'spot'],
    ['Status', 'Paid', 'reviewed', 'spot'],
    ['Contract', 'SPOT', 'reviewed', 'spot'],
    ['Disposition', 'Open storage', 'reviewed', 'storage'],
    ['Status', 'Rejected', 'void', 'storage'],
    ['Status', 'Pending', 'draft', 'storage'],
  ])('%s %s', async (heading, word, status, kind) => {
    const { tickets } = await resultOf(
      'tickets',
      file(`${HEAD},${heading}`, `1,10/2/26,ADM,Corn,500,${word}`),
    );
    expect(tickets).toMatchObject([{ status, allocations: [{ kind }] }]);
  });

  test('and one that is not known is listed', async () => {
    const { problems } = await resultOf('tickets', file(`${HEAD},Status`, '1,10/2/26,ADM,Corn,500,Rerouted'));
    expect(problems).toEqual([expect.stringContaining('“Rerouted”: This word is not known')]);
  });

  test('an HTA’s price is its futures, and a basis contract’s its basis', async () => {
    const rows = [
      `${F1},HTA,`,
      'B1,ADM,Corn,5000,-0.35,11/1/26,11/30/26,Basis,',
      'H2,ADM,Corn,5000,4.50,12/1/26,12/31/26,HTA,-0.30',
    ];
    const { contracts, problems } = await resultOf('contracts', file(`${CONTRACT},Type,Basis`, ...rows));
    expect(contracts).toMatchObject([
      { pricePerBu: null, futuresPrice: 4.5 },
      { pricePerBu: null, basis: -0.35 },
    ]);
    expect(problems).toEqual([expect.stringContaining('the futures or the cash price')]);
  });
});

test('a contract for next year’s crop is signed by today', async () => {
  const farm = new TestFarm();
  await importInto(farm, 'contracts', file(CONTRACT, 'N1,ADM,Corn,5000,4.50,10/1/27,10/31/27'));
  expect([...farm.rows('contracts').values()]).toMatchObject([
    { cropYear: 2027, signedOn: expect.stringMatching(/^2026/) },
  ]);
});

test('a second contract numbered “Cash” is another contract', async () => {
  const farm = new TestFarm();
  await importInto(farm, 'contracts', file(CONTRACT, 'Cash,ADM,Corn,5000,4.50,10/1/26,10/31/26'));
  const plan = await importInto(
    farm,
    'contracts',
    file(CONTRACT, 'Cash,ADM,Corn,1000,4.70,10/5/26,10/31/26'),
  );
  expect(plan).toMatchObject({ added: 1, updated: 0 });
});

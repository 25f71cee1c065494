import { type Command, MAX_COMMANDS_PER_VERSION } from '@grain/ledger';
import {
  addBuyer,
  addContract,
  addTicket,
  BOOKKEEPER,
  DRIVER,
  editTicket,
  farmWithCorn,
  TestFarm,
  voidTicket,
} from '@grain/ledger/testing';
import { describe, expect, test, vi } from 'vitest';
import { importInto, preview, resultOf, sample } from '../testing/import-into';

const HEAD = 'Ticket,Date,Buyer,Crop,Bushels';
const loads = (...rows: string[]) => [HEAD, ...rows].join('\n');
const count = (farm: TestFarm, table: 'tickets' | 'buyers' | 'contracts') => farm.rows(table).size;

test('complete rows are Reviewed, incomplete ones Drafts, and invalid ones left out with their buyers', async () => {
  const farm = new TestFarm();
  const file = loads(
    '1,5/8/26,ADM,Corn,500',
    '2,,adm,Corn,400',
    '3,5/8/26,Bunge,Corn,-5',
    '4,5/8/26,CGB,Spelt,5',
  );
  const plan = await importInto(farm, 'tickets', file);
  expect(plan).toMatchObject({
    rows: 4,
    added: 2,
    drafts: 1,
    skipped: 2,
    bushels: 500,
    notes: ['New buyer: ADM.'],
  });
  expect(plan.problems).toMatchObject([
    { row: 3, outcome: 'draft', message: 'Enter the date' },
    {
      row: 4,
      outcome: 'skipped',
      column: 'Bushels',
      value: '-5',
      message: 'Bushels “-5”: Net bushels must be more than 0',
    },
    { row: 5, outcome: 'skipped', column: 'Crop', value: 'Spelt' },
  ]);
  expect([count(farm, 'tickets'), count(farm, 'buyers')]).toEqual([2, 1]);
});

test("rows move contracts and bins by the ledger's rules, each seeing those before it", async () => {
  const farm = await farmWithCorn();
  await farm.must(addContract('F-101', { bushels: 1500 }));
  const row = (no: number, crop: string, contract: string) =>
    `${no},10/12/26,riverside coop,${crop},900,${contract},1`;
  const rows = [row(1, 'YC', 'f-101'), row(2, 'YC', 'F-101'), row(3, 'YSB', 'F-101'), row(4, 'YC', 'X-9')];
  const { problems } = await importInto(farm, 'tickets', [`${HEAD},Contract,Bin`, ...rows].join('\n'));
  expect(problems).toMatchObject([
    { row: 3, outcome: 'saved', message: 'This puts contract F-101 over by 300 bu.' },
    {
      row: 4,
      outcome: 'skipped',
      message: expect.stringContaining('is for corn, and this grain is soybeans'),
    },
    { row: 5, outcome: 'saved', message: expect.stringContaining('no contract “X-9”') },
  ]);
  expect([farm.row('contracts', 'F-101').deliveredBu, farm.row('bins', 'bin').currentBu]).toEqual([
    1800, 5300,
  ]);
});

test('a long file comes to the same whether it is previewed whole or saved a batch at a time', async () => {
  const row = (no: number, rest: string) => `${no},10/12/26,${rest}`;
  const file = [
    `${HEAD},Contract,Bin`,
    row(1, 'Riverside Co-op,Corn,4000,F-101,Bin 1'),
    row(2, 'Bunge,Corn,-5'),
    ...Array.from({ length: MAX_COMMANDS_PER_VERSION }, (_, at) => row(at + 3, 'ADM,Corn,1')),
    row(1, 'Riverside Co-op,Corn,4500,F-101,Bin 1'),
    row(2, 'Bunge,Corn,5'),
  ].join('\n');
  const farm = await farmWithCorn();
  await farm.must(addContract('F-101'));

  const { batches, ...previewed } = await preview(farm, 'tickets', file);
  expect(previewed.problems.slice(1).map(({ message }) => message)).toEqual([
    'Ticket 1 from Riverside Co-op is already saved.',
    'This puts contract F-101 over by 3,500 bu.',
    expect.stringContaining('the bin needs a count'),
  ]);
  const saved: Command[] = [];
  async function save(batch: Command[]) {
    for (const command of batch) await farm.must(command);
    saved.push(...batch);
  }
  expect(await preview(farm, 'tickets', file, { save })).toEqual({ ...previewed, batches: [] });
  expect(saved).toEqual(batches.flat());
});

test('a contract and what was delivered on it are saved together', async () => {
  const rows = Array.from({ length: 260 }, (_, at) => `F${at},ADM,Corn,5000,10/1/26,10/31/26,100`);
  const file = ['Contract,Buyer,Crop,Bushels,Start,End,Delivered', ...rows].join('\n');
  const farm = new TestFarm();
  const versions: Command[][] = [];
  async function save(commands: Command[]) {
    for (const command of commands) await farm.must(command);
    versions.push(commands);
  }

  await preview(farm, 'contracts', file, { save });

  expect(versions.map(({ length }) => length)).toEqual([MAX_COMMANDS_PER_VERSION - 1, 22]);
  expect(versions[1]![0]!.name).toBe('contract.save');
});

test('a file with a wrong column is refused before any of it is saved', async () => {
  const file = loads(...Array.from({ length: 1100 }, (_, at) => `1,5/8/26,ADM,Corn,${at + 1}`));
  const save = vi.fn();
  await expect(preview(new TestFarm(), 'tickets', file, { save })).rejects.toThrow('Check which column');
  expect(save).not.toHaveBeenCalled();
});

test("a load hauled to the farm's own bin is not a ticket", async () => {
  const { problems } = await preview(
    await farmWithCorn(),
    'tickets',
    'Load ID,Timestamp,To,Crop,Bushels\n7,3/13/26 1:39 PM,Bin 1,Corn,900',
  );
  expect(problems).toMatchObject([
    { outcome: 'skipped', message: expect.stringContaining('one of your bins') },
  ]);
});

test('a file with no buyer or crop takes the ones given', async () => {
  const plan = await preview(new TestFarm(), 'tickets', 'Ticket,Date,Bushels\n1,5/8/26,5', {
    buyer: 'ADM',
    crop: 'Corn',
  });
  expect(plan).toMatchObject({ drafts: 0, sample: [{ buyer: 'ADM', crop: 'Corn' }] });
});

test('a file of the wrong kind is refused, with the headings that it has', async () => {
  await expect(preview(new TestFarm(), 'contracts', sample('tickets'))).rejects.toThrow(
    /contract number.*“Ticket #”/,
  );
  await expect(preview(new TestFarm(), 'tickets', sample('contracts'))).rejects.toThrow(
    'ticket number or date',
  );
});

test('without finance, a row with a price is refused and the rest go in', async () => {
  const plan = await importInto(new TestFarm(), 'tickets', sample('tickets'), { actor: DRIVER });
  expect(plan).toMatchObject({ added: 2, skipped: 3 });
  expect(plan.problems[0]?.message).toContain('finance permission');
});

describe('importing twice adds nothing', () => {
  test('two like rows are two loads, and a third is new only in a file with three', async () => {
    const farm = new TestFarm();
    const row = '1,5/8/26,ADM,Corn,500';
    expect(await importInto(farm, 'tickets', loads(row, row))).toMatchObject({
      added: 2,
      problems: [{ row: 3, outcome: 'saved' }],
    });
    expect(await importInto(farm, 'tickets', loads(row, row))).toMatchObject({
      alreadyThere: 2,
      batches: [],
    });
    expect(await importInto(farm, 'tickets', loads(row, row, row))).toMatchObject({
      added: 1,
      alreadyThere: 2,
    });
  });

  test('after its tickets were edited or voided and their buyer renamed', async () => {
    const farm = new TestFarm();
    const [first, second] = (await importInto(farm, 'tickets', sample('tickets'))).sample;
    await farm.must(editTicket(first!.id, { ticketNo: '9', netBushels: 1 }));
    await farm.must(voidTicket(second!.id));
    const id = farm.row('tickets', first!.id).buyerId!;
    await farm.must({ name: 'buyer.save', input: { id, isNew: false, changes: { name: 'Renamed' } } });
    expect((await preview(farm, 'tickets', sample('tickets'))).batches).toEqual([]);
  });

  test('against tickets that were typed or scanned, however the file spells them', async () => {
    const farm = new TestFarm();
    await farm.must(addBuyer('coop', 'ADM Decatur'));
    await farm.must(addTicket('0077'));
    await farm.must(addTicket('78', { netBushels: 480 }));
    const rows = [
      '77,10/12/26,ADM,Corn,500',
      '78,10/12/26,adm decatur,Corn,500',
      '77,10/12/26,Bunge,Corn,500',
    ];
    expect(await preview(farm, 'tickets', loads(...rows))).toMatchObject({
      alreadyThere: 2,
      sample: [{ buyer: 'Bunge' }],
    });
    const weighed = 'Ticket,Date,Buyer,Crop,Gross,Tare\n78,10/12/26,ADM Decatur,Corn,60000,32000';
    expect(await preview(farm, 'tickets', weighed)).toMatchObject({ alreadyThere: 1 });
  });

  test.each(['tickets', 'contracts'] as const)(
    'when two devices import the same %s with no signal',
    async (kind) => {
      const [office, truck] = [
        await preview(new TestFarm(), kind, sample(kind)),
        await preview(new TestFarm(), kind, sample(kind)),
      ];
      const server = new TestFarm();
      for (const command of [...office.batches.flat(), ...truck.batches.flat()])
        await server.must(command, { arrival: 'pushed' });
      expect([count(server, kind), count(server, 'tickets')]).toEqual(kind === 'tickets' ? [5, 5] : [3, 1]);
      expect([...server.rows('tickets').values()].filter(({ flagged }) => flagged)).toEqual([]);
    },
  );

  test('a contract that was typed is known, and one that has changed since is not doubled', async () => {
    const farm = await farmWithCorn();
    await farm.must(addContract('417'));
    await farm.must(addContract('B-202', { bushels: 2000 }));
    const plan = await preview(farm, 'contracts', sample('contracts'), { actor: BOOKKEEPER });
    expect(plan).toMatchObject({
      added: 1,
      alreadyThere: 2,
      problems: [
        { row: 2, outcome: 'kept' },
        { row: 3, outcome: 'kept', message: expect.stringContaining('2,000 bu in the farm') },
      ],
    });
  });
});

describe('opening balances', () => {
  test('a part-delivered contract gets one marked ticket with bushels and no weights', async () => {
    const farm = new TestFarm();
    await importInto(
      farm,
      'contracts',
      'Contract,Buyer,Crop,Bushels,Remaining,Start,End\n7,ADM,Corn,5000,3200,10/1/26,10/31/26',
    );
    expect([...farm.rows('tickets').values()]).toMatchObject([
      {
        isOpeningBalance: true,
        status: 'reviewed',
        ticketNo: null,
        netLbs: null,
        netBushels: 1800,
        date: '2026-10-31',
      },
    ]);
    const { notes } = await preview(farm, 'tickets', `${HEAD},Contract\n1,10/2/26,ADM,Corn,900,7`);
    expect(notes).toEqual([expect.stringContaining('take the place of its opening balance')]);
  });

  test("a bin's is a count, made once, which older loads leave alone", async () => {
    const farm = await farmWithCorn();
    const file =
      'Bin,Capacity,Crop,Bushels\nBin 1,10000,Corn,1\nBin 2,"6,000",Beans,"1,850"\nBin 3,3000,Empty,0';
    expect(await importInto(farm, 'bins', file)).toMatchObject({ added: 2, alreadyThere: 1, problems: [] });
    await importInto(farm, 'tickets', `${HEAD},Bin\n1,10/2/26,ADM,Beans,900,Bin 2`);
    expect(await importInto(farm, 'bins', file, { today: '2026-12-02' })).toMatchObject({ added: 0 });
    expect([...farm.rows('bins').values()].map(({ currentBu }) => currentBu)).toEqual([8000, 1850, 0]);
  });
});

describe('what looks like something else', () => {
  test("another program's Record ID is not one of ours", async () => {
    const farm = new TestFarm();
    await importInto(farm, 'tickets', `Record ID,${HEAD}\n1,70,5/8/26,ADM,Corn,500`);
    expect(await preview(farm, 'tickets', `Record ID,${HEAD}\n1,71,5/9/26,ADM,Corn,400`)).toMatchObject({
      added: 1,
    });
  });

  test("a day's total is no load, though it has a date", async () => {
    const file = loads('1,5/8/26,ADM,Corn,500', '2,5/8/26,ADM,Corn,400', 'Daily total,5/8/26,ADM,Corn,900');
    expect(await preview(new TestFarm(), 'tickets', file)).toMatchObject({ added: 2, bushels: 900 });
  });

  test('a contract whose number looks like an average is no total', async () => {
    const rows = ['AVG-1024', 'SUM 26'].map((number) => `${number},ADM,Corn,5000,10/1/26,10/31/26`);
    const file = ['Contract,Buyer,Crop,Bushels,Start,End', ...rows].join('\n');
    expect(await preview(new TestFarm(), 'contracts', file)).toMatchObject({ added: 2 });
  });

  test('a moisture of 0 was never measured, and YC at 56 pounds is corn', async () => {
    const { tickets } = await resultOf('tickets', `${HEAD},Moisture,Lbs per bu\n1,5/8/26,ADM,YC,500,0,56`);
    expect(tickets).toMatchObject([{ moisturePct: null, crop: 'Corn' }]);
  });

  test('a contract that a file lists twice is saved, and listed to check', async () => {
    const row = '7,ADM,Corn,5000,10/1/26,10/31/26';
    const file = `Contract,Buyer,Crop,Bushels,Start,End\n${row}\n${row}`;
    expect((await preview(new TestFarm(), 'contracts', file)).problems).toMatchObject([
      { row: 3, outcome: 'saved', value: '7' },
    ]);
  });

  test('a bin that a file lists twice is one bin', async () => {
    const file = 'Bin,Capacity,Crop,Bushels\nBin 1,9000,Corn,500\nbin 1,9000,Corn,700';
    expect(await preview(new TestFarm(), 'bins', file)).toMatchObject({
      added: 1,
      problems: [{ row: 3, outcome: 'skipped' }],
    });
  });
});

test('a row dated in the future, or with a load that no truck carries, is left out with the reason', async () => {
  const file = loads('1,12/28/26,ADM,Corn,500', '2,5/8/26,ADM,Corn,54589', '3,5/8/26,ADM,Corn,545.89');
  expect(await importInto(new TestFarm(), 'tickets', file)).toMatchObject({
    added: 1,
    problems: [
      { row: 2, message: 'Dec 28, 2026 has not come yet.' },
      { row: 3, message: '54,589 bu is more than any truck holds.' },
    ],
  });
});

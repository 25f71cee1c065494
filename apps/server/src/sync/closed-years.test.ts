/** The simulator's work, dated at random on both sides of a closed year's end. */
import { cashByYear, type Command, itemsOf, positionOn, productionOf, tieOut } from '@grain/ledger';
import { addBin, addBuyer, BOOKKEEPER, DRIVER, OWNER, TestFarm } from '@grain/ledger/testing';
import { expect, test } from 'vitest';
import { Dice } from './testing/simulator/dice';
import { chooseWork } from './testing/simulator/work';

const YEARS_END = '2026-12-31';
const OLD_DAYS = ['2026-10-05', '2026-10-12', YEARS_END];
const NEW_DAYS = ['2027-09-01', '2027-09-10'];
/** What a report carries along from today's rows, to name its figures by: no sum is made of these. */
const LABELS = ['bin', 'field', 'crop', 'owner', 'capacityBu', 'entry', 'allocations', 'unitPrice'];

/** Every figure that is not zero, with the names and ids around it. */
function figuresIn(report: unknown, path = ''): string[] {
  if (typeof report === 'number') return report === 0 ? [] : [`${path} ${report}`];
  if (typeof report !== 'object' || report === null) return [];
  if (Array.isArray(report)) return report.flatMap((item) => figuresIn(item, path)).sort();
  const about = ['id', 'bin', 'field', 'crop', 'buyerId', 'ownerId'].flatMap(
    (key) => report[key]?.id ?? report[key] ?? [],
  );
  return Object.entries(report).flatMap(([key, value]) =>
    LABELS.includes(key) ? [] : figuresIn(value, `${path}(${about}).${key}`),
  );
}

async function reportsOf(farm: TestFarm) {
  return figuresIn({
    position: await positionOn(farm, YEARS_END, OWNER),
    production: await productionOf(farm, 2026),
    tieOut: await tieOut(farm, { from: '2026-01-01', to: YEARS_END }),
    cash: await cashByYear(farm, 2026, 2026),
  });
}

/** Changes to what every year's reports read, which the simulator makes too seldom. */
async function chooseSetup({ int, chance, pick, uuid }: Dice, farm: TestFarm) {
  const [field, owner] = [pick(await itemsOf(farm, 'fields')), pick(await itemsOf(farm, 'owners'))];
  const planting = pick([...farm.rows('plantings').values()]);
  const edit = (name: string, id: string | undefined, changes: object) => ({
    name,
    input: { id, isNew: false, changes },
  });
  const shares = [{ ownerId: owner?.id, pct: int(1, 50) }];
  const planted = {
    fieldId: field?.id,
    cropYear: int(2026, 2027),
    crop: 'corn',
    acres: 80,
    expectedYield: 200,
    shares,
  };
  return pick([
    { name: 'planting.save', input: { id: uuid(), isNew: true, changes: planted } },
    { name: 'planting.delete', input: { id: planting?.id } },
    { name: 'planting.copyForward', input: { id: uuid(), cropYear: 2027 } },
    edit(
      'planting.save',
      planting?.id,
      pick([{ shares }, { acres: int(50, 99) }, { harvested: chance(50) }])!,
    ),
    edit('field.save', field?.id, { acres: int(50, 99), landlord: 'Trust', landlordSharePct: int(1, 50) }),
    edit('field.save', field?.id, { insuranceUnit: `${int(1, 2)}` }),
    edit('owner.save', owner?.id, { isOurs: chance(50) }),
  ]) as Command;
}

test.each(Array.from({ length: Number(process.env.SEEDS ?? 12) }, (_, at) => at + 1))(
  'a closed year’s reports never change without an Owner’s yes or a flag: seed %i',
  async (seed) => {
    const dice = new Dice(seed);
    const farm = new TestFarm();
    const home = {
      name: 'field.save',
      input: { id: 'home', isNew: true, changes: { name: 'Home', landlord: 'Trust', landlordSharePct: 25 } },
    };
    for (const command of [addBuyer('coop'), addBin('a', 5000), addBin('b', 20_000), home as Command])
      await farm.must(command);

    async function act(days: string[], today: string) {
      const actor = dice.pick([OWNER, OWNER, BOOKKEEPER, DRIVER])!;
      const chosen = dice.chance(10)
        ? await chooseSetup(dice, farm)
        : await chooseWork(dice, farm, actor, dice.uuid());
      if (!chosen || chosen.name === 'books.save') return undefined;
      const command = JSON.parse(JSON.stringify(chosen).replace(/2026-10-1\d/g, () => dice.pick(days)!));
      const how = { actor, today, arrival: dice.chance(25) ? 'pushed' : 'asked' } as const;
      let outcome = await farm.run(command, how);
      const confirm: string[] = [];
      while (!outcome.ok && outcome.refusal.warnings && dice.chance(80)) {
        confirm.push(outcome.refusal.code);
        outcome = await farm.run(command, { ...how, confirm });
      }
      const isFlagged = outcome.ok && outcome.notices.some(({ code }) => code === 'closed_books');
      if (isFlagged) expect([...farm.rows('lateChanges').values()].some(({ flagged }) => flagged)).toBe(true);
      const hasYes = outcome.ok && actor === OWNER && confirm.includes('closed_books');
      return { command, isExcused: isFlagged || hasYes };
    }

    for (let step = 0; step < 100; step++) await act(OLD_DAYS, YEARS_END);
    await farm.must({
      name: 'books.save',
      input: { id: 'books', isNew: false, changes: { closedThrough: YEARS_END } },
    });
    let reports = await reportsOf(farm);
    expect(reports.length).toBeGreaterThan(50);
    for (let step = 0; step < 150; step++) {
      const acted = await act(dice.chance(70) ? NEW_DAYS : OLD_DAYS, '2027-09-20');
      const now = await reportsOf(farm);
      const moved = {
        gone: reports.filter((each) => !now.includes(each)),
        come: now.filter((each) => !reports.includes(each)),
      };
      if (!acted?.isExcused) expect(moved, JSON.stringify(acted?.command)).toEqual({ gone: [], come: [] });
      reports = now;
    }
  },
);

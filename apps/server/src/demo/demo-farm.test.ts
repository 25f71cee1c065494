import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { entryOf, homeSummary, isOverdue, MemoryFarm, newMember, Posting, unpaidLoads } from '@grain/ledger';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Client } from '../testing/client';
import { spawnCli } from '../testing/server-process';
import { writeSeason } from './season';

test.each(['2027-01-06', '2027-06-30', '2027-10-15', '2027-12-19', '2027-12-20', '2028-02-29'])(
  'on %s the ledger takes the whole season, and it has something of everything',
  async (today) => {
    const people = {
      owner: newMember({ id: 'owner', displayName: 'Owner', email: '' }, 'owner', today),
      driver: newMember({ id: 'driver', displayName: 'Driver', email: '' }, 'employee', today),
    };
    const posting = new Posting(new MemoryFarm());
    for (const [at, { day, by, command }] of writeSeason(today).entries.entries()) {
      expect(day <= today).toBe(true);
      const context = {
        actor: people[by],
        arrival: 'asked',
        now: day,
        today: day,
        entry: entryOf(at, 0),
      } as const;
      expect(await posting.run(command, context), `${command.name} on ${day}`).toMatchObject({ ok: true });
    }
    await posting.finish();

    const { farm } = posting;
    const home = await homeSummary(farm, people.owner);
    expect((await farm.range('tickets', { index: 'byDate' })).length).toBeGreaterThanOrEqual(60);
    expect(home.drafts).toHaveLength(2);
    expect(home.bins.filter((bin) => bin.needsCount).map((bin) => bin.name)).toEqual(['Wet bin']);
    expect(new Set(home.openContracts.map((contract) => contract.type)).size).toBe(4);
    expect(home.openContracts.filter((contract) => isOverdue(contract, today))).toHaveLength(1);
    expect(home.crops.filter((crop) => crop.atElevatorBu > 0)).toHaveLength(2);
    expect(home.money).toMatchObject({ advancesOnUnpriced: 7500, overpaid: 0 });
    const short = (await unpaidLoads(farm)).filter(({ sale }) => sale.contractId === 'F-1042');
    expect(short.map(({ unpaidBu }) => unpaidBu)).toEqual([20, short[1]?.bushels]);
  },
);

test('the command prints a sign-in that works, touches no real data, and leaves nothing behind', async () => {
  const temp = await mkdtemp(join(tmpdir(), 'grain-demo-test-'));
  const realData = join(temp, 'real');
  const cli = spawnCli(['demo'], {
    PORT: '0',
    TMPDIR: temp,
    DATA_DIR: realData,
    DATABASE_URL: 'not for a demo',
  });
  onTestFinished(async () => {
    cli.child.kill('SIGKILL');
    await rm(temp, { recursive: true, force: true });
  });
  await vi.waitFor(() => expect(cli.output.stdout, cli.output.stderr).toContain('Ctrl-C'), 80_000);

  const printed = (label: string) => new RegExp(`${label} +(\\S+)`).exec(cli.output.stdout)?.[1] ?? '';
  const url = printed('running at');
  const { token } = await new Client(url).post('/auth/sign-in', {
    email: printed('Driver'),
    password: printed('Password'),
  });
  const [farm] = await new Client(url, token).list('/farms');
  expect(farm).toMatchObject({ role: 'employee', canFinance: false });
  const driver = new Client(url, token).under(`/farms/${farm.id}`);
  const [ticket] = await driver.list('/tickets');
  const photo = await driver.send('GET', `/tickets/${ticket.id}/photo`);
  expect(await sharp(photo.bytes).metadata()).toMatchObject({ format: 'jpeg', height: 1200 });

  cli.child.kill('SIGINT');
  expect((await cli.exited).code).toBe(0);
  expect(existsSync(realData)).toBe(false);
  expect((await readdir(temp)).filter((name) => name.includes('demo'))).toEqual([]);
}, 90_000);

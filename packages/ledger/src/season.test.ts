import { expect, test } from 'vitest';
import { unpaidLoads } from './money/loads';
import {
  season,
  SEASON_BRANCHES,
  SEASON_STEPS,
  seasonFarm,
  seasonStateOf,
  type SeasonStep,
  type TestFarm,
} from './testing';

async function take(farm: TestFarm, { command, warnings, blocked, state, note }: SeasonStep) {
  const asked = await farm.run(command);
  const codes = asked.ok ? [] : (asked.refusal.warnings ?? [asked.refusal]).map(({ code }) => code);
  expect(codes, note).toEqual(blocked ? [blocked] : warnings);
  if (warnings.length > 0) await farm.must(command, { confirm: warnings });
  expect(await seasonStateOf(farm), note).toEqual(state);
}

test('every step of the season gives its bins, contracts, sales and Home figures', async () => {
  const farm = await seasonFarm(0);
  expect(SEASON_STEPS).toHaveLength(29);
  for (const step of SEASON_STEPS) await take(farm, step);
});

test.each(SEASON_BRANCHES)('$note', async (branch) => {
  await take(await seasonFarm(), branch);
});

test('the short-paid check names its two tickets', async () => {
  const unpaid = await unpaidLoads(await seasonFarm(), 'ETH');
  const named = unpaid.map((load) => [
    load.ticket.id,
    { unpaidBu: load.unpaidBu.toFixed(2), value: load.unpaidDollars?.toFixed(2) },
  ]);
  expect(Object.fromEntries(named)).toEqual(season.shortPaid);
});

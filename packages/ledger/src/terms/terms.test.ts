import { describe, expect, test } from 'vitest';
import type { Command, CommandInput } from '../catalog/commands';
import { projectHistory } from '../catalog/history';
import { project } from '../catalog/project';
import { addBuyer, addTerms, addTicket, DRIVER, editTicket, farmWithCorn, type TestFarm } from '../testing';
import type { Tier } from '../values/tiers';
import { expectedBushels, expectedPay } from './expect';
import { figureLoad, shrunkBushels } from './figure-load';
import { termsOn } from './records';

type Changes = CommandInput<'terms.save'>['changes'];

const tiers = (per: Tier['per'], ...pairs: number[][]) => pairs.map(([from, rate]) => ({ from, rate, per }));
const editTerms = (changes: Changes): Command => ({
  name: 'terms.save',
  input: { id: 't', isNew: false, changes },
});
const NOTHING = { shrinkPctPerPoint: null, dryingPerPoint: null, checkoffPerBu: null };

async function entered(changes: Changes) {
  const farm = await farmWithCorn();
  await farm.must(addTerms('t', { ...NOTHING, ...changes }));
  return farm.row('terms', 't');
}

async function haul(farm: TestFarm, id: string, moisturePct: number, netBushels?: number, more = {}) {
  await farm.must(addTicket(id, { grossLbs: 84_000, tareLbs: 28_000, moisturePct, netBushels, ...more }));
  return farm.row('tickets', id);
}

// Each has its bushels and drying for 1,000 bu at 18%, and its discount in cents a bushel for POOR grain.
const POOR = { testWeight: 51.5, damagePct: 11.2, foreignMaterialPct: 5.5 };
// prettier-ignore
const SCHEDULES: [string, Changes, number, number, number][] = [
  ['Route 16', {
    shrinkTiers: tiers('half', [15, 0.7]),
    dryingTiers: tiers('half', [15, 0.015], [30, 0.02]),
    testWeightTiers: tiers('whole', [54, 0.01]),
    damageTiers: tiers('whole', [5, 0.02], [10, 0.03], [15, 0.04], [20, 0.05]),
    foreignMaterialTiers: tiers('whole', [3, 0.04]),
  }, 958, 90, 3 + 16 + 12],
  ['Visser', {
    storedBaseMoisturePct: 14, shrinkPctPerPoint: 1.5, dryingPerPoint: 0.0375,
    testWeightTiers: tiers('whole', [54, 0.02], [52, 0.03]),
    damageTiers: tiers('whole', [5, 0.02], [10, 0.03]),
    foreignMaterialTiers: tiers('whole', [3, 0.03]),
  }, 955, 112.5, 7 + 16 + 9],
  ['Bocker Ruff', {
    dryingTiers: tiers('half', [15, 0.06]),
    testWeightTiers: tiers('whole', [48, 0.04], [54, 0.01], [52, 0.02]),
    damageTiers: tiers('whole', [5, 0.02], [7, 0.03], [10, 0.04]),
    foreignMaterialTiers: tiers('whole', [3, 0.02], [4, 0.03], [7, 0.06]),
  }, 1000, 360, 4 + 21 + 8],
  ['Plymouth Energy', {
    shrinkPctPerPoint: 1.5, dryingPerPoint: 0.02,
    testWeightTiers: tiers('whole', [54, 0.01], [52, 0.02]),
    damageTiers: tiers('whole', [5, 0.02]),
    foreignMaterialTiers: tiers('half', [3, 0.01], [5, 0.02]),
  }, 955, 60, 4 + 14 + 6],
  ['FSE', {
    storedBaseMoisturePct: 14, shrinkPctPerPoint: 1.4, dryingPerPoint: 0.055,
    testWeightTiers: tiers('flat', [54, 0.02], [53, 0.04], [52, 0.07], [51, 0.1], [50, 0.14]),
    damageTiers: [...tiers('flat', [5, 0.01], [6, 0.02], [7, 0.04]), ...tiers('whole', [8, 0.02])],
    foreignMaterialTiers: [...tiers('flat', [4, 0.02]), ...tiers('whole', [5, 0.02])],
  }, 958, 165, 7 + 12 + 4],
  ['Beattie', {
    shrinkTiers: tiers('table', [15.5, 0.375], [15.6, 0.9], [16, 1.5], [17, 3], [18, 4.5]),
    dryingTiers: tiers('table', [15.5, 0.0175], [16, 0.05], [17, 0.11], [18, 0.165]), dryingOn: 'dry',
    testWeightTiers: tiers('flat', [54, 0.01], [53, 0.02], [52, 0.03], [51, 0.04], [50, 0.06]),
    damageTiers: [...tiers('flat', [5, 0.02]), ...tiers('whole', [6, 0.02])],
    foreignMaterialTiers: tiers('flat', [3, 0.02], [4, 0.04], [5, 0.07], [6, 0.1]),
  }, 955, 157.58, 3 + 14 + 7],
  ['Pemberton', {
    shrinkPctPerPoint: 1.4, dryingPerPoint: 0.05,
    testWeightTiers: tiers('whole', [54, 0.01], [52, 0.03]),
    damageTiers: tiers('whole', [5, 0.02], [10, 0.03]),
    foreignMaterialTiers: tiers('whole', [3, 0.02], [5, 0.03], [7, 0.05]),
  }, 958, 150, 5 + 16 + 7],
  ['Midwest Commodity', {
    shrinkPctPerPoint: 1.4,
    dryingTiers: tiers('table', [16, 0.04], [18, 0.12], [20, 0.1875], [25, 0.3]),
  }, 958, 120, 0],
];

describe('published schedules', () => {
  test.each(SCHEDULES)('%s', async (_name, changes, bushels, drying, cents) => {
    const terms = await entered(changes);
    const sound = { testWeight: 54, damagePct: 5, foreignMaterialPct: 3 };
    const wet = figureLoad(terms, { scaleBushels: 1000, moisturePct: 18, ...sound }, { pricePerBu: 4.5 });
    expect(wet).toMatchObject({
      bushels,
      gross: bushels * 4.5,
      charges: { drying, discount: 0 },
      ungraded: [],
    });
    expect(wet.net).toBeCloseTo(bushels * 4.5 - drying, 5);
    const poor = figureLoad(terms, { scaleBushels: 1000, moisturePct: 14, ...POOR }, { pricePerBu: 4.5 });
    expect(poor).toMatchObject({ bushels: 1000, charges: { drying: 0, discount: cents * 10 } });
  });

  // prettier-ignore
  test.each<[string, Changes, object, number]>([
    ['soybeans by the half point', { baseMoisturePct: 13, shrinkTiers: tiers('half', [13, 1.5], [15, 2]) }, { moisturePct: 15 }, 940],
    ['a part of a half point', { baseMoisturePct: 13, shrinkTiers: tiers('half', [13, 1.5], [15, 2]) }, { moisturePct: 15.1 }, 920],
    ['a rate, then a tier', { baseMoisturePct: 13, shrinkPctPerPoint: 2, shrinkTiers: tiers('point', [15, 3]) }, { moisturePct: 15.5 }, 945],
    ['water shrink', { shrinksWaterOnly: true }, { moisturePct: 26 }, 870.59],
    ['dockage', {}, { dockagePct: 1.5 }, 985],
    ['foreign material off the weight', { foreignMaterialFreePct: 1 }, { foreignMaterialPct: 2.5 }, 985],
    ['a drier base to store', { shrinkPctPerPoint: 1.5, storedBaseMoisturePct: 14 }, { moisturePct: 18, isStored: true }, 940],
    ['between two rows of a table', { shrinkTiers: tiers('table', [16, 1.5], [18, 4.5]) }, { moisturePct: 17.2 }, 967],
    ['before its first row', { shrinkTiers: tiers('table', [16, 1.5], [18, 4.5]) }, { moisturePct: 15.4 }, 994],
    ['past its last row', { shrinkTiers: tiers('table', [16, 1.5], [18, 4.5]) }, { moisturePct: 20 }, 925],
  ])('%s', async (_name, changes, load, bushels) => {
    expect(shrunkBushels(await entered(changes), { scaleBushels: 1000, ...load })).toBe(bushels);
  });

  test('a checkoff in percent is of the value after charges, and a missing grade is said', async () => {
    const terms = await entered({
      checkoffPct: 0.5,
      dryingPerPoint: 0.1,
      damageTiers: tiers('whole', [2, 0.02]),
    });
    expect(figureLoad(terms, { scaleBushels: 1000, moisturePct: 17 }, { pricePerBu: 10 })).toMatchObject({
      charges: { drying: 200, checkoff: 49 },
      ungraded: ['discount'],
    });
  });
});

describe('a ticket against the terms', () => {
  test('56,000 lb at 20% sold at $4.62 should bring $4,087.30, and each part its share', async () => {
    const farm = await farmWithCorn();
    await farm.must(addTerms('t'));
    const ticket = await haul(farm, 'a', 20, 930);
    expect(await expectedBushels(farm, ticket)).toEqual({ bushels: 930, shortBu: 0, source: 'terms' });
    expect(await expectedPay(farm, ticket, { bushels: 930, pricePerBu: 4.62 })).toMatchObject({
      gross: 4296.6,
      charges: { drying: 200, discount: 0, checkoff: 9.3, storage: 0 },
      net: 4087.3,
    });
    expect((await expectedPay(farm, ticket, { bushels: 372, pricePerBu: 4.62 }))?.charges.drying).toBe(80);
  });

  test('880 bu printed is 50 short, and the terms change no ticket', async () => {
    const farm = await farmWithCorn();
    await farm.must(addTerms('t'));
    const [hard, unshrunk] = [await haul(farm, 'a', 20, 880), await haul(farm, 'b', 20)];
    expect(await expectedBushels(farm, hard)).toMatchObject({ shortBu: 50 });
    expect(await expectedBushels(farm, unshrunk)).toMatchObject({ bushels: 930, shortBu: 0 });
    expect([hard.netBushels, unshrunk.netBushels]).toEqual([880, 1000]);
    const alongside = await haul(farm, 'c', 25, 840, { dockagePct: 2 });
    expect(await expectedBushels(farm, alongside)).toMatchObject({ bushels: 842.8, shortBu: 0 });
  });

  test('a load is held to the terms of its own day', async () => {
    const farm = await farmWithCorn();
    await farm.must(addTerms('t'));
    await farm.must(addTerms('later', { from: '2026-10-13' }));
    const on = async (day: string) => (await termsOn(farm, 'coop', 'corn', day))?.id;
    expect(await Promise.all(['2026-08-31', '2026-10-12', '2026-10-13'].map(on))).toEqual([
      undefined,
      't',
      'later',
    ]);
  });

  test('with no terms, the shrink is worked out once five other tickets agree', async () => {
    const farm = await farmWithCorn();
    const hard = await haul(farm, 'hard', 20, 880);
    for (const [at, moisture] of [16.2, 17.4, 18.8, 21.1].entries())
      await haul(farm, `t${at}`, moisture, Math.round(100_000 - (moisture - 15) * 1500) / 100);
    await haul(farm, 'unprinted', 19);
    expect(await expectedBushels(farm, hard)).toBeUndefined();
    await haul(farm, 'fifth', 19, 940);
    expect(await expectedBushels(farm, hard)).toEqual({ bushels: 925, shortBu: 45, source: 'tickets' });
    await farm.must(editTicket('fifth', { netBushels: 900 }));
    expect(await expectedBushels(farm, hard)).toBeUndefined();
  });

  test('nothing is questioned that a rule which fits the tickets as well would allow', async () => {
    const farm = await farmWithCorn();
    for (const moisture of [16, 17, 18, 19, 20])
      await haul(farm, `t${moisture}`, moisture, 1000 - (moisture - 15) * 14);
    const byHalfPoints = await haul(farm, 'a', 18.1, 951);
    expect(await expectedBushels(farm, byHalfPoints)).toMatchObject({ bushels: 956.6, shortBu: 0 });
  });
});

describe('saving terms', () => {
  test.each<[Changes, string]>([
    [{ dryingPerPoint: 4 }, '4¢ is 0.04'],
    [{ baseMoisturePct: null }, 'Enter the base moisture'],
    [{ shrinksWaterOnly: true }, 'one or the other'],
    [{ checkoffPct: 0.5 }, 'not both'],
    [{ shrinkTiers: tiers('table', [16, 1.5]) }, 'Shrink tiers: a table stands alone'],
    [{ dryingTiers: tiers('half', [14, 0.02]) }, 'below the base'],
    [{ damageTiers: tiers('whole', [5, 0.02], [5, 0.03]) }, 'the same reading'],
    [{ from: '2026-09-01' }, 'already has terms for corn from Sep 1, 2026'],
  ])('refuses %j', async (changes, message) => {
    const farm = await farmWithCorn();
    await farm.must(addTerms('t'));
    const outcome = await farm.run(addTerms('u', { from: '2026-10-01', ...changes }));
    expect(outcome).toMatchObject({ refusal: { message: expect.stringContaining(message) } });
  });

  test('the same terms entered twice with no signal are both kept, and flagged', async () => {
    const farm = await farmWithCorn();
    await farm.must(addTerms('t'));
    await farm.must(addTerms('a', { dryingPerPoint: 0.05 }), { arrival: 'pushed' });
    expect(await termsOn(farm, 'coop', 'corn', '2026-10-01')).toMatchObject({ id: 'a', flagged: true });
  });

  test('a driver sees the shrink and no rate in dollars, in the row or its history', async () => {
    const farm = await farmWithCorn();
    await farm.must(addTerms('t', { dryingPerPoint: 0.04321, damageTiers: tiers('whole', [5, 0.04321]) }));
    await farm.must(editTerms({ checkoffPerBu: 0.04321 }));
    const events = farm.history.filter(({ table }) => table === 'terms');
    const seen = [
      project('terms', farm.row('terms', 't'), DRIVER),
      ...events.map((event) => projectHistory(event, DRIVER)),
    ];
    expect(seen).toMatchObject([{ shrinkPctPerPoint: 1.4 }, { action: 'created' }, undefined]);
    expect(JSON.stringify(seen)).not.toContain('4321');
    expect(await farm.run(editTerms({ shrinkPctPerPoint: 1 }), { actor: DRIVER })).toMatchObject({
      ok: false,
    });
  });

  test('terms follow a merged buyer', async () => {
    const farm = await farmWithCorn();
    await farm.must(addBuyer('main'));
    await farm.must(addTerms('t'));
    await farm.must({ name: 'buyer.merge', input: { id: 'coop', intoId: 'main' } });
    expect((await termsOn(farm, 'main', 'corn', '2026-10-01'))?.id).toBe('t');
  });
});

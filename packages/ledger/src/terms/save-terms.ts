import { z } from 'zod';
import {
  byId,
  defineCommand,
  fieldsOf,
  missing,
  nothingElse,
  saveOf,
  stamp,
  type Work,
} from '../kernel/command';
import { addFlags, CONFLICT, UNFLAGGED } from '../kernel/flag';
import { blocked, done, invalid, notFound, type Outcome, type Problem } from '../kernel/outcome';
import { cropWord, findCrop } from '../lists/crops';
import { itemById } from '../lists/names';
import { DECIMALS } from '../values/exact';
import { formatDay } from '../values/format';
import * as input from '../values/input';
import { type Tier, TIER_STEPS } from '../values/tiers';
import { hasShrink } from './figure-load';
import { DRYING_ON, NO_RATES, NO_SHRINK, type Rates, type Shrink, type Terms } from './records';
import { TERMS_WORDS } from './words';

const MOST_TIERS = 200;

type Figure = ReturnType<typeof input.figure>;
type TypedTier = Record<keyof Tier, string | number | null>;

const base = (label: string): Figure => input.figure(label, { decimals: 2, min: 5, max: 25, unit: '%' });
const percent = (label: string, max: number): Figure =>
  input.figure(label, { decimals: 3, min: 0, max, unit: '%' });
/** The bound is low enough to catch cents typed as dollars. */
const dollars = (label: string, max: number): Figure =>
  input.figure(label, { decimals: DECIMALS.price, min: 0, max, unit: ' dollars. 4¢ is 0.04' });

/** Any order will do. They are kept in the order that a worsening load meets them. */
function tiersOf(rate: Figure, direction: 1 | -1 = 1): z.ZodType<Tier[], TypedTier[]> {
  const tier = z.object({
    from: input.required(
      input.figure('The reading', { decimals: 2, min: 0, max: 100, unit: '' }),
      'Enter where it begins',
    ),
    rate: input.required(rate, 'Enter the rate'),
    per: input.choice('How it counts', TIER_STEPS),
  });
  return z
    .array(tier)
    .max(MOST_TIERS)
    .transform((tiers) => tiers.sort((a, b) => direction * (a.from - b.from)));
}

const tierRate = dollars('The rate', 0.99);

const termsFields = z.object({
  buyerId: input.required(input.reference('buyer'), 'Choose a buyer'),
  crop: input.required(input.text('Crop'), 'Choose a crop'),
  from: input.required(input.day, 'Enter the day that the terms begin'),
  baseMoisturePct: base('Base moisture'),
  storedBaseMoisturePct: base('Base for stored grain'),
  shrinkPctPerPoint: percent('Shrink', 6),
  shrinkTiers: tiersOf(percent('The shrink', 60)),
  shrinksWaterOnly: z.boolean(),
  foreignMaterialFreePct: input.percent('Foreign material allowed', 20),
  dryingPerPoint: dollars('Drying', 0.3),
  dryingTiers: tiersOf(tierRate),
  dryingOn: input.choice('Drying on', DRYING_ON),
  testWeightTiers: tiersOf(tierRate, -1),
  damageTiers: tiersOf(tierRate),
  foreignMaterialTiers: tiersOf(tierRate),
  checkoffPerBu: dollars('Checkoff', 0.2),
  checkoffPct: percent('Checkoff', 5),
  storagePerBuPerDay: dollars('Storage a day', 0.02),
  freeStorageDays: input.figure('Free days', { decimals: 0, min: 0, max: 730, unit: '' }),
});

export const TIER_FIELDS = [
  'shrinkTiers',
  'dryingTiers',
  'testWeightTiers',
  'damageTiers',
  'foreignMaterialTiers',
] as const;

function problemWithTiers(tiers: Tier[], perPoint: number | null, base: number | null): string | undefined {
  const rows = tiers.filter(({ per }) => per === 'table').length;
  if (new Set(tiers.map(({ from }) => from)).size < tiers.length)
    return 'two tiers begin at the same reading';
  if (rows > 0 && (rows < tiers.length || perPoint)) return 'a table stands alone. Take out the other rates';
  if (base !== null && tiers.some(({ from }) => from < base)) return 'a tier begins below the base moisture';
  if (rows > 0 && tiers[0]?.from === base) return 'a table begins above the base moisture';
  return undefined;
}

function problemsWithTerms(terms: Shrink & Rates): Problem[] {
  const problems: Problem[] = [];
  const add = (field: keyof Terms, message: string | undefined): void => {
    if (message) problems.push({ field, message });
  };
  const perPoint = { shrinkTiers: terms.shrinkPctPerPoint, dryingTiers: terms.dryingPerPoint };
  for (const field of TIER_FIELDS) {
    const tiers = terms[field] ?? [];
    const problem =
      field === 'shrinkTiers' || field === 'dryingTiers'
        ? problemWithTiers(tiers, perPoint[field], terms.baseMoisturePct)
        : problemWithTiers(tiers, null, null);
    add(field, problem && `${TERMS_WORDS[field].label}: ${problem}`);
  }
  if (
    terms.baseMoisturePct === null &&
    (hasShrink(terms) || terms.dryingPerPoint || terms.dryingTiers?.length)
  )
    add('baseMoisturePct', 'Enter the base moisture');
  if ((terms.storedBaseMoisturePct ?? 0) > (terms.baseMoisturePct ?? 0))
    add('storedBaseMoisturePct', 'The base for stored grain can’t be above the base moisture');
  if (terms.shrinksWaterOnly && hasShrink({ ...terms, shrinksWaterOnly: false }))
    add('shrinkPctPerPoint', 'Water shrink has no rate. Choose one or the other');
  if (terms.checkoffPerBu && terms.checkoffPct)
    add('checkoffPct', 'Give the checkoff a bushel or as a percent, not both');
  return problems;
}

const figuresOfTerms = termsFields.omit({ buyerId: true, crop: true, from: true });

/** The figures on a form, to try out before they are saved. Nothing while they have a mistake. */
export function readTerms(typed: z.input<typeof figuresOfTerms>): (Shrink & Rates) | undefined {
  const { data } = figuresOfTerms.safeParse(typed);
  return data && problemsWithTerms(data).length === 0 ? data : undefined;
}

async function store(work: Work, terms: Terms, before?: Terms): Promise<Outcome> {
  const { farm } = work;
  const { buyerId, crop, from } = terms;
  const isPlaced = before?.buyerId === buyerId && before.crop === crop && before.from === from;
  const sameDay = await farm.range('terms', {
    index: 'byBuyerAndCrop',
    key: [buyerId, crop],
    from,
    to: from,
  });
  if (isPlaced || sameDay.length === 0) {
    await farm.put('terms', terms);
    return done(terms.id);
  }
  const name = `terms for ${await cropWord(farm, crop)} from ${formatDay(from)}`;
  if (work.arrival === 'asked') return blocked('terms_exist', `This buyer already has ${name}`, 'from');
  const message = `Two people entered ${name}. The later stand. Delete the ones that are wrong.`;
  await farm.put('terms', addFlags(terms, [{ code: CONFLICT, message }]));
  return done(terms.id);
}

export const saveTerms = defineCommand({
  kind: 'edit',
  table: 'terms',
  permission: 'finance',
  defersTotals: true,
  input: saveOf(termsFields, ['buyerId', 'crop', 'from']),
  writes: fieldsOf(termsFields),
  refersTo: ({ changes }) => ({ buyers: [changes.buyerId], crops: [changes.crop] }),
  async run(work, { id, isNew, changes }) {
    const before = await work.farm.get('terms', id);
    if (isNew && before) return done(id);
    if (!isNew && !before) return notFound('set of terms');
    const blank = {
      id,
      buyerId: '',
      crop: '',
      from: '',
      ...NO_SHRINK,
      ...NO_RATES,
      ...UNFLAGGED,
      ...stamp(work),
    };
    const terms = { ...blank, ...before, ...changes, updatedAt: work.now };

    const buyer = await itemById(work.farm, 'buyers', terms.buyerId);
    const crop = await findCrop(work.farm, terms.crop);
    if (!buyer) return missing(work, 'buyerId', 'buyer');
    if (!crop) return missing(work, 'crop', 'crop');
    const problems = problemsWithTerms(terms);
    return problems.length > 0
      ? invalid(problems)
      : store(work, { ...terms, buyerId: buyer.id, crop: crop.id }, before);
  },
});

export const deleteTerms = defineCommand({
  kind: 'delete',
  table: 'terms',
  permission: 'finance',
  input: byId,
  refersTo: nothingElse,
  async run({ farm }, { id }) {
    if (!(await farm.get('terms', id))) return notFound('set of terms');
    await farm.delete('terms', id);
    return done(id);
  },
});

import { dequal } from 'dequal/lite';
import type { z } from 'zod';
import { byId, defineCommand, nothingElse, question, withoutUndefined, type Work } from '../kernel/command';
import { addFlags, CONFLICT, type Flag } from '../kernel/flag';
import { futureDay } from '../kernel/future-day';
import {
  blocked,
  done,
  invalidField,
  isRefused,
  notFound,
  type Outcome,
  type Warning,
} from '../kernel/outcome';
import { subtract, sumOf } from '../values/exact';
import { formatBushels, formatDay, formatMonth } from '../values/format';
import * as input from '../values/input';
import { describePricing } from './describe-pricing';
import { unusualBasis, unusualPrices } from './price-warnings';
import { priceFrom, priceOfLeg, pricingOf, standingPricings, withoutOwnPrice, withUndone } from './pricing';
import { BLANK_PRICING, type Contract, type Pricing } from './records';
import { changeContract, pricingFields } from './save-contract';

const MOST_PRICINGS = 500;
const LAST_DAY = '9999-12-31';

const someBushels = byId.extend({
  /** The id for the pricing or the roll, so that a repeat adds nothing. */
  pricingId: input.id,
  /** All that are unpriced, if none are given. */
  bushels: input.bushels('Bushels').default(null),
});

function unpricedOn(contract: Contract, month: string | null): number {
  const { unpriced } = pricingOf(contract);
  const onMonth = unpriced.filter(({ futuresMonth }) => futuresMonth === month);
  return sumOf(month && onMonth.length > 0 ? onMonth : unpriced, (leg) => leg.bushels);
}

/** Whether a roll has left no unpriced bushels on the month. */
function isRolledOff(contract: Contract, month: string): boolean {
  const isOnMonth = ({ futuresMonth }: Pick<Pricing, 'futuresMonth'>): boolean => futuresMonth === month;
  return (
    standingPricings(contract).some((each) => each.kind === 'roll' && isOnMonth(each)) &&
    !pricingOf(contract).unpriced.some(isOnMonth)
  );
}

/** The usual slips of two people who enter one trade, or who enter a pricing and a roll of the same bushels. */
function crossedWarnings(contract: Contract, pricing: Pricing): Warning[] {
  const { date, futuresMonth } = pricing;
  const what = describePricing(pricing);
  if (standingPricings(contract).some((each) => each.date === date && describePricing(each) === what))
    return [{ code: 'duplicate_sale', message: `It already has ${what} on ${formatDay(date)}.` }];
  if (pricing.kind === 'roll' || !futuresMonth || !isRolledOff(contract, futuresMonth)) return [];
  const message = `${what} on ${formatMonth(futuresMonth)}, but the bushels on that month were rolled. Check the price that they come to.`;
  return [{ code: 'changes_price', message }];
}

/** A pricing that is undone and entered again for another day can change which loads earn which price. */
function movedWarnings(contract: Contract, pricing: Pricing): Warning[] {
  const standing = standingPricings(contract).filter(({ kind }) => kind === 'price');
  const was = contract.pricings?.findLast(
    ({ kind, undone, bushels }) => undone && kind === 'price' && bushels === pricing.bushels,
  );
  if (
    !was ||
    pricing.kind === 'roll' ||
    standing.some(({ date, bushels }) => date === was.date && bushels === was.bushels)
  )
    return [];
  if (standing.every(({ date }) => date <= was.date === date <= pricing.date)) return [];
  const message = `A pricing of ${formatBushels(was.bushels)} bu on ${formatDay(was.date)} was undone. If this takes its place, give it that day, since loads take the pricings oldest first.`;
  return [{ code: 'changes_price', message }];
}

/** Whether its day puts it ahead of a roll that made the bushels that it means. */
function takesOtherBushels(contract: Contract, pricing: Pricing): boolean {
  const resultOn = (date: string): unknown => {
    const { value, unpriced } = pricingOf({
      ...contract,
      pricings: [...(contract.pricings ?? []), { ...pricing, date }],
    });
    return [value, unpriced.map((leg) => JSON.stringify(leg)).sort()];
  };
  return !dequal(resultOn(pricing.date), resultOn(LAST_DAY));
}

/** Adds a pricing or a roll. One that was made offline for more bushels than are left takes those, and is flagged. */
async function addPricing(
  work: Work,
  contract: Contract,
  asked: Pricing,
  warnings: Warning[],
): Promise<Outcome> {
  const { contractNo, pricings } = contract;
  // Other bushels cannot stand in for those that a roll means: they would take its spread a second time.
  const from = asked.kind === 'roll' && asked.futuresMonth;
  const isGone = from && isRolledOff(contract, from);
  if (isGone && work.arrival !== 'pushed')
    return blocked('already_rolled', `No bushels are left on ${formatMonth(from)}`);
  const leftBu = isGone ? 0 : unpricedOn(contract, asked.futuresMonth);
  const flags: Flag[] = [];
  if ((pricings?.length ?? 0) >= MOST_PRICINGS)
    return blocked('too_many_pricings', `A contract can have ${MOST_PRICINGS} pricings and rolls at most`);
  if (leftBu === 0 || asked.bushels > leftBu) {
    if (work.arrival !== 'pushed') {
      return leftBu === 0
        ? blocked('already_priced', `Contract ${contractNo} is already priced`)
        : invalidField('bushels', `Only ${formatBushels(leftBu)} bu are left to price`);
    }
    const lost = { ...asked, bushels: subtract(asked.bushels || contract.bushels, leftBu) };
    flags.push({
      code: CONFLICT,
      message: `Not recorded, as those bushels were priced or rolled meanwhile: ${describePricing(lost)}.`,
    });
  }
  const pricing = { ...asked, bushels: Math.min(asked.bushels || leftBu, leftBu), undone: leftBu === 0 };
  const after = { ...contract, pricings: [...(pricings ?? []), pricing], updatedAt: work.now };
  if (pricingOf(after).priced.some(({ pricePerBu }) => pricePerBu <= 0))
    return invalidField('basis', 'Futures plus basis, less the fee, must be above $0');

  const laterRoll = standingPricings(contract).find(
    ({ kind, date }) => kind === 'roll' && date > pricing.date,
  );
  if (laterRoll && work.arrival === 'asked' && takesOtherBushels(contract, pricing)) {
    const field = pricing.kind === 'roll' ? 'date' : 'pricedOn';
    return invalidField(field, `Those bushels were only rolled on ${formatDay(laterRoll.date)}`);
  }

  const answer = question(work, [
    ...(pricing.undone ? [] : crossedWarnings(contract, pricing)),
    ...movedWarnings(contract, pricing),
    ...futureDay(work, pricing.date),
    ...warnings,
  ]);
  if (isRefused(answer)) return answer;
  await work.farm.put('contracts', addFlags(after, [...flags, ...answer]));
  return done(contract.id, [...flags, ...answer]);
}

function hasPricing({ pricings }: Contract, pricingId: string): boolean {
  return pricings?.some(({ id }) => id === pricingId) ?? false;
}

export const priceContract = defineCommand({
  kind: 'action',
  table: 'contracts',
  permission: 'finance',
  /** `futuresMonth` says which bushels, where a roll has left them on several months. */
  input: someBushels.extend({ changes: pricingFields.partial().transform(withoutUndefined) }),
  refersTo: nothingElse,
  async run(work, { id, pricingId, bushels, changes }) {
    const contract = await work.farm.get('contracts', id);
    if (!contract) return notFound('contract');
    if (hasPricing(contract, pricingId)) return done(id);

    const { pricedOn, ...set } = changes;
    const pricing: Pricing = {
      ...BLANK_PRICING,
      ...set,
      id: pricingId,
      date: pricedOn ?? work.today,
      bushels: bushels ?? 0,
    };
    // A half that only repeats the contract's is left to it, so that a roll or a correction there still counts.
    for (const half of ['futuresPrice', 'basis', 'feePerBu'] as const)
      if (pricing[half] === contract[half]) pricing[half] = null;
    if (set.feePerBu === null && contract.feePerBu) pricing.feePerBu = 0;

    const [leg] = pricingOf(contract).unpriced;
    if (leg && priceOfLeg(leg, pricing) === null) {
      return (pricing.futuresPrice ?? leg.futuresPrice) === null
        ? invalidField('futuresPrice', 'Enter the futures price')
        : invalidField('basis', 'Enter the basis');
    }
    // One price for the whole contract is simply the last of its terms.
    const isWhole =
      (bushels ?? contract.bushels) === contract.bushels && standingPricings(contract).length === 0;
    if (leg && isWhole) return changeContract(work, contract, changes);
    return addPricing(work, contract, pricing, [
      ...unusualPrices(pricing.pricePerBu, pricing.futuresPrice),
      ...unusualBasis(pricing.basis),
      ...unusualBasis(pricing.feePerBu, 'A fee'),
    ]);
  },
});

const rollInput = someBushels.extend({
  date: input.day.default(null),
  /** The month that they leave, where there are several. */
  futuresMonth: input.month.default(null),
  toMonth: input.required(input.month, 'Choose the month to roll to'),
  spread: input.required(input.priceStep('Spread'), 'Enter the spread'),
  feePerBu: input.priceStep('Fee', 0).default(null),
  priceBy: input.day.default(null),
});

function rollOf(
  work: Work,
  { id: _id, pricingId, bushels, date, ...given }: z.output<typeof rollInput>,
): Pricing {
  return {
    ...BLANK_PRICING,
    ...given,
    id: pricingId,
    kind: 'roll',
    date: date ?? work.today,
    bushels: bushels ?? 0,
  };
}

export const rollContract = defineCommand({
  kind: 'action',
  table: 'contracts',
  permission: 'finance',
  input: rollInput,
  refersTo: nothingElse,
  async run(work, given) {
    const contract = await work.farm.get('contracts', given.id);
    if (!contract) return notFound('contract');
    if (hasPricing(contract, given.pricingId)) return done(given.id);
    if (contract.type !== 'basis' && contract.type !== 'hta')
      return blocked('cannot_roll', 'Only a Basis or an HTA contract can be rolled');
    const fromMonth = given.futuresMonth ?? pricingOf(contract).unpriced[0]?.futuresMonth ?? null;
    if (given.toMonth === fromMonth)
      return invalidField('toMonth', `They are on ${formatMonth(fromMonth)} already`);
    return addPricing(work, contract, { ...rollOf(work, given), futuresMonth: fromMonth }, [
      ...unusualBasis(given.spread, 'A spread'),
      ...unusualBasis(given.feePerBu, 'A fee'),
    ]);
  },
});

/** Its bushels are unpriced again, or back on their month. The contract's own id names the price in its terms. */
export const undoPricing = defineCommand({
  kind: 'action',
  table: 'contracts',
  permission: 'finance',
  input: byId.extend({ pricingId: input.anyId }),
  refersTo: nothingElse,
  async run({ farm, now }, { id, pricingId }) {
    const contract = await farm.get('contracts', id);
    if (!contract) return notFound('contract');
    if (pricingId === id) {
      if (priceFrom(contract) !== null)
        await farm.put('contracts', { ...withoutOwnPrice(contract), updatedAt: now });
      return done(id);
    }
    if (!hasPricing(contract, pricingId)) return notFound('pricing');
    await farm.put('contracts', { ...withUndone(contract, pricingId), updatedAt: now });
    return done(id);
  },
});

import { z } from 'zod';
import { contractSaleId } from '../deliveries/sale-id';
import {
  byId,
  defineCommand,
  fieldsOf,
  missing,
  nothingElse,
  question,
  saveOf,
  stamp,
  withoutUndefined,
  type Work,
} from '../kernel/command';
import { addFlags, CONFLICT, UNFLAGGED } from '../kernel/flag';
import {
  blocked,
  done,
  forbidden,
  hasHistory,
  invalidField,
  isRefused,
  notFound,
  type Outcome,
  type Refused,
} from '../kernel/outcome';
import { may } from '../kernel/permission';
import { first } from '../kernel/scan';
import { defaultCropYear } from '../lists/crop-year';
import { findCrop } from '../lists/crops';
import { itemById } from '../lists/names';
import { findOwner, ownerIdOf } from '../lists/owners';
import { sumOf } from '../values/exact';
import { formatBushels } from '../values/format';
import * as input from '../values/input';
import { changeWarnings } from './change-warnings';
import { findContract } from './find';
import { unusualBasis, unusualPrices } from './price-warnings';
import { withPartsAdded, withPartsKept } from './priced-parts';
import { priceFrom, pricingOf, standingPricings, withUndone } from './pricing';
import { withTotals } from './progress';
import { type Contract, CONTRACT_TYPES, type Pricing } from './records';
import { sameNumber } from './same-number';

export const pricingFields = z.object({
  pricePerBu: input.price('Price'),
  futuresPrice: input.price('Futures price'),
  basis: input.priceStep('Basis'),
  feePerBu: input.priceStep('Fee', 0),
  futuresMonth: input.month,
  /** Today, if a price is set without it. */
  pricedOn: input.day,
});

const contractFields = pricingFields.extend({
  contractNo: input.required(input.text('Contract number'), 'Enter the contract number'),
  buyerId: input.required(input.reference('buyer'), 'Choose a buyer'),
  crop: input.required(input.text('Crop'), 'Choose a crop'),
  cropYear: input.cropYear,
  /** The seller. */
  ownerId: input.reference('owner'),
  type: input.choice('Type', CONTRACT_TYPES),
  bushels: input.required(input.bushels('Bushels'), 'Enter the bushels'),
  startDate: input.required(input.day, 'Enter the first day of delivery'),
  endDate: input.required(input.day, 'Enter the last day of delivery'),
  signedOn: input.day,
  priceBy: input.day,
  payOn: input.day,
  notes: input.note('Notes'),
  /** `closed` closes it, on `closedOn` or today, and anything else reopens it. Filled is never set by hand. */
  status: input.choice('Status', ['open', 'filled', 'closed']),
  closedOn: input.day,
  archived: z.boolean(),
  /** The edit is of what was not priced, as in format 1, where each priced part was a contract of its own. */
  excludesPricedParts: z.boolean(),
});

type ContractChanges = Partial<Omit<z.output<typeof contractFields>, 'excludesPricedParts'>>;

function blankContract(work: Work, id: string, { startDate = work.today }: ContractChanges): Contract {
  return {
    id,
    contractNo: '',
    buyerId: '',
    crop: '',
    cropYear: 0,
    ownerId: null,
    type: 'cash',
    bushels: 0,
    startDate,
    endDate: '',
    pricePerBu: null,
    futuresPrice: null,
    basis: null,
    feePerBu: null,
    futuresMonth: null,
    pricedOn: null,
    deliveredBu: 0,
    status: 'open',
    closedOn: null,
    pricings: null,
    priceBy: null,
    payOn: null,
    notes: null,
    archived: false,
    signedOn: startDate >= work.today ? work.today : null,
    ...UNFLAGGED,
    ...stamp(work),
  };
}

function closedOnAfter(
  before: Contract,
  { status, closedOn }: ContractChanges,
  today: string,
): string | null {
  if (status === undefined) return closedOn === undefined ? before.closedOn : closedOn;
  return status === 'closed' ? (closedOn ?? before.closedOn ?? today) : null;
}

function pricingsMisfit(before: Contract, after: Contract): Refused | undefined {
  const setBu = sumOf(standingPricings(after), ({ kind, bushels }) => (kind === 'price' ? bushels : 0));
  if (after.bushels < setBu)
    return invalidField(
      'bushels',
      `${formatBushels(setBu)} bu are priced. Undo a pricing before making it smaller`,
    );
  if (setBu === after.bushels && priceFrom(before) === null && priceFrom(after) !== null)
    return blocked('already_priced', 'Every bushel has a pricing. Undo one before setting another price');
  if (pricingOf(after).priced.some(({ pricePerBu }) => pricePerBu <= 0))
    return invalidField('basis', 'Futures plus basis, less the fee, must be above $0');
  return undefined;
}

/** Checks the changes and stores the result. `before` is not yet stored when the contract is new. */
export async function changeContract(
  work: Work,
  before: Contract,
  changes: ContractChanges,
): Promise<Outcome> {
  const { farm } = work;
  const isNew = before.contractNo === '';
  const closedOn = closedOnAfter(before, changes, work.today);
  if (closedOn !== before.closedOn && !may(work.actor, 'owner'))
    return forbidden('only an Owner closes a contract');

  const asked = { ...before, ...changes, closedOn, updatedAt: work.now };
  const buyer = await itemById(farm, 'buyers', asked.buyerId);
  const crop = await findCrop(farm, asked.crop);
  const seller = await findOwner(farm, asked.ownerId);
  const price = priceFrom(asked);
  if (!buyer) return missing(work, 'buyerId', 'buyer');
  if (!crop) return missing(work, 'crop', 'crop');
  if (!seller) return missing(work, 'ownerId', 'seller');
  if (asked.endDate < asked.startDate) return invalidField('endDate', "Delivery can't end before it starts");
  const misfit = pricingsMisfit(before, { ...asked, cropYear: before.cropYear });
  if (misfit) return misfit;

  const isNewlyPriced = !isNew && priceFrom(before) === null;
  const contract = await withTotals(farm, {
    ...asked,
    buyerId: buyer.id,
    crop: crop.id,
    ownerId: ownerIdOf(seller),
    cropYear: asked.cropYear || defaultCropYear(crop.name, asked.startDate),
    pricedOn: price === null ? null : (asked.pricedOn ?? (isNewlyPriced ? work.today : null)),
  });
  if (contract.crop !== before.crop && contract.deliveredBu > 0) {
    return blocked(
      'has_deliveries',
      "Loads were delivered on this contract, so its crop can't change",
      'crop',
    );
  }
  if (contract.ownerId !== before.ownerId && contract.deliveredBu > 0)
    return blocked(
      'has_deliveries',
      "Loads were delivered on this contract, so its seller can't change",
      'ownerId',
    );
  if (changes.archived && !contract.archived) {
    return blocked(
      'still_open',
      `Contract ${contract.contractNo} has bushels left. Close it before archiving it`,
    );
  }

  const answer = question(work, [
    ...(await sameNumber(farm, contract, before)),
    ...(await changeWarnings(farm, before, contract)),
    ...unusualPrices(changes.pricePerBu, changes.futuresPrice),
    ...unusualBasis(changes.basis),
    ...unusualBasis(changes.feePerBu, 'A fee'),
  ]);
  if (isRefused(answer)) return answer;
  await farm.put('contracts', addFlags(contract, answer));
  return done(contract.id, answer);
}

/** An edit that names a pricing changes its figures. Whatever else it says is flagged on the contract, for a person. */
async function changePricing(work: Work, pricingId: string, changes: ContractChanges): Promise<Outcome> {
  const contract = await findContract(work.farm, pricingId);
  if (!contract) return notFound('contract');
  const { pricePerBu, futuresPrice, basis, feePerBu, pricedOn, ...others } = changes;
  const figures = {
    ...withoutUndefined({ pricePerBu, futuresPrice, basis, feePerBu }),
    ...(pricedOn && { date: pricedOn }),
  } as Partial<Pricing>;
  const pricings =
    contract.pricings?.map((each) => (each.id === pricingId ? { ...each, ...figures } : each)) ?? null;
  const left = Object.entries(others).map(([name, value]) => `${name} ${String(value)}`);
  const flags =
    left.length > 0
      ? [{ code: CONFLICT, message: `An edit of one of its priced parts was not made: ${left.join(', ')}.` }]
      : [];
  await work.farm.put('contracts', addFlags({ ...contract, pricings, updatedAt: work.now }, flags));
  return done(contract.id, flags);
}

export const saveContract = defineCommand({
  kind: 'edit',
  table: 'contracts',
  permission: 'finance',
  defersTotals: true,
  input: saveOf(contractFields, ['contractNo', 'buyerId', 'crop', 'type', 'bushels', 'startDate', 'endDate']),
  writes: fieldsOf(contractFields, { closedOn: 'status', excludesPricedParts: null }),
  refersTo: ({ changes }) => ({
    buyers: [changes.buyerId],
    crops: [changes.crop],
    owners: [changes.ownerId],
  }),
  async run(work, { id, isNew, changes: { excludesPricedParts, ...changes } }) {
    const stored = await work.farm.get('contracts', id);
    if (isNew) return stored ? done(id) : changeContract(work, blankContract(work, id, changes), changes);
    if (!stored) return changePricing(work, id, changes);
    if (!excludesPricedParts) return changeContract(work, stored, changes);
    return changeContract(work, withPartsKept(stored, changes), withPartsAdded(stored, changes));
  },
});

export const deleteContract = defineCommand({
  kind: 'delete',
  table: 'contracts',
  permission: 'owner',
  input: byId,
  refersTo: nothingElse,
  async run({ farm }, { id }) {
    const contract = await findContract(farm, id);
    if (!contract) return notFound('contract');
    if (contract.id !== id) {
      await farm.put('contracts', withUndone(contract, id));
      return done(id);
    }
    const used =
      contract.deliveredBu > 0 ||
      (await first(farm, 'payments', { index: 'bySale', key: [contractSaleId(id)] }));
    if (used) return hasHistory(`Contract ${contract.contractNo}`);
    await farm.delete('contracts', id);
    return done(id);
  },
});

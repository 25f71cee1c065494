import { z } from 'zod';
import { contractWarnings, cropMismatch, overDelivery } from '../contracts/delivery-warnings';
import { findContract } from '../contracts/find';
import { unusualPrices } from '../contracts/price-warnings';
import { holdingId } from '../deliveries/records';
import { defineCommand, missing, question, stamp } from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import { addFlags, CONFLICT, UNFLAGGED } from '../kernel/flag';
import { futureDay } from '../kernel/future-day';
import { blocked, done, invalidField, isRefused, type Warning } from '../kernel/outcome';
import { findCrop } from '../lists/crops';
import { itemById } from '../lists/names';
import { ownerIdOf } from '../lists/owners';
import { reassignOldest } from '../tickets/reassign';
import { subtract, sumOf } from '../values/exact';
import { formatBushels, formatDay } from '../values/format';
import * as input from '../values/input';
import type { Lot } from './records';

const DECIDED = ['crop', 'ownerId', 'bushels', 'unitPrice', 'contractId'] as const;

async function duplicateLot(
  farm: FarmReader,
  lot: Pick<Lot, 'buyerId' | 'date' | (typeof DECIDED)[number]>,
): Promise<Warning[]> {
  const { buyerId, date, bushels } = lot;
  const thatDay = await farm.range('lots', { index: 'byBuyer', key: [buyerId], from: date, to: date });
  const twin = thatDay.find(
    (other) => other.status === 'sold' && DECIDED.every((name) => other[name] === lot[name]),
  );
  const message = `A sale of ${formatBushels(bushels)} bu on the same terms is already recorded for ${formatDay(date)}.`;
  return twin ? [{ code: 'duplicate_sale', message, recordId: twin.id }] : [];
}

/** Sells grain that sits at an elevator, at a spot price or on a contract, taking the oldest loads first. */
export const sellStored = defineCommand({
  kind: 'action',
  table: 'lots',
  permission: 'finance',
  input: z.object({
    id: input.id,
    buyerId: input.required(input.reference('buyer'), 'Choose a buyer'),
    crop: input.required(input.text('Crop'), 'Choose a crop'),
    bushels: input.required(input.bushels('Bushels'), 'Enter the bushels to sell'),
    date: input.required(input.day, 'Enter the date of the sale'),
    unitPrice: input.price('Price').default(null),
    contractId: input.reference('contract').default(null),
    payOn: input.day.default(null),
    ownerId: input.reference('seller').default(null),
  }),
  refersTo: (sale) => ({ buyers: [sale.buyerId], crops: [sale.crop], contracts: [sale.contractId] }),
  async run(work, { id, bushels, date, unitPrice, contractId, payOn, ...given }) {
    const { farm } = work;
    if (await farm.get('lots', id)) return done(id);
    const buyer = await itemById(farm, 'buyers', given.buyerId);
    const crop = await findCrop(farm, given.crop);
    const contract = contractId ? await findContract(farm, contractId) : null;
    if (!buyer) return missing(work, 'buyerId', 'buyer');
    if (!crop) return missing(work, 'crop', 'crop');
    if (contract === undefined) return missing(work, 'contractId', 'contract');
    if (!contract && !unitPrice) return invalidField('unitPrice', 'Enter the price, or choose a contract');
    const mismatch = contract && (await cropMismatch(farm, contract, crop.id));
    if (mismatch) return blocked('crop_mismatch', mismatch, 'contractId');

    const holding = holdingId({ buyerId: buyer.id, crop: crop.id });
    const held = await farm.range('deliveries', { index: 'byDestination', key: [holding], to: date });
    // One sale has one seller: the one who is named, or else the owner of the oldest load.
    const ownerId = given.ownerId ? ownerIdOf({ id: given.ownerId }) : (held[0]?.ownerId ?? null);
    const stored =
      contract && !given.ownerId ? held : held.filter((delivery) => delivery.ownerId === ownerId);
    const storedBu = sumOf(stored, (delivery) => delivery.bushels);
    const soldBu = Math.min(bushels, storedBu);
    const tooLittle = `${buyer.name} had only ${formatBushels(storedBu)} bu of yours unsold on ${formatDay(date)}`;
    if (soldBu < bushels && work.arrival !== 'pushed')
      return blocked('not_enough_grain', tooLittle, 'bushels');

    const warnings = contract
      ? [
          ...(await overDelivery(farm, contract, soldBu)),
          ...(await contractWarnings(farm, contract, { buyerId: buyer.id, date })),
        ]
      : unusualPrices(unitPrice);
    const price = { unitPrice: contract ? null : unitPrice, contractId: contract?.id ?? null };
    const decided = {
      buyerId: buyer.id,
      ownerId: contract ? contract.ownerId : ownerId,
      crop: crop.id,
      date,
      bushels,
      ...price,
    };
    const answer = question(work, [
      ...(await duplicateLot(farm, decided)),
      ...futureDay(work, date),
      ...warnings,
    ]);
    if (isRefused(answer)) return answer;
    const sold = { kind: contract ? 'contract' : 'spot', ...price, soldOn: date, lotId: id } as const;
    const ticketIds = await reassignOldest(work, stored, soldBu, `sale-${id}`, sold);

    const flags = [...answer];
    if (soldBu < bushels) {
      const lacking = formatBushels(subtract(bushels, soldBu));
      const message = `${tooLittle}, so ${lacking} bu of a ${formatBushels(bushels)} bu sale are not recorded.`;
      flags.push({ code: CONFLICT, message });
    }
    const lot: Lot = {
      id,
      ...decided,
      bushels: soldBu,
      payOn: contract ? null : payOn,
      ticketIds,
      status: soldBu > 0 ? 'sold' : 'undone',
      ...UNFLAGGED,
      ...stamp(work),
    };
    await farm.put('lots', addFlags(lot, flags));
    return done(id, flags);
  },
});

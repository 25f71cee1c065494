import { z } from 'zod';
import { contractWarnings, cropMismatch, overDelivery } from '../contracts/delivery-warnings';
import { unusualPrices, withoutPrice } from '../contracts/price-warnings';
import { holdingId } from '../deliveries/records';
import { defineCommand, missing, question } from '../kernel/command';
import { addFlags, CONFLICT } from '../kernel/flag';
import { futureDay } from '../kernel/future-day';
import { blocked, done, invalidField, isRefused } from '../kernel/outcome';
import { first } from '../kernel/scan';
import { findCrop } from '../lists/crops';
import { itemById } from '../lists/names';
import { reassignOldest } from '../tickets/reassign';
import { subtract, sumOf } from '../values/exact';
import { formatBushels, formatDay } from '../values/format';
import * as input from '../values/input';

/** Sells grain that sits at an elevator, at a spot price or on a contract, taking the oldest loads first. */
export const sellStored = defineCommand({
  kind: 'action',
  table: 'holdings',
  permission: 'finance',
  input: z.object({
    id: input.id,
    buyerId: input.required(input.reference('buyer'), 'Choose a buyer'),
    crop: input.required(input.text('Crop'), 'Choose a crop'),
    bushels: input.required(input.bushels('Bushels'), 'Enter the bushels to sell'),
    date: input.required(input.day, 'Enter the date of the sale'),
    unitPrice: input.price('Price').default(null),
    contractId: input.reference('contract').default(null),
  }),
  refersTo: (sale) => ({ buyers: [sale.buyerId], crops: [sale.crop], contracts: [sale.contractId] }),
  async run(work, { id, bushels, date, unitPrice, contractId, ...given }) {
    const { farm } = work;
    const buyer = await itemById(farm, 'buyers', given.buyerId);
    const crop = await findCrop(farm, given.crop);
    const contract = contractId ? await farm.get('contracts', contractId) : null;
    if (!buyer) return missing(work, 'buyerId', 'buyer');
    if (!crop) return missing(work, 'crop', 'crop');
    if (contract === undefined) return missing(work, 'contractId', 'contract');
    if (!contract && !unitPrice) return invalidField('unitPrice', 'Enter the price, or choose a contract');
    const mismatch = contract && (await cropMismatch(farm, contract, crop.id));
    if (mismatch) return blocked('crop_mismatch', mismatch, 'contractId');

    const holding = holdingId({ buyerId: buyer.id, crop: crop.id });
    // The sale has no record of its own. The parts that it sold bear its id, and that tells a repeat.
    const partId = `sale-${id}`;
    if (await first(farm, 'deliveries', { index: 'byPart', key: [partId] })) return done(holding);

    const stored = await farm.range('deliveries', { index: 'byDestination', key: [holding], to: date });
    const storedBu = sumOf(stored, (delivery) => delivery.bushels);
    const soldBu = Math.min(bushels, storedBu);
    const tooLittle = `${buyer.name} had only ${formatBushels(storedBu)} bu of yours unsold on ${formatDay(date)}`;
    // A sale's flags go on its first load. With nothing left to sell, they go on the buyer's latest.
    const latest = { index: 'byBuyerAndCrop', key: [buyer.id, crop.id], reverse: true } as const;
    const flagged = stored[0]?.ticketId ?? (await first(farm, 'tickets', latest))?.id;
    if (soldBu < bushels && (work.arrival !== 'pushed' || !flagged))
      return blocked('not_enough_grain', tooLittle, 'bushels');

    const warnings = contract
      ? [
          ...(await overDelivery(farm, contract, soldBu)),
          ...(await contractWarnings(farm, contract, { buyerId: buyer.id, date })),
        ]
      : unusualPrices(unitPrice);
    const answer = question(work, [...futureDay(work, date), ...warnings]);
    if (isRefused(answer)) return answer;
    const sold = contract
      ? ({ kind: 'contract', contractId } as const)
      : ({ kind: 'spot', unitPrice } as const);
    await reassignOldest(work, stored, soldBu, partId, { ...sold, soldOn: date });

    const flags = answer.map(withoutPrice);
    if (soldBu < bushels) {
      const lacking = formatBushels(subtract(bushels, soldBu));
      const message = `${tooLittle}, so ${lacking} bu of a ${formatBushels(bushels)} bu sale are not recorded.`;
      flags.push({ code: CONFLICT, message });
    }
    const ticket = flagged && flags.length > 0 && (await farm.get('tickets', flagged));
    if (ticket) await farm.put('tickets', addFlags(ticket, flags));
    return done(holding, flags);
  },
});

/** A spot load or a lot of stored grain is repriced or undone as one. A contract has commands of its own. */
import { z } from 'zod';
import { unusualPrices, withoutPrice } from '../contracts/price-warnings';
import { contractSaleId, lotSaleId, sourceOfSale } from '../deliveries/sale-id';
import {
  byId,
  defineCommand,
  fieldsOf,
  nothingElse,
  question,
  withoutUndefined,
  type Work,
} from '../kernel/command';
import { addFlags, setFlags } from '../kernel/flag';
import { futureDay } from '../kernel/future-day';
import { blocked, done, invalidField, isRefused, notFound, type Warning } from '../kernel/outcome';
import { AT_ELEVATOR } from '../tickets/parts';
import type { Part } from '../tickets/records';
import { writeTicket } from '../tickets/write-ticket';
import { formatDay } from '../values/format';
import * as input from '../values/input';
import { ticketsOfLot } from './lots';
import type { Lot } from './records';

const saleFields = z.object({
  unitPrice: input.required(input.price('Price'), 'Enter the price'),
  date: input.required(input.day, 'Enter the date of the sale'),
  payOn: input.day,
});

const saleChanges = byId.extend({ changes: saleFields.partial().transform(withoutUndefined) });

function onPart({ unitPrice, date, payOn }: Partial<z.output<typeof saleFields>>): Partial<Part> {
  return withoutUndefined({ unitPrice, soldOn: date, payOn });
}

async function changeParts(work: Work, lot: Lot, changes: Partial<Part>): Promise<void> {
  for (const ticket of await ticketsOfLot(work.farm, lot)) {
    const allocations = ticket.allocations.map((part) =>
      part.lotId === lot.id ? { ...part, ...changes } : part,
    );
    await writeTicket(work, { ...ticket, allocations });
  }
}

export const correctLot = defineCommand({
  kind: 'edit',
  table: 'lots',
  permission: 'finance',
  input: saleChanges,
  writes: fieldsOf(saleFields),
  refersTo: nothingElse,
  async run(work, { id, changes }) {
    const lot = await work.farm.get('lots', id);
    if (!lot) return notFound('sale');
    if (lot.status === 'undone') return blocked('undone', 'That sale was undone. Sell the grain again');
    if (lot.contractId && changes.unitPrice)
      return invalidField('unitPrice', "Grain on a contract earns the contract's price");
    const { date = lot.date } = changes;
    const late =
      date < lot.date && (await ticketsOfLot(work.farm, lot)).find(({ sortDate }) => sortDate > date);
    if (late)
      return invalidField('date', `Some of this grain was only delivered on ${formatDay(late.sortDate)}`);
    const answer = question(work, [...futureDay(work, date, lot.date), ...unusualPrices(changes.unitPrice)]);
    if (isRefused(answer)) return answer;
    await work.farm.put('lots', addFlags({ ...lot, ...changes, updatedAt: work.now }, answer));
    await changeParts(work, lot, onPart({ ...changes, payOn: undefined }));
    return done(id, answer);
  },
});

/** The grain is unsold at the elevator again. */
export const undoLot = defineCommand({
  kind: 'action',
  table: 'lots',
  permission: 'finance',
  input: byId,
  refersTo: nothingElse,
  async run(work, { id }) {
    const lot = await work.farm.get('lots', id);
    if (!lot) return notFound('sale');
    if (lot.status === 'undone') return done(id);
    const saleId = lot.contractId ? contractSaleId(lot.contractId) : lotSaleId(id);
    const sale = await work.farm.get('sales', saleId);
    const isPaid = lot.contractId
      ? lot.ticketIds.some((ticketId) => sale?.paidTicketIds.includes(ticketId))
      : sale && sale.paid !== 0;
    const message =
      'A check has paid on this grain. That money will show as paid on bushels since removed, until the check is corrected.';
    const warnings: Warning[] = isPaid ? [{ code: 'moves_money', message }] : [];
    const answer = question(work, warnings);
    if (isRefused(answer)) return answer;
    await work.farm.put('lots', setFlags<Lot>({ ...lot, status: 'undone', updatedAt: work.now }, answer));
    const { kind, contractId, unitPrice, soldOn, lotId } = AT_ELEVATOR;
    await changeParts(work, lot, { kind, contractId, unitPrice, soldOn, lotId });
    return done(id, answer);
  },
});

/** A driver sends a load to spot without seeing a price, and the office puts it in. */
export const correctSpotSale = defineCommand({
  kind: 'action',
  table: 'sales',
  permission: 'finance',
  input: saleChanges,
  refersTo: ({ id }) => ({ tickets: [id.split(':')[1]] }),
  async run(work, { id, changes }) {
    const source = sourceOfSale(id);
    if (!source || !('ticketId' in source))
      return blocked('not_spot', 'Change its contract or its lot instead');
    const ticket = await work.farm.get('tickets', source.ticketId);
    const sold = ticket?.allocations.find(
      (part) => part.id === source.partId && part.kind === 'spot' && !part.lotId,
    );
    if (!ticket || !sold) return notFound('sale');
    const answer = question(work, [
      ...futureDay(work, changes.date ?? null, sold.soldOn),
      ...unusualPrices(changes.unitPrice),
    ]);
    if (isRefused(answer)) return answer;
    const allocations = ticket.allocations.map((part) =>
      part === sold ? { ...part, ...onPart(changes) } : part,
    );
    await writeTicket(work, addFlags({ ...ticket, allocations }, answer.map(withoutPrice)));
    return done(id, answer);
  },
});

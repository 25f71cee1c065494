import { byId, defineCommand, missing, nothingElse } from '../kernel/command';
import { done, hasHistory, invalidField, notFound } from '../kernel/outcome';
import { first } from '../kernel/scan';
import { itemById } from '../lists/names';
import { writeTicket } from '../tickets/write-ticket';
import * as input from '../values/input';

export const mergeBuyer = defineCommand({
  kind: 'action',
  table: 'buyers',
  permission: 'owner',
  input: byId.extend({ intoId: input.required(input.reference('buyer'), 'Choose the buyer to keep') }),
  refersTo: ({ intoId }) => ({ buyers: [intoId] }),
  async run(work, { id, intoId }) {
    const { farm } = work;
    const merged = await itemById(farm, 'buyers', id);
    const kept = await itemById(farm, 'buyers', intoId);
    if (!merged) return notFound('buyer');
    if (!kept) return missing(work, 'intoId', 'buyer');
    if (id === intoId) return invalidField('intoId', 'Choose a different buyer to merge into');
    if (merged.id === kept.id) return done(kept.id);

    const theirs = { index: 'byBuyer', key: [merged.id] } as const;
    const buyerId = kept.id;
    for (const ticket of await farm.range('tickets', theirs)) await writeTicket(work, { ...ticket, buyerId });
    for (const table of ['contracts', 'payments', 'sales'] as const) {
      for (const row of await farm.range(table, theirs)) await farm.put(table, { ...row, buyerId });
    }
    const aliases = await farm.range('buyers', { index: 'byAlias', key: [merged.id] });
    for (const alias of [merged, ...aliases]) await farm.put('buyers', { ...alias, aliasOf: kept.id });
    return done(kept.id);
  },
});

export const deleteBuyer = defineCommand({
  kind: 'delete',
  table: 'buyers',
  permission: 'owner',
  input: byId,
  refersTo: nothingElse,
  async run({ farm }, { id }) {
    const buyer = await farm.get('buyers', id);
    if (!buyer) return notFound('buyer');
    for (const table of ['tickets', 'contracts', 'payments'] as const) {
      if (await first(farm, table, { index: 'byBuyer', key: [id] })) return hasHistory(buyer.name);
    }
    const aliases = await farm.range('buyers', { index: 'byAlias', key: [id] });
    for (const item of [buyer, ...aliases]) await farm.delete('buyers', item.id);
    return done(id);
  },
});

import { byId, defineCommand, missing, nothingElse } from '../kernel/command';
import { done, hasHistory, invalidField, notFound } from '../kernel/outcome';
import { eachPage, first } from '../kernel/scan';
import type { IndexName, Row, TableName } from '../kernel/tables';
import { itemById } from '../lists/names';
import type { Ticket } from '../tickets/records';
import { writeTicket } from '../tickets/write-ticket';
import * as input from '../values/input';

type NamingBuyer = { [T in TableName]: 'buyerId' extends keyof Row<T> ? T : never }[TableName];

/** What a merge does with each table that has a `buyerId`. A new one must say, and needs a `byBuyer` index to be moved. */
const ON_MERGE = {
  tickets: 'moved',
  contracts: 'moved',
  payments: 'moved',
  sales: 'moved',
  deliveries: 'follows',
  holdings: 'follows',
  terms: 'moved',
} as const satisfies { [T in NamingBuyer]: 'follows' | ('byBuyer' extends IndexName<T> ? 'moved' : never) };

type Moved = { [T in NamingBuyer]: (typeof ON_MERGE)[T] extends 'moved' ? T : never }[NamingBuyer];

const BUYERS_TABLES = (Object.keys(ON_MERGE) as NamingBuyer[]).filter(
  (table): table is Moved => ON_MERGE[table] === 'moved',
);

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

    for (const table of BUYERS_TABLES) {
      await eachPage(farm, table, { index: 'byBuyer', key: [merged.id] }, async (rows) => {
        for (const row of rows) {
          if (table === 'tickets') await writeTicket(work, { ...(row as Ticket), buyerId: kept.id });
          else await farm.put<Moved>(table, { ...row, buyerId: kept.id });
        }
      });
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
    for (const table of BUYERS_TABLES) {
      if (await first(farm, table, { index: 'byBuyer', key: [id] })) return hasHistory(buyer.name);
    }
    const aliases = await farm.range('buyers', { index: 'byAlias', key: [id] });
    for (const item of [buyer, ...aliases]) await farm.delete('buyers', item.id);
    return done(id);
  },
});

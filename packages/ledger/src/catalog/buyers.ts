import type { Contract } from '../contracts/records';
import { sameNumber } from '../contracts/same-number';
import { byId, defineCommand, nothingElse, type Work } from '../kernel/command';
import { addFlags } from '../kernel/flag';
import { done, hasHistory, notFound } from '../kernel/outcome';
import { eachPage, first } from '../kernel/scan';
import type { IndexName, Row, TableName } from '../kernel/tables';
import { defineMerge } from '../lists/merge-item';
import { duplicateWarning, flagTwins } from '../tickets/duplicates';
import type { Ticket } from '../tickets/records';
import { writeTicket } from '../tickets/write-ticket';

type NamingBuyer = { [T in TableName]: 'buyerId' extends keyof Row<T> ? T : never }[TableName];

/** What a merge does with each table that has a `buyerId`. A new one must say, and needs a `byBuyer` index to be moved. */
const ON_MERGE = {
  tickets: 'moved',
  contracts: 'moved',
  lots: 'moved',
  checks: 'moved',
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

/** A number that both buyers used may be one load, or one contract, entered under each name. */
async function moveToBuyer(work: Work, table: Moved, row: Row<Moved>): Promise<void> {
  const { farm } = work;
  if (table === 'tickets') {
    const ticket = row as Ticket;
    const flags = ticket.status === 'reviewed' ? await duplicateWarning(farm, ticket) : [];
    await writeTicket(work, addFlags(ticket, flags));
    if (flags.length > 0) await flagTwins(work, ticket);
  } else if (table === 'contracts') {
    await farm.put(table, addFlags(row as Contract, await sameNumber(farm, row as Contract)));
  } else await farm.put(table, row);
}

export const mergeBuyer = defineMerge('buyers', async (work, merged, kept) => {
  for (const table of BUYERS_TABLES) {
    await eachPage(work.farm, table, { index: 'byBuyer', key: [merged.id] }, async (rows) => {
      for (const row of rows) await moveToBuyer(work, table, { ...row, buyerId: kept.id });
    });
  }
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

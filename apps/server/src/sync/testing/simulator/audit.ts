/** Sums worked out afresh in whole hundredths, with none of the ledger's code. */
import assert from 'node:assert/strict';
import {
  indexesOf,
  project,
  TABLE_NAMES,
  type FarmReader,
  type Member,
  type Query,
  type Row,
  type TableName,
} from '@grain/ledger';
import { fromSql } from '../../../db/columns';
import type { Sql } from '../../../db/database';

export type Records = { [T in TableName]: Row<T>[] };

export async function readRecords(tx: Sql, farmId: string): Promise<Records> {
  const records: Record<string, Row[]> = {};
  for (const table of TABLE_NAMES) {
    const rows = await tx.selectFrom(table).selectAll().where('farmId', '=', farmId).execute();
    records[table] = rows.map((row) => fromSql(table, row));
  }
  return records as Records;
}

const hundredths = (value: number | null) => Math.round((value ?? 0) * 100);
const total = <T>(rows: T[], of: (row: T) => number) => rows.reduce((sum, row) => sum + of(row), 0);

export function checkTotals({ tickets, bins, movements, contracts, sales, payments, holdings }: Records) {
  const parts = tickets
    .filter(({ status }) => status === 'reviewed')
    .flatMap((ticket) => {
      const rest =
        hundredths(ticket.netBushels) - total(ticket.allocations, (part) => hundredths(part.bushels));
      assert(rest >= 0, `ticket ${ticket.id} is smaller than its parts`);
      return ticket.allocations.map((part) => ({
        ...part,
        ticket,
        size: part.bushels === null ? rest : hundredths(part.bushels),
      }));
    });
  const sizeOf = (test: (part: (typeof parts)[number]) => boolean) =>
    total(parts.filter(test), ({ size }) => size);

  for (const bin of bins) {
    const applied = movements.filter(({ binId, status }) => binId === bin.id && status === 'applied');
    assert.equal(
      hundredths(bin.currentBu),
      total(applied, ({ changeBu }) => hundredths(changeBu)),
      `${bin.name}'s balance`,
    );
    assert(bin.currentBu >= 0, `${bin.name} is below zero`);
  }
  for (const ticket of tickets) {
    const draws = movements.filter(({ ticketId, status }) => ticketId === ticket.id && status !== 'void');
    const wanted = ticket.status === 'reviewed' && ticket.binId ? hundredths(ticket.netBushels) : 0;
    assert.equal(
      total(draws, ({ changeBu }) => hundredths(changeBu)) + wanted,
      0,
      `ticket ${ticket.id}'s draw`,
    );
  }
  for (const { id, deliveredBu } of contracts) {
    assert.equal(
      hundredths(deliveredBu),
      sizeOf(({ contractId }) => contractId === id),
      `contract ${id}'s deliveries`,
    );
  }
  const stored = total(holdings, ({ bushels }) => hundredths(bushels));
  assert.equal(
    stored,
    sizeOf(({ kind }) => kind === 'storage'),
    'grain at the elevator',
  );
  const sold = total(sales, ({ bushels }) => hundredths(bushels));
  assert.equal(
    sold,
    sizeOf(({ kind }) => kind === 'contract' || kind === 'spot'),
    'bushels sold',
  );

  for (const sale of sales) {
    const own = parts.filter((part) =>
      sale.contractId
        ? part.contractId === sale.contractId
        : sale.id === `spot:${part.ticket.id}:${part.id}` && part.kind === 'spot',
    );
    const size = total(own, (part) => part.size);
    const contract = contracts.find(({ id }) => id === sale.contractId);
    const hedged =
      contract?.futuresPrice && contract.basis !== null
        ? contract.futuresPrice + contract.basis - (contract.feePerBu ?? 0)
        : null;
    const price = contract ? (contract.pricePerBu ?? hedged) : size > 0 ? own[0]!.unitPrice : 0;
    const due = price === null ? null : Math.floor((size * Math.round(price * 1e5) + 50_000) / 1e5);
    const recorded = payments.filter(({ saleId, status }) => saleId === sale.id && status === 'recorded');
    const credit = total(recorded, ({ amount, deductions }) => hundredths(amount) + hundredths(deductions));
    assert.equal(
      sale.balance && hundredths(sale.balance),
      due === null ? null : due - credit,
      `sale ${sale.id}'s balance`,
    );
  }
}

/** The device shows exactly what its member may see of the server's records. */
export async function checkShows(farm: FarmReader, records: Records, member: Member) {
  for (const table of TABLE_NAMES) {
    const expected = (records[table] as Row[]).flatMap((row) => project(table, row, member) ?? []);
    assert.deepEqual(await Promise.all(expected.map(({ id }) => farm.get(table, id))), expected);

    const indexes = Object.entries(indexesOf(table));
    const whole = indexes.find(([, { by }]) => by.length === 0)?.[0];
    const rows = whole && (await farm.range(table, { index: whole } as Query));
    if (rows) assert.equal(rows.length, expected.length, `${table} on the device`);
  }
}

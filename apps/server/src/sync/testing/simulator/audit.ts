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
import { expectedSales } from '@grain/ledger/testing';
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

export function checkTotals({ tickets, bins, movements, contracts, sales, checks, holdings }: Records) {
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

  const expected = expectedSales({ tickets, contracts, checks });
  for (const { id, balance } of sales)
    assert.equal(balance && hundredths(balance), expected.get(id)?.balance, `sale ${id}'s balance`);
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

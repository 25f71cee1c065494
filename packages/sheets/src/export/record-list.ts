import { type Actor, type FarmReader, may, project, type Row, sourceOfSale } from '@grain/ledger';
import { type ExportList, inBatches, type Items } from '../files/export-list';
import { asWords, namesIn } from './names';
import { type ExportTable, RECORD_COLUMNS } from './record-columns';

/** By ticket id. Lists that are written together share one, so that no ticket is looked up twice. */
export type TicketNumbers = Map<string | null, string | null | undefined>;

function ticketIdsOf(row: Row): string[] {
  const source = sourceOfSale('saleId' in row ? (row.saleId ?? '') : row.id);
  return [
    ...('lines' in row ? row.lines.flatMap(({ ticketId }) => ticketId ?? []) : []),
    ...('ticketId' in row && row.ticketId ? [row.ticketId] : []),
    ...(source && 'ticketId' in source ? [source.ticketId] : []),
  ];
}

/** The farm's records as a list to write, holding only what the viewer may see. */
export async function recordList<T extends ExportTable>(
  farm: FarmReader,
  viewer: Actor,
  table: T,
  rows: Items<Row<T>>,
  ticketNos: TicketNumbers = new Map(),
): Promise<ExportList<Row<T>>> {
  async function* items(): AsyncGenerator<Row<T>[]> {
    for await (const batch of inBatches(rows)) {
      const shown = batch.flatMap((row) => project(table, row, viewer) ?? []) as Row<T>[];
      for (const id of table === 'tickets' ? [] : shown.flatMap(ticketIdsOf)) {
        if (!ticketNos.has(id)) ticketNos.set(id, (await farm.get('tickets', id))?.ticketNo);
      }
      yield shown;
    }
  }
  const columns = RECORD_COLUMNS[table]({ ...(await namesIn(farm)), ticketNo: (id) => ticketNos.get(id) });
  return {
    name: asWords(table),
    columns: columns.filter(({ isMoney }) => !isMoney || may(viewer, 'finance')),
    items: items(),
  };
}

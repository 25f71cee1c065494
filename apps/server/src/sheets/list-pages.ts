import { setImmediate } from 'node:timers/promises';
import type { FarmReader, Row } from '@grain/ledger';
import { type ExportTable, type FileFormat, recordList, type TicketNumbers, writeFile } from '@grain/sheets';
import type { FarmRead } from '../farms/read-farm';
import { LIMITS } from '../limits';
import { type List, LISTS } from '../records/lists';

export type Filter = Parameters<List['page']>[1];

export function listOf(table: ExportTable | 'members'): List {
  return LISTS[table] as List;
}

/** Every row that REST would list for the filter, oldest first: the order in which an import should meet them. */
export async function allRows(
  farm: FarmReader,
  table: ExportTable | 'members',
  filter: Filter = {},
): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | undefined;
  do {
    const page = await listOf(table).page(farm, filter, { cursor, limit: LIMITS.pageRows });
    rows.push(...page.items);
    cursor = page.next ?? undefined;
    await setImmediate();
  } while (cursor);
  const isNewestFirst = 'from' in listOf(table).filters;
  return isNewestFirst ? rows.reverse() : rows;
}

export async function exportRows(
  { farm, member }: FarmRead,
  table: ExportTable,
  rows: Row[],
  format: FileFormat,
  ticketNos?: TicketNumbers,
): Promise<Buffer> {
  const bytes = await writeFile(
    await recordList(farm, member, table, rows as Row<ExportTable>[], ticketNos),
    format,
  );
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}

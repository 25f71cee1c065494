import { entryById, type FarmReader, type Row, type TableName } from '@grain/ledger';
import { z } from 'zod';
import { farmParams } from '../http/answers';
import { notFound } from '../http/api-error';

export const recordParams = farmParams.extend({ id: z.string() });

/** The record that an address names. A merged or respelled name leads to the entry that stands for it. */
export async function findRecord<T extends TableName>(
  farm: FarmReader,
  table: T,
  id: string,
): Promise<Row<T>> {
  const isListed = table === 'buyers' || table === 'crops' || table === 'fields';
  const row = isListed ? await entryById(farm, table, id) : await farm.get(table, id);
  if (!row) throw notFound(table.slice(0, -1));
  return row as Row<T>;
}

import {
  type Crop,
  itemById,
  findCrop,
  findOwner,
  type OtherCrop,
  type FarmReader,
  type Row,
  type TableName,
} from '@grain/ledger';
import { z } from 'zod';
import { farmParams } from '../http/answers';
import { notFound } from '../http/api-error';

export const recordParams = farmParams.extend({ id: z.string() });

/** A DELETE has no body, so it says yes to warnings in its address. */
export const confirmQuery = z.object({
  confirm: z
    .string()
    .max(200)
    .optional()
    .transform((codes) => codes?.split(','))
    .describe('The codes of the warnings that you accept, with commas between'),
});

/** Corn, soybeans and wheat have no row, and are shown as if they had. */
export function asCropRow(crop: Crop): OtherCrop {
  return { nameKey: crop.id, aliasOf: null, flags: [], flagged: false, ...crop };
}

async function lookUp(farm: FarmReader, table: TableName, id: string): Promise<Row | undefined> {
  if (table === 'buyers' || table === 'fields') return itemById(farm, table, id);
  if (table === 'owners') return findOwner(farm, id);
  if (table !== 'crops') return farm.get(table, id);
  const crop = await findCrop(farm, id);
  return crop && asCropRow(crop);
}

/** The record that an address names. A merged or respelled name leads to the item that stands for it. */
export async function findRecord<T extends TableName>(
  farm: FarmReader,
  table: T,
  id: string,
): Promise<Row<T>> {
  const row = await lookUp(farm, table, id);
  if (!row) throw notFound(table.slice(0, -1));
  return row as Row<T>;
}

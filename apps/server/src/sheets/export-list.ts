import type { Readable } from 'node:stream';
import { type ExportTable, type FileFormat, recordList, writeFile } from '@grain/sheets';
import type { Caller } from '../farms/membership';
import { readFarm } from '../farms/read-farm';
import type { Services } from '../services';
import { type Filter, pagesOf } from './list-pages';
import { openSpool, readSpool } from './spool';

export async function exportList(
  services: Services,
  caller: Caller,
  table: ExportTable,
  filter: Filter,
  format: FileFormat,
): Promise<Readable> {
  const file = await openSpool(services);
  try {
    await readFarm(services, caller, async ({ farm, member }) => {
      const list = await recordList(farm, member, table, pagesOf(farm, table, filter));
      for await (const piece of writeFile(list, format)) await file.appendFile(piece);
    });
    return readSpool(file);
  } catch (error) {
    await file.close();
    throw error;
  }
}

/** The Owner's "Download everything". */
import { once } from 'node:events';
import { PassThrough, Readable } from 'node:stream';
import type { Row } from '@grain/ledger';
import { EXPORT_TABLES, pauses, type TicketNumbers } from '@grain/sheets';
import { ZipFile } from 'yazl';
import type { Caller } from '../farms/membership';
import { type FarmRead, readFarm } from '../farms/read-farm';
import { photoKeyIn } from '../records/present';
import type { Services } from '../services';
import { allRows, exportRows } from './export-list';

const READ_ME = `Everything that Grain Tickets holds for this farm.

lists/    One spreadsheet for each list. To move to another farm or server, import
          bins.csv, then contracts.csv, then tickets.csv.
records/  The same records and the team, with every field: one JSON object a line.
photos/   Each is named by the Record ID of its ticket, or by its check's settlementId.
`;

function photoKeysOf(row: Row): string[] {
  return 'photoKey' in row && row.photoKey ? [row.photoKey] : [];
}

async function jsonLines(rows: Row[]): Promise<Buffer> {
  const pause = pauses();
  const lines: Buffer[] = [];
  for (const row of rows) {
    lines.push(Buffer.from(`${JSON.stringify(row)}\n`));
    await pause();
  }
  return Buffer.concat(lines);
}

/** The records come from one snapshot, which ends before the slow part begins. Answers the photos that they name. */
async function addRecords(zip: ZipFile, read: FarmRead): Promise<Set<string>> {
  const photoKeys = new Set<string>();
  const ticketNos: TicketNumbers = new Map();
  zip.addBuffer(Buffer.from(READ_ME), 'README.txt');
  for (const table of EXPORT_TABLES) {
    const rows = await allRows(read.farm, table);
    zip.addBuffer(await exportRows(read, table, rows, 'csv', ticketNos), `lists/${table}.csv`);
    zip.addBuffer(await jsonLines(rows), `records/${table}.jsonl`);
    for (const key of rows.flatMap(photoKeysOf)) photoKeys.add(key);
  }
  const removed = await allRows(read.farm, 'members', { status: 'removed' });
  zip.addBuffer(
    await jsonLines([...(await allRows(read.farm, 'members')), ...removed]),
    'records/members.jsonl',
  );
  return photoKeys;
}

/** One photo is in memory at a time: the next is read when the download has taken this one. */
async function addPhotos(
  zip: ZipFile,
  read: (key: string) => Promise<Buffer | undefined>,
  keys: Set<string>,
  signal: AbortSignal,
): Promise<void> {
  for (const key of keys) {
    const jpeg = await read(key);
    // It may still be on a phone that has no signal.
    if (!jpeg) continue;
    const photo = Readable.from([jpeg], { objectMode: false });
    zip.addReadStream(photo, `photos/${key}`, { compress: false });
    await once(photo, 'end', { signal });
  }
  zip.end();
}

export async function zipEverything(services: Services, caller: Caller): Promise<Readable> {
  const zip = new ZipFile();
  const photoKeys = await readFarm(services, caller, (read) => addRecords(zip, read));
  const download = zip.outputStream.pipe(new PassThrough());
  const abandoned = new AbortController();
  download.once('close', () => abandoned.abort());
  // A failure cuts the download short, so that it cannot pass for a whole one.
  const fail = (error: Error): unknown => download.destroy(error);
  zip.on('error', fail);
  addPhotos(
    zip,
    (key) => services.photos.read(photoKeyIn(caller.farmId, key)),
    photoKeys,
    abandoned.signal,
  ).catch(fail);
  return download;
}

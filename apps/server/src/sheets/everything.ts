/** The Owner's "Download everything". */
import { once } from 'node:events';
import type { FileHandle } from 'node:fs/promises';
import { PassThrough, Readable } from 'node:stream';
import { FORMAT, type Row, TABLE_NAMES, type TableName, type Ticket } from '@grain/ledger';
import { EXPORT_TABLES, recordList, type TicketNumbers, writeFile } from '@grain/sheets';
import { ZipFile } from 'yazl';
import { fromSql } from '../db/columns';
import type { Caller } from '../farms/membership';
import { type FarmRead, readFarm } from '../farms/read-farm';
import { historyPages } from '../records/history';
import { photoKeyIn } from '../records/present';
import type { Services } from '../services';
import { HISTORY_FILE, MANIFEST_FILE, photoFile, photoKeysOf, recordsFile } from './farm-zip';
import { PAGE_ROWS, pagesOf } from './list-pages';
import { openSpool, readSpool } from './spool';

const READ_ME = `Everything that Grain Tickets holds for this farm.

To move to another farm or server, make a new farm there and import this ZIP as it is.

lists/    One spreadsheet for each list.
records/  Every record, with every field: one JSON object a line.
          history.jsonl says who changed what and when, newest first.
photos/   Each is named by the Record ID of its ticket, or by its check's settlementId.
          tickets/originals/ has each photo as it was taken.
`;

function jsonLines(rows: object[]): string {
  return rows.map((row) => `${JSON.stringify(row)}\n`).join('');
}

/** Straight from the database, so that no list's filter can leave a row out. */
async function* allRowsOf({ tx, farmId }: FarmRead, table: TableName): AsyncGenerator<Row[]> {
  for (let lastId = ''; ;) {
    const stored = await tx
      .selectFrom(table)
      .selectAll()
      .where('farmId', '=', farmId)
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(PAGE_ROWS)
      .execute();
    const rows = stored.map((row) => fromSql(table, row));
    yield rows;
    const last = rows[PAGE_ROWS - 1];
    if (!last) return;
    lastId = last.id;
  }
}

/** The records come from one snapshot, which ends before the slow part begins. Answers the photos that they name. */
async function writeRecords(
  read: FarmRead,
  open: (name: string) => Promise<FileHandle>,
): Promise<Set<string>> {
  const { farm, farmId, member } = read;
  const photoKeys = new Set<string>();
  const ticketNos: TicketNumbers = new Map();

  for (const table of TABLE_NAMES) {
    const records = await open(recordsFile(table));
    for await (const page of allRowsOf(read, table)) {
      await records.appendFile(jsonLines(page));
      for (const key of page.flatMap(photoKeysOf)) photoKeys.add(key);
      if (table === 'tickets') for (const { id, ticketNo } of page as Ticket[]) ticketNos.set(id, ticketNo);
    }
  }
  for (const table of EXPORT_TABLES) {
    const file = await open(`lists/${table}.csv`);
    const list = await recordList(farm, member, table, pagesOf(farm, table), ticketNos);
    for await (const piece of writeFile(list, 'csv')) await file.appendFile(piece);
  }

  const history = await open(HISTORY_FILE);
  for await (const page of historyPages(read, { farmId }, PAGE_ROWS))
    await history.appendFile(jsonLines(page));
  return photoKeys;
}

type ReadPhoto = (key: string) => Promise<Buffer | undefined>;

/** One photo is in memory at a time: the next is read when the download has taken this one. */
async function addPhotos(
  zip: ZipFile,
  read: ReadPhoto,
  keys: Set<string>,
  signal: AbortSignal,
): Promise<void> {
  for (const key of keys) {
    const jpeg = await read(key);
    // It may still be on a phone that has no signal.
    if (!jpeg) continue;
    const photo = Readable.from([jpeg], { objectMode: false });
    zip.addReadStream(photo, photoFile(key), { compress: false });
    await once(photo, 'end', { signal });
  }
  zip.end();
}

function zipOf(files: Map<string, FileHandle>, photoKeys: Set<string>, readPhoto: ReadPhoto): Readable {
  const zip = new ZipFile();
  const download = zip.outputStream.pipe(new PassThrough());
  const abandoned = new AbortController();
  // A failure cuts the download short, so that it cannot pass for a whole one.
  const fail = (error: Error): unknown => download.destroy(error);
  zip.on('error', fail);
  zip.addBuffer(Buffer.from(READ_ME), 'README.txt');
  zip.addBuffer(Buffer.from(JSON.stringify({ format: FORMAT })), MANIFEST_FILE);
  const streams = [...files].map(([name, file]) => {
    const stream = readSpool(file).on('error', fail);
    zip.addReadStream(stream, name, { compressionLevel: 3 });
    return stream;
  });
  download.once('close', () => {
    abandoned.abort();
    for (const stream of streams) stream.destroy();
  });
  addPhotos(zip, readPhoto, photoKeys, abandoned.signal).catch(fail);
  return download;
}

export async function zipEverything(services: Services, caller: Caller): Promise<Readable> {
  const files = new Map<string, FileHandle>();
  async function open(name: string): Promise<FileHandle> {
    const file = await openSpool(services);
    files.set(name, file);
    return file;
  }
  try {
    const photoKeys = await readFarm(services, caller, (read) => writeRecords(read, open));
    return zipOf(files, photoKeys, (key) => services.photos.read(photoKeyIn(caller.farmId, key)));
  } catch (error) {
    for (const file of files.values()) await file.close();
    throw error;
  }
}

/** The Owner's "Download everything". */
import { once } from 'node:events';
import type { FileHandle } from 'node:fs/promises';
import { PassThrough, Readable } from 'node:stream';
import { originalKey, originalsOf, type Row, type Ticket } from '@grain/ledger';
import { EXPORT_TABLES, type ExportTable, recordList, type TicketNumbers, writeFile } from '@grain/sheets';
import { ZipFile } from 'yazl';
import type { Caller } from '../farms/membership';
import { type FarmRead, readFarm } from '../farms/read-farm';
import { historyPages } from '../records/history';
import { photoKeyIn } from '../records/present';
import type { Services } from '../services';
import { PAGE_ROWS, pagesOf } from './list-pages';
import { openSpool, readSpool } from './spool';

const READ_ME = `Everything that Grain Tickets holds for this farm.

lists/    One spreadsheet for each list. To move to another farm or server, import
          bins.csv, then contracts.csv, then tickets.csv.
records/  The same records and the team, with every field: one JSON object a line.
          history.jsonl says who changed what and when, newest first.
photos/   Each is named by the Record ID of its ticket, or by its check's settlementId.
          tickets/originals/ has each photo as it was taken.
`;

function photoKeysOf(row: Row): string[] {
  const originals =
    'photoChanges' in row ? originalsOf(row).map((original) => originalKey(row.id, original)) : [];
  return 'photoKey' in row && row.photoKey ? [row.photoKey, ...originals] : [];
}

function jsonLines(rows: object[]): string {
  return rows.map((row) => `${JSON.stringify(row)}\n`).join('');
}

/** The records come from one snapshot, which ends before the slow part begins. Answers the photos that they name. */
async function writeRecords(
  read: FarmRead,
  open: (name: string) => Promise<FileHandle>,
): Promise<Set<string>> {
  const { farm, farmId, member } = read;
  const photoKeys = new Set<string>();
  const ticketNos: TicketNumbers = new Map();

  /** Writes the rows in full as they pass on their way to the list. */
  async function* recorded(table: ExportTable): AsyncGenerator<Row<ExportTable>[]> {
    const records = await open(`records/${table}.jsonl`);
    for await (const page of pagesOf(farm, table)) {
      await records.appendFile(jsonLines(page));
      for (const key of page.flatMap(photoKeysOf)) photoKeys.add(key);
      if (table === 'tickets') for (const { id, ticketNo } of page as Ticket[]) ticketNos.set(id, ticketNo);
      yield page;
    }
  }
  for (const table of EXPORT_TABLES) {
    const file = await open(`lists/${table}.csv`);
    const list = await recordList(farm, member, table, recorded(table), ticketNos);
    for await (const piece of writeFile(list, 'csv')) await file.appendFile(piece);
  }

  const [members, history] = [await open('records/members.jsonl'), await open('records/history.jsonl')];
  for (const filter of [{}, { status: 'removed' }]) {
    for await (const page of pagesOf(farm, 'members', filter)) await members.appendFile(jsonLines(page));
  }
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
    zip.addReadStream(photo, `photos/${key}`, { compress: false });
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

import type { FileHandle } from 'node:fs/promises';
import { StringDecoder } from 'node:string_decoder';
import { setImmediate } from 'node:timers/promises';
import { FORMAT, type HistoryEvent, type Row, TABLE_NAMES, type TableName, TABLES } from '@grain/ledger';
import { type ZipPart, type ZipParts, zipParts } from '@grain/sheets';
import type { z } from 'zod';
import { COLUMNS } from '../db/columns';
import { ApiError } from '../http/api-error';
import { LIMITS } from '../limits';
import { eventSchema } from '../records/history';
import { HISTORY_FILE, MANIFEST_FILE, photoFile, photoKeysOf, recordsFile } from './farm-zip';

const PAGE_LINES = 500;
const LONGEST_LINE = 4 * LIMITS.jsonBytes;
const MOST_FILES = 300_000;
const LARGEST_FIGURE = 1e12;
/** It becomes a path, which must stay inside the farm's own folder. */
const PHOTO_KEY = /^\w[\w-]*(\/[\w-][\w:.-]*)+$/;

function refused(message: string): ApiError {
  return new ApiError(400, 'invalid', message);
}

function damaged(where: string): ApiError {
  return refused(`This ZIP is damaged or has been edited, at ${where}. Download everything again.`);
}

async function bytesOf(part: ZipPart, name: string): Promise<Buffer> {
  if (part.size > LIMITS.photoBytes) throw damaged(name);
  const pieces: Uint8Array[] = [];
  await part.unpack(async (piece) => void pieces.push(piece)).catch(() => Promise.reject(damaged(name)));
  return Buffer.concat(pieces);
}

function parsed<Item>(schema: z.ZodType<Item>, line: string): Item | undefined {
  try {
    // PostgreSQL cannot store a NUL.
    return /(?<!\\)\\u0000/.test(line) ? undefined : schema.parse(JSON.parse(line));
  } catch {
    return undefined;
  }
}

/** A ZIP from "Download everything". Call `check` before saving any of it. */
export class FarmZip {
  readonly photoKeys = new Set<string>();
  readonly counts: Partial<Record<TableName, number>> = {};
  eventCount = 0;
  lastEntry = 0;
  recordBytes = 0;

  private constructor(private readonly parts: ZipParts) {}

  static async open(file: FileHandle): Promise<FarmZip> {
    async function read(offset: number, length: number): Promise<Uint8Array> {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    }
    const parts = await zipParts({ size: (await file.stat()).size, read }, MOST_FILES).catch(() => undefined);
    if (!parts?.has(HISTORY_FILE)) throw refused('This is not a whole ZIP from “Download everything”.');
    const manifest = parts.has(MANIFEST_FILE)
      ? String(await bytesOf(parts.at(MANIFEST_FILE), MANIFEST_FILE))
      : '';
    const format = Number(/"format": ?(\d+)/.exec(manifest)?.[1] ?? 1);
    if (format > FORMAT) throw refused('This ZIP is from a newer release. Update this server first.');
    if (format < FORMAT)
      throw refused(
        'This ZIP is from an earlier release. Update that server and download everything again, or import the files in its lists folder.',
      );
    return new FarmZip(parts);
  }

  /** Reads it all once, so that a ZIP with one bad line saves nothing. */
  async check(): Promise<void> {
    for (const name of [...TABLE_NAMES.map(recordsFile), HISTORY_FILE]) {
      if (!this.parts.has(name)) throw damaged(name);
      this.recordBytes += this.parts.at(name).size;
    }
    if (this.recordBytes > LIMITS.farmRecordBytes)
      throw new ApiError(
        413,
        'too_large',
        'This farm has over 1 GB of records. Move it with the server’s backup and restore.',
      );
    for (const table of TABLE_NAMES) {
      const ids = new Set<string>();
      await this.eachRows(table, async (rows) => {
        for (const row of rows) this.checkRow(table, row, ids);
      });
      this.counts[table] = ids.size;
    }
    await this.eachEvents(async ({ length }) => void (this.eventCount += length));
    for (const key of this.photoKeys) await this.photo(key);
  }

  eachRows(table: TableName, take: (rows: Row[]) => Promise<void>): Promise<void> {
    return this.eachPage(recordsFile(table), TABLES[table].schema as z.ZodType<Row>, take);
  }

  /** Newest first. */
  eachEvents(take: (events: HistoryEvent[]) => Promise<void>): Promise<void> {
    return this.eachPage(HISTORY_FILE, eventSchema, take);
  }

  photo(key: string): Promise<Buffer> {
    return bytesOf(this.parts.at(photoFile(key)), photoFile(key));
  }

  private checkRow(table: TableName, row: Row, ids: Set<string>): void {
    const keys = photoKeysOf(row);
    const isStorable = COLUMNS[table].every(
      ({ name, kind }) => kind !== 'decimal' || Math.abs(Number(row[name as keyof Row])) < LARGEST_FIGURE,
    );
    if (ids.has(row.id) || !isStorable || !keys.every((key) => PHOTO_KEY.test(key)))
      throw damaged(recordsFile(table));
    ids.add(row.id);
    // A photo that was still on a phone is not in the ZIP.
    for (const key of keys) if (this.parts.has(photoFile(key))) this.photoKeys.add(key);
    if ('entry' in row) this.lastEntry = Math.max(this.lastEntry, row.entry);
  }

  private async eachPage<Item>(
    name: string,
    schema: z.ZodType<Item>,
    take: (items: Item[]) => Promise<void>,
  ): Promise<void> {
    const decoder = new StringDecoder();
    const items: Item[] = [];
    let rest = '';
    /** Tells a fault in saving, such as a full disk, from one in the file. */
    let saveFault: unknown;

    async function takePiece(piece: Uint8Array): Promise<void> {
      const lines = (rest + decoder.write(Buffer.from(piece))).split('\n');
      rest = lines.pop() ?? '';
      if (rest.length > LONGEST_LINE) throw damaged(name);
      for (const line of lines) {
        const item = parsed(schema, line);
        if (!item) throw damaged(name);
        if (items.push(item) < PAGE_LINES) continue;
        await take(items.splice(0)).catch((error: unknown) => Promise.reject((saveFault = error)));
        await setImmediate();
      }
    }
    await this.parts
      .at(name)
      .unpack(takePiece)
      .catch(() => Promise.reject(saveFault ?? damaged(name)));
    if (rest) throw damaged(name);
    if (items.length > 0) await take(items);
  }
}

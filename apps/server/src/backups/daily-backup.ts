import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { localDay } from '@grain/ledger';
import { z } from 'zod';
import type { Sql } from '../db/database';
import { readJson, writeJson, type FileStore } from '../files/file-store';
import { openStore } from '../files/open-store';
import type { Services } from '../services';
import { bufferEntry } from './archive';
import { PHOTO_LIST_ENTRY } from './contents';
import { copierOf } from './database-copy';
import { fillPool, photoListSchema, type Pooled } from './photo-pool';
import { withWorkFolder } from './work-folder';
import { writeBackup } from './write-backup';

const MONTHS_KEPT = 12;
/** The day, the time if it is not that day's first, and the database's mark. */
const NAME = /^\d{4}-\d\d-\d\d(T\d{6})?-(?<mark>\w{8})\.tar$/;

const latestSchema = z.object({
  name: z.string(),
  takenAt: z.iso.datetime(),
  photos: z.int(),
  copiedPhotos: z.int(),
  missingPhotos: z.int(),
});
const indexSchema = z.object({ epoch: z.number(), list: photoListSchema });

export type Latest = z.infer<typeof latestSchema>;
export type Needs = Pick<Services, 'settings' | 'database' | 'backupStore' | 'now'>;

export function markIn(name: string): string | undefined {
  return NAME.exec(name)?.groups?.mark;
}

/** Oldest first. */
export async function dailyBackupsIn(store: FileStore): Promise<string[]> {
  return (await store.names()).filter(markIn).sort();
}

/** Tells one database from another by its first account. An empty one has no mark. */
export async function markOf(tx: Sql): Promise<string | undefined> {
  const first = await tx.selectFrom('users').select('id').orderBy('createdAt').limit(1).executeTakeFirst();
  return first && createHash('sha256').update(first.id).digest('hex').slice(0, 8);
}

export function latestOf(store: FileStore, mark: string): Promise<Latest | undefined> {
  return readJson(store, `state/${mark}.json`, latestSchema);
}

/** The newest few days, and the first of each month. They are counted, not aged, so a winter switched off costs none. */
function worthKeeping(names: string[], days: number): string[] {
  const day = (name: string): string => name.slice(0, 'yyyy-mm-dd'.length);
  const month = (name?: string): string | undefined => name?.slice(0, 'yyyy-mm'.length);
  const newest = [...new Set(names.map(day))].slice(-days);
  const firsts = names.filter((name, at) => month(name) !== month(names[at - 1]));
  return [...names.filter((name) => newest.includes(day(name))), ...firsts.slice(-MONTHS_KEPT)];
}

async function poolPhotos(needs: Needs, mark: string, signal?: AbortSignal): Promise<Pooled> {
  const { settings, database, backupStore } = needs;
  const key = `state/${mark}-photos.json`;
  const { epoch } = await database.read
    .selectFrom('farms')
    .select(({ fn, lit }) => fn.coalesce(fn.max('epoch'), lit(0)).as('epoch'))
    .executeTakeFirstOrThrow();
  const index = await readJson(backupStore, key, indexSchema);
  // After a restore, photos that were taken later are gone with good reason.
  const earlier = index?.epoch === epoch ? index.list : [];
  const pooled = await fillPool(
    { from: await openStore(settings.photoStore), to: backupStore },
    earlier,
    signal,
  );
  await writeJson(backupStore, key, { epoch, list: pooled.list });
  return pooled;
}

/** Adds the records and the new photos to the backup store, and then removes the backups that are no longer kept. */
export async function takeDailyBackup(needs: Needs, mark: string, signal?: AbortSignal): Promise<Latest> {
  const { settings, backupStore, now } = needs;
  // Only this database's own, so one that was started afresh leaves the lost one's backups alone.
  const earlier = (await dailyBackupsIn(backupStore)).filter((old) => markIn(old) === mark);
  const moment = new Date(now());
  const today = localDay(moment);
  const time = moment.toTimeString().slice(0, 'hh:mm:ss'.length).replaceAll(':', '');
  const name = `${earlier.some((old) => old.startsWith(today)) ? `${today}T${time}` : today}-${mark}.tar`;
  const latest = { name, takenAt: moment.toISOString(), photos: 0, copiedPhotos: 0, missingPhotos: 0 };

  await withWorkFolder(join(settings.dataDir, 'backup'), async (folder) => {
    const file = join(folder, name);
    await writeBackup(file, {
      copyDatabase: copierOf(settings),
      now: moment.getTime(),
      async gatherPhotos() {
        const { list, copied, missing } = await poolPhotos(needs, mark, signal);
        Object.assign(latest, { photos: list.length, copiedPhotos: copied, missingPhotos: missing });
        return { entries: [bufferEntry(PHOTO_LIST_ENTRY, Buffer.from(JSON.stringify(list)))] };
      },
    });
    await backupStore.upload(name, file);
  });
  await writeJson(backupStore, `state/${mark}.json`, latest);

  const kept = worthKeeping([...earlier, name], settings.snapshotDays);
  for (const old of earlier) if (!kept.includes(old)) await backupStore.remove(old);
  return latest;
}

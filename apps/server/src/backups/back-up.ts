import { statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { openSqlite } from '../db/sqlite';
import type { FileStore, StoredFile } from '../files/file-store';
import { openStore } from '../files/open-store';
import { OperatorError } from '../operator-error';
import type { Storage } from '../settings';
import { bufferEntry, DamagedBackup, readFirstEntry, type Entry } from './archive';
import { labelSchema, startsAsBackup, type Contents, type Label } from './contents';
import { closing, copierOf } from './database-copy';
import { addedSince, listPhotos } from './list-photos';
import { unpackDatabase } from './read-backup';
import { withWorkFolder } from './work-folder';
import { writeBackup, type BackupPhotos } from './write-backup';

type Holds = NonNullable<Label['holds']>;

function countsIn(copy: string): Promise<{ commits: number; namedPhotos: number }> {
  const counts = sql<{ commits: number; namedPhotos: number }>`
    select (select count(*) from commits) as commits, (select count("photoKey") from tickets) as "namedPhotos"`;
  return closing(openSqlite(copy), async ({ read }) => (await counts.execute(read)).rows[0]!);
}

/** What the backup that would be replaced holds. An empty or a damaged one holds nothing. */
async function heldBy(file: string): Promise<Holds | undefined> {
  const old = statSync(file, { throwIfNoEntry: false });
  if (!old || (old.isFile() && old.size === 0)) return undefined;
  if (!old.isFile() || !(await startsAsBackup(file))) {
    throw new OperatorError(`${file} is already there and is not a backup. Choose another name.`);
  }
  const holds = labelSchema.safeParse(await readFirstEntry(file)).data?.holds;
  if (holds) return holds;
  return withWorkFolder(file, async (folder) => {
    const copy = join(folder, 'grain.sqlite');
    const { photos } = await unpackDatabase(file, copy);
    return { photos, commits: (await countsIn(copy)).commits };
  }).catch((error: unknown) => {
    if (!(error instanceof DamagedBackup)) throw error;
    return undefined;
  });
}

/** Each photo is read whole, since the server may replace it at any moment. */
async function* entriesOf(store: FileStore, photos: StoredFile[]): AsyncIterable<Entry> {
  for (const { key } of photos) {
    const bytes = await store.read(key);
    if (!bytes) throw new OperatorError(`${key} went missing from ${store.name}.`);
    yield bufferEntry(key, bytes);
  }
}

/**
 * Writes the database and the photos to one file. It changes neither, and the server may be running.
 * A disk that is not mounted, or wrong settings, must not cost a nightly job its last good backup.
 */
export async function backUp(
  storage: Storage,
  file: string,
  now: number,
  { force }: { force?: boolean } = {},
): Promise<Contents> {
  const [old, store] = [await heldBy(file), await openStore(storage.photoStore)];
  let photos = 0;

  function refuse(why: string): void {
    if (force) return;
    throw new OperatorError(`${why} Nothing was written. If that is as it should be, add --force.`);
  }

  async function gatherPhotos(copy: string): Promise<BackupPhotos> {
    const [{ commits, namedPhotos }, listed] = [await countsIn(copy), await listPhotos(store)];
    if (namedPhotos > 0 && listed.length === 0) refuse(`Tickets have photos, but ${store.name} has none.`);
    if (old && old.photos > listed.length) refuse(`${file} holds more photos than ${store.name} does now.`);
    if (old && old.commits > commits) refuse(`${file} holds more records than the database does now.`);

    async function* entries(): AsyncIterable<Entry> {
      yield* entriesOf(store, listed);
      const added = await addedSince(store, listed);
      yield* entriesOf(store, added);
      photos = listed.length + added.length;
    }
    return { holds: { photos: listed.length, commits }, entries: entries() };
  }

  const label = await writeBackup(file, { copyDatabase: copierOf(storage), gatherPhotos, now });
  return { ...label, photos };
}

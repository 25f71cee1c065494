import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { localDay } from '@grain/ledger';
import { millisecondsInHour } from 'date-fns/constants';
import { sqlitePath } from '../db/open-database';
import type { Services } from '../services';
import { sqliteCopier } from './database-copy';
import { WORK_MARK } from './work-folder';
import { writeBackup } from './write-backup';

const MONTHS_KEPT = 12;

type Needs = Pick<Services, 'settings' | 'database' | 'log' | 'now'>;

/** Tells one database from another by its first account. An empty one has no mark. */
async function markOf({ database }: Needs): Promise<string | undefined> {
  const first = await database.read
    .selectFrom('users')
    .select('id')
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  return first && createHash('sha256').update(first.id).digest('hex').slice(0, 8);
}

/** The newest few, and the first of each month. They are counted, not aged, so a winter with the server off costs none. */
function worthKeeping(names: string[], days: number): string[] {
  const month = (name?: string): string | undefined => name?.slice(0, 'yyyy-mm'.length);
  const firsts = names.filter((name, at) => month(name) !== month(names[at - 1]));
  return [...names.slice(-days), ...firsts.slice(-MONTHS_KEPT)];
}

/** Takes today's snapshot unless there is one. It never throws. */
export async function snapshotIfDue(needs: Needs): Promise<void> {
  const { settings, database, log, now } = needs;
  if (database.dialect !== 'sqlite' || settings.snapshotDays === 0) return;
  try {
    const mark = await markOf(needs);
    const [folder, today] = [join(settings.dataDir, 'snapshots'), localDay(new Date(now()))];
    const name = `${today}-${mark}.tar`;
    const file = join(folder, name);
    if (!mark || existsSync(file)) return;

    await mkdir(folder, { recursive: true, mode: 0o700 });
    const before = (await readdir(folder)).sort();
    const remove = (old: string): Promise<void> => rm(join(folder, old), { recursive: true, force: true });
    for (const old of before) if (old.includes(WORK_MARK) && !old.startsWith(today)) await remove(old);

    await writeBackup(file, { copyDatabase: sqliteCopier(sqlitePath(settings.dataDir)), now: now() });
    log.info({ file }, 'snapshot taken');

    // Only this database's own, so one that was started afresh leaves the lost one's snapshots alone.
    const own = before.filter((old) => new RegExp(`^[\\d-]{10}-${mark}\\.tar$`).test(old));
    const kept = worthKeeping([...own, name], settings.snapshotDays);
    for (const old of own) if (!kept.includes(old)) await remove(old);
  } catch (err) {
    log.error({ err }, 'could not take a snapshot; trying again in an hour');
  }
}

/** Looks at start and each hour, since a farm's computer may be off at any set time. Answers a way to stop. */
export function keepSnapshots(needs: Needs): () => Promise<void> {
  let latest = snapshotIfDue(needs);
  const timer = setInterval(() => (latest = latest.then(() => snapshotIfDue(needs))), millisecondsInHour);
  return () => {
    clearInterval(timer);
    return latest;
  };
}

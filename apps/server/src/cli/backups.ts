import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { backUp } from '../backups/back-up';
import { restore } from '../backups/restore';
import { reasonOf } from '../db/open-database';
import { OperatorError } from '../operator-error';
import { readSettings } from '../settings';
import { stopSignal } from './stop-signal';

function count(howMany: number, noun: string): string {
  return `${howMany.toLocaleString('en-US')} ${noun}${howMany === 1 ? '' : 's'}`;
}

/** A disk's or a database's error becomes a sentence. Ctrl-C exits in the way that removes unfinished files. */
async function attempt<T>(job: string, work: Promise<T>): Promise<T> {
  void stopSignal().then(() => process.exit(130));
  try {
    return await work;
  } catch (cause) {
    throw cause instanceof OperatorError
      ? cause
      : new OperatorError(`Could not ${job}: ${reasonOf(cause)}`, { cause });
  }
}

export async function backupTo(file: string): Promise<void> {
  const { photos } = await attempt(
    `back up to ${file}`,
    backUp(readSettings(process.env), resolve(file), Date.now()),
  );
  const megabytes = (statSync(file).size / 1e6).toFixed(1);
  console.log(`Wrote ${file}: the database and ${count(photos, 'photo')}, ${megabytes} MB.`);
}

export async function restoreFrom(file: string, { replace }: { replace?: boolean }): Promise<void> {
  const { farms, photos, takenAt, keptIn } = await attempt(
    `restore ${file}`,
    restore(readSettings(process.env), file, { replace, now: Date.now }),
  );
  console.log(`Restored ${count(farms, 'farm')} and ${count(photos, 'photo')}, as of ${takenAt}.`);
  if (keptIn) console.log(`What was replaced is kept in ${keptIn}`);
  console.log(
    'Everyone signs in again, and an Owner confirms each employee under Team. Devices then send their newer work.',
  );
}

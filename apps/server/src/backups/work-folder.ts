import { rmSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';

export const WORK_MARK = '.partial-';

/** Lends a private folder on the same disk as `beside`, so that a finished file can be renamed into place. */
export async function withWorkFolder<T>(beside: string, work: (folder: string) => Promise<T>): Promise<T> {
  const folder = await mkdtemp(beside + WORK_MARK);
  const removeNow = (): void => rmSync(folder, { recursive: true, force: true });
  process.once('exit', removeNow);
  try {
    return await work(folder);
  } finally {
    process.off('exit', removeNow);
    await rm(folder, { recursive: true, force: true });
  }
}

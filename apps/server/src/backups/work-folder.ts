import { rmSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

const WORK_FOLDER = /\.partial-(?:(\d+)-)?[a-z\d]{6}$/i;

const inUse = new Set<string>();

/** A container gives each start the same process id, so this process's own proves nothing. */
function isAnotherProcess(pid: number): boolean {
  try {
    return pid > 0 && pid !== process.pid && process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** Removes what a killed backup or restore left in a folder. */
async function clearAbandoned(parent: string): Promise<void> {
  for (const name of await readdir(parent)) {
    const [isWork, pid] = WORK_FOLDER.exec(name) ?? [];
    const path = join(parent, name);
    if (isWork && !inUse.has(path) && !isAnotherProcess(Number(pid)))
      await rm(path, { recursive: true, force: true });
  }
}

/** Lends a private folder on the same disk as `beside`, so that a finished file can be renamed into place. */
export async function withWorkFolder<T>(beside: string, work: (folder: string) => Promise<T>): Promise<T> {
  await clearAbandoned(dirname(beside));
  const folder = await mkdtemp(`${beside}.partial-${process.pid}-`);
  const removeNow = (): void => rmSync(folder, { recursive: true, force: true });
  inUse.add(folder);
  process.once('exit', removeNow);
  try {
    return await work(folder);
  } finally {
    process.off('exit', removeNow);
    await rm(folder, { recursive: true, force: true });
    inUse.delete(folder);
  }
}

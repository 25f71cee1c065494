import { existsSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { diskStore } from '../files/disk-store';
import type { FileStore } from '../files/file-store';
import { OperatorError } from '../operator-error';
import { dailyBackupsIn, latestOf, markIn } from './daily-backup';
import { refuseOtherFiles } from './read-backup';

export interface FoundBackup {
  /** Where its photos lie, if it is a daily one. */
  pool: FileStore;
  /** Answers its path on this machine, after fetching it into `folder` if need be. */
  fetch(folder: string): Promise<string>;
}

/** `wanted` is a file's path, or one of the daily backups: `latest`, a day or a name. */
export async function findBackup(wanted: string, daily: FileStore): Promise<FoundBackup> {
  if (existsSync(wanted) || !/^(latest|\d{4}-[\w.-]+)$/.test(wanted)) {
    await refuseOtherFiles(wanted);
    return { pool: diskStore(dirname(resolve(wanted))), fetch: async () => wanted };
  }

  const names = await dailyBackupsIn(daily);
  const fitting = names.filter((name) => wanted === 'latest' || name.startsWith(wanted));
  const last = fitting.at(-1);
  if (names.length === 0) throw new OperatorError(`There are no daily backups in ${daily.name}.`);
  if (!last) throw new OperatorError(`${daily.name} has no ${wanted}. It has:\n${names.join('\n')}`);
  // The newest may be that of a server which was started afresh, and holds next to nothing.
  if (new Set(fitting.map(markIn)).size > 1) {
    throw new OperatorError(
      `${daily.name} has backups of several databases. Name one:\n${fitting.join('\n')}`,
    );
  }
  // Not by its name alone, which a wrong clock may once have put in the future.
  const latest = await latestOf(daily, markIn(last)!);
  const name = fitting.find((each) => each === latest?.name) ?? last;
  return {
    pool: daily,
    async fetch(folder) {
      await daily.download(name, join(folder, name));
      return join(folder, name);
    },
  };
}

import { EventEmitter } from 'node:events';
import type { FastifyBaseLogger } from 'fastify';
import { createMailer, type Mailer } from './accounts/mailer';
import { PASSWORD_COST, type PasswordCost } from './accounts/passwords';
import type { Database } from './db/database';
import { openDatabase } from './db/open-database';
import { createLog } from './log';
import { diskPhotos, type Photos } from './photos/disk-photos';
import type { Settings } from './settings';

/** Everything outside the process that the routes use. */
export interface Services {
  settings: Settings;
  database: Database;
  photos: Photos;
  /** After each commit, emits the farm's id with its new version. */
  commits: EventEmitter<Record<string, [version: number]>>;
  mailer: Mailer | undefined;
  log: FastifyBaseLogger;
  passwordCost: PasswordCost;
  /** Milliseconds since 1970. */
  now: () => number;
}

export async function createServices(settings: Settings, given: Partial<Services> = {}): Promise<Services> {
  return {
    settings,
    database: given.database ?? (await openDatabase(settings)),
    commits: new EventEmitter<Record<string, [number]>>().setMaxListeners(0),
    log: given.log ?? createLog(settings.logLevel),
    photos: diskPhotos(settings.dataDir),
    mailer: createMailer(settings),
    passwordCost: PASSWORD_COST,
    now: Date.now,
    ...given,
  };
}

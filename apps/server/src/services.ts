import { EventEmitter } from 'node:events';
import type { FastifyBaseLogger } from 'fastify';
import { Allowances } from './accounts/allowance';
import { createMailer, type Mailer } from './accounts/mailer';
import { PASSWORD_COST, type PasswordCost } from './accounts/passwords';
import type { BackupState } from './backups/backup-schedule';
import type { Database } from './db/database';
import { openDatabase } from './db/open-database';
import { FarmTurns } from './farms/turns';
import type { FileStore } from './files/file-store';
import { openStore } from './files/open-store';
import { POSTGRES_TIME_LIMITS, TURNS } from './limits';
import { createLog } from './log';
import { photosIn, type Photos } from './photos/photos';
import type { Settings } from './settings';

type CommitEvents = Record<`farm:${string}`, [version: number]>;

/** Everything outside the process that the routes use. */
export interface Services {
  settings: Settings;
  database: Database;
  photos: Photos;
  backupStore: FileStore;
  backupState: BackupState;
  /** Damage to the database is remembered, since the next query may miss it. */
  health: { isDamaged: boolean };
  /** Tells of each commit. The prefix keeps a farm whose id is `error` from being taken for one. */
  commits: EventEmitter<CommitEvents>;
  /** Taken before a connection to the database, which a farm that only waits must not hold. */
  turns: Record<'writes' | 'reads' | 'photos', FarmTurns>;
  allowances: Allowances;
  mailer: Mailer | undefined;
  log: FastifyBaseLogger;
  passwordCost: PasswordCost;
  /** Milliseconds since 1970. */
  now: () => number;
}

export async function createServices(settings: Settings, given: Partial<Services> = {}): Promise<Services> {
  return {
    settings,
    database: given.database ?? (await openDatabase(settings, POSTGRES_TIME_LIMITS)),
    commits: new EventEmitter<CommitEvents>().setMaxListeners(0),
    log: given.log ?? createLog(settings.logLevel),
    photos: photosIn(await openStore(settings.photoStore)),
    backupStore: await openStore(settings.backupStore),
    backupState: {},
    health: { isDamaged: false },
    turns: {
      writes: new FarmTurns(TURNS.writes),
      reads: new FarmTurns(TURNS.reads),
      photos: new FarmTurns(TURNS.photos),
    },
    allowances: new Allowances(),
    mailer: createMailer(settings),
    passwordCost: PASSWORD_COST,
    now: Date.now,
    ...given,
  };
}

import pg from 'pg';
import { COMMITS_CHANNEL } from '../farms/commit';
import type { Services } from '../services';

const RECONNECT_MS = 1_000;

/** Lets a held pull sleep until its farm may have changed. A wake-up is only a hint: the pull reads for itself. */
export class Wakeups {
  private readonly sleepers = new Set<() => void>();
  private listener: pg.Client | undefined;
  private retry: NodeJS.Timeout | undefined;
  isClosed = false;

  constructor(private readonly services: Pick<Services, 'commits' | 'settings' | 'log'>) {}

  /** Hears of commits from the moment of the call, so that one which lands during the caller's read is not missed. */
  sleep(farmId: string, signal: AbortSignal): Promise<void> {
    const { commits } = this.services;
    return new Promise((resolve) => {
      const wake = (): void => {
        commits.off(`farm:${farmId}`, wake);
        signal.removeEventListener('abort', wake);
        this.sleepers.delete(wake);
        resolve();
      };
      commits.on(`farm:${farmId}`, wake);
      signal.addEventListener('abort', wake);
      this.sleepers.add(wake);
    });
  }

  /** On PostgreSQL, passes on the commits of other processes, and connects again for as long as it is cut off. */
  async listen(): Promise<void> {
    const { settings, commits, log } = this.services;
    if (!settings.databaseUrl || this.isClosed) return;
    const client = new pg.Client({
      connectionString: settings.databaseUrl,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    this.listener = client;
    const lost = (err: unknown): void => {
      if (this.listener !== client) return;
      log.warn({ err }, 'not hearing of other processes; trying again');
      void this.hangUp();
      this.retry = setTimeout(() => void this.listen(), RECONNECT_MS);
    };
    client.on('error', lost).on('notification', ({ payload = '' }) => {
      const [farmId = '', version] = payload.split(' ');
      commits.emit(`farm:${farmId}`, Number(version));
    });
    try {
      await client.connect();
      await client.query(`listen ${COMMITS_CHANNEL}`);
      // Anything may have been committed while nobody listened.
      this.wakeAll();
    } catch (error) {
      lost(error);
    }
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.retry);
    this.wakeAll();
    await this.hangUp();
  }

  private wakeAll(): void {
    for (const wake of [...this.sleepers]) wake();
  }

  private async hangUp(): Promise<void> {
    const client = this.listener;
    this.listener = undefined;
    // Over a silent link, no goodbye is ever answered.
    setTimeout(() => client?.connection.stream.destroy(), RECONNECT_MS).unref();
    await client?.end().catch(() => undefined);
  }
}

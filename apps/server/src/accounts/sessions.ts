import { millisecondsInDay } from 'date-fns/constants';
import { runCompiled } from '../db/compiled';
import type { Sql } from '../db/database';
import type { Services } from '../services';
import { hashToken, newToken } from './tokens';

/** Counted from last use, since phones go weeks without a signal. */
const SESSION_MS = 90 * millisecondsInDay;

export async function startSession(tx: Sql, userId: string, now: number): Promise<string> {
  const token = newToken();
  await tx
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt: now + SESSION_MS })
    .execute();
  return token;
}

/** The id of whoever holds this token, if its session is alive. Using a session extends it. */
export async function userIdOfToken(
  { database, now, log }: Services,
  token: string,
): Promise<string | undefined> {
  const tokenHash = hashToken(token);
  const [session] = await runCompiled(database.read, 'session', [tokenHash], () =>
    database.read.selectFrom('sessions').select(['userId', 'expiresAt']).where('tokenHash', '=', tokenHash),
  );
  if (!session || session.expiresAt <= now()) return undefined;

  // Extended once a day, so that reading rarely costs a write; and neither a full disk nor a long write holds up a read.
  const expiresAt = now() + SESSION_MS;
  if (expiresAt - session.expiresAt > millisecondsInDay) {
    void database
      .write((tx) =>
        tx.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute(),
      )
      .catch((err: unknown) => log.warn({ err }, 'could not extend a session'));
  }
  return session.userId;
}

export async function endSession({ database }: Services, token: string): Promise<void> {
  await database.write((tx) => tx.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute());
}

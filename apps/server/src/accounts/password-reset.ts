import { millisecondsInHour } from 'date-fns/constants';
import { noteLostAccess } from '../backups/lost-access';
import type { Sql } from '../db/database';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { hashPassword } from './passwords';
import { forgiveSignIns } from './throttle';
import { hashToken, newToken } from './tokens';
import { userByEmail } from './users';

/** Mails a link that works once, for an hour. An unknown address gets nothing. */
export async function mailResetLink(
  { database, mailer, now }: Services,
  email: string,
  publicUrl: string,
): Promise<void> {
  const user = await userByEmail(database.read, email);
  if (!user || !mailer) return;
  const token = newToken();
  const reset = { tokenHash: hashToken(token), userId: user.id, expiresAt: now() + millisecondsInHour };
  await database.write((tx) => tx.insertInto('resets').values(reset).execute());
  await mailer.send({
    to: user.email,
    subject: 'Reset your Grain Tickets password',
    text: [
      'Open this link to choose a new password. It works once, for one hour.',
      `${publicUrl}/reset?token=${token}`,
      'If you did not ask for this, ignore it: your password stays as it is.',
    ].join('\n\n'),
  });
}

interface PasswordChange {
  /** The session that goes on. */
  keptToken?: string;
  /** Runs first in the same transaction, and may refuse by throwing. */
  check?: (tx: Sql) => Promise<void>;
}

/** Also ends the account's reset links and its sessions, and lets it try signing in again. */
export async function setPassword(
  services: Services,
  userId: string,
  password: string,
  { keptToken = '', check }: PasswordChange = {},
): Promise<void> {
  const passwordHash = await hashPassword(password, services.passwordCost);
  await services.database.write(async (tx) => {
    await check?.(tx);
    const { email } = await tx
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', userId)
      .returning('email')
      .executeTakeFirstOrThrow();
    await tx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('tokenHash', '!=', hashToken(keptToken))
      .execute();
    await tx.deleteFrom('resets').where('userId', '=', userId).execute();
    await forgiveSignIns(tx, email);
  });
  await noteLostAccess(services, { userId, passwordHash });
}

export async function resetPassword(services: Services, token: string, password: string): Promise<void> {
  const { database, now } = services;
  const tokenHash = hashToken(token);
  const spent = new ApiError(400, 'bad_reset_token', 'That link has expired or was used. Ask for a new one.');
  const reset = await database.read
    .selectFrom('resets')
    .select('userId')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  if (!reset) throw spent;

  await setPassword(services, reset.userId, password, {
    async check(tx) {
      const { numDeletedRows } = await tx
        .deleteFrom('resets')
        .where('tokenHash', '=', tokenHash)
        .executeTakeFirst();
      if (!numDeletedRows) throw spent;
    },
  });
}

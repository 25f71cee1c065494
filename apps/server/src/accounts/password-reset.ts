import { millisecondsInHour } from 'date-fns/constants';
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

/** Also ends the account's reset links and every session but the one to keep, and lets it try signing in again. */
export async function setPassword(
  tx: Sql,
  userId: string,
  passwordHash: string,
  keptToken: string = '',
): Promise<void> {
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
}

export async function resetPassword(
  { database, now, passwordCost }: Services,
  token: string,
  password: string,
): Promise<void> {
  const tokenHash = hashToken(token);
  const spent = new ApiError(400, 'bad_reset_token', 'That link has expired or was used. Ask for a new one.');
  const reset = await database.read
    .selectFrom('resets')
    .select('userId')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  if (!reset) throw spent;

  const passwordHash = await hashPassword(password, passwordCost);
  await database.write(async (tx) => {
    const { numDeletedRows } = await tx
      .deleteFrom('resets')
      .where('tokenHash', '=', tokenHash)
      .executeTakeFirst();
    if (!numDeletedRows) throw spent;
    await setPassword(tx, reset.userId, passwordHash);
  });
}

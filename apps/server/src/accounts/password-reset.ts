import { millisecondsInHour } from 'date-fns/constants';
import { noteLostAccess } from '../backups/lost-access';
import type { Sql } from '../db/database';
import { SqlFarm } from '../db/sql-farm';
import type { Caller } from '../farms/membership';
import { ApiError, notFound } from '../http/api-error';
import type { Services } from '../services';
import { checkOwnerMayReset } from './owner-reset';
import { hashPassword } from './passwords';
import { forgiveSignIns } from './throttle';
import { hashToken, newToken } from './tokens';
import { userByEmail } from './users';

async function storeReset(tx: Sql, token: string, userId: string, now: number): Promise<void> {
  const reset = { tokenHash: hashToken(token), userId, expiresAt: now + millisecondsInHour };
  await tx.insertInto('resets').values(reset).execute();
}

/**
 * The token of a link that an Owner hands to an employee, in place of any earlier one. It starts with the
 * Owner's id, which the stored hash covers, so that their right to it can be checked again when it is used.
 */
export function createOwnerReset(
  { database, now }: Services,
  owner: Caller,
  userId: string,
): Promise<string> {
  return database.write(async (tx) => {
    const member = await new SqlFarm(tx, owner.farmId).get('members', userId);
    if (!member || member.status === 'removed') throw notFound('member');
    await checkOwnerMayReset(tx, owner.userId, userId);
    const token = `${owner.userId}.${newToken()}`;
    await tx.deleteFrom('resets').where('userId', '=', userId).execute();
    await storeReset(tx, token, userId, now());
    return token;
  });
}

/** Mails a link that works once, for an hour. An unknown address gets nothing. */
export async function mailResetLink(
  { database, mailer, now }: Services,
  email: string,
  publicUrl: string,
): Promise<void> {
  const user = await userByEmail(database.read, email);
  if (!user || !mailer) return;
  const token = newToken();
  await database.write((tx) => storeReset(tx, token, user.id, now()));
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
      const ownerId = /^(.+)\./.exec(token)?.[1];
      if (!ownerId) return;
      await checkOwnerMayReset(tx, ownerId, reset.userId).catch((error: unknown) => {
        throw error instanceof ApiError ? spent : error;
      });
    },
  });
}

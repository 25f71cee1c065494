import { randomUUID } from 'node:crypto';
import { input } from '@grain/ledger';
import { z } from 'zod';
import type { Sql } from '../db/database';
import type { Schema } from '../db/schema';
import { ApiError } from '../http/api-error';
import { LIMITS } from '../limits';
import type { Services } from '../services';
import { hashPassword, isPassword } from './passwords';
import { startSession } from './sessions';
import { throttleGuess } from './throttle';

const emailError = 'Enter an e-mail address, like name@example.com.';

export const emailSchema = z
  .string({ error: emailError })
  .trim()
  .toLowerCase()
  .max(254, emailError)
  .regex(z.regexes.html5Email, emailError);

export const passwordSchema = z
  .string({ error: 'Enter a password.' })
  .max(LIMITS.passwordLength, `Use at most ${LIMITS.passwordLength} characters.`);

export const newPasswordSchema = passwordSchema.min(8, 'Use at least 8 characters.');

export const displayNameSchema = input.text('Name');

export const userSchema = z.object({ id: z.string(), email: z.string(), displayName: z.string() });
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

interface Credentials {
  email: string;
  password: string;
}

export function userById(sql: Sql, id: string): Promise<User> {
  return sql
    .selectFrom('users')
    .select(['id', 'email', 'displayName'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export function userByEmail(sql: Sql, email: string): Promise<Schema['users'] | undefined> {
  return sql.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** `save` runs the storing in a transaction of its choice, so that an invite can be spent in the same one. */
export async function signUp(
  { database, now, passwordCost }: Services,
  { email, password, displayName }: Credentials & { displayName?: string | null },
  save: (store: (tx: Sql) => Promise<void>, userId: string) => Promise<unknown> = (store) =>
    database.write(store),
): Promise<Session> {
  const name = displayName || email.slice(0, email.indexOf('@')).slice(0, 64);
  const user = { id: randomUUID(), email, displayName: name };
  const passwordHash = await hashPassword(password, passwordCost);
  let token = '';
  await save(async (tx) => {
    const added = await tx
      .insertInto('users')
      .values({ ...user, passwordHash, createdAt: now() })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added)
      throw new ApiError(409, 'email_taken', 'That e-mail address has an account. Sign in instead.');
    token = await startSession(tx, user.id, now());
  }, user.id);
  return { token, user };
}

/** The account, if the password is its own. Wrong ones are counted and throttled. */
export function checkPassword(
  services: Services,
  { email, password }: Credentials,
  address: string,
): Promise<Schema['users'] | undefined> {
  const subjects = {
    signInByAccountAndAddress: `${email} ${address}`,
    signInByAccount: email,
    signInByAddress: address,
  };
  return throttleGuess(services, subjects, async () => {
    const known = await userByEmail(services.database.read, email);
    if (known) return (await isPassword(password, known.passwordHash)) ? known : undefined;
    // An unknown address takes as long as a wrong password.
    await hashPassword(password, services.passwordCost);
    return undefined;
  });
}

export async function signIn(
  services: Services,
  credentials: Credentials,
  address: string,
): Promise<Session> {
  const { database, now } = services;
  const user = await checkPassword(services, credentials, address);
  const wrong = new ApiError(401, 'wrong_password', 'Wrong e-mail address or password.');
  if (!user) throw wrong;

  return database.write(async (tx) => {
    // Locks the account, so that a reset under way either stops this sign-in or ends its session.
    const unchanged = await tx
      .updateTable('users')
      .set({ passwordHash: user.passwordHash })
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .returning(['id', 'email', 'displayName'])
      .executeTakeFirst();
    if (!unchanged) throw wrong;
    return { token: await startSession(tx, user.id, now()), user: unchanged };
  });
}

import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Sql } from '../db/database';
import { tooFast } from '../http/api-error';
import type { Services } from '../services';

const QUARTER_HOUR = 15 * millisecondsInMinute;

/** An address may be a whole office, so it gets far more than one person does. */
export const THROTTLES = {
  signInByAccountAndAddress: { most: 10, windowMs: QUARTER_HOUR },
  signInByAccount: { most: 50, windowMs: QUARTER_HOUR },
  signInByAddress: { most: 200, windowMs: QUARTER_HOUR },
  inviteByAccount: { most: 10, windowMs: QUARTER_HOUR },
  inviteByAddress: { most: 100, windowMs: QUARTER_HOUR },
  signUpByAddress: { most: 2000, windowMs: millisecondsInHour },
  resetByAccount: { most: 5, windowMs: millisecondsInHour },
  resetByAddress: { most: 100, windowMs: millisecondsInHour },
} as const;

/** Whom each throttle counts: an e-mail address, a user id or a network address. */
export type Subjects = Partial<Record<keyof typeof THROTTLES, string>>;

interface Counter {
  key: string;
  most: number;
  windowMs: number;
}

function countersOf(subjects: Subjects): Counter[] {
  return Object.entries(subjects).map(([name, subject]) => ({
    key: `${name} ${subject}`,
    ...THROTTLES[name as keyof Subjects],
  }));
}

async function refuseIfSpent({ database, now }: Services, counters: Counter[]): Promise<void> {
  const keys = counters.map(({ key }) => key);
  const rows = await database.read.selectFrom('throttles').selectAll().where('key', 'in', keys).execute();
  for (const { key, most } of counters) {
    const row = rows.find((candidate) => candidate.key === key);
    if (!row || row.count < most || row.expiresAt <= now()) continue;
    const waitMs = row.expiresAt - now();
    const minutes = Math.ceil(waitMs / millisecondsInMinute);
    const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
    throw tooFast(`Too many tries. Try again in ${wait}.`, Math.ceil(waitMs / 1000));
  }
}

async function count({ database, now }: Services, counters: Counter[]): Promise<void> {
  await database.write(async (tx) => {
    for (const { key, windowMs } of counters) {
      await tx.deleteFrom('throttles').where('key', '=', key).where('expiresAt', '<=', now()).execute();
      await tx
        .insertInto('throttles')
        .values({ key, count: 1, expiresAt: now() + windowMs })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet((eb) => ({ count: eb('throttles.count', '+', 1) })),
        )
        .execute();
    }
  });
}

/** Counts every try. The counts live in the database, so all of a server's processes share them. */
export async function throttleTries(services: Services, subjects: Subjects): Promise<void> {
  const counters = countersOf(subjects);
  await refuseIfSpent(services, counters);
  await count(services, counters);
}

/** Counts only the guesses that find nothing. */
export async function throttleGuess<Found>(
  services: Services,
  subjects: Subjects,
  guess: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  const counters = countersOf(subjects);
  await refuseIfSpent(services, counters);
  const found = await guess();
  // Guesses sent all at once pass the first check together, but learn nothing once the count is spent.
  await refuseIfSpent(services, counters);
  if (found === undefined) await count(services, counters);
  return found;
}

/** Forgets an account's failed sign-ins, from every address. */
export async function forgiveSignIns(tx: Sql, email: string): Promise<void> {
  const pair = `signInByAccountAndAddress ${email}`;
  // The address follows a space, and "!" is the next character after it.
  await tx.deleteFrom('throttles').where('key', '>', `${pair} `).where('key', '<', `${pair}!`).execute();
  await tx.deleteFrom('throttles').where('key', '=', `signInByAccount ${email}`).execute();
}

import { randomInt } from 'node:crypto';
import { INVITE_ALPHABET, INVITE_DAYS, INVITE_LENGTH, inviteCodeOf } from '@grain/ledger';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { throttleGuess } from '../accounts/throttle';
import type { Sql } from '../db/database';
import type { Schema } from '../db/schema';
import { ApiError, notFound } from '../http/api-error';
import type { Services } from '../services';
import { commitToFarm } from './commit';
import { admit, type Farm } from './farms';
import { checkMember, type Caller } from './membership';

/** A code as someone may type it: in any case, with spaces or a dash. */
export const inviteCodeSchema = z
  .string({ error: 'Enter the invite code' })
  .regex(/^[^\0]{0,64}$/, `An invite code has ${INVITE_LENGTH} letters and digits`)
  .transform(inviteCodeOf);

export const inviteSchema = z
  .object({
    code: z.string(),
    farmId: z.string(),
    createdBy: z.string(),
    expiresAt: z.string(),
    usedBy: z.string().nullable(),
  })
  .meta({ id: 'Invite' });

export type Invite = z.infer<typeof inviteSchema>;
type StoredInvite = Schema['invites'];

function toInvite(stored: StoredInvite): Invite {
  return { ...stored, expiresAt: new Date(stored.expiresAt).toISOString() };
}

function newCode(): string {
  return Array.from({ length: INVITE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join(
    '',
  );
}

export function createInvite(services: Services, caller: Caller): Promise<Invite> {
  const { farmId, userId: createdBy } = caller;
  const expiresAt = services.now() + INVITE_DAYS * millisecondsInDay;
  return services.database.write(async (tx) => {
    for (;;) {
      const stored = await tx
        .insertInto('invites')
        .values({ code: newCode(), farmId, createdBy, expiresAt, usedBy: null })
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();
      if (stored) return toInvite(stored);
    }
  });
}

/** A code is worth nothing once its maker is no Owner, or one who was put out could let themselves back in. */
function liveInvites(tx: Sql, now: number, where: Partial<StoredInvite>): Promise<StoredInvite[]> {
  return tx
    .selectFrom('invites')
    .selectAll()
    .where((eb) => eb.and(where))
    .where('expiresAt', '>', now)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('members')
          .select('members.id')
          .whereRef('members.farmId', '=', 'invites.farmId')
          .whereRef('members.id', '=', 'invites.createdBy')
          .where('members.role', '=', 'owner')
          .where('members.status', '=', 'active'),
      ),
    )
    .orderBy('expiresAt', 'desc')
    .execute();
}

export async function openInvites({ database, now }: Services, farmId: string): Promise<Invite[]> {
  return (await liveInvites(database.read, now(), { farmId, usedBy: null })).map(toInvite);
}

export function revokeInvite({ database }: Services, caller: Caller, code: string): Promise<void> {
  return database.write(async (tx) => {
    await checkMember(tx, caller);
    const { numDeletedRows } = await tx
      .deleteFrom('invites')
      .where('farmId', '=', caller.farmId)
      .where('code', '=', code)
      .executeTakeFirst();
    if (!numDeletedRows) throw notFound('invite');
  });
}

interface Joiner {
  userId: string;
  address: string;
  /** Stores the account, for someone who has none yet. */
  signUp?: (tx: Sql) => Promise<void>;
}

export async function joinFarm(
  services: Services,
  code: string,
  { userId, address, signUp }: Joiner,
): Promise<Farm> {
  const { database, now } = services;
  const refusal = new ApiError(
    signUp ? 403 : 404,
    'bad_invite',
    'That code is wrong, used or expired. Ask for a new one.',
  );
  const usable = async (tx: Sql): Promise<StoredInvite | undefined> =>
    (await liveInvites(tx, now(), { code })).find(({ usedBy }) => usedBy === null || usedBy === userId);

  const subjects = { inviteByAccount: userId, inviteByAddress: address };
  const found = await throttleGuess(services, subjects, () => usable(database.read));
  if (!found) throw refusal;

  return commitToFarm(services, found.farmId, async (commit) => {
    if (!(await usable(commit.tx))) throw refusal;
    await signUp?.(commit.tx);
    const admitted = await admit(commit, { userId, role: 'employee', at: new Date(now()).toISOString() });
    // For a present member a code only repeats its answer, in case that was lost. Anyone else spends it.
    if (admitted.changes.length === 0) return admitted;
    const { numUpdatedRows } = await commit.tx
      .updateTable('invites')
      .set({ usedBy: userId })
      .where('code', '=', code)
      .where('usedBy', 'is', null)
      .executeTakeFirst();
    if (!numUpdatedRows) throw refusal;
    return admitted;
  });
}

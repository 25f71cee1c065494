import { randomInt } from 'node:crypto';
import { millisecondsInWeek } from 'date-fns/constants';
import { z } from 'zod';
import { throttleGuess } from '../accounts/throttle';
import type { Sql } from '../db/database';
import type { Schema } from '../db/schema';
import { ApiError, notFound } from '../http/api-error';
import type { Services } from '../services';
import { commitToFarm } from './commit';
import { admit, type Farm } from './farms';
import { checkMember, type Caller } from './membership';

// No 0 or O, 1, I or L, 2 or Z, 5 or S, 8 or B, U or V.
const ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
const CODE_LENGTH = 8;

/** A code as someone may type it: in any case, with spaces or a dash. */
export const inviteCodeSchema = z
  .string({ error: 'Enter the invite code' })
  .max(64, 'An invite code has 8 characters')
  .transform((typed) => typed.replace(/[^a-z0-9]/gi, '').toUpperCase());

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

export function createInvite(services: Services, caller: Caller): Promise<Invite> {
  const { farmId, userId: createdBy } = caller;
  return services.database.write(async (tx) => {
    for (;;) {
      const code = Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
      const stored = await tx
        .insertInto('invites')
        .values({ code, farmId, createdBy, expiresAt: services.now() + millisecondsInWeek, usedBy: null })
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

export async function findInvite(
  { database, now }: Services,
  code: string,
): Promise<StoredInvite | undefined> {
  return (await liveInvites(database.read, now(), { code, usedBy: null }))[0];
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

export async function joinFarm(
  services: Services,
  userId: string,
  code: string,
  address: string,
): Promise<Farm> {
  const { database, now } = services;
  const refusal = new ApiError(404, 'bad_invite', 'That code is wrong, used or expired. Ask for a new one.');
  const usable = async (tx: Sql): Promise<StoredInvite | undefined> =>
    (await liveInvites(tx, now(), { code })).find(({ usedBy }) => usedBy === null || usedBy === userId);

  const subjects = { inviteByAccount: userId, inviteByAddress: address };
  const found = await throttleGuess(services, subjects, () => usable(database.read));
  if (!found) throw refusal;

  return commitToFarm(services, found.farmId, async (commit) => {
    const invite = await usable(commit.tx);
    const admitted = await admit(commit, { userId, role: 'employee', at: new Date(now()).toISOString() });
    const isNewcomer = admitted.changes.length > 0;
    // A used code only repeats its answer, in case that was lost. It never lets a removed member back in.
    if (!invite || (isNewcomer && invite.usedBy)) throw refusal;
    if (isNewcomer)
      await commit.tx.updateTable('invites').set({ usedBy: userId }).where('code', '=', code).execute();
    return admitted;
  });
}

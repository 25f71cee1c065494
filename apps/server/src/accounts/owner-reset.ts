import type { Member } from '@grain/ledger';
import type { Sql } from '../db/database';
import { farmsOf } from '../farms/farms';
import { checkMember } from '../farms/membership';
import { ApiError, notFound } from '../http/api-error';

/** Else one Owner could demote another, or remove them and invite them back, and then take the account. */
async function wasEverOwner(tx: Sql, farmId: string, userId: string): Promise<boolean> {
  const events = await tx
    .selectFrom('history')
    .select(['before', 'after'])
    .where((eb) => eb.and({ farmId, table: 'members', recordId: userId }))
    .execute();
  return events
    .flatMap(({ before, after }) => [before, after])
    .some((fields) => (JSON.parse(fields) as Partial<Member>).role === 'owner');
}

/** An Owner could use the link themselves, so it must open nothing that they cannot open already. */
export async function checkOwnerMayReset(tx: Sql, ownerId: string, userId: string): Promise<void> {
  const [farm, otherFarm] = await farmsOf(tx, userId);
  if (!farm) throw notFound('member');
  const refusal = (why: string): ApiError =>
    new ApiError(
      403,
      'reset_not_allowed',
      `${why} They can use "Forgot your password?", or ask whoever runs the server.`,
    );
  if (otherFarm) throw refusal('This account also opens another farm, so you cannot reset it.');
  await checkMember(tx, { farmId: farm.id, userId: ownerId, permission: 'owner' });
  if (farm.role === 'owner' || (await wasEverOwner(tx, farm.id, userId))) {
    throw refusal('You cannot reset the password of someone who is or was an Owner.');
  }
}

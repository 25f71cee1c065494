import { randomUUID } from 'node:crypto';
import {
  closedThroughOf,
  entryOf,
  may,
  newMember,
  Posting,
  ROLES,
  type Member,
  type Posted,
} from '@grain/ledger';
import { sql } from 'kysely';
import { z } from 'zod';
import { userById, type User } from '../accounts/users';
import { fromSql } from '../db/columns';
import type { Sql } from '../db/database';
import { SqlFarm } from '../db/sql-farm';
import { ApiError } from '../http/api-error';
import { LIMITS } from '../limits';
import type { Services } from '../services';
import { commitToFarm } from './commit';
import { notMember } from './membership';
import type { Commit } from './save-commit';

/** A farm, and the asker's place in it. */
export const farmSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    ownerId: z.string(),
    createdAt: z.string(),
    closedThrough: z.string().nullable(),
    role: z.enum(ROLES),
    canFinance: z.boolean(),
    status: z.enum(['active', 'suspended', 'removed']),
  })
  .meta({ id: 'Farm' });

export type Farm = z.infer<typeof farmSchema>;

function placeOf(member: Member): Pick<Farm, 'role' | 'canFinance' | 'status'> {
  return { role: member.role, canFinance: may(member, 'finance'), status: member.status };
}

export async function farmFor(tx: Sql, farmId: string, member: Member): Promise<Farm> {
  const farm = await tx
    .selectFrom('farms')
    .select(['id', 'name', 'ownerId', 'createdAt'])
    .where('id', '=', farmId)
    .executeTakeFirst();
  if (!farm) throw notMember();
  return { ...farm, closedThrough: await closedThroughOf(new SqlFarm(tx, farmId)), ...placeOf(member) };
}

export async function farmsOf(tx: Sql, userId: string): Promise<Farm[]> {
  const rows = await tx
    .selectFrom('members')
    .innerJoin('farms', 'farms.id', 'members.farmId')
    .leftJoin('books', 'books.farmId', 'farms.id')
    .selectAll('members')
    .select(['farms.id as farm', 'farms.name', 'farms.ownerId', 'farms.createdAt'])
    .select(sql<string | null>`${sql.ref('books.closedThrough')}`.as('closedThrough'))
    .where('members.id', '=', userId)
    .where('members.status', '!=', 'removed')
    .orderBy('members.joinedAt')
    .execute();
  return rows.map((row) => {
    const { farm: id, name, ownerId, createdAt, closedThrough } = row;
    return { id, name, ownerId, createdAt, closedThrough, ...placeOf(fromSql('members', row)) };
  });
}

/** Puts a user on the team, afresh if they were once removed. A present member stays as they are. */
export async function admit(
  { tx, farmId, version }: Commit,
  { userId, role, at }: { userId: string; role: Member['role']; at: string },
): Promise<Posted & { result: Farm }> {
  const posting = new Posting(new SqlFarm(tx, farmId));
  let member = await posting.farm.get('members', userId);
  if (member?.status !== 'active') {
    member = newMember(await userById(tx, userId), role, at);
    const why = role === 'owner' ? 'farm.create' : 'farm.join';
    await posting.setMember(member, why, { actor: member, now: at, entry: entryOf(version, 0) });
  }
  return { ...(await posting.finish()), result: await farmFor(tx, farmId, member) };
}

/** For whoever runs the server, when a restore leaves a farm with no Owner that it can vouch for. */
export function appointOwner(services: Services, farmId: string, user: User): Promise<Farm> {
  const now = new Date(services.now()).toISOString();
  return commitToFarm(services, farmId, async ({ tx, version }) => {
    const posting = new Posting(new SqlFarm(tx, farmId));
    const owner = newMember(user, 'owner', (await posting.farm.get('members', user.id))?.joinedAt ?? now);
    await posting.setMember(owner, 'server.restore', { actor: owner, now, entry: entryOf(version, 0) });
    return { ...(await posting.finish()), result: await farmFor(tx, farmId, owner) };
  });
}

/** Those that they have since left count too. */
async function foundedBy(tx: Sql, userId: string): Promise<number> {
  const farms = await tx
    .selectFrom('members')
    .innerJoin('farms', 'farms.id', 'members.farmId')
    .select('farms.id')
    .where('members.id', '=', userId)
    .where('farms.ownerId', '=', userId)
    .execute();
  return farms.length;
}

export function createFarm(
  services: Services,
  userId: string,
  { id = randomUUID(), name }: { id?: string; name: string },
): Promise<Farm> {
  const at = new Date(services.now()).toISOString();
  const farm = { id, name, ownerId: userId, createdAt: at, version: 0, epoch: 0 };
  return commitToFarm(services, farm, async (commit) => {
    const isRepeat = commit.version > 1;
    if (isRepeat && (await new SqlFarm(commit.tx, id).get('members', userId))?.status !== 'active') {
      throw new ApiError(409, 'id_taken', 'Another farm has that id.');
    }
    if (!isRepeat && (await foundedBy(commit.tx, userId)) >= LIMITS.farmsPerAccount) {
      throw new ApiError(409, 'too_many_farms', `An account may create ${LIMITS.farmsPerAccount} farms.`);
    }
    return admit(commit, { userId, role: 'owner', at });
  });
}

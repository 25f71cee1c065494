import { may, NO_PERMISSION, type Member, type Permission } from '@grain/ledger';
import type { Sql } from '../db/database';
import { SqlFarm } from '../db/sql-farm';
import { ApiError } from '../http/api-error';

export interface Caller {
  farmId: string;
  userId: string;
  /** What they must be allowed, beyond being a member. */
  permission?: Permission;
}

/** Also the answer for a farm that does not exist, so that an outsider cannot tell which do. */
export function notMember(): ApiError {
  return new ApiError(403, 'not_member', `${NO_PERMISSION}: you are not a member of this farm`);
}

export async function checkMember(
  tx: Sql,
  { farmId, userId, permission = 'member' }: Caller,
): Promise<Member> {
  const member = await new SqlFarm(tx, farmId).get('members', userId);
  if (!member || member.status === 'removed') throw notMember();
  if (member.status === 'suspended') {
    const who = member.role === 'owner' ? 'another Owner, or whoever runs it,' : "the farm's owner";
    const why = `the server was restored from a backup, and ${who} must confirm you again`;
    throw new ApiError(403, 'suspended', `${NO_PERMISSION}: ${why}`);
  }
  if (!may(member, permission)) throw new ApiError(403, 'forbidden', NO_PERMISSION);
  return member;
}

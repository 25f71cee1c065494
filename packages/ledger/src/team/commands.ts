import { z } from 'zod';
import { byId, defineCommand, fieldsOf, nothingElse, withoutUndefined, type Work } from '../kernel/command';
import { blocked, done, notFound, type Outcome } from '../kernel/outcome';
import * as input from '../values/input';
import { type Member, ROLES } from './records';

async function changeMember(work: Work, id: string, change: (member: Member) => Member): Promise<Outcome> {
  const member = await work.farm.get('members', id);
  if (!member || member.status === 'removed') return notFound('member');
  await work.farm.put('members', change(member));
  const team = await work.farm.range('members', { index: 'byStatus', key: ['active'] });
  if (team.some(({ role }) => role === 'owner')) return done(id);
  return blocked('last_owner', 'A farm needs an Owner. Make someone else an Owner first');
}

const memberFields = z.object({ role: input.choice('Role', ROLES), canFinance: z.boolean() });

export const updateMember = defineCommand({
  kind: 'edit',
  table: 'members',
  permission: 'owner',
  input: byId.extend({ changes: memberFields.partial().transform(withoutUndefined) }),
  writes: fieldsOf(memberFields),
  refersTo: nothingElse,
  run: (work, { id, changes }) =>
    changeMember(work, id, (member) => {
      const role = changes.role ?? member.role;
      // An Owner who steps down keeps finance only if that is said.
      const canFinance = changes.canFinance ?? (member.role === 'employee' && member.canFinance);
      return { ...member, role, canFinance: role === 'owner' || canFinance };
    }),
});

export const removeMember = defineCommand({
  kind: 'action',
  table: 'members',
  permission: 'owner',
  input: byId,
  refersTo: nothingElse,
  run: (work, { id }) => changeMember(work, id, (member) => ({ ...member, status: 'removed' })),
});

/** Lets a member whom a restore suspended back in. */
export const confirmMember = defineCommand({
  kind: 'action',
  table: 'members',
  permission: 'owner',
  input: byId,
  refersTo: nothingElse,
  run: (work, { id }) => changeMember(work, id, (member) => ({ ...member, status: 'active' })),
});

/** The founder is an Owner. An invite makes an employee without finance. */
export function newMember(
  user: Pick<Member, 'id' | 'displayName' | 'email'>,
  role: Member['role'],
  joinedAt: string,
): Member {
  const { id, displayName, email } = user;
  return { id, role, canFinance: role === 'owner', displayName, email, joinedAt, status: 'active' };
}

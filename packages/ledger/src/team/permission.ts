import type { Member } from './member';

export type Permission = 'member' | 'finance' | 'owner';
export type Actor = Pick<Member, 'id' | 'role' | 'canFinance' | 'status'>;

export function may(actor: Omit<Actor, 'id'>, permission: Permission): boolean {
  if (actor.status !== 'active') return false;
  if (actor.role === 'owner' || permission === 'member') return true;
  return permission === 'finance' && actor.canFinance;
}

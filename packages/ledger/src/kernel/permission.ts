export type Permission = 'member' | 'finance' | 'owner';

export interface Actor {
  id: string;
  role: 'owner' | 'employee';
  canFinance: boolean;
  status: 'active' | 'suspended' | 'removed';
}

export function may(actor: Omit<Actor, 'id'>, permission: Permission): boolean {
  if (actor.status !== 'active') return false;
  if (actor.role === 'owner' || permission === 'member') return true;
  return permission === 'finance' && actor.canFinance;
}

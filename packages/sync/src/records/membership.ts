import { may, type Member } from '@grain/ledger';
import { kept } from '../kept';
import type { Answer } from '../protocol';

/** What the server last said about this person and itself. It outlives the copy. */
export interface Membership {
  member: Member | null;
  access: 'member' | 'suspended' | 'removed';
  epoch?: number;
  /** The server's clock, but never moving on faster than the device's did. What is kept for a restore expires by it. */
  serverNow: number;
  syncedAt: number | null;
}

export const NEVER_SYNCED: Membership = { member: null, access: 'member', serverNow: 0, syncedAt: null };

export function membershipAfter(
  before: Membership,
  { member, epoch, now }: Answer,
  syncedAt: number,
): Membership {
  const elapsed = before.syncedAt === null ? Infinity : Math.max(0, syncedAt - before.syncedAt);
  const serverNow = Math.min(now, before.serverNow + elapsed);
  return { member: kept(before.member, member), access: 'member', epoch, serverNow, syncedAt };
}

export function lacksFinance({ member, access }: Membership): boolean {
  return member ? !may(member, 'finance') : access === 'removed';
}

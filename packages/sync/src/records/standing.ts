import { may, type Member } from '@grain/ledger';
import { kept } from '../kept';
import type { Answer } from '../protocol';

/** What the server last said about this person and itself. It outlives the copy. */
export interface Standing {
  member: Member | null;
  access: 'member' | 'suspended' | 'removed';
  epoch?: number;
  /** The server's clock, but never moving on faster than the device's did. What is kept for a restore expires by it. */
  serverNow: number;
  syncedAt: number | null;
}

export const NEVER_SYNCED: Standing = { member: null, access: 'member', serverNow: 0, syncedAt: null };

export function standingAfter(before: Standing, { member, epoch, now }: Answer, syncedAt: number): Standing {
  const elapsed = before.syncedAt === null ? Infinity : Math.max(0, syncedAt - before.syncedAt);
  const serverNow = Math.min(now, before.serverNow + elapsed);
  return { member: kept(before.member, member), access: 'member', epoch, serverNow, syncedAt };
}

export function lacksFinance({ member, access }: Standing): boolean {
  return member ? !may(member, 'finance') : access === 'removed';
}

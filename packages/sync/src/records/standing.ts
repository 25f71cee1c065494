import { may, type Member } from '@grain/ledger';
import { kept } from '../kept';
import type { Answer } from '../protocol';

/** What the server last said about this person and itself. It outlives the copy. */
export interface Standing {
  member: Member | null;
  access: 'member' | 'suspended' | 'removed';
  epoch?: number;
  serverNow: number;
  syncedAt: number | null;
}

export const NEVER_SYNCED: Standing = { member: null, access: 'member', serverNow: 0, syncedAt: null };

export function standingAfter(before: Standing, { member, epoch, now }: Answer, syncedAt: number): Standing {
  return { member: kept(before.member, member), access: 'member', epoch, serverNow: now, syncedAt };
}

export function lacksFinance({ member, access }: Standing): boolean {
  return member ? !may(member, 'finance') : access === 'removed';
}

import { FORMAT, may, type Member } from '@grain/ledger';
import { runCompiled } from '../db/compiled';
import type { Sql } from '../db/database';

/** A device's place in a farm's changes. The token tells this version from one of the same number that a restore took back. */
export interface Cursor {
  version: number;
  token: string;
  scope: string;
  /** That of the rows in the copy. */
  format: number;
}

/** What a device says of its copy. */
export interface Claim {
  cursor?: string | null;
  epoch?: number;
}

export interface Start {
  /** The changes after this version are wanted. 0 means a fresh copy. */
  version: number;
  /** When the server was last restored, or 0. */
  epoch: number;
  /** The server was restored since the device last heard from it. */
  restored: boolean;
}

export function scopeOf(member: Member): string {
  return may(member, 'finance') ? 'finance' : 'crew';
}

export function formatCursor({ version, token, scope }: Omit<Cursor, 'format'>): string {
  return `${version}.${token}.${scope}.${FORMAT}`;
}

/** The first release's name no format. */
export function parseCursor(text: string): Cursor | undefined {
  const [, version, token, scope, format = 1] = /^(\d{1,15})\.([\w-]+)\.(\w+)(?:\.(\d+))?$/.exec(text) ?? [];
  return token && scope ? { version: Number(version), token, scope, format: Number(format) } : undefined;
}

/** Any mismatch means a fresh copy. */
export async function startOf(tx: Sql, farmId: string, member: Member, claim: Claim): Promise<Start> {
  const cursor = parseCursor(claim.cursor ?? '');
  const version = cursor?.version ?? 0;
  const [farm] = await runCompiled(tx, 'epoch and token', [version, farmId], () =>
    tx
      .selectFrom('farms')
      .leftJoin('commits', (join) =>
        join.onRef('commits.farmId', '=', 'farms.id').on('commits.version', '=', version),
      )
      .select(['farms.epoch', 'commits.token'])
      .where('farms.id', '=', farmId),
  );
  const epoch = farm?.epoch ?? 0;
  const restored = (claim.epoch ?? epoch) !== epoch || (cursor !== undefined && cursor.token !== farm?.token);
  const goesOn = !restored && cursor?.scope === scopeOf(member) && cursor.format === FORMAT;
  return { version: goesOn ? version : 0, epoch, restored };
}

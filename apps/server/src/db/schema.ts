import type { HistoryEvent, TableName } from '@grain/ledger';

export type SqlValue = string | number | null;

/** A row of one of the ledger's tables. `columns.ts` maps the rest of its columns. */
export interface RecordRow {
  farmId: string;
  id: string;
  /** The farm's version at the commit that last wrote it. */
  version: number;
  [column: string]: SqlValue;
}

interface HashedToken {
  tokenHash: string;
  userId: string;
  expiresAt: number;
}

/** Times that are numbers count milliseconds since 1970. */
export interface Schema extends Record<TableName, RecordRow> {
  migrations: { version: number };
  users: { id: string; email: string; displayName: string; passwordHash: string; createdAt: number };
  sessions: HashedToken;
  resets: HashedToken;
  throttles: { key: string; count: number; expiresAt: number };
  farms: { id: string; name: string; ownerId: string; createdAt: string; version: number; epoch: number };
  invites: { code: string; farmId: string; createdBy: string; expiresAt: number; usedBy: string | null };
  /** One row a version. `tables` lists the tables that it touched, with commas between. */
  commits: { farmId: string; version: number; token: string; rowCount: number; tables: string };
  tombstones: { farmId: string; table: TableName; id: string; version: number };
  receipts: { farmId: string; commandId: string; userId: string; version: number; refusal: string | null };
  /** The version of the last edit that set these fields, listed with commas. A resent command counts at its first version. */
  fieldWrites: { farmId: string; recordId: string; field: string; version: number };
  history: Omit<HistoryEvent, 'before' | 'after'> & {
    farmId: string;
    version: number;
    position: number;
    /** JSON. */
    before: string;
    after: string;
  };
}

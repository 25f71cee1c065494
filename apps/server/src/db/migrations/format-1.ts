import type { Database, Sql } from '../database';
import { createTable, type TablePlan } from './table-plan';

const ofUser = { userId: 'users' };
const ofFarm = { farmId: 'farms' };

const SERVER_TABLES: Record<string, TablePlan> = {
  users: { text: 'id email displayName passwordHash', integer: 'createdAt', key: 'id', unique: 'email' },
  sessions: {
    text: 'tokenHash userId',
    integer: 'expiresAt',
    key: 'tokenHash',
    indexes: { byUser: 'userId' },
    references: ofUser,
  },
  resets: { text: 'tokenHash userId', integer: 'expiresAt', key: 'tokenHash', references: ofUser },
  throttles: { text: 'key', integer: 'count expiresAt', key: 'key' },
  farms: {
    text: 'id name ownerId createdAt',
    integer: 'version epoch',
    key: 'id',
    references: { ownerId: 'users' },
  },
  invites: {
    text: 'code farmId createdBy usedBy?',
    integer: 'expiresAt',
    key: 'code',
    indexes: { byFarm: 'farmId expiresAt' },
    references: ofFarm,
  },
  commits: {
    text: 'farmId token tables',
    integer: 'version rowCount',
    key: 'farmId version',
    references: ofFarm,
  },
  tombstones: {
    text: 'farmId table id',
    integer: 'version',
    key: 'farmId table id',
    indexes: { byVersion: 'farmId version' },
    references: ofFarm,
  },
  receipts: {
    text: 'farmId commandId userId refusal?',
    integer: 'version',
    key: 'farmId userId commandId',
    references: ofFarm,
  },
  fieldWrites: {
    text: 'farmId recordId field',
    integer: 'version',
    key: 'farmId recordId field',
    references: ofFarm,
  },
  history: {
    text: 'farmId table recordId command action userId at before after',
    integer: 'version position entry',
    key: 'farmId version position',
    indexes: { byRecord: 'farmId recordId version position' },
    references: ofFarm,
  },
};

export async function createServerTables(tx: Sql, dialect: Database['dialect']): Promise<void> {
  for (const [name, plan] of Object.entries(SERVER_TABLES)) await createTable(tx, dialect, name, plan);
}

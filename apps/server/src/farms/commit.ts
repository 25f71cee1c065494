import type { Change, Member, Posted } from '@grain/ledger';
import { sql } from 'kysely';
import { noteLostAccess } from '../backups/lost-access';
import { runCompiled } from '../db/compiled';
import type { Sql } from '../db/database';
import type { Schema } from '../db/schema';
import type { Services } from '../services';
import { notMember } from './membership';
import { saveCommit, type Commit } from './save-commit';

/** PostgreSQL tells the other processes of each commit here, as "<farmId> <version>". */
export const COMMITS_CHANNEL = 'farm_commits';

/** Bumping the version is the farm's lock, and the order of its changes. */
async function lockFarm(tx: Sql, farmId: string): Promise<Commit> {
  const [farm] = await runCompiled(
    tx,
    'lock farm',
    [farmId],
    () =>
      sql<{ version: number }>`update farms set version = version + 1 where id = ${farmId} returning version`,
  );
  if (!farm) throw notMember();
  return { tx, farmId, version: farm.version };
}

function endsOwnership({ table, before, after }: Change): boolean {
  const isOwner = (row: unknown): boolean => {
    const member = row as Member | undefined;
    return member?.role === 'owner' && member.status !== 'removed';
  };
  return table === 'members' && isOwner(before) && !isOwner(after);
}

/**
 * The one transaction that changes a farm: lock, work, save, commit, tell. It checks nobody, so it is
 * called only by `writeFarm` and for people who are not members yet. Given a whole row, it founds that farm.
 */
export async function commitToFarm<T>(
  services: Services,
  farm: string | Schema['farms'],
  work: (commit: Commit) => Promise<Posted & { result: T }>,
): Promise<T> {
  const { database, commits, turns, allowances, now } = services;
  const farmId = typeof farm === 'string' ? farm : farm.id;
  const transaction = async (tx: Sql): Promise<Posted & { result: T; version: number }> => {
    if (typeof farm !== 'string') {
      await tx
        .insertInto('farms')
        .values(farm)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    const commit = await lockFarm(tx, farmId);
    const posted = await work(commit);
    const author = posted.history[0]?.userId;
    if (author) allowances.refuseIfSpent(author, ['history', 'edits'], now());
    const stored = await saveCommit(commit, posted);
    if (author) allowances.spend(author, stored);
    if (database.dialect === 'postgres') {
      await sql`select pg_notify(${COMMITS_CHANNEL}, ${`${farmId} ${commit.version}`})`.execute(tx);
    }
    return { ...posted, version: commit.version };
  };
  const { version, result, changes } = await turns.writes.take(farmId, () => database.write(transaction));
  commits.emit(`farm:${farmId}`, version);
  for (const { id } of changes.filter(endsOwnership)) await noteLostAccess(services, { userId: id, farmId });
  return result;
}

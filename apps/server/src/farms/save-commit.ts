import { randomBytes } from 'node:crypto';
import { TABLE_NAMES, type Change, type Posted, type TableName } from '@grain/ledger';
import { isAmong } from '../db/among';
import { COLUMNS, toSql } from '../db/columns';
import { runCompiled } from '../db/compiled';
import type { Sql } from '../db/database';
import { insertRows } from '../db/insert-rows';

/** A transaction that holds a farm's lock. */
export interface Commit {
  tx: Sql;
  farmId: string;
  version: number;
}

async function saveTable(
  { tx, farmId, version }: Commit,
  table: TableName,
  changes: Change[],
): Promise<void> {
  const columns = ['farmId', 'version', ...COLUMNS[table].map(({ name }) => name)];
  const rows = changes.flatMap(({ after }) => (after ? [[farmId, version, ...toSql(table, after)]] : []));
  await insertRows(tx, { table, columns, replaceOn: ['farmId', 'id'] }, rows);

  const deleted = changes.filter(({ after }) => !after).map(({ id }) => id);
  for (const id of deleted)
    await tx.deleteFrom(table).where('farmId', '=', farmId).where('id', '=', id).execute();
  await insertRows(
    tx,
    {
      table: 'tombstones',
      columns: ['farmId', 'table', 'id', 'version'],
      replaceOn: ['farmId', 'table', 'id'],
    },
    deleted.map((id) => [farmId, table, id, version]),
  );

  // A record can come back under its old id, as a sale does. It must not be both there and deleted.
  const created = changes.filter(({ before }) => !before).map(({ id }) => id);
  if (created.length === 0) return;
  const ids = JSON.stringify(created);
  await runCompiled(tx, 'clear tombstones', [farmId, table, ids], () =>
    tx
      .deleteFrom('tombstones')
      .where('farmId', '=', farmId)
      .where('table', '=', table)
      .where(isAmong(tx, 'id', ids)),
  );
}

const HISTORY_FIELDS = ['table', 'recordId', 'command', 'action', 'userId', 'at', 'entry'] as const;
const HISTORY_COLUMNS = ['farmId', 'version', 'position', 'before', 'after', ...HISTORY_FIELDS];

/** The size of a commit's history, and of the part that tells of changes to records that were already there. */
type StoredBytes = Record<'history' | 'edits', number>;

/** `firstPosition` lets one version's history be saved in parts. */
export async function saveHistory(
  { tx, farmId, version }: Commit,
  history: Posted['history'],
  firstPosition: number = 0,
): Promise<StoredBytes> {
  const stored = { history: 0, edits: 0 };
  const events = history.map((event, position) => {
    const [before, after] = [JSON.stringify(event.before), JSON.stringify(event.after)];
    stored.history += before.length + after.length;
    if (event.action === 'changed') stored.edits += before.length + after.length;
    return [
      farmId,
      version,
      firstPosition + position,
      before,
      after,
      ...HISTORY_FIELDS.map((name) => event[name]),
    ];
  });
  await insertRows(tx, { table: 'history', columns: HISTORY_COLUMNS }, events);
  return stored;
}

export async function saveCommit(commit: Commit, { changes, history }: Posted): Promise<StoredBytes> {
  const { tx, farmId, version } = commit;
  const tables = TABLE_NAMES.filter((name) => changes.some(({ table }) => table === name));
  for (const name of tables) {
    await saveTable(
      commit,
      name,
      changes.filter(({ table }) => table === name),
    );
  }

  const stored = await saveHistory(commit, history);

  const token = randomBytes(9).toString('base64url');
  await insertRows(tx, { table: 'commits', columns: ['farmId', 'version', 'token', 'rowCount', 'tables'] }, [
    [farmId, version, token, changes.length, tables.join()],
  ]);
  return stored;
}

/** What "Download everything" writes and its import reads. Both go by the ledger's list of tables, so none is left out. */
import { originalKey, originalsOf, type Row, type TableName } from '@grain/ledger';

export const MANIFEST_FILE = 'farm.json';
export const HISTORY_FILE = 'records/history.jsonl';

export function recordsFile(table: TableName): string {
  return `records/${table}.jsonl`;
}

export function photoFile(key: string): string {
  return `photos/${key}`;
}

export function photoKeysOf(row: Row): string[] {
  const originals =
    'photoChanges' in row ? originalsOf(row).map((original) => originalKey(row.id, original)) : [];
  return 'photoKey' in row && row.photoKey ? [row.photoKey, ...originals] : [];
}

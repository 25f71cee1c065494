/**
 * When each field of a record was last edited, so that a command resent after a restore can yield to later ones.
 * History cannot tell: it leaves out an edit that happens to match the restored value.
 */
import { definitionOf, editedBy, type UncheckedCommand } from '@grain/ledger';
import { insertRows } from '../db/insert-rows';
import type { Commit } from '../farms/save-commit';

/** Deleting a record counts as writing this field of it. */
export const DELETED = '(deleted)';

function fieldsWrittenBy(command: UncheckedCommand): string[] {
  if (definitionOf(command.name)?.kind === 'delete') return [DELETED];
  return editedBy(command)?.flatMap(([, field]) => field ?? []) ?? [];
}

/** Collects a commit's edits, one row each: a review alone sets fifteen fields. */
export class FieldWrites {
  private readonly rows = new Map<string, [recordId: string, fields: string, version: number]>();

  add(command: UncheckedCommand, recordId: string, version: number): void {
    const fields = fieldsWrittenBy(command).join();
    if (fields) this.rows.set(`${fields} ${recordId}`, [recordId, fields, version]);
  }

  save({ tx, farmId }: Commit): Promise<void> {
    const key = ['farmId', 'recordId', 'field'];
    const rows = [...this.rows.values()].map((row) => [farmId, ...row]);
    return insertRows(tx, { table: 'fieldWrites', columns: [...key, 'version'], replaceOn: key }, rows);
  }
}

export async function fieldsWrittenAfter(
  { tx, farmId }: Commit,
  recordId: string,
  version: number,
): Promise<string[]> {
  const rows = await tx
    .selectFrom('fieldWrites')
    .select('field')
    .where('farmId', '=', farmId)
    .where('recordId', '=', recordId)
    .where('version', '>', version)
    .execute();
  return rows.flatMap(({ field }) => field.split(','));
}

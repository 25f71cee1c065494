/**
 * When each field of a record was last edited, so that a command resent after a restore can yield to later ones.
 * History cannot tell: it leaves out an edit that happens to match the restored value.
 */
import type { UncheckedCommand } from '@grain/ledger';
import { insertRows } from '../db/insert-rows';
import type { Commit } from '../farms/save-commit';

const MOST_FIELDS = 50;

/** Ways of saying the same thing, which count as one field. */
const SAME_AS = new Map([
  ['contractId', 'allocations'],
  ['unitPrice', 'allocations'],
  ['closedOn', 'status'],
  ['deductionLines', 'deductions'],
]);

export function fieldOf(key: string): string {
  return SAME_AS.get(key) ?? key;
}

/** The changed fields of a command that edits a record which is already there. */
export function editOf({ name, input }: UncheckedCommand): Record<string, unknown> | undefined {
  const { isNew, changes } = Object(input) as { isNew?: unknown; changes?: Record<string, unknown> | null };
  // Pricing may split off a new contract, so its changes are not simply the old one's.
  const isEdit = isNew !== true && name !== 'contract.price' && typeof changes === 'object';
  return isEdit ? (changes ?? undefined) : undefined;
}

/** Deleting a record counts as writing this field of it. */
export const DELETED = '(deleted)';

function fieldsWrittenBy(command: UncheckedCommand): string[] {
  if (command.name.endsWith('.delete')) return [DELETED];
  // A photo's arrival is nobody's edit, and odd keys, which the ledger ignores, are not worth storing.
  const keys = Object.keys(editOf(command) ?? {}).filter(
    (key) => key !== 'hasPhoto' && /^[a-zA-Z]{1,30}$/.test(key),
  );
  return keys.slice(0, MOST_FIELDS).map(fieldOf);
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

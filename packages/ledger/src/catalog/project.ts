import { type Actor, may } from '../kernel/permission';
import type { Row, TableName } from '../kernel/tables';
import type { Part } from '../tickets/records';
import { TABLES } from './tables';

type Viewer = Omit<Actor, 'id'>;

export function maySee(viewer: Viewer, table: TableName): boolean {
  return may(viewer, TABLES[table].open === 'nothing' ? 'finance' : 'member');
}

function openPart({ id, kind, bushels, contractId, soldOn }: Part): Part {
  return { id, kind, bushels, contractId, unitPrice: null, soldOn };
}

/**
 * What a member may see of a row, or of some of its fields. Everything that leaves the server passes through here.
 * A field that is not on its table's allow-list reads null, so a new field is hidden until someone opens it.
 */
export function project<T extends TableName, Shown extends Partial<Row<T>>>(
  table: T,
  row: Shown,
  viewer: Viewer,
): Shown | undefined {
  if (!maySee(viewer, table)) return undefined;
  const open: string | readonly string[] = TABLES[table].open;
  if (open === 'all' || may(viewer, 'finance')) return row;
  const shown: Record<string, unknown> = {};
  for (const field in row) shown[field] = open.includes(field) ? row[field] : null;
  if (shown.allocations) shown.allocations = (shown.allocations as Part[]).map(openPart);
  return shown as Shown;
}

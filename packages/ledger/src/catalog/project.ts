/** What a member without finance may see of a row, or keep of a command. Both follow from each table's `open` list. */
import type { Fields } from '../kernel/command';
import { type Actor, may } from '../kernel/permission';
import type { Table } from '../kernel/table';
import type { Row, TableName } from '../kernel/tables';
import { type Command, definitionOf } from './commands';
import { TABLES } from './tables';

type Viewer = Omit<Actor, 'id'>;

export function maySee(viewer: Viewer, table: TableName): boolean {
  return may(viewer, TABLES[table].open === 'nothing' ? 'finance' : 'member');
}

export function maySeeAll(viewer: Viewer, table: TableName): boolean {
  return may(viewer, TABLES[table].open === 'all' ? 'member' : 'finance');
}

/** The fields with each that is not open, here or in a list's items, replaced by `hidden`. */
function masked(
  fields: Fields,
  open: readonly string[],
  hidden: null | undefined,
  openInLists: Table['openInLists'] = {},
): Fields {
  const shown: Fields = {};
  for (const name in fields) {
    const value = open.includes(name) ? fields[name] : hidden;
    const openInItems = openInLists[name];
    if (openInItems && Array.isArray(value))
      shown[name] = value.map((item) => masked(item, openInItems, hidden));
    else if (value !== undefined) shown[name] = value;
  }
  return shown;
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
  if (maySeeAll(viewer, table)) return row;
  const { open, openInLists } = TABLES[table] as Table;
  return may(viewer, 'member') && typeof open !== 'string'
    ? (masked(row, open, null, openInLists) as Shown)
    : undefined;
}

/** What a member without finance may keep of a command that they once sent: nothing, unless they could send it now. */
export function projectCommand(command: Command): Command | undefined {
  const definition = definitionOf(command.name);
  if (definition?.permission !== 'member') return undefined;
  const { open, openInLists, schema } = TABLES[definition.table] as Table;
  if (typeof open === 'string') return open === 'all' ? command : undefined;

  // A key that is no column, such as `hasPhoto`, is open if the field that it stands for is.
  const shorthand = [...(definition.kind === 'edit' ? definition.writes : [])]
    .filter(([key, field]) => !(key in schema.shape) && (field === null || open.includes(field)))
    .map(([key]) => key);
  const mask = (holder: object, sets: string[]): Fields => {
    const kept: Fields = { ...holder };
    for (const set of sets) {
      if (kept[set]) kept[set] = masked(kept[set] as Fields, [...open, ...shorthand], undefined, openInLists);
    }
    return kept;
  };
  return {
    ...mask(command, ['seen', 'yielding']),
    input: mask(command.input, ['changes', 'suggested']),
  } as Command;
}

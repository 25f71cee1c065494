/**
 * Two people's edits of one record. An edit carries only the fields that its person changed, and the record as they
 * saw it. So it undoes nothing that they did not touch, and a value that it replaces unseen is put in a flag.
 *
 * Both saw 15% moisture. The office makes it 14%. The driver's 16% then arrives, with `seen` still at 15%:
 * 16% stands, and the flag names 14%. Had the driver seen 14%, it would be a plain correction.
 */
import type { CommandDefinition, Fields, Work } from '../kernel/command';
import type { FarmReader } from '../kernel/farm-reader';
import { addFlags, CONFLICT, type Flag, type Flagged, flagsUnseen, setFlags } from '../kernel/flag';
import type { Actor } from '../kernel/permission';
import type { Row, TableName } from '../kernel/tables';
import { definitionOf, editedBy, type UncheckedCommand } from './commands';
import { describeChanges, FIELD_WORDS } from './field-words';
import { differences } from './history';
import { project } from './project';
import { TABLES } from './tables';

const DRIVER = { role: 'employee', canFinance: false, status: 'active' } as const;

/** The command with its record as the person saw it: as `farm` has it, unless a form has said otherwise. */
export async function withSeen<Given extends UncheckedCommand>(
  farm: FarmReader,
  command: Given,
): Promise<Given> {
  const table = definitionOf(command.name)?.table;
  const { id, isNew } = Object(command.input) as Fields;
  if (isNew) return { ...command, seen: undefined };
  if (!table || !('flags' in TABLES[table].schema.shape) || typeof id !== 'string') return command;
  const row = command.seen ?? (await farm.get(table, id));
  return row ? { ...command, seen: differences({}, row)?.after ?? {} } : command;
}

/** The fields that somebody has changed since the sender saw the record, as far as the sender may see them. */
export function changedSince(definition: CommandDefinition, seen: Fields, row: Row, sender: Actor): string[] {
  const visible = (fields: Fields): Fields => project(definition.table, fields, sender) ?? {};
  const { before, after } = differences(visible(seen), visible(row)) ?? {};
  return Object.keys({ ...before, ...after });
}

function only(names: readonly string[], fields: Fields): Fields {
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}

/** A flag is read by everyone who sees the record's flags, so it tells only what they all may see. */
function forFlag(table: TableName, fields: Fields): Fields {
  const areFlagsOpen = project(table, { flags: [] }, DRIVER)?.flags;
  return (areFlagsOpen && project(table, fields, DRIVER)) || fields;
}

function openingOf(field: string): string {
  const label = FIELD_WORDS[field]?.label;
  return `Two people changed ${label ? `“${label}”` : 'the same thing'}`;
}

/** Whoever saw a conflict and then corrects its field has settled it, and what it says stands no longer does. */
function settledBy(corrected: string[], row: Flagged, seen: Fields | undefined): Flag[] {
  const unseen = flagsUnseen(row, seen);
  const openings = corrected.filter((field) => field in FIELD_WORDS).map(openingOf);
  return (row.flags ?? []).filter(
    (flag) => !unseen.includes(flag) && openings.some((opening) => flag.message.startsWith(opening)),
  );
}

async function conflictOver(
  farm: FarmReader,
  table: TableName,
  field: string,
  lost: Fields,
  kept: Fields,
): Promise<Flag> {
  const told = (fields: Fields): Fields => forFlag(table, only([field], fields));
  const [line] = await describeChanges(farm, told(lost), told(kept));
  const message = line
    ? `${openingOf(field)}: ${line.to || 'blank'} stands, in place of ${line.from || 'blank'}.`
    : `${openingOf(field)}. The history has both values.`;
  return { code: CONFLICT, message };
}

/** Flags each value that an edit has just replaced unseen, and each of its `yielding` values that lost. */
export async function flagConflicts(
  work: Work,
  definition: CommandDefinition,
  command: UncheckedCommand,
  before: Row,
): Promise<Flag[]> {
  const { table } = definition;
  const after = await work.farm.get(table, before.id);
  if (definition.kind !== 'edit' || !after || !('flags' in after)) return [];

  const edited = editedBy(command)?.flatMap(([, field]) => field ?? []) ?? [];
  const unseen = work.changedSince.filter(
    (field) => edited.includes(field) && !definition.isNobodysChoice?.(before, field),
  );
  const changedAmong = (fields: string[]): string[] =>
    Object.keys(differences(only(fields, before), only(fields, after))?.after ?? {});
  const flags: Flag[] = [];
  for (const field of changedAmong(unseen)) {
    flags.push(await conflictOver(work.farm, table, field, before, after));
  }

  const parsed =
    command.yielding && definition.input.safeParse({ ...Object(command.input), changes: command.yielding });
  const yielded = (parsed?.data as { changes: Fields } | undefined)?.changes ?? {};
  for (const field of Object.keys(yielded)) {
    // By their words, since an input need not have the shape of what is stored.
    const lines = await describeChanges(work.farm, only([field], yielded), only([field], after));
    if (lines.length > 0) flags.push(await conflictOver(work.farm, table, field, yielded, after));
  }

  const row = after as Row & Flagged;
  const settled = settledBy(changedAmong(edited), row, work.seen);
  const standing = (row.flags ?? []).filter((flag) => !settled.includes(flag));
  if (flags.length + settled.length > 0) await work.farm.put(table, addFlags(setFlags(row, standing), flags));
  return flags;
}

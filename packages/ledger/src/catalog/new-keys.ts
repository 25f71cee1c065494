import type { TableName } from '../kernel/tables';
import { drawSourceId } from '../tickets/bin-draw';
import { numberKeyOf } from '../tickets/number';
import type { UncheckedCommand } from './commands';

/** Values that rules will look up in one field of a table, and that are probably not there. */
export interface NewKeys {
  table: TableName;
  field: string;
  values: string[];
}

/** What saving these commands' tickets will ask, so that a database can answer for all of them at once. Only a hint. */
export function newKeysOf(commands: readonly UncheckedCommand[]): NewKeys[] {
  const [ids, numbers] = [new Set<string>(), new Set<string>()];
  for (const { name, input } of commands) {
    if (name !== 'ticket.save') continue;
    const { id, changes } = Object(input) as { id?: unknown; changes?: { ticketNo?: unknown } | null };
    if (isPlain(id)) ids.add(id);
    if (isPlain(changes?.ticketNo)) numbers.add(numberKeyOf(changes.ticketNo));
  }
  const sources = [...ids].map(drawSourceId);
  return [
    { table: 'tickets', field: 'id', values: [...ids] },
    { table: 'tickets', field: 'numberKey', values: [...numbers] },
    { table: 'movements', field: 'sourceId', values: sources },
    { table: 'movements', field: 'id', values: sources.map((sourceId) => `${sourceId}:1`) },
  ];
}

/** The commands are unchecked, and a database must be able to take the text. */
function isPlain(value: unknown): value is string {
  return typeof value === 'string' && /^[ -~]{1,200}$/.test(value);
}

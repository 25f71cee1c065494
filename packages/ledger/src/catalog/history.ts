import { dequal } from 'dequal/lite';
import type { Fields } from '../kernel/command';
import type { Change } from '../kernel/farm-reader';
import type { Actor } from '../kernel/permission';
import type { TableName } from '../kernel/tables';
import { project } from './project';
import { TABLES } from './tables';

/** What one command did to one record. `before` and `after` hold only the fields that differ. */
export interface HistoryEvent {
  table: TableName;
  recordId: string;
  command: string;
  action: 'created' | 'changed' | 'deleted';
  userId: string;
  at: string;
  entry: number;
  before: Fields;
  after: Fields;
}

type Authorship = Pick<HistoryEvent, 'command' | 'userId' | 'at' | 'entry'>;

/** Bookkeeping, and figures that follow from other fields. */
const UNTOLD = new Set([
  'id',
  'createdBy',
  'entry',
  'updatedAt',
  'nameKey',
  'numberKey',
  'referenceKey',
  'sortDate',
  'flagged',
  'aiFields',
  'currentBu',
  'needsCount',
  'changeBu',
  'sourceId',
  'isCount',
  'cropYears',
  'scaleBushels',
  'deliveredBu',
]);

function isBlank(value: unknown): boolean {
  return value === undefined || value === null || value === false || (Array.isArray(value) && !value.length);
}

export function differences(was: Fields, now: Fields): Pick<HistoryEvent, 'before' | 'after'> | undefined {
  const before: Fields = {};
  const after: Fields = {};
  let differs = false;
  const compare = (field: string, old: unknown, value: unknown): void => {
    if (old === value || UNTOLD.has(field) || (isBlank(old) && isBlank(value)) || dequal(old, value)) return;
    if (old !== undefined) before[field] = old;
    if (value !== undefined) after[field] = value;
    differs = true;
  };
  for (const field in was) compare(field, was[field], now[field]);
  for (const field in now) if (!Object.hasOwn(was, field)) compare(field, undefined, now[field]);
  return differs ? { before, after } : undefined;
}

export function historyOf(changes: Change[], authorship: Authorship): HistoryEvent[] {
  return changes.flatMap(({ table, id, before, after }) => {
    // A ticket's own history already tells of its draw on a bin.
    const isTicketDraw = table === 'movements' && !before && after?.ticketId;
    const told = TABLES[table].derived || isTicketDraw ? undefined : differences(before ?? {}, after ?? {});
    const action = !before ? 'created' : after ? 'changed' : 'deleted';
    return told ? [{ table, recordId: id, action, ...authorship, ...told }] : [];
  });
}

/** The event as a member may see it. An event that told only of money is gone altogether. */
export function projectHistory<Event extends HistoryEvent>(event: Event, viewer: Actor): Event | undefined {
  const before = project(event.table, event.before, viewer);
  const after = project(event.table, event.after, viewer);
  const told = before && after && differences(before, after);
  return told && { ...event, ...told };
}

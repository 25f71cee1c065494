import { input, maySee, projectHistory, TABLE_NAMES, type HistoryEvent, type TableName } from '@grain/ledger';
import { z } from 'zod';
import { readFarm, type FarmRead } from '../farms/read-farm';
import { callerOf } from '../http/access';
import { farmParams, pageSchema } from '../http/answers';
import type { App } from '../http/app-type';
import { pageQuery, readCursor, toPage } from '../http/paging';
import type { Services } from '../services';

const fields = z.record(z.string(), z.unknown());

export const eventSchema = z
  .object({
    table: z.enum(TABLE_NAMES),
    recordId: z.string(),
    command: z.string(),
    action: z.enum(['created', 'changed', 'deleted']),
    userId: z.string(),
    displayName: z.string(),
    at: z.string(),
    before: fields,
    after: fields,
    version: z.int(),
    position: z.int(),
    entry: z.int(),
  })
  .meta({ id: 'HistoryEntry' });

type Event = z.infer<typeof eventSchema>;
type Place = [version: number, position: number];

interface Filter {
  farmId: string;
  table?: TableName;
  recordId?: string;
}

async function storedEvents(
  { tx, member }: FarmRead,
  { farmId, table, recordId }: Filter,
  before: Place | undefined,
  limit: number,
): Promise<Event[]> {
  const tables = TABLE_NAMES.filter((name) => maySee(member, name) && name === (table ?? name));
  if (tables.length === 0) return [];
  let query = tx
    .selectFrom('history')
    .select(['table', 'recordId', 'command', 'action', 'userId', 'at', 'before', 'after'])
    .select(['version', 'position', 'entry'])
    .where('farmId', '=', farmId)
    .where('table', 'in', tables)
    .orderBy('version', 'desc')
    .orderBy('position', 'desc')
    .limit(limit);
  if (recordId) query = query.where('recordId', '=', recordId);
  if (before) query = query.where((eb) => eb(eb.refTuple('version', 'position'), '<', eb.tuple(...before)));

  const team = await tx
    .selectFrom('members')
    .select(['id', 'displayName'])
    .where('farmId', '=', farmId)
    .execute();
  const names = new Map(team.map(({ id, displayName }) => [id, String(displayName)]));
  return (await query.execute()).map((row) => ({
    ...row,
    displayName: names.get(row.userId) ?? '',
    before: JSON.parse(row.before) as HistoryEvent['before'],
    after: JSON.parse(row.after) as HistoryEvent['after'],
  }));
}

function placeOf({ version, position }: Event): Place {
  return [version, position];
}

/** Newest first. Events that tell only of money drop out for some members, so a page may be short or empty. */
export async function* historyPages(
  read: FarmRead,
  filter: Filter,
  size: number,
  start?: Place,
): AsyncGenerator<Event[]> {
  for (let before = start; ;) {
    const stored = await storedEvents(read, filter, before, size);
    yield stored.flatMap((event) => projectHistory(event, read.member) ?? []);
    const last = stored[size - 1];
    if (!last) return;
    before = placeOf(last);
  }
}

async function visibleEvents(
  read: FarmRead,
  filter: Filter,
  start: Place | undefined,
  wanted: number,
): Promise<Event[]> {
  const found: Event[] = [];
  for await (const page of historyPages(read, filter, Math.max(wanted, 100), start)) {
    if (found.push(...page) >= wanted) break;
  }
  return found;
}

export function historyRoutes(app: App, services: Services): void {
  app.get(
    '/farms/:farmId/history',
    {
      config: { access: 'member' },
      schema: {
        tags: ['history'],
        summary: 'Who changed what and when, newest first',
        params: farmParams,
        querystring: pageQuery.extend({
          table: z.enum(TABLE_NAMES).optional(),
          recordId: input.anyId.optional(),
        }),
        response: { 200: pageSchema(eventSchema) },
      },
    },
    (request) => {
      const { cursor, limit, ...filter } = request.query;
      const start = readCursor(cursor, z.tuple([z.int(), z.int()]));
      return readFarm(services, callerOf(request), async (read) =>
        toPage(await visibleEvents(read, { ...filter, ...request.params }, start, limit + 1), limit, placeOf),
      );
    },
  );
}

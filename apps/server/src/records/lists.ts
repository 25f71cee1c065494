import {
  allCrops,
  allOwners,
  findTickets,
  indexesOf,
  indexOf,
  input,
  positionOf,
  scan,
  TABLES,
  type FarmReader,
  type IndexName,
  type KeyValue,
  type Row,
  type Selection,
  type TableName,
  type Ticket,
  type TicketFilter,
} from '@grain/ledger';
import { z } from 'zod';
import { columnOf } from '../db/columns';
import type { Page } from '../http/answers';
import { readCursor, toPage } from '../http/paging';
import { asCropRow } from './find-record';

type Filter = Record<string, string | undefined>;

interface Paging {
  cursor?: string;
  limit: number;
  /** Turns round a list that runs newest first. */
  oldestFirst?: boolean;
}

export interface List {
  /** What `?name=value` may narrow it by. */
  filters: z.ZodRawShape;
  page(farm: FarmReader, filter: Filter, paging: Paging): Promise<Page<Row>>;
}

const storable = z.string().regex(/^[^\0]*$/);
const dates = { from: z.iso.date(), to: z.iso.date() };

/** A fixed choice keeps its options. Any other field that can be filtered on holds an id. */
function filtersOn(table: TableName, fields: readonly string[]): z.ZodRawShape {
  const shape: z.ZodRawShape = TABLES[table].schema.shape;
  return Object.fromEntries(
    fields.map((name) => [name, shape[name] instanceof z.ZodEnum ? shape[name] : input.anyId]),
  );
}

interface Listing<T extends TableName> {
  index: IndexName<T>;
  /** Fields to filter on. None may be hidden from a member who can read the table. */
  fields?: (keyof Row<T> & string)[];
  always?: Record<string, KeyValue>;
  /** Its index begins with a date: it runs newest first, and takes `from` and `to`. */
  dated?: true;
}

function indexedList<T extends TableName>(table: T, { index, fields = [], always, dated }: Listing<T>): List {
  const { order } = indexOf(table, index);
  const valueIn = (name: string): z.ZodType<string | number> =>
    columnOf(table, name).kind === 'text' ? storable : z.int();
  const position = z.tuple([...order, 'id'].map(valueIn) as [z.ZodType<string | number>]);
  const alike = Object.entries(indexesOf(table))
    .filter(([, other]) => other.order.join() === order.join())
    .sort(([, a], [, b]) => b.by.length - a.by.length);

  return {
    filters: { ...filtersOn(table, fields), ...(dated && dates) },
    async page(farm, { from, to, ...filter }, { cursor, limit, oldestFirst }) {
      const wanted: Record<string, KeyValue | undefined> = { ...filter, ...always };
      // Indexes in the same order share cursors, so the one that answers most of the filter can be used.
      const [name, { by }] = alike.find(([, other]) => other.by.every((field) => field in wanted)) ?? [
        index,
        { by: [] },
      ];
      const key = by.map((field) => wanted[field] ?? null);
      const selection = {
        index: name as Selection<T>['index'],
        key,
        from,
        to,
        reverse: dated && !oldestFirst,
        after: readCursor(cursor, position),
      };
      const rows = await scan(farm, table, { ...selection, limit: limit + 1 }, (row) =>
        Object.entries(wanted).every(([field, value]) => row[field as keyof Row<T>] === value),
      );
      return toPage(rows, limit, (row) => positionOf(table, index, row));
    },
  };
}

const ticketPosition = z
  .tuple([storable, z.int(), storable, storable])
  .transform(([sortDate, entry, numberKey, id]) => ({ sortDate, entry, numberKey, id }) as Ticket);

const tickets: List = {
  filters: {
    ...filtersOn('tickets', ['status', 'crop', 'buyerId']),
    ...dates,
    search: storable.max(200),
    flagged: z.stringbool(),
  },
  async page(farm, filter, { cursor, limit, oldestFirst }) {
    const after = readCursor(cursor, ticketPosition);
    const rows = await findTickets(farm, filter as TicketFilter, { limit: limit + 1, after, oldestFirst });
    return toPage(rows, limit, ({ sortDate, entry, numberKey, id }) => [sortDate, entry, numberKey, id]);
  },
};

const members: List = {
  filters: filtersOn('members', ['status']),
  async page(farm, { status }) {
    const statuses = status ? [status] : ['active', 'suspended'];
    const groups = await Promise.all(
      statuses.map((each) => farm.range('members', { index: 'byStatus', key: [each] })),
    );
    return { items: groups.flat(), next: null };
  },
};

const crops: List = {
  filters: {},
  page: async (farm) => ({
    items: (await allCrops(farm)).map(asCropRow),
    next: null,
  }),
};

const named = { index: 'byAlias', always: { aliasOf: null } } as const;

export const LISTS: Partial<Record<TableName, List>> = {
  tickets,
  members,
  crops,
  buyers: indexedList('buyers', named),
  fields: indexedList('fields', named),
  owners: { filters: {}, page: async (farm) => ({ items: await allOwners(farm), next: null }) },
  plantings: indexedList('plantings', { index: 'byYear', fields: ['fieldId', 'crop'] }),
  bins: indexedList('bins', { index: 'all', fields: ['crop'] }),
  bases: indexedList('bases', { index: 'all' }),
  lateChanges: indexedList('lateChanges', { index: 'byFlag', always: { flagged: true } }),
  terms: indexedList('terms', { index: 'byDate', fields: ['buyerId', 'crop'] }),
  holdings: indexedList('holdings', { index: 'all', fields: ['buyerId', 'crop'] }),
  contracts: indexedList('contracts', {
    index: 'byEndDate',
    fields: ['status', 'buyerId', 'crop', 'type', 'ownerId'],
  }),
  movements: indexedList('movements', {
    index: 'byDate',
    fields: ['binId', 'status', 'type', 'crop'],
    dated: true,
  }),
  sales: indexedList('sales', {
    index: 'byDate',
    fields: ['status', 'buyerId', 'crop', 'contractId'],
    dated: true,
  }),
  lots: indexedList('lots', { index: 'byDate', fields: ['buyerId', 'crop', 'status'], dated: true }),
  checks: indexedList('checks', { index: 'byDate', fields: ['buyerId', 'status'], dated: true }),
  payments: indexedList('payments', {
    index: 'byDate',
    fields: ['saleId', 'buyerId', 'status'],
    dated: true,
  }),
};

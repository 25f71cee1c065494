import { TABLE_NAMES, TABLES, type TableName } from '@grain/ledger';
import { z } from 'zod';
import { readFarm } from '../farms/read-farm';
import { callerOf } from '../http/access';
import { farmParams, pageSchema } from '../http/answers';
import type { App } from '../http/app-type';
import { pageQuery } from '../http/paging';
import type { Services } from '../services';
import { findRecord, recordParams } from './find-record';
import { LISTS, type List } from './lists';
import { present, RECORD_SCHEMAS } from './present';
import { presentSettlement, settlementSchema } from './settlements';

function addTable(app: App, services: Services, table: TableName, list: List): void {
  const config = { access: TABLES[table].open === 'nothing' ? 'finance' : 'member' } as const;
  const tags = [table];

  app.get(
    `/farms/:farmId/${table}`,
    {
      config,
      schema: {
        tags,
        summary: `List ${table}`,
        params: farmParams,
        querystring: z.object(list.filters).partial().extend(pageQuery.shape),
        response: { 200: pageSchema(RECORD_SCHEMAS[table]) },
      },
    },
    (request) => {
      const { cursor, limit, ...filter } = request.query as z.infer<typeof pageQuery>;
      return readFarm(services, callerOf(request), async (read) => {
        const { items, next } = await list.page(read.farm, filter, { cursor, limit });
        return { items: items.map((row) => present(table, row, read)), next };
      });
    },
  );

  app.get(
    `/farms/:farmId/${table}/:id`,
    {
      config,
      schema: {
        tags,
        summary: `One ${table.slice(0, -1)}`,
        params: recordParams,
        response: { 200: RECORD_SCHEMAS[table] },
      },
    },
    (request) =>
      readFarm(services, callerOf(request), async (read) =>
        present(table, await findRecord(read.farm, table, request.params.id), read),
      ),
  );
}

export function readRoutes(app: App, services: Services): void {
  for (const table of TABLE_NAMES) {
    const list = LISTS[table];
    if (list) addTable(app, services, table, list);
  }

  app.get(
    '/farms/:farmId/settlements/:id',
    {
      config: { access: 'finance' },
      schema: {
        tags: ['settlements'],
        summary: 'The payments that one check made',
        params: recordParams,
        response: { 200: settlementSchema },
      },
    },
    (request) =>
      readFarm(services, callerOf(request), (read) => presentSettlement(read.farm, request.params.id, read)),
  );
}

import { TABLES } from '@grain/ledger';
import { EXPORT_TABLES, FILE_TYPES, type FileFormat } from '@grain/sheets';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { readFarm } from '../farms/read-farm';
import { callerOf } from '../http/access';
import { farmParams } from '../http/answers';
import type { App } from '../http/app-type';
import type { Services } from '../services';
import { zipEverything } from './everything';
import { allRows, exportRows, type Filter, listOf } from './export-list';

function asFile(reply: FastifyReply, name: string, type: string): FastifyReply {
  return reply.type(type).header('content-disposition', `attachment; filename="${name}"`);
}

export function exportRoutes(app: App, services: Services): void {
  const about = { tags: ['exports'], params: farmParams };
  for (const table of EXPORT_TABLES) {
    for (const format of Object.keys(FILE_TYPES) as FileFormat[]) {
      const name = `${table}.${format}`;
      const querystring = z.object(listOf(table).filters).partial();
      app.get(
        `/farms/:farmId/exports/${name}`,
        {
          config: { access: TABLES[table].open === 'nothing' ? 'finance' : 'member' },
          schema: {
            ...about,
            querystring,
            summary: `The ${table}, filtered as their list is, as ${format.toUpperCase()}`,
          },
        },
        async (request, reply) => {
          const bytes = await readFarm(services, callerOf(request), async (read) =>
            exportRows(read, table, await allRows(read.farm, table, request.query as Filter), format),
          );
          return asFile(
            reply,
            name,
            format === 'csv' ? `${FILE_TYPES.csv}; charset=utf-8` : FILE_TYPES.xlsx,
          ).send(bytes);
        },
      );
    }
  }

  app.get(
    '/farms/:farmId/exports/everything.zip',
    { config: { access: 'owner' }, schema: { ...about, summary: 'Every record and photo, as a ZIP' } },
    async (request, reply) => {
      const zip = await zipEverything(services, callerOf(request));
      return asFile(reply, 'everything.zip', 'application/zip').send(zip);
    },
  );
}

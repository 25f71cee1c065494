import { Readable } from 'node:stream';
import { deadlinesOf, input, localDay, TABLES } from '@grain/ledger';
import {
  CALENDAR_TYPE,
  depositJournal,
  EXPORT_TABLES,
  FILE_TYPES,
  type FileFormat,
  writeCalendar,
  writeFile,
} from '@grain/sheets';
import { TaskQueue } from '@grain/sync';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { readFarm } from '../farms/read-farm';
import { callerOf } from '../http/access';
import { farmParams } from '../http/answers';
import type { App } from '../http/app-type';
import type { Services } from '../services';
import { zipEverything } from './everything';
import { exportList } from './export-list';
import { type Filter, listOf } from './list-pages';

function asFile(reply: FastifyReply, name: string, type: string): FastifyReply {
  return reply.type(type).header('content-disposition', `attachment; filename="${name}"`);
}

const account = z.string().max(input.TEXT_LIMITS.name);
const depositsQuery = z
  .object({
    from: z.iso.date(),
    to: z.iso.date(),
    ownerId: input.anyId,
    bank: account,
    income: account,
    expense: account,
  })
  .partial();

export function exportRoutes(app: App, services: Services): void {
  const about = { tags: ['exports'], params: farmParams };
  // Each holds a connection to the database while it is written, and other requests need those.
  const queue = new TaskQueue();
  for (const table of EXPORT_TABLES) {
    for (const format of Object.keys(FILE_TYPES) as FileFormat[]) {
      const name = `${table}.${format}`;
      const querystring = z.object(listOf(table).filters).partial();
      app.get(
        `/farms/:farmId/exports/${name}`,
        {
          config: { access: TABLES[table].open === 'nothing' ? 'finance' : 'member', turns: 'exports' },
          schema: {
            ...about,
            querystring,
            summary: `The ${table}, filtered as their list is, as ${format.toUpperCase()}`,
          },
        },
        async (request, reply) => {
          const file = await queue.run(() =>
            exportList(services, callerOf(request), table, request.query as Filter, format),
          );
          return asFile(
            reply,
            name,
            format === 'csv' ? `${FILE_TYPES.csv}; charset=utf-8` : FILE_TYPES.xlsx,
          ).send(file);
        },
      );
    }
  }

  app.get(
    '/farms/:farmId/exports/deposits.csv',
    {
      config: { access: 'finance', turns: 'exports' },
      schema: {
        ...about,
        querystring: depositsQuery,
        summary: 'Deposits, as journal entries for QuickBooks Online',
      },
    },
    async (request, reply) => {
      const { query } = request;
      const journal = await readFarm(services, callerOf(request), ({ farm }) =>
        depositJournal(farm, query, query),
      );
      return asFile(reply, 'deposits.csv', `${FILE_TYPES.csv}; charset=utf-8`).send(
        Readable.from(writeFile(journal, 'csv')),
      );
    },
  );

  app.get(
    '/farms/:farmId/exports/deadlines.ics',
    {
      config: { access: 'member', turns: 'exports' },
      schema: { ...about, summary: 'The deadlines, as a calendar' },
    },
    async (request, reply) => {
      const now = new Date(services.now());
      const file = await readFarm(services, callerOf(request), async ({ farm, farmId, member }) =>
        writeCalendar(await deadlinesOf(farm, member, localDay(now)), farmId, now),
      );
      return asFile(reply, 'deadlines.ics', `${CALENDAR_TYPE}; charset=utf-8`).send(Buffer.from(file));
    },
  );

  app.get(
    '/farms/:farmId/exports/everything.zip',
    {
      config: { access: 'owner', turns: 'exports' },
      schema: { ...about, summary: 'Every record and photo, as a ZIP' },
    },
    async (request, reply) => {
      const zip = await queue.run(() => zipEverything(services, callerOf(request)));
      return asFile(reply, 'everything.zip', 'application/zip').send(zip);
    },
  );
}

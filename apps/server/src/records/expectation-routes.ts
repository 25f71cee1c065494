/** What should happen, and by when: buyers' terms and deadlines. None of it changes a record. */
import { CHARGE_KINDS, deadlinesOf, expectedBushels, expectedCheck, localDay } from '@grain/ledger';
import { z } from 'zod';
import { readFarm } from '../farms/read-farm';
import { callerOf } from '../http/access';
import { farmParams } from '../http/answers';
import type { App } from '../http/app-type';
import type { Services } from '../services';
import { findRecord, recordParams } from './find-record';

const tags = ['summaries'];
const figure = z.number();

const bushelsSchema = z.object({ bushels: figure, shortBu: figure, source: z.enum(['terms', 'tickets']) });

const checkSchema = z.object({
  shrink: figure,
  charges: z.record(z.enum(CHARGE_KINDS), figure),
  net: figure,
  mayBeLess: z.boolean(),
});

const deadlineSchema = z.object({
  id: z.string(),
  kind: z.enum(['delivery', 'price', 'check']),
  recordId: z.string().describe('The contract, or for a check the buyer'),
  day: z.string(),
  task: z.string(),
  detail: z.string(),
  alert: z.string().nullable().describe('Set when it is pressing'),
});

export function expectationRoutes(app: App, services: Services): void {
  app.get(
    '/farms/:farmId/tickets/:id/expected',
    {
      config: { access: 'member' },
      schema: {
        tags,
        summary: "A ticket's bushels by its buyer's shrink, or null where that is not known",
        params: recordParams,
        response: { 200: z.object({ expected: bushelsSchema.nullable() }) },
      },
    },
    (request) =>
      readFarm(services, callerOf(request), async ({ farm }) => ({
        expected: (await expectedBushels(farm, await findRecord(farm, 'tickets', request.params.id))) ?? null,
      })),
  );

  app.get(
    '/farms/:farmId/sales/:id/expected',
    {
      config: { access: 'finance', turns: 'summaries' },
      schema: {
        tags,
        summary: 'The check to expect on a sale, or null where no load that has terms is unpaid',
        params: recordParams,
        response: { 200: z.object({ expected: checkSchema.nullable() }) },
      },
    },
    (request) =>
      readFarm(services, callerOf(request), async ({ farm }) => ({
        expected: (await expectedCheck(farm, await findRecord(farm, 'sales', request.params.id))) ?? null,
      })),
  );

  app.get(
    '/farms/:farmId/deadlines',
    {
      config: { access: 'member', turns: 'summaries' },
      schema: {
        tags,
        summary: 'The days to haul by, and with finance those to price and be paid by, soonest first',
        params: farmParams,
        response: { 200: z.object({ items: z.array(deadlineSchema) }) },
      },
    },
    (request) =>
      readFarm(services, callerOf(request), async ({ farm, member }) => ({
        items: await deadlinesOf(farm, member, localDay(new Date(services.now()))),
      })),
  );
}

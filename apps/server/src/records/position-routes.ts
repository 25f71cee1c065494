import { input, marketPosition, OWN, ownerBalances } from '@grain/ledger';
import { z } from 'zod';
import { readFarm } from '../farms/read-farm';
import { callerOf } from '../http/access';
import { farmParams, pageSchema } from '../http/answers';
import type { App } from '../http/app-type';
import type { Services } from '../services';
import { findRecord } from './find-record';

const tags = ['summaries'];
const figure = z.number();
const harvest = z.object({ crop: z.string(), cropYear: figure });

const positionSchema = harvest.extend({
  inBinsBu: figure,
  heldBu: figure.describe("Loads in, less loads out, that do not fit a bin's book"),
  unplacedBu: figure.describe('Hauled with no source given, and taken to have left the bins'),
  atElevatorBu: figure,
  onHandBu: figure,
  inFieldBu: figure,
  toDeliverBu: figure,
  leftToSellBu: figure,
  othersBu: figure.describe('In the bins, and not ours'),
  expectedBu: figure,
  soldBu: figure,
  soldPct: figure.nullable(),
  averagePrice: figure.nullable().describe('Null without finance'),
});

export function positionRoutes(app: App, services: Services): void {
  app.get(
    '/farms/:farmId/position',
    {
      config: { access: 'member' },
      schema: {
        tags,
        summary: "The marketing position by crop and crop year: ours, or one owner's",
        params: farmParams,
        querystring: z.object({ ownerId: input.anyId.optional() }),
        response: { 200: pageSchema(positionSchema) },
      },
    },
    (request) =>
      readFarm(services, callerOf(request), async ({ farm, member }) => {
        const { ownerId } = request.query;
        const owner = ownerId ? await findRecord(farm, 'owners', ownerId) : undefined;
        return { items: await marketPosition(farm, member, owner?.id), next: null };
      }),
  );

  app.get(
    '/farms/:farmId/balances',
    {
      config: { access: 'member' },
      schema: {
        tags,
        summary: "Each owner's grain on hand, by crop and crop year",
        params: farmParams,
        response: { 200: pageSchema(harvest.extend({ ownerId: z.string(), bushels: figure })) },
      },
    },
    (request) =>
      readFarm(services, callerOf(request), async ({ farm }) => ({
        items: (await ownerBalances(farm)).map((each) => ({ ...each, ownerId: each.ownerId ?? OWN.id })),
        next: null,
      })),
  );
}

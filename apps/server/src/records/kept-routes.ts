/** Movements, checks and payments are reversed, never erased. */
import { readFarm } from '../farms/read-farm';
import { writeFarm } from '../farms/write-farm';
import { callerOf } from '../http/access';
import { DONE, doneSchema } from '../http/answers';
import { ApiError } from '../http/api-error';
import type { App } from '../http/app-type';
import type { Services } from '../services';
import { confirmQuery, findRecord, recordParams } from './find-record';
import { accepted } from './refusals';

const VOIDS = [
  ['movements', 'movement.void'],
  ['checks', 'check.void'],
  ['payments', 'payment.void'],
] as const;

export function keptRoutes(app: App, services: Services): void {
  for (const [table, name] of VOIDS) {
    app.delete(
      `/farms/:farmId/${table}/:id`,
      {
        config: { access: 'owner' },
        schema: {
          tags: [table],
          summary: 'Void it, with the reason "Deleted"',
          params: recordParams,
          querystring: confirmQuery,
          response: { 200: doneSchema },
        },
      },
      (request) =>
        writeFarm(services, callerOf(request), async (write) => {
          const { id } = await findRecord(write.farm, table, request.params.id);
          accepted(
            await write.run(
              { name, input: { id, reason: 'Deleted' }, ...request.query },
              { arrival: 'asked' },
            ),
          );
          return DONE;
        }),
    );
  }

  app.patch(
    '/farms/:farmId/movements/:id',
    {
      config: { access: 'member' },
      schema: { tags: ['movements'], summary: 'Always 409: void it instead', params: recordParams },
    },
    (request) =>
      readFarm(services, callerOf(request), async ({ farm }) => {
        await findRecord(farm, 'movements', request.params.id);
        const how = 'POST a reason to movements/{id}/void, and log it again';
        throw new ApiError(409, 'void_instead', `A movement is corrected by voiding: ${how}.`);
      }),
  );
}

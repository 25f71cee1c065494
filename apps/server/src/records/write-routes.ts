import { COMMANDS, type FarmReader } from '@grain/ledger';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { v7 } from 'uuid';
import { z } from 'zod';
import { writeFarm } from '../farms/write-farm';
import { callerOf } from '../http/access';
import { DONE, doneSchema, farmParams } from '../http/answers';
import type { App } from '../http/app-type';
import type { Services } from '../services';
import { ACTIONS, type Action } from './actions';
import { describeBody } from './describe-body';
import { confirmQuery, findRecord, recordParams } from './find-record';
import { nestFor } from './flat-input';
import { keptRoutes } from './kept-routes';
import { present, RECORD_SCHEMAS, type Viewer } from './present';
import { accepted } from './refusals';
import { presentSettlement, settlementSchema } from './settlements';

const envelope = z.looseObject({
  confirm: z
    .array(z.string().max(64))
    .max(64)
    .nullish()
    .describe('The codes of the warnings that you accept'),
});

const noticesSchema = z.array(z.object({ code: z.string(), message: z.string() })).optional();

interface Answer {
  schema: z.ZodObject;
  read(
    farm: FarmReader,
    ids: { asked: string; written: string },
    viewer: Viewer,
  ): Promise<Record<string, unknown>>;
}

function answerTo({ method, command }: Action): Answer {
  const { table } = COMMANDS[command];
  if (method === 'DELETE' || command === 'planting.copyForward')
    return { schema: doneSchema, read: async () => DONE };
  if (command === 'stored.sell')
    return {
      schema: doneSchema.extend({ id: z.string() }),
      read: async (_, { written }) => ({ ...DONE, id: written }),
    };
  if (command === 'settlement.record') {
    return {
      schema: settlementSchema,
      read: (farm, { asked }, viewer) => presentSettlement(farm, asked, viewer),
    };
  }
  return {
    schema: RECORD_SCHEMAS[table],
    read: async (farm, { written }, viewer) => present(table, await findRecord(farm, table, written), viewer),
  };
}

function addAction(app: App, services: Services, action: Action): void {
  const { method, path, command: name, summary } = action;
  const { table, permission, input } = COMMANDS[name];
  const isNew = !path.includes(':id');
  const status = isNew ? 201 : 200;
  const params = isNew ? farmParams : recordParams;
  const answer = answerTo(action);
  const described = envelope.extend(describeBody(name, isNew));
  const checked: Record<string, z.ZodType> = { body: envelope, querystring: confirmQuery };

  app.route({
    method,
    url: `/farms/:farmId/${path}`,
    config: { access: permission },
    schema: {
      tags: [path.replace(/\/.*/, '')],
      summary,
      params,
      ...(method === 'DELETE' ? { querystring: confirmQuery } : { body: described }),
      response: { [status]: answer.schema.extend({ notices: noticesSchema }) },
    },
    // The fields are listed above for OpenAPI. The ledger checks them, so that a script and a form are told the same.
    validatorCompiler: (part) =>
      validatorCompiler({ ...part, schema: checked[part.httpPart ?? ''] ?? params }),
    async handler(request, reply) {
      const { confirm, ...body } = (method === 'DELETE' ? request.query : request.body) as z.infer<
        typeof envelope
      >;
      const { id = body.id ?? v7() } = request.params as { id?: string };
      const flat = {
        ...body,
        id,
        isNew,
        pricingId: body.pricingId ?? body.childId ?? (name === 'contract.undoPricing' ? undefined : v7()),
      };

      const record = await writeFarm(services, callerOf(request), async (write) => {
        const stored = isNew ? undefined : await findRecord(write.farm, table, String(id));
        // Only a record that was fetched has a farmId.
        const fetched = stored && 'farmId' in body ? present(table, stored, write) : undefined;
        const command = { name, input: nestFor(input, flat, fetched), confirm: confirm ?? [] };
        const { id: written, notices } = accepted(await write.run(command, { arrival: 'asked' }));
        await write.finish();
        const shown = await answer.read(write.farm, { asked: String(id), written }, write);
        return notices.length > 0 ? { ...shown, notices } : shown;
      });
      return reply.status(status).send(record);
    },
  });
}

export function writeRoutes(app: App, services: Services): void {
  for (const action of ACTIONS) addAction(app, services, action);
  keptRoutes(app, services);
}

import { randomUUID } from 'node:crypto';
import { COMMANDS, input as inputs, type FarmReader, type Permission, type TableName } from '@grain/ledger';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { readFarm } from '../farms/read-farm';
import { writeFarm, type FarmWrite } from '../farms/write-farm';
import { callerOf } from '../http/access';
import { DONE, doneSchema, farmParams } from '../http/answers';
import { ApiError } from '../http/api-error';
import type { App } from '../http/app-type';
import type { Services } from '../services';
import { ACTIONS, type Action } from './actions';
import { describeBody } from './describe-body';
import { findRecord, recordParams } from './find-record';
import { nestFor } from './flat-input';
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
  if (method === 'DELETE' || command === 'stored.sell') return { schema: doneSchema, read: async () => DONE };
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

/** Selling stored grain leaves no record under its own id, so a receipt is what tells a repeat. */
async function isRepeatedSale({ tx, farmId, member, version }: FarmWrite, id: unknown): Promise<boolean> {
  if (!inputs.id.safeParse(id).success) return false;
  const { numInsertedOrUpdatedRows } = await tx
    .insertInto('receipts')
    .values({ farmId, userId: member.id, commandId: `sale:${String(id)}`, version, refusal: null })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return !numInsertedOrUpdatedRows;
}

function addAction(app: App, services: Services, action: Action): void {
  const { method, path, command: name, summary } = action;
  const { table, permission, input } = COMMANDS[name];
  const isNew = !path.includes(':id');
  const status = isNew ? 201 : 200;
  const params = isNew ? farmParams : recordParams;
  const answer = answerTo(action);
  const described = envelope.extend(describeBody(name, isNew));

  app.route({
    method,
    url: `/farms/:farmId/${path}`,
    config: { access: permission },
    schema: {
      tags: [path.replace(/\/.*/, '')],
      summary,
      params,
      ...(method !== 'DELETE' && { body: described }),
      response: { [status]: answer.schema.extend({ notices: noticesSchema }) },
    },
    // The fields are listed above for OpenAPI. The ledger checks them, so that a script and a form are told the same.
    validatorCompiler: (part) =>
      validatorCompiler({ ...part, schema: part.httpPart === 'body' ? envelope : params }),
    async handler(request, reply) {
      const { confirm, ...body } = (method === 'DELETE' ? {} : request.body) as z.infer<typeof envelope>;
      const { id = body.id ?? randomUUID() } = request.params as { id?: string };
      const flat = { ...body, id, isNew, childId: body.childId ?? randomUUID() };
      const command = { name, input: nestFor(input, flat), confirm: confirm ?? [] };

      const record = await writeFarm(services, callerOf(request), async (write) => {
        if (!isNew) await findRecord(write.farm, table, String(id));
        if (name === 'stored.sell' && (await isRepeatedSale(write, id))) return DONE;
        const { id: written, notices } = accepted(await write.run(command, { arrival: 'asked' }));
        await write.finish();
        const shown = await answer.read(write.farm, { asked: String(id), written }, write);
        return notices.length > 0 ? { ...shown, notices } : shown;
      });
      return reply.status(status).send(record);
    },
  });
}

/** Movements and payments are reversed, never rewritten or erased. Asking says how. */
const KEPT: [method: 'PATCH' | 'DELETE', table: TableName, access: Permission][] = [
  ['PATCH', 'movements', 'member'],
  ['DELETE', 'movements', 'owner'],
  ['DELETE', 'payments', 'owner'],
];

export function writeRoutes(app: App, services: Services): void {
  for (const action of ACTIONS) addAction(app, services, action);

  for (const [method, table, access] of KEPT) {
    app.route({
      method,
      url: `/farms/:farmId/${table}/:id`,
      config: { access },
      schema: { tags: [table], summary: 'Always 409: void it instead', params: recordParams },
      handler: (request) =>
        readFarm(services, callerOf(request), async ({ farm }) => {
          await findRecord(farm, table, request.params.id);
          const how = `POST a reason to ${table}/{id}/void`;
          throw new ApiError(409, 'void_instead', `The farm's ${table} are corrected by voiding: ${how}.`);
        }),
    });
  }
}

import { BOOKS_ID, closedThroughOf, input } from '@grain/ledger';
import { z } from 'zod';
import { callerOf } from '../http/access';
import { DONE, doneSchema, farmParams, pageSchema } from '../http/answers';
import type { App } from '../http/app-type';
import { accepted } from '../records/refusals';
import type { Services } from '../services';
import { createFarm, farmFor, farmSchema, farmsOf } from './farms';
import { createInvite, inviteCodeSchema, inviteSchema, joinFarm, openInvites, revokeInvite } from './invites';
import { writeFarm } from './write-farm';

const tags = ['farms'];
const name = input.required(input.text('Farm name'), "Enter the farm's name");
// It names the farm's photo folder, and on some disks two names that differ only in case are one folder.
const newFarmId = input.id.lowercase("A farm's id has no capital letters");

export function farmRoutes(app: App, services: Services): void {
  const { read } = services.database;

  app.get(
    '/farms',
    {
      config: { access: 'account' },
      schema: { tags, summary: "The account's farms", response: { 200: pageSchema(farmSchema) } },
    },
    async ({ userId }) => ({ items: await farmsOf(read, userId), next: null }),
  );

  app.post(
    '/farms',
    {
      config: { access: 'account' },
      schema: {
        tags,
        summary: 'Create a farm and become its Owner',
        body: z.object({ id: newFarmId.optional(), name }),
        response: { 201: farmSchema },
      },
    },
    async ({ userId, body }, reply) => reply.status(201).send(await createFarm(services, userId, body)),
  );

  app.post(
    '/farms/join',
    {
      config: { access: 'account' },
      schema: {
        tags,
        summary: 'Join a farm as an employee without finance',
        body: z.object({ code: inviteCodeSchema }),
        response: { 200: farmSchema },
      },
    },
    ({ userId, body, ip }) => joinFarm(services, body.code, { userId, address: ip }),
  );

  app.get(
    '/farms/:farmId',
    {
      config: { access: 'member' },
      schema: { tags, summary: 'One farm', params: farmParams, response: { 200: farmSchema } },
    },
    ({ params, member }) => farmFor(read, params.farmId, member),
  );

  app.patch(
    '/farms/:farmId',
    {
      config: { access: 'owner' },
      schema: {
        tags,
        summary: 'Rename the farm, or close its books through a day',
        params: farmParams,
        body: z.object({ name, closedThrough: input.day }).partial(),
        response: { 200: farmSchema },
      },
    },
    (request) =>
      writeFarm(services, callerOf(request), async ({ tx, farmId, member, farm, run }) => {
        const { name, closedThrough } = request.body;
        if (name) await tx.updateTable('farms').set({ name }).where('id', '=', farmId).execute();
        const closing = {
          name: 'books.save',
          input: { id: BOOKS_ID, isNew: false, changes: { closedThrough } },
        };
        // Closing loses nothing and is undone the same way, so a script's day is taken as it is.
        accepted(await run({ ...closing, confirm: ['future_day'] }, { arrival: 'asked' }));
        return { ...(await farmFor(tx, farmId, member)), closedThrough: await closedThroughOf(farm) };
      }),
  );
}

export function inviteRoutes(app: App, services: Services): void {
  const config = { access: 'owner' } as const;

  app.get(
    '/farms/:farmId/invites',
    {
      config,
      schema: {
        tags,
        summary: 'Open invites',
        params: farmParams,
        response: { 200: pageSchema(inviteSchema) },
      },
    },
    async ({ params }) => ({ items: await openInvites(services, params.farmId), next: null }),
  );

  app.post(
    '/farms/:farmId/invites',
    {
      config,
      schema: {
        tags,
        summary: 'Make a code that lets one person join within 7 days',
        params: farmParams,
        response: { 201: inviteSchema },
      },
    },
    async (request, reply) => reply.status(201).send(await createInvite(services, callerOf(request))),
  );

  app.delete(
    '/farms/:farmId/invites/:code',
    {
      config,
      schema: {
        tags,
        summary: 'Revoke a code',
        params: farmParams.extend({ code: inviteCodeSchema }),
        response: { 200: doneSchema },
      },
    },
    async (request) => {
      await revokeInvite(services, callerOf(request), request.params.code);
      return DONE;
    },
  );
}

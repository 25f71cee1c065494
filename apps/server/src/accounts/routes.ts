import { z } from 'zod';
import { inviteCodeSchema } from '../farms/invites';
import { bearerToken } from '../http/access';
import { DONE, doneSchema } from '../http/answers';
import type { App } from '../http/app-type';
import type { Services } from '../services';
import { endSession } from './sessions';
import { admitAccount } from './sign-up';
import { throttleTries } from './throttle';
import {
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
  passwordSchema,
  sessionSchema,
  signIn,
  userById,
} from './users';

const tags = ['accounts'];

export function accountRoutes(app: App, services: Services): void {
  app.post(
    '/auth/sign-up',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary:
          'Create an account. Where sign-up is closed, `inviteCode` must be an open invite, and is spent',
        body: z.object({
          email: emailSchema,
          password: newPasswordSchema,
          displayName: displayNameSchema.nullish(),
          inviteCode: inviteCodeSchema.nullish(),
          code: inviteCodeSchema.nullish().describe('Another name for inviteCode'),
        }),
        response: { 201: sessionSchema },
      },
    },
    async (request, reply) => {
      const { body, ip } = request;
      await throttleTries(services, { signUpByAddress: ip });
      const session = await admitAccount(services, request, body, body.inviteCode ?? body.code);
      return reply.status(201).send(session);
    },
  );

  app.post(
    '/auth/sign-in',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Start a session',
        body: z.object({ email: emailSchema, password: passwordSchema }),
        response: { 200: sessionSchema },
      },
    },
    ({ body, ip }) => signIn(services, body, ip),
  );

  // The token is not replaced: if this answer were lost, the device would be left holding a dead one.
  app.post(
    '/auth/refresh',
    {
      config: { access: 'account' },
      schema: { tags, summary: 'Check and extend the session', response: { 200: sessionSchema } },
    },
    async (request) => ({
      token: bearerToken(request),
      user: await userById(services.database.read, request.userId),
    }),
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'account' },
      schema: { tags, summary: 'End the session', response: { 200: doneSchema } },
    },
    async (request) => {
      await endSession(services, bearerToken(request));
      return DONE;
    },
  );
}

import type { AddressInfo } from 'node:net';
import { z } from 'zod';
import { findInvite, inviteCodeSchema } from '../farms/invites';
import { bearerToken } from '../http/access';
import { DONE, doneSchema } from '../http/answers';
import { ApiError } from '../http/api-error';
import type { App } from '../http/app-type';
import { localUrl } from '../http/local-url';
import type { Services } from '../services';
import { mailResetLink, resetPassword } from './password-reset';
import { endSession } from './sessions';
import { throttleGuess, throttleTries } from './throttle';
import {
  displayNameSchema,
  emailSchema,
  isSignUpOpen,
  newPasswordSchema,
  passwordSchema,
  sessionSchema,
  signIn,
  signUp,
  userById,
} from './users';

const tags = ['accounts'];

export function accountRoutes(app: App, services: Services): void {
  const { database, settings, mailer, log } = services;

  app.post(
    '/auth/sign-up',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Create an account. Where sign-up is closed, `inviteCode` must be an open invite',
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
    async ({ body, ip }, reply) => {
      await throttleTries(services, { signUpByAddress: ip });
      const code = body.inviteCode ?? body.code;
      const isLetIn =
        (await isSignUpOpen(services)) ||
        (code && (await throttleGuess(services, { inviteByAddress: ip }, () => findInvite(services, code))));
      if (!isLetIn) {
        throw new ApiError(
          403,
          'invite_required',
          "This server is by invitation. Ask the farm's owner for a code.",
        );
      }
      return reply.status(201).send(await signUp(services, body));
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
    async (request) => ({ token: bearerToken(request), user: await userById(database.read, request.userId) }),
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

  const mailing = new Set<Promise<unknown>>();
  app.addHook('onClose', () => Promise.all(mailing));

  app.post(
    '/auth/request-reset',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Mail a reset link. `mailed` is false when the server cannot send mail at all',
        body: z.object({ email: emailSchema }),
        response: { 200: z.object({ mailed: z.boolean() }) },
      },
    },
    async ({ body: { email }, ip }) => {
      if (!mailer) return { mailed: false };
      await throttleTries(services, { resetByAccount: email, resetByAddress: ip });
      // Never the Host header, by which the sender could point the link at a server of their own.
      const publicUrl = settings.publicUrl ?? localUrl(app.server.address() as AddressInfo);
      // Not awaited, so that the time taken does not tell who has an account.
      const sending: Promise<unknown> = mailResetLink(services, email, publicUrl)
        .catch((err: unknown) => log.error({ err }, 'could not mail a reset link'))
        .finally(() => mailing.delete(sending));
      mailing.add(sending);
      return { mailed: true };
    },
  );

  app.post(
    '/auth/reset',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Set a new password and end every session',
        body: z.object({ token: z.string().max(200), password: newPasswordSchema }),
        response: { 200: doneSchema },
      },
    },
    async ({ body }) => {
      await resetPassword(services, body.token, body.password);
      return DONE;
    },
  );
}

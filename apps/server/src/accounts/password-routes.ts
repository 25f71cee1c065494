import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { input } from '@grain/ledger';
import { z } from 'zod';
import { bearerToken, callerOf } from '../http/access';
import { DONE, doneSchema, farmParams } from '../http/answers';
import type { App } from '../http/app-type';
import { invalidInput } from '../http/errors';
import { localUrl } from '../http/local-url';
import type { Services } from '../services';
import { createOwnerReset, mailResetLink, resetPassword, setPassword } from './password-reset';
import { throttleTries } from './throttle';
import { checkPassword, emailSchema, newPasswordSchema, passwordSchema, userById } from './users';

const tags = ['accounts'];

/** Inside the 20 s after which the app gives up. */
const LONGEST_MAIL_CHECK_MS = 6_000;
const SHORTEST_REFUSAL_WAIT_MS = 250;

export function passwordRoutes(app: App, services: Services): void {
  const { database, settings, mailer, log } = services;

  app.post(
    '/auth/change-password',
    {
      config: { access: 'account' },
      schema: {
        tags,
        summary: 'Set a new password and end every other session',
        body: z.object({ password: passwordSchema, newPassword: newPasswordSchema }),
        response: { 200: doneSchema },
      },
    },
    async (request) => {
      const { userId, body, ip } = request;
      const { email } = await userById(database.read, userId);
      // Not a 401, which tells a device that its session is over.
      if (!(await checkPassword(services, { email, password: body.password }, ip))) {
        throw invalidInput([{ field: 'password', message: 'That is not your present password.' }]);
      }
      await setPassword(services, userId, body.newPassword, { keptToken: bearerToken(request) });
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
        summary: 'Mail a reset link. `mailed` is false when the server has no mail server, or that one fails',
        body: z.object({ email: emailSchema }),
        response: { 200: z.object({ mailed: z.boolean() }) },
      },
    },
    async ({ body: { email }, ip }) => {
      if (!mailer) return { mailed: false };
      await throttleTries(services, { resetByAccount: email, resetByAddress: ip });
      // Never the Host header, by which the sender could point the link at a server of their own.
      const publicUrl = settings.publicUrl ?? localUrl(app.server.address() as AddressInfo);
      let mailed = true;
      const fail = (err: unknown): void => {
        mailed = false;
        log.error({ err }, 'could not mail a reset link');
      };
      const startedAt = performance.now();
      const silence = setTimeout(LONGEST_MAIL_CHECK_MS, undefined, { ref: false }).then(() => {
        throw new Error('The mail server did not answer');
      });
      await Promise.race([mailer.verify(), silence]).catch(fail);
      if (!mailed) return { mailed };

      const sending: Promise<unknown> = mailResetLink(services, email, publicUrl)
        .catch(fail)
        .finally(() => mailing.delete(sending));
      mailing.add(sending);
      // Long enough to hear a refusal, and the same for every address, so that it does not tell who has an account.
      await setTimeout(SHORTEST_REFUSAL_WAIT_MS + 2 * (performance.now() - startedAt));
      return { mailed };
    },
  );

  app.post(
    '/farms/:farmId/members/:id/reset-link',
    {
      config: { access: 'owner' },
      schema: {
        tags,
        summary: 'Make a token for /auth/reset, for an employee of this farm alone who was never an Owner',
        params: farmParams.extend({ id: input.id }),
        response: { 201: z.object({ token: z.string() }) },
      },
    },
    async (request, reply) =>
      reply
        .status(201)
        .send({ token: await createOwnerReset(services, callerOf(request), request.params.id) }),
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

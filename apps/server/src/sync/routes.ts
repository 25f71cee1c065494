import { answerSchema, MOST_PUSH_BYTES, pullQuerySchema, pushSchema } from '@grain/sync';
import { z } from 'zod';
import { userIdOfToken } from '../accounts/sessions';
import { bearerToken, callerOf } from '../http/access';
import { farmParams } from '../http/answers';
import { signedOut } from '../http/api-error';
import type { App } from '../http/app-type';
import type { Services } from '../services';
import { checkFormat } from './formats';
import { pull } from './pull';
import { push } from './push';
import { Wakeups } from './wakeups';

export function syncRoutes(app: App, services: Services): void {
  const wakeups = new Wakeups(services);
  app.addHook('onReady', () => wakeups.listen());
  app.addHook('preClose', () => wakeups.close());
  app.addHook('preValidation', checkFormat);

  exchangeRoutes(
    app,
    services,
    wakeups,
    '/farms/:farmId/sync/:format',
    farmParams.extend({ format: z.string() }),
  );
  exchangeRoutes(app, services, wakeups, '/farms/:farmId', farmParams);
}

function exchangeRoutes(
  app: App,
  services: Services,
  wakeups: Wakeups,
  base: string,
  params: z.ZodObject,
): void {
  app.post(
    `${base}/push`,
    {
      config: { access: 'member' },
      bodyLimit: MOST_PUSH_BYTES,
      schema: {
        summary:
          "Run a device's commands, each at most once, and answer their receipts with the next page of changes",
        params,
        body: pushSchema,
        response: { 200: answerSchema },
      },
    },
    async (request) => {
      const caller = callerOf(request);
      const receipts = await push(services, caller, request.body);
      return { ...(await pull(services, caller, request.body)), receipts };
    },
  );

  app.get(
    `${base}/pull`,
    {
      config: { access: 'member' },
      schema: {
        summary: 'The next page of changes past a cursor. With `wait`, it is held until there are some',
        params,
        querystring: pullQuerySchema,
        response: { 200: answerSchema },
      },
    },
    async (request, reply) => {
      const { query } = request;
      const caller = callerOf(request);
      if (!query.wait) return pull(services, caller, query);

      const over = new AbortController();
      // Given no reason, `abort` makes an error with a stack trace, which costs more than a query.
      const end = (): void => over.abort('over');
      const timer = setTimeout(end, query.wait * 1000);
      reply.raw.once('close', end);
      try {
        for (;;) {
          const isLast = over.signal.aborted || wakeups.isClosed;
          const woken = isLast ? undefined : wakeups.sleep(caller.farmId, over.signal);
          // Each read checks the member again, which is what closes a removed member's open request.
          const answer = await pull(services, caller, query);
          if (isLast || answer.restored || answer.page.cursor !== query.cursor) return answer;
          await woken;
          if (reply.raw.destroyed) return answer;
          if (!(await userIdOfToken(services, bearerToken(request)))) {
            throw signedOut();
          }
        }
      } finally {
        clearTimeout(timer);
        end();
      }
    },
  );
}

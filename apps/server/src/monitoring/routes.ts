import { EVENT_NAMES } from '@grain/sync';
import { z } from 'zod';
import { isSignUpOpen } from '../accounts/sign-up';
import { DONE, doneSchema } from '../http/answers';
import { damaged } from '../http/api-error';
import type { App } from '../http/app-type';
import { LIMITS } from '../limits';
import { PACKAGE } from '../package-info';
import type { Services } from '../services';

const tags = ['server'];
const at = z.iso.datetime().max(40).optional();

/** Strict, and with no free text, so that a price or a ticket cannot ride along. */
const eventSchema = z.discriminatedUnion('name', [
  z.strictObject({ name: z.enum(EVENT_NAMES), at }),
  z.strictObject({
    name: z.literal('crash'),
    at,
    kind: z.string().regex(/^\w{1,60}$/),
    frames: z.array(z.string().regex(/^[\w.-]{1,80}:\d{1,9}:\d{1,9}$/)).max(50),
  }),
]);

const flagsSchema = z.object({
  ai_extraction_enabled: z.boolean(),
  mail_enabled: z.boolean(),
  sign_up_open: z.boolean(),
});

export function monitoringRoutes(app: App, services: Services): void {
  const { database, settings, mailer, log } = services;

  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Whether the server can reach its database',
        response: { 200: doneSchema.extend({ version: z.string() }) },
      },
    },
    async () => {
      if (services.health.isDamaged) throw damaged();
      await database.read.selectFrom('migrations').select('version').limit(1).execute();
      return { ...DONE, version: PACKAGE.version };
    },
  );

  app.get(
    '/flags',
    {
      config: { access: 'public' },
      schema: { tags, summary: 'What this server has switched on', response: { 200: flagsSchema } },
    },
    async (request) => ({
      ai_extraction_enabled: settings.aiExtractionEnabled,
      mail_enabled: mailer !== undefined,
      sign_up_open: await isSignUpOpen(services, request),
    }),
  );

  app.post(
    '/events',
    {
      config: { access: 'account' },
      schema: {
        tags,
        summary: "Write usage events and crash reports to the server's log",
        body: z.strictObject({ events: z.array(eventSchema).max(LIMITS.eventsPerRequest) }),
        response: { 200: doneSchema },
      },
    },
    async ({ body }) => {
      for (const event of body.events) {
        if (event.name === 'crash') log.warn({ event }, 'app crashed');
        else log.info({ event }, 'app event');
      }
      return DONE;
    },
  );
}

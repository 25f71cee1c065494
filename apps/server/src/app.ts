import compress from '@fastify/compress';
import Fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { isDamage } from './db/faults';
import { guardRoutes } from './http/access';
import type { App } from './http/app-type';
import { readBodies } from './http/bodies';
import { answerError } from './http/errors';
import { shareFairly } from './http/fair-share';
import { describeRoutes } from './http/openapi';
import { sendSecurityHeaders } from './http/security-headers';
import { LIMITS } from './limits';
import { ROUTES } from './routes';
import type { Services } from './services';

/** The whole HTTP interface, not yet listening. Closing it leaves the services open. */
export async function buildApp(services: Services): Promise<App> {
  const { settings, log } = services;
  const app: App = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy.length > 0 && settings.trustProxy,
    bodyLimit: LIMITS.jsonBytes,
    // Long enough for a photo on one bar of signal.
    requestTimeout: 10 * 60_000,
    routerOptions: { maxParamLength: 400 },
    // Requests that are already on their way in at shutdown are served.
    return503OnClosing: false,
    frameworkErrors: answerError,
  }).withTypeProvider();

  app.setValidatorCompiler(validatorCompiler);
  // Answer schemas type the handlers and describe the API. Checking every row again would only cost time.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  app.setErrorHandler(answerError);
  app.addHook('onError', async (_request, _reply, error) => {
    if (isDamage(error)) services.health.isDamaged = true;
  });

  // The route's pattern is logged, never the address, which can hold an invite code or a reset token.
  app.addHook('onResponse', async ({ method, routeOptions, params, member, userId, ip, log }, reply) => {
    const { statusCode: status, elapsedTime } = reply;
    const who = { farmId: member && (params as { farmId: string }).farmId, userId: userId || undefined, ip };
    log.info({ method, route: routeOptions.url, status, ms: Math.round(elapsedTime), ...who }, 'request');
  });

  await sendSecurityHeaders(app, settings);
  readBodies(app);
  await guardRoutes(app, services);
  shareFairly(app);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    // One load's changes fit in a connection's first flight of packets either way.
    threshold: 8 * 1024,
    // Handing less than this to another thread takes longer than compressing it.
    syncThreshold: 64 * 1024,
  });
  await describeRoutes(app);
  // Each set of routes gets a scope of its own, so that its body parsers stay its own.
  for (const routes of ROUTES) await app.register(async (scope: App) => routes(scope, services));
  await app.ready();
  return app;
}

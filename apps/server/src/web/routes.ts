import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import { ApiError, notFound } from '../http/api-error';
import type { App } from '../http/app-type';
import type { Services } from '../services';

// The web export puts a hash of the content in these names, so they never change.
const HASHED_NAME = /[-.][0-9a-f]{32}[^/\\]*$/;
const API_PATH = /^\/(auth|farms)\//;

/** An address such as /tickets/abc is no file: the app's own router shows it. */
function isAppScreen({ method, url, headers: { accept = '' } }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  if ((method !== 'GET' && method !== 'HEAD') || API_PATH.test(path)) return false;
  return accept.includes('text/html') || (!accept.includes('json') && !extname(path));
}

export async function webRoutes(app: App, { settings: { webDir } }: Services): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDir,
    serve: false,
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      void reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  app.get<{ Params: { '*': string } }>(
    '/*',
    { config: { access: 'public' }, schema: { hide: true } },
    (request, reply) => {
      const path = request.params['*'];
      if (extname(path)) void reply.sendFile(`/${path}`);
      else reply.callNotFound();
    },
  );

  app.setNotFoundHandler(async (request, reply) => {
    if (!isAppScreen(request)) throw notFound('route');
    if (!existsSync(join(webDir, 'index.html'))) {
      throw new ApiError(404, 'no_web_app', 'The web app is not built. Run "npm start", or set WEB_DIR.');
    }
    return reply.sendFile('/index.html');
  });
}

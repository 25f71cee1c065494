import { ApiError } from './api-error';
import type { App } from './app-type';

/** How requests are read, the same on every route. */
export function readBodies(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    // Many clients send the header on every request, with a body or without.
    if (text === '') return done(null, undefined);
    void parseJson(request, text, (error, body: unknown) =>
      done(error && new ApiError(400, 'invalid', 'The body is not valid JSON.'), body),
    );
  });

  app.addHook('onRequest', async (request) => {
    // PostgreSQL cannot so much as compare text that holds a NUL.
    if (request.url.includes('%00')) throw new ApiError(400, 'invalid', 'The address holds a NUL character.');
  });
  app.addHook('preValidation', async (request) => {
    if (request.body === undefined && request.routeOptions.schema?.body) request.body = {};
  });
}

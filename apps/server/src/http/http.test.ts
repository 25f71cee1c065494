import Fastify from 'fastify';
import { describe, expect, onTestFinished, test } from 'vitest';
import { LIMITS } from '../limits';
import { sharedServer } from '../testing/shared-server';
import { startTestServer } from '../testing/test-server';
import { guardRoutes } from './access';

const server = await sharedServer();
const json = { 'content-type': 'application/json' };

test.each([
  ['/secret', undefined, 'does not declare config.access'],
  ['/farms/:farmId/secret', { access: 'account' }, 'routes with :farmId'],
  ['/secret', { access: 'owner' }, 'routes with :farmId'],
])('a route %s with %j cannot be added', async (url, config, message) => {
  const app = Fastify();
  await guardRoutes(app, server.services);
  expect(() => app.get(url, { config }, async () => 'secret')).toThrow(message);
});

describe('a bad request gets the usual error', async () => {
  const person = await server.signUp();

  test.each([
    ['broken JSON', '/farms', '{"name":', json, 400, 'not valid JSON'],
    ['a prototype', '/farms', '{"__proto__":{"name":"x"}}', json, 400, 'not valid JSON'],
    [
      'a form',
      '/farms',
      'name=x',
      { 'content-type': 'application/x-www-form-urlencoded' },
      400,
      'Content-Type',
    ],
    ['long text', '/farms', JSON.stringify({ name: 'x'.repeat(121) }), json, 400, '120 characters at most'],
    ['a NUL', '/farms', JSON.stringify({ name: 'a\0b' }), json, 400, "can't be stored"],
    ['a NUL in the address', '/farms/%00/invites', '{}', json, 400, 'NUL'],
    ['a broken address', '/farms/%zz/invites', '{}', json, 400, 'malformed'],
    ['a large body', '/farms', ' '.repeat(LIMITS.jsonBytes + 1), json, 413, 'The limit is 1 MB'],
  ])('%s', async (_what, url, payload, headers, status, message) => {
    const authorization = `Bearer ${person.token}`;
    const answer = await server.app.inject({
      method: 'POST',
      url,
      payload,
      headers: { ...headers, authorization },
    });
    expect([answer.statusCode, answer.json().error.message]).toEqual([
      status,
      expect.stringContaining(message),
    ]);
  });
});

test('one account that asks too fast is refused, and its neighbour is not', async () => {
  const strict = await startTestServer({ REQUESTS_PER_MINUTE: '5' });
  onTestFinished(() => strict.close());
  const [hasty, neighbour] = [await strict.signUp(), await strict.signUp()];
  for (let n = 0; n < 5; n++) await hasty.get('/farms');
  const { status, body, headers } = await hasty.send('GET', '/farms');
  expect([status, body.error.code]).toEqual([429, 'too_fast']);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await neighbour.send('GET', '/farms')).status).toBe(200);

  // Made-up tokens all count against their address, which the two sign-ups have used too.
  const statuses = [];
  for (let n = 0; n < 4; n++) {
    statuses.push(
      (await strict.stranger.send('GET', '/farms', undefined, { authorization: `Bearer ${n}` })).status,
    );
  }
  expect(statuses).toEqual([401, 401, 401, 429]);
});

test('OpenAPI describes every route, and each of its references resolves', async () => {
  const { text, body: document } = await server.stranger.send('GET', '/openapi.json');
  for (const { method, url, access } of server.app.routeTable.filter((route) => route.url !== '/*')) {
    const operation = document.paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
    expect(operation?.['x-access'], `${method} ${url}`).toBe(access);
  }
  for (const [, name] of text.matchAll(/"#\/components\/schemas\/(\w+)"/g)) {
    expect(document.components.schemas).toHaveProperty(name);
  }
});

test("OpenAPI gives a body's types and what it needs", async () => {
  const { paths } = await server.stranger.get('/openapi.json');
  const bodyOf = (path: string, method: string) =>
    paths[`/farms/{farmId}/${path}`][method].requestBody.content['application/json'].schema;
  expect(bodyOf('bins', 'post')).toMatchObject({
    required: ['name', 'capacityBu'],
    properties: { capacityBu: { type: 'number' } },
  });
  expect(bodyOf('payments/{id}', 'patch')).toMatchObject({
    required: ['reason'],
    properties: { method: { enum: ['Check', 'ACH', 'Wire', 'Other'] } },
  });
});

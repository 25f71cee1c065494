/** Spoils a good request to every route, one way at a time. FUZZ_RUNS and FUZZ_SEED search further. */
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ACTIONS } from '../records/actions';
import { PASSWORD, type Answer } from '../testing/client';
import { plantFarm, signUpCrew, storedFor } from '../testing/planted-farm';
import { sampleCommand, sampleOf, SAMPLES, sendSample } from '../testing/route-samples';
import { sharedServer } from '../testing/shared-server';

const RUNS = {
  numRuns: Number(process.env.FUZZ_RUNS ?? 16),
  seed: Number(process.env.FUZZ_SEED ?? 1),
  endOnFailure: true,
};

const server = await sharedServer({ REQUESTS_PER_MINUTE: '1000000' });
const crew = await signUpCrew(server);
const { paths } = await server.stranger.get('/openapi.json');

const awkwardText = fc.constantFrom(
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '🌽',
    '../..',
    "'; drop table bins; --",
    '__proto__',
    'constructor',
    'x'.repeat(3000),
  ],
  ...[
    'NaN',
    '1e999',
    '-0',
    '9'.repeat(30),
    '2026-02-30',
    '0000-00-00',
    '1900-01-01',
    'contract:priced',
    'spot:spot:1',
  ],
  ...['coop', 'corn', 'oats', 'bin', 'priced', 'hta', 'paid', 'draft', 'reviewed', 'closed', 'adjust'],
);
const awkwardNumber = fc.constantFrom(0, -1, 0.1 + 0.2, 1e-9, 0.01, 5000, 1e7, 1e8, 2 ** 53, 1e308, -1e308);
const scalar = fc.oneof(awkwardText, awkwardNumber, fc.constantFrom(null, true, false));
const junk = fc.oneof(
  { arbitrary: scalar, weight: 4 },
  fc.array(scalar, { maxLength: 4 }),
  fc.jsonValue({ maxDepth: 2 }),
);
const cursor = fc
  .oneof(fc.array(scalar, { minLength: 1, maxLength: 4 }), fc.tuple(awkwardText, awkwardNumber, awkwardText))
  .map((position) => Buffer.from(JSON.stringify(position)).toString('base64url'));
const inAddress = fc.oneof(
  cursor,
  scalar.map((value) => String(value).toWellFormed()),
);

function described(method: string, url: string) {
  const { parameters = [], requestBody } = paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
  return {
    // A pull that is asked to wait is meant to.
    queries: parameters.filter((each) => each.in === 'query' && each.name !== 'wait').map(({ name }) => name),
    fields: Object.keys(requestBody?.content['application/json']?.schema.properties ?? {}),
  };
}

function withJunkFields(body: unknown, fields: string[]) {
  const changed = fc.dictionary(fc.constantFrom('unknown', ...fields), junk, { minKeys: 1, maxKeys: 2 });
  return changed.map((changes) => ({ ...(body as object), ...changes }));
}

/** Bytes that start like the real thing and then stop or go wrong. */
function garbled(body: unknown) {
  const good = body instanceof Uint8Array ? body : Buffer.from(JSON.stringify(body ?? {}));
  return fc
    .tuple(fc.nat(good.length), fc.uint8Array())
    .map(([end, rest]) => Buffer.concat([good.subarray(0, end), rest]));
}

function spoiled(method: string, url: string, { body, params, headers }: Partial<(typeof SAMPLES)[string]>) {
  const { queries, fields } = described(method, url);
  const query = fc
    .dictionary(fc.constantFrom('unknown', ...queries), inAddress, { minKeys: 1, maxKeys: 2 })
    .map((values) => ({ query: `?${new URLSearchParams(values)}` }));
  const ways: fc.Arbitrary<object>[] = [query];
  for (const name of Object.keys(params ?? {}))
    ways.push(inAddress.map((value) => ({ params: { [name]: value } })));
  if (method === 'GET') return fc.oneof(...ways);

  const types = fc.constantFrom(
    headers?.['content-type'] ?? 'application/json',
    'text/csv',
    'image/jpeg',
    'nonsense;;',
  );
  const bytes = fc.record({ body: garbled(body), headers: fc.record({ 'content-type': types }) });
  const arbitrary = fc.record({ body: withJunkFields(body, fields) });
  return fc.oneof(...ways, bytes, fc.record({ body: junk }), {
    arbitrary,
    weight: fields.length > 0 ? 6 : 1,
  });
}

function expectAnswered({ status, body, text }: Answer) {
  expect(status, text).toBeLessThan(500);
  if (status >= 400)
    expect(body.error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
}

/** Some spoiled requests are still valid. Those that are refused must leave the farm as it was. */
async function expectNoHarm<Spoiled>(
  farmId: string,
  ways: fc.Arbitrary<Spoiled>,
  isTaken: (way: Spoiled) => Promise<boolean>,
) {
  let before = await storedFor(server, farmId);
  const harmless = fc.asyncProperty(ways, async (way) => {
    const taken = await isTaken(way);
    const after = await storedFor(server, farmId);
    if (!taken) expect(after).toEqual(before);
    before = after;
  });
  await fc.assert(harmless, RUNS);
}

test.each(Object.entries(SAMPLES))('%s', async (route, sample) => {
  const [method, path] = route.split(' ');
  const farm = await plantFarm(server, crew);
  await expectNoHarm(farm.farmId, spoiled(method, `/farms/:farmId${path}`, sample), async (way) => {
    const answer = await sendSample(crew.owner, route, farm, { ...sample, ...way });
    expectAnswered(answer);
    return answer.status < 400 && method !== 'GET';
  });
});

test.each(ACTIONS.filter(({ method }) => method !== 'DELETE'))(
  'pushing $command as $method $path',
  async (action) => {
    const farm = await plantFarm(server, crew);
    const { fields } = described(action.method, `/farms/:farmId/${action.path}`);
    await expectNoHarm(farm.farmId, withJunkFields(sampleOf(action).body, fields), async (body) => {
      const commands = [sampleCommand(action, farm, { needs: 'owner', body })];
      const { receipts } = await crew.owner.post(`/farms/${farm.farmId}/push`, { commands });
      return receipts[0].refusal === null;
    });
  },
);

const credentials = { email: 'pat@example.com', password: PASSWORD };
const GOOD_BODIES = {
  '/auth/sign-up': credentials,
  '/auth/sign-in': credentials,
  '/auth/request-reset': credentials,
  '/auth/reset': { token: 'unknown', password: PASSWORD },
  '/auth/change-password': { password: 'mistaken', newPassword: PASSWORD },
  '/farms': { name: 'North Field' },
  '/farms/join': { code: 'AAAAAAAA' },
  '/events': { events: [] },
};

test.each(server.app.routeTable.filter(({ url }) => !url.includes(':farmId')))(
  '$method $url',
  async ({ method, url }) => {
    const person = await server.signUp();
    const ways =
      url === '/*'
        ? inAddress.map((name) => ({ query: `${encodeURIComponent(name)}.js` }))
        : spoiled(method, url, { body: GOOD_BODIES[url] });
    const answered = fc.asyncProperty(ways, async (way) => {
      const { query = '', body = GOOD_BODIES[url], headers } = way;
      expectAnswered(
        await person.send(method, url.replace('*', '') + query, method === 'GET' ? undefined : body, headers),
      );
    });
    await fc.assert(answered, RUNS);
  },
);

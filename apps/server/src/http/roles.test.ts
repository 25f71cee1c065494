import { COMMANDS } from '@grain/ledger';
import { describe, expect, test } from 'vitest';
import { ACTIONS } from '../records/actions';
import {
  JPEG,
  PLANTED,
  plantFarm,
  ROLES,
  signUpCrew,
  storedFor,
  type PlantedFarm,
  type Role,
} from '../testing/planted-farm';
import { sampleCommand, sampleOf, SAMPLES, sendSample, type Sample } from '../testing/route-samples';
import { sharedServer } from '../testing/shared-server';

const server = await sharedServer();
const crew = await signUpCrew(server);
const FARM = '/farms/:farmId';

const ALLOWED: Record<Sample['needs'], Role[]> = {
  employee: ['employee', 'finance', 'owner'],
  finance: ['finance', 'owner'],
  owner: ['owner'],
};
const DENIAL = { suspended: 'suspended', removed: 'not_member', outsider: 'not_member' };
/** Past the roles' guard, these meet a rule of their own. */
const ALWAYS_REFUSED: Record<string, number[]> = {
  'PATCH /movements/:id': [409],
  'POST /imports/everything': [409],
  // This crew is on many farms.
  'POST /members/:id/reset-link': [403],
};
/** REST runs it when a photo is PUT. */
const ATTACH = { id: crypto.randomUUID(), name: 'check.attachPhoto', input: { id: 'check' } };
/** REST runs it when the farm is PATCHed. */
const CLOSE = {
  id: crypto.randomUUID(),
  name: 'books.save',
  input: { id: 'books', isNew: false, changes: { closedThrough: '2025-12-31' } },
};
/** Only a device sends it. */
const LESSON = {
  id: crypto.randomUUID(),
  name: 'lesson.save',
  input: {
    id: 'spot',
    taughtBy: '',
    form: { marks: [], places: [], missed: [], isMetric: false, listsCrops: false },
  },
};

/** An import and its undo send them. */
const RECORD = {
  id: crypto.randomUUID(),
  name: 'import.record',
  input: {
    id: 'part',
    changes: { importId: 'another', fileName: null, kind: 'tickets', added: 0, updated: 0 },
  },
};
const FORGET = { id: crypto.randomUUID(), name: 'import.forget', input: { id: 'import', keep: [] } };

const plantedIn = (text: string) => PLANTED.filter((secret) => text.includes(secret));

/** Read and refused, never changed. */
const untouched = await plantFarm(server, crew);
for (const photo of ['tickets/spot', 'settlements/check']) {
  await server.services.photos.write(`farms/${untouched.farmId}/${photo}.jpg`, JPEG);
}
const asPlanted = await storedFor(server, untouched.farmId);

/** The Owner's second farm, where they name the first one's records. */
const elsewhere: PlantedFarm = {
  ...untouched,
  farmId: (await crew.owner.post('/farms', { name: 'Empty' })).id,
};

test('no route or command escapes these tests', () => {
  const routes = server.app.routeTable;
  const onFarm = routes.filter(({ url }) => url.startsWith(FARM));
  expect(onFarm.map(({ method, url }) => `${method} ${url.slice(FARM.length)}`).sort()).toEqual(
    Object.keys(SAMPLES).sort(),
  );
  expect(
    new Set([
      ...ACTIONS.map(({ command }) => command),
      ATTACH.name,
      LESSON.name,
      CLOSE.name,
      RECORD.name,
      FORGET.name,
    ]),
  ).toEqual(new Set(Object.keys(COMMANDS)));
  expect(
    routes
      .filter(({ access }) => access === 'public')
      .map(({ url }) => url)
      .sort(),
  ).toEqual([
    ...['/*', '/auth/request-reset', '/auth/reset', '/auth/sign-in', '/auth/sign-up'],
    ...['/flags', '/health', '/openapi.json'],
  ]);
});

test('every route that is not public refuses a stranger', async () => {
  for (const { method, url } of server.app.routeTable.filter(({ access }) => access !== 'public')) {
    const { status, body } = await server.stranger.send(method, url.replace(':farmId', untouched.farmId));
    expect([status, body.error.code], `${method} ${url}`).toEqual([401, 'signed_out']);
  }
});

test.each(Object.entries(SAMPLES))('%s', async (route, { needs, params, links }) => {
  for (const role of ROLES.filter((each) => !ALLOWED[needs].includes(each))) {
    const { status, body, text } = await sendSample(crew[role], route, untouched);
    expect([status, body.error?.code, plantedIn(text)], role).toEqual([403, DENIAL[role] ?? 'forbidden', []]);
  }

  const astray = await sendSample(crew.owner, route, elsewhere);
  expect(plantedIn(astray.text), "with another farm's ids").toEqual([]);
  if (params?.id || params?.code || links)
    expect(astray.status, "with another farm's ids").toBe(links ? 400 : 404);
  const isRead = route.startsWith('GET');
  if (!isRead) expect(await storedFor(server, untouched.farmId)).toEqual(asPlanted);

  for (const role of ALLOWED[needs]) {
    const { status, text } = await sendSample(
      crew[role],
      route,
      isRead ? untouched : await plantFarm(server, crew),
    );
    expect(ALWAYS_REFUSED[route] ?? [200, 201], `${role}: ${text}`).toContain(status);
    if (role === 'employee') expect(plantedIn(text)).toEqual([]);
  }
});

test('an employee who pushes every command is allowed just what REST allows, and sees no price', async () => {
  const farm = await plantFarm(server, crew);
  const samples = [
    ...ACTIONS.map(sampleOf),
    SAMPLES['PUT /settlements/:id/photo'],
    { needs: 'employee' },
    SAMPLES['PATCH '],
    SAMPLES['POST /imports/tickets'],
    SAMPLES['POST /imports/:id/undo'],
  ];
  const commands = [
    ...ACTIONS.map((action) => sampleCommand(action, farm)),
    ATTACH,
    LESSON,
    CLOSE,
    RECORD,
    FORGET,
  ];
  const { body, text } = await crew.employee.send('POST', `/farms/${farm.farmId}/push`, { commands });
  expect(body.receipts.map(({ refusal }, at) => [commands[at].name, refusal?.code])).toEqual(
    commands.map(({ name }, at) => [name, samples[at].needs === 'employee' ? undefined : 'forbidden']),
  );
  expect(plantedIn(text)).toEqual([]);
});

describe('a planted price', () => {
  test.each(['/pull', '/history'])('is really there for finance to see in %s', async (path) => {
    const { text } = await crew.finance.send('GET', `/farms/${untouched.farmId}${path}`);
    // Sales are derived, and so have no history.
    expect(plantedIn(text)).toEqual(PLANTED.filter((secret) => path === '/pull' || secret !== '3330.62'));
  });

  test("is in no warning, refusal or repeated create, and survives an employee's edits", async () => {
    const { farmId } = await plantFarm(server, crew);
    const [driver, office] = [crew.employee, crew.finance].map((person) => person.under(`/farms/${farmId}`));
    const load = { status: 'reviewed', buyerId: 'coop', crop: 'corn', date: '2026-10-12' };
    const answers = [
      await driver.send('POST', '/tickets', {
        ...load,
        ticketNo: 'spot',
        netBushels: 9000,
        contractId: 'priced',
      }),
      await driver.send('POST', '/tickets', { id: 'spot', status: 'draft' }),
      await driver.send('PATCH', '/tickets/spot', {
        ...(await driver.get('/tickets/spot')),
        note: 'Sent back whole',
      }),
      await driver.send('PATCH', '/tickets/spot', { unitPrice: 1 }),
      await driver.send('PATCH', '/tickets/paid', { moisturePct: 15 }),
      await driver.send('POST', '/movements', {
        binId: 'bin',
        type: 'adjust',
        bushels: 1,
        note: 'Owners only',
      }),
      await driver.send('GET', '/history?table=payments&recordId=payment'),
    ];
    expect(answers.map(({ status }) => status)).toEqual([409, 201, 200, 403, 403, 403, 200]);
    expect(answers.flatMap(({ text }) => plantedIn(text))).toEqual([]);
    expect(await office.get('/tickets/spot')).toMatchObject({ unitPrice: 6.66123, note: 'Sent back whole' });
  });
});

import { millisecondsInHour } from 'date-fns/constants';
import { expect, onTestFinished, test } from 'vitest';
import { Client, createFarm, PASSWORD, type TestFarm } from '../testing/client';
import { startTestServer } from '../testing/test-server';

const NEW_PASSWORD = 'a different password';

async function setUp() {
  const clock = { now: Date.now() };
  const server = await startTestServer({}, { now: () => clock.now });
  onTestFinished(() => server.close());
  const anyone = new Client(server.url);
  const farm = await createFarm(server.url);
  return {
    clock,
    url: server.url,
    farm,
    driver: await farm.hire(),
    use: async (token: string) =>
      (await anyone.send('POST', '/auth/reset', { token, password: NEW_PASSWORD })).status,
    signIn: async ({ email }: Client, password: string) =>
      (await anyone.send('POST', '/auth/sign-in', { email, password })).status,
  };
}

const askFor = (owner: Client, { userId }: Client) => owner.send('POST', `/members/${userId}/reset-link`, {});
const accountOf = (url: string, { token }: Client) => new Client(url, token);
const setRole = (farm: TestFarm, { userId }: Client, role: string) =>
  farm.owner.patch(`/members/${userId}`, { role });

test("an Owner's link lets a driver choose a password, once, with no mail server", async () => {
  const { farm, driver, use, signIn } = await setUp();
  const earlier = (await askFor(farm.owner, driver)).body.token;
  const { token } = (await askFor(farm.owner, driver)).body;
  expect(await signIn(driver, PASSWORD)).toBe(200);

  expect([await use(earlier), await use(token), await use(token)]).toEqual([400, 200, 400]);
  expect([await signIn(driver, PASSWORD), await signIn(driver, NEW_PASSWORD)]).toEqual([401, 200]);
  expect((await driver.send('GET', '/bins')).status).toBe(401);
});

type Scene = Awaited<ReturnType<typeof setUp>>;
const OUT_OF_REACH: Record<string, (scene: Scene) => Promise<unknown>> = {
  'is an Owner': ({ farm, driver }) => setRole(farm, driver, 'owner'),
  'was an Owner': async ({ farm, driver }) => {
    for (const role of ['owner', 'employee']) await setRole(farm, driver, role);
  },
  'was an Owner, and was removed and invited back': async ({ url, farm, driver }) => {
    await setRole(farm, driver, 'owner');
    await farm.owner.delete(`/members/${driver.userId}`);
    await accountOf(url, driver).post('/farms/join', await farm.owner.post('/invites'));
  },
  'has a farm of their own': ({ url, driver }) => accountOf(url, driver).post('/farms', { name: 'Theirs' }),
  'also drives for a neighbour': async ({ url, driver }) =>
    accountOf(url, driver).post('/farms/join', await (await createFarm(url)).owner.post('/invites')),
  'has left': ({ farm, driver }) => farm.owner.delete(`/members/${driver.userId}`),
  'has left for a neighbour': async ({ url, farm, driver }) => {
    await farm.owner.delete(`/members/${driver.userId}`);
    await accountOf(url, driver).post('/farms/join', await (await createFarm(url)).owner.post('/invites'));
  },
};

test.each(Object.keys(OUT_OF_REACH))('no link is made, or still works, for someone who %s', async (name) => {
  const scene = await setUp();
  const { farm, driver, use, signIn } = scene;
  const { token } = (await askFor(farm.owner, driver)).body;
  await OUT_OF_REACH[name](scene);

  expect((await askFor(farm.owner, driver)).body.error.code).toBe(
    name.startsWith('has left') ? 'not_found' : 'reset_not_allowed',
  );
  expect(await use(token)).toBe(400);
  expect(await use(token.split('.')[1])).toBe(400);
  expect(await signIn(driver, PASSWORD)).toBe(200);
});

test("a farm's founder stays out of reach after another Owner demotes them", async () => {
  const { farm, driver: partner } = await setUp();
  await setRole(farm, partner, 'owner');
  await partner.patch(`/members/${farm.owner.userId}`, { role: 'employee' });
  expect((await askFor(partner, farm.owner)).body.error.code).toBe('reset_not_allowed');
});

test("a link ends with its hour, and with its maker's time as an Owner", async () => {
  const { clock, farm, driver, use } = await setUp();
  const old = (await askFor(farm.owner, driver)).body.token;
  clock.now += millisecondsInHour;
  expect(await use(old)).toBe(400);

  const partner = await farm.hire({ role: 'owner' });
  const { token } = (await askFor(partner, driver)).body;
  await setRole(farm, partner, 'employee');
  expect(await use(token)).toBe(400);
});

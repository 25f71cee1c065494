import { millisecondsInDay as DAY, millisecondsInMinute as MINUTE } from 'date-fns/constants';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../settings';
import { Client, PASSWORD } from '../testing/client';
import { sharedServer } from '../testing/shared-server';
import { createTestStorage } from '../testing/test-database';
import { startTestServer } from '../testing/test-server';
import { forgetExpired } from './expiry';
import { hashPassword, isPassword, PASSWORD_COST } from './passwords';

const server = await sharedServer({ TRUST_PROXY: 'loopback', SIGN_UP: 'open' });
const { stranger } = server;

const signIn = (email: string, password: string, address = '192.0.2.1', client = stranger) =>
  client.send('POST', '/auth/sign-in', { email, password }, { 'x-forwarded-for': address });

test('a password is salted, and matches however its accents are encoded', async () => {
  const hash = await hashPassword('caf\u00e9 au lait', PASSWORD_COST);
  expect(await isPassword('cafe\u0301 au lait', hash)).toBe(true);
  expect(await isPassword('cafe au lait', hash)).toBe(false);
  expect(await hashPassword('caf\u00e9 au lait', PASSWORD_COST)).not.toBe(hash);
});

describe('signing up and in', () => {
  test('ignores the case of an e-mail address', async () => {
    const made = await stranger.post('/auth/sign-up', { email: ' Pat@Example.com ', password: PASSWORD });
    expect(made.user).toEqual({ id: expect.any(String), email: 'pat@example.com', displayName: 'pat' });
    expect((await signIn('PAT@example.COM', PASSWORD)).body.user).toEqual(made.user);
    const again = await stranger.send('POST', '/auth/sign-up', {
      email: 'pat@EXAMPLE.com',
      password: PASSWORD,
    });
    expect([again.status, again.body.error.code]).toEqual([409, 'email_taken']);
  });

  test('names the field that is wrong', async () => {
    const { status, body } = await stranger.send('POST', '/auth/sign-up', {
      email: 'pat',
      password: 'short',
    });
    expect(status).toBe(400);
    expect(body.error.problems.map((problem) => problem.field)).toEqual(['email', 'password']);
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const { email } = await server.signUp();
    const wrong = await signIn(email, 'not the password');
    expect([wrong.status, wrong.body.error.code]).toEqual([401, 'wrong_password']);
    expect((await signIn('nobody@example.com', PASSWORD)).text).toBe(wrong.text);
  });

  test('neither stores nor logs a token or a password', async () => {
    const person = await server.signUp();
    await person.get('/farms');
    const { read } = server.services.database;
    const stored = [
      await read.selectFrom('sessions').selectAll().execute(),
      await read.selectFrom('users').selectAll().execute(),
    ];
    const everything = JSON.stringify([stored, server.logged]);
    expect(Buffer.from(person.token!, 'base64url')).toHaveLength(32);
    expect(everything).toContain(person.userId);
    expect(everything).not.toContain(person.token);
    expect(everything).not.toContain(PASSWORD);
  });
});

describe('a session', () => {
  test('outlives a refresh whose answer was lost', async () => {
    const person = await server.signUp();
    const { token, user } = await person.post('/auth/refresh');
    expect(user.id).toBe(person.userId);
    expect((await person.send('GET', '/farms')).status).toBe(200);
    expect((await new Client(server.url, token).send('GET', '/farms')).status).toBe(200);
  });

  test("ends at sign-out, and the account's other sessions go on", async () => {
    const phone = await server.signUp();
    const office = new Client(server.url, (await signIn(phone.email, PASSWORD)).body.token);
    await phone.send('POST', '/auth/sign-out', undefined, { 'content-type': 'application/json' });
    expect((await phone.send('POST', '/auth/refresh')).body.error.code).toBe('signed_out');
    expect((await office.send('GET', '/farms')).status).toBe(200);
  });

  test('is the only one left after it changes the password, which takes the old one', async () => {
    const phone = await server.signUp();
    const office = new Client(server.url, (await signIn(phone.email, PASSWORD)).body.token);
    const change = (password: string) =>
      phone.send('POST', '/auth/change-password', { password, newPassword: 'a new password' });
    expect((await change('a guess')).body.error.problems[0].field).toBe('password');
    expect((await change(PASSWORD)).status).toBe(200);
    const after = [
      await phone.send('GET', '/farms'),
      await office.send('GET', '/farms'),
      await signIn(phone.email, 'a new password'),
    ];
    expect(after.map(({ status }) => status)).toEqual([200, 401, 200]);
  });

  test('lasts 90 days from its last use', async () => {
    const [busy, idle] = [await server.signUp(), await server.signUp()];
    server.advance(89 * DAY);
    await busy.get('/farms');
    server.advance(2 * DAY);
    expect((await idle.send('GET', '/farms')).status).toBe(401);
    await forgetExpired(server.services);
    expect((await busy.send('GET', '/farms')).status).toBe(200);
    expect(await server.services.database.read.selectFrom('sessions').select('userId').execute()).toEqual([
      { userId: busy.userId },
    ]);
  });
});

describe('guessing passwords', () => {
  test('is stopped for that address, for a while, and does not lock the owner out elsewhere', async () => {
    const { email } = await server.signUp();
    for (let guess = 0; guess < 10; guess++) expect((await signIn(email, `guess ${guess}`)).status).toBe(401);
    const stopped = await signIn(email, PASSWORD);
    expect([stopped.status, stopped.body.error.code]).toEqual([429, 'too_fast']);
    expect(Number(stopped.headers.get('retry-after'))).toBeGreaterThan(800);
    expect((await signIn(email, PASSWORD, '192.0.2.2')).status).toBe(200);
    server.advance(15 * MINUTE);
    expect((await signIn(email, PASSWORD)).status).toBe(200);
  });

  test('is stopped for one account from many addresses, and for many accounts from one', async () => {
    const [{ email }, other] = [await server.signUp(), await server.signUp()];
    for (let host = 0; host < 50; host++) await signIn(email, 'guess', `198.51.100.${host}`);
    expect((await signIn(email, PASSWORD, '198.51.100.99')).status).toBe(429);
    for (let n = 0; n < 200; n++) await signIn(`${n}@example.com`, 'guess', '203.0.113.7');
    expect((await signIn(other.email, PASSWORD, '203.0.113.7')).status).toBe(429);
    expect((await signIn(other.email, PASSWORD, '203.0.113.8')).status).toBe(200);
  });

  test('is counted in the database, and a proxy header that nobody vouched for changes nothing', async () => {
    const storage = await createTestStorage();
    let current = await startTestServer(storage.env);
    onTestFinished(async () => {
      await current.close();
      await storage.remove();
    });
    const { email } = await current.signUp();
    for (let n = 0; n < 10; n++) await signIn(email, 'guess', `192.0.2.${n}`, current.stranger);
    await current.close();
    current = await startTestServer(storage.env);
    expect((await signIn(email, PASSWORD, '192.0.2.99', current.stranger)).status).toBe(429);
  });
});

test.each([
  [{}, {}, 3],
  [{}, { 'x-forwarded-for': '192.0.2.1' }, 1],
  [{ TRUST_PROXY: 'loopback' }, {}, 1],
  [{ PUBLIC_URL: 'https://grain.example.com' }, {}, 1],
  [{ PUBLIC_URL: 'https://grain.example.com', SIGN_UP: 'open' }, {}, 3],
])(
  'with the settings %j and the headers %j, of three strangers at once %i get in',
  async (env, headers, count) => {
    const fresh = await startTestServer(env);
    onTestFinished(() => fresh.close());
    const answers = await Promise.all(
      ['a', 'b', 'c'].map((name) =>
        fresh.stranger.send(
          'POST',
          '/auth/sign-up',
          { email: `${name}@example.com`, password: PASSWORD },
          headers,
        ),
      ),
    );
    expect(answers.filter(({ status }) => status === 201)).toHaveLength(count);
    expect((await fresh.stranger.send('GET', '/flags', undefined, headers)).body.sign_up_open).toBe(
      count > 1,
    );
  },
);

test('a server that listens to other machines is by invitation', () => {
  expect(readSettings({ HOST: '0.0.0.0' }).signUp).toBe('invited');
});

test('a closed server takes its first account, and after that only invited people', async () => {
  const closed = await startTestServer({ SIGN_UP: 'invited' });
  onTestFinished(() => closed.close());
  const signUp = (extra: object) =>
    closed.stranger.send('POST', '/auth/sign-up', { email: 'new@example.com', password: PASSWORD, ...extra });

  expect((await closed.stranger.get('/flags')).sign_up_open).toBe(true);
  const { owner, farmId } = await closed.createFarm();
  expect((await closed.stranger.get('/flags')).sign_up_open).toBe(false);
  expect((await signUp({})).body.error.code).toBe('invite_required');
  expect((await signUp({ inviteCode: 'AAAAAAAA' })).status).toBe(403);

  const { code } = await owner.post('/invites');
  const { token } = (await signUp({ code: code.toLowerCase() })).body;
  expect((await signUp({ email: 'third@example.com', inviteCode: code })).status).toBe(403);
  expect((await new Client(closed.url, token).post('/farms/join', { code })).id).toBe(farmId);
});

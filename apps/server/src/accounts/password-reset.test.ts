import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { millisecondsInHour } from 'date-fns/constants';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { PASSWORD } from '../testing/client';
import { sharedServer } from '../testing/shared-server';
import { startTestServer } from '../testing/test-server';

const inbox: { to: string; message: string }[] = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'secret' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onMailFrom: ({ address }, _session, done) =>
    done(address === 'unverified@example.com' ? new Error('Sender not verified') : null),
  onData(stream, { envelope }, done) {
    void text(stream).then((quoted) => {
      inbox.push({
        to: envelope.rcptTo[0].address,
        message: quoted.replaceAll('=\r\n', '').replaceAll('=3D', '='),
      });
      done();
    });
  },
});
await new Promise<void>((listening) => smtp.listen(0, '127.0.0.1', listening));
afterAll(() => new Promise<void>((closed) => smtp.close(closed)));
const smtpUrl = (password: string) =>
  `smtp://farm:${password}@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;

const server = await sharedServer({
  SMTP_URL: smtpUrl('secret'),
  PUBLIC_URL: 'https://grain.example.com/',
  SIGN_UP: 'open',
});
const { stranger } = server;

async function mailedToken(email: string) {
  inbox.length = 0;
  const headers = { host: 'other.example', 'x-forwarded-host': 'other.example' };
  const answer = await server.app.inject({
    method: 'POST',
    url: '/auth/request-reset',
    body: { email },
    headers,
  });
  expect(answer.json()).toEqual({ mailed: true });
  const { to, message } = await vi.waitUntil(() => inbox[0], 10_000);
  expect(to).toBe(email);
  return /^https:\/\/grain\.example\.com\/reset\?token=([\w-]{43})\r$/m.exec(message)![1];
}

const reset = (token: string) =>
  stranger.send('POST', '/auth/reset', { token, password: 'the new password' });
const signIn = async (email: string, password: string) =>
  (await stranger.send('POST', '/auth/sign-in', { email, password })).status;

test('a mailed link sets the password once, ends every session and other link, and lifts the throttle', async () => {
  const person = await server.signUp();
  for (let guess = 0; guess < 10; guess++) await signIn(person.email, 'forgotten');
  const [earlier, token] = [await mailedToken(person.email), await mailedToken(person.email)];
  await stranger.send('GET', `/reset?token=${token}`);

  const answers = await Promise.all([reset(token), reset(token)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
  expect((await reset(earlier)).body.error.code).toBe('bad_reset_token');
  expect((await person.send('GET', '/farms')).status).toBe(401);
  expect(await signIn(person.email, PASSWORD)).toBe(401);
  expect(await signIn(person.email, 'the new password')).toBe(200);
  expect(server.logged.join()).not.toContain(token);
});

test('a link is stored hashed, and dies after an hour', async () => {
  const token = await mailedToken((await server.signUp()).email);
  const stored = await server.services.database.read.selectFrom('resets').selectAll().execute();
  expect(stored).toHaveLength(1);
  expect(JSON.stringify(stored)).not.toContain(token);
  server.advance(millisecondsInHour);
  expect((await reset(token)).status).toBe(400);
});

test('an unknown address gets the same answer and no mail, and nobody can be flooded', async () => {
  const ask = () => stranger.send('POST', '/auth/request-reset', { email: 'nobody@example.com' });
  for (let n = 0; n < 5; n++) expect((await ask()).body).toEqual({ mailed: true });
  expect((await ask()).status).toBe(429);
  await mailedToken((await server.signUp()).email);
  expect(inbox).toHaveLength(1);
});

test('with no mail server the answer says so', async () => {
  const plain = await startTestServer();
  onTestFinished(() => plain.close());
  expect(await plain.stranger.post('/auth/request-reset', { email: 'pat@example.com' })).toEqual({
    mailed: false,
  });
});

test.each([
  ['the password', { SMTP_URL: smtpUrl('mistyped') }],
  ['the sender', { SMTP_URL: smtpUrl('secret'), MAIL_FROM: 'unverified@example.com' }],
])('a mail server that refuses %s is told of, and logged', async (_what, settings) => {
  const refused = await startTestServer(settings);
  const { email } = await refused.signUp();
  expect(await refused.stranger.post('/auth/request-reset', { email })).toEqual({ mailed: false });
  await refused.close();
  expect(refused.logged.join()).toContain('could not mail a reset link');
  expect(refused.logged.join()).not.toContain('mistyped');
});

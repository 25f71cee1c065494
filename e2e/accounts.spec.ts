import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { SMTPServer } from 'smtp-server';

import {
  button,
  createFarm,
  expect,
  expectSynced,
  field,
  fill,
  PASSWORD,
  seen,
  shown,
  signUp,
  startServer,
  submitSignIn,
  tab,
  test,
  title,
} from './support';

test('check 1: a new account creates a farm, sees the empty Home, and is its Owner', async ({ page }) => {
  await page.goto('/');
  await expect(title(page, 'Sign in')).toBeVisible();
  await button(page, 'Create an account').click();
  await fill(page, {
    'Your name': 'Founder',
    'E-mail': `${crypto.randomUUID()}@example.com`,
    Password: 'short',
  });
  await button(page, 'Create account').click();
  await expect(page.getByTestId('field-Password').getByRole('alert')).toContainText('8');
  await expect(field(page, 'Your name')).toHaveValue('Founder');

  await fill(page, { Password: PASSWORD });
  await button(page, 'Create account').click();
  await fill(page, { 'Farm name': 'North Field' });
  await button(page, 'Create farm').click();

  await expect(button(page, 'Add your first bin')).toBeVisible();
  await expect(button(page, 'Scan a ticket')).toBeVisible();
  await tab(page, 'Settings').click();
  await expect(page.getByRole('heading', { name: 'North Field' })).toBeVisible();
  await expect(shown(page, 'members').getByRole('button', { name: /Founder \(you\)/ })).toContainText(
    'Owner',
  );
});

test('sign-in says when the server is out of reach, and gives the server’s reason for a wrong password', async ({
  page,
  farm,
}) => {
  await page.goto('/sign-in');
  await expect(title(page, 'Sign in')).toBeVisible();
  await page.context().setOffline(true);
  await submitSignIn(page, farm.owner.email);
  await expect(page.getByRole('alert')).toHaveText("Can't reach sign-in, try again");

  await page.context().setOffline(false);
  await submitSignIn(page, farm.owner.email, 'not the password');
  await expect(page.getByRole('alert')).toHaveText(/wrong|password/i);

  await field(page, 'Password').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expectSynced(page);
});

test('with no mail set up, a reset says whom to ask', async ({ page, farm }) => {
  await page.goto('/sign-in');
  await button(page, 'Forgot your password?').click();
  await expect(title(page, 'Reset your password')).toBeVisible();
  await fill(page, { 'E-mail': farm.owner.email });
  await button(page, 'Send reset link').click();
  await expect(seen(page, /Owner can give an employee a link/)).toBeVisible();
});

test('a mailed link resets the password, once', async ({ page }) => {
  let mail = '';
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    onData(stream, _session, done) {
      stream.on('data', (chunk) => (mail += chunk)).on('end', done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const server = await startServer({
    SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
  });
  try {
    const { owner } = await createFarm(server.url);
    await page.goto(`${server.url}/reset`);
    await fill(page, { 'E-mail': owner.email });
    await button(page, 'Send reset link').click();
    await expect(seen(page, 'Check your e-mail')).toBeVisible();

    // Long lines arrive quoted-printable.
    const linkIn = () =>
      /http\S+token=\S+/.exec(mail.replaceAll('=\r\n', '').replaceAll('=3D', '='))?.[0] ?? '';
    await expect.poll(linkIn).not.toBe('');
    for (const answer of ['Password changed', 'That link has expired or was used']) {
      await page.goto(linkIn());
      await fill(page, { 'New password': 'a different password' });
      await button(page, 'Change password').click();
      await expect(seen(page, answer)).toBeVisible();
    }

    await page.goto(`${server.url}/sign-in`);
    await submitSignIn(page, owner.email, 'a different password');
    await expectSynced(page);
  } finally {
    await server.stop();
    smtp.close();
  }
});

test('one account works on several farms, and each keeps its own records', async ({
  ownerPage: page,
  farm,
  server,
}) => {
  await farm.owner.post('/bins', { name: 'North bin', capacityBu: 1000 });
  const other = await createFarm(server.url, 'River Bottom');
  await other.owner.post('/bins', { name: 'River bin', capacityBu: 1000 });
  const { code } = await other.owner.post('/invites');

  await tab(page, 'Settings').click();
  await button(page, /^Create or join another farm/).click();
  await button(page, 'Join farm').click();
  await fill(page, { 'Invite code': ` ${code.toLowerCase()} ` });
  await button(page, 'Join farm').click();
  await tab(page, 'Bins').click();
  await expect(seen(page, 'River bin')).toBeVisible();
  await expect(page.getByText('North bin')).toHaveCount(0);
  await expect(tab(page, 'Payments')).toHaveCount(0);

  await tab(page, 'Settings').click();
  await button(page, 'North Field').click();
  await expect(tab(page, 'Payments')).toBeVisible();
  await tab(page, 'Bins').click();
  await page.reload();
  await expect(seen(page, 'North bin')).toBeVisible();
  await expect(page.getByText('River bin')).toHaveCount(0);
});

test('a revoked code is refused at its field', async ({ ownerPage: page, openDevice, server }) => {
  await page.goto('/settings/team');
  await button(page, 'Create invite code').click();
  const code = await page.getByTestId('invite-code').innerText();
  await button(page, `Revoke ${code}`).click();
  await button(page, 'Revoke code').click();
  await expect(page.getByTestId('invite-code')).toHaveCount(0);

  const invitee = await openDevice();
  await invitee.goto('/');
  await submitSignIn(invitee, (await signUp(server.url)).email);
  await button(invitee, 'Join farm').click();
  await fill(invitee, { 'Invite code': code });
  await button(invitee, 'Join farm').click();
  await expect(invitee.getByTestId('field-Invite code').getByRole('alert')).toBeVisible();
});

test('Settings renames the farm and changes the password', async ({ ownerPage: page, farm }) => {
  await tab(page, 'Settings').click();
  await button(page, 'Rename the farm').click();
  await fill(page, { 'Farm name': 'South Field' });
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'South Field' })).toBeVisible();

  await button(page, 'Change password').click();
  await fill(page, { 'Current password': 'not the password', 'New password': 'a different password' });
  await button(page, 'Save').click();
  await expect(page.getByTestId('field-Current password').getByRole('alert')).toBeVisible();
  await fill(page, { 'Current password': PASSWORD });
  await button(page, 'Save').click();
  await button(page, 'Sign out').click();
  await submitSignIn(page, farm.owner.email, 'a different password');
  await expectSynced(page);
});

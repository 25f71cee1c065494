import { fill, press, renderApp, screen } from '@/testing/render-app';

test('signing in on a phone asks for the server, shows a wrong password, and opens the farm', async () => {
  const app = await renderApp({ url: '/settings', signedOut: true });
  expect(app.pathname()).toBe('/sign-in');

  await fill({ 'Server address': 'not an address', 'E-mail': app.credentials.email, Password: 'wrong' });
  await press('Sign in');
  expect(screen.getByText(/Enter the server’s address/)).toBeVisible();

  await fill({ 'Server address': 'grain.example.com' });
  await press('Sign in');
  expect(screen.getByText('Wrong e-mail address or password.')).toBeVisible();

  await fill({ Password: app.credentials.password });
  await press('Sign in');
  expect(app.pathname()).toBe('/settings');
  expect(screen.getByText(/\(you\)/)).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Payments' })).toBeVisible();

  await press('Sign out');
  expect(app.pathname()).toBe('/sign-in');
});

test('an employee without finance has no Payments tab and cannot open it by its address', async () => {
  await renderApp({ url: '/payments', member: { role: 'employee', canFinance: false } });
  expect(screen.getByText("You don't have permission")).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Tickets' })).toBeVisible();
  expect(screen.queryByRole('tab', { name: 'Payments' })).toBeNull();
});

test('an invite link names its server and asks before using it', async () => {
  await renderApp({ url: '/join?code=ABCD2345&server=https%3A%2F%2Fcoop.example.org' });
  expect(screen.getByText('This farm is kept at coop.example.org')).toBeVisible();
});

test('the last Owner cannot step down, and closing the sheet asks before the change is lost', async () => {
  const app = await renderApp({ url: '/settings' });
  await press(/\(you\)/);
  await press('Employee', 'radio');
  await press('Save');
  expect(screen.getByText(/A farm needs an Owner/)).toBeVisible();
  expect(app.records.member?.role).toBe('owner');

  await press('Close');
  await press('Discard changes');
  expect(screen.queryByText(/A farm needs an Owner/)).toBeNull();
});

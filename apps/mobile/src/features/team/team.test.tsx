import { press, renderApp, screen } from '@/testing/render-app';

test('an Owner confirms a member whom a restore suspended, and can give them finance in the same step', async () => {
  const { farm } = await renderApp({ hasSuspended: true });
  await press('Settings', 'tab');
  await press(/Needs confirming/);
  await press(/Finance/, 'checkbox');
  await press('Confirm member');

  const employees = (await farm.owner.list('/members')).filter(({ role }) => role === 'employee');
  expect(employees).toMatchObject([{ status: 'active', canFinance: true }]);
  expect(screen.queryByText('Needs confirming')).toBeNull();
});

test('an employee sees the team, and nothing that changes it', async () => {
  await renderApp({ url: '/settings', member: { role: 'employee', canFinance: true } });
  expect(screen.getByText('Employee')).toBeVisible();
  for (const name of [/\(you\)/, 'Invite someone', 'Rename the farm', /Download everything/]) {
    expect(screen.queryByRole('button', { name })).toBeNull();
  }
});

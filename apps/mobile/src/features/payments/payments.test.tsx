import { seasonCommands } from '@grain/ledger/testing';

import { fill, press, renderApp, screen } from '@/testing/render-app';

test('a check puts each mistake beside its own field, then is one record over two sales', async () => {
  const app = await renderApp({ url: '/payments/check?buyerId=COOP', seed: seasonCommands(6) });
  await press(/Ticket 1188/, 'checkbox');
  await press('Add a deduction');
  await fill({ 'Check total': '12,900', 'Bushels paid on ticket 1188': 'x', 'Deduction 2': '1.234' });
  await press(/Ticket 1001/, 'checkbox');
  await press('Save check');
  expect(screen.getByText('Bushels paid must be a number')).toBeVisible();
  expect(screen.getByText('A deduction can have 2 decimals at most')).toBeVisible();

  await fill({ 'Bushels paid on ticket 1188': '935.38', 'Deduction 2': '60.79' });
  expect(screen.getByText('Check agrees')).toBeVisible();
  await press('Save check');
  const ofBuyer = { index: 'byBuyer', key: ['COOP'] } as const;
  expect(await app.records.farm.range('sales', ofBuyer)).toMatchObject([{ balance: 0 }, { balance: 0 }]);
  expect(await app.records.farm.range('checks', ofBuyer)).toMatchObject([
    { amount: 12_900, deductions: 60.79 },
  ]);
  expect(app.events).toEqual(['payment_recorded']);
});

test('a check that bounced is voided whole', async () => {
  const app = await renderApp({ url: '/payments/P2', seed: seasonCommands(11) });
  await press('Void');
  await fill({ Reason: 'Bounced' });
  await press('Void check');
  const payments = await app.records.farm.range('payments', { index: 'byCheck', key: ['P2'] });
  expect(payments).toMatchObject([{ status: 'void' }, { status: 'void', reason: 'Bounced' }]);
});

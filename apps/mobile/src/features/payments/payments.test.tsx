import { seasonCommands } from '@grain/ledger/testing';

import { fill, press, renderApp, screen } from '@/testing/render-app';

test('a settlement puts each mistake beside its own field, then records one check over two sales', async () => {
  const app = await renderApp({ url: '/payments/settlement?buyerId=COOP', seed: seasonCommands(6) });
  await press(/Ticket 1188/, 'checkbox');
  await press('Add a deduction');
  await fill({ 'Check total': '12,900', 'Bushels paid on ticket 1188': '0', 'Deduction 2': '1.234' });
  await press(/Ticket 1001/, 'checkbox');
  await press('Save settlement');
  expect(screen.getByText('Bushels paid must be more than 0')).toBeVisible();
  expect(screen.getByText('A deduction can have 2 decimals at most')).toBeVisible();

  await fill({ 'Bushels paid on ticket 1188': '935.38', 'Deduction 2': '60.79' });
  expect(screen.getByText('Check agrees')).toBeVisible();
  await press('Save settlement');
  expect(await app.records.farm.range('sales', { index: 'byBuyer', key: ['COOP'] })).toMatchObject([
    { paid: 8730.53, balance: 0 },
    { paid: 4169.47, deductions: 60.79, balance: 0 },
  ]);
  expect(app.events).toEqual(['payment_recorded']);
});

test('a check that bounced is voided whole', async () => {
  const app = await renderApp({ url: '/payments/P2%3A1', seed: seasonCommands(11) });
  expect(screen.getByText('Also on this check of $18,589.00')).toBeVisible();
  await press('Void');
  await fill({ Reason: 'Bounced' });
  await press(/Void the whole check/, 'checkbox');
  await press('Void payment');
  const check = await app.records.farm.range('payments', { index: 'bySettlement', key: ['P2'] });
  expect(check).toMatchObject([{ status: 'void' }, { status: 'void', reason: 'Bounced' }]);
});

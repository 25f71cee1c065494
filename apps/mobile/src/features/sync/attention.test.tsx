import type { MemoryFarm } from '@grain/ledger';

import { act, fireEvent, press, renderApp, screen } from '@/testing/render-app';

test('a flagged ticket waits under Needs attention until someone says that it is right', async () => {
  const { records } = await renderApp({
    seed: [
      {
        name: 'ticket.save',
        input: { id: 't1', isNew: true, changes: { status: 'draft', ticketNo: '1001' } },
      },
    ],
  });
  const flags = [{ code: 'duplicate', message: 'Ticket 1001 was saved twice' }];
  (records.farm as MemoryFarm).put('tickets', {
    ...(await records.farm.get('tickets', 't1'))!,
    flags,
    flagged: true,
  });

  await press(/All saved/);
  expect(screen.getByText('Ticket 1001 was saved twice')).toBeVisible();
  await press('It is right: Ticket 1001');
  expect(screen.getByText('Nothing needs you')).toBeVisible();
});

test('Home tells the Owner of employees that a restore has locked out', async () => {
  const { records } = await renderApp({
    seed: [
      { name: 'bin.save', input: { id: 'b1', isNew: true, changes: { name: 'Bin 1', capacityBu: 100 } } },
    ],
    url: '/bins',
  });
  (records.farm as MemoryFarm).put('members', {
    ...records.member!,
    id: 'driver',
    role: 'employee',
    status: 'suspended',
  });
  // No command suspends anyone. Any that is saved makes the screens read the farm again.
  await act(() =>
    records.submit({ name: 'buyer.save', input: { id: 'co-op', isNew: true, changes: { name: 'Co-op' } } }),
  );

  fireEvent.press(screen.getByRole('tab', { name: 'Home' }));
  fireEvent.press(await screen.findByText('1 employee to confirm'));
  expect(await screen.findByText('Needs confirming')).toBeVisible();
});

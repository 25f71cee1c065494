import { act, fireEvent, press, renderApp, screen, settle } from '@/testing/render-app';

test('a flagged ticket waits under Needs attention until someone says that it is right', async () => {
  const { farm, records } = await renderApp({
    seed: [{ name: 'buyer.save', input: { id: 'co-op', isNew: true, changes: { name: 'Co-op' } } }],
  });
  const changes = {
    ticketNo: '1001',
    date: '2025-10-12',
    buyerId: 'co-op',
    crop: 'corn',
    netBushels: 900,
    status: 'reviewed',
  } as const;
  // The office saves it first, and the phone has not heard.
  await farm.owner.post('/tickets', changes);
  await act(() => records.submit({ name: 'ticket.save', input: { id: 't1', isNew: true, changes } }));
  await settle();

  await press(/All saved/);
  expect(screen.getByText('Ticket 1001 was entered more than once.')).toBeVisible();
  fireEvent.press(screen.getAllByRole('button', { name: 'It is right: Ticket 1001' })[0]);
  await settle();
  await press('It is right: Ticket 1001');
  expect(screen.getByText('Nothing needs you')).toBeVisible();
});

test('Home tells the Owner of employees that a restore has locked out', async () => {
  await renderApp({
    seed: [
      { name: 'bin.save', input: { id: 'b1', isNew: true, changes: { name: 'Bin 1', capacityBu: 100 } } },
    ],
    hasSuspended: true,
  });
  fireEvent.press(await screen.findByText('1 employee to confirm'));
  expect(await screen.findByText('Needs confirming')).toBeVisible();
});

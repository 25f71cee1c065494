import { localDay } from '@grain/ledger';
import { addBuyer, addContract, addTicket } from '@grain/ledger/testing';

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

test('Home tells of stored grain that two people sold', async () => {
  const { farm, records } = await renderApp({
    seed: [addBuyer('coop'), addTicket('1', { date: '2025-10-12' })],
  });
  const sold = { buyerId: 'coop', crop: 'corn', bushels: 200, unitPrice: 4.4, date: localDay(new Date()) };
  await farm.owner.post('/holdings/sell', sold);
  await act(() => records.submit({ name: 'stored.sell', input: { id: 'again', ...sold } }));
  await settle();
  expect(await screen.findByText(/A sale of 200 bu on the same terms is already recorded/)).toBeVisible();
});

test('a contract that two people priced says so on its own screen', async () => {
  const basis = addContract('c', { type: 'basis', pricePerBu: null, basis: -0.35 });
  const { farm, records } = await renderApp({ url: '/contracts/c', seed: [addBuyer('coop'), basis] });
  const changes = { futuresPrice: 4.85, pricedOn: '2025-10-12' };
  await farm.owner.post('/contracts/c/price', { bushels: 1000, ...changes });
  await act(() =>
    records.submit({
      name: 'contract.price',
      input: { id: 'c', pricingId: 'again', bushels: 1000, changes },
    }),
  );
  await settle();
  expect(screen.getByText(/It already has 1,000 bu priced/)).toBeVisible();
  await press('It is right');
  expect(screen.queryByText('Needs a look')).toBeNull();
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

import { addBuyer, addTerms } from '@grain/ledger/testing';

import { choose, fill, fireEvent, press, renderApp, screen, settle, within } from '@/testing/render-app';

const COOP = addBuyer('coop', 'Riverside Co-op');

test('terms are typed as four numbers, tried on a load, and later given a tier', async () => {
  const app = await renderApp({ url: '/settings/terms', seed: [COOP] });
  await press('Add terms');
  await choose('Buyer', 'Riverside Co-op');
  await choose('Crop', 'Corn');
  await fill({
    'Base moisture': '15',
    'Shrink a point': '1.4',
    'Drying a point': '4',
    'Checkoff a bushel': '.01',
  });
  await press('Save');
  expect(screen.getByText(/Drying must be .* 4¢ is 0.04/)).toBeVisible();
  await fill({ 'Drying a point': '.04', Moisture: '20', Price: '4.62' });
  expect(screen.getByTestId('try-a-load')).toHaveTextContent(
    /930.00 bu.*\$4,296.60.*-\$200.00.*-\$9.30.*\$4,087.30/,
  );
  await press('Save');

  await press(/Corn, from/);
  await press('Tiers, discounts and storage');
  await press('Add a tier to test weight discounts');
  await fill({ Under: '54', Rate: '.02', 'Test weight': '52.5' });
  expect(screen.getByTestId('try-a-load')).toHaveTextContent(/Grade discounts-\$38.32/);
  await press('Save');
  expect(await app.records.farm.range('terms', { index: 'byDate' })).toMatchObject([
    { dryingPerPoint: 0.04, testWeightTiers: [{ from: 54, rate: 0.02, per: 'whole' }] },
  ]);
});

test('a driver is offered the shrunk figure, and told of a ticket that was shrunk harder', async () => {
  const seed = [COOP, addTerms('terms', { from: '2020-01-01', storedBaseMoisturePct: 14 })];
  const app = await renderApp({ url: '/tickets/new', seed, member: { role: 'employee', canFinance: false } });
  await choose('Buyer', 'Riverside Co-op');
  await choose('Crop', 'Corn');
  await fill({ 'Ticket number': '1', Gross: '84000', Tare: '28000', Moisture: '20' });
  expect(screen.getByLabelText('Net bushels')).toHaveDisplayValue('1,000.00');
  expect(screen.getByText('Use 916.00 bu')).toBeVisible();
  await choose('Contract', /Spot sale/);
  await press('Use 930.00 bu');
  expect(screen.getByLabelText('Net bushels')).toHaveDisplayValue('930.00');
  expect(screen.queryByText(/changed after this figure/)).toBeNull();

  await fill({ 'Net bushels': '880' });
  expect(screen.getByText("50 bu less than this buyer's usual shrink")).toBeVisible();
  await press(/^Save(?! and)/);
  expect(await app.records.farm.range('tickets', { index: 'byDate' })).toMatchObject([{ netBushels: 880 }]);
});

test('the lower bid nets more, and a buyer with no terms is never called the best', async () => {
  const from = '2020-01-01';
  const far = { from, buyerId: 'far', shrinkPctPerPoint: 1.5, dryingPerPoint: 0.06 };
  const seed = [COOP, addBuyer('far'), addBuyer('new'), addTerms('a', { from }), addTerms('b', far)];
  await renderApp({ url: '/payments/bids', seed });
  await fill({ Moisture: '20' });
  for (const [buyer, bid, haul] of [
    ['Riverside Co-op', '4.40', '60'],
    ['far', '4.55', '150'],
    ['new', '4.00', ''],
  ]) {
    const panel = within(screen.getByTestId(`bid-${buyer}`));
    fireEvent.changeText(panel.getByLabelText('Today’s bid'), bid);
    fireEvent.changeText(panel.getByLabelText('Haul, a load'), haul);
    await settle();
  }
  expect(screen.getByTestId('ranking')).toHaveTextContent(
    /Riverside.*\$3,832.00Nets most.*far.*\$3,758.75\$73.25 less.*new.*\$4,000.00No terms/,
  );
});

import { choose, fill, press, renderApp, screen, within } from '@/testing/render-app';

test('on a phone, a first bin is added, filled with a new crop, and blocked from overfilling', async () => {
  const app = await renderApp();
  await press('Add your first bin');
  await fill({ Name: 'Bin 1', Capacity: '10,000' });
  await press('Save');
  expect(app.pathname()).toBe('/bins');

  await press(/Bin 1/);
  await press('Log movement');
  await press('Crop', 'combobox');
  await fill({ 'Search, or type a new name': 'Oats' });
  await press(/Add “Oats”/);
  expect(screen.getByLabelText('Pounds in a bushel')).toHaveDisplayValue('32');
  await press('Save crop');
  await fill({ Bushels: '8,000' });
  await press('Save');
  expect(screen.getByTestId('bin-contents')).toHaveTextContent(/Oats8,000 bu80% full/);

  await press('Log movement');
  await fill({ Bushels: '3,000' });
  await press('Save');
  expect(screen.getByText(/Bin 1 has room for 2,000 bu/)).toBeVisible();
  await choose('Crop', 'Corn');
  await press('Save');
  expect(screen.getByText(/holds oats, not corn/)).toBeVisible();
  expect(within(screen.getByTestId('move-preview')).getByText('Now')).toBeVisible();
});

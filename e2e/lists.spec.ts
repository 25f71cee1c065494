import { button, choose, expect, expectAccessible, field, fill, seen, shown, tab, test } from './support';

test('buyers are renamed, merged with their tickets, archived and deleted', async ({
  ownerPage: page,
  farm: { owner },
}) => {
  for (const [id, name] of Object.entries({ coop: 'Riverside Co-op', typo: 'Riversde', spare: 'Old Mill' }))
    await owner.post('/buyers', { id, name });
  await owner.post('/tickets', {
    id: 'load',
    status: 'reviewed',
    ticketNo: '1',
    date: '2025-10-12',
    buyerId: 'typo',
    crop: 'corn',
    netBushels: 500,
  });
  await tab(page, 'Settings').click();
  await button(page, /^Buyers Elevators/).click();

  await button(page, 'Riversde').click();
  await fill(page, { Name: 'riverside coop' });
  await button(page, 'Save buyer').click();
  await expect(field(page, 'Name')).toHaveAccessibleDescription(/Riverside Co-op is already on the list/);
  await button(page, 'Merge').click();
  await choose(page, 'Buyer to keep', 'Riverside Co-op');
  await button(page, 'Merge buyers').click();
  await expect(shown(page, 'In use')).not.toContainText('Riversde');
  await expect.poll(() => owner.get('/tickets/load')).toMatchObject({ buyerId: 'coop' });

  await button(page, 'Riverside Co-op').click();
  await button(page, 'Archive').click();
  await expect(shown(page, 'Archived')).toContainText('Riverside Co-op');
  await button(page, 'Old Mill').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete buyer').click();
  await expect.poll(() => owner.list('/buyers')).toMatchObject([{ id: 'coop', archived: true }]);
});

test('a crop is offered its usual weight, and a field keeps its landlord and share', async ({
  ownerPage: page,
  farm: { owner },
}) => {
  await tab(page, 'Settings').click();
  await button(page, /^Crops/).click();
  await button(page, 'Add crop').click();
  await fill(page, { Name: 'Oats' });
  await expect(field(page, 'Pounds in a bushel')).toHaveValue('32');
  await button(page, 'Save crop').click();
  await expect(shown(page, 'In use')).toContainText('Oats32 lbs/bu');
  await button(page, 'Back').click();

  await button(page, /^Fields/).click();
  await button(page, 'Add field').click();
  await fill(page, { Name: 'Section 14', Acres: '38.5', Landlord: 'The trust', 'Landlord’s share': '140' });
  await button(page, 'Save field').click();
  await expect(field(page, 'Landlord’s share')).toHaveAccessibleDescription(/0–100%/);
  await expectAccessible(page);
  await fill(page, { 'Landlord’s share': '40%' });
  await button(page, 'Save field').click();
  await expect(seen(page, '38.5 acres · 40% to The trust')).toBeVisible();
  await expect.poll(() => owner.list('/fields')).toMatchObject([{ acres: 38.5, landlordSharePct: 40 }]);
});

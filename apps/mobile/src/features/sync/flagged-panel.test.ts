import { OWNER, TestFarm } from '@grain/ledger/testing';

import { flaggedSetup } from './flagged-panel';

it.each([
  ['checks', '/payments/1'],
  ['lots', '/payments/elevator'],
  ['plantings', '/settings/plantings'],
])('leads from a late change to %s to its page', async (recordTable, href) => {
  const farm = new TestFarm();
  const flags = [{ code: 'past_year', message: 'Someone changed a past year’s figures.' }];
  farm.load('lateChanges', [{ id: 'late', recordTable, recordId: '1', title: 'It', flags, flagged: true }]);
  expect(await flaggedSetup(farm, OWNER)).toMatchObject([{ href }]);
});

import { expect, it } from 'vitest';
import { addTicket, farmWithCorn, move } from '../testing';
import { recordSpan } from './span';

it('opens on the last harvest, though old crop was hauled since', async () => {
  const farm = await farmWithCorn();
  await farm.must(move('old', { binId: 'bin', type: 'in', bushels: 1000, date: '2025-10-10' }));
  await farm.must(addTicket('1', { binId: 'bin', date: '2026-12-03' }));
  expect(farm.row('tickets', '1').cropYear).toBe(2025);
  expect(await recordSpan(farm, '2027-01-06')).toMatchObject({
    lastCropYear: 2026,
    lastHarvestDay: '2026-10-01',
  });
});

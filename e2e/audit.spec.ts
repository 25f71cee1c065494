import path from 'node:path';

import { button, choose, expect, expectAccessible, fill, pick, seen, tab, test } from './support';

const fixture = (name) => path.join(import.meta.dirname, '../packages/reader/fixtures', name);

/** The loads on settlement.pdf, and 32250, which it leaves off. 32256 is 10 bu more than it pays on. */
const LOADS = [
  ['32186', '2026-09-29', 814.35, 11.1225],
  ['32238', '2026-10-01', 832.62, 11.1225],
  ['32250', '2026-10-01', 800, 11.05],
  ['32256', '2026-10-01', 868.7, 11.05],
  ['32999', '2026-09-30', 886.85, 11.05],
] as const;

test("a buyer's PDF and a photo of it are audited, and a row is matched by hand", async ({
  farm,
  openDevice,
}) => {
  test.slow();
  const { id: buyerId } = await farm.owner.post('/buyers', { name: 'Vesper Grove Grain' });
  for (const [ticketNo, date, netBushels, unitPrice] of LOADS) {
    await farm.owner.post('/tickets', {
      ticketNo,
      date,
      netBushels,
      unitPrice,
      buyerId,
      crop: 'soybeans',
      status: 'reviewed',
    });
  }
  const page = await openDevice(farm.owner);
  await tab(page, 'Payments').click();
  await button(page, 'Enter a check').click();
  await pick(page, 'Read its sheet');
  const give = async (label, name) => {
    const choosing = page.waitForEvent('filechooser');
    await button(page, label).click();
    await (await choosing).setFiles(fixture(name));
  };

  // 800 and 886.85 bu at $11.05 are $18,639.69, and 10 bu are $110.50.
  const verdict = '2 of 8 agree; 2 tickets are missing, $18,639.69; ticket 32256 is paid short, $110.50';
  await give('Choose photos', 'settlement.jpg');
  await expect(seen(page, verdict)).toBeVisible({ timeout: 180_000 });
  await button(page, 'Back').click();
  await give('Choose a file', 'settlement.pdf');
  await expect(seen(page, verdict)).toBeVisible();
  await expectAccessible(page);

  await seen(page, 'Ticket 32264').click();
  await choose(page, 'It pays', 'Ticket 32999');
  await button(page, 'Use these figures').click();
  await expect(seen(page, '3 of 7 agree; ticket 32250 is missing, $8,840.00')).toBeVisible();
  await fill(page, { 'Check total': '45035.78' });
  await expect(
    seen(page, 'The check is $1,000.00 less than its loads and named charges come to.'),
  ).toBeVisible();
});

import { execFileSync } from 'node:child_process';

import { button, expect, fill, shown, signIn, test } from './support';
import { print } from './support/printing';
import { seedSeason } from './support/season';

/** Poppler gives only what lies on the paper, so a column that runs off its edge is missing here. */
function pagesOf(pdf: Buffer): string[] {
  return execFileSync('pdftotext', ['-raw', '-', '-'], { input: pdf, encoding: 'utf8' })
    .split('\f')
    .slice(0, -1);
}

/** A cell may wrap anywhere. */
const squeezed = (text: string): string => text.replace(/\s/g, '').toLowerCase();

test('every report’s PDF holds its figures and each cell, on numbered pages, and none of the app', async ({
  page,
  farm,
}) => {
  await seedSeason(farm.owner);
  const field = await farm.owner.post('/fields', {
    name: 'Creek',
    acres: 5,
    landlord: 'Ash Trust',
    landlordSharePct: 50,
  });
  const load = await farm.owner.patch('/tickets/T03', { fieldId: field.id });
  await signIn(page, farm.owner);
  await page.goto('/reports');

  const reports = shown(page, 'reports').getByRole('button');
  await expect(reports.nth(5)).toBeVisible();
  for (const report of await reports.all()) {
    const [name] = (await report.innerText()).split('\n');
    await test.step(name!, async () => {
      await report.click();
      if (name === 'A day of harvest') await fill(page, { Day: load.date });
      await expect(shown(page, 'key-figure').or(shown(page, 'report-line')).first()).toBeVisible();
      const onScreen = await shown(page, 'key-figure').allTextContents();
      const cells = await (await print(page)).locator('th, td').allTextContents();
      const pages = pagesOf(await page.pdf({ preferCSSPageSize: true }));
      const paper = squeezed(pages.join(''));

      expect(cells.filter((cell) => /\d\.\d\d/.test(cell)).length).toBeGreaterThan(1);
      expect([...onScreen, ...cells].filter((text) => !paper.includes(squeezed(text)))).toEqual([]);
      for (const [at, text] of pages.entries()) {
        expect(text).toContain('North Field');
        expect(text).toContain(`Page ${at + 1} of ${pages.length}`);
      }
      expect(pages.join('')).not.toMatch(/Print or save|All saved/);
      await button(page, 'Back').click();
    });
  }
});

test('the browser’s own Print gives the report too', async ({ ownerPage: page, farm }) => {
  await seedSeason(farm.owner);
  await page.goto('/reports');
  await shown(page, 'reports').getByRole('button').first().click();
  await expect(shown(page, 'key-figure').or(shown(page, 'report-line')).first()).toBeVisible();
  const paper = pagesOf(await page.pdf({ preferCSSPageSize: true })).join('');
  expect(paper).toContain('Page 1 of');
  expect(paper).not.toMatch(/Print or save|All saved/);
});

import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildModels } from '@grain/reader/build';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { readOnePaper } from './read-paper';

const fixture = (name) => createRequire(import.meta.url).resolve(`@grain/reader/fixtures/${name}`);
const folder = mkdtempSync(join(tmpdir(), 'grain-paper-'));

beforeAll(() => buildModels());
afterEach(() => vi.restoreAllMocks());
afterAll(() => rmSync(folder, { recursive: true }));

async function printed(...files) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  await readOnePaper(files, { threads: '1' });
  return JSON.parse(log.mock.lastCall![0]);
}

test.each(['settlement.pdf', 'settlement-scan.pdf'])('reads %s', async (name) => {
  const paper = await printed(fixture(name));
  expect(paper).toMatchObject({
    kind: 'settlement',
    date: '2026-10-06',
    reference: '19594',
    amount: 46035.78,
    deductions: 826.2,
    charges: [{ amount: 234.31 }, { amount: 591.89 }],
  });
  expect(paper.rows.map((row) => [row.ticketNo, row.quantity, row.contractNo, row.price])).toEqual([
    ['32186', 814.35, 'P-1536', 11.1225],
    ['32238', 832.62, 'P-1536', 11.1225],
    ['32243', 353.03, 'P-1536', 11.1225],
    ['32243', 482.23, 'P-1655', 11.05],
    ['32256', 858.7, 'P-1655', 11.05],
    ['32264', 886.85, 'P-1655', 11.05],
  ]);
});

test('reads a photo of a contract', async () => {
  expect(await printed(fixture('contract-in-tonnes.jpg'))).toMatchObject({
    kind: 'contract',
    contractNo: '407988',
    crop: 'canola',
    unit: 't',
    quantity: 226.796,
    price: 643.85,
    basis: -47.25,
    futuresMonth: '2027-01',
    endDate: '2026-11-30',
  });
});

test('says why a file cannot be read', async () => {
  const cut = join(folder, 'cut.pdf');
  writeFileSync(cut, readFileSync(fixture('settlement.pdf')).subarray(0, 2000));
  const huge = join(folder, 'huge.pdf');
  writeFileSync(huge, new Uint8Array(26 * 1024 * 1024));
  const refusals = [
    [cut, /damaged/],
    [huge, /larger than 25 MB/],
    [fixture('locked.pdf'), /locked with a password/],
    [fixture('31-pages.pdf'), /more than 30 pages/],
    [import.meta.filename, /isn't a photo/],
  ] as const;
  for (const [file, reason] of refusals) {
    expect(await printed(file)).toEqual({ file, error: expect.stringMatching(reason) });
  }
  await expect(printed('no-such.pdf')).rejects.toThrow('There is no such file');
});

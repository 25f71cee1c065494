import { TestFarm } from '@grain/ledger/testing';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readFile, SHEET_LIMITS, SheetError } from '..';
import { bytesOf, importInto, preview, sample, type Upload } from '../testing/import-into';
import { gridOf, WAYS } from '../testing/saved-as';

const RUNS = { numRuns: Number(process.env.FUZZ_RUNS ?? 50), seed: Number(process.env.FUZZ_SEED ?? 1) };
const xlsx = (await WAYS['a workbook']!(gridOf(sample('tickets')))) as Uint8Array;
const SHEET = 'xl/worksheets/sheet1.xml';

const awkward = fc.oneof(
  fc.constantFrom(
    '',
    '0',
    '-1',
    '1e99',
    '9'.repeat(400),
    '1.234',
    '1,234',
    '(5)',
    '5 kg',
    '2/30/26',
    '31/12/26',
    '99999',
    'Total',
  ),
  fc.constantFrom(
    '"',
    '=1+1',
    '__proto__',
    'constructor',
    '\ud800',
    '🌽',
    'void',
    'Corn',
    '20481',
    '0.001',
    '#REF!',
    'x'.repeat(3000),
  ),
  fc.string(),
);

function spoiledCells(name: string) {
  return fc.array(fc.tuple(fc.nat(), fc.nat(), awkward), { minLength: 1, maxLength: 6 }).map((edits) => {
    const grid = gridOf(sample(name));
    for (const [row, column, text] of edits) grid[row % grid.length]![column % grid[0]!.length] = text;
    return Papa.unparse(grid);
  });
}

function spoiledBytes(good: Uint8Array) {
  return fc
    .tuple(fc.nat(good.length), fc.nat(40), fc.uint8Array({ maxLength: 8 }), fc.boolean())
    .map(([at, cut, put, ends]) =>
      Buffer.concat([good.subarray(0, at), put, good.subarray(ends ? good.length : at + cut)]),
    );
}

async function unlessRefused(work: () => Promise<void>) {
  await work().catch((error) => {
    if (!(error instanceof SheetError)) throw error;
  });
}

test.each([
  ['tickets', 'cells', spoiledCells('tickets')],
  ['contracts', 'cells', spoiledCells('contracts')],
  ['tickets', 'bytes', spoiledBytes(bytesOf(sample('tickets')))],
  ['tickets', 'ZIP', spoiledBytes(xlsx)],
  [
    'tickets',
    'XML',
    spoiledBytes(unzipSync(xlsx)[SHEET]!).map((xml) => zipSync({ ...unzipSync(xlsx), [SHEET]: xml })),
  ],
] as const)('%s with spoiled %s are refused, or saved as previewed and only once', async (kind, _, files) => {
  const holds = (file: Upload) =>
    unlessRefused(async () => {
      const farm = new TestFarm();
      const { rows, added, alreadyThere, skipped, problems } = await importInto(farm, kind, file);
      expect([added + alreadyThere + skipped, farm.rows(kind).size]).toEqual([rows, added]);
      expect(problems.filter(({ outcome }) => outcome === 'skipped').length).toBeGreaterThanOrEqual(skipped);
      expect((await preview(farm, kind, file)).batches).toEqual([]);
    });
  await fc.assert(fc.asyncProperty(files as fc.Arbitrary<Upload>, holds), RUNS);
});

test.each([
  ['', 'This file is empty'],
  ['%PDF-1.7', 'not a CSV or Excel file'],
  [Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0), 'old .xls workbook'],
  [xlsx.subarray(0, 500), 'damaged'],
  ['Ticket,Bushels\n1,5\n"2,5\n3,5', 'Row 3 has a quotation mark'],
])('a file that cannot be read says why (%#)', async (file, why) => {
  await expect(preview(new TestFarm(), 'tickets', file)).rejects.toThrow(why);
});

test('rows keep their numbers and their quoted line ends across the pieces of a long file', async () => {
  const [sheet] = await readFile(bytesOf(`A,B\n${`"${'x'.repeat(90)}\ny",é\n`.repeat(20_000)}`));
  expect(sheet!.rows.at(-1)?.number).toBe(20_001);
  expect(new Set(sheet!.rows.slice(1).map(({ cells }) => cells.join()))).toEqual(
    new Set([`${'x'.repeat(90)}\ny,é`]),
  );
});

test('a file past the limit on rows or columns is refused', async () => {
  const refusal = { code: 'too_large' };
  await expect(
    preview(new TestFarm(), 'tickets', `Ticket,Bushels\n${'1,5\n'.repeat(SHEET_LIMITS.rows + 1)}`),
  ).rejects.toMatchObject(refusal);
  await expect(readFile(bytesOf('a,'.repeat(SHEET_LIMITS.columns + 1)))).rejects.toMatchObject(refusal);
  await expect(readFile(bytesOf(`a,b\n1${','.repeat(2_000_000)}`))).rejects.toThrow('Row 2 does not end');
});

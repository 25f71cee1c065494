import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { findCrop, findTickets, type Member } from '@grain/ledger';
import { OWNER, TestFarm } from '@grain/ledger/testing';
import { findImportTable, type ImportName, type ImportOptions, planImport, planUndo, readFile } from '..';

export type Upload = string | Uint8Array;

export const bytesOf = (file: Upload) => (typeof file === 'string' ? new TextEncoder().encode(file) : file);

export const sample = (name: string) => readFileSync(new URL(`samples/${name}.csv`, import.meta.url), 'utf8');

export async function preview(
  farm: TestFarm,
  kind: ImportName,
  file: Upload,
  options: Partial<ImportOptions> = {},
) {
  const table = findImportTable(await readFile(bytesOf(file)), kind);
  return planImport(farm, kind, table, { actor: OWNER, today: '2026-12-01', ...options });
}

export async function importInto(
  farm: TestFarm,
  kind: ImportName,
  file: Upload,
  options: Partial<ImportOptions> = {},
) {
  const importId = randomUUID();
  const plan = await preview(farm, kind, file, { importId, ...options });
  for (const command of plan.batches.flat())
    await farm.must(command, { actor: (options.actor ?? OWNER) as Member });
  return { ...plan, importId };
}

export async function undo(farm: TestFarm, { importId }: { importId: string }) {
  const plan = await planUndo(farm, importId, { actor: OWNER, today: '2026-12-01' });
  for (const command of plan.batches.flat()) await farm.must(command);
  return plan;
}

/** What a file comes to in an empty farm, oldest first, with names in place of ids. */
export async function resultOf(kind: ImportName, file: Upload, options?: Partial<ImportOptions>) {
  const farm = new TestFarm();
  const { problems } = await importInto(farm, kind, file, options);
  const named = async <
    Row extends { id: string; entry: number; buyerId: string | null; crop: string | null },
  >(
    rows: Row[],
  ) =>
    Promise.all(
      rows.map(async ({ id: _id, entry: _entry, buyerId, ...row }) => ({
        ...row,
        buyer: buyerId && farm.row('buyers', buyerId).name,
        crop: row.crop && (await findCrop(farm, row.crop))?.name,
      })),
    );
  return {
    problems: problems.map(({ row, outcome, message }) => `${row} ${outcome}: ${message}`),
    tickets: await named((await findTickets(farm, {})).reverse()),
    contracts: await named(await farm.range('contracts', { index: 'byEndDate' })),
  };
}

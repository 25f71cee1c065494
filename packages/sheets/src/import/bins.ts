import { type Bin, first, formatBushels, nameKeyOf } from '@grain/ledger';
import type { Fields } from '../reading/field';
import type { ReadRow } from '../reading/read-rows';
import {
  type ImportKind,
  type ImportWork,
  problemsIn,
  type RowResult,
  skipped,
  unfound,
} from './import-kind';
import { binFinder, binKeyOf } from './bin-names';
import { reconcile, together } from './reconcile';
import { liveId } from './steps';
import { OPENING_NOTE, openingCountId } from './opening-balance';
import { ARCHIVED, CROP, isYes, LBS_PER_BU, RECORD_ID } from './shared-fields';

const BIN_FIELDS = {
  name: { label: 'Bin', kind: 'text', names: ['bin', 'bin name', 'name', 'bin no', 'storage'] },
  capacityBu: {
    label: 'Capacity',
    kind: 'bushels',
    names: ['capacity', 'capacity bu', 'size', 'size bushels', 'holds'],
  },
  crop: CROP,
  measuredBu: {
    label: 'Bushels in it',
    kind: 'bushels',
    names: [
      'bushels',
      'current bu',
      'on hand',
      'bushels on hand',
      'on hand bushels',
      'opening balance',
      'opening bushels',
      'balance',
      'inventory',
      'current content',
      'current contents',
      'current inventory',
      'current amount',
      'current quantity',
      'current level',
      'bushels in bin',
      'in bin',
      'stored',
      'quantity',
    ],
    vague: { names: ['content', 'contents', 'amount', 'current', 'level'], range: [101, Infinity] },
  },
  date: { label: 'As of', kind: 'day', names: ['as of', 'date', 'as of date', 'measured on'] },
  lbsPerBu: LBS_PER_BU,
  archived: ARCHIVED,
  id: RECORD_ID,
} as const satisfies Fields;

type BinRow = ReadRow<typeof BIN_FIELDS>;

/** As a count, it leaves the balance alone when older tickets from this bin are entered later. */
async function openBin(
  { dryRun }: ImportWork,
  row: BinRow,
  bin: Bin,
  crop: string | null,
): Promise<RowResult> {
  const [{ measuredBu }, date] = [row.values, row.values.date ?? dryRun.importer.today];
  if (!measuredBu && (measuredBu === null || crop)) return { outcome: 'there' };
  const id = await liveId(dryRun.farm, 'movements', openingCountId(bin.id));
  const opening = await dryRun.farm.get('movements', id);
  if (opening && opening.measuredBu !== measuredBu && row.values.id === null) {
    const message = `${bin.name} was opened with ${formatBushels(opening.measuredBu ?? 0)} bu. Count it on its own page, or undo that import`;
    return { outcome: 'there', problems: [row.about('measuredBu', message)] };
  }
  // A bin that has a balance of its own is past opening.
  if (opening || (await first(dryRun.farm, 'movements', { index: 'byStatus', key: [bin.id, 'applied'] })))
    return { outcome: 'there' };

  const count = { id, binId: bin.id, type: 'adjust', measuredBu, crop, date, note: OPENING_NOTE };
  const counted = await dryRun.add({ name: 'bin.move', input: count }, { uses: [crop] });
  if (!counted.ok) return skipped(...problemsIn(row, counted.refusal));
  return {
    outcome: 'updated',
    problems: [],
    name: bin.name,
    lines: [{ label: OPENING_NOTE, from: '', to: `${formatBushels(measuredBu)} bu` }],
  };
}

async function begin(work: ImportWork): Promise<(row: BinRow, id: string) => Promise<RowResult>> {
  const { farm, lists, dryRun } = work;
  const binNamed = await binFinder(farm);
  const inFile = new Map<string, number>();

  return async (row, id) => {
    const { capacityBu, measuredBu, date, lbsPerBu, archived } = row.values;
    const isExported = row.values.id !== null;
    const name =
      !isExported && /^#?\d+$/.test(row.values.name ?? '') ? `Bin ${row.values.name}` : row.values.name;
    const earlierRow = inFile.get(binKeyOf(name ?? ''));
    if (name && earlierRow && !isExported)
      return skipped(row.about('name', `Row ${earlierRow} has this bin too`));
    inFile.set(binKeyOf(name ?? ''), row.number);
    if (row.problems.length > 0) return skipped(...row.problems);
    const crop = await lists.crop(
      /^empty$/i.test(row.values.crop ?? '') ? null : row.values.crop,
      lbsPerBu,
      isExported,
    );
    if (crop.problem) return skipped(...unfound(row, { crop }));

    const stored = (await dryRun.farm.get('bins', id)) ?? binNamed(name);
    if (stored) {
      const updated = await reconcile(work, row, { table: 'bins', stored, name, wanted: { capacityBu } });
      return updated.outcome === 'skipped' || !measuredBu
        ? updated
        : together(updated, await openBin(work, row, stored, crop.id));
    }
    const changes = { name, capacityBu, crop: crop.id, archived: isYes(archived) };
    const made = await dryRun.add(
      { name: 'bin.save', input: { id, isNew: true, changes } },
      { uses: [crop.id] },
    );
    if (!made.ok) return skipped(...problemsIn(row, made.refusal));
    const opened = await openBin(work, row, (await dryRun.farm.get('bins', id)) as Bin, crop.id);
    const bushels = opened.outcome === 'updated' ? measuredBu : 0;
    return {
      outcome: 'saved',
      problems: opened.problems ?? [],
      added: { id, name, date, buyer: null, crop: crop.id, bushels, status: 'new' },
    };
  };
}

export const binImport: ImportKind<typeof BIN_FIELDS> = {
  table: 'bins',
  permission: 'owner',
  fields: BIN_FIELDS,
  needs: [['name'], ['capacityBu', 'measuredBu']],
  facts: ({ name }) => [nameKeyOf(name ?? '')],
  begin,
};

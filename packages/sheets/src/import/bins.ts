import { first, nameKeyOf } from '@grain/ledger';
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

async function begin({
  farm,
  lists,
  dryRun,
}: ImportWork): Promise<(row: BinRow, id: string) => Promise<RowResult>> {
  const named = new Map(
    (await farm.range('bins', { index: 'all' })).map((bin) => [nameKeyOf(bin.name), bin]),
  );

  const inFile = new Map<string, number>();

  return async (row, rowId) => {
    const { name, capacityBu, measuredBu, lbsPerBu, archived } = row.values;
    const known = (await dryRun.farm.get('bins', rowId)) ?? named.get(nameKeyOf(name ?? ''));
    const id = known?.id ?? rowId;
    const earlierRow = inFile.get(nameKeyOf(name ?? ''));
    if (name && earlierRow && row.values.id === null)
      return skipped(row.about('name', `Row ${earlierRow} has this bin too`));
    inFile.set(nameKeyOf(name ?? ''), row.number);
    // A bin that has a balance of its own is past opening.
    const isOpened = await first(dryRun.farm, 'movements', { index: 'byStatus', key: [id, 'applied'] });
    const wasOpened = await dryRun.farm.get('movements', openingCountId(id));
    if (isOpened || wasOpened) return { outcome: 'there' };
    if (row.problems.length > 0) return skipped(...row.problems);
    if (known && !measuredBu) return { outcome: 'there' };
    const crop = await lists.crop(
      /^empty$/i.test(row.values.crop ?? '') ? null : row.values.crop,
      lbsPerBu,
      row.values.id !== null,
    );
    if (crop.problem) return skipped(...unfound(row, { crop }));

    const uses = [crop.id];
    const changes = { name, capacityBu, crop: crop.id, archived: isYes(archived) };
    const made = known
      ? undefined
      : await dryRun.add({ name: 'bin.save', input: { id, isNew: true, changes } }, { uses });
    if (made && !made.ok) return skipped(...problemsIn(row, made.refusal));

    // As a count, it leaves the balance alone when older tickets from this bin are entered later.
    const date = row.values.date ?? dryRun.importer.today;
    const count = {
      id: openingCountId(id),
      binId: id,
      type: 'adjust',
      measuredBu,
      crop: crop.id,
      date,
      note: OPENING_NOTE,
    };
    const isCounted = Boolean(measuredBu) || (measuredBu === 0 && !crop.id);
    const counted = isCounted ? await dryRun.add({ name: 'bin.move', input: count }, { uses }) : undefined;
    const problems = counted && !counted.ok ? problemsIn(row, counted.refusal) : [];
    if (known && problems.length > 0) return skipped(...problems);
    const bushels = counted?.ok ? measuredBu : 0;
    return {
      outcome: 'saved',
      problems,
      added: { id, name, date, buyer: null, crop: crop.id, bushels, status: known ? 'counted' : 'new' },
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

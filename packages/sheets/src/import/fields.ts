/** One row a field, or with a crop, one a planting. */
import { defaultCropYear, findCrop, plantingId } from '@grain/ledger';
import type { Fields } from '../reading/field';
import type { ReadRow } from '../reading/read-rows';
import { cropYearOf } from './crop-year';
import {
  type ImportKind,
  type ImportWork,
  problemsIn,
  type RowResult,
  skipped,
  unfound,
} from './import-kind';
import { reconcile, together } from './reconcile';
import { idFor } from './row-ids';
import { CROP, CROP_YEAR, FIELD } from './shared-fields';

const FIELD_FIELDS = {
  field: { ...FIELD, names: [...FIELD.names, 'name'] },
  acres: {
    label: 'Acres',
    kind: 'acres',
    names: [
      'planted acres',
      'acres',
      'tillable acres',
      'crop acres',
      'field acres',
      'total acres',
      'area',
      'area acres',
      'area ac',
      'ac',
    ],
  },
  crop: CROP,
  cropYear: { ...CROP_YEAR, names: [...CROP_YEAR.names, 'year', 'season'] },
  expectedYield: {
    label: 'Expected yield',
    kind: 'percent',
    names: [
      'expected yield',
      'yield goal',
      'target yield',
      'estimated yield',
      'est yield',
      'expected bushels acre',
      'aph',
    ],
  },
  landlord: {
    label: 'Landlord',
    kind: 'text',
    names: ['landlord', 'landowner', 'land owner', 'landlord name'],
  },
  landlordSharePct: {
    label: 'Landlord’s share',
    kind: 'percent',
    names: ['landlord share', 'landlords share', 'landlord s share', 'landowner share'],
  },
  insuranceUnit: { label: 'Insurance unit', kind: 'code', names: ['insurance unit', 'unit no', 'unit'] },
} as const satisfies Fields;

type FieldRow = ReadRow<typeof FIELD_FIELDS>;

async function begin(work: ImportWork): Promise<(row: FieldRow) => Promise<RowResult>> {
  const { lists, dryRun } = work;
  /** By the id of a field or planting. */
  const firstRows = new Map<string, number>();

  async function saveField(row: FieldRow, id: string, isNew: boolean): Promise<RowResult> {
    const { field: name, acres, landlord, landlordSharePct, insuranceUnit, crop } = row.values;
    const stored = await dryRun.farm.get('fields', id);
    // Beside a crop, the acres are the planting's, and may be only part of a field whose own are known.
    const wanted = { acres: crop && stored?.acres ? null : acres, landlord, landlordSharePct, insuranceUnit };
    if (stored && !isNew) return reconcile(work, row, { table: 'fields', stored, name, wanted });
    const attempt = await dryRun.add(
      { name: 'field.save', input: { id, isNew: false, changes: wanted } },
      { uses: [id] },
    );
    if (!attempt.ok) return skipped(...problemsIn(row, attempt.refusal));
    return {
      outcome: 'saved',
      problems: [],
      added: { id, name, date: null, buyer: null, crop: null, bushels: null, status: 'new' },
    };
  }

  async function savePlanting(row: FieldRow, fieldId: string, crop: string): Promise<RowResult> {
    const { field: name, acres, expectedYield } = row.values;
    const cropName = (await findCrop(dryRun.farm, crop))?.name ?? '';
    const cropYear = Number(cropYearOf(row.values) ?? defaultCropYear(cropName, dryRun.importer.today));
    if (!cropYearOf(row.values)) work.notes.add(`${cropName} with no crop year is taken for ${cropYear}.`);
    const id = plantingId({ fieldId, cropYear, crop });
    if (firstRows.has(id))
      return skipped(row.about('crop', `Row ${firstRows.get(id)} has this planting too`));
    firstRows.set(id, row.number);
    const stored = await dryRun.farm.get('plantings', id);
    if (stored)
      return reconcile(work, row, { table: 'plantings', stored, name, wanted: { acres, expectedYield } });

    const changes = { fieldId, cropYear, crop, ...(acres !== null && { acres }), expectedYield };
    const attempt = await dryRun.add(
      { name: 'planting.save', input: { id: idFor(id), isNew: true, changes } },
      { uses: [crop] },
    );
    if (!attempt.ok) return skipped(...problemsIn(row, attempt.refusal));
    return {
      outcome: 'saved',
      problems: [],
      added: { id, name, date: null, buyer: null, crop, bushels: null, status: 'new' },
    };
  }

  return async (row) => {
    if (row.problems.length > 0) return skipped(...row.problems);
    const [field, crop] = [
      await lists.field(row.values.field),
      await lists.crop(row.values.crop, null, false),
    ];
    const unknown = unfound(row, { field, crop });
    if (!field.id || unknown.length > 0) return skipped(unknown[0] ?? { message: 'Enter the field’s name' });

    const firstRow = firstRows.get(field.id);
    if (firstRow && !crop.id) return skipped(row.about('field', `Row ${firstRow} has this field too`));
    const saved: RowResult = firstRow
      ? { outcome: 'there' }
      : await saveField(row, field.id, dryRun.isOffered(field.id));
    if (saved.outcome === 'skipped') return saved;
    firstRows.set(field.id, firstRow ?? row.number);
    if (!crop.id) return saved;
    const planted = await savePlanting(row, field.id, crop.id);
    return planted.outcome === 'saved' ? together(planted, saved) : together(saved, planted);
  };
}

export const fieldImport: ImportKind<typeof FIELD_FIELDS> = {
  table: 'fields',
  permission: 'finance',
  fields: FIELD_FIELDS,
  needs: [['field'], ['acres', 'expectedYield', 'landlord', 'insuranceUnit']],
  facts: () => [],
  begin,
};

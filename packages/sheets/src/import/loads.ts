/** Loads that went from a field into the farm's own bins, as a grain cart or a farm scale lists them. */
import { findCrop, formatBushels, formatDay, itemByName, type Movement, nameKeyOf } from '@grain/ledger';
import type { Fields, Values } from '../reading/field';
import type { ReadRow } from '../reading/read-rows';
import { binFinder, binKeyOf } from './bin-names';
import { cropYearOf } from './crop-year';
import {
  type ImportKind,
  type ImportWork,
  problemsIn,
  remarksOf,
  type RowResult,
  skipped,
  unfound,
} from './import-kind';
import { judgeLoadColumns } from './load-columns';
import { paidBushelsOf, type Weights, weightsOf } from './load-size';
import { CROP, CROP_YEAR, FIELD, NOTE, SHRINK_COLUMNS, STATUS } from './shared-fields';
import { liveId } from './steps';
import { TICKET_COLUMNS } from './ticket-fields';
import { meaningOf } from './ticket-status';

const { date, grossLbs, tareLbs, netLbs, moisturePct, netBushels, truck } = TICKET_COLUMNS;

const LOAD_FIELDS = {
  bin: {
    label: 'Into bin',
    kind: 'text',
    names: ['bin', 'bin no', 'bin name', 'to bin', 'destination', 'to', 'storage'],
    groupNames: ['bin'],
  },
  date,
  crop: CROP,
  field: { ...FIELD, names: [...FIELD.names, 'from', 'source', 'origin'] },
  grossLbs,
  tareLbs,
  netLbs,
  moisturePct,
  netBushels: { ...netBushels, label: 'Dry bushels' },
  ...SHRINK_COLUMNS,
  truck,
  cropYear: CROP_YEAR,
  note: NOTE,
  status: STATUS,
  // A list of all a bin's movements has these, and only some of its rows are loads from a field.
  type: { label: 'Type', kind: 'text', names: ['type', 'movement type'] },
  fromBin: { label: 'From bin', kind: 'text', names: ['from bin'] },
} as const satisfies Fields;

type LoadRow = ReadRow<typeof LOAD_FIELDS>;
type Load = Pick<Movement, 'binId' | 'date' | 'netLbs' | 'moisturePct' | 'fieldId' | 'truck'> & {
  bushels: number | null;
};

const NO_LOAD = /^(out|transfer|adjust|count|sale|remov)/i;

/** The ledger works out dry bushels from pounds and moisture. A file's own count only where it gives no moisture. */
function sizeOf(values: Values<typeof LOAD_FIELDS>, lbsPerBu?: number): Weights & { bushels: number | null } {
  const [weights, bushels] = [weightsOf(values), paidBushelsOf(values, lbsPerBu)];
  const isWeighed = weights.netLbs !== null && (Boolean(values.moisturePct) || bushels === null);
  return isWeighed ? { ...weights, bushels: null } : { grossLbs: null, tareLbs: null, netLbs: null, bushels };
}

function differences(load: Load, stored: Movement): string[] {
  const held = { ...stored, binId: stored.wetBinId === load.binId ? load.binId : stored.binId };
  return (Object.keys(load) as (keyof Load)[]).filter(
    (name) => load[name] !== null && load[name] !== held[name],
  );
}

async function begin(work: ImportWork): Promise<(row: LoadRow, id: string) => Promise<RowResult>> {
  const { farm, lists, dryRun, claimed, earlier } = work;
  const binNamed = await binFinder(farm);
  const days = new Map<string, Movement[]>();
  let leftOver: Movement[] | undefined;

  /** A bare number under From is more likely a field's than Bin 1. */
  async function isBin(source: string | null): Promise<boolean> {
    return (
      /\D/.test(source ?? '') &&
      Boolean(binNamed(source)) &&
      !(await itemByName(farm, 'fields', source ?? ''))
    );
  }

  /** A load that was typed, or that came in another file. */
  async function twinOf(load: Load): Promise<Movement | undefined> {
    const { date } = load;
    if (!days.has(date)) {
      const all = await farm.range('movements', { index: 'byDate', from: date, to: date });
      days.set(
        date,
        all.filter(({ id, type, status }) => type === 'in' && status !== 'void' && !claimed.has(id)),
      );
    }
    const isTwin = (stored: Movement): boolean =>
      !differences(load, stored).some((name) => ['binId', 'netLbs', 'bushels'].includes(name));
    return days.get(date)?.find((stored) => !claimed.has(stored.id) && isTwin(stored));
  }

  async function correctedBy(load: Load): Promise<Movement | undefined> {
    leftOver ??= await earlier.leftOver('movements', claimed);
    return leftOver.find(
      (stored) =>
        stored.status !== 'void' && !claimed.has(stored.id) && differences(load, stored).length === 1,
    );
  }

  return async (row, rowId) => {
    const { values } = row;
    if (row.problems.length > 0) return skipped(...row.problems);
    if (meaningOf(values.status) === 'void')
      return skipped(row.about('status', 'A void load is not brought in'));
    if (NO_LOAD.test(values.type ?? '') || values.fromBin || (await isBin(values.field)))
      return skipped({ message: 'This is not a load from a field. Log it on the bin’s own page' });
    const bin = binNamed(values.bin);
    if (!bin)
      return skipped(
        row.about(
          'bin',
          values.bin ? 'The farm has no such bin. A load to a buyer is a ticket' : 'Name the bin',
        ),
      );
    if (!values.date) return skipped({ message: 'Enter the date' });
    const [field, crop] = [await lists.field(values.field), await lists.crop(values.crop, null, false)];
    const unknown = unfound(row, { field, crop });
    if (unknown.length > 0) return skipped(...unknown);

    const { grossLbs, tareLbs, ...size } = sizeOf(
      values,
      (await findCrop(dryRun.farm, crop.id ?? bin.crop ?? ''))?.standardLbsPerBu,
    );
    const load = {
      binId: bin.id,
      date: values.date,
      ...size,
      moisturePct: values.moisturePct || null,
      fieldId: field.id,
      truck: values.truck,
    };
    const id = await liveId(dryRun.farm, 'movements', rowId);
    const known =
      (await dryRun.farm.get('movements', id)) ?? (await twinOf(load)) ?? (await correctedBy(load));
    claimed.add(known?.id ?? id);
    // A driver who typed the load may have named its field or truck otherwise, or not at all.
    const isSame =
      known && (differences(load, known).length === 0 || !(await earlier.isAsImported('movements', known)));
    if (isSame || known?.status === 'void') return { outcome: 'there' };
    // A movement is never edited.
    if (known) {
      const held = `${formatBushels(known.bushels)} bu on ${formatDay(known.date)}`;
      return skipped({
        message: `The farm has this load with other figures: ${held}. To correct it, undo its import and import again`,
      });
    }

    const input = {
      ...load,
      id,
      type: 'in',
      grossLbs,
      tareLbs,
      crop: crop.id,
      cropYear: cropYearOf(values),
      note: values.note,
    };
    const attempt = await dryRun.add({ name: 'bin.move', input }, { uses: [field.id, crop.id] });
    if (!attempt.ok) return skipped(...problemsIn(row, attempt.refusal));
    const { date, crop: heldCrop, bushels, status } = (await dryRun.farm.get('movements', id)) as Movement;
    const added = { id, name: bin.name, date, buyer: values.field, crop: heldCrop, bushels, status };
    return { outcome: 'saved', problems: remarksOf(attempt.remarks), added };
  };
}

export const loadImport: ImportKind<typeof LOAD_FIELDS> = {
  table: 'movements',
  permission: 'member',
  fields: LOAD_FIELDS,
  needs: [['date'], ['netBushels', 'netLbs', 'grossLbs', 'paidLbs']],
  judge: judgeLoadColumns,
  facts: (values) => [
    binKeyOf(values.bin ?? ''),
    values.date,
    nameKeyOf(values.field ?? ''),
    weightsOf(values).netLbs ?? values.netBushels,
  ],
  begin,
};

import {
  exact,
  type FarmReader,
  type FieldLoad,
  formatBushels,
  productionOf,
  type Yield,
} from '@grain/ledger';

import { type Names, readNames } from '@/features/lists';
import {
  bushelsColumn,
  bushelsFigure,
  type ColumnOf,
  type Report,
  type Section,
  section,
} from '@/features/report-page';

import { loadName } from './load-words';

const NO_FIELD = 'No field named';

/** Bushels of different crops are not added up, and neither are the acres that two crops share. */
const YIELD_COLUMNS: ColumnOf<Yield>[] = [
  { title: 'Acres', kind: 'number', value: (row) => row.acres },
  { title: 'Into bins', kind: 'bushels', value: (row) => row.toBinsBu },
  { title: 'To buyers', kind: 'bushels', value: (row) => row.toBuyersBu },
  { title: 'Bushels', kind: 'bushels', lead: true, value: (row) => row.bushels },
  { title: 'Bu an acre', kind: 'number', decimals: 1, value: (row) => row.buPerAcre },
];

function loadSection(crop: string, loads: FieldLoad[], names: Names): Section {
  const traced = loads.map((load) => ({ ...load, ticketIds: load.ticket ? [load.ticket.id] : [] }));
  return section(`${names.crop(crop)}, load by load`, traced, [
    { title: 'Load', value: (load) => loadName(load, names) },
    { title: 'Crop', under: true, value: (load) => names.crop(load.crop) },
    { title: 'Field', under: true, value: ({ field }) => field?.name ?? NO_FIELD },
    {
      title: 'Unit',
      under: true,
      value: ({ field }) => (field?.insuranceUnit ? `Unit ${field.insuranceUnit}` : null),
    },
    { title: 'Date', kind: 'day', value: (load) => load.date },
    { title: 'Gross lbs', kind: 'pounds', value: ({ ticket }) => ticket?.grossLbs ?? null },
    { title: 'Tare lbs', kind: 'pounds', value: ({ ticket }) => ticket?.tareLbs ?? null },
    { title: 'Net lbs', kind: 'pounds', value: ({ ticket }) => ticket?.netLbs ?? null },
    { title: 'Moisture %', kind: 'number', decimals: 1, value: ({ ticket }) => ticket?.moisturePct ?? null },
    bushelsColumn('Bushels', (load) => load.bushels, { lead: true }),
  ]);
}

export async function productionReport(farm: FarmReader, cropYear: number): Promise<Report> {
  const names = await readNames(farm);
  const { crops, units, fields, loads } = await productionOf(farm, cropYear);
  const crop: ColumnOf<Yield> = { title: 'Crop', value: (row) => names.crop(row.crop) };
  const unplacedBu = exact.sumOf(fields, (row) => (row.field ? 0 : row.bushels));
  return {
    title: 'Production and yield',
    period: `${cropYear} crop`,
    figures: crops.map((row) => bushelsFigure(names.crop(row.crop), [row], ({ bushels }) => bushels)),
    cautions:
      unplacedBu > 0
        ? [
            `${formatBushels(unplacedBu)} bu name no field, so they have no yield. A load hauled out of a bin must name that bin, or it is counted twice.`,
          ]
        : [],
    sections: [
      section('By crop', crops, [crop, ...YIELD_COLUMNS]),
      section('By insurance unit', units.some((row) => row.insuranceUnit) ? units : [], [
        { title: 'Unit', value: (row) => row.insuranceUnit ?? 'No unit' },
        crop,
        ...YIELD_COLUMNS,
      ]),
      section('By field', fields.some((row) => row.field) ? fields : [], [
        { title: 'Field', value: ({ field }) => field?.name ?? NO_FIELD },
        crop,
        ...YIELD_COLUMNS,
      ]),
      ...crops.map((row) =>
        loadSection(
          row.crop,
          loads.filter((load) => load.crop === row.crop),
          names,
        ),
      ),
    ],
    empty:
      'Nothing was harvested for this crop year. Log grain into a bin, or save a ticket hauled from the field.',
    notes: [
      'A supporting record for crop insurance, kept by the farm. Bushels are as ticketed or logged, with no further adjustment for moisture or quality, and include any landlord’s share.',
      'Each bushel is counted once: going into a bin, or going straight to a buyer. Loads out of bins, transfers and opening balances are left out.',
    ],
    signed: true,
  };
}

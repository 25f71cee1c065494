import {
  countOf,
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
const HARVEST_COLUMNS: ColumnOf<Yield>[] = [
  { title: 'Acres', kind: 'number', value: (row) => row.acres },
  { title: 'Into bins', kind: 'bushels', value: (row) => row.toBinsBu },
  { title: 'To buyers', kind: 'bushels', value: (row) => row.toBuyersBu },
  { title: 'Bushels', kind: 'bushels', lead: true, value: (row) => row.bushels },
  { title: 'Bu an acre', kind: 'number', decimals: 1, value: (row) => row.buPerAcre },
  { title: 'Insurance bu', kind: 'bushels', value: (row) => row.insuranceBu },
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
    { title: 'Gross lbs', kind: 'pounds', value: (load) => load.grossLbs },
    { title: 'Tare lbs', kind: 'pounds', value: (load) => load.tareLbs },
    { title: 'Net lbs', kind: 'pounds', value: (load) => load.netLbs },
    { title: 'Moisture %', kind: 'number', decimals: 1, value: (load) => load.moisturePct },
    bushelsColumn('Bushels', (load) => load.bushels, { lead: true }),
    bushelsColumn('Insurance bu', (load) => load.insuranceBu),
  ]);
}

export async function productionReport(
  farm: FarmReader,
  cropYear: number,
  ownerId?: string,
): Promise<Report & { hasUnplaced: boolean }> {
  const names = await readNames(farm);
  const { crops, units, fields, loads, unplaced } = await productionOf(farm, cropYear, ownerId);
  const share: ColumnOf<Yield> = {
    title: ownerId ? `Share of ${names.owner(ownerId)}` : 'Our share',
    kind: 'bushels',
    value: (row) => row.shareBu,
  };
  const isShared = crops.some(({ bushels, shareBu }) => bushels !== shareBu);
  const yieldColumns = isShared ? [...HARVEST_COLUMNS, share] : HARVEST_COLUMNS;
  const crop: ColumnOf<Yield> = { title: 'Crop', value: (row) => names.crop(row.crop) };
  const unnamedBu = exact.sumOf(fields, (row) => (row.field ? 0 : row.bushels));
  return {
    title: 'Production and yield',
    period: `${cropYear} crop`,
    figures: crops.map((row) => bushelsFigure(names.crop(row.crop), [row], ({ bushels }) => bushels)),
    cautions: [
      unnamedBu > 0 && `${formatBushels(unnamedBu)} bu name no field, so they have no yield.`,
      unplaced.length > 0 &&
        `Left out: ${countOf(unplaced.length, 'load')} that may be from the field or from a bin.`,
    ].filter((caution) => caution !== false),
    hasUnplaced: unplaced.length > 0,
    sections: [
      section('By crop', crops, [crop, ...yieldColumns]),
      section('By insurance unit', units.some((row) => row.insuranceUnit) ? units : [], [
        { title: 'Unit', value: (row) => row.insuranceUnit ?? 'No unit' },
        crop,
        ...yieldColumns,
      ]),
      section('By field', fields.some((row) => row.field) ? fields : [], [
        { title: 'Field', value: ({ field }) => field?.name ?? NO_FIELD },
        crop,
        ...yieldColumns,
      ]),
      section(
        'Field or bin not said',
        unplaced.map((ticket) => ({ ticket, binId: null, ticketIds: [ticket.id] })),
        [
          { title: 'Load', value: (load) => loadName(load, names) },
          { title: 'Crop', under: true, value: ({ ticket }) => names.crop(ticket.crop) },
          { title: 'Date', kind: 'day', value: ({ ticket }) => ticket.date },
          { title: 'Bushels', kind: 'bushels', lead: true, value: ({ ticket }) => ticket.netBushels },
        ],
      ),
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
      'A supporting record for crop insurance, kept by the farm. Bushels are as ticketed or logged, and include any landlord’s share.',
      'Insurance bushels are the scale’s, less 1.2% for each point of moisture over the base, and for corn 2% for each point over 30. A load with no weight or moisture counts as logged. Nothing is taken off for dockage or quality.',
      'Each bushel is counted once: going into a bin, or going straight to a buyer. Loads out of bins, transfers, opening balances and loads whose source is not said are left out.',
    ],
    signed: true,
  };
}

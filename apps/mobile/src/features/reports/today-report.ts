import { type FarmReader, formatDay, harvestDay, type Tally } from '@grain/ledger';

import { readNames } from '@/features/lists';
import { bushelsFigure, type ColumnOf, type Report, section } from '@/features/report-page';

export async function todayReport(farm: FarmReader, day: string): Promise<Report> {
  const names = await readNames(farm);
  const { crops, fields, trucks } = await harvestDay(farm, day);
  const columns: ColumnOf<Tally>[] = [
    { title: 'Crop', under: true, value: ({ crop }) => names.crop(crop) },
    { title: 'Loads', kind: 'number', summed: true, value: ({ loads }) => loads },
    { title: 'Moisture %', kind: 'number', decimals: 1, value: ({ moisturePct }) => moisturePct },
    {
      title: 'Bushels',
      kind: 'bushels',
      lead: true,
      summed: crops.length === 1 || undefined,
      value: (row) => row.bushels,
    },
  ];
  return {
    title: 'A day of harvest',
    period: formatDay(day),
    figures: crops.map((row) => bushelsFigure(names.crop(row.crop), [row], ({ bushels }) => bushels)),
    sections: [
      section('By field', fields, [
        { title: 'Field', value: ({ fieldId }) => names.field(fieldId) || 'No field named' },
        ...columns,
      ]),
      section('By truck', trucks.some(({ truck }) => truck) ? trucks : [], [
        { title: 'Truck', value: ({ truck }) => truck ?? 'No truck named' },
        ...columns,
      ]),
    ],
    empty: 'No load came from the field on this day.',
    notes: [
      'Loads into a bin and loads straight to a buyer. Moisture is the average of those tested, by bushels.',
    ],
  };
}

import { countOf, type FarmReader, groupsOf, landlordStatement, type Owner } from '@grain/ledger';

import { readNames } from '@/features/lists';
import { bushelsColumn, bushelsFigure, type Report, section } from '@/features/report-page';

import { loadName } from './load-words';

export async function landlordReport(
  farm: FarmReader,
  landlord: Owner | undefined,
  cropYear: number,
): Promise<Report> {
  const names = await readNames(farm);
  const { shares, buyers, loads, unnamedTicketIds } = await landlordStatement(
    farm,
    landlord?.id ?? '',
    cropYear,
  );
  const crops = groupsOf(shares, (share) => share.crop).map((ofCrop) => ({ crop: ofCrop[0].crop, ofCrop }));
  const traced = loads.map((load) => ({ ...load, ticketIds: load.ticketId ? [load.ticketId] : [] }));
  return {
    title: landlord ? `Statement for ${landlord.name}` : 'Landlord’s statement',
    period: `${cropYear} crop`,
    figures: crops.flatMap(({ crop, ofCrop }) => [
      bushelsFigure(`${names.crop(crop)} share`, ofCrop, (share) => share.shareBu),
      bushelsFigure(`${names.crop(crop)} still due`, ofCrop, (share) => share.dueBu),
    ]),
    cautions:
      unnamedTicketIds.length > 0
        ? [
            `Left out: ${countOf(unnamedTicketIds.length, 'ticket')} with a landlord’s part that does not say whose it is.`,
          ]
        : [],
    sections: crops.flatMap(({ crop, ofCrop }) => [
      section(`${names.crop(crop)}, by field`, ofCrop, [
        { title: 'Field', value: ({ field }) => field?.name ?? 'Out of the bins, or no field' },
        { title: 'Acres', kind: 'number', value: ({ acres }) => acres },
        bushelsColumn('Harvested', (share) => share.harvestedBu),
        { title: 'Share, %', kind: 'number', value: ({ pct }) => pct },
        bushelsColumn('Your share', (share) => share.shareBu, { lead: true }),
        bushelsColumn('Delivered for you', (share) => share.deliveredBu),
        bushelsColumn('Still due', (share) => share.dueBu),
      ]),
      section(
        `${names.crop(crop)}, by buyer`,
        buyers.filter((buyer) => buyer.crop === crop),
        [
          { title: 'Buyer', value: ({ buyerId }) => names.buyer(buyerId) },
          { title: 'Loads', kind: 'number', value: ({ ticketIds }) => ticketIds.length },
          bushelsColumn('Delivered for you', (buyer) => buyer.deliveredBu, { lead: true }),
        ],
      ),
      section(
        `${names.crop(crop)}, load by load`,
        traced.filter((load) => load.crop === crop),
        [
          { title: 'Load', value: (load) => loadName(load, names) },
          { title: 'Field', under: true, value: ({ field }) => field?.name ?? null },
          {
            title: 'Source',
            under: true,
            value: ({ ticket, binId }) => (ticket && binId ? `Out of ${names.bin(binId)}` : null),
          },
          { title: 'Date', kind: 'day', value: (load) => load.date },
          {
            title: 'Moisture %',
            kind: 'number',
            decimals: 1,
            value: (load) => load.moisturePct,
          },
          bushelsColumn('Harvested', (load) => load.harvestedBu),
          bushelsColumn('Your share', (load) => load.shareBu, { lead: true }),
          bushelsColumn('Delivered for you', (load) => load.deliveredBu),
        ],
      ),
    ]),
    empty: landlord
      ? 'No load of this crop year names one of this landlord’s fields.'
      : 'No field has a landlord yet. Add one under Settings and Fields.',
    notes: [
      'All figures are bushels. Delivered for you is what was put in the landlord’s name at a buyer. Still due is the share less that: grain stored or sold with the farm’s own.',
    ],
  };
}

import { type FarmReader, formatDay, marketPosition, may, type Member } from '@grain/ledger';

import { harvestName, readNames } from '@/features/lists';
import { type ColumnOf, type Report, section } from '@/features/report-page';

interface Choices {
  today: string;
  /** Without one, all of ours. */
  ownerId?: string;
}

export async function marketReport(
  farm: FarmReader,
  viewer: Member,
  { today, ownerId }: Choices,
): Promise<Report> {
  const names = await readNames(farm);
  const positions = (await marketPosition(farm, viewer, ownerId)).map((each) => ({ ...each, ticketIds: [] }));
  type Column = ColumnOf<(typeof positions)[number]>;
  const crop: Column = { title: 'Crop', value: (position) => harvestName(position, names) };
  const leftToSell: Column = {
    title: 'Left to sell',
    kind: 'bushels',
    lead: true,
    value: (each) => each.leftToSellBu,
  };
  const price: Column = {
    title: 'Average price',
    kind: 'price',
    decimals: 4,
    value: (each) => each.averagePrice,
  };
  const others: Column = { title: 'Other owners’', kind: 'bushels', value: (each) => each.othersBu };
  return {
    title: ownerId ? `Marketing position of ${names.owner(ownerId)}` : 'Marketing position',
    period: `As of ${formatDay(today)}`,
    figures: [],
    sections: [
      section('Sold so far', positions, [
        crop,
        { title: 'Expected', kind: 'bushels', value: (each) => each.expectedBu },
        { title: 'Sold', kind: 'bushels', value: (each) => each.soldBu },
        { title: 'Sold, %', kind: 'number', value: (each) => each.soldPct },
        ...(may(viewer, 'finance') ? [price] : []),
        leftToSell,
      ]),
      section('Where it is', positions, [
        crop,
        { title: 'On hand', kind: 'bushels', value: (each) => each.onHandBu },
        { title: 'In the field', kind: 'bushels', value: (each) => each.inFieldBu },
        { title: 'To deliver', kind: 'bushels', value: (each) => each.toDeliverBu },
        leftToSell,
        ...(!ownerId && positions.some(({ othersBu }) => othersBu !== 0) ? [others] : []),
      ]),
    ],
    empty: 'Nothing is on hand, growing or promised. Give your plantings an expected yield under Settings.',
    notes: [
      'Left to sell is what is on hand, plus what is still in the field, less what is left to deliver. A planting counts at its expected yield until it is marked harvested.',
      'Sold is what was delivered and sold, plus what is promised on contracts. The average is of the bushels that have a price.',
    ],
  };
}

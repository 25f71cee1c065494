import { buyerReturns, type FarmReader, groupsOf, type Period } from '@grain/ledger';

import { readNames } from '@/features/lists';
import { type Report, section } from '@/features/report-page';

import { periodWords } from './period';

export async function buyersReport(farm: FarmReader, period: Period): Promise<Report> {
  const names = await readNames(farm);
  const crops = groupsOf(await buyerReturns(farm, period), (row) => row.crop);
  return {
    title: 'What buyers really paid',
    period: periodWords(period),
    figures: [],
    sections: crops.map((buyers) =>
      section(names.crop(buyers[0].crop), buyers, [
        { title: 'Buyer', value: ({ buyerId }) => names.buyer(buyerId) },
        { title: 'Scale bushels', kind: 'bushels', value: (row) => row.scaleBu },
        { title: 'Price', kind: 'price', decimals: 4, value: (row) => row.pricePerBu },
        { title: 'Less shrink', kind: 'price', decimals: 4, value: (row) => row.shrinkPerBu },
        { title: 'Less deductions', kind: 'price', decimals: 4, value: (row) => row.deductionsPerBu },
        { title: 'Really paid', kind: 'price', decimals: 4, lead: true, value: (row) => row.cashPerScaleBu },
        { title: 'Days to pay', kind: 'number', value: (row) => row.daysToPay },
      ]),
    ),
    empty: 'No sale that began between these dates has been paid on yet.',
    notes: [
      'Really paid is cash received for each bushel that crossed the scale, over the bushels paid for so far. Wetter loads lose more to shrink and drying, so compare like with like.',
      'Days to pay run from the day a load was both delivered and priced to the day of its check, weighted by bushels. Unpriced and overpaid sales are left out.',
    ],
  };
}

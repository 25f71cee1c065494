import { type Cash, cashByYear, type FarmReader, formatDollars } from '@grain/ledger';

import { readNames } from '@/features/lists';
import { checkName, DEDUCTION_WORDS } from '@/features/payments';
import { type ColumnOf, dollarsColumn, type Report, section } from '@/features/report-page';

/** A lender asks for three to five years. */
const YEARS_COMPARED = 5;

const CASH_COLUMNS: ColumnOf<Cash>[] = [
  dollarsColumn('Before deductions', (row) => row.gross),
  dollarsColumn('Deductions', (row) => row.deductions),
  dollarsColumn('Cash received', (row) => row.cash, { lead: true }),
];

export async function cashReport(farm: FarmReader, year: number): Promise<Report> {
  const names = await readNames(farm);
  const years = await cashByYear(farm, year - YEARS_COMPARED + 1, year);
  const chosen = years.find((each) => each.year === year);
  const {
    gross = 0,
    deductions = 0,
    cash = 0,
    ticketIds = [],
    byKind = [],
    byCrop = [],
    receipts = [],
  } = chosen ?? {};
  return {
    title: 'Cash received',
    period: `Calendar year ${year}`,
    figures: [
      { label: 'Cash received', value: formatDollars(cash), ticketIds },
      { label: 'Deductions', value: formatDollars(deductions), ticketIds },
      { label: 'Before deductions', value: formatDollars(gross), ticketIds },
    ],
    sections: [
      section('By crop', byCrop, [
        { title: 'Crop', value: ({ crop }) => names.crop(crop) || 'No sale' },
        ...CASH_COLUMNS,
      ]),
      section('Deductions by kind', byKind, [
        { title: 'Kind', value: ({ kind }) => DEDUCTION_WORDS[kind] },
        dollarsColumn('Amount', (line) => line.amount, { lead: true }),
      ]),
      section('Year by year', years.some((each) => each !== chosen) ? years : [], [
        { title: 'Year', value: (each) => String(each.year) },
        ...CASH_COLUMNS,
      ]),
      section('Each payment', receipts, [
        { title: 'Payment', value: ({ payment }) => checkName(payment) },
        { title: 'Buyer', under: true, value: ({ payment }) => names.buyer(payment.buyerId) },
        { title: 'Crop', under: true, value: ({ crop }) => names.crop(crop) },
        { title: 'Date', kind: 'day', value: ({ payment }) => payment.date },
        dollarsColumn('Deductions', ({ payment }) => payment.deductions),
        dollarsColumn('Cash received', ({ payment }) => payment.amount, { lead: true }),
      ]),
    ],
    empty: 'No payment is dated in this year.',
    notes: [
      'Money counts in the year of its check, whenever the grain was hauled. Advances are included and void payments are not. A premium is a deduction below zero.',
    ],
  };
}

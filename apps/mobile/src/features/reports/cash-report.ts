import { type Cash, cashByYear, checkName, type FarmReader, formatDollars } from '@grain/ledger';

import { readNames } from '@/features/lists';
import { DEDUCTION_WORDS } from '@/features/payments';
import { type ColumnOf, dollarsColumn, type Report, section } from '@/features/report-page';

/** A lender asks for three to five years. */
const YEARS_COMPARED = 5;

const CASH_COLUMNS: ColumnOf<Cash>[] = [
  dollarsColumn('Before deductions', (row) => row.gross),
  dollarsColumn('Deductions', (row) => row.deductions),
  dollarsColumn('Cash received', (row) => row.cash, { lead: true }),
];

export async function cashReport(farm: FarmReader, year: number, ownerId?: string): Promise<Report> {
  const names = await readNames(farm);
  const years = await cashByYear(farm, year - YEARS_COMPARED + 1, year, ownerId);
  const chosen = years.find((each) => each.year === year);
  const {
    gross = 0,
    deductions = 0,
    cash = 0,
    ticketIds = [],
    byKind = [],
    byCrop = [],
    deposits = [],
  } = chosen ?? {};
  return {
    title: ownerId ? `Cash received by ${names.owner(ownerId)}` : 'Cash received',
    period: `Calendar year ${year}`,
    figures: [
      { label: 'Cash received', value: formatDollars(cash), ticketIds },
      { label: 'Deductions', value: formatDollars(deductions), ticketIds },
      { label: 'Before deductions', value: formatDollars(gross), ticketIds },
    ],
    sections: [
      section('By crop', byCrop, [
        { title: 'Crop', value: ({ crop }) => names.crop(crop) || 'Matches no load' },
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
      section('Each deposit', deposits, [
        { title: 'Check', value: ({ check }) => checkName(check) },
        { title: 'Buyer', under: true, value: ({ check }) => names.buyer(check.buyerId) },
        {
          title: 'Crop',
          under: true,
          value: ({ receipts }) =>
            [...new Set(receipts.flatMap(({ crop }) => crop ?? []))].map(names.crop).join(', '),
        },
        { title: 'Date', kind: 'day', value: ({ check }) => check.date },
        dollarsColumn('Deductions', (row) => row.deductions),
        dollarsColumn('Cash received', (row) => row.cash, { lead: true }),
      ]),
    ],
    empty: 'No check is dated in this year.',
    notes: [
      'Money counts in the year of its check, whenever the grain was hauled. Advances are included and void checks and write-offs are not. A premium is a deduction below zero.',
    ],
  };
}

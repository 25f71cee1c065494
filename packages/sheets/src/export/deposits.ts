/** Deposits as the journal entries that QuickBooks Online imports from a CSV file. */
import { type Deposit, depositsIn, exact, type FarmReader } from '@grain/ledger';
import { v5 } from 'uuid';
import type { ExportColumn, ExportList } from '../files/export-list';
import { asWords, type Names, namesIn } from './names';

/** Names in the chart of accounts. Each crop is a sub-account of `income`, and each deduction of `expense`. */
export interface Accounts {
  bank: string;
  income: string;
  expense: string;
}

/** Where no other is named. */
export const USUAL_ACCOUNTS: Accounts = {
  bank: 'Checking',
  income: 'Grain Sales',
  expense: 'Grain Deductions',
};

export interface JournalLine {
  number: string;
  day: string;
  account: string;
  description: string;
  /** Below zero, it is a credit. */
  debit: number;
}

const COLUMNS: ExportColumn<JournalLine>[] = [
  { title: 'Journal No.', value: (line) => line.number },
  { title: 'Journal Date', value: ({ day }) => `${day.slice(5, 7)}/${day.slice(8)}/${day.slice(0, 4)}` },
  { title: 'Account Name', value: (line) => line.account },
  { title: 'Description', value: (line) => line.description },
  { title: 'Debits', kind: 'dollars', value: ({ debit }) => (debit > 0 ? debit : null) },
  { title: 'Credits', kind: 'dollars', value: ({ debit }) => (debit < 0 ? -debit : null) },
];

/** A colon in a name would make a further sub-account. */
function under(parent: string, name: string): string {
  return `${parent}:${name.replaceAll(':', ' ')}`;
}

function linesOf({ check, receipts }: Deposit, names: Names, accounts: Accounts): JournalLine[] {
  const debits = new Map([[accounts.bank, check.amount]]);
  const post = (account: string, debit: number): void =>
    void debits.set(account, exact.add(debits.get(account) ?? 0, debit));
  for (const { crop, payment } of receipts) {
    const gross = exact.add(payment.amount, payment.deductions);
    post(under(accounts.income, names.crop(crop) ?? 'Unmatched'), -gross);
    for (const { kind, amount } of payment.deductionLines)
      post(under(accounts.expense, asWords(kind)), amount);
  }
  // The same number on every export, so that QuickBooks can warn of a deposit that is imported twice.
  const number = `GT-${v5(check.id, v5.URL).replaceAll('-', '').slice(0, 12)}`;
  const description = [names.buyer(check.buyerId), check.method, check.reference].filter(Boolean).join(' ');
  return [...debits]
    .filter(([, debit]) => debit !== 0)
    .map(([account, debit]) => ({ number, day: check.date, account, description, debit }));
}

/** One balanced entry for each check of the period: to us, unless an owner is named. */
export async function depositJournal(
  farm: FarmReader,
  filter: { from?: string; to?: string; ownerId?: string },
  named: Partial<Accounts> = {},
): Promise<ExportList<JournalLine> & { items: JournalLine[] }> {
  const nameOf = (role: keyof Accounts): string => named[role]?.trim() || USUAL_ACCOUNTS[role];
  const accounts = { bank: nameOf('bank'), income: nameOf('income'), expense: nameOf('expense') };
  const names = await namesIn(farm);
  const deposits = await depositsIn(farm, filter, filter.ownerId);
  return {
    name: 'Deposits',
    columns: COLUMNS,
    items: deposits.flatMap((each) => linesOf(each, names, accounts)),
  };
}

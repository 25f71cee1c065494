import {
  type Deduction,
  formatDollars,
  formatPrice,
  formatTwoDecimals,
  type Payment,
  type Sale,
} from '@grain/ledger';

export const UNPRICED = 'Unpriced';

export const DEDUCTION_WORDS: Record<Deduction['kind'], string> = {
  drying: 'Drying',
  discount: 'Discount',
  checkoff: 'Checkoff',
  storage: 'Storage',
  freight: 'Freight',
  fee: 'Fee',
  applied_to_account: 'Applied to account',
  other: 'Other',
};

export const SALE_STATUS_WORDS: Record<Sale['status'], string> = {
  owed: 'Owed',
  paid: 'Paid',
  overpaid: 'Overpaid',
  unpriced: UNPRICED,
};

export function dollarsOrUnpriced(dollars: number | null): string {
  return dollars === null ? UNPRICED : formatDollars(dollars);
}

/** "2,875.00 bu at $4.68". */
export function bushelsAtPrice(bushels: number, pricePerBu: number | null): string {
  return `${formatTwoDecimals(bushels)} bu${pricePerBu === null ? '' : ` at ${formatPrice(pricePerBu)}`}`;
}

/** "Check 88107". */
export function checkName({ method, reference }: Pick<Payment, 'method' | 'reference'>): string {
  return [method, reference].filter(Boolean).join(' ');
}

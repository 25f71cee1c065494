import {
  type Deduction,
  exact,
  formatDollars,
  formatPrice,
  formatTwoDecimals,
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
  written_off: 'Written off',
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

/** The same for a sale, with any bushels that still wait for their price. */
export function describeBushels({ bushels, unpricedBu, pricePerBu }: Sale): string {
  if (pricePerBu === null || unpricedBu === 0) return bushelsAtPrice(bushels, pricePerBu);
  return `${bushelsAtPrice(exact.subtract(bushels, unpricedBu), pricePerBu)}, and ${formatTwoDecimals(unpricedBu)} bu unpriced`;
}

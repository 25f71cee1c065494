import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

function formatter(options: Intl.NumberFormatOptions): (value: number) => string {
  const numbers = new Intl.NumberFormat('en-US', options);
  return (value) => numbers.format(value);
}

const DOLLARS = { style: 'currency', currency: 'USD' } as const;

/** As few decimals as the figure has: 61,240 and 15.5. */
export const formatNumber = formatter({ maximumFractionDigits: 5 });
/** Always two decimals, as tickets and table columns print bushels: 500.00. */
export const formatTwoDecimals = formatter({ minimumFractionDigits: 2, maximumFractionDigits: 2 });
export const formatDollars = formatter(DOLLARS);
export const formatPrice = formatter({ ...DOLLARS, maximumFractionDigits: 5 });

/** 8,000 and 584.40, without the unit. */
export function formatBushels(bushels: number): string {
  return Number.isInteger(bushels) ? formatNumber(bushels) : formatTwoDecimals(bushels);
}

export function formatDay(day: string): string {
  return format(parseISO(day), 'MMM d, yyyy');
}

export function formatMonth(month: string): string {
  return format(parseISO(month), 'MMM yyyy');
}

export function countOf(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

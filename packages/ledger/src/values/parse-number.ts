import { add, DECIMALS, divide } from './exact';

const UNITS = /^\$|(%|lbs?\.?|bu\.?)$/gi;
const WITH_THOUSANDS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const EUROPEAN = /^[1-9]\d{0,2}(\.\d{3})+,\d+$/;
const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const CENTS_AND_EIGHTHS = /^(\d{1,6})'([0-7])$/;

function parseUnsigned(text: string): number {
  if (WITH_THOUSANDS.test(text)) return Number(text.replaceAll(',', ''));
  if (EUROPEAN.test(text)) return Number(text.replaceAll('.', '').replace(',', '.'));
  if (PLAIN.test(text)) return Number(text.replace(',', '.'));
  const quote = CENTS_AND_EIGHTHS.exec(text);
  return quote ? divide(add(Number(quote[1]), Number(quote[2]) / 8), 100, DECIMALS.price) : NaN;
}

/**
 * A number as people type it: `61,240`, `$4.52`, `15.5%`, `-.35`, `4,50`, or the futures quote `425'2`.
 * Blank is null, never zero, and anything else is NaN.
 */
export function parseNumber(typed: string): number | null {
  // Phone keyboards turn a hyphen into a dash and an apostrophe into a quotation mark.
  const text = typed.replace(/\s/g, '').replace(/[−–—]/g, '-').replace('’', "'");
  if (text === '') return null;
  const [, sign, digits = ''] = /^\$?([-+]?)(.*)$/.exec(text) ?? [];
  const value = parseUnsigned(digits.replace(UNITS, ''));
  return sign === '-' ? 0 - value : value;
}

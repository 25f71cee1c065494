import type { Flag } from '../kernel/flag';
import type { Warning } from '../kernel/outcome';
import { DECIMALS, divide } from '../values/exact';
import { formatPrice } from '../values/format';

const HIGHEST_USUAL_PRICE = 100;
const WIDEST_USUAL_BASIS = 5;

type Typed = number | null | undefined;

function askAboutCents(code: Warning['code'], what: string, dollars: number): Warning {
  const meant = formatPrice(divide(dollars, 100, DECIMALS.price));
  return { code, message: `${what} of ${formatPrice(dollars)} a bushel is unusual. Did you mean ${meant}?` };
}

/** Grain is often quoted in cents, so 452 is more likely $4.52. */
export function unusualPrices(...prices: Typed[]): Warning[] {
  return prices.flatMap((price) =>
    price && price > HIGHEST_USUAL_PRICE ? [askAboutCents('unusual_price', 'A price', price)] : [],
  );
}

/** For a ticket, whose flags every member sees. */
export function withoutPrice(flag: Flag): Flag {
  return flag.code === 'unusual_price' ? { ...flag, message: 'Its price is unusual. Check it.' } : flag;
}

export function unusualBasis(basis: Typed, what: 'A basis' | 'A spread' | 'A fee' = 'A basis'): Warning[] {
  const limit = what === 'A fee' ? 1 : WIDEST_USUAL_BASIS;
  return basis && Math.abs(basis) >= limit ? [askAboutCents('unusual_basis', what, basis)] : [];
}

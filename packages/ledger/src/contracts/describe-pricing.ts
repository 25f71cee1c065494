import { formatBushels, formatMonth, formatPrice } from '../values/format';
import type { Pricing } from './records';

/** "1,500 bu priced at futures $10.2525", or "30,000 bu rolled to Mar 2027 at spread $0.14, fee $0.02". */
export function describePricing(pricing: Pricing): string {
  const { bushels, toMonth, pricePerBu, futuresPrice, basis, spread, feePerBu } = pricing;
  const figures = Object.entries({
    'a cash price of': pricePerBu,
    futures: futuresPrice,
    basis,
    spread,
    fee: feePerBu,
  })
    .flatMap(([name, figure]) => (figure === null ? [] : `${name} ${formatPrice(figure)}`))
    .join(', ');
  return `${formatBushels(bushels)} bu ${toMonth ? `rolled to ${formatMonth(toMonth)}` : 'priced'} at ${figures}`;
}

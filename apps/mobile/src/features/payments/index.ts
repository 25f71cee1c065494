export { CheckFields } from './check-fields';
export { SalePayments } from './sale/sale-payments';
export { saleHref, titled } from './sale-names';
export { CheckWays } from './check-ways';
export { DEDUCTION_WORDS, UNPRICED } from './words';

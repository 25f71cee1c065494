export * from './audit-check';
export { type Finding, FINDINGS } from './findings';
export { likelyBuyer } from './match-rows';
export {
  isMoneyDoubt,
  type PricedLot,
  type PrintedCharge,
  type Statement,
  type StatementRow,
} from './statement';
export { dollarsOn } from './shares';
export * from './verdict';

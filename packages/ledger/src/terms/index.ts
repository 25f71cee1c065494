export * from './bids';
export * from './expect';
export * from './expected-check';
export * from './figure-load';
export * from './overview';
export { NO_RATES, NO_SHRINK, type Rates, type Shrink, type Terms, termsOn } from './records';
export { readTerms, TIER_FIELDS } from './save-terms';
export { USUAL_BASES, USUAL_SHRINK_RATES } from './usual-shrink';
export * from './words';

export * from './expect';
export * from './figure-load';
export { NO_RATES, NO_SHRINK, type Terms, termsOn } from './records';
export { termsFields, TIER_FIELDS } from './save-terms';
export { USUAL_BASES, USUAL_SHRINK_RATES } from './usual-shrink';
export * from './words';

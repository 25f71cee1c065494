export * from './buyer-returns';
export * from './cash';
export { groupsOf, type Period, ticketIdsOf, ticketsBehind, type Traced } from './grouping';
export * from './landlord';
export * from './position';
export * from './production';
export * from './shortfalls';
export * from './span';
export * from './tie-out';

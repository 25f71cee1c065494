export * from './buyer-returns';
export * from './cash';
export * from './deadlines';
export { groupsOf, type Period, ticketIdsOf, ticketsBehind, type Traced } from './grouping';
export { unplacedLoads } from './harvest';
export * from './landlord';
export * from './market';
export * from './position';
export * from './production';

export * from './span';
export type { GrainPosition, OwnerBalance } from './stakes';
export * from './tie-out';
export * from './today';
export * from './value';

export * as exact from './values/exact';
export { DECIMALS } from './values/exact';
export * from './values/day';
export * from './values/format';
export * as input from './values/input';
export { parseNumber } from './values/parse-number';

export type * from './store/farm-reader';
export { MemoryFarm } from './store/memory-farm';
export { compareRows, positionOf } from './store/position';
export { first, scan } from './store/scan';
export { StagedFarm } from './store/staged-farm';
export type { Column, Index } from './store/table';
export * from './store/tables';

export { type Context, entryOf, MAX_COMMANDS_PER_VERSION } from './commands/command';
export type { Flag } from './commands/flag';
export { type HistoryEntry, projectHistory } from './commands/history';
export { NO_PERMISSION } from './commands/outcome';
export type * from './commands/outcome';

export { type Member, ROLES } from './team/member';
export * from './team/permission';
export * from './team/project';

export type { Buyer, Field, OtherCrop } from './lists/records';

export { type Bin, type Movement, MOVEMENT_TYPES } from './bins/records';

export { type Contract, CONTRACT_TYPES } from './contracts/contract';

export {
  type AiField,
  type Delivery,
  type Holding,
  type Part,
  PART_KINDS,
  type Ticket,
} from './tickets/records';

export { type Deduction, DEDUCTION_KINDS, type Payment, PAYMENT_METHODS, type Sale } from './money/records';

export * as exact from './values/exact';
export { DECIMALS } from './values/exact';
export * from './values/day';
export * from './values/format';
export * as input from './values/input';
export * from './values/parse-month';
export { parseNumber } from './values/parse-number';

export type * from './store/farm-reader';
export { MemoryFarm } from './store/memory-farm';
export { compareRows, positionOf } from './store/position';
export { first, scan } from './store/scan';
export { StagedFarm } from './store/staged-farm';
export type { Column, Index } from './store/table';
export * from './store/tables';

export * from './commands/catalog';
export { type Context, entryOf, MAX_COMMANDS_PER_VERSION } from './commands/command';
export type { Flag } from './commands/flag';
export { type HistoryEntry, projectHistory } from './commands/history';
export { NO_PERMISSION } from './commands/outcome';
export type {
  Done,
  Notice,
  Outcome,
  Problem,
  Refusal,
  Refused,
  Warning,
  WarningCode,
} from './commands/outcome';
export * from './commands/posting';

export { newMember } from './team/commands';
export * from './team/invite';
export { type Member, ROLES } from './team/member';
export * from './team/permission';
export * from './team/project';

export * from './lists/crops';
export * from './lists/match-buyer';
export * from './lists/names';
export type { Buyer, Field, OtherCrop } from './lists/records';

export { balanceOf, fillPct, latestCount, roomBu } from './bins/balance';
export * from './bins/history';
export * from './bins/measure';
export { type Bin, type Movement, MOVEMENT_TYPES } from './bins/records';

export { type Contract, CONTRACT_TYPES } from './contracts/contract';
export * from './contracts/find';
export * from './contracts/pace';
export * from './contracts/terms';

export { type TicketChanges, ticketFields, type TicketInput } from './tickets/changes';
export { deliveriesOf, holdingId } from './tickets/deliveries';
export { twinsOf } from './tickets/duplicates';
export { blankTicket, figureTicket, problemsWith } from './tickets/figure';
export * from './tickets/find';
export * from './tickets/new-keys';
export { numberKeyOf, plainNumber } from './tickets/number';
export { AT_ELEVATOR, bushelsOnContract, type SizedPart, sizedParts } from './tickets/parts';
export { aiMarkOf, HIGHLIGHT_BELOW } from './tickets/read-ticket';
export {
  type AiField,
  type Delivery,
  type Holding,
  type Part,
  PART_KINDS,
  type Ticket,
} from './tickets/records';
export * from './tickets/suggest';

export { type Deduction, DEDUCTION_KINDS, type Payment, PAYMENT_METHODS, type Sale } from './money/records';
export * from './money/sale';
export * from './money/sale-id';
export {
  type FiguredLine,
  type FiguredSettlement,
  figureSettlement,
  type SettlementLine,
} from './money/settlement';
export * from './money/unpaid';
export { creditOf, ROUNDING_DOLLARS } from './money/coverage';

export * from './home/summary';
export * from './reports';

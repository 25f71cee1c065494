export type { Column } from './values/column';
export * as exact from './values/exact';
export { DECIMALS } from './values/exact';
export * from './values/day';
export { type FieldKind, isPlain, type ShownField, showPlain } from './values/field';
export * from './values/format';
export * as input from './values/input';
export * from './values/parse-day';
export * from './values/parse-month';
export { parseNumber } from './values/parse-number';
export type { Tier } from './values/tiers';

export { type Context, entryOf, MAX_COMMANDS_PER_VERSION } from './kernel/command';
export type * from './kernel/farm-reader';
export type { Flag } from './kernel/flag';
export { NO_PERMISSION } from './kernel/outcome';
export type {
  Done,
  Notice,
  Outcome,
  Problem,
  Refusal,
  Refused,
  Warning,
  WarningCode,
} from './kernel/outcome';
export * from './kernel/permission';
export { compareRows } from './kernel/position';
export { first, LARGEST_PAGE, scan } from './kernel/scan';
export { StagedFarm } from './kernel/staged-farm';
export type { Index } from './kernel/table';
export type { IndexName, Row, Rows, TableName } from './kernel/tables';

export { newMember } from './team/commands';
export * from './team/invite';
export { type Member, ROLES } from './team/records';

export { type PastImport, pastImports } from './imports/record-import';
export type { ImportStep } from './imports/records';

export { closedThroughOf } from './books/close-books';
export { BOOKS_ID, type LateChange } from './books/records';

export * from './lists/crop-names';
export { defaultCropYear } from './lists/crop-year';
export * from './lists/crops';
export * from './lists/match-buyer';
export * from './lists/names';
export * from './lists/owners';
export type { Buyer, Field, OtherCrop, Owner } from './lists/records';

export { sharesOn } from './plantings/harvest-year';
export { loadSizesOf } from './plantings/loads';
export { type Planting, plantingId, type Share } from './plantings/records';
export { plantingsToCopy } from './plantings/save-planting';
export { ownPct } from './plantings/shares';

export { balanceOf, fillPct, latestCount, roomBu } from './bins/balance';
export { cropYearsIn } from './bins/crop-years';
export { baseMoistureOf, standardBaseOf } from './bins/dry-bushels';
export * from './bins/history';
export * from './bins/measure';
export { cropOn, cropPlanted } from './bins/moved-crop';
export { haulsToBins, type NextLoad, nextLoad } from './bins/next-load';
export { endOfPath } from './bins/wet-bins';
export { type Bin, type Movement, MOVEMENT_TYPES } from './bins/records';

export { type Delivery, type Holding, holdingId, PART_KINDS } from './deliveries/records';
export * from './deliveries/sale-id';

export { type Contract, CONTRACT_TYPES, type Pricing } from './contracts/records';
export * from './contracts/find';
export * from './contracts/pace';
export * from './contracts/describe-pricing';
export {
  contractPricedBy,
  type Leg,
  priceByDay,
  priceFrom,
  priceOf,
  priceOfLeg,
  pricingOf,
  standingPricings,
  valueOf,
} from './contracts/pricing';
export * from './contracts/progress';

export { type TicketChanges, ticketFields, type TicketInput } from './tickets/changes';
export { deliveriesOf } from './tickets/deliveries';
export { duplicateWarning, savedTwinsOf, twinsOf } from './tickets/duplicates';
export { blankTicket, figureTicket, problemsWith } from './tickets/figure';
export * from './tickets/average-load';
export * from './tickets/fields';
export * from './tickets/find';
export { numberKeyOf, plainNumber } from './tickets/number';
export { AT_ELEVATOR, bushelsOnContract, type SizedPart, sizedParts } from './tickets/parts';
export { aiMarkOf, isSameBushels, readingOn, wasRead } from './tickets/ai-fields';
export * from './tickets/doubts';
export { paidBushelsRemoved } from './tickets/paid-ticket';
export { FIRST_ORIGINAL, originalKey, originalsOf, shownOriginal } from './tickets/photos';
export { withFarmNames } from './tickets/read-ticket';
export * from './tickets/reading';
export { type ReadingResult, type ReadValues, resultOf } from './tickets/reading-result';
export type { AiField, Part, Ticket } from './tickets/records';
export { showValue } from './tickets/show-value';
export { chosenParts, sharePartsOf } from './tickets/share-parts';
export { cropYearOfLoad, isUnplaced } from './tickets/source';
export * from './tickets/suggest';

export { type Form, FORM_LIMITS } from './lessons/records';
export {
  canTeach,
  figuresOf,
  type SavedTicket,
  savedTicketOf,
  savedTickets,
  worthKeeping,
} from './lessons/saved-tickets';

export {
  type Check,
  type CheckLine,
  type Deduction,
  DEDUCTION_KINDS,
  type Lot,
  type Payment,
  PAYMENT_METHODS,
  type Sale,
} from './money/records';
export { BLANK_LINE, type EnteredLine } from './money/check-fields';
export { checkName } from './money/check-warnings';
export * from './money/deductions';
export { asEntered, figureCheck, type FiguredCheck, accountsOf } from './money/figure-check';
export {
  isOwedOn,
  type Load,
  loadsOf,
  loadsOfSale,
  type SaleFilter,
  type SaleLoad,
  salesThatAre,
  unpaidLoads,
} from './money/loads';
export { lotAsItStands } from './money/lots';
export * from './money/owed';
export { creditOf, linesOf, saleFacts } from './money/sale';
export type { SettlementLine } from './money/settlement';
export { paymentsOf } from './money/write-check';
export { ticketsPaidBy } from './money/shares';

export * from './terms';
export * from './audit';
export * from './values/metric';

export * from './reports/home';
export * from './reports';

export * from './catalog/commands';
export { withSeen } from './catalog/conflicts';
export * from './catalog/field-words';
export { type HistoryEvent, projectHistory } from './catalog/history';
export * from './catalog/new-keys';
export * from './catalog/posting';
export * from './catalog/project';
export * from './catalog/tables';
export * from './upgrade';

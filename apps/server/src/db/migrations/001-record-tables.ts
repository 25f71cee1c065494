import type { TablePlan } from './table-plan';

/** The farm's records as of format 1. Figures are whole numbers of their smallest unit; lists are JSON text. */
export const RECORD_TABLES: Record<string, Omit<TablePlan, 'key'>> = {
  members: {
    text: 'role displayName email joinedAt status',
    flag: 'canFinance',
    indexes: { byStatus: 'farmId status joinedAt id' },
  },
  buyers: {
    text: 'name nameKey aliasOf? location?',
    flag: 'archived',
    indexes: { byName: 'farmId nameKey id', byAlias: 'farmId aliasOf nameKey id' },
  },
  crops: {
    text: 'name nameKey aliasOf?',
    integer: 'standardLbsPerBu',
    flag: 'archived',
    indexes: { byName: 'farmId nameKey id', byAlias: 'farmId aliasOf nameKey id' },
  },
  fields: {
    text: 'name nameKey aliasOf? insuranceUnit? landlord?',
    integer: 'acres? landlordSharePct?',
    flag: 'archived',
    indexes: { byName: 'farmId nameKey id', byAlias: 'farmId aliasOf nameKey id' },
  },
  bins: {
    text: 'name crop? createdBy updatedAt',
    integer: 'capacityBu currentBu entry',
    flag: 'needsCount archived',
    indexes: { all: 'farmId entry id' },
  },
  movements: {
    text: `binId type crop? status toBinId? fromBinId? ticketId? sourceId fieldId? date note?
      voidReason? createdBy updatedAt`,
    integer: 'bushels changeBu measuredBu? cropYear? entry',
    flag: 'isCount',
    indexes: {
      byDate: 'farmId date entry id',
      byBin: 'farmId binId date entry id',
      byStatus: 'farmId binId status date entry id changeBu',
      byCount: 'farmId binId status isCount date entry id',
      bySource: 'farmId sourceId id',
    },
    references: { binId: 'bins' },
  },
  contracts: {
    text: `contractNo buyerId crop type startDate endDate signedOn? status closedOn? parentId? createdBy
      updatedAt futuresMonth? pricedOn? notes?`,
    integer: 'cropYear bushels deliveredBu entry pricePerBu? futuresPrice? basis? feePerBu?',
    flag: 'archived',
    indexes: {
      byEndDate: 'farmId endDate entry id',
      byStatus: 'farmId status endDate entry id',
      byBuyer: 'farmId buyerId endDate entry id',
      byParent: 'farmId parentId id',
    },
    references: { buyerId: 'buyers' },
  },
  tickets: {
    text: `status ticketNo? date? buyerId? crop? overriddenBy? binId? fieldId? allocations contractId?
      photoKey? aiFields note? voidReason? numberKey sortDate flags createdBy updatedAt
      paidSaleIds?`,
    integer: `cropYear? grossLbs? tareLbs? netLbs? moisturePct? testWeight? dockagePct? foreignMaterialPct?
      standardLbsPerBu? scaleBushels? netBushels? entry unitPrice?`,
    flag: 'isOpeningBalance locked flagged',
    indexes: {
      byDate: 'farmId sortDate entry id',
      byStatus: 'farmId status sortDate entry id',
      byBuyer: 'farmId buyerId sortDate entry id',
      byCrop: 'farmId crop sortDate entry id',
      byBuyerAndCrop: 'farmId buyerId crop sortDate entry id',
      byNumber: 'farmId numberKey id',
      byFlag: 'farmId flagged id',
    },
    references: { buyerId: 'buyers' },
  },
  deliveries: {
    text: 'ticketId partId kind destination? buyerId crop date soldOn?',
    integer: 'bushels entry',
    indexes: {
      byDate: 'farmId date entry id',
      byDestination: 'farmId destination date entry id bushels',
      byPart: 'farmId partId id',
    },
  },
  holdings: {
    text: 'buyerId crop',
    integer: 'bushels',
  },
  sales: {
    text: 'contractId? buyerId crop date ticketIds paidTicketIds status',
    integer: 'bushels pricePerBu? amountDue? paid deductions balance?',
    indexes: {
      byDate: 'farmId date id',
      byStatus: 'farmId status date id',
      byBuyer: 'farmId buyerId date id',
    },
  },
  payments: {
    text: `saleId? buyerId? deductionLines tickets date method reference? settlementId? photoKey? status
      reason? flags createdBy updatedAt`,
    integer: 'amount deductions entry',
    flag: 'flagged',
    indexes: {
      byDate: 'farmId date entry id',
      bySale: 'farmId saleId date entry id',
      byBuyer: 'farmId buyerId date entry id',
      bySettlement: 'farmId settlementId id',
      byFlag: 'farmId flagged id',
    },
  },
};

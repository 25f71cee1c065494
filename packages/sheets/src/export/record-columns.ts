/** The columns of each exported list. Those of tickets, contracts and bins are ones that import knows by name. */
import {
  type Deduction,
  DEDUCTION_KINDS,
  ticketsPaidBy,
  exact,
  remainingBu,
  type Row,
  sourceOfSale,
  type TableName,
} from '@grain/ledger';
import { writePricings } from '../pricings-cell';
import { asWords, type Names, yes } from './names';
import { termsColumns } from './terms-columns';
import { type RecordColumn, ticketColumns } from './ticket-columns';

export interface ColumnContext extends Names {
  /** Looks at the tickets that the rows name. */
  ticketNo: (id: string | null) => string | null | undefined;
}

type Columns<T extends TableName> = RecordColumn<Row<T>>[];

const recordId = { title: 'Record ID', value: ({ id }: { id: string }) => id };
const archived = { title: 'Archived', value: (row: { archived: boolean }) => yes(row.archived) };

function contracts(names: ColumnContext): Columns<'contracts'> {
  return [
    { title: 'Contract Number', value: (row) => row.contractNo },
    { title: 'Buyer', value: (row) => names.buyer(row.buyerId) },
    { title: 'Crop', value: (row) => names.crop(row.crop) },
    { title: 'Crop Year', kind: 'number', value: (row) => row.cropYear },
    { title: 'Seller', value: (row) => names.owner(row.ownerId) },
    { title: 'Type', value: (row) => asWords(row.type) },
    { title: 'Status', value: (row) => asWords(row.status) },
    { title: 'Bushels', kind: 'bushels', value: (row) => row.bushels },
    { title: 'Delivered', kind: 'bushels', value: (row) => row.deliveredBu },
    { title: 'Remaining', kind: 'bushels', value: remainingBu },
    { title: 'Delivery Start', kind: 'day', value: (row) => row.startDate },
    { title: 'Delivery End', kind: 'day', value: (row) => row.endDate },
    { title: 'Price', kind: 'price', isMoney: true, value: (row) => row.pricePerBu },
    { title: 'Futures Price', kind: 'price', isMoney: true, value: (row) => row.futuresPrice },
    { title: 'Basis', kind: 'price', isMoney: true, value: (row) => row.basis },
    { title: 'Fee', kind: 'price', isMoney: true, value: (row) => row.feePerBu },
    { title: 'Futures Month', isMoney: true, value: (row) => row.futuresMonth },
    { title: 'Priced On', kind: 'day', isMoney: true, value: (row) => row.pricedOn },
    {
      title: 'Pricings and Rolls',
      isMoney: true,
      value: writePricings,
    },
    { title: 'Price By', kind: 'day', isMoney: true, value: (row) => row.priceBy },
    { title: 'Pay On', kind: 'day', isMoney: true, value: (row) => row.payOn },
    { title: 'Signed On', kind: 'day', value: (row) => row.signedOn },
    { title: 'Closed On', kind: 'day', value: (row) => row.closedOn },
    { title: 'Lbs per Bushel', kind: 'number', value: (row) => names.lbsPerBu(row.crop) },
    { title: 'Notes', isMoney: true, value: (row) => row.notes },
    archived,
    recordId,
  ];
}

function bins(names: ColumnContext): Columns<'bins'> {
  return [
    { title: 'Bin', value: (row) => row.name },
    { title: 'Capacity', kind: 'bushels', value: (row) => row.capacityBu },
    { title: 'Crop', value: (row) => names.crop(row.crop) },
    { title: 'Bushels', kind: 'bushels', value: (row) => row.currentBu },
    { title: 'Dries Into', value: (row) => names.bin(row.driesIntoId) },
    { title: 'Lbs per Bushel', kind: 'number', value: (row) => names.lbsPerBu(row.crop) },
    archived,
    recordId,
  ];
}

function movements(names: ColumnContext): Columns<'movements'> {
  return [
    { title: 'Date', kind: 'day', value: (row) => row.date },
    { title: 'Bin', value: (row) => names.bin(row.binId) },
    { title: 'Type', value: (row) => asWords(row.type) },
    { title: 'Status', value: (row) => asWords(row.status) },
    { title: 'Crop', value: (row) => names.crop(row.crop) },
    { title: 'Crop Year', kind: 'number', value: (row) => row.cropYear },
    { title: 'Bushels', kind: 'bushels', value: (row) => row.bushels },
    { title: 'Change in Bin', kind: 'bushels', value: (row) => row.changeBu },
    { title: 'Measured', kind: 'bushels', value: (row) => row.measuredBu },
    { title: 'From Bin', value: (row) => names.bin(row.fromBinId) },
    { title: 'To Bin', value: (row) => names.bin(row.toBinId) },
    { title: 'Ticket Number', value: (row) => names.ticketNo(row.ticketId) },
    { title: 'Field', value: (row) => names.field(row.fieldId) },
    { title: 'Truck', value: (row) => row.truck },
    { title: 'Gross Lbs', kind: 'number', value: (row) => row.grossLbs },
    { title: 'Tare Lbs', kind: 'number', value: (row) => row.tareLbs },
    { title: 'Net Lbs', kind: 'number', value: (row) => row.netLbs },
    { title: 'Moisture %', kind: 'number', value: (row) => row.moisturePct },
    { title: 'Base Moisture %', kind: 'number', value: (row) => row.baseMoisturePct },
    { title: 'Through Wet Bin', value: (row) => names.bin(row.wetBinId) },
    { title: 'Note', value: (row) => row.note },
    { title: 'Void Reason', value: (row) => row.voidReason },
    recordId,
  ];
}

function saleName(saleId: string | null, names: ColumnContext): string | undefined {
  const source = sourceOfSale(saleId ?? '');
  if (!source) return undefined;
  if ('lotId' in source) return 'Stored grain';
  return 'contractId' in source
    ? `Contract ${names.contract(source.contractId) ?? ''}`
    : `Spot ticket ${names.ticketNo(source.ticketId) ?? ''}`;
}

function depositColumns<T extends 'checks' | 'payments'>(names: ColumnContext, sale: Columns<T>): Columns<T> {
  const taken = (row: Row<T>): Deduction[] =>
    'checkId' in row
      ? row.deductionLines
      : [...row.deductionLines, ...row.lines.flatMap((line) => line.deductions)];
  const deductions: Columns<T> = DEDUCTION_KINDS.map((kind) => ({
    title: asWords(kind),
    kind: 'dollars',
    value: (row) => exact.sumOf(taken(row), (line) => (line.kind === kind ? line.amount : 0)) || null,
  }));
  return [
    { title: 'Date', kind: 'day', value: (row) => row.date },
    { title: 'Buyer', value: (row) => names.buyer(row.buyerId) },
    ...sale,
    { title: 'Status', value: (row) => asWords(row.status) },
    { title: 'Method', value: (row) => row.method },
    { title: 'Reference', value: (row) => row.reference },
    { title: 'Amount', kind: 'dollars', value: (row) => row.amount },
    { title: 'Deductions', kind: 'dollars', value: (row) => row.deductions },
    ...deductions,
    {
      title: 'Tickets Paid',
      value: (row) =>
        ticketsPaidBy(row)
          .map((paid) => `${names.ticketNo(paid.ticketId) ?? ''} (${paid.bushels} bu)`)
          .join('; '),
    },
    { title: 'Reason', value: (row) => row.reason },
    recordId,
  ];
}

function payments(names: ColumnContext): Columns<'payments'> {
  return depositColumns<'payments'>(names, [{ title: 'Sale', value: (row) => saleName(row.saleId, names) }]);
}

function checks(names: ColumnContext): Columns<'checks'> {
  return depositColumns<'checks'>(names, [{ title: 'Payee', value: (row) => names.owner(row.ownerId) }]);
}

function lots(names: ColumnContext): Columns<'lots'> {
  return [
    { title: 'Date', kind: 'day', value: (row) => row.date },
    { title: 'Buyer', value: (row) => names.buyer(row.buyerId) },
    { title: 'Crop', value: (row) => names.crop(row.crop) },
    { title: 'Status', value: (row) => asWords(row.status) },
    { title: 'Bushels', kind: 'bushels', value: (row) => row.bushels },
    { title: 'Price', kind: 'price', value: (row) => row.unitPrice },
    { title: 'Contract', value: (row) => names.contract(row.contractId) },
    { title: 'Pay On', kind: 'day', value: (row) => row.payOn },
    recordId,
  ];
}

function sales(names: ColumnContext): Columns<'sales'> {
  return [
    { title: 'Date', kind: 'day', value: (row) => row.date },
    { title: 'Buyer', value: (row) => names.buyer(row.buyerId) },
    { title: 'Sale', value: (row) => saleName(row.id, names) },
    { title: 'Crop', value: (row) => names.crop(row.crop) },
    { title: 'Status', value: (row) => asWords(row.status) },
    { title: 'Bushels', kind: 'bushels', value: (row) => row.bushels },
    { title: 'Price', kind: 'price', value: (row) => row.pricePerBu },
    { title: 'Amount Due', kind: 'dollars', value: (row) => row.amountDue },
    { title: 'Paid', kind: 'dollars', value: (row) => row.paid },
    { title: 'Deductions', kind: 'dollars', value: (row) => row.deductions },
    { title: 'Balance', kind: 'dollars', value: (row) => row.balance },
    { title: 'Unpriced Bushels', kind: 'bushels', value: (row) => row.unpricedBu || null },
    { title: 'Pay On', kind: 'day', value: (row) => row.payOn },
    recordId,
  ];
}

function buyers(): Columns<'buyers'> {
  return [
    { title: 'Buyer', value: (row) => row.name },
    { title: 'Location', value: (row) => row.location },
    archived,
    recordId,
  ];
}

function crops(): Columns<'crops'> {
  return [
    { title: 'Crop', value: (row) => row.name },
    { title: 'Lbs per Bushel', kind: 'number', value: (row) => row.standardLbsPerBu },
    archived,
    recordId,
  ];
}

function fields(): Columns<'fields'> {
  return [
    { title: 'Field', value: (row) => row.name },
    { title: 'Acres', kind: 'number', value: (row) => row.acres },
    { title: 'Insurance Unit', value: (row) => row.insuranceUnit },
    { title: 'Landlord', value: (row) => row.landlord },
    { title: "Landlord's Share %", kind: 'number', value: (row) => row.landlordSharePct },
    archived,
    recordId,
  ];
}

function owners(): Columns<'owners'> {
  return [
    { title: 'Owner', value: (row) => row.name },
    { title: 'Ours', value: (row) => yes(row.isOurs) },
    archived,
    recordId,
  ];
}

function plantings(names: ColumnContext): Columns<'plantings'> {
  return [
    { title: 'Field', value: (row) => names.field(row.fieldId) },
    { title: 'Crop Year', kind: 'number', value: (row) => row.cropYear },
    { title: 'Crop', value: (row) => names.crop(row.crop) },
    { title: 'Acres', kind: 'number', value: (row) => row.acres },
    { title: 'Expected Yield', kind: 'number', value: (row) => row.expectedYield },
    {
      title: 'Shares',
      value: (row) => row.shares.map(({ ownerId, pct }) => `${names.owner(ownerId)} ${pct}%`).join('; '),
    },
    { title: 'Harvested', value: (row) => yes(row.harvested) },
    recordId,
  ];
}

/** Every table is here, so that a new one is exported or does not compile. Null says that it has no list of its own. */
const LISTS = {
  tickets: (names: ColumnContext): Columns<'tickets'> => [...ticketColumns(names), recordId],
  contracts,
  bins,
  movements,
  lots,
  sales,
  checks,
  payments,
  buyers,
  crops,
  fields,
  owners,
  plantings,
  terms: (names: ColumnContext): Columns<'terms'> => [...termsColumns(names), recordId],
  // Only in the download of everything.
  members: null,
  lessons: null,
  bases: null,
  books: null,
  lateChanges: null,
  imports: null,
  // These only index the tickets.
  deliveries: null,
  holdings: null,
} satisfies { [T in TableName]: ((names: ColumnContext) => Columns<T>) | null };

export type ExportTable = { [T in TableName]: (typeof LISTS)[T] extends null ? never : T }[TableName];

export const EXPORT_TABLES = (Object.keys(LISTS) as TableName[]).filter(
  (table): table is ExportTable => LISTS[table] !== null,
);

export const RECORD_COLUMNS: { [T in ExportTable]: (names: ColumnContext) => Columns<T> } = LISTS;

/** What is read from a buyer's paper. Plain data. Null means not printed or not readable. */
import type { Box } from '../photo';

/** A strip of a page: in fractions of the upright page, which is counted from 0. */
export interface PagePlace {
  page: number;
  box: Box;
}

export interface PaperDoubt {
  /** A field such as `amount`, a cell such as `rows.3.quantity`, or `rows` when some may be missing. */
  path: string;
  reason: string;
  place: PagePlace | null;
}

export type QuantityUnit = 'bu' | 't';

/** Dollars taken off, under the buyer's own wording. A premium is below zero. */
export interface PrintedCharge {
  label: string;
  amount: number;
}

export interface SettlementRow {
  ticketNo: string | null;
  /** The load's other numbers, such as a receipt's, any of which may be the one on the farm's ticket. */
  otherNos: string[];
  date: string | null;
  contractNo: string | null;
  /** What the payee is paid on, after shrink and any landlord's share. */
  quantity: number | null;
  /** Before discounts. */
  price: number | null;
  /** Dollars before the row's charges and after them, as printed. */
  value: number | null;
  net: number | null;
  charges: PrintedCharge[];
  netLbs: number | null;
  moisturePct: number | null;
  place: PagePlace;
}

/** A line that prices grain apart from the loads, as in a summary by contract. */
export interface PricedLot {
  contractNo: string | null;
  quantity: number;
  price: number;
  value: number;
}

export interface SettlementPaper {
  kind: 'settlement';
  buyer: string | null;
  date: string | null;
  /** The check's number, or else the settlement's. */
  reference: string | null;
  /** The net payment. */
  amount: number | null;
  unit: QuantityUnit;
  /** The gross value less `amount`. */
  deductions: number | null;
  rows: SettlementRow[];
  /** Only when the rows have no price. */
  lots: PricedLot[];
  /** Taken from the whole check. A line that only repeats the rows' own charges is left out. */
  charges: PrintedCharge[];
  doubts: PaperDoubt[];
}

export interface ContractPaper {
  kind: 'contract';
  buyer: string | null;
  contractNo: string | null;
  /** The day that it was made. */
  date: string | null;
  crop: string | null;
  type: 'forward' | 'basis' | 'hta' | null;
  unit: QuantityUnit;
  quantity: number | null;
  /** Dollars a unit. One that is not yet set is null, even where zero is printed. */
  price: number | null;
  basis: number | null;
  futuresPrice: number | null;
  fee: number | null;
  /** YYYY-MM */
  futuresMonth: string | null;
  startDate: string | null;
  endDate: string | null;
  priceBy: string | null;
  doubts: PaperDoubt[];
}

export type Paper = SettlementPaper | ContractPaper;

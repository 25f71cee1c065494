/** What is read from a buyer's paper. Plain data. Null means not printed or not readable. */
import type { Statement, StatementRow } from '@grain/ledger';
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

export type QuantityUnit = Statement['unit'];

export interface SettlementRow extends StatementRow {
  moisturePct: number | null;
  place: PagePlace;
}

export interface SettlementPaper extends Statement {
  kind: 'settlement';
  /** The gross value less `amount`. */
  deductions: number | null;
  rows: SettlementRow[];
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

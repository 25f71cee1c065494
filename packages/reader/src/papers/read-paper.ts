import { type PlacedWords, placeText } from '../text/placed-words';
import { readContract } from './contract/read-contract';
import type { Paper, SettlementPaper } from './paper';
import { PAPER_LIMITS, PaperError } from './paper-error';
import { rowsOf } from './rows';
import { readSettlement } from './settlement/read-settlement';
import { readSettlementTable } from './settlement/read-table';
import { compact, textOf } from './words';

const TITLE_ROWS = 12;
const PAYS = /settlement|remittance|checkno|chequeno|cashpurchaseticket|paytotheorder|netcheck/;

/**
 * A spreadsheet's tabs, or pasted text. Text that was copied from a PDF or an e-mail has no cells to speak of,
 * and is read by where its words stand.
 */
export function readStatement(tabs: readonly string[][][], text?: string): SettlementPaper {
  const failures: unknown[] = [];
  const readers = [
    ...tabs.map((table) => () => readSettlementTable(table)),
    ...(text === undefined ? [] : [() => readPaper([placeText(text)])]),
  ];
  for (const read of readers) {
    try {
      const paper = read();
      if (paper.kind === 'settlement') return paper;
    } catch (error) {
      if (!(error instanceof PaperError)) throw error;
      failures.push(error);
    }
  }
  throw failures[0] ?? new PaperError('no_ticket_column');
}

/** The settlement or contract that these pages hold. Throws a `PaperError` if they hold neither. */
export function readPaper(pages: readonly PlacedWords[]): Paper {
  if (pages.length > PAPER_LIMITS.pages) throw new PaperError('too_many_pages');
  if (pages.reduce((count, { lines }) => count + lines.length, 0) > PAPER_LIMITS.words)
    throw new PaperError('too_much_text');
  const rows = rowsOf(pages);
  const settlement = readSettlement(rows);
  // A contract's schedule can look like a load or two, but not like many.
  const isTitled = rows
    .slice(0, TITLE_ROWS)
    .some((row) => row.length < 12 && PAYS.test(compact(textOf(row))));
  if (settlement && (settlement.rows.length > 3 || isTitled)) return settlement;
  const paper = readContract(rows) ?? settlement;
  if (!paper) throw new PaperError('unknown_paper');
  return paper;
}

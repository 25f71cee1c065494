/** A spreadsheet already knows its rows and columns. From there on it is read as paper is. */
import type { SettlementPaper } from '../paper';
import { PAPER_LIMITS, PaperError } from '../paper-error';
import type { Row } from '../rows';
import { figureIn, kindOf } from '../values';
import { CHARGE, fitOf, TOTAL } from '../vocabulary';
import { commonest, compact, type Word } from '../words';
import { type Column, columnOf } from './columns';
import { settlementIn } from './read-settlement';
import type { LoadRecord } from './records';

const HEADING_WITHIN = 40;
/** Wide enough that no two cells pass for one phrase. */
const [CELL, TEXT] = [100, 60];
const NO_BOX = { x: 0, y: 0, width: 0, height: 0 };
/** "Account no. … 4021" and "Crop year … 2026" are not dollars. */
const NAMES_A_NUMBER = /(no|number|nbr|#|account|acct|id|year|loads|tickets|check|settlement|contract|page)$/;
/** Columns that say the same of the whole check on every row. */
const OF_THE_CHECK = /^(check|cheque|ach|payment|settlement)(#|no|number|date)?$|^datepaid$/;

function wordAt(text: string, column: number, row: number): Word {
  const left = column * CELL;
  return { text, left, right: left + TEXT, y: 15 * row, height: 10, sure: 1, page: 0, box: NO_BOX };
}

/** Where the amounts' column comes before the tickets', a line at the foot has its label after its figure. */
function withLabelFirst(cells: string[]): string[] {
  const [first, second, ...more] = cells.filter(Boolean);
  const isTurned =
    first && second && more.length === 0 && figureIn(first) && kindOf({ text: second }) === 'text';
  return isTurned ? [second, first] : cells;
}

/** A spreadsheet drops the zeros of $240.00, and under the loads only cents tell dollars from other numbers. */
function withCents(cells: string[]): string[] {
  return cells.map((cell, at) => {
    const label = compact(cells.slice(0, at).join(''));
    const isDollars =
      /^[-(]?[\d,]+(\.\d)?\)?$/.test(cell) &&
      /[a-z]/.test(label) &&
      !(NAMES_A_NUMBER.test(label) && !/net|applied/.test(label));
    return isDollars ? figureIn(cell)!.value.toFixed(2) : cell;
  });
}

function columnAt(at: number, heading: string, loads: Row[]): Column[] {
  const cells = loads.map((row) => row.find(({ left }) => left === at * CELL));
  const column = columnOf({ label: heading, cells }, loads.length);
  const isNumbered = fitOf(column.heading, 'ticketNo') > 0 || fitOf(column.heading, 'contractNo') > 0;
  if (cells.every((cell) => !cell) || OF_THE_CHECK.test(column.heading)) return [];
  if (column.kind === 'day') return [column];
  if (isNumbered) return /date|amount|amt/.test(column.heading) ? [] : [{ ...column, kind: 'serial' }];
  const isMoney =
    fitOf(column.heading, 'netLbs') === 0 && !/lbs|pounds|^(gross|tare)(wt|weight)?$/.test(column.heading);
  const decimals = Math.max(
    isMoney ? 2 : 0,
    ...cells.map((cell) => figureIn(cell?.text ?? '')?.decimals ?? 0),
  );
  return column.kind === 'text' ? [] : [{ ...column, kind: 'figure', decimals }];
}

/** The cells are text, with a point for the decimal mark. Throws a `PaperError` if they list no tickets. */
export function readSettlementTable(table: readonly string[][]): SettlementPaper {
  if (table.reduce((count, cells) => count + cells.length, 0) > PAPER_LIMITS.words)
    throw new PaperError('too_much_text');
  const ticketColumnIn = (cells: string[]): number => {
    const fits = cells.map((cell) => (/\d|date/i.test(cell) ? 0 : fitOf(compact(cell), 'ticketNo')));
    return cells.filter(Boolean).length > 1 && Math.max(...fits) > 0 ? fits.indexOf(Math.max(...fits)) : -1;
  };
  const top = table
    .slice(0, HEADING_WITHIN)
    .findIndex((cells) => ticketColumnIn(cells) >= 0 && !cells.some((cell) => figureIn(cell)));
  const headings = table[top];
  if (!headings) throw new PaperError('no_ticket_column');
  const ticketAt = ticketColumnIn(headings);
  const isLoad = (cells: string[], at: number): boolean => {
    const ticketNo = cells[ticketAt] ?? '';
    const isWorded = /\p{L}{4}.* | .*\p{L}{4}/u.test(ticketNo) || TOTAL.test(compact(cells[0] ?? ''));
    // A row with figures and no number is a load too, unless it is worded as a charge or a sum.
    const isUnnumbered = ticketNo === '' && cells.some((text) => kindOf({ text }) === 'day');
    return at > top && !isWorded && (/\d/.test(ticketNo) || isUnnumbered);
  };
  const rows = table.map((cells, row) =>
    (isLoad(cells, row) ? cells : withCents(withLabelFirst(cells))).flatMap((text, at) =>
      text ? wordAt(text, at, row) : [],
    ),
  );
  const usualCount =
    commonest(rows.filter((_, at) => isLoad(table[at]!, at)).map(({ length }) => length)) ?? 0;
  const records: LoadRecord[] = [];
  const ownCharges: [load: number, label: string, amount: Word][] = [];
  for (const [first, row] of rows.entries()) {
    if (!isLoad(table[first]!, first)) continue;
    const label = row.find((word) => kindOf(word) === 'text' && CHARGE.test(compact(word.text)));
    const owner = records.findLastIndex(
      (record) => table[record.first]![ticketAt] === table[first]![ticketAt],
    );
    const isShorter = row.length < Math.max(usualCount, records[owner]?.lines[0]!.length ?? 0);
    if (label && owner >= 0 && isShorter) ownCharges.push([owner, label.text, row.at(-1)!]);
    else records.push({ first, lines: [row] });
  }

  const loads = records.map(({ lines }) => lines[0]!);
  const charges = ownCharges.map(([load, label, amount]) => ({
    ...columnOf({ label, cells: Object.assign([], { [load]: amount }) }, loads.length),
    kind: 'figure' as const,
  }));
  const ofTheCheck = headings.flatMap((heading, at): Row[] => {
    const text = OF_THE_CHECK.test(compact(heading)) && table[records[0]?.first ?? 0]?.[at];
    return text ? [[wordAt(heading, 0, -2 * at), wordAt(text, 1, -2 * at)]] : [];
  });
  const others = [
    ...ofTheCheck,
    ...rows.filter((row, at) => row.length > 0 && at !== top && !isLoad(table[at]!, at)),
  ];
  const columns = [...headings.flatMap((heading, at) => columnAt(at, heading, loads)), ...charges];
  const sheet = {
    rows: rows.map((row, at) => (at === top ? [] : row)),
    records,
    columns,
    others,
    withSecondList: others,
  };
  const settlement = records.length > 0 ? settlementIn(sheet) : undefined;
  if (!settlement) throw new PaperError('no_ticket_column');
  // No row of a spreadsheet can go unseen, and it need not name its buyer or its check.
  return { ...settlement, doubts: settlement.doubts.filter(({ path }) => path.startsWith('rows.')) };
}

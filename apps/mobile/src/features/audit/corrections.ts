/** What a person changes in a statement as it was read. */
import { dollarsOn, type StatementRow } from '@grain/ledger';
import type { SettlementPaper } from '@grain/reader';

const OF_A_ROW = /^rows\.(\d+)\./;

export function rowOf(path: string): number | undefined {
  const at = OF_A_ROW.exec(path)?.[1];
  return at === undefined ? undefined : Number(at);
}

export function withoutDoubts(statement: SettlementPaper, path: string): SettlementPaper {
  return { ...statement, doubts: statement.doubts.filter((doubt) => doubt.path !== path) };
}

export function withRow(
  statement: SettlementPaper,
  at: number,
  changes: Partial<StatementRow>,
): SettlementPaper {
  return {
    ...statement,
    rows: statement.rows.map((row, other) => (other === at ? { ...row, ...changes } : row)),
    doubts: statement.doubts.filter(({ path }) => rowOf(path) !== at),
  };
}

/** The row is no load, but a charge on the whole check. */
export function withRowAsCharge(statement: SettlementPaper, at: number): SettlementPaper {
  const row = statement.rows[at]!;
  const renumbered = (path: string): string =>
    path.replace(OF_A_ROW, (whole, other: string) =>
      Number(other) > at ? `rows.${Number(other) - 1}.` : whole,
    );
  return {
    ...statement,
    rows: statement.rows.filter((_, other) => other !== at),
    charges: [
      ...statement.charges,
      { label: row.ticketNo ?? '', amount: Math.abs(dollarsOn(row).paid ?? 0) },
    ],
    doubts: statement.doubts
      .filter(({ path }) => rowOf(path) !== at)
      .map((doubt) => ({ ...doubt, path: renumbered(doubt.path) })),
  };
}

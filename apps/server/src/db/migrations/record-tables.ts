import { FORMAT, indexesOf, TABLE_NAMES, type Column, type Row, type TableName } from '@grain/ledger';
import { COLUMNS } from '../columns';
import type { Database, Sql } from '../database';
import format1 from './columns/format-1.json' with { type: 'json' };
import { createTable, type TablePlan } from './table-plan';

/** The columns of each earlier format, as `npm run store-format` wrote them. */
const EARLIER_COLUMNS: Record<number, unknown> = { 1: format1 };

/** Links that the database holds too, behind the ledger's own checks. */
const REFERENCES: { [T in TableName]?: { [Field in keyof Row<T>]?: TableName } } = {
  movements: { binId: 'bins' },
  contracts: { buyerId: 'buyers' },
  tickets: { buyerId: 'buyers' },
};

/** The figure that is summed over an index. With it in the index, the sum reads no rows. */
const SUMMED: { [T in TableName]?: Record<string, keyof Row<T>> } = {
  movements: { byStatus: 'changeBu' },
  deliveries: { byDestination: 'bushels' },
};

export function columnsInFormat(format: number): Record<string, Column[]> {
  return format === FORMAT ? COLUMNS : (EARLIER_COLUMNS[format] as Record<string, Column[]>);
}

/** Figures are whole numbers of their smallest unit, and lists are JSON text. */
function planOf(columns: Column[]): TablePlan {
  const named = (...kinds: Column['kind'][]): string =>
    columns
      .filter(({ kind }) => kinds.includes(kind))
      .map(({ name, nullable }) => (nullable ? `${name}?` : name))
      .join(' ');
  return {
    text: `farmId ${named('text', 'json')}`,
    integer: `version ${named('decimal')}`,
    flag: named('boolean'),
    key: 'farmId id',
  };
}

function indexPlansOf(table: TableName): Record<string, string> {
  const plans: Record<string, string> = { byVersion: 'farmId version' };
  for (const [name, { by, order }] of Object.entries(indexesOf(table))) {
    // The primary key already serves an index of nothing but the id.
    if (by.length + order.length === 0) continue;
    plans[name] = ['farmId', ...by, ...order, 'id', SUMMED[table]?.[name] ?? ''].join(' ');
  }
  return table === 'members' ? { ...plans, byUser: 'id' } : plans;
}

/** Those of an earlier format only carry a backup's rows, so they need no indexes. */
export async function createRecordTables(
  tx: Sql,
  dialect: Database['dialect'],
  format: number,
): Promise<void> {
  if (format < FORMAT) {
    for (const [table, columns] of Object.entries(columnsInFormat(format))) {
      await createTable(tx, dialect, table, planOf(columns));
    }
    return;
  }
  for (const table of TABLE_NAMES) {
    await createTable(tx, dialect, table, {
      ...planOf(COLUMNS[table]),
      indexes: indexPlansOf(table),
      references: { ...REFERENCES[table], farmId: 'farms' },
    });
  }
}

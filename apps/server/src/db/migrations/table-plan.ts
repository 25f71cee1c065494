import { sql, type CreateTableBuilder, type Expression } from 'kysely';
import type { Database, Sql } from '../database';

/** A table, in short. Each string lists column names, and a name that ends in `?` may be null. */
export interface TablePlan {
  text: string;
  /** 64 bits. */
  integer?: string;
  /** 0 or 1. */
  flag?: string;
  key: string;
  unique?: string;
  indexes?: Record<string, string>;
  /** The table that a column points into. A farm's records point only into the same farm. */
  references?: Record<string, string>;
}

function names(list: string = ''): string[] {
  return list.match(/\S+/g) ?? [];
}

export async function createTable(
  tx: Sql,
  dialect: Database['dialect'],
  name: string,
  plan: TablePlan,
): Promise<void> {
  const types: Record<'text' | 'integer' | 'flag', Expression<unknown>> = {
    // Text sorts by its bytes on both databases, whatever PostgreSQL's locale.
    text: dialect === 'postgres' ? sql`text collate "C"` : sql`text`,
    integer: dialect === 'postgres' ? sql`bigint` : sql`integer`,
    flag: dialect === 'postgres' ? sql`smallint` : sql`integer`,
  };

  let table: CreateTableBuilder<string, string> = tx.schema.createTable(name);
  for (const kind of ['text', 'integer', 'flag'] as const) {
    for (const column of names(plan[kind])) {
      table = table.addColumn(column.replace('?', ''), types[kind], (it) =>
        column.endsWith('?') ? it : it.notNull(),
      );
    }
  }
  table = table.addPrimaryKeyConstraint(`${name}_key`, names(plan.key));
  if (plan.unique) table = table.addUniqueConstraint(`${name}_unique`, names(plan.unique));
  for (const [column, target] of Object.entries(plan.references ?? {})) {
    const farm = target === 'farms' || target === 'users' ? [] : ['farmId'];
    table = table.addForeignKeyConstraint(
      `${name}_${column}`,
      [...farm, column],
      target,
      [...farm, 'id'],
      (key) => key.deferrable().initiallyDeferred(),
    );
  }
  await (dialect === 'sqlite' ? table.modifyEnd(sql`strict`) : table).execute();

  for (const [index, columns] of Object.entries(plan.indexes ?? {})) {
    await tx.schema.createIndex(`${name}_${index}`).on(name).columns(names(columns)).execute();
  }
}

import type { CompiledQuery } from 'kysely';
import type { Sql } from './database';

/** A query builder, or a piece of `sql`. */
interface Buildable<Row> {
  compile(tx: Sql): CompiledQuery<Row>;
}

const byDialect = new WeakMap<object, Map<string, CompiledQuery>>();

/**
 * Runs a hot query, building it only once for each `shape`: building costs more than SQLite takes to answer.
 * The values that `build` uses only hold places. `parameters` has the real ones, in the same order.
 */
export async function runCompiled<Row>(
  tx: Sql,
  shape: string,
  parameters: unknown[],
  build: () => Buildable<Row>,
): Promise<Row[]> {
  const dialect = tx.getExecutor().adapter.constructor;
  let queries = byDialect.get(dialect);
  if (!queries) byDialect.set(dialect, (queries = new Map()));
  let query = queries.get(shape);
  if (!query) queries.set(shape, (query = { ...build().compile(tx), parameters: [] }));
  return (await tx.executeQuery<Row>({ ...query, parameters })).rows;
}

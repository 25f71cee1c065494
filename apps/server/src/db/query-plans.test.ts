import { indexesOf, TABLE_NAMES } from '@grain/ledger';
import BetterSqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { columnOf } from './columns';
import { migrate } from './migrate';
import { SqlFarm } from './sql-farm';
import { openSqlite } from './sqlite';

let lastStatement = '';
const file = new BetterSqlite(':memory:', { verbose: (statement) => (lastStatement = String(statement)) });
const database = openSqlite(file);
await migrate(database);
const farm = new SqlFarm(database.read, 'farm');

function lastPlan() {
  return file
    .prepare(`explain query plan ${lastStatement}`)
    .all()
    .map(({ detail }) => detail)
    .join('; ');
}

test.each(TABLE_NAMES)(
  'a page of %s seeks its index and sorts nothing, however old the farm',
  async (table) => {
    const sample = (field: string) => ({ text: 'a', decimal: 1, boolean: true })[columnOf(table, field).kind];
    for (const [index, { by, order }] of Object.entries(indexesOf(table))) {
      for (const reverse of [false, true]) {
        await farm.range(table, {
          index,
          key: by.map(sample),
          after: [...order, 'id'].map(sample),
          reverse,
          limit: 9,
        });
        const plan = lastPlan();
        for (const field of [...by, order[0] ?? 'id'])
          expect(plan, index).toMatch(new RegExp(`\\(.*\\b${field}\\b`));
        expect(plan, index).not.toContain('TEMP B-TREE');
      }
    }
  },
);

test('the totals that every save needs are summed from an index alone', async () => {
  await farm.sum('movements', { index: 'byStatus', key: ['bin', 'applied'] }, 'changeBu');
  expect(lastPlan()).toContain('COVERING INDEX movements_byStatus');
  await farm.sum('deliveries', { index: 'byDestination', key: ['sale'] }, 'bushels');
  expect(lastPlan()).toContain('COVERING INDEX deliveries_byDestination');
});

import { exact, indexesOf, MemoryFarm, positionOf, TABLE_NAMES } from '@grain/ledger';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { commitToFarm } from '../farms/commit';
import { sharedServer } from '../testing/shared-server';
import { COLUMNS, columnOf } from './columns';
import { SqlFarm } from './sql-farm';

const server = await sharedServer();

// Few values, so that rows tie; and ones that a locale would sort differently from their bytes.
const WORDS = ['a', 'B', 'b', 'a b', 'a-b', 'ab', '10', '9', 'é', "o'z", '%', ''];

function valueOf(column) {
  const value = {
    text: fc.constantFrom(...WORDS),
    boolean: fc.boolean(),
    json: fc.constantFrom([], [{ kind: 'drying', amount: 0.07 }], { note: 'quote " and \u0000' }),
    decimal: fc
      .oneof(fc.integer({ min: -2, max: 3 }), fc.integer({ min: -1e9, max: 5e9 }))
      .map((units) => exact.fromUnits(units, column.decimals)),
  }[column.kind];
  return column.nullable ? fc.option(value, { freq: 3 }) : value;
}

async function fill(seed: number) {
  const { farmId, owner } = await server.createFarm();
  const memory = new MemoryFarm();
  memory.put(
    'members',
    (await new SqlFarm(server.services.database.read, farmId).get('members', owner.userId))!,
  );
  const changes = TABLE_NAMES.flatMap((table) => {
    const row = fc.record(Object.fromEntries(COLUMNS[table].map((column) => [column.name, valueOf(column)])));
    return fc.sample(row, { seed, numRuns: 90 }).map((fields, n) => {
      const id = WORDS[n] ?? `${WORDS[n % WORDS.length]}.${n}`;
      return { table, id, before: undefined, after: { ...fields, id } };
    });
  });
  await commitToFarm(server.services, farmId, async () => ({ changes, history: [], result: null }));
  memory.apply(changes);
  return { memory, sql: new SqlFarm(server.services.database.read, farmId) };
}

const { memory, sql } = await fill(1);
// Another farm with the same ids, which must never show.
await fill(2);

describe.each(TABLE_NAMES)('%s in SQL answers as in memory', (table) => {
  const rows = [...memory.rows(table).values()];

  test('by id', async () => {
    for (const id of [...WORDS, 'missing'])
      expect(await sql.get(table, id)).toEqual(await memory.get(table, id));
  });

  test.each(Object.entries(indexesOf(table)))('over the index %s', async (index, { by, order }) => {
    const maybe = (value) => fc.option(value, { nil: undefined, freq: 2 });
    const someRow = fc.constantFrom(...rows);
    const bound = maybe(valueOf(columnOf(table, order[0] ?? 'id')));
    const query = fc.record({
      index: fc.constant(index),
      key: someRow.map((row) => by.map((field) => row[field])),
      from: bound,
      to: bound,
      after: maybe(someRow.map((row) => positionOf(table, index, row))),
      reverse: fc.boolean(),
      limit: maybe(fc.nat(20)),
    });
    const figures = COLUMNS[table].filter(({ kind }) => kind === 'decimal').slice(0, 3);
    let found = 0;
    const agrees = fc.asyncProperty(query, async ({ limit, ...selection }) => {
      const expected = await memory.range(table, { ...selection, limit });
      found += expected.length;
      expect(await sql.range(table, { ...selection, limit })).toEqual(expected);
      for (const { name, decimals } of figures) {
        if (decimals > 0)
          expect(await sql.sum(table, selection, name)).toBe(await memory.sum(table, selection, name));
      }
    });
    await fc.assert(agrees, { seed: 7, numRuns: 40 });
    expect(found).toBeGreaterThan(0);
  });
});

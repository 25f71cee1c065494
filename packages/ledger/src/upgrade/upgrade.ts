import type { UncheckedCommand } from '../catalog/commands';
import { MemoryFarm, TABLE_NAMES, TABLES } from '../catalog/tables';
import { StagedFarm } from '../kernel/staged-farm';
import type { Row, TableName } from '../kernel/tables';
import type { StoredRow, StoredTables, UpgradeStep } from './step';

const BLANKS = [null, false, [], {}];

/** The rows with exactly the fields that their table has today. */
function withTodaysFields(table: TableName, rows: readonly StoredRow[]): Row[] {
  const fields = Object.entries(TABLES[table].schema.shape).map(([name, schema]) => ({
    name,
    blank: BLANKS.find((blank) => schema.safeParse(blank).success),
  }));
  return rows.map((stored) => {
    const row: Record<string, unknown> = {};
    for (const { name, blank } of fields) {
      row[name] = stored[name] === undefined ? blank : stored[name];
      if (row[name] === undefined) throw new Error(`No upgrade step gives ${table} their ${name}`);
    }
    return row as Row;
  });
}

export async function upgradeRows(tables: StoredTables, steps: UpgradeStep[]): Promise<MemoryFarm> {
  for (const step of steps) step.rows?.(tables);
  const farm = new MemoryFarm();
  for (const table of TABLE_NAMES) farm.load(table, withTodaysFields(table, tables.get(table)));

  const staged = new StagedFarm(farm);
  for (const step of steps) await step.refigure?.(staged);
  farm.apply(staged.changes());
  return farm;
}

export function upgradeCommand(
  stored: UncheckedCommand,
  today: string,
  steps: UpgradeStep[],
): UncheckedCommand {
  let command = stored;
  for (const step of steps) command = step.commands?.[command.name]?.(command, today) ?? command;
  return command;
}

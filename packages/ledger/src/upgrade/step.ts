import type { UncheckedCommand } from '../catalog/commands';
import type { Fields } from '../kernel/command';
import type { StagedFarm } from '../kernel/staged-farm';

/** A row in whatever shape it has reached. A step names the fields that it reads: `StoredRow & { acres: number }`. */
export interface StoredRow {
  readonly id: string;
  readonly [field: string]: unknown;
}

/** One farm's rows between two formats, by table. */
export class StoredTables {
  private readonly tables = new Map<string, readonly StoredRow[]>();

  get<Row extends { id: string } = StoredRow>(table: string): readonly Row[] {
    return (this.tables.get(table) ?? []) as readonly Row[];
  }

  set<Row extends { id: string }>(table: string, rows: readonly Row[]): void {
    this.tables.set(table, rows);
  }
}

/** Answers the command that now means the same. `today` is the day on which it was made. */
export type CommandUpgrader = (command: UncheckedCommand, today: string) => UncheckedCommand;

export function changesOf({ input }: UncheckedCommand): Fields {
  return Object(Object(input).changes);
}

export function withChanges(command: UncheckedCommand, added: Fields): UncheckedCommand {
  return { ...command, input: { ...Object(command.input), changes: { ...changesOf(command), ...added } } };
}

/**
 * What one feature changes from a format to the next. The same step serves the server's database, a restored backup
 * and a device's copy, so it is pure: new ids come from old ones, and all three get the same rows.
 * A driver's copy has no sales or payments, and its prices read null.
 */
export interface UpgradeStep {
  /**
   * Reshapes rows. Only what needs thought is written here: afterwards, fields and tables that the ledger no longer
   * has are dropped, and a field that a row lacks becomes null, false or empty.
   */
  rows?(tables: StoredTables): void;
  /** Works out derived figures by today's rules. It runs last, when every row has today's shape. */
  refigure?(farm: StagedFarm): Promise<void>;
  /** By the command's old name. They serve a device's unsent and sent work, and scripts that push. */
  commands?: Record<string, CommandUpgrader>;
}

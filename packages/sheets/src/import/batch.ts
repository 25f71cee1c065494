import { type Command, type ImportStep, MAX_COMMANDS_PER_VERSION } from '@grain/ledger';
import { idFor } from './row-ids';

/** What the farm keeps of an import, so that it can be undone. */
export interface ImportRecord {
  importId: string;
  kind: string;
  fileName: string | null;
}

export interface RowWork {
  commands: Command[];
  steps: ImportStep[];
  counts?: 'added' | 'updated';
}

/** Rows that are saved together, as one version. No row is split between two, so a stop leaves none half saved. */
export class Batch {
  private readonly rowCommands: Command[] = [];
  private readonly steps = new Map<string, ImportStep>();
  private readonly counts = { added: 0, updated: 0 };

  constructor(
    private readonly place: number,
    private readonly record?: ImportRecord,
  ) {}

  hasRoomFor({ commands }: RowWork): boolean {
    return this.rowCommands.length + commands.length + (this.record ? 1 : 0) <= MAX_COMMANDS_PER_VERSION;
  }

  add({ commands, steps, counts }: RowWork): void {
    this.rowCommands.push(...commands);
    if (counts) this.counts[counts]++;
    for (const step of steps) {
      // Of two steps on one record, the first knows how it was and the last how it is.
      const key = `${step.table} ${step.id}`;
      const first = this.steps.get(key) ?? step;
      this.steps.set(key, { ...step, was: first.was && { ...step.was, ...first.was } });
    }
  }

  commands(): Command[] {
    if (!this.record) return this.rowCommands;
    const changes = { ...this.record, ...this.counts, steps: [...this.steps.values()] };
    const id = idFor(this.record.importId, this.place);
    return [{ name: 'import.record', input: { id, changes } }, ...this.rowCommands];
  }
}

/** The records that an import can make or change, and how each is known again and taken back. */
import {
  type CommandName,
  definitionOf,
  type FarmReader,
  type ImportStep,
  type Row,
  type TableName,
} from '@grain/ledger';
import { idFor } from './row-ids';

export const UNDONE = 'Import undone';

interface Importable {
  /** Its edit. Whatever this can set is what a person may have changed since. */
  save?: CommandName;
  /** Fields that count besides. */
  also?: string[];
  /** Fields that change by themselves, as loads come and go. */
  follows?: string[];
  remove?: CommandName;
  /** It is only a name, so no harm is done where it has to stay. */
  isName?: true;
}

export const IMPORTABLE = {
  tickets: { save: 'ticket.save', also: ['photoKey'], remove: 'ticket.delete' },
  contracts: {
    save: 'contract.save',
    also: ['closedOn', 'pricings'],
    follows: ['status', 'archived'],
    remove: 'contract.delete',
  },
  bins: { save: 'bin.save', follows: ['crop'], remove: 'bin.delete', isName: true },
  movements: { also: ['voidReason'], remove: 'movement.void' },
  checks: { also: ['status', 'date', 'reference', 'amount', 'reason', 'photoKey'], remove: 'check.void' },
  plantings: { save: 'planting.save', remove: 'planting.delete' },
  fields: { save: 'field.save', isName: true },
  buyers: { save: 'buyer.save', remove: 'buyer.delete', isName: true },
} as const satisfies { [T in TableName]?: Importable };

export type ImportableTable = keyof typeof IMPORTABLE;

export function importable(table: string): Importable | undefined {
  return Object.hasOwn(IMPORTABLE, table) ? IMPORTABLE[table as ImportableTable] : undefined;
}

export function isBlank(value: unknown): boolean {
  return (value ?? false) === false || (Array.isArray(value) && value.length === 0);
}

/** In one order and without blanks, so that neither storage nor a new field changes it. */
function plain(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value).filter(([, inner]) => !isBlank(inner));
  return entries.sort(([a], [b]) => (a < b ? -1 : 1)).map(([key, inner]) => [key, plain(inner)]);
}

const MARKED = new Map<string, string[]>();

function markedFields(table: string): string[] {
  const { save = '', also = [], follows = [] } = importable(table) ?? {};
  const definition = definitionOf(save);
  const edited = definition?.kind === 'edit' ? [...definition.writes.values()] : [];
  const names = [...new Set([...edited, ...also])].filter((name) => name !== null && !follows.includes(name));
  return MARKED.set(table, (names as string[]).sort()).get(table) ?? [];
}

export function markOf(table: string, row: Row): string {
  const said: string[] = [];
  for (const name of MARKED.get(table) ?? markedFields(table)) {
    const value = row[name as keyof Row];
    if (!isBlank(value)) said.push(name, JSON.stringify(plain(value)));
  }
  return idFor(said.join()).slice(0, 8);
}

/** What the farm's earlier imports did. It is read only when a row turns out to need it. */
export class EarlierImports {
  private steps?: Promise<ImportStep[][]>;
  private marks?: Set<string>;

  constructor(
    private readonly farm: FarmReader,
    private readonly importId?: string,
  ) {}

  /** Whether an import left the record as it is now, so that no person's work is lost by changing it. */
  async isAsImported(table: ImportableTable, row: Row): Promise<boolean> {
    this.marks ??= new Set((await this.byImport()).flat().map(({ id, mark }) => `${id} ${mark}`));
    return this.marks.has(`${row.id} ${markOf(table, row)}`);
  }

  /** Records that came from a file which is nearly this one, and that none of this one's rows stands for. */
  async leftOver<T extends ImportableTable>(table: T, ids: Set<string>): Promise<Row<T>[]> {
    const rows: Row<T>[] = [];
    for (const steps of await this.byImport()) {
      const made = steps.filter((step) => step.table === table && !step.was);
      const left = made.filter(({ id }) => !ids.has(id));
      if (left.length > Math.min(made.length / 2, Math.max(3, made.length / 10))) continue;
      for (const { id } of left) {
        const row = await this.farm.get(table, id);
        if (row) rows.push(row);
      }
    }
    return rows;
  }

  private byImport(): Promise<ImportStep[][]> {
    return (this.steps ??= this.farm.range('imports', { index: 'all' }).then((parts) => {
      const byImport = new Map<string, ImportStep[]>();
      for (const { importId, steps } of parts) {
        if (importId === this.importId) continue;
        if (!byImport.has(importId)) byImport.set(importId, []);
        byImport.get(importId)?.push(...(steps ?? []));
      }
      return [...byImport.values()];
    }));
  }
}

/** Movements and checks are voided and never deleted, so one whose import was undone comes back under the next id. */
export async function liveId(farm: FarmReader, table: 'movements' | 'checks', id: string): Promise<string> {
  const row = await farm.get(table, id);
  const reason = row && ('voidReason' in row ? row.voidReason : row.reason);
  return reason === UNDONE ? liveId(farm, table, idFor('again', id)) : id;
}

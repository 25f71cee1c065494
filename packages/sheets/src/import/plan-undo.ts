import { type Command, type FarmReader, type ImportStep, type Row } from '@grain/ledger';
import { pauses } from '../pause';
import { DryRun, type Importer, type Saving } from './dry-run';
import { importable, type ImportableTable, markOf, UNDONE } from './steps';
import type { Total } from './totals';

export interface UndoPlan {
  /** Records that are removed, or put back as they were. */
  undone: number;
  /** Records that stay, each with the reason. */
  kept: string[];
  totals: Total[];
  batches: Command[][];
}

const NOUNS: Record<ImportableTable, string> = {
  tickets: 'Ticket',
  contracts: 'Contract',
  bins: 'Bin',
  movements: 'The bin’s load or count of',
  checks: 'Check',
  plantings: 'A planting of',
  fields: 'Field',
  buyers: 'Buyer',
};

function titleOf(table: ImportableTable, row: Row): string {
  const { ticketNo, contractNo, name, reference, date, cropYear } = row as Record<string, unknown>;
  return `${NOUNS[table]} ${ticketNo ?? contractNo ?? name ?? reference ?? date ?? cropYear ?? ''}`.trim();
}

function reversalOf({ table, id, was }: ImportStep, row: Row): Command[] {
  const { save, remove } = importable(table) ?? {};
  if (!was)
    return remove
      ? [{ name: remove, input: { id, ...(remove.endsWith('.void') && { reason: UNDONE }) } } as Command]
      : [];
  if (!save) return [];
  const edit = { name: save, input: { id, isNew: false, changes: was } } as Command;
  const isVoided = table === 'tickets' && (row as Row<'tickets'>).status === 'void';
  return isVoided ? [{ name: 'ticket.unvoid', input: { id } }, edit] : [edit];
}

/** Takes back what an import did, last first. A record that someone has changed since is theirs now, and stays. */
export async function planUndo(
  farm: FarmReader,
  importId: string,
  options: Importer & Saving,
): Promise<UndoPlan> {
  const pause = pauses(options.signal);
  const dryRun = await DryRun.on(farm, options);
  const parts = await farm.range('imports', { index: 'byImport', key: [importId], reverse: true });
  const plan = { undone: 0, kept: [] as string[] };

  for (const [done, { id, steps }] of parts.entries()) {
    const keep: string[] = [];
    for (const step of [...(steps ?? [])].reverse()) {
      const table = step.table as ImportableTable;
      const row = importable(table) && (await dryRun.farm.get(table, step.id));
      if (!row) continue;
      const isChanged = markOf(table, row) !== step.mark;
      let cause = isChanged ? 'It was changed after the import' : undefined;
      for (const command of isChanged ? [] : reversalOf(step, row)) {
        const attempt = await dryRun.add(command);
        if (!attempt.ok) cause = attempt.refusal.message;
      }
      await dryRun.endRow();
      await pause();
      if (importable(table)?.isName && !step.was) continue;
      if (!cause) plan.undone++;
      else plan.kept.push(`${titleOf(table, row)}: ${cause}`);
      if (cause && !isChanged) keep.push(step.id);
    }
    await dryRun.add({ name: 'import.forget', input: { id, keep } });
    await dryRun.endRow();
    await dryRun.endBatch(() => true);
    options.onProgress?.((done + 1) / parts.length);
  }
  return { ...plan, totals: dryRun.totals.changed(), batches: dryRun.batches };
}

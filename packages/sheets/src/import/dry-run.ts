import {
  type Actor,
  type Change,
  type Command,
  type FarmReader,
  definitionOf,
  type ImportStep,
  type Outcome,
  type Row,
  Posting,
  type Refusal,
  StagedFarm,
  type Warning,
  type WarningCode,
} from '@grain/ledger';
import { Batch, type ImportRecord } from './batch';
import { importable, type ImportableTable, markOf } from './steps';
import { Totals } from './totals';

/** A load that was hauled is a fact, so these are reported and not asked. An odd figure or day is a doubt about the file. */
const REPORTED: WarningCode[] = [
  'duplicate',
  'duplicate_sale',
  'same_name',
  'over_delivery',
  'other_buyer',
  'outside_window',
  'contract_closed',
  'over_balance',
  'advance_on_unpriced',
];
const ALL_CONFIRMED: WarningCode[] = [
  ...REPORTED,
  'future_day',
  'early_check',
  'unlikely_figure',
  'unusual_price',
  'unusual_basis',
];

/** Later than anything that the farm holds. */
const FIRST_ENTRY = 2 ** 52;

export interface Importer {
  actor: Actor;
  today: string;
}

export interface Saving {
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
  /** Saves whole rows as they are worked out, one version's worth a call, to the farm that is being read. The plan then holds no commands. */
  save?(commands: Command[]): Promise<void>;
  /** For a preview that will not be saved: the plan holds no commands. */
  countsOnly?: boolean;
}

type Refused = { ok: false; refusal: Refusal };
export type Attempt = { ok: true; remarks: string[] } | Refused;

interface AddOptions {
  /** The buyers, crops and fields that it names. */
  uses?: (string | null)[];
  /** Whatever is odd about a record from one of our own exports was confirmed when it was first saved. */
  isExported?: boolean;
  /** For a change to a record that the farm had: the edit that would take it back. */
  was?: ImportStep['was'];
}

/** Runs an import's commands by the ledger's rules without saving, a batch at a time. */
export class DryRun {
  /** The commands for the buyers, crops and fields that the import adds. */
  readonly newItems: Command[] = [];
  /** Run in this order, they are the import. It may stop between any two. */
  readonly batches: Command[][] = [];
  /** The row in hand. */
  private readonly accepted: { command: Command; id: string; was: ImportStep['was'] }[] = [];
  private readonly unended: Batch[] = [];
  private batchCount = 0;
  /** New buyers, crops and fields. Each joins the import with the first row that is saved with it. */
  private readonly offered = new Map<string, Command>();
  /** The farm, and what is remembered of the batches before this one. */
  private readonly earlier: StagedFarm;
  private posting: Posting;
  private entry = FIRST_ENTRY;

  private constructor(
    farm: FarmReader,
    readonly importer: Importer & Saving,
    readonly totals: Totals,
    private readonly record?: ImportRecord,
  ) {
    this.earlier = new StagedFarm(farm);
    this.posting = new Posting(this.earlier);
  }

  static async on(farm: FarmReader, importer: Importer & Saving, record?: ImportRecord): Promise<DryRun> {
    return new DryRun(farm, importer, await Totals.of(farm, importer.actor), record);
  }

  /** The farm with the rows so far in it, as far as they are remembered. */
  get farm(): FarmReader {
    return this.posting.farm;
  }

  async offer(command: Command): Promise<Attempt> {
    const outcome = await this.run(command);
    if (outcome.ok) this.offered.set(command.input.id, command);
    return outcome.ok ? { ok: true, remarks: [] } : outcome;
  }

  isOffered(id: string): boolean {
    return this.offered.has(id);
  }

  /** The record as the command would leave it. Nothing is kept. */
  async trial<T extends ImportableTable>(
    table: T,
    command: Command,
  ): Promise<{ ok: true; row: Row<T> } | Refused> {
    const posting = new Posting(this.farm);
    const outcome = await this.run({ confirm: REPORTED, ...command }, posting);
    return outcome.ok ? { ok: true, row: (await posting.farm.get(table, outcome.id)) as Row<T> } : outcome;
  }

  async add(
    command: Command,
    { uses = [], isExported = false, was = null }: AddOptions = {},
  ): Promise<Attempt> {
    const confirmed = { confirm: isExported ? ALL_CONFIRMED : REPORTED, ...command };
    let outcome = await this.run(isExported ? confirmed : command);
    const warnings: Warning[] = (!outcome.ok && outcome.refusal.warnings) || [];
    if (warnings.length > 0) outcome = await this.run(confirmed);
    if (!outcome.ok) return outcome;

    for (const id of uses) {
      const item = this.offered.get(id ?? '');
      if (!item) continue;
      this.offered.delete(item.input.id);
      this.newItems.push(item);
      this.accepted.push({ command: item, id: item.input.id, was: null });
    }
    this.accepted.push({ command: confirmed, id: outcome.id, was });
    return { ok: true, remarks: [...warnings, ...outcome.notices].map(({ message }) => message) };
  }

  async endRow(counts?: 'added' | 'updated'): Promise<void> {
    const accepted = this.accepted.splice(0);
    if (accepted.length === 0) return;
    const steps: ImportStep[] = [];
    for (const { command, id, was } of this.record ? accepted : []) {
      const table = definitionOf(command.name)?.table as ImportableTable;
      const saved = importable(table) && (await this.farm.get(table, id));
      if (saved) steps.push({ table, id, was, mark: markOf(table, saved) });
    }
    const row = { commands: accepted.map(({ command }) => command), steps, counts };
    if (!this.unended.at(-1)?.hasRoomFor(row)) this.unended.push(new Batch(this.batchCount++, this.record));
    this.unended.at(-1)?.add(row);
  }

  /** Saves the rows so far, if that was asked. Otherwise later rows see only the changes that `matter`. */
  async endBatch(matters: (change: Change) => boolean): Promise<void> {
    const { save, countsOnly } = this.importer;
    const { changes } = await this.posting.finish();
    await this.totals.take(changes, this.farm);
    const batches = this.unended.splice(0).map((batch) => batch.commands());
    this.posting = new Posting(this.earlier);
    if (save) {
      for (const commands of batches) await save(commands);
      for (const command of this.offered.values()) await this.run(command);
    } else {
      this.earlier.apply(changes.filter(matters));
      if (!countsOnly) this.batches.push(...batches);
    }
  }

  private run(command: Command, posting: Posting = this.posting): Promise<Outcome> {
    const { actor, today } = this.importer;
    return posting.run(command, {
      actor,
      today,
      arrival: 'asked',
      now: `${today}T00:00:00.000Z`,
      entry: this.entry++,
    });
  }
}

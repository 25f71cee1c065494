import {
  type Actor,
  type Change,
  type Command,
  type FarmReader,
  MAX_COMMANDS_PER_VERSION,
  Posting,
  type Refusal,
  StagedFarm,
  type Warning,
  type WarningCode,
} from '@grain/ledger';

/** A load that was hauled is a fact, so these are reported and not asked. An odd figure or day is a doubt about the file. */
const REPORTED: WarningCode[] = [
  'duplicate',
  'same_name',
  'over_delivery',
  'other_buyer',
  'outside_window',
  'contract_closed',
];
const ALL_CONFIRMED: WarningCode[] = [
  ...REPORTED,
  'future_day',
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

export type Attempt = { ok: true; remarks: string[] } | { ok: false; refusal: Refusal };

/** Runs an import's commands by the ledger's rules without saving, a batch at a time. */
export class DryRun {
  /** The commands for the buyers, crops and fields that the import adds. */
  readonly newItems: Command[] = [];
  /** The commands of the row in hand. */
  private readonly accepted: Command[] = [];
  /** Those of the batch's finished rows. No row is split between two, so a failure leaves none half saved. */
  private readonly versions: Command[][] = [];
  /** New buyers, crops and fields. Each joins the import with the first row that is saved with it. */
  private readonly offered = new Map<string, Command>();
  /** The farm, and what is remembered of the batches before this one. */
  private readonly earlier: StagedFarm;
  private posting: Posting;
  private entry = FIRST_ENTRY;

  constructor(
    farm: FarmReader,
    readonly importer: Importer,
  ) {
    this.earlier = new StagedFarm(farm);
    this.posting = new Posting(this.earlier);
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

  /** Whatever is odd about a record from one of our own exports was confirmed when it was first saved. */
  async add(
    command: Command,
    { uses = [], isExported = false }: { uses?: (string | null)[]; isExported?: boolean } = {},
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
      this.accepted.push(item);
    }
    this.accepted.push(confirmed);
    return { ok: true, remarks: [...warnings, ...outcome.notices].map(({ message }) => message) };
  }

  endRow(): void {
    const [row, last] = [this.accepted.splice(0), this.versions.at(-1)];
    if (last && last.length + row.length <= MAX_COMMANDS_PER_VERSION) last.push(...row);
    else if (row.length > 0) this.versions.push(row);
  }

  /** Ends a batch that is not being saved, and answers its commands. Later ones see only the rows that `matter`. */
  async rememberBatch(matters: (change: Change) => boolean): Promise<Command[]> {
    this.earlier.apply((await this.posting.finish()).changes.filter(matters));
    this.posting = new Posting(this.earlier);
    return this.versions.splice(0).flat();
  }

  /** Ends a batch by saving it. The farm then holds it, so nothing is remembered. */
  async saveBatch(save: (commands: Command[]) => Promise<void>): Promise<void> {
    for (const commands of this.versions.splice(0)) await save(commands);
    this.posting = new Posting(this.earlier);
    for (const command of this.offered.values()) await this.run(command);
  }

  private run(command: Command): ReturnType<Posting['run']> {
    const { actor, today } = this.importer;
    return this.posting.run(command, {
      actor,
      today,
      arrival: 'asked',
      now: `${today}T00:00:00.000Z`,
      entry: this.entry++,
    });
  }
}

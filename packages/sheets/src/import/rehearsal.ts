import {
  type Actor,
  type Command,
  type FarmReader,
  Posting,
  type Refusal,
  type Warning,
  type WarningCode,
} from '@grain/ledger';

/** A load that was hauled is a fact, so these are reported and not asked. An odd price is a doubt about the file. */
const REPORTED: WarningCode[] = [
  'duplicate',
  'over_delivery',
  'other_buyer',
  'outside_window',
  'contract_closed',
];
const DOUBTS: WarningCode[] = ['unusual_price', 'unusual_basis'];

/** Later than anything that the farm holds. */
const FIRST_ENTRY = 2 ** 52;

export interface Importer {
  actor: Actor;
  today: string;
}

export type Attempt = { ok: true; remarks: string[] } | { ok: false; refusal: Refusal };

/** Runs an import's commands by the ledger's rules without saving, and keeps those that it accepts. */
export class Rehearsal {
  readonly commands: Command[] = [];
  private readonly posting: Posting;
  /** New buyers, crops and fields. Each joins the import with the first row that is saved with it. */
  private readonly offered = new Map<string, Command>();
  private entry = FIRST_ENTRY;

  constructor(
    farm: FarmReader,
    readonly importer: Importer,
  ) {
    this.posting = new Posting(farm);
  }

  /** The farm with the rows so far in it. */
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
    const confirmed = { ...command, confirm: isExported ? [...REPORTED, ...DOUBTS] : REPORTED };
    let outcome = await this.run(isExported ? confirmed : command);
    const warnings: Warning[] = (!outcome.ok && outcome.refusal.warnings) || [];
    if (warnings.length > 0) outcome = await this.run(confirmed);
    if (!outcome.ok) return outcome;

    for (const id of uses) {
      const entry = this.offered.get(id ?? '');
      if (entry) this.commands.push(entry);
      this.offered.delete(id ?? '');
    }
    this.commands.push(confirmed);
    return { ok: true, remarks: [...warnings, ...outcome.notices].map(({ message }) => message) };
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

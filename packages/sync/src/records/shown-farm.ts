import {
  entryOf,
  Posting,
  StagedFarm,
  TABLES,
  type Change,
  type FarmReader,
  type Member,
  type TableName,
} from '@grain/ledger';
import type { FarmCopy } from '../copy/farm-copy';
import type { WorkingSetFarm } from '../copy/working-set';
import type { Entry } from '../outbox/entry';
import { letScreenDraw } from '../scheduling';
import { BATCH_SIZE } from './ask';

/** What the screens read: the server's copy with the outbox replayed on top. */
export class ShownFarm {
  private overlay: StagedFarm;
  /** Stands in for the overlay until the whole copy is loaded. */
  private early: { farm: WorkingSetFarm; pending: Set<string> } | null = null;
  private replaying: Promise<void> | null = null;
  private entries = 0;

  readonly farm: FarmReader = {
    tables: TABLES,
    get: async (table, id) => (await this.reader()).get(table, id),
    range: async (table, query) => (await this.reader()).range(table, query),
    sum: async (table, selection, field) => (await this.reader()).sum(table, selection, field),
  };

  constructor(private readonly copy: FarmCopy) {
    this.overlay = new StagedFarm(copy.farm);
  }

  /** After every entry that the copy holds, as the server will place it. */
  readonly nextEntry = (): number => entryOf(this.copy.shownVersion + 1, 0) + this.entries++;

  isPending(table: TableName, id: string): boolean {
    return this.early ? this.early.pending.has(`${table} ${id}`) : this.overlay.isTouched(table, id);
  }

  /** Shows the working set, with each pending command as it came out when it was submitted. */
  showEarly(farm: WorkingSetFarm, entries: Entry[]): void {
    this.early = { farm, pending: new Set() };
    this.entries = entries.length;
    this.add(entries.flatMap((entry) => entry.effects ?? []) as Change[]);
  }

  /** As `farm`, but it throws `NotLoaded` where that would wait for old rows. */
  withoutWaiting(): FarmReader {
    return this.early?.farm.withoutWaiting() ?? this.farm;
  }

  /** A submit adds its own changes, so it costs the same however much is waiting. */
  add(changes: Change[]): void {
    (this.early?.farm.rows ?? this.overlay).apply(changes);
    for (const { table, id } of changes) this.early?.pending.add(`${table} ${id}`);
  }

  /** Brings the copy up to date and replays on top of it. Readers wait meanwhile, so none sees one without the other. */
  rebase(entries: Entry[], actor: Member | null): Promise<void> {
    this.replaying = this.replay(entries, actor).finally(() => (this.replaying = null));
    return this.replaying;
  }

  private async reader(): Promise<FarmReader> {
    if (this.early) return this.early.farm;
    while (this.replaying) await this.replaying;
    return this.overlay;
  }

  private async replay(entries: Entry[], actor: Member | null): Promise<void> {
    this.copy.catchUp();
    this.entries = 0;
    const overlay = new StagedFarm(this.copy.farm);
    for (let at = 0; actor && at < entries.length; at += BATCH_SIZE) {
      if (at > 0) await letScreenDraw();
      const posting = new Posting(overlay);
      for (const { command, now, today } of entries.slice(at, at + BATCH_SIZE)) {
        // One that no longer fits, or trips a bug, is only left off the screen. The server has the last word on it.
        await posting
          .run(command, { actor, arrival: 'pushed', now, today, entry: this.nextEntry() })
          .catch(() => undefined);
      }
      overlay.apply((await posting.finish().catch(() => undefined))?.changes ?? []);
    }
    this.overlay = overlay;
    this.early = null;
  }
}

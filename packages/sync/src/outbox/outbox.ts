import { FORMAT } from '@grain/ledger';
import type { KeyChange } from '../device/device';
import type { Namespace } from '../device/namespace';
import type { Receipt } from '../protocol';
import { type Entry, inSendingOrder, upgraded, withoutEffects } from './entry';

/**
 * The commands that are not yet filed as sent, one key each. Memory changes only after storage has.
 * Two tabs may both send a command: its receipt makes that harmless.
 */
export class Outbox {
  /** Not yet answered, in sending order. */
  queued = new Map<string, Entry>();
  /** Acknowledged. Each stays until a quiet moment after the copy has reached its version. */
  readonly accepted = new Map<string, Entry>();
  readonly refused = new Map<string, Entry>();
  private lastOrder = 0;

  constructor(private readonly namespace: Namespace) {}

  /** Reads the entries that are new to this tab, and answers whether anything changed. */
  async reload(): Promise<boolean> {
    const keys = new Set(await this.namespace.keys());
    const found = await this.read([...keys].filter((id) => !this.has(id)));
    // One that another tab has finished with stays on this tab's screen until its own copy shows it.
    const dismissed = [...this.refused.keys()].filter((id) => !keys.has(id));
    for (const id of dismissed) this.refused.delete(id);
    for (const entry of found) this.file(entry);
    if (found.length > 0) this.sort();
    return found.length + dismissed.length > 0;
  }

  /** As `reload`, but also learns which of its queued entries another tab has sent meanwhile. */
  async reloadAll(): Promise<void> {
    const ids = [...this.queued.keys()];
    const stored = await this.read(ids);
    this.queued.clear();
    for (const entry of stored) this.file(entry);
    this.sort();
    await this.reload();
  }

  /** What the screen shows on top of a copy at this version. */
  pendingOver(version: number): Entry[] {
    const unseen = [...this.accepted.values()].filter(({ receipt }) => receipt!.version > version);
    return inSendingOrder([...unseen, ...this.queued.values()]);
  }

  some(test: (entry: Entry) => boolean): boolean {
    return this.piles().some((pile) => [...pile.values()].some(test));
  }

  async add(entries: readonly Omit<Entry, 'order'>[]): Promise<void> {
    const texts = await this.store(
      entries.map((entry) => ({ order: ++this.lastOrder, format: FORMAT, ...entry })),
    );
    // What is sent is what was stored, whatever the caller does with its objects afterwards.
    for (const text of texts) this.file(JSON.parse(text) as Entry);
  }

  answer(receipts: readonly Receipt[]): Promise<void> {
    return this.put(
      receipts.flatMap((receipt) => {
        const entry = this.queued.get(receipt.id);
        return entry ? [{ receipt, ...withoutEffects(entry) }] : [];
      }),
    );
  }

  /** Effects hold rows of the farm, which must go when the right to see them does. */
  dropEffects(test: (entry: Entry) => boolean): Promise<void> {
    return this.put(
      [...this.queued.values()].filter((entry) => entry.effects && test(entry)).map(withoutEffects),
    );
  }

  /** Adds entries, or replaces those of the same id. */
  async put(entries: readonly Entry[]): Promise<void> {
    await this.store(entries);
    for (const entry of entries) this.file(entry);
    if (entries.some((entry) => entry.firstVersion !== undefined && !entry.receipt)) this.sort();
  }

  /**
   * Those of these accepted entries that storage still holds with the same receipt. Another tab has finished with
   * the rest, or has queued them again after a restore, and its word stands.
   */
  async stillAccepted(entries: readonly Entry[]): Promise<Entry[]> {
    const stored = await this.read(entries.map(({ id }) => id));
    const versions = new Map(entries.map(({ id, receipt }) => [id, receipt?.version]));
    for (const { id } of entries) this.accepted.delete(id);
    for (const entry of stored) this.file(entry);
    if (stored.some(({ receipt }) => !receipt)) this.sort();
    return stored.filter(({ id, receipt }) => receipt?.version === versions.get(id));
  }

  async remove(ids: readonly string[]): Promise<void> {
    await this.namespace.remove(ids);
    for (const id of ids) for (const pile of this.piles()) pile.delete(id);
  }

  /** An upgraded entry is stored again, or its old effects would outlast the right to see them. */
  private async read(ids: readonly string[]): Promise<Entry[]> {
    const stored = await this.namespace.readAllJson<Entry>(ids);
    const entries = stored.map(upgraded);
    await this.store(entries.filter((entry, at) => entry !== stored[at]));
    return entries;
  }

  /** Answers each entry's text. */
  private async store(entries: readonly Entry[]): Promise<string[]> {
    const texts = entries.map((entry) => JSON.stringify(entry));
    if (texts.length > 0)
      await this.namespace.write(entries.map(({ id }, at): KeyChange => [id, texts[at] as string]));
    return texts;
  }

  private has(id: string): boolean {
    return this.piles().some((pile) => pile.has(id));
  }

  private piles(): Map<string, Entry>[] {
    return [this.queued, this.accepted, this.refused];
  }

  private file(entry: Entry): void {
    const home = !entry.receipt ? this.queued : entry.receipt.refusal ? this.refused : this.accepted;
    for (const pile of this.piles()) if (pile !== home) pile.delete(entry.id);
    home.set(entry.id, entry);
    this.lastOrder = Math.max(this.lastOrder, entry.order);
  }

  private sort(): void {
    this.queued = new Map(inSendingOrder(this.queued.values()).map((entry) => [entry.id, entry]));
  }
}

import { projectCommand } from '@grain/ledger';
import type { Namespace } from '../device/namespace';
import { type Entry, holdsMoney, upgraded, withoutEffects } from './entry';
import type { Outbox } from './outbox';

/** How long a device keeps what the server has acknowledged, in case the server is restored from a backup. */
export const KEEP_SENT_MS = 30 * 24 * 60 * 60 * 1000;

export const ENTRIES_A_KEY = 500;

function moneyless(entries: Entry[]): Entry[] {
  return entries.flatMap((entry) => {
    const command = projectCommand(entry.command);
    return command ? [{ ...entry, command }] : [];
  });
}

/** Acknowledged commands, in batches named by the server's clock: a wrong clock here must not expire them early. */
export class SentCommands {
  constructor(
    private readonly namespace: Namespace,
    private readonly outbox: Outbox,
    private readonly newId: () => string,
  ) {}

  /** Takes accepted entries out of the outbox. */
  async keep(accepted: Entry[], serverNow: number, mayHoldMoney: boolean): Promise<void> {
    if (accepted.length === 0) return;
    const entries = await this.outbox.stillAccepted(accepted);
    const kept = (mayHoldMoney ? entries : moneyless(entries)).map(withoutEffects);
    for (let at = 0; at < kept.length; at += ENTRIES_A_KEY) {
      await this.namespace.writeJson(`${serverNow}_${this.newId()}`, kept.slice(at, at + ENTRIES_A_KEY));
    }
    await this.outbox.remove(entries.map(({ id }) => id));
  }

  /**
   * Queues everything that was acknowledged again. The server's receipts tell which of it was lost.
   * Without finance a ticket goes without its price, and a payment goes to be refused, so that a person sees it.
   */
  async resend(mayHoldMoney: boolean): Promise<void> {
    const keys = await this.namespace.keys();
    const batches = await this.namespace.readAllJson<Entry[]>(keys);
    const entries = [...batches.flat().map(upgraded), ...this.outbox.accepted.values()];
    await this.outbox.put(
      entries.map(({ receipt, ...entry }) => ({
        ...withoutEffects(entry),
        command: (!mayHoldMoney && projectCommand(entry.command)) || entry.command,
        firstVersion: entry.firstVersion ?? receipt?.version,
      })),
    );
    await this.namespace.remove(keys);
  }

  async dropMoney(): Promise<void> {
    for (const key of await this.namespace.keys()) {
      const entries = (await this.namespace.readJson<Entry[]>(key))?.map(upgraded);
      if (entries?.some(holdsMoney)) await this.namespace.writeJson(key, moneyless(entries));
    }
  }

  async expire(serverNow: number): Promise<void> {
    const keys = await this.namespace.keys();
    await this.namespace.remove(keys.filter((key) => serverNow - parseInt(key, 10) > KEEP_SENT_MS));
  }
}

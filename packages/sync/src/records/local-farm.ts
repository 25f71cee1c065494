import { may, type Command, type FarmReader, type Outcome } from '@grain/ledger';
import { FarmCopy } from '../copy/farm-copy';
import { storedCopyIn, upgradeCopy } from '../copy/upgrade-copy';
import { NotLoaded } from '../copy/working-set';
import type { Device } from '../device/device';
import type { Namespace } from '../device/namespace';
import { Listeners } from '../listeners';
import { type Entry, holdsMoney, showsMoney } from '../outbox/entry';
import { Outbox } from '../outbox/outbox';
import { ENTRIES_A_KEY, SentCommands } from '../outbox/sent-commands';
import type { Answer, Receipt } from '../protocol';
import { letScreenDraw, TaskQueue } from '../scheduling';
import { ask, type Asked, BATCH_SIZE } from './ask';
import { ShownFarm } from './shown-farm';
import { lacksFinance, NEVER_SYNCED, type Membership, membershipAfter } from './membership';

/** The other things that a device keeps for a farm: its photos. Each call is repeated if a crash cuts it short. */
export interface PhotoHooks {
  resend(): Promise<void>;
  dropMoney(): Promise<void>;
  dropCopy(): Promise<void>;
}

const MEMBERSHIP_KEY = 'standing';

/** All that one device holds of one farm for one person. Every change to it takes its turn here. */
export class LocalFarm {
  membership = NEVER_SYNCED;
  readonly outbox: Outbox;
  readonly copy: FarmCopy;
  readonly shown: ShownFarm;
  readonly onRecords = new Listeners();
  readonly onChange = new Listeners();
  private readonly sent: SentCommands;
  private readonly queue = new TaskQueue();
  private readonly submits = new TaskQueue();
  private loading: Promise<void> | null = null;
  private hasNews = false;

  constructor(
    private readonly device: Pick<Device, 'clock' | 'newId'>,
    private readonly namespace: Namespace,
    private readonly photos: PhotoHooks,
  ) {
    const newId = (): string => device.newId();
    this.outbox = new Outbox(namespace.under('outbox'));
    this.sent = new SentCommands(namespace.under('sent'), this.outbox, newId);
    this.copy = new FarmCopy(storedCopyIn(namespace, newId));
    this.shown = new ShownFarm(this.copy);
  }

  /** Gets the first screen ready. Answers whether that took loading everything. */
  async open(): Promise<boolean> {
    const whole = (): Promise<FarmReader> => this.load().then(() => this.shown.farm);
    this.membership = (await this.namespace.readJson<Membership>(MEMBERSHIP_KEY)) ?? NEVER_SYNCED;
    await upgradeCopy(this.namespace, () => this.device.newId(), this.membership.member);
    const [workingSet] = await Promise.all([this.copy.loadWorkingSet(whole), this.outbox.reload()]);
    const pending = this.pending();
    const startsEarly = workingSet !== null && pending.every((entry) => entry.effects);
    if (startsEarly) this.shown.showEarly(workingSet, pending);
    else await this.load();
    return !startsEarly;
  }

  /** Resolves once every row is in memory. */
  load(): Promise<void> {
    const show = async (): Promise<void> => {
      // A second tab may have stored a price before it heard, and been closed.
      if (lacksFinance(this.membership))
        await this.dropMoney(this.membership.serverNow).catch(() => undefined);
      await this.rebase();
      this.announce();
    };
    return (this.loading ??= this.copy
      .load()
      .then(() => this.queue.run(show))
      .catch((error: unknown) => {
        this.loading = null;
        throw error;
      }));
  }

  ask(commands: readonly Command[], farm: FarmReader = this.shown.farm): Promise<Asked> {
    const { nextEntry } = this.shown;
    return ask(farm, commands, { actor: this.membership.member, clock: this.device.clock, nextEntry });
  }

  /** A command that needs no old row, such as a scan's Draft, does not wait for them to load. */
  submit(commands: readonly Command[]): Promise<Outcome[]> {
    const record = (): Promise<Outcome[]> => this.record(commands);
    return this.submits.run(() =>
      this.enqueue(record).catch((error: unknown) => {
        if (error instanceof NotLoaded) return this.change(record);
        throw error;
      }),
    );
  }

  discard(refusedId: string): Promise<void> {
    return this.change(async () => {
      if (this.outbox.refused.has(refusedId)) await this.outbox.remove([refusedId]);
    });
  }

  /** Takes in what another tab has queued, ahead of any later submit, and answers whether there was any. */
  reloadOutbox(): Promise<boolean> {
    const reload = async (): Promise<boolean> => {
      const hasNews = await this.outbox.reload();
      // That tab may not have heard yet that this person lost finance.
      if (hasNews && lacksFinance(this.membership)) await this.outbox.dropEffects(showsMoney);
      if (hasNews) await this.rebase();
      this.announce();
      return hasNews;
    };
    return this.submits.run(() => this.change(reload));
  }

  /** For a command that the server would not even read. */
  refuse(id: string, refusal: Receipt['refusal']): Promise<void> {
    return this.change(async () => {
      await this.outbox.answer([{ id, version: 0, refusal }]);
      await this.rebase();
    });
  }

  /** Each step is on storage before the one that would stop the server from telling us again. */
  absorb(answer: Answer): Promise<void> {
    const { now, restored, member, receipts, page } = answer;
    return this.change(async () => {
      if (restored) {
        await this.outbox.reloadAll();
        await this.sent.resend(may(member, 'finance'));
        await this.photos.resend();
      }
      await this.outbox.answer(receipts);
      const membership = membershipAfter(this.membership, answer, this.device.clock.now());
      if (page.fresh) {
        // No crash may leave a copy beside a member whom it was not made for.
        if (lacksFinance(membership)) await this.dropMoney(now);
        await this.copy.drop();
        await this.namespace.writeJson(MEMBERSHIP_KEY, membership);
      }
      this.membership = membership;
      await this.copy.receive(page);

      // A long outbox is replayed once, when it is through, and not after each of its batches.
      const isWorthIt = page.fresh || this.pending().length <= BATCH_SIZE;
      if (isWorthIt && (this.copy.isBehind || receipts.length > 0)) await this.rebase();
      if (page.fresh || !page.more) this.announce();
      await this.namespace.writeJson(MEMBERSHIP_KEY, this.membership);
    });
  }

  /** After the last answer of an exchange, however it ended. */
  settle(): Promise<void> {
    return this.change(async () => {
      if (this.copy.isBehind) await this.rebase();
      this.announce();
    });
  }

  /** Housekeeping, for a quiet moment. */
  async tidy(): Promise<void> {
    await this.load();
    while (await this.queue.run(() => this.fileSomeSent())) await letScreenDraw();
    await this.copy.tidy();
    await this.sent.expire(this.membership.serverNow);
  }

  /** A suspended person keeps everything. A removed one keeps only their own work, with no money in what was sent. */
  loseAccess(access: 'suspended' | 'removed'): Promise<void> {
    return this.change(async () => {
      if (access === this.membership.access) return;
      if (access === 'removed') {
        await this.dropMoney(this.membership.serverNow);
        await this.outbox.dropEffects(() => true);
        await this.photos.dropCopy();
        await this.copy.drop();
      }
      const membership = {
        ...this.membership,
        access,
        member: access === 'removed' ? null : this.membership.member,
      };
      await this.namespace.writeJson(MEMBERSHIP_KEY, membership);
      this.membership = membership;
      await this.rebase();
    });
  }

  /** Takes a batch of the commands that the copy shows out of the outbox, and answers whether any are left. */
  private async fileSomeSent(): Promise<boolean> {
    const reached = Math.min(this.copy.shownVersion, this.copy.storedVersion);
    const shown = [...this.outbox.accepted.values()].filter(({ receipt }) => receipt!.version <= reached);
    await this.sent.keep(
      shown.slice(0, ENTRIES_A_KEY),
      this.membership.serverNow,
      !lacksFinance(this.membership),
    );
    return shown.length > ENTRIES_A_KEY;
  }

  /** Unsent and refused commands stay as they were typed: they may be the only record of a check. */
  private async dropMoney(serverNow: number): Promise<void> {
    await this.outbox.reloadAll();
    await this.sent.keep([...this.outbox.accepted.values()].filter(holdsMoney), serverNow, false);
    await this.outbox.dropEffects(showsMoney);
    await this.sent.dropMoney();
    await this.photos.dropMoney();
  }

  private async record(commands: readonly Command[]): Promise<Outcome[]> {
    const { outcomes, accepted, changes, now, today } = await this.ask(commands, this.shown.withoutWaiting());
    const effects =
      commands.length > 1 ? undefined : changes.map(({ table, id, after }) => ({ table, id, after }));
    await this.outbox.add(
      accepted.map((command) => ({ id: this.device.newId(), command, now, today, effects })),
    );
    this.shown.add(changes);
    this.hasNews ||= accepted.length > 0;
    this.announce();
    return outcomes;
  }

  private async change<Result>(task: () => Promise<Result>): Promise<Result> {
    await this.load();
    return this.enqueue(task);
  }

  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.queue.run(task).finally(this.onChange.call);
  }

  private pending(): Entry[] {
    return this.outbox.pendingOver(this.copy.place?.version ?? 0);
  }

  private rebase(): Promise<void> {
    this.hasNews = true;
    return this.shown.rebase(this.pending(), this.membership.member);
  }

  private announce(): void {
    if (!this.hasNews) return;
    this.hasNews = false;
    this.onRecords.call();
  }
}

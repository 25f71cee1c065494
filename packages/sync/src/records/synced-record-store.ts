import {
  type Command,
  type FarmReader,
  type Member,
  type Outcome,
  projectCommand,
  type TableName,
} from '@grain/ledger';
import type { Clock } from '../device/device';
import type { Send } from '../http/connection';
import { ApiRefusal, isRefusal, Unreachable } from '../http/errors';
import { kept } from '../kept';
import { Listeners } from '../listeners';
import { inSendingOrder } from '../outbox/entry';
import { MUST_UPDATE } from '../protocol';
import { RetryLoop } from '../retry-loop';
import { TaskQueue } from '../scheduling';
import { inBatches } from './ask';
import { Exchange, type ExchangeOptions } from './exchange';
import type { LocalFarm } from './local-farm';
import type { RecordStore, RefusedWrite, SubmitAllOptions, SyncStatus } from './record-store';
import { lacksFinance } from './membership';

/** Keeps a server that never holds a pull open from being asked without a pause. */
const SHORTEST_QUIET_ROUND_MS = 1_000;

const ALREADY_DEALT_WITH: Outcome = {
  ok: false,
  refusal: {
    kind: 'not_found',
    code: 'not_found',
    message: 'That change was already sent again or discarded',
  },
};

const LOST_ACCESS = new Map<string, 'removed' | 'suspended'>([
  ['not_member', 'removed'],
  ['suspended', 'suspended'],
]);

interface Link {
  online: boolean | null;
  signedOut: boolean;
  error: string | null;
  mustUpdate?: SyncStatus['mustUpdate'];
}

/** The real `RecordStore`: a local copy and an outbox, kept in step with the server. */
export class SyncedRecordStore implements RecordStore {
  status!: SyncStatus;
  refused: readonly RefusedWrite[] = [];
  readonly farm: FarmReader;
  readonly subscribe: RecordStore['subscribe'];
  private readonly statusListeners = new Listeners();
  readonly subscribeStatus = this.statusListeners.add;
  /** Called after each exchange that went through. */
  readonly onSynced = new Listeners<[wasOffline: boolean]>();
  readonly loop = new RetryLoop(() => this.round());
  private readonly exchanges = new TaskQueue();
  private readonly retries = new TaskQueue();
  private link: Link = { online: null, signedOut: false, error: null };
  private pulling = new AbortController();
  private listening = new AbortController();
  private closed = false;

  constructor(
    private readonly local: LocalFarm,
    private readonly server: { send: Send; farmId: string },
    private readonly clock: Clock,
    private readonly beforeLosingAccess?: () => Promise<void>,
  ) {
    this.farm = local.shown.farm;
    this.subscribe = local.onRecords.add;
    local.onChange.add(() => this.report());
    local.onRecords.add(() => this.report());
    this.report();
  }

  get member(): Member | null {
    return this.local.membership.member;
  }

  readonly submit = async (command: Command): Promise<Outcome> =>
    (await this.submitBatch([command]))[0] as Outcome;

  readonly submitAll = (commands: readonly Command[], options: SubmitAllOptions = {}): Promise<Outcome[]> =>
    inBatches(commands, options, (batch) => this.submitBatch(batch));

  readonly preview = async (command: Command): Promise<Outcome & { farm: FarmReader }> => {
    const { outcomes, farm } = await this.local.ask([command]);
    return { ...(outcomes[0] as Outcome), farm };
  };

  readonly isPending = (table: TableName, id: string): boolean => this.local.shown.isPending(table, id);

  readonly retry = (refusedId: string, corrected?: Command): Promise<Outcome> =>
    this.retries.run(async () => {
      const entry = this.local.outbox.refused.get(refusedId);
      if (!entry) return ALREADY_DEALT_WITH;
      const command = corrected ?? entry.command;
      // A price that the person may no longer set must not hold back its load.
      const permitted = lacksFinance(this.local.membership) ? projectCommand(command) : command;
      const outcome = await this.submit(permitted ?? command);
      if (outcome.ok) await this.discard(refusedId);
      return outcome;
    });

  readonly discard = (refusedId: string): Promise<void> => this.local.discard(refusedId);

  readonly sync = async (): Promise<void> => {
    this.hangUp();
    if (await this.exchange({})) this.loop.wake();
  };

  /** Ends any wait, at the server or between retries. */
  wake(): void {
    this.hangUp();
    this.loop.wake();
  }

  close(): void {
    this.closed = true;
    this.loop.stop();
    this.hangUp();
  }

  private hangUp(): void {
    this.pulling.abort();
    this.listening.abort();
    this.listening = new AbortController();
  }

  private async submitBatch(commands: readonly Command[]): Promise<Outcome[]> {
    const outcomes = await this.local.submit(commands);
    if (outcomes.some(({ ok }) => ok)) {
      // Behind commands that the server told to wait, a push may commit nothing, and so end no held pull.
      if (this.local.outbox.queued.size > commands.length) this.hangUp();
      // Given no reason, `abort` makes an error with a stack trace.
      else this.pulling.abort('saved');
      this.loop.wake();
    }
    return outcomes;
  }

  private async round(): Promise<number | 'failed'> {
    const { signal } = (this.pulling = new AbortController());
    const listens = this.link.online === true && this.link.error === null;
    const [startedAt, cursor] = [this.clock.now(), this.local.copy.place?.cursor];
    const listening = listens ? this.listening.signal : undefined;
    if (!(await this.exchange({ signal, listening }))) return 'failed';
    const wasQuiet = listens && !signal.aborted && cursor === this.local.copy.place?.cursor;
    return wasQuiet && Math.abs(this.clock.now() - startedAt) < SHORTEST_QUIET_ROUND_MS
      ? SHORTEST_QUIET_ROUND_MS
      : 0;
  }

  /** Answers whether it went through. */
  private exchange(options: ExchangeOptions): Promise<boolean> {
    const onAnswer = (): void => void (this.link = { online: true, signedOut: false, error: null });
    return this.exchanges.run(async () => {
      if (this.closed) return false;
      const wasOffline = this.link.online === false;
      try {
        await this.local.load();
        await new Exchange(this.local, { ...this.server, onAnswer }, options)
          .run()
          .catch((error: unknown) => this.heed(error))
          .finally(() => this.local.settle());
        this.onSynced.call(wasOffline);
        return true;
      } catch (error) {
        this.link = linkAfter(error, this.link);
        return false;
      } finally {
        this.report();
      }
    });
  }

  private async heed(error: unknown): Promise<never> {
    const access = isRefusal(error, 403) ? LOST_ACCESS.get(error.code) : undefined;
    if (access && access !== this.local.membership.access) {
      await this.beforeLosingAccess?.();
      await this.local.loseAccess(access);
    }
    throw error;
  }

  private report(): void {
    const { membership, outbox, copy } = this.local;
    const { online, signedOut, error, mustUpdate = null } = this.link;
    this.status = kept(this.status, {
      access: signedOut ? 'signed-out' : membership.access,
      online,
      downloading: membership.access === 'member' && copy.place?.whole !== true,
      waiting: outbox.queued.size,
      syncedAt: membership.syncedAt,
      error,
      mustUpdate,
    });
    const refused = inSendingOrder(outbox.refused.values());
    if (refused.map(({ id }) => id).join() !== this.refused.map(({ id }) => id).join()) {
      this.refused = refused.map(({ id, command, receipt, today }) => ({
        id,
        command,
        madeOn: today,
        ...receipt!.refusal!,
      }));
    }
    this.statusListeners.call();
  }
}

function linkAfter(error: unknown, before: Link): Link {
  if (error instanceof Unreachable) return { ...before, online: false, error: null, mustUpdate: null };
  if (!(error instanceof ApiRefusal)) {
    return {
      ...before,
      mustUpdate: null,
      error: "This device couldn't store the farm's records. Free some space on it.",
    };
  }
  const isAboutAccess = error.status === 401 || LOST_ACCESS.has(error.code);
  const mustUpdate = (['app', 'server'] as const).find((who) => MUST_UPDATE[who].code === error.code);
  return {
    online: true,
    signedOut: error.status === 401,
    error: isAboutAccess ? null : error.message,
    mustUpdate,
  };
}

import { FORMAT, MAX_COMMANDS_PER_VERSION, splitUnknown } from '@grain/ledger';
import { farmPath } from '../api';
import { jsonOf, LONG_TIME_LIMIT_MS, type Call, type Send } from '../http/connection';
import { ApiRefusal, isRefusal } from '../http/errors';
import type { Entry } from '../outbox/entry';
import {
  type Answer,
  answerSchema,
  LONGEST_WAIT_SECONDS,
  MUST_UPDATE,
  type PushedCommand,
  SYNC_PATH,
  targetOf,
} from '../protocol';
import type { LocalFarm } from './local-farm';

/** About 500 typed tickets, and well inside the time limit on one bar of signal. */
const MOST_BATCH_CHARACTERS = 400_000;

interface Place {
  cursor?: string;
  epoch?: number;
}

export interface ExchangeOptions {
  /** Ends a pull, so that a new save never waits behind one. */
  signal?: AbortSignal;
  /**
   * With nothing else to do, it waits at the server for news, and only this hangs up. A save just stops waiting:
   * its push makes the server answer, and the connection is spared a new handshake.
   */
  listening?: AbortSignal;
}

function pushed({ id, command, today, firstVersion }: Entry): PushedCommand {
  return {
    id,
    format: FORMAT,
    name: command.name,
    // Only what the ledger read here, so that a field which the server does not know is truly one.
    input: splitUnknown(command).known,
    confirm: command.confirm && [...command.confirm],
    seen: command.seen,
    yielding: command.yielding,
    today,
    firstVersion,
  };
}

function lineOf({ id, command }: Entry): string {
  return targetOf(command) ?? id;
}

/** One conversation with the server: push all that is queued, and pull until there is no more. One request is acted on at a time. */
export class Exchange {
  /** Records with a command that the server told to wait. Later commands on them wait behind it. */
  private readonly held = new Set<string>();
  private batchSize = MAX_COMMANDS_PER_VERSION;
  /** The next page, asked for while this one is being stored. */
  private ahead: Promise<Answer> | null = null;

  constructor(
    private readonly local: LocalFarm,
    private readonly server: { send: Send; farmId: string; onAnswer(): void },
    private readonly options: ExchangeOptions,
  ) {}

  async run(): Promise<void> {
    for (let batch = this.nextBatch(); ;) {
      const answer = batch.length > 0 ? await this.push(batch) : await this.pull();
      const wasPush = batch.length > 0;
      if (answer) await this.absorb(answer, batch);
      batch = this.nextBatch();
      // Held commands are tried again after the next news, so that an exchange never spins on them.
      const owesListen = this.options.listening && wasPush && this.held.size > 0;
      if (batch.length === 0 && !answer?.page.more && !owesListen) return;
    }
  }

  private async absorb(answer: Answer, batch: Entry[]): Promise<void> {
    this.server.onAnswer();
    this.ahead = null;
    if (answer.page.more && this.local.outbox.queued.size === 0) {
      this.ahead = this.request({ cursor: answer.page.cursor, epoch: answer.epoch });
      this.ahead.catch(() => undefined);
    }
    await this.local.absorb(answer);
    if (answer.restored) return this.held.clear();
    for (const entry of batch) if (this.local.outbox.queued.has(entry.id)) this.held.add(lineOf(entry));
  }

  private get place(): Place {
    return { cursor: this.local.copy.place?.cursor, epoch: this.local.membership.epoch };
  }

  private nextBatch(): Entry[] {
    const batch: Entry[] = [];
    let characters = 0;
    for (const entry of this.local.outbox.queued.values()) {
      if (this.held.has(lineOf(entry))) continue;
      characters += JSON.stringify(entry.command).length;
      if (batch.length >= this.batchSize || (batch.length > 0 && characters > MOST_BATCH_CHARACTERS)) break;
      batch.push(entry);
    }
    return batch;
  }

  private async push(batch: Entry[]): Promise<Answer | null> {
    const json = { ...this.place, commands: batch.map(pushed) };
    try {
      return await this.send('push', { method: 'POST', json, timeLimitMs: LONG_TIME_LIMIT_MS });
    } catch (error) {
      if (!isRefusal(error, 400, 413)) throw error;
      // The server would not read the batch. Halving finds the command at fault, so that it blocks no other.
      const [only] = batch.length === 1 ? batch : [];
      this.batchSize = only ? MAX_COMMANDS_PER_VERSION : Math.ceil(batch.length / 2);
      if (only) await this.local.refuse(only.id, { code: error.code, message: error.message });
      return null;
    }
  }

  private async pull(): Promise<Answer | null> {
    const { signal, listening } = this.options;
    if (signal?.aborted) return null;
    const ended = new Promise<null>((resolve) => signal?.addEventListener('abort', () => resolve(null)));
    return Promise.race([ended, this.ahead ?? this.request(this.place, listening)]);
  }

  private request(place: Place, listening?: AbortSignal): Promise<Answer> {
    const wait = listening ? LONGEST_WAIT_SECONDS : 0;
    return this.send('pull', {
      method: 'GET',
      query: { ...place, wait },
      // A wait that runs far over has lost its connection. The pull after a failure has no wait, and gets longer.
      timeLimitMs: wait > 0 ? (wait + 15) * 1000 : LONG_TIME_LIMIT_MS,
      signal: listening ?? this.options.signal,
    });
  }

  private async send(route: 'push' | 'pull', call: Omit<Call<Answer>, 'path' | 'read'>): Promise<Answer> {
    const { send, farmId } = this.server;
    try {
      return await send({
        ...call,
        path: farmPath(farmId, `${SYNC_PATH}/${route}`),
        read: jsonOf(answerSchema),
      });
    } catch (error) {
      if (!isRefusal(error, 404)) throw error;
      throw new ApiRefusal(409, MUST_UPDATE.server.code, MUST_UPDATE.server.message);
    }
  }
}

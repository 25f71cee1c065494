import {
  entryOf,
  newKeysOf,
  localDay,
  type Posted,
  Posting,
  type Context,
  type FarmReader,
  type Member,
  type Outcome,
  type UncheckedCommand,
} from '@grain/ledger';
import { SqlFarm } from '../db/sql-farm';
import { LIMITS } from '../limits';
import type { Services } from '../services';
import { FieldWrites } from '../sync/field-writes';
import { commitToFarm } from './commit';
import { checkMember, type Caller } from './membership';
import type { Commit } from './save-commit';

export interface RunOptions {
  arrival: Context['arrival'];
  /** The device's day. Otherwise it is the server's. */
  today?: string;
  /** For a resent command, the version that first committed it. */
  firstVersion?: number;
}

export interface FarmWrite extends Commit {
  /** As they stood when the lock was taken. */
  member: Member;
  /** The server's day. */
  today: string;
  /** The farm with the commands so far laid over it. Totals are only final after `finish`. */
  farm: FarmReader;
  /** Makes a batch of commands quicker to run, by asking the database about them all at once. */
  expect(commands: readonly UncheckedCommand[]): Promise<void>;
  /** A refused command changes nothing, and others may follow it. */
  run(command: UncheckedCommand, options: RunOptions): Promise<Outcome>;
  /** Re-sums the totals. Call it only to read them; no command may follow. */
  finish(): Promise<Posted>;
}

/** Runs commands as one version of a farm. REST, push and import all write through here. Throw to save nothing. */
export function writeFarm<T>(
  services: Services,
  caller: Caller,
  work: (write: FarmWrite) => Promise<T>,
): Promise<T> {
  return commitToFarm(services, caller.farmId, async (commit) => {
    const member = await checkMember(commit.tx, caller);
    const stored = new SqlFarm(commit.tx, commit.farmId);
    const posting = new Posting(stored, LIMITS.changedRows);
    const moment = new Date(services.now());
    const [now, serverToday] = [moment.toISOString(), localDay(moment)];
    const fieldWrites = new FieldWrites();
    let position = 0;
    let finished: Promise<Posted> | undefined;

    const write: FarmWrite = {
      ...commit,
      member,
      today: serverToday,
      farm: posting.farm,
      async expect(commands) {
        for (const keys of newKeysOf(commands)) await stored.expect(keys);
      },
      async run(command, { arrival, today = serverToday, firstVersion = Infinity }) {
        if (finished) throw new Error('This write is finished.');
        // A resent command takes its old place, so that a load stays on its side of that day's count.
        const version = Math.min(firstVersion, commit.version);
        const entry = entryOf(version, position);
        // An earlier command of this batch may have changed the sender's own role.
        const actor = (await posting.farm.get('members', member.id)) ?? member;
        const outcome = await posting.run(command, { actor, arrival, now, today, entry });
        if (outcome.ok) {
          position++;
          fieldWrites.add(command, outcome.id, version);
        }
        return outcome;
      },
      finish: () => (finished ??= posting.finish()),
    };
    const result = await work(write);
    await fieldWrites.save(commit);
    return { result, ...(await write.finish()) };
  });
}

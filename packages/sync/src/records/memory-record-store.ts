import { MemoryFarm, type Command, type Member, type Outcome } from '@grain/ledger';
import type { Clock } from '../device/device';
import { Listeners } from '../listeners';
import { TaskQueue } from '../scheduling';
import { ask, inBatches, NOT_A_MEMBER } from './ask';
import type { RecordStore } from './record-store';

export interface MemoryRecordStoreOptions {
  member: Member;
  clock: Clock;
  /** Give two stores the same one to share a farm between two people. */
  farm?: MemoryFarm;
}

/** A farm with no server and no storage, under the same rules: for tests and offline demos. */
export function createMemoryRecordStore({
  member,
  clock,
  farm = new MemoryFarm(),
}: MemoryRecordStoreOptions): RecordStore {
  const listeners = new Listeners();
  const queue = new TaskQueue();
  farm.put('members', member);
  let entry = 0;
  const nextEntry = (): number => (entry = Math.max(entry + 1, clock.now()));
  const actor = (): Member | null => farm.rows('members').get(member.id) ?? null;

  const submitBatch = (commands: readonly Command[]): Promise<Outcome[]> =>
    queue.run(async () => {
      const { outcomes, changes } = await ask(farm, commands, { actor: actor(), clock, nextEntry });
      farm.apply(changes);
      if (changes.length > 0) listeners.call();
      return outcomes;
    });

  return {
    farm,
    get member() {
      return actor();
    },
    status: {
      access: 'member',
      online: true,
      downloading: false,
      waiting: 0,
      mustUpdate: null,
      syncedAt: clock.now(),
      error: null,
    },
    refused: [],
    submit: async (command) => (await submitBatch([command]))[0] as Outcome,
    submitAll: (commands, options = {}) => inBatches(commands, options, submitBatch),
    async preview(command) {
      const asked = await ask(farm, [command], { actor: actor(), clock, nextEntry });
      return { ...(asked.outcomes[0] as Outcome), farm: asked.farm };
    },
    isPending: () => false,
    retry: async () => NOT_A_MEMBER,
    discard: async () => undefined,
    sync: async () => undefined,
    subscribe: listeners.add,
    subscribeStatus: () => () => undefined,
  };
}

import {
  NO_PERMISSION,
  Posting,
  type Change,
  type Command,
  type Context,
  type FarmReader,
  type Member,
  type Outcome,
  withSeen,
} from '@grain/ledger';
import type { Clock } from '../device/device';
import { letScreenDraw } from '../scheduling';
import type { SubmitAllOptions } from './record-store';

/** Small enough that the screen draws between two batches on a phone. */
export const BATCH_SIZE = 250;

export const NOT_A_MEMBER: Outcome = {
  ok: false,
  refusal: { kind: 'forbidden', code: 'forbidden', message: NO_PERMISSION },
};

export interface Asked {
  outcomes: Outcome[];
  /** The commands that went through, each with its record as the person saw it. */
  accepted: Command[];
  changes: Change[];
  /** The farm with the changes made. */
  farm: FarmReader;
  now: string;
  today: string;
}

/** Runs commands with a person there to answer warnings, and saves nothing. */
export async function ask(
  farm: FarmReader,
  commands: readonly Command[],
  { actor, clock, nextEntry }: { actor: Member | null; clock: Clock; nextEntry(): number },
): Promise<Asked> {
  const now = new Date(clock.now()).toISOString();
  const today = clock.today();
  const posting = new Posting(farm);
  const outcomes: Outcome[] = [];
  const accepted: Command[] = [];
  for (const given of commands) {
    const command = await withSeen(posting.farm, given);
    const context: Context | null = actor && { actor, arrival: 'asked', now, today, entry: nextEntry() };
    const outcome = context ? await posting.run(command, context) : NOT_A_MEMBER;
    outcomes.push(outcome);
    if (outcome.ok) accepted.push(command);
  }
  const { changes } = await posting.finish();
  return { outcomes, accepted, changes, farm: posting.farm, now, today };
}

export async function inBatches(
  commands: readonly Command[],
  { onProgress, signal }: SubmitAllOptions,
  submit: (batch: readonly Command[]) => Promise<Outcome[]>,
): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  while (outcomes.length < commands.length && !signal?.aborted) {
    outcomes.push(...(await submit(commands.slice(outcomes.length, outcomes.length + BATCH_SIZE))));
    onProgress?.(outcomes.length);
    if (outcomes.length < commands.length) await letScreenDraw();
  }
  return outcomes;
}

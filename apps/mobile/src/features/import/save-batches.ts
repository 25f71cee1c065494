import type { Command } from '@grain/ledger';
import type { RecordStore } from '@grain/sync';

interface Job {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/**
 * Sends a plan through the device's store, like anything typed, so it works with no signal. It stops only between
 * batches, which hold whole rows. Answers why not everything was saved.
 */
export async function saveBatches(
  records: Pick<RecordStore, 'submitAll'>,
  batches: Command[][],
  { signal, onProgress }: Job = {},
): Promise<string | undefined> {
  for (const [at, commands] of batches.entries()) {
    if (signal?.aborted) return 'You stopped it.';
    const outcomes = await records.submitAll(commands).catch(() => undefined);
    if (!outcomes) return 'This device could not store it all. Free some space.';
    const refused = outcomes.find((outcome) => !outcome.ok);
    if (refused) return `The farm changed meanwhile: ${refused.refusal.message}.`;
    onProgress?.((at + 1) / batches.length);
    // Lets the screen draw, and a press of Stop arrive.
    if (at + 1 < batches.length) await new Promise((resolve) => setTimeout(resolve));
  }
  return undefined;
}

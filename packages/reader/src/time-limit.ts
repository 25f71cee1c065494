import { ReadError } from './read-error';

export const READ_TIMEOUT_MS = 30_000;
/** A settlement's page has ten times a ticket's lines. */
export const PAGE_TIMEOUT_MS = 180_000;

/**
 * Rejects as soon as time runs out or `signal` aborts. A model that is running cannot be interrupted,
 * so `work` calls `checkpoint` between steps, which throws once nobody is waiting.
 */
export async function withTimeLimit<T>(
  work: (checkpoint: () => void) => Promise<T>,
  signal?: AbortSignal,
  limitMs: number = READ_TIMEOUT_MS,
): Promise<T> {
  if (signal?.aborted) throw new ReadError('cancelled');
  let stopped: ReadError | undefined;
  let stop: (error: ReadError) => void;
  const interrupted = new Promise<never>((_, reject) => {
    stop = (error) => reject((stopped = error));
  });
  const cancel = (): void => stop(new ReadError('cancelled'));
  const timer = setTimeout(() => stop(new ReadError('timeout')), limitMs);
  signal?.addEventListener('abort', cancel);
  const checkpoint = (): void => {
    if (stopped) throw stopped;
  };
  try {
    return await Promise.race([interrupted, work(checkpoint)]);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', cancel);
  }
}

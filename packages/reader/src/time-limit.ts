import { ReadError } from './read-error';

export const READ_TIMEOUT_MS = 30_000;

/**
 * Rejects as soon as time runs out or `signal` aborts. A model that is running cannot be interrupted,
 * so `work` calls `checkpoint` between steps, which throws once nobody is waiting.
 */
export async function withTimeLimit<T>(
  work: (checkpoint: () => void) => Promise<T>,
  signal?: AbortSignal,
): Promise<T> {
  if (signal?.aborted) throw new ReadError('cancelled');
  let stopped: ReadError | undefined;
  let stop: (error: ReadError) => void;
  const interrupted = new Promise<never>((_, reject) => {
    stop = (error) => reject((stopped = error));
  });
  const cancel = (): void => stop(new ReadError('cancelled'));
  const timer = setTimeout(() => stop(new ReadError('timeout')), READ_TIMEOUT_MS);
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

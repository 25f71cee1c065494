const LONGEST_STRETCH_MS = 25;

/** For long loops: awaiting it lets the screen draw, or the server answer others, every so often. */
export type Pause = () => Promise<void> | undefined;

export function pauses(signal?: AbortSignal): Pause {
  let since = Date.now();
  return () => {
    if (signal?.aborted) throw new Error('Stopped');
    if (Date.now() - since < LONGEST_STRETCH_MS) return undefined;
    return new Promise((resolve) => setTimeout(resolve)).then(() => void (since = Date.now()));
  };
}

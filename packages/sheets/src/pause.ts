const LONGEST_STRETCH_MS = 25;
/** A browser wakes a hidden tab's timers once a second, and nobody there waits for the screen. */
const HIDDEN_STRETCH_MS = 2000;

function isHidden(): boolean {
  return (globalThis as { document?: { hidden: boolean } }).document?.hidden === true;
}

/** For long loops: awaiting it lets the screen draw, or the server answer others, every so often. */
export type Pause = () => Promise<void> | undefined;

export function pauses(signal?: AbortSignal): Pause {
  let since = Date.now();
  return () => {
    if (signal?.aborted) throw new Error('Stopped');
    const stretch = Date.now() - since;
    if (stretch < LONGEST_STRETCH_MS || (stretch < HIDDEN_STRETCH_MS && isHidden())) return undefined;
    return new Promise((resolve) => setTimeout(resolve)).then(() => void (since = Date.now()));
  };
}

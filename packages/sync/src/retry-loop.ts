const FIRST_DELAY_MS = 1_000;
const LONGEST_DELAY_MS = 60_000;

/** Doubles up to a cap, and is spread out so that a restarted server is not met by every phone at once. */
export function backoffMs(failures: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS) * (1 - Math.random() / 4);
}

/**
 * Repeats a round until it is stopped. A round answers how long to rest before the next, or `failed`.
 * Failures back off to a cap and never give up.
 */
export class RetryLoop {
  private stopped = false;
  private woken = false;
  private failures = 0;
  private endRest: () => void = () => undefined;

  constructor(private readonly round: () => Promise<number | 'failed'>) {}

  async run(): Promise<void> {
    while (!this.stopped) {
      this.woken = false;
      const result = await this.round();
      this.failures = result === 'failed' ? this.failures + 1 : 0;
      const restMs = result === 'failed' ? backoffMs(this.failures) : result;
      if (restMs > 0 && !this.woken && !this.stopped) await this.rest(restMs);
    }
  }

  /** Starts the next round now. */
  wake(): void {
    this.woken = true;
    this.endRest();
  }

  /** Starts the next round now, unless the loop is backing off. */
  nudge(): void {
    if (this.failures === 0) this.wake();
  }

  stop(): void {
    this.stopped = true;
    this.endRest();
  }

  private rest(ms: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, ms);
      this.endRest = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }
}

import PQueue from 'p-queue';
import { ApiError } from '../http/api-error';

/** Lets each farm have only so many of one kind of job under way, so that it cannot take what the others need. */
export class FarmTurns {
  private readonly queues = new Map<string, PQueue>();

  constructor(private readonly limits: { atOnce: number; waitMs: number }) {}

  /** Runs `job` when the farm's turn comes. It is refused, and never run, if that takes too long. */
  take<T>(farmId: string, job: () => Promise<T>): Promise<T> {
    const queue = this.queueOf(farmId);
    return new Promise((resolve, reject) => {
      let isTooLate = false;
      const giveUp = setTimeout(() => {
        isTooLate = true;
        reject(new ApiError(503, 'busy', 'The server is busy with earlier work. Try again shortly.'));
      }, this.limits.waitMs).unref();
      void queue.add(async () => {
        clearTimeout(giveUp);
        if (!isTooLate) await job().then(resolve, reject);
      });
    });
  }

  private queueOf(farmId: string): PQueue {
    let queue = this.queues.get(farmId);
    if (!queue) {
      queue = new PQueue({ concurrency: this.limits.atOnce });
      this.queues.set(
        farmId,
        queue.on('idle', () => this.queues.delete(farmId)),
      );
    }
    return queue;
  }
}

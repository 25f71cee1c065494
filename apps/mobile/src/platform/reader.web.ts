import { PAGE_TIMEOUT_MS, ReadError, type ReadErrorCode, withTimeLimit } from '@grain/reader';
import { type Remote, wrap } from 'comlink';

import type { PhotoReader } from './photo';

type Call<Result> = (reader: Remote<PhotoReader>) => Promise<Result>;

/** It starts at the first call, so no screen before the camera waits for the models. */
let running: ReaderWorker | undefined;

/** One that fails or hangs is dropped, and the next call starts another. */
class ReaderWorker {
  hasAnswered = false;
  private readonly worker: Worker;
  private readonly reader: Remote<PhotoReader>;
  /** Comlink would leave these calls waiting for good on a worker that has ended. */
  private readonly waiting = new Set<(failure: ReadErrorCode) => void>();

  constructor(name: 'every thread' | 'one thread') {
    this.worker = new Worker('/reader/worker.js', { type: 'module', name });
    this.reader = wrap(this.worker);
    this.worker.onerror = (event) => {
      event.preventDefault();
      this.stop('unavailable');
    };
  }

  async ask<Result>(call: Call<Result>): Promise<Result> {
    try {
      return await new Promise((resolve, reject) => {
        this.waiting.add(reject);
        call(this.reader)
          .then(resolve, reject)
          .finally(() => {
            this.hasAnswered = true;
            this.waiting.delete(reject);
          });
      });
    } catch (failure) {
      // The runtime never tries again once its WebAssembly has failed to load.
      if (failure === 'unavailable') this.stop(failure);
      throw new ReadError(failure as ReadErrorCode);
    }
  }

  stop(failure: ReadErrorCode): void {
    this.worker.terminate();
    if (running === this) running = undefined;
    for (const reject of this.waiting) reject(failure);
  }
}

/** A phone's browser may refuse the runtime its threads, and one thread still reads. */
function send<Result>(call: Call<Result>): Promise<Result> {
  return (running ??= new ReaderWorker('every thread')).ask(call).catch((error: ReadError) => {
    if (error.code !== 'unavailable') throw error;
    return (running ??= new ReaderWorker('one thread')).ask(call);
  });
}

function inTime<Result>(call: Call<Result>, signal?: AbortSignal, limitMs?: number): Promise<Result> {
  return withTimeLimit(() => send(call), signal, limitMs).catch((error: ReadError) => {
    // On a weak signal the time goes on fetching the models, and stopping would only start that again.
    if (error.code === 'timeout' && running?.hasAnswered) running.stop('timeout');
    throw error;
  });
}

export const reader: PhotoReader = {
  warmUp: () => send((remote) => remote.warmUp()),
  read: (photo, { signal, ...options } = {}) => inTime((remote) => remote.read(photo, options), signal),
  learn: (photo, saved, hints) => inTime((remote) => remote.learn(photo, saved, hints)),
  readPage: (photo) => inTime((remote) => remote.readPage(photo), undefined, PAGE_TIMEOUT_MS),
  crop: (photo, corners, turns) => inTime((remote) => remote.crop(photo, corners, turns)),
};

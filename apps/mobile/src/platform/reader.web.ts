import { ReadError, type ReadErrorCode, withTimeLimit } from '@grain/reader';

import type { PhotoReader } from './photo';
import type { Call, Reply } from './reader-worker';

/** The worker starts at the first call, so no screen before the camera waits for the models. */
let worker: Worker | undefined;
let hasAnswered = false;
let lastId = 0;
const waiting = new Map<number, (reply: Reply) => void>();

/** A worker that failed or hangs is dropped, and the next call starts another. */
function stop(failure: ReadErrorCode): void {
  worker?.terminate();
  worker = undefined;
  hasAnswered = false;
  for (const [id, settle] of waiting) settle({ id, failure });
}

function start(): Worker {
  const started = new Worker('/reader/worker.js', { type: 'module' });
  started.onerror = (event) => {
    event.preventDefault();
    stop('unavailable');
  };
  started.onmessage = ({ data }: MessageEvent<Reply>) => {
    hasAnswered = true;
    waiting.get(data.id)?.(data);
    // The runtime never tries again once its WebAssembly has failed to load.
    if ('failure' in data && data.failure === 'unavailable') stop('unavailable');
  };
  return started;
}

function send<T>(method: Call['method'], args: unknown[]): Promise<T> {
  const id = ++lastId;
  return new Promise((resolve, reject) => {
    waiting.set(id, (reply) => {
      waiting.delete(id);
      if ('failure' in reply) reject(new ReadError(reply.failure));
      else resolve(reply.value as T);
    });
    (worker ??= start()).postMessage({ id, method, args } satisfies Call);
  });
}

async function call<T>(method: Call['method'], args: unknown[], signal?: AbortSignal): Promise<T> {
  try {
    return await withTimeLimit(() => send<T>(method, args), signal);
  } catch (error) {
    // On a weak signal the time goes on fetching the models, and stopping would only start that again.
    if (hasAnswered && error instanceof ReadError && error.code === 'timeout') stop('timeout');
    throw error;
  }
}

export const reader: PhotoReader = {
  warmUp: () => send('warmUp', []),
  read: (photo, { signal, ...options } = {}) => call('read', [photo, options], signal),

  crop: (photo, corners, turns) => call('crop', [photo, corners, turns]),
};

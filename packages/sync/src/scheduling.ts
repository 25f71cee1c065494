/** Runs tasks one at a time, in the order given. A task that fails does not stop the next. */
export class TaskQueue {
  private last: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.last.then(task);
    this.last = result.catch(() => undefined);
    return result;
  }
}

/** However often it is asked for during one run, the task runs once more. A failed run waits for the next asking. */
export function coalesced(task: () => Promise<void>): () => void {
  const queue = new TaskQueue();
  let isAsked = false;
  return () => {
    if (isAsked) return;
    isAsked = true;
    const run = (): Promise<void> => {
      isAsked = false;
      return task();
    };
    queue.run(run).catch(() => undefined);
  };
}

/** Lets the screen draw and taps through, in the middle of a long job. */
export function letScreenDraw(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

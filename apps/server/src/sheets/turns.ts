/** Runs the jobs that it is given one at a time, in order. */
export function turns(): <T>(job: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const turn = last.then(job);
    last = turn.then(
      () => undefined,
      () => undefined,
    );
    return turn;
  };
}

import { type DependencyList, useEffect, useEffectEvent, useMemo, useState } from 'react';

export interface WorkedOut<T> {
  value?: T;
  problem?: string;
  /** From 0 to 1, until there is a value or a problem. */
  progress: number;
}

type Work<T> = (job: { signal: AbortSignal; onProgress: (fraction: number) => void }) => Promise<T>;

/** Long work that starts again when `deps` change. An answer to earlier deps is never shown. */
export function useWorkedOut<T>(work: Work<T>, deps: DependencyList): WorkedOut<T> {
  // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- stands for the caller's deps
  const question = useMemo(() => ({}), deps);
  const [answer, setAnswer] = useState<WorkedOut<T> & { question?: object }>({ progress: 0 });
  const start = useEffectEvent(work);

  useEffect(() => {
    const job = new AbortController();
    const show = (next: WorkedOut<T>): void => void (job.signal.aborted || setAnswer({ ...next, question }));
    let percent = 0;
    function onProgress(progress: number): void {
      if (Math.floor(progress * 100) > percent) show({ progress });
      percent = Math.floor(progress * 100);
    }
    start({ signal: job.signal, onProgress }).then(
      (value) => show({ value, progress: 1 }),
      (error: Error) => show({ problem: error.message, progress: 1 }),
    );
    return () => job.abort();
  }, [question]);

  return answer.question === question ? answer : { progress: 0 };
}

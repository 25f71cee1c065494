import { useEffect } from 'react';

import { observable } from '../observable';

const formsInUse = observable(0);

/** Counts a form as in use for as long as it holds something that is not stored. */
export function useFormInUse(isInUse: boolean): void {
  useEffect(() => {
    if (!isInUse) return undefined;
    formsInUse.set(formsInUse.get() + 1);
    return () => formsInUse.set(formsInUse.get() - 1);
  }, [isInUse]);
}

/** Calls back once every form has been saved or given up. Answers whether that has to wait. */
export function afterTyping(then: () => void): boolean {
  if (formsInUse.get() === 0) {
    then();
    return false;
  }
  const stop = formsInUse.subscribe(() => {
    if (formsInUse.get() > 0) return;
    stop();
    then();
  });
  return true;
}

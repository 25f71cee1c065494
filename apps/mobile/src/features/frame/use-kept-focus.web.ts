import { useEffect, useRef } from 'react';
import type { ViewProps } from 'react-native';

/** A text box is left out, since focusing it would raise a phone's keyboard. */
const REACHED_BY_KEY = ':focus-visible:not(input, textarea)';

/** A covered screen loses the keyboard's focus. These props give it back, so that Back leads to the row that was opened. */
export function useKeptFocus(isShown: boolean): ViewProps {
  const kept = useRef<HTMLElement>(undefined);
  useEffect(() => {
    if (isShown && document.activeElement === document.body) kept.current?.focus({ preventScroll: true });
  }, [isShown]);
  return {
    onFocus({ target }) {
      kept.current = target instanceof HTMLElement && target.matches(REACHED_BY_KEY) ? target : undefined;
    },
  };
}

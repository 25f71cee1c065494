import { useEffect, useState } from 'react';

/** Longer than a double tap, and shorter than it takes to look at a ticket. */
const HELD_MS = 800;

/** True for a moment after a screen opens in place of one whose buttons stood in the same spot. */
export function useJustOpened(isGuarded: boolean): boolean {
  const [isJustOpened, setIsJustOpened] = useState(isGuarded);
  useEffect(() => {
    const timer = setTimeout(() => setIsJustOpened(false), HELD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isJustOpened;
}

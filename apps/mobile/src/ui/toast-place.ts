import { useSegments } from 'expo-router';

import { size } from './tokens';

/** How long a toast stays when it has a sentence or two to read. */
export const NOTICE_MS = 9000;

/** A toast covers the header's title. Where there is a Back, it stands aside for it. */
export function useRoomForBack(): number {
  return useSegments().some((segment) => segment === '(tabs)') ? 0 : size.small;
}

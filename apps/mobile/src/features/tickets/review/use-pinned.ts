import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import { useIsWide, useTextScale } from '@/ui';

/** The height that each part needs to stay at the bottom, at normal text size, and still leave the fields in sight. */
const NEEDS = { save: 300, doubts: 400, others: 600 };

export type Pinned = Record<keyof typeof NEEDS, boolean>;

function follow(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** In a browser this is always 0, and the window itself gets shorter. */
function keyboardHeight(): number {
  return (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0;
}

/** What stays at the bottom of a ticket's form. A small phone, large text and the keyboard each leave room for less. */
export function usePinned(): Pinned {
  const height = useWindowDimensions().height - useSyncExternalStore(follow, keyboardHeight);
  const room = height / useTextScale();
  const save = room >= NEEDS.save;
  // On a wide screen the others share Save's line.
  const isBeside = useIsWide() && save;
  return { save, doubts: isBeside || room >= NEEDS.doubts, others: isBeside || room >= NEEDS.others };
}

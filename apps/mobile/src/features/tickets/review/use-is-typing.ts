import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function follow(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Whether a phone's keyboard is taking up half of the screen. */
export function useIsTyping(): boolean {
  return useSyncExternalStore(follow, () => Keyboard.isVisible());
}

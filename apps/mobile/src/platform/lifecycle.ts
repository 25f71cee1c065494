import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls back when the app returns to the front or the network changes: the moments to sync at once. */
export function onWake(listener: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && listener()),
    addNetworkStateListener(listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Calls back with each error that nothing caught, before the system deals with it. */
export function onUncaught(listener: (error: unknown) => void): () => void {
  const system = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    system(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(system);
}

import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls back when the app returns to the front or the network changes: the moments to sync at once. */
export function onWake(listener: () => void): () => void {
  let network: string | undefined;
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && listener()),
    // Android also calls this whenever the signal's strength shifts, and each sync would start the download again.
    addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      const before = network;
      network = [type, isConnected, isInternetReachable].join();
      if (network !== before) listener();
    }),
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

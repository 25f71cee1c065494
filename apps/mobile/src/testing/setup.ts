import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-nitro-modules', () => ({ NitroModules: { createHybridObject: jest.fn() } }));
jest.mock('react-native-mmkv', () => require('../platform/testing/native-storage').reactNativeMmkv);
jest.mock('expo-sqlite', () => require('../platform/testing/native-storage').expoSqlite);
jest.mock('expo-secure-store', () => require('../platform/testing/native-storage').expoSecureStore);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// expo-router's testing library puts Reanimated's own mock in place, and that lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

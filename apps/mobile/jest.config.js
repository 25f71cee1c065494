const TRANSFORMED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'sonner-native',
  'hucre',
  'saxen',
  '@exodus/bytes',
  'uuid',
  'fflate',
  '@zip.js',
  'onnxruntime-react-native',
];

/** Every test runs as iOS and as Android would resolve the app's modules. */
function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/src/testing/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest', '\\.onnx$': 'jest-expo/src/preset/assetFileTransformer.js' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // It is exported for `import` alone.
      '^@zip.js/.*': '<rootDir>/../../node_modules/$0',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1',
    },
  };
}

// The first test of a run compiles React Native.
module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/src/testing/start-server.mjs',
  testTimeout: 180_000,
};

module.exports = {
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  // The first test of a file also pays for transforming React Native on a cold cache.
  testTimeout: 120_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@shopify|@reduxjs|immer|react-redux|uuid|qr/|standard-navigation))',
  ],
  // Each screen test file loads the whole app. This also keeps Jest from running them all in its
  // main process on a machine with two cores.
  workerIdleMemoryLimit: '1GB',
};

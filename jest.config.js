module.exports = {
  // With --expose-gc (see test:app), this makes Jest collect garbage after each file. Each screen
  // test loads the whole app, and a worker with gigabytes of heap misses Jest's 500 ms exit timeout.
  logHeapUsage: true,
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
};

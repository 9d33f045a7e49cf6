/** Packages that Metro takes as ES modules or as TypeScript. */
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  'flatbush',
  'flatqueue',
  'immer',
  'kdbush',
  'opencc-js',
  'react-redux',
  'standard-navigation',
  'supercluster',
];

const onAnyPhone = {
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './jest/setup.js'],
  moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  clearMocks: true,
};

module.exports = {
  projects: [
    {
      ...onAnyPhone,
      displayName: 'iOS',
      preset: 'jest-expo',
      testMatch: ['**/*.test.{ts,tsx}'],
    },
    {
      ...onAnyPhone,
      preset: 'jest-expo/android',
      testMatch: ['**/screens.test.tsx'],
    },
  ],
  // React Native loads lazily, so a first test also pays for compiling it.
  testTimeout: 300_000,
};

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

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './jest/setup.js'],
  moduleNameMapper: {'^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src'},
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  clearMocks: true,
  // React Native loads lazily, so a first test also pays for compiling it.
  testTimeout: 60_000,
};

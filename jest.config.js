const TRANSFORMED_PACKAGE_PREFIXES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@shopify/flash-list',
  'cheap-ruler',
  'dseg',
  'flatbush',
  'flatqueue',
  'kdbush',
  'nativewind',
  'standard-navigation',
  'supercluster',
];

// Formatted times are asserted in this time zone, whatever the host's is.
process.env.TZ = 'Europe/Luxembourg';

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
  // The first test of a screen suite also transforms every module of the app.
  testTimeout: 60_000,
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
};

const TRANSFORMED_PACKAGE_PREFIXES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@shopify/flash-list',
  'cheap-ruler',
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
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
};

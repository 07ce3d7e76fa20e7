const ES_MODULES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
  'd3-[^/]*',
  'internmap',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  testTimeout: 60_000,
  roots: ['<rootDir>/src'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES.join('|')})/)`],
};

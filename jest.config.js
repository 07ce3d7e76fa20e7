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
  roots: ['<rootDir>/src'],
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES.join('|')})/)`],
};

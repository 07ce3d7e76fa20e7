import {defineConfig} from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
// Some React Native libraries ship JSX in .js files.
const moduleTypes = {'.js': 'jsx'};

export default defineConfig(({mode}) => ({
  base: './',
  define: {__DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis'},
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
  oxc: {jsx: {runtime: 'automatic'}},
  optimizeDeps: {entries: ['index.html'], rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {
    // One script, and the fonts inline, so that nothing is left to fetch once the app has opened.
    assetsInlineLimit: 200_000,
    rolldownOptions: {
      moduleTypes,
      output: {codeSplitting: false},
      checks: {moduleLevelDirective: false},
    },
    chunkSizeWarningLimit: 2500,
  },
}));

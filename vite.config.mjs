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

/**
 * Every request slows the launch, so there are few scripts. Each of these also takes what its
 * modules import, unless an earlier one has it. Help and capture are left over as two more.
 */
const SCRIPTS = [
  {name: 'home', tags: ['$initial']},
  {name: 'forms', test: /src\/screens\/(?!graph|Geometry|Help|hooks)/},
  {name: 'views', test: /src\/screens\/(graph|Geometry)|react-native-gesture-handler/},
];

/**
 * Fetches the later scripts without running them. Each link removes itself when it is done, since
 * an export copies the page and would fetch it again. web/main.tsx waits for those that are left.
 */
const preloadLaterScripts = {
  name: 'preload-later-scripts',
  apply: 'build',
  transformIndexHtml: (_html, {bundle}) =>
    Object.values(bundle)
      .filter(({type, isEntry}) => type === 'chunk' && !isEntry)
      .map(({fileName}) => ({
        tag: 'link',
        attrs: {
          rel: 'modulepreload',
          href: `./${fileName}`,
          onload: 'this.remove()',
          onerror: 'this.remove()',
        },
        injectTo: 'head',
      })),
};

export default defineConfig(({mode}) => ({
  base: './',
  plugins: [preloadLaterScripts],
  define: {__DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis'},
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
  oxc: {jsx: {runtime: 'automatic'}},
  optimizeDeps: {entries: ['index.html'], rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {
    // The fonts go in the page. An export copies the page, and would fetch them again.
    assetsInlineLimit: 50_000,
    modulePreload: false,
    rolldownOptions: {
      moduleTypes,
      output: {codeSplitting: {groups: SCRIPTS}},
      checks: {moduleLevelDirective: false},
    },
    chunkSizeWarningLimit: 1000,
  },
}));

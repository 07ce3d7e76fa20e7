import {fileURLToPath} from 'node:url';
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

const WEB_INDEX = fileURLToPath(
  new URL('node_modules/react-native-web/dist/index.js', import.meta.url),
);

/**
 * Gives each importer its own copy of the index, of which `lazyBarrel` loads only what is used.
 * With one index for all, every component that any screen uses would be set up at launch.
 */
const indexForEachImporter = {
  name: 'index-for-each-importer',
  apply: 'build',
  enforce: 'pre',
  resolveId: (id, importer) =>
    id === 'react-native-web'
      ? {id: `${WEB_INDEX}?${Buffer.from(importer).toString('hex')}`, moduleSideEffects: false}
      : undefined,
};

export default defineConfig(({mode}) => ({
  base: './',
  plugins: [indexForEachImporter, preloadLaterScripts],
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
      experimental: {lazyBarrel: true},
      output: {codeSplitting: {groups: SCRIPTS}},
      checks: {moduleLevelDirective: false},
    },
    chunkSizeWarningLimit: 1000,
  },
}));

import js from '@eslint/js';
import {defineConfig} from 'eslint/config';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** The other folders that each folder of `src` may import. Screens may import all. */
const MAY_IMPORT = {
  types: [],
  utils: ['types'],
  api: ['types'],
  store: ['types', 'utils', 'api'],
  component: ['types', 'utils'],
};

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: `./src/${folder}`,
  from: './src',
  except: [folder, ...allowed].map(name => `./${name}`),
}));

export default defineConfig(
  {ignores: ['android', 'ios', 'build', 'dist', 'coverage']},
  js.configs.recommended,
  {
    plugins: {'import-x': importX},
    rules: {
      eqeqeq: 'error',
      'import-x/order': [
        'error',
        {
          groups: [['builtin', 'external']],
          alphabetize: {order: 'asc', caseInsensitive: true},
          'newlines-between': 'never',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict, reactHooks.configs.flat.recommended],
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', {assertionStyle: 'never'}],
      '@typescript-eslint/consistent-type-imports': 'error',
      // Input maps and tables are plain objects, because they are stored as JSON.
      '@typescript-eslint/no-dynamic-delete': 'off',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': ['error', {zones}],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'],
    },
  },
  {
    files: ['src/{utils,types}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [{regex: '^[^.]', message: 'This folder is pure TypeScript, with no library.'}]},
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: {...globals.node, ...globals.jest, ...globals.browser},
    },
  },
  {files: ['scripts/hermes/**/*.js'], languageOptions: {globals: {SETUP: 'readonly'}}},
);

// Puts the harness and a release bundle together, and runs them on Hermes.
import {transformSync} from '@babel/core';
import {execFile} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import {relative} from 'node:path';
import {promisify} from 'node:util';
import {build} from 'vite';

const OUT = 'build/phones';
const HOST = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES = `node_modules/hermes-engine-cli/${HOST}/hermes`;

export const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

const [{output}] = await build({
  configFile: false,
  logLevel: 'warn',
  build: {
    write: false,
    minify: false,
    lib: {entry: 'scripts/hermes/main.js', formats: ['iife'], name: 'harness'},
  },
});

// This Hermes has no block scope. React Native's preset writes what it can run.
const {code} = transformSync(output[0].code, {
  configFile: false,
  filename: 'harness.js',
  presets: [['module:@react-native/babel-preset', {enableBabelRuntime: false, dev: false}]],
});
const harness = `(function () {${code}})();`;

/** Metro numbers modules from its entry, in the order in which the source map lists them. */
function moduleIds(platform) {
  const paths = readJson(`${OUT}/${platform}.map`).sources.map(path => relative('.', path));
  return Object.fromEntries(paths.slice(paths.indexOf('index.js')).map((path, id) => [path, id]));
}

/** One launch of the app. It resolves to the lines that the journey reported. */
export async function runOnHermes(platform, journey, given) {
  const appName = readJson('app.json').name;
  const setup = {...given, platform, journey, appName, moduleIds: moduleIds(platform)};
  const program = `${OUT}/${platform}-${journey}.js`;
  writeFileSync(
    program,
    [
      `var SETUP = JSON.parse(${JSON.stringify(JSON.stringify(setup))});`,
      harness,
      readFileSync(`${OUT}/${platform}.js`, 'utf8'),
      'runJourney();',
    ].join('\n'),
  );
  const {stdout} = await promisify(execFile)(HERMES, ['-w', '-lazy', program]);
  return stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

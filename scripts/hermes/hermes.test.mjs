// Runs each journey on both release bundles. check-phones.sh makes the bundles first.
import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {describe, test} from 'node:test';
import {readJson, runOnHermes} from './program.mjs';

const listsIn = (folder, list) =>
  readdirSync(folder).flatMap(file => readJson(`${folder}/${file}`)[list] ?? []);

const REFERENCES = {
  cases: listsIn('src/utils/calculators/reference', 'cases'),
  parts: listsIn('src/utils/calculators/reference', 'parts'),
  typed: listsIn('src/utils/typedNumber/reference', 'cases'),
};

/** Makes a test of each check in a journey, and resolves to all that it reported. */
async function follow(context, platform, journey, given) {
  const lines = await runOnHermes(platform, journey, given);
  const checks = lines.filter(({name}) => name);
  assert.notEqual(checks.length, 0);
  for (const {name, failures} of checks) {
    await context.test(name, () => assert.ok(failures.length === 0, failures.join('\n')));
  }
  return lines;
}

describe('on Hermes', {concurrency: true}, () => {
  for (const platform of ['android', 'ios']) {
    describe(platform, {concurrency: false}, () => {
      test('the shell', context => follow(context, platform, 'shell'));
      test('editing', context => follow(context, platform, 'editing'));
      test('every calculator', context => follow(context, platform, 'calculators', REFERENCES));

      test('saving', async context => {
        const {disk} = (await follow(context, platform, 'saving')).at(-1);
        await follow(context, platform, 'relaunch', {disk});
      });

      test('every reference case', async context => {
        const checks = await runOnHermes(platform, 'references', REFERENCES);
        const failed = checks.filter(({failures}) => failures.length > 0);
        assert.deepEqual(
          failed.map(({name, failures}) => `${name}: ${failures[0].split('\n')[0]}`),
          [],
        );
        assert.equal(checks.length, Object.values(REFERENCES).flat().length);
        context.diagnostic(`${checks.length} cases`);
      });
    });
  }
});

import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {setTimeout as pause} from 'node:timers/promises';
import {startBrowser} from './harness.mjs';

// Chromium can lose a frame, and hang the page, when V8's compilers take the threads that draw it.
const browser = await startBrowser({args: ['--js-flags=--single-threaded']});
after(browser.close);

/** Tries `check` until it passes, since results follow typing after a pause. */
export async function eventually(check) {
  for (const deadline = Date.now() + 10_000; ; await pause(40)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

const matches = (actual, expected) =>
  typeof expected === 'string' ? assert.equal(actual, expected) : assert.match(actual, expected);

/** A test on a fresh install. It fails on any page error, and on any request that leaves the app. */
export function scenario(name, steps, device) {
  test(name, async t => {
    const app = await browser.open(device);
    t.after(() => app.context.close());
    await steps({
      ...app,
      shows: (id, expected) => eventually(async () => matches(await app.text(id), expected)),
      holds: (key, expected) => eventually(async () => matches(await app.value(key), expected)),
      counts: (id, expected) =>
        eventually(async () => assert.equal(await app.find(id).count(), expected)),
    });
    assert.deepEqual(app.problems, []);
  });
}

export const ENGLISH = {locale: 'en-US'};

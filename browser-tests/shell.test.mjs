import assert from 'node:assert/strict';
import {setTimeout as pause} from 'node:timers/promises';
import {eventually, scenario} from './scenario.mjs';

const title = ({page}) => page.getByRole('heading', {level: 1}).innerText();

scenario(
  'once Home shows on a slow network, every screen opens offline, under its own title',
  async app => {
    await app.context.setOffline(true);
    for (const [taps, expected] of [
      [['settings'], 'Settings'],
      [['back', 'new-vehicle'], 'New vehicle'],
      [['back', 'quick-calc'], 'Quick calc'],
      [['calculator-steering'], 'Steering'],
      [['open-graph', 'export'], 'Steering graph'],
      [['back', 'open-geometry'], 'Steering geometry'],
      [['back', 'help-wheelbaseMm', 'close-help', 'save-as'], 'Save as configuration'],
    ]) {
      const download = taps.includes('export') && app.page.waitForEvent('download');
      for (const id of taps) await (id === 'back' ? app.back() : app.tap(id));
      await download;
      await eventually(async () => assert.equal(await title(app), expected));
    }
  },
  {
    beforeLoad: page =>
      page.route(/assets\/(?!index)/, route => pause(1000).then(() => route.continue())),
  },
);

scenario('no frame is blank while a screen’s code starts', async ({page, quickCalc, find}) => {
  await page.evaluate(() => {
    const ids = ['quick-calc', 'calculator-coilSpring', 'headline'];
    const isShown = id => document.querySelector(`[data-testid="${id}"]`)?.checkVisibility();
    window.blanks = 0;
    new MutationObserver(() => ids.some(isShown) || window.blanks++).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
  });
  await quickCalc('coilSpring');
  await find('headline').waitFor();
  assert.equal(await page.evaluate(() => window.blanks), 0);
});

scenario('a screen that throws says so, loses its Save, and leads back', async app => {
  await app.newVehicle({name: 'Track car'});
  await app.add('coilSpring', 'front');
  await app.type({activeCoils: '5'});
  await app.shows('saved-state', /Unsaved/);
  await app.shows('result-rateNPerMm', /N\/mm/);
  await app.find('stroke-steel').waitFor();
  await pause(500);
  await app.counts('save', 1);
  const toPrecision = await app.page.evaluateHandle(() => Number.prototype.toPrecision);
  await app.page.evaluate(() => void (Number.prototype.toPrecision = undefined));
  await app.tap('units-english');
  await app.shows('failure', /could not be shown/);
  await app.counts('save', 0);
  assert.match(app.problems.splice(0).join(), /TypeError/);

  await app.page.evaluate(original => void (Number.prototype.toPrecision = original), toPrecision);
  // The vehicle's page, under it, has failed too.
  await app.tap('leave-failure', 'leave-failure', 'vehicle-row', 'configuration-row');
  await app.holds('activeCoils', '5');
});

scenario('the browser’s own parts follow the app’s theme', async ({page, tap}) => {
  const scheme = () => page.evaluate(() => getComputedStyle(document.documentElement).colorScheme);
  await tap('settings', 'option-theme-dark');
  await eventually(async () => assert.equal(await scheme(), 'dark'));
  await tap('option-theme-system');
  await eventually(async () => assert.equal(await scheme(), 'light dark'));
});

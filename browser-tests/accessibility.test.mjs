import axe from 'axe-core';
import assert from 'node:assert/strict';
import {ENGLISH, scenario} from './scenario.mjs';

/** Visits every screen, dialog and kind of message, and has `inspect` look at each. */
async function tour(app, inspect) {
  const visit = async (name, ...taps) => {
    await app.tap(...taps);
    await app.page.waitForTimeout(name === 'help' ? 900 : 250);
    assert.deepEqual(await inspect(), [], name);
  };
  await visit('home');
  await visit('settings', 'settings');
  await app.back();
  await visit('vehicle editor', 'new-vehicle', 'save');
  await app.type({name: 'W'.repeat(60), wheelbaseMm: '2400 mm'});
  await app.tap('save');
  await visit('catalog', 'add-configuration');
  await visit('steering', 'calculator-steering', 'section-tieRod');
  await visit('geometry', 'open-geometry');
  await app.back();
  await visit('graph', 'open-graph');
  await app.back();
  await app.back();
  await visit('vehicle');
  await visit('menu', 'configuration-menu');
  await visit('delete', 'choose-delete');
  await app.tap('cancel', 'configuration-menu');
  await visit('rename', 'choose-rename');
  await app.tap('cancel');
  await visit('which end', 'add-configuration', 'calculator-strut');
  await visit('a saved strut', 'option-axle-rear');
  await app.back();
  await app.back();
  await visit('home with a vehicle');

  await app.tap('quick-calc');
  for (const id of ['antiSquat', 'antiRollBar', 'springFrequency', 'strut']) {
    await visit(id, `calculator-${id}`);
    await app.back();
  }
  await visit('wishbone pivots', 'calculator-antiDive', 'option-geometry-wishbones');
  await app.back();
  await visit('leaf', 'calculator-leafSpring', 'option-method-pack');
  await visit('a leaf’s menu', 'row-menu-4');
  await visit('a need', 'option-leaves.4.stage-overload', 'section-change', 'add-row');
  await app.tap('section-load', 'set-baseline', 'open-solve');
  await app.type({loadKg: '1,100 lb', target: '3'});
  await visit('solving');
  await visit('save as', 'save-as');
  await app.back();
  await app.tap('section-part');
  await app.type({widthMm: 'wide', 'leaves.1.lengthMm': '0'});
  await visit('errors');
  await visit('units', 'unit-widthMm');
  await visit('help', 'cancel', 'help-about');
}

for (const colorScheme of ['light', 'dark']) {
  scenario(
    `axe-core finds nothing serious in the ${colorScheme} theme`,
    async app => {
      await app.page.evaluate(axe.source);
      await tour(app, () =>
        app.page.evaluate(async () =>
          (await window.axe.run()).violations
            .filter(({impact}) => impact === 'serious' || impact === 'critical')
            .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 300)}`),
        ),
      );
    },
    {colorScheme},
  );
}

/** Text or a box that overflows or leaves the screen, and controls too small for a thumb. */
function layoutFaults() {
  const faults = [];
  for (const element of document.querySelectorAll(
    '[dir=auto], input, [role=button], [role=radio]',
  )) {
    const {left, right, width, height} = element.getBoundingClientRect();
    if (width === 0) continue;
    const name = element.dataset.testid ?? element.textContent;
    if (left < -1 || right > innerWidth + 1) faults.push(`off screen: ${name}`);
    // A closed section's line of values may end in an ellipsis.
    const mayEnd = element.closest('[aria-expanded=false]') && element.matches('[dir]');
    if (!mayEnd && element.scrollWidth > element.clientWidth + 1) faults.push(`clipped: ${name}`);
    if (element.matches('input, button, [role=radio]') && Math.min(width, height) < 43.5) {
      faults.push(`small: ${name}`);
    }
  }
  return faults;
}

for (const textScale of [1, 2]) {
  scenario(
    `nothing clips at 360 pt wide and ${100 * textScale} % text`,
    async app => {
      const size = await app.page
        .getByText('New vehicle')
        .evaluate(text => getComputedStyle(text).fontSize);
      assert.equal(size, `${17 * textScale}px`);
      await tour(app, () => app.page.evaluate(layoutFaults));
    },
    {...ENGLISH, textScale},
  );
}

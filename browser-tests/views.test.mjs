import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {eventually, scenario} from './scenario.mjs';

scenario(
  'the geometry view follows its controls, and leaves the calculator as it was',
  async app => {
    await app.quickCalc('wishbone');
    await app.tap('open-geometry');
    await app.type({rollDeg: '2.5'});
    await app.tap('more-rollDeg');
    await app.shows('geometry-readout', /73\.22 mm[^]*-127\.32 mm/);
    await app.type({travelMm: '-900'});
    await app.shows('vacancy', /^Geometry cannot be assembled at this position/);
    await app.back();
    await app.tap('section-move');
    await app.holds('rollDeg', '0');
  },
);

scenario('+ and − go to the next round value, however fast they are tapped', async app => {
  await app.quickCalc('wishbone');
  await app.tap('open-geometry');
  await app.type({travelMm: '6'});
  await app.tap('more-travelMm');
  await app.holds('travelMm', '10');
  await app.find('less-travelMm').dblclick();
  await app.holds('travelMm', '-10');
});

scenario(
  'a pinch zooms the geometry in and out, about the fingers',
  async app => {
    await app.quickCalc('wishbone');
    await app.tap('open-geometry');
    const tires = () => app.find('stroke-tire').boundingBox();
    const {x, y, width, height} = await app.find('diagram').boundingBox();
    const fingers = {x: x + 0.4 * width, y: y + 0.6 * height};
    async function pinch(from, to) {
      const touch = (type, gap) =>
        app.devtools.send('Input.dispatchTouchEvent', {
          type,
          touchPoints: gap
            ? [-1, 1].map((side, id) => ({id, x: fingers.x + side * gap, y: fingers.y}))
            : [],
        });
      await touch('touchStart', from);
      for (let step = 1; step <= 10; step++)
        await touch('touchMove', from + ((to - from) * step) / 10);
      await touch('touchEnd');
    }
    /** Where the fingers are, as shares of the tires' bounds. */
    const under = box => [(fingers.x - box.x) / box.width, (fingers.y - box.y) / box.height];

    const fitted = await tires();
    await pinch(30, 120);
    await eventually(async () => assert.ok((await tires()).width > 1.5 * fitted.width));
    const enlarged = await tires();
    for (const [axis, share] of under(enlarged).entries()) {
      assert.ok(
        Math.abs(share - under(fitted)[axis]) < 0.03,
        `${under(fitted)} moved to ${under(enlarged)}`,
      );
    }
    await pinch(120, 40);
    await eventually(async () => assert.ok((await tires()).width < enlarged.width / 1.5));
  },
  {hasTouch: true},
);

for (const hasTouch of [false, true]) {
  scenario(
    `a ${hasTouch ? 'tap' : 'click'} on a dimension focuses its box, and a bad value only dims the drawing`,
    async app => {
      await app.quickCalc('coilSpring');
      const sketch = app.find('sketch');
      async function press(text) {
        const {x, y, width, height} = await sketch.getByText(text, {exact: true}).boundingBox();
        await (hasTouch
          ? app.page.touchscreen.tap(x + width / 2, y + height / 2)
          : app.page.mouse.click(x + width / 2, y + height / 2));
      }
      const hasFocus = key =>
        eventually(async () =>
          assert.ok(await app.find(`input-${key}`).evaluate(box => box === document.activeElement)),
        );

      await press('12 mm');
      await hasFocus('wireDiameterMm');
      await app.shows('focused-wireDiameterMm', /^e\.g\. 12 mm\s+across the bare wire$/);
      await press('100 mm');
      await hasFocus('coilDiameterMm');

      const good = await app.find('stroke-steel').getAttribute('d');
      const opacity = () => app.find('stroke-steel').locator('..').getAttribute('opacity');
      await app.type({coilDiameterMm: '5'});
      await eventually(async () => assert.ok(Number((await opacity()) ?? 1) < 0.5));
      assert.equal(await app.find('stroke-steel').getAttribute('d'), good);
      await app.shows('focused-coilDiameterMm', /^5 mm/);
    },
    {hasTouch},
  );
}

scenario('every label fits the room that the layout gave it', async app => {
  await app.tap('quick-calc');
  const rows = await app.page
    .getByTestId(/^calculator-/)
    .evaluateAll(all => all.map(row => row.dataset.testid));
  assert.ok(rows.length > 0);
  for (const row of rows) {
    await app.tap(row);
    await app.find('sketch').locator('svg').waitFor();
    await app.page
      .getByTestId(/^input-/)
      .filter({visible: true})
      .first()
      .focus();
    const spilled = await app
      .find('sketch')
      .locator('[dir]')
      .evaluateAll(texts =>
        texts
          .filter(
            text => text.offsetHeight > 18 || text.offsetWidth > text.parentElement.offsetWidth,
          )
          .map(text => text.textContent),
      );
    assert.deepEqual(spilled, []);
    await app.back();
  }
});

/** The graph's line and the geometry's tires, as ABGR. */
const COLORS = {graph: 0xff00629a, geometry: 0xffe7e5e1};

for (const view of ['graph', 'geometry']) {
  scenario(`the ${view} exports as a PNG with its drawing in it, offline`, async app => {
    await app.context.setOffline(true);
    await app.quickCalc('strut');
    await app.tap(`open-${view}`);
    const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('export')]);
    assert.equal(download.suggestedFilename(), `strut-${view}.png`);
    await download.saveAs(`build/exports/strut-${view}.png`);

    if (view === 'geometry') {
      const card = app.find('geometry-title').locator('..');
      assert.equal(await card.getByTestId('diagram').count(), 1);
      assert.match(await card.innerText(), /^[^\n]*strut[^]*instant center/i);
    }

    const linePixels = await app.page.evaluate(
      async ([base64, color]) => {
        const image = new Image();
        image.src = `data:image/png;base64,${base64}`;
        await image.decode();
        const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
        canvas.drawImage(image, 0, 0);
        const pixels = new Uint32Array(
          canvas.getImageData(0, 0, image.width, image.height).data.buffer,
        );
        return pixels.filter(abgr => abgr === color).length;
      },
      [readFileSync(await download.path(), 'base64'), COLORS[view]],
    );
    assert.ok(linePixels > 150, `${linePixels} pixels of the drawing's color`);
  });
}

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
    await app.shows('vacancy', 'Geometry cannot be assembled at this position');
    await app.back();
    await app.holds('rollDeg', '0');
  },
);

scenario(
  'a pinch zooms the geometry in and out',
  async app => {
    await app.quickCalc('wishbone');
    await app.tap('open-geometry');
    const armWidth = async () => (await app.find('stroke-link').first().boundingBox()).width;
    const {x, y, width, height} = await app.find('diagram').boundingBox();
    async function pinch(from, to) {
      const touch = (type, gap) =>
        app.devtools.send('Input.dispatchTouchEvent', {
          type,
          touchPoints: gap
            ? [-1, 1].map((side, id) => ({id, x: x + width / 2 + side * gap, y: y + height / 2}))
            : [],
        });
      await touch('touchStart', from);
      for (let step = 1; step <= 10; step++)
        await touch('touchMove', from + ((to - from) * step) / 10);
      await touch('touchEnd');
    }
    const fitted = await armWidth();
    await pinch(30, 120);
    await eventually(async () => assert.ok((await armWidth()) > 1.5 * fitted));
    const enlarged = await armWidth();
    await pinch(120, 40);
    await eventually(async () => assert.ok((await armWidth()) < enlarged / 1.5));
  },
  {hasTouch: true},
);

for (const view of ['graph', 'geometry']) {
  scenario(`the ${view} exports as a PNG with its drawing in it, offline`, async app => {
    await app.context.setOffline(true);
    await app.quickCalc('strut');
    await app.tap(`open-${view}`);
    const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('export')]);
    assert.equal(download.suggestedFilename(), `strut-${view}.png`);
    await download.saveAs(`build/exports/strut-${view}.png`);

    const linePixels = await app.page.evaluate(
      async base64 => {
        const image = new Image();
        image.src = `data:image/png;base64,${base64}`;
        await image.decode();
        const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
        canvas.drawImage(image, 0, 0);
        const pixels = new Uint32Array(
          canvas.getImageData(0, 0, image.width, image.height).data.buffer,
        );
        return pixels.filter(abgr => abgr === 0xff00629a).length;
      },
      readFileSync(await download.path(), 'base64'),
    );
    assert.ok(linePixels > 150, `${linePixels} pixels of the line's color`);
  });
}

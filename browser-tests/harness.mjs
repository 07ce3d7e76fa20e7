// Serves the production build from a subfolder, and drives it in the Chromium on PATH.
import {execSync} from 'node:child_process';
import {chromium} from 'playwright-core';
import {preview} from 'vite';

const CHROMIUM = 'command -v chromium || command -v chromium-browser || command -v google-chrome';

/** A browser takes the focus from a box when anything else is tapped, and a phone does not. */
function keepFocusOnTaps() {
  addEventListener('mousedown', event => event.target.matches('input') || event.preventDefault());
}

export async function startBrowser({args} = {}) {
  const server = await preview({
    base: '/any/folder/',
    logLevel: 'silent',
    preview: {host: '127.0.0.1', port: 0},
  });
  const executablePath = execSync(CHROMIUM).toString().trim();
  const browser = await chromium.launch({executablePath, args});
  const url = `http://127.0.0.1:${server.httpServer.address().port}/any/folder/`;
  return {
    open: options => openApp(browser, url, options),
    close: () => Promise.all([browser.close(), server.close()]),
  };
}

/** A fresh install on a 360 pt phone. `problems` collects errors, and requests that leave the app. */
async function openApp(browser, url, {stored, textScale, slowdown, beforeLoad, ...device} = {}) {
  const context = await browser.newContext({
    viewport: {width: 360, height: 740},
    locale: 'en-AU',
    ...device,
  });
  const page = await context.newPage();
  page.setDefaultTimeout(15_000);
  if (stored) {
    // From an empty page in the app's own tab, since `storageState` can drop a large value.
    const empty = {contentType: 'text/html', body: '<link rel="icon" href="data:,">'};
    await page.route(`${url}empty`, route => route.fulfill(empty), {times: 1});
    await page.goto(`${url}empty`);
    await page.evaluate(items => void Object.assign(localStorage, items), stored);
  }

  await page.addInitScript(keepFocusOnTaps);

  const problems = [];
  page.on('pageerror', error => problems.push(error.message));
  page.on('console', message => message.type() === 'error' && problems.push(message.text()));
  page.on('request', request => {
    const address = request.url();
    if (!address.startsWith(url) && !/^(data|blob):/.test(address)) problems.push(address);
  });

  const devtools = await context.newCDPSession(page);
  if (textScale) await devtools.send('Page.setFontSizes', {fontSizes: {standard: 16 * textScale}});
  if (slowdown) await devtools.send('Emulation.setCPUThrottlingRate', {rate: slowdown});

  // Screens under the top one stay in the page, hidden.
  const find = id => page.getByTestId(id).filter({visible: true});
  const app = {
    page,
    context,
    devtools,
    problems,
    find,
    text: id => find(id).first().innerText(),
    value: key => find(`input-${key}`).inputValue(),
    back: () => page.getByLabel(/back$/i).filter({visible: true}).click(),
    async tap(...ids) {
      for (const id of ids) await find(id).first().click();
    },
    async type(texts) {
      for (const [key, text] of Object.entries(texts)) await find(`input-${key}`).fill(text);
    },
    async restart() {
      await page.reload();
      await find('quick-calc').waitFor();
    },
    quickCalc: id => app.tap('quick-calc', `calculator-${id}`),
    /** Adds a configuration to the vehicle on screen. A part that can be at either end needs one. */
    add: (id, end) =>
      app.tap('add-configuration', `calculator-${id}`, ...(end ? [`option-axle-${end}`] : [])),
    /** Presses Next in each of these boxes, which accepts its example. */
    async accept(...keys) {
      for (const key of keys) await find(`input-${key}`).press('Enter');
    },
    async newVehicle(texts, type = 'car') {
      await app.tap('new-vehicle', `option-type-${type}`);
      await app.type(texts);
      await app.tap('save');
      await find('add-configuration').waitFor();
    },
  };
  await beforeLoad?.(page);
  await page.goto(url);
  await find('quick-calc').waitFor();
  return app;
}

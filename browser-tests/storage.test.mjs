import {readFileSync} from 'node:fs';
import {scenario} from './scenario.mjs';

const VERSION_1 = JSON.parse(readFileSync('src/store/fixtures/version-1.json', 'utf8'));

/** Opens the first vehicle in a second tab, and taps or types each step there. */
async function inAnotherTab(app, ...steps) {
  const page = await app.context.newPage();
  await page.goto(app.page.url());
  const find = id => page.getByTestId(id).filter({visible: true}).first();
  for (const step of ['vehicle-row', ...steps]) {
    if (typeof step === 'string') await find(step).click({delay: 400});
    else await find(`input-${step[0]}`).fill(step[1]);
  }
  await find('add-configuration').or(find('quick-calc')).waitFor();
  await find('confirm').waitFor({state: 'hidden'});
  await page.close();
}

/** Takes up the browser's own quota, to the last character. */
function fillStorage() {
  let filler = '';
  for (let size = 2 ** 23; size >= 1; size /= 2) {
    try {
      localStorage.setItem('filler', filler + 'x'.repeat(size));
      filler += 'x'.repeat(size);
    } catch {
      // A smaller piece may still fit.
    }
  }
}

scenario('a failed write is reported, and never shown as saved', async app => {
  await app.newVehicle({name: 'Track car'});
  await app.add('coilSpring', 'front');
  await app.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await app.type({activeCoils: '4'});
  await app.shows('storage-notice', /could not be stored/);
  await app.tap('save');
  await app.shows('error-save', /^Not saved/);
  await app.shows('saved-state', 'Unsaved changes');
});

scenario(
  'with storage full, old data opens, a delete works, and saving then works again',
  async app => {
    await app.page.evaluate(fillStorage);
    await app.restart();
    await app.tap('vehicle-row');
    await app.counts('storage-notice', 0);
    await app.tap('configuration-menu', 'choose-duplicate');
    await app.page.getByText(/^Not saved/).waitFor();
    await app.tap('choose-delete', 'confirm');
    await app.counts('configuration-row', 2);
    await app.tap('configuration-menu', 'choose-rename');
    await app.type({name: 'A longer name than before'});
    await app.tap('confirm');
    await app.shows('configuration-row', /^A longer name/);
    await app.page.evaluate(fillStorage);
    await app.tap('edit-vehicle', 'delete', 'confirm');
    await app.counts('vehicle-row', 1);
    await app.restart();
    await app.counts('vehicle-row', 1);
  },
  {stored: VERSION_1},
);

scenario('a save keeps what another tab did to the vehicle and to the name', async app => {
  await app.newVehicle({name: 'Kit car', wheelbaseMm: '2400'});
  await app.add('steering');
  await app.type({outerAngleDeg: '30'});
  await inAnotherTab(app, 'edit-vehicle', ['wheelbaseMm', '2500'], 'save');
  await inAnotherTab(app, 'configuration-menu', 'choose-rename', ['name', 'Lock'], 'confirm');
  await app.tap('save');
  await app.holds('wheelbaseMm', '2500');
  await app.restart();
  await app.tap('vehicle-row');
  await app.shows('measurements', /2,?500 mm/);
  await app.shows('configuration-row', /^Lock\n/);
});

scenario(
  'a save brings back nothing that another tab deleted, and Save as keeps the work',
  async app => {
    await app.newVehicle({name: 'Kit car', wheelbaseMm: '2400'});
    await app.add('steering');
    await app.type({outerAngleDeg: '25'});
    await inAnotherTab(app, 'edit-vehicle', 'delete', 'confirm');
    await app.tap('save');
    await app.shows('error-save', /deleted in another tab/);
    await app.tap('save-as');
    await app.shows('save', 'Save to Kit car');
    await app.tap('save');
    await app.type({vehicleName: 'Second try'});
    await app.tap('save');
    await app.shows('configuration-name', /Second try/);
    await app.holds('outerAngleDeg', '25');
    await app.holds('wheelbaseMm', '2400');
    await app.restart();
    await app.counts('vehicle-row', 1);
  },
);

scenario(
  'damaged data is reported in one line, and the rest opens',
  async app => {
    await app.shows('storage-notice', /damaged/);
    await app.tap('vehicle-row');
    await app.counts('configuration-row', 3);
  },
  {
    stored: {
      ...VERSION_1,
      'suspension.configurations': VERSION_1['suspension.configurations'].slice(0, -40),
    },
  },
);

scenario('a configuration opens as another tab has saved it', async app => {
  await app.newVehicle({name: 'Track car'});
  await app.add('coilSpring', 'front');
  await app.back();
  const other = await app.context.newPage();
  await other.goto(app.page.url());
  const find = id => other.getByTestId(id).filter({visible: true});
  for (const id of ['vehicle-row', 'configuration-row']) await find(id).click();
  await find('input-wireDiameterMm').fill('14.25');
  await find('save').click();
  await find('saved-state').getByText('Saved', {exact: true}).waitFor();
  await other.close();
  await app.tap('configuration-row');
  await app.holds('wireDiameterMm', '14.25');
});

import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {scenario} from './scenario.mjs';

const VERSION_1 = JSON.parse(readFileSync('src/store/fixtures/version-1.json', 'utf8'));

scenario('a draft survives a restart; Revert drops it and Save commits it', async app => {
  await app.newVehicle({name: 'Track car'});
  await app.tap('add-configuration', 'calculator-coilSpring');
  await app.type({activeCoils: '4'});
  await app.restart();
  await app.tap('vehicle-row');
  await app.shows('configuration-row', /25\.69 N\/mm · has unsaved changes/);
  await app.tap('configuration-row');
  await app.shows('difference-rateNPerMm', 'Unsaved changes: +25.69 N/mm (+100.0 %)');
  await app.tap('revert');
  await app.holds('activeCoils', '8');

  await app.type({activeCoils: '99'});
  await app.tap('save');
  await app.shows('error-save', /^Not saved/);
  await app.type({activeCoils: '16'});
  await app.tap('save');
  await app.shows('difference-rateNPerMm', 'Saved');
  await app.restart();
  await app.tap('vehicle-row');
  await app.shows('configuration-row', /12\.85 N\/mm$/);
});

scenario('Save as leaves the original; Duplicate, Rename and Delete do as they say', async app => {
  await app.newVehicle({name: 'Track car'});
  await app.tap('add-configuration', 'calculator-coilSpring');
  await app.type({activeCoils: '4'});
  await app.tap('save-as');
  await app.type({name: '<b>剛い</b>'});
  await app.tap('save');
  await app.shows('configuration-name', /^<b>剛い<\/b>/);
  await app.back();
  await app.tap('configuration-menu', 'choose-duplicate');
  await app.counts('configuration-row', 3);
  await app.tap('configuration-menu', 'choose-rename');
  await app.type({name: 'x'.repeat(61)});
  await app.shows('error-name', /60 characters at most/);
  await app.type({name: 'Stock'});
  await app.tap('confirm');
  await app.shows('configuration-row', /^Stock/);
  assert.deepEqual(await app.find('configuration-row').allInnerTexts(), [
    'Stock\nSpring rate 25.69 N/mm',
    '<b>剛い</b>\nSpring rate 51.39 N/mm',
    'Coil spring 2\nSpring rate 25.69 N/mm',
  ]);
  await app.tap('configuration-menu', 'choose-delete', 'confirm');
  await app.counts('configuration-row', 2);
});

scenario(
  'an inherited field is marked, overridden, handed back, and follows the vehicle',
  async app => {
    await app.newVehicle({name: 'Kit car', wheelbaseMm: '2400'});
    await app.tap('add-configuration', 'calculator-steering');
    await app.shows('inherited-wheelbaseMm', 'From the vehicle');
    await app.type({wheelbaseMm: '3000'});
    await app.shows('result-turningCircleMm', '12.00 m');
    await app.tap('inherit-wheelbaseMm');
    await app.shows('result-turningCircleMm', '9.60 m');
    await app.back();
    await app.tap('edit-vehicle');
    await app.type({wheelbaseMm: '2500'});
    await app.tap('save', 'configuration-row');
    await app.shows('result-turningCircleMm', '10.00 m');
  },
);

scenario('a Quick calc saved to a vehicle keeps the numbers on screen', async app => {
  await app.newVehicle({name: 'Kit car', wheelbaseMm: '2400'});
  await app.back();
  await app.quickCalc('steering');
  await app.tap('save-as');
  await app.find('input-name').waitFor();
  await app.tap('save');
  await app.shows('configuration-name', /Kit car/);
  await app.holds('wheelbaseMm', '2600');
});

scenario(
  'a Quick calc opens on its defaults, and can restore what was typed last time',
  async app => {
    await app.quickCalc('coilSpring');
    await app.type({activeCoils: '4'});
    await app.restart();
    await app.quickCalc('coilSpring');
    await app.holds('activeCoils', '8');
    await app.tap('restore');
    await app.holds('activeCoils', '4');
  },
);

scenario('a motorcycle has no track, and starts anti-squat on a chain', async app => {
  await app.tap('new-vehicle', 'option-type-motorcycle', 'save');
  await app.shows('error-name', 'Enter a name');
  await app.counts('input-trackFrontMm', 0);
  await app.type({name: 'Twin'});
  await app.back();
  await app.tap('cancel', 'save', 'add-configuration', 'calculator-antiSquat');
  await app.holds('rearSprocketTeeth', '43');
  await app.holds('wheelbaseMm', '1400');
});

scenario('settings apply at once and are kept', async app => {
  await app.tap('settings', 'units-english', 'option-decimals-0', 'option-theme-dark');
  await app.restart();
  await app.quickCalc('coilSpring');
  await app.shows('result-rateNPerMm', '147 lb/in');
  const ink = await app.find('input-activeCoils').evaluate(box => getComputedStyle(box).color);
  assert.equal(ink, 'rgb(238, 241, 243)');
});

scenario('a failed write is reported, and never shown as saved', async app => {
  await app.newVehicle({name: 'Track car'});
  await app.tap('add-configuration', 'calculator-coilSpring');
  await app.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await app.type({activeCoils: '4'});
  await app.shows('storage-notice', /could not be stored/);
  await app.tap('save');
  await app.shows('error-save', /^Not saved/);
  await app.shows('difference-rateNPerMm', /^Unsaved changes/);
});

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

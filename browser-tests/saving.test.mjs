import assert from 'node:assert/strict';
import {scenario} from './scenario.mjs';

const COIL = {wireDiameterMm: '12', coilDiameterMm: '100', activeCoils: '8'};
const STAMP = {version: 1, createdAt: '2027-01-01', updatedAt: '2027-01-01'};
const CARS = Array.from({length: 20}, (_, index) => `Car ${index}`);
const MANY_CARS = {
  'suspension.vehicles': JSON.stringify(
    Object.fromEntries(CARS.map(id => [id, {...STAMP, id, name: id, type: 'car', massKg: 900}])),
  ),
};

scenario('a draft survives a restart; Revert drops it and Save commits it', async app => {
  await app.newVehicle({name: 'Track car'});
  await app.add('coilSpring', 'front');
  await app.type(COIL);
  await app.tap('save');
  await app.shows('saved-state', 'Saved');
  await app.type({activeCoils: '4'});
  await app.restart();
  await app.tap('vehicle-row');
  await app.shows('configuration-row', /25\.69 N\/mm\nIt has unsaved changes$/);
  await app.tap('configuration-row');
  await app.shows('difference-rateNPerMm', 'From saved: +25.69 N/mm (+100.0 %)');
  await app.tap('revert');
  await app.holds('activeCoils', '8');

  await app.type({activeCoils: '99'});
  await app.tap('save');
  await app.shows('error-save', /^Not saved/);
  await app.type({activeCoils: '16'});
  await app.tap('save');
  await app.shows('saved-state', 'Saved');
  await app.restart();
  await app.tap('vehicle-row');
  await app.shows('configuration-row', /12\.85 N\/mm$/);
});

scenario('Save as leaves the original; Duplicate, Rename and Delete do as they say', async app => {
  await app.newVehicle({name: 'Track car'});
  await app.add('coilSpring', 'front');
  await app.type(COIL);
  await app.tap('save');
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
  const rows = await app.find('configuration-row').allInnerTexts();
  assert.deepEqual(
    rows.map(row => row.replace(/\nFront · .*/, '')),
    [
      'Stock\nSpring rate 25.69 N/mm',
      '<b>剛い</b>\nSpring rate 51.39 N/mm',
      'Front coil springs 2\nSpring rate 25.69 N/mm',
    ],
  );
  await app.tap('configuration-menu', 'choose-delete', 'confirm');
  await app.counts('configuration-row', 2);
});

scenario(
  'an inherited field is marked, overridden, handed back, and follows the vehicle',
  async app => {
    await app.newVehicle({name: 'Kit car', wheelbaseMm: '2400'});
    await app.add('steering');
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

scenario('Save as names what differs; typed values stay, and examples give way', async app => {
  await app.newVehicle({name: 'Kit car', wheelbaseMm: '2400', trackFrontMm: '1400'});
  await app.back();
  await app.quickCalc('steering');
  await app.type({trackMm: '1450'});
  await app.tap('save-as');
  await app.shows('differences', /^Wheelbase becomes the vehicle’s 2,?400 mm, not 2,?600 mm/);
  await app.shows('differences', /Track.* stays 1,?450 mm. The vehicle has 1,?400 mm/);
  await app.tap('save');
  await app.shows('configuration-name', /Kit car/);
  await app.holds('wheelbaseMm', '2400');
  await app.holds('trackMm', '1450');
});

scenario(
  'Save as keeps Save in sight among many vehicles, and gives a new one its type',
  async app => {
    const saveIsInSight = async () => {
      const {y, height} = await app.find('save').boundingBox();
      assert.ok(y > 0 && y + height <= 480);
    };
    await app.quickCalc('springFrequency');
    await app.tap('save-as', 'option-axle-front');
    await app.page.getByText('Car 9').filter({visible: true}).click();
    await app.shows('save', 'Save to Car 9');
    await saveIsInSight();
    await app.tap('save-to-new-vehicle', 'option-type-motorcycle', 'save');
    await app.shows('error-vehicleName', 'Enter a name');
    await app.type({vehicleName: 'Twin'});
    await saveIsInSight();
    await app.tap('save');
    await app.shows('configuration-name', /Twin/);
    await app.restart();
    await app.shows('vehicle-row', /^Twin\nMotorcycle/);
  },
  {viewport: {width: 360, height: 480}, stored: MANY_CARS},
);

scenario('a Quick calc loses last time’s numbers neither to a choice nor to Restore', async app => {
  const reopen = async () => {
    await app.restart();
    await app.quickCalc('coilSpring');
  };
  await app.quickCalc('coilSpring');
  await app.type({activeCoils: '4'});
  await reopen();
  await app.holds('activeCoils', '8');
  await app.tap('section-bind');
  await reopen();
  await app.type({activeCoils: '6'});
  await app.tap('restore');
  await app.holds('activeCoils', '4');
  await reopen();
  await app.tap('restore');
  await app.holds('activeCoils', '4');
  await app.type({wireDiameterMm: '11'});
  await app.tap('restore-earlier');
  await app.shows('choose-1', /Active coils 6/);
  await app.tap('choose-1');
  await app.holds('activeCoils', '6');
});

scenario('settings apply at once and are kept', async app => {
  await app.tap('settings', 'units-english', 'option-decimals-0', 'option-theme-dark');
  await app.restart();
  await app.quickCalc('coilSpring');
  await app.type({wireDiameterMm: '12 mm', coilDiameterMm: '100 mm'});
  await app.shows('result-rateNPerMm', '147 lb/in');
  const ink = await app.find('input-wireDiameterMm').evaluate(box => getComputedStyle(box).color);
  assert.equal(ink, 'rgb(238, 241, 243)');
});

scenario(
  'a Quick calc’s end is asked as it is saved, and gives its name and its track',
  async app => {
    await app.newVehicle({name: 'Kit car', trackFrontMm: '1400', trackRearMm: '1460'});
    await app.back();
    await app.quickCalc('wishbone');
    await app.tap('save-as', 'save');
    await app.shows('error-save', /end|front/i);
    await app.tap('option-axle-rear', 'save');
    await app.shows('configuration-name', /^Rear wishbones/);
    await app.holds('trackMm', '1460');
  },
);

scenario('saving the rear shock as a front one keeps the rear', async app => {
  await app.newVehicle({name: 'Bike'}, 'motorcycle');
  await app.add('springFrequency', 'rear');
  await app.type({springRateNPerMm: '95'});
  await app.tap('save', 'option-axle-front');
  await app.type({springRateNPerMm: '9'});
  await app.tap('save');
  await app.shows('configuration-name', /^Front springs/);
  await app.back();
  await app.shows('configuration-row', /^Rear springs\nRear · 95 N\/mm\n(?![^]*unsaved)/);
  await app.counts('configuration-row', 2);
});

scenario('each end’s last Quick calc is offered, and the wrong end says so', async app => {
  await app.tap('quick-calc');
  for (const [end, springRateNPerMm] of [
    ['front', '80'],
    ['rear', '60'],
  ]) {
    await app.tap('calculator-springFrequency', `option-axle-${end}`);
    await app.type({springRateNPerMm});
    await app.tap('more');
    await app.type({trackMm: '1500'});
    await app.back();
  }
  await app.tap('calculator-antiRollBar', 'section-balance', 'borrow-frontSpringRollNmPerDeg');
  await app.shows('choose-0', /\(front\)[^]*80 N\/mm/);
  await app.shows('choose-1', /From the rear, and this box is for the front/);
});

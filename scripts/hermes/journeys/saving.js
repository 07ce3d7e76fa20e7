// Two launches. All that passes between them is what MMKV's JavaScript wrote.
import {check, equal, match, near, ok, report} from '../check';
import {disk} from '../phone/mmkv';
import {emit} from '../phone/modules';
import {
  boxText,
  figure,
  findAll,
  fromHome,
  has,
  launch,
  press,
  quickCalc,
  tap,
  text,
  textIn,
  touch,
  type,
} from '../user';

const NAME = 'Ute 🚙 “Größe”';

/** 79,300 MPa × (1/2 in)⁴ ÷ (8 × (100 mm)³ × 8 coils) */
const RATE = (79_300 * 12.7 ** 4) / (8 * 100 ** 3 * 8);

export function saving() {
  check('a Quick calc is saved to a new vehicle', () => {
    launch();
    quickCalc('coilSpring');
    tap('accept-examples');
    type('wireDiameterMm', '1/2”');
    tap('pin-springIndex', 'save-as');
    type('vehicleName', NAME);
    tap('save');
    ok(text('configuration-name').includes(NAME), text('configuration-name'));
    match(text('headline'), /Saved/);
  });

  check('typing over a value from the vehicle keeps every digit', () => {
    fromHome('new-vehicle');
    type('name', 'Track car');
    type('cgHeightMm', '480');
    tap('save', 'add-configuration', 'calculator-antiDive');
    equal(boxText('cgHeightMm'), '480');
    type('cgHeightMm', '520');
    equal(boxText('cgHeightMm'), '520');
  });

  check('the app is left straight after a keystroke', () => {
    press('cgHeightMm', '535');
    emit('appStateDidChange', {app_state: 'background'});
  });
  report({disk});
}

export function relaunch() {
  check('the vehicles are there after a relaunch', () => {
    launch();
    equal(
      findAll('vehicle-row').map(row => textIn(row).replace(/Car ·.*/, '')),
      ['Track car', NAME],
    );
    ok(!has('storage-notice'), 'Storage reports a fault');
  });

  check('so is the last keystroke', () => {
    fromHome('vehicle-row', 'configuration-row');
    equal(boxText('cgHeightMm'), '535');
  });

  check('the saved spring has its rate, and its pinned result', () => {
    fromHome();
    touch(findAll('vehicle-row')[1]);
    tap('configuration-row');
    near(figure('rateNPerMm'), RATE, 0.0051);
    match(text('pinned-springIndex'), /7\.87/);
  });
}

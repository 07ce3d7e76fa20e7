// Two launches. All that passes between them is what MMKV's JavaScript wrote.
import {check, equal, match, near, ok, report} from '../check';
import {disk, room} from '../phone/mmkv';
import {emit} from '../phone/modules';
import {focus} from '../phone/views';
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
    type('wireDiameterMm', '1/2”');
    tap('pin-springIndex', 'save-as', 'option-axle-front');
    type('vehicleName', NAME);
    tap('save');
    ok(text('configuration-name').includes(NAME), text('configuration-name'));
    equal(text('saved-state'), 'Saved');
  });

  check('a write that MMKV drops is reported, and is not shown as saved', () => {
    type('activeCoils', '7');
    room.isFull = true;
    tap('save');
    room.isFull = false;
    match(text('error-save'), /^Not saved/);
    equal(text('saved-state'), 'Unsaved changes');
    tap('revert');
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
    focus(undefined);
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

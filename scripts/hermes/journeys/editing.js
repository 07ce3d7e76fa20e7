// Sections, Undo, Restore and Take, with a phone's keyboard and its focus.
import {check, equal, match, near, ok} from '../check';
import {asked} from '../phone/modules';
import {
  back,
  boxText,
  figure,
  fromHome,
  has,
  hideKeyboard,
  launch,
  next,
  press,
  quickCalc,
  settle,
  tap,
  text,
  type,
} from '../user';

function keyboard() {
  check('8 typed over an example 8 is the user’s own', () => {
    quickCalc('coilSpring');
    type('activeCoils', '8');
    ok(!has('example-activeCoils'), 'It is still an example');
  });

  check('digits replace a diameter that changed after Next reached it', () => {
    press('wireDiameterMm', '12.5');
    next('wireDiameterMm');
    press('coilDiameterMm-outside', '90');
    settle();
    equal([boxText('coilDiameterMm-outside'), boxText('coilDiameterMm')], ['90', '77.5']);
  });

  check('Save marks an unfinished number that still has the focus', () => {
    type('wireDiameterMm', '5/');
    ok(!has('error-wireDiameterMm'), 'It is marked while it is being typed');
    tap('save');
    match(text('error-wireDiameterMm'), /unfinished/);
  });

  if (SETUP.platform !== 'android') return;
  check('after Back has hidden the keyboard, a tap on the same box selects its number', () => {
    type('wireDiameterMm', '11');
    hideKeyboard();
    press('wireDiameterMm', '13');
    equal(boxText('wireDiameterMm'), '13');
  });
}

function questions() {
  check('a question takes the readout, says what it needs, and is cleared', () => {
    quickCalc('coilSpring');
    tap('section-bind');
    match(text('headline-trouble'), /free length/);
    ok(!has('input-wireDiameterMm'), 'Two sections are open');
    type('freeLengthMm', '300');
    // Ten coils of 12 mm wire are 120 mm high.
    equal(figure('travelToSolidMm'), 180);
    tap('clear-bind');
    equal(boxText('freeLengthMm'), '');
    tap('undo');
    equal(boxText('freeLengthMm'), '300');
  });

  check('removed leaves come back one by one', () => {
    quickCalc('leafSpring');
    tap('option-method-pack', 'remove-row-1', 'remove-row-1', 'undo');
    equal(boxText('leaves.1.lengthMm'), '720');
    tap('undo');
    equal(boxText('leaves.1.lengthMm'), '960');
    ok(!has('undo'), 'Undo is still there');
  });
}

function otherWork() {
  check('a Quick calc’s last numbers are restored, and that is undone', () => {
    quickCalc('torsionBar');
    type('outerDiameterMm', '28');
    quickCalc('torsionBar');
    tap('restore');
    equal(boxText('outerDiameterMm'), '28');
    tap('undo');
    equal(boxText('outerDiameterMm'), '25');
  });

  check('a rate that is taken from a saved coil follows it', () => {
    fromHome('new-vehicle');
    type('name', 'Track car');
    tap('save', 'add-configuration', 'calculator-coilSpring', 'option-axle-front');
    type('wireDiameterMm', '12');
    type('activeCoils', '8');
    tap('save');
    const rate = figure('rateNPerMm');
    back();
    tap('add-configuration', 'calculator-springFrequency', 'option-axle-front');
    tap('borrow-springRateNPerMm', 'choose-0', 'save');
    near(Number(boxText('springRateNPerMm')), rate, 0.0051);
    match(text('inherited-springRateNPerMm'), /Front coil springs/);

    back();
    tap('configuration-row');
    type('activeCoils', '4');
    tap('save');
    back();
    tap('share-vehicle');
    const [, followed] = asked.shares.pop().message.match(/Front springs.*\nFront · ([\d.]+)/);
    near(Number(followed), 2 * rate, 0.011);
  });
}

export function editing() {
  check('the app launches', launch);
  keyboard();
  questions();
  otherWork();
}

// Launch, the theme, speech, examples, help, and a screen that throws.
import {check, equal, match, ok} from '../check';
import {asked} from '../phone/modules';
import {complaints} from '../phone/runtime';
import {boxOf, within} from '../phone/views';
import {find, fromHome, has, inSight, launch, next, quickCalc, tap, text, type} from '../user';

const NOT_FOR_HOME = /Gesture|Reanimated|Worklets|ViewShot|Share/;

const isLive = id =>
  inSight().some(
    view => view.props.accessibilityLiveRegion === 'polite' && within(view).includes(find(id)),
  );

export function shell() {
  check('Home shows before any gesture, animation, capture or share code has run', () => {
    launch();
    match(text('quick-calc'), /Quick calc/);
    equal(
      [...asked.modules].filter(name => NOT_FOR_HOME.test(name)),
      [],
    );
  });

  check('the system’s bars follow the app’s theme', () => {
    fromHome('settings', 'option-theme-dark');
    equal([asked.colorScheme, asked.statusBar], ['dark', 'light-content']);
    tap('option-theme-system');
    equal([asked.colorScheme, asked.statusBar], ['unspecified', 'dark-content']);
  });

  check('a screen reader is given the result, an error, and the name of a group of choices', () => {
    quickCalc('coilSpring');
    type('activeCoils', '16');
    // iOS has no live regions.
    if (SETUP.platform === 'ios') match(asked.announcements.at(-1), /^Spring rate 12\.85 N\/mm/);
    else ok(isLive('result-rateNPerMm'), 'The result is in no live region');

    type('activeCoils', '0');
    if (SETUP.platform === 'android')
      ok(isLive('error-activeCoils'), 'The error is in no live region');
    ok(asked.announcements.includes(text('error-activeCoils')), 'The error was not announced');

    const groups = inSight().filter(({props}) => props.role === 'radiogroup');
    ok(groups.length > 0, 'There is no group of choices');
    for (const {props, children} of groups) {
      ok(
        props.accessibilityLabel && !props.accessible,
        'A group is nameless, or hides its choices',
      );
      for (const choice of children)
        equal(choice.props.accessibilityHint, props.accessibilityLabel);
    }
  });

  check(
    'the count of examples leads to the first, and Next accepts it and selects the second',
    () => {
      quickCalc('coilSpring');
      match(text('examples-left'), /3/);
      tap('examples-left');
      ok(has('focused-wireDiameterMm'), 'The first example has no focus');
      next('wireDiameterMm');
      match(text('examples-left'), /2/);
      equal(boxOf(find('input-coilDiameterMm-outside')).selection, [0, '112'.length]);
    },
  );

  check('help opens, with its formula, and closes', () => {
    quickCalc('coilSpring');
    tap('help-activeCoils');
    match(text('help-sheet'), /Active coils.*Formula.*d⁴/);
    tap('close-help');
    ok(has('headline'), 'Help did not close');
  });

  check('a screen that throws says so and leads back', () => {
    fromHome('quick-calc');
    const {toFixed} = Number.prototype;
    Number.prototype.toFixed = undefined;
    tap('calculator-coilSpring');
    Number.prototype.toFixed = toFixed;
    match(complaints.splice(0).join(), /TypeError/);

    match(text('failure'), /could not be shown/);
    tap('leave-failure', 'calculator-coilSpring');
    ok(has('headline'), 'The calculator did not open again');
  });
}

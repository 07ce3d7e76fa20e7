// A form as the screen drives it, without the screen.
import {calculatorById} from '../calculators';
import {answerOf} from '../form/answer';
import {startEntries} from '../form/examples';
import {reduce} from '../form/reducer';
import {exampleKeysOf, worksheetOf} from '../form/worksheet';
import {displayUnit} from '../units/units';

export const readerIn = (system = 'metric', decimals = 2) => ({
  unitOf: ({quantity = 'number'}) => displayUnit(quantity, system),
  notation: {decimalSeparator: '.', decimals},
});

/** Its answer, and a method for each edit, which gives the next form. */
function formIn(surroundings, state) {
  const sheet = worksheetOf(surroundings, state.entries);
  const after = (...actions) =>
    formIn(
      surroundings,
      actions.reduce((now, action) => reduce(surroundings, now, action), state),
    );
  const each = type => changes =>
    after(...Object.entries(changes).map(([key, value]) => ({type, key, value})));
  return {
    ...answerOf(sheet),
    ...state,
    surroundings,
    inputs: sheet.inputs,
    origins: sheet.origins,
    exampleKeys: exampleKeysOf(sheet),
    after,
    type: each('type'),
    choose: each('choose'),
    open: section => after({type: 'open', section}),
  };
}

/** A new form, or one on `entries`. `vehicleType` is a Quick calc's, and `end` a configuration's. */
export function formOf(calculator, {vehicleType, end, ...others} = {}, entries = undefined) {
  const surroundings = {
    calculator: calculator.id ? calculator : calculatorById(calculator),
    system: 'metric',
    ...others,
  };
  const start = entries ?? startEntries(surroundings, {vehicleType, end});
  return formIn(surroundings, {entries: start, undo: []});
}

/** A form in which these inputs are the user's, and all else is at its default. */
export const formWith = (calculator, inputs = {}, around = {}) =>
  formOf(calculator, around, {inputs, examples: {}});

/** Every choice that a user can make, by a tap, by opening a question, or by typing in a box. */
export const choicesOf = ({sheet, fields, values}) =>
  fields.flatMap(({key, options = []}) =>
    options
      .filter(
        ({value, fits}) => value !== values[key] && fits?.includes(sheet.vehicleType) !== false,
      )
      .map(({value}) => ({type: 'choose', key, value})),
  );

/** A form, and every form that is up to `taps` choices away from it. */
export function formsAround(form, taps = 2) {
  if (taps === 0) return [form];
  const fresh = choicesOf(form).filter(({key}) => !(key in form.entries.inputs));
  return [form, ...fresh.flatMap(choice => formsAround(form.after(choice), taps - 1))];
}

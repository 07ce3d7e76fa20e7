// A form as the screen drives it, without the screen.
import {exampleFields, startEntries, withExamples, withInputs} from '../engine/entries';

export function formOf(
  calculator,
  setting = {system: 'metric'},
  entries = startEntries(calculator, setting),
) {
  const inputs = {...entries.examples, ...entries.inputs};
  const outcome = calculator.outcome(inputs, setting.vehicleType);
  const edited = isTyping => changes => {
    const edit = {before: entries, after: withInputs(entries, changes), isTyping};
    return formOf(calculator, setting, withExamples(calculator, edit, setting));
  };
  return {
    ...outcome,
    entries,
    inputs,
    own: entries.inputs,
    exampleKeys: exampleFields(calculator, outcome, {own: entries.inputs}).map(({key}) => key),
    type: edited(true),
    choose: edited(false),
  };
}

/** A new form, and every form that is up to `taps` choices away from it. */
export function formsAround(form, taps = 2) {
  const tapped = form.fields.flatMap(({key, options = []}) =>
    options.filter(({value}) => value !== form.values[key]).map(({value}) => ({[key]: value})),
  );
  const fresh = tapped.filter(choice => !Object.keys(choice).some(key => key in form.own));
  return taps === 0
    ? [form]
    : [form, ...fresh.flatMap(choice => formsAround(form.choose(choice), taps - 1))];
}

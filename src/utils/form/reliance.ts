// A result rests on an example only if changing that example changes it.
import type {Results} from '../../types/calculator';
import type {Inputs, NumberField} from '../../types/field';
import type {Worksheet} from '../../types/form';
import {numberFields} from '../engine/form';
import {differs} from '../units/differs';
import {changed} from './entries';

/** The inputs with one box changed, and with the examples that are a share of it. */
function inputsWith({inputs, shares}: Worksheet, key: string, x: number): Inputs {
  const followers = Object.entries(shares)
    .filter(([, {of}]) => of === key)
    .map(([follower, {share}]) => [follower, share * x]);
  return {...inputs, ...Object.fromEntries(followers), [key]: x};
}

/** The form as it would be with this number of the user's in one box. */
export function worksheetWith(sheet: Worksheet, key: string, x: number): Worksheet {
  const inputs = inputsWith(sheet, key, x);
  return {
    ...sheet,
    inputs,
    values: sheet.calculator.form(inputs).values,
    origins: {...sheet.origins, [key]: 'typed'},
    shares: changed(sheet.shares, {[key]: undefined}),
  };
}

function resultsOf({calculator}: Worksheet, inputs: Inputs) {
  const evaluation = calculator.evaluate(inputs);
  return evaluation.status === 'ok' ? evaluation.results : undefined;
}

/** The results that the form would give with each value in one box. */
export function varied(sheet: Worksheet, key: string): (x: number) => Results | undefined {
  return Object.values(sheet.shares).some(({of}) => of === key)
    ? x => resultsOf(sheet, inputsWith(sheet, key, x))
    : sheet.calculator.vary(sheet.inputs, key);
}

/** A tenth either way, or ten units at 0. */
export function nudges({whole}: NumberField, value: number) {
  const by = Math.abs(value) / 10 || 10;
  const step = whole ? Math.max(1, Math.round(by)) : by;
  return [value + step, value - step];
}

function once<Value>(make: () => Value) {
  let made: {value: Value} | undefined;
  return () => (made ??= {value: make()}).value;
}

/** Each trial is run when it is first needed, and once for each worksheet. */
function trialsOf(sheet: Worksheet) {
  const examples = numberFields(sheet.boxes).filter(({key}) => sheet.origins[key] === 'example');
  return {
    present: once(() => resultsOf(sheet, sheet.inputs)),
    examples: examples.map(field => ({
      key: field.key,
      trials: nudges(field, Number(sheet.values[field.key])).map(x =>
        once(() => resultsOf(sheet, inputsWith(sheet, field.key, x))),
      ),
    })),
  };
}

const TRIALS = new WeakMap<Worksheet, ReturnType<typeof trialsOf>>();

/** The examples that any of these results rest on. A refusal counts as a change. */
export function examplesBehind(sheet: Worksheet, resultKeys: readonly string[]): string[] {
  const {present, examples} = TRIALS.get(sheet) ?? trialsOf(sheet);
  TRIALS.set(sheet, {present, examples});
  const changes = (trial: () => Results | undefined) => {
    const now = present();
    const tried = now && trial();
    return !now || !tried || resultKeys.some(key => differs(now[key], tried[key]));
  };
  return examples.filter(({trials}) => trials.some(changes)).map(({key}) => key);
}

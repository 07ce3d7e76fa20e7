// A form's state: what the user entered, over the examples that the form started on.
import type {Calculator, Form} from '../../types/calculator';
import type {Edit} from '../../types/edits';
import type {Field, Inputs, InputValue, Origin} from '../../types/field';
import type {Entries, VehicleType} from '../../types/records';
import type {UnitSystem} from '../../types/units';
import {defaultOf} from './form';
import {handy} from './handy';
import {withRowsSwitched} from './rowEdits';
import {shownRows} from './rows';

/** What examples are chosen for. */
export interface Setting {
  readonly system: UnitSystem;
  readonly vehicleType?: VehicleType;
  /** Lays the vehicle's values between the two maps. */
  readonly resolve?: (entries: Entries) => Inputs;
}

/** One choice can reveal another, which can reveal numbers. */
const MOST_ROUNDS = 4;

export const merged = ({inputs, examples}: Entries): Inputs => ({...examples, ...inputs});

/** Holds an example that was taken from another form, which no choice may then renew. */
const takenKey = (key: string) => `taken.${key}`;

const isStandard = (field: Field, value: InputValue | undefined) =>
  field.kind === 'choice' || value === '' || (field.standard === true && value === field.default);

/** What each shown field would start on. */
function proposals(calculator: Calculator, entries: Entries, setting: Setting) {
  const {system, vehicleType, resolve = merged} = setting;
  const inputs = resolve(entries);
  const {fields, values} = calculator.form(inputs);
  const examples = calculator.examples(inputs, vehicleType, resolve({...entries, examples: {}}));
  const proposed = new Map<string, InputValue>();
  for (const field of fields) {
    const example = examples[field.key] ?? defaultOf(field, values);
    const value = typeof example === 'object' ? example.exact : example;
    const isLoose = typeof example === 'number' && !isStandard(field, example);
    proposed.set(
      field.key,
      isLoose && field.kind === 'number' ? handy(example, field.quantity, system) : value,
    );
  }
  return proposed;
}

/** Writes the proposals that `isDue` picks, until they reveal nothing more. */
function settled(
  calculator: Calculator,
  entries: Entries,
  setting: Setting,
  isDue: (key: string, proposed: InputValue) => boolean,
): Entries {
  let {examples} = entries;
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const proposed = proposals(calculator, {...entries, examples}, setting);
    const due = [...proposed].filter(
      ([key, value]) =>
        isDue(key, value) && examples[key] !== value && !(takenKey(key) in examples),
    );
    if (due.length === 0) break;
    examples = {...examples, ...Object.fromEntries(due)};
  }
  return {...entries, examples};
}

export const startEntries = (calculator: Calculator, setting: Setting): Entries =>
  settled(calculator, {inputs: {}, examples: {}}, setting, () => true);

/**
 * Gives an example to each field that an edit reveals. A choice also renews the examples that
 * depend on it; typing does not, so that no other number changes under the user's eyes.
 */
export function withExamples(
  calculator: Calculator,
  {before, after: edited, isTyping}: {before: Entries; after: Entries; isTyping: boolean},
  setting: Setting,
): Entries {
  const {resolve = merged} = setting;
  const after = withRowsSwitched(calculator, before, edited);
  const given = resolve(before);
  const {fields, values} = calculator.form(given);
  const wasShown = new Set(fields.map(({key}) => key));
  if (isTyping && calculator.form(resolve(after)).fields.every(({key}) => wasShown.has(key))) {
    return after;
  }

  // Work saved before a choice existed rests on its default, and must go on doing so.
  const older = fields.filter(({key, kind}) => kind === 'choice' && given[key] === undefined);
  const inputs = {...Object.fromEntries(older.map(({key}) => [key, values[key]])), ...after.inputs};
  const was = proposals(calculator, before, setting);
  return settled(
    calculator,
    {...after, inputs},
    setting,
    (key, proposed) => !wasShown.has(key) || (!isTyping && proposed !== was.get(key)),
  );
}

/** Undefined removes the key. */
export function withValue(inputs: Inputs, key: string, value: InputValue | undefined): Inputs {
  const next = {...inputs, [key]: value};
  if (value === undefined) delete next[key];
  return next;
}

/** Lays values of the user's own over the entries. */
export const withInputs = (entries: Entries, inputs: Inputs): Entries => ({
  ...entries,
  inputs: Object.entries(inputs).reduce((own, entry) => withValue(own, ...entry), entries.inputs),
});

/** Makes a value from another form an example, in the place of anything that was typed there. */
export const withExample = (entries: Entries, key: string, value: InputValue): Entries => ({
  inputs: withValue(entries.inputs, key, undefined),
  examples: {...entries.examples, [key]: value, [takenKey(key)]: value},
});

/** Puts back each value that a change set, unless it has been changed again since. */
export function undoOf(before: Entries, after: Entries): Edit {
  const restored = (now: Entries, layer: keyof Entries) =>
    Object.keys({...before[layer], ...after[layer]})
      .filter(
        key => before[layer][key] !== after[layer][key] && now[layer][key] === after[layer][key],
      )
      .reduce((map, key) => withValue(map, key, before[layer][key]), now[layer]);
  return now => ({inputs: restored(now, 'inputs'), examples: restored(now, 'examples')});
}

/** The layers above the examples. `kept` is what a field last followed, if its vehicle has lost that. */
export interface Layers {
  readonly own: Inputs;
  readonly supplied?: Inputs;
  readonly kept?: Inputs;
}

export function originOf(field: Field, {values}: Form, {own, supplied, kept}: Layers): Origin {
  const {key} = field;
  if (own[key] !== undefined) return 'typed';
  if (supplied?.[key] !== undefined) return 'vehicle';
  if (kept?.[key] !== undefined) return 'typed';
  return isStandard(field, values[key]) ? 'standard' : 'example';
}

/** The fields that have a box or a choice of their own. Rows are counted by adding them. */
export function boxedFields({rowSet}: Calculator, {fields, values}: Form): readonly Field[] {
  const hasRows = rowSet !== undefined && shownRows(rowSet, values).length > 0;
  return hasRows ? fields.filter(({key}) => key !== rowSet.countKey) : fields;
}

/** The fields whose value is in the answer although the user never gave it. */
export const exampleFields = (calculator: Calculator, form: Form, layers: Layers) =>
  boxedFields(calculator, form).filter(field => originOf(field, form, layers) === 'example');

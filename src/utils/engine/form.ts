import type {Form} from '../../types/calculator';
import type {
  Field,
  FieldSpec,
  Inputs,
  InputValue,
  Issue,
  Limits,
  NumberField,
} from '../../types/field';
import type {Recipe} from './recipe';
import {shownRows} from './rows';

export const toFields = (specs: Readonly<Record<string, FieldSpec>>): Field[] =>
  Object.entries(specs).map(([key, spec]) => ({
    ...spec,
    key,
    // A table of points has one unit.
    topic: spec.kind === 'number' && spec.point ? 'points' : key,
  }));

export const defaultOf = (field: Field, values: Inputs): InputValue =>
  field.defaultFor ? field.defaultFor(values) : field.default;

const knownDefaults = new WeakMap<readonly Field[], Readonly<Record<string, InputValue>>>();

/** A copy of one object is much quicker to make, and to read, than one that is built key by key. */
function defaultsOf(all: readonly Field[]) {
  const defaults =
    knownDefaults.get(all) ?? Object.fromEntries(all.map(field => [field.key, field.default]));
  knownDefaults.set(all, defaults);
  return defaults;
}

/** Every field's value as it was given, shown or not, or else its default. */
export function givenValues(all: readonly Field[], inputs: Inputs): Record<string, InputValue> {
  const values = {...defaultsOf(all)};
  for (const key in values) {
    const given = inputs[key];
    if (given !== undefined) values[key] = given;
  }
  return values;
}

/** Fills in defaults, in the fields' order. A hidden field holds its default, whatever was typed. */
export function resolveForm(all: readonly Field[], inputs: Inputs, rows?: Recipe['rows']): Form {
  const values = givenValues(all, inputs);
  const fields: Field[] = [];
  const resolve = (field: Field) => {
    const isShown = field.shown?.(values) ?? true;
    const given = isShown ? inputs[field.key] : undefined;
    values[field.key] = given === undefined ? defaultOf(field, values) : given;
    if (isShown) fields.push(field);
  };
  for (const field of all) {
    if (field.shown || field.defaultFor) resolve(field);
    else fields.push(field);
    if (!rows || field.key !== rows.after) continue;
    for (const row of shownRows(rows.set, values)) row.forEach(resolve);
  }
  return {fields, values};
}

/** A test of values against these limits. A sweep keeps it, and so reads the limits once. */
export const within =
  ({min, max, aboveMin, whole}: Limits) =>
  (value: number) =>
    (aboveMin ? value > min : value >= min) && value <= max && (!whole || Number.isInteger(value));

function limitMessage({min, max, aboveMin, whole}: Limits, value: number): string {
  if (whole) return 'Must be a whole number from {0} to {1}';
  if (!aboveMin && max < Number.MAX_VALUE) return 'Must be from {0} to {1}';
  if (value > min) return 'Must be at most {1}';
  return aboveMin ? 'Must be more than {0}' : 'Must be at least {0}';
}

/** What is wrong with one value by itself. */
export function fieldIssue(field: Field, value: InputValue | undefined): Issue | undefined {
  const {key} = field;
  if (field.kind === 'choice') {
    if (field.options.some(option => option.value === value)) return undefined;
    return {key, message: `Choose one of: ${field.options.map(({label}) => label).join(', ')}`};
  }
  if (typeof value === 'number' && Number.isFinite(value)) {
    if (within(field)(value)) return undefined;
    return {key, message: limitMessage(field, value), limits: [field.min, field.max]};
  }
  return value === '' && field.optional ? undefined : {key, message: 'Enter a number'};
}

export const fieldIssues = ({fields, values}: Form): Issue[] =>
  fields.flatMap(field => fieldIssue(field, values[field.key]) ?? []);

export const numberFields = (fields: readonly Field[]) =>
  fields.filter((field): field is NumberField => field.kind === 'number');

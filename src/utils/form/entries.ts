// The maps that hold a form's state.
import type {Calculator} from '../../types/calculator';
import type {End, Inputs} from '../../types/field';
import type {Entries, Records} from '../../types/records';
import {END_KEY} from '../engine/fields';

export const NO_ENTRIES: Entries = {inputs: {}, examples: {}};

type Changes<Item> = Readonly<Record<string, Item | undefined>>;

/** Lays changes over a map. Undefined removes a key. */
export function changed<Item>(map: Changes<Item> | undefined, changes: Changes<Item>) {
  const next: Record<string, Item> = {};
  for (const [key, value] of Object.entries({...map, ...changes})) {
    if (value !== undefined) next[key] = value;
  }
  return next;
}

export const blanks = (keys: readonly string[]): Changes<never> =>
  Object.fromEntries(keys.map(key => [key, undefined]));

const unlessEmpty = <Item>(map: Records<Item> | undefined) =>
  map && Object.keys(map).length > 0 ? map : undefined;

/** A record's entries alone. Every property is there, so that they replace all of another's. */
export const entriesOf = (record: Entries): Entries => ({
  inputs: record.inputs,
  examples: record.examples,
  marks: unlessEmpty(record.marks),
  meanings: unlessEmpty(record.meanings),
  shares: unlessEmpty(record.shares),
  sources: unlessEmpty(record.sources),
  otherCount: record.otherCount,
  question: record.question,
  vehicleType: record.vehicleType,
});

/** Puts values in their boxes, in the place of whatever was there. Undefined takes one out. */
export function withInputs(
  entries: Entries,
  inputs: Inputs,
  mark?: 'example' | 'carried',
): Entries {
  const keys = Object.keys(inputs);
  return {
    ...entries,
    inputs: changed(entries.inputs, inputs),
    marks: changed(entries.marks, Object.fromEntries(keys.map(key => [key, mark]))),
    meanings: changed(entries.meanings, blanks(keys)),
  };
}

/** Leaves these boxes as if they had never appeared. */
export const without = (entries: Entries, keys: readonly string[]): Entries => ({
  ...withInputs(entries, blanks(keys)),
  examples: changed(entries.examples, blanks(keys)),
  shares: changed(entries.shares, blanks(keys)),
  sources: changed(entries.sources, blanks(keys)),
});

export const otherEnd = (end: End): End => (end === 'front' ? 'rear' : 'front');

/** The end of the vehicle that the entries describe, where they say. */
export function endOf({end}: Calculator, {inputs, examples}: Entries): End | undefined {
  const chosen = typeof end === 'string' ? end : (inputs[END_KEY] ?? examples[END_KEY]);
  return chosen === 'front' || chosen === 'rear' ? chosen : undefined;
}

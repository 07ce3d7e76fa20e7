// An example is chosen when its box appears, and is forgotten when its box goes.
import type {Example} from '../../types/calculator';
import type {End, Field, InputValue} from '../../types/field';
import type {Surroundings, Worksheet} from '../../types/form';
import type {Entries} from '../../types/records';
import type {UnitSystem} from '../../types/units';
import {END_KEY} from '../engine/fields';
import {defaultOf} from '../engine/form';
import {blanks, changed, NO_ENTRIES} from './entries';
import {handy} from './handy';
import {endOfBox, exampleKeysOf, isStandard, worksheetOf} from './worksheet';

/** One choice can reveal another, which can reveal numbers, on which other numbers depend. */
const MOST_ROUNDS = 5;

/** An example's value and, if it moves with another box, its share of that. */
function chosen(field: Field, example: Example, {values}: Worksheet, system: UnitSystem) {
  const rounded = (value: InputValue) =>
    field.kind === 'number' && typeof value === 'number' && !isStandard(field, value)
      ? handy(value, field.quantity, system)
      : value;
  if (typeof example !== 'object') return {value: rounded(example)};
  const whole = Number(values[example.of]);
  if (!(whole > 0)) return {value: field.default || '', share: example};
  const value = example.share === 1 ? whole : rounded(example.share * whole);
  return {value, share: {of: example.of, share: Number(value) / whole}};
}

/** A box for one end's number starts on the vehicle's only candidate, if it has just one. */
function onlySource({candidates}: Surroundings, sheet: Worksheet, field: Field) {
  const end = field.kind === 'number' && field.end && endOfBox(field, sheet.end);
  if (!end || !field.accepts || field.key in sheet.known) return undefined;
  const sources = candidates?.(field.accepts, end) ?? [];
  return sources.length === 1 ? sources[0] : undefined;
}

/** An optional box that is now needed, or no longer is, counts as another box. */
const isOptional = (field: Field) => field.kind === 'number' && field.optional === true;

/** Gives an example to each box that has none, and forgets those of boxes that have gone. */
export function withExamples(surroundings: Surroundings, edited: Entries, before?: Worksheet) {
  const {calculator, system} = surroundings;
  const wasOptional = new Map(before?.boxes.map(field => [field.key, isOptional(field)]));
  const isDue = (field: Field) =>
    !(field.key in edited.examples) || wasOptional.get(field.key) === !isOptional(field);

  let sheet = worksheetOf(surroundings, edited);
  for (let round = 0; round < MOST_ROUNDS && sheet.boxes.some(isDue); round++) {
    const wanted = calculator.examples(sheet.inputs, sheet.vehicleType, sheet.known);
    let {examples, shares, sources} = sheet.entries;
    let isSettled = true;
    for (const field of sheet.boxes.filter(isDue)) {
      const {key} = field;
      const example = wanted[key] ?? defaultOf(field, sheet.values);
      const {value, share} = chosen(field, example, sheet, system);
      if (value === examples[key]) continue;
      isSettled = false;
      examples = {...examples, [key]: value};
      shares = changed(shares, {[key]: share});
      sources = changed(sources, {[key]: sources?.[key] ?? onlySource(surroundings, sheet, field)});
    }
    if (isSettled) break;
    sheet = worksheetOf(surroundings, {...edited, examples, shares, sources});
  }

  const {entries, origins} = sheet;
  const gone = blanks(Object.keys(entries.examples).filter(key => !(key in origins)));
  const examples = changed(entries.examples, gone);
  return {...sheet, entries: {...entries, examples, shares: changed(entries.shares, gone)}};
}

/** A new form, for a vehicle's end or for a Quick calc's type. */
export function startEntries(
  surroundings: Surroundings,
  {end, vehicleType}: Pick<Entries, 'vehicleType'> & {readonly end?: End} = {},
): Entries {
  const inputs = changed({}, {[END_KEY]: end});
  return withExamples(surroundings, {...NO_ENTRIES, inputs, vehicleType, question: 'part'}).entries;
}

/** Fits the examples to another vehicle or type. Choices stay, since typed numbers rest on them. */
export function refitted(surroundings: Surroundings, entries: Entries): Entries {
  const sheet = worksheetOf(surroundings, entries);
  const written = writtenDown(sheet);
  const examples = changed(written.examples, blanks(exampleKeysOf(sheet)));
  return withExamples(surroundings, {...written, examples}).entries;
}

/** Older work rests on defaults, and keeps examples of hidden boxes. This gives each box its own. */
export function writtenDown({calculator, entries, boxes, values, question}: Worksheet): Entries {
  const examples = boxes.map(field => [
    field.key,
    entries.examples[field.key] ?? defaultOf(field, values),
  ]);
  // Rows have no box for their count.
  const {rowSet} = calculator;
  const count = rowSet?.shown(values) ? {[rowSet.countKey]: values[rowSet.countKey]} : {};
  return {
    ...entries,
    inputs: changed(entries.inputs, count),
    examples: Object.fromEntries(examples),
    question: question.id,
  };
}

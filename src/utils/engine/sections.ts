// Deals a form's fields out to its sections.
import type {Form, Section} from '../../types/calculator';
import type {Field, Inputs, VehicleType} from '../../types/field';
import {END_KEY} from './fields';
import type {Engine, SectionRecipe} from './recipe';
import {roleAt, shownRows} from './rows';

export const MORE = 'more';

export const inputsOf = (choices: object | undefined): Inputs => ({...choices});

/** Choices that another control makes: typing in an either-of box, or opening a question. */
const implicitKeys = ({recipe}: Engine) => [
  ...(recipe.either ?? []).map(({by}) => by),
  ...Object.values(recipe.sections).flatMap(({opens}) => Object.keys(inputsOf(opens))),
];

export function sectionsOf(
  engine: Engine,
  {fields, values}: Form,
  vehicleType: VehicleType,
): [Section, ...Section[]] {
  const {rows, sections, end} = engine.recipe;
  const shown = new Map<string, Field>(fields.map(field => [field.key, field]));
  const claimed = new Set(implicitKeys(engine));
  const table = rows ? shownRows(rows.set, values) : [];

  /** The rows take the place of the box that counts them, or else come last. */
  function withRows(id: string, boxes: readonly Field[]) {
    const list = rows?.set.lists[id];
    if (!rows || !list || table.length === 0) return {fields: boxes};
    const counter = boxes.findIndex(({key}) => key === rows.set.countKey);
    const at = counter < 0 ? boxes.length : counter;
    const indexes = table
      .map((_, index) => index)
      .filter(index => list.roles.includes(roleAt(rows.set, values, index)));
    const cells = indexes.flatMap(index => table[index]?.filter(({key}) => shown.has(key)) ?? []);
    return {
      fields: [...boxes.slice(0, at), ...cells, ...boxes.slice(at + 1)],
      list: {...list, at, indexes},
    };
  }

  function section(id: string, spec: SectionRecipe): Section {
    const listed = typeof spec.keys === 'function' ? spec.keys(values, vehicleType) : spec.keys;
    const keys = [...new Set(listed)].flatMap(key => (key && !claimed.has(key) ? key : []));
    keys.forEach(key => claimed.add(key));
    const need = spec.needs?.(values, vehicleType) || undefined;
    return {
      id,
      title: spec.title,
      keys,
      ...withRows(
        id,
        keys.flatMap(key => shown.get(key) ?? []),
      ),
      readout: spec.readout?.(values, vehicleType).flatMap(key => key || []) ?? [],
      need,
      isAnswered: spec.isAnswered?.(values, vehicleType) ?? (!!spec.needs && !need),
      opens: spec.opens && inputsOf(spec.opens),
    };
  }

  const {part, ...questions} = sections;
  const first = section('part', part);
  const others = Object.entries(questions).map(([id, spec]) => section(id, spec));
  // A part's end is asked where it is saved, unless a section needs it.
  if (typeof end === 'object') claimed.add(END_KEY);
  const more = section(MORE, {title: 'More', keys: engine.fields.map(({key}) => key)});
  return [first, ...others, ...(more.fields.length > 0 ? [more] : [])];
}

// The one module that knows how rows are spelled in the flat input map: "leaves.3.lengthMm".
import type {Field, FieldSpec, Inputs, InputValue} from '../../types/field';
import type {RowSet} from '../../types/rows';

interface RowDefinition extends Omit<RowSet, 'rows' | 'columnLabels'> {
  readonly max: number;
  readonly columns: (index: number) => Readonly<Record<string, FieldSpec>>;
}

export const rowKey = (countKey: string, index: number, column: string) =>
  `${countKey}.${index}.${column}`;

export function defineRows({max, columns, ...set}: RowDefinition): RowSet {
  const row = (index: number): Field[] =>
    Object.entries(columns(index)).map(([column, spec]) => ({
      ...spec,
      key: rowKey(set.countKey, index, column),
      topic: `${set.countKey}.${column}`,
      label: `${set.noun} ${index + 1} ${spec.label.toLowerCase()}`,
    }));
  return {
    ...set,
    columnLabels: Object.values(columns(0)).map(({label}) => label),
    rows: Array.from({length: max}, (_, index) => row(index)),
  };
}

/** None while the count itself is invalid. */
export function shownRows(set: RowSet, values: Inputs): RowSet['rows'] {
  const count = values[set.countKey];
  const isCount = typeof count === 'number' && Number.isInteger(count) && count > 0;
  return isCount && count <= set.rows.length && set.shown(values) ? set.rows.slice(0, count) : [];
}

type Draft = Record<string, InputValue | undefined>;

/** Writes row `from` over row `to`. What `source` lacks is removed. */
function copyRow(set: RowSet, {from, to}: {from: number; to: number}, source: Inputs, into: Draft) {
  set.rows[to]?.forEach(({key}, column) => {
    const sourceKey = set.rows[from]?.[column]?.key;
    const value = sourceKey === undefined ? undefined : source[sourceKey];
    if (value === undefined) delete into[key];
    else into[key] = value;
  });
}

/** Adds a copy of the last row, except for values that were typed there before the count fell. */
export function withRowAdded(set: RowSet, own: Inputs, values: Inputs): Inputs {
  const count = shownRows(set, values).length;
  const copy: Draft = {};
  copyRow(set, {from: count - 1, to: count}, values, copy);
  return {...copy, ...own, [set.countKey]: count + 1};
}

/** Removes one row and moves up every later one, shown or not. */
export function withRowRemoved(set: RowSet, own: Inputs, values: Inputs, index: number): Inputs {
  const source = {...own, ...values};
  const next: Draft = {...own, [set.countKey]: shownRows(set, values).length - 1};
  for (let to = index; to < set.rows.length; to++) copyRow(set, {from: to + 1, to}, source, next);
  return next;
}

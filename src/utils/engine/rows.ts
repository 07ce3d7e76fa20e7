// The one module that knows how rows are spelled in the flat input map: "leaves.3.lengthMm".
import type {Field, FieldSpec, Inputs} from '../../types/field';
import type {Cells, Rows} from '../../types/rows';

type Key<Count extends string, Column extends string> = `${Count}.${number}.${Column}`;

interface RowDefinition<Count extends string, Column extends string> extends Omit<
  Rows,
  'rows' | 'columnLabels'
> {
  readonly countKey: Count;
  readonly columns: readonly Column[];
  readonly max: number;
  readonly fieldsOf: (index: number) => Record<Column, FieldSpec & Pick<Field, 'shown'>>;
}

export const rowKey = <Count extends string, Column extends string>(
  countKey: Count,
  index: number,
  column: Column,
): Key<Count, Column> => `${countKey}.${index}.${column}`;

export function defineRows<const Count extends string, const Column extends string>({
  max,
  fieldsOf,
  ...set
}: RowDefinition<Count, Column>): Rows<Key<Count, Column>> {
  const row = (index: number) => {
    const specs = fieldsOf(index);
    return set.columns.map(column => {
      const spec: FieldSpec = specs[column];
      return {
        ...spec,
        key: rowKey(set.countKey, index, column),
        topic: `${set.countKey}.${column}`,
        label: `${set.noun} ${index + 1} ${spec.label.toLowerCase()}`,
      };
    });
  };
  return {
    ...set,
    columnLabels: set.columns.map(column => fieldsOf(0)[column].label),
    rows: Array.from({length: max}, (_, index) => row(index)),
  };
}

export const isRowCount = (set: Rows, count: unknown): count is number =>
  typeof count === 'number' && Number.isInteger(count) && count > 0 && count <= set.rows.length;

/** None while the count itself is invalid. */
export function shownRows(set: Rows, values: Inputs): Rows['rows'] {
  const count = values[set.countKey];
  return isRowCount(set, count) && set.shown(values) ? set.rows.slice(0, count) : [];
}

export const isRowCell = (set: Rows | undefined, {key}: Pick<Field, 'key'>) =>
  set !== undefined && key.startsWith(`${set.countKey}.`);

/** What a map holds of one row. */
export const cellsAt = ({countKey, columns}: Rows, values: Inputs, index: number): Cells =>
  Object.fromEntries(columns.map(column => [column, values[rowKey(countKey, index, column)]]));

/** A row's values under their keys in the flat map. */
export const keyed = ({countKey}: Rows, index: number, cells: Cells): Inputs =>
  Object.fromEntries(
    Object.entries(cells).map(([column, value]) => [rowKey(countKey, index, column), value]),
  );

/** Each cell's example is what it holds, so that only an edit of the rows ever changes one. */
export const heldCells = (set: Rows, values: Inputs) =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([key]) => isRowCell(set, {key}))
      .map(([key, value]) => [key, typeof value === 'number' ? {exact: value} : value]),
  );

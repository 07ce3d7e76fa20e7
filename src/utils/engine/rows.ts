// The one module that knows how rows are spelled in the flat input map: "leaves.3.lengthMm".
import type {Field, FieldSpec, Inputs} from '../../types/field';
import type {Cells, RowSet} from '../../types/rows';

type Key<Count extends string, Column extends string> = `${Count}.${number}.${Column}`;

interface RowDefinition<Count extends string, Column extends string> extends Omit<
  RowSet,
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
}: RowDefinition<Count, Column>): RowSet<Key<Count, Column>> {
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

export const isRowCount = (set: RowSet, count: unknown): count is number =>
  typeof count === 'number' && Number.isInteger(count) && count > 0 && count <= set.rows.length;

/** None while the count itself is invalid. */
export function shownRows(set: RowSet, values: Inputs): RowSet['rows'] {
  const count = values[set.countKey];
  return isRowCount(set, count) && set.shown(values) ? set.rows.slice(0, count) : [];
}

export const isRowCell = (set: RowSet | undefined, key: string) =>
  set !== undefined && key.startsWith(`${set.countKey}.`);

/** What a map holds of one row. */
export const cellsAt = ({countKey, columns}: RowSet, values: Inputs, index: number): Cells =>
  Object.fromEntries(columns.map(column => [column, values[rowKey(countKey, index, column)]]));

export const roleAt = (set: RowSet, values: Inputs, index: number) =>
  values[rowKey(set.countKey, index, set.roleColumn)] ?? '';

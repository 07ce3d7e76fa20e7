// Edits of a form's rows. A cell keeps its origin as it moves.
import type {InputValue} from '../../types/field';
import type {Worksheet} from '../../types/form';
import type {Entries} from '../../types/records';
import type {Carried, Cells, RowList, RowSet} from '../../types/rows';
import {cellsAt, isRowCell, isRowCount, roleAt, rowKey, shownRows} from '../engine/rows';
import {changed, withInputs, without} from './entries';

type Keyed = (name: string) => string;

const indexesOf = (set: RowSet, {values}: Worksheet) =>
  shownRows(set, values).map((_, index) => index);

const keysAt = (set: RowSet, index: number) => (column: string) =>
  rowKey(set.countKey, index, column);

/** Puts the rows in this order. A place that holds undefined is a new, empty row. */
function arranged(set: RowSet, entries: Entries, order: readonly (number | undefined)[]): Entries {
  function moved<Item>(map: Readonly<Record<string, Item | undefined>> = {}) {
    const others = Object.entries(map).filter(([key]) => !isRowCell(set, key));
    const cells = order.flatMap((from, to) =>
      from === undefined
        ? []
        : set.columns.map(column => [keysAt(set, to)(column), map[keysAt(set, from)(column)]]),
    );
    return changed<Item>(Object.fromEntries(others), Object.fromEntries(cells));
  }
  const {inputs, examples, marks} = entries;
  const next = {...entries, inputs: moved(inputs), examples: moved(examples), marks: moved(marks)};
  return withInputs(next, {[set.countKey]: order.length});
}

export const withRole = (set: RowSet, entries: Entries, index: number, role: InputValue) =>
  withInputs(entries, {[keysAt(set, index)(set.roleColumn)]: role});

/** It goes after the list's own rows, or last if there are none. */
export function withRowAdded(set: RowSet, sheet: Worksheet, entries: Entries, list: RowList) {
  const order = indexesOf(set, sheet);
  if (!isRowCount(set, order.length + 1)) return entries;
  const own = order.filter(index => list.roles.includes(roleAt(set, sheet.values, index)));
  const at = Math.max(...(own.length > 0 ? own : order)) + 1;
  const longer = arranged(set, entries, [...order.slice(0, at), undefined, ...order.slice(at)]);
  return withRole(set, longer, at, list.roles[0]);
}

export function withRowsRemoved(
  set: RowSet,
  sheet: Worksheet,
  entries: Entries,
  removed: readonly number[],
) {
  const order = indexesOf(set, sheet).filter(index => !removed.includes(index));
  return order.length > 0 ? arranged(set, entries, order) : entries;
}

/** Takes back a list's marks, and removes its rows. */
export function withListCleared(
  set: RowSet,
  sheet: Worksheet,
  entries: Entries,
  {mark, indexes}: RowList & {readonly indexes: readonly number[]},
) {
  const unmarked = indexesOf(set, sheet).reduce(
    (now, index) =>
      mark?.on === roleAt(set, sheet.values, index) ? withRole(set, now, index, mark.off) : now,
    entries,
  );
  return withRowsRemoved(set, sheet, unmarked, indexes);
}

/** What is the user's own stays so, and the rest are examples. */
function withCarried(entries: Entries, {values, own}: Carried, keyOf: Keyed): Entries {
  return Object.entries(values).reduce((now, [name, value]) => {
    const cell = {[keyOf(name)]: value};
    const emptied = without(now, [keyOf(name)]);
    return own.includes(name)
      ? withInputs(emptied, cell, 'carried')
      : {...emptied, examples: changed(emptied.examples, cell)};
  }, entries);
}

export function withRowsRefilled(set: RowSet, sheet: Worksheet, entries: Entries, list: RowList) {
  const rows = indexesOf(set, sheet).map(index => cellsAt(set, sheet.values, index));
  return (list.refill?.of(rows) ?? []).reduce(
    (now, values, index) => withCarried(now, {values, own: []}, keysAt(set, index)),
    entries,
  );
}

const carried = ({origins}: Worksheet, values: Cells, keyOf: Keyed): Carried => ({
  values,
  own: Object.keys(values).filter(name => origins[keyOf(name)] === 'typed'),
});

const isTyped = ({inputs, marks}: Entries, key: string) =>
  key in inputs && marks?.[key] !== 'carried';

/** Until a number is typed in a row, the rows are made afresh from the boxes. */
function withRowsShown(set: RowSet, before: Worksheet, entries: Entries): Entries {
  const {countKey} = set;
  const otherCount = isTyped(entries, countKey) ? entries.inputs[countKey] : undefined;
  const hasNumber = set.rows
    .flat()
    .some(
      ({key, kind}) => kind === 'number' && isTyped(entries, key) && entries.inputs[key] !== '',
    );
  const count = entries.otherCount ?? before.values[countKey];
  if (hasNumber && isRowCount(set, count)) {
    return {...withInputs(entries, {[countKey]: count}), otherCount};
  }
  const rows = set.fromBoxes(carried(before, before.values, key => key));
  const empty = arranged(
    set,
    {...entries, otherCount},
    Array.from(rows, () => undefined),
  );
  return rows.reduce((now, row, index) => withCarried(now, row, keysAt(set, index)), empty);
}

/** Until a number is typed in a box, it is made afresh from the rows. */
function withRowsHidden(set: RowSet, before: Worksheet, entries: Entries): Entries {
  const {countKey} = set;
  const rows = indexesOf(set, before).map(index =>
    carried(before, cellsAt(set, before.values, index), keysAt(set, index)),
  );
  const swapped = {
    ...withInputs(entries, {[countKey]: entries.otherCount}),
    otherCount: before.values[countKey],
  };
  const {values, own} = set.toBoxes(rows);
  const untyped = Object.entries(values).filter(([key]) => !isTyped(swapped, key));
  return withCarried(swapped, {values: Object.fromEntries(untyped), own}, key => key);
}

/** Follows an edit that may have shown or hidden the rows. Each side keeps its own count. */
export function withRowsSwitched(before: Worksheet, entries: Entries): Entries {
  const set = before.calculator.rowSet;
  const hasRows = set?.shown({...entries.examples, ...entries.inputs});
  if (!set || hasRows === set.shown(before.values)) return entries;
  return (hasRows ? withRowsShown : withRowsHidden)(set, before, entries);
}

// Edits of a form's rows. A cell keeps its origin as it moves, and what we fill in is an example.
import type {Calculator} from '../../types/calculator';
import type {Undoable} from '../../types/edits';
import type {Inputs} from '../../types/field';
import type {Entries} from '../../types/records';
import type {Cells, Rows} from '../../types/rows';
import {cellsAt, isRowCell, isRowCount, keyed} from './rows';

interface Row {
  readonly inputs: Cells;
  readonly examples: Cells;
}

/** Lays `changes` over a map. Undefined removes a key. */
const changed = (map: Inputs, changes: Inputs): Inputs =>
  Object.fromEntries(
    Object.entries({...map, ...changes}).filter(([, value]) => value !== undefined),
  );

const valuesOf = ({inputs, examples}: Row) => changed(examples, changed({}, inputs));

const withChanges = (entries: Entries, changes: Entries): Entries => ({
  inputs: changed(entries.inputs, changes.inputs),
  examples: changed(entries.examples, changes.examples),
});

const blanked = (cells: Cells): Cells =>
  Object.fromEntries(Object.keys(cells).map(key => [key, undefined]));

/** These cells become examples, whatever was typed in them. */
const asExamples = (set: Rows, index: number, cells: Cells): Entries => ({
  inputs: keyed(set, index, blanked(cells)),
  examples: keyed(set, index, cells),
});

/** A default depends on the row's place, so it is written down before the row can move. */
function rowAt(set: Rows, entries: Entries, index: number): Row {
  const defaults = Object.fromEntries(set.rows[index]?.map(at => [at.key, at.default]) ?? []);
  return {
    inputs: cellsAt(set, entries.inputs, index),
    examples: cellsAt(set, {...defaults, ...entries.examples}, index),
  };
}

/** The rows, and the key that counts them: their count is parked while they are out of sight. */
function listOf(set: Rows, entries: Entries) {
  const values = valuesOf(entries);
  const countKey = set.shown(values) ? set.countKey : set.parkedKey;
  const count = values[countKey] ?? set.defaultCount;
  const length = isRowCount(set, count) ? count : 0;
  return {countKey, rows: Array.from({length}, (_, index) => rowAt(set, entries, index))};
}

/** Writes a new list of rows. Places that it gives up are emptied. */
function withRows(set: Rows, entries: Entries, update: (rows: Row[]) => Row[]): Entries {
  const {countKey, rows} = listOf(set, entries);
  const next = update(rows);
  if (!isRowCount(set, next.length)) return entries;
  const layer = (name: keyof Row): Inputs =>
    Object.assign(
      {},
      ...rows.map((row, index) => keyed(set, index, blanked(row[name]))),
      ...next.map((row, index) => keyed(set, index, row[name])),
    );
  return withChanges(entries, {
    inputs: {...layer('inputs'), [countKey]: next.length},
    examples: layer('examples'),
  });
}

/** Numbers typed in its place, before the count was lowered, come back. A choice never does. */
export const withRowAdded = (set: Rows, entries: Entries) =>
  withRows(set, entries, rows => {
    const examples = set.next(rows.map(valuesOf), valuesOf(entries));
    const typed = rowAt(set, entries, rows.length).inputs;
    const choices = set.columns.filter((_, column) => set.rows[0]?.[column]?.kind === 'choice');
    const inputs = {...typed, ...Object.fromEntries(choices.map(column => [column, undefined]))};
    return [...rows, {inputs, examples}];
  });

export function withRowRemoved(set: Rows, entries: Entries, index: number): Undoable {
  const removed = rowAt(set, entries, index);
  return {
    after: withRows(set, entries, rows => rows.filter((_, at) => at !== index)),
    undo: now =>
      withRows(set, now, rows => [...rows.slice(0, index), removed, ...rows.slice(index)]),
  };
}

export function withRowsRefilled(set: Rows, entries: Entries): Undoable {
  const {rows} = listOf(set, entries);
  const fills = set.refill.of(rows.map(valuesOf)).map((cells, at) => asExamples(set, at, cells));
  const was = (map: Inputs, filled: Inputs) =>
    Object.fromEntries(Object.keys(filled).map(key => [key, map[key]]));
  const restores = fills.map(({examples}) => ({
    inputs: was(entries.inputs, examples),
    examples: was(entries.examples, examples),
  }));
  return {
    after: fills.reduce(withChanges, entries),
    undo: now => restores.reduce(withChanges, now),
  };
}

/** Exchanges the count in use for the parked one. With none parked, the count serves for both. */
function withCountsSwapped({countKey, parkedKey}: Rows, entries: Entries, count: Inputs[string]) {
  const {inputs, examples} = entries;
  return withChanges(entries, {
    inputs: {[countKey]: inputs[parkedKey], [parkedKey]: inputs[countKey]},
    examples: {[countKey]: examples[parkedKey] ?? count, [parkedKey]: examples[countKey] ?? count},
  });
}

/**
 * Follows an edit that shows or hides the rows. The rows and the form without them each keep their
 * own count, and rows that nobody has touched start from what that form held.
 */
export function withRowsSwitched(calculator: Calculator, before: Entries, after: Entries): Entries {
  const set = calculator.rowSet;
  const hasRows = set?.shown(valuesOf(after));
  if (!set || hasRows === set.shown(valuesOf(before))) return after;

  const {values} = calculator.form(valuesOf(before));
  const count = values[set.countKey];
  const swapped = withCountsSwapped(set, after, count);
  if (!hasRows) return swapped;
  const typedCount = swapped.inputs[set.countKey];
  const hasTypedCells = Object.keys(after.inputs).some(key => isRowCell(set, {key}));
  if (typedCount !== '' && (typedCount !== undefined || hasTypedCells)) return swapped;

  const rows = set.start(values);
  return [
    {inputs: {[set.countKey]: undefined}, examples: {[set.countKey]: rows.length}},
    ...rows.map((cells, index) => asExamples(set, index, cells)),
  ].reduce(withChanges, swapped);
}

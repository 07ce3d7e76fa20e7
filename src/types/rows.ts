import type {Field, Inputs} from './field';

/** A repeated group of fields, whose number is itself a field. */
export interface Rows<RowKey extends string = string> {
  readonly countKey: string;
  /** What one row is, as in "Leaf 3". */
  readonly noun: string;
  readonly hint: string;
  readonly columnLabels: readonly string[];
  /** The fields of every row that there can be. */
  readonly rows: readonly (readonly Field<RowKey>[])[];
}

/** Rows with their place in a form. */
export interface RowSet extends Rows {
  /** The rows follow this field. */
  readonly after: string;
  readonly shown: (values: Inputs) => boolean;
}

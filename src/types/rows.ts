import type {Field, Inputs, InputValue} from './field';

/** Values by column, for one row. */
export type Cells = Readonly<Record<string, InputValue | undefined>>;

/** A repeated group of fields, whose number is itself a field. */
export interface Rows<RowKey extends string = string> {
  /** Without the rows on show, it is an ordinary field, with a value of its own. */
  readonly countKey: string;
  readonly defaultCount: number;
  /** Holds whichever of the two counts is not in use. Set to "", it starts the rows afresh. */
  readonly parkedKey: string;
  /** What one row is, as in "Leaf 3". */
  readonly noun: string;
  readonly hint: string;
  readonly columns: readonly string[];
  readonly columnLabels: readonly string[];
  /** The fields of every row that there can be. */
  readonly rows: readonly (readonly Field<RowKey>[])[];
  readonly shown: (values: Inputs) => boolean;
  /** Examples for rows that nobody has touched, from the form as it was without them. */
  readonly start: (values: Inputs) => readonly Cells[];
  /** Examples for a row added under these. */
  readonly next: (rows: readonly Cells[], values: Inputs) => Cells;
  /** One tap that puts examples in some cells of every row. */
  readonly refill: {
    readonly label: string;
    readonly done: string;
    readonly of: (rows: readonly Cells[]) => readonly Cells[];
  };
}

/** Rows with their place in a form. */
export interface RowSet extends Rows {
  /** The rows follow this field. */
  readonly after: string;
}

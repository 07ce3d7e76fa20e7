import type {Field, Inputs, InputValue, Option} from './field';

/** Values by column, for one row. */
export type Cells = Readonly<Record<string, InputValue | undefined>>;

/** Values, and which of them are the user's own. */
export interface Carried {
  readonly values: Cells;
  readonly own: readonly string[];
}

/** The rows that one section shows, and what it can do with them. */
export interface RowList {
  /** The roles of its rows. A row that it adds has the first. */
  readonly roles: readonly [InputValue, ...InputValue[]];
  readonly addLabel: string;
  /** The roles in each row's menu. */
  readonly menu?: readonly Option[];
  /** Gives rows of another list a role, and takes it back. */
  readonly mark?: {
    readonly label: string;
    readonly on: InputValue;
    readonly off: InputValue;
    readonly may: (row: Cells, rows: readonly Cells[]) => boolean;
  };
  /** One tap that puts examples in some cells of every row. */
  readonly refill?: {
    readonly label: string;
    readonly done: string;
    readonly of: (rows: readonly Cells[]) => readonly Cells[];
  };
}

/** A repeated group of fields, whose number is itself a field. */
export interface RowSet<RowKey extends string = string> {
  /** Without the rows on show, it is an ordinary box, with a value of its own. */
  readonly countKey: string;
  /** What one row is, as in "Leaf 3". */
  readonly noun: string;
  readonly columns: readonly string[];
  readonly columnLabels: readonly string[];
  /** The column whose choice says which list a row is in. */
  readonly roleColumn: string;
  /** The fields of every row that there can be. */
  readonly rows: readonly (readonly Field<RowKey>[])[];
  readonly shown: (values: Inputs) => boolean;
  /** By section. */
  readonly lists: Readonly<Record<string, RowList>>;
  /** The rows that the boxes describe, and the boxes that describe the rows. */
  readonly fromBoxes: (boxes: Carried) => readonly Carried[];
  readonly toBoxes: (rows: readonly Carried[]) => Carried;
}

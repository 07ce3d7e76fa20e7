import type {FieldActions} from './field';
import type {Entries} from './records';

export type Edit = (entries: Entries) => Entries;

export interface Undoable {
  readonly after: Entries;
  /** Puts back what the change took, and keeps whatever was done since. */
  readonly undo: Edit;
}

/** What a calculator's form can do. */
export interface FormActions extends FieldActions {
  readonly edit: (update: Edit) => void;
  /** `what` was done, as in "Leaf 3 removed". */
  readonly editUndoably: (what: string, change: (entries: Entries) => Undoable) => void;
}

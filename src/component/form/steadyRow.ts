import type {FunctionComponent} from 'react';
import {memo} from 'react';
import type {FieldActions, FieldState} from '../../types/form';

export interface RowProps {
  readonly states: readonly FieldState[];
  readonly actions: FieldActions;
}

/** States are plain data, a few levels deep. Fields and units keep their identity. */
function isAlike(a: unknown, b: unknown): boolean {
  if (Object.is(a, b)) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  const [left, right] = [Object.values(a), Object.values(b)];
  return left.length === right.length && left.every((value, at) => isAlike(value, right[at]));
}

/** A row that is redrawn only when what it shows has changed, so that typing redraws one row. */
export const steadyRow = <Props extends RowProps>(Row: FunctionComponent<Props>) =>
  memo(Row, isAlike);

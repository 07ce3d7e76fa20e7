import type {FieldActions, FieldState} from '../../types/field';
import {FieldRow} from './FieldRow';

export const keysOf = (states: readonly FieldState[]) => states.map(({field}) => field.key);

export function Fields({states, actions}: {states: readonly FieldState[]; actions: FieldActions}) {
  return states.map(state => <FieldRow key={state.field.key} state={state} actions={actions} />);
}

import {useCallback} from 'react';
import type {Inputs} from '../../types/field';
import type {FormAction} from '../../types/form';
import {useSettling} from './useSettling';

function setsOf(action: FormAction): Inputs | undefined {
  if (action.type === 'type') return {...action.way, [action.key]: action.value};
  if (action.type === 'choose') return {[action.key]: action.value};
  return action.type === 'correct' ? action.sets : undefined;
}

/** The state of a form that has no examples, and nothing to undo. */
export function useLiveInputs(initial: Inputs | (() => Inputs)) {
  const {live, settled, change} = useSettling(initial);
  const dispatch = useCallback(
    (action: FormAction) => {
      const sets = setsOf(action);
      if (sets) change(now => ({...now, ...sets}), action.type === 'type');
    },
    [change],
  );
  return {live, settled, dispatch, change};
}

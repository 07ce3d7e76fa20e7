import {useMemo} from 'react';
import type {Inputs, InputValue} from '../../types/field';
import {withValue} from '../../utils/engine/entries';
import {useSettling} from './useSettling';

/** The state of a form that has no examples. `edit` keeps its identity. */
export function useLiveInputs(initial: Inputs, onEdit?: (inputs: Inputs) => void) {
  const {live, settled, change} = useSettling(initial, onEdit);
  const edit = useMemo(
    () => ({
      type: (key: string, value: InputValue) => change(now => withValue(now, key, value), true),
      choose: (key: string, value: InputValue | undefined) =>
        change(now => withValue(now, key, value), false),
      fix: (sets: Inputs) => change(now => ({...now, ...sets}), false),
      replace: (update: (inputs: Inputs) => Inputs) => change(update, false),
    }),
    [change],
  );
  return {live, settled, edit};
}

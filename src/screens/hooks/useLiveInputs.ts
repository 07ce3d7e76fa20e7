import {useCallback, useMemo, useRef, useState} from 'react';
import {useDebouncedCallback} from 'use-debounce';
import type {Inputs, InputValue} from '../../types/field';

const DEBOUNCE_MS = 150;
/** The results are computed and laid out within the debounce, so the very next frame shows them. */
const RENDER_ALLOWANCE_MS = 10;

function withValue(inputs: Inputs, key: string, value: InputValue | undefined): Inputs {
  const next = {...inputs, [key]: value};
  if (value === undefined) delete next[key];
  return next;
}

/**
 * A form's only state. `live` follows every keystroke and feeds the boxes; `settled` follows once
 * typing pauses, and everything else derives from it. `edit` keeps its identity.
 */
export function useLiveInputs(initial: Inputs, onEdit?: (inputs: Inputs) => void) {
  const [live, setLive] = useState(initial);
  const [settled, setSettled] = useState(initial);
  const latest = useRef(initial);
  const settleSoon = useDebouncedCallback(setSettled, DEBOUNCE_MS - RENDER_ALLOWANCE_MS);

  const change = useCallback(
    (update: (inputs: Inputs) => Inputs, isTyping: boolean) => {
      const next = update(latest.current);
      latest.current = next;
      settleSoon(next);
      if (!isTyping) settleSoon.flush();
      setLive(next);
      onEdit?.(next);
    },
    [settleSoon, onEdit],
  );

  const edit = useMemo(
    () => ({
      type: (key: string, value: InputValue) => change(now => withValue(now, key, value), true),
      choose: (key: string, value: InputValue | undefined) =>
        change(now => withValue(now, key, value), false),
      replace: (update: (inputs: Inputs) => Inputs) => change(update, false),
    }),
    [change],
  );
  return {live, settled, edit};
}

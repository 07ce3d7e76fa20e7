import {useCallback, useEffect, useState} from 'react';
import {useLatest} from '../../component/controls/useLatest';
import type {Outcome} from '../../types/calculator';

/** Longer than a slow typist leaves between two digits. */
const HOLD_MS = 900;

/**
 * On its way to 685 a number is 6 and 68, which are no real part. Notes take room and move the form, so
 * they stay as they were until a number is finished. `hold` is for each keystroke.
 */
export function useHeldAdvice(outcome: Outcome) {
  const [held, setHeld] = useState<{outcome: Outcome}>();
  useEffect(() => {
    const timer = held && setTimeout(() => setHeld(undefined), HOLD_MS);
    return () => clearTimeout(timer);
  }, [held]);
  return {
    held: held?.outcome,
    hold: useLatest(() => setHeld({outcome: held?.outcome ?? outcome})),
    release: useCallback(() => setHeld(undefined), []),
  };
}

import {useEffect, useState} from 'react';
import type {Answer} from '../../utils/form/answer';

/** Longer than a slow typist leaves between two digits. */
const HOLD_MS = 900;

/**
 * On its way to 685 a number is 6 and 68, which are no real part. Notes take room and move the form, so
 * they stay as they were until a number is finished. `hold` is for each edit.
 */
export function useHeldAdvice(answer: Answer) {
  const [held, setHeld] = useState<{answer: Answer}>();
  useEffect(() => {
    const timer = held && setTimeout(() => setHeld(undefined), HOLD_MS);
    return () => clearTimeout(timer);
  }, [held]);
  const hold = (isOneCharacter: boolean) =>
    setHeld(now => (isOneCharacter ? {answer: now?.answer ?? answer} : undefined));
  return {held: held?.answer, hold};
}

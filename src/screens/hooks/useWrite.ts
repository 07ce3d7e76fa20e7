import {useRef, useState} from 'react';
import type {Write} from '../../store/commit';
import {useAppDispatch} from '../../store/hooks';

const REFUSALS = {
  failed: 'Not saved: this device’s storage is full or unavailable. Nothing was changed.',
  gone: 'Not saved: this has been deleted in another tab.',
};

/** Runs a write and goes on only if it succeeded. A second tap while it runs does nothing. */
export function useWrite() {
  const dispatch = useAppDispatch();
  const isBusy = useRef(false);
  const [error, setError] = useState<string>();

  async function write(thunk: Write, then?: () => void) {
    if (isBusy.current) return;
    isBusy.current = true;
    const result = await dispatch(thunk);
    isBusy.current = false;
    setError(result === 'written' ? undefined : REFUSALS[result]);
    if (result === 'written') then?.();
    return result;
  }
  return {write, error};
}

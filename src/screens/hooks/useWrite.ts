import {useRef, useState} from 'react';
import type {Thunk} from '../../store/createStore';
import {useAppDispatch} from '../../store/hooks';

const WRITE_FAILED =
  'Not saved: this device’s storage is full or unavailable. Nothing was changed.';

/** Runs a write and goes on only if it succeeded. A second tap while it runs does nothing. */
export function useWrite() {
  const dispatch = useAppDispatch();
  const isBusy = useRef(false);
  const [error, setError] = useState<string>();

  async function write<Result>(
    thunk: Thunk<Promise<Result>>,
    then?: (result: NonNullable<Result>) => void,
  ) {
    if (isBusy.current) return;
    isBusy.current = true;
    const result = await dispatch(thunk);
    isBusy.current = false;
    setError(result ? undefined : WRITE_FAILED);
    if (result) then?.(result);
  }
  return {write, error};
}

import {useCallback, useLayoutEffect, useRef} from 'react';

/** One function that always calls the latest `handler`, so that what takes it need not be redrawn. */
export function useLatest<Args extends unknown[]>(
  handler: ((...args: Args) => void) | null | undefined,
) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current?.(...args), []);
}

import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and calls the latest `handler`, for a memoized child to take. */
export function useSteadyHandler(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}

import { useEffect, useReducer } from 'react';
import { serverNow } from '../../api/serverClock';

/** The server's time, rendering again every so often. */
export function useServerTime(everyMs = 1000) {
  const [, tick] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return serverNow();
}

import {useEffect, useReducer} from 'react';

const POLL_INTERVAL_MS = 250;

/**
 * Re-renders at an interval, because the fakes' state is not observable.
 * Returns a function that re-renders at once.
 */
export function usePolling(): () => void {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return rerender;
}

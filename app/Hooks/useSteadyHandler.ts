import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life that calls the latest handler, so children stay memoised. */
export const useSteadyHandler = <Values extends unknown[]>(
  handler: (...values: Values) => void,
): ((...values: Values) => void) => {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...values) => latest.current(...values), []);
};

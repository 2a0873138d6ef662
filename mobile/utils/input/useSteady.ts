import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for good that always runs the latest handler, so that memoised rows need not be redrawn. */
export const useSteady = <Arg>(handler: (arg: Arg) => void): ((arg: Arg) => void) => {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((arg) => latest.current(arg), []);
};

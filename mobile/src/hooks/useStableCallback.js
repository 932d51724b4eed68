import { useCallback, useLayoutEffect, useRef } from "react";

/**
 * Returns a function with a constant identity that calls the latest `callback`.
 * React 19.2's useEffectEvent keeps its first callback inside a memo component, so it is not used.
 */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}

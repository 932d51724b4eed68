import { hasDeadlinePassed } from "@frontbench/shared/attempts/attempts.js";
import { useCallback, useSyncExternalStore } from "react";
import { useApp } from "../useApp.js";

const POLL_INTERVAL_MS = 250;

/** Unlike useServerTime, it re-renders the caller only when the result changes. A clock correction can reverse it. */
export function useHasDeadlinePassed(deadlineAt) {
  const { serverClock } = useApp();
  const subscribeToTime = useCallback((listener) => {
    const timer = setInterval(listener, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return useSyncExternalStore(subscribeToTime, () => hasDeadlinePassed(deadlineAt, serverClock.getTime()));
}

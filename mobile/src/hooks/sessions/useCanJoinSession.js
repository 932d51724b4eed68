import { canJoinSession } from "@frontbench/shared/sessions.js";
import { SECOND_MS } from "@frontbench/shared/time.js";
import { useSyncExternalStore } from "react";
import { useApp } from "../useApp.js";

function subscribeToTicks(listener) {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}

/** Checks the join window on the server's clock every second, and renders the caller only when the result changes. */
export function useCanJoinSession({ status, startAt }) {
  const { serverClock } = useApp();
  return useSyncExternalStore(subscribeToTicks, () =>
    canJoinSession({ status, startTime: Date.parse(startAt) }, serverClock.getTime()),
  );
}

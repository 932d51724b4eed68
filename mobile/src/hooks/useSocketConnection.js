import { useEffect } from "react";
import { refreshResources } from "../services/cacheUpdates.js";
import { useMissedChanges } from "./changes.api.js";
import { useAccount } from "./useAccount.js";
import { useAppStateChange } from "./useAppStateChange.js";
import { useIsOnline } from "./useIsOnline.js";
import { useSocketEvent } from "./useSocketEvent.js";

/** Keeps the account's socket open while the phone is online, and resynchronizes by REST after every connect. */
export function useSocketConnection() {
  const { socketClient, queryClient } = useAccount();
  const isOnline = useIsOnline();

  // The query of useMissedChanges is always active, and marks the inactive queries that changed.
  useMissedChanges();
  useSocketEvent("connection:open", () => queryClient.invalidateQueries({ type: "active" }));
  useSocketEvent("data:changed", ({ resources }) => refreshResources(queryClient, resources));
  useSocketEvent("session:status", () => refreshResources(queryClient, ["sessions"]));
  useSocketEvent("test:results", () => refreshResources(queryClient, ["tests", "results"]));

  useEffect(() => {
    if (isOnline) {
      socketClient.connect();
    }
    return () => socketClient.disconnect();
  }, [socketClient, isOnline]);

  useAppStateChange((isForeground) => {
    if (isForeground && isOnline) {
      socketClient.connect();
    }
  });
}

import { useEffect } from "react";
import { refreshResources } from "../services/cacheUpdates.js";
import { useAccount } from "./useAccount.js";
import { useAppStateChange } from "./useAppStateChange.js";
import { useIsOnline } from "./useIsOnline.js";
import { useSocketEvent } from "./useSocketEvent.js";

/** Keeps the account's socket open while the phone is online, and resynchronizes by REST after every connect. */
export function useSocketConnection() {
  const { socketClient, queryClient } = useAccount();
  const isOnline = useIsOnline();

  useSocketEvent("connection:open", () => queryClient.invalidateQueries());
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

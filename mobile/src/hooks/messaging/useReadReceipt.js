import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";
import { refreshUnreadState } from "../../services/messaging/unreadState.js";
import { useAccount } from "../useAccount.js";
import { useIsOnline } from "../useIsOnline.js";

const subscribeToForegroundState = (listener) => focusManager.subscribe(listener);
const getIsForeground = () => focusManager.isFocused();

/** POSTs a read receipt to `path` once an item that `isUnread` is on screen. A chat passes its `sequenceNumber`. */
export function useReadReceipt(path, { query, isUnread, sequenceNumber }) {
  const { httpClient, queryClient } = useAccount();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(subscribeToForegroundState, getIsForeground);
  const isOnline = useIsOnline();
  const shouldSendReceipt = isUnread && isFocused && isForeground && isOnline;

  // `query.dataUpdatedAt` repeats a failed receipt after the next successful read.
  useEffect(() => {
    if (shouldSendReceipt) {
      httpClient.post(path, { sequenceNumber }).then(() => refreshUnreadState(queryClient), console.warn);
    }
  }, [httpClient, queryClient, path, sequenceNumber, shouldSendReceipt, query.dataUpdatedAt]);
}

import { toTimestamp } from "@frontbench/shared/time.js";
import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";
import { useOutbox } from "../outbox/useOutbox.js";
import { useAccount } from "../useAccount.js";
import { useStableCallback } from "../useStableCallback.js";

const subscribeToForegroundState = (listener) => focusManager.subscribe(listener);
const getIsForeground = () => focusManager.isFocused();

/** Returns `sendReceipt(receipt, payload)`, which queues the receipt with the current time as `readAt`. */
export function useReceiptSender() {
  const { serverClock } = useAccount();
  const outbox = useOutbox();
  return (receipt, payload) =>
    outbox.enqueueReceipt(receipt, { ...payload, readAt: toTimestamp(serverClock.getTime()) });
}

/** Queues `receipt` once an item that `isUnread` is on screen. */
export function useReadReceipt(receipt, payload, isUnread) {
  const sendReceipt = useReceiptSender();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(subscribeToForegroundState, getIsForeground);
  const shouldSendReceipt = isUnread && isFocused && isForeground;
  const sendPayload = useStableCallback(() => sendReceipt(receipt, payload));
  const payloadJson = JSON.stringify(payload);

  useEffect(() => {
    if (shouldSendReceipt) {
      sendPayload();
    }
  }, [shouldSendReceipt, sendPayload, payloadJson]);
}

import { SECOND_MS } from "@frontbench/shared/time.js";
import { useEffect } from "react";
import { useAccount } from "./useAccount.js";
import { useAppStateChange } from "./useAppStateChange.js";
import { useIsOnline } from "./useIsOnline.js";
import { useOutbox } from "./useOutbox.js";
import { useSocketEvent } from "./useSocketEvent.js";

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

function sendEntries(outbox) {
  outbox.sendEntries().catch(console.warn);
}

/** Sends the account's queued writes at start-up, on reconnect, on foreground and on a timer. */
export function useOutboxProcessing() {
  const { unsentWorkCounters } = useAccount();
  const outbox = useOutbox();
  const isOnline = useIsOnline();

  useEffect(() => {
    const countEntries = () => outbox.getEntries().length;
    unsentWorkCounters.add(countEntries);
    outbox.start().catch(console.warn);
    const timer = setInterval(() => sendEntries(outbox), RETRY_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      outbox.stop();
      unsentWorkCounters.delete(countEntries);
    };
  }, [outbox, unsentWorkCounters]);

  useEffect(() => {
    if (isOnline) {
      sendEntries(outbox);
    }
  }, [outbox, isOnline]);

  useSocketEvent("connection:open", () => sendEntries(outbox));
  useAppStateChange((isForeground) => {
    if (isForeground) {
      sendEntries(outbox);
    }
  });
}

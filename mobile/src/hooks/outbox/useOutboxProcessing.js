import { SECOND_MS } from "@frontbench/shared/time.js";
import { useEffect } from "react";
import { useAccount } from "../useAccount.js";
import { useAppStateChange } from "../useAppStateChange.js";
import { useIsOnline } from "../useIsOnline.js";
import { useSocketEvent } from "../useSocketEvent.js";
import { useStableCallback } from "../useStableCallback.js";
import { useToast } from "../useToast.js";
import { useTranslation } from "../useTranslation.js";
import { useOutbox } from "./useOutbox.js";

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Sends the account's queued writes at start-up, on reconnect, on foreground and on a timer. */
export function useOutboxProcessing() {
  const { t } = useTranslation();
  const { unsentWorkCounters } = useAccount();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const reportStorageFailure = useStableCallback(() => showToast(t("outbox.storageFailed")));

  useEffect(() => {
    unsentWorkCounters.add(outbox.countUnsentWork);
    outbox.start().catch(reportStorageFailure);
    const timer = setInterval(outbox.sendEntries, RETRY_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      outbox.stop();
      unsentWorkCounters.delete(outbox.countUnsentWork);
    };
  }, [outbox, unsentWorkCounters, reportStorageFailure]);

  useEffect(() => {
    if (isOnline) {
      outbox.sendEntries();
    }
  }, [outbox, isOnline]);

  useSocketEvent("connection:open", outbox.sendEntries);
  useAppStateChange((isForeground) => {
    if (isForeground) {
      outbox.sendEntries();
    }
  });
}

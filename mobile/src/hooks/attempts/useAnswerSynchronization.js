import { SECOND_MS } from "@frontbench/shared/time.js";
import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { countAnswers } from "../../services/attempts/localAttempt.js";
import { refreshResources } from "../../services/cacheUpdates.js";
import { createAttemptStore } from "../../store/attempts.store.js";
import { useAccount, useAccountInstance } from "../useAccount.js";
import { useAppStateChange } from "../useAppStateChange.js";
import { useAttemptActions, useAttemptStore } from "./useAttempts.js";
import { useIsOnline } from "../useIsOnline.js";
import { useSocketEvent } from "../useSocketEvent.js";

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

function countUnsentAnswers({ attemptsById }) {
  return Object.values(attemptsById)
    .filter((attempt) => !attempt.isSubmitted)
    .reduce((total, attempt) => total + countAnswers(attempt).unsavedCount, 0);
}

/** Returns to an interrupted attempt once per launch, unless a link opened another screen. */
function useAttemptResumption() {
  const attemptId = useAttemptStore((state) => state.interruptedAttemptId);
  const pathname = usePathname();
  const isHandledRef = useRef(false);

  useEffect(() => {
    // "/" is about to redirect to Home, which would replace the attempt screen.
    if (!attemptId || pathname === "/" || isHandledRef.current) {
      return;
    }
    isHandledRef.current = true;
    if (pathname === "/student") {
      router.push(`/attempts/${attemptId}`);
    }
  }, [attemptId, pathname]);
}

/** Sends unsaved answers from any screen: at start-up, on reconnect, on foreground and on a timer. */
export function useAnswerSynchronization() {
  const { unsentWorkCounters, queryClient } = useAccount();
  const store = useAccountInstance(createAttemptStore);
  const { synchronizeAttempts, refreshAttempts, refreshPendingReports } = useAttemptActions();
  const isOnline = useIsOnline();

  useEffect(() => {
    const { openStore, closeStore } = store.getState();
    const countUnsentWork = () => countUnsentAnswers(store.getState());
    unsentWorkCounters.add(countUnsentWork);
    openStore().then(refreshAttempts);
    // The timer also runs offline, because the connectivity check can lag behind the network.
    const timer = setInterval(synchronizeAttempts, RETRY_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      closeStore();
      unsentWorkCounters.delete(countUnsentWork);
    };
  }, [store, unsentWorkCounters, synchronizeAttempts, refreshAttempts]);

  useEffect(() => {
    if (isOnline) {
      synchronizeAttempts();
    }
  }, [isOnline, synchronizeAttempts]);

  useSocketEvent("connection:open", refreshAttempts);
  useSocketEvent("attempt:deadline", () => {
    refreshAttempts();
    refreshResources(queryClient, ["tests", "results"]);
  });
  useSocketEvent("data:changed", ({ resources }) => resources.includes("results") && refreshPendingReports());
  // Timers stop in the background, so leaving the foreground is the last chance to send.
  useAppStateChange((isForeground) => (isForeground ? refreshAttempts() : synchronizeAttempts()));
  useAttemptResumption();
}

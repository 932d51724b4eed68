import { SECOND_MS } from "@frontbench/shared/time.js";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useAdapters } from "../useApp.js";
import { useAppStateChange } from "../useAppStateChange.js";
import { useAttemptActions } from "./useAttempts.js";

// Bounds the time that goes unrecorded when the app is killed or the deadline passes.
const CHECKPOINT_INTERVAL_MS = 15 * SECOND_MS;

/** Adds the time for which the question is visible to its time spent. */
export function useQuestionTimer(attemptId, questionId, { isPaused }) {
  const { clock } = useAdapters();
  const { addTimeSpent } = useAttemptActions();
  const [isForeground, setIsForeground] = useState(true);
  const isRunning = useIsFocused() && isForeground && !isPaused;

  useAppStateChange(setIsForeground);
  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    let checkpointTime = clock.getMonotonicTime();
    function recordElapsedTime() {
      const currentTime = clock.getMonotonicTime();
      addTimeSpent(attemptId, questionId, Math.round(currentTime - checkpointTime));
      checkpointTime = currentTime;
    }
    const timer = setInterval(recordElapsedTime, CHECKPOINT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      recordElapsedTime();
    };
  }, [attemptId, questionId, isRunning, clock, addTimeSpent]);
}

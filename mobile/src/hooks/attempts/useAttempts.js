import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { createAttemptActions } from "../../store/attemptActions.js";
import { createAttemptStore } from "../../store/attempts.store.js";
import { useAccountInstance } from "../useAccount.js";

export function useAttemptActions() {
  return useAccountInstance(createAttemptActions);
}

/** Re-renders the caller only when the result of `selectValue(state)` changes by shallow comparison. */
export function useAttemptStore(selectValue) {
  return useStore(useAccountInstance(createAttemptStore), useShallow(selectValue));
}

/** Returns `selectValue(attempt)`, or undefined when the phone has no copy of the attempt. */
export function useLocalAttempt(attemptId, selectValue) {
  return useAttemptStore(({ attemptsById }) => attemptsById[attemptId] && selectValue(attemptsById[attemptId]));
}

import { useMemo, useSyncExternalStore } from "react";
import { Outbox } from "../services/Outbox.js";
import { useAccountInstance } from "./useAccount.js";

const createOutbox = (account) => new Outbox(account);

export function useOutbox() {
  return useAccountInstance(createOutbox);
}

/** Returns the unsent entries of `type`, oldest first. */
export function useOutboxEntries(type) {
  const outbox = useOutbox();
  const entries = useSyncExternalStore(outbox.subscribe, outbox.getEntries);
  return useMemo(() => entries.filter((entry) => entry.type === type), [entries, type]);
}

export function useIsOutboxSending() {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.getIsSending);
}

/** Returns the unsent entry for `assignmentId`, if there is one. */
export function useQueuedSubmission(assignmentId) {
  return useOutboxEntries("submission").find(({ payload }) => payload.assignmentId === assignmentId);
}

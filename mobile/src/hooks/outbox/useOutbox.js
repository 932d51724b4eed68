import { useMemo } from "react";
import { useStore } from "zustand";
import { isEntryUpload, Outbox } from "../../services/outbox/Outbox.js";
import { SUBMIT_ASSIGNMENT } from "../coursework/assignments.api.js";
import { POST_DOUBT } from "../coursework/doubts.api.js";
import { ANNOUNCEMENT_RECEIPT } from "../messaging/announcements.api.js";
import { CHAT_RECEIPT, SEND_MESSAGE } from "../messaging/chat.api.js";
import { NOTIFICATION_RECEIPT } from "../messaging/notifications.api.js";
import { useAccountInstance } from "../useAccount.js";
import { useAdapters } from "../useApp.js";

export const QUEUED_WRITES = [
  POST_DOUBT,
  SUBMIT_ASSIGNMENT,
  SEND_MESSAGE,
  CHAT_RECEIPT,
  ANNOUNCEMENT_RECEIPT,
  NOTIFICATION_RECEIPT,
];

const createOutbox = (account) => new Outbox(account, QUEUED_WRITES);

export function useOutbox() {
  return useAccountInstance(createOutbox);
}

/** Returns the unsent entries of a queued write, oldest first. */
export function useOutboxEntries({ type }) {
  const entries = useStore(useOutbox().store, (state) => state.entries);
  return useMemo(() => entries.filter((entry) => entry.type === type), [entries, type]);
}

/** Like useOutboxEntries, without an entry whose response was lost but whose file is among `storedFileUrls`. */
export function useUnappliedEntries(write, storedFileUrls) {
  return useOutboxEntries(write).filter((entry) => !storedFileUrls.some((url) => isEntryUpload(entry, url)));
}

/** Returns the unsent entry for `assignment`, if there is one. */
export function useQueuedSubmission(assignment) {
  const entries = useUnappliedEntries(SUBMIT_ASSIGNMENT, assignment?.submission?.fileUrls ?? []);
  return entries.findLast(({ payload }) => payload.assignmentId === assignment?.id);
}

export function useIsEntrySending(entry) {
  return useStore(useOutbox().store, (state) => state.sendingEntryIds.includes(entry.id));
}

/** Returns the files of the optional `entry` as picked files: {uri, mimeType, kind, name?}. */
export function useEntryFiles(entry) {
  const { getStoredFileUri } = useAdapters().files;
  return (entry?.files ?? []).map(({ fileName, mimeType, kind, name }) => ({
    uri: getStoredFileUri(fileName),
    mimeType,
    kind,
    name,
  }));
}

import { useEffect, useState } from "react";
import { useAccount } from "../useAccount.js";
import { useOutboxEntries } from "../outbox/useOutbox.js";
import { CHAT_RECEIPT, SEND_MESSAGE, useMessages } from "./chat.api.js";
import { useReadReceipt } from "./useReadReceipt.js";

function buildUnsentMessage({ adapters, userId }, entry) {
  const [image] = entry.files;
  return {
    id: entry.id,
    senderId: userId,
    text: entry.payload.text,
    imageUrl: image ? adapters.files.getStoredFileUri(image.fileName) : null,
    sentAt: entry.createdAt,
    outboxEntry: entry,
  };
}

/**
 * Returns a function that requests one more page of `query`. A page fetch and a reload cancel each other, so the
 * request waits until the query is idle, and is repeated until the page has arrived.
 */
function useNextPageRequest({ data, dataUpdatedAt, fetchStatus, isError, hasNextPage, fetchNextPage }) {
  const [requestedPageCount, setRequestedPageCount] = useState(0);
  const pageCount = data?.pages.length ?? 0;
  const shouldFetchPage = pageCount < requestedPageCount && hasNextPage && fetchStatus === "idle" && !isError;

  useEffect(() => {
    if (shouldFetchPage) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [shouldFetchPage, fetchNextPage, dataUpdatedAt]);

  return () => setRequestedPageCount(pageCount + 1);
}

/** Returns a thread's `query`, and its unsent and stored `messages`, newest first. Marks received ones as read. */
export function useThreadMessages(threadId) {
  const account = useAccount();
  const query = useMessages(threadId);
  const loadOlderMessages = useNextPageRequest(query);
  const entries = useOutboxEntries(SEND_MESSAGE);

  const newestReceivedMessage = query.items.find((message) => message.senderId !== account.userId);
  const receipt = { threadId, readerId: account.userId, sequenceNumber: newestReceivedMessage?.sequenceNumber };
  useReadReceipt(CHAT_RECEIPT, receipt, newestReceivedMessage?.readAt === null);

  // A stored message arrives before its outbox entry is removed.
  const storedRequestIds = new Set(query.items.map((message) => message.requestId));
  const unsentMessages = entries
    .filter((entry) => entry.payload.threadId === threadId && !storedRequestIds.has(entry.id))
    .map((entry) => buildUnsentMessage(account, entry))
    .reverse();
  return { query, messages: [...unsentMessages, ...query.items], loadOlderMessages };
}

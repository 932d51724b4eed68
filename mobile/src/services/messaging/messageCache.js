// Applies events to `query`, a thread's cached messages. Where that could leave a gap, they are read again by REST.

import { getQueryKey, listCachedItems, prependCachedItem, updateCachedPages } from "../cacheUpdates.js";

/** A response that is in flight may predate the event, and would overwrite it. */
function isFetching(queryClient, query) {
  return queryClient.getQueryState(getQueryKey(query))?.fetchStatus === "fetching";
}

async function reloadMessages(queryClient, query) {
  const queryKey = getQueryKey(query);
  // invalidateQueries alone does not restart a query's first fetch.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** The sender gets a message twice, as an event and as a response, so one that is cached changes nothing. */
export async function addCachedMessage(queryClient, query, message) {
  const nextSequenceNumber = (listCachedItems(queryClient, query)[0]?.sequenceNumber ?? 0) + 1;
  if (message.sequenceNumber === nextSequenceNumber) {
    prependCachedItem(queryClient, query, message);
  }
  if (message.sequenceNumber > nextSequenceNumber || isFetching(queryClient, query)) {
    await reloadMessages(queryClient, query);
  }
}

/** Returns the number of cached messages that the receipt marks as read. */
export function markCachedMessagesRead(queryClient, query, { readerId, sequenceNumber, readAt }) {
  const isNewlyRead = (message) =>
    message.readAt === null && message.senderId !== readerId && message.sequenceNumber <= sequenceNumber;
  const readCount = listCachedItems(queryClient, query).filter(isNewlyRead).length;
  updateCachedPages(queryClient, query, (items) =>
    items.map((item) => (isNewlyRead(item) ? { ...item, readAt } : item)),
  );
  return readCount;
}

export async function restartMessageFetch(queryClient, query) {
  if (isFetching(queryClient, query)) {
    await reloadMessages(queryClient, query);
  }
}

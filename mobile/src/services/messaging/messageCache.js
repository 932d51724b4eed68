// Applies socket events to a thread's cached pages. Where that could leave a gap, the pages are read again by REST.

function findMessagesQuery(queryClient, threadId) {
  return queryClient.getQueryCache().find({ queryKey: [`/chat-threads/${threadId}/messages`], exact: false });
}

/** A response that is in flight may predate the event, and would overwrite it. */
function canUpdateCache({ state }) {
  return state.data !== undefined && state.fetchStatus === "idle";
}

async function reloadMessages(queryClient, { queryKey }) {
  // invalidateQueries alone does not restart a query's first fetch.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function updatePages(queryClient, { queryKey }, transformItems) {
  queryClient.setQueryData(queryKey, (data) => ({
    ...data,
    pages: data.pages.map((page, pageIndex) => ({ ...page, items: transformItems(page.items, pageIndex) })),
  }));
}

export async function applyNewMessage(queryClient, message) {
  const query = findMessagesQuery(queryClient, message.threadId);
  if (!query) {
    return;
  }
  const newestSequenceNumber = query.state.data?.pages[0].items[0]?.sequenceNumber ?? 0;
  if (canUpdateCache(query) && message.sequenceNumber === newestSequenceNumber + 1) {
    updatePages(queryClient, query, (items, pageIndex) => (pageIndex === 0 ? [message, ...items] : items));
  } else {
    await reloadMessages(queryClient, query);
  }
}

export async function applyReadReceipt(queryClient, { threadId, readerId, sequenceNumber, readAt }) {
  const query = findMessagesQuery(queryClient, threadId);
  if (!query) {
    return;
  }
  const isNewlyRead = (message) =>
    message.readAt === null && message.senderId !== readerId && message.sequenceNumber <= sequenceNumber;
  if (canUpdateCache(query)) {
    updatePages(queryClient, query, (items) => items.map((item) => (isNewlyRead(item) ? { ...item, readAt } : item)));
  } else {
    await reloadMessages(queryClient, query);
  }
}

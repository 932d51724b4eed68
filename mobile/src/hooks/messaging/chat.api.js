import { useEffect } from "react";
import {
  findCachedItem,
  listCachedItems,
  prependCachedItem,
  refreshResources,
  setCachedData,
  setEmptyList,
  updateCachedItem,
} from "../../services/cacheUpdates.js";
import {
  addCachedMessage,
  markCachedMessagesRead,
  restartMessageFetch,
} from "../../services/messaging/messageCache.js";
import { updateCachedHome } from "../home.api.js";
import { useAccount, useUser } from "../useAccount.js";
import { prefetchPages, useListedItemQuery, useServerPages, useServerQuery } from "../useServerQuery.js";
import { useSocketEvent } from "../useSocketEvent.js";

// Older threads are cached only when they are unread or opened.
const PREFETCHED_THREAD_COUNT = 10;

const LIST_QUERY = { resource: "chats", path: "/chat-threads" };
// An open thread has its own resource, so that a new message makes only the list and Home stale.
const getThreadQuery = (id) => ({ resource: "messages", path: `/chat-threads/${id}`, dependsOn: ["batches"] });
const getMessagesQuery = (id) => ({ resource: "messages", path: `/chat-threads/${id}/messages` });

export const useThread = (id) => useListedItemQuery(getThreadQuery(id), LIST_QUERY, id);
export const useMessages = (threadId) => useServerPages(getMessagesQuery(threadId));

/** The student's teachers for a parent, and the student's parents for a teacher. */
export function useChatContacts(studentId) {
  const path = `/students/${studentId}/${useUser().role === "parent" ? "teachers" : "parents"}`;
  return useServerQuery({ resource: "chats", path, dependsOn: ["batches"] });
}

function prefetchMessages(account, thread) {
  const query = getMessagesQuery(thread.id);
  if (thread.lastMessage === null) {
    setEmptyList(account.queryClient, query);
  }
  const [newestMessage] = listCachedItems(account.queryClient, query);
  const isCurrent = thread.lastMessage === null || newestMessage?.sentAt === thread.lastMessageAt;
  prefetchPages(account, { ...query, staleTime: isCurrent ? "static" : 0 });
}

function prefetchRecentMessages(account, threads) {
  threads
    .filter((thread, index) => index < PREFETCHED_THREAD_COUNT || thread.unreadCount > 0)
    .forEach((thread) => prefetchMessages(account, thread));
}

export async function prefetchChats(account) {
  prefetchRecentMessages(account, await prefetchPages(account, LIST_QUERY));
}

/** Also caches the listed threads' messages, so that they open offline. */
export function useThreads() {
  const account = useAccount();
  const query = useServerPages(LIST_QUERY);
  useEffect(() => prefetchRecentMessages(account, query.items), [account, query.items]);
  return query;
}

function updateUnreadCount(queryClient, threadId, difference) {
  const thread = findCachedItem(queryClient, LIST_QUERY, threadId);
  if (thread) {
    const unreadCount = Math.max(thread.unreadCount + difference, 0);
    const chatCountDifference = Math.sign(unreadCount) - Math.sign(thread.unreadCount);
    updateCachedItem(queryClient, LIST_QUERY, { id: threadId, unreadCount });
    updateCachedHome(queryClient, (home) => ({
      unreadChatCount: Math.max(home.unreadChatCount + chatCountDifference, 0),
    }));
  }
}

function applyMessage(queryClient, message) {
  const { threadId, senderId, text, sentAt } = message;
  const thread = findCachedItem(queryClient, LIST_QUERY, threadId);
  if (thread && sentAt >= thread.lastMessageAt) {
    prependCachedItem(queryClient, LIST_QUERY, { ...thread, lastMessage: { senderId, text }, lastMessageAt: sentAt });
  }
  return addCachedMessage(queryClient, getMessagesQuery(threadId), message);
}

function applyOwnReceipt(queryClient, receipt) {
  const readCount = markCachedMessagesRead(queryClient, getMessagesQuery(receipt.threadId), receipt);
  updateUnreadCount(queryClient, receipt.threadId, -readCount);
}

/** Keeps the cached threads and the unread badges current on every screen. */
export function useChatEvents() {
  const { queryClient, userId } = useAccount();

  useSocketEvent("message:new", (message) => {
    applyMessage(queryClient, message);
    updateUnreadCount(queryClient, message.threadId, message.senderId === userId ? 0 : 1);
    refreshResources(queryClient, ["chats"]);
  });
  useSocketEvent("message:read", (receipt) => {
    markCachedMessagesRead(queryClient, getMessagesQuery(receipt.threadId), receipt);
    restartMessageFetch(queryClient, getMessagesQuery(receipt.threadId));
    if (receipt.readerId === userId) {
      refreshResources(queryClient, ["chats"]);
    }
  });
}

/** The variables are `studentId`, and `teacherId` or `parentId`. */
export const OPEN_THREAD = {
  resources: ["chats"],
  sendRequest: (client, participants) => client.post("/chat-threads", participants),
  updateCache(queryClient, thread) {
    setCachedData(queryClient, getThreadQuery(thread.id), thread);
    if (thread.lastMessage === null) {
      prependCachedItem(queryClient, LIST_QUERY, thread);
      setEmptyList(queryClient, getMessagesQuery(thread.id));
    }
  },
};

/** The payload is {threadId, text}. */
export const SEND_MESSAGE = {
  type: "message",
  resources: ["chats"],
  sendRequest: ({ socketClient }, { id, payload }, [imageUrl]) =>
    socketClient.sendRequest("message:send", { ...payload, imageUrl }, { requestId: id }),
  updateCache: applyMessage,
};

/** The payload is that of `message:read`. */
export const CHAT_RECEIPT = {
  type: "chatReceipt",
  isReceipt: true,
  resources: ["chats"],
  sendRequest: ({ httpClient }, { payload: { threadId, sequenceNumber } }) =>
    httpClient.post(`/chat-threads/${threadId}/read`, { sequenceNumber }),
  updateCache: (queryClient, _result, receipt) => applyOwnReceipt(queryClient, receipt),
};

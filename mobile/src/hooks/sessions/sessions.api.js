import { setCachedData, updateCachedData, updateCachedItem, updateCachedPages } from "../../services/cacheUpdates.js";
import { prefetchUnansweredHands } from "../hands/hands.api.js";
import { updateCachedHome } from "../home.api.js";
import { useAccount } from "../useAccount.js";
import { prefetchPages, useListedItemQuery, useServerPages } from "../useServerQuery.js";

const resource = "sessions";
const getListQuery = (params) => ({ resource, path: "/sessions", params });
const getFilteredQuery = (filter) => getListQuery({ subjects: "own", ...filter });
const getSessionQuery = (id) => ({ resource, path: `/sessions/${id}` });

/** `filter` is {period, studentId, batchId, subjects}. */
export const useSessions = (filter) => useServerPages(getFilteredQuery(filter));

export function useSession(id, options) {
  return useListedItemQuery({ ...getSessionQuery(id), ...options }, getListQuery(), id);
}

/** Caches the lists that Home's sessions and unanswered hands open from. */
export async function prefetchSchedule(account, { studentId, home }) {
  await prefetchPages(account, getFilteredQuery({ period: "upcoming", studentId }));
  if (home.todaySessions?.some(({ status }) => status === "ended")) {
    await prefetchPages(account, getFilteredQuery({ period: "past" }));
  }
  if (home.unansweredHandCount > 0) {
    await prefetchUnansweredHands(account);
  }
}

/** Returns a function that resolves with the {clashCount, clashes} of a new session, a new series or an edit. */
export function useClashPreview() {
  const { httpClient } = useAccount();
  return (plan) => httpClient.post("/session-clashes/preview", plan);
}

function cacheSession(queryClient, session) {
  const replaceSession = (cachedSession) => (cachedSession?.id === session.id ? session : cachedSession);
  setCachedData(queryClient, getSessionQuery(session.id), session);
  updateCachedItem(queryClient, getListQuery(), session);
  updateCachedHome(queryClient, (home) => ({
    nextSession: replaceSession(home.nextSession),
    todaySessions: home.todaySessions?.map(replaceSession),
  }));
}

/** Adds `session` to the cached page of each upcoming list that its start falls in. */
function insertCachedSession(queryClient, session) {
  const compareStarts = (first, second) => Date.parse(first.startAt) - Date.parse(second.startAt);
  updateCachedData(queryClient, getListQuery({ period: "upcoming" }), (data, { batchId = session.batchId }) => {
    const isListed = data.pages.some(({ items }) => items.some(({ id }) => id === session.id));
    if (isListed || batchId !== session.batchId) {
      return data;
    }
    const targetPage = data.pages.find((page) => !page.nextCursor || compareStarts(session, page.items.at(-1)) < 0);
    const addSession = (page) => ({ ...page, items: [...page.items, session].sort(compareStarts) });
    return { ...data, pages: data.pages.map((page) => (page === targetPage ? addSession(page) : page)) };
  });
}

function cancelLaterSessions(queryClient, { seriesId, startAt }) {
  const isLater = (session) =>
    session.seriesId === seriesId && session.status === "scheduled" && session.startAt >= startAt;
  updateCachedPages(queryClient, getListQuery(), (sessions) =>
    sessions.map((session) => (isLater(session) ? { ...session, status: "cancelled" } : session)),
  );
}

function defineSessionAction(action) {
  return {
    resources: [resource],
    sendRequest: (client, { id, ...body }) => client.post(`/sessions/${id}/${action}`, body),
    updateCache: cacheSession,
  };
}

/** Fields with `weekdays` create a weekly series. */
export const CREATE_SESSIONS = {
  resources: [resource],
  sendRequest: (client, fields) => client.post(fields.weekdays ? "/session-series" : "/sessions", fields),
  updateCache(queryClient, result, { weekdays }) {
    // The response for a series lists no sessions.
    if (!weekdays) {
      insertCachedSession(queryClient, result);
    }
  },
};

export const UPDATE_SESSION = {
  resources: [resource],
  sendRequest: (client, { id, ...changes }) => client.patch(`/sessions/${id}`, changes),
  updateCache: cacheSession,
};

export const START_SESSION = defineSessionAction("start");
export const EXTEND_SESSION = defineSessionAction("extend");
export const END_SESSION = defineSessionAction("end");

export const CANCEL_SESSION = {
  ...defineSessionAction("cancel"),
  updateCache(queryClient, session, { scope }) {
    cacheSession(queryClient, session);
    if (scope === "following") {
      cancelLaterSessions(queryClient, session);
    }
  },
};

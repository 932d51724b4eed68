import { DAY_MS, toTimestamp } from "@frontbench/shared/time.js";
import { getStartOfDay } from "../../i18n/dates.js";
import {
  listCachedItems,
  setCachedData,
  updateCachedData,
  updateCachedItem,
  updateCachedPages,
} from "../../services/cacheUpdates.js";
import { prefetchUnansweredHands } from "../hands/hands.api.js";
import { updateCachedHome } from "../home.api.js";
import { useAccount } from "../useAccount.js";
import { prefetchPages, useListedItemQuery, useServerPages } from "../useServerQuery.js";

const resource = "sessions";
const getListQuery = (params) => ({ resource, path: "/sessions", params });
const getFilteredQuery = (filter) => getListQuery({ subjects: "own", ...filter });
const getSessionQuery = (id) => ({ resource, path: `/sessions/${id}` });
const UPCOMING_LISTS = getListQuery({ period: "upcoming" });

const isUnfinished = ({ status }) => status === "scheduled" || status === "live";
const compareStarts = (first, second) => Date.parse(first.startAt) - Date.parse(second.startAt);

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

/** Searches the list that has no batch filter, which Home keeps cached. */
function findNextCachedSession(queryClient) {
  const sessions = listCachedItems(queryClient, getFilteredQuery({ period: "upcoming", batchId: undefined }));
  return sessions.find(isUnfinished) ?? null;
}

function cacheSession(queryClient, session) {
  const replaceSession = (cachedSession) => (cachedSession?.id === session.id ? session : cachedSession);
  setCachedData(queryClient, getSessionQuery(session.id), session);
  updateCachedItem(queryClient, getListQuery(), session);
  const nextSession = isUnfinished(session) ? session : findNextCachedSession(queryClient);
  updateCachedHome(queryClient, (home) => ({
    nextSession: home.nextSession?.id === session.id ? nextSession : home.nextSession,
    todaySessions: home.todaySessions?.map(replaceSession),
  }));
}

/** Replaces each upcoming list's sessions with `getNextSessions(sessions)`. Its pages keep their sizes. */
function updateUpcomingLists(queryClient, getNextSessions) {
  updateCachedData(queryClient, UPCOMING_LISTS, (data) => {
    const sessions = getNextSessions(data.pages.flatMap((page) => page.items));
    return { ...data, pages: data.pages.map((page) => ({ ...page, items: sessions.splice(0, page.items.length) })) };
  });
}

/** Adds `session` to the cached page of each upcoming list that its start falls in. */
function insertCachedSession(queryClient, session) {
  updateCachedData(queryClient, UPCOMING_LISTS, (data, { batchId = session.batchId }) => {
    const isListed = data.pages.some(({ items }) => items.some(({ id }) => id === session.id));
    if (isListed || batchId !== session.batchId) {
      return data;
    }
    const targetPage = data.pages.find((page) => !page.nextCursor || compareStarts(session, page.items.at(-1)) < 0);
    const addSession = (page) => ({ ...page, items: [...page.items, session].sort(compareStarts) });
    return { ...data, pages: data.pages.map((page) => (page === targetPage ? addSession(page) : page)) };
  });
}

function isLaterInSeries(session, { seriesId, startAt }) {
  return session.seriesId === seriesId && session.status === "scheduled" && session.startAt >= startAt;
}

/** Returns the fields of `session` after `changes` to `origin`, an earlier session of its series, have reached it. */
function getSeriesChanges(session, origin, changes) {
  const { title = session.title, subject = session.subject, durationMin = session.durationMin } = changes;
  const dayCount = Math.round((getStartOfDay(session.startAt) - getStartOfDay(origin.startAt)) / DAY_MS);
  const startAt = changes.startAt ? toTimestamp(Date.parse(changes.startAt) + dayCount * DAY_MS) : session.startAt;
  return { title, subject, durationMin, startAt };
}

/** The response holds only the edited session. Each list's own copy of it says where the series was before. */
function editLaterSessions(queryClient, { id, ...changes }) {
  function editSession(session, origin) {
    const seriesChanges = getSeriesChanges(session, origin, changes);
    updateCachedData(queryClient, getSessionQuery(session.id), (details) => ({ ...details, ...seriesChanges }));
    return { ...session, ...seriesChanges };
  }

  updateUpcomingLists(queryClient, (sessions) => {
    const origin = sessions.find((session) => session.id === id);
    return sessions.map((session) =>
      origin && isLaterInSeries(session, origin) ? editSession(session, origin) : session,
    );
  });
}

function cancelLaterSessions(queryClient, origin) {
  updateCachedPages(queryClient, getListQuery(), (sessions) =>
    sessions.map((session) => (isLaterInSeries(session, origin) ? { ...session, status: "cancelled" } : session)),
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
  updateCache(queryClient, session, variables) {
    if (variables.scope === "following") {
      editLaterSessions(queryClient, variables);
    }
    cacheSession(queryClient, session);
    updateUpcomingLists(queryClient, (sessions) => sessions.sort(compareStarts));
  },
};

export const START_SESSION = defineSessionAction("start");
export const EXTEND_SESSION = defineSessionAction("extend");
export const END_SESSION = defineSessionAction("end");

export const CANCEL_SESSION = {
  ...defineSessionAction("cancel"),
  updateCache(queryClient, session, { scope }) {
    if (scope === "following") {
      cancelLaterSessions(queryClient, session);
    }
    cacheSession(queryClient, session);
  },
};

import { LIMITS } from "@frontbench/shared/limits.js";
import { SECOND_MS } from "@frontbench/shared/time.js";
import { findCachedItem, removeCachedItem, setCachedData, updateCachedData } from "../../services/cacheUpdates.js";
import { updateCachedHome } from "../home.api.js";
import { useAccount } from "../useAccount.js";
import { prefetchPages, useServerPages, useServerQuery } from "../useServerQuery.js";

const resource = "hands";
const PARTICIPANT_REFRESH_INTERVAL_MS = 5 * SECOND_MS;

const getUnansweredQuery = (params) => ({ resource, path: "/unanswered-hands", params });
// One page holds as many hands as one reply can answer, so that "Select all" misses none.
const getScopedQuery = (subjects) => getUnansweredQuery({ subjects, limit: LIMITS.handsPerReply });
const getQuestionsQuery = (handRaiseIds) => ({ resource, path: "/hands", params: { ids: handRaiseIds.join() } });

export const useUnansweredHands = (subjects) => useServerPages(getScopedQuery(subjects));
export const prefetchUnansweredHands = (account) => prefetchPages(account, getScopedQuery("own"));

export const useClassSummary = (sessionId) => useServerQuery({ resource, path: `/sessions/${sessionId}/summary` });

/** The student's hands in a session. The server reports a closed hand by a frame only, so the list is always stale. */
export function useOwnHands(sessionId, options) {
  return useServerQuery({
    resource,
    path: `/sessions/${sessionId}/hands`,
    params: { state: "all" },
    staleTime: 0,
    ...options,
  });
}

export function useParticipants(sessionId) {
  return useServerQuery({
    resource,
    path: `/sessions/${sessionId}/participants`,
    isPersisted: false,
    gcTime: 0,
    refetchInterval: PARTICIPANT_REFRESH_INTERVAL_MS,
  });
}

/** The hands that a reply is being written to, with any reply that another teacher sends meanwhile. */
export function useQuestions(handRaiseIds) {
  return useServerQuery({ ...getQuestionsQuery(handRaiseIds), isPersisted: false });
}

/** Returns a function that caches hands for useQuestions, so that the reply form opens without a request. */
export function useQuestionCache() {
  const { queryClient } = useAccount();
  return (hands) => setCachedData(queryClient, getQuestionsQuery(hands.map((hand) => hand.id)), { hands });
}

function removeFromSummaries(queryClient, handRaiseIds, { isAnswered }) {
  const summaries = queryClient.getQueriesData({ queryKey: [resource] }).filter(([, data]) => data?.unansweredHands);
  for (const [[, path], summary] of summaries) {
    const unansweredHands = summary.unansweredHands.filter((hand) => !handRaiseIds.includes(hand.id));
    const removedCount = summary.unansweredHands.length - unansweredHands.length;
    const answeredCount = summary.answeredCount + (isAnswered ? removedCount : 0);
    updateCachedData(queryClient, { resource, path }, () => ({ ...summary, unansweredHands, answeredCount }));
  }
}

function removeUnansweredHands(queryClient, handRaiseIds, outcome) {
  removeFromSummaries(queryClient, handRaiseIds, outcome);
  const listedIds = handRaiseIds.filter((id) => findCachedItem(queryClient, getUnansweredQuery(), id));
  listedIds.forEach((id) => removeCachedItem(queryClient, getUnansweredQuery(), id));
  updateCachedHome(queryClient, (home) => ({
    unansweredHandCount: Math.max(0, home.unansweredHandCount - listedIds.length),
    oldestUnansweredHands: home.oldestUnansweredHands.filter((hand) => !handRaiseIds.includes(hand.id)),
  }));
}

/** With no `text` and no `photo`, the hands were answered aloud. */
export const REPLY_TO_HANDS = {
  resources: [resource],
  sendRequest: async (client, { handRaiseIds, text, photo }) =>
    client.post("/hand-replies", { handRaiseIds, text, imageUrl: photo && (await client.uploadFile(photo)) }),
  updateCache: (queryClient, _reply, { handRaiseIds }) =>
    removeUnansweredHands(queryClient, handRaiseIds, { isAnswered: true }),
};

export const CLEAR_UNANSWERED_HANDS = {
  resources: [resource],
  sendRequest: (client, { handRaiseIds }) => client.post("/unanswered-hands/clear", { handRaiseIds }),
  updateCache: (queryClient, _result, { handRaiseIds }) =>
    removeUnansweredHands(queryClient, handRaiseIds, { isAnswered: false }),
};

// A `scope` narrows the mistakes: {subject, period, topicSubject, topic, testId}, each optional.

import { PRACTICE_ROUND_SIZE } from "@frontbench/shared/results/practice.js";
import { updateCachedHome } from "../home.api.js";
import { useServerPages, useServerQuery } from "../useServerQuery.js";

const resource = "practice";

/** The round is fetched once, so that its questions do not change while they are answered. `refetch` gets the next. */
export function usePracticeRound(scope) {
  return useServerQuery({
    resource,
    path: "/practice-questions",
    params: { ...scope, limit: PRACTICE_ROUND_SIZE },
    enabled: (query) => query.state.data === undefined,
    gcTime: 0,
    isPersisted: false,
  });
}

/** Each item gets the `formulas` of its page. */
export function useMissedQuestions(studentId, scope) {
  const path = `/students/${studentId}/missed-questions`;
  const query = useServerPages({ resource, path, params: scope, dependsOn: ["results"] });
  const pages = query.data?.pages ?? [];
  return { ...query, items: pages.flatMap(({ items, formulas }) => items.map((item) => ({ ...item, formulas }))) };
}

export const ANSWER_PRACTICE_QUESTION = {
  resources: [resource],
  sendRequest: (client, { id, answer }) => client.post(`/practice-questions/${id}/answers`, { answer }),
  updateCache: (queryClient) =>
    updateCachedHome(queryClient, (home) => ({ duePracticeCount: Math.max(0, home.duePracticeCount - 1) })),
};

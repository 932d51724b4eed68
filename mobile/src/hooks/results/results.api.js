import { useAccount } from "../useAccount.js";
import { prefetchQuery, useServerQuery } from "../useServerQuery.js";
import { getStudentPerformanceQuery } from "./performance.api.js";
import { getReportQuery } from "./reports.api.js";

const resource = "results";

/** The screen's route and the API's path are the same. A paper exam and a missed test have no attempt. */
export function getResultPath({ attemptId, studentId, testId }) {
  return attemptId ? `/attempts/${attemptId}/result` : `/students/${studentId}/results/${testId}`;
}

const getResultQuery = (ids) => ({ resource, path: getResultPath(ids), dependsOn: ["practice"] });

function findListedResult(queryClient, { attemptId, studentId, testId }) {
  return queryClient
    .getQueriesData({ queryKey: [resource] })
    .flatMap(([, data]) => data?.results?.map((result) => ({ ...result, studentId: data.studentId })) ?? [])
    .filter((result) => !result.isSubjectPart)
    .find((result) =>
      attemptId ? result.attemptId === attemptId : result.studentId === studentId && result.testId === testId,
    );
}

/**
 * `ids` is {attemptId} or {studentId, testId}. Without the server, a result that was never opened falls back to its
 * row in Performance, which has no `review` field.
 */
export function useResult(ids) {
  const { queryClient } = useAccount();
  const query = useServerQuery(getResultQuery(ids));
  const needsFallback = query.data === undefined && (query.isPaused || query.isError);
  return needsFallback ? { ...query, data: findListedResult(queryClient, ids) } : query;
}

export async function prefetchResults(account, { user, studentId, home }) {
  const queries = [
    studentId && getStudentPerformanceQuery(studentId),
    home.latestResult && getResultQuery(home.latestResult),
    home.latestResult && user.role === "parent" && getReportQuery(studentId, "all"),
  ];
  await Promise.all(queries.filter(Boolean).map((query) => prefetchQuery(account, query)));
}

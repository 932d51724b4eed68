import { useAccount } from "../useAccount.js";
import { useApiQuery } from "../useApiQuery.js";

function findCachedResult(queryClient, attemptId) {
  return queryClient
    .getQueriesData({ predicate: ({ queryKey: [path] }) => path.endsWith("/performance") })
    .flatMap(([_queryKey, performance]) => performance?.results ?? [])
    .find((result) => result.attemptId === attemptId);
}

/** Without the server, a result that was never opened falls back to its row in Performance, which has no review. */
export function useAttemptResult(attemptId) {
  const { queryClient } = useAccount();
  const query = useApiQuery(`/attempts/${attemptId}/result`);
  const needsFallback = query.data === undefined && (query.isPaused || query.isError);
  return needsFallback ? { ...query, data: findCachedResult(queryClient, attemptId) } : query;
}

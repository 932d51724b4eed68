import { SECOND_MS } from "@frontbench/shared/time.js";
import { refreshResources } from "../services/cacheUpdates.js";
import { useAccount } from "./useAccount.js";
import { useServerQuery } from "./useServerQuery.js";

const RETRY_INTERVAL_MS = 30 * SECOND_MS;
const CHANGES_PATH = "/changes";

/**
 * Each fetch of this query marks as stale the resources that changed since the previous one.
 * Its data is the server's cursor, which is therefore stored together with the cache that it describes.
 */
export function useMissedChanges() {
  const { httpClient, queryClient } = useAccount();

  async function fetchCursor({ queryKey, signal }) {
    const since = queryClient.getQueryData(queryKey);
    if (since === undefined) {
      queryClient.invalidateQueries({ refetchType: "none" });
    }
    const { resources, cursor } = await httpClient.get(CHANGES_PATH, { since }, { signal });
    refreshResources(queryClient, resources);
    return cursor;
  }

  useServerQuery({
    resource: "changes",
    path: CHANGES_PATH,
    queryFn: fetchCursor,
    refetchOnMount: "always",
    refetchOnWindowFocus: false,
    refetchInterval: ({ state }) => state.status === "error" && RETRY_INTERVAL_MS,
  });
}

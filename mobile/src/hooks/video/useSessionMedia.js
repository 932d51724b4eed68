import { SECOND_MS } from "@frontbench/shared/time.js";
import { isTransientError } from "../../services/RequestError.js";
import { useAccount } from "../useAccount.js";
import { useApiQuery } from "../useApiQuery.js";
import { useSocketEvent } from "../useSocketEvent.js";

const RETRY_INTERVAL_MS = 3 * SECOND_MS;

/** Returns the query of a live session's stream addresses and state, which `media:status` events keep current. */
export function useSessionMedia(sessionId, { enabled = true } = {}) {
  const { queryClient } = useAccount();
  const path = `/sessions/${sessionId}/media`;
  const queryKey = [path, {}];

  useSocketEvent("media:status", async ({ sessionId: changedSessionId, ...state }) => {
    if (changedSessionId !== sessionId) {
      return;
    }
    queryClient.setQueryData(queryKey, (media) => media && { ...media, ...state });
    // A response that is on its way can be older than this event.
    if (queryClient.isFetching({ queryKey })) {
      await queryClient.cancelQueries({ queryKey });
      await queryClient.refetchQueries({ queryKey });
    }
  });

  return useApiQuery(
    path,
    {},
    {
      enabled,
      isPersisted: false,
      gcTime: 0,
      subscribed: true,
      refetchInterval: ({ state }) => (state.error && isTransientError(state.error) ? RETRY_INTERVAL_MS : false),
    },
  );
}

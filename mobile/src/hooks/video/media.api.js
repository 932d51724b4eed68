import { SECOND_MS } from "@frontbench/shared/time.js";
import { useCallback } from "react";
import { getQueryKey } from "../../services/cacheUpdates.js";
import { isTransientError } from "../../services/RequestError.js";
import { getUrlFileName } from "../../services/video/mediaItems.js";
import { useAccount } from "../useAccount.js";
import { useServerQuery } from "../useServerQuery.js";
import { useSocketEvent } from "../useSocketEvent.js";

const RETRY_INTERVAL_MS = 3 * SECOND_MS;

const getMediaQuery = (sessionId) => ({ resource: "video", path: `/sessions/${sessionId}/media` });

/** `protocol` is "whip" to send or "whep" to receive. */
export const getOfferPath = (sessionId, protocol) => `${getMediaQuery(sessionId).path}/${protocol}`;

/** Returns the query of a live session's stream addresses and state, which `media:status` events keep current. */
export function useSessionMedia(sessionId, { enabled = true } = {}) {
  const { queryClient } = useAccount();
  const queryKey = getQueryKey(getMediaQuery(sessionId));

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

  return useServerQuery({
    ...getMediaQuery(sessionId),
    enabled,
    isPersisted: false,
    gcTime: 0,
    subscribed: true,
    refetchInterval: ({ state }) => (state.error && isTransientError(state.error) ? RETRY_INTERVAL_MS : false),
  });
}

/** Returns `resolveUrl(url)`, which makes a URL from a response absolute for a player or a WebView. */
export function useUrlResolver() {
  return useAccount().httpClient.resolveUrl;
}

/** Returns `cacheFile(url)`, which resolves with the URI of a temporary copy of the file at a signed `url`. */
export function useFileCache() {
  const { httpClient } = useAccount();
  return useCallback((url) => httpClient.downloadFile(url, getUrlFileName(url)), [httpClient]);
}

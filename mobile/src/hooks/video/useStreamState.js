import { useIsOnline } from "../useIsOnline.js";
import { useSessionMedia } from "./media.api.js";

const UNKNOWN_STATE = { orientation: "landscape", publisherId: null, publisherUserId: null };

/** Returns a live session's stream addresses and state. Here `streamStatus` can also be "loading" or "offline". */
export function useStreamState(sessionId, options) {
  const isOnline = useIsOnline();
  const { data, isError } = useSessionMedia(sessionId, options);
  const streamStatus = data?.streamStatus ?? (isError ? "unavailable" : "loading");
  return { ...UNKNOWN_STATE, ...data, streamStatus: isOnline ? streamStatus : "offline" };
}

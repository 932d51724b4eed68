import { useEffect } from "react";
import { useAdapters } from "../useApp.js";

/** Plays call audio on the loudspeaker, or on a connected headset, instead of the earpiece. */
export function useLoudspeaker(isEnabled) {
  const { inCallManager } = useAdapters();
  useEffect(() => {
    if (isEnabled) {
      inCallManager.start({ media: "video" });
      return () => inCallManager.stop();
    }
  }, [inCallManager, isEnabled]);
}

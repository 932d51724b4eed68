import { useEffect, useId } from "react";
import { useAdapters } from "./useApp.js";

/** Keeps the screen on while the component is mounted. A new `renewalKey` requests that again. */
export function useKeepAwake(renewalKey) {
  const { keepAwake } = useAdapters();
  const tag = useId();
  useEffect(() => {
    keepAwake.activateKeepAwakeAsync(tag).catch(console.warn);
    return () => {
      keepAwake.deactivateKeepAwake(tag).catch(console.warn);
    };
  }, [keepAwake, tag, renewalKey]);
}

import { useEffect } from "react";
import { useAdapters } from "./useApp.js";
import { useStableCallback } from "./useStableCallback.js";

/** Calls `onChange(isForeground)`. iOS's "inactive" state, such as under a permission prompt, is not a change. */
export function useAppStateChange(onChange) {
  const { appState } = useAdapters();
  const handleChange = useStableCallback(onChange);
  useEffect(() => {
    let wasForeground = appState.currentState !== "background";
    const subscription = appState.addEventListener("change", (state) => {
      const isForeground = state === "active";
      if (state !== "inactive" && isForeground !== wasForeground) {
        wasForeground = isForeground;
        handleChange(isForeground);
      }
    });
    return () => subscription.remove();
  }, [appState, handleChange]);
}

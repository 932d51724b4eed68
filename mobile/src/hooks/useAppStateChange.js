import { useEffect } from "react";
import { useAdapters } from "./useApp.js";
import { useStableCallback } from "./useStableCallback.js";

/** Calls `onChange(isForeground)`. iOS's "inactive" state, such as under a permission prompt, is not a change. */
export function useAppStateChange(onChange) {
  const { appState } = useAdapters();
  const handleChange = useStableCallback(onChange);
  useEffect(() => {
    const subscription = appState.addEventListener("change", (state) => {
      if (state !== "inactive") {
        handleChange(state === "active");
      }
    });
    return () => subscription.remove();
  }, [appState, handleChange]);
}

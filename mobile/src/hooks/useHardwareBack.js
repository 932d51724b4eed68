import { useEffect } from "react";
import { useAdapters } from "./useApp.js";
import { useStableCallback } from "./useStableCallback.js";

/** While the component is mounted, Android back calls `onBack` instead of leaving the screen. */
export function useHardwareBack(onBack) {
  const { backHandler } = useAdapters();
  const handleBack = useStableCallback(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    const subscription = backHandler.addEventListener("hardwareBackPress", handleBack);
    return () => subscription.remove();
  }, [backHandler, handleBack]);
}

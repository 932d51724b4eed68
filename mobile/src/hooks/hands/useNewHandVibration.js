import { SECOND_MS } from "@frontbench/shared/time.js";
import { useEffect } from "react";
import { useAdapters } from "../useApp.js";

const MIN_VIBRATION_INTERVAL_MS = 15 * SECOND_MS;

/** Vibrates when the queue of a live class `store` grows, and only once for a burst of hands. */
export function useNewHandVibration(store) {
  const { haptics, clock } = useAdapters();

  useEffect(() => {
    let lastVibrationTime = -Infinity;
    const getHandCount = ({ queue }) => (queue ? queue.handCount - (queue.speaker?.isTeacherInitiated ? 1 : 0) : 0);
    return store.subscribe((state, previousState) => {
      const elapsedMs = clock.getMonotonicTime() - lastVibrationTime;
      if (getHandCount(state) > getHandCount(previousState) && elapsedMs >= MIN_VIBRATION_INTERVAL_MS) {
        lastVibrationTime = clock.getMonotonicTime();
        haptics.notificationAsync("warning");
      }
    });
  }, [store, haptics, clock]);
}

import { useEffect, useRef, useState } from "react";

// Longer than a double tap, whose second tap would otherwise hit the row that moved up.
const RELEASE_DELAY_MS = 700;

/**
 * Returns [stableValue, touchHandlers]. From a touch on the scroll view that has `touchHandlers` until shortly after it,
 * `stableValue` stays what `value` was, so that no row moves under a finger.
 */
export function useTouchStableValue(value) {
  const [frozenValue, setFrozenValue] = useState(null);
  const releaseTimerRef = useRef(null);
  const stableValue = frozenValue ?? value;

  useEffect(() => () => clearTimeout(releaseTimerRef.current), []);

  function freezeValue() {
    clearTimeout(releaseTimerRef.current);
    setFrozenValue(stableValue);
  }

  function scheduleRelease() {
    clearTimeout(releaseTimerRef.current);
    releaseTimerRef.current = setTimeout(() => setFrozenValue(null), RELEASE_DELAY_MS);
  }

  return [stableValue, { onTouchStart: freezeValue, onTouchEnd: scheduleRelease, onTouchCancel: scheduleRelease }];
}

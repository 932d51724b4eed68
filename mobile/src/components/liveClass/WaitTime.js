import { MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useTranslation } from "../../hooks/useTranslation.js";

/** The time since `raisedAt`, for use inside a text. It is a leaf, so that its tick renders nothing else. */
export function WaitTime({ raisedAt }) {
  const { formatDuration } = useTranslation();
  const waitMs = Math.max(0, useServerTime(5 * SECOND_MS) - Date.parse(raisedAt));
  return formatDuration(waitMs < MINUTE_MS ? waitMs : waitMs - (waitMs % MINUTE_MS));
}

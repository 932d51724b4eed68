import { MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useServerTime } from "../../hooks/useServerTime.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { layout, radii, spacing, tones } from "../../theme/index.js";
import { AppText, Icon } from "../base/index.js";

const WARNING_THRESHOLD_MS = 5 * MINUTE_MS;

/** "29:59" or "1:05:00". */
function formatCountdown(secondCount) {
  const hours = Math.floor(secondCount / 3600);
  const minutesAndSeconds = [Math.floor(secondCount / 60) % 60, secondCount % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

function getCountdownTone(remainingMs) {
  if (remainingMs <= MINUTE_MS) {
    return "live";
  }
  return remainingMs <= WARNING_THRESHOLD_MS ? "warning" : "neutral";
}

export function Countdown({ deadlineAt }) {
  const { t, formatDuration } = useTranslation();
  const remainingMs = Math.max(0, deadlineAt - useServerTime(SECOND_MS));
  const isEnding = remainingMs <= WARNING_THRESHOLD_MS;
  const tone = getCountdownTone(remainingMs);

  useEffect(() => {
    if (isEnding) {
      AccessibilityInfo.announceForAccessibility(t("attempt.timeEnding"));
    }
  }, [isEnding, t]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t("attempt.timeLeft", { duration: formatDuration(remainingMs) })}
      style={[styles.countdown, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={isEnding ? "alarm" : "time-outline"} tone={tone} size={18} />
      <AppText variant="heading" tone={tone} style={styles.digits}>
        {formatCountdown(Math.ceil(remainingMs / SECOND_MS))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    ...layout.row,
    gap: spacing.xs,
    marginRight: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  digits: { fontVariant: ["tabular-nums"] },
});

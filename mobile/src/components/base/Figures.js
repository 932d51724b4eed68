import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, tones } from "../../theme/index.js";
import { AppText } from "./AppText.js";

/** Small figures side by side. Each of `statistics` is {label, value, tone}. */
export function StatisticRow({ statistics }) {
  return (
    <View style={styles.statistics}>
      {statistics.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.statistic, { backgroundColor: tones[tone ?? "neutral"].tint }]}
        >
          <AppText variant="heading" tone={tone} align="center">
            {value}
          </AppText>
          <AppText variant="caption" tone="neutral" align="center" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function DetailRow({ label, value }) {
  return (
    <View accessible style={styles.detail}>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="bodyStrong" align="right" style={styles.detailValue}>
        {value}
      </AppText>
    </View>
  );
}

/** `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, label, tone = "primary" }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.progress, { width: `${percent}%`, backgroundColor: tones[tone].color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: "row", gap: spacing.sm },
  statistic: { flex: 1, paddingVertical: spacing.sm, paddingHorizontal: spacing.xs, borderRadius: radii.control },
  detail: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.lg },
  detailValue: { flexGrow: 1, maxWidth: "100%" },
  track: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.border, overflow: "hidden" },
  progress: { height: "100%", borderRadius: radii.pill },
});

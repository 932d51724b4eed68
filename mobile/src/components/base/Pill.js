import { StyleSheet, View } from "react-native";
import { layout, radii, spacing, tones } from "../../theme/index.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";

const MAX_BADGE_COUNT = 99;

export function Pill({ label, icon, tone = "neutral", style }) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }, style]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <AppText variant="captionStrong" tone={tone} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

export function formatBadgeCount(count) {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** Renders nothing for a `count` of 0. */
export function CountBadge({ count, tone = "primary", style }) {
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].color }, style]}>
      <AppText variant="captionStrong" tone="inverse">
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...layout.row,
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  badge: { minWidth: 18, paddingHorizontal: spacing.xs, borderRadius: radii.pill, alignItems: "center" },
});

import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, layout, radii, spacing, tones, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { CountBadge } from "./Pill.js";
import { Touchable } from "./Touchable.js";

function getVariantStyle(variant, tone) {
  return {
    solid: { backgroundColor: tones[tone].color },
    tinted: { backgroundColor: tones[tone].tint },
    outlined: styles.outlined,
    text: null,
  }[variant];
}

/** `variant` is solid, tinted, outlined or text. A loading button cannot be pressed. */
export function Button({
  label,
  icon,
  variant = "solid",
  tone = "primary",
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...props
}) {
  const contentTone = variant === "solid" ? "inverse" : tone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, isCompact && styles.compact, getVariantStyle(variant, tone), style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={tones[contentTone].color} />}
      {!isLoading && icon && <Icon name={icon} tone={contentTone} />}
      <AppText variant="bodyStrong" tone={contentTone} align="center" style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** `label` is read by screen readers. */
export function IconButton({ icon, label, tone = "neutral", isTinted = false, badgeCount = 0, style, ...props }) {
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      style={[styles.iconButton, isTinted && { backgroundColor: tones[tone].tint }, style]}
      {...props}
    >
      <Icon name={icon} tone={tone} size={24} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    justifyContent: "center",
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.md, gap: spacing.xs },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.controlBorder },
  iconButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  badge: { position: "absolute", top: 2, right: 0 },
});

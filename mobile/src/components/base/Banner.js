import { StyleSheet, View } from "react-native";
import { layout, radii, spacing, tones } from "../../theme/index.js";
import { AppText } from "./AppText.js";
import { Button } from "./Button.js";
import { Icon } from "./Icon.js";

const ICONS_BY_TONE = {
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  error: "alert-circle-outline",
};

export function Banner({ text, tone = "primary", icon, actionLabel, onAction, style }) {
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: tones[tone].tint }, style]}>
      <Icon name={icon ?? ICONS_BY_TONE[tone] ?? "information-circle-outline"} tone={tone} />
      <AppText variant="secondary" tone={tone} style={styles.text}>
        {text}
      </AppText>
      {onAction && (
        <Button label={actionLabel} variant="text" tone={tone} isCompact onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...layout.row, paddingHorizontal: spacing.md, borderRadius: radii.control },
  text: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: "40%", marginRight: -spacing.md },
});

import { StyleSheet } from "react-native";
import { spacing, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, Icon, Touchable } from "../base/index.js";

/** An icon above a short `caption`. `label` is what a screen reader says. */
export function ToolButton({ icon, caption, label = caption, tone = "primary", style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} tone={tone} size={22} />
      <AppText variant="captionStrong" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
  },
});

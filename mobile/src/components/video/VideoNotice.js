import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme/index.js";
import { AppText, Button, Icon } from "../base/index.js";

/** Covers a video with its state. Without `icon`, it shows a spinner. `isCompact` leaves the action or the title. */
export function VideoNotice({ icon, title, message, actionLabel, onAction, isCompact = false }) {
  const button = onAction && <Button label={actionLabel} variant="tinted" isCompact onPress={onAction} />;
  const compactContent = button ?? (
    <AppText variant="captionStrong" tone="inverse" align="center" maxFontSizeMultiplier={1.2}>
      {title}
    </AppText>
  );
  const fullContent = (
    <>
      {icon ? <Icon name={icon} tone="inverse" size={28} /> : <ActivityIndicator color={colors.textInverse} />}
      <AppText variant="bodyStrong" tone="inverse" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText variant="secondary" tone="inverse" align="center">
          {message}
        </AppText>
      )}
      {button}
    </>
  );
  return (
    <View aria-live="polite" style={[StyleSheet.absoluteFill, styles.notice]}>
      {isCompact ? compactContent : fullContent}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.scrim,
  },
});

import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useAdapters } from "../../hooks/useApp.js";
import { layout, spacing, tones, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, Icon, Touchable } from "../base/index.js";

/**
 * Vibrates once, because the teacher may be facing the board. The whole alert is its button, so that two fit side by
 * side and take only one row from the queue.
 */
export function ClassAlert({ tone, icon, text, actionLabel, onAction }) {
  const { haptics } = useAdapters();
  useEffect(() => {
    haptics.notificationAsync("error");
  }, [haptics]);

  const Container = onAction ? Touchable : View;
  return (
    <Container aria-live="polite" onPress={onAction} style={[styles.alert, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="secondary" tone={tone} maxFontSizeMultiplier={1.2} style={layout.shrink}>
          {text}
        </AppText>
        {onAction && (
          <AppText variant="secondary" tone="primary" maxFontSizeMultiplier={1.2} style={styles.action}>
            {actionLabel}
          </AppText>
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  alert: { ...layout.row, flex: 1, minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.sm, paddingVertical: 2 },
  texts: { flex: 1, flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.xl },
  action: { fontWeight: "600" },
});

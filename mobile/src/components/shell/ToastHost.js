import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useAccountInstance } from "../../hooks/useAccount.js";
import { createToastStore } from "../../store/toast.store.js";
import { colors, radii, spacing } from "../../theme/index.js";
import { AppText } from "../base/index.js";

const TOAST_DURATION_MS = 4000;

/** Shows the current toast at the top, where neither the keyboard nor the main action is. */
export function ToastHost() {
  const { toast, hideToast } = useStore(useAccountInstance(createToastStore));
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  return (
    toast && (
      <View style={[styles.host, { top: insets.top + spacing.sm }]}>
        <AppText tone="inverse" style={styles.toast}>
          {toast.text}
        </AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: spacing.lg, right: spacing.lg, alignItems: "center", pointerEvents: "none" },
  toast: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    overflow: "hidden",
    backgroundColor: colors.text,
  },
});

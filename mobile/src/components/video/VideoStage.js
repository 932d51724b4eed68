import { Portal } from "@gorhom/portal";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useHardwareBack } from "../../hooks/useHardwareBack.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, spacing } from "../../theme/index.js";
import { IconButton } from "../base/index.js";

const ASPECT_RATIOS = { landscape: 16 / 9, portrait: 9 / 16 };
const MAX_WINDOW_HEIGHT_FRACTION = 0.45;

/** Turns a landscape video sideways in an upright window, so that it fills a phone whose rotation is locked. */
function FullScreenFrame({ orientation, onClose, children }) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - 2 * Math.max(insets.left, insets.right);
  const height = window.height - 2 * Math.max(insets.top, insets.bottom);
  const isRotated = orientation === "landscape" && height > width;
  const frameStyle = isRotated ? { width: height, height: width, transform: [{ rotate: "90deg" }] } : { width, height };
  useHardwareBack(onClose);
  // On iOS a Modal would cover the invitation to speak, or keep it from appearing.
  return (
    <Portal>
      <View aria-modal style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <StatusBar style="light" />
        <View style={frameStyle}>{children}</View>
      </View>
    </Portal>
  );
}

/**
 * The box of a live video, shaped by its `orientation`. Full screen is the app's own: expo-video's pauses JavaScript
 * on Android, where a student would then miss an invitation to speak. `controls` are left out of full screen.
 */
export function VideoStage({ orientation, height, allowsFullScreen, controls, children }) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const isFocused = useIsFocused();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const closeFullScreen = () => setIsFullScreen(false);
  if (isFullScreen && !(allowsFullScreen && isFocused)) {
    closeFullScreen();
  }

  if (isFullScreen) {
    return (
      <FullScreenFrame orientation={orientation} onClose={closeFullScreen}>
        {children}
        <IconButton
          icon="contract-outline"
          label={t("video.exitFullScreen")}
          tone="inverse"
          isTinted
          onPress={closeFullScreen}
          style={styles.button}
        />
      </FullScreenFrame>
    );
  }
  const defaultHeight = Math.min(window.width / ASPECT_RATIOS[orientation], window.height * MAX_WINDOW_HEIGHT_FRACTION);
  return (
    <View style={[styles.stage, { height: height ?? defaultHeight }]}>
      {children}
      {controls}
      {allowsFullScreen && (
        <IconButton
          icon="expand-outline"
          label={t("video.fullScreen")}
          tone="inverse"
          isTinted
          onPress={() => setIsFullScreen(true)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { backgroundColor: colors.mediaBackground },
  backdrop: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.mediaBackground },
  button: { position: "absolute", right: spacing.sm, bottom: spacing.sm },
});

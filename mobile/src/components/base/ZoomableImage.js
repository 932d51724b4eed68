import { Zoomable } from "@likashefqet/react-native-image-zoom";
import { useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing } from "../../theme/index.js";
import { IconButton } from "./Button.js";
import { Icon } from "./Icon.js";
import { RemoteImage } from "./RemoteImage.js";
import { Touchable } from "./Touchable.js";

function ImageViewer({ url, label, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal animationType="fade" onRequestClose={onClose} supportedOrientations={["portrait", "landscape"]}>
      {/* A Modal is a separate native root on Android, so it needs its own gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <Zoomable isDoubleTapEnabled style={layout.fill}>
          <RemoteImage url={url} label={label} contentFit="contain" style={layout.fill} />
        </Zoomable>
        <IconButton
          icon="close"
          label={t("common.close")}
          tone="inverse"
          isTinted
          onPress={onClose}
          style={[styles.closeButton, { top: insets.top + spacing.sm }]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

/** An image that opens full screen, with pinch and double-tap zoom. */
export function ZoomableImage({ url, label, contentFit = "contain", style }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)} style={[styles.preview, style]}>
        <RemoteImage url={url} contentFit={contentFit} style={layout.fill} />
        <View style={styles.zoomHint}>
          <Icon name="expand-outline" tone="inverse" size={16} />
        </View>
      </Touchable>
      {isOpen && <ImageViewer url={url} label={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: 200, borderRadius: radii.control, overflow: "hidden", backgroundColor: colors.surfaceMuted },
  zoomHint: {
    position: "absolute",
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  viewer: { flex: 1, backgroundColor: colors.mediaBackground },
  closeButton: { position: "absolute", right: spacing.lg },
});

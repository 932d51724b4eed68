import { Portal } from "@gorhom/portal";
import { Zoomable } from "@likashefqet/react-native-image-zoom";
import { useIsFocused } from "expo-router";
import { useState } from "react";
import { ActivityIndicator, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useHardwareBack } from "../../hooks/useHardwareBack.js";
import { useSocketEvent } from "../../hooks/useSocketEvent.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing } from "../../theme/index.js";
import { AppText } from "./AppText.js";
import { IconButton } from "./Button.js";
import { Icon } from "./Icon.js";
import { RemoteImage } from "./RemoteImage.js";
import { Touchable } from "./Touchable.js";

/** It is in the Portal, because a Modal would hide a sheet that opens later, such as an invitation to speak. */
function ImageViewer({ url, label, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);
  return (
    <Portal>
      <View aria-modal style={[StyleSheet.absoluteFill, styles.viewer]}>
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
      </View>
    </Portal>
  );
}

function ImageFailure({ label, isThumbnail, onRetry, style }) {
  const { t } = useTranslation();
  useSocketEvent("connection:open", onRetry);
  return (
    <Touchable
      aria-label={`${label}. ${t("attachments.imageFailed")}`}
      onPress={onRetry}
      style={[styles.preview, styles.failure, style]}
    >
      <Icon name="refresh-outline" tone="error" size={24} />
      {!isThumbnail && (
        <AppText variant="captionStrong" tone="error" align="center">
          {t("attachments.imageFailed")}
        </AppText>
      )}
    </Touchable>
  );
}

/** Opens `url` full screen, for an image whose own tap does something else. */
export function ZoomButton({ url, label, style }) {
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="expand-outline" label={label} onPress={() => setIsOpen(true)} style={style} />
      {isOpen && isFocused && <ImageViewer url={url} label={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** An image that opens full screen, with pinch and double-tap zoom. One that fails to load says so, and retries. */
export function ZoomableImage({ url, label, contentFit = "contain", showsZoomHint = true, style }) {
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);
  // A cached URL may have expired; its refreshed replacement then loads without a tap.
  const [failedUrl, setFailedUrl] = useState(null);

  function openViewer() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  if (failedUrl === url) {
    return <ImageFailure label={label} isThumbnail={!showsZoomHint} onRetry={() => setFailedUrl(null)} style={style} />;
  }
  return (
    <>
      <Touchable aria-label={label} onPress={openViewer} style={[styles.preview, style]}>
        {!isLoaded && <ActivityIndicator aria-hidden color={colors.textCaption} style={StyleSheet.absoluteFill} />}
        <RemoteImage
          testID="photo-preview"
          url={url}
          contentFit={contentFit}
          onLoad={() => setIsLoaded(true)}
          onError={() => setFailedUrl(url)}
          style={layout.fill}
        />
        {showsZoomHint && (
          <View style={styles.zoomHint}>
            <Icon name="expand-outline" tone="inverse" size={16} />
          </View>
        )}
      </Touchable>
      {isOpen && isFocused && <ImageViewer url={url} label={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: 200, borderRadius: radii.control, overflow: "hidden", backgroundColor: colors.surfaceMuted },
  failure: { alignItems: "center", justifyContent: "center", gap: spacing.xs, padding: spacing.sm },
  zoomHint: {
    position: "absolute",
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  viewer: { backgroundColor: colors.mediaBackground },
  closeButton: { position: "absolute", right: spacing.lg },
});

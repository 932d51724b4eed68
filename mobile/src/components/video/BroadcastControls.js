import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useToast } from "../../hooks/useToast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, radii, spacing } from "../../theme/index.js";
import { AppText, Icon, Touchable } from "../base/index.js";
import { LaptopSheet } from "./LaptopSheet.js";

/** `caption` is the short visible text, and `label` the action as a screen reader says it. */
function Control({ icon, caption, label, isOff = false, ...props }) {
  return (
    <Touchable aria-label={label} style={styles.control} {...props}>
      <View style={[styles.circle, isOff && styles.offCircle]}>
        <Icon name={icon} tone="inverse" size={22} />
      </View>
      <AppText variant="caption" tone="inverse" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {caption}
      </AppText>
    </Touchable>
  );
}

export function BroadcastControls({ broadcast }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isLaptopSheetOpen, setIsLaptopSheetOpen] = useState(false);
  const { media, camera, isMuted, isCameraOn } = broadcast;
  return (
    <View style={styles.controls}>
      <Control
        icon={isMuted ? "mic-off" : "mic-outline"}
        caption={t(isMuted ? "video.muted" : "video.microphone")}
        label={t(isMuted ? "video.turnMicrophoneOn" : "video.turnMicrophoneOff")}
        isOff={isMuted}
        onPress={broadcast.toggleMute}
      />
      <Control
        icon={isCameraOn ? "videocam-outline" : "videocam-off"}
        caption={t("video.camera")}
        label={t(isCameraOn ? "video.turnCameraOff" : "video.turnCameraOn")}
        isOff={!isCameraOn}
        onPress={broadcast.toggleCamera}
      />
      <Control
        icon="camera-reverse-outline"
        caption={t("video.flip")}
        label={t("video.flipCamera")}
        disabled={camera.status !== "open"}
        onPress={() => camera.flipCamera().catch(() => showToast(t("video.flipFailed")))}
      />
      <Control
        icon="laptop-outline"
        caption={t("video.laptop")}
        label={t("video.useLaptop")}
        onPress={() => setIsLaptopSheetOpen(true)}
      />
      <LaptopSheet isOpen={isLaptopSheetOpen} rtmpUrl={media.rtmpUrl} onClose={() => setIsLaptopSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", justifyContent: "space-evenly", paddingVertical: spacing.sm },
  control: { minWidth: 54, alignItems: "center", gap: 2 },
  circle: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  offCircle: { backgroundColor: colors.live },
});

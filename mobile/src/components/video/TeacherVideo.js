import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useAdapters } from "../../hooks/useApp.js";
import { useKeepAwake } from "../../hooks/useKeepAwake.js";
import { useTeacherBroadcast } from "../../hooks/video/useTeacherBroadcast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, spacing } from "../../theme/index.js";
import { Banner, Pill } from "../base/index.js";
import { BroadcastControls } from "./BroadcastControls.js";
import { LaptopSheet } from "./LaptopSheet.js";
import { VideoNotice } from "./VideoNotice.js";

const PREVIEW_HEIGHT_FRACTION = 0.4;
// The hand queue needs the rest of the window.
const LIVE_HEIGHT_FRACTION = 0.24;
const MIN_STAGE_HEIGHT = 144;
const STATUS_TONES = {
  preview: "neutral",
  waiting: "neutral",
  live: "success",
  reconnecting: "warning",
  offline: "error",
  unavailable: "error",
};

/** `deviceName` is "camera" or "microphone". */
function DeviceProblemBanner({ deviceName, device }) {
  const { t } = useTranslation();
  const { openSettings } = useAdapters();
  if (device.status === "denied") {
    return (
      <Banner
        tone="warning"
        text={t(`video.denied.${deviceName}`)}
        actionLabel={t("common.settings")}
        onAction={openSettings}
        style={styles.banner}
      />
    );
  }
  if (device.status === "failed") {
    return (
      <Banner
        tone="warning"
        text={t(`video.failed.${deviceName}`)}
        actionLabel={t("common.retry")}
        onAction={device.reopenDevice}
        style={styles.banner}
      />
    );
  }
  return null;
}

function CameraPreview({ broadcast: { camera, status } }) {
  const { t } = useTranslation();
  const { StreamView } = useAdapters();
  return (
    <View style={layout.fill}>
      {camera.stream && <StreamView stream={camera.stream} mirror={camera.isFrontCamera} style={layout.fill} />}
      {!camera.stream && camera.status !== "opening" && (
        <VideoNotice icon="videocam-off-outline" title={t("video.cameraOff")} />
      )}
      <View aria-live="polite" style={styles.status}>
        <Pill label={t(`video.broadcastStatus.${status}`)} tone={STATUS_TONES[status]} />
      </View>
    </View>
  );
}

/** The teacher's camera and its controls: a private preview until `isLive`, and then the broadcast. */
export function TeacherVideo({ sessionId, isLive }) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const broadcast = useTeacherBroadcast(sessionId, isLive);
  const [isLaptopSheetOpen, setIsLaptopSheetOpen] = useState(false);
  useKeepAwake();

  if (!broadcast.isPhoneSource) {
    const isInterrupted = !["waiting", "live"].includes(broadcast.status);
    return (
      <Banner
        tone={isInterrupted ? "warning" : "primary"}
        icon="laptop-outline"
        text={t(isInterrupted ? "video.otherDeviceStopped" : "video.otherDeviceSending")}
        actionLabel={t("video.useThisPhone")}
        onAction={broadcast.switchToPhone}
        style={styles.banner}
      />
    );
  }
  const height = Math.max(MIN_STAGE_HEIGHT, window.height * (isLive ? LIVE_HEIGHT_FRACTION : PREVIEW_HEIGHT_FRACTION));
  return (
    <View>
      <View style={[styles.stage, { height }]}>
        <CameraPreview broadcast={broadcast} />
        <BroadcastControls broadcast={broadcast} onOpenLaptopSetup={() => setIsLaptopSheetOpen(true)} />
      </View>
      <DeviceProblemBanner deviceName="microphone" device={broadcast.microphone} />
      <DeviceProblemBanner deviceName="camera" device={broadcast.camera} />
      <LaptopSheet isOpen={isLaptopSheetOpen} rtmpUrl={broadcast.rtmpUrl} onClose={() => setIsLaptopSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexDirection: "row", backgroundColor: colors.mediaBackground },
  status: { position: "absolute", left: spacing.sm, right: spacing.sm, bottom: spacing.sm, alignItems: "center" },
  banner: { borderRadius: 0, paddingHorizontal: spacing.lg },
});

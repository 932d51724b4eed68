import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useAdapters } from "../../hooks/useApp.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useKeepAwake } from "../../hooks/useKeepAwake.js";
import { useTeacherBroadcast } from "../../hooks/video/useTeacherBroadcast.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, spacing, TOUCH_TARGET_SIZE } from "../../theme/index.js";
import { AppText, Button, Icon, Pill, Touchable } from "../base/index.js";
import { BroadcastControls } from "./BroadcastControls.js";
import { BroadcastBanner, BroadcastWarnings } from "./BroadcastWarnings.js";
import { LivePlayer } from "./LivePlayer.js";
import { VideoNotice } from "./VideoNotice.js";

const ENLARGED_HEIGHT_FRACTION = 0.32;
const MIN_ENLARGED_HEIGHT = 160;
// The hand queue needs the rest of the window.
const THUMBNAIL_HEIGHT = 96;
const STATUS_TONES = {
  preview: "neutral",
  waiting: "neutral",
  live: "success",
  reconnecting: "warning",
  offline: "error",
  unavailable: "error",
};
const NO_PICTURE_TEXT_KEYS = { loading: "video.loading", offline: "common.offline", unavailable: "video.unavailable" };

function CameraPreview({ broadcast: { camera, status }, height, isThumbnail }) {
  const { t } = useTranslation();
  const { StreamView } = useAdapters();
  return (
    <View style={{ height }}>
      {camera.stream && <StreamView stream={camera.stream} mirror={camera.isFrontCamera} style={layout.fill} />}
      {!camera.stream && camera.status !== "opening" && (
        <VideoNotice icon="videocam-off-outline" title={t("video.cameraOff")} isCompact={isThumbnail} />
      )}
      <View aria-live="polite" style={styles.status}>
        <Pill label={t(`video.broadcastStatus.${status}`)} tone={STATUS_TONES[status]} />
      </View>
    </View>
  );
}

/** A colleague's lesson. Without one there is no player, whose release would reset the audio session on iOS. */
function LessonView({ sessionId, media, height, isThumbnail }) {
  const { t } = useTranslation();
  if (media.publisherUserId) {
    return <LivePlayer sessionId={sessionId} media={media} thumbnailHeight={isThumbnail ? height : undefined} />;
  }
  return (
    <View style={{ height }}>
      <VideoNotice title={t(NO_PICTURE_TEXT_KEYS[media.streamStatus] ?? "video.nobodyOnAir")} isCompact />
    </View>
  );
}

function GoOnAirControls({ broadcast: { media, goOnAir } }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  async function confirmTakeover() {
    const takeover = {
      title: t("video.takeOverTitle"),
      message: t("video.takeOverMessage"),
      confirmLabel: t("video.goOnAir"),
    };
    if (!media.publisherUserId || (await requestConfirmation(takeover))) {
      goOnAir();
    }
  }

  return (
    <View style={styles.goOnAir}>
      <AppText variant="caption" tone="inverse" align="center" maxFontSizeMultiplier={1.2}>
        {t("video.notOnAir")}
      </AppText>
      <Button
        label={t("video.goOnAir")}
        icon="videocam"
        isCompact
        disabled={!media.whipUrl}
        onPress={confirmTakeover}
      />
    </View>
  );
}

/** The picture and its controls. In a live class it is a thumbnail beside them until the teacher enlarges it. */
function TeacherStage({ sessionId, isLive, broadcast }) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  // In a landscape window the video has a column of its own.
  const isResizable = isLive && window.height >= window.width;
  const isThumbnail = isResizable && !isEnlarged;
  const enlargedHeight = Math.max(MIN_ENLARGED_HEIGHT, window.height * ENLARGED_HEIGHT_FRACTION);
  const height = isThumbnail ? THUMBNAIL_HEIGHT : enlargedHeight;
  const isWatching = broadcast.mode === "watching";

  return (
    <View style={[styles.stage, isThumbnail && styles.thumbnailStage]}>
      <View style={isThumbnail && layout.fill}>
        {isWatching ? (
          <LessonView sessionId={sessionId} media={broadcast.media} height={height} isThumbnail={isThumbnail} />
        ) : (
          <CameraPreview broadcast={broadcast} height={height} isThumbnail={isThumbnail} />
        )}
        {isResizable && (
          <Touchable
            aria-label={t(isEnlarged ? "video.shrink" : "video.enlarge")}
            onPress={() => setIsEnlarged(!isEnlarged)}
            style={styles.resizeButton}
          >
            <View style={styles.resizeIcon}>
              <Icon name={isEnlarged ? "chevron-up" : "chevron-down"} tone="inverse" size={18} />
            </View>
          </Touchable>
        )}
      </View>
      {isWatching ? <GoOnAirControls broadcast={broadcast} /> : <BroadcastControls broadcast={broadcast} />}
    </View>
  );
}

/**
 * The teacher's camera and its controls: a private preview until `isLive`. This phone then goes on air only if it
 * `hasStartedClass` or its teacher taps Go on air, and otherwise plays the lesson.
 */
export function TeacherVideo({ sessionId, isLive, hasStartedClass = false }) {
  const { t } = useTranslation();
  const broadcast = useTeacherBroadcast(sessionId, { isLive, hasStartedClass });
  // incall-manager clears the keep-awake flag at the end of a call.
  useKeepAwake(broadcast.mode);
  const isInterrupted = !["waiting", "live"].includes(broadcast.status);

  return (
    <View>
      {broadcast.mode === "otherDevice" ? (
        <BroadcastBanner
          tone={isInterrupted ? "warning" : "primary"}
          icon="laptop-outline"
          text={t(isInterrupted ? "video.otherDeviceStopped" : "video.otherDeviceSending")}
          actionLabel={t("video.useThisPhone")}
          onAction={broadcast.goOnAir}
        />
      ) : (
        <TeacherStage sessionId={sessionId} isLive={isLive} broadcast={broadcast} />
      )}
      <BroadcastWarnings broadcast={broadcast} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { backgroundColor: colors.mediaBackground },
  thumbnailStage: { flexDirection: "row", alignItems: "center" },
  resizeButton: { position: "absolute", width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, padding: spacing.xs },
  resizeIcon: { alignSelf: "flex-start", padding: 3, borderRadius: radii.pill, backgroundColor: colors.scrim },
  status: { position: "absolute", left: spacing.xs, right: spacing.xs, bottom: spacing.sm, alignItems: "center" },
  goOnAir: { width: 188, alignSelf: "center", gap: spacing.xs, padding: spacing.sm },
});

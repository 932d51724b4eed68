import { useTranslation } from "../../hooks/useTranslation.js";
import { useUser } from "../../hooks/useAccount.js";
import { VideoNotice } from "./VideoNotice.js";

function describeStream(t, { streamStatus }, role) {
  switch (streamStatus) {
    case "offline":
      return { icon: "cloud-offline-outline", title: t("common.offline"), message: t("video.resumesWhenOnline") };
    case "unavailable":
      return {
        icon: "videocam-off-outline",
        title: t("video.unavailable"),
        message: role === "student" && t("video.handsStillWork"),
      };
    case "waiting":
      return { icon: "hourglass-outline", title: t("video.waitingForTeacher") };
    case "reconnecting":
      return { title: t("video.teacherReconnecting"), message: t("video.stayOnScreen") };
    default:
      return null;
  }
}

function describePlayback(t, media, playbackState, onResume) {
  if (playbackState === "loading") {
    return { title: t("video.loading") };
  }
  if (playbackState === "paused") {
    return { icon: "pause-outline", title: t("video.paused"), actionLabel: t("video.play"), onAction: onResume };
  }
  if (media.isOverloaded) {
    return { icon: "volume-high-outline", title: t("video.soundOnly"), message: t("video.pictureWillReturn") };
  }
  const isCameraOff = media.publisherId !== null && !media.isCameraOn;
  if (isCameraOff || playbackState === "audioOnly") {
    return {
      icon: "volume-high-outline",
      title: t(isCameraOff ? "video.teacherCameraOff" : "video.soundOnlyWhileSpeaking"),
    };
  }
  return null;
}

/**
 * Tells a viewer why there is no picture, and renders nothing when there is one.
 * `playbackState` is "loading", "playing", "paused" or "audioOnly".
 */
export function StreamNotice({ media, playbackState, isCompact, onResume }) {
  const { t } = useTranslation();
  const notice = describeStream(t, media, useUser().role) ?? describePlayback(t, media, playbackState, onResume);
  return notice && <VideoNotice {...notice} isCompact={isCompact} />;
}

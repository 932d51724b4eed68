import { useTranslation } from "../../hooks/useTranslation.js";
import { useUser } from "../../hooks/useAccount.js";
import { VideoNotice } from "./VideoNotice.js";

/** Tells a viewer why there is no picture, and renders nothing when there is one. */
export function StreamNotice({ media, isPlayable }) {
  const { t } = useTranslation();
  const handsMessage = useUser().role === "student" ? t("video.handsStillWork") : null;
  switch (media.streamStatus) {
    case "offline":
      return (
        <VideoNotice icon="cloud-offline-outline" title={t("common.offline")} message={t("video.resumesWhenOnline")} />
      );
    case "unavailable":
      return <VideoNotice icon="videocam-off-outline" title={t("video.unavailable")} message={handsMessage} />;
    case "waiting":
      return <VideoNotice icon="hourglass-outline" title={t("video.waitingForTeacher")} />;
    case "reconnecting":
      return <VideoNotice title={t("video.teacherReconnecting")} message={t("video.stayOnScreen")} />;
  }
  if (!isPlayable) {
    return <VideoNotice title={t("video.loading")} />;
  }
  const isCameraOff = media.publisherId !== null && !media.isCameraOn;
  return isCameraOff ? <VideoNotice icon="volume-high-outline" title={t("video.teacherCameraOff")} /> : null;
}

import { StyleSheet } from "react-native";
import { useAdapters } from "../../hooks/useApp.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { spacing } from "../../theme/index.js";
import { Banner } from "../base/index.js";

export function BroadcastBanner(props) {
  return <Banner tone="warning" style={styles.banner} {...props} />;
}

/** `deviceName` is "camera" or "microphone". */
function DeviceProblemBanner({ deviceName, device }) {
  const { t } = useTranslation();
  const { openSettings } = useAdapters();
  if (device.status === "denied") {
    return (
      <BroadcastBanner
        text={t(`video.denied.${deviceName}`)}
        actionLabel={t("common.settings")}
        onAction={openSettings}
      />
    );
  }
  if (device.status === "failed") {
    return (
      <BroadcastBanner
        text={t(`video.failed.${deviceName}`)}
        actionLabel={t("common.retry")}
        onAction={device.reopenDevice}
      />
    );
  }
  return null;
}

/** What keeps the class from seeing, hearing or later replaying the teacher. */
export function BroadcastWarnings({ broadcast: { media, microphone, camera } }) {
  const { t } = useTranslation();
  return (
    <>
      <DeviceProblemBanner deviceName="microphone" device={microphone} />
      <DeviceProblemBanner deviceName="camera" device={camera} />
      {media.isOverloaded && <BroadcastBanner text={t("video.serverOverloaded")} />}
      {media.isDiskFull && <BroadcastBanner text={t("video.notRecording")} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, paddingHorizontal: spacing.lg },
});

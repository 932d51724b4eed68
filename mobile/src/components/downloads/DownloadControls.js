import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useDownload, useDownloadActions, useSizeFormat, useWrittenBytes } from "../../hooks/video/useDownloads.js";
import { layout, spacing } from "../../theme/index.js";
import { AppText, Banner, Button, ProgressBar } from "../base/index.js";

function DownloadProgress({ download, onCancel }) {
  const { t } = useTranslation();
  const formatSize = useSizeFormat();
  const writtenBytes = useWrittenBytes(download);
  const text = t("downloads.progress", { written: formatSize(writtenBytes), size: formatSize(download.sizeBytes) });
  return (
    <View style={layout.row}>
      <View style={styles.progress}>
        <AppText variant="secondary">{text}</AppText>
        <ProgressBar fraction={writtenBytes / download.sizeBytes} label={text} />
      </View>
      <Button label={t("common.cancel")} variant="text" isCompact onPress={onCancel} />
    </View>
  );
}

/** Says what is unfinished or out of date about `download`, and otherwise renders `children`. */
export function DownloadStatus({ download, currentItem, children = null }) {
  const { t } = useTranslation();
  const formatSize = useSizeFormat();
  const { startDownload, deleteDownload } = useDownloadActions();
  if (download.status === "downloading") {
    return <DownloadProgress download={download} onCancel={() => deleteDownload(download.id)} />;
  }
  if (download.revision !== currentItem.revision) {
    return (
      <Banner
        tone="warning"
        text={t("downloads.outOfDate", { size: formatSize(currentItem.sizeBytes) })}
        actionLabel={t("downloads.update")}
        onAction={() => startDownload(currentItem)}
      />
    );
  }
  if (download.status === "failed") {
    return (
      <Banner
        tone="error"
        text={t("downloads.failed")}
        actionLabel={t("common.retry")}
        onAction={() => startDownload(currentItem)}
      />
    );
  }
  return children;
}

/** The footer of a media item's own screen. */
export function DownloadControls({ item }) {
  const { t } = useTranslation();
  const formatSize = useSizeFormat();
  const download = useDownload(item.id);
  const { startDownload } = useDownloadActions();
  if (!download) {
    return (
      <Button
        label={t("downloads.download", { size: formatSize(item.sizeBytes) })}
        icon="download-outline"
        variant="tinted"
        isCompact
        onPress={() => startDownload(item)}
      />
    );
  }
  return (
    <DownloadStatus download={download} currentItem={item}>
      <Banner
        tone="success"
        text={t("downloads.saved")}
        actionLabel={t("downloads.title")}
        onAction={() => router.push("/downloads")}
      />
    </DownloadStatus>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, gap: spacing.xs },
});

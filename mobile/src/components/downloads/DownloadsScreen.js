import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useMaterial } from "../../hooks/coursework/materials.api.js";
import { useConfirmation } from "../../hooks/useConfirmation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useRecording } from "../../hooks/video/recordings.api.js";
import { useDownloadActions, useDownloads, useSizeFormat } from "../../hooks/video/useDownloads.js";
import { createMaterialItem, describeRecordingFile } from "../../services/video/mediaItems.js";
import { layout, spacing } from "../../theme/index.js";
import {
  AppText,
  Card,
  EmptyState,
  IconButton,
  IconSquare,
  Screen,
  ScrollContent,
  Skeleton,
  Touchable,
} from "../base/index.js";
import { DownloadStatus } from "./DownloadControls.js";

const ICONS_BY_KIND = { video: "play-circle-outline", pdf: "document-text-outline" };

/** `currentItem` is what the server offers now, as far as the phone knows. */
function DownloadCard({ download, currentItem, tone }) {
  const { t, formatDay } = useTranslation();
  const formatSize = useSizeFormat();
  const requestConfirmation = useConfirmation();
  const { deleteDownload } = useDownloadActions();
  const { id, kind, title, groupName, date, sizeBytes, status } = download;

  async function confirmDeletion() {
    const message = t("downloads.deleteMessage", { title });
    if (await requestConfirmation({ title: t("downloads.deleteTitle"), message, confirmLabel: t("common.delete") })) {
      deleteDownload(id);
    }
  }

  const summary = (
    <>
      <IconSquare name={ICONS_BY_KIND[kind]} tone={tone} />
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary">{[groupName, formatDay(date), formatSize(sizeBytes)].join(" · ")}</AppText>
      </View>
    </>
  );
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        {status === "complete" ? (
          <Touchable style={styles.summary} onPress={() => router.push(`/downloads/${id}`)}>
            {summary}
          </Touchable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        {status !== "downloading" && (
          <IconButton icon="trash-outline" label={t("downloads.deleteLabel", { title })} onPress={confirmDeletion} />
        )}
      </View>
      <DownloadStatus download={download} currentItem={currentItem} />
    </Card>
  );
}

function MaterialDownloadCard({ download }) {
  const { data: material } = useMaterial(download.sourceId);
  const currentItem = (material && createMaterialItem(material)) ?? download;
  return <DownloadCard download={download} currentItem={currentItem} tone="coursework" />;
}

function RecordingDownloadCard({ download }) {
  const { data: recording } = useRecording(download.sourceId);
  const currentItem = recording?.recordingUrl ? { ...download, ...describeRecordingFile(recording) } : download;
  return <DownloadCard download={download} currentItem={currentItem} tone="classes" />;
}

function DownloadList({ downloads }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      {downloads.length === 0 && (
        <EmptyState icon="download-outline" title={t("downloads.emptyTitle")} message={t("downloads.emptyMessage")} />
      )}
      {downloads.map((download) =>
        download.sourceType === "material" ? (
          <MaterialDownloadCard key={download.id} download={download} />
        ) : (
          <RecordingDownloadCard key={download.id} download={download} />
        ),
      )}
    </ScrollContent>
  );
}

export function DownloadsScreen() {
  const { t } = useTranslation();
  const formatSize = useSizeFormat();
  const downloads = useDownloads();
  const completeDownloads = downloads?.filter((download) => download.status === "complete") ?? [];
  const usedBytes = completeDownloads.reduce((total, download) => total + download.sizeBytes, 0);
  return (
    <Screen
      title={t("downloads.title")}
      subtitle={usedBytes > 0 && t("downloads.spaceUsed", { size: formatSize(usedBytes) })}
      hasOfflineBanner={false}
    >
      {downloads ? <DownloadList downloads={downloads} /> : <Skeleton />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  summary: { ...layout.row, flex: 1, gap: spacing.md },
});

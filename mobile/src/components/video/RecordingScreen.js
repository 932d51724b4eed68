import { useLocalSearchParams } from "expo-router";
import { useSession } from "../../hooks/sessions/sessions.api.js";
import { useServerMutation } from "../../hooks/useServerMutation.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { DELETE_RECORDING, useRecording } from "../../hooks/video/recordings.api.js";
import { createRecordingItem, getMediaItemId } from "../../services/video/mediaItems.js";
import { EmptyState, IconButton, Screen } from "../base/index.js";
import { DownloadControls } from "../downloads/DownloadControls.js";
import { DownloadBoundary, MediaViewer } from "../downloads/MediaViewer.js";
import { RecordingUpload } from "./RecordingUpload.js";

function DeleteRecordingButton({ sessionId }) {
  const { t } = useTranslation();
  const deletion = useServerMutation(DELETE_RECORDING, {
    confirmation: {
      title: t("recording.deleteTitle"),
      message: t("recording.deleteMessage"),
      confirmLabel: t("common.delete"),
    },
  });
  return (
    <IconButton
      icon="trash-outline"
      tone="error"
      label={t("recording.delete")}
      disabled={deletion.isPending}
      onPress={() => deletion.mutate({ sessionId })}
    />
  );
}

function MissingRecording({ isPreparing }) {
  const { t } = useTranslation();
  return isPreparing ? (
    <EmptyState
      icon="hourglass-outline"
      title={t("recording.preparingTitle")}
      message={t("recording.preparingMessage")}
    />
  ) : (
    <EmptyState
      icon="videocam-off-outline"
      tone="neutral"
      title={t("recording.noneTitle")}
      message={t("recording.noneMessage")}
    />
  );
}

/** With the route parameter `handRaiseId`, the recording opens at that question. */
export function RecordingScreen() {
  const { sessionId, handRaiseId } = useLocalSearchParams();
  const { t, formatDateTime } = useTranslation();
  const { data: session } = useSession(sessionId);
  const query = useRecording(sessionId);
  const { recordingStatus = "none", canDelete } = query.data ?? {};
  const item = recordingStatus === "ready" ? createRecordingItem(sessionId, session, query.data) : null;
  const canUpload = canDelete && session?.status === "ended";

  const footer = session && (item || canUpload) && (
    <>
      {item && <DownloadControls item={item} />}
      {canUpload && <RecordingUpload sessionId={sessionId} recording={query.data} />}
    </>
  );
  return (
    <Screen
      title={session?.title ?? t("recording.title")}
      subtitle={session && `${session.batchName} · ${formatDateTime(session.startAt)}`}
      hasOfflineBanner={false}
      headerRight={canDelete && recordingStatus !== "none" && <DeleteRecordingButton sessionId={sessionId} />}
      footer={footer}
    >
      <DownloadBoundary query={query} itemId={getMediaItemId("recording", sessionId)}>
        {() =>
          item ? (
            <MediaViewer item={item} initialHandRaiseId={handRaiseId} onRetry={query.refetch} />
          ) : (
            <MissingRecording isPreparing={recordingStatus === "preparing"} />
          )
        }
      </DownloadBoundary>
    </Screen>
  );
}

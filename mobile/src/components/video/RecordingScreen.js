import { SECOND_MS } from "@frontbench/shared/time.js";
import { useLocalSearchParams } from "expo-router";
import { useRef } from "react";
import { StyleSheet } from "react-native";
import { useUser } from "../../hooks/useAccount.js";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { AppText, EmptyState, ListRow, QueryBoundary, Screen, ScrollContent } from "../base/index.js";
import { RecordingUpload } from "./RecordingUpload.js";
import { VideoPlayer } from "./VideoPlayer.js";

const PREPARATION_POLL_INTERVAL_MS = 3 * SECOND_MS;

function RecordingContent({ sessionId, recording }) {
  const { t, formatDuration } = useTranslation();
  const playerRef = useRef(null);
  if (recording.recordingStatus === "preparing") {
    return (
      <EmptyState
        icon="hourglass-outline"
        title={t("recording.preparingTitle")}
        message={t("recording.preparingMessage")}
      />
    );
  }
  if (recording.recordingStatus === "none") {
    return (
      <EmptyState
        icon="videocam-off-outline"
        tone="neutral"
        title={t("recording.noneTitle")}
        message={t("recording.noneMessage")}
      />
    );
  }
  return (
    <>
      <VideoPlayer ref={playerRef} url={recording.recordingUrl} positionKey={`session:${sessionId}`} />
      {recording.questions.length > 0 && (
        <ScrollContent style={styles.questions}>
          {recording.questions.map(({ handRaiseId, questionText, positionSeconds }) => (
            <ListRow
              key={handRaiseId}
              icon="hand-left-outline"
              title={t("recording.jumpToQuestion")}
              subtitle={questionText}
              onPress={() => playerRef.current.seekTo(positionSeconds)}
            >
              <AppText variant="caption">
                {t("recording.position", { time: formatDuration(positionSeconds * SECOND_MS) })}
              </AppText>
            </ListRow>
          ))}
        </ScrollContent>
      )}
    </>
  );
}

export function RecordingScreen() {
  const { sessionId } = useLocalSearchParams();
  const { t, formatDateTime } = useTranslation();
  const { role } = useUser();
  const { data: session } = useApiQuery(`/sessions/${sessionId}`);
  // Nothing is cached: a recording cannot play offline, and its URL expires.
  const recordingQuery = useApiQuery(
    `/sessions/${sessionId}/recording`,
    {},
    {
      isPersisted: false,
      gcTime: 0,
      refetchInterval: ({ state }) =>
        state.data?.recordingStatus === "preparing" ? PREPARATION_POLL_INTERVAL_MS : false,
    },
  );
  const canUpload = ["teacher", "admin"].includes(role) && session?.status === "ended" && recordingQuery.isSuccess;

  return (
    <Screen
      title={session?.title ?? t("recording.title")}
      subtitle={session && `${session.batchName} · ${formatDateTime(session.startAt)}`}
      hasOfflineBanner={false}
      footer={canUpload && <RecordingUpload sessionId={sessionId} recording={recordingQuery.data} />}
    >
      <QueryBoundary query={recordingQuery}>
        {(recording) => <RecordingContent sessionId={sessionId} recording={recording} />}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  questions: { flexGrow: 0, maxHeight: "40%" },
});

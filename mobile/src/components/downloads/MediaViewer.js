import { SECOND_MS } from "@frontbench/shared/time.js";
import { useEffect, useRef } from "react";
import { useAdapters } from "../../hooks/useApp.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useDownload, useDownloads } from "../../hooks/video/useDownloads.js";
import { isTransientError } from "../../services/RequestError.js";
import { PdfViewer } from "../attachments/PdfViewer.js";
import { AppText, ListRow, QueryBoundary, ScrollContent, Skeleton } from "../base/index.js";
import { VideoPlayer } from "../video/VideoPlayer.js";

function VideoWithQuestions({ item: { url, positionKey, questions }, localUri, initialHandRaiseId, onRetry }) {
  const { t, formatDuration } = useTranslation();
  const playerRef = useRef(null);
  const initialSeconds = questions.find(({ handRaiseId }) => handRaiseId === initialHandRaiseId)?.positionSeconds;
  useEffect(() => {
    if (initialSeconds !== undefined) {
      playerRef.current.seekTo(initialSeconds);
    }
  }, [initialSeconds]);

  return (
    <VideoPlayer ref={playerRef} url={url} localUri={localUri} positionKey={positionKey} onRetry={onRetry}>
      {questions.length > 0 && (
        <ScrollContent>
          {questions.map(({ handRaiseId, questionText, positionSeconds }) => (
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
    </VideoPlayer>
  );
}

/** Shows a media item, from its download when that is complete and current. `onRetry` should refresh `item.url`. */
export function MediaViewer({ item, ...videoProps }) {
  const { files } = useAdapters();
  const downloads = useDownloads();
  const download = useDownload(item.id);
  if (downloads === null) {
    return <Skeleton />;
  }
  const isDownloaded = download?.status === "complete" && download.revision === item.revision;
  const localUri = isDownloaded ? files.getStoredFileUri(download.fileName) : null;
  return item.kind === "pdf" ? (
    <PdfViewer url={item.url} localUri={localUri} />
  ) : (
    <VideoWithQuestions key={item.revision} item={item} localUri={localUri} {...videoProps} />
  );
}

/** QueryBoundary that shows the download of `itemId` while the server cannot be reached. */
export function DownloadBoundary({ query, itemId, children }) {
  const download = useDownload(itemId);
  const isUnreachable = query.isPaused || (query.isError && isTransientError(query.error));
  if (query.data === undefined && isUnreachable && download?.status === "complete") {
    return <MediaViewer item={download} />;
  }
  return <QueryBoundary query={query}>{children}</QueryBoundary>;
}

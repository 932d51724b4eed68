// A media item is a recording, a video or a PDF, in the one shape that the viewer and the downloads use:
//   id, sourceType, sourceId   `sourceType` is "recording" or "material"
//   kind                       "video" or "pdf"
//   title, groupName, date     `groupName` is the batch or the subject
//   url, sizeBytes
//   revision                   changes when the content is replaced
//   positionKey, questions     for the player
// A download stores the item, so a change of this shape needs a migration in downloads.store.js.

export function getMediaItemId(sourceType, sourceId) {
  return `${sourceType}-${sourceId}`;
}

/** An upload's name never changes, unlike the signature of its `url`. */
export function getUrlFileName(url) {
  return url.split("?")[0].split("/").pop();
}

function identifySource(sourceType, sourceId) {
  return { id: getMediaItemId(sourceType, sourceId), sourceType, sourceId };
}

/** Compaction changes a recording's URL and size, and not its content. */
export function describeRecordingFile({ recordingUrl, fileSizeBytes, isUploaded, questions }) {
  const revision = isUploaded ? getUrlFileName(recordingUrl) : "assembled";
  return { url: recordingUrl, sizeBytes: fileSizeBytes, revision, questions };
}

/** `session` may be undefined while it loads. */
export function createRecordingItem(sessionId, session, recording) {
  return {
    ...identifySource("recording", sessionId),
    ...describeRecordingFile(recording),
    kind: "video",
    title: session?.title,
    groupName: session?.batchName,
    date: session?.startAt,
    positionKey: `session:${sessionId}`,
  };
}

/** Returns null for a note. A replaced video starts from its beginning. */
export function createMaterialItem({ id, kind, title, subject, updatedAt, fileUrl, fileSizeBytes }) {
  if (kind === "note") {
    return null;
  }
  return {
    ...identifySource("material", id),
    kind,
    title,
    groupName: subject,
    date: updatedAt,
    url: fileUrl,
    sizeBytes: fileSizeBytes,
    revision: getUrlFileName(fileUrl),
    positionKey: `material:${id}:${updatedAt}`,
    questions: [],
  };
}

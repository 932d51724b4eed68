import { SECOND_MS } from "@frontbench/shared/time.js";
import { selectStudentHands } from "../../db/queries/hands/hands.queries.js";
import {
  findRecording,
  markRecordingDeleted,
  updateRecordingUpload,
} from "../../db/queries/video/recordings.queries.js";
import { ApiError } from "../../errors.js";
import { getFileSize } from "../../storage/fileSizes.js";
import { assertSignedUrl, createFileUrl, signUrlPath } from "../../storage/signedUrls.js";
import { getUploadDirectory } from "../../storage/uploadedFiles.js";
import { getRecordingDirectory, getRecordingFileName } from "../../streaming/recordingFiles.js";
import { getRecordingPosition } from "../../streaming/recordingTimeline.js";
import { canManageSubject } from "../access.service.js";
import { publishBatchChange } from "../changes.service.js";
import { getEditableSession, getSessionWithStatus, getVisibleSession } from "../sessions/sessionAccess.service.js";
import { resolveFileUrl } from "../uploads.service.js";

const SPOKEN_QUESTION_LEAD_MS = 3 * SECOND_MS;
// A teacher marks a typed question as answered after answering it.
const TYPED_QUESTION_LEAD_MS = 30 * SECOND_MS;

/** Returns the `recordingStatus` ("none", "preparing" or "ready") and the `recordingUrl` of a session's JSON. */
export function describeRecording(context, session) {
  const recording = session.status === "ended" ? findRecording(context.database, session.id) : null;
  if (recording?.uploadFileName) {
    return { recordingStatus: "ready", recordingUrl: createFileUrl(context, recording.uploadFileName) };
  }
  if (recording?.timelineJson) {
    return {
      recordingStatus: "ready",
      recordingUrl: signUrlPath(context, `/recordings/${getRecordingFileName(session.id, recording)}`),
    };
  }
  return { recordingStatus: recording?.assembleAt ? "preparing" : "none", recordingUrl: null };
}

function getRecordingSize({ config }, sessionId, recording) {
  if (recording.uploadFileName) {
    return getFileSize(getUploadDirectory(config), recording.uploadFileName);
  }
  const fileName = recording.timelineJson ? getRecordingFileName(sessionId, recording) : null;
  return getFileSize(getRecordingDirectory(config), fileName);
}

/** A written reply is not in the recording, so its hand leads to what prompted the question. */
function estimateQuestionTime({ raisedAt, spokeAt, closedAt, replyId }) {
  if (spokeAt) {
    return spokeAt - SPOKEN_QUESTION_LEAD_MS;
  }
  return replyId ? raisedAt : Math.max(raisedAt, closedAt - TYPED_QUESTION_LEAD_MS);
}

function listOwnQuestions({ database }, user, sessionId, timeline) {
  return selectStudentHands(database, { sessionId, studentId: user.id, state: "answered" }).map((hand) => ({
    handRaiseId: hand.id,
    questionText: hand.questionText,
    positionSeconds: Math.floor(getRecordingPosition(timeline, estimateQuestionTime(hand)) / SECOND_MS),
  }));
}

function canDeleteRecording(context, user, session) {
  return canManageSubject(context, user, session.batchId, session.subject);
}

export function getRecording(context, user, sessionId) {
  const session = getVisibleSession(context, user, sessionId);
  const recording = findRecording(context.database, sessionId) ?? {};
  const { timelineJson, uploadFileName } = recording;
  const isUploaded = Boolean(uploadFileName);
  return {
    ...describeRecording(context, session),
    isUploaded,
    canDelete: canDeleteRecording(context, user, session),
    fileSizeBytes: getRecordingSize(context, sessionId, recording),
    // An uploaded video has no known relation to the class's clock.
    questions: timelineJson && !isUploaded ? listOwnQuestions(context, user, sessionId, JSON.parse(timelineJson)) : [],
  };
}

/** A null `fileUrl` removes the uploaded video, which restores the assembled recording if there is one. */
export function attachRecording(context, user, sessionId, fileUrl) {
  const session = getEditableSession(context, user, sessionId, "ended");
  const isEditableFile = (fileName) => fileName === findRecording(context.database, sessionId)?.uploadFileName;
  const fileName = resolveFileUrl(context, user, fileUrl, { fieldName: "fileUrl", kinds: ["video"], isEditableFile });
  updateRecordingUpload(context.database, sessionId, fileName);
  publishBatchChange(context, [session.batchId], ["sessions"]);
  return getRecording(context, user, sessionId);
}

/** Deletes the assembled recording and the uploaded video. An archived batch allows it, so old years can free space. */
export function deleteRecording(context, user, sessionId) {
  const session = getSessionWithStatus(context, user, sessionId, "ended");
  if (!canDeleteRecording(context, user, session)) {
    throw new ApiError(403, "FORBIDDEN", `user does not teach session.subject ${JSON.stringify(session.subject)}`);
  }
  markRecordingDeleted(context.database, sessionId, context.clock.getTime());
  publishBatchChange(context, [session.batchId], ["sessions"]);
  return getRecording(context, user, sessionId);
}

/** Checks a download's signature and returns the directory that holds `fileName`. */
export function authorizeRecordingDownload(context, fileName, signatureQuery) {
  assertSignedUrl(context, `/recordings/${fileName}`, signatureQuery);
  return getRecordingDirectory(context.config);
}

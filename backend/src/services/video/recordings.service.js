import { MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { selectStudentHands } from "../../db/queries/hands/hands.queries.js";
import {
  findRecording,
  markRecordingAssembled,
  scheduleAssembly,
  selectSessionIdsToAssemble,
  updateRecordingUpload,
} from "../../db/queries/video/recordings.queries.js";
import { assertSignedUrl, createFileUrl, signUrlPath } from "../../storage/signedUrls.js";
import {
  assembleRecording,
  deleteSegments,
  getRecordingDirectory,
  getRecordingFileName,
} from "../../streaming/recordingFiles.js";
import { getRecordingPosition } from "../../streaming/recordingTimeline.js";
import { getSessionWithStatus, getVisibleSession } from "../sessions/sessionAccess.service.js";
import { resolveFileUrl } from "../uploads.service.js";

const ASSEMBLY_RETRY_DELAY_MS = 5 * MINUTE_MS;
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
      recordingUrl: signUrlPath(context, `/recordings/${getRecordingFileName(session.id)}`),
    };
  }
  return { recordingStatus: recording?.assembleAt ? "preparing" : "none", recordingUrl: null };
}

function estimateQuestionTime({ raisedAt, spokeAt, closedAt }) {
  return spokeAt ? spokeAt - SPOKEN_QUESTION_LEAD_MS : Math.max(raisedAt, closedAt - TYPED_QUESTION_LEAD_MS);
}

function listOwnQuestions({ database }, user, sessionId, timeline) {
  return selectStudentHands(database, { sessionId, studentId: user.id, state: "answered" }).map((hand) => ({
    handRaiseId: hand.id,
    questionText: hand.questionText,
    positionSeconds: Math.floor(getRecordingPosition(timeline, estimateQuestionTime(hand)) / SECOND_MS),
  }));
}

export function getRecording(context, user, sessionId) {
  const session = getVisibleSession(context, user, sessionId);
  const { timelineJson, uploadFileName } = findRecording(context.database, sessionId) ?? {};
  const isUploaded = Boolean(uploadFileName);
  return {
    ...describeRecording(context, session),
    isUploaded,
    // An uploaded video has no known relation to the class's clock.
    questions: timelineJson && !isUploaded ? listOwnQuestions(context, user, sessionId, JSON.parse(timelineJson)) : [],
  };
}

/** A null `fileUrl` removes the uploaded video, which restores the assembled recording if there is one. */
export function attachRecording(context, user, sessionId, fileUrl) {
  getSessionWithStatus(context, user, sessionId, "ended");
  const isEditableFile = (fileName) => fileName === findRecording(context.database, sessionId)?.uploadFileName;
  const fileName = resolveFileUrl(context, user, fileUrl, { fieldName: "fileUrl", kinds: ["video"], isEditableFile });
  updateRecordingUpload(context.database, sessionId, fileName);
  return getRecording(context, user, sessionId);
}

/** Checks a download's signature and returns the directory that holds `fileName`. */
export function authorizeRecordingDownload(context, fileName, signatureQuery) {
  assertSignedUrl(context, `/recordings/${fileName}`, signatureQuery);
  return getRecordingDirectory(context.config);
}

async function finishRecording(context, sessionId) {
  const { config, database, clock, logger } = context;
  try {
    markRecordingAssembled(database, sessionId, await assembleRecording(context, sessionId));
  } catch (error) {
    logger.error({ sessionId, err: error }, "recording was not assembled; its segments are kept for a retry");
    scheduleAssembly(database, sessionId, clock.getTime() + ASSEMBLY_RETRY_DELAY_MS);
    return;
  }
  await deleteSegments(config, sessionId);
}

export async function assemblePendingRecordings(context) {
  const { database, clock, streams } = context;
  for (const sessionId of selectSessionIdsToAssemble(database, clock.getTime())) {
    if (!streams.isStopped && !streams.streamsBySessionId.has(sessionId)) {
      await finishRecording(context, sessionId);
    }
  }
}

// A media token only identifies its holder. What the holder may do is read from the database on every check.

import { findUserByTokenHash } from "../../db/queries/accounts/auth.queries.js";
import { findSpeakerHand } from "../../db/queries/hands/hands.queries.js";
import { findLiveSessionBatchId } from "../../db/queries/video/media.queries.js";
import { CHANNELS, parseMediaPath } from "../../streaming/mediaPaths.js";
import { verifyMediaToken } from "../../streaming/mediaTokens.js";
import { canViewBatch } from "../access.service.js";

const PERMITTED_CHANNELS = {
  teacher: { publish: [CHANNELS.teacher], read: [CHANNELS.studentAudio] },
  student: { publish: [CHANNELS.studentAudio], read: [CHANNELS.teacher, CHANNELS.teacherRelay] },
};

/** Returns the user of a sign-in token's hash, or null unless the session is live and in one of the user's batches. */
function findLiveSessionUser(context, sessionId, tokenHash) {
  const batchId = findLiveSessionBatchId(context.database, sessionId);
  const user = findUserByTokenHash(context.database, tokenHash, context.clock.getTime());
  return batchId && user && canViewBatch(context, user, batchId) ? user : null;
}

/** Whether a member of the session's batch may use the real-time channels: a teacher, or the student who speaks. */
export function canParticipate({ database }, user, sessionId) {
  if (user.role === "teacher") {
    return true;
  }
  const speakerHand = findSpeakerHand(database, sessionId);
  return speakerHand?.studentId === user.id && speakerHand.speakerState === "speaking";
}

export function isViewerAuthorized(context, sessionId, token) {
  const claims = verifyMediaToken(context.config, sessionId, token);
  return claims?.scope === "viewer" && findLiveSessionUser(context, sessionId, claims.subject) !== null;
}

/** Returns {sessionId, channel, scope, subject} for a MediaMTX connection, or null unless its token is valid. */
export function identifyConnection({ config }, { path, query }) {
  const mediaPath = parseMediaPath(path);
  const claims =
    mediaPath && verifyMediaToken(config, mediaPath.sessionId, new URLSearchParams(query).get("token") ?? "");
  return claims && { ...mediaPath, ...claims };
}

/** Returns the user who may hold `connection`, or null. It is {action, path, query}; `action` is "publish" or "read". */
export function findConnectionUser(context, connection) {
  const { sessionId, channel, scope, subject } = identifyConnection(context, connection) ?? {};
  const user = scope === "participant" ? findLiveSessionUser(context, sessionId, subject) : null;
  const isPermitted =
    user !== null &&
    canParticipate(context, user, sessionId) &&
    PERMITTED_CHANNELS[user.role][connection.action].includes(channel);
  return isPermitted ? user : null;
}

export function isConnectionAuthorized(context, connection) {
  const { sessionId, scope, subject } = identifyConnection(context, connection) ?? {};
  if (scope === "encoder" || scope === "ffmpeg") {
    return context.streams.streamsBySessionId.get(sessionId)?.id === subject;
  }
  return findConnectionUser(context, connection) !== null;
}

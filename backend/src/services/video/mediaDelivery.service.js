// What clients and MediaMTX request during a class: addresses, HLS, WebRTC signalling and authorization.

import { SECOND_MS } from "@frontbench/shared/time.js";
import { ApiError, createNotFoundError } from "../../errors.js";
import { buildMediaPath, CHANNELS } from "../../streaming/mediaPaths.js";
import { createMediaToken } from "../../streaming/mediaTokens.js";
import { assertValidOffer } from "../../streaming/sdpOffers.js";
import { synchronizeSessionMedia } from "./media.service.js";
import {
  canParticipate,
  identifyConnection,
  isConnectionAuthorized,
  isViewerAuthorized,
} from "./mediaAccess.service.js";
import { assertSessionStatus, getVisibleSession } from "../sessions/sessionAccess.service.js";

const APPROVAL_PERIOD_SECONDS = 4;

function createAccessError(message) {
  return new ApiError(403, "FORBIDDEN", message);
}

function throwMediaServerError(error) {
  throw new ApiError(503, "MEDIA_UNAVAILABLE", `MediaMTX request failed: ${error.cause?.code ?? error.name}`);
}

function createUserToken({ config }, user, sessionId, scope) {
  return createMediaToken(config, { sessionId, scope, subject: user.tokenHash });
}

/** Throws unless the session is visible and live and video is configured. Resolves once its paths were requested. */
async function prepareLiveSession(context, user, sessionId) {
  const session = getVisibleSession(context, user, sessionId);
  if (!context.mediaServer) {
    throw new ApiError(503, "MEDIA_NOT_CONFIGURED", "MEDIAMTX_API_URL is not set");
  }
  assertSessionStatus(session, "live");
  if (!context.streams.streamsBySessionId.has(sessionId)) {
    await synchronizeSessionMedia(context, sessionId);
  }
}

export async function getSessionMedia(context, user, sessionId) {
  await prepareLiveSession(context, user, sessionId);
  const viewerPath = `/live/${sessionId}/${createUserToken(context, user, sessionId, "viewer")}`;
  const media = {
    ...context.streams.getStreamState(sessionId),
    hlsUrl: `${viewerPath}/index.m3u8`,
    dataSaverHlsUrl: `${viewerPath}/data-saver/index.m3u8`,
  };
  if (canParticipate(context, user, sessionId)) {
    media.whipUrl = `/sessions/${sessionId}/media/whip`;
    media.whepUrl = `/sessions/${sessionId}/media/whep`;
  }
  if (user.role === "teacher") {
    const token = createUserToken(context, user, sessionId, "participant");
    media.rtmpUrl = context.mediaServer.buildRtmpUrl(buildMediaPath(sessionId, CHANNELS.teacher), token);
  }
  return media;
}

function assertViewerAuthorized(context, { sessionId, token }) {
  if (!isViewerAuthorized(context, sessionId, token)) {
    throw createAccessError("token must belong to a signed-in member of a live session's batch");
  }
}

/**
 * Returns for how many whole seconds after the current one a proxy may cache the approval, from 0 to 3. Each token has
 * its own second of the period, so that viewers who started together are not checked again together.
 */
export function approveViewer(context, { sessionId, token }) {
  assertViewerAuthorized(context, { sessionId, token });
  const phase = Math.floor(context.clock.getTime() / SECOND_MS) + Number.parseInt(token.at(-1), 16);
  return APPROVAL_PERIOD_SECONDS - 1 - (phase % APPROVAL_PERIOD_SECONDS);
}

function findAuthorizedPlaylist(context, renditionName, { sessionId, token }) {
  assertViewerAuthorized(context, { sessionId, token });
  return context.streams.streamsBySessionId.get(sessionId)?.playlists[renditionName];
}

export function getPlaylistText(context, renditionName, { sessionId, token }) {
  const text = findAuthorizedPlaylist(context, renditionName, { sessionId, token })?.text;
  if (!text) {
    throw createNotFoundError("playlist", sessionId);
  }
  return text;
}

export function getSegmentBytes(context, renditionName, { sessionId, token, sequenceNumber }) {
  const bytes = findAuthorizedPlaylist(context, renditionName, { sessionId, token })?.findSegmentBytes(
    Number(sequenceNumber),
  );
  if (!bytes) {
    throw createNotFoundError("segment", sequenceNumber);
  }
  return bytes;
}

function chooseChannel({ streams }, user, sessionId, action) {
  if (user.role === "teacher") {
    return action === "publish" ? CHANNELS.teacher : CHANNELS.studentAudio;
  }
  if (action === "publish") {
    return CHANNELS.studentAudio;
  }
  return streams.streamsBySessionId.get(sessionId)?.publisher?.isWebRtc ? CHANNELS.teacher : CHANNELS.teacherRelay;
}

function createSignallingError({ status, body }, channel) {
  switch (status) {
    case 400:
    case 406:
      return new ApiError(400, "SDP_OFFER_INVALID", `MediaMTX rejected the offer: ${body}`);
    case 404:
      return new ApiError(409, "STREAM_NOT_PUBLISHED", `channel "${channel}" has no publisher`);
    default:
      return new ApiError(503, "MEDIA_UNAVAILABLE", `MediaMTX answered the offer with status ${status}`);
  }
}

/** Forwards a WHIP (`action` "publish") or WHEP ("read") offer, and resolves with {connectionId, answer}. */
export async function openMediaConnection(context, user, sessionId, { action, offer }) {
  await prepareLiveSession(context, user, sessionId);
  if (!canParticipate(context, user, sessionId)) {
    throw createAccessError('the student must have a hand with speakerState "speaking"');
  }
  const channel = chooseChannel(context, user, sessionId, action);
  assertValidOffer(offer, channel === CHANNELS.studentAudio ? ["audio"] : ["audio", "video"]);

  const path = buildMediaPath(sessionId, channel);
  const token = createUserToken(context, user, sessionId, "participant");
  const reply = await context.mediaServer.sendOffer({ action, path, token, offer }).catch(throwMediaServerError);
  if (reply.status !== 201) {
    throw createSignallingError(reply, channel);
  }
  return { connectionId: reply.connectionId, answer: reply.body };
}

export async function closeMediaConnection(context, user, sessionId, connectionId) {
  await prepareLiveSession(context, user, sessionId);
  const connections = await context.mediaServer.listConnections().catch(throwMediaServerError);
  const connection = connections.find(({ id }) => id === connectionId);
  if (!connection || identifyConnection(context, connection)?.subject !== user.tokenHash) {
    throw createNotFoundError("connection", connectionId);
  }
  await context.mediaServer.closeConnection(connection).catch(throwMediaServerError);
}

/** Answers the hook that MediaMTX calls for every publish and read. */
export function authorizeMediaConnection(context, connection) {
  if (!isConnectionAuthorized(context, connection)) {
    throw createAccessError(`token does not permit action "${connection.action}" on this path`);
  }
  const { sessionId, scope } = identifyConnection(context, connection);
  if (scope === "encoder") {
    context.streams.streamsBySessionId.get(sessionId).handleEncoderConnected();
  }
}

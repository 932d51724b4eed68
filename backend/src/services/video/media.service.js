// Makes MediaMTX and the FFmpeg processes match the database. The same pass starts a class, enforces a mute and
// recovers from a crash of any of the three programs.

import { isDeepStrictEqual } from "node:util";
import { selectBatchUserIds } from "../../db/queries/access.queries.js";
import { findSpeakerHand } from "../../db/queries/hands/hands.queries.js";
import { selectLiveSessions } from "../../db/queries/video/media.queries.js";
import { scheduleAssembly } from "../../db/queries/video/recordings.queries.js";
import { buildMediaPath, CHANNELS, parseMediaPath } from "../../streaming/mediaPaths.js";
import { SessionStream } from "../../streaming/SessionStream.js";
import { findConnectionUser } from "./mediaAccess.service.js";

/**
 * MediaMTX authorizes a connection only when it opens, so a muted student has to be disconnected.
 * Resolves with a Map from the id of each remaining connection to its user's id.
 */
async function reconcileConnections(context) {
  const userIdsByConnectionId = new Map();
  for (const connection of await context.mediaServer.listConnections()) {
    const user = findConnectionUser(context, connection);
    if (user) {
      userIdsByConnectionId.set(connection.id, user.id);
    } else if (parseMediaPath(connection.path)) {
      await context.mediaServer.closeConnection(connection);
    }
  }
  return userIdsByConnectionId;
}

async function reconcilePaths({ mediaServer }, sessionIds, existingPaths) {
  for (const sessionId of sessionIds) {
    for (const channel of Object.values(CHANNELS)) {
      const path = buildMediaPath(sessionId, channel);
      if (!existingPaths.includes(path)) {
        await mediaServer.addPath(path, { isAlwaysAvailable: channel === CHANNELS.studentAudio });
      }
    }
  }
  for (const path of existingPaths) {
    const mediaPath = parseMediaPath(path);
    if (mediaPath && !sessionIds.includes(mediaPath.sessionId)) {
      await mediaServer.deletePath(path);
    }
  }
}

/** Resolves with {publishersByPath, userIdsByConnectionId}, or with null when MediaMTX does not answer. */
async function reconcileMediaServer(context, sessionIds) {
  const { mediaServer, streams, logger } = context;
  try {
    const publishersByPath = await mediaServer.listPaths();
    const userIdsByConnectionId = await reconcileConnections(context);
    await reconcilePaths(context, sessionIds, [...publishersByPath.keys()]);
    streams.isMediaServerReachable = true;
    return { publishersByPath, userIdsByConnectionId };
  } catch (error) {
    if (streams.isMediaServerReachable) {
      logger.warn(`MediaMTX is unavailable: ${error.cause?.code ?? error.message}`);
    }
    streams.isMediaServerReachable = false;
    return null;
  }
}

async function openStream(context, sessionId) {
  const { database, clock, streams } = context;
  const onFirstSegment = () => scheduleAssembly(database, sessionId, clock.getTime());
  const stream = new SessionStream(context, sessionId, { onFirstSegment });
  streams.compaction?.abort();
  await stream.loadPlaylists();
  streams.streamsBySessionId.set(sessionId, stream);
  return stream;
}

/** A stream whose encoder is still draining stays until a later pass. A shutdown does not wait for that. */
async function closeEndedStreams({ streams }, liveSessionIds) {
  for (const [sessionId, stream] of streams.streamsBySessionId) {
    if (!liveSessionIds.includes(sessionId) && (await stream.stopProcesses({ allowsDrain: !streams.isStopped }))) {
      streams.streamsBySessionId.delete(sessionId);
      streams.broadcastStatesBySessionId.delete(sessionId);
    }
  }
}

function broadcastChangedState({ database, connections, streams }, session) {
  const state = streams.getStreamState(session.id);
  if (!isDeepStrictEqual(state, streams.broadcastStatesBySessionId.get(session.id))) {
    streams.broadcastStatesBySessionId.set(session.id, state);
    connections.sendToUsers(selectBatchUserIds(database, session.batchId), "media:status", {
      sessionId: session.id,
      ...state,
    });
  }
}

/** MediaMTX names a path's publisher only after its first packets have arrived. */
function findPublishers(sessionId, { publishersByPath, userIdsByConnectionId }) {
  const findPublisher = (channel) => publishersByPath.get(buildMediaPath(sessionId, channel)) ?? null;
  const findUserId = (channel) => userIdsByConnectionId.get(findPublisher(channel)?.id) ?? null;
  return {
    publisher: findPublisher(CHANNELS.teacher),
    publisherUserIds: { teacher: findUserId(CHANNELS.teacher), student: findUserId(CHANNELS.studentAudio) },
  };
}

async function reconcileStream(context, session, mediaServerState) {
  const stream = context.streams.streamsBySessionId.get(session.id) ?? (await openStream(context, session.id));
  // One slow answer from MediaMTX must not stop a working encoder, so the last known publishers stand.
  const { publisher, publisherUserIds } = mediaServerState ? findPublishers(session.id, mediaServerState) : stream;
  const speakerHand = findSpeakerHand(context.database, session.id);
  await stream.updateProcesses({ publisher, publisherUserIds, speakerHandId: speakerHand?.id ?? null });
  broadcastChangedState(context, session);
}

async function reconcileMedia(context) {
  const { database, streams } = context;
  if (streams.isStopped) {
    // The paths stay, so that teachers remain connected to MediaMTX while the backend restarts.
    await closeEndedStreams(context, []);
    return;
  }
  const sessions = selectLiveSessions(database);
  if (sessions.length === 0 && streams.streamsBySessionId.size === 0) {
    return;
  }
  const sessionIds = sessions.map((session) => session.id);
  await closeEndedStreams(context, sessionIds);
  const mediaServerState = await reconcileMediaServer(context, sessionIds);
  for (const session of sessions) {
    await reconcileStream(context, session, mediaServerState);
  }
}

/** Reconciles every live session, and never rejects. `changedSessionId` names the cause in the log. */
export async function synchronizeSessionMedia(context, changedSessionId) {
  if (context.mediaServer) {
    const logFailure = (error) => context.logger.error({ changedSessionId, err: error }, "media reconciliation failed");
    await context.streams.queueReconciliation(() => reconcileMedia(context).catch(logFailure));
  }
}

export function stopSessionMedia(context) {
  context.streams.isStopped = true;
  context.streams.compaction?.abort();
  return synchronizeSessionMedia(context);
}

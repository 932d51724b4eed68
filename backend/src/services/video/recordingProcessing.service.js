// The background work on a recording's files: assembly, compaction and deletion.

import { DAY_MS, MINUTE_MS } from "@frontbench/shared/time.js";
import { findSession } from "../../db/queries/sessions/sessions.queries.js";
import { selectLiveSessions } from "../../db/queries/video/media.queries.js";
import {
  findSessionIdToCompact,
  markRecordingAssembled,
  markRecordingCompacted,
  markRecordingPurged,
  postponeAssembly,
  postponeCompaction,
  selectRecordingsToPurge,
  selectSessionIdsToAssemble,
} from "../../db/queries/video/recordings.queries.js";
import {
  assembleRecording,
  compactRecording,
  deleteRecordingFile,
  deleteSegments,
} from "../../streaming/recordingFiles.js";
import { publishBatchChange } from "../changes.service.js";

const ASSEMBLY_RETRY_DELAY_MS = 5 * MINUTE_MS;
const COMPACTION_RETRY_DELAY_MS = DAY_MS;
// As long as the longest signed URL, so that no playback or download of the original breaks.
const ORIGINAL_RETENTION_MS = DAY_MS;

async function finishRecording(context, sessionId) {
  const { database, clock, logger } = context;
  try {
    const timeline = await assembleRecording(context, sessionId);
    markRecordingAssembled(database, { sessionId, timeline, currentTime: clock.getTime() });
    publishBatchChange(context, [findSession(database, sessionId).batchId], ["sessions"]);
  } catch (error) {
    logger.error({ sessionId, err: error }, "recording was not assembled; its segments are kept for a retry");
    postponeAssembly(database, sessionId, clock.getTime() + ASSEMBLY_RETRY_DELAY_MS);
  }
}

export async function assemblePendingRecordings(context) {
  const { database, clock, streams } = context;
  for (const sessionId of selectSessionIdsToAssemble(database, clock.getTime())) {
    if (!streams.isStopped && !streams.streamsBySessionId.has(sessionId)) {
      await finishRecording(context, sessionId);
    }
  }
}

/** Compacts one recording while no class is live. A class that starts aborts it, and it is done again later. */
export async function compactNextRecording(context) {
  const { database, clock, streams, logger } = context;
  const sessionId = findSessionIdToCompact(database, clock.getTime());
  if (!sessionId || streams.isStopped || selectLiveSessions(database).length > 0) {
    return;
  }
  streams.compaction = new AbortController();
  const { signal } = streams.compaction;
  try {
    await compactRecording(context, sessionId, signal);
    const currentTime = clock.getTime();
    markRecordingCompacted(database, { sessionId, currentTime, purgeAt: currentTime + ORIGINAL_RETENTION_MS });
  } catch (error) {
    if (!signal.aborted) {
      logger.error({ sessionId, err: error }, "recording was not compacted; the original is kept for a retry");
      postponeCompaction(database, sessionId, clock.getTime() + COMPACTION_RETRY_DELAY_MS);
    }
  }
}

export async function deleteUnusedRecordingFiles({ config, database, clock, streams }) {
  for (const { sessionId, isAssembled, isCompacted, purgeAt } of selectRecordingsToPurge(database, clock.getTime())) {
    if (streams.streamsBySessionId.has(sessionId)) {
      continue;
    }
    await deleteSegments(config, sessionId);
    if (!isAssembled || isCompacted) {
      await deleteRecordingFile(config, sessionId, { isCompacted: false });
    }
    if (!isAssembled) {
      await deleteRecordingFile(config, sessionId, { isCompacted: true });
    }
    markRecordingPurged(database, sessionId, purgeAt);
  }
}

// A generated lesson: a block that accelerates across a drawn board, without sound.

import fs from "node:fs/promises";
import path from "node:path";
import { MINUTE_MS, SECOND_MS } from "@frontbench/shared/time.js";
import { markRecordingAssembled, scheduleAssembly } from "../../backend/src/db/queries/video/recordings.queries.js";
import { getSessionMedia } from "../../backend/src/services/video/mediaDelivery.service.js";
import { authenticateBearer, issueToken } from "../../backend/src/services/accounts/tokens.service.js";
import { startFfmpegProcess } from "../../backend/src/streaming/ffmpegProcess.js";
import { getRecordingDirectory, getRecordingFileName } from "../../backend/src/streaming/recordingFiles.js";

const RECORDING_DURATION_SECONDS = 30;
const LESSON_FILTER =
  "[0]format=yuv420p,loop=-1:1,setpts=N/15/TB[board];[board][1]overlay=x='70+26*pow(mod(t,5),2)':y=350";

/** `extraFilters` is appended to the picture's filter chain. */
function buildLessonArguments(extraFilters = "") {
  return [
    ...["-framerate", "15", "-i", path.join(import.meta.dirname, "board.png")],
    ..."-f lavfi -i color=0xFDE68A:size=64x48:rate=15 -f lavfi -i anullsrc=r=48000:cl=mono".split(" "),
    ...["-filter_complex", LESSON_FILTER + extraFilters],
    ..."-c:v libx264 -preset ultrafast -tune zerolatency -threads 1 -g 15 -c:a aac".split(" "),
  ];
}

/** Publishes as OBS would. The process ends when another publisher takes over or the class ends. */
export async function publishSampleLesson(context, teacher, session) {
  const user = authenticateBearer(context, `Bearer ${issueToken(context, teacher.id)}`);
  const { rtmpUrl } = await getSessionMedia(context, user, session.id);
  return startFfmpegProcess([...buildLessonArguments(",realtime"), "-f", "flv", rtmpUrl]);
}

/** Stores a time-lapse as the class's own recording: one second from each of its equal parts. */
export async function storeSampleRecording({ config, database, clock }, session) {
  const directory = getRecordingDirectory(config);
  const filePath = path.join(directory, getRecordingFileName(session.id, { isCompacted: false }));
  const outputArguments = ["-t", String(RECORDING_DURATION_SECONDS), "-movflags", "+faststart", filePath];
  await fs.mkdir(directory, { recursive: true });
  const error = await startFfmpegProcess([...buildLessonArguments(), ...outputArguments]).exited;
  if (error) {
    throw error;
  }
  const timeline = Array.from({ length: RECORDING_DURATION_SECONDS }, (_, index) => ({
    startedAt: Date.parse(session.startedAt) + (index * session.durationMin * MINUTE_MS) / RECORDING_DURATION_SECONDS,
    durationMs: SECOND_MS,
  }));
  scheduleAssembly(database, session.id, clock.getTime());
  markRecordingAssembled(database, { sessionId: session.id, timeline, currentTime: clock.getTime() });
}

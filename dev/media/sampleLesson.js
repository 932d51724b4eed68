// A generated lesson: a block that accelerates across a drawn board, without sound.

import path from "node:path";
import { getSessionMedia } from "../../backend/src/services/video/mediaDelivery.service.js";
import { attachRecording } from "../../backend/src/services/video/recordings.service.js";
import { authenticateBearer, issueToken } from "../../backend/src/services/accounts/tokens.service.js";
import { createUpload } from "../../backend/src/services/uploads.service.js";
import { getTemporaryDirectory } from "../../backend/src/storage/uploadedFiles.js";
import { startFfmpegProcess } from "../../backend/src/streaming/ffmpegProcess.js";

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

export async function attachSampleRecording(context, teacher, session) {
  const filePath = path.join(getTemporaryDirectory(context.config), "sample-lesson.mp4");
  const error = await startFfmpegProcess([...buildLessonArguments(), "-t", "30", "-movflags", "+faststart", filePath])
    .exited;
  if (error) {
    throw error;
  }
  attachRecording(context, teacher, session.id, (await createUpload(context, teacher, filePath)).url);
}

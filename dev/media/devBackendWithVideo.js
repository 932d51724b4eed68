import { synchronizeSessionMedia } from "../../backend/src/services/media.service.js";
import { startDevBackend } from "../devBackend.js";
import { findMissingMediaPrograms, prepareMediaMtx } from "./mediaMtx.js";
import { attachSampleRecording, getRtmpUrl, publishSampleLesson } from "./sampleLesson.js";

/** startDevBackend plus MediaMTX. The seeded live class shows a sample lesson, and an ended one gets its recording. */
export async function startDevBackendWithVideo({ publicHost, ...options }) {
  const missingPrograms = findMissingMediaPrograms();
  if (missingPrograms.length > 0) {
    console.warn(`Live video is off. Not found on PATH: ${missingPrograms.join(", ")}. Everything else runs.`);
    return startDevBackend(options);
  }

  const mediaMtx = await prepareMediaMtx(publicHost);
  const backend = await startDevBackend({
    ...options,
    environment: { ...options.environment, ...mediaMtx.backendEnvironment },
  });
  const { users, sessions } = backend.school;
  await attachSampleRecording(backend.context, users.teacher, sessions.ended);
  await mediaMtx.startProcess(backend.url);
  await synchronizeSessionMedia(backend.context, sessions.live.id);
  const sampleLesson = publishSampleLesson(await getRtmpUrl(backend.context, users.teacher, sessions.live));

  return {
    ...backend,
    mediaMtx,
    sampleLesson,
    async stopBackend() {
      await backend.stopBackend();
      await Promise.all([sampleLesson.stopProcess(), mediaMtx.stopProcess()]);
    },
  };
}

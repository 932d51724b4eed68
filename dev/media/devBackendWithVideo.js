import { startDevBackend } from "../devBackend.js";
import { findFreePorts, findMissingMediaPrograms, prepareMediaMtx } from "./mediaMtx.js";
import { publishSampleLesson, storeSampleRecording } from "./sampleLesson.js";

/** startDevBackend plus MediaMTX. The seeded live class shows a sample lesson, and an ended one gets its recording. */
export async function startDevBackendWithVideo({ publicHost, ...options }) {
  const missingPrograms = findMissingMediaPrograms();
  if (missingPrograms.length > 0) {
    console.warn(`Live video is off. Not found on PATH: ${missingPrograms.join(", ")}. Everything else runs.`);
    return startDevBackend(options);
  }

  const backendPort = options.environment.PORT ?? String((await findFreePorts(1))[0]);
  const mediaMtx = await prepareMediaMtx(publicHost);
  await mediaMtx.startProcess(`http://127.0.0.1:${backendPort}`);
  const environment = { ...options.environment, ...mediaMtx.backendEnvironment, PORT: backendPort };
  const backend = await startDevBackend({ ...options, environment });

  const { users, sessions } = backend.school;
  const sampleLesson = await publishSampleLesson(backend.context, users.teacher, sessions.live);
  await storeSampleRecording(backend.context, sessions.ended);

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

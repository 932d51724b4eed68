import { randomUUID } from "node:crypto";
import path from "node:path";
import { createInterface } from "node:readline";
import { SECOND_MS } from "@frontbench/shared/time.js";
import { buildEncoderArguments } from "./ffmpegArguments.js";

const PCM_BLOCK_MS = 20;

/** Writes audio at the rate of real time, and catches up after a late timer. Returns the interval timer. */
function startPcmWriter(stdin, readAudio) {
  let nextBlockTime = performance.now();
  return setInterval(() => {
    while (nextBlockTime <= performance.now()) {
      stdin.write(readAudio(PCM_BLOCK_MS));
      nextBlockTime += PCM_BLOCK_MS;
    }
  }, PCM_BLOCK_MS);
}

/**
 * Starts a run: one encoder process, whose segments share a timeline and a frame size. It returns the process, plus
 * `startTimeline`, to be called when the encoder connects to MediaMTX. That instant is time zero of the teacher's
 * tracks, so starting the student's audio there keeps the two voices aligned.
 */
export function startEncoderRun(
  { clock, startFfmpeg },
  { settings, directory, readStudentAudio, onSegment, onLogLine },
) {
  const runId = randomUUID();
  // Under `npm run dev`, Expo would take a .ts file for TypeScript and write a tsconfig.json.
  const segmentPathPattern = path.join(directory, `${runId}-%d.mpegts`);
  const encoder = startFfmpeg(buildEncoderArguments({ ...settings, segmentPathPattern }), { onLogLine });
  let timelineStartedAt = clock.getTime();
  let pcmTimer = null;

  createInterface({ input: encoder.stdout }).on("line", (line) => {
    const [fileName, startSeconds, endSeconds] = line.split(",");
    onSegment({
      runId,
      fileName,
      startedAt: timelineStartedAt + Math.round(startSeconds * SECOND_MS),
      durationMs: Math.round((endSeconds - startSeconds) * SECOND_MS),
      orientation: settings.orientation,
    });
  });

  function startTimeline() {
    if (pcmTimer === null) {
      timelineStartedAt = clock.getTime();
      pcmTimer = startPcmWriter(encoder.stdin, readStudentAudio);
      encoder.exited.then(() => clearInterval(pcmTimer));
    }
  }

  return { ...encoder, startTimeline };
}

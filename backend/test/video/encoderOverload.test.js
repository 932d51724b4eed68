import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import pino from "pino";
import { findRecording } from "../../src/db/queries/video/recordings.queries.js";
import { startStreamingClass } from "../support/media.js";

async function startLoggedClass(testContext) {
  const logEntries = [];
  const logger = pino({ level: "warn" }, { write: (line) => logEntries.push(JSON.parse(line)) });
  const videoClass = await startStreamingClass(testContext, { logger });
  const { server, session, encodeSegments } = videoClass;
  return {
    ...videoClass,
    logEntries,
    /** Encodes at half speed, so each segment adds 1 s of lag. */
    addLag: (lagSeconds) => encodeSegments(lagSeconds, { encodingMs: 2000 }),
    listRecordedDurations: () =>
      JSON.parse(findRecording(server.database, session.id).timelineJson).map((run) => run.durationMs),
  };
}

test("2 s of lag is logged", async (testContext) => {
  const { logEntries, addLag } = await startLoggedClass(testContext);

  await addLag(2);

  assert.deepEqual(
    logEntries.map(({ msg, lagMs }) => [msg, lagMs]),
    [["encoder is behind real time", 2000]],
  );
});

test("the encoder reads only audio once its lag has grown to 4 s", async (testContext) => {
  const { getEncoder, addLag } = await startLoggedClass(testContext);

  await addLag(4);

  assert.match(getEncoder().commandLine, /-allowed_media_types audio/);
});

test("the teacher is told of the overload", async (testContext) => {
  const { teacherClient, addLag } = await startLoggedClass(testContext);

  await addLag(4);

  const state = await teacherClient.waitForEvent("media:status", ({ isOverloaded }) => isOverloaded);
  assert.equal(state.isCameraOn, false);
});

test("a pause of the source is not an overload", async (testContext) => {
  const { getMedia, encodeSegments } = await startLoggedClass(testContext);

  await encodeSegments(1, { encodingMs: 9000 });
  await encodeSegments(5);

  assert.equal((await getMedia()).isOverloaded, false);
});

test("video resumes a minute after an overload", async (testContext) => {
  const { server, getEncoder, addLag } = await startLoggedClass(testContext);
  await addLag(4);

  server.clock.advanceTime(MINUTE_MS);
  await server.runJobs();

  assert.match(getEncoder().commandLine, /-allowed_media_types video\+audio/);
});

test("the backlog of an overloaded run is recorded before the audio-only run", async (testContext) => {
  const videoClass = await startLoggedClass(testContext);
  const overloadedEncoder = videoClass.getEncoder();
  await videoClass.addLag(4);

  await videoClass.writeSegment(videoClass.getEncoder());
  await videoClass.writeSegment(overloadedEncoder);
  await videoClass.writeSegment(overloadedEncoder);
  await videoClass.encodeSegments(1, { encoder: overloadedEncoder });
  await videoClass.endAndAssemble();

  assert.deepEqual(videoClass.listRecordedDurations(), [10_000, 1000]);
});

test("an encoder that is behind at the end of the class finishes its backlog", async (testContext) => {
  const { server, addLag, encodeSegments, endAndAssemble, listRecordedDurations } = await startLoggedClass(testContext);
  await addLag(3);
  await endAndAssemble();

  await encodeSegments(2);
  await server.runJobs();

  assert.deepEqual(listRecordedDurations(), [8000]);
});

test("a draining encoder is killed after 6 s without progress", async (testContext) => {
  const { server, ffmpeg, addLag, endAndAssemble } = await startLoggedClass(testContext);
  await addLag(3);
  await endAndAssemble();

  server.clock.advanceTime(6000);
  await server.runJobs();

  assert.equal(ffmpeg.runningProcesses.size, 0);
});

test("a class stays live on a disk that is down to its reserve", async (testContext) => {
  const { server, getMedia, encodeSegments } = await startLoggedClass(testContext);
  server.config.diskReserveBytes = Infinity;

  await encodeSegments(6);

  const { streamStatus, isDiskFull } = await getMedia();
  assert.deepEqual({ streamStatus, isDiskFull }, { streamStatus: "live", isDiskFull: true });
});

test("the recording omits the time in which the disk was down to its reserve", async (testContext) => {
  const { server, encodeSegments, endAndAssemble, listRecordedDurations } = await startLoggedClass(testContext);
  server.config.diskReserveBytes = Infinity;
  await encodeSegments(4);
  server.config.diskReserveBytes = 0;
  await encodeSegments(2);

  await endAndAssemble();

  assert.deepEqual(listRecordedDurations(), [3000, 2000]);
});

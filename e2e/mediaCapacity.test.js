// Several classes at once, a starved encoder and compaction, with the real backend, MediaMTX and FFmpeg.

import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { startLiveSession, startSchool } from "../backend/test/support/school.js";
import { createFakeClock } from "../dev/fakes/fakeClock.js";
import { findTruncatedSegments, startLiveStream } from "./support/liveStreams.js";
import { getLatestSequenceNumber, inspectVideo, waitForSegments, waitUntil } from "./support/mediaAnalysis.js";
import { findEncoderId, startMediaPipeline } from "./support/mediaPipeline.js";

function startRealTimeSchool(testContext) {
  return startSchool(testContext, { usesFileDatabase: true, clock: createFakeClock(Date.now()) });
}

async function startStreaming(testContext) {
  const pipeline = await startMediaPipeline(testContext, await startRealTimeSchool(testContext));
  pipeline.publishTestPattern();
  await waitForSegments(pipeline.hlsUrl, 4);
  const startTime = Date.now() - 1000 * ((await getLatestSequenceNumber(pipeline.hlsUrl)) + 1);
  return {
    ...pipeline,
    encoderId: findEncoderId(pipeline.getBackend().childProcess.pid),
    getElapsedSeconds: () => (Date.now() - startTime) / 1000,
  };
}

/** Lets the process run for 2% of the time, until `isDone` resolves with true. */
async function starveProcess(processId, isDone) {
  do {
    process.kill(processId, "SIGCONT");
    await sleep(8);
    process.kill(processId, "SIGSTOP");
    await sleep(400);
  } while (!(await isDone()));
  process.kill(processId, "SIGCONT");
}

test("with four classes at once, each served segment equals its file", async (testContext) => {
  const school = await startRealTimeSchool(testContext);
  const sessions = await Promise.all(Array.from({ length: 3 }, () => startLiveSession(school)));
  const pipeline = await startMediaPipeline(testContext, school);
  const { url } = pipeline.getBackend();

  const truncatedNumbers = await Promise.all(
    [pipeline.session, ...sessions].map(async ({ id: sessionId }) => {
      const stream = await startLiveStream(testContext, { url, teacher: school.teacher, sessionId });
      return findTruncatedSegments(school.server.config, stream, 10);
    }),
  );

  assert.deepEqual(truncatedNumbers, [[], [], [], []]);
});

test("a starved encoder falls back to audio, and the recording keeps its backlog", async (testContext) => {
  const pipeline = await startStreaming(testContext);

  await starveProcess(pipeline.encoderId, async () => (await pipeline.getMedia()).isOverloaded);
  await waitForSegments(pipeline.hlsUrl, 8);

  const classSeconds = pipeline.getElapsedSeconds();
  const { durationSeconds, decodingErrors } = await inspectVideo(await pipeline.endClass());
  assert.equal(decodingErrors, "");
  assert.ok(durationSeconds > classSeconds - 3.5, `${classSeconds} s of class gave ${durationSeconds} s`);
});

test("a class that ends while its encoder is 4 s behind is recorded to its end", async (testContext) => {
  const pipeline = await startStreaming(testContext);
  process.kill(pipeline.encoderId, "SIGSTOP");
  await sleep(3500);

  const classSeconds = pipeline.getElapsedSeconds();
  const resumeEncoder = () => process.kill(pipeline.encoderId, "SIGCONT");
  const [recordingUrl] = await Promise.all([pipeline.endClass(), sleep(500).then(resumeEncoder)]);

  const { durationSeconds } = await inspectVideo(recordingUrl);
  assert.ok(durationSeconds > classSeconds - 2, `${classSeconds} s of class gave ${durationSeconds} s`);
});

test("a class in both renditions, and its compacted recording", async (testContext) => {
  const pipeline = await startStreaming(testContext);

  await testContext.test("a data saver segment decodes by itself at the full frame size", async () => {
    const { frameSizes, decodingErrors } = await inspectVideo(await waitForSegments(pipeline.dataSaverHlsUrl, 3));

    assert.deepEqual({ frameSizes, decodingErrors }, { frameSizes: ["854x480"], decodingErrors: "" });
  });

  await testContext.test("the compacted recording is as long as the original", async () => {
    const originalUrl = await pipeline.endClass();
    const getUrl = async () => pipeline.getBackend().url + (await pipeline.getRecording()).recordingUrl;

    await waitUntil(async () => (await getUrl()).includes("compact"));

    const [original, compacted] = await Promise.all([originalUrl, await getUrl()].map(inspectVideo));
    assert.equal(compacted.decodingErrors, "");
    assert.ok(Math.abs(compacted.durationSeconds - original.durationSeconds) < 0.2);
  });
});

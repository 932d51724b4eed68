// Faults in the middle of a class, with the real backend, MediaMTX and FFmpeg.

import assert from "node:assert/strict";
import fs from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { getSegmentDirectory, openSegmentIndex } from "../backend/src/streaming/segmentIndex.js";
import { startSchool } from "../backend/test/support/school.js";
import { createFakeClock } from "../dev/fakes/fakeClock.js";
import { getLatestSequenceNumber, inspectVideo, waitForSegments, waitUntil } from "./support/mediaAnalysis.js";
import { listProcesses, startMediaPipeline } from "./support/mediaPipeline.js";

/** Resolves once three segments are recorded. */
async function startStreaming(testContext, sourceOptions) {
  const school = await startSchool(testContext, { usesFileDatabase: true, clock: createFakeClock(Date.now()) });
  const pipeline = await startMediaPipeline(testContext, school);
  pipeline.publishTestPattern(sourceOptions);
  await waitForSegments(pipeline.hlsUrl, 3);
  return { ...pipeline, segmentDirectory: getSegmentDirectory(school.server.config, pipeline.session.id) };
}

const CRASHES = {
  FFmpeg: (pipeline) => pipeline.killEncoder(),
  async MediaMTX(pipeline) {
    await pipeline.killMediaMtx();
    await pipeline.startMediaMtx();
    pipeline.publishTestPattern();
  },
  async "the backend"(pipeline) {
    await pipeline.killBackend();
    await pipeline.startBackend();
  },
};

for (const [program, crashProgram] of Object.entries(CRASHES)) {
  test(`the recording holds the class before and after ${program} is killed`, async (testContext) => {
    const pipeline = await startStreaming(testContext);

    await crashProgram(pipeline);
    await waitForSegments(pipeline.hlsUrl, 4);

    const segmentCount = (await getLatestSequenceNumber(pipeline.hlsUrl)) + 1;
    const recording = await inspectVideo(await pipeline.endClass());
    assert.equal(recording.decodingErrors, "");
    assert.ok(
      recording.durationSeconds > segmentCount - 1,
      `${segmentCount} segments gave ${recording.durationSeconds} s`,
    );
  });
}

test("a killed backend leaves no child process", async (testContext) => {
  const pipeline = await startStreaming(testContext);
  const childIds = pipeline.listBackendChildren().map(({ id }) => id);
  assert.notEqual(childIds.length, 0);

  await pipeline.killBackend();

  await waitUntil(() => !listProcesses().some(({ id }) => childIds.includes(id)));
});

test("a recording has the frame size of the orientation that lasted longest", async (testContext) => {
  const pipeline = await startStreaming(testContext);

  pipeline.publishTestPattern({ frameSize: "180x320" });
  await waitUntil(
    async () => (await inspectVideo(await waitForSegments(pipeline.hlsUrl, 1))).frameSizes[0] === "480x854",
  );
  const landscapeSegmentCount = await getLatestSequenceNumber(pipeline.hlsUrl);
  await waitForSegments(pipeline.hlsUrl, landscapeSegmentCount + 1);

  const { frameSizes, decodingErrors } = await inspectVideo(await pipeline.endClass());
  assert.deepEqual({ frameSizes, decodingErrors }, { frameSizes: ["480x854"], decodingErrors: "" });
});

test("a run that a power cut left empty does not end the recording", async (testContext) => {
  const pipeline = await startStreaming(testContext);
  pipeline.killEncoder();
  await waitForSegments(pipeline.hlsUrl, 2);
  await pipeline.killBackend();
  const segments = await openSegmentIndex(pipeline.segmentDirectory);
  const lostSegments = segments.filter((segment) => segment.runId === segments.at(-1).runId);
  await Promise.all(lostSegments.map(({ fileName }) => fs.truncate(path.join(pipeline.segmentDirectory, fileName))));
  await pipeline.startBackend();
  await waitUntil(async () => (await getLatestSequenceNumber(pipeline.hlsUrl)) >= segments.length + 2);

  const { durationSeconds } = await inspectVideo(await pipeline.endClass());

  assert.ok(durationSeconds > segments.length - lostSegments.length + 2, `durationSeconds is ${durationSeconds}`);
});

test("a source without audio is recorded", async (testContext) => {
  const pipeline = await startStreaming(testContext, { hasAudio: false });

  const recording = await inspectVideo(await pipeline.endClass());

  assert.deepEqual(recording.frameSizes, ["854x480"]);
});

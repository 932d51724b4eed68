// Faults in the middle of a class, with the real backend, MediaMTX and FFmpeg.

import assert from "node:assert/strict";
import { test } from "node:test";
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
  return pipeline;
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

test("a source without audio is recorded", async (testContext) => {
  const pipeline = await startStreaming(testContext, { hasAudio: false });

  const recording = await inspectVideo(await pipeline.endClass());

  assert.deepEqual(recording.frameSizes, ["854x480"]);
});

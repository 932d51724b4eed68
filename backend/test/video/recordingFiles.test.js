// Compaction and deletion. The fake FFmpeg writes 15 bytes for an original and 7 for a compacted file.

import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS } from "@frontbench/shared/time.js";
import pino from "pino";
import { startStreamingClass } from "../support/media.js";
import { startLiveSession } from "../support/school.js";

/** Resolves with an assembled recording, which waits for its compaction because another class is live. */
async function recordDuringAnotherClass(testContext) {
  const videoClass = await startStreamingClass(testContext, { logger: pino({ level: "silent" }) });
  const otherSession = await startLiveSession(videoClass);
  await videoClass.endAndAssemble();
  return {
    ...videoClass,
    async endOtherClass() {
      await videoClass.teacher.api.post(`/sessions/${otherSession.id}/end`).expect(200);
      await videoClass.server.runJobs();
    },
  };
}

test("a recording is not compacted while a class is live", async (testContext) => {
  const { getRecording } = await recordDuringAnotherClass(testContext);

  assert.equal((await getRecording()).fileSizeBytes, 15);
});

test("a recording is compacted once no class is live", async (testContext) => {
  const { server, getRecording, endOtherClass } = await recordDuringAnotherClass(testContext);

  await endOtherClass();

  await server.api.get((await getRecording()).recordingUrl).expect("Content-Length", "7");
});

test("a URL from before the compaction still serves the original", async (testContext) => {
  const { server, getRecording, endOtherClass } = await recordDuringAnotherClass(testContext);
  const { recordingUrl } = await getRecording();

  await endOtherClass();
  server.clock.advanceTime(12 * HOUR_MS);
  await server.runJobs();

  await server.api.get(recordingUrl).expect("Content-Length", "15");
});

test("the original is deleted a day after the compaction", async (testContext) => {
  const { server, session, listDataFiles, endOtherClass } = await recordDuringAnotherClass(testContext);
  await endOtherClass();

  server.clock.advanceTime(DAY_MS);
  await server.runJobs();

  assert.deepEqual(await listDataFiles("recordings"), [`${session.id}-compact.mp4`]);
});

test("a class that starts stops a compaction", async (testContext) => {
  const videoClass = await recordDuringAnotherClass(testContext);
  const classStart = videoClass.ffmpeg.holdNextConversion().then(() => startLiveSession(videoClass));

  await Promise.all([videoClass.endOtherClass(), classStart]);

  assert.deepEqual(await videoClass.listDataFiles("recordings"), [`${videoClass.session.id}.mp4`]);
});

test("a failed compaction keeps the original", async (testContext) => {
  const { ffmpeg, getRecording, endOtherClass } = await recordDuringAnotherClass(testContext);
  ffmpeg.failNextConversion();

  await endOtherClass();

  assert.equal((await getRecording()).fileSizeBytes, 15);
});

test("a compaction does not use the reserve of free space", async (testContext) => {
  const { server, getRecording, endOtherClass } = await recordDuringAnotherClass(testContext);
  server.config.diskReserveBytes = Infinity;

  await endOtherClass();

  assert.equal((await getRecording()).fileSizeBytes, 15);
});

test("a deleted recording is no longer offered", async (testContext) => {
  const { teacher, recordingPath, getRecording } = await recordDuringAnotherClass(testContext);

  await teacher.api.delete(recordingPath).expect(200);

  assert.equal((await getRecording()).recordingStatus, "none");
});

test("deleting a recording deletes the original and the compacted file", async (testContext) => {
  const { server, admin, recordingPath, listDataFiles, endOtherClass } = await recordDuringAnotherClass(testContext);
  await endOtherClass();

  await admin.api.delete(recordingPath).expect(200);
  await server.runJobs();

  assert.deepEqual(await listDataFiles("recordings"), []);
});

for (const [step, startClass, runStep] of [
  ["assembly", startStreamingClass, (videoClass) => videoClass.endAndAssemble()],
  ["compaction", recordDuringAnotherClass, (videoClass) => videoClass.endOtherClass()],
]) {
  test(`a recording that is deleted during its ${step} stays deleted`, async (testContext) => {
    const videoClass = await startClass(testContext);
    const deletion = videoClass.ffmpeg.holdNextConversion().then(async (conversion) => {
      await videoClass.teacher.api.delete(videoClass.recordingPath).expect(200);
      conversion.exitProcess(null);
    });

    await Promise.all([runStep(videoClass), deletion]);
    await videoClass.server.runJobs();

    assert.equal((await videoClass.getRecording()).recordingStatus, "none");
    assert.deepEqual(await videoClass.listDataFiles("recordings"), []);
  });
}

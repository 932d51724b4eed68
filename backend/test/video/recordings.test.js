import assert from "node:assert/strict";
import fs from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import pino from "pino";
import { uploadFile, uploadImage } from "../support/files.js";
import { MP4_HEADER_BYTES, startVideoClass } from "../support/media.js";

async function startRecordedClass(testContext, overrides) {
  const videoClass = await startVideoClass(testContext, overrides);
  const recordingPath = `/sessions/${videoClass.session.id}/recording`;
  await videoClass.publishFromLaptop();
  await videoClass.encodeSegments(3);
  return {
    ...videoClass,
    getRecording: async (user = videoClass.student) => (await user.api.get(recordingPath).expect(200)).body,
    attachFile: (fileUrl) => videoClass.teacher.api.put(recordingPath, { fileUrl }),
    async endAndAssemble() {
      await videoClass.endClass();
      await videoClass.server.runJobs();
    },
  };
}

async function uploadVideo(user) {
  return (await uploadFile(user, MP4_HEADER_BYTES, "lesson.mp4").expect(201)).body.url;
}

test("a class in which nobody published has no recording", async (testContext) => {
  const { endClass } = await startVideoClass(testContext);

  const { body: session } = await endClass();

  assert.equal(session.recordingStatus, "none");
});

test("a recording is preparing when the class ends", async (testContext) => {
  const { endClass } = await startRecordedClass(testContext);

  const { body: session } = await endClass();

  assert.equal(session.recordingStatus, "preparing");
});

test("an ended session's recordingUrl answers a range request", async (testContext) => {
  const { server, session, parent, endAndAssemble } = await startRecordedClass(testContext);
  await endAndAssemble();

  const { body } = await parent.api.get(`/sessions/${session.id}`).expect(200);

  await server.api.get(body.recordingUrl).set("Range", "bytes=0-8").expect(206).expect("Content-Length", "9");
});

test("a recording is not served without its signature", async (testContext) => {
  const { server, session, endAndAssemble } = await startRecordedClass(testContext);
  await endAndAssemble();

  await server.api.get(`/recordings/${session.id}.mp4`).expect(403);
});

test("the segments are deleted once the recording exists", async (testContext) => {
  const { server, endAndAssemble } = await startRecordedClass(testContext);

  await endAndAssemble();

  assert.deepEqual(await fs.readdir(path.join(server.config.dataDirectory, "segments")), []);
});

test("a failed assembly is retried after 5 minutes", async (testContext) => {
  const { server, ffmpeg, getRecording, endAndAssemble } = await startRecordedClass(testContext, {
    logger: pino({ level: "silent" }),
  });
  ffmpeg.failNextConversion();
  await endAndAssemble();
  assert.equal((await getRecording()).recordingStatus, "preparing");

  server.clock.advanceTime(5 * MINUTE_MS);
  await server.runJobs();

  assert.equal((await getRecording()).recordingStatus, "ready");
});

test("a partial index entry left by a crash does not lose the recording", async (testContext) => {
  const { server, session, encodeSegments, getRecording, endAndAssemble } = await startRecordedClass(testContext);
  await fs.appendFile(path.join(server.config.dataDirectory, "segments", session.id, "index.jsonl"), '\n{"sequenceNu');
  await encodeSegments(1);

  await endAndAssemble();

  assert.equal((await getRecording()).recordingStatus, "ready");
});

test("a question's position omits the time that the teacher was disconnected", async (testContext) => {
  const videoClass = await startRecordedClass(testContext);
  videoClass.server.clock.advanceTime(10_000);
  await videoClass.publishFromLaptop();
  await videoClass.encodeSegments(8);
  await videoClass.teacherClient.sendEvent("hand:answer", await videoClass.unmuteStudent("Why is g constant?"));
  await videoClass.endAndAssemble();

  const { questions } = await videoClass.getRecording();

  // 3 s and 8 s were recorded before the student spoke, and the jump lands 3 s early.
  assert.deepEqual(
    questions.map((question) => [question.questionText, question.positionSeconds]),
    [["Why is g constant?", 8]],
  );
});

test("a classmate's question is not listed", async (testContext) => {
  const { students, teacherClient, unmuteStudent, getRecording, endAndAssemble } =
    await startRecordedClass(testContext);
  await teacherClient.sendEvent("hand:answer", await unmuteStudent());
  await endAndAssemble();

  assert.equal((await getRecording(students[0])).questions.length, 1);
  assert.equal((await getRecording(students[1])).questions.length, 0);
});

test("an uploaded video is played instead of the assembled recording", async (testContext) => {
  const { teacher, attachFile, getRecording, endAndAssemble } = await startRecordedClass(testContext);
  await endAndAssemble();
  const fileUrl = await uploadVideo(teacher);

  await attachFile(fileUrl).expect(200);

  assert.equal((await getRecording()).recordingUrl, fileUrl);
});

test("removing the uploaded video restores the assembled recording", async (testContext) => {
  const { teacher, attachFile, getRecording, endAndAssemble } = await startRecordedClass(testContext);
  await endAndAssemble();
  await attachFile(await uploadVideo(teacher)).expect(200);

  await attachFile(null).expect(200);

  assert.match((await getRecording()).recordingUrl, /^\/recordings\//);
});

test("an image cannot be attached as a recording", async (testContext) => {
  const { teacher, attachFile, endAndAssemble } = await startRecordedClass(testContext);
  await endAndAssemble();

  const { body } = await attachFile(await uploadImage(teacher)).expect(400);

  assert.equal(body.code, "UNSUPPORTED_FILE_TYPE");
});

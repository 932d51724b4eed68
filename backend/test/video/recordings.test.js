import assert from "node:assert/strict";
import fs from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { MINUTE_MS } from "@frontbench/shared/time.js";
import pino from "pino";
import { uploadFile, uploadImage } from "../support/files.js";
import { MP4_HEADER_BYTES, startStreamingClass, startVideoClass } from "../support/media.js";
import { enrolSubjectTeacher, startLiveSession } from "../support/school.js";

const SILENT_OVERRIDES = { logger: pino({ level: "silent" }) };

async function startRecordedClass(testContext, overrides) {
  const videoClass = await startStreamingClass(testContext, overrides);
  const { server, admin, batch, student, teacher, recordingPath } = videoClass;
  return {
    ...videoClass,
    attachFile: (fileUrl) => teacher.api.put(recordingPath, { fileUrl }),
    async removeStudent() {
      server.clock.advanceTime(MINUTE_MS);
      await admin.api.delete(`/batches/${batch.id}/members/${student.id}`).expect(204);
      server.clock.advanceTime(MINUTE_MS);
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

  await server.api.get(body.recordingUrl).set("Range", "bytes=0-3").expect(206).expect("Content-Length", "4");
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
  const { server, ffmpeg, getRecording, endAndAssemble } = await startRecordedClass(testContext, SILENT_OVERRIDES);
  ffmpeg.failNextConversion();
  await endAndAssemble();
  assert.equal((await getRecording()).recordingStatus, "preparing");

  server.clock.advanceTime(5 * MINUTE_MS);
  await server.runJobs();

  assert.equal((await getRecording()).recordingStatus, "ready");
});

test("a failed assembly leaves only the segments and their index", async (testContext) => {
  const { session, ffmpeg, listDataFiles, endAndAssemble } = await startRecordedClass(testContext, SILENT_OVERRIDES);
  const segmentFileNames = await listDataFiles(`segments/${session.id}`);
  ffmpeg.failNextConversion();

  await endAndAssemble();

  assert.deepEqual(await listDataFiles(`segments/${session.id}`), segmentFileNames);
  assert.deepEqual(await listDataFiles("temporary"), []);
});

for (const logLine of [
  "[error] Error writing trailer of recording.mp4: No space left on device",
  "[error] runs.txt: Invalid data found when processing input",
  "[in#0/concat @ 0x1] [error] Error during demuxing: Input/output error",
]) {
  test(`an MP4 is not published after exit code 0 and "${logLine}"`, async (testContext) => {
    const { ffmpeg, getRecording, endAndAssemble } = await startRecordedClass(testContext, SILENT_OVERRIDES);
    ffmpeg.holdNextConversion().then((conversion) => {
      conversion.logLine(logLine);
      conversion.exitProcess(null);
    });

    await endAndAssemble();

    assert.equal((await getRecording()).recordingStatus, "preparing");
  });
}

test("an assembly does not use the reserve of free space", async (testContext) => {
  const { server, getRecording, endAndAssemble } = await startRecordedClass(testContext, SILENT_OVERRIDES);
  server.config.diskReserveBytes = Infinity;

  await endAndAssemble();

  assert.equal((await getRecording()).recordingStatus, "preparing");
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
  const hand = await videoClass.unmuteStudent("Why is g constant?");
  await videoClass.sendOffer(videoClass.student, "whip").expect(201);
  await videoClass.server.runJobs();
  await videoClass.teacherClient.sendEvent("hand:answer", hand);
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

test("a former member plays a recording from the time in the batch", async (testContext) => {
  const { server, getRecording, endAndAssemble, removeStudent } = await startRecordedClass(testContext);
  await endAndAssemble();

  await removeStudent();

  await server.api.get((await getRecording()).recordingUrl).expect(200);
});

test("a former member gets no recording of a later class", async (testContext) => {
  const videoClass = await startRecordedClass(testContext);
  await videoClass.endAndAssemble();
  await videoClass.removeStudent();

  const laterSession = await startLiveSession(videoClass);
  await videoClass.teacher.api.post(`/sessions/${laterSession.id}/end`).expect(200);

  await videoClass.student.api.get(`/sessions/${laterSession.id}/recording`).expect(404);
});

test("a teacher of another subject cannot delete a recording", async (testContext) => {
  const videoClass = await startVideoClass(testContext);
  const session = await startLiveSession(videoClass, { subject: "Physics" });
  await videoClass.teacher.api.post(`/sessions/${session.id}/end`).expect(200);
  const mathematicsTeacher = await enrolSubjectTeacher(videoClass, ["Mathematics"]);

  await mathematicsTeacher.api.delete(`/sessions/${session.id}/recording`).expect(403);
});

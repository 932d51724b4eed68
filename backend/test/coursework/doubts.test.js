import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import { listOldestOpenDoubts } from "../../src/services/coursework/doubts.service.js";
import { addBatchMembers, removeBatchMember } from "../../src/services/school/batches.service.js";
import { postAnsweredDoubt, postDoubt } from "../support/coursework.js";
import { uploadImage } from "../support/files.js";
import { getInboxItems } from "../support/messaging.js";
import { enrolUser, startSchool } from "../support/school.js";

async function listDoubtTexts(user, queryString = "") {
  return (await user.api.get(`/doubts?${queryString}`).expect(200)).body.items.map((doubt) => doubt.text);
}

async function getStatusAfter({ server, student }, doubt, durationMs) {
  server.clock.advanceTime(durationMs);
  await server.runJobs();
  return (await student.api.get(`/doubts/${doubt.id}`).expect(200)).body.status;
}

test("a doubt without a photo is refused", async (testContext) => {
  const { student } = await startSchool(testContext);

  const { body } = await student.api.post("/doubts", { subject: "Physics", text: "Why?" }).expect(400);

  assert.equal(body.details[0].path, "imageUrl");
});

for (const [textLength, expectedStatus] of [
  [0, 201],
  [1000, 201],
  [1001, 400],
]) {
  test(`a doubt with ${textLength} characters of text gets status ${expectedStatus}`, async (testContext) => {
    const { student } = await startSchool(testContext);
    const doubt = { subject: "Physics", imageUrl: await uploadImage(student), text: "क".repeat(textLength) };

    await student.api.post("/doubts", doubt).expect(expectedStatus);
  });
}

test("a doubt notifies only the teachers of the student's batches", async (testContext) => {
  const { student, teacher, otherTeacher } = await startSchool(testContext);

  await postDoubt(student);

  assert.equal((await getInboxItems(teacher, "doubt_posted")).length, 1);
  assert.equal((await getInboxItems(otherTeacher, "doubt_posted")).length, 0);
});

test("a teacher's queue holds the open doubts of their own students, oldest first", async (testContext) => {
  const school = await startSchool(testContext);
  await postDoubt(school.students[1], { text: "First" });
  school.server.clock.advanceTime(1);
  await postDoubt(school.students[0], { text: "Second" });
  await postDoubt(school.otherStudent, { text: "Other batch" });
  await postAnsweredDoubt(school, { text: "Answered" });

  assert.deepEqual(await listDoubtTexts(school.teacher, "status=open"), ["First", "Second"]);
});

test("a student's list continues from its cursor, newest first", async (testContext) => {
  const { server, student } = await startSchool(testContext);
  for (const text of ["First", "Second", "Third"]) {
    await postDoubt(student, { text });
    server.clock.advanceTime(1);
  }

  const { body: firstPage } = await student.api.get("/doubts?limit=1").expect(200);

  assert.deepEqual(await listDoubtTexts(student, `cursor=${firstPage.nextCursor}`), ["Second", "First"]);
});

test("any teacher can answer the doubt of a student who has no teacher", async (testContext) => {
  const { server, otherTeacher } = await startSchool(testContext);
  const doubt = await postDoubt(await enrolUser(server, { role: "student" }));

  await otherTeacher.api.post(`/doubts/${doubt.id}/answer`, { text: "Use F = ma." }).expect(200);
});

test("an open doubt goes to every teacher when the student's last teacher leaves the batch", async (testContext) => {
  const { server, batch, student, teacher, otherTeacher } = await startSchool(testContext);
  await postDoubt(student, { text: "Why?" });

  removeBatchMember(server.context, batch.id, teacher.id);
  await server.runJobs();

  assert.deepEqual(await listDoubtTexts(otherTeacher), ["Why?"]);
});

test("an open doubt leaves other teachers' lists when the student joins a batch", async (testContext) => {
  const { server, batch, otherTeacher } = await startSchool(testContext);
  const student = await enrolUser(server, { role: "student" });
  await postDoubt(student, { text: "Why?" });
  assert.deepEqual(await listDoubtTexts(otherTeacher), ["Why?"]);

  addBatchMembers(server.context, batch.id, { studentIds: [student.id] });
  await server.runJobs();

  assert.deepEqual(await listDoubtTexts(otherTeacher), []);
});

test("the student reads the answer's text, image and author", async (testContext) => {
  const { student, teacher } = await startSchool(testContext);
  const { id } = await postDoubt(student);
  const imageUrl = await uploadImage(teacher);
  await teacher.api.post(`/doubts/${id}/answer`, { text: "Use F = ma.", imageUrl }).expect(200);

  const { body } = await student.api.get(`/doubts/${id}`).expect(200);

  assert.deepEqual(
    [body.status, body.answerText, body.answerImageUrl, body.answeredBy],
    ["answered", "Use F = ma.", imageUrl, teacher.id],
  );
});

test("an answered doubt takes no second answer", async (testContext) => {
  const school = await startSchool(testContext);
  const { id } = await postAnsweredDoubt(school);

  const { body } = await school.teacher.api.post(`/doubts/${id}/answer`, { text: "Again" }).expect(409);

  assert.equal(body.code, "DOUBT_NOT_OPEN");
});

test("reopening keeps the earlier answer", async (testContext) => {
  const school = await startSchool(testContext);
  const { id, answers } = await postAnsweredDoubt(school);

  const { body } = await school.student.api.post(`/doubts/${id}/reopen`, { text: "Which sign?" }).expect(200);

  assert.deepEqual([body.status, body.reopenText, body.answers], ["open", "Which sign?", answers]);
});

test("a doubt cannot be reopened twice", async (testContext) => {
  const school = await startSchool(testContext);
  const { id } = await postAnsweredDoubt(school);
  await school.student.api.post(`/doubts/${id}/reopen`).expect(200);
  await school.teacher.api.post(`/doubts/${id}/answer`, { text: "Negative." }).expect(200);

  const { body } = await school.student.api.post(`/doubts/${id}/reopen`).expect(409);

  assert.equal(body.code, "DOUBT_ALREADY_REOPENED");
});

test("a closed doubt cannot be reopened", async (testContext) => {
  const school = await startSchool(testContext);
  const { id } = await postAnsweredDoubt(school);
  await school.student.api.post(`/doubts/${id}/close`).expect(200);

  const { body } = await school.student.api.post(`/doubts/${id}/reopen`).expect(409);

  assert.equal(body.code, "DOUBT_NOT_ANSWERED");
});

test("a doubt closes exactly 14 days after its answer", async (testContext) => {
  const school = await startSchool(testContext);
  const doubt = await postDoubt(school.student);
  school.server.clock.advanceTime(3 * DAY_MS);
  await school.teacher.api.post(`/doubts/${doubt.id}/answer`, { text: "Use F = ma." }).expect(200);

  assert.equal(await getStatusAfter(school, doubt, 14 * DAY_MS - 1), "answered");
  assert.equal(await getStatusAfter(school, doubt, 1), "closed");
});

test("an unanswered doubt does not close automatically", async (testContext) => {
  const school = await startSchool(testContext);
  const doubt = await postDoubt(school.student);

  assert.equal(await getStatusAfter(school, doubt, 15 * DAY_MS), "open");
});

test("a reopened doubt does not close automatically", async (testContext) => {
  const school = await startSchool(testContext);
  const doubt = await postAnsweredDoubt(school);
  await school.student.api.post(`/doubts/${doubt.id}/reopen`).expect(200);

  assert.equal(await getStatusAfter(school, doubt, 15 * DAY_MS), "open");
});

test("an answer that was written before the follow-up is refused", async (testContext) => {
  const school = await startSchool(testContext);
  const { id } = await postAnsweredDoubt(school);
  await school.student.api.post(`/doubts/${id}/reopen`).expect(200);

  const { body } = await school.teacher.api
    .post(`/doubts/${id}/answer`, { text: "Yes.", reopenedAt: null })
    .expect(409);

  assert.equal(body.code, "DOUBT_REOPENED");
});

test("the open doubt of a deactivated student does not go to every teacher", async (testContext) => {
  const { server, admin, student, otherTeacher } = await startSchool(testContext);
  await postDoubt(student, { text: "Why?" });

  await admin.api.patch(`/users/${student.id}`, { isActive: false }).expect(200);
  await server.runJobs();

  assert.deepEqual(await listDoubtTexts(otherTeacher), []);
});

test("an admin lists the doubts of one batch", async (testContext) => {
  const { admin, batch, student, otherStudent } = await startSchool(testContext);
  await postDoubt(student, { text: "Why?" });
  await postDoubt(otherStudent, { text: "Other batch" });

  assert.deepEqual(await listDoubtTexts(admin, `batchId=${batch.id}`), ["Why?"]);
});

test("listOldestOpenDoubts gives one row for two spellings of a subject", async (testContext) => {
  const { server, batch, student } = await startSchool(testContext);
  const oldestOpenDoubtAt = server.clock.getTime();
  await postDoubt(student, { subject: "physics" });
  server.clock.advanceTime(DAY_MS);
  await postDoubt(student, { subject: "Physics" });

  assert.deepEqual(listOldestOpenDoubts(server.context), [
    { batchId: batch.id, subject: "Physics", oldestOpenDoubtAt },
  ]);
});

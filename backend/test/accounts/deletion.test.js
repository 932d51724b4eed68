import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { DAY_MS } from "@frontbench/shared/time.js";
import SqliteConnection from "better-sqlite3";
import { getDatabasePath } from "../../src/db/openDatabase.js";
import { completeAttempt } from "../support/attempts.js";
import { addAssignment, addMaterial, postDoubt, submitPhoto, uploadPdf } from "../support/coursework.js";
import { uploadImage } from "../support/files.js";
import { joinSession } from "../support/liveClass.js";
import { openThread, sendTexts } from "../support/messaging.js";
import { startLiveSession, startSchool } from "../support/school.js";
import { createOpenTest } from "../support/tests.js";

async function deleteOnRequest({ admin }, user) {
  await user.api.put("/me/deletion-request").expect(200);
  await admin.api.delete(`/users/${user.id}`).expect(204);
}

async function listRemainingDays(admin) {
  const { items } = (await admin.api.get("/deletion-requests").expect(200)).body;
  return items.map(({ name, remainingDayCount }) => [name, remainingDayCount]);
}

/** `findStoredTexts` searches the bytes of the database file and its write-ahead log, so it covers every table. */
async function startSchoolOnDisk(testContext) {
  const school = await startSchool(testContext, { usesFileDatabase: true });
  const databasePath = getDatabasePath(school.server.config.dataDirectory);
  const readFiles = () => [databasePath, `${databasePath}-wal`].map((filePath) => fs.readFileSync(filePath));
  const findStoredTexts = (texts) => texts.filter((text) => readFiles().some((bytes) => bytes.includes(text)));
  return { ...school, findStoredTexts };
}

test("requests are listed oldest first with the days left of 30", async (testContext) => {
  const { server, admin, student, parent } = await startSchool(testContext);
  await parent.api.put("/me/deletion-request").expect(200);
  server.clock.advanceTime(32 * DAY_MS);

  await student.api.put("/me/deletion-request").expect(200);

  assert.deepEqual(await listRemainingDays(admin), [
    ["Sunita Sharma", -2],
    ["Aarav Sharma", 30],
  ]);
});

test("a repeated request keeps the first deadline", async (testContext) => {
  const { server, admin, student } = await startSchool(testContext);
  await student.api.put("/me/deletion-request").expect(200);
  server.clock.advanceTime(10 * DAY_MS);

  await student.api.put("/me/deletion-request").expect(200);

  assert.deepEqual(await listRemainingDays(admin), [["Aarav Sharma", 20]]);
});

test("a user who withdrew the request cannot be deleted", async (testContext) => {
  const { admin, student } = await startSchool(testContext);
  await student.api.put("/me/deletion-request").expect(200);
  await student.api.delete("/me/deletion-request").expect(200);

  const response = await admin.api.delete(`/users/${student.id}`).expect(409);

  assert.equal(response.body.code, "DELETION_NOT_REQUESTED");
});

test("the last admin cannot be deleted", async (testContext) => {
  const { admin } = await startSchool(testContext);
  await admin.api.put("/me/deletion-request").expect(200);

  await admin.api.delete(`/users/${admin.id}`).expect(409);

  assert.equal((await admin.api.get("/me").expect(200)).body.name, "Lata Menon");
});

test("deletion closes the user's socket", async (testContext) => {
  const school = await startSchool(testContext);
  const socket = await school.server.connectSocket(school.student);

  await deleteOnRequest(school, school.student);

  assert.equal(await socket.waitForClose(), 4401);
});

test("the details of a deactivated and deleted user are in no database file", async (testContext) => {
  const { admin, findStoredTexts } = await startSchoolOnDisk(testContext);
  const details = { name: "Riya Das", phone: "9876543210", email: "riya@example.com", admissionNumber: "ADM/007" };
  const { body: user } = await admin.api.post("/users", { role: "student", ...details }).set("Idempotency-Key", "k1");
  await admin.api.patch(`/users/${user.id}`, { isActive: false }).expect(200);
  assert.equal(findStoredTexts(Object.values(details)).length, 4);

  await admin.api.delete(`/users/${user.id}`).expect(204);

  assert.deepEqual(findStoredTexts(Object.values(details)), []);
});

test("texts by or about a deleted student are in no database file", async (testContext) => {
  const school = await startSchoolOnDisk(testContext);
  const { server, student, parent, teacher, findStoredTexts } = school;
  const texts = ["Aarav's doubt", "Aarav's hand", "Well done, Aarav", "Aarav is unwell"];
  await postDoubt(student, { text: texts[0] });
  await (await joinSession(server, student, await startLiveSession(school))).raiseHand(texts[1]);
  const submission = await submitPhoto(student, await addAssignment(school));
  await teacher.api
    .post(`/submissions/${submission.id}/grade`, { marks: 8, comment: texts[2] })
    .set("Idempotency-Key", "k1");
  await sendTexts(school, parent, await openThread(school), [texts[3]]);
  assert.deepEqual(findStoredTexts(texts), texts);

  await deleteOnRequest(school, student);

  assert.deepEqual(findStoredTexts([...texts, "Aarav"]), []);
});

test("deletion removes every photo of the student and nobody else's", async (testContext) => {
  const school = await startSchool(testContext);
  const { server, student, otherStudent } = school;
  await student.api.patch("/me", { photoUrl: await uploadImage(student) }).expect(200);
  await uploadImage(student);
  await postDoubt(student);
  await submitPhoto(student, await addAssignment(school));
  const otherFileName = path.basename(await uploadImage(otherStudent)).split("?")[0];

  await deleteOnRequest(school, student);

  assert.deepEqual(fs.readdirSync(path.join(server.config.dataDirectory, "uploads")), [otherFileName]);
});

test("a deleted teacher's material can still be downloaded", async (testContext) => {
  const school = await startSchool(testContext);
  const material = await addMaterial(school, { kind: "pdf", fileUrl: await uploadPdf(school.teacher) });

  await deleteOnRequest(school, school.teacher);

  await school.server.api.get(material.fileUrl).expect(200);
});

test("a parent still signs in on the number that a deleted child shared", async (testContext) => {
  const { server, admin, student, parent } = await startSchool(testContext);
  await admin.api.patch(`/users/${student.id}`, { phone: parent.phone, isActive: false }).expect(200);

  await admin.api.delete(`/users/${student.id}`).expect(204);

  await server.api.post("/auth/otp/request", { phone: parent.phone }).expect(204);
});

test("deleting the top student does not change another student's rank", async (testContext) => {
  const school = await startSchool(testContext);
  const { server, students } = school;
  const schoolTest = await createOpenTest(school);
  await completeAttempt(students[0], schoolTest, [schoolTest.questions[0].correct]);
  const attempt = await completeAttempt(students[1], schoolTest, []);
  server.clock.setTime(Date.parse(schoolTest.closesAt) + 1);
  await server.runJobs();

  await deleteOnRequest(school, students[0]);

  const { rank, attemptCount } = (await students[1].api.get(`/attempts/${attempt.id}/result`).expect(200)).body;
  assert.deepEqual({ rank, attemptCount }, { rank: 2, attemptCount: 2 });
});

test("deletion removes a teacher's photo from the answer to the student's doubt", async (testContext) => {
  const school = await startSchool(testContext);
  const { server, student, teacher } = school;
  const answer = { text: "See the photo.", imageUrl: await uploadImage(teacher) };
  await teacher.api.post(`/doubts/${(await postDoubt(student)).id}/answer`, answer).expect(200);

  await deleteOnRequest(school, student);

  assert.deepEqual(fs.readdirSync(path.join(server.config.dataDirectory, "uploads")), []);
});

test("a job completes an erasure that failed halfway", async (testContext) => {
  const school = await startSchoolOnDisk(testContext);
  const { server, student, findStoredTexts } = school;
  await postDoubt(student, { text: "Aarav's doubt" });
  server.logger.level = "silent";
  server.database.connection.exec(
    "CREATE TRIGGER fail_delete BEFORE DELETE ON doubts BEGIN SELECT raise(ABORT, 'injected failure'); END",
  );
  await deleteOnRequest(school, student);
  assert.deepEqual(findStoredTexts(["Aarav"]), ["Aarav"]);
  server.database.connection.exec("DROP TRIGGER fail_delete");

  await server.restartServer();
  await server.runJobs();

  assert.deepEqual(findStoredTexts(["Aarav"]), []);
});

test("after a deletion during a backup, a job removes the old rows from the log", async (testContext) => {
  const school = await startSchoolOnDisk(testContext);
  const { server, student, findStoredTexts } = school;
  const reader = new SqliteConnection(getDatabasePath(server.config.dataDirectory), { readonly: true });
  reader.exec("BEGIN; SELECT count(*) FROM users");
  await deleteOnRequest(school, student);
  reader.close();

  await server.runJobs();

  assert.deepEqual(findStoredTexts(["Aarav"]), []);
});

test("a phone learns which of its accounts are deleted, and nothing about the others", async (testContext) => {
  const school = await startSchool(testContext);
  const { server, student, parent } = school;
  await deleteOnRequest(school, student);

  const { body } = await server.api.get(`/deleted-users?userIds=${parent.id},${student.id},unknown`).expect(200);

  assert.deepEqual(body, { userIds: [student.id] });
});

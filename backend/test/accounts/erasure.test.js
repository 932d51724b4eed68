import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import SqliteConnection from "better-sqlite3";
import { getDatabasePath } from "../../src/db/openDatabase.js";
import { addAssignment, addMaterial, postDoubt, submitPhoto, uploadPdf } from "../support/coursework.js";
import { createStudentFee } from "../support/fees.js";
import { uploadImage } from "../support/files.js";
import { joinSession } from "../support/liveClass.js";
import { getInboxItems, openThread, sendTexts } from "../support/messaging.js";
import { createPublishedExam, savePaperEntries } from "../support/results.js";
import { startLiveSession, startSchool } from "../support/school.js";
import { deleteOnRequest } from "../support/schoolChanges.js";

const listUploadedFiles = (server) => fs.readdirSync(path.join(server.config.dataDirectory, "uploads"));

/** `findStoredTexts` searches the bytes of the database file and its write-ahead log, so it covers every table. */
async function startSchoolOnDisk(testContext) {
  const school = await startSchool(testContext, { usesFileDatabase: true });
  const databasePath = getDatabasePath(school.server.config.dataDirectory);
  const readFiles = () => [databasePath, `${databasePath}-wal`].map((filePath) => fs.readFileSync(filePath));
  const findStoredTexts = (texts) => texts.filter((text) => readFiles().some((bytes) => bytes.includes(text)));
  return { ...school, findStoredTexts };
}

/** Each of `students` raises a hand with a photo, and the teacher sends all of them one reply with a photo. */
async function replyToHands(school, students, text) {
  const { server, teacher } = school;
  const session = await startLiveSession(school);
  const handRaiseIds = [];
  for (const student of students) {
    const client = await joinSession(server, student, session);
    handRaiseIds.push((await client.sendEvent("hand:raise", { imageUrl: await uploadImage(student) })).handRaiseId);
  }
  await teacher.api.post("/hand-replies", { handRaiseIds, text, imageUrl: await uploadImage(teacher) }).expect(201);
  return session;
}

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

  assert.deepEqual(listUploadedFiles(server), [otherFileName]);
});

test("a deleted teacher's material can still be downloaded", async (testContext) => {
  const school = await startSchool(testContext);
  const material = await addMaterial(school, { kind: "pdf", fileUrl: await uploadPdf(school.teacher) });

  await deleteOnRequest(school, school.teacher);

  await school.server.api.get(material.fileUrl).expect(200);
});

test("deletion removes a teacher's photo from the answer to the student's doubt", async (testContext) => {
  const school = await startSchool(testContext);
  const { server, student, teacher } = school;
  const answer = { text: "See the photo.", imageUrl: await uploadImage(teacher) };
  await teacher.api.post(`/doubts/${(await postDoubt(student)).id}/answer`, answer).expect(200);

  await deleteOnRequest(school, student);

  assert.deepEqual(listUploadedFiles(server), []);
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

test("a deleted student's name is in no remark, mark correction or receipt", async (testContext) => {
  const school = await startSchoolOnDisk(testContext);
  const { admin, student, teacher, findStoredTexts } = school;
  const exam = await createPublishedExam(school, [10, 20, 30]);
  const feeDue = await createStudentFee(school);
  const requests = [
    teacher.api.put(`/students/${student.id}/remark`, { text: "Aarav works hard" }),
    savePaperEntries(school, exam, [15], { reason: "Aarav's total was wrong" }),
    admin.api.post(`/fee-dues/${feeDue.id}/office-payment`),
  ];
  await Promise.all(requests.map((request, index) => request.set("Idempotency-Key", `k${index}`).expect(200)));

  await deleteOnRequest(school, student);

  assert.deepEqual(findStoredTexts(["Aarav"]), []);
});

test("a deleted parent's number, which the child had too, is in no database file", async (testContext) => {
  const school = await startSchoolOnDisk(testContext);
  const { admin, student, parent, findStoredTexts } = school;
  await admin.api.patch(`/users/${student.id}`, { phone: parent.phone }).set("Idempotency-Key", "k1").expect(200);

  await deleteOnRequest(school, parent);

  assert.deepEqual(findStoredTexts([parent.phone]), []);
});

test("a reply to several hands stays with the student who is not deleted", async (testContext) => {
  const school = await startSchool(testContext);
  const [deletedStudent, classmate] = school.students;
  const session = await replyToHands(school, [deletedStudent, classmate], "Use F = ma.");

  await deleteOnRequest(school, deletedStudent);

  assert.match((await classmate.api.get(`/sessions/${session.id}/hands?state=all`).expect(200)).text, /Use F = ma/);
});

test("a reply and the hands' photos are erased once all of its students are deleted", async (testContext) => {
  const school = await startSchoolOnDisk(testContext);
  const students = school.students.slice(0, 2);
  await replyToHands(school, students, "Aarav and Diya, use F = ma.");

  await deleteOnRequest(school, students[0]);
  await deleteOnRequest(school, students[1]);

  assert.deepEqual([...school.findStoredTexts(["Aarav"]), ...listUploadedFiles(school.server)], []);
});

test("a teacher's inbox has no item for a deleted student's doubt", async (testContext) => {
  const school = await startSchool(testContext);
  await postDoubt(school.student);

  await deleteOnRequest(school, school.student);

  assert.deepEqual(await getInboxItems(school.teacher, "doubt_posted"), []);
});

test("a parent's inbox has no item for a chat with a deleted teacher", async (testContext) => {
  const school = await startSchool(testContext);
  await sendTexts(school, school.teacher, await openThread(school), ["Good morning"]);

  await deleteOnRequest(school, school.teacher);

  assert.deepEqual(await getInboxItems(school.parent, "chat_message"), []);
});

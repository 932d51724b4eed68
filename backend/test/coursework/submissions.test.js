import assert from "node:assert/strict";
import { test } from "node:test";
import { addAssignment, submitPhoto, uploadPdf } from "../support/coursework.js";
import { uploadImage } from "../support/files.js";
import { getInboxItems } from "../support/messaging.js";
import { startSchool } from "../support/school.js";

/** Starts a school in which `student` has submitted one photo for a 10-mark assignment. */
async function startSchoolWithSubmission(testContext) {
  const school = await startSchool(testContext);
  const assignment = await addAssignment(school, { maxMarks: 10 });
  const submission = await submitPhoto(school.student, assignment);
  return {
    ...school,
    assignment,
    submission,
    submitFiles: (fileUrls) => school.student.api.post(`/assignments/${assignment.id}/submissions`, { fileUrls }),
    postGrade: (grade) => school.teacher.api.post(`/submissions/${submission.id}/grade`, grade),
  };
}

for (const [offsetMs, expectedLate] of [
  [0, false],
  [1, true],
]) {
  test(`a submission ${offsetMs} ms after dueAt is accepted with late ${expectedLate}`, async (testContext) => {
    const school = await startSchool(testContext);
    const assignment = await addAssignment(school);
    school.server.clock.setTime(Date.parse(assignment.dueAt) + offsetMs);

    const submission = await submitPhoto(school.student, assignment);

    assert.deepEqual([submission.state, submission.late], ["submitted", expectedLate]);
  });
}

test("a resubmission replaces the files of the same submission, in order", async (testContext) => {
  const { student, submission, submitFiles } = await startSchoolWithSubmission(testContext);
  const fileUrls = [await uploadPdf(student), await uploadImage(student)];

  const { body } = await submitFiles(fileUrls).expect(201);

  assert.deepEqual([body.id, body.fileUrls, body.fileKinds], [submission.id, fileUrls, ["pdf", "image"]]);
});

for (const [fileCount, expectedStatus] of [
  [0, 400],
  [5, 201],
  [6, 400],
]) {
  test(`a submission of ${fileCount} files gets status ${expectedStatus}`, async (testContext) => {
    const { submission, submitFiles } = await startSchoolWithSubmission(testContext);

    await submitFiles(Array(fileCount).fill(submission.fileUrls[0])).expect(expectedStatus);
  });
}

test("a classmate's upload cannot be submitted", async (testContext) => {
  const { students, submitFiles } = await startSchoolWithSubmission(testContext);

  const { body } = await submitFiles([await uploadImage(students[1])]).expect(400);

  assert.equal(body.code, "UPLOAD_NOT_FOUND");
});

test("a classmate cannot read a submission", async (testContext) => {
  const { students, submission } = await startSchoolWithSubmission(testContext);

  await students[0].api.get(`/submissions/${submission.id}`).expect(200);
  await students[1].api.get(`/submissions/${submission.id}`).expect(404);
});

test("a graded submission cannot be replaced", async (testContext) => {
  const { submission, submitFiles, postGrade } = await startSchoolWithSubmission(testContext);
  await postGrade({ marks: 8 }).expect(200);

  const { body } = await submitFiles(submission.fileUrls).expect(409);

  assert.equal(body.code, "SUBMISSION_GRADED");
});

test("a grade of 0 is stored", async (testContext) => {
  const { postGrade } = await startSchoolWithSubmission(testContext);

  const { body } = await postGrade({ marks: 0 }).expect(200);

  assert.deepEqual([body.state, body.marks], ["graded", 0]);
});

test("a grade above maxMarks is refused", async (testContext) => {
  const { postGrade } = await startSchoolWithSubmission(testContext);

  const { body } = await postGrade({ marks: 10.5 }).expect(400);

  assert.equal(body.details[0].path, "marks");
});

test("a teacher can correct a grade", async (testContext) => {
  const { postGrade } = await startSchoolWithSubmission(testContext);
  await postGrade({ marks: 3 }).expect(200);

  const { body } = await postGrade({ marks: 8.5, comment: "Rechecked." }).expect(200);

  assert.deepEqual([body.marks, body.comment], [8.5, "Rechecked."]);
});

test("a repeated grade notifies the student once", async (testContext) => {
  const { student, postGrade } = await startSchoolWithSubmission(testContext);

  await postGrade({ marks: 8 }).expect(200);
  await postGrade({ marks: 8 }).expect(200);

  assert.equal((await getInboxItems(student, "assignment_graded")).length, 1);
});

test("a grade for work that the student has since replaced is refused", async (testContext) => {
  const { server, student, assignment, submission, postGrade } = await startSchoolWithSubmission(testContext);
  server.clock.advanceTime(1);
  await submitPhoto(student, assignment);

  const { body } = await postGrade({ marks: 8, submittedAt: submission.submittedAt }).expect(409);

  assert.equal(body.code, "SUBMISSION_REPLACED");
});

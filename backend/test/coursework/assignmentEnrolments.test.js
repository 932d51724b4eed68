import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS } from "@frontbench/shared/time.js";
import { getStudentAssignmentFigures } from "../../src/services/coursework/assignments.service.js";
import { addBatchMembers, removeBatchMember } from "../../src/services/school/batches.service.js";
import { addAssignment, submitPhoto, uploadPdf } from "../support/coursework.js";
import { startSchool } from "../support/school.js";

/** Returns the number of students without a submission in the list, in the assignment and in its roster. */
async function getMissingCounts({ teacher }, { id }) {
  const paths = ["/assignments", `/assignments/${id}`, `/assignments/${id}/roster?state=missing`];
  const [list, assignment, roster] = await Promise.all(paths.map((path) => teacher.api.get(path).expect(200)));
  return [list.body.items[0].missingCount, assignment.body.missingCount, roster.body.items.length];
}

function removeStudentAfter({ server, batch, student }, durationMs) {
  server.clock.advanceTime(durationMs);
  removeBatchMember(server.context, batch.id, student.id);
}

const ENROLMENT_CHANGES = {
  joins: ({ server, batch, otherStudent }) =>
    addBatchMembers(server.context, batch.id, { studentIds: [otherStudent.id] }),
  leaves: (school) => removeStudentAfter(school, 0),
  "is deactivated": ({ admin, student }) => admin.api.patch(`/users/${student.id}`, { isActive: false }).expect(200),
};

for (const [change, hourCount, expectedCount] of [
  ["joins", 23, 4],
  ["joins", 25, 3],
  ["leaves", 23, 2],
  ["leaves", 25, 3],
  ["is deactivated", 23, 2],
  ["is deactivated", 25, 3],
]) {
  test(`3 missing become ${expectedCount} when a student ${change} ${hourCount} hours into a 24-hour assignment`, async (testContext) => {
    const school = await startSchool(testContext);
    const assignment = await addAssignment(school);
    school.server.clock.advanceTime(hourCount * HOUR_MS);

    await ENROLMENT_CHANGES[change](school);

    assert.deepEqual(await getMissingCounts(school, assignment), [expectedCount, expectedCount, expectedCount]);
  });
}

test("a backdated assignment is missing from the students enrolled at its creation", async (testContext) => {
  const school = await startSchool(testContext);
  const assignment = await addAssignment(school, { dueAt: school.server.clock.getTimestamp(-DAY_MS) });
  school.server.clock.advanceTime(HOUR_MS);

  ENROLMENT_CHANGES.joins(school);

  assert.deepEqual(await getMissingCounts(school, assignment), [3, 3, 3]);
});

test("a former member cannot read a newer assignment that is backdated into the enrolment", async (testContext) => {
  const school = await startSchool(testContext);
  removeStudentAfter(school, 2 * DAY_MS);

  const { id } = await addAssignment(school, { dueAt: school.server.clock.getTimestamp(-DAY_MS) });

  await school.student.api.get(`/assignments/${id}`).expect(404);
});

test("a deleted student's work, which has no files, does not wait to be graded", async (testContext) => {
  const school = await startSchool(testContext);
  const { admin, student, teacher } = school;
  await submitPhoto(student, await addAssignment(school));
  await admin.api.patch(`/users/${student.id}`, { isActive: false }).expect(200);

  await admin.api.delete(`/users/${student.id}`).expect(204);

  assert.equal((await teacher.api.get("/home")).body.ungradedSubmissionCount, 0);
  assert.deepEqual((await teacher.api.get("/assignments?filter=ungraded")).body.items, []);
});

test("the parent of a former member reads the graded work", async (testContext) => {
  const school = await startSchool(testContext);
  const assignment = await addAssignment(school);
  const { id } = await submitPhoto(school.student, assignment);
  await school.teacher.api.post(`/submissions/${id}/grade`, { marks: 8 }).expect(200);

  removeStudentAfter(school, HOUR_MS);

  const path = `/assignments/${assignment.id}?studentId=${school.student.id}`;
  assert.equal((await school.parent.api.get(path).expect(200)).body.submission.marks, 8);
});

test("a former member's list holds what was due during the enrolment, and nothing newer", async (testContext) => {
  const school = await startSchool(testContext);
  await addAssignment(school, { title: "Before" });
  removeStudentAfter(school, 2 * DAY_MS);

  const { id } = await addAssignment(school, { title: "After" });

  const { body } = await school.student.api.get("/assignments").expect(200);
  assert.deepEqual(
    body.items.map((item) => item.title),
    ["Before"],
  );
  await school.student.api.get(`/assignments/${id}`).expect(404);
});

test("a former member has nothing pending", async (testContext) => {
  const school = await startSchool(testContext);
  await addAssignment(school);

  removeStudentAfter(school, 2 * DAY_MS);

  assert.equal((await school.student.api.get("/home")).body.pendingAssignmentCount, 0);
  assert.deepEqual((await school.student.api.get("/assignments?filter=pending")).body.items, []);
});

test("a former member cannot submit", async (testContext) => {
  const school = await startSchool(testContext);
  const { id } = await addAssignment(school);
  const fileUrls = [await uploadPdf(school.student)];

  removeStudentAfter(school, 2 * DAY_MS);

  await school.student.api.post(`/assignments/${id}/submissions`, { fileUrls }).expect(404);
});

test("a student's figures include a former batch, and average the grades' percentages", async (testContext) => {
  const school = await startSchool(testContext);
  const { server, student, teacher } = school;
  await addAssignment(school);
  const lateAssignment = await addAssignment(school, { maxMarks: 80 });
  const punctualSubmission = await submitPhoto(student, await addAssignment(school, { maxMarks: 10 }));
  server.clock.advanceTime(2 * DAY_MS);
  const lateSubmission = await submitPhoto(student, lateAssignment);
  await teacher.api.post(`/submissions/${punctualSubmission.id}/grade`, { marks: 8 }).expect(200);
  await teacher.api.post(`/submissions/${lateSubmission.id}/grade`, { marks: 20 }).expect(200);

  removeStudentAfter(school, HOUR_MS);

  assert.deepEqual(getStudentAssignmentFigures(server.context, student.id), {
    assignedCount: 3,
    submittedCount: 2,
    lateCount: 1,
    gradedCount: 2,
    averagePercent: 52.5,
  });
});
